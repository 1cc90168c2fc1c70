use futures_util::future::join_all;

use super::support::Draft;
use crate::media::{get_media_status, upload_image};
use crate::support::*;

#[tokio::test]
async fn photo_keys_keep_their_order() {
    let draft = Draft::start().await;
    let (first, second) = (upload_image(&draft.author).await, upload_image(&draft.author).await);

    let report = draft.save_content(json!({"photoKeys": [second, first]})).await.expect_success();

    assert_eq!(report["photoKeys"], json!([second, first]));
}

#[tokio::test]
async fn save_rejects_a_21st_photo_and_keeps_the_draft() {
    let draft = Draft::start().await;
    let keys = join_all((0..21).map(|_| upload_image(&draft.author))).await;
    let saved = draft.save_content(json!({"photoKeys": keys[..20]})).await.expect_success();

    let content = json!({"version": 2, "photoKeys": keys, "personnelIds": [draft.admin.member_id]});
    draft.save_content(content).await.assert_field_error("photoKeys", "too_many");

    assert_eq!(draft.get_report().await, saved);
}

#[tokio::test]
async fn save_rejects_the_upload_of_another_member_or_department() {
    let draft = Draft::start().await;

    for uploader in [&draft.admin, &draft.app.create_admin().await] {
        let content = json!({"photoKeys": [upload_image(uploader).await]});
        draft.save_content(content).await.assert_field_error("photoKeys", "unknown_reference");
    }
}

#[tokio::test]
async fn admin_can_add_a_photo_to_those_of_the_author() {
    let draft = Draft::start().await;
    let keys = [upload_image(&draft.author).await, upload_image(&draft.admin).await];
    draft.save_content(json!({"photoKeys": keys[..1]})).await.expect_success();

    let response = draft.admin.put(&draft.path(), json!({"version": 2, "photoKeys": keys})).await;

    assert_eq!(response.body["photoKeys"], json!(keys));
}

#[tokio::test]
async fn photo_is_served_only_to_readers_of_the_report() {
    let draft = Draft::start().await;
    let listed = draft.app.create_member(&draft.admin, "responder").await;
    let unlisted = draft.app.create_member(&draft.admin, "dispatcher").await;
    let key = upload_image(&draft.author).await;
    let content = json!({"photoKeys": [key], "personnelIds": [listed.member_id]});
    draft.save_content(content).await.expect_success();

    for (client, expected) in
        [(&draft.author, 200), (&draft.admin, 200), (&listed, 200), (&unlisted, 403)]
    {
        assert_eq!(get_media_status(client, &key).await, expected);
    }
}

#[tokio::test]
async fn uploader_loses_the_photo_with_access_to_the_report() {
    let draft = Draft::start().await;
    let key = upload_image(&draft.author).await;
    draft.save_content(json!({"photoKeys": [key]})).await.expect_success();

    draft.apply_admin_action("reassign").await;

    assert_eq!(get_media_status(&draft.author, &key).await, 403);
}

#[tokio::test]
async fn photo_of_a_revision_is_served_only_to_readers_of_the_report() {
    let draft = Draft::start().await;
    let unlisted = draft.app.create_member(&draft.admin, "dispatcher").await;
    let key = upload_image(&draft.author).await;
    draft.approve_content(json!({"photoKeys": [key]})).await;
    draft.apply_admin_action("amend").await;
    draft.approve_content(json!({"photoKeys": []})).await;

    assert_eq!(get_media_status(&draft.admin, &key).await, 200);
    assert_eq!(get_media_status(&unlisted, &key).await, 403);
}

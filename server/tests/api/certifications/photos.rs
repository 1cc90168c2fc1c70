use super::support::*;
use crate::media::{get_media_status, upload_image};
use crate::support::*;

#[tokio::test]
async fn update_keeps_replaces_or_clears_the_photo() {
    let (_app, admin) = TestApp::start_with_admin().await;
    let (first_key, second_key) = (upload_image(&admin).await, upload_image(&admin).await);
    let path = create_certification(&admin, &admin, json!({"photoKey": first_key})).await;
    let steps = [
        (json!({"name": "AEMT"}), json!(first_key)),
        (json!({"photoKey": second_key}), json!(second_key)),
        (json!({"photoKey": null}), Value::Null),
    ];

    for (change, expected) in steps {
        assert_eq!(admin.patch(&path, change).await.expect_success()["photoKey"], expected);
    }
}

#[tokio::test]
async fn renewal_and_previous_certification_each_keep_their_photo() {
    let (_app, admin) = TestApp::start_with_admin().await;
    let keys = [upload_image(&admin).await, upload_image(&admin).await];
    let path = create_certification(&admin, &admin, json!({"photoKey": keys[0]})).await;

    post_renewal(&admin, &path, json!({"photoKey": keys[1]})).await.expect_success();

    assert_eq!(list_field(&admin, "includeHistory=true", "photoKey").await, keys);
}

#[tokio::test]
async fn photo_from_another_department_is_rejected_and_nothing_is_stored() {
    let (app, admin) = TestApp::start_with_admin().await;
    let key = upload_image(&app.create_admin().await).await;

    let response = post_certification(&admin, &admin, json!({"photoKey": key})).await;

    response.assert_field_error("photoKey", "unknown_reference");
    assert_eq!(get_counts(&admin, "").await, [0, 0, 0]);
}

#[tokio::test]
async fn deleting_a_certification_detaches_its_photo() {
    let (app, admin) = TestApp::start_with_admin().await;
    let officer = app.create_member(&admin, "training_officer").await;
    let key = upload_image(&admin).await;
    let path = create_certification(&admin, &officer, json!({"photoKey": key})).await;
    assert_eq!(get_media_status(&officer, &key).await, 200);

    admin.delete(&path).await.expect_success();

    assert_eq!(get_media_status(&officer, &key).await, 403);
}

use futures_util::future::join_all;
use reqwest::multipart::Form;
use uuid::Uuid;

use super::support::*;
use crate::support::*;

#[tokio::test]
async fn concurrent_uploads_with_one_key_store_and_count_one_image() {
    let (app, admin) = start_with_small_quota().await;
    let key = Uuid::now_v7().to_string();

    let responses = join_all((0..4).map(|_| post_with_key(&admin, &key))).await;

    for response in responses {
        assert_eq!(response.expect_success()["key"], key);
    }
    assert_eq!(count_files(&app, &admin, &key), 2);
}

#[tokio::test]
async fn repeated_key_does_not_replace_the_image() {
    let (_app, admin) = TestApp::start_with_admin().await;
    let key = upload_file(&admin, build_jpeg(8, 8)).await;
    let expected = download_file(&admin, &key, "full").await;

    post_with_key(&admin, &key).await.expect_success();

    assert_eq!(download_file(&admin, &key, "full").await, expected);
}

#[tokio::test]
async fn key_of_another_members_upload_is_rejected() {
    let (app, admin) = TestApp::start_with_admin().await;
    let responder = app.create_member(&admin, "responder").await;
    let key = upload_image(&admin).await;

    post_with_key(&responder, &key).await.assert_field_error("key", "duplicate");
}

#[tokio::test]
async fn key_must_be_a_uuid() {
    let (_app, admin) = TestApp::start_with_admin().await;

    for key in ["../photo", &"a".repeat(100)] {
        post_with_key(&admin, key).await.assert_field_error("key", "invalid_value");
    }
}

#[tokio::test]
async fn file_field_is_required() {
    let (_app, admin) = TestApp::start_with_admin().await;

    post_media(&admin, Form::new().text("photo", "")).await.assert_field_error("file", "required");
}

#[tokio::test]
async fn body_that_is_not_multipart_returns_400() {
    let (_app, admin) = TestApp::start_with_admin().await;

    admin.post("/media", json!({})).await.assert_problem(400, "malformed_request");
}

#[tokio::test]
async fn file_size_limit_is_15_mib() {
    let (_app, admin) = TestApp::start_with_admin().await;
    let mut bytes = build_jpeg(8, 8);
    bytes.resize(15 * 1024 * 1024, 0);

    post_media(&admin, build_form(bytes.clone())).await.expect_success();
    for byte_count in [bytes.len() + 1, bytes.len() * 2] {
        bytes.resize(byte_count, 0);
        post_media(&admin, build_form(bytes.clone()))
            .await
            .assert_problem(413, "payload_too_large");
    }
}

#[tokio::test]
async fn quota_applies_to_each_department_separately() {
    let (app, admin) = start_with_small_quota().await;
    upload_image(&admin).await;
    let key = Uuid::now_v7().to_string();

    post_with_key(&admin, &key).await.assert_problem(413, "media_quota_exceeded");
    post_with_key(&app.create_admin().await, &key).await.expect_success();
}

/// Every write to Linux's `/dev/full` fails with `ENOSPC`.
#[cfg(target_os = "linux")]
mod full_disk {
    use super::*;

    /// Returns a key whose next upload finds the disk full.
    fn create_unwritable_key(app: &TestApp, client: &Client) -> String {
        let key = Uuid::now_v7().to_string();
        let path = build_media_path(app, client, &key);
        std::fs::create_dir_all(path.parent().unwrap()).unwrap();
        std::os::unix::fs::symlink("/dev/full", path).unwrap();
        key
    }

    #[tokio::test]
    async fn upload_returns_507_and_status_changes_still_succeed() {
        let (app, admin) = TestApp::start_with_admin().await;
        let key = create_unwritable_key(&app, &admin);

        post_with_key(&admin, &key).await.assert_problem(507, "storage_full");

        admin.set_status(&admin.open_incident().await, "responding").await;
    }

    #[tokio::test]
    async fn failed_upload_leaves_no_file_row_or_quota_usage() {
        let (app, admin) = start_with_small_quota().await;
        let key = create_unwritable_key(&app, &admin);
        assert_eq!(post_with_key(&admin, &key).await.status, 507);
        assert_eq!(count_files(&app, &admin, &key), 0);

        post_with_key(&admin, &key).await.expect_success();

        assert_eq!(get_media_status(&admin, &key).await, 200);
    }
}

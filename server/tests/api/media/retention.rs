use std::fs;

use chrono::TimeDelta;
use uuid::Uuid;
use watchdesk_server::delete_unreferenced_media;

use super::support::*;
use crate::reports::support::Draft;
use crate::support::*;

/// Runs the job twice at once, as two instances would.
async fn run_job_after_days(app: &TestApp, day_count: i64) {
    app.clock.advance_by(TimeDelta::days(day_count));
    tokio::try_join!(delete_unreferenced_media(&app.state), delete_unreferenced_media(&app.state))
        .unwrap();
}

#[tokio::test]
async fn unattached_image_is_deleted_after_30_days() {
    let (app, admin) = TestApp::start_with_admin().await;
    let key = upload_image(&admin).await;

    run_job_after_days(&app, 29).await;
    assert_eq!(get_media_status(&admin, &key).await, 200);

    run_job_after_days(&app, 1).await;
    assert_eq!(get_media_status(&admin, &key).await, 404);
}

#[tokio::test]
async fn files_are_deleted_a_day_after_their_image() {
    let (app, admin) = TestApp::start_with_admin().await;
    let key = upload_image(&admin).await;

    run_job_after_days(&app, 30).await;
    assert_eq!(count_files(&app, &admin, &key), 2);

    run_job_after_days(&app, 1).await;
    assert_eq!(count_files(&app, &admin, &key), 0);
}

#[tokio::test]
async fn file_of_an_uncommitted_upload_is_deleted() {
    let (app, admin) = start_with_small_quota().await;
    upload_image(&admin).await;
    let key = Uuid::now_v7().to_string();
    // As after a crash, the upload is rolled back and its file exists.
    assert_eq!(post_with_key(&admin, &key).await.status, 413);
    let path = build_media_path(&app, &admin, &key);
    fs::create_dir_all(path.parent().unwrap()).unwrap();
    fs::write(&path, "partial").unwrap();

    run_job_after_days(&app, 1).await;

    assert!(!path.exists());
}

#[tokio::test]
async fn files_of_a_repeated_upload_are_kept() {
    let (app, admin) = TestApp::start_with_admin().await;
    let key = upload_image(&admin).await;
    post_with_key(&admin, &key).await.expect_success();

    run_job_after_days(&app, 1).await;

    assert_eq!(count_files(&app, &admin, &key), 2);
}

#[tokio::test]
async fn deletion_releases_quota() {
    let (app, admin) = start_with_small_quota().await;
    upload_image(&admin).await;

    run_job_after_days(&app, 30).await;

    assert_eq!(post_media(&admin, build_form(build_jpeg(32, 24))).await.status, 201);
}

#[tokio::test]
async fn retention_period_starts_when_the_last_reference_is_removed() {
    let draft = Draft::start().await;
    let key = upload_image(&draft.author).await;
    draft.save_content(json!({"photoKeys": [key]})).await.expect_success();
    run_job_after_days(&draft.app, 40).await;
    draft.save_content(json!({"version": 2, "photoKeys": []})).await.expect_success();

    run_job_after_days(&draft.app, 29).await;
    assert_eq!(get_media_status(&draft.author, &key).await, 200);

    run_job_after_days(&draft.app, 1).await;
    assert_eq!(get_media_status(&draft.author, &key).await, 404);
}

#[tokio::test]
async fn photo_of_a_discarded_draft_is_deleted() {
    let draft = Draft::start().await;
    let key = upload_image(&draft.author).await;
    draft.save_content(json!({"photoKeys": [key]})).await.expect_success();
    draft.apply_admin_action("discard").await;

    run_job_after_days(&draft.app, 30).await;
    run_job_after_days(&draft.app, 1).await;

    assert_eq!(count_files(&draft.app, &draft.author, &key), 0);
}

#[tokio::test]
async fn photo_that_only_a_revision_references_is_kept() {
    let draft = Draft::start().await;
    let key = upload_image(&draft.author).await;
    draft.approve_content(json!({"photoKeys": [key]})).await;
    draft.apply_admin_action("amend").await;
    draft.approve_content(json!({"photoKeys": []})).await;

    run_job_after_days(&draft.app, 31).await;

    assert_eq!(get_media_status(&draft.author, &key).await, 200);
}

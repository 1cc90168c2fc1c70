use super::support::{Draft, NARRATIVE};
use crate::media::upload_image;
use crate::support::*;

#[tokio::test]
async fn submit_sets_the_report_status_of_the_incident() {
    let draft = Draft::start().await;

    draft.submit_content(json!({})).await.expect_success();

    assert_eq!(draft.admin.get_incident(&draft.incident_id).await["reportStatus"], "submitted");
}

#[tokio::test]
async fn repeated_submit_changes_nothing() {
    let draft = Draft::start().await;
    let first = draft.submit_content(json!({})).await.expect_success();

    assert_eq!(draft.submit_version(2).await.body, first);
}

#[tokio::test]
async fn submit_at_a_stale_version_returns_409() {
    let draft = Draft::start().await;
    draft.save_content(json!({})).await.expect_success();

    draft.submit_version(1).await.assert_problem(409, "version_conflict");
}

#[tokio::test]
async fn submit_counts_the_trimmed_narrative_in_characters() {
    let draft = Draft::start().await;

    let response =
        draft.submit_content(json!({"narrative": format!("  {}  ", "é".repeat(19))})).await;

    response.assert_field_error("narrative", "too_short");
}

#[tokio::test]
async fn submit_rejects_on_scene_before_en_route() {
    let draft = Draft::start().await;
    let times = json!({"enRouteAt": "2027-01-09T14:34:00Z", "onSceneAt": "2027-01-09T14:30:00Z"});

    draft.submit_content(times).await.assert_field_error("onSceneAt", "out_of_order");
}

#[tokio::test]
async fn submit_rejects_a_time_over_an_hour_in_the_future() {
    let draft = Draft::start().await;
    let times = json!({"onSceneAt": "2027-01-09T19:00:00Z", "clearedAt": "2027-01-09T19:01:00Z"});

    draft.submit_content(times).await.assert_field_error("clearedAt", "in_future");
}

#[tokio::test]
async fn submit_accepts_times_across_the_end_of_daylight_saving_time() {
    let draft = Draft::start().await;
    let times =
        json!({"enRouteAt": "2026-11-01T01:55:00-04:00", "onSceneAt": "2026-11-01T01:05:00-05:00"});

    assert_eq!(draft.submit_content(times).await.status, 200);
}

#[tokio::test]
async fn submit_rejects_negative_injuries() {
    let draft = Draft::start().await;

    draft.submit_content(json!({"injuries": -1})).await.assert_field_error("injuries", "negative");
}

#[tokio::test]
async fn submitted_report_is_read_only_for_an_admin() {
    let draft = Draft::start().await;
    draft.submit_content(json!({})).await.expect_success();

    let response = draft.admin.put(&draft.path(), json!({"version": 3, "injuries": 1})).await;

    response.assert_problem(409, "report_read_only");
}

#[tokio::test]
async fn submit_accepts_times_across_the_new_year() {
    let draft = Draft::start().await;
    let times =
        json!({"dispatchedAt": "2026-12-31T23:58:00-06:00", "clearedAt": "2027-01-01T06:20:00Z"});

    assert_eq!(draft.submit_content(times).await.status, 200);
}

#[tokio::test]
async fn failed_submit_keeps_the_text_and_the_photos() {
    let draft = Draft::start().await;
    let key = upload_image(&draft.author).await;

    let response = draft.submit_content(json!({"injuries": -1, "photoKeys": [key]})).await;

    assert_eq!(response.status, 422);
    let report = draft.get_report().await;
    assert_eq!(report["narrative"], NARRATIVE);
    assert_eq!(report["photoKeys"], json!([key]));
}

#[tokio::test]
async fn submit_repeated_after_the_approval_changes_nothing() {
    let draft = Draft::start().await;
    let approved = draft.approve_content(json!({})).await;

    assert_eq!(draft.submit_version(2).await.body, approved);
}

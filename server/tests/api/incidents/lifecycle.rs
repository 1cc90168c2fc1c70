use crate::reports::support::{apply_report_action, submit_report};
use crate::support::*;

async fn post_action(client: &Client, incident_id: &str, action: &str) -> TestResponse {
    client.post(&format!("/incidents/{incident_id}/{action}"), json!({})).await
}

#[tokio::test]
async fn close_incident_succeeds_when_every_responder_is_cleared() {
    let (_app, admin) = TestApp::start_with_admin().await;
    let incident_id = admin.open_incident().await;
    admin.set_status(&incident_id, "responding").await;
    admin.set_status(&incident_id, "cleared").await;

    let incident = post_action(&admin, &incident_id, "close").await.expect_success();

    assert_eq!(incident["status"], "closed");
    assert_eq!(incident["closedAt"], "2027-01-09T18:00:00Z");
}

#[tokio::test]
async fn close_incident_returns_409_when_responders_remain() {
    let (_app, admin) = TestApp::start_with_admin().await;
    let incident_id = admin.open_incident().await;
    admin.set_status(&incident_id, "on_scene").await;

    post_action(&admin, &incident_id, "close").await.assert_problem(409, "responders_not_cleared");
}

#[tokio::test]
async fn force_clear_marks_the_entry_with_the_closing_member() {
    let (app, admin) = TestApp::start_with_admin().await;
    let responder = app.create_member(&admin, "responder").await;
    let incident_id = admin.open_incident().await;
    responder.set_status(&incident_id, "on_scene").await;

    let incident = admin.force_close_incident(&incident_id).await;

    let entry = &incident["timeline"][1];
    assert_eq!(entry["memberId"], responder.member_id);
    assert_eq!(entry["state"], "cleared");
    assert_eq!(entry["isForced"], true);
    assert_eq!(entry["recordedBy"], admin.member_id);
}

#[tokio::test]
async fn repeated_close_changes_nothing() {
    let (app, admin) = TestApp::start_with_admin().await;
    let incident_id = admin.open_incident().await;
    let closed = admin.force_close_incident(&incident_id).await;
    app.clock.advance_minutes(1);

    assert_eq!(admin.force_close_incident(&incident_id).await, closed);
}

#[tokio::test]
async fn reopened_incident_without_responders_is_open() {
    let (_app, admin) = TestApp::start_with_admin().await;
    let incident_id = admin.open_incident().await;
    admin.force_close_incident(&incident_id).await;

    let incident = post_action(&admin, &incident_id, "reopen").await.expect_success();

    assert_eq!(incident["status"], "open");
}

#[tokio::test]
async fn reopened_incident_with_a_timeline_is_active() {
    let (_app, admin) = TestApp::start_with_admin().await;
    let incident_id = admin.open_incident().await;
    admin.set_status(&incident_id, "responding").await;
    admin.force_close_incident(&incident_id).await;

    let incident = post_action(&admin, &incident_id, "reopen").await.expect_success();

    assert_eq!(incident["status"], "active");
}

#[tokio::test]
async fn voided_incident_leaves_the_lists_and_the_calendar() {
    let (_app, admin) = TestApp::start_with_admin().await;
    let incident_id = admin.open_incident().await;

    post_action(&admin, &incident_id, "void").await.expect_success();

    let calendar = admin.get("/incidents/calendar?from=2027-01-09&to=2027-01-09").await;
    assert_eq!(calendar.body["days"], json!([]));
    assert_eq!(admin.get("/incidents").await.body["items"], json!([]));
    assert_eq!(admin.get("/incidents?status=open,active").await.body["items"], json!([]));
}

#[tokio::test]
async fn voided_incident_keeps_its_number() {
    let (_app, admin) = TestApp::start_with_admin().await;
    let incident_id = admin.open_incident().await;
    post_action(&admin, &incident_id, "void").await.expect_success();

    let next = admin.post_incident(json!({})).await.expect_success();

    assert_eq!(admin.get_incident(&incident_id).await["number"], "2027-0001");
    assert_eq!(next["number"], "2027-0002");
}

#[tokio::test]
async fn void_clears_the_responders() {
    let (_app, admin) = TestApp::start_with_admin().await;
    let incident_id = admin.open_incident().await;
    admin.set_status(&incident_id, "responding").await;

    let incident = post_action(&admin, &incident_id, "void").await.expect_success();

    assert_eq!(incident["responderCount"], 0);
}

#[tokio::test]
async fn voided_incident_cannot_be_reopened() {
    let (_app, admin) = TestApp::start_with_admin().await;
    let incident_id = admin.open_incident().await;
    post_action(&admin, &incident_id, "void").await.expect_success();

    post_action(&admin, &incident_id, "reopen").await.assert_problem(409, "incident_voided");
}

#[tokio::test]
async fn incident_with_an_approved_report_cannot_be_reopened_or_voided() {
    let (_app, admin) = TestApp::start_with_admin().await;
    let incident_id = admin.open_incident().await;
    admin.force_close_incident(&incident_id).await;
    let report = submit_report(&admin, &incident_id, json!({})).await;
    apply_report_action(&admin, &report, "approve").await;

    for action in ["reopen", "void"] {
        post_action(&admin, &incident_id, action).await.assert_problem(409, "report_approved");
    }
}

#[tokio::test]
async fn dispatcher_cannot_void_an_incident() {
    let (app, admin) = TestApp::start_with_admin().await;
    let dispatcher = app.create_member(&admin, "dispatcher").await;
    let incident_id = admin.open_incident().await;

    post_action(&dispatcher, &incident_id, "void").await.assert_problem(403, "permission_denied");
}

#[tokio::test]
async fn each_change_records_one_activity_entry() {
    let (app, admin) = TestApp::start_with_admin().await;
    let incident_id = admin.open_incident().await;

    admin
        .patch(&format!("/incidents/{incident_id}"), json!({"type": "ems"}))
        .await
        .expect_success();
    for action in ["close", "close", "reopen", "reopen", "void", "void"] {
        post_action(&admin, &incident_id, action).await.expect_success();
    }

    assert_eq!(
        app.list_activity_actions(&incident_id).await,
        [
            "incident_opened",
            "incident_updated",
            "incident_closed",
            "incident_reopened",
            "incident_voided"
        ]
    );
}

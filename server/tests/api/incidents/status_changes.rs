use futures_util::future::join_all;
use uuid::Uuid;

use crate::members::deactivate_member;
use crate::support::*;

async fn post_delayed_status(
    client: &Client,
    incident_id: &str,
    state: &str,
    age_minutes: u64,
) -> TestResponse {
    client.post_status(incident_id, json!({"state": state, "ageMs": age_minutes * 60_000})).await
}

#[tokio::test]
async fn first_status_makes_the_incident_active() {
    let (_app, admin) = TestApp::start_with_admin().await;
    let incident_id = admin.open_incident().await;

    assert_eq!(admin.set_status(&incident_id, "responding").await["status"], "active");
}

#[tokio::test]
async fn counts_follow_the_latest_state_of_each_member() {
    let (_app, admin) = TestApp::start_with_admin().await;
    let incident_id = admin.open_incident().await;

    for (state, responder_count) in
        [("responding", 1), ("on_scene", 1), ("cleared", 0), ("responding", 1)]
    {
        let incident = admin.set_status(&incident_id, state).await;

        assert_eq!(incident["responderCount"], responder_count, "{state}");
        assert_eq!(incident["totalResponded"], 1, "{state}");
    }
}

#[tokio::test]
async fn own_state_is_that_of_the_requesting_member() {
    let (app, admin) = TestApp::start_with_admin().await;
    let responder = app.create_member(&admin, "responder").await;
    let incident_id = admin.open_incident().await;

    responder.set_status(&incident_id, "responding").await;
    responder.set_status(&incident_id, "on_scene").await;

    assert_eq!(responder.get_incident(&incident_id).await["ownState"], "on_scene");
    assert_eq!(admin.get_incident(&incident_id).await["ownState"], Value::Null);
}

#[tokio::test]
async fn transition_from_on_scene_to_responding_is_rejected() {
    let (_app, admin) = TestApp::start_with_admin().await;
    let incident_id = admin.open_incident().await;
    admin.set_status(&incident_id, "on_scene").await;

    let response = admin.post_status(&incident_id, json!({"state": "responding"})).await;

    response.assert_problem(409, "invalid_transition");
}

#[tokio::test]
async fn concurrent_repeats_of_one_state_store_one_entry() {
    let (app, admin) = TestApp::start_with_admin().await;
    let incident_id = admin.open_incident().await;

    join_all((0..10).map(|_| admin.set_status(&incident_id, "responding"))).await;

    let incident = admin.get_incident(&incident_id).await;
    assert_eq!(collect_field(&incident["timeline"], "state"), ["responding"]);
    assert_eq!(incident["responderCount"], 1);
    assert_eq!(
        app.list_activity_actions(&incident_id).await,
        ["incident_opened", "responder_responding"]
    );
}

#[tokio::test]
async fn concurrent_repeats_for_another_member_store_one_entry() {
    let (app, admin) = TestApp::start_with_admin().await;
    let responder = app.create_member(&admin, "responder").await;
    let incident_id = admin.open_incident().await;
    // This request reads the member before it locks the incident, so it needs READ COMMITTED.
    let body = json!({"state": "responding", "memberId": responder.member_id});

    let responses = join_all((0..10).map(|_| admin.post_status(&incident_id, body.clone()))).await;

    for response in responses {
        assert_eq!(collect_field(&response.expect_success()["timeline"], "state"), ["responding"]);
    }
}

#[tokio::test]
async fn concurrent_changes_by_different_members_all_count() {
    let (app, admin) = TestApp::start_with_admin().await;
    let incident_id = admin.open_incident().await;
    let responders = join_all((0..12).map(|_| app.create_member(&admin, "responder"))).await;

    join_all(responders.iter().map(|responder| responder.set_status(&incident_id, "responding")))
        .await;

    assert_eq!(admin.get_incident(&incident_id).await["responderCount"], 12);
}

#[tokio::test]
async fn replayed_id_is_ignored_after_later_changes() {
    let (_app, admin) = TestApp::start_with_admin().await;
    let incident_id = admin.open_incident().await;
    let body = json!({"id": Uuid::now_v7(), "state": "responding"});
    admin.post_status(&incident_id, body.clone()).await.expect_success();
    admin.set_status(&incident_id, "cleared").await;

    let incident = admin.post_status(&incident_id, body).await.expect_success();

    assert_eq!(collect_field(&incident["timeline"], "state"), ["responding", "cleared"]);
}

#[tokio::test]
async fn queued_changes_apply_to_their_own_incidents() {
    let (app, admin) = TestApp::start_with_admin().await;
    let (first_id, second_id) = (admin.open_incident().await, admin.open_incident().await);
    admin.set_status(&first_id, "on_scene").await;
    app.clock.advance_minutes(30);

    let first = post_delayed_status(&admin, &first_id, "cleared", 10).await.expect_success();
    let second = post_delayed_status(&admin, &second_id, "responding", 9).await.expect_success();

    assert_eq!(first["ownState"], "cleared");
    assert_eq!(second["ownState"], "responding");
}

#[tokio::test]
async fn occurred_at_is_derived_from_age_ms() {
    let (app, admin) = TestApp::start_with_admin().await;
    let incident_id = admin.open_incident().await;
    app.clock.advance_minutes(90);

    let incident = post_delayed_status(&admin, &incident_id, "on_scene", 83).await.expect_success();

    assert_eq!(incident["timeline"][0]["occurredAt"], "2027-01-09T18:07:00Z");
    assert_eq!(incident["timeline"][0]["changedAt"], "2027-01-09T19:30:00Z");
}

#[tokio::test]
async fn occurred_at_is_clamped_to_the_opening_time() {
    let (app, admin) = TestApp::start_with_admin().await;
    let incident_id = admin.open_incident().await;
    app.clock.advance_minutes(5);

    let incident =
        post_delayed_status(&admin, &incident_id, "responding", 60).await.expect_success();

    assert_eq!(incident["timeline"][0]["occurredAt"], incident["openedAt"]);
}

#[tokio::test]
async fn closed_incident_rejects_a_new_change() {
    let (_app, admin) = TestApp::start_with_admin().await;
    let incident_id = admin.open_incident().await;
    admin.force_close_incident(&incident_id).await;

    let response = admin.post_status(&incident_id, json!({"state": "responding"})).await;

    response.assert_problem(409, "incident_closed");
}

#[tokio::test]
async fn changes_that_precede_the_close_are_stored_as_history() {
    let (app, admin) = TestApp::start_with_admin().await;
    let responder = app.create_member(&admin, "responder").await;
    let incident_id = admin.open_incident().await;
    app.clock.advance_minutes(60);
    admin.force_close_incident(&incident_id).await;

    for (state, age_minutes) in [("responding", 58), ("on_scene", 53), ("cleared", 20)] {
        post_delayed_status(&responder, &incident_id, state, age_minutes).await.expect_success();
    }

    let incident = admin.get_incident(&incident_id).await;
    assert_eq!(
        collect_field(&incident["timeline"], "occurredAt"),
        ["2027-01-09T18:02:00Z", "2027-01-09T18:07:00Z", "2027-01-09T18:40:00Z"]
    );
    assert_eq!(incident["status"], "closed");
    assert_eq!(incident["responderCount"], 0);
    assert_eq!(incident["totalResponded"], 1);
}

#[tokio::test]
async fn arrival_that_precedes_a_force_clear_leaves_the_member_cleared() {
    let (app, admin) = TestApp::start_with_admin().await;
    let responder = app.create_member(&admin, "responder").await;
    let incident_id = admin.open_incident().await;
    responder.set_status(&incident_id, "responding").await;
    app.clock.advance_minutes(60);
    admin.force_close_incident(&incident_id).await;
    admin.post(&format!("/incidents/{incident_id}/reopen"), json!({})).await.expect_success();

    let incident =
        post_delayed_status(&responder, &incident_id, "on_scene", 53).await.expect_success();

    assert_eq!(
        collect_field(&incident["timeline"], "state"),
        ["responding", "cleared", "on_scene"]
    );
    assert_eq!(incident["ownState"], "cleared");
    assert_eq!(incident["responderCount"], 0);
}

#[tokio::test]
async fn new_arrival_is_rejected_when_the_only_responding_entry_is_historical() {
    let (app, admin) = TestApp::start_with_admin().await;
    let responder = app.create_member(&admin, "responder").await;
    let incident_id = admin.open_incident().await;
    app.clock.advance_minutes(60);
    admin.force_close_incident(&incident_id).await;
    post_delayed_status(&responder, &incident_id, "responding", 58).await.expect_success();
    admin.post(&format!("/incidents/{incident_id}/reopen"), json!({})).await.expect_success();

    let response = responder.post_status(&incident_id, json!({"state": "on_scene"})).await;

    response.assert_problem(409, "invalid_transition");
}

#[tokio::test]
async fn change_that_precedes_an_entry_by_a_dispatcher_is_stored_as_history() {
    let (app, admin) = TestApp::start_with_admin().await;
    let responder = app.create_member(&admin, "responder").await;
    let incident_id = admin.open_incident().await;
    app.clock.advance_minutes(7);
    let body = json!({"state": "on_scene", "memberId": responder.member_id});
    admin.post_status(&incident_id, body).await.expect_success();

    let incident =
        post_delayed_status(&responder, &incident_id, "responding", 5).await.expect_success();

    assert_eq!(incident["timeline"][1]["isHistorical"], true);
    assert_eq!(incident["ownState"], "on_scene");
}

#[tokio::test]
async fn responder_cannot_set_the_status_of_another_member() {
    let (app, admin) = TestApp::start_with_admin().await;
    let responder = app.create_member(&admin, "responder").await;
    let incident_id = admin.open_incident().await;
    let body = json!({"state": "responding", "memberId": admin.member_id});

    responder.post_status(&incident_id, body).await.assert_problem(403, "permission_denied");
}

#[tokio::test]
async fn member_of_another_department_is_rejected() {
    let (app, admin) = TestApp::start_with_admin().await;
    let incident_id = admin.open_incident().await;
    let body = json!({"state": "responding", "memberId": app.create_admin().await.member_id});

    admin.post_status(&incident_id, body).await.assert_field_error("memberId", "unknown_reference");
}

#[tokio::test]
async fn dispatcher_cannot_set_a_deactivated_member_responding() {
    let (app, admin) = TestApp::start_with_admin().await;
    let member_id = app.create_member(&admin, "responder").await.member_id;
    deactivate_member(&admin, &member_id).await;

    let change = json!({"state": "responding", "memberId": member_id});
    let response = admin.post_status(&admin.open_incident().await, change).await;

    response.assert_field_error("memberId", "invalid_value");
}

#[tokio::test]
async fn response_that_precedes_a_stored_clearing_leaves_the_member_cleared() {
    let (app, admin) = TestApp::start_with_admin().await;
    let incident_id = admin.open_incident().await;
    app.clock.advance_minutes(60);
    admin.set_status(&incident_id, "cleared").await;

    let response = post_delayed_status(&admin, &incident_id, "responding", 58).await;

    let incident = response.expect_success();
    assert_eq!(collect_field(&incident["timeline"], "state"), ["cleared", "responding"]);
    assert_eq!(incident["responderCount"], 0);
}

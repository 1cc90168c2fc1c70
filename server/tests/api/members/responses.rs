use crate::reports::support::void_incident;
use crate::support::*;

async fn list_responses(member: &Client) -> Value {
    member.list_all_items(&format!("/members/{}/responses?limit=1", member.member_id)).await
}

#[tokio::test]
async fn responses_are_paged_latest_first_across_equal_times() {
    let (app, admin) = TestApp::start_with_admin().await;
    let mut expected_ids = Vec::new();
    for elapsed_minutes in [0, 5, 0] {
        app.clock.advance_minutes(elapsed_minutes);
        expected_ids.insert(0, admin.open_incident().await);
        admin.set_status(&expected_ids[0], "responding").await;
    }

    let incidents = collect_field(&list_responses(&admin).await, "incident");

    assert_eq!(incidents.iter().map(get_id).collect::<Vec<_>>(), expected_ids);
}

#[tokio::test]
async fn incident_is_listed_once_at_the_time_of_the_first_response() {
    let (app, admin) = TestApp::start_with_admin().await;
    let incident_id = admin.open_incident().await;
    for state in ["cleared", "responding", "on_scene", "cleared", "responding"] {
        admin.set_status(&incident_id, state).await;
        app.clock.advance_minutes(1);
    }

    let responses = list_responses(&admin).await;

    assert_eq!(collect_field(&responses, "respondedAt"), ["2027-01-09T18:01:00Z"]);
}

#[tokio::test]
async fn queued_response_that_precedes_an_entry_by_a_dispatcher_sets_the_time() {
    let (app, admin) = TestApp::start_with_admin().await;
    let responder = app.create_member(&admin, "responder").await;
    let incident_id = admin.open_incident().await;
    app.clock.advance_minutes(7);
    let arrival = json!({"state": "on_scene", "memberId": responder.member_id});
    admin.post_status(&incident_id, arrival).await.expect_success();
    let queued_change = json!({"state": "responding", "ageMs": 5 * 60_000});
    responder.post_status(&incident_id, queued_change).await.expect_success();

    let responses = list_responses(&responder).await;

    assert_eq!(collect_field(&responses, "respondedAt"), ["2027-01-09T18:02:00Z"]);
}

#[tokio::test]
async fn voided_and_unattended_incidents_are_omitted() {
    let (app, admin) = TestApp::start_with_admin().await;
    let member = app.create_member(&admin, "responder").await;
    let (voided_id, unattended_id) = (admin.open_incident().await, admin.open_incident().await);
    member.set_status(&voided_id, "responding").await;
    void_incident(&admin, &voided_id).await;
    admin.set_status(&unattended_id, "responding").await;
    member.set_status(&unattended_id, "cleared").await;

    assert_eq!(list_responses(&member).await, json!([]));
}

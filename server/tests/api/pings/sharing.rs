use futures_util::future::join_all;

use super::*;
use crate::http::get_if_changed;
use crate::members::deactivate_member;

#[tokio::test]
async fn list_has_only_the_latest_ping_of_each_member() {
    let (app, admin, incident_id) = start_with_ping().await;
    let responder = app.create_named_member(&admin, "responder", "Ana Ruiz").await;
    start_sharing(&responder, &incident_id).await;
    app.clock.advance_minutes(1);
    let position = json!({"lat": 42.5, "lng": -88.5, "accuracyM": 250.5, "heading": 90.5});
    post_ping(&responder, &incident_id, position.clone()).await.expect_success();

    let pings = list_pings(&admin, &incident_id).await;

    assert_eq!(collect_field(&pings, "memberName"), ["Ana Ruiz", "Test Admin"]);
    assert_eq!(merge_json(pings[0].clone(), position), pings[0]);
}

#[tokio::test]
async fn queued_ping_is_dated_by_its_age() {
    let (app, admin, incident_id) = start_with_ping().await;
    app.clock.advance_minutes(10);

    post_ping(&admin, &incident_id, json!({"ageMs": 180_000})).await.expect_success();

    assert_eq!(list_pings(&admin, &incident_id).await[0]["at"], "2027-01-09T18:07:00Z");
}

#[tokio::test]
async fn older_ping_does_not_replace_a_newer_one() {
    let (app, admin, incident_id) = start_with_ping().await;
    app.clock.advance_minutes(5);
    post_ping(&admin, &incident_id, json!({})).await.expect_success();
    let expected = list_pings(&admin, &incident_id).await;

    let older = json!({"lat": 1, "lng": 2, "accuracyM": 3, "heading": 4, "ageMs": 60_000});
    post_ping(&admin, &incident_id, older).await.expect_success();

    assert_eq!(list_pings(&admin, &incident_id).await, expected);
}

#[tokio::test]
async fn unchanged_list_returns_304_with_the_current_time() {
    let (app, admin, incident_id) = start_with_ping().await;
    let path = format!("/incidents/{incident_id}/pings");
    let previous = admin.get(&path).await;
    app.clock.advance_minutes(3);

    let response = get_if_changed(&admin, &path, &previous).await;

    assert_eq!(response.status, 304);
    assert_eq!(Vec::from_iter(response.headers.get_all("date")), ["Sat, 09 Jan 2027 18:03:00 GMT"]);
}

#[tokio::test]
async fn ping_before_any_status_returns_409() {
    let (app, admin, incident_id) = start_with_ping().await;
    let responder = app.create_member(&admin, "responder").await;

    post_ping(&responder, &incident_id, json!({})).await.assert_problem(409, "not_responding");
}

#[tokio::test]
async fn on_scene_and_cleared_end_sharing() {
    let (_app, admin) = TestApp::start_with_admin().await;
    for state in ["on_scene", "cleared"] {
        let incident_id = admin.open_incident().await;
        start_sharing(&admin, &incident_id).await;

        admin.set_status(&incident_id, state).await;

        post_ping(&admin, &incident_id, json!({})).await.assert_problem(409, "not_responding");
        assert_eq!(list_pings(&admin, &incident_id).await, json!([]), "{state}");
    }
}

#[tokio::test]
async fn force_clear_ends_sharing() {
    let (_app, admin, incident_id) = start_with_ping().await;

    admin.force_close_incident(&incident_id).await;

    post_ping(&admin, &incident_id, json!({})).await.assert_problem(409, "not_responding");
    assert_eq!(list_pings(&admin, &incident_id).await, json!([]));
}

#[tokio::test]
async fn historical_responding_entry_does_not_start_sharing() {
    let (app, admin) = TestApp::start_with_admin().await;
    let incident_id = admin.open_incident().await;
    app.clock.advance_minutes(5);
    admin.force_close_incident(&incident_id).await;

    let change = json!({"state": "responding", "ageMs": 60_000});
    admin.post_status(&incident_id, change).await.expect_success();

    post_ping(&admin, &incident_id, json!({})).await.assert_problem(409, "not_responding");
}

#[tokio::test]
async fn ping_is_refused_after_60_minutes_of_responding() {
    let (app, admin, incident_id) = start_with_ping().await;

    app.clock.advance_minutes(60);
    post_ping(&admin, &incident_id, json!({})).await.expect_success();
    app.clock.advance_minutes(1);
    post_ping(&admin, &incident_id, json!({})).await.assert_problem(409, "not_responding");
}

#[tokio::test]
async fn second_response_starts_without_the_earlier_ping_or_time_limit() {
    let (app, admin, incident_id) = start_with_ping().await;
    admin.set_status(&incident_id, "cleared").await;
    app.clock.advance_minutes(90);

    admin.set_status(&incident_id, "responding").await;

    assert_eq!(list_pings(&admin, &incident_id).await, json!([]));
    post_ping(&admin, &incident_id, json!({"lat": 40.5})).await.expect_success();
    assert_eq!(collect_field(&list_pings(&admin, &incident_id).await, "lat"), [40.5]);
}

#[tokio::test]
async fn deactivated_member_leaves_the_list() {
    let (app, admin, incident_id) = start_with_ping().await;
    let responder = app.create_member(&admin, "responder").await;
    start_sharing(&responder, &incident_id).await;

    deactivate_member(&admin, &responder.member_id).await;

    let pings = list_pings(&admin, &incident_id).await;
    assert_eq!(collect_field(&pings, "memberId"), [admin.member_id]);
}

#[tokio::test]
async fn only_the_department_list_spans_incidents() {
    let (_app, admin, first_id) = start_with_ping().await;
    let second_id = admin.open_incident().await;
    start_sharing(&admin, &second_id).await;

    let department_pings = admin.get("/pings").await.expect_success();

    assert_eq!(collect_field(&list_pings(&admin, &first_id).await, "incidentId"), [&*first_id]);
    assert_eq!(collect_field(&department_pings["items"], "incidentId"), [first_id, second_id]);
}

#[tokio::test]
async fn another_department_cannot_send_or_read_pings() {
    let (app, _admin, incident_id) = start_with_ping().await;
    let other = app.create_admin().await;

    post_ping(&other, &incident_id, json!({})).await.assert_problem(404, "not_found");
    other.get(&format!("/incidents/{incident_id}/pings")).await.assert_problem(404, "not_found");
    assert_eq!(other.get("/pings").await.expect_success()["items"], json!([]));
}

#[tokio::test]
async fn out_of_range_values_get_a_field_error() {
    let (_app, admin, incident_id) = start_with_ping().await;

    for (field, value) in [("lat", 91), ("lng", -181), ("accuracyM", -1), ("heading", 361)] {
        let response = post_ping(&admin, &incident_id, json!({field: value})).await;

        response.assert_field_error(field, "invalid_value");
    }
}

#[tokio::test]
async fn pings_that_race_on_scene_are_not_listed() {
    let (_app, admin, incident_id) = start_with_ping().await;

    let pings = join_all((0..20).map(|_| post_ping(&admin, &incident_id, json!({}))));
    let (_, responses) = tokio::join!(admin.set_status(&incident_id, "on_scene"), pings);

    assert!(responses.iter().all(|response| matches!(response.status, 201 | 409)), "{responses:?}");
    assert_eq!(list_pings(&admin, &incident_id).await, json!([]));
}

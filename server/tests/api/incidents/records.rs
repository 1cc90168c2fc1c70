use futures_util::future::join_all;
use uuid::Uuid;

use crate::support::*;

async fn create_incident(admin: &Client, overrides: Value) -> Value {
    admin.post_incident(overrides).await.expect_success()
}

async fn patch_incident(client: &Client, incident_id: &str, body: Value) -> TestResponse {
    client.patch(&format!("/incidents/{incident_id}"), body).await
}

async fn list_numbers(client: &Client, query: &str) -> Vec<Value> {
    collect_field(&client.list_all_items(&format!("/incidents?{query}")).await, "number")
}

#[tokio::test]
async fn new_incident_is_open_with_no_responders() {
    let (app, admin) = TestApp::start_with_admin().await;
    let dispatcher = app.create_member(&admin, "dispatcher").await;

    let incident = create_incident(&dispatcher, json!({})).await;

    assert_eq!(incident["status"], "open");
    assert_eq!(incident["responderCount"], 0);
}

#[tokio::test]
async fn responder_cannot_open_an_incident() {
    let (app, admin) = TestApp::start_with_admin().await;
    let responder = app.create_member(&admin, "responder").await;

    responder.post_incident(json!({})).await.assert_problem(403, "permission_denied");
}

#[tokio::test]
async fn concurrent_creates_get_consecutive_numbers() {
    let (_app, admin) = TestApp::start_with_admin().await;

    join_all((0..30).map(|_| admin.open_incident())).await;

    let expected: Vec<_> = (1..=30).rev().map(|sequence| format!("2027-{sequence:04}")).collect();
    assert_eq!(list_numbers(&admin, "limit=7").await, expected);
}

#[tokio::test]
async fn concurrent_lists_each_have_their_own_members_state() {
    let (app, admin) = TestApp::start_with_admin().await;
    let id = admin.open_incident().await;
    let mut cases = vec![(app.create_admin().await, json!([]))];
    for states in [&[][..], &["responding"], &["responding", "on_scene"]] {
        let member = app.create_member(&admin, "responder").await;
        for state in states {
            member.set_status(&id, state).await;
        }
        cases.push((member, json!([states.last()])));
    }

    join_all(cases.iter().cycle().take(40).map(async |(member, expected)| {
        let page = member.get("/incidents?status=open,active").await.expect_success();
        assert_eq!(&json!(collect_field(&page["items"], "ownState")), expected);
    }))
    .await;
}

#[tokio::test]
async fn create_sent_three_times_uses_one_number() {
    let (app, admin) = TestApp::start_with_admin().await;
    let id = Uuid::now_v7().to_string();

    join_all((0..3).map(|_| create_incident(&admin, json!({"id": id})))).await;
    admin.open_incident().await;

    assert_eq!(list_numbers(&admin, "").await, ["2027-0002", "2027-0001"]);
    assert_eq!(app.list_activity_actions(&id).await, ["incident_opened"]);
}

#[tokio::test]
async fn each_department_has_its_own_sequence() {
    let (app, admin) = TestApp::start_with_admin().await;
    app.create_admin().await.open_incident().await;

    assert_eq!(create_incident(&admin, json!({})).await["number"], "2027-0001");
}

#[tokio::test]
async fn number_takes_its_year_from_the_department_time_zone() {
    let (_app, admin) = TestApp::start_with_admin().await;

    create_incident(&admin, json!({"openedAt": "2026-12-31T23:58:00-06:00"})).await;
    create_incident(&admin, json!({"openedAt": "2027-01-01T00:25:00-06:00"})).await;

    assert_eq!(list_numbers(&admin, "").await, ["2027-0001", "2026-0001"]);
}

#[tokio::test]
async fn number_after_9999_has_five_digits_and_sorts_numerically() {
    let (app, admin) = TestApp::start_with_admin().await;
    admin.open_incident().await;
    sqlx::query("UPDATE incident_number_sequences SET last_sequence = 9998")
        .execute(&app.state.pool)
        .await
        .unwrap();

    admin.open_incident().await;
    admin.open_incident().await;

    assert_eq!(list_numbers(&admin, "").await, ["2027-10000", "2027-9999", "2027-0001"]);
}

#[tokio::test]
async fn incident_without_coordinates_has_null_lat_and_lng() {
    let (_app, admin) = TestApp::start_with_admin().await;

    let incident = create_incident(&admin, json!({"address": "Mile 12, County Road 4"})).await;

    assert_eq!(incident.get("lat"), Some(&Value::Null));
    assert_eq!(incident.get("lng"), Some(&Value::Null));
}

#[tokio::test]
async fn notes_keep_emoji_and_quotes() {
    let (_app, admin) = TestApp::start_with_admin().await;
    let notes = "🔥 O'Brien's \"garage\"; 100% involved";

    assert_eq!(create_incident(&admin, json!({"notes": notes})).await["notes"], notes);
}

#[tokio::test]
async fn create_incident_names_the_invalid_field() {
    let (_app, admin) = TestApp::start_with_admin().await;
    let cases = [
        (json!({"address": "  "}), "address", "invalid_value"),
        (json!({"type": "flood"}), "type", "invalid_value"),
        (json!({"lat": 91, "lng": 0}), "lat", "invalid_value"),
        (json!({"lat": 44.5}), "lng", "required"),
        (json!({"openedAt": "2027-01-09T19:00:00Z"}), "openedAt", "in_future"),
        (json!({"openedAt": "0001-01-01T00:00:00Z"}), "openedAt", "invalid_value"),
    ];

    for (overrides, field, code) in cases {
        admin.post_incident(overrides).await.assert_field_error(field, code);
    }
}

#[tokio::test]
async fn update_keeps_omitted_fields() {
    let (_app, admin) = TestApp::start_with_admin().await;
    let stored =
        create_incident(&admin, json!({"lat": 44.5, "lng": -89.5, "notes": "Smoke"})).await;

    let response =
        patch_incident(&admin, &get_id(&stored), json!({"address": "72 Orchard Lane"})).await;

    let changes = json!({"address": "72 Orchard Lane", "buildingKey": "72 orchard ln"});
    assert_eq!(response.body, merge_json(stored, changes));
}

#[tokio::test]
async fn update_clears_coordinates_with_null() {
    let (_app, admin) = TestApp::start_with_admin().await;
    let stored = create_incident(&admin, json!({"lat": 44.5, "lng": -89.5})).await;

    let response =
        patch_incident(&admin, &get_id(&stored), json!({"lat": null, "lng": null})).await;

    assert_eq!(response.expect_success()["lat"], Value::Null);
}

#[tokio::test]
async fn update_rejects_an_opening_time_in_another_year() {
    let (_app, admin) = TestApp::start_with_admin().await;
    let incident_id = admin.open_incident().await;

    let response =
        patch_incident(&admin, &incident_id, json!({"openedAt": "2026-12-30T12:00:00Z"})).await;

    response.assert_field_error("openedAt", "year_mismatch");
}

#[tokio::test]
async fn update_rejects_an_opening_time_after_the_first_status() {
    let (app, admin) = TestApp::start_with_admin().await;
    let incident_id = admin.open_incident().await;
    admin.set_status(&incident_id, "responding").await;
    app.clock.advance_minutes(10);

    let response =
        patch_incident(&admin, &incident_id, json!({"openedAt": "2027-01-09T18:05:00Z"})).await;

    response.assert_field_error("openedAt", "out_of_order");
}

#[tokio::test]
async fn list_filters_by_status() {
    let (_app, admin) = TestApp::start_with_admin().await;
    admin.open_incident().await;
    admin.set_status(&admin.open_incident().await, "responding").await;
    admin.force_close_incident(&admin.open_incident().await).await;

    assert_eq!(
        list_numbers(&admin, "status=open,active&limit=1").await,
        ["2027-0002", "2027-0001"]
    );
    assert_eq!(list_numbers(&admin, "status=closed").await, ["2027-0003"]);
}

#[tokio::test]
async fn list_filters_by_type() {
    let (_app, admin) = TestApp::start_with_admin().await;
    create_incident(&admin, json!({"type": "ems"})).await;
    create_incident(&admin, json!({"type": "fire"})).await;

    assert_eq!(list_numbers(&admin, "type=ems").await, ["2027-0001"]);
}

#[tokio::test]
async fn list_date_range_is_inclusive_in_the_department_time_zone() {
    let (_app, admin) = TestApp::start_with_admin().await;
    for local_time in ["14T23:59:59", "15T00:00:00", "18T23:59:59", "19T00:00:00"] {
        create_incident(&admin, json!({"openedAt": format!("2026-08-{local_time}-05:00")})).await;
    }

    let numbers = list_numbers(&admin, "from=2026-08-15&to=2026-08-18").await;

    assert_eq!(numbers, ["2026-0003", "2026-0002"]);
}

#[tokio::test]
async fn incident_of_another_department_returns_404() {
    let (app, admin) = TestApp::start_with_admin().await;
    let path = format!("/incidents/{}", app.create_admin().await.open_incident().await);

    admin.get(&path).await.assert_problem(404, "not_found");
    admin.patch(&path, json!({})).await.assert_problem(404, "not_found");
    for action in ["status", "close", "reopen", "void"] {
        let response =
            admin.post(&format!("{path}/{action}"), json!({"state": "responding"})).await;
        response.assert_problem(404, "not_found");
    }
}

#[tokio::test]
async fn building_key_is_equal_only_within_one_building() {
    let (_app, admin) = TestApp::start_with_admin().await;
    let first = create_incident(&admin, json!({"address": "418 Alder Street"})).await;

    for (address, is_equal) in [("418 alder st.", true), ("420 Alder Street", false)] {
        let incident = create_incident(&admin, json!({"address": address})).await;

        assert_eq!(incident["buildingKey"] == first["buildingKey"], is_equal, "{address}");
    }
}

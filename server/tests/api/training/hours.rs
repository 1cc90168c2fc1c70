use chrono::TimeDelta;

use super::support::*;
use crate::members::deactivate_member;
use crate::support::*;

async fn get_own_hours(client: &Client, query: &str) -> Value {
    let path = format!("/members/{}/training-hours?{query}", client.member_id);
    client.get(&path).await.expect_success()
}

async fn list_hours(client: &Client, query: &str) -> Value {
    client.list_all_items(&format!("/training/hours?{query}")).await
}

#[tokio::test]
async fn hours_are_summed_exactly_by_category_against_default_targets() {
    let (_app, admin) = TestApp::start_with_admin().await;
    for (category, hours) in [("company", 0.1), ("company", 0.2), ("hazmat", 8.0), ("ems", 1.5)] {
        create_attended_session(&admin, &admin, json!({"category": category, "hours": hours}))
            .await;
    }

    let expected = json!({
        "memberId": admin.member_id,
        "memberName": "Test Admin",
        "rank": "",
        "year": 2027,
        "isOfficer": false,
        "isDriver": false,
        "totalHours": 9.8,
        "creditedHours": 6.3,
        "targetHours": 216.0,
        "categories": [
            {"category": "company", "hours": 0.3, "targetHours": 192.0},
            {"category": "facility", "hours": 0.0, "targetHours": 18.0},
            {"category": "officer", "hours": 0.0, "targetHours": null},
            {"category": "driver", "hours": 0.0, "targetHours": null},
            {"category": "hazmat", "hours": 8.0, "targetHours": 6.0},
            {"category": "ems", "hours": 1.5, "targetHours": null},
            {"category": "other", "hours": 0.0, "targetHours": null},
        ],
    });
    assert_eq!(get_own_hours(&admin, "").await, expected);
}

#[tokio::test]
async fn year_includes_its_first_and_last_date_only() {
    let (_app, admin) = TestApp::start_with_admin().await;
    let sessions = [("2025-12-31", 1), ("2026-01-01", 2), ("2026-12-31", 4), ("2027-01-01", 8)];
    for (date, hours) in sessions {
        create_attended_session(&admin, &admin, json!({"date": date, "hours": hours})).await;
    }

    assert_eq!(get_own_hours(&admin, "year=2026").await["totalHours"], 6.0);
}

#[tokio::test]
async fn default_year_follows_the_department_time_zone() {
    let app = TestApp::start().await;
    // 2028-01-01T03:00Z, which is 21:00 on 31 December in Chicago.
    app.clock.advance_by(TimeDelta::days(356) + TimeDelta::hours(9));
    let chicago_admin = app.create_admin().await;
    let london_admin = app.create_admin_in_zone("Europe/London").await;

    assert_eq!(get_own_hours(&chicago_admin, "").await["year"], 2027);
    assert_eq!(get_own_hours(&london_admin, "").await["year"], 2028);
}

#[tokio::test]
async fn unsupported_year_is_a_field_error() {
    let (_app, admin) = TestApp::start_with_admin().await;

    for year in ["1899", "3000", "2147483647", "last"] {
        let response = admin.get(&format!("/training/hours?year={year}")).await;
        response.assert_field_error("year", "invalid_value");
    }
}

#[tokio::test]
async fn future_session_counts_from_its_date() {
    let (app, admin) = TestApp::start_with_admin().await;
    create_attended_session(&admin, &admin, json!({"date": "2027-01-10"})).await;
    assert_eq!(get_own_hours(&admin, "").await["totalHours"], 0.0);

    app.clock.advance_by(TimeDelta::days(1));

    assert_eq!(get_own_hours(&admin, "").await["totalHours"], 2.0);
}

#[tokio::test]
async fn edited_date_moves_the_hours_to_that_year() {
    let (_app, admin) = TestApp::start_with_admin().await;
    let path = create_attended_session(&admin, &admin, json!({})).await;

    admin.patch(&path, json!({"date": "2026-12-29"})).await.expect_success();

    assert_eq!(get_own_hours(&admin, "year=2026").await["totalHours"], 2.0);
    assert_eq!(get_own_hours(&admin, "year=2027").await["totalHours"], 0.0);
}

#[tokio::test]
async fn list_has_each_active_member_by_name() {
    let (app, admin) = TestApp::start_with_admin().await;
    let zoe = app.create_named_member(&admin, "responder", "Zoe Park").await;
    let ana = app.create_named_member(&admin, "responder", "Ana Ruiz").await;
    deactivate_member(&admin, &app.create_member(&admin, "responder").await.member_id).await;
    create_session(&admin, json!({"attendeeIds": [zoe.member_id, ana.member_id]})).await;
    create_attended_session(&admin, &zoe, json!({"hours": 1.5})).await;

    let items = list_hours(&admin, "limit=2").await;

    assert_eq!(collect_field(&items, "memberName"), ["Ana Ruiz", "Test Admin", "Zoe Park"]);
    assert_eq!(collect_field(&items, "totalHours"), [2.0, 0.0, 3.5]);
}

#[tokio::test]
async fn list_is_limited_by_search_station_or_role() {
    let (app, admin) = TestApp::start_with_admin().await;
    let ana = app.create_named_member(&admin, "responder", "Ana Ruiz").await;
    let station = admin.post("/stations", json!({"name": "Station 2"})).await.expect_success();
    let member_path = format!("/members/{}", ana.member_id);
    admin.patch(&member_path, json!({"stationId": station["id"]})).await.expect_success();
    let station_query = format!("stationId={}", get_id(&station));

    for (client, query) in [(&admin, "search=ruiz"), (&admin, &station_query), (&ana, "")] {
        let items = list_hours(client, query).await;
        assert_eq!(collect_field(&items, "memberName"), ["Ana Ruiz"], "{query}");
    }
}

#[tokio::test]
async fn each_designation_changes_independently_and_adds_its_target() {
    let (_app, admin) = TestApp::start_with_admin().await;
    let path = format!("/members/{}/training-designations", admin.member_id);
    let steps = [
        (json!({"isOfficer": true}), true, false, 228.0),
        (json!({"isDriver": true}), true, true, 240.0),
        (json!({"isOfficer": false}), false, true, 228.0),
    ];

    for (change, is_officer, is_driver, target_hours) in steps {
        let designations = admin.patch(&path, change).await.expect_success();

        assert_eq!(designations, json!({"isOfficer": is_officer, "isDriver": is_driver}));
        let hours = get_own_hours(&admin, "").await;
        assert_eq!(hours["isOfficer"], is_officer);
        assert_eq!(hours["targetHours"], target_hours);
        assert_eq!(list_hours(&admin, "").await, json!([hours]));
    }
}

#[tokio::test]
async fn edited_targets_replace_only_those_defaults_in_that_department() {
    let (app, admin) = TestApp::start_with_admin().await;
    let other_admin = app.create_admin().await;

    for change in [json!({"company": 100, "ems": 24.5}), json!({"company": 96, "facility": 0})] {
        admin.patch("/training/targets", change).await.expect_success();
    }

    let expected = json!({
        "company": 96.0, "facility": 0.0, "officer": 12.0, "driver": 12.0,
        "hazmat": 6.0, "ems": 24.5, "other": 0.0,
    });
    assert_eq!(admin.get("/training/targets").await.expect_success(), expected);
    assert_eq!(get_own_hours(&admin, "").await["targetHours"], 126.5);
    assert_eq!(get_own_hours(&other_admin, "").await["targetHours"], 216.0);
}

#[tokio::test]
async fn target_outside_a_year_of_hours_is_a_field_error() {
    let (_app, admin) = TestApp::start_with_admin().await;

    for hours in [-1, 8761] {
        let response = admin.patch("/training/targets", json!({"hazmat": hours})).await;
        response.assert_field_error("hazmat", "invalid_value");
    }
}

#[tokio::test]
async fn target_and_designation_changes_write_activity_entries() {
    let (app, admin) = TestApp::start_with_admin().await;
    let path = format!("/members/{}/training-designations", admin.member_id);

    admin.patch("/training/targets", json!({"ems": 24})).await.expect_success();
    admin.patch(&path, json!({"isDriver": true})).await.expect_success();

    let department_actions = app.list_activity_actions(&admin.department_id).await;
    assert_eq!(department_actions.last().unwrap(), "training_targets_updated");
    let member_actions = app.list_activity_actions(&admin.member_id).await;
    assert_eq!(member_actions.last().unwrap(), "member_updated");
}

use futures_util::future::join_all;
use uuid::Uuid;

use super::support::*;
use crate::support::*;

#[tokio::test]
async fn new_unit_is_in_service_and_due_for_a_check() {
    let (_app, admin, id) = start_with_apparatus().await;

    let unit = get_apparatus(&admin, &id).await;

    assert_eq!(unit["status"], "in_service");
    assert_eq!(unit["isCheckDue"], true);
}

#[tokio::test]
async fn concurrent_creates_with_one_id_store_one_unit() {
    let (app, admin) = TestApp::start_with_admin().await;
    let id = Uuid::now_v7().to_string();

    for response in join_all((0..3).map(|_| post_apparatus(&admin, json!({"id": id})))).await {
        assert_eq!(response.expect_success()["id"], id);
    }

    assert_eq!(app.list_activity_actions(&id).await, ["apparatus_created"]);
}

#[tokio::test]
async fn duplicate_unit_number_gets_a_field_error() {
    let (_app, admin, _id) = start_with_apparatus().await;
    let path = format!("/apparatus/{}", create_apparatus(&admin, "E2").await);
    let body = json!({"unitNumber": " e1 "});

    post_apparatus(&admin, body.clone()).await.assert_field_error("unitNumber", "duplicate");
    admin.patch(&path, body).await.assert_field_error("unitNumber", "duplicate");
}

#[tokio::test]
async fn each_department_has_its_own_unit_numbers() {
    let (app, _admin, _id) = start_with_apparatus().await;
    let other = app.create_admin().await;

    create_apparatus(&other, "E1").await;

    assert_eq!(list_unit_numbers(&other, "").await, ["E1"]);
}

#[tokio::test]
async fn patch_changes_only_the_given_fields() {
    let (_app, admin) = TestApp::start_with_admin().await;
    let fields = json!({"vin": "4P1CA01", "stationId": create_station(&admin, "North").await});
    let unit = post_apparatus(&admin, fields).await.expect_success();
    let changes = json!({"status": "out_of_service", "vin": null});

    let response = admin.patch(&format!("/apparatus/{}", get_id(&unit)), changes.clone()).await;

    assert_eq!(unit["stationName"], "North");
    assert_eq!(response.expect_success(), merge_json(unit, changes));
}

#[tokio::test]
async fn list_sorts_unit_numbers_numerically() {
    let (_app, admin) = TestApp::start_with_admin().await;
    for unit_number in ["L1", "E10", "Boat", "e2", "101", "E2B", "21"] {
        create_apparatus(&admin, unit_number).await;
    }

    let unit_numbers = list_unit_numbers(&admin, "").await;

    assert_eq!(unit_numbers, ["21", "101", "Boat", "e2", "E2B", "E10", "L1"]);
}

#[tokio::test]
async fn each_filter_selects_its_units() {
    let (_app, admin, _id) = start_with_apparatus().await;
    let station_id = create_station(&admin, "North").await;
    let fields = json!({"unitNumber": "T_7", "kind": "Tanker", "vin": "4P1CA01",
                        "status": "retired", "stationId": station_id});
    post_apparatus(&admin, fields).await.expect_success();

    for query in [
        "search=_",
        "search=tank",
        "search=ca01",
        "status=retired",
        "isCheckDue=false",
        &format!("stationId={station_id}"),
    ] {
        assert_eq!(list_unit_numbers(&admin, query).await, ["T_7"], "{query}");
    }
}

#[tokio::test]
async fn station_of_another_department_gets_a_field_error() {
    let (app, admin, id) = start_with_apparatus().await;
    let station_id = create_station(&app.create_admin().await, "North").await;
    let body = json!({"unitNumber": "E2", "stationId": station_id});

    let created = post_apparatus(&admin, body.clone()).await;
    let updated = admin.patch(&format!("/apparatus/{id}"), body).await;

    created.assert_field_error("stationId", "unknown_reference");
    updated.assert_field_error("stationId", "unknown_reference");
}

#[tokio::test]
async fn unit_of_another_department_returns_404() {
    let (app, _admin, id) = start_with_apparatus().await;
    let other = app.create_admin().await;
    let path = format!("/apparatus/{id}");
    let body = json!({"name": "Axe", "items": [], "date": "2027-01-01", "description": "Oil"});

    let mut responses = vec![
        other.get(&path).await,
        other.patch(&path, json!({})).await,
        other.delete(&path).await,
        put_assignment(&other, &other.open_incident().await, &id, json!({})).await,
    ];
    for segment in ["removal-preview", "incidents", "defects", "equipment", "checks", "maintenance"]
    {
        responses.push(other.get(&format!("{path}/{segment}")).await);
    }
    for segment in ["equipment", "checks", "maintenance"] {
        responses.push(other.post(&format!("{path}/{segment}"), body.clone()).await);
    }

    for response in responses {
        response.assert_problem(404, "not_found");
    }
}

#[tokio::test]
async fn unit_of_a_removed_station_has_no_station() {
    let (_app, admin) = TestApp::start_with_admin().await;
    let station_id = create_station(&admin, "North").await;
    let unit = post_apparatus(&admin, json!({"stationId": station_id})).await.expect_success();

    admin.delete(&format!("/stations/{station_id}")).await.expect_success();

    assert_eq!(get_apparatus(&admin, &get_id(&unit)).await["stationId"], Value::Null);
}

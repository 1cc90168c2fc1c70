use crate::members::{add_member, deactivate_member, get_member, patch_member};
use crate::occupancies::support::{create_inspection, create_occupancy};
use crate::support::*;

async fn rename_station(admin: &Client, station_id: &str, name: &str) -> TestResponse {
    admin.patch(&format!("/stations/{station_id}"), json!({"name": name})).await
}

async fn delete_station(admin: &Client, station_id: &str) -> TestResponse {
    admin.delete(&format!("/stations/{station_id}")).await
}

async fn list_station_field(client: &Client, field: &str) -> Vec<Value> {
    collect_field(&client.list_all_items("/stations?limit=1").await, field)
}

async fn start_with_station() -> (TestApp, Client, String) {
    let (app, admin) = TestApp::start_with_admin().await;
    let station_id = create_station(&admin, "Station 1").await;
    (app, admin, station_id)
}

#[tokio::test]
async fn stations_of_the_department_are_paged_by_name_and_number() {
    let (app, admin, _) = start_with_station().await;
    for name in ["Station 10", "harbor", "Station 2 North"] {
        create_station(&admin, name).await;
    }
    create_station(&app.create_admin().await, "Station 1").await;

    let names = list_station_field(&admin, "name").await;

    assert_eq!(names, ["harbor", "Station 1", "Station 2 North", "Station 10"]);
}

#[tokio::test]
async fn member_count_omits_deactivated_members() {
    let (_app, admin, station_id) = start_with_station().await;
    add_member(&admin, json!({"stationId": station_id})).await;
    deactivate_member(&admin, &add_member(&admin, json!({"stationId": station_id})).await).await;

    assert_eq!(list_station_field(&admin, "memberCount").await, [1]);
}

#[tokio::test]
async fn station_names_are_unique_in_any_case() {
    let (_app, admin, _) = start_with_station().await;
    let second_id = create_station(&admin, "Station 2").await;

    for response in [
        admin.post("/stations", json!({"name": "STATION 1"})).await,
        rename_station(&admin, &second_id, "station 1").await,
    ] {
        response.assert_field_error("name", "duplicate");
    }
}

#[tokio::test]
async fn repeated_id_returns_the_stored_station() {
    let (_app, admin, station_id) = start_with_station().await;

    let response = admin.post("/stations", json!({"id": station_id, "name": "Station 1"})).await;

    assert_eq!(response.expect_success()["id"], station_id);
}

#[tokio::test]
async fn rename_shows_on_the_members_of_the_station() {
    let (_app, admin, station_id) = start_with_station().await;
    let member_id = add_member(&admin, json!({"stationId": station_id})).await;

    rename_station(&admin, &station_id, "Headquarters").await.expect_success();

    assert_eq!(get_member(&admin, &member_id).await["stationName"], "Headquarters");
}

#[tokio::test]
async fn members_of_a_removed_station_have_no_station() {
    let (_app, admin, station_id) = start_with_station().await;
    let member_id = add_member(&admin, json!({"stationId": station_id})).await;

    delete_station(&admin, &station_id).await.expect_success();

    assert_eq!(get_member(&admin, &member_id).await["stationId"], Value::Null);
}

#[tokio::test]
async fn filter_by_a_removed_station_matches_none_of_its_former_records() {
    let (_app, admin, station_id) = start_with_station().await;
    add_member(&admin, json!({"stationId": station_id})).await;
    let apparatus = json!({"unitNumber": "E1", "kind": "Engine", "stationId": station_id});
    admin.post("/apparatus", apparatus).await.expect_success();
    let occupancy_id = create_occupancy(&admin, json!({"stationId": station_id})).await;
    create_inspection(&admin, &occupancy_id, json!({"followUpDate": "2027-01-09"})).await;

    delete_station(&admin, &station_id).await.expect_success();

    for list in ["members", "training/hours", "apparatus", "occupancies", "inspections/follow-ups"]
    {
        let items = admin.list_all_items(&format!("/{list}?stationId={station_id}")).await;
        assert_eq!(items, json!([]), "{list}");
    }
    let counts = admin.get(&format!("/occupancies/counts?stationId={station_id}")).await;
    let expected = json!({"totalCount": 0, "followUpDueCount": 0, "noPrePlanCount": 0});
    assert_eq!(counts.expect_success(), expected);
}

#[tokio::test]
async fn incident_keeps_a_removed_station() {
    let (_app, admin, station_id) = start_with_station().await;
    let incident = admin.post_incident(json!({"stationId": station_id})).await.expect_success();

    delete_station(&admin, &station_id).await.expect_success();

    assert_eq!(admin.get_incident(&get_id(&incident)).await["stationId"], station_id);
}

#[tokio::test]
async fn removed_station_cannot_be_assigned() {
    let (_app, admin, station_id) = start_with_station().await;
    delete_station(&admin, &station_id).await.expect_success();

    let response = patch_member(&admin, &admin.member_id, json!({"stationId": station_id})).await;

    response.assert_field_error("stationId", "unknown_reference");
}

#[tokio::test]
async fn name_of_a_removed_station_can_be_reused() {
    let (_app, admin, station_id) = start_with_station().await;
    delete_station(&admin, &station_id).await.expect_success();

    let new_id = create_station(&admin, "Station 1").await;

    assert_eq!(list_station_field(&admin, "id").await, [new_id]);
}

#[tokio::test]
async fn each_station_change_records_one_activity_entry() {
    let (app, admin, station_id) = start_with_station().await;

    for _ in 0..2 {
        rename_station(&admin, &station_id, "Headquarters").await.expect_success();
    }
    delete_station(&admin, &station_id).await.expect_success();

    let actions = app.list_activity_actions(&station_id).await;
    assert_eq!(actions, ["station_created", "station_updated", "station_deleted"]);
}

#[tokio::test]
async fn station_of_another_department_is_not_found() {
    let (app, _, station_id) = start_with_station().await;
    let other_admin = app.create_admin().await;

    rename_station(&other_admin, &station_id, "Other").await.assert_problem(404, "not_found");
    delete_station(&other_admin, &station_id).await.assert_problem(404, "not_found");
}

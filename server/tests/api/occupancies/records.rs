use futures_util::future::join_all;
use uuid::Uuid;

use super::support::*;
use crate::support::*;

#[tokio::test]
async fn update_changes_only_the_fields_sent() {
    let (_app, admin) = TestApp::start_with_admin().await;
    let fields =
        json!({"lat": 47.6, "lng": -122.3, "stationId": create_station(&admin, "Station 2").await});
    let created = post_occupancy(&admin, fields).await.expect_success();
    let path = format!("/occupancies/{}", get_id(&created));

    let updated = admin.patch(&path, json!({"name": "Alder Supply"})).await.expect_success();

    assert_eq!((&updated["lat"], &updated["stationName"]), (&json!(47.6), &json!("Station 2")));
    assert_eq!(updated, merge_json(created, json!({"name": "Alder Supply"})));
}

#[tokio::test]
async fn null_clears_coordinates_and_station() {
    let (_app, admin) = TestApp::start_with_admin().await;
    let fields =
        json!({"lat": 47.6, "lng": -122.3, "stationId": create_station(&admin, "Station 2").await});
    let id = create_occupancy(&admin, fields).await;

    let body = json!({"lat": null, "lng": null, "stationId": null});
    let updated = admin.patch(&format!("/occupancies/{id}"), body).await.expect_success();

    assert_eq!([&updated["lat"], &updated["lng"], &updated["stationId"]], [&Value::Null; 3]);
}

#[tokio::test]
async fn removed_station_reads_as_no_station() {
    let (_app, admin) = TestApp::start_with_admin().await;
    let station_id = create_station(&admin, "Station 2").await;
    let id = create_occupancy(&admin, json!({"stationId": station_id})).await;
    create_pre_plan(&admin, &id, json!({})).await;

    admin.delete(&format!("/stations/{station_id}")).await.expect_success();

    let occupancy = get_occupancy(&admin, &id).await;
    assert_eq!(occupancy["stationId"], Value::Null);
    assert_eq!(occupancy["prePlan"]["occupancy"]["stationId"], Value::Null);
}

#[tokio::test]
async fn invalid_fields_are_rejected_on_create_and_update() {
    let (app, admin) = TestApp::start_with_admin().await;
    let foreign_station_id = create_station(&app.create_admin().await, "Station 2").await;
    let path = format!("/occupancies/{}", create_occupancy(&admin, json!({})).await);

    for (body, field, code) in [
        (json!({"lat": 91, "lng": 0}), "lat", "invalid_value"),
        (json!({"lat": 47.6}), "lng", "required"),
        (json!({"lat": null, "lng": 1}), "lat", "required"),
        (json!({"name": " "}), "name", "invalid_value"),
        (json!({"stationId": foreign_station_id}), "stationId", "unknown_reference"),
    ] {
        post_occupancy(&admin, body.clone()).await.assert_field_error(field, code);
        admin.patch(&path, body).await.assert_field_error(field, code);
    }
}

#[tokio::test]
async fn any_address_within_the_length_limit_is_stored() {
    let (_app, admin) = TestApp::start_with_admin().await;

    for text in ["İ".repeat(200), "&".repeat(200), "🚒".repeat(200), "1,".repeat(100)] {
        let body = json!({"name": text, "address": text});

        assert_eq!(post_occupancy(&admin, body).await.expect_success()["address"], text);
    }
}

#[tokio::test]
async fn concurrent_creates_with_one_id_store_one_occupancy() {
    let (app, admin) = TestApp::start_with_admin().await;
    let id = Uuid::now_v7().to_string();

    let ids = join_all((0..4).map(|_| create_occupancy(&admin, json!({"id": id})))).await;

    assert_eq!(ids, [id.as_str(); 4]);
    assert_eq!(app.list_activity_actions(&id).await, ["occupancy_created"]);
}

#[tokio::test]
async fn repeated_writes_are_logged_once() {
    let (app, admin) = TestApp::start_with_admin().await;
    let id = create_occupancy(&admin, json!({})).await;
    let path = format!("/occupancies/{id}");

    for _ in 0..2 {
        admin.patch(&path, json!({"name": "Alder Supply"})).await.expect_success();
    }
    join_all((0..2).map(|_| remove_occupancy(&admin, &id))).await;
    join_all((0..2).map(|_| restore_occupancy(&admin, &id))).await;

    assert_eq!(
        app.list_activity_actions(&id).await,
        ["occupancy_created", "occupancy_updated", "occupancy_deleted", "occupancy_restored"]
    );
}

#[tokio::test]
async fn detail_has_the_latest_result_and_the_earliest_open_follow_up() {
    let (_app, admin) = TestApp::start_with_admin().await;
    let id = create_occupancy(&admin, json!({})).await;
    let latest = json!({"date": "2027-01-06", "result": "reinspect", "followUpDate": "2027-02-01"});
    create_inspection(&admin, &id, latest).await;
    create_inspection(&admin, &id, json!({"followUpDate": "2027-01-08"})).await;

    let occupancy = get_occupancy(&admin, &id).await;

    let fields = ["lastInspectionDate", "lastInspectionResult", "followUpDate", "followUpStatus"];
    let expected = ["2027-01-06", "reinspect", "2027-01-08", "overdue"];
    assert_eq!(fields.map(|field| occupancy[field].clone()), expected);
}

#[tokio::test]
async fn removed_occupancy_keeps_its_records() {
    let (_app, admin) = TestApp::start_with_admin().await;
    let id = create_occupancy(&admin, json!({})).await;
    let pre_plan_id = create_pre_plan(&admin, &id, json!({})).await;
    let inspection_id = create_inspection(&admin, &id, json!({})).await;

    remove_occupancy(&admin, &id).await;

    assert_eq!(get_occupancy(&admin, &id).await["prePlan"]["id"], pre_plan_id);
    assert_eq!(list_field(&admin, "/inspections?", "id").await, [inspection_id]);
}

#[tokio::test]
async fn removed_occupancy_and_its_pre_plan_are_read_only() {
    let (_app, admin) = TestApp::start_with_admin().await;
    let id = create_occupancy(&admin, json!({})).await;
    let pre_plan_path = format!("/pre-plans/{}", create_pre_plan(&admin, &id, json!({})).await);
    remove_occupancy(&admin, &id).await;

    for response in [
        admin.patch(&format!("/occupancies/{id}"), json!({"name": "Alder Supply"})).await,
        admin.patch(&pre_plan_path, json!({"version": 1, "hazards": "None"})).await,
        post_pre_plan(&admin, &id, json!({})).await,
    ] {
        response.assert_problem(409, "occupancy_removed");
    }
}

#[tokio::test]
async fn another_department_cannot_address_the_records() {
    let (app, admin) = TestApp::start_with_admin().await;
    let other = app.create_admin().await;
    let id = create_occupancy(&admin, json!({})).await;
    let occupancy = format!("/occupancies/{id}");
    let pre_plan = format!("/pre-plans/{}", create_pre_plan(&admin, &id, json!({})).await);
    let inspection = format!("/inspections/{}", create_inspection(&admin, &id, json!({})).await);

    for path in [&occupancy, &pre_plan, &inspection] {
        other.get(path).await.assert_problem(404, "not_found");
        other.patch(path, json!({"version": 1})).await.assert_problem(404, "not_found");
        other.delete(&format!("{path}?version=1")).await.assert_problem(404, "not_found");
    }
    other.get(&format!("{occupancy}/incidents")).await.assert_problem(404, "not_found");
    other.post(&format!("{occupancy}/restore"), json!({})).await.assert_problem(404, "not_found");
    other.get(&format!("{inspection}/print")).await.assert_problem(404, "not_found");
}

#[tokio::test]
async fn another_department_cannot_reference_the_occupancy() {
    let (app, admin) = TestApp::start_with_admin().await;
    let other = app.create_admin().await;
    let id = create_occupancy(&admin, json!({})).await;

    for response in [
        post_pre_plan(&other, &id, json!({})).await,
        post_inspection(&other, &id, json!({})).await,
        other.post_incident(json!({"occupancyId": id})).await,
    ] {
        response.assert_field_error("occupancyId", "unknown_reference");
    }
}

#[tokio::test]
async fn another_department_lists_none_of_the_records() {
    let (app, admin) = TestApp::start_with_admin().await;
    let other = app.create_admin().await;
    let id = create_occupancy(&admin, json!({})).await;
    create_pre_plan(&admin, &id, json!({})).await;
    create_inspection(&admin, &id, json!({"followUpDate": "2027-01-08"})).await;

    for path in [
        "/occupancies",
        "/pre-plans",
        "/pre-plans/changes",
        "/inspections",
        "/inspections/follow-ups",
    ] {
        assert_eq!(other.get(path).await.expect_success()["items"], json!([]), "{path}");
    }
    assert_eq!(other.get("/occupancies/counts").await.expect_success()["totalCount"], 0);
    assert_eq!(other.post_incident(json!({})).await.expect_success()["occupancies"], json!([]));
}

use crate::support::*;

/// Creates a station and an incident there, and returns the station's id and the incident's path.
async fn open_station_incident(admin: &Client) -> (String, String) {
    let station_id = create_station(admin, "North").await;
    let incident = admin.post_incident(json!({"stationId": station_id})).await.expect_success();
    (station_id, format!("/incidents/{}", get_id(&incident)))
}

#[tokio::test]
async fn station_filter_applies_to_the_lists_and_the_calendar() {
    let (_app, admin) = TestApp::start_with_admin().await;
    let (station_id, _path) = open_station_incident(&admin).await;
    admin.open_incident().await;

    for (path, pointer) in [
        ("/incidents?", "/items"),
        ("/incidents?status=open,active&", "/items"),
        ("/incidents/calendar?from=2027-01-01&to=2027-01-31&", "/days/0/incidents"),
    ] {
        let body = admin.get(&format!("{path}stationId={station_id}")).await.expect_success();

        let incidents = body.pointer(pointer).unwrap();
        assert_eq!(collect_field(incidents, "stationName"), ["North"], "{path}");
    }
}

#[tokio::test]
async fn patch_changes_and_clears_the_station() {
    let (_app, admin) = TestApp::start_with_admin().await;
    let (_station_id, path) = open_station_incident(&admin).await;

    for station_id in [json!(create_station(&admin, "South").await), Value::Null] {
        let incident = admin.patch(&path, json!({"stationId": station_id})).await.expect_success();

        assert_eq!(incident["stationId"], station_id);
    }
}

#[tokio::test]
async fn edited_incident_keeps_its_removed_station() {
    let (_app, admin) = TestApp::start_with_admin().await;
    let (station_id, path) = open_station_incident(&admin).await;
    admin.delete(&format!("/stations/{station_id}")).await.expect_success();

    let response = admin.patch(&path, json!({"type": "ems", "stationId": station_id})).await;

    assert_eq!(response.expect_success()["stationName"], "North");
}

#[tokio::test]
async fn station_of_another_department_gets_a_field_error() {
    let (app, admin) = TestApp::start_with_admin().await;
    let (_station_id, path) = open_station_incident(&admin).await;
    let body = json!({"stationId": create_station(&app.create_admin().await, "South").await});

    admin.post_incident(body.clone()).await.assert_field_error("stationId", "unknown_reference");
    admin.patch(&path, body).await.assert_field_error("stationId", "unknown_reference");
}

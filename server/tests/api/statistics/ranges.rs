use super::{JANUARY, get_statistics, select_fields};
use crate::apparatus::support::post_apparatus;
use crate::reports::support::void_incident;
use crate::support::*;

async fn open_incidents(admin: &Client, times: &[&str]) {
    for time in times {
        admin.post_incident(json!({"openedAt": time})).await.expect_success();
    }
}

#[tokio::test]
async fn reversed_range_gets_a_field_error() {
    let (_app, admin) = TestApp::start_with_admin().await;

    for path in ["/statistics", "/statistics/print", "/statistics/csv", "/incidents"] {
        let response = admin.get(&format!("{path}?from=2027-01-02&to=2027-01-01")).await;

        response.assert_field_error("to", "out_of_order");
    }
}

#[tokio::test]
async fn station_of_another_department_gets_a_field_error() {
    let (app, admin) = TestApp::start_with_admin().await;
    let station_id = create_station(&app.create_admin().await, "South").await;

    let response = admin.get(&format!("/statistics?{JANUARY}&stationId={station_id}")).await;

    response.assert_field_error("stationId", "unknown_reference");
}

#[tokio::test]
async fn range_without_own_incidents_has_null_ratios() {
    let (app, admin) = TestApp::start_with_admin().await;
    let other_admin = app.create_admin().await;
    open_incidents(&other_admin, &["2026-01-05T12:00:00Z", "2027-01-05T12:00:00Z"]).await;

    let statistics = get_statistics(&admin, JANUARY).await;

    assert_eq!(statistics["incidentCount"], 0);
    for pointer in [
        "/changePercent",
        "/byType/0/percent",
        "/responseTime/medianSeconds",
        "/responseGoal/percent",
        "/responseGoal/isMet",
        "/attendance/members/0/percent",
    ] {
        assert_eq!(statistics.pointer(pointer), Some(&Value::Null), "{pointer}");
    }
}

#[tokio::test]
async fn unfinished_year_is_compared_up_to_the_current_date() {
    let (_app, admin) = TestApp::start_with_admin().await;
    let times = ["2026-01-02T12:00:00Z", "2026-01-09T23:59:00-06:00", "2026-01-10T00:00:00-06:00"];
    open_incidents(&admin, &times).await;
    admin.open_incident().await;

    let statistics = get_statistics(&admin, "from=2027-01-01&to=2027-12-31").await;

    let expected = json!({"from": "2026-01-01", "to": "2026-01-09", "incidentCount": 2});
    assert_eq!(statistics["previousYear"], expected);
    assert_eq!(statistics["changePercent"], -50.0);
    assert_eq!(statistics["periods"][0]["previousYear"]["incidentCount"], 3);
}

#[tokio::test]
async fn unbounded_range_lists_the_years_from_first_to_last_incident() {
    let (_app, admin) = TestApp::start_with_admin().await;
    open_incidents(&admin, &["2024-12-31T23:30:00-06:00", "2026-06-01T12:00:00Z"]).await;

    let statistics = get_statistics(&admin, "").await;

    assert_eq!(
        select_fields(&statistics["periods"], &["from", "incidentCount"]),
        json!([["2024-01-01", 1], ["2025-01-01", 0], ["2026-01-01", 1]])
    );
}

#[tokio::test]
async fn overview_covers_the_current_year_and_the_current_units() {
    let (app, admin) = TestApp::start_with_admin().await;
    open_incidents(&admin, &["2026-12-31T23:59:00-06:00", "2027-01-01T00:00:00-06:00"]).await;
    let (id, voided_id) = (admin.open_incident().await, admin.open_incident().await);
    void_incident(&admin, &voided_id).await;
    app.clock.advance_minutes(6);
    admin.set_status(&id, "on_scene").await;
    for status in ["in_service", "out_of_service", "retired"] {
        let fields = json!({"unitNumber": status, "status": status});
        post_apparatus(&admin, fields).await.expect_success();
    }

    let overview = admin.get("/statistics/overview").await.expect_success();

    let expected = json!({
        "year": 2027,
        "incidentCount": 2,
        "responseTime": {"count": 1, "missingCount": 1, "medianSeconds": 360, "p90Seconds": 360},
        "apparatusCount": 2,
        "inServiceApparatusCount": 1,
    });
    assert_eq!(overview, expected);
}

use super::JANUARY;
use super::fixture::{Fixture, QUARTER};
use crate::apparatus::support::post_apparatus;
use crate::members::add_member;
use crate::support::*;

#[tokio::test]
async fn board_report_has_the_figures_and_charts() {
    let fixture = Fixture::create().await;

    let html = fixture.admin.get_text(&format!("/statistics/print?{QUARTER}")).await;

    for expected in [
        "Oct 1 – Dec 31, 2026",
        "<dd>8:00</dd>",
        "<dd>12:00</dd>",
        "In time (goal met)",
        "up 75.0% from 4",
        "$12,500.75",
        "66.7%",
        "Imported calls left out: 1.",
        "<svg",
    ] {
        assert!(html.contains(expected), "{expected}");
    }
}

#[tokio::test]
async fn board_report_of_an_empty_range_has_the_empty_message() {
    let (_app, admin) = TestApp::start_with_admin().await;

    let html = admin.get_text(&format!("/statistics/print?{JANUARY}")).await;

    assert!(html.contains("No calls in this period."));
    assert!(!html.contains("NaN"));
}

#[tokio::test]
async fn board_report_escapes_names() {
    let (_app, admin) = TestApp::start_with_admin().await;
    let station_id = create_station(&admin, "<b>North").await;
    add_member(&admin, json!({"name": "<b>Ana", "stationId": station_id})).await;
    let fields = json!({"unitNumber": "<b>E1", "stationId": station_id});
    post_apparatus(&admin, fields).await.expect_success();
    admin.post_incident(json!({"stationId": station_id})).await.expect_success();

    let html = admin.get_text(&format!("/statistics/print?{JANUARY}&stationId={station_id}")).await;

    assert!(!html.contains("<b>"));
    assert_eq!(html.matches("&#60;b&#62;").count(), 3);
}

#[tokio::test]
async fn csv_has_every_table() {
    let fixture = Fixture::create().await;

    let csv = fixture.admin.get_text(&format!("/statistics/csv?{QUARTER}")).await;

    for expected in [
        "2026-10-01,2026-12-31,All stations,7",
        "\"Oct 29 – Nov 4, 2026\",2,1",
        "EMS,3,42.9%",
        "01:00,2,0,0,0,0,0,0",
        "Response (dispatched to on scene),0:08:00,0:12:00,5,2",
        "0:10:00,80.0%,80.0%,4,2",
        "Property loss,12500.75",
        "Pass,2",
        "Company,2,3.50,6.00",
        "E1,Engine,3,42.9%,1.50",
        "Ana,,4,66.7%,4.25",
    ] {
        assert!(csv.lines().any(|line| line == expected), "{expected} is not in {csv}");
    }
}

#[tokio::test]
async fn csv_of_one_table_is_an_attachment_without_formulas() {
    let (_app, admin) = TestApp::start_with_admin().await;
    add_member(&admin, json!({"name": "=1+1"})).await;

    let response = admin.get(&format!("/statistics/csv?{JANUARY}&table=attendance")).await;

    assert_eq!(
        response.headers["content-disposition"],
        "attachment; filename=\"statistics-2027-01-01-to-2027-01-31.csv\""
    );
    assert_eq!(
        response.body,
        "\u{feff}Member,Rank,Calls,Share of calls,Training hours\r\n\
         '=1+1,,0,,0\r\n\
         Test Admin,,0,,0\r\n"
    );
}

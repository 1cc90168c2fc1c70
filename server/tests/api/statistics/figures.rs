//! The expected values follow from the table in `fixture.rs`.

use watchdesk_server::update_search_indexes;

use super::fixture::{Fixture, QUARTER};
use super::{get_statistics, select_fields};
use crate::apparatus::support::post_apparatus;
use crate::support::*;

async fn get_quarter_statistics() -> Value {
    get_statistics(&Fixture::create().await.admin, QUARTER).await
}

#[tokio::test]
async fn incidents_are_counted_by_local_date_hour_and_type() {
    let statistics = get_quarter_statistics().await;

    assert_eq!(statistics["incidentCount"], 7);
    // Weeks begin on 1 October, and the last is only 31 December.
    assert_eq!(
        collect_field(&statistics["periods"], "incidentCount"),
        [1, 0, 0, 0, 2, 1, 0, 0, 0, 1, 1, 0, 0, 1]
    );
    let mut expected_hours = [[0; 24]; 7];
    for (weekday, hour) in [(4, 0), (0, 1), (0, 1), (2, 14), (6, 9), (6, 9), (4, 23)] {
        expected_hours[weekday][hour] += 1;
    }
    assert_eq!(statistics["byWeekdayAndHour"], json!(expected_hours));
    assert_eq!(
        select_fields(&statistics["byType"], &["type", "incidentCount", "percent"]),
        json!([
            ["ems", 3, 42.9],
            ["fire", 2, 28.6],
            ["rescue", 1, 14.3],
            ["service", 1, 14.3],
            ["hazmat", 0, 0.0],
            ["other", 0, 0.0],
        ])
    );
}

#[tokio::test]
async fn previous_year_covers_the_same_local_dates() {
    let statistics = get_quarter_statistics().await;

    let expected = json!({"from": "2025-10-01", "to": "2025-12-31", "incidentCount": 4});
    assert_eq!(statistics["previousYear"], expected);
    assert_eq!(statistics["changePercent"], 75.0);
    let previous_periods = collect_field(&statistics["periods"], "previousYear").into();
    assert_eq!(
        collect_field(&previous_periods, "incidentCount"),
        [1, 0, 0, 0, 1, 0, 0, 0, 1, 0, 0, 0, 0, 1]
    );
}

#[tokio::test]
async fn durations_have_nearest_rank_percentiles_and_missing_counts() {
    let statistics = get_quarter_statistics().await;

    let times = ["turnoutTime", "travelTime", "responseTime"].map(|name| &statistics[name]);
    assert_eq!(
        select_fields(&json!(times), &["count", "missingCount", "medianSeconds", "p90Seconds"]),
        // Of 30 60 120 180 240, of 240 240 570 600, and of 300 420 480 600 720.
        json!([[5, 2, 120, 240], [4, 3, 240, 600], [5, 2, 480, 720]])
    );
}

#[tokio::test]
async fn attendance_follows_reports_then_statuses_and_omits_imports() {
    let attendance = &get_quarter_statistics().await["attendance"];

    assert_eq!([&attendance["incidentCount"], &attendance["importedCount"]], [6, 1]);
    assert_eq!(
        select_fields(&attendance["members"], &["name", "incidentCount", "percent"]),
        json!([["Ana", 4, 66.7], ["Ben", 2, 33.3], ["Cy", 1, 16.7], ["Test Admin", 0, 0.0]])
    );
}

#[tokio::test]
async fn unit_use_counts_each_incident_once_and_keeps_removed_units() {
    let Fixture { admin, tanker_id, .. } = &Fixture::create().await;
    admin.delete(&format!("/apparatus/{tanker_id}")).await.expect_success();
    for (unit_number, status) in [("B3", "out_of_service"), ("R4", "retired")] {
        let fields = json!({"unitNumber": unit_number, "status": status});
        post_apparatus(admin, fields).await.expect_success();
    }

    let units = &get_statistics(admin, QUARTER).await["apparatus"];

    assert_eq!(
        select_fields(units, &["unitNumber", "incidentCount", "committedSeconds", "isRemoved"]),
        json!([["E1", 3, 1800 + 3600, false], ["T2", 1, 0, true], ["B3", 0, 0, false]])
    );
}

#[tokio::test]
async fn losses_training_and_inspections_are_totalled() {
    let statistics = get_quarter_statistics().await;

    assert_eq!(
        statistics["losses"],
        json!({"reportCount": 2, "propertyLoss": 12500.75, "unknownLossCount": 1, "injuries": 3})
    );
    assert_eq!(
        statistics["training"],
        json!({"sessionCount": 3, "sessionHours": 4.25, "memberHours": 6.75, "byCategory": [
            {"category": "company", "sessionCount": 2, "sessionHours": 3.5, "memberHours": 6.0},
            {"category": "hazmat", "sessionCount": 1, "sessionHours": 0.75, "memberHours": 0.75},
        ]})
    );
    let members = &statistics["attendance"]["members"];
    assert_eq!(collect_field(members, "trainingHours"), [4.25, 0.0, 2.5, 0.0]);
    assert_eq!(
        statistics["inspections"],
        json!({"inspectionCount": 3, "passCount": 2, "failCount": 1, "reinspectCount": 0})
    );
}

#[tokio::test]
async fn station_filter_applies_to_every_figure() {
    let Fixture { admin, station_id, .. } = &Fixture::create().await;

    let statistics = get_statistics(admin, &format!("{QUARTER}&stationId={station_id}")).await;

    for (pointer, expected) in [
        ("/stationName", json!("North")),
        ("/incidentCount", json!(2)),
        ("/previousYear/incidentCount", json!(1)),
        ("/responseTime/medianSeconds", json!(300)),
        ("/losses/injuries", json!(2)),
        ("/training/sessionCount", json!(1)),
        ("/training/memberHours", json!(2.5)),
        ("/inspections/inspectionCount", json!(1)),
    ] {
        assert_eq!(statistics.pointer(pointer), Some(&expected), "{pointer}");
    }
    assert_eq!(
        select_fields(&statistics["attendance"]["members"], &["name", "percent"]),
        json!([["Ana", 100.0], ["Ben", 50.0], ["Cy", 50.0]])
    );
}

#[tokio::test]
async fn every_count_has_a_list_filter_with_as_many_incidents() {
    let Fixture { app, admin, .. } = &Fixture::create().await;
    let statistics = get_statistics(admin, QUARTER).await;
    let fixed_cases = [
        ("weekday=0&hour=1", 2),
        ("weekday=4", 2),
        ("hour=0", 1),
        ("responseTime=within_goal", 4),
        ("responseTime=over_goal", 1),
        ("responseTime=missing", 2),
        ("isImported=true", 1),
        ("isImported=false", 6),
    ];
    let mut cases = Vec::from(fixed_cases.map(|(filter, count)| (filter.to_owned(), json!(count))));
    for (pointer, field) in
        [("/byType", "type"), ("/attendance/members", "memberId"), ("/apparatus", "apparatusId")]
    {
        for row in statistics.pointer(pointer).unwrap().as_array().unwrap() {
            let filter = format!("{field}={}", row[field].as_str().unwrap());
            cases.push((filter, row["incidentCount"].clone()));
        }
    }

    for stage in ["pending", "indexed"] {
        for (filter, expected_count) in &cases {
            let path = format!("/incidents?limit=1&{QUARTER}&{filter}");
            let items = admin.list_all_items(&path).await;

            assert_eq!(items.as_array().unwrap().len(), *expected_count, "{stage}: {filter}");
        }
        update_search_indexes(&app.state).await.unwrap();
    }
}

use super::support::*;
use crate::support::*;

const HEADER: &str = "Date,Dispatch Time,En Route,Arrival,Cleared,Cleared Date\n";

#[tokio::test]
async fn times_are_resolved_in_order_in_the_department_zone() {
    let (_app, admin) = TestApp::start_with_admin().await;
    for (row, dispatched_at, cleared_at) in [
        ("2026-03-01,23:58,23:59,00:04,01:00,", "2026-03-02T05:58:00Z", "2026-03-02T07:00:00Z"),
        ("2026-03-01 00:00,0000,,,2400,", "2026-03-01T06:00:00Z", "2026-03-02T06:00:00Z"),
        ("2026-11-01,01:55,,01:05,01:58,", "2026-11-01T06:55:00Z", "2026-11-01T07:58:00Z"),
        ("2026-03-08,01:55,,,03:10,", "2026-03-08T07:55:00Z", "2026-03-08T08:10:00Z"),
        ("2026-03-08,23:00,,,02:30,", "2026-03-09T04:00:00Z", "2026-03-09T07:30:00Z"),
        ("2026-03-01,10:00,,,11:00,2026-03-03", "2026-03-01T16:00:00Z", "2026-03-03T17:00:00Z"),
        (
            ",2026-03-01 10:00 +0100,,,2026-03-01 05:00 EST,",
            "2026-03-01T09:00:00Z",
            "2026-03-01T10:00:00Z",
        ),
    ] {
        let preview = admin.preview_file("incident", format!("{HEADER}{row}")).await;

        assert_eq!(list_errors(&preview), json!([]), "{row}");
        let times =
            select_fields(&preview["sampleRecords"][0]["units"], &["dispatchedAt", "clearedAt"]);
        assert_eq!(times, json!([[dispatched_at, cleared_at]]), "{row}");
    }
}

#[tokio::test]
async fn invalid_time_is_one_error_on_its_column() {
    let (_app, admin) = TestApp::start_with_admin().await;
    for (row, column, code) in [
        ("2026-03-01,14:30,14:34,14:31,,", "Arrival", "out_of_order"),
        ("2026-03-01,14:30,,2026-03-01 14:00,,", "Arrival", "out_of_order"),
        ("2026-03-08,02:30,,,,", "Dispatch Time", "nonexistent_time"),
        ("2026-02-30,10:00,10:01,,,", "Date", "invalid_date"),
        (",10:00,10:01,,,", "Date", "required"),
        ("2027-01-10,10:00,,,,", "Date", "in_future"),
        ("2026-03-01,10:00,2062-03-01 10:02,10:09,11:00,", "En Route", "in_future"),
        ("2026-03-01,10:00,,,11:00,2062-03-01", "Cleared Date", "in_future"),
        ("2027-01-09,11:00,,,12:01,", "Cleared", "in_future"),
        ("2026-03-01,10:00,,2026-03-01,,", "Arrival", "missing_time"),
    ] {
        let preview = admin.preview_file("incident", format!("{HEADER}{row}")).await;

        assert_eq!(list_errors(&preview), json!([[2, column, code]]), "{row}");
    }
}

#[tokio::test]
async fn closing_time_in_the_future_is_rejected() {
    let (_app, admin) = TestApp::start_with_admin().await;

    let file = "Opened,Closed\n2026-03-01 10:00,2062-03-01 11:00";
    let preview = admin.preview_file("incident", file).await;

    assert_eq!(list_errors(&preview), json!([[2, "Closed", "in_future"]]));
}

#[tokio::test]
async fn column_name_can_declare_utc() {
    let (_app, admin) = TestApp::start_with_admin().await;

    let preview =
        admin.preview_file("incident", "Type,Alarm time (UTC)\nFire,2026-03-01 10:00").await;

    assert_eq!(preview["sampleRecords"][0]["values"]["openedAt"], "2026-03-01T10:00:00Z");
}

#[tokio::test]
async fn incident_from_before_1970_is_stored() {
    let (_app, admin) = TestApp::start_with_admin().await;

    admin.import_file("incident", format!("{HEADER}1962-02-01,10:00,,10:09,,")).await;

    let incident = admin.get_newest_incident().await;
    assert_eq!(incident["apparatus"][0]["onSceneAt"], "1962-02-01T16:09:00Z");
}

#[tokio::test]
async fn leading_zeros_are_restored_in_a_column_of_six_digit_times() {
    let (_app, admin) = TestApp::start_with_admin().await;

    let file = "Date,Alarm Time\n2026-03-01,1500\n2026-03-01,31500\n\
                2026-03-01,101500\n2026-03-01,111500";
    admin.import_file("incident", file).await;

    let expected =
        ["17:15", "16:15", "09:15", "06:15"].map(|time| [format!("2026-03-01T{time}:00Z")]);
    assert_eq!(admin.list_fields("/incidents", &["openedAt"]).await, json!(expected));
}

#[tokio::test]
async fn one_six_digit_time_does_not_change_a_column_of_four_digit_times() {
    let (_app, admin) = TestApp::start_with_admin().await;

    for other_rows in ["2026-03-02,0600\n".to_owned(), "2026-03-02,1600\n".repeat(10)] {
        let file = format!("Date,Alarm Time\n2026-03-01,1500\n{other_rows}2026-03-03,101500");
        let preview = admin.preview_file("incident", file).await;

        let opened_at = &preview["sampleRecords"][0]["values"]["openedAt"];
        assert_eq!(opened_at, "2026-03-01T21:00:00Z", "{other_rows}");
    }
}

#[tokio::test]
async fn time_that_may_have_lost_its_leading_zeros_is_rejected() {
    let (_app, admin) = TestApp::start_with_admin().await;
    for rows in [
        "2026-03-01,31500,",
        "2026-03-01,5,",
        "2026-03-01,1500,101500",
        "2026-03-01,1500,\n2026-03-02,101500,",
    ] {
        let preview =
            admin.preview_file("incident", format!("Date,Alarm Time,Closed\n{rows}")).await;

        assert_eq!(list_errors(&preview), json!([[2, "Alarm Time", "ambiguous_time"]]), "{rows}");
    }
}

#[tokio::test]
async fn five_digits_without_a_date_column_are_a_serial_date() {
    let (_app, admin) = TestApp::start_with_admin().await;

    let preview = admin.preview_file("incident", "Type,Opened\nFire,45123").await;

    assert_eq!(preview["sampleRecords"][0]["values"]["openedAt"], "2023-07-16T05:00:00Z");
}

#[tokio::test]
async fn corrected_rejected_row_keeps_its_restored_time() {
    let (_app, admin) = TestApp::start_with_admin().await;
    let file = "Date,Alarm Time\n2062-03-01,1500\n2026-03-02,101500\n2026-03-03,111500";
    let rejected_rows = admin.get_rejected_rows(&admin.import_file("incident", file).await).await;

    let preview = admin.preview_file("incident", rejected_rows.replace("2062", "2026")).await;

    assert_eq!(preview["sampleRecords"][0]["values"]["openedAt"], "2026-03-01T06:15:00Z");
}

#[tokio::test]
async fn value_shifted_into_a_time_column_is_unchanged_in_the_rejected_rows() {
    let (_app, admin) = TestApp::start_with_admin().await;
    let shifted_row = "2026-03-01,5 Oak Rd,Apt 4,321,0315";
    let file = format!("Date,Address,Type,Alarm Time\n{shifted_row}\n2026-03-02,7 Elm St,111,0420");

    let rejected_rows = admin.get_rejected_rows(&admin.preview_file("incident", file).await).await;

    assert!(rejected_rows.trim_end().ends_with(shifted_row), "{rejected_rows}");
}

#[tokio::test]
async fn uncorrected_ambiguous_time_is_rejected_again() {
    let (_app, admin) = TestApp::start_with_admin().await;
    let file = "Date,Alarm Time\n2026-03-01,1500\n2026-03-02,101500";
    let rejected_rows = admin.get_rejected_rows(&admin.import_file("incident", file).await).await;

    let preview = admin.preview_file("incident", rejected_rows).await;

    assert_eq!(list_errors(&preview), json!([[2, "Alarm Time", "ambiguous_time"]]));
}

#[tokio::test]
async fn first_of_january_1900_is_an_absent_date() {
    let (_app, admin) = TestApp::start_with_admin().await;

    let row = "2026-03-01,1900-01-01 00:00:00.000,,1900-01-01 10:09:00.000,,";
    let preview = admin.preview_file("incident", format!("{HEADER}{row}")).await;

    let times =
        select_fields(&preview["sampleRecords"][0]["units"], &["dispatchedAt", "onSceneAt"]);
    assert_eq!(times, json!([[null, "2026-03-01T16:09:00Z"]]));
}

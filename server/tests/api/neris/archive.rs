use std::collections::BTreeMap;
use std::io::Cursor;

use zip::ZipArchive;

use super::sections::{ROOM_FIRE, build_false_alarm, build_section};
use super::support::{NerisDepartment, enable_neris};
use crate::exports::support::{Archive, start_download};
use crate::reports::support::void_incident;
use crate::support::*;

const JANUARY: &str = "from=2027-01-01&to=2027-01-31";

/// Returns the text of each file in the ZIP file, by name.
async fn download_archive(admin: &Client, query: &str) -> BTreeMap<String, String> {
    let files = Archive::download_from(admin, &format!("/neris/export?{query}")).await.files;
    files.into_iter().map(|(name, bytes)| (name, String::from_utf8(bytes).unwrap())).collect()
}

async fn get_preview(admin: &Client, query: &str) -> Value {
    admin.get(&format!("/neris/export-preview?{query}")).await.expect_success()
}

/// Creates one exportable incident, and then one for each reason for an omission.
async fn create_mixed_incidents(department: &NerisDepartment) {
    let admin = &department.admin;
    department.approve_report(json!({}), build_false_alarm()).await;
    department.approve_report(json!({}), build_section(ROOM_FIRE, json!({}))).await;
    let report = department.approve_report(json!({}), build_false_alarm()).await;
    let amendment = json!({"version": report["version"], "comment": "Wrong unit."});
    admin.post(&format!("/reports/{}/amend", get_id(&report)), amendment).await.expect_success();
    admin.post_incident(json!({"address": "=1+1"})).await.expect_success();
    void_incident(admin, &admin.open_incident().await).await;
}

#[tokio::test]
async fn archive_has_the_payload_of_the_single_export() {
    let department = NerisDepartment::start().await;
    let expected = department.export_section(build_false_alarm()).await;

    let files = download_archive(&department.admin, JANUARY).await;

    assert_eq!(serde_json::from_str::<Value>(&files["neris-2027-0001.json"]).unwrap(), expected);
}

#[tokio::test]
async fn archive_lists_each_omission_with_its_reason() {
    let department = NerisDepartment::start().await;
    create_mixed_incidents(&department).await;

    let files = download_archive(&department.admin, JANUARY).await;

    assert_eq!(Vec::from_iter(files.keys()), ["left-out.csv", "neris-2027-0001.json"]);
    let expected = [
        "\u{feff}Incident,Date,Address,Why it was left out",
        "2027-0002,2027-01-05,418 Alder Street,\
         \"The NERIS section is incomplete: fire details, alarms and suppression\"",
        "2027-0003,2027-01-05,418 Alder Street,The report is not approved",
        "2027-0004,2027-01-09,'=1+1,No report has been started",
        "2027-0005,2027-01-09,418 Alder Street,The incident was voided",
    ];
    assert_eq!(Vec::from_iter(files["left-out.csv"].lines()), expected);
}

#[tokio::test]
async fn preview_counts_payloads_and_lists_omissions() {
    let department = NerisDepartment::start().await;
    create_mixed_incidents(&department).await;

    let preview = get_preview(&department.admin, JANUARY).await;

    assert_eq!(preview["exportedCount"], 1);
    let expected = ["incomplete", "not_approved", "no_report", "voided"];
    assert_eq!(collect_field(&preview["omissions"], "reason"), expected);
}

#[tokio::test]
async fn incidents_with_one_opening_time_are_read_once_across_batches() {
    let department = NerisDepartment::start().await;
    for _ in 0..102 {
        department.admin.open_incident().await;
    }

    let preview = get_preview(&department.admin, JANUARY).await;

    assert_eq!(preview["omittedCount"], 102);
    assert_eq!(preview["omissions"].as_array().unwrap().len(), 100);
}

#[tokio::test]
async fn range_covers_whole_days_in_the_department_time_zone() {
    let department = NerisDepartment::start().await;
    let times = [
        "2027-01-05T05:59:59Z",
        "2027-01-05T06:00:00Z",
        "2027-01-06T05:59:59Z",
        "2027-01-06T06:00:00Z",
    ];
    for time in times {
        department.admin.post_incident(json!({"openedAt": time})).await.expect_success();
    }

    let preview = get_preview(&department.admin, "from=2027-01-05&to=2027-01-05").await;

    assert_eq!(collect_field(&preview["omissions"], "incidentOpenedAt"), times[1..3]);
}

#[tokio::test]
async fn imported_incident_without_a_report_is_not_an_omission() {
    let department = NerisDepartment::start().await;
    department.admin.open_incident().await;
    sqlx::query("UPDATE incidents SET is_imported = TRUE")
        .execute(&department.app.state.pool)
        .await
        .unwrap();

    assert_eq!(get_preview(&department.admin, JANUARY).await["omittedCount"], 0);
}

#[tokio::test]
async fn archive_has_no_incident_of_another_department() {
    let department = NerisDepartment::start().await;
    create_mixed_incidents(&department).await;
    let other_admin = department.app.create_admin().await;
    enable_neris(&other_admin).await;

    let files = download_archive(&other_admin, JANUARY).await;

    assert_eq!(Vec::from_iter(files.keys()), ["left-out.csv"]);
    assert_eq!(files["left-out.csv"].lines().count(), 1);
}

#[tokio::test]
async fn range_must_have_1_to_366_days() {
    let department = NerisDepartment::start().await;
    get_preview(&department.admin, "from=2040-01-01&to=2040-12-31").await;

    for (query, code) in [
        ("from=2040-01-01&to=2041-01-01", "invalid_value"),
        ("from=2027-01-01", "invalid_value"),
        ("from=2027-01-02&to=2027-01-01", "out_of_order"),
    ] {
        department
            .admin
            .get(&format!("/neris/export?{query}"))
            .await
            .assert_field_error("to", code);
    }
}

#[tokio::test]
async fn archive_entries_have_the_local_export_time() {
    let department = NerisDepartment::start().await;

    let response = start_download(&department.admin, &format!("/neris/export?{JANUARY}")).await;

    let mut zip = ZipArchive::new(Cursor::new(response.bytes().await.unwrap())).unwrap();
    let modified_at = zip.by_index(0).unwrap().last_modified().unwrap();
    assert_eq!(modified_at.to_string(), "2027-01-09 12:00:00");
}

#[tokio::test]
async fn archive_records_an_activity_entry() {
    let NerisDepartment { app, admin, .. } = NerisDepartment::start().await;

    download_archive(&admin, JANUARY).await;

    let actions = app.list_activity_actions(&admin.department_id).await;
    assert_eq!(actions.last().unwrap(), "records_exported");
}

use super::support::*;
use crate::support::*;

const UNIT_ROWS: &str = "\
Incident Number,Call Type,Address,Location,Unit,Received,Dispatched,On Scene,Cleared
B-7,Structure Fire,9 Elm St,\"(41.5, -87.25)\",E1,12/31/2025 23:50,23:51,23:58,00:40
A-3,Medical,4 Oak Rd,,M2,06/15/2024 08:00,08:01,08:05,08:30
B-7,Structure Fire,9 Elm St,,L9,12/31/2025 23:50,23:52,23:56,01:10
";

#[tokio::test]
async fn unit_rows_in_any_order_become_one_closed_incident() {
    let (_app, admin) = TestApp::start_with_admin().await;

    let import = admin.import_file("incident", UNIT_ROWS).await;

    assert_eq!(get_counts(&import), [2, 0, 0]);
    let incident = admin.get_newest_incident().await;
    let expected = json!({
        "number": "2025-0001", "externalNumber": "B-7", "type": "fire", "status": "closed",
        "address": "9 Elm St", "lat": 41.5, "lng": -87.25,
        "openedAt": "2026-01-01T05:50:00Z", "closedAt": "2026-01-01T07:10:00Z",
    });
    assert_eq!(merge_json(incident.clone(), expected), incident);
    assert_eq!(
        select_fields(&incident["apparatus"], &["unitNumber", "onSceneAt"]),
        json!([["E1", "2026-01-01T05:58:00Z"], ["L9", "2026-01-01T05:56:00Z"]])
    );
}

#[tokio::test]
async fn numbers_follow_the_opening_times_and_share_the_live_sequence() {
    let (_app, admin) = TestApp::start_with_admin().await;
    admin.open_incident().await;

    admin.import_file("incident", "Number,Date\nlater,2027-01-03\nearlier,2027-01-02").await;
    admin.open_incident().await;

    assert_eq!(
        admin.list_fields("/incidents", &["number", "externalNumber"]).await,
        json!([
            ["2027-0004", null],
            ["2027-0001", null],
            ["2027-0003", "later"],
            ["2027-0002", "earlier"]
        ])
    );
}

#[tokio::test]
async fn known_units_are_assigned_and_unknown_ones_are_not_listed() {
    let (_app, admin) = TestApp::start_with_admin().await;
    let unit = json!({"unitNumber": "E-01", "kind": "Engine"});
    let unit = admin.post("/apparatus", unit).await.expect_success();

    admin.import_file("incident", UNIT_ROWS).await;

    assert_eq!(admin.get_newest_incident().await["apparatus"][0]["id"], unit["id"]);
    assert_eq!(admin.list_fields("/apparatus", &["unitNumber"]).await, json!([["E-01"]]));
}

#[tokio::test]
async fn times_of_a_list_of_units_belong_to_none_of_them() {
    let (_app, admin) = TestApp::start_with_admin().await;

    let file = "Units,Dispatched\n\"E1, L2, E1\",2026-03-01T10:00Z";
    let preview = admin.preview_file("incident", file).await;

    assert_eq!(
        select_fields(&preview["sampleRecords"][0]["units"], &["unitNumber", "dispatchedAt"]),
        json!([["E1", null], ["L2", null], ["Unit not recorded", "2026-03-01T10:00:00Z"]])
    );
}

#[tokio::test]
async fn imported_incidents_need_no_report() {
    let (_app, admin) = TestApp::start_with_admin().await;

    admin.import_file("incident", UNIT_ROWS).await;

    assert_eq!(admin.list_fields("/reports/unreported-incidents", &["id"]).await, json!([]));
}

#[tokio::test]
async fn imported_incidents_are_searchable() {
    let (_app, admin) = TestApp::start_with_admin().await;

    admin.import_file("incident", UNIT_ROWS).await;

    let numbers = admin.list_fields("/incidents?search=oak", &["externalNumber"]).await;
    assert_eq!(numbers, json!([["A-3"]]));
}

#[tokio::test]
async fn times_without_a_unit_count_in_the_statistics() {
    let (_app, admin) = TestApp::start_with_admin().await;

    admin.import_file("incident", "Date,Alarm Time,Arrival Time\n2026-03-01,1000,1007").await;

    let statistics = admin.get("/statistics?from=2026-01-01&to=2026-12-31").await.expect_success();
    assert_eq!(statistics["responseTime"]["medianSeconds"], 420);
}

#[tokio::test]
async fn incidents_are_linked_to_the_occupancy_at_their_address() {
    let (_app, admin) = TestApp::start_with_admin().await;
    let occupancy = json!({"name": "Mill", "address": "9 Elm Street"});
    let occupancy = admin.post("/occupancies", occupancy).await.expect_success();

    admin.import_file("incident", UNIT_ROWS).await;

    let ids = admin.list_fields("/incidents", &["occupancyId"]).await;
    assert_eq!(ids, json!([[occupancy["id"]], [null]]));
}

#[tokio::test]
async fn invalid_unit_row_rejects_its_whole_incident() {
    let (_app, admin) = TestApp::start_with_admin().await;

    let preview = admin.preview_file("incident", UNIT_ROWS.replace("23:56", "23:96")).await;

    assert_eq!(preview["plannedCount"], 1);
    assert_eq!(
        list_errors(&preview),
        json!([[2, "Unit", "related_row_rejected"], [4, "On Scene", "invalid_date"]])
    );
}

#[tokio::test]
async fn unit_row_without_a_readable_date_rejects_its_whole_incident() {
    let (_app, admin) = TestApp::start_with_admin().await;

    let file = "Run #,Alarm Time,Unit\n7,2026-03-01 10:00,E1\n7,2026-03-91 10:00,L2";
    let preview = admin.preview_file("incident", file).await;

    assert_eq!(
        list_errors(&preview),
        json!([[2, "Unit", "related_row_rejected"], [3, "Alarm Time", "invalid_date"]])
    );
}

#[tokio::test]
async fn unit_row_with_extra_cells_rejects_its_whole_incident() {
    let (_app, admin) = TestApp::start_with_admin().await;

    let file = "Run #,Alarm Time,Unit,Address\n7,2026-03-01 10:00,E1,9 Elm St\n\
                7,2026-03-01 10:00,L2,9 Elm St, rear\n8,2026-03-01 11:00,E1,4 Oak St";
    let import = admin.import_file("incident", file).await;

    assert_eq!(get_counts(&import), [1, 0, 2]);
}

#[tokio::test]
async fn notes_that_are_too_long_together_reject_their_incident() {
    let (_app, admin) = TestApp::start_with_admin().await;
    let [first_notes, second_notes] = ["a", "b"].map(|letter| letter.repeat(30_000));

    let file = format!(
        "Run #,Alarm Time,Unit,Notes\n7,2026-03-01 10:00,E1,{first_notes}\n\
         7,2026-03-01 10:00,L2,{second_notes}"
    );
    let preview = admin.preview_file("incident", file).await;

    assert_eq!(list_errors(&preview), json!([[2, "Notes", "too_long"], [3, "Notes", "too_long"]]));
}

#[tokio::test]
async fn column_of_midnights_holds_dates_whose_incidents_stay_distinct() {
    let (_app, admin) = TestApp::start_with_admin().await;

    let file = "Opened,Address\n2026-03-01 00:00:00,9 Elm St\n2026-03-01 00:00:00,9 Elm St";
    let import = admin.import_file("incident", file).await;

    assert_eq!(get_counts(&import), [2, 0, 0]);
}

#[tokio::test]
async fn placeholders_and_zero_coordinates_are_absent_values() {
    let (_app, admin) = TestApp::start_with_admin().await;

    let file = "Date,Type,Address,Lat,Lon,Unit,Arrived\n2026-03-01,NA,-,0,0,n/a,NULL";
    let preview = admin.preview_file("incident", file).await;

    let values = json!({
        "type": "other", "address": "Address not recorded",
        "openedAt": "2026-03-01T06:00:00Z", "closedAt": "2026-03-01T06:00:00Z",
    });
    assert_eq!(preview["sampleRecords"], json!([{"values": values, "units": []}]));
}

#[tokio::test]
async fn known_unit_with_a_comma_is_not_a_list() {
    let (_app, admin) = TestApp::start_with_admin().await;
    let unit = json!({"unitNumber": "E1, Reserve", "kind": "Engine"});
    admin.post("/apparatus", unit).await.expect_success();

    let preview = admin.preview_file("incident", "Date,Unit\n2026-03-01,\"E1, Reserve\"").await;

    assert_eq!(preview["sampleRecords"][0]["units"], json!([{"unitNumber": "E1, Reserve"}]));
}

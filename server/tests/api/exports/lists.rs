use watchdesk_server::openapi::build_document;

use super::support::*;
use crate::imports::support::{build_incident_file, select_fields};
use crate::invites::create_invite;
use crate::occupancies::support::{create_inspection, create_occupancy};
use crate::support::*;

#[tokio::test]
async fn each_list_has_the_values_of_its_records() {
    let draft = start_with_records().await;

    for (path, expected_row) in [
        (
            "incidents",
            json!({
                "number": "2027-0001", "externalNumber": "", "type": "fire",
                "address": "418 Alder Street", "lat": "41.25", "lng": "-87.125",
                "station": "Station 2", "openedAt": "2027-01-09 12:00:00",
                "closedAt": "2027-01-09 12:30:00", "notes": "'=Smoke, \"heavy\"\nSide C",
                "unitNumber": "Engine 1", "dispatchedAt": "2027-01-09 12:01:00", "enRouteAt": "",
                "onSceneAt": "2027-01-09 12:04:00", "clearedAt": "2027-01-09 12:30:00",
                "status": "closed", "reportStatus": "approved", "totalResponded": "1",
            }),
        ),
        (
            "members?search=Ana+P",
            json!({
                "name": "Ana Peña", "role": "training_officer", "rank": "Captain",
                "email": "ana@example.org", "phone": "'+1 555 0100", "station": "Station 2",
                "active": "true", "joinedAt": "2027-01-09 12:00:00",
            }),
        ),
        (
            "apparatus",
            json!({
                "unitNumber": "Engine 1", "kind": "Engine", "status": "in_service", "vin": "1FD",
                "station": "Station 2", "lastCheckedAt": "", "isCheckDue": "true",
                "openDefectCount": "0",
            }),
        ),
        (
            "training",
            json!({
                "date": "2027-01-05", "topic": "Ladders", "category": "company", "hours": "1.5",
                "instructor": "Dana Whitlock", "attendeeCount": "2",
                "attendees": "Ana Peña; Test Admin",
            }),
        ),
        (
            "training-hours?search=Ana",
            json!({
                "memberName": "Ana Peña", "rank": "Captain", "year": "2027", "totalHours": "1.5",
                "creditedHours": "1.5", "targetHours": "216", "companyHours": "1.5",
                "facilityHours": "0", "officerHours": "0", "driverHours": "0", "hazmatHours": "0",
                "emsHours": "0", "otherHours": "0",
            }),
        ),
        ("stations", json!({"name": "Station 2", "memberCount": "1"})),
        (
            "certifications",
            json!({
                "memberName": "Ana Peña", "memberEmail": "ana@example.org", "name": "EMT",
                "issuer": "State EMS Office", "issuedOn": "2025-02-08", "expiresOn": "2027-01-08",
                "expiryState": "expired",
            }),
        ),
        (
            "occupancies",
            json!({
                "name": "Alder Hardware", "address": "418 Alder Street", "lat": "41.25",
                "lng": "-87.125", "station": "Station 2", "hasPrePlan": "false",
                "lastInspectionDate": "2027-01-04", "lastInspectionResult": "fail",
                "followUpDate": "",
            }),
        ),
        (
            "inspections",
            json!({
                "date": "2027-01-04", "occupancy": "Alder Hardware", "address": "418 Alder Street",
                "inspector": "Test Admin", "result": "fail", "violations": "Rear exit blocked",
                "followUpDate": "", "followUpStatus": "", "photoCount": "1",
            }),
        ),
        (
            "activity?entityType=station",
            json!({
                "at": "2027-01-09 12:00:00", "member": "Test Admin", "action": "station_created",
                "recordType": "station", "record": "Station 2", "subject": "", "note": "",
            }),
        ),
    ] {
        assert_eq!(export_rows(&draft.admin, path).await, json!([expected_row]), "{path}");
    }
}

#[tokio::test]
async fn each_list_applies_its_filters() {
    let draft = start_with_records().await;
    let unrelated_id = &draft.id;

    for path in [
        "incidents?type=ems",
        "incidents?search=elm",
        "members?active=false",
        "apparatus?status=retired",
        "training?category=ems",
        "training?to=2027-01-04",
        &format!("training-hours?stationId={unrelated_id}"),
        "certifications?expiry=expiring",
        "certifications?search=hazmat",
        "occupancies?search=elm",
        &format!("occupancies?stationId={unrelated_id}"),
        "inspections?from=2027-01-05",
        &format!("inspections?occupancyId={unrelated_id}"),
        "activity?to=2027-01-08",
        "activity?entityType=note",
    ] {
        assert_eq!(export_rows(&draft.admin, path).await, json!([]), "{path}");
    }
}

#[tokio::test]
async fn invite_list_has_no_code() {
    let (_app, admin) = TestApp::start_with_admin().await;
    create_invite(&admin, json!({"email": "jo@example.org", "role": "dispatcher"})).await;

    let expected_row = json!({
        "email": "jo@example.org", "role": "dispatcher", "memberName": "",
        "createdAt": "2027-01-09 12:00:00", "expiresAt": "2027-01-16 12:00:00",
    });
    assert_eq!(export_rows(&admin, "invites").await, json!([expected_row]));
}

#[tokio::test]
async fn follow_up_list_has_the_open_follow_ups_that_match_its_filter() {
    let (_app, admin) = TestApp::start_with_admin().await;
    let occupancy_id = create_occupancy(&admin, json!({})).await;
    for date in [Some("2027-02-01"), Some("2027-01-08"), None] {
        create_inspection(&admin, &occupancy_id, json!({"followUpDate": date})).await;
    }

    let open_rows = export_rows(&admin, "follow-ups").await;
    let due_rows = export_rows(&admin, "follow-ups?due=true").await;

    assert_eq!(collect_field(&open_rows, "followUpDate"), ["2027-01-08", "2027-02-01"]);
    assert_eq!(collect_field(&due_rows, "followUpDate"), ["2027-01-08"]);
}

#[tokio::test]
async fn occupancy_incident_list_has_only_the_incidents_in_its_building() {
    let (_app, admin) = TestApp::start_with_admin().await;
    for address in ["72 Mill St", "9 Birch Road"] {
        admin.post_incident(json!({"address": address})).await.expect_success();
    }
    let id = create_occupancy(&admin, json!({"address": "72 Mill Street"})).await;

    let rows = export_rows(&admin, &format!("occupancy-incidents?occupancyId={id}")).await;

    assert_eq!(collect_field(&rows, "address"), ["72 Mill St"]);
}

#[tokio::test]
async fn response_list_has_only_the_incidents_that_the_member_responded_to() {
    let (app, admin) = TestApp::start_with_admin().await;
    let responder = app.create_member(&admin, "responder").await;
    responder.set_status(&admin.open_incident().await, "responding").await;
    admin.set_status(&admin.open_incident().await, "responding").await;

    let rows = export_rows(&admin, &format!("responses?memberId={}", responder.member_id)).await;

    assert_eq!(collect_field(&rows, "number"), ["2027-0001"]);
    assert_eq!(collect_field(&rows, "respondedAt"), ["2027-01-09 12:00:00"]);
}

#[tokio::test]
async fn member_and_apparatus_searches_match_every_word_in_any_order() {
    let draft = start_with_records().await;
    create_apparatus(&draft.admin, "Engine 3").await;

    for (path, expected_row_count) in [
        ("members?search=captain+pena", 1),
        ("members?search=ANA@example+captain", 1),
        ("members?search=captain+admin", 0),
        ("members?search=ana+%25", 0),
        ("apparatus?search=engine", 2),
        ("apparatus?search=station+engine", 1),
        ("apparatus?search=engine+ladder", 0),
    ] {
        let rows = export_rows(&draft.admin, path).await;
        assert_eq!(rows.as_array().unwrap().len(), expected_row_count, "{path}");
    }
}

#[tokio::test]
async fn date_range_covers_whole_days_in_the_department_time_zone() {
    let (_app, admin) = TestApp::start_with_admin().await;
    let file = "number,openedAt,address\n1,2026-08-14T23:59:00-05:00,1 Elm St\n\
                2,2026-08-15T00:01:00-05:00,2 Elm St\n3,2026-08-18T23:59:00-05:00,3 Elm St\n\
                4,2026-08-19T00:00:00-05:00,4 Elm St\n";
    assert_eq!(admin.import_file("incident", file).await["createdCount"], 4);

    let rows = export_rows(&admin, "incidents?from=2026-08-15&to=2026-08-18").await;

    assert_eq!(collect_field(&rows, "openedAt"), ["2026-08-18 23:59:00", "2026-08-15 00:01:00"]);
}

#[tokio::test]
async fn list_of_several_pages_has_each_row_once_in_the_list_order() {
    let (_app, admin) = TestApp::start_with_admin().await;
    admin.import_file("incident", build_incident_file(1..=401)).await;

    let rows = export_rows(&admin, "incidents").await;

    let expected_numbers: Vec<_> =
        (1..=401).rev().map(|sequence| format!("2026-{sequence:04}")).collect();
    assert_eq!(collect_field(&rows, "number"), expected_numbers);
}

#[tokio::test]
async fn empty_list_is_an_attachment_with_a_header_row() {
    let app = TestApp::start().await;
    let admin = app.create_admin_in_zone("Asia/Tokyo").await;

    let response = admin.get("/exports/training").await;

    assert_eq!(response.headers["content-type"], "text/csv; charset=utf-8");
    assert_eq!(
        response.headers["content-disposition"],
        "attachment; filename=\"training-2027-01-10.csv\""
    );
    assert_eq!(
        response.body,
        "\u{feff}date,topic,category,hours,instructor,attendeeCount,attendees\r\n"
    );
}

#[tokio::test]
async fn invalid_filter_returns_422_and_records_no_export() {
    let (app, admin) = TestApp::start_with_admin().await;

    for list_name in ["incidents", "training", "inspections", "activity"] {
        let response =
            admin.get(&format!("/exports/{list_name}?from=2027-01-02&to=2027-01-01")).await;
        response.assert_field_error("to", "out_of_order");
    }

    assert_eq!(app.list_activity_actions(&admin.department_id).await, ["department_created"]);
}

#[tokio::test]
async fn each_export_records_an_activity_entry_with_its_name() {
    let (app, admin) = TestApp::start_with_admin().await;
    let required_parameters = format!(
        "apparatusId={}&occupancyId={}&memberId={}",
        create_apparatus(&admin, "E1").await,
        create_occupancy(&admin, json!({})).await,
        admin.member_id,
    );
    let paths = build_document().paths.paths;
    let names: Vec<_> = paths.keys().filter_map(|path| path.strip_prefix("/exports/")).collect();
    assert!(!names.is_empty());

    for name in names {
        app.clock.advance_minutes(1);
        start_export(&admin, &format!("{name}?{required_parameters}")).await.bytes().await.unwrap();

        let page = admin.get("/activity?limit=1").await.expect_success();
        assert_eq!(
            select_fields(&page["items"], &["action", "entityLabel", "subjectLabel"]),
            json!([["records_exported", "Test Fire", name]])
        );
    }
}

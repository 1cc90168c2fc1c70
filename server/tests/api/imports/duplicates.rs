use uuid::Uuid;

use super::support::*;
use crate::support::*;

#[tokio::test]
async fn second_import_of_a_file_creates_nothing() {
    let (_app, admin) = TestApp::start_with_admin().await;
    for (entity_type, file) in [
        ("incident", "Number,Date\n1,2026-03-01\n2,2026-03-01"),
        ("incident", "Date,Time,Address\n2026-04-01,10:00,9 Elm St\n2026-04-01,10:00,4 Oak Rd"),
        ("incident", "Date,Type\n2026-05-01,EMS\n2026-05-01,EMS"),
        ("member", "Name,Badge\nAl Roy,7\nAl Roy,8"),
        ("apparatus", "Unit,Type\nE1-1,Engine\nE11,Engine"),
        (
            "certification",
            "Name,Course,Issued\nTest Admin,CPR,2024-01-05\nTest Admin,CPR,2026-01-05",
        ),
        ("occupancy", "Name,Address\nDeli,9 Elm St Suite 1\nDeli,9 Elm St Suite 2"),
    ] {
        let first = admin.import_file(entity_type, file).await;
        let second = admin.import_file(entity_type, file.to_uppercase()).await;

        assert_eq!([get_counts(&first), get_counts(&second)], [[2, 0, 0], [0, 2, 0]], "{file}");
    }
}

#[tokio::test]
async fn repeated_row_is_skipped() {
    let (_app, admin) = TestApp::start_with_admin().await;
    for (entity_type, header, row) in [
        ("incident", "Number,Date,Unit", "1,2026-03-01,E1"),
        ("incident", "Date,Time", "2026-04-01,10:00"),
        ("member", "Name,Rank", "Al Roy,Captain"),
        ("apparatus", "Unit,Type", "E1,Engine"),
    ] {
        let import = admin.import_file(entity_type, [header, row, row].join("\n")).await;

        assert_eq!(get_counts(&import), [1, 1, 0], "{row}");
    }
}

#[tokio::test]
async fn reused_number_is_another_incident() {
    let (_app, admin) = TestApp::start_with_admin().await;
    let header = "Number,Date,Address,Unit\n";
    admin.import_file("incident", format!("{header}1,2024-12-31 23:50,9 Elm St,E1")).await;

    let rows = "1,2025-01-01 00:10,4 Oak Rd,E1\n1,2025-02-01 09:00,4 Oak Rd,E1\n\
                1,2025-12-31 23:50,4 Oak Rd,E1\n1,2026-01-01 00:10,9 Elm St,E1";
    let import = admin.import_file("incident", format!("{header}{rows}")).await;

    assert_eq!(get_counts(&import), [4, 0, 0]);
}

#[tokio::test]
async fn units_dispatched_on_both_sides_of_new_year_share_their_incident() {
    let (_app, admin) = TestApp::start_with_admin().await;

    let file = "Number,Unit,Dispatched\n9,E1,2025-12-31 23:58\n9,L1,2026-01-01 00:06";
    let import = admin.import_file("incident", file).await;

    assert_eq!(get_counts(&import), [1, 0, 0]);
}

#[tokio::test]
async fn records_entered_in_the_app_are_skipped() {
    let (_app, admin) = TestApp::start_with_admin().await;
    for (path, record, entity_type, file) in [
        (
            "/incidents",
            json!({"type": "ems", "address": "1 A St", "externalNumber": "0042"}),
            "incident",
            "Number,Date\n42,2027-01-08 23:59",
        ),
        (
            "/incidents",
            json!({"type": "ems", "address": "2 B St"}),
            "incident",
            "Number,Date,Address\n7,2027-01-09 12:00,2 B St",
        ),
        (
            "/members",
            json!({"name": "Al Roy", "phone": "555-0100"}),
            "member",
            "Name,Phone\n\"Roy, Al\",5550100",
        ),
        ("/apparatus", json!({"unitNumber": "E1", "kind": "Engine"}), "apparatus", "Unit\nE-1"),
        (
            "/occupancies",
            json!({"name": "Mill", "address": "9 Elm Street"}),
            "occupancy",
            "Name,Address\nMill,9 Elm St.",
        ),
    ] {
        admin.post(path, record).await.expect_success();

        let import = admin.import_file(entity_type, file).await;

        assert_eq!(get_counts(&import), [0, 1, 0], "{file}");
    }
}

#[tokio::test]
async fn record_edited_since_its_import_is_skipped() {
    let (_app, admin) = TestApp::start_with_admin().await;
    let file = "Name,Rank\nAl Roy,Lieutenant";
    admin.import_file("member", file).await;
    let id = get_id(&admin.get("/members?search=Roy").await.expect_success()["items"][0]);
    admin.patch(&format!("/members/{id}"), json!({"rank": "Captain"})).await.expect_success();

    let import = admin.import_file("member", file).await;

    assert_eq!(get_counts(&import), [0, 1, 0]);
}

#[tokio::test]
async fn stored_key_with_non_ascii_letters_matches_its_edited_record() {
    let (app, admin) = TestApp::start_with_admin().await;
    for (entity_type, file, key_text, list_path, changes) in [
        ("member", "Name\nSøren Łoś", "søren łos\0\0\0\0", "/members", json!({"rank": "Chief"})),
        ("apparatus", "Unit\nSø 1", "sø 1\0", "/apparatus", json!({"unitNumber": "E9"})),
    ] {
        admin.import_file(entity_type, file).await;
        let id: Uuid = sqlx::query_scalar("SELECT MAX(record_id) FROM imported_records")
            .fetch_one(&app.state.pool)
            .await
            .unwrap();
        sqlx::query("UPDATE imported_records SET duplicate_key = UNHEX(LEFT(SHA2(?, 256), 32))")
            .bind(key_text)
            .execute(&app.state.pool)
            .await
            .unwrap();
        admin.patch(&format!("{list_path}/{id}"), changes).await.expect_success();

        let import = admin.import_file(entity_type, file).await;

        assert_eq!(get_counts(&import), [0, 1, 0], "{entity_type}");
    }
}

#[tokio::test]
async fn incident_moved_to_an_earlier_date_since_its_import_is_skipped() {
    let (_app, admin) = TestApp::start_with_admin().await;
    admin.import_file("incident", build_incident_file(1..=1)).await;
    let path = format!("/incidents/{}", get_id(&admin.get_newest_incident().await));
    admin.patch(&path, json!({"openedAt": "2026-01-03T16:00:00Z"})).await.expect_success();

    let import = admin.import_file("incident", build_incident_file(1..=1)).await;

    assert_eq!(get_counts(&import), [0, 1, 0]);
}

#[tokio::test]
async fn records_of_another_department_are_not_duplicates() {
    let (app, admin) = TestApp::start_with_admin().await;
    app.create_admin().await.import_file("incident", build_incident_file(1..=2)).await;

    let import = admin.import_file("incident", build_incident_file(1..=2)).await;

    assert_eq!(get_counts(&import), [2, 0, 0]);
}

#[tokio::test]
async fn incident_moved_to_a_later_date_since_its_import_is_skipped() {
    let (_app, admin) = TestApp::start_with_admin().await;
    let file = "Number,Opened,Closed\n1,2026-03-01 10:00,2026-03-10 11:00";
    admin.import_file("incident", file).await;
    let path = format!("/incidents/{}", get_id(&admin.get_newest_incident().await));
    admin.patch(&path, json!({"openedAt": "2026-03-10T15:00:00Z"})).await.expect_success();

    let import = admin.import_file("incident", file).await;

    assert_eq!(get_counts(&import), [0, 1, 0]);
}

#[tokio::test]
async fn numbers_rounded_to_scientific_notation_do_not_merge_incidents() {
    let (_app, admin) = TestApp::start_with_admin().await;

    let file = "Number,Alarm Time,Address\n2.02603E+11,2026-03-01 10:00,9 Elm St\n\
                2.02603E+11,2026-03-01 15:00,4 Oak Rd";
    admin.import_file("incident", file).await;

    let incidents = admin.list_fields("/incidents", &["externalNumber", "address"]).await;
    assert_eq!(incidents, json!([[null, "4 Oak Rd"], [null, "9 Elm St"]]));
}

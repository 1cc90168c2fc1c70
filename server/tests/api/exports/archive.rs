use std::fs;

use sqlx::QueryBuilder;
use uuid::Uuid;

use super::support::*;
use crate::imports::support::{build_incident_file, select_fields};
use crate::media::{build_media_path, upload_image};
use crate::occupancies::support::*;
use crate::reports::support::{NARRATIVE, void_incident};
use crate::support::*;

#[tokio::test]
async fn records_keep_their_values_and_types() {
    let draft = start_with_records().await;

    let archive = Archive::download(&draft.admin).await;

    for (table_name, pointer, expected_value) in [
        ("departments", "/0/time_zone", json!("America/Chicago")),
        ("members", "/0/account_email", json!(draft.admin.email)),
        ("members", "/2/email", json!("ana@example.org")),
        ("incidents", "/0/id", json!(draft.incident_id)),
        ("incidents", "/0/number_year", json!(2027)),
        ("incidents", "/0/lng", json!(-87.125)),
        ("incidents", "/0/notes", json!("=Smoke, \"heavy\"\nSide C")),
        ("incidents", "/0/is_imported", json!(false)),
        ("incidents", "/0/voided_at", json!(null)),
        ("incident_apparatus", "/0/on_scene_at", json!("2027-01-09T18:06:00.250Z")),
        ("reports", "/0/property_loss", json!("1250.50")),
        ("report_revisions", "/0/snapshot/narrative", json!(NARRATIVE)),
        ("inspections", "/0/date", json!("2027-01-04")),
    ] {
        let records = archive.parse_records(table_name);
        assert_eq!(records.pointer(pointer), Some(&expected_value), "{table_name}{pointer}");
    }
}

#[tokio::test]
async fn json_column_is_an_object() {
    let (_app, admin) = TestApp::start_with_admin().await;
    admin.import_file("incident", build_incident_file(1..=1)).await;

    let imports = Archive::download(&admin).await.parse_records("imports");

    assert!(imports[0]["settings"].is_object(), "{imports}");
}

#[tokio::test]
async fn voided_and_removed_records_are_only_in_the_tables() {
    let (_app, admin) = TestApp::start_with_admin().await;
    let incident_id = admin.open_incident().await;
    void_incident(&admin, &incident_id).await;
    let occupancy_id = create_occupancy(&admin, json!({})).await;
    create_inspection(&admin, &occupancy_id, json!({})).await;
    remove_occupancy(&admin, &occupancy_id).await;

    let archive = Archive::download(&admin).await;

    for (name, id) in [("incidents", incident_id), ("occupancies", occupancy_id)] {
        assert_eq!(collect_field(&archive.parse_records(name), "id"), [id]);
        assert_eq!(parse_csv(archive.get_spreadsheet(name)), json!([]));
    }
}

#[tokio::test]
async fn table_of_several_pages_has_each_row_once() {
    let (app, admin) = TestApp::start_with_admin().await;
    let media_key: Uuid = upload_image(&admin).await.parse().unwrap();
    let department_id: Uuid = admin.department_id.parse().unwrap();
    // The order of these `ENUM` values is not alphabetical.
    let expected_keys: Vec<_> = ["report", "certification"]
        .into_iter()
        .flat_map(|owner_type| (0..750).map(move |list_index| (owner_type, list_index)))
        .collect();
    QueryBuilder::new("INSERT INTO media_references (department_id, owner_id, media_key, owner_type, list_index) ")
        .push_values(&expected_keys, |mut values, (owner_type, list_index)| {
            values.push_bind(department_id).push_bind(Uuid::nil()).push_bind(media_key);
            values.push_bind(owner_type).push_bind(list_index);
        })
        .build()
        .execute(&app.state.pool)
        .await
        .unwrap();

    let archive = Archive::download(&admin).await;

    let records = archive.parse_records("media_references");
    assert_eq!(select_fields(&records, &["owner_type", "list_index"]), json!(expected_keys));
    let row_counts = select_fields(&archive.parse_manifest()["tables"], &["name", "rowCount"]);
    assert!(row_counts.as_array().unwrap().contains(&json!(["media_references", 1500])));
}

#[tokio::test]
async fn each_photo_is_included_or_listed_as_missing() {
    let (app, admin) = TestApp::start_with_admin().await;
    let (missing_key, key) = (upload_image(&admin).await, upload_image(&admin).await);
    fs::remove_file(build_media_path(&app, &admin, &missing_key)).unwrap();

    let archive = Archive::download(&admin).await;

    let expected_bytes = fs::read(build_media_path(&app, &admin, &key)).unwrap();
    assert_eq!(archive.files[&format!("media/{key}.jpg")], expected_bytes);
    assert_eq!(archive.parse_manifest()["missingMediaKeys"], json!([missing_key]));
}

#[tokio::test]
async fn archive_has_no_password_hash_invite_code_or_ping() {
    let (_app, admin) = TestApp::start_with_admin().await;
    let body = json!({"email": "invited@example.org", "role": "responder"});
    let invite = admin.post("/invites", body).await.expect_success();
    let incident_id = admin.open_incident().await;
    admin.set_status(&incident_id, "responding").await;
    let ping = json!({"lat": 41.987654, "lng": -87.5, "accuracyM": 5});
    admin.post(&format!("/incidents/{incident_id}/pings"), ping).await.expect_success();

    let archive = Archive::download(&admin).await;

    assert!(archive.contains_text("invited@example.org"));
    for secret in ["$argon2", invite["code"].as_str().unwrap(), "41.987654"] {
        assert!(!archive.contains_text(secret), "{secret}");
    }
}

#[tokio::test]
async fn archive_has_no_record_of_another_department() {
    let draft = start_with_records().await;
    let other_admin = draft.app.create_admin().await;

    let mut archive = Archive::download(&other_admin).await;

    for text in [&draft.admin.department_id, &draft.admin.member_id, "Peña", "Alder", "Engine 1"] {
        assert!(!archive.contains_text(text), "{text}");
    }
    archive.files.retain(|path, bytes| !bytes.is_empty() && !path.starts_with("spreadsheets/"));
    assert_eq!(
        Vec::from_iter(archive.files.keys()),
        [
            "README.txt",
            "manifest.json",
            "records/activity_entries.jsonl",
            "records/departments.jsonl",
            "records/members.jsonl"
        ]
    );
}

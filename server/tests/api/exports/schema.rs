//! A migration that adds a table or a column must add it to `src/exports/archive/tables.rs` or to
//! `EXCLUDED_NAMES`.

use std::collections::BTreeSet;

use super::support::*;
use crate::support::*;

/// Tables, and columns as `table.column`. `department_id` needs no entry.
const EXCLUDED_NAMES: &[&str] = &[
    // Accounts and credentials.
    "users",
    "sessions",
    "link_tokens",
    "invites.code",
    "members.user_id",
    // Responders' locations.
    "location_pings",
    // Internal state of the server.
    "_sqlx_migrations",
    "rate_limit_counters",
    "incident_number_sequences",
    "pre_plan_change_sequences",
    "pre_plan_changes",
    "imported_records",
    "imports.planned_count",
    "imports.unread_sheet_count",
    "imports.run_id",
    "imports.lease_expires_at",
    "imports.file_expires_at",
    "media.unreferenced_since",
    "media_cleanups",
    // Derived from exported columns.
    "incident_summaries",
    "search_blocks",
    "search_indexes",
    "search_segments",
    "summary_packs",
    "media_usage",
    "apparatus.reserved_unit_number",
    "apparatus.sort_key",
    "certifications.expiry_sort_date",
    "incident_apparatus.incident_opened_at",
    "incidents.building_key",
    "incidents.on_scene_count",
    "incidents.responding_count",
    "incidents.total_responded",
    "inspections.open_follow_up_date",
    "occupancies.building_key",
    "occupancies.has_pre_plan",
    "occupancies.search_text",
    "occupancies.sort_key",
    "occupancies.unit_key",
    "report_apparatus.incident_id",
    "report_apparatus.incident_opened_at",
    "stations.listed_name",
    "training_attendees.session_date",
];

/// Returns `table.column` for each column in `field` of each of the manifest's tables.
fn list_manifest_columns(manifest: &Value, field: &str) -> BTreeSet<String> {
    let mut names = BTreeSet::new();
    for table in manifest["tables"].as_array().unwrap() {
        let table_name = table["name"].as_str().unwrap();
        for column in table[field].as_array().unwrap() {
            names.insert(format!("{table_name}.{}", column.as_str().unwrap()));
        }
    }
    names
}

/// Returns `table.column` for each row of `query` that is not excluded.
async fn list_schema_columns(app: &TestApp, query: &'static str) -> BTreeSet<String> {
    let rows: Vec<(String, String)> =
        sqlx::query_as(query).fetch_all(&app.state.pool).await.unwrap();
    assert!(!rows.is_empty());
    rows.iter()
        .filter(|(table, column)| {
            column != "department_id" && !EXCLUDED_NAMES.contains(&table.as_str())
        })
        .map(|(table, column)| format!("{table}.{column}"))
        .filter(|name| !EXCLUDED_NAMES.contains(&name.as_str()))
        .collect()
}

#[tokio::test]
async fn every_column_is_either_exported_or_excluded() {
    let (app, admin) = TestApp::start_with_admin().await;
    let query = "SELECT table_name, column_name FROM information_schema.columns
                 WHERE table_schema = DATABASE()";
    let mut expected_names = list_schema_columns(&app, query).await;
    // The archive reads this column from `users`, which is otherwise excluded.
    expected_names.insert("members.account_email".to_owned());

    let mut names =
        list_manifest_columns(&Archive::download(&admin).await.parse_manifest(), "columns");

    names.retain(|name| !name.ends_with(".department_id"));
    assert_eq!(&expected_names - &names, BTreeSet::new(), "neither exported nor excluded");
    assert_eq!(&names - &expected_names, BTreeSet::new(), "both exported and excluded");
}

#[tokio::test]
async fn every_table_is_paginated_by_its_whole_primary_key() {
    let (app, admin) = TestApp::start_with_admin().await;
    let query = "SELECT table_name, column_name FROM information_schema.statistics
                 WHERE table_schema = DATABASE() AND index_name = 'PRIMARY'";
    let expected_names = list_schema_columns(&app, query).await;

    let names =
        list_manifest_columns(&Archive::download(&admin).await.parse_manifest(), "keyColumns");

    assert_eq!(&expected_names - &names, BTreeSet::new());
}

#[tokio::test]
async fn readme_describes_every_table() {
    let (_app, admin) = TestApp::start_with_admin().await;

    let archive = Archive::download(&admin).await;

    let readme = str::from_utf8(&archive.files["README.txt"]).unwrap();
    for name in collect_field(&archive.parse_manifest()["tables"], "name") {
        assert!(readme.contains(&format!("\n  {}  ", name.as_str().unwrap())), "{name}");
    }
}

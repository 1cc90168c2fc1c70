//! The figures of indexed incidents, which are read from `summary_packs`.

use watchdesk_server::update_search_indexes;

use super::fixture::{Fixture, QUARTER};
use super::{JANUARY, get_statistics};
use crate::support::*;

/// Returns the path of the newer of two indexed fires.
async fn start_with_pack() -> (TestApp, Client, String) {
    let (app, admin) = TestApp::start_with_admin().await;
    admin.open_incident().await;
    let path = format!("/incidents/{}", admin.open_incident().await);
    update_search_indexes(&app.state).await.unwrap();
    (app, admin, path)
}

async fn count_fires(admin: &Client) -> Value {
    let statistics = get_statistics(admin, JANUARY).await;
    let mut counts = statistics["byType"].as_array().unwrap().iter();
    counts.find(|count| count["type"] == "fire").unwrap()["incidentCount"].clone()
}

#[tokio::test]
async fn indexing_changes_no_figure() {
    let fixture = Fixture::create().await;
    let expected = get_statistics(&fixture.admin, QUARTER).await;

    update_search_indexes(&fixture.app.state).await.unwrap();

    assert_eq!(get_statistics(&fixture.admin, QUARTER).await, expected);
}

#[tokio::test]
async fn current_pack_replaces_the_rows() {
    let (app, admin, _) = start_with_pack().await;

    let unmarked_update = sqlx::query("UPDATE incident_summaries SET type = 'ems'");
    unmarked_update.execute(&app.state.pool).await.unwrap();

    assert_eq!(count_fires(&admin).await, 2);
}

#[tokio::test]
async fn edit_is_counted_before_it_is_indexed() {
    let (_app, admin, path) = start_with_pack().await;

    admin.patch(&path, json!({"type": "ems"})).await.expect_success();

    assert_eq!(count_fires(&admin).await, 1);
}

#[tokio::test]
async fn incident_that_moves_out_of_its_segment_is_counted_once() {
    let (_app, admin, path) = start_with_pack().await;

    admin.patch(&path, json!({"openedAt": "2027-01-05T12:00:00Z"})).await.expect_success();

    assert_eq!(count_fires(&admin).await, 2);
}

#[tokio::test]
async fn segment_without_a_pack_is_read_from_its_rows() {
    let (app, admin, _) = start_with_pack().await;

    sqlx::query("DELETE FROM summary_packs").execute(&app.state.pool).await.unwrap();

    assert_eq!(count_fires(&admin).await, 2);
}

#[tokio::test]
async fn undone_import_is_not_counted() {
    let (_app, admin, _) = start_with_pack().await;
    let import = admin.import_file("incident", "Date,Type\n2027-01-02,Fire").await;
    assert_eq!(count_fires(&admin).await, 3);

    admin.run_import_action(&import, "undo").await;

    assert_eq!(count_fires(&admin).await, 2);
}

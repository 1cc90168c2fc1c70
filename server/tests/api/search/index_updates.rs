use futures_util::future::join_all;
use watchdesk_server::unindex_incidents;

use super::{create_incident, list_addresses, search_addresses};
use crate::support::*;

#[tokio::test]
async fn edit_replaces_the_indexed_words_date_and_type() {
    let (_app, admin) = TestApp::start_with_admin().await;
    let id = create_incident(&admin, "1 Oak", json!({"openedAt": "2026-09-01T12:00:00Z"})).await;
    let changes = json!({"address": "1 Elm", "type": "ems", "openedAt": "2026-02-01T12:00:00Z"});

    admin.patch(&format!("/incidents/{id}"), changes).await.expect_success();

    assert_eq!(list_addresses(&admin, "search=elm&type=ems&to=2026-02-01").await, ["1 Elm"]);
    for query in ["search=oak", "search=1&type=fire", "search=1&from=2026-02-02", "from=2026-02-02"]
    {
        assert!(list_addresses(&admin, query).await.is_empty(), "{query}");
    }
}

#[tokio::test]
async fn voided_incident_does_not_match() {
    let (_app, admin) = TestApp::start_with_admin().await;
    let id = create_incident(&admin, "1 Oak", json!({})).await;

    admin.post(&format!("/incidents/{id}/void"), json!({})).await.expect_success();

    assert!(search_addresses(&admin, "oak").await.is_empty());
}

#[tokio::test]
async fn unindexing_deletes_only_the_postings_of_that_incident() {
    let (app, admin) = TestApp::start_with_admin().await;
    let id = create_incident(&admin, "1 Oak, Москва 𠮷", json!({})).await;
    create_incident(&admin, "1 Oak", json!({})).await;
    let mut connection = app.state.pool.acquire().await.unwrap();

    let department_id = admin.department_id.parse().unwrap();
    unindex_incidents(&mut connection, department_id, &[id.parse().unwrap()]).await.unwrap();

    let query = sqlx::query_scalar("SELECT DISTINCT number_sequence FROM search_postings");
    let sequences: Vec<u32> = query.fetch_all(&mut *connection).await.unwrap();
    assert_eq!(sequences, [2]);
}

#[tokio::test]
async fn concurrent_writes_to_different_incidents_all_succeed() {
    let (_app, admin) = TestApp::start_with_admin().await;

    join_all((0..12).map(|_| async {
        let id = create_incident(&admin, "1 Oak", json!({})).await;
        for day in [3, 2, 3] {
            let changes =
                json!({"address": "1 Elm", "openedAt": format!("2027-01-0{day}T12:00:00Z")});
            admin.patch(&format!("/incidents/{id}"), changes).await.expect_success();
        }
        admin.set_status(&id, "responding").await;
    }))
    .await;

    assert_eq!(search_addresses(&admin, "elm").await.len(), 12);
}

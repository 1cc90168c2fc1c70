use futures_util::future::join_all;
use watchdesk_server::update_search_indexes;

use super::{assert_lists, assert_searches, create_incident};
use crate::reports::support::void_incident;
use crate::support::*;

async fn create_indexed_incident(app: &TestApp, admin: &Client, address: &str) -> String {
    let id = create_incident(admin, address, json!({"openedAt": "2027-01-08T12:00:00Z"})).await;
    update_search_indexes(&app.state).await.unwrap();
    id
}

async fn list_pending_sequences(app: &TestApp) -> Vec<u32> {
    let query =
        sqlx::query_scalar("SELECT number_sequence FROM incident_summaries WHERE is_pending");
    query.fetch_all(&app.state.pool).await.unwrap()
}

#[tokio::test]
async fn edit_replaces_the_indexed_words_date_and_type() {
    let (app, admin) = TestApp::start_with_admin().await;
    let id = create_indexed_incident(&app, &admin, "1 Oak").await;
    let changes = json!({"address": "1 Elm", "type": "ems", "openedAt": "2027-01-02T12:00:00Z"});

    admin.patch(&format!("/incidents/{id}"), changes).await.expect_success();

    let cases: &[(_, &[_])] = &[
        ("search=elm&type=ems&to=2027-01-02", &["1 Elm"]),
        ("search=oak", &[]),
        ("search=1&type=fire", &[]),
        ("search=1&from=2027-01-03", &[]),
        ("from=2027-01-03", &[]),
    ];
    assert_lists(&app, &admin, cases).await;
}

#[tokio::test]
async fn edit_of_only_the_text_replaces_the_indexed_words() {
    let (app, admin) = TestApp::start_with_admin().await;
    let id = create_indexed_incident(&app, &admin, "1 Oak").await;

    admin.patch(&format!("/incidents/{id}"), json!({"address": "1 Elm"})).await.expect_success();

    assert_searches(&app, &admin, &[("1", &["1 Elm"]), ("elm", &["1 Elm"]), ("oak", &[])]).await;
}

#[tokio::test]
async fn status_change_replaces_the_indexed_filter_values() {
    let (app, admin) = TestApp::start_with_admin().await;
    let id = create_indexed_incident(&app, &admin, "1 Oak").await;

    admin.set_status(&id, "on_scene").await;

    let query = format!("memberId={}&status=active&responseTime=over_goal", admin.member_id);
    assert_lists(&app, &admin, &[(query.as_str(), &["1 Oak"]), ("responseTime=missing", &[])])
        .await;
}

#[tokio::test]
async fn voided_incident_does_not_match() {
    let (app, admin) = TestApp::start_with_admin().await;
    let id = create_indexed_incident(&app, &admin, "1 Oak").await;

    void_incident(&admin, &id).await;

    assert_searches(&app, &admin, &[("oak", &[])]).await;
}

#[tokio::test]
async fn pending_and_indexed_incidents_are_listed_in_one_order() {
    let (app, admin) = TestApp::start_with_admin().await;
    let mut ids = Vec::new();
    for address in ["1 Oak", "2 Oak", "3 Oak", "4 Oak", "5 Oak", "6 Oak"] {
        ids.push(create_indexed_incident(&app, &admin, address).await);
    }

    for id in [&ids[0], &ids[4]] {
        admin.set_status(id, "responding").await;
    }

    let expected = ["6 Oak", "5 Oak", "4 Oak", "3 Oak", "2 Oak", "1 Oak"];
    assert_searches(&app, &admin, &[("oak", &expected)]).await;
}

#[tokio::test]
async fn only_a_locked_incident_stays_pending() {
    let (app, admin) = TestApp::start_with_admin().await;
    create_incident(&admin, "1 Oak", json!({})).await;
    let mut transaction = app.state.pool.begin().await.unwrap();
    let lock_summaries = sqlx::query("SELECT type FROM incident_summaries FOR UPDATE");
    lock_summaries.execute(&mut *transaction).await.unwrap();
    create_incident(&admin, "2 Oak", json!({})).await;

    update_search_indexes(&app.state).await.unwrap();

    assert_eq!(list_pending_sequences(&app).await, [1]);
    transaction.rollback().await.unwrap();
}

#[tokio::test]
async fn import_leaves_no_incident_pending() {
    let (app, admin) = TestApp::start_with_admin().await;

    admin.import_file("incident", "Date,Address\n2026-03-01,1 Oak").await;

    assert!(list_pending_sequences(&app).await.is_empty());
}

#[tokio::test]
async fn edits_during_concurrent_indexing_are_all_searchable() {
    let (app, admin) = TestApp::start_with_admin().await;
    let edit_incidents = join_all((0..12).map(|_| async {
        let id = create_incident(&admin, "1 Oak", json!({})).await;
        for (address, day) in [("1 Ash", 3), ("1 Fir", 2), ("1 Yew", 3), ("1 Elm", 3)] {
            let changes =
                json!({"address": address, "openedAt": format!("2027-01-0{day}T12:00:00Z")});
            admin.patch(&format!("/incidents/{id}"), changes).await.expect_success();
        }
    }));
    let run_jobs = join_all((0..2).map(|_| async {
        for _ in 0..10 {
            update_search_indexes(&app.state).await.unwrap();
        }
    }));

    tokio::join!(edit_incidents, run_jobs);

    assert_searches(&app, &admin, &[("elm", &["1 Elm"; 12]), ("yew", &[])]).await;
}

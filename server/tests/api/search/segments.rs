use watchdesk_server::reindex_departments;

use super::{assert_lists, create_incident};
use crate::support::*;

/// Inserts 13,000 incidents with one opening time and no summaries. Every 4,096th is on Oak.
async fn insert_incident_rows(app: &TestApp) {
    sqlx::query(
        "INSERT INTO incidents (department_id, id, number_year, number_sequence, type, address,
                                notes, opened_at, created_at, created_by)
         SELECT department_id, UNHEX(LPAD(number, 32, '0')), 2026, number, 'fire',
                CONCAT(number, IF(number % 4096 = 0, ' Oak', ' Elm')), '', '2026-06-01',
                '2026-06-01', id
         FROM members, JSON_TABLE(?, '$[*]' COLUMNS (number INT PATH '$')) AS numbers",
    )
    .bind(Value::from_iter(1..=13_000))
    .execute(&app.state.pool)
    .await
    .unwrap();
}

#[tokio::test]
async fn reindexed_history_is_complete_across_its_segments() {
    let (app, admin) = TestApp::start_with_admin().await;
    admin.import_file("incident", "Date,Address\n2027-01-02,Newest Oak").await;
    insert_incident_rows(&app).await;

    reindex_departments(&app.state.pool).await.unwrap();

    let query = sqlx::query_scalar("SELECT document_count FROM search_segments ORDER BY id");
    let document_counts: Vec<u16> = query.fetch_all(&app.state.pool).await.unwrap();
    assert_eq!(document_counts, [8192, 4809]);
    create_incident(&admin, "Oldest Oak", json!({"openedAt": "1965-03-01T12:00:00Z"})).await;
    let cases: &[(_, &[_])] = &[
        ("search=oak", &["Newest Oak", "12288 Oak", "8192 Oak", "4096 Oak", "Oldest Oak"]),
        ("search=8193", &["8193 Elm"]),
        ("search=oak+elm", &[]),
    ];
    assert_lists(&app, &admin, cases).await;
    assert_eq!(admin.get("/statistics").await.expect_success()["incidentCount"], 13_002);
}

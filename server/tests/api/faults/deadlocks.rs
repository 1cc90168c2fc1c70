use sqlx::{AssertSqlSafe, Executor};

use crate::media::{get_media_status, upload_image};
use crate::support::*;

/// Runs `request`, which must lock a row of `table` and then its member's row, against a
/// transaction that locks the two in the opposite order.
async fn run_with_deadlock<T>(app: &TestApp, table: &str, request: impl Future<Output = T>) -> T {
    let pool = &app.state.pool;
    let mut transaction = pool.begin().await.unwrap();
    // InnoDB rolls back the transaction that has changed fewer rows, which must be the request's.
    let updates = "UPDATE members SET active = NOT active;".repeat(200);
    transaction.execute(AssertSqlSafe(updates)).await.unwrap();

    let build_query =
        |clause| AssertSqlSafe(format!("SELECT 1 FROM {table} FORCE INDEX (PRIMARY) {clause}"));
    let count_rows = async |clause| pool.fetch_all(build_query(clause)).await.unwrap().len();
    let deadlock = async {
        wait_until(async || count_rows("").await > count_rows("FOR UPDATE SKIP LOCKED").await)
            .await;
        transaction.execute(build_query("FOR UPDATE")).await.unwrap();
        transaction.rollback().await.unwrap();
    };
    tokio::join!(request, deadlock).0
}

#[tokio::test]
async fn deadlocked_request_succeeds_and_is_stored_once() {
    let (app, admin) = TestApp::start_with_admin().await;
    let id = admin.open_incident().await;

    run_with_deadlock(&app, "incidents", admin.set_status(&id, "responding")).await;

    assert_eq!(app.list_activity_actions(&id).await, ["incident_opened", "responder_responding"]);
}

#[tokio::test]
async fn deadlocked_upload_succeeds() {
    let (app, admin) = TestApp::start_with_admin().await;

    let key = run_with_deadlock(&app, "media_cleanups", upload_image(&admin)).await;

    assert_eq!(get_media_status(&admin, &key).await, 200);
}

#[tokio::test]
async fn deadlocked_import_completes() {
    let (app, admin) = TestApp::start_with_admin().await;
    let content = "Run #,Alarm Time,Address\n1,2026-03-01 10:00,1 Elm St\n";
    let preview = admin.preview_file("incident", content).await;

    let request = admin.run_import_action(&preview, "commit");
    let import = run_with_deadlock(&app, "imports", request).await;

    assert_eq!(import["createdCount"], 1);
}

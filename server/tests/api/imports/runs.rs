use chrono::TimeDelta;
use uuid::Uuid;
use watchdesk_server::delete_expired_import_files;

use super::support::*;
use crate::support::*;

/// Leaves the import as a running task does between two batches.
async fn simulate_running_task(app: &TestApp, import: &Value) {
    sqlx::query(
        "UPDATE imports SET status = 'running', run_id = id, lease_expires_at = ? WHERE id = ?",
    )
    .bind(app.state.clock.now() + TimeDelta::seconds(30))
    .bind(Uuid::parse_str(&get_id(import)).unwrap())
    .execute(&app.state.pool)
    .await
    .unwrap();
}

#[tokio::test]
async fn import_of_a_crashed_instance_reads_as_failed_and_runs_again() {
    let (app, admin) = TestApp::start_with_admin().await;
    let preview = admin.preview_file("incident", build_incident_file(1..=3)).await;
    simulate_running_task(&app, &preview).await;

    app.clock.advance_minutes(1);

    assert_eq!(admin.list_fields("/imports", &["status"]).await, json!([["failed"]]));
    assert_eq!(get_counts(&admin.run_import_action(&preview, "commit").await), [3, 0, 0]);
}

#[tokio::test]
async fn import_that_fails_in_its_second_batch_is_finished_by_another_commit() {
    let (app, admin) = TestApp::start_with_admin().await;
    app.execute_ddl(
        "ALTER TABLE incidents ADD CONSTRAINT injected_failure CHECK (external_number <> '502')",
    )
    .await;
    let preview = admin.preview_file("incident", build_incident_file(1..=503)).await;
    admin.post_import_action(&preview, "commit", json!({})).await.expect_success();
    let import = admin.wait_for_import(&preview).await;
    assert_eq!((&import["status"], get_counts(&import)), (&json!("failed"), [500, 0, 0]));
    app.execute_ddl("ALTER TABLE incidents DROP CONSTRAINT injected_failure").await;

    let import = admin.run_import_action(&import, "commit").await;

    assert_eq!(get_counts(&import), [503, 0, 0]);
    assert_eq!(admin.get_newest_incident().await["number"], "2026-0503");
}

#[tokio::test]
async fn department_runs_one_import_at_a_time() {
    let (app, admin) = TestApp::start_with_admin().await;
    let running = admin.preview_file("member", "Name\nAl Roy").await;
    let other = admin.preview_file("member", "Name\nAl Roy").await;
    simulate_running_task(&app, &running).await;

    for (import, action) in [(&other, "commit"), (&running, "undo"), (&running, "preview")] {
        let response = admin.post_import_action(import, action, json!({})).await;

        response.assert_problem(409, "import_running");
    }
}

#[tokio::test]
async fn concurrent_commits_import_and_log_once() {
    let (app, admin) = TestApp::start_with_admin().await;
    let preview = admin.preview_file("incident", build_incident_file(1..=3)).await;

    let commit = || admin.run_import_action(&preview, "commit");
    tokio::join!(commit(), commit(), commit());

    assert_eq!(admin.get_newest_incident().await["number"], "2026-0003");
    let actions = app.list_activity_actions(&admin.department_id).await;
    assert_eq!(actions, ["department_created", "records_imported"]);
}

#[tokio::test]
async fn list_has_the_committed_imports_newest_first() {
    let (_app, admin) = TestApp::start_with_admin().await;
    admin.import_file("member", "Name\nAl Roy").await;
    admin.preview_file("occupancy", "Address\n9 Elm St").await;
    admin.import_file("apparatus", "Unit\nE1").await;

    let imports = admin.list_all_items("/imports?limit=1").await;

    assert_eq!(collect_field(&imports, "entityType"), ["apparatus", "member"]);
}

#[tokio::test]
async fn import_of_another_department_is_not_found() {
    let (app, admin) = TestApp::start_with_admin().await;
    let import = app.create_admin().await.import_file("member", "Name\nAl Roy").await;

    for action in ["preview", "commit", "undo", "invites"] {
        admin.post_import_action(&import, action, json!({})).await.assert_problem(404, "not_found");
    }
    for suffix in ["", "/rejected-rows"] {
        let response = admin.get(&format!("/imports/{}{suffix}", get_id(&import))).await;
        response.assert_problem(404, "not_found");
    }
}

#[tokio::test]
async fn job_deletes_files_after_seven_days() {
    let (app, admin) = TestApp::start_with_admin().await;
    let committed = admin.import_file("member", "Name\nAl Roy").await;
    admin.preview_file("member", "Name\nJo Kim").await;
    app.clock.advance_minutes(1);
    let recent = admin.preview_file("member", "Name\nBo Lund").await;
    app.clock.advance_by(TimeDelta::days(7) - TimeDelta::minutes(1));

    delete_expired_import_files(&app.state).await.unwrap();

    let directory = app.state.config.media_directory.join("imports").join(&admin.department_id);
    let names = directory.read_dir().unwrap().map(|entry| entry.unwrap().file_name());
    assert_eq!(Vec::from_iter(names), [get_id(&recent).as_str()]);
    let response = admin.post_import_action(&committed, "commit", json!({})).await;
    response.assert_problem(409, "import_expired");
    assert_eq!(admin.run_import_action(&committed, "undo").await["deletedCount"], 1);
}

use sqlx::mysql::MySqlConnectOptions;
use sqlx::{ConnectOptions, Executor, MySqlConnection};
use watchdesk_server::database::apply_migrations;

use crate::support::*;

const MEDIA_MIGRATION_VERSION: i64 = 4;

async fn connect_to(database: &TestDatabase) -> (MySqlConnectOptions, MySqlConnection) {
    let options = MySqlConnectOptions::from_url(&database.url).unwrap();
    let connection = options.connect().await.unwrap();
    (options, connection)
}

async fn mark_as_interrupted(connection: &mut MySqlConnection, version: i64) {
    let statement = "UPDATE _sqlx_migrations SET success = FALSE WHERE version = ?";
    sqlx::query(statement).bind(version).execute(connection).await.unwrap();
}

async fn list_applied_versions(connection: &mut MySqlConnection) -> Vec<i64> {
    let query = "SELECT version FROM _sqlx_migrations WHERE success ORDER BY version";
    sqlx::query_scalar(query).fetch_all(connection).await.unwrap()
}

#[tokio::test]
async fn migration_that_stopped_between_two_statements_is_finished() {
    let database = TestDatabase::acquire().await;
    let (options, mut connection) = connect_to(&database).await;
    mark_as_interrupted(&mut connection, MEDIA_MIGRATION_VERSION).await;
    connection.execute("DROP TABLE media_cleanups").await.unwrap();

    apply_migrations(&options).await.unwrap();

    assert!(connection.execute("SELECT 1 FROM media_cleanups").await.is_ok());
}

#[tokio::test]
async fn every_migration_can_run_again() {
    let database = TestDatabase::acquire().await;
    let (options, mut connection) = connect_to(&database).await;
    let versions = list_applied_versions(&mut connection).await;

    for &version in &versions {
        mark_as_interrupted(&mut connection, version).await;
        apply_migrations(&options).await.unwrap();
    }

    assert_eq!(list_applied_versions(&mut connection).await, versions);
}

#[tokio::test]
async fn two_instances_can_migrate_at_once() {
    let database = TestDatabase::acquire_unmigrated().await;
    let (options, _) = connect_to(&database).await;

    let results = tokio::join!(apply_migrations(&options), apply_migrations(&options));

    assert!(matches!(results, (Ok(()), Ok(()))), "{results:?}");
}

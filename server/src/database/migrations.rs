use anyhow::{Context, ensure};
use sqlx::migrate::MigrateError;
use sqlx::migrate::Migrator;
use sqlx::mysql::MySqlConnectOptions;
use sqlx::{AssertSqlSafe, ConnectOptions, Connection, Executor, MySqlConnection};

use super::get_error_number;

/// The errors of a DDL statement whose change is already in the schema.
const ALREADY_APPLIED_ERRORS: &[u16] = &[
    1050, // ER_TABLE_EXISTS_ERROR
    1051, // ER_BAD_TABLE_ERROR
    1060, // ER_DUP_FIELDNAME
    1061, // ER_DUP_KEYNAME
    1091, // ER_CANT_DROP_FIELD_OR_KEY
    1826, // ER_FK_DUP_NAME
];

/// Applies the pending migrations, after finishing one that a crash interrupted.
pub async fn apply_migrations(options: &MySqlConnectOptions) -> anyhow::Result<()> {
    let mut connection = options.connect().await.context("cannot connect to DATABASE_URL")?;
    run_migrator(&mut connection).await.context("cannot migrate DATABASE_URL")?;
    Ok(connection.close().await?)
}

async fn run_migrator(connection: &mut MySqlConnection) -> anyhow::Result<()> {
    // SQLx's own lock has a negative timeout, with which MariaDB takes no lock.
    let mut migrator = sqlx::migrate!();
    migrator.set_locking(false);
    acquire_migration_lock(connection).await?;

    match migrator.run(&mut *connection).await {
        Err(MigrateError::Dirty(version)) => {
            finish_migration(connection, &migrator, version).await?;
            Ok(migrator.run(connection).await?)
        }
        result => Ok(result?),
    }
}

/// Waits for other instances. The lock is released when `connection` closes.
async fn acquire_migration_lock(connection: &mut MySqlConnection) -> sqlx::Result<()> {
    // A lock name is global to the server and has at most 64 characters.
    let statement = "SELECT GET_LOCK(SHA2(CONCAT('migrations:', DATABASE()), 256), 10)";
    while !sqlx::query_scalar::<_, bool>(statement).fetch_one(&mut *connection).await? {
        tracing::info!("waiting for another instance's migrations");
    }
    Ok(())
}

/// MySQL commits each DDL statement separately, so a crash can leave a migration partly applied.
/// This runs all of its statements again, so a migration's data changes must be idempotent.
async fn finish_migration(
    connection: &mut MySqlConnection,
    migrator: &Migrator,
    version: i64,
) -> anyhow::Result<()> {
    tracing::warn!(version, "finishing an interrupted migration");
    let migration = migrator.iter().find(|migration| migration.version == version);
    let migration = migration.ok_or(MigrateError::VersionMissing(version))?;
    let checksum: Vec<u8> =
        sqlx::query_scalar("SELECT checksum FROM _sqlx_migrations WHERE version = ?")
            .bind(version)
            .fetch_one(&mut *connection)
            .await?;
    ensure!(checksum == *migration.checksum, MigrateError::VersionMismatch(version));

    for statement in migration.sql.as_str().split_terminator(";\n") {
        if let Err(error) = connection.execute(AssertSqlSafe(statement)).await
            && !get_error_number(&error)
                .is_some_and(|number| ALREADY_APPLIED_ERRORS.contains(&number))
        {
            return Err(MigrateError::ExecuteMigration(error, version).into());
        }
    }
    sqlx::query("UPDATE _sqlx_migrations SET success = TRUE WHERE version = ?")
        .bind(version)
        .execute(connection)
        .await?;
    Ok(())
}

//! Tracks the keys whose files may exist without a `media` row.
//!
//! A file cannot be written or deleted in a transaction. An upload therefore commits a cleanup
//! before it writes, and removes it in the transaction that inserts the `media` row. A deletion does
//! the reverse. After a crash at any point, no file is untracked and no row lacks its files.

use chrono::{DateTime, TimeDelta, Utc};
use sqlx::MySqlConnection;
use uuid::Uuid;

use super::storage::MediaFiles;
use crate::http::ApiResult;
use crate::state::AppState;

/// Longer than an upload, and than the time between a backup's dump and its copy of the files.
const CLEANUP_DELAY: TimeDelta = TimeDelta::days(1);

/// Schedules the cleanup of `key`, or postpones it.
pub async fn schedule_cleanup(
    connection: &mut MySqlConnection,
    department_id: Uuid,
    key: Uuid,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    let due_at = now + CLEANUP_DELAY;
    sqlx::query!(
        "INSERT INTO media_cleanups (department_id, media_key, due_at) VALUES (?, ?, ?)
         ON DUPLICATE KEY UPDATE due_at = ?",
        department_id,
        key,
        due_at,
        due_at,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn delete_cleanup(
    connection: &mut MySqlConnection,
    department_id: Uuid,
    key: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM media_cleanups WHERE department_id = ? AND media_key = ?",
        department_id,
        key,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Deletes the files of `key` unless it has a `media` row. An upload of the same key waits for the
/// lock on the cleanup's row, or has postponed it.
pub async fn run_cleanup_if_due(state: &AppState, department_id: Uuid, key: Uuid) -> ApiResult<()> {
    let mut transaction = state.pool.begin().await?;
    let due_cleanup = sqlx::query!(
        "SELECT media_key FROM media_cleanups
         WHERE department_id = ? AND media_key = ? AND due_at <= ? FOR UPDATE",
        department_id,
        key,
        state.clock.now(),
    )
    .fetch_optional(&mut *transaction)
    .await?;
    if due_cleanup.is_none() {
        return Ok(());
    }

    let media = sqlx::query!(
        "SELECT media_key FROM media WHERE department_id = ? AND media_key = ?",
        department_id,
        key,
    )
    .fetch_optional(&mut *transaction)
    .await?;
    if media.is_none() {
        MediaFiles::new(&state.config.media_directory, department_id, key).delete_image().await?;
    }
    delete_cleanup(&mut transaction, department_id, key).await?;
    Ok(transaction.commit().await?)
}

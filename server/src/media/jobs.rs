use chrono::{DateTime, TimeDelta, Utc};
use uuid::Uuid;

use super::cleanups::{run_cleanup_if_due, schedule_cleanup};
use super::queries::release_quota;
use crate::http::ApiResult;
use crate::state::AppState;

const RETENTION_PERIOD: TimeDelta = TimeDelta::days(30);
const BATCH_SIZE: u32 = 500;

pub async fn delete_unreferenced_media(state: &AppState) -> ApiResult<()> {
    delete_unreferenced_rows(state).await?;
    delete_orphaned_files(state).await
}

/// Deletes the images that no record has referenced for `RETENTION_PERIOD`.
async fn delete_unreferenced_rows(state: &AppState) -> ApiResult<()> {
    let cutoff = state.clock.now() - RETENTION_PERIOD;
    loop {
        let rows = sqlx::query!(
            "SELECT department_id, media_key FROM media WHERE unreferenced_since <= ? LIMIT ?",
            cutoff,
            BATCH_SIZE,
        )
        .fetch_all(&state.pool)
        .await?;
        if rows.is_empty() {
            return Ok(());
        }
        for row in rows {
            delete_if_unreferenced(state, row.department_id, row.media_key, cutoff).await?;
        }
    }
}

/// Repeats the check under the row's lock, because a request can attach the image, or another
/// instance can delete it, after the batch was read.
async fn delete_if_unreferenced(
    state: &AppState,
    department_id: Uuid,
    key: Uuid,
    cutoff: DateTime<Utc>,
) -> ApiResult<()> {
    let mut transaction = state.pool.begin().await?;
    let byte_count = sqlx::query_scalar!(
        "SELECT byte_count FROM media
         WHERE department_id = ? AND media_key = ? AND unreferenced_since <= ? FOR UPDATE",
        department_id,
        key,
        cutoff,
    )
    .fetch_optional(&mut *transaction)
    .await?;
    let Some(byte_count) = byte_count else { return Ok(()) };

    sqlx::query!("DELETE FROM media WHERE department_id = ? AND media_key = ?", department_id, key)
        .execute(&mut *transaction)
        .await?;
    release_quota(&mut transaction, department_id, byte_count).await?;
    schedule_cleanup(&mut transaction, department_id, key, state.clock.now()).await?;
    Ok(transaction.commit().await?)
}

/// Deletes the files of deleted images, and of uploads that were never committed.
async fn delete_orphaned_files(state: &AppState) -> ApiResult<()> {
    loop {
        let rows = sqlx::query!(
            "SELECT department_id, media_key FROM media_cleanups WHERE due_at <= ? LIMIT ?",
            state.clock.now(),
            BATCH_SIZE,
        )
        .fetch_all(&state.pool)
        .await?;
        if rows.is_empty() {
            return Ok(());
        }
        for row in rows {
            run_cleanup_if_due(state, row.department_id, row.media_key).await?;
        }
    }
}

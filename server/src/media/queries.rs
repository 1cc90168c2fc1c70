use chrono::{DateTime, Utc};
use sqlx::MySqlConnection;
use uuid::Uuid;

use crate::http::{ApiError, ApiResult, ErrorCode};
use crate::members::CurrentMember;

pub async fn insert_media(
    connection: &mut MySqlConnection,
    uploader: &CurrentMember,
    key: Uuid,
    byte_count: u64,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO media (department_id, media_key, uploaded_by, byte_count, created_at,
                            unreferenced_since)
         VALUES (?, ?, ?, ?, ?, ?)",
        uploader.department_id,
        key,
        uploader.id,
        byte_count,
        now,
        now,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn get_uploader_id(
    connection: &mut MySqlConnection,
    department_id: Uuid,
    key: Uuid,
) -> ApiResult<Uuid> {
    sqlx::query_scalar!(
        "SELECT uploaded_by FROM media WHERE department_id = ? AND media_key = ?",
        department_id,
        key,
    )
    .fetch_optional(connection)
    .await?
    .ok_or_else(|| ApiError::not_found("media", key))
}

/// Adds `byte_count` to the department's usage, and fails if the total exceeds `quota_bytes`.
pub async fn reserve_quota(
    connection: &mut MySqlConnection,
    department_id: Uuid,
    byte_count: u64,
    quota_bytes: u64,
) -> ApiResult<()> {
    sqlx::query!(
        "INSERT INTO media_usage (department_id, byte_count) VALUES (?, ?)
         ON DUPLICATE KEY UPDATE byte_count = byte_count + ?",
        department_id,
        byte_count,
        byte_count,
    )
    .execute(&mut *connection)
    .await?;
    let total_bytes = sqlx::query_scalar!(
        "SELECT byte_count FROM media_usage WHERE department_id = ?",
        department_id,
    )
    .fetch_one(connection)
    .await?;

    if total_bytes > quota_bytes {
        let detail = format!(
            "the department's media ({total_bytes} bytes with this file) must not exceed \
             MEDIA_QUOTA_BYTES ({quota_bytes})"
        );
        return Err(ApiError::new(ErrorCode::MediaQuotaExceeded, detail));
    }
    Ok(())
}

pub async fn release_quota(
    connection: &mut MySqlConnection,
    department_id: Uuid,
    byte_count: u64,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE media_usage SET byte_count = byte_count - ? WHERE department_id = ?",
        byte_count,
        department_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

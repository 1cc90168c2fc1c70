use chrono::{DateTime, TimeDelta, Utc};
use sqlx::MySqlConnection;
use sqlx::types::Json;
use uuid::Uuid;

use super::fields::ImportEntityType;
use super::models::{Import, ImportStatus, ImportUpload};
use super::planning::PlanCounts;
use super::settings::Settings;
use crate::database::{encode_id_list, retry_on_deadlock};
use crate::http::{ApiError, ApiResult, Page, PageQuery};
use crate::members::CurrentMember;
use crate::state::AppState;

const FILE_LIFETIME: TimeDelta = TimeDelta::days(7);

pub async fn insert_import(
    state: &AppState,
    creator: &CurrentMember,
    id: Uuid,
    upload: &ImportUpload,
) -> ApiResult<()> {
    let now = state.clock.now();
    retry_on_deadlock(async || {
        sqlx::query!(
            "INSERT INTO imports (department_id, id, entity_type, file_name, created_at, created_by,
                                  file_expires_at)
             VALUES (?, ?, ?, ?, ?, ?, ?)",
            creator.department_id,
            id,
            upload.entity_type,
            upload.file.name,
            now,
            creator.id,
            now + FILE_LIFETIME,
        )
        .execute(&state.pool)
        .await?;
        Ok(())
    })
    .await
}

pub async fn set_unread_sheet_count(
    state: &AppState,
    department_id: Uuid,
    id: Uuid,
    count: u32,
) -> ApiResult<()> {
    retry_on_deadlock(async || {
        sqlx::query!(
            "UPDATE imports SET unread_sheet_count = ? WHERE department_id = ? AND id = ?",
            count,
            department_id,
            id,
        )
        .execute(&state.pool)
        .await?;
        Ok(())
    })
    .await
}

pub async fn get_import(state: &AppState, department_id: Uuid, id: Uuid) -> ApiResult<Import> {
    let mut connection = state.pool.acquire().await?;
    let now = state.clock.now();
    let mut imports = list_imports_by_id(&mut connection, department_id, &[id], now).await?;
    imports.pop().ok_or_else(|| ApiError::not_found("import", id))
}

/// Orders by id, which the server generates in time order.
pub async fn list_imports(
    connection: &mut MySqlConnection,
    department_id: Uuid,
    page: &PageQuery,
    now: DateTime<Utc>,
) -> ApiResult<Page<Import>> {
    let before_id = page.decode_cursor()?.unwrap_or(Uuid::max());
    let ids = sqlx::query_scalar!(
        "SELECT id FROM imports WHERE department_id = ? AND id < ? AND status <> 'previewed'
         ORDER BY id DESC LIMIT ?",
        department_id,
        before_id,
        page.row_limit(),
    )
    .fetch_all(&mut *connection)
    .await?;
    let imports = list_imports_by_id(connection, department_id, &ids, now).await?;
    Ok(page.build_page(imports, |import| import.id))
}

async fn list_imports_by_id(
    connection: &mut MySqlConnection,
    department_id: Uuid,
    ids: &[Uuid],
    now: DateTime<Utc>,
) -> sqlx::Result<Vec<Import>> {
    sqlx::query_as!(
        Import,
        "SELECT imports.id, entity_type AS `entity_type: ImportEntityType`, file_name,
                IF(lease_expires_at <= ?, 'failed', status) AS `status!: ImportStatus`, row_count,
                planned_count, created_count, skipped_count, error_count, deleted_count,
                unread_sheet_count, created_at, members.name AS created_by_name, file_expires_at
         FROM JSON_TABLE(?, '$[*]' COLUMNS (id CHAR(32) PATH '$')) AS ids
         STRAIGHT_JOIN imports ON imports.department_id = ? AND imports.id = UNHEX(ids.id)
         STRAIGHT_JOIN members
           ON members.department_id = imports.department_id AND members.id = created_by
         ORDER BY imports.id DESC",
        now,
        encode_id_list(ids),
        department_id,
    )
    .fetch_all(connection)
    .await
}

pub async fn find_settings(
    state: &AppState,
    department_id: Uuid,
    id: Uuid,
) -> sqlx::Result<Option<Settings>> {
    let settings = sqlx::query_scalar!(
        "SELECT settings AS `settings: Json<Settings>` FROM imports
         WHERE department_id = ? AND id = ?",
        department_id,
        id,
    )
    .fetch_optional(&state.pool)
    .await?;
    Ok(settings.flatten().map(|settings| settings.0))
}

/// Stores `settings` and the counts of their plan. The plan skips the records that an earlier run
/// of this import created, and those count as planned instead.
pub async fn update_plan(
    connection: &mut MySqlConnection,
    department_id: Uuid,
    id: Uuid,
    settings: &Settings,
    counts: PlanCounts,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE imports
         SET settings = ?, row_count = ?, error_count = ?,
             planned_count = ? + created_count - deleted_count,
             skipped_count = GREATEST(? + deleted_count, created_count) - created_count
         WHERE department_id = ? AND id = ?",
        Json(settings),
        counts.row_count,
        counts.error_count,
        counts.new_count,
        counts.skipped_count,
        department_id,
        id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

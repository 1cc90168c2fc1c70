use chrono::{DateTime, Utc};
use sqlx::MySqlConnection;
use uuid::Uuid;

use super::models::{CreateEquipmentItemRequest, EquipmentItem};
use crate::apparatus::models::ApparatusKey;
use crate::http::{ApiError, ApiResult, Page, PageQuery};
use crate::values::Timestamp;

pub async fn insert_item(
    connection: &mut MySqlConnection,
    apparatus: ApparatusKey,
    id: Uuid,
    request: &CreateEquipmentItemRequest,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO equipment_items (department_id, apparatus_id, id, name, serial, created_at)
         VALUES (?, ?, ?, ?, ?, ?)",
        apparatus.department_id,
        apparatus.id,
        id,
        request.name,
        request.serial,
        now,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn update_item(
    connection: &mut MySqlConnection,
    apparatus: ApparatusKey,
    item: &EquipmentItem,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE equipment_items SET name = ?, serial = ?
         WHERE department_id = ? AND apparatus_id = ? AND id = ?",
        item.name,
        item.serial,
        apparatus.department_id,
        apparatus.id,
        item.id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn remove_item(
    connection: &mut MySqlConnection,
    apparatus: ApparatusKey,
    id: Uuid,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE equipment_items SET removed_at = ?
         WHERE department_id = ? AND apparatus_id = ? AND id = ?",
        now,
        apparatus.department_id,
        apparatus.id,
        id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn get_item(
    connection: &mut MySqlConnection,
    apparatus: ApparatusKey,
    id: Uuid,
) -> ApiResult<EquipmentItem> {
    sqlx::query_as!(
        EquipmentItem,
        "SELECT id, apparatus_id, name, serial, last_checked_at, created_at FROM equipment_items
         WHERE department_id = ? AND apparatus_id = ? AND id = ? AND removed_at IS NULL",
        apparatus.department_id,
        apparatus.id,
        id,
    )
    .fetch_optional(connection)
    .await?
    .ok_or_else(|| ApiError::not_found("equipment item", id))
}

pub async fn list_items(
    connection: &mut MySqlConnection,
    apparatus: ApparatusKey,
    page: &PageQuery,
) -> ApiResult<Page<EquipmentItem>> {
    let (after_time, after_id) = page.decode_cursor::<(Timestamp, Uuid)>()?.unzip();
    let items = sqlx::query_as!(
        EquipmentItem,
        "SELECT id, apparatus_id, name, serial, last_checked_at, created_at FROM equipment_items
         WHERE department_id = ? AND apparatus_id = ? AND removed_at IS NULL
           AND (? IS NULL OR created_at > ? OR (created_at = ? AND id > ?))
         ORDER BY created_at, id LIMIT ?",
        apparatus.department_id,
        apparatus.id,
        after_id,
        after_time,
        after_time,
        after_id,
        page.row_limit(),
    )
    .fetch_all(connection)
    .await?;
    Ok(page.build_page(items, |item| (item.created_at, item.id)))
}

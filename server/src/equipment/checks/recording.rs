//! The writes that store a check. The caller holds the unit's lock.

use chrono::{DateTime, Utc};
use sqlx::MySqlConnection;
use uuid::Uuid;

use super::models::{CreateEquipmentCheckRequest, EquipmentCheckResult};
use crate::apparatus::models::ApparatusKey;
use crate::conflicts::require_unique;
use crate::http::{ApiResult, FieldError, FieldErrorCode};

pub struct NewCheck {
    pub apparatus: ApparatusKey,
    pub id: Uuid,
    pub checked_by: Uuid,
    pub checked_at: DateTime<Utc>,
    pub request: CreateEquipmentCheckRequest,
}

pub async fn insert_check(connection: &mut MySqlConnection, check: &NewCheck) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO equipment_checks (department_id, apparatus_id, id, checked_by, checked_at,
                                       odometer, notes, ok_count, missing_count, defective_count)
         VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?)",
        check.apparatus.department_id,
        check.apparatus.id,
        check.id,
        check.checked_by,
        check.checked_at,
        check.request.odometer,
        check.request.notes.clone().unwrap_or_default(),
        check.request.count_results(EquipmentCheckResult::Ok),
        check.request.count_results(EquipmentCheckResult::Missing),
        check.request.count_results(EquipmentCheckResult::Defective),
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Stores each result, also for a removed item. It fails on a repeated or unknown `itemId`.
pub async fn insert_check_items(
    connection: &mut MySqlConnection,
    check: &NewCheck,
) -> ApiResult<()> {
    for (index, item) in check.request.items.iter().enumerate() {
        let result = sqlx::query!(
            "INSERT INTO equipment_check_items (department_id, apparatus_id, item_id, name, serial,
                                                check_id, list_index, result, note)
             SELECT department_id, apparatus_id, id, name, serial, ?, ?, ?, ?
             FROM equipment_items WHERE department_id = ? AND apparatus_id = ? AND id = ?",
            check.id,
            index as u32,
            item.result,
            item.note.clone().unwrap_or_default(),
            check.apparatus.department_id,
            check.apparatus.id,
            item.item_id,
        )
        .execute(&mut *connection)
        .await;

        let field = format!("items[{index}].itemId");
        if require_unique(result, &field, item.item_id, "result in this check")?.rows_affected()
            == 0
        {
            let message = format!("({}) is not an item of this apparatus", item.item_id);
            return Err(FieldError::new(&field, FieldErrorCode::UnknownReference, message).into());
        }
    }
    Ok(())
}

/// Sets `last_checked_at` on the unit and the checked items, except where a later check has set it.
pub async fn update_last_checked_at(
    connection: &mut MySqlConnection,
    check: &NewCheck,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE apparatus SET last_checked_at = ?
         WHERE department_id = ? AND id = ? AND (last_checked_at IS NULL OR last_checked_at < ?)",
        check.checked_at,
        check.apparatus.department_id,
        check.apparatus.id,
        check.checked_at,
    )
    .execute(&mut *connection)
    .await?;

    sqlx::query!(
        "UPDATE equipment_check_items AS checked
         STRAIGHT_JOIN equipment_items AS item
           ON item.department_id = checked.department_id
          AND item.apparatus_id = checked.apparatus_id AND item.id = checked.item_id
         SET item.last_checked_at = ?
         WHERE checked.department_id = ? AND checked.apparatus_id = ? AND checked.check_id = ?
           AND (item.last_checked_at IS NULL OR item.last_checked_at < ?)",
        check.checked_at,
        check.apparatus.department_id,
        check.apparatus.id,
        check.id,
        check.checked_at,
    )
    .execute(connection)
    .await?;
    Ok(())
}

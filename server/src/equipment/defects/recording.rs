use sqlx::MySqlConnection;
use uuid::Uuid;

use crate::apparatus::models::ApparatusKey;
use crate::equipment::checks::models::{
    EquipmentCheck, EquipmentCheckDetail, EquipmentCheckItem, EquipmentCheckResult,
};

/// Opens a defect for each missing or defective item of `detail` that is not already reported.
pub async fn record_defects(
    connection: &mut MySqlConnection,
    apparatus: ApparatusKey,
    detail: &EquipmentCheckDetail,
) -> sqlx::Result<()> {
    for item in detail.items.iter().filter(|item| item.result != EquipmentCheckResult::Ok) {
        if is_already_reported(connection, apparatus, &detail.check, item).await? {
            continue;
        }
        sqlx::query!(
            "INSERT INTO equipment_defects (department_id, apparatus_id, id, check_id, item_id)
             VALUES (?, ?, ?, ?, ?)",
            apparatus.department_id,
            apparatus.id,
            Uuid::now_v7(),
            detail.check.id,
            item.item_id,
        )
        .execute(&mut *connection)
        .await?;
    }
    Ok(())
}

/// Returns whether `item` adds neither a result nor a note to a defect that was unresolved at
/// `check.checked_at`. A queued check therefore does not reopen what was repaired after it.
async fn is_already_reported(
    connection: &mut MySqlConnection,
    apparatus: ApparatusKey,
    check: &EquipmentCheck,
    item: &EquipmentCheckItem,
) -> sqlx::Result<bool> {
    let notes = sqlx::query_scalar!(
        "SELECT note FROM equipment_defects
         JOIN equipment_check_items USING (department_id, apparatus_id, check_id, item_id)
         WHERE department_id = ? AND apparatus_id = ? AND item_id = ? AND result = ?
           AND (resolved_at IS NULL OR resolved_at > ?)",
        apparatus.department_id,
        apparatus.id,
        item.item_id,
        item.result,
        check.checked_at,
    )
    .fetch_all(connection)
    .await?;
    Ok(notes.iter().any(|note| item.note.is_empty() || *note == item.note))
}

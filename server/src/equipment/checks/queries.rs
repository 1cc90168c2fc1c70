use sqlx::MySqlConnection;
use uuid::Uuid;

use super::models::{
    EquipmentCheck, EquipmentCheckDetail, EquipmentCheckItem, EquipmentCheckResult,
};
use crate::apparatus::models::ApparatusKey;
use crate::http::{ApiError, ApiResult, Page, PageQuery};
use crate::values::Timestamp;

pub async fn get_check_detail(
    connection: &mut MySqlConnection,
    apparatus: ApparatusKey,
    id: Uuid,
) -> ApiResult<EquipmentCheckDetail> {
    let check = sqlx::query_as!(
        EquipmentCheck,
        "SELECT checks.id, apparatus_id, checked_by, members.name AS checked_by_name, checked_at,
                odometer, checks.notes, ok_count, missing_count, defective_count
         FROM equipment_checks AS checks
         JOIN members ON members.department_id = checks.department_id AND members.id = checked_by
         WHERE checks.department_id = ? AND apparatus_id = ? AND checks.id = ?",
        apparatus.department_id,
        apparatus.id,
        id,
    )
    .fetch_optional(&mut *connection)
    .await?
    .ok_or_else(|| ApiError::not_found("equipment check", id))?;

    let items = sqlx::query_as!(
        EquipmentCheckItem,
        "SELECT item_id, name, serial, result AS `result: EquipmentCheckResult`, note
         FROM equipment_check_items WHERE department_id = ? AND apparatus_id = ? AND check_id = ?
         ORDER BY list_index",
        apparatus.department_id,
        apparatus.id,
        id,
    )
    .fetch_all(connection)
    .await?;
    Ok(EquipmentCheckDetail { check, items })
}

pub async fn list_checks(
    connection: &mut MySqlConnection,
    apparatus: ApparatusKey,
    page: &PageQuery,
) -> ApiResult<Page<EquipmentCheck>> {
    let (before_time, before_id) = page.decode_cursor::<(Timestamp, Uuid)>()?.unzip();
    let checks = sqlx::query_as!(
        EquipmentCheck,
        "SELECT checks.id, apparatus_id, checked_by, members.name AS checked_by_name, checked_at,
                odometer, checks.notes, ok_count, missing_count, defective_count
         FROM equipment_checks AS checks FORCE INDEX (equipment_checks_by_time)
         STRAIGHT_JOIN members
           ON members.department_id = checks.department_id AND members.id = checked_by
         WHERE checks.department_id = ? AND apparatus_id = ?
           AND (? IS NULL OR checked_at < ? OR (checked_at = ? AND checks.id < ?))
         ORDER BY checked_at DESC, checks.id DESC LIMIT ?",
        apparatus.department_id,
        apparatus.id,
        before_id,
        before_time,
        before_time,
        before_id,
        page.row_limit(),
    )
    .fetch_all(connection)
    .await?;
    Ok(page.build_page(checks, |check| (check.checked_at, check.id)))
}

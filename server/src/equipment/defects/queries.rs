use chrono::{DateTime, Utc};
use sqlx::MySqlConnection;
use uuid::Uuid;

use super::models::{DefectFilter, EquipmentDefect};
use crate::apparatus::models::ApparatusKey;
use crate::database::encode_id_list;
use crate::equipment::checks::models::EquipmentCheckResult;
use crate::http::{ApiError, ApiResult, Page, PageQuery};
use crate::values::Timestamp;

pub async fn set_resolution(
    connection: &mut MySqlConnection,
    apparatus: ApparatusKey,
    id: Uuid,
    resolved_by: Uuid,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE equipment_defects SET resolved_at = ?, resolved_by = ?
         WHERE department_id = ? AND apparatus_id = ? AND id = ?",
        now,
        resolved_by,
        apparatus.department_id,
        apparatus.id,
        id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn get_defect(
    connection: &mut MySqlConnection,
    apparatus: ApparatusKey,
    id: Uuid,
) -> ApiResult<EquipmentDefect> {
    let mut defects = list_defects_by_id(connection, apparatus, &[id]).await?;
    defects.pop().ok_or_else(|| ApiError::not_found("defect", id))
}

pub async fn list_defects(
    connection: &mut MySqlConnection,
    apparatus: ApparatusKey,
    filter: &DefectFilter,
    page: &PageQuery,
) -> ApiResult<Page<EquipmentDefect>> {
    let (before_time, before_id) = page.decode_cursor::<(Timestamp, Uuid)>()?.unzip();
    let rows = sqlx::query!(
        "SELECT defect.id, checked_at
         FROM equipment_defects AS defect
         STRAIGHT_JOIN equipment_checks AS checks
           ON checks.department_id = defect.department_id
          AND checks.apparatus_id = defect.apparatus_id AND checks.id = defect.check_id
         WHERE defect.department_id = ? AND defect.apparatus_id = ?
           AND (resolved_at IS NOT NULL) = ?
           AND (? IS NULL OR checked_at < ? OR (checked_at = ? AND defect.id < ?))
         ORDER BY checked_at DESC, defect.id DESC LIMIT ?",
        apparatus.department_id,
        apparatus.id,
        filter.is_resolved,
        before_id,
        before_time,
        before_time,
        before_id,
        page.row_limit(),
    )
    .fetch_all(&mut *connection)
    .await?;

    let keys = page.build_page(rows, |row| (row.checked_at, row.id));
    let ids: Vec<Uuid> = keys.items.iter().map(|row| row.id).collect();
    let items = list_defects_by_id(connection, apparatus, &ids).await?;
    Ok(Page { items, next_cursor: keys.next_cursor })
}

/// Returns the defects with `ids`, in that order.
async fn list_defects_by_id(
    connection: &mut MySqlConnection,
    apparatus: ApparatusKey,
    ids: &[Uuid],
) -> sqlx::Result<Vec<EquipmentDefect>> {
    sqlx::query_as!(
        EquipmentDefect,
        "SELECT defect.id, defect.apparatus_id, defect.check_id, defect.item_id,
                item.name AS item_name, item.serial AS item_serial,
                item.result AS `result: EquipmentCheckResult`, item.note,
                checks.checked_at AS reported_at, reporter.name AS reported_by_name,
                defect.resolved_at, resolver.name AS `resolved_by_name?`
         FROM JSON_TABLE(?, '$[*]' COLUMNS (list_index FOR ORDINALITY, id CHAR(32) PATH '$')) AS ids
         STRAIGHT_JOIN equipment_defects AS defect
           ON defect.department_id = ? AND defect.apparatus_id = ? AND defect.id = UNHEX(ids.id)
         STRAIGHT_JOIN equipment_check_items AS item
           ON item.department_id = defect.department_id AND item.apparatus_id = defect.apparatus_id
          AND item.check_id = defect.check_id AND item.item_id = defect.item_id
         STRAIGHT_JOIN equipment_checks AS checks
           ON checks.department_id = defect.department_id
          AND checks.apparatus_id = defect.apparatus_id AND checks.id = defect.check_id
         STRAIGHT_JOIN members AS reporter
           ON reporter.department_id = defect.department_id AND reporter.id = checks.checked_by
         LEFT JOIN members AS resolver
           ON resolver.department_id = defect.department_id AND resolver.id = defect.resolved_by
         ORDER BY ids.list_index",
        encode_id_list(ids),
        apparatus.department_id,
        apparatus.id,
    )
    .fetch_all(connection)
    .await
}

use sqlx::MySqlConnection;
use uuid::Uuid;

use super::models::{CreateMaintenanceEntryRequest, MaintenanceEntry, MaintenanceYearTotal};
use crate::apparatus::models::ApparatusKey;
use crate::http::{ApiError, ApiResult, Page, PageQuery};
use crate::values::CalendarDate;

pub async fn insert_entry(
    connection: &mut MySqlConnection,
    apparatus: ApparatusKey,
    id: Uuid,
    request: &CreateMaintenanceEntryRequest,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO maintenance_entries (department_id, apparatus_id, id, date, description, cost)
         VALUES (?, ?, ?, ?, ?, ?)",
        apparatus.department_id,
        apparatus.id,
        id,
        request.date,
        request.description,
        request.cost,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn update_entry(
    connection: &mut MySqlConnection,
    apparatus: ApparatusKey,
    entry: &MaintenanceEntry,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE maintenance_entries SET date = ?, description = ?, cost = ?
         WHERE department_id = ? AND apparatus_id = ? AND id = ?",
        entry.date,
        entry.description,
        entry.cost,
        apparatus.department_id,
        apparatus.id,
        entry.id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn delete_entry(
    connection: &mut MySqlConnection,
    apparatus: ApparatusKey,
    id: Uuid,
) -> ApiResult<()> {
    let result = sqlx::query!(
        "DELETE FROM maintenance_entries WHERE department_id = ? AND apparatus_id = ? AND id = ?",
        apparatus.department_id,
        apparatus.id,
        id,
    )
    .execute(connection)
    .await?;
    if result.rows_affected() == 0 {
        return Err(ApiError::not_found("maintenance entry", id));
    }
    Ok(())
}

pub async fn get_entry(
    connection: &mut MySqlConnection,
    apparatus: ApparatusKey,
    id: Uuid,
) -> ApiResult<MaintenanceEntry> {
    sqlx::query_as!(
        MaintenanceEntry,
        "SELECT id, apparatus_id, date, description, cost FROM maintenance_entries
         WHERE department_id = ? AND apparatus_id = ? AND id = ?",
        apparatus.department_id,
        apparatus.id,
        id,
    )
    .fetch_optional(connection)
    .await?
    .ok_or_else(|| ApiError::not_found("maintenance entry", id))
}

pub async fn list_entries(
    connection: &mut MySqlConnection,
    apparatus: ApparatusKey,
    page: &PageQuery,
) -> ApiResult<Page<MaintenanceEntry>> {
    let (before_date, before_id) = page.decode_cursor::<(CalendarDate, Uuid)>()?.unzip();
    let entries = sqlx::query_as!(
        MaintenanceEntry,
        "SELECT id, apparatus_id, date, description, cost
         FROM maintenance_entries FORCE INDEX (maintenance_by_date)
         WHERE department_id = ? AND apparatus_id = ?
           AND (? IS NULL OR date < ? OR (date = ? AND id < ?))
         ORDER BY date DESC, id DESC LIMIT ?",
        apparatus.department_id,
        apparatus.id,
        before_id,
        before_date,
        before_date,
        before_id,
        page.row_limit(),
    )
    .fetch_all(connection)
    .await?;
    Ok(page.build_page(entries, |entry| (entry.date, entry.id)))
}

pub async fn list_yearly_totals(
    connection: &mut MySqlConnection,
    apparatus: ApparatusKey,
) -> sqlx::Result<Vec<MaintenanceYearTotal>> {
    sqlx::query_as!(
        MaintenanceYearTotal,
        "SELECT CAST(YEAR(date) AS SIGNED) AS `year!: i64`, COUNT(*) AS entry_count,
                COALESCE(SUM(cost), 0) AS `total_cost!`
         FROM maintenance_entries WHERE department_id = ? AND apparatus_id = ?
         GROUP BY 1 ORDER BY 1 DESC",
        apparatus.department_id,
        apparatus.id,
    )
    .fetch_all(connection)
    .await
}

use chrono::{DateTime, NaiveDate, Utc};
use sqlx::MySqlConnection;
use uuid::Uuid;

use super::models::InspectionFilter;
use crate::http::{ApiResult, Page, PageQuery};
use crate::values::{CalendarDate, DateRangeQuery, Timestamp};

pub struct InspectionKey {
    pub id: Uuid,
    date: NaiveDate,
    created_at: DateTime<Utc>,
}

/// Selects inspection keys from an index, newest first.
pub async fn list_inspection_keys(
    connection: &mut MySqlConnection,
    department_id: Uuid,
    dates: &DateRangeQuery,
    filter: &InspectionFilter,
    page: &PageQuery,
) -> ApiResult<Page<InspectionKey>> {
    let (from, to) = dates.resolve_bounds()?;
    let (to, before_time, before_id) =
        match page.decode_cursor::<(CalendarDate, Timestamp, Uuid)>()? {
            Some((date, created_at, id)) => (*date, Some(created_at), Some(id)),
            None => (to, None, None),
        };
    // Offered both indexes, the optimizer scans from the newest row instead of seeking the cursor.
    let keys = if let Some(occupancy_id) = filter.occupancy_id {
        sqlx::query_as!(
            InspectionKey,
            "SELECT id, date, created_at
                 FROM inspections FORCE INDEX (inspections_by_occupancy)
                 WHERE department_id = ? AND occupancy_id = ? AND date BETWEEN ? AND ?
                   AND (? IS NULL OR (date, created_at, id) < (?, ?, ?))
                 ORDER BY date DESC, created_at DESC, id DESC LIMIT ?",
            department_id,
            occupancy_id,
            from,
            to,
            before_id,
            to,
            before_time,
            before_id,
            page.row_limit(),
        )
        .fetch_all(connection)
        .await?
    } else {
        sqlx::query_as!(
            InspectionKey,
            "SELECT id, date, created_at
                 FROM inspections FORCE INDEX (inspections_by_date)
                 WHERE department_id = ? AND date BETWEEN ? AND ?
                   AND (? IS NULL OR (date, created_at, id) < (?, ?, ?))
                 ORDER BY date DESC, created_at DESC, id DESC LIMIT ?",
            department_id,
            from,
            to,
            before_id,
            to,
            before_time,
            before_id,
            page.row_limit(),
        )
        .fetch_all(connection)
        .await?
    };
    Ok(page.build_page(keys, |key| (key.date, key.created_at, key.id)))
}

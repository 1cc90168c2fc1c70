//! Queries that read only an index of `incidents`.
//!
//! Bounds are naive times. SQLx binds a `DateTime<Utc>` as `TIMESTAMP`, and MariaDB matches no row
//! for a `BETWEEN` whose bound is outside that type's years, 1970 to 2038.

use std::ops::Range;

use chrono::{DateTime, Utc};
use sqlx::MySqlConnection;
use uuid::Uuid;

#[derive(sqlx::FromRow)]
pub struct IncidentKey {
    pub id: Uuid,
    pub opened_at: DateTime<Utc>,
    pub number_sequence: u32,
}

/// Returns the earliest and the latest `opened_at` in `range`, counting voided incidents.
pub async fn find_opening_time_bounds(
    connection: &mut MySqlConnection,
    department_id: Uuid,
    range: &Range<DateTime<Utc>>,
) -> sqlx::Result<Option<(DateTime<Utc>, DateTime<Utc>)>> {
    let row = sqlx::query!(
        "SELECT MIN(opened_at) AS earliest, MAX(opened_at) AS latest
         FROM incidents FORCE INDEX (incidents_by_time)
         WHERE department_id = ? AND opened_at >= ? AND opened_at < ?",
        department_id,
        range.start.naive_utc(),
        range.end.naive_utc(),
    )
    .fetch_one(connection)
    .await?;
    Ok(row.earliest.zip(row.latest))
}

/// Returns the keys in `range`, newest first. Voided incidents are omitted.
pub async fn list_calendar_keys(
    connection: &mut MySqlConnection,
    department_id: Uuid,
    range: Range<DateTime<Utc>>,
    station_id: Option<Uuid>,
) -> sqlx::Result<Vec<IncidentKey>> {
    sqlx::query_as!(
        IncidentKey,
        "SELECT id, opened_at, number_sequence
         FROM incidents FORCE INDEX (incidents_by_time, incidents_by_station)
         WHERE department_id = ? AND opened_at >= ? AND opened_at < ? AND voided_at IS NULL
           AND (? IS NULL OR station_id = ?)
         ORDER BY opened_at DESC, number_sequence DESC",
        department_id,
        range.start.naive_utc(),
        range.end.naive_utc(),
        station_id,
        station_id,
    )
    .fetch_all(connection)
    .await
}

pub async fn has_incidents(
    connection: &mut MySqlConnection,
    department_id: Uuid,
) -> sqlx::Result<bool> {
    let id = sqlx::query_scalar!(
        "SELECT id FROM incidents WHERE department_id = ? AND voided_at IS NULL LIMIT 1",
        department_id,
    )
    .fetch_optional(connection)
    .await?;
    Ok(id.is_some())
}

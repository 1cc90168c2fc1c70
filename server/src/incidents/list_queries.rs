//! Queries that select incident keys from an index, newest first. Voided incidents are omitted.
//!
//! Bounds are naive times. SQLx binds a `DateTime<Utc>` as `TIMESTAMP`, and MariaDB matches no row
//! for a `BETWEEN` whose bound is outside that type's years, 1970 to 2038.

use std::ops::Range;

use chrono::{DateTime, Utc};
use sqlx::MySqlConnection;
use uuid::Uuid;

use super::models::{IncidentFilter, IncidentStatus};
use crate::http::{ApiResult, Page, PageQuery};
use crate::values::Timestamp;

pub struct IncidentKey {
    pub id: Uuid,
    pub opened_at: DateTime<Utc>,
    pub number_sequence: u32,
}

pub async fn list_incident_keys(
    connection: &mut MySqlConnection,
    department_id: Uuid,
    range: Range<DateTime<Utc>>,
    filter: &IncidentFilter,
    page: &PageQuery,
) -> ApiResult<Page<IncidentKey>> {
    // Sequences start at 1, so the key (range.end, 0) excludes `range.end` itself.
    let (before_time, before_sequence) = match page.decode_cursor::<(Timestamp, u32)>()? {
        Some((opened_at, sequence)) => (opened_at.naive_utc(), sequence),
        None => (range.end.naive_utc(), 0),
    };
    let start_time = range.start.naive_utc();
    let select_status = |status| filter.includes_status(status).then_some(status);
    let (open, active) =
        (select_status(IncidentStatus::Open), select_status(IncidentStatus::Active));

    // Each query forces one index. Given a choice, the optimizer can scan all of history.
    let keys =
        if !filter.includes_status(IncidentStatus::Closed) {
            sqlx::query_as!(
            IncidentKey,
            "SELECT id, opened_at, number_sequence FROM incidents FORCE INDEX (incidents_by_status)
             WHERE department_id = ? AND status IN (?, ?)
               AND (? IS NULL OR type = ?) AND (? IS NULL OR station_id = ?)
               AND opened_at BETWEEN ? AND ? AND (opened_at < ? OR number_sequence < ?)
             ORDER BY opened_at DESC, number_sequence DESC LIMIT ?",
            department_id, open, active, filter.r#type, filter.r#type,
            filter.station_id, filter.station_id,
            start_time, before_time, before_time, before_sequence, page.row_limit(),
        )
            .fetch_all(connection)
            .await?
        } else if let Some(station_id) = filter.station_id {
            sqlx::query_as!(
            IncidentKey,
            "SELECT id, opened_at, number_sequence FROM incidents FORCE INDEX (incidents_by_station)
             WHERE department_id = ? AND status IN (?, ?, 'closed') AND voided_at IS NULL
               AND (? IS NULL OR type = ?) AND station_id = ?
               AND opened_at BETWEEN ? AND ? AND (opened_at < ? OR number_sequence < ?)
             ORDER BY opened_at DESC, number_sequence DESC LIMIT ?",
            department_id, open, active, filter.r#type, filter.r#type, station_id,
            start_time, before_time, before_time, before_sequence, page.row_limit(),
        )
            .fetch_all(connection)
            .await?
        } else {
            sqlx::query_as!(
            IncidentKey,
            "SELECT id, opened_at, number_sequence FROM incidents FORCE INDEX (incidents_by_time)
             WHERE department_id = ? AND status IN (?, ?, 'closed') AND voided_at IS NULL
               AND (? IS NULL OR type = ?)
               AND opened_at BETWEEN ? AND ? AND (opened_at < ? OR number_sequence < ?)
             ORDER BY opened_at DESC, number_sequence DESC LIMIT ?",
            department_id, open, active, filter.r#type, filter.r#type,
            start_time, before_time, before_time, before_sequence, page.row_limit(),
        )
            .fetch_all(connection)
            .await?
        };
    Ok(page.build_page(keys, |key| (key.opened_at, key.number_sequence)))
}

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

//! Queries that read only an index of `incidents`.
//!
//! Bounds are naive times. SQLx binds a `DateTime<Utc>` as `TIMESTAMP`, and MariaDB matches no row
//! for a `BETWEEN` whose bound is outside that type's years, 1970 to 2038.

use std::cmp::Reverse;
use std::ops::Range;

use chrono::{DateTime, Utc};
use sqlx::{MySql, MySqlConnection, QueryBuilder};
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

/// One of the newest incidents of a day, with the number of incidents on that day.
#[derive(sqlx::FromRow)]
pub struct CalendarKey {
    pub id: Uuid,
    pub opened_at: DateTime<Utc>,
    pub number_sequence: u32,
    #[sqlx(try_from = "i64")]
    pub incident_count: u32,
}

/// Returns the newest `keys_per_day` keys of each of `days`, newest first. Voided incidents are
/// omitted. Each day has a `SELECT` of its own, so that MySQL counts an index range in place.
pub async fn list_calendar_keys(
    connection: &mut MySqlConnection,
    department_id: Uuid,
    station_id: Option<Uuid>,
    days: impl Iterator<Item = Range<DateTime<Utc>>>,
    keys_per_day: u32,
) -> sqlx::Result<Vec<CalendarKey>> {
    let mut query = QueryBuilder::default();
    for (index, day) in days.enumerate() {
        if index > 0 {
            query.push(" UNION ALL ");
        }
        query.push("(SELECT id, opened_at, number_sequence, (SELECT COUNT(*)");
        push_range_source(&mut query, department_id, station_id, &day);
        query.push(") AS incident_count");
        push_range_source(&mut query, department_id, station_id, &day);
        query.push(format_args!(
            " ORDER BY opened_at DESC, number_sequence DESC LIMIT {keys_per_day})"
        ));
    }
    let mut keys: Vec<CalendarKey> = query.build_query_as().fetch_all(connection).await?;
    keys.sort_by_key(|key| Reverse((key.opened_at, key.number_sequence)));
    Ok(keys)
}

/// Counts the incidents that were opened in `range`, except voided ones.
pub async fn count_incidents(
    connection: &mut MySqlConnection,
    department_id: Uuid,
    station_id: Option<Uuid>,
    range: &Range<DateTime<Utc>>,
) -> sqlx::Result<u32> {
    let mut query = QueryBuilder::new("SELECT COUNT(*)");
    push_range_source(&mut query, department_id, station_id, range);
    let count: i64 = query.build_query_scalar().fetch_one(connection).await?;
    Ok(count as u32)
}

/// Names only the columns of the chosen index, so that MySQL reads no table row.
fn push_range_source(
    query: &mut QueryBuilder<MySql>,
    department_id: Uuid,
    station_id: Option<Uuid>,
    range: &Range<DateTime<Utc>>,
) {
    match station_id {
        Some(id) => query
            .push(" FROM incidents FORCE INDEX (incidents_by_station) WHERE station_id = ")
            .push_bind(id)
            .push(" AND"),
        None => query.push(" FROM incidents FORCE INDEX (incidents_by_time) WHERE"),
    };
    query.push(" voided_at IS NULL AND department_id = ").push_bind(department_id);
    query.push(" AND opened_at >= ").push_bind(range.start.naive_utc());
    query.push(" AND opened_at < ").push_bind(range.end.naive_utc());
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

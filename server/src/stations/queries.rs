//! A removed station is treated as absent by every query here.

use chrono::{DateTime, Utc};
use sqlx::MySqlConnection;
use uuid::Uuid;

use super::models::Station;
use crate::http::{ApiError, ApiResult, FieldError, FieldErrorCode, Page, PageQuery};

/// Fails on `stationId` unless `id` is absent or a station of the department. The shared lock
/// keeps the station until the transaction ends.
pub async fn validate_station_id(
    connection: &mut MySqlConnection,
    department_id: Uuid,
    id: Option<Uuid>,
) -> ApiResult<()> {
    let Some(id) = id else { return Ok(()) };
    let stored_id = sqlx::query_scalar!(
        "SELECT id FROM stations
         WHERE department_id = ? AND id = ? AND removed_at IS NULL LOCK IN SHARE MODE",
        department_id,
        id
    )
    .fetch_optional(connection)
    .await?;

    if stored_id.is_none() {
        let message = format!("({id}) is not a station of this department");
        return Err(FieldError::new("stationId", FieldErrorCode::UnknownReference, message).into());
    }
    Ok(())
}

pub async fn insert_station(
    connection: &mut MySqlConnection,
    station: &Station,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO stations (department_id, id, name) VALUES (?, ?, ?)",
        station.department_id,
        station.id,
        station.name,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn update_station(
    connection: &mut MySqlConnection,
    station: &Station,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE stations SET name = ? WHERE department_id = ? AND id = ?",
        station.name,
        station.department_id,
        station.id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn remove_station(
    connection: &mut MySqlConnection,
    station: &Station,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE stations SET removed_at = ? WHERE department_id = ? AND id = ?",
        now,
        station.department_id,
        station.id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn find_station(
    connection: &mut MySqlConnection,
    department_id: Uuid,
    id: Uuid,
) -> sqlx::Result<Option<Station>> {
    sqlx::query_as!(
        Station,
        "SELECT id AS `id!`, department_id AS `department_id!`, name AS `name!`,
                (SELECT COUNT(*) FROM members
                 WHERE members.department_id = stations.department_id
                   AND members.station_id = stations.id AND active) AS `member_count!`
         FROM stations WHERE department_id = ? AND id = ? AND removed_at IS NULL",
        department_id,
        id,
    )
    .fetch_optional(connection)
    .await
}

pub async fn lock_station(
    connection: &mut MySqlConnection,
    department_id: Uuid,
    id: Uuid,
) -> ApiResult<Station> {
    sqlx::query!(
        "SELECT id FROM stations WHERE department_id = ? AND id = ? FOR UPDATE",
        department_id,
        id
    )
    .fetch_optional(&mut *connection)
    .await?;
    let station = find_station(connection, department_id, id).await?;
    station.ok_or_else(|| ApiError::not_found("station", id))
}

pub async fn list_stations(
    connection: &mut MySqlConnection,
    department_id: Uuid,
    page: &PageQuery,
) -> ApiResult<Page<Station>> {
    let after_key: (String, Uuid) = page.decode_cursor()?.unwrap_or_default();
    let mut rows = sqlx::query_as!(
        Station,
        "SELECT id AS `id!`, department_id AS `department_id!`, name AS `name!`,
                (SELECT COUNT(*) FROM members
                 WHERE members.department_id = stations.department_id
                   AND members.station_id = stations.id AND active) AS `member_count!`
         FROM stations WHERE department_id = ? AND removed_at IS NULL",
        department_id,
    )
    .fetch_all(connection)
    .await?;
    // SQL has no portable natural order, and a department has at most a few hundred stations.
    rows.retain(|station| station.build_sort_key() > after_key);
    rows.sort_by_cached_key(Station::build_sort_key);
    Ok(page.build_page(rows, Station::build_sort_key))
}

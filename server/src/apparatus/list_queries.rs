//! Queries that read units with their derived fields.

use chrono::{DateTime, Days, Utc};
use sqlx::MySqlConnection;
use uuid::Uuid;

use super::assignments::queries::group_current_incidents;
use super::models::{Apparatus, ApparatusFilter, ApparatusStatus};
use crate::database::{encode_id_list, encode_word_patterns};
use crate::http::{ApiError, ApiResult, Page, PageQuery};
use crate::members::CurrentMember;
use crate::time_zone::TimeZone;

/// A check covers its own date and the six after it.
const CHECK_INTERVAL_DAYS: u64 = 7;

/// Returns the earliest instant at which a check is still current.
fn get_check_cutoff(time_zone: &TimeZone, now: DateTime<Utc>) -> DateTime<Utc> {
    time_zone.get_start_of_day(time_zone.to_local_date(now) - Days::new(CHECK_INTERVAL_DAYS - 1))
}

pub async fn list_apparatus(
    connection: &mut MySqlConnection,
    viewer: &CurrentMember,
    filter: &ApparatusFilter,
    page: &PageQuery,
    now: DateTime<Utc>,
) -> ApiResult<Page<Apparatus>> {
    let (after_key, after_id): (String, Uuid) = page.decode_cursor()?.unwrap_or_default();
    let rows = sqlx::query!(
        "SELECT id, sort_key FROM apparatus
         WHERE department_id = ? AND removed_at IS NULL
           AND (SELECT COUNT(*)
                FROM JSON_TABLE(?, '$[*]' COLUMNS (pattern TEXT CHARACTER SET utf8mb4 PATH '$'))
                  AS words
                WHERE CONCAT_WS(' ', unit_number, kind, vin,
                        (SELECT listed_name FROM stations
                         WHERE stations.department_id = apparatus.department_id
                           AND stations.id = apparatus.station_id))
                  NOT LIKE words.pattern COLLATE utf8mb4_unicode_520_ci) = 0
           AND (? IS NULL OR status = ?)
           AND (? IS NULL OR station_id =
             (SELECT id FROM stations WHERE department_id = ? AND id = ? AND removed_at IS NULL))
           AND (? IS NULL OR ? = (status <> 'retired' AND (last_checked_at >= ?) IS NOT TRUE))
           AND (sort_key > ? OR (sort_key = ? AND id > ?))
         ORDER BY sort_key, id LIMIT ?",
        viewer.department_id,
        encode_word_patterns(&filter.search.clone().unwrap_or_default()),
        filter.status,
        filter.status,
        filter.station_id,
        viewer.department_id,
        filter.station_id,
        filter.is_check_due,
        filter.is_check_due,
        get_check_cutoff(&viewer.time_zone, now),
        after_key,
        after_key,
        after_id,
        page.row_limit(),
    )
    .fetch_all(&mut *connection)
    .await?;

    let keys = page.build_page(rows, |row| (row.sort_key.clone(), row.id));
    let ids: Vec<Uuid> = keys.items.iter().map(|row| row.id).collect();
    let items = list_apparatus_by_id(connection, viewer, &ids, now).await?;
    Ok(Page { items, next_cursor: keys.next_cursor })
}

pub async fn find_apparatus(
    connection: &mut MySqlConnection,
    viewer: &CurrentMember,
    id: Uuid,
    now: DateTime<Utc>,
) -> sqlx::Result<Option<Apparatus>> {
    Ok(list_apparatus_by_id(connection, viewer, &[id], now).await?.pop())
}

pub async fn get_apparatus(
    connection: &mut MySqlConnection,
    viewer: &CurrentMember,
    id: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<Apparatus> {
    let apparatus = find_apparatus(connection, viewer, id, now).await?;
    apparatus.ok_or_else(|| ApiError::not_found("apparatus", id))
}

/// Returns the units with `ids`, in that order.
async fn list_apparatus_by_id(
    connection: &mut MySqlConnection,
    viewer: &CurrentMember,
    ids: &[Uuid],
    now: DateTime<Utc>,
) -> sqlx::Result<Vec<Apparatus>> {
    let check_cutoff = get_check_cutoff(&viewer.time_zone, now);
    let mut current_incidents = group_current_incidents(connection, viewer.department_id).await?;
    sqlx::query!(
        "SELECT apparatus.id AS `id!`, unit_number AS `unit_number!`, kind AS `kind!`,
                status AS `status!: ApparatusStatus`, vin,
                stations.id AS `station_id?`, stations.name AS `station_name?`,
                last_checked_at, apparatus.removed_at,
                (SELECT COUNT(*) FROM equipment_defects AS defect
                 WHERE defect.department_id = apparatus.department_id
                   AND defect.apparatus_id = apparatus.id
                   AND defect.resolved_at IS NULL) AS `open_defect_count!`
         FROM JSON_TABLE(?, '$[*]' COLUMNS (list_index FOR ORDINALITY, id CHAR(32) PATH '$')) AS ids
         STRAIGHT_JOIN apparatus ON apparatus.department_id = ? AND apparatus.id = UNHEX(ids.id)
         LEFT JOIN stations
           ON stations.department_id = apparatus.department_id AND stations.id = station_id
          AND stations.removed_at IS NULL
         ORDER BY ids.list_index",
        encode_id_list(ids),
        viewer.department_id,
    )
    .map(|row| Apparatus {
        id: row.id,
        department_id: viewer.department_id,
        unit_number: row.unit_number,
        kind: row.kind,
        status: row.status,
        vin: row.vin,
        station_id: row.station_id,
        station_name: row.station_name,
        last_checked_at: row.last_checked_at,
        is_check_due: row.status != ApparatusStatus::Retired
            && row.removed_at.is_none()
            && row.last_checked_at.is_none_or(|checked_at| checked_at < check_cutoff),
        open_defect_count: row.open_defect_count,
        current_incidents: current_incidents.remove(&row.id).unwrap_or_default(),
        removed_at: row.removed_at,
    })
    .fetch_all(connection)
    .await
}

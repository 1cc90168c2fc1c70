use chrono::NaiveDate;
use sqlx::{MySqlConnection, QueryBuilder};
use uuid::Uuid;

use super::address::AddressKey;
use super::list_keys::{build_search_text, build_sort_key};
use super::lock::LockedOccupancy;
use super::models::{Occupancy, OccupancyContent, OccupancyDetail};
use crate::database::encode_id_list;
use crate::http::{ApiError, ApiResult};
use crate::inspections::follow_ups::{FollowUpStatus, update_open_follow_ups};
use crate::inspections::models::InspectionResult;
use crate::pre_plans::queries::find_occupancy_pre_plan;
use crate::pre_plans::sync::record_pre_plan_change;

pub async fn insert_occupancies(
    connection: &mut MySqlConnection,
    department_id: Uuid,
    occupancies: impl IntoIterator<Item = (Uuid, &OccupancyContent)>,
) -> sqlx::Result<()> {
    QueryBuilder::new(
        "INSERT INTO occupancies (department_id, id, name, address, building_key, unit_key,
                                  sort_key, search_text, lat, lng, station_id) ",
    )
    .push_values(occupancies, |mut values, (id, content)| {
        let key = AddressKey::from_address(&content.address);
        values
            .push_bind(department_id)
            .push_bind(id)
            .push_bind(&content.name)
            .push_bind(&content.address)
            .push_bind(&key.building)
            .push_bind(&key.unit)
            .push_bind(build_sort_key(&key))
            .push_bind(build_search_text(&content.name, &content.address))
            .push_bind(content.lat)
            .push_bind(content.lng)
            .push_bind(content.station_id);
    })
    .build()
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn update_occupancy(
    connection: &mut MySqlConnection,
    occupancy: &LockedOccupancy,
    content: &OccupancyContent,
) -> sqlx::Result<()> {
    let key = AddressKey::from_address(&content.address);
    sqlx::query!(
        "UPDATE occupancies
         SET name = ?, address = ?, building_key = ?, unit_key = ?, sort_key = ?, search_text = ?,
             lat = ?, lng = ?, station_id = ?
         WHERE department_id = ? AND id = ?",
        content.name,
        content.address,
        key.building,
        key.unit,
        build_sort_key(&key),
        build_search_text(&content.name, &content.address),
        content.lat,
        content.lng,
        content.station_id,
        occupancy.department_id,
        occupancy.id,
    )
    .execute(&mut *connection)
    .await?;
    if occupancy.has_pre_plan {
        record_pre_plan_change(connection, occupancy).await?;
    }
    Ok(())
}

/// Stores `removed_at`, and its effect on the occupancy's follow-ups and synchronised pre-plan.
pub async fn update_removal_state(
    connection: &mut MySqlConnection,
    occupancy: &LockedOccupancy,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE occupancies SET removed_at = ? WHERE department_id = ? AND id = ?",
        occupancy.removed_at,
        occupancy.department_id,
        occupancy.id,
    )
    .execute(&mut *connection)
    .await?;
    update_open_follow_ups(connection, occupancy).await?;
    if occupancy.has_pre_plan {
        record_pre_plan_change(connection, occupancy).await?;
    }
    Ok(())
}

pub async fn set_has_pre_plan(
    connection: &mut MySqlConnection,
    occupancy: &LockedOccupancy,
    has_pre_plan: bool,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE occupancies SET has_pre_plan = ? WHERE department_id = ? AND id = ?",
        has_pre_plan,
        occupancy.department_id,
        occupancy.id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Returns the occupancies with `ids`, in that order.
pub async fn list_occupancies_by_id(
    connection: &mut MySqlConnection,
    department_id: Uuid,
    ids: &[Uuid],
    today: NaiveDate,
) -> sqlx::Result<Vec<Occupancy>> {
    sqlx::query!(
        "SELECT occupancies.id AS `id!`, occupancies.name AS `name!`,
                occupancies.address AS `address!`, occupancies.lat, occupancies.lng,
                occupancies.removed_at, stations.id AS `station_id?`,
                stations.name AS `station_name?`, has_pre_plan AS `has_pre_plan!`,
                latest.date AS `last_date?`, latest.result AS `last_result?: InspectionResult`,
                (SELECT MIN(open_follow_up_date)
                 FROM inspections FORCE INDEX (inspections_by_occupancy)
                 WHERE inspections.department_id = occupancies.department_id
                   AND inspections.occupancy_id = occupancies.id) AS `follow_up_date?`
         FROM JSON_TABLE(?, '$[*]' COLUMNS (list_index FOR ORDINALITY, id CHAR(32) PATH '$')) AS ids
         STRAIGHT_JOIN occupancies
           ON occupancies.department_id = ? AND occupancies.id = UNHEX(ids.id)
         LEFT JOIN stations
           ON stations.department_id = occupancies.department_id AND stations.id = station_id
          AND stations.removed_at IS NULL
         LEFT JOIN inspections AS latest
           ON latest.department_id = occupancies.department_id
          AND latest.id = (SELECT inspections.id
                           FROM inspections FORCE INDEX (inspections_by_occupancy)
                           WHERE inspections.department_id = occupancies.department_id
                             AND inspections.occupancy_id = occupancies.id
                           ORDER BY inspections.date DESC, inspections.created_at DESC,
                                    inspections.id DESC
                           LIMIT 1)
         ORDER BY ids.list_index",
        encode_id_list(ids),
        department_id,
    )
    .map(|row| Occupancy {
        id: row.id,
        department_id,
        content: OccupancyContent {
            name: row.name,
            address: row.address,
            lat: row.lat,
            lng: row.lng,
            station_id: row.station_id,
        },
        station_name: row.station_name,
        has_pre_plan: row.has_pre_plan,
        last_inspection_date: row.last_date,
        last_inspection_result: row.last_result,
        follow_up_date: row.follow_up_date,
        follow_up_status: row
            .follow_up_date
            .map(|date| FollowUpStatus::from_open_date(date, today)),
        removed_at: row.removed_at,
    })
    .fetch_all(connection)
    .await
}

pub async fn get_occupancy_detail(
    connection: &mut MySqlConnection,
    department_id: Uuid,
    id: Uuid,
    today: NaiveDate,
) -> ApiResult<OccupancyDetail> {
    let mut occupancies = list_occupancies_by_id(connection, department_id, &[id], today).await?;
    let occupancy = occupancies.pop().ok_or_else(|| ApiError::not_found("occupancy", id))?;
    let pre_plan = find_occupancy_pre_plan(connection, department_id, id).await?;
    Ok(OccupancyDetail { occupancy, pre_plan })
}

use chrono::{DateTime, Utc};
use sqlx::MySqlConnection;
use sqlx::types::Json;
use uuid::Uuid;

use super::models::{PrePlan, PrePlanContent, PrePlanFilter};
use super::nfpa::NfpaRating;
use crate::database::encode_id_list;
use crate::http::{ApiError, ApiResult, Page, PageQuery};
use crate::media::references::{MediaOwnerType, list_media_keys_by_owner};
use crate::members::CurrentMember;
use crate::occupancies::lock::{LockedOccupancy, lock_occupancy};
use crate::occupancies::models::OccupancyContent;

pub async fn insert_pre_plan(
    connection: &mut MySqlConnection,
    editor: &CurrentMember,
    id: Uuid,
    occupancy_id: Uuid,
    content: &PrePlanContent,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO pre_plans (department_id, id, occupancy_id, hazards, hydrant_note,
                                access_notes, contact_role, contact_phone, nfpa_rating,
                                updated_at, updated_by)
         VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)",
        editor.department_id,
        id,
        occupancy_id,
        content.hazards,
        content.hydrant_note,
        content.access_notes,
        content.contact_role,
        content.contact_phone,
        content.nfpa_rating.as_ref().map(Json),
        now,
        editor.id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn update_pre_plan(
    connection: &mut MySqlConnection,
    editor: &CurrentMember,
    id: Uuid,
    content: &PrePlanContent,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE pre_plans
         SET version = version + 1, hazards = ?, hydrant_note = ?, access_notes = ?,
             contact_role = ?, contact_phone = ?, nfpa_rating = ?, updated_at = ?, updated_by = ?
         WHERE department_id = ? AND id = ?",
        content.hazards,
        content.hydrant_note,
        content.access_notes,
        content.contact_role,
        content.contact_phone,
        content.nfpa_rating.as_ref().map(Json),
        now,
        editor.id,
        editor.department_id,
        id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn delete_pre_plan(
    connection: &mut MySqlConnection,
    department_id: Uuid,
    id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM pre_plans WHERE department_id = ? AND id = ?", department_id, id)
        .execute(connection)
        .await?;
    Ok(())
}

/// Returns the pre-plan of each of `occupancy_ids` that has one, in that order.
pub async fn list_pre_plans_by_occupancy(
    connection: &mut MySqlConnection,
    department_id: Uuid,
    occupancy_ids: &[Uuid],
) -> sqlx::Result<Vec<PrePlan>> {
    let rows = sqlx::query!(
        "SELECT pre_plans.id, occupancy_id, version, hazards, hydrant_note, access_notes,
                contact_role, contact_phone, nfpa_rating AS `nfpa_rating: Json<NfpaRating>`,
                pre_plans.updated_at, members.name AS updated_by_name, occupancies.name,
                occupancies.address, occupancies.building_key, occupancies.lat, occupancies.lng,
                stations.id AS `station_id?`
         FROM JSON_TABLE(?, '$[*]' COLUMNS (list_index FOR ORDINALITY, id CHAR(32) PATH '$')) AS ids
         STRAIGHT_JOIN pre_plans ON pre_plans.department_id = ? AND occupancy_id = UNHEX(ids.id)
         STRAIGHT_JOIN occupancies
           ON occupancies.department_id = pre_plans.department_id AND occupancies.id = occupancy_id
         STRAIGHT_JOIN members
           ON members.department_id = pre_plans.department_id AND members.id = pre_plans.updated_by
         LEFT JOIN stations ON stations.department_id = pre_plans.department_id
                           AND stations.id = occupancies.station_id AND stations.removed_at IS NULL
         ORDER BY ids.list_index",
        encode_id_list(occupancy_ids),
        department_id,
    )
    .fetch_all(&mut *connection)
    .await?;
    let ids: Vec<Uuid> = rows.iter().map(|row| row.id).collect();
    let mut media_keys =
        list_media_keys_by_owner(connection, department_id, MediaOwnerType::PrePlan, &ids).await?;

    let pre_plans = rows.into_iter().map(|row| PrePlan {
        id: row.id,
        occupancy_id: row.occupancy_id,
        building_key: row.building_key,
        occupancy: OccupancyContent {
            name: row.name,
            address: row.address,
            lat: row.lat,
            lng: row.lng,
            station_id: row.station_id,
        },
        version: row.version,
        content: PrePlanContent {
            hazards: row.hazards,
            hydrant_note: row.hydrant_note,
            access_notes: row.access_notes,
            contact_role: row.contact_role,
            contact_phone: row.contact_phone,
            nfpa_rating: row.nfpa_rating.map(|rating| rating.0),
            floor_plan_key: media_keys.get_mut(&row.id).and_then(Vec::pop),
        },
        updated_at: row.updated_at,
        updated_by_name: row.updated_by_name,
    });
    Ok(pre_plans.collect())
}

pub async fn find_occupancy_pre_plan(
    connection: &mut MySqlConnection,
    department_id: Uuid,
    occupancy_id: Uuid,
) -> sqlx::Result<Option<PrePlan>> {
    Ok(list_pre_plans_by_occupancy(connection, department_id, &[occupancy_id]).await?.pop())
}

pub async fn get_pre_plan(
    connection: &mut MySqlConnection,
    department_id: Uuid,
    id: Uuid,
) -> ApiResult<PrePlan> {
    let occupancy_id = get_occupancy_id(connection, department_id, id).await?;
    let pre_plan = find_occupancy_pre_plan(connection, department_id, occupancy_id).await?;
    pre_plan.ok_or_else(|| ApiError::not_found("pre-plan", id))
}

/// Locks the pre-plan's occupancy, then reads the pre-plan.
pub async fn lock_pre_plan(
    connection: &mut MySqlConnection,
    department_id: Uuid,
    id: Uuid,
) -> ApiResult<(LockedOccupancy, PrePlan)> {
    let occupancy_id = get_occupancy_id(connection, department_id, id).await?;
    let occupancy = lock_occupancy(connection, department_id, occupancy_id).await?;
    Ok((occupancy, get_pre_plan(connection, department_id, id).await?))
}

async fn get_occupancy_id(
    connection: &mut MySqlConnection,
    department_id: Uuid,
    id: Uuid,
) -> ApiResult<Uuid> {
    sqlx::query_scalar!(
        "SELECT occupancy_id FROM pre_plans WHERE department_id = ? AND id = ?",
        department_id,
        id,
    )
    .fetch_optional(connection)
    .await?
    .ok_or_else(|| ApiError::not_found("pre-plan", id))
}

pub async fn list_pre_plans(
    connection: &mut MySqlConnection,
    department_id: Uuid,
    filter: &PrePlanFilter,
    page: &PageQuery,
) -> ApiResult<Page<PrePlan>> {
    let after_id: Option<Uuid> = page.decode_cursor()?;
    let occupancy_ids = sqlx::query_scalar!(
        "SELECT occupancy_id FROM pre_plans FORCE INDEX (pre_plans_by_occupancy)
         STRAIGHT_JOIN occupancies
           ON occupancies.department_id = pre_plans.department_id AND occupancies.id = occupancy_id
         WHERE pre_plans.department_id = ? AND removed_at IS NULL
           AND (? IS NULL OR occupancy_id = ?) AND (? IS NULL OR occupancy_id > ?)
         ORDER BY occupancy_id LIMIT ?",
        department_id,
        filter.occupancy_id,
        filter.occupancy_id,
        after_id,
        after_id,
        page.row_limit(),
    )
    .fetch_all(&mut *connection)
    .await?;

    let keys = page.build_page(occupancy_ids, |id| *id);
    let items = list_pre_plans_by_occupancy(connection, department_id, &keys.items).await?;
    Ok(Page { items, next_cursor: keys.next_cursor })
}

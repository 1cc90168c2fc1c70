use chrono::{DateTime, NaiveDate, Utc};
use sqlx::MySqlConnection;
use uuid::Uuid;

use super::follow_ups::FollowUpStatus;
use super::models::{Inspection, InspectionContent, InspectionLinks, InspectionResult};
use crate::database::encode_id_list;
use crate::http::{ApiError, ApiResult};
use crate::media::references::{MediaOwnerType, list_media_keys_by_owner};
use crate::members::{CurrentMember, Permission};
use crate::occupancies::lock::{LockedOccupancy, lock_occupancy};

pub async fn insert_inspection(
    connection: &mut MySqlConnection,
    creator: &CurrentMember,
    id: Uuid,
    links: &InspectionLinks,
    content: &InspectionContent,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO inspections (department_id, id, occupancy_id, previous_inspection_id, date,
                                  inspector_id, result, violations, follow_up_date, created_at,
                                  created_by)
         VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)",
        creator.department_id,
        id,
        links.occupancy_id,
        links.previous_inspection_id,
        content.date,
        content.inspector_id,
        content.result,
        content.violations,
        content.follow_up_date,
        now,
        creator.id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn update_inspection(
    connection: &mut MySqlConnection,
    department_id: Uuid,
    id: Uuid,
    content: &InspectionContent,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE inspections
         SET date = ?, inspector_id = ?, result = ?, violations = ?, follow_up_date = ?
         WHERE department_id = ? AND id = ?",
        content.date,
        content.inspector_id,
        content.result,
        content.violations,
        content.follow_up_date,
        department_id,
        id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn delete_inspection(
    connection: &mut MySqlConnection,
    department_id: Uuid,
    id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM inspections WHERE department_id = ? AND id = ?", department_id, id)
        .execute(connection)
        .await?;
    Ok(())
}

/// Returns the inspections with `ids`, in that order, as `viewer` sees them at `now`.
pub async fn list_inspections_by_id(
    connection: &mut MySqlConnection,
    viewer: &CurrentMember,
    ids: &[Uuid],
    now: DateTime<Utc>,
) -> sqlx::Result<Vec<Inspection>> {
    let today = viewer.time_zone.to_local_date(now);
    let mut photo_keys =
        list_media_keys_by_owner(connection, viewer.department_id, MediaOwnerType::Inspection, ids)
            .await?;
    sqlx::query!(
        "SELECT inspections.id, occupancy_id, date, inspector_id,
                result AS `result: InspectionResult`, violations, follow_up_date,
                open_follow_up_date, previous_inspection_id, inspections.created_at,
                inspections.created_by, occupancies.name AS occupancy_name,
                occupancies.address AS occupancy_address, members.name AS inspector_name,
                (SELECT follow_up.id
                 FROM inspections AS follow_up FORCE INDEX (inspections_by_previous)
                 WHERE follow_up.department_id = inspections.department_id
                   AND follow_up.previous_inspection_id = inspections.id
                 ORDER BY follow_up.date, follow_up.created_at, follow_up.id
                 LIMIT 1) AS `next_inspection_id?: Uuid`
         FROM JSON_TABLE(?, '$[*]' COLUMNS (list_index FOR ORDINALITY, id CHAR(32) PATH '$')) AS ids
         STRAIGHT_JOIN inspections
           ON inspections.department_id = ? AND inspections.id = UNHEX(ids.id)
         STRAIGHT_JOIN occupancies
           ON occupancies.department_id = inspections.department_id AND occupancies.id = occupancy_id
         STRAIGHT_JOIN members
           ON members.department_id = inspections.department_id AND members.id = inspector_id
         ORDER BY ids.list_index",
        encode_id_list(ids),
        viewer.department_id,
    )
    .map(|row| Inspection {
        id: row.id,
        links: InspectionLinks {
            occupancy_id: row.occupancy_id,
            previous_inspection_id: row.previous_inspection_id,
            next_inspection_id: row.next_inspection_id,
        },
        occupancy_name: row.occupancy_name,
        occupancy_address: row.occupancy_address,
        content: InspectionContent {
            date: row.date,
            inspector_id: row.inspector_id,
            result: row.result,
            violations: row.violations,
            follow_up_date: row.follow_up_date,
            photo_keys: photo_keys.remove(&row.id).unwrap_or_default(),
        },
        inspector_name: row.inspector_name,
        follow_up_status: match row.open_follow_up_date {
            Some(date) => Some(FollowUpStatus::from_open_date(date, today)),
            None => row.follow_up_date.and(Some(FollowUpStatus::Closed)),
        },
        created_at: row.created_at,
        created_by: row.created_by,
        can_edit: [row.inspector_id, row.created_by].contains(&viewer.id)
            || viewer.has_permission(Permission::ManageOccupancies),
    })
    .fetch_all(connection)
    .await
}

pub async fn get_inspection(
    connection: &mut MySqlConnection,
    viewer: &CurrentMember,
    id: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<Inspection> {
    let mut inspections = list_inspections_by_id(connection, viewer, &[id], now).await?;
    inspections.pop().ok_or_else(|| ApiError::not_found("inspection", id))
}

/// Locks the inspection's occupancy, then reads the inspection.
pub async fn lock_inspection(
    connection: &mut MySqlConnection,
    viewer: &CurrentMember,
    id: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<(LockedOccupancy, Inspection)> {
    let occupancy_id = get_inspection(connection, viewer, id, now).await?.links.occupancy_id;
    let occupancy = lock_occupancy(connection, viewer.department_id, occupancy_id).await?;
    Ok((occupancy, get_inspection(connection, viewer, id, now).await?))
}

/// Returns the date of inspection `id`, or `None` unless it belongs to `occupancy`.
pub async fn find_inspection_date(
    connection: &mut MySqlConnection,
    occupancy: &LockedOccupancy,
    id: Uuid,
) -> sqlx::Result<Option<NaiveDate>> {
    sqlx::query_scalar!(
        "SELECT date FROM inspections WHERE department_id = ? AND id = ? AND occupancy_id = ?",
        occupancy.department_id,
        id,
        occupancy.id,
    )
    .fetch_optional(connection)
    .await
}

//! The change feed from which a phone keeps its copy of the pre-plans current.

use std::collections::HashSet;

use actix_web::get;
use actix_web::web::Data;
use serde::{Deserialize, Serialize};
use sqlx::MySqlConnection;
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::models::PrePlan;
use super::queries::list_pre_plans_by_occupancy;
use crate::http::{ApiResult, FieldError, FieldErrorCode, Json, Query};
use crate::members::CurrentMember;
use crate::occupancies::lock::LockedOccupancy;
use crate::state::AppState;

const CHANGES_PER_RESPONSE: u32 = 200;

#[derive(Deserialize, IntoParams)]
pub struct PrePlanChangesQuery {
    /// The `cursor` of the last response that the client applied. Omitted or 0 for every pre-plan.
    #[serde(default)]
    cursor: u64,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PrePlanChanges {
    /// Pre-plans to store, each replacing the stored one with its `occupancyId`.
    items: Vec<PrePlan>,
    /// Occupancies whose stored pre-plan, if any, must be deleted.
    removed_occupancy_ids: Vec<Uuid>,
    /// The value to store with these changes and to send in the next request.
    cursor: u64,
    /// Whether further changes are available now.
    has_more: bool,
}

/// Returns up to 200 pre-plan changes after `cursor`, oldest first. An edit, removal or restoration
/// of the occupancy counts as a change. A 422 on `cursor` means that the server's database is older
/// than the client's copy, which the client then replaces by starting from 0.
#[utoipa::path(
    tag = "pre-plans",
    params(PrePlanChangesQuery),
    responses((status = OK, body = PrePlanChanges))
)]
#[get("/pre-plans/changes")]
pub async fn list_pre_plan_changes(
    state: Data<AppState>,
    member: CurrentMember,
    Query(query): Query<PrePlanChangesQuery>,
) -> ApiResult<Json<PrePlanChanges>> {
    let department_id = member.department_id;
    let mut connection = state.pool.acquire().await?;
    let last_sequence = get_last_sequence(&mut connection, department_id).await?;
    if query.cursor > last_sequence {
        let message =
            format!("({}) must not exceed the last change ({last_sequence})", query.cursor);
        return Err(FieldError::new("cursor", FieldErrorCode::InvalidValue, message).into());
    }

    let changes = sqlx::query!(
        "SELECT occupancy_id, change_sequence, removed_at
         FROM pre_plan_changes AS changes FORCE INDEX (pre_plan_changes_by_sequence)
         STRAIGHT_JOIN occupancies
           ON occupancies.department_id = changes.department_id AND occupancies.id = occupancy_id
         WHERE changes.department_id = ? AND change_sequence > ?
         ORDER BY change_sequence LIMIT ?",
        department_id,
        query.cursor,
        CHANGES_PER_RESPONSE,
    )
    .fetch_all(&mut *connection)
    .await?;
    let cursor = changes.last().map_or(query.cursor, |change| change.change_sequence);

    // A change that commits between the two reads has a higher sequence, so it is sent again.
    let current_changes = changes.iter().filter(|change| change.removed_at.is_none());
    let current_ids: Vec<Uuid> = current_changes.map(|change| change.occupancy_id).collect();
    let items = list_pre_plans_by_occupancy(&mut connection, department_id, &current_ids).await?;
    let sent_ids: HashSet<Uuid> = items.iter().map(|pre_plan| pre_plan.occupancy_id).collect();
    let changed_ids = changes.iter().map(|change| change.occupancy_id);
    let removed_occupancy_ids = changed_ids.filter(|id| !sent_ids.contains(id)).collect();

    Ok(Json(PrePlanChanges {
        items,
        removed_occupancy_ids,
        cursor,
        has_more: cursor < last_sequence,
    }))
}

/// Moves the occupancy to the end of the feed.
///
/// The department's sequence row stays locked until the transaction ends, so sequences commit in
/// ascending order and no change can appear behind a cursor. Take other exclusive locks first.
pub async fn record_pre_plan_change(
    connection: &mut MySqlConnection,
    occupancy: &LockedOccupancy,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO pre_plan_change_sequences (department_id, last_sequence) VALUES (?, 1)
         ON DUPLICATE KEY UPDATE last_sequence = last_sequence + 1",
        occupancy.department_id,
    )
    .execute(&mut *connection)
    .await?;
    let sequence = get_last_sequence(connection, occupancy.department_id).await?;
    sqlx::query!(
        "INSERT INTO pre_plan_changes (department_id, occupancy_id, change_sequence)
         VALUES (?, ?, ?) ON DUPLICATE KEY UPDATE change_sequence = ?",
        occupancy.department_id,
        occupancy.id,
        sequence,
        sequence,
    )
    .execute(connection)
    .await?;
    Ok(())
}

async fn get_last_sequence(
    connection: &mut MySqlConnection,
    department_id: Uuid,
) -> sqlx::Result<u64> {
    let sequence = sqlx::query_scalar!(
        "SELECT last_sequence FROM pre_plan_change_sequences WHERE department_id = ?",
        department_id,
    )
    .fetch_optional(connection)
    .await?;
    Ok(sequence.unwrap_or(0))
}

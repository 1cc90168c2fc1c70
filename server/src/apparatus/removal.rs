//! Removal of a unit: a used one is kept as history, and an unused one is deleted with its logs.

use actix_web::web::{Data, Path};
use actix_web::{HttpResponse, delete, get};
use chrono::{DateTime, Utc};
use serde::Serialize;
use sqlx::MySqlConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::lock::lock_apparatus;
use super::models::ApparatusKey;
use crate::activity::{ActivityAction, record_activity};
use crate::http::{ApiError, ApiResult, Json};
use crate::members::{CurrentMember, Permission};
use crate::state::AppState;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ApparatusRemovalPreview {
    /// The unit is assigned to an incident or listed on a report, so removal keeps it and its logs.
    /// Otherwise removal deletes it with the records counted here.
    is_used: bool,
    equipment_item_count: i64,
    equipment_check_count: i64,
    maintenance_entry_count: i64,
}

/// Describes what `DELETE /apparatus/{id}` would do, for its confirmation.
#[utoipa::path(tag = "apparatus", responses((status = OK, body = ApparatusRemovalPreview)))]
#[get("/apparatus/{id}/removal-preview")]
pub async fn preview_apparatus_removal(
    state: Data<AppState>,
    member: CurrentMember,
    id: Path<Uuid>,
) -> ApiResult<Json<ApparatusRemovalPreview>> {
    member.require_permission(Permission::ManageApparatus)?;
    let mut connection = state.pool.acquire().await?;
    Ok(Json(get_removal_preview(&mut connection, member.department_id, *id).await?))
}

/// Removes a unit and frees its number. A used unit gets `removedAt` and stays on its incidents and
/// reports. An unused one is deleted with its equipment, checks and maintenance log.
#[utoipa::path(tag = "apparatus", responses((status = NO_CONTENT)))]
#[delete("/apparatus/{id}")]
pub async fn remove_apparatus(
    state: Data<AppState>,
    member: CurrentMember,
    id: Path<Uuid>,
) -> ApiResult<HttpResponse> {
    member.require_permission(Permission::ManageApparatus)?;
    let now = state.clock.now();

    let mut transaction = state.pool.begin().await?;
    // An assignment and a report save lock the unit too, so `is_used` holds until the commit.
    let apparatus = lock_apparatus(&mut transaction, member.department_id, *id).await?;
    if apparatus.removed_at.is_none() {
        if get_removal_preview(&mut transaction, member.department_id, *id).await?.is_used {
            set_removed_at(&mut transaction, apparatus.key, now).await?;
        } else {
            delete_apparatus(&mut transaction, apparatus.key).await?;
        }
        let activity = apparatus.build_activity(ActivityAction::ApparatusRemoved);
        record_activity(&mut transaction, member.as_actor(), activity, now).await?;
    }
    transaction.commit().await?;

    Ok(HttpResponse::NoContent().finish())
}

async fn get_removal_preview(
    connection: &mut MySqlConnection,
    department_id: Uuid,
    id: Uuid,
) -> ApiResult<ApparatusRemovalPreview> {
    sqlx::query_as!(
        ApparatusRemovalPreview,
        "SELECT EXISTS (SELECT 1 FROM incident_apparatus
                        WHERE department_id = unit.department_id AND apparatus_id = unit.id)
                OR EXISTS (SELECT 1 FROM report_apparatus
                           WHERE department_id = unit.department_id AND apparatus_id = unit.id)
                  AS `is_used!: bool`,
                (SELECT COUNT(*) FROM equipment_items
                 WHERE department_id = unit.department_id AND apparatus_id = unit.id
                   AND equipment_items.removed_at IS NULL) AS `equipment_item_count!`,
                (SELECT COUNT(*) FROM equipment_checks
                 WHERE department_id = unit.department_id AND apparatus_id = unit.id)
                  AS `equipment_check_count!`,
                (SELECT COUNT(*) FROM maintenance_entries
                 WHERE department_id = unit.department_id AND apparatus_id = unit.id)
                  AS `maintenance_entry_count!`
         FROM apparatus AS unit WHERE department_id = ? AND id = ?",
        department_id,
        id,
    )
    .fetch_optional(connection)
    .await?
    .ok_or_else(|| ApiError::not_found("apparatus", id))
}

async fn set_removed_at(
    connection: &mut MySqlConnection,
    apparatus: ApparatusKey,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE apparatus SET removed_at = ? WHERE department_id = ? AND id = ?",
        now,
        apparatus.department_id,
        apparatus.id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

async fn delete_apparatus(
    connection: &mut MySqlConnection,
    apparatus: ApparatusKey,
) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM apparatus WHERE department_id = ? AND id = ?",
        apparatus.department_id,
        apparatus.id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

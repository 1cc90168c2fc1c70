//! Routes that close, reopen and void an incident. Repeating one succeeds and changes nothing.

use actix_web::post;
use actix_web::web::{Data, Path};
use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::lock::lock_incident;
use super::models::IncidentDetail;
use super::state::save_state_and_get_detail;
use crate::activity::{ActivityAction, record_activity};
use crate::http::{ApiError, ApiResult, ErrorCode, Json};
use crate::members::{CurrentMember, Permission};
use crate::reports::revisions::require_no_revisions;
use crate::responders::queries::list_timeline;
use crate::responders::recording::Recorder;
use crate::state::AppState;

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CloseIncidentRequest {
    /// Clears the members who are still responding or on scene.
    #[serde(default)]
    force_clear: bool,
}

/// Closes an incident. While responders remain, it answers 409 unless `forceClear` is true.
#[utoipa::path(tag = "incidents", responses((status = OK, body = IncidentDetail)))]
#[post("/incidents/{id}/close")]
pub async fn close_incident(
    state: Data<AppState>,
    member: CurrentMember,
    id: Path<Uuid>,
    Json(request): Json<CloseIncidentRequest>,
) -> ApiResult<Json<IncidentDetail>> {
    member.require_permission(Permission::DispatchIncidents)?;
    let mut transaction = state.pool.begin().await?;
    let mut incident = lock_incident(&mut transaction, member.department_id, *id).await?;
    let now = state.clock.now();

    let mut timeline = list_timeline(&mut transaction, member.department_id, *id).await?;
    if incident.closed_at.is_none() {
        let member_ids = timeline.list_uncleared_member_ids();
        if !member_ids.is_empty() && !request.force_clear {
            let detail = format!("responderCount is {} and forceClear is false", member_ids.len());
            return Err(ApiError::new(ErrorCode::RespondersNotCleared, detail));
        }
        incident.closed_at = Some(now);
        let recorder = Recorder { actor: member.as_actor(), incident: &incident, now };
        recorder.force_clear_members(&mut transaction, &mut timeline, &member_ids).await?;
        let activity = incident.build_activity(ActivityAction::IncidentClosed);
        record_activity(&mut transaction, member.as_actor(), activity, now).await?;
    }

    let detail = save_state_and_get_detail(&mut transaction, &member, &incident, timeline).await?;
    transaction.commit().await?;
    Ok(Json(detail))
}

/// Reopens a closed incident. Its responders stay cleared.
#[utoipa::path(tag = "incidents", responses((status = OK, body = IncidentDetail)))]
#[post("/incidents/{id}/reopen")]
pub async fn reopen_incident(
    state: Data<AppState>,
    member: CurrentMember,
    id: Path<Uuid>,
) -> ApiResult<Json<IncidentDetail>> {
    member.require_permission(Permission::DispatchIncidents)?;
    let mut transaction = state.pool.begin().await?;
    let mut incident = lock_incident(&mut transaction, member.department_id, *id).await?;
    incident.require_not_voided()?;
    require_no_revisions(&mut transaction, &incident).await?;

    let timeline = list_timeline(&mut transaction, member.department_id, *id).await?;
    if incident.closed_at.is_some() {
        incident.closed_at = None;
        let activity = incident.build_activity(ActivityAction::IncidentReopened);
        record_activity(&mut transaction, member.as_actor(), activity, state.clock.now()).await?;
    }

    let detail = save_state_and_get_detail(&mut transaction, &member, &incident, timeline).await?;
    transaction.commit().await?;
    Ok(Json(detail))
}

/// Voids a duplicate or test incident: it closes, keeps its number and leaves every list.
#[utoipa::path(tag = "incidents", responses((status = OK, body = IncidentDetail)))]
#[post("/incidents/{id}/void")]
pub async fn void_incident(
    state: Data<AppState>,
    member: CurrentMember,
    id: Path<Uuid>,
) -> ApiResult<Json<IncidentDetail>> {
    member.require_permission(Permission::VoidIncidents)?;
    let mut transaction = state.pool.begin().await?;
    let mut incident = lock_incident(&mut transaction, member.department_id, *id).await?;
    require_no_revisions(&mut transaction, &incident).await?;
    let now = state.clock.now();

    let mut timeline = list_timeline(&mut transaction, member.department_id, *id).await?;
    if incident.voided_at.is_none() {
        let member_ids = timeline.list_uncleared_member_ids();
        incident.voided_at = Some(now);
        incident.closed_at.get_or_insert(now);
        let recorder = Recorder { actor: member.as_actor(), incident: &incident, now };
        recorder.force_clear_members(&mut transaction, &mut timeline, &member_ids).await?;
        let activity = incident.build_activity(ActivityAction::IncidentVoided);
        record_activity(&mut transaction, member.as_actor(), activity, now).await?;
    }

    let detail = save_state_and_get_detail(&mut transaction, &member, &incident, timeline).await?;
    transaction.commit().await?;
    Ok(Json(detail))
}

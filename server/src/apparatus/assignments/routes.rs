use actix_web::web::{Data, Path};
use actix_web::{delete, put};
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use super::models::AssignApparatusRequest;
use super::queries::{delete_assignment, find_assignment_times, upsert_assignment};
use crate::activity::{ActivityAction, record_activity};
use crate::apparatus::lock::lock_apparatus;
use crate::http::{ApiResult, Json};
use crate::incidents::lock::lock_incident;
use crate::incidents::models::IncidentDetail;
use crate::incidents::queries::get_incident_detail;
use crate::members::{CurrentMember, Permission};
use crate::state::AppState;
use crate::statistics::summaries::update_incident_summaries;

pub fn configure_routes(config: &mut ServiceConfig) {
    config.service(assign_apparatus).service(unassign_apparatus);
}

/// Assigns a unit or changes its times, also after the close. An omitted time keeps its value and
/// `null` clears it; a time out of order is a field error on the later field. A unit that is out of
/// service or on another incident is accepted. A removed unit's times can be corrected, but a new
/// assignment answers 409 `apparatus_removed`.
#[utoipa::path(tag = "incidents", responses((status = OK, body = IncidentDetail)))]
#[put("/incidents/{id}/apparatus/{apparatusId}")]
async fn assign_apparatus(
    state: Data<AppState>,
    member: CurrentMember,
    path: Path<(Uuid, Uuid)>,
    Json(request): Json<AssignApparatusRequest>,
) -> ApiResult<Json<IncidentDetail>> {
    member.require_permission(Permission::DispatchIncidents)?;
    let (id, apparatus_id) = *path;
    let now = state.clock.now();

    let mut transaction = state.pool.begin().await?;
    let incident = lock_incident(&mut transaction, member.department_id, id).await?;
    incident.require_not_voided()?;
    let apparatus = lock_apparatus(&mut transaction, member.department_id, apparatus_id).await?;
    let stored_times = find_assignment_times(&mut transaction, &incident, apparatus_id).await?;
    let action = if stored_times.is_some() {
        ActivityAction::ApparatusTimesUpdated
    } else {
        apparatus.require_not_removed()?;
        ActivityAction::ApparatusAssigned
    };

    let times = request.merge_times(stored_times.unwrap_or_default())?;
    if stored_times != Some(times) {
        upsert_assignment(&mut transaction, &incident, apparatus_id, times, now).await?;
        update_incident_summaries(&mut transaction, member.department_id, &[id]).await?;
        let activity = incident.build_activity(action).with_subject(apparatus.unit_number);
        record_activity(&mut transaction, member.as_actor(), activity, now).await?;
    }

    let detail = get_incident_detail(&mut transaction, &member, id).await?;
    transaction.commit().await?;
    Ok(Json(detail))
}

/// Unassigns a unit and deletes its times. Repeating it succeeds and changes nothing.
#[utoipa::path(tag = "incidents", responses((status = OK, body = IncidentDetail)))]
#[delete("/incidents/{id}/apparatus/{apparatusId}")]
async fn unassign_apparatus(
    state: Data<AppState>,
    member: CurrentMember,
    path: Path<(Uuid, Uuid)>,
) -> ApiResult<Json<IncidentDetail>> {
    member.require_permission(Permission::DispatchIncidents)?;
    let (id, apparatus_id) = *path;

    let mut transaction = state.pool.begin().await?;
    let incident = lock_incident(&mut transaction, member.department_id, id).await?;
    incident.require_not_voided()?;
    let apparatus = lock_apparatus(&mut transaction, member.department_id, apparatus_id).await?;
    if delete_assignment(&mut transaction, &incident, apparatus_id).await? {
        update_incident_summaries(&mut transaction, member.department_id, &[id]).await?;
        let activity = incident
            .build_activity(ActivityAction::ApparatusUnassigned)
            .with_subject(apparatus.unit_number);
        record_activity(&mut transaction, member.as_actor(), activity, state.clock.now()).await?;
    }

    let detail = get_incident_detail(&mut transaction, &member, id).await?;
    transaction.commit().await?;
    Ok(Json(detail))
}

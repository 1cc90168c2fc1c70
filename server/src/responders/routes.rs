use actix_web::post;
use actix_web::web::{Data, Path};
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use super::models::{StatusChange, StatusChangeRequest};
use super::queries::list_timeline;
use super::recording::Recorder;
use super::transitions::classify_status_change;
use crate::http::{ApiResult, Json};
use crate::incidents::lock::lock_incident;
use crate::incidents::models::IncidentDetail;
use crate::incidents::queries::get_detail_with_timeline;
use crate::incidents::state::save_state_and_get_detail;
use crate::members::queries::validate_member_ids;
use crate::members::{CurrentMember, Permission};
use crate::state::AppState;

pub fn configure_routes(config: &mut ServiceConfig) {
    config.service(change_status);
}

/// Records a member's status. A repeated `id` or state succeeds and writes nothing.
#[utoipa::path(tag = "incidents", responses((status = OK, body = IncidentDetail)))]
#[post("/incidents/{id}/status")]
async fn change_status(
    state: Data<AppState>,
    member: CurrentMember,
    id: Path<Uuid>,
    Json(request): Json<StatusChangeRequest>,
) -> ApiResult<Json<IncidentDetail>> {
    let member_id = request.member_id.unwrap_or(member.id);
    let mut transaction = state.pool.begin().await?;
    if member_id != member.id {
        member.require_permission(Permission::DispatchIncidents)?;
        validate_member_ids(
            &mut transaction,
            member.department_id,
            "memberId",
            &[member_id].into(),
        )
        .await?;
    }

    let incident = lock_incident(&mut transaction, member.department_id, *id).await?;
    // Read under the lock, so that `changedAt` follows the order of the timeline.
    let now = state.clock.now();
    let change = StatusChange {
        id: request.id.unwrap_or_else(Uuid::now_v7),
        member_id,
        state: request.state,
        occurred_at: request.age_ms.unwrap_or_default().to_instant(incident.opened_at, now),
    };

    let mut timeline = list_timeline(&mut transaction, member.department_id, *id).await?;
    let detail = match classify_status_change(&timeline, incident.closed_at, change)? {
        Some(kind) => {
            let recorder = Recorder { actor: member.as_actor(), incident: &incident, now };
            recorder.record_status_change(&mut transaction, &mut timeline, change, kind).await?;
            save_state_and_get_detail(&mut transaction, &member, &incident, timeline).await?
        }
        None => get_detail_with_timeline(&mut transaction, &member, *id, timeline).await?,
    };
    transaction.commit().await?;
    Ok(Json(detail))
}

use actix_web::web::{Data, Path};
use actix_web::{get, patch, post};
use chrono::Datelike;
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use super::lock::lock_incident;
use super::models::{CreateIncidentRequest, IncidentDetail, UpdateIncidentRequest};
use super::notifications::mail::build_incident_mails;
use super::notifications::preferences;
use super::numbering::allocate_incident_number;
use super::opening_time::{clamp_opened_at, validate_edited_opened_at};
use super::write_queries::{self, NewIncident};
use super::{calendar, lifecycle, queries};
use crate::activity::{ActivityAction, NewActivity, record_activity};
use crate::apparatus::assignments::queries::copy_opened_at;
use crate::database::is_duplicate_key;
use crate::http::{ApiResult, Created, ETagJson, Json, apply_change, apply_nullable_change};
use crate::members::{CurrentMember, Permission};
use crate::occupancies::matching::{find_unique_occupancy_id, validate_occupancy_id};
use crate::responders::timeline::Timeline;
use crate::state::AppState;
use crate::stations::queries::validate_station_id;
use crate::statistics::summaries::{update_summary_from_detail, update_summary_key};
use crate::values::validate_coordinate_pair;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(create_incident)
        // Precedes `get_incident`, whose `{id}` would match "calendar".
        .service(calendar::get_calendar)
        .service(get_incident)
        .service(update_incident)
        .service(lifecycle::close_incident)
        .service(lifecycle::reopen_incident)
        .service(lifecycle::void_incident)
        .service(preferences::get_notification_preferences)
        .service(preferences::save_notification_preferences);
}

/// Opens an incident and assigns its number. A repeated `id` returns the stored incident.
/// Members who opted in get a mail, unless `openedAt` is more than an hour in the past.
#[utoipa::path(tag = "incidents", responses((status = CREATED, body = IncidentDetail)))]
#[post("/incidents")]
async fn create_incident(
    state: Data<AppState>,
    member: CurrentMember,
    Json(request): Json<CreateIncidentRequest>,
) -> ApiResult<Created<IncidentDetail>> {
    member.require_permission(Permission::DispatchIncidents)?;
    validate_coordinate_pair(request.lat, request.lng)?;
    let now = state.clock.now();
    let opened_at = clamp_opened_at(request.opened_at.map_or(now, Into::into), now)?;
    let year = member.time_zone.to_local_date(opened_at).year();
    let id = request.id.unwrap_or_else(Uuid::now_v7);

    let mut transaction = state.pool.begin().await?;
    validate_station_id(&mut transaction, member.department_id, request.station_id).await?;
    validate_occupancy_id(&mut transaction, member.department_id, request.occupancy_id).await?;
    let occupancy_id = match request.occupancy_id {
        None => {
            find_unique_occupancy_id(&mut transaction, member.department_id, &request.address)
                .await?
        }
        chosen_id => chosen_id,
    };
    let number = allocate_incident_number(&mut transaction, member.department_id, year).await?;
    let incident = NewIncident { id, number, opened_at, occupancy_id, request: &request };
    let result = write_queries::insert_incident(&mut transaction, &member, incident, now).await;
    if is_duplicate_key(&result) {
        let stored = queries::get_incident_detail(&mut transaction, &member, id).await?;
        transaction.rollback().await?;
        return Ok(Created(stored));
    }
    result?;
    let activity = NewActivity::new(ActivityAction::IncidentOpened, id, number);
    record_activity(&mut transaction, member.as_actor(), activity, now).await?;
    let detail =
        queries::get_detail_with_timeline(&mut transaction, &member, id, Timeline::default())
            .await?;
    update_summary_from_detail(&mut transaction, number, &detail).await?;
    let mails = build_incident_mails(&mut transaction, &detail.incident, &member.time_zone).await?;
    transaction.commit().await?;

    mails.into_iter().for_each(state.mailer.start_queue());
    Ok(Created(detail))
}

/// Returns an incident with its timeline, units, pre-plan summaries and the state of its report.
#[utoipa::path(tag = "incidents", responses((status = OK, body = IncidentDetail)))]
#[get("/incidents/{id}")]
async fn get_incident(
    state: Data<AppState>,
    member: CurrentMember,
    id: Path<Uuid>,
) -> ApiResult<ETagJson<IncidentDetail>> {
    let mut connection = state.pool.acquire().await?;
    Ok(ETagJson(queries::get_incident_detail(&mut connection, &member, *id).await?))
}

/// Changes the fields that the request has. The number never changes.
#[utoipa::path(tag = "incidents", responses((status = OK, body = IncidentDetail)))]
#[patch("/incidents/{id}")]
async fn update_incident(
    state: Data<AppState>,
    member: CurrentMember,
    id: Path<Uuid>,
    Json(request): Json<UpdateIncidentRequest>,
) -> ApiResult<Json<IncidentDetail>> {
    member.require_permission(Permission::DispatchIncidents)?;
    let now = state.clock.now();

    let mut transaction = state.pool.begin().await?;
    validate_occupancy_id(&mut transaction, member.department_id, request.occupancy_id.flatten())
        .await?;
    let locked = lock_incident(&mut transaction, member.department_id, *id).await?;
    locked.require_not_voided()?;
    let stored = queries::get_incident_detail(&mut transaction, &member, *id).await?;
    let mut incident = stored.incident.clone();

    if let Some(address) = request.address
        && *address != incident.address
    {
        incident.occupancy_id =
            find_unique_occupancy_id(&mut transaction, member.department_id, &address).await?;
        incident.address = address.into();
    }
    apply_nullable_change(&mut incident.occupancy_id, request.occupancy_id);
    // An unchanged station stays valid after its removal.
    if let Some(station_id) = request.station_id
        && station_id != incident.station_id
    {
        validate_station_id(&mut transaction, member.department_id, station_id).await?;
        incident.station_id = station_id;
    }
    apply_change(&mut incident.r#type, request.r#type);
    apply_change(&mut incident.notes, request.notes.map(Option::unwrap_or_default));
    apply_nullable_change(&mut incident.external_number, request.external_number);
    apply_nullable_change(&mut incident.lat, request.lat);
    apply_nullable_change(&mut incident.lng, request.lng);
    validate_coordinate_pair(request.lat, request.lng)?;
    validate_coordinate_pair(incident.lat, incident.lng)?;
    if let Some(opened_at) = request.opened_at
        && *opened_at != incident.opened_at
    {
        incident.opened_at = clamp_opened_at(*opened_at, now)?;
        validate_edited_opened_at(
            incident.opened_at,
            &locked,
            &stored.timeline,
            &member.time_zone,
        )?;
        copy_opened_at(&mut transaction, &locked, incident.opened_at).await?;
        update_summary_key(&mut transaction, &locked, incident.opened_at).await?;
    }

    if incident == stored.incident {
        return Ok(Json(stored));
    }
    write_queries::update_incident(&mut transaction, &incident).await?;
    let activity = locked.build_activity(ActivityAction::IncidentUpdated);
    record_activity(&mut transaction, member.as_actor(), activity, now).await?;
    let detail = queries::get_incident_detail(&mut transaction, &member, *id).await?;
    update_summary_from_detail(&mut transaction, locked.number, &detail).await?;
    transaction.commit().await?;

    Ok(Json(detail))
}

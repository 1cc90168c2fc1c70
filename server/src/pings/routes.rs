use std::time::SystemTime;

use actix_web::http::header::Date;
use actix_web::web::{Data, Path};
use actix_web::{CustomizeResponder, Responder, get, post};
use chrono::{DateTime, TimeDelta, Utc};
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use super::models::{CreatePingRequest, LocationPing, ResponderLocation, ResponderLocations};
use super::queries::{find_current_entry, list_responder_locations, upsert_ping};
use crate::http::{ApiError, ApiResult, Created, ETagJson, ErrorCode, Json};
use crate::incidents::queries::require_incident_exists;
use crate::members::{CurrentMember, Permission};
use crate::responders::models::ResponderState;
use crate::state::AppState;

const MAX_SHARING_MINUTES: i64 = 60;

type LocationsResponse = CustomizeResponder<ETagJson<ResponderLocations>>;

pub fn configure_routes(config: &mut ServiceConfig) {
    config.service(create_ping).service(list_incident_pings).service(list_department_pings);
}

/// Records the requesting member's position. It answers 409 `not_responding` unless the member has
/// been `responding` for at most 60 minutes; the client then stops sharing. A ping that is older
/// than the stored one succeeds and does not replace it.
#[utoipa::path(tag = "pings", responses((status = CREATED, body = LocationPing)))]
#[post("/incidents/{id}/pings")]
async fn create_ping(
    state: Data<AppState>,
    member: CurrentMember,
    id: Path<Uuid>,
    Json(request): Json<CreatePingRequest>,
) -> ApiResult<Created<LocationPing>> {
    let now = state.clock.now();
    // No lock is needed: a ping that races a status change names a superseded entry, which keeps
    // it out of every list.
    let mut connection = state.pool.acquire().await?;
    let entry = find_current_entry(&mut connection, member.department_id, *id, member.id).await?;
    let Some(entry) = entry.filter(|entry| entry.state == ResponderState::Responding) else {
        require_incident_exists(&mut connection, member.department_id, *id).await?;
        let detail = format!("member {} is not responding to incident {id}", member.id);
        return Err(ApiError::new(ErrorCode::NotResponding, detail));
    };
    if now - entry.occurred_at > TimeDelta::minutes(MAX_SHARING_MINUTES) {
        let detail = format!(
            "location sharing ends {MAX_SHARING_MINUTES} minutes after responding ({:?})",
            entry.occurred_at
        );
        return Err(ApiError::new(ErrorCode::NotResponding, detail));
    }

    let ping = LocationPing {
        id: Uuid::now_v7(),
        incident_id: *id,
        member_id: member.id,
        lat: request.lat.into(),
        lng: request.lng.into(),
        accuracy_m: request.accuracy_m.into(),
        heading: request.heading.map(Into::into),
        at: request.age_ms.unwrap_or_default().to_instant(entry.incident_opened_at, now),
    };
    upsert_ping(&mut connection, member.department_id, entry.timeline_index, &ping).await?;
    Ok(Created(ping))
}

/// Lists the latest ping of each member who is `responding`, by name. A ping's age is the
/// response's `Date` header minus `at`, plus the time since the response, and at least 0. A 304
/// also has the header, so the age never depends on the client's clock.
#[utoipa::path(tag = "pings", responses((status = OK, body = ResponderLocations)))]
#[get("/incidents/{id}/pings")]
async fn list_incident_pings(
    state: Data<AppState>,
    member: CurrentMember,
    id: Path<Uuid>,
) -> ApiResult<LocationsResponse> {
    member.require_permission(Permission::ViewLocations)?;
    let mut connection = state.pool.acquire().await?;
    let items = list_responder_locations(&mut connection, member.department_id, Some(*id)).await?;
    if items.is_empty() {
        require_incident_exists(&mut connection, member.department_id, *id).await?;
    }
    Ok(build_locations_response(items, state.clock.now()))
}

/// As `GET /incidents/{id}/pings`, for every incident in progress.
#[utoipa::path(tag = "pings", responses((status = OK, body = ResponderLocations)))]
#[get("/pings")]
async fn list_department_pings(
    state: Data<AppState>,
    member: CurrentMember,
) -> ApiResult<LocationsResponse> {
    member.require_permission(Permission::ViewLocations)?;
    let mut connection = state.pool.acquire().await?;
    let items = list_responder_locations(&mut connection, member.department_id, None).await?;
    Ok(build_locations_response(items, state.clock.now()))
}

/// Sends `now` as a header, because in the body it would change the `ETag` on every request.
fn build_locations_response(
    items: Vec<ResponderLocation>,
    now: DateTime<Utc>,
) -> LocationsResponse {
    let date = Date(SystemTime::from(now).into());
    ETagJson(ResponderLocations { items }).customize().insert_header(date)
}

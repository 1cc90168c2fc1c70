use actix_web::web::{Data, Path};
use actix_web::{HttpResponse, delete, get, patch, post};
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use super::models::{CreateStationRequest, Station, UpdateStationRequest};
use super::queries;
use crate::activity::{ActivityAction, record_activity};
use crate::conflicts::require_unique;
use crate::database::is_duplicate_key;
use crate::http::{ApiResult, Created, ETagJson, Json, Page, PageQuery, Query};
use crate::members::{CurrentMember, Permission};
use crate::state::AppState;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(create_station)
        .service(list_stations)
        .service(update_station)
        .service(delete_station);
}

/// Adds a station. A name that another station has, in any case, is the field error `duplicate`. A
/// repeated `id` returns the stored station.
#[utoipa::path(tag = "stations", responses((status = CREATED, body = Station)))]
#[post("/stations")]
async fn create_station(
    state: Data<AppState>,
    member: CurrentMember,
    Json(request): Json<CreateStationRequest>,
) -> ApiResult<Created<Station>> {
    member.require_permission(Permission::ManageDepartment)?;
    let (department_id, id) = (member.department_id, request.id.unwrap_or_else(Uuid::now_v7));
    let station = Station { id, department_id, name: request.name.into(), member_count: 0 };

    let mut transaction = state.pool.begin().await?;
    let result = queries::insert_station(&mut transaction, &station).await;
    if is_duplicate_key(&result)
        && let Some(stored) = queries::find_station(&mut transaction, department_id, id).await?
    {
        return Ok(Created(stored));
    }
    require_unique(result, "name", &station.name, "station")?;
    let activity = station.build_activity(ActivityAction::StationCreated);
    record_activity(&mut transaction, member.as_actor(), activity, state.clock.now()).await?;
    transaction.commit().await?;

    Ok(Created(station))
}

/// Lists the stations by name, with numbers in numeric order. An empty list means that the
/// department does not use stations.
#[utoipa::path(tag = "stations", params(PageQuery), responses((status = OK, body = Page<Station>)))]
#[get("/stations")]
async fn list_stations(
    state: Data<AppState>,
    member: CurrentMember,
    Query(page): Query<PageQuery>,
) -> ApiResult<ETagJson<Page<Station>>> {
    let mut connection = state.pool.acquire().await?;
    Ok(ETagJson(queries::list_stations(&mut connection, member.department_id, &page).await?))
}

/// Renames a station. A name that another station has is the field error `duplicate`.
#[utoipa::path(tag = "stations", responses((status = OK, body = Station)))]
#[patch("/stations/{id}")]
async fn update_station(
    state: Data<AppState>,
    member: CurrentMember,
    id: Path<Uuid>,
    Json(request): Json<UpdateStationRequest>,
) -> ApiResult<Json<Station>> {
    member.require_permission(Permission::ManageDepartment)?;
    let mut transaction = state.pool.begin().await?;
    let mut station = queries::lock_station(&mut transaction, member.department_id, *id).await?;
    if let Some(name) = request.name
        && *name != station.name
    {
        let previous_name = std::mem::replace(&mut station.name, name.into());
        let result = queries::update_station(&mut transaction, &station).await;
        require_unique(result, "name", &station.name, "station")?;
        let activity =
            station.build_activity(ActivityAction::StationUpdated).with_subject(previous_name);
        record_activity(&mut transaction, member.as_actor(), activity, state.clock.now()).await?;
    }
    transaction.commit().await?;

    Ok(Json(station))
}

/// Removes a station. Its members then have no station, past incidents keep it, and its name can
/// be reused.
#[utoipa::path(tag = "stations", responses((status = NO_CONTENT)))]
#[delete("/stations/{id}")]
async fn delete_station(
    state: Data<AppState>,
    member: CurrentMember,
    id: Path<Uuid>,
) -> ApiResult<HttpResponse> {
    member.require_permission(Permission::ManageDepartment)?;
    let now = state.clock.now();

    let mut transaction = state.pool.begin().await?;
    let station = queries::lock_station(&mut transaction, member.department_id, *id).await?;
    queries::remove_station(&mut transaction, &station, now).await?;
    let activity = station.build_activity(ActivityAction::StationDeleted);
    record_activity(&mut transaction, member.as_actor(), activity, now).await?;
    transaction.commit().await?;

    Ok(HttpResponse::NoContent().finish())
}

use actix_web::web::{Data, Path};
use actix_web::{HttpResponse, delete, get, patch, post};
use chrono::NaiveDate;
use sqlx::MySqlConnection;
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use super::lock::lock_occupancy;
use super::models::{
    CreateOccupancyRequest, Occupancy, OccupancyContent, OccupancyCounts, OccupancyDetail,
    OccupancyFilter, StationFilter, UpdateOccupancyRequest,
};
use super::queries::{self, get_occupancy_detail};
use super::{incident_history, list_queries};
use crate::activity::{ActivityAction, NewActivity, record_activity};
use crate::database::is_duplicate_key;
use crate::http::{
    ApiResult, Created, ETagJson, Json, Page, PageQuery, Query, apply_change, apply_nullable_change,
};
use crate::members::{CurrentMember, Permission};
use crate::state::AppState;
use crate::stations::queries::validate_station_id;
use crate::values::validate_coordinate_pair;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(create_occupancy)
        .service(list_occupancies)
        // Precedes `get_occupancy`, whose `{id}` would match "counts".
        .service(count_occupancies)
        .service(get_occupancy)
        .service(update_occupancy)
        .service(remove_occupancy)
        .service(restore_occupancy)
        .service(incident_history::list_occupancy_incidents);
}

/// Adds an occupancy. A repeated `id` returns the stored one. A second occupancy at an address is
/// accepted; `GET /occupancies?address=` finds the first, for a warning.
#[utoipa::path(tag = "occupancies", responses((status = CREATED, body = OccupancyDetail)))]
#[post("/occupancies")]
async fn create_occupancy(
    state: Data<AppState>,
    member: CurrentMember,
    Json(request): Json<CreateOccupancyRequest>,
) -> ApiResult<Created<OccupancyDetail>> {
    member.require_permission(Permission::ManageOccupancies)?;
    validate_coordinate_pair(request.lat, request.lng)?;
    let now = state.clock.now();
    let today = member.time_zone.to_local_date(now);
    let id = request.id.unwrap_or_else(Uuid::now_v7);
    let content = OccupancyContent {
        name: request.name.into(),
        address: request.address.into(),
        lat: request.lat.map(Into::into),
        lng: request.lng.map(Into::into),
        station_id: request.station_id,
    };

    let mut transaction = state.pool.begin().await?;
    validate_station_id(&mut transaction, member.department_id, content.station_id).await?;
    let result =
        queries::insert_occupancies(&mut transaction, member.department_id, [(id, &content)]).await;
    if !is_duplicate_key(&result) {
        result?;
        let activity = NewActivity::new(ActivityAction::OccupancyCreated, id, &content.name);
        record_activity(&mut transaction, member.as_actor(), activity, now).await?;
    }
    let detail = get_occupancy_detail(&mut transaction, member.department_id, id, today).await?;
    transaction.commit().await?;
    Ok(Created(detail))
}

/// Lists occupancies by street, then house number, then unit. The filters combine.
#[utoipa::path(
    tag = "occupancies",
    params(OccupancyFilter, StationFilter, PageQuery),
    responses((status = OK, body = Page<Occupancy>))
)]
#[get("/occupancies")]
async fn list_occupancies(
    state: Data<AppState>,
    member: CurrentMember,
    Query(filter): Query<OccupancyFilter>,
    Query(station): Query<StationFilter>,
    Query(page): Query<PageQuery>,
) -> ApiResult<ETagJson<Page<Occupancy>>> {
    let today = member.time_zone.to_local_date(state.clock.now());
    let mut connection = state.pool.acquire().await?;
    load_occupancy_page(&mut connection, member.department_id, &station, &filter, &page, today)
        .await
        .map(ETagJson)
}

pub async fn load_occupancy_page(
    connection: &mut MySqlConnection,
    department_id: Uuid,
    station: &StationFilter,
    filter: &OccupancyFilter,
    page: &PageQuery,
    today: NaiveDate,
) -> ApiResult<Page<Occupancy>> {
    let Page { items: ids, next_cursor } = list_queries::list_occupancy_ids(
        connection,
        department_id,
        station.station_id,
        filter,
        page,
        today,
    )
    .await?;
    let items = queries::list_occupancies_by_id(connection, department_id, &ids, today).await?;
    Ok(Page { items, next_cursor })
}

/// Counts the occupancies under each filter of the list. Removed ones are not counted.
#[utoipa::path(
    tag = "occupancies",
    params(StationFilter),
    responses((status = OK, body = OccupancyCounts))
)]
#[get("/occupancies/counts")]
async fn count_occupancies(
    state: Data<AppState>,
    member: CurrentMember,
    Query(station): Query<StationFilter>,
) -> ApiResult<ETagJson<OccupancyCounts>> {
    let today = member.time_zone.to_local_date(state.clock.now());
    let mut connection = state.pool.acquire().await?;
    let counts = list_queries::count_occupancies(
        &mut connection,
        member.department_id,
        station.station_id,
        today,
    )
    .await?;
    Ok(ETagJson(counts))
}

/// Returns an occupancy, removed or not, with its pre-plan. Its history is at
/// `GET /inspections?occupancyId=` and `GET /occupancies/{id}/incidents`.
#[utoipa::path(tag = "occupancies", responses((status = OK, body = OccupancyDetail)))]
#[get("/occupancies/{id}")]
async fn get_occupancy(
    state: Data<AppState>,
    member: CurrentMember,
    id: Path<Uuid>,
) -> ApiResult<ETagJson<OccupancyDetail>> {
    let today = member.time_zone.to_local_date(state.clock.now());
    let mut connection = state.pool.acquire().await?;
    Ok(ETagJson(get_occupancy_detail(&mut connection, member.department_id, *id, today).await?))
}

/// Changes the fields that the request has. A removed occupancy answers 409 `occupancy_removed`.
#[utoipa::path(tag = "occupancies", responses((status = OK, body = OccupancyDetail)))]
#[patch("/occupancies/{id}")]
async fn update_occupancy(
    state: Data<AppState>,
    member: CurrentMember,
    id: Path<Uuid>,
    Json(request): Json<UpdateOccupancyRequest>,
) -> ApiResult<Json<OccupancyDetail>> {
    member.require_permission(Permission::ManageOccupancies)?;
    let now = state.clock.now();
    let today = member.time_zone.to_local_date(now);

    let mut transaction = state.pool.begin().await?;
    let locked = lock_occupancy(&mut transaction, member.department_id, *id).await?;
    locked.require_not_removed()?;
    let stored = get_occupancy_detail(&mut transaction, member.department_id, *id, today).await?;

    let mut content = stored.occupancy.content.clone();
    apply_change(&mut content.name, request.name);
    apply_change(&mut content.address, request.address);
    apply_nullable_change(&mut content.lat, request.lat);
    apply_nullable_change(&mut content.lng, request.lng);
    apply_nullable_change(&mut content.station_id, request.station_id);
    validate_coordinate_pair(request.lat, request.lng)?;
    validate_coordinate_pair(content.lat, content.lng)?;
    if content == stored.occupancy.content {
        return Ok(Json(stored));
    }
    validate_station_id(&mut transaction, member.department_id, content.station_id).await?;

    queries::update_occupancy(&mut transaction, &locked, &content).await?;
    let activity = NewActivity::new(ActivityAction::OccupancyUpdated, *id, &content.name);
    record_activity(&mut transaction, member.as_actor(), activity, now).await?;
    let detail = get_occupancy_detail(&mut transaction, member.department_id, *id, today).await?;
    transaction.commit().await?;
    Ok(Json(detail))
}

/// Removes an occupancy from lists, address matching, open follow-ups and phones. Its pre-plan,
/// inspections and incident links are kept, and it can be restored. Repeating it changes nothing.
#[utoipa::path(tag = "occupancies", responses((status = NO_CONTENT)))]
#[delete("/occupancies/{id}")]
async fn remove_occupancy(
    state: Data<AppState>,
    member: CurrentMember,
    id: Path<Uuid>,
) -> ApiResult<HttpResponse> {
    member.require_permission(Permission::ManageOccupancies)?;
    let now = state.clock.now();
    let mut transaction = state.pool.begin().await?;
    let mut occupancy = lock_occupancy(&mut transaction, member.department_id, *id).await?;

    if occupancy.removed_at.is_none() {
        occupancy.removed_at = Some(now);
        queries::update_removal_state(&mut transaction, &occupancy).await?;
        let activity = occupancy.build_activity(ActivityAction::OccupancyDeleted);
        record_activity(&mut transaction, member.as_actor(), activity, now).await?;
    }

    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Reverses an occupancy's removal. Repeating it changes nothing.
#[utoipa::path(tag = "occupancies", responses((status = OK, body = OccupancyDetail)))]
#[post("/occupancies/{id}/restore")]
async fn restore_occupancy(
    state: Data<AppState>,
    member: CurrentMember,
    id: Path<Uuid>,
) -> ApiResult<Json<OccupancyDetail>> {
    member.require_permission(Permission::ManageOccupancies)?;
    let now = state.clock.now();
    let today = member.time_zone.to_local_date(now);
    let mut transaction = state.pool.begin().await?;
    let mut occupancy = lock_occupancy(&mut transaction, member.department_id, *id).await?;

    if occupancy.removed_at.is_some() {
        occupancy.removed_at = None;
        queries::update_removal_state(&mut transaction, &occupancy).await?;
        let activity = occupancy.build_activity(ActivityAction::OccupancyRestored);
        record_activity(&mut transaction, member.as_actor(), activity, now).await?;
    }

    let detail = get_occupancy_detail(&mut transaction, member.department_id, *id, today).await?;
    transaction.commit().await?;
    Ok(Json(detail))
}

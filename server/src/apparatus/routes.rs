use actix_web::web::{Data, Path};
use actix_web::{get, patch, post};
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use super::lock::lock_apparatus;
use super::models::{Apparatus, ApparatusFilter, CreateApparatusRequest, UpdateApparatusRequest};
use super::{assignments, incident_use, list_queries, maintenance, queries, removal};
use crate::activity::{ActivityAction, NewActivity, record_activity};
use crate::conflicts::require_unique;
use crate::database::is_duplicate_key;
use crate::http::{
    ApiResult, Created, ETagJson, Json, Page, PageQuery, Query, apply_change, apply_nullable_change,
};
use crate::members::{CurrentMember, Permission};
use crate::state::AppState;
use crate::stations::queries::validate_station_id;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(create_apparatus)
        .service(list_apparatus)
        .service(get_apparatus)
        .service(update_apparatus)
        .service(removal::preview_apparatus_removal)
        .service(removal::remove_apparatus)
        .service(incident_use::list_apparatus_incidents)
        .configure(assignments::routes::configure_routes)
        .configure(maintenance::routes::configure_routes);
}

/// Adds a unit. A repeated `id` returns the stored unit. A `unitNumber` that another unit has,
/// ignoring case, is the field error `duplicate`, unless that unit is removed.
#[utoipa::path(tag = "apparatus", responses((status = CREATED, body = Apparatus)))]
#[post("/apparatus")]
async fn create_apparatus(
    state: Data<AppState>,
    member: CurrentMember,
    Json(request): Json<CreateApparatusRequest>,
) -> ApiResult<Created<Apparatus>> {
    member.require_permission(Permission::ManageApparatus)?;
    let now = state.clock.now();
    let id = request.id.unwrap_or_else(Uuid::now_v7);

    let mut transaction = state.pool.begin().await?;
    validate_station_id(&mut transaction, member.department_id, request.station_id).await?;
    let result =
        queries::insert_apparatus(&mut transaction, member.department_id, id, &request).await;
    if is_duplicate_key(&result)
        && let Some(stored) =
            list_queries::find_apparatus(&mut transaction, &member, id, now).await?
    {
        return Ok(Created(stored));
    }
    require_unique(result, "unitNumber", &*request.unit_number, "apparatus")?;
    let apparatus = list_queries::get_apparatus(&mut transaction, &member, id, now).await?;
    let activity = NewActivity::new(ActivityAction::ApparatusCreated, id, &apparatus.unit_number);
    record_activity(&mut transaction, member.as_actor(), activity, now).await?;
    transaction.commit().await?;

    Ok(Created(apparatus))
}

/// Lists units by number, with "E2" before "E10". Removed units are omitted.
#[utoipa::path(
    tag = "apparatus",
    params(ApparatusFilter, PageQuery),
    responses((status = OK, body = Page<Apparatus>))
)]
#[get("/apparatus")]
async fn list_apparatus(
    state: Data<AppState>,
    member: CurrentMember,
    Query(filter): Query<ApparatusFilter>,
    Query(page): Query<PageQuery>,
) -> ApiResult<ETagJson<Page<Apparatus>>> {
    let now = state.clock.now();
    let mut connection = state.pool.acquire().await?;
    Ok(ETagJson(list_queries::list_apparatus(&mut connection, &member, &filter, &page, now).await?))
}

/// Returns a unit, also a removed one.
#[utoipa::path(tag = "apparatus", responses((status = OK, body = Apparatus)))]
#[get("/apparatus/{id}")]
async fn get_apparatus(
    state: Data<AppState>,
    member: CurrentMember,
    id: Path<Uuid>,
) -> ApiResult<ETagJson<Apparatus>> {
    let now = state.clock.now();
    let mut connection = state.pool.acquire().await?;
    Ok(ETagJson(list_queries::get_apparatus(&mut connection, &member, *id, now).await?))
}

/// Changes the fields that the request has. A removed unit answers 409 `apparatus_removed`.
#[utoipa::path(tag = "apparatus", responses((status = OK, body = Apparatus)))]
#[patch("/apparatus/{id}")]
async fn update_apparatus(
    state: Data<AppState>,
    member: CurrentMember,
    id: Path<Uuid>,
    Json(request): Json<UpdateApparatusRequest>,
) -> ApiResult<Json<Apparatus>> {
    member.require_permission(Permission::ManageApparatus)?;
    let now = state.clock.now();

    let mut transaction = state.pool.begin().await?;
    validate_station_id(&mut transaction, member.department_id, request.station_id.flatten())
        .await?;
    lock_apparatus(&mut transaction, member.department_id, *id).await?.require_not_removed()?;
    let stored = list_queries::get_apparatus(&mut transaction, &member, *id, now).await?;
    let mut apparatus = stored.clone();
    apply_change(&mut apparatus.unit_number, request.unit_number);
    apply_change(&mut apparatus.kind, request.kind);
    apply_change(&mut apparatus.status, request.status);
    apply_nullable_change(&mut apparatus.vin, request.vin);
    apply_nullable_change(&mut apparatus.station_id, request.station_id);
    if apparatus == stored {
        return Ok(Json(stored));
    }

    let result = queries::update_apparatus(&mut transaction, &apparatus).await;
    require_unique(result, "unitNumber", &apparatus.unit_number, "apparatus")?;
    let activity = NewActivity::new(ActivityAction::ApparatusUpdated, *id, &apparatus.unit_number);
    record_activity(&mut transaction, member.as_actor(), activity, now).await?;
    let apparatus = list_queries::get_apparatus(&mut transaction, &member, *id, now).await?;
    transaction.commit().await?;

    Ok(Json(apparatus))
}

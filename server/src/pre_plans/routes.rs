use actix_web::web::{Data, Path};
use actix_web::{HttpResponse, delete, get, patch, post};
use chrono::{DateTime, Utc};
use sqlx::MySqlConnection;
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use super::models::{
    CreatePrePlanRequest, DeletePrePlanQuery, PrePlan, PrePlanContent, PrePlanFilter,
    UpdatePrePlanRequest,
};
use super::queries;
use super::sync::{list_pre_plan_changes, record_pre_plan_change};
use crate::activity::{ActivityAction, record_activity};
use crate::conflicts::{require_unique, require_version};
use crate::http::{
    ApiError, ApiResult, Created, ETagJson, ErrorCode, Json, Page, PageQuery, Query,
};
use crate::media::references::{
    MediaOwner, MediaOwnerType, delete_media_references, replace_media_references,
};
use crate::members::{CurrentMember, Permission};
use crate::occupancies::lock::{LockedOccupancy, lock_referenced_occupancy};
use crate::occupancies::queries::set_has_pre_plan;
use crate::state::AppState;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(create_pre_plan)
        .service(list_pre_plans)
        // Precedes `get_pre_plan`, whose `{id}` would match "changes".
        .service(list_pre_plan_changes)
        .service(get_pre_plan)
        .service(update_pre_plan)
        .service(delete_pre_plan);
}

/// Creates an occupancy's only pre-plan. When it already has one, equal content returns the stored
/// pre-plan, so a lost response can be retried, and other content answers 409 `version_conflict`.
#[utoipa::path(tag = "pre-plans", responses((status = CREATED, body = PrePlan)))]
#[post("/pre-plans")]
async fn create_pre_plan(
    state: Data<AppState>,
    member: CurrentMember,
    Json(request): Json<CreatePrePlanRequest>,
) -> ApiResult<Created<PrePlan>> {
    member.require_permission(Permission::ManageOccupancies)?;
    let department_id = member.department_id;
    let id = request.id.unwrap_or_else(Uuid::now_v7);
    let mut transaction = state.pool.begin().await?;
    let occupancy =
        lock_referenced_occupancy(&mut transaction, department_id, request.occupancy_id).await?;
    occupancy.require_not_removed()?;

    let content = request.into_content();
    match queries::find_occupancy_pre_plan(&mut transaction, department_id, occupancy.id).await? {
        Some(stored) if stored.content == content => return Ok(Created(stored)),
        Some(stored) => {
            let detail = format!("occupancy {} already has pre-plan {}", occupancy.id, stored.id);
            return Err(ApiError::new(ErrorCode::VersionConflict, detail));
        }
        None => {}
    }

    let now = state.clock.now();
    let result =
        queries::insert_pre_plan(&mut transaction, &member, id, occupancy.id, &content, now).await;
    require_unique(result, "id", id, "pre-plan")?;
    set_has_pre_plan(&mut transaction, &occupancy, true).await?;
    let saved = complete_save(&mut transaction, &member, &occupancy, id, &content, now).await?;
    transaction.commit().await?;
    Ok(Created(saved))
}

/// Lists the pre-plans of occupancies that are not removed, ordered by `occupancyId`.
#[utoipa::path(
    tag = "pre-plans",
    params(PrePlanFilter, PageQuery),
    responses((status = OK, body = Page<PrePlan>))
)]
#[get("/pre-plans")]
async fn list_pre_plans(
    state: Data<AppState>,
    member: CurrentMember,
    Query(filter): Query<PrePlanFilter>,
    Query(page): Query<PageQuery>,
) -> ApiResult<ETagJson<Page<PrePlan>>> {
    let mut connection = state.pool.acquire().await?;
    Ok(ETagJson(
        queries::list_pre_plans(&mut connection, member.department_id, &filter, &page).await?,
    ))
}

/// Returns a pre-plan.
#[utoipa::path(tag = "pre-plans", responses((status = OK, body = PrePlan)))]
#[get("/pre-plans/{id}")]
async fn get_pre_plan(
    state: Data<AppState>,
    member: CurrentMember,
    id: Path<Uuid>,
) -> ApiResult<ETagJson<PrePlan>> {
    let mut connection = state.pool.acquire().await?;
    Ok(ETagJson(queries::get_pre_plan(&mut connection, member.department_id, *id).await?))
}

/// Changes the fields that the request has. A stale `version` answers 409 `version_conflict`,
/// unless the request changes nothing, so a lost response can be retried.
#[utoipa::path(tag = "pre-plans", responses((status = OK, body = PrePlan)))]
#[patch("/pre-plans/{id}")]
async fn update_pre_plan(
    state: Data<AppState>,
    member: CurrentMember,
    id: Path<Uuid>,
    Json(request): Json<UpdatePrePlanRequest>,
) -> ApiResult<Json<PrePlan>> {
    member.require_permission(Permission::ManageOccupancies)?;
    let mut transaction = state.pool.begin().await?;
    let (occupancy, stored) =
        queries::lock_pre_plan(&mut transaction, member.department_id, *id).await?;
    occupancy.require_not_removed()?;

    let version = request.version;
    let content = request.apply_to_content(stored.content.clone());
    if content == stored.content {
        return Ok(Json(stored));
    }
    require_version(version, stored.version)?;

    let now = state.clock.now();
    queries::update_pre_plan(&mut transaction, &member, *id, &content, now).await?;
    let saved = complete_save(&mut transaction, &member, &occupancy, *id, &content, now).await?;
    transaction.commit().await?;
    Ok(Json(saved))
}

/// Deletes a pre-plan. A stale `version` answers 409 `version_conflict`.
#[utoipa::path(tag = "pre-plans", params(DeletePrePlanQuery), responses((status = NO_CONTENT)))]
#[delete("/pre-plans/{id}")]
async fn delete_pre_plan(
    state: Data<AppState>,
    member: CurrentMember,
    id: Path<Uuid>,
    Query(query): Query<DeletePrePlanQuery>,
) -> ApiResult<HttpResponse> {
    member.require_permission(Permission::ManageOccupancies)?;
    let mut transaction = state.pool.begin().await?;
    let (occupancy, stored) =
        queries::lock_pre_plan(&mut transaction, member.department_id, *id).await?;
    require_version(query.version, stored.version)?;

    let now = state.clock.now();
    let owner = MediaOwner::new(MediaOwnerType::PrePlan, *id);
    delete_media_references(&mut transaction, member.department_id, owner, now).await?;
    queries::delete_pre_plan(&mut transaction, member.department_id, *id).await?;
    set_has_pre_plan(&mut transaction, &occupancy, false).await?;
    record_pre_plan_change(&mut transaction, &occupancy).await?;
    let activity = occupancy.build_activity(ActivityAction::PrePlanDeleted);
    record_activity(&mut transaction, member.as_actor(), activity, now).await?;
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Writes the floor plan reference, the change and the activity entry, and returns the pre-plan.
async fn complete_save(
    connection: &mut MySqlConnection,
    member: &CurrentMember,
    occupancy: &LockedOccupancy,
    id: Uuid,
    content: &PrePlanContent,
    now: DateTime<Utc>,
) -> ApiResult<PrePlan> {
    let owner = MediaOwner::new(MediaOwnerType::PrePlan, id);
    let keys = content.floor_plan_key.as_slice();
    replace_media_references(connection, member, owner, "floorPlanKey", keys, now).await?;
    record_pre_plan_change(connection, occupancy).await?;
    let activity = occupancy.build_activity(ActivityAction::PrePlanSaved);
    record_activity(connection, member.as_actor(), activity, now).await?;
    queries::get_pre_plan(connection, member.department_id, id).await
}

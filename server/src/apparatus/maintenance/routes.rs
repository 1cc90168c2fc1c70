use actix_web::web::{Data, Path};
use actix_web::{HttpResponse, delete, get, patch, post};
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use super::models::{
    CreateMaintenanceEntryRequest, MaintenanceEntry, MaintenanceLog, UpdateMaintenanceEntryRequest,
};
use super::queries::{delete_entry, get_entry, list_entries, list_yearly_totals, update_entry};
use super::recording::record_maintenance;
use crate::activity::{ActivityAction, record_activity};
use crate::apparatus::lock::lock_apparatus;
use crate::apparatus::queries::get_apparatus_key;
use crate::http::{
    ApiResult, Created, ETagJson, Json, Page, PageQuery, Query, apply_change, apply_nullable_change,
};
use crate::members::{CurrentMember, Permission};
use crate::state::AppState;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(create_maintenance_entry)
        .service(list_maintenance_entries)
        .service(update_maintenance_entry)
        .service(delete_maintenance_entry);
}

/// Adds an entry to the unit's maintenance log. A repeated `id` returns the stored entry.
#[utoipa::path(tag = "apparatus", responses((status = CREATED, body = MaintenanceEntry)))]
#[post("/apparatus/{id}/maintenance")]
async fn create_maintenance_entry(
    state: Data<AppState>,
    member: CurrentMember,
    id: Path<Uuid>,
    Json(request): Json<CreateMaintenanceEntryRequest>,
) -> ApiResult<Created<MaintenanceEntry>> {
    member.require_permission(Permission::ManageApparatus)?;
    let now = state.clock.now();
    request.date.validate_not_future("date", member.time_zone.to_local_date(now))?;

    let mut transaction = state.pool.begin().await?;
    let apparatus = lock_apparatus(&mut transaction, member.department_id, *id).await?;
    apparatus.require_not_removed()?;
    let entry_id =
        record_maintenance(&mut transaction, member.as_actor(), &apparatus, &request, now).await?;
    let entry = get_entry(&mut transaction, apparatus.key, entry_id).await?;
    transaction.commit().await?;

    Ok(Created(entry))
}

/// Lists the unit's maintenance log, newest first, with its total cost per year.
#[utoipa::path(
    tag = "apparatus",
    params(PageQuery),
    responses((status = OK, body = MaintenanceLog))
)]
#[get("/apparatus/{id}/maintenance")]
async fn list_maintenance_entries(
    state: Data<AppState>,
    member: CurrentMember,
    id: Path<Uuid>,
    Query(page): Query<PageQuery>,
) -> ApiResult<ETagJson<MaintenanceLog>> {
    let mut connection = state.pool.acquire().await?;
    let apparatus = get_apparatus_key(&mut connection, member.department_id, *id).await?;
    let Page { items, next_cursor } = list_entries(&mut connection, apparatus, &page).await?;
    let yearly_totals = list_yearly_totals(&mut connection, apparatus).await?;
    Ok(ETagJson(MaintenanceLog { items, next_cursor, yearly_totals }))
}

/// Changes the fields that the request has.
#[utoipa::path(tag = "apparatus", responses((status = OK, body = MaintenanceEntry)))]
#[patch("/apparatus/{id}/maintenance/{entryId}")]
async fn update_maintenance_entry(
    state: Data<AppState>,
    member: CurrentMember,
    path: Path<(Uuid, Uuid)>,
    Json(request): Json<UpdateMaintenanceEntryRequest>,
) -> ApiResult<Json<MaintenanceEntry>> {
    member.require_permission(Permission::ManageApparatus)?;
    let (id, entry_id) = *path;
    let now = state.clock.now();
    if let Some(date) = request.date {
        date.validate_not_future("date", member.time_zone.to_local_date(now))?;
    }

    let mut transaction = state.pool.begin().await?;
    let apparatus = lock_apparatus(&mut transaction, member.department_id, id).await?;
    apparatus.require_not_removed()?;
    let stored = get_entry(&mut transaction, apparatus.key, entry_id).await?;
    let mut entry = stored.clone();
    apply_change(&mut entry.date, request.date);
    apply_change(&mut entry.description, request.description);
    apply_nullable_change(&mut entry.cost, request.cost);
    if entry == stored {
        return Ok(Json(stored));
    }
    update_entry(&mut transaction, apparatus.key, &entry).await?;
    let activity = apparatus.build_activity(ActivityAction::MaintenanceUpdated);
    record_activity(&mut transaction, member.as_actor(), activity, now).await?;
    transaction.commit().await?;

    Ok(Json(entry))
}

/// Deletes an entry from the unit's maintenance log.
#[utoipa::path(tag = "apparatus", responses((status = NO_CONTENT)))]
#[delete("/apparatus/{id}/maintenance/{entryId}")]
async fn delete_maintenance_entry(
    state: Data<AppState>,
    member: CurrentMember,
    path: Path<(Uuid, Uuid)>,
) -> ApiResult<HttpResponse> {
    member.require_permission(Permission::ManageApparatus)?;
    let (id, entry_id) = *path;

    let mut transaction = state.pool.begin().await?;
    let apparatus = lock_apparatus(&mut transaction, member.department_id, id).await?;
    apparatus.require_not_removed()?;
    delete_entry(&mut transaction, apparatus.key, entry_id).await?;
    let activity = apparatus.build_activity(ActivityAction::MaintenanceDeleted);
    record_activity(&mut transaction, member.as_actor(), activity, state.clock.now()).await?;
    transaction.commit().await?;

    Ok(HttpResponse::NoContent().finish())
}

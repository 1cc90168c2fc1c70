use actix_web::web::{Data, Path};
use actix_web::{HttpResponse, delete, get, patch, post};
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use super::models::{CreateEquipmentItemRequest, EquipmentItem, UpdateEquipmentItemRequest};
use super::queries::{get_item, insert_item, list_items, remove_item, update_item};
use crate::activity::{ActivityAction, record_activity};
use crate::apparatus::lock::lock_apparatus;
use crate::apparatus::queries::get_apparatus_key;
use crate::database::is_duplicate_key;
use crate::http::{
    ApiResult, Created, ETagJson, Json, Page, PageQuery, Query, apply_change, apply_nullable_change,
};
use crate::members::{CurrentMember, Permission};
use crate::state::AppState;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(create_equipment_item)
        .service(list_equipment_items)
        .service(update_equipment_item)
        .service(remove_equipment_item);
}

/// Adds an item to the unit. A repeated `id` returns the stored item.
#[utoipa::path(tag = "equipment", responses((status = CREATED, body = EquipmentItem)))]
#[post("/apparatus/{id}/equipment")]
async fn create_equipment_item(
    state: Data<AppState>,
    member: CurrentMember,
    id: Path<Uuid>,
    Json(request): Json<CreateEquipmentItemRequest>,
) -> ApiResult<Created<EquipmentItem>> {
    member.require_permission(Permission::ManageApparatus)?;
    let now = state.clock.now();
    let item_id = request.id.unwrap_or_else(Uuid::now_v7);

    let mut transaction = state.pool.begin().await?;
    let apparatus = lock_apparatus(&mut transaction, member.department_id, *id).await?;
    apparatus.require_not_removed()?;
    let result = insert_item(&mut transaction, apparatus.key, item_id, &request, now).await;
    if !is_duplicate_key(&result) {
        result?;
        let activity =
            apparatus.build_activity(ActivityAction::EquipmentAdded).with_subject(&*request.name);
        record_activity(&mut transaction, member.as_actor(), activity, now).await?;
    }
    let item = get_item(&mut transaction, apparatus.key, item_id).await?;
    transaction.commit().await?;

    Ok(Created(item))
}

/// Lists the unit's items in the order that they were added, which is the order of a check.
#[utoipa::path(
    tag = "equipment",
    params(PageQuery),
    responses((status = OK, body = Page<EquipmentItem>))
)]
#[get("/apparatus/{id}/equipment")]
async fn list_equipment_items(
    state: Data<AppState>,
    member: CurrentMember,
    id: Path<Uuid>,
    Query(page): Query<PageQuery>,
) -> ApiResult<ETagJson<Page<EquipmentItem>>> {
    let mut connection = state.pool.acquire().await?;
    let apparatus = get_apparatus_key(&mut connection, member.department_id, *id).await?;
    Ok(ETagJson(list_items(&mut connection, apparatus, &page).await?))
}

/// Changes the fields that the request has. Stored checks keep the earlier name and serial.
#[utoipa::path(tag = "equipment", responses((status = OK, body = EquipmentItem)))]
#[patch("/apparatus/{id}/equipment/{itemId}")]
async fn update_equipment_item(
    state: Data<AppState>,
    member: CurrentMember,
    path: Path<(Uuid, Uuid)>,
    Json(request): Json<UpdateEquipmentItemRequest>,
) -> ApiResult<Json<EquipmentItem>> {
    member.require_permission(Permission::ManageApparatus)?;
    let (id, item_id) = *path;

    let mut transaction = state.pool.begin().await?;
    let apparatus = lock_apparatus(&mut transaction, member.department_id, id).await?;
    apparatus.require_not_removed()?;
    let stored = get_item(&mut transaction, apparatus.key, item_id).await?;
    let mut item = stored.clone();
    apply_change(&mut item.name, request.name);
    apply_nullable_change(&mut item.serial, request.serial);
    if item == stored {
        return Ok(Json(stored));
    }
    update_item(&mut transaction, apparatus.key, &item).await?;
    let activity =
        apparatus.build_activity(ActivityAction::EquipmentUpdated).with_subject(&item.name);
    record_activity(&mut transaction, member.as_actor(), activity, state.clock.now()).await?;
    transaction.commit().await?;

    Ok(Json(item))
}

/// Removes an item from the unit. Its results in checks and its defects stay.
#[utoipa::path(tag = "equipment", responses((status = NO_CONTENT)))]
#[delete("/apparatus/{id}/equipment/{itemId}")]
async fn remove_equipment_item(
    state: Data<AppState>,
    member: CurrentMember,
    path: Path<(Uuid, Uuid)>,
) -> ApiResult<HttpResponse> {
    member.require_permission(Permission::ManageApparatus)?;
    let (id, item_id) = *path;
    let now = state.clock.now();

    let mut transaction = state.pool.begin().await?;
    let apparatus = lock_apparatus(&mut transaction, member.department_id, id).await?;
    apparatus.require_not_removed()?;
    let item = get_item(&mut transaction, apparatus.key, item_id).await?;
    remove_item(&mut transaction, apparatus.key, item_id, now).await?;
    let activity =
        apparatus.build_activity(ActivityAction::EquipmentRemoved).with_subject(item.name);
    record_activity(&mut transaction, member.as_actor(), activity, now).await?;
    transaction.commit().await?;

    Ok(HttpResponse::NoContent().finish())
}

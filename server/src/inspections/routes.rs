use actix_web::web::{Data, Path};
use actix_web::{HttpResponse, delete, get, patch, post};
use chrono::{DateTime, Utc};
use sqlx::MySqlConnection;
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use super::follow_up_list::list_follow_ups;
use super::follow_ups::update_open_follow_ups;
use super::list_queries::list_inspection_keys;
use super::models::{
    CreateInspectionRequest, Inspection, InspectionFilter, UpdateInspectionRequest,
};
use super::notice::print_inspection;
use super::queries;
use super::validation::validate_inspection;
use crate::activity::{ActivityAction, NewActivity, record_activity};
use crate::conflicts::require_unique;
use crate::http::{
    ApiError, ApiResult, Created, ETagJson, ErrorCode, Json, Page, PageQuery, Query,
};
use crate::media::references::{
    MediaOwner, MediaOwnerType, delete_media_references, replace_media_references,
};
use crate::members::CurrentMember;
use crate::occupancies::lock::lock_referenced_occupancy;
use crate::state::AppState;
use crate::values::DateRangeQuery;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(create_inspection)
        .service(list_inspections)
        // Precedes `get_inspection`, whose `{id}` would match "follow-ups".
        .service(list_follow_ups)
        .service(get_inspection)
        .service(update_inspection)
        .service(delete_inspection)
        .service(print_inspection);
}

/// Records an inspection. A repeated `id` returns the stored one. A removed occupancy is accepted,
/// so that an inspection queued before the removal is not lost.
#[utoipa::path(tag = "inspections", responses((status = CREATED, body = Inspection)))]
#[post("/inspections")]
async fn create_inspection(
    state: Data<AppState>,
    member: CurrentMember,
    Json(request): Json<CreateInspectionRequest>,
) -> ApiResult<Created<Inspection>> {
    let now = state.clock.now();
    request.date.validate_not_future("date", member.time_zone.to_local_date(now))?;
    let id = request.id.unwrap_or_else(Uuid::now_v7);
    let links = request.to_links();
    let content = request.into_content(member.id);

    let mut transaction = state.pool.begin().await?;
    let occupancy =
        lock_referenced_occupancy(&mut transaction, member.department_id, links.occupancy_id)
            .await?;
    let is_repeat =
        queries::find_inspection_date(&mut transaction, &occupancy, id).await?.is_some();
    if !is_repeat {
        validate_inspection(&mut transaction, &occupancy, &links, &content).await?;
        let result =
            queries::insert_inspection(&mut transaction, &member, id, &links, &content, now).await;
        require_unique(result, "id", id, "inspection")?;
        replace_photos(&mut transaction, &member, id, &content.photo_keys, now).await?;
        update_open_follow_ups(&mut transaction, &occupancy).await?;
        let activity = NewActivity::new(ActivityAction::InspectionRecorded, id, &occupancy.name);
        record_activity(&mut transaction, member.as_actor(), activity, now).await?;
    }

    let inspection = queries::get_inspection(&mut transaction, &member, id, now).await?;
    transaction.commit().await?;
    Ok(Created(inspection))
}

/// Lists inspections, newest first.
#[utoipa::path(
    tag = "inspections",
    params(InspectionFilter, DateRangeQuery, PageQuery),
    responses((status = OK, body = Page<Inspection>))
)]
#[get("/inspections")]
async fn list_inspections(
    state: Data<AppState>,
    member: CurrentMember,
    Query(filter): Query<InspectionFilter>,
    Query(dates): Query<DateRangeQuery>,
    Query(page): Query<PageQuery>,
) -> ApiResult<ETagJson<Page<Inspection>>> {
    let now = state.clock.now();
    let mut connection = state.pool.acquire().await?;
    Ok(ETagJson(load_inspection_page(&mut connection, &member, &dates, &filter, &page, now).await?))
}

pub async fn load_inspection_page(
    connection: &mut MySqlConnection,
    member: &CurrentMember,
    dates: &DateRangeQuery,
    filter: &InspectionFilter,
    page: &PageQuery,
    now: DateTime<Utc>,
) -> ApiResult<Page<Inspection>> {
    let keys = list_inspection_keys(connection, member.department_id, dates, filter, page).await?;
    let ids: Vec<Uuid> = keys.items.iter().map(|key| key.id).collect();
    let items = queries::list_inspections_by_id(connection, member, &ids, now).await?;
    Ok(Page { items, next_cursor: keys.next_cursor })
}

/// Returns an inspection.
#[utoipa::path(tag = "inspections", responses((status = OK, body = Inspection)))]
#[get("/inspections/{id}")]
async fn get_inspection(
    state: Data<AppState>,
    member: CurrentMember,
    id: Path<Uuid>,
) -> ApiResult<ETagJson<Inspection>> {
    let mut connection = state.pool.acquire().await?;
    Ok(ETagJson(queries::get_inspection(&mut connection, &member, *id, state.clock.now()).await?))
}

/// Changes the fields that the request has, under the rules of a new inspection. It requires
/// `canEdit`. Repeating it changes nothing.
#[utoipa::path(tag = "inspections", responses((status = OK, body = Inspection)))]
#[patch("/inspections/{id}")]
async fn update_inspection(
    state: Data<AppState>,
    member: CurrentMember,
    id: Path<Uuid>,
    Json(request): Json<UpdateInspectionRequest>,
) -> ApiResult<Json<Inspection>> {
    let now = state.clock.now();
    let mut transaction = state.pool.begin().await?;
    let (occupancy, stored) = queries::lock_inspection(&mut transaction, &member, *id, now).await?;
    stored.require_editor()?;
    if let Some(date) = request.date {
        date.validate_not_future("date", member.time_zone.to_local_date(now))?;
    }

    let content = request.apply_to_content(stored.content.clone());
    if content == stored.content {
        return Ok(Json(stored));
    }
    validate_inspection(&mut transaction, &occupancy, &stored.links, &content).await?;

    queries::update_inspection(&mut transaction, member.department_id, *id, &content).await?;
    replace_photos(&mut transaction, &member, *id, &content.photo_keys, now).await?;
    update_open_follow_ups(&mut transaction, &occupancy).await?;
    let activity = NewActivity::new(ActivityAction::InspectionUpdated, *id, &occupancy.name);
    record_activity(&mut transaction, member.as_actor(), activity, now).await?;
    let inspection = queries::get_inspection(&mut transaction, &member, *id, now).await?;
    transaction.commit().await?;
    Ok(Json(inspection))
}

/// Deletes an inspection, which reopens the follow-up that it closed. It requires `canEdit`. An
/// inspection with a `nextInspectionId` answers 409 `record_in_use`.
#[utoipa::path(tag = "inspections", responses((status = NO_CONTENT)))]
#[delete("/inspections/{id}")]
async fn delete_inspection(
    state: Data<AppState>,
    member: CurrentMember,
    id: Path<Uuid>,
) -> ApiResult<HttpResponse> {
    let now = state.clock.now();
    let mut transaction = state.pool.begin().await?;
    let (occupancy, stored) = queries::lock_inspection(&mut transaction, &member, *id, now).await?;
    stored.require_editor()?;
    if let Some(next_id) = stored.links.next_inspection_id {
        let detail = format!("inspection {id} is followed up by inspection {next_id}");
        return Err(ApiError::new(ErrorCode::RecordInUse, detail));
    }

    let owner = MediaOwner::new(MediaOwnerType::Inspection, *id);
    delete_media_references(&mut transaction, member.department_id, owner, now).await?;
    queries::delete_inspection(&mut transaction, member.department_id, *id).await?;
    update_open_follow_ups(&mut transaction, &occupancy).await?;
    let activity = NewActivity::new(ActivityAction::InspectionDeleted, *id, &occupancy.name);
    record_activity(&mut transaction, member.as_actor(), activity, now).await?;
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}

async fn replace_photos(
    connection: &mut MySqlConnection,
    member: &CurrentMember,
    id: Uuid,
    keys: &[Uuid],
    now: DateTime<Utc>,
) -> ApiResult<()> {
    let owner = MediaOwner::new(MediaOwnerType::Inspection, id);
    replace_media_references(connection, member, owner, "photoKeys", keys, now).await
}

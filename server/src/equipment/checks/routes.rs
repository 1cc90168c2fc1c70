use actix_web::web::{Data, Path};
use actix_web::{get, post};
use chrono::TimeDelta;
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use super::models::{CreateEquipmentCheckRequest, EquipmentCheck, EquipmentCheckDetail};
use super::queries::{get_check_detail, list_checks};
use super::recording::{NewCheck, insert_check, insert_check_items, update_last_checked_at};
use crate::activity::{ActivityAction, record_activity};
use crate::apparatus::lock::lock_apparatus;
use crate::apparatus::queries::get_apparatus_key;
use crate::database::is_duplicate_key;
use crate::equipment::defects::recording::record_defects;
use crate::http::{ApiResult, Created, ETagJson, Json, Page, PageQuery, Query};
use crate::members::CurrentMember;
use crate::state::AppState;

/// A greater `ageMs` is clamped to this value, so that it cannot cause a queued check to be lost.
const MAX_CHECK_AGE: TimeDelta = TimeDelta::days(365);

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(create_equipment_check)
        .service(list_equipment_checks)
        .service(get_equipment_check);
}

/// Records a check by the requesting member. It sets `lastCheckedAt`, and opens a defect for each
/// missing or defective item unless an open defect already says the same. A repeated `id` returns
/// the stored check. A queued check is stored whole even if its items were removed meanwhile, or
/// its unit got `removedAt`.
#[utoipa::path(tag = "equipment", responses((status = CREATED, body = EquipmentCheckDetail)))]
#[post("/apparatus/{id}/checks")]
async fn create_equipment_check(
    state: Data<AppState>,
    member: CurrentMember,
    id: Path<Uuid>,
    Json(request): Json<CreateEquipmentCheckRequest>,
) -> ApiResult<Created<EquipmentCheckDetail>> {
    let now = state.clock.now();
    let mut transaction = state.pool.begin().await?;
    let apparatus = lock_apparatus(&mut transaction, member.department_id, *id).await?;
    let check = NewCheck {
        apparatus: apparatus.key,
        id: request.id.unwrap_or_else(Uuid::now_v7),
        checked_by: member.id,
        checked_at: request.age_ms.unwrap_or_default().to_instant(now - MAX_CHECK_AGE, now),
        request,
    };

    let result = insert_check(&mut transaction, &check).await;
    if is_duplicate_key(&result) {
        return Ok(Created(get_check_detail(&mut transaction, apparatus.key, check.id).await?));
    }
    result?;
    insert_check_items(&mut transaction, &check).await?;
    update_last_checked_at(&mut transaction, &check).await?;
    let detail = get_check_detail(&mut transaction, apparatus.key, check.id).await?;
    record_defects(&mut transaction, apparatus.key, &detail).await?;
    let activity = apparatus.build_activity(ActivityAction::EquipmentChecked);
    record_activity(&mut transaction, member.as_actor(), activity, now).await?;
    transaction.commit().await?;

    Ok(Created(detail))
}

/// Lists the unit's checks, newest first.
#[utoipa::path(
    tag = "equipment",
    params(PageQuery),
    responses((status = OK, body = Page<EquipmentCheck>))
)]
#[get("/apparatus/{id}/checks")]
async fn list_equipment_checks(
    state: Data<AppState>,
    member: CurrentMember,
    id: Path<Uuid>,
    Query(page): Query<PageQuery>,
) -> ApiResult<ETagJson<Page<EquipmentCheck>>> {
    let mut connection = state.pool.acquire().await?;
    let apparatus = get_apparatus_key(&mut connection, member.department_id, *id).await?;
    Ok(ETagJson(list_checks(&mut connection, apparatus, &page).await?))
}

/// Returns a check with the result of each item.
#[utoipa::path(tag = "equipment", responses((status = OK, body = EquipmentCheckDetail)))]
#[get("/apparatus/{id}/checks/{checkId}")]
async fn get_equipment_check(
    state: Data<AppState>,
    member: CurrentMember,
    path: Path<(Uuid, Uuid)>,
) -> ApiResult<ETagJson<EquipmentCheckDetail>> {
    let (id, check_id) = *path;
    let mut connection = state.pool.acquire().await?;
    let apparatus = get_apparatus_key(&mut connection, member.department_id, id).await?;
    Ok(ETagJson(get_check_detail(&mut connection, apparatus, check_id).await?))
}

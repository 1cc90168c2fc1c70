use actix_web::web::{Data, Path};
use actix_web::{get, post};
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use super::models::{DefectFilter, EquipmentDefect, ResolveDefectRequest};
use super::queries::{get_defect, list_defects, set_resolution};
use crate::activity::{ActivityAction, record_activity};
use crate::apparatus::lock::lock_apparatus;
use crate::apparatus::maintenance::recording::record_maintenance;
use crate::apparatus::queries::get_apparatus_key;
use crate::http::{ApiResult, ETagJson, Json, Page, PageQuery, Query};
use crate::members::{CurrentMember, Permission};
use crate::state::AppState;

pub fn configure_routes(config: &mut ServiceConfig) {
    config.service(list_equipment_defects).service(resolve_equipment_defect);
}

/// Lists the unit's open defects, most recently reported first. A later `ok` result does not
/// resolve a defect.
#[utoipa::path(
    tag = "equipment",
    params(DefectFilter, PageQuery),
    responses((status = OK, body = Page<EquipmentDefect>))
)]
#[get("/apparatus/{id}/defects")]
async fn list_equipment_defects(
    state: Data<AppState>,
    member: CurrentMember,
    id: Path<Uuid>,
    Query(filter): Query<DefectFilter>,
    Query(page): Query<PageQuery>,
) -> ApiResult<ETagJson<Page<EquipmentDefect>>> {
    let mut connection = state.pool.acquire().await?;
    let apparatus = get_apparatus_key(&mut connection, member.department_id, *id).await?;
    Ok(ETagJson(list_defects(&mut connection, apparatus, &filter, &page).await?))
}

/// Resolves a defect, optionally with a maintenance entry. On a resolved defect it succeeds and
/// keeps the first resolution; it then stores only a maintenance entry that has a new `id`.
#[utoipa::path(tag = "equipment", responses((status = OK, body = EquipmentDefect)))]
#[post("/apparatus/{id}/defects/{defectId}/resolve")]
async fn resolve_equipment_defect(
    state: Data<AppState>,
    member: CurrentMember,
    path: Path<(Uuid, Uuid)>,
    Json(request): Json<ResolveDefectRequest>,
) -> ApiResult<Json<EquipmentDefect>> {
    member.require_permission(Permission::ManageApparatus)?;
    let (id, defect_id) = *path;
    let now = state.clock.now();
    if let Some(entry) = &request.maintenance {
        entry.date.validate_not_future("maintenance.date", member.time_zone.to_local_date(now))?;
    }

    let mut transaction = state.pool.begin().await?;
    let apparatus = lock_apparatus(&mut transaction, member.department_id, id).await?;
    apparatus.require_not_removed()?;
    let defect = get_defect(&mut transaction, apparatus.key, defect_id).await?;
    let was_open = defect.resolved_at.is_none();
    if was_open {
        set_resolution(&mut transaction, apparatus.key, defect_id, member.id, now).await?;
        let activity =
            apparatus.build_activity(ActivityAction::DefectResolved).with_subject(defect.item_name);
        record_activity(&mut transaction, member.as_actor(), activity, now).await?;
    }
    // Only an id distinguishes a second admin's entry from a repeated request.
    if let Some(entry) = request.maintenance.filter(|entry| was_open || entry.id.is_some()) {
        record_maintenance(&mut transaction, member.as_actor(), &apparatus, &entry, now).await?;
    }

    let defect = get_defect(&mut transaction, apparatus.key, defect_id).await?;
    transaction.commit().await?;
    Ok(Json(defect))
}

use actix_web::web::{Data, Path};
use actix_web::{get, patch, post};
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use super::changes::{lock_member, save_member_changes};
use super::deactivation::clear_from_active_incidents;
use super::models::{
    CreateMemberRequest, Member, MemberFilter, MemberResponse, Role, UpdateMemberRequest,
};
use super::responses::list_responses;
use super::{CurrentMember, Permission, queries};
use crate::activity::{ActivityAction, record_activity};
use crate::departments::queries::lock_department;
use crate::http::{
    ApiResult, Created, ETagJson, Json, Page, PageQuery, Query, apply_change, apply_nullable_change,
};
use crate::state::AppState;
use crate::stations::queries::validate_station_id;
use crate::training::access::require_record_access;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(create_member)
        .service(list_members)
        .service(get_member)
        .service(update_member)
        .service(list_member_responses);
}

/// Adds a member who has no account. `POST /invites` with `memberId` can link one later. A repeated
/// `id` returns the stored member.
#[utoipa::path(tag = "members", responses((status = CREATED, body = Member)))]
#[post("/members")]
async fn create_member(
    state: Data<AppState>,
    member: CurrentMember,
    Json(request): Json<CreateMemberRequest>,
) -> ApiResult<Created<Member>> {
    member.require_permission(Permission::ManageMembers)?;
    let (department_id, now) = (member.department_id, state.clock.now());
    let id = request.id.unwrap_or_else(Uuid::now_v7);
    let role = request.role.unwrap_or(Role::Responder);
    let new_member = Member {
        id,
        rank: request.rank.unwrap_or_default().into(),
        email: request.email.map(Into::into),
        phone: request.phone.map(Into::into),
        station_id: request.station_id,
        ..Member::new(department_id, None, request.name.into(), role, now)
    };

    let mut transaction = state.pool.begin().await?;
    lock_department(&mut transaction, department_id).await?;
    if queries::find_member(&mut transaction, department_id, id).await?.is_none() {
        validate_station_id(&mut transaction, department_id, new_member.station_id).await?;
        queries::insert_member(&mut transaction, &new_member).await?;
        let activity = new_member.build_activity(ActivityAction::MemberAdded);
        record_activity(&mut transaction, member.as_actor(), activity, now).await?;
    }
    let stored = queries::get_member(&mut transaction, department_id, id).await?;
    transaction.commit().await?;

    Ok(Created(stored))
}

/// Lists the department's members by name. Without `active`, deactivated members are included.
#[utoipa::path(
    tag = "members",
    params(MemberFilter, PageQuery),
    responses((status = OK, body = Page<Member>))
)]
#[get("/members")]
async fn list_members(
    state: Data<AppState>,
    member: CurrentMember,
    Query(filter): Query<MemberFilter>,
    Query(page): Query<PageQuery>,
) -> ApiResult<ETagJson<Page<Member>>> {
    let mut connection = state.pool.acquire().await?;
    let members =
        queries::list_members(&mut connection, member.department_id, &filter, &page).await?;
    Ok(ETagJson(members))
}

/// Returns a member, active or not. `GET /activity?memberId=` lists what the member did.
#[utoipa::path(tag = "members", responses((status = OK, body = Member)))]
#[get("/members/{id}")]
async fn get_member(
    state: Data<AppState>,
    member: CurrentMember,
    id: Path<Uuid>,
) -> ApiResult<ETagJson<Member>> {
    let mut connection = state.pool.acquire().await?;
    Ok(ETagJson(queries::get_member(&mut connection, member.department_id, *id).await?))
}

/// Changes the fields that the request has. Demoting or deactivating the last active admin who has
/// an account answers 409 `last_admin`.
///
/// `active: false` applies at once: the member's requests to this department answer 403
/// `member_deactivated`, the member is force-cleared from incidents in progress, and a pending
/// invite for the record is revoked.
#[utoipa::path(tag = "members", responses((status = OK, body = Member)))]
#[patch("/members/{id}")]
async fn update_member(
    state: Data<AppState>,
    member: CurrentMember,
    id: Path<Uuid>,
    Json(request): Json<UpdateMemberRequest>,
) -> ApiResult<Json<Member>> {
    member.require_permission(Permission::ManageMembers)?;
    let mut transaction = state.pool.begin().await?;
    let stored = lock_member(&mut transaction, member.department_id, *id).await?;
    let now = state.clock.now();

    let mut edited = stored.clone();
    apply_change(&mut edited.name, request.name);
    apply_change(&mut edited.rank, request.rank.map(Option::unwrap_or_default));
    apply_change(&mut edited.role, request.role);
    apply_change(&mut edited.active, request.active);
    apply_nullable_change(&mut edited.phone, request.phone);
    apply_nullable_change(&mut edited.station_id, request.station_id);
    if stored.user_id.is_none() {
        apply_nullable_change(&mut edited.email, request.email);
    }
    validate_station_id(&mut transaction, member.department_id, edited.station_id).await?;

    save_member_changes(&mut transaction, member.as_actor(), &stored, &edited, now).await?;
    let saved = queries::get_member(&mut transaction, member.department_id, *id).await?;
    transaction.commit().await?;

    if !saved.active {
        clear_from_active_incidents(&state, member.as_actor(), saved.id).await?;
    }
    Ok(Json(saved))
}

/// Lists the incidents that the member responded to, once each, latest response first. It omits
/// voided incidents, and those where the member's only state is `cleared`. Another member's responses
/// need the `manage_training` permission.
#[utoipa::path(
    tag = "members",
    params(PageQuery),
    responses((status = OK, body = Page<MemberResponse>))
)]
#[get("/members/{id}/responses")]
async fn list_member_responses(
    state: Data<AppState>,
    member: CurrentMember,
    id: Path<Uuid>,
    Query(page): Query<PageQuery>,
) -> ApiResult<ETagJson<Page<MemberResponse>>> {
    let mut connection = state.pool.acquire().await?;
    let subject = queries::get_member(&mut connection, member.department_id, *id).await?;
    require_record_access(&member, subject.id)?;
    Ok(ETagJson(list_responses(&mut connection, &member, subject.id, &page).await?))
}

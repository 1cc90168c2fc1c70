use actix_web::web::{Data, Path};
use actix_web::{HttpResponse, delete, get, post};
use sqlx::MySqlConnection;
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use super::creation::{INVITE_LIFETIME, Invitee, issue_invite};
use super::mail::build_invite_mail;
use super::models::{CreateInviteRequest, Invite};
use super::{queries, redemption};
use crate::activity::{ActivityAction, record_activity};
use crate::departments::queries::lock_department;
use crate::http::{
    ApiError, ApiResult, Created, ETagJson, ErrorCode, Json, Page, PageQuery, Query,
};
use crate::members::models::Member;
use crate::members::queries::{get_member, validate_member_ids};
use crate::members::{CurrentMember, Permission};
use crate::rate_limits::{RateLimit, Subject, count_attempt};
use crate::state::AppState;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(create_invite)
        .service(list_invites)
        .service(redemption::redeem_invite)
        .service(resend_invite)
        .service(revoke_invite);
}

/// Creates an invite code, which works once and for 7 days, and mails it to `email`. A repeated
/// `id` returns the stored invite and mails nothing.
///
/// A `memberId` that has an account answers 409 `already_member`. Past 2,000 invites and resends
/// in a day, it answers 429 `rate_limited`.
#[utoipa::path(tag = "invites", responses((status = CREATED, body = Invite)))]
#[post("/invites")]
async fn create_invite(
    state: Data<AppState>,
    member: CurrentMember,
    Json(request): Json<CreateInviteRequest>,
) -> ApiResult<Created<Invite>> {
    member.require_permission(Permission::ManageMembers)?;
    let id = request.id.unwrap_or_else(Uuid::now_v7);
    let now = state.clock.now();

    let mut transaction = state.pool.begin().await?;
    let department = lock_department(&mut transaction, member.department_id).await?;
    if let Some(stored) = queries::find_invite(&mut transaction, department.id, id).await? {
        return Ok(Created(stored));
    }
    let mut member_name = None;
    if let Some(member_id) = request.member_id {
        let invitee = get_unlinked_member(&mut transaction, department.id, member_id).await?;
        member_name = Some(invitee.name);
    }
    let CreateInviteRequest { email, role, member_id, .. } = request;
    let invitee = Invitee { email: email.into(), role, member_id, member_name };
    let invite = issue_invite(&mut transaction, member.as_actor(), id, invitee, now).await?;
    transaction.commit().await?;

    let mail = build_invite_mail(&state, &invite, &department.name, &member.time_zone);
    state.mailer.send_mail_in_background(mail);
    Ok(Created(invite))
}

/// Lists the invites that are neither used nor revoked, newest first. Expired ones are included,
/// because a resend renews them.
#[utoipa::path(tag = "invites", params(PageQuery), responses((status = OK, body = Page<Invite>)))]
#[get("/invites")]
async fn list_invites(
    state: Data<AppState>,
    member: CurrentMember,
    Query(page): Query<PageQuery>,
) -> ApiResult<ETagJson<Page<Invite>>> {
    member.require_permission(Permission::ManageMembers)?;
    let mut connection = state.pool.acquire().await?;
    Ok(ETagJson(queries::list_pending_invites(&mut connection, member.department_id, &page).await?))
}

/// Mails the same code again and makes it valid for 7 days from now. A used invite answers 409
/// `invite_already_used`.
#[utoipa::path(tag = "invites", responses((status = OK, body = Invite)))]
#[post("/invites/{id}/resend")]
async fn resend_invite(
    state: Data<AppState>,
    member: CurrentMember,
    id: Path<Uuid>,
) -> ApiResult<Json<Invite>> {
    member.require_permission(Permission::ManageMembers)?;
    let now = state.clock.now();

    let mut transaction = state.pool.begin().await?;
    let department = lock_department(&mut transaction, member.department_id).await?;
    let mut invite = queries::get_pending_invite(&mut transaction, department.id, *id).await?;
    let subject = Subject::Department(department.id);
    count_attempt(&mut transaction, RateLimit::Invites, subject, now).await?;
    invite.expires_at = now + INVITE_LIFETIME;
    queries::update_invite(&mut transaction, &invite).await?;
    let activity = invite.build_activity(ActivityAction::InviteResent);
    record_activity(&mut transaction, member.as_actor(), activity, now).await?;
    transaction.commit().await?;

    let mail = build_invite_mail(&state, &invite, &department.name, &member.time_zone);
    state.mailer.send_mail_in_background(mail);
    Ok(Json(invite))
}

/// Revokes an invite, so that its code is unknown. A used invite answers 409 `invite_already_used`.
#[utoipa::path(tag = "invites", responses((status = NO_CONTENT)))]
#[delete("/invites/{id}")]
async fn revoke_invite(
    state: Data<AppState>,
    member: CurrentMember,
    id: Path<Uuid>,
) -> ApiResult<HttpResponse> {
    member.require_permission(Permission::ManageMembers)?;
    let now = state.clock.now();

    let mut transaction = state.pool.begin().await?;
    lock_department(&mut transaction, member.department_id).await?;
    let invite = queries::get_pending_invite(&mut transaction, member.department_id, *id).await?;
    queries::revoke_invite(&mut transaction, &invite, now).await?;
    let activity = invite.build_activity(ActivityAction::InviteRevoked);
    record_activity(&mut transaction, member.as_actor(), activity, now).await?;
    transaction.commit().await?;

    Ok(HttpResponse::NoContent().finish())
}

/// Returns the member that `memberId` names, who must have no account.
async fn get_unlinked_member(
    connection: &mut MySqlConnection,
    department_id: Uuid,
    id: Uuid,
) -> ApiResult<Member> {
    validate_member_ids(connection, department_id, "memberId", &[id].into()).await?;
    let member = get_member(connection, department_id, id).await?;
    if member.user_id.is_some() {
        let detail = format!("memberId ({id}) already has an account");
        return Err(ApiError::new(ErrorCode::AlreadyMember, detail));
    }
    Ok(member)
}

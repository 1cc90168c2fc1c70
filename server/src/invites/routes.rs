use actix_web::post;
use actix_web::web::Data;
use chrono::{DateTime, TimeDelta, Utc};
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use super::code::{generate_code, normalize_code};
use super::models::{CreateInviteRequest, Invite, RedeemInviteRequest};
use super::queries;
use crate::activity::{ActivityAction, Actor, NewActivity, record_activity};
use crate::auth::CurrentUser;
use crate::database::is_duplicate_key;
use crate::http::{ApiError, ApiResult, Created, ErrorCode, Json};
use crate::members::models::Member;
use crate::members::queries::{get_member, insert_member};
use crate::members::{CurrentMember, Permission};
use crate::state::AppState;

const INVITE_LIFETIME: TimeDelta = TimeDelta::days(7);

pub fn configure_routes(config: &mut ServiceConfig) {
    config.service(create_invite).service(redeem_invite);
}

/// Creates an invite code, which works once and for 7 days.
#[utoipa::path(tag = "invites", responses((status = CREATED, body = Invite)))]
#[post("/invites")]
async fn create_invite(
    state: Data<AppState>,
    member: CurrentMember,
    Json(request): Json<CreateInviteRequest>,
) -> ApiResult<Created<Invite>> {
    member.require_permission(Permission::ManageMembers)?;
    let now = state.clock.now();
    let invite = Invite {
        id: Uuid::now_v7(),
        department_id: member.department_id,
        email: request.email.into(),
        role: request.role,
        code: generate_code(),
        expires_at: now + INVITE_LIFETIME,
        used_at: None,
    };

    let mut transaction = state.pool.begin().await?;
    queries::insert_invite(&mut transaction, &invite, now).await?;
    let activity = NewActivity::new(ActivityAction::InviteCreated, invite.id, &invite.email);
    record_activity(&mut transaction, member.as_actor(), activity, now).await?;
    transaction.commit().await?;

    Ok(Created(invite))
}

/// Makes the current user a member of the invite's department, whatever the user's email.
#[utoipa::path(
    tag = "invites",
    security(("accessToken" = [])),
    responses((status = OK, body = Member))
)]
#[post("/invites/redeem")]
async fn redeem_invite(
    state: Data<AppState>,
    current: CurrentUser,
    Json(request): Json<RedeemInviteRequest>,
) -> ApiResult<Json<Member>> {
    let now = state.clock.now();
    let mut transaction = state.pool.begin().await?;
    let invite = queries::lock_invite_by_code(&mut transaction, &normalize_code(&request.code))
        .await?
        .ok_or_else(|| ApiError::new(ErrorCode::InviteNotFound, "code matches no invite"))?;
    require_redeemable(&invite, now)?;
    let department_id = invite.department_id;

    let result =
        insert_member(&mut transaction, department_id, &current.user, invite.role, now).await;
    if is_duplicate_key(&result) {
        let detail = format!("the user is already a member of department {department_id}");
        return Err(ApiError::new(ErrorCode::AlreadyMember, detail));
    }
    let member = get_member(&mut transaction, department_id, result?).await?;
    queries::mark_invite_used(&mut transaction, &invite, now).await?;
    let actor = Actor { department_id, member_id: member.id };
    let activity = NewActivity::new(ActivityAction::MemberJoined, member.id, &member.name);
    record_activity(&mut transaction, actor, activity, now).await?;
    transaction.commit().await?;

    Ok(Json(member))
}

fn require_redeemable(invite: &Invite, now: DateTime<Utc>) -> ApiResult<()> {
    if let Some(used_at) = invite.used_at {
        return Err(ApiError::new(
            ErrorCode::InviteAlreadyUsed,
            format!("code was redeemed at {used_at:?}"),
        ));
    }
    if now >= invite.expires_at {
        return Err(ApiError::new(
            ErrorCode::InviteExpired,
            format!("code expired at {:?}", invite.expires_at),
        ));
    }
    Ok(())
}

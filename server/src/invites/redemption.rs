use actix_web::post;
use actix_web::web::Data;
use chrono::{DateTime, Utc};
use sqlx::MySqlConnection;

use super::code::normalize_code;
use super::models::{Invite, RedeemInviteRequest};
use super::queries;
use crate::activity::{ActivityAction, record_activity};
use crate::auth::CurrentUser;
use crate::auth::models::User;
use crate::database::is_duplicate_key;
use crate::departments::queries::lock_department;
use crate::http::{ApiError, ApiResult, ErrorCode, Json};
use crate::members::models::Member;
use crate::members::queries::{get_member, insert_member, update_member};
use crate::rate_limits::{ClientIp, RateLimit, Subject, limit_failures};
use crate::state::AppState;

/// Makes the current user a member of the invite's department, whatever the user's email.
///
/// The errors, in order of precedence: 429 `rate_limited` after 10 unknown codes in 15 minutes, 404
/// `invite_not_found` (also for a revoked code), and 409 `invite_already_used`, `invite_expired`
/// and `already_member` (also for a deactivated member, whom only an admin can reactivate).
#[utoipa::path(
    tag = "invites",
    security(("accessToken" = [])),
    responses((status = OK, body = Member))
)]
#[post("/invites/redeem")]
pub async fn redeem_invite(
    state: Data<AppState>,
    current: CurrentUser,
    client_ip: ClientIp,
    Json(request): Json<RedeemInviteRequest>,
) -> ApiResult<Json<Member>> {
    let build_error = || ApiError::new(ErrorCode::InviteNotFound, "code matches no invite");
    let code = normalize_code(&request.code);
    let subjects = [Subject::User(current.user.id), Subject::Ip(client_ip)];
    let attempt = queries::find_invite_key(&state.pool, &code);
    let key = limit_failures(&state, RateLimit::UnknownInviteCodes, &subjects, attempt)
        .await?
        .ok_or_else(build_error)?;
    let now = state.clock.now();

    let mut transaction = state.pool.begin().await?;
    let user = current.lock_user(&mut transaction, now).await?;
    lock_department(&mut transaction, key.department_id).await?;
    let invite = queries::find_invite(&mut transaction, key.department_id, key.id)
        .await?
        .ok_or_else(build_error)?;
    invite.require_unused()?;
    invite.require_unexpired(now)?;

    let member = admit_user(&mut transaction, &invite, user, now).await?;
    let used_invite = Invite { member_id: Some(member.id), used_at: Some(now), ..invite };
    queries::update_invite(&mut transaction, &used_invite).await?;
    let activity = member.build_activity(ActivityAction::MemberJoined);
    record_activity(&mut transaction, member.as_actor(), activity, now).await?;
    transaction.commit().await?;

    Ok(Json(member))
}

/// Links `user` to the member that `invite` names, or to a new one.
async fn admit_user(
    connection: &mut MySqlConnection,
    invite: &Invite,
    user: User,
    now: DateTime<Utc>,
) -> ApiResult<Member> {
    let (department_id, user_id, role) = (invite.department_id, Some(user.id), invite.role);
    let (member_id, result) = match invite.member_id {
        Some(id) => {
            let stored = get_member(connection, department_id, id).await?;
            let member = Member { user_id, role, active: true, ..stored };
            (member.id, update_member(connection, &member).await)
        }
        None => {
            let member = Member::new(department_id, user_id, user.name, role, now);
            (member.id, insert_member(connection, &member).await)
        }
    };
    if is_duplicate_key(&result) {
        let detail = format!("the user is already a member of department {department_id}");
        return Err(ApiError::new(ErrorCode::AlreadyMember, detail));
    }
    result?;
    get_member(connection, department_id, member_id).await
}

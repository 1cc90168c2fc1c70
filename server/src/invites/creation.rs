use chrono::{DateTime, TimeDelta, Utc};
use sqlx::MySqlConnection;
use uuid::Uuid;

use super::code::generate_code;
use super::member_invites::revoke_member_invites;
use super::models::Invite;
use super::queries::insert_invite;
use crate::activity::{ActivityAction, Actor, record_activity};
use crate::conflicts::require_unique;
use crate::http::ApiResult;
use crate::members::models::Role;
use crate::rate_limits::{RateLimit, Subject, count_attempt};

pub const INVITE_LIFETIME: TimeDelta = TimeDelta::days(7);

pub struct Invitee {
    pub email: String,
    pub role: Role,
    pub member_id: Option<Uuid>,
    pub member_name: Option<String>,
}

/// Stores an invite, which replaces any pending one for the same member. `connection` must hold the
/// department's lock. A `rate_limited` error leaves the invites unchanged.
pub async fn issue_invite(
    connection: &mut MySqlConnection,
    inviter: Actor,
    id: Uuid,
    invitee: Invitee,
    now: DateTime<Utc>,
) -> ApiResult<Invite> {
    let department_id = inviter.department_id;
    count_attempt(connection, RateLimit::Invites, Subject::Department(department_id), now).await?;
    if let Some(member_id) = invitee.member_id {
        revoke_member_invites(connection, department_id, member_id, now).await?;
    }

    let invite = Invite {
        id,
        department_id,
        email: invitee.email,
        role: invitee.role,
        code: generate_code(),
        member_id: invitee.member_id,
        member_name: invitee.member_name,
        created_at: now,
        expires_at: now + INVITE_LIFETIME,
        used_at: None,
    };
    let result = insert_invite(connection, &invite).await;
    require_unique(result, "id", id, "invite")?;
    let activity = invite.build_activity(ActivityAction::InviteCreated);
    record_activity(connection, inviter, activity, now).await?;
    Ok(invite)
}

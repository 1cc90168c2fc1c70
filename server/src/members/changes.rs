//! The rules that every edit of a member follows.

use chrono::{DateTime, Utc};
use sqlx::MySqlConnection;
use uuid::Uuid;

use super::models::{Member, Role};
use super::queries;
use crate::activity::{ActivityAction, Actor, NewActivity, record_activity};
use crate::departments::queries::lock_department;
use crate::http::{ApiError, ApiResult, ErrorCode};
use crate::invites::member_invites::{revoke_member_invites, update_member_invite_role};

/// Locks the department, whose row guards its whole roster, and returns the member.
pub async fn lock_member(
    connection: &mut MySqlConnection,
    department_id: Uuid,
    id: Uuid,
) -> ApiResult<Member> {
    lock_department(connection, department_id).await?;
    queries::get_member(connection, department_id, id).await
}

/// Stores `edited`, with an activity entry for each kind of difference from `stored`, which must
/// come from `lock_member`.
pub async fn save_member_changes(
    connection: &mut MySqlConnection,
    actor: Actor,
    stored: &Member,
    edited: &Member,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    require_remaining_admin(connection, stored, edited).await?;
    queries::update_member(connection, edited).await?;
    if stored.role != edited.role {
        update_member_invite_role(connection, edited).await?;
    }
    if stored.active && !edited.active {
        revoke_member_invites(connection, edited.department_id, edited.id, now).await?;
    }
    for activity in build_change_activities(stored, edited) {
        record_activity(connection, actor, activity, now).await?;
    }
    Ok(())
}

/// Fails if replacing `stored` with `edited` would leave no admin who can sign in.
pub async fn require_remaining_admin(
    connection: &mut MySqlConnection,
    stored: &Member,
    edited: &Member,
) -> ApiResult<()> {
    if can_administer(stored)
        && !can_administer(edited)
        && queries::count_active_admins(connection, stored.department_id).await? == 1
    {
        let detail = format!(
            "member {} is the last active admin of department {}",
            stored.id, stored.department_id
        );
        return Err(ApiError::new(ErrorCode::LastAdmin, detail));
    }
    Ok(())
}

fn can_administer(member: &Member) -> bool {
    member.role == Role::Admin && member.active && member.user_id.is_some()
}

fn build_change_activities(stored: &Member, edited: &Member) -> Vec<NewActivity> {
    let mut activities = Vec::new();
    if stored.name != edited.name {
        let activity = edited.build_activity(ActivityAction::MemberUpdated);
        activities.push(activity.with_subject(&stored.name));
    } else if stored.rank != edited.rank
        || stored.email != edited.email
        || stored.phone != edited.phone
        || stored.station_id != edited.station_id
    {
        activities.push(edited.build_activity(ActivityAction::MemberUpdated));
    }
    if stored.role != edited.role {
        let activity = edited.build_activity(ActivityAction::MemberRoleChanged);
        activities.push(activity.with_subject(edited.role));
    }
    match (stored.active, edited.active) {
        (true, false) => activities.push(edited.build_activity(ActivityAction::MemberDeactivated)),
        (false, true) => activities.push(edited.build_activity(ActivityAction::MemberReactivated)),
        _ => {}
    }
    activities
}

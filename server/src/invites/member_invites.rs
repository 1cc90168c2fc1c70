//! Keeps invites consistent with changes to the member that they name.

use chrono::{DateTime, Utc};
use sqlx::MySqlConnection;
use uuid::Uuid;

use crate::members::models::Member;

pub async fn revoke_member_invites(
    connection: &mut MySqlConnection,
    department_id: Uuid,
    member_id: Uuid,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE invites SET revoked_at = ?
         WHERE department_id = ? AND member_id = ? AND used_at IS NULL AND revoked_at IS NULL",
        now,
        department_id,
        member_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn revoke_non_admin_invites(
    connection: &mut MySqlConnection,
    department_id: Uuid,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE invites SET revoked_at = ?
         WHERE department_id = ? AND role <> 'admin' AND used_at IS NULL AND revoked_at IS NULL",
        now,
        department_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Gives a pending invite the member's role, so that redeeming it cannot undo a role change.
pub async fn update_member_invite_role(
    connection: &mut MySqlConnection,
    member: &Member,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE invites SET role = ?
         WHERE department_id = ? AND member_id = ? AND used_at IS NULL AND revoked_at IS NULL",
        member.role,
        member.department_id,
        member.id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Erases the member's address from the department's invites and revokes the unused ones. Their
/// activity entries get the invited member's name instead, which is the only edit of a stored entry.
pub async fn redact_member_invites(
    connection: &mut MySqlConnection,
    member: &Member,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE invites
         STRAIGHT_JOIN activity_entries AS entry FORCE INDEX (activity_by_entity)
           ON entry.department_id = invites.department_id AND entry.entity_id = invites.id
             AND entry.entity_type = 'invite'
         LEFT JOIN members AS invited
           ON invited.department_id = invites.department_id AND invited.id = invites.member_id
         SET entry.entity_label = COALESCE(invited.name, ?)
         WHERE invites.department_id = ? AND (invites.member_id = ? OR invites.email = ?)",
        member.name,
        member.department_id,
        member.id,
        member.email,
    )
    .execute(&mut *connection)
    .await?;

    sqlx::query!(
        "UPDATE invites
         SET email = '', revoked_at = IF(used_at IS NULL, COALESCE(revoked_at, ?), NULL)
         WHERE department_id = ? AND (member_id = ? OR email = ?)",
        now,
        member.department_id,
        member.id,
        member.email,
    )
    .execute(connection)
    .await?;
    Ok(())
}

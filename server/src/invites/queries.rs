use chrono::{DateTime, Utc};
use sqlx::MySqlConnection;

use super::models::Invite;
use crate::members::models::Role;

pub async fn insert_invite(
    connection: &mut MySqlConnection,
    invite: &Invite,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO invites (department_id, id, email, role, code, created_at, expires_at)
         VALUES (?, ?, ?, ?, ?, ?, ?)",
        invite.department_id,
        invite.id,
        invite.email,
        invite.role,
        invite.code,
        now,
        invite.expires_at,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn lock_invite_by_code(
    connection: &mut MySqlConnection,
    code: &str,
) -> sqlx::Result<Option<Invite>> {
    sqlx::query_as!(
        Invite,
        "SELECT id, department_id, email, role AS `role: Role`, code, expires_at, used_at
         FROM invites WHERE code = ? FOR UPDATE",
        code,
    )
    .fetch_optional(connection)
    .await
}

pub async fn mark_invite_used(
    connection: &mut MySqlConnection,
    invite: &Invite,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE invites SET used_at = ? WHERE department_id = ? AND id = ?",
        now,
        invite.department_id,
        invite.id
    )
    .execute(connection)
    .await?;
    Ok(())
}

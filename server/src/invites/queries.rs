//! A revoked invite is treated as absent by every query here.

use chrono::{DateTime, Utc};
use sqlx::{MySqlConnection, MySqlPool};
use uuid::Uuid;

use super::models::Invite;
use crate::http::{ApiError, ApiResult, Page, PageQuery};
use crate::members::models::Role;
use crate::values::Timestamp;

pub struct InviteKey {
    pub department_id: Uuid,
    pub id: Uuid,
}

pub async fn insert_invite(connection: &mut MySqlConnection, invite: &Invite) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO invites (department_id, id, email, role, code, member_id, created_at,
                              expires_at)
         VALUES (?, ?, ?, ?, ?, ?, ?, ?)",
        invite.department_id,
        invite.id,
        invite.email,
        invite.role,
        invite.code,
        invite.member_id,
        invite.created_at,
        invite.expires_at,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn update_invite(connection: &mut MySqlConnection, invite: &Invite) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE invites SET member_id = ?, expires_at = ?, used_at = ?
         WHERE department_id = ? AND id = ?",
        invite.member_id,
        invite.expires_at,
        invite.used_at,
        invite.department_id,
        invite.id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn revoke_invite(
    connection: &mut MySqlConnection,
    invite: &Invite,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE invites SET revoked_at = ? WHERE department_id = ? AND id = ?",
        now,
        invite.department_id,
        invite.id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn find_invite_key(pool: &MySqlPool, code: &str) -> ApiResult<Option<InviteKey>> {
    let key = sqlx::query_as!(
        InviteKey,
        "SELECT department_id, id FROM invites WHERE code = ? AND revoked_at IS NULL",
        code,
    )
    .fetch_optional(pool)
    .await?;
    Ok(key)
}

pub async fn find_invite(
    connection: &mut MySqlConnection,
    department_id: Uuid,
    id: Uuid,
) -> sqlx::Result<Option<Invite>> {
    sqlx::query_as!(
        Invite,
        "SELECT invites.id, invites.department_id, invites.email, invites.role AS `role: Role`,
                code, member_id, members.name AS `member_name?`, created_at, expires_at, used_at
         FROM invites
         LEFT JOIN members
           ON members.department_id = invites.department_id AND members.id = invites.member_id
         WHERE invites.department_id = ? AND invites.id = ? AND revoked_at IS NULL",
        department_id,
        id,
    )
    .fetch_optional(connection)
    .await
}

pub async fn get_pending_invite(
    connection: &mut MySqlConnection,
    department_id: Uuid,
    id: Uuid,
) -> ApiResult<Invite> {
    let invite = find_invite(connection, department_id, id)
        .await?
        .ok_or_else(|| ApiError::not_found("invite", id))?;
    invite.require_unused()?;
    Ok(invite)
}

pub async fn list_pending_invites(
    connection: &mut MySqlConnection,
    department_id: Uuid,
    page: &PageQuery,
) -> ApiResult<Page<Invite>> {
    let (before_time, before_id) = page.decode_cursor::<(Timestamp, Uuid)>()?.unzip();
    let rows = sqlx::query_as!(
        Invite,
        "SELECT invites.id, invites.department_id, invites.email, invites.role AS `role: Role`,
                code, member_id, members.name AS `member_name?`, created_at, expires_at, used_at
         FROM invites
         LEFT JOIN members
           ON members.department_id = invites.department_id AND members.id = invites.member_id
         WHERE invites.department_id = ? AND used_at IS NULL AND revoked_at IS NULL
           AND (? IS NULL OR created_at < ? OR (created_at = ? AND invites.id < ?))
         ORDER BY created_at DESC, invites.id DESC LIMIT ?",
        department_id,
        before_time,
        before_time,
        before_time,
        before_id,
        page.row_limit(),
    )
    .fetch_all(connection)
    .await?;
    Ok(page.build_page(rows, |invite| (invite.created_at, invite.id)))
}

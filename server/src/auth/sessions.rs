use chrono::{DateTime, Utc};
use sqlx::MySqlConnection;
use uuid::Uuid;

use super::current_user::build_revoked_session_error;
use super::models::{Session, User};
use super::tokens::TokenKind;
use crate::http::ApiResult;
use crate::state::AppState;

/// Signs the user in. The transaction must hold the lock on the user's row, so that a concurrent
/// revocation of the user's sessions cannot miss this one.
pub async fn start_session(
    connection: &mut MySqlConnection,
    state: &AppState,
    user_id: Uuid,
    password_exempt_until: Option<DateTime<Utc>>,
) -> ApiResult<Session> {
    let (id, now) = (Uuid::now_v7(), state.clock.now());
    sqlx::query!(
        "INSERT INTO sessions (id, user_id, refresh_generation, created_at, refreshed_at,
                               password_exempt_until)
         VALUES (?, ?, 0, ?, ?, ?)",
        id,
        user_id,
        now,
        now,
        password_exempt_until,
    )
    .execute(&mut *connection)
    .await?;
    issue_tokens(connection, state, id, 0).await
}

pub async fn issue_tokens(
    connection: &mut MySqlConnection,
    state: &AppState,
    session_id: Uuid,
    generation: u32,
) -> ApiResult<Session> {
    let now = state.clock.now();
    let signer = &state.token_signer;
    Ok(Session {
        access_token: signer.sign_token(TokenKind::Access, session_id, generation, now)?,
        refresh_token: signer.sign_token(TokenKind::Refresh, session_id, generation, now)?,
        user: get_session_user(connection, session_id, now).await?,
    })
}

/// Fails with 401 if the session was revoked.
pub async fn get_session_user(
    connection: &mut MySqlConnection,
    session_id: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<User> {
    sqlx::query!(
        "SELECT users.id, email, name, email_verified, name_required, new_password_required,
                password_hash IS NOT NULL AS `has_password!: bool`, password_exempt_until
         FROM sessions JOIN users ON users.id = sessions.user_id
         WHERE sessions.id = ?",
        session_id,
    )
    .map(|row| User {
        id: row.id,
        email: row.email,
        name: row.name,
        email_verified: row.email_verified,
        has_password: row.has_password,
        name_required: row.name_required,
        new_password_required: row.new_password_required,
        current_password_required: row.has_password
            && row.password_exempt_until.is_none_or(|instant| instant <= now),
    })
    .fetch_optional(connection)
    .await?
    .ok_or_else(build_revoked_session_error)
}

/// Locks the session and returns its refresh generation.
pub async fn lock_session(connection: &mut MySqlConnection, id: Uuid) -> sqlx::Result<Option<u32>> {
    sqlx::query_scalar!("SELECT refresh_generation FROM sessions WHERE id = ? FOR UPDATE", id)
        .fetch_optional(connection)
        .await
}

pub async fn update_refresh_generation(
    connection: &mut MySqlConnection,
    id: Uuid,
    generation: u32,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE sessions SET refresh_generation = ?, refreshed_at = ? WHERE id = ?",
        generation,
        now,
        id
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn delete_session(connection: &mut MySqlConnection, id: Uuid) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM sessions WHERE id = ?", id).execute(connection).await?;
    Ok(())
}

/// Revokes every session of the user but `kept_session_id`.
pub async fn delete_user_sessions(
    connection: &mut MySqlConnection,
    user_id: Uuid,
    kept_session_id: Option<Uuid>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM sessions WHERE user_id = ? AND NOT (id <=> ?)",
        user_id,
        kept_session_id
    )
    .execute(connection)
    .await?;
    Ok(())
}

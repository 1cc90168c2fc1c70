use chrono::{DateTime, Utc};
use sqlx::MySqlConnection;
use uuid::Uuid;

use super::models::User;

pub struct Credentials {
    pub user: User,
    pub password_hash: String,
}

pub async fn insert_user(
    connection: &mut MySqlConnection,
    user: &User,
    password_hash: &str,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO users (id, email, name, password_hash, created_at) VALUES (?, ?, ?, ?, ?)",
        user.id,
        user.email,
        user.name,
        password_hash,
        now,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn find_credentials(
    connection: &mut MySqlConnection,
    email: &str,
) -> sqlx::Result<Option<Credentials>> {
    sqlx::query!("SELECT id, email, name, password_hash FROM users WHERE email = ?", email)
        .map(|row| Credentials {
            user: User { id: row.id, email: row.email, name: row.name },
            password_hash: row.password_hash,
        })
        .fetch_optional(connection)
        .await
}

pub async fn find_session_user(
    connection: &mut MySqlConnection,
    session_id: Uuid,
) -> sqlx::Result<Option<User>> {
    sqlx::query_as!(
        User,
        "SELECT users.id, users.email, users.name
         FROM sessions JOIN users ON users.id = sessions.user_id
         WHERE sessions.id = ?",
        session_id,
    )
    .fetch_optional(connection)
    .await
}

pub async fn insert_session(
    connection: &mut MySqlConnection,
    user_id: Uuid,
    now: DateTime<Utc>,
) -> sqlx::Result<Uuid> {
    let id = Uuid::now_v7();
    sqlx::query!(
        "INSERT INTO sessions (id, user_id, refresh_generation, created_at, refreshed_at)
         VALUES (?, ?, 0, ?, ?)",
        id,
        user_id,
        now,
        now,
    )
    .execute(connection)
    .await?;
    Ok(id)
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

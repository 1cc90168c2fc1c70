use chrono::{DateTime, Utc};
use sqlx::MySqlConnection;
use uuid::Uuid;

use crate::database::is_duplicate_key;
use crate::http::{ApiError, ApiResult, ErrorCode};

pub struct Credentials {
    pub user_id: Uuid,
    pub password_hash: Option<String>,
    pub email_verified: bool,
}

/// Converts `result`, of a write to `users.email`, so that a duplicate is `email_taken`.
pub fn require_unique_email<T>(result: sqlx::Result<T>, email: &str) -> ApiResult<T> {
    if is_duplicate_key(&result) {
        let detail = format!("email ({email}) already has an account");
        return Err(ApiError::new(ErrorCode::EmailTaken, detail));
    }
    Ok(result?)
}

pub async fn insert_user(
    connection: &mut MySqlConnection,
    email: &str,
    name: &str,
    password_hash: &str,
    now: DateTime<Utc>,
) -> sqlx::Result<Uuid> {
    let id = Uuid::now_v7();
    sqlx::query!(
        "INSERT INTO users (id, email, name, password_hash, created_at) VALUES (?, ?, ?, ?, ?)",
        id,
        email,
        name,
        password_hash,
        now,
    )
    .execute(connection)
    .await?;
    Ok(id)
}

/// Creates a verified account with no password, unless `email` has an account. The local part of
/// `email` serves as the name until the user gives one.
pub async fn insert_verified_user_if_absent(
    connection: &mut MySqlConnection,
    email: &str,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO users (id, email, name, email_verified, name_required, created_at)
         VALUES (?, ?, SUBSTRING_INDEX(?, '@', 1), TRUE, TRUE, ?)
         ON DUPLICATE KEY UPDATE id = id",
        Uuid::now_v7(),
        email,
        email,
        now,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn lock_credentials(
    connection: &mut MySqlConnection,
    email: &str,
) -> sqlx::Result<Option<Credentials>> {
    sqlx::query_as!(
        Credentials,
        "SELECT id AS user_id, password_hash, email_verified FROM users WHERE email = ? FOR UPDATE",
        email,
    )
    .fetch_optional(connection)
    .await
}

pub async fn verify_email_and_clear_password(
    connection: &mut MySqlConnection,
    user_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE users SET email_verified = TRUE, password_hash = NULL, new_password_required = TRUE
         WHERE id = ?",
        user_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

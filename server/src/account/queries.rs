use sqlx::{MySqlConnection, MySqlPool};
use uuid::Uuid;

use crate::activity::Actor;

pub async fn update_name(
    connection: &mut MySqlConnection,
    user_id: Uuid,
    name: &str,
) -> sqlx::Result<()> {
    sqlx::query!("UPDATE users SET name = ?, name_required = FALSE WHERE id = ?", name, user_id)
        .execute(connection)
        .await?;
    Ok(())
}

pub async fn update_email(
    connection: &mut MySqlConnection,
    user_id: Uuid,
    email: &str,
) -> sqlx::Result<()> {
    sqlx::query!("UPDATE users SET email = ? WHERE id = ?", email, user_id)
        .execute(connection)
        .await?;
    Ok(())
}

pub async fn mark_email_verified(
    connection: &mut MySqlConnection,
    user_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!("UPDATE users SET email_verified = TRUE WHERE id = ?", user_id)
        .execute(connection)
        .await?;
    Ok(())
}

pub async fn update_password_hash(
    connection: &mut MySqlConnection,
    user_id: Uuid,
    password_hash: &str,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE users SET password_hash = ?, new_password_required = FALSE WHERE id = ?",
        password_hash,
        user_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Also deletes the user's sessions.
pub async fn delete_user(connection: &mut MySqlConnection, user_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM users WHERE id = ?", user_id).execute(connection).await?;
    Ok(())
}

pub async fn delete_member_pings(pool: &MySqlPool, actor: Actor) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM location_pings WHERE department_id = ? AND member_id = ?",
        actor.department_id,
        actor.member_id,
    )
    .execute(pool)
    .await?;
    Ok(())
}

/// Returns the user's member in each department, in the order in which departments are locked.
pub async fn list_user_actors(
    connection: &mut MySqlConnection,
    user_id: Uuid,
) -> sqlx::Result<Vec<Actor>> {
    sqlx::query_as!(
        Actor,
        "SELECT department_id, id AS member_id FROM members
         WHERE user_id = ? ORDER BY department_id",
        user_id,
    )
    .fetch_all(connection)
    .await
}

/// Returns whether the department has an active member with an account, other than `actor`.
pub async fn has_other_active_user(
    connection: &mut MySqlConnection,
    actor: Actor,
) -> sqlx::Result<bool> {
    let row = sqlx::query!(
        "SELECT id FROM members
         WHERE department_id = ? AND id <> ? AND active AND user_id IS NOT NULL LIMIT 1",
        actor.department_id,
        actor.member_id,
    )
    .fetch_optional(connection)
    .await?;
    Ok(row.is_some())
}

use chrono::{DateTime, Utc};
use sqlx::MySqlConnection;

use super::{RateLimit, Subject};
use crate::http::ApiResult;
use crate::state::AppState;

/// Runs `attempt`, a check of a secret, and counts it against each of `subjects` if it yields
/// `None`.
///
/// The limit is checked again under the counters' locks before the outcome is returned, so
/// concurrent guesses learn no more outcomes than sequential ones.
pub async fn limit_failures<T>(
    state: &AppState,
    limit: RateLimit,
    subjects: &[Subject<'_>],
    attempt: impl Future<Output = ApiResult<Option<T>>>,
) -> ApiResult<Option<T>> {
    let now = state.clock.now();
    for &subject in subjects {
        require_capacity(&mut *state.pool.acquire().await?, limit, subject, now).await?;
    }

    let outcome = attempt.await?;

    let mut transaction = state.pool.begin().await?;
    for &subject in subjects {
        match outcome {
            Some(_) => lock_counter(&mut transaction, limit, subject, now).await?,
            None => count_attempt(&mut transaction, limit, subject, now).await?,
        }
    }
    transaction.commit().await?;
    Ok(outcome)
}

/// Counts the request against each of `subjects`, whatever its outcome.
pub async fn limit_requests(
    state: &AppState,
    limit: RateLimit,
    subjects: &[Subject<'_>],
) -> ApiResult<()> {
    limit_failures::<()>(state, limit, subjects, async { Ok(None) }).await?;
    Ok(())
}

/// Counts one attempt in the caller's transaction, or fails with 429.
pub async fn count_attempt(
    connection: &mut MySqlConnection,
    limit: RateLimit,
    subject: Subject<'_>,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    lock_counter(connection, limit, subject, now).await?;
    sqlx::query!(
        "UPDATE rate_limit_counters SET attempt_count = attempt_count + 1 WHERE key_hash = ?",
        limit.hash_key(subject),
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Locks the counter, restarts its window if it is unused or expired, and fails if it is full.
async fn lock_counter(
    connection: &mut MySqlConnection,
    limit: RateLimit,
    subject: Subject<'_>,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    let expires_at = now + limit.window();
    // Assignments apply in order: the second reads the `attempt_count` that the first wrote.
    sqlx::query!(
        "INSERT INTO rate_limit_counters (key_hash, attempt_count, expires_at) VALUES (?, 0, ?)
         ON DUPLICATE KEY UPDATE attempt_count = IF(expires_at <= ?, 0, attempt_count),
                                 expires_at = IF(attempt_count = 0, ?, expires_at)",
        limit.hash_key(subject),
        expires_at,
        now,
        expires_at,
    )
    .execute(&mut *connection)
    .await?;
    require_capacity(connection, limit, subject, now).await
}

async fn require_capacity(
    connection: &mut MySqlConnection,
    limit: RateLimit,
    subject: Subject<'_>,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    let full_until = sqlx::query_scalar!(
        "SELECT expires_at FROM rate_limit_counters
         WHERE key_hash = ? AND attempt_count >= ? AND expires_at > ?",
        limit.hash_key(subject),
        limit.get_max_attempts(subject),
        now,
    )
    .fetch_optional(connection)
    .await?;

    match full_until {
        Some(expires_at) => Err(limit.build_error(subject, expires_at - now)),
        None => Ok(()),
    }
}

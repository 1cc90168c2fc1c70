use crate::http::ApiResult;
use crate::state::AppState;

/// Deletes the counters whose window has ended.
pub async fn delete_expired_counters(state: &AppState) -> ApiResult<()> {
    sqlx::query!("DELETE FROM rate_limit_counters WHERE expires_at <= ?", state.clock.now())
        .execute(&state.pool)
        .await?;
    Ok(())
}

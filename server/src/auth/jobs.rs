use super::tokens::TokenKind;
use crate::http::ApiResult;
use crate::state::AppState;

/// Deletes the sessions whose newest refresh token has expired.
pub async fn delete_expired_sessions(state: &AppState) -> ApiResult<()> {
    let cutoff = state.clock.now() - TokenKind::Refresh.lifetime();
    sqlx::query!("DELETE FROM sessions WHERE refreshed_at < ?", cutoff)
        .execute(&state.pool)
        .await?;
    Ok(())
}

/// Deletes the tokens of mailed links that expired unused.
pub async fn delete_expired_link_tokens(state: &AppState) -> ApiResult<()> {
    sqlx::query!("DELETE FROM link_tokens WHERE expires_at <= ?", state.clock.now())
        .execute(&state.pool)
        .await?;
    Ok(())
}

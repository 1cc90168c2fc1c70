use crate::auth::models::User;
use crate::auth::password::verify_password;
use crate::http::{ApiResult, FieldError, FieldErrorCode};
use crate::rate_limits::{RateLimit, Subject, limit_failures};
use crate::state::AppState;

/// Checks `currentPassword` where the session needs it, so that a session alone is not enough to
/// take over or delete the account. A failure is a field error: 401 would mean that the session
/// has ended.
pub async fn confirm_password(
    state: &AppState,
    user: &User,
    current_password: Option<String>,
) -> ApiResult<()> {
    if !user.current_password_required {
        return Ok(());
    }
    let build_error = |code, message| FieldError::new("currentPassword", code, message);
    let password =
        current_password.ok_or_else(|| build_error(FieldErrorCode::Required, "is required"))?;

    let attempt = verify_password(&state.pool, &user.email, password);
    limit_failures(state, RateLimit::IncorrectPasswords, &[Subject::User(user.id)], attempt)
        .await?
        .ok_or_else(|| build_error(FieldErrorCode::IncorrectPassword, "is incorrect"))?;
    Ok(())
}

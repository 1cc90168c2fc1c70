use actix_web::dev::Payload;
use actix_web::http::header::AUTHORIZATION;
use actix_web::{FromRequest, HttpRequest};
use chrono::{DateTime, Utc};
use futures_util::future::LocalBoxFuture;
use sqlx::MySqlConnection;
use uuid::Uuid;

use super::models::User;
use super::sessions::get_session_user;
use super::tokens::TokenKind;
use crate::http::{ApiError, ApiResult, ErrorCode, spawn_extraction};
use crate::state::AppState;

/// The signed-in user, for routes outside any department.
pub struct CurrentUser {
    pub session_id: Uuid,
    pub user: User,
}

impl CurrentUser {
    /// Locks the user's row and reads it again. Every transaction that changes the account or adds
    /// a membership starts here, so a request fails if its session was revoked while it ran.
    pub async fn lock_user(
        &self,
        connection: &mut MySqlConnection,
        now: DateTime<Utc>,
    ) -> ApiResult<User> {
        sqlx::query!("SELECT id FROM users WHERE id = ? FOR UPDATE", self.user.id)
            .fetch_optional(&mut *connection)
            .await?;
        get_session_user(connection, self.session_id, now).await
    }
}

impl FromRequest for CurrentUser {
    type Error = ApiError;
    type Future = LocalBoxFuture<'static, ApiResult<Self>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        spawn_extraction(request, authenticate_user(request.clone()))
    }
}

async fn authenticate_user(request: HttpRequest) -> ApiResult<CurrentUser> {
    let session_id = read_session_id(&request)?;
    let state = AppState::from_request(&request);
    let mut connection = state.pool.acquire().await?;
    let user = get_session_user(&mut connection, session_id, state.clock.now()).await?;
    Ok(CurrentUser { session_id, user })
}

/// Verifies the bearer token. The caller must still check that the session exists.
pub fn read_session_id(request: &HttpRequest) -> ApiResult<Uuid> {
    let header = request.headers().get(AUTHORIZATION).and_then(|value| value.to_str().ok());
    let Some(token) = header.and_then(|value| value.strip_prefix("Bearer ")) else {
        return Err(ApiError::new(
            ErrorCode::Unauthenticated,
            "Authorization header must be `Bearer <accessToken>`",
        ));
    };
    let state = AppState::from_request(request);
    Ok(state.token_signer.verify_token(TokenKind::Access, token, state.clock.now())?.session_id)
}

pub fn build_revoked_session_error() -> ApiError {
    ApiError::new(ErrorCode::Unauthenticated, "the token's session was revoked")
}

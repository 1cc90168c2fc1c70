use actix_web::dev::Payload;
use actix_web::http::header::AUTHORIZATION;
use actix_web::{FromRequest, HttpRequest};
use futures_util::future::LocalBoxFuture;
use uuid::Uuid;

use super::models::User;
use super::queries;
use super::tokens::TokenKind;
use crate::http::{ApiError, ApiResult, ErrorCode};
use crate::state::AppState;

/// The signed-in user, for routes outside any department.
pub struct CurrentUser {
    pub session_id: Uuid,
    pub user: User,
}

impl FromRequest for CurrentUser {
    type Error = ApiError;
    type Future = LocalBoxFuture<'static, ApiResult<Self>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        let request = request.clone();
        Box::pin(async move {
            let session_id = read_session_id(&request)?;
            let mut connection = AppState::from_request(&request).pool.acquire().await?;
            let user = queries::find_session_user(&mut connection, session_id).await?;
            Ok(Self { session_id, user: user.ok_or_else(build_revoked_session_error)? })
        })
    }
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

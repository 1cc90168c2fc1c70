use actix_web::web::Data;
use actix_web::{HttpResponse, post};
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use super::current_user::{CurrentUser, build_revoked_session_error};
use super::models::{RefreshRequest, Session, SignInRequest, SignUpRequest, User};
use super::password::{hash_password, verify_password};
use super::queries;
use super::tokens::TokenKind;
use crate::database::is_duplicate_key;
use crate::http::{ApiError, ApiResult, Created, ErrorCode, Json};
use crate::state::AppState;

pub fn configure_routes(config: &mut ServiceConfig) {
    config.service(sign_up).service(sign_in).service(refresh_session).service(sign_out);
}

/// Creates an account and signs it in.
#[utoipa::path(tag = "auth", security(), responses((status = CREATED, body = Session)))]
#[post("/auth/signup")]
async fn sign_up(
    state: Data<AppState>,
    Json(request): Json<SignUpRequest>,
) -> ApiResult<Created<Session>> {
    let password_hash = hash_password(request.password).await?;
    let user = User { id: Uuid::now_v7(), email: request.email.into(), name: request.name.into() };
    let now = state.clock.now();

    let mut transaction = state.pool.begin().await?;
    let result = queries::insert_user(&mut transaction, &user, &password_hash, now).await;
    if is_duplicate_key(&result) {
        let detail = format!("email ({}) already has an account", user.email);
        return Err(ApiError::new(ErrorCode::EmailTaken, detail));
    }
    result?;
    let session_id = queries::insert_session(&mut transaction, user.id, now).await?;
    transaction.commit().await?;

    Ok(Created(issue_tokens(&state, user, session_id, 0)?))
}

/// Signs in with a password.
#[utoipa::path(tag = "auth", security(), responses((status = OK, body = Session)))]
#[post("/auth/login")]
async fn sign_in(
    state: Data<AppState>,
    Json(request): Json<SignInRequest>,
) -> ApiResult<Json<Session>> {
    // The connection returns to the pool before the slow hash starts.
    let credentials =
        queries::find_credentials(&mut *state.pool.acquire().await?, &request.email).await?;
    let stored_hash = credentials.as_ref().map(|credentials| credentials.password_hash.as_str());
    let is_correct = verify_password(request.password, stored_hash).await?;
    let user = match credentials {
        Some(credentials) if is_correct => credentials.user,
        _ => {
            return Err(ApiError::new(
                ErrorCode::InvalidCredentials,
                "email and password match no account",
            ));
        }
    };

    let mut connection = state.pool.acquire().await?;
    let session_id = queries::insert_session(&mut connection, user.id, state.clock.now()).await?;
    Ok(Json(issue_tokens(&state, user, session_id, 0)?))
}

/// Exchanges a refresh token for a new pair of tokens.
///
/// A refresh token stays valid until its successor is used, so a lost response can be retried.
/// Presenting it after that shows that it was copied, and revokes the session.
#[utoipa::path(tag = "auth", security(), responses((status = OK, body = Session)))]
#[post("/auth/refresh")]
async fn refresh_session(
    state: Data<AppState>,
    Json(request): Json<RefreshRequest>,
) -> ApiResult<Json<Session>> {
    let now = state.clock.now();
    let claims =
        state.token_signer.verify_token(TokenKind::Refresh, &request.refresh_token, now)?;
    let (session_id, next_generation) = (claims.session_id, claims.generation + 1);

    let mut transaction = state.pool.begin().await?;
    let stored_generation = queries::lock_session(&mut transaction, session_id)
        .await?
        .ok_or_else(build_revoked_session_error)?;
    if next_generation < stored_generation {
        queries::delete_session(&mut transaction, session_id).await?;
        transaction.commit().await?;
        return Err(build_revoked_session_error());
    }
    queries::update_refresh_generation(&mut transaction, session_id, next_generation, now).await?;
    let user = queries::find_session_user(&mut transaction, session_id)
        .await?
        .ok_or_else(build_revoked_session_error)?;
    transaction.commit().await?;

    Ok(Json(issue_tokens(&state, user, session_id, next_generation)?))
}

/// Revokes the current session, and both of its tokens with it.
#[utoipa::path(tag = "auth", security(("accessToken" = [])), responses((status = NO_CONTENT)))]
#[post("/auth/logout")]
async fn sign_out(state: Data<AppState>, current: CurrentUser) -> ApiResult<HttpResponse> {
    let mut connection = state.pool.acquire().await?;
    queries::delete_session(&mut connection, current.session_id).await?;
    Ok(HttpResponse::NoContent().finish())
}

fn issue_tokens(
    state: &AppState,
    user: User,
    session_id: Uuid,
    generation: u32,
) -> ApiResult<Session> {
    let now = state.clock.now();
    let signer = &state.token_signer;
    Ok(Session {
        access_token: signer.sign_token(TokenKind::Access, session_id, generation, now)?,
        refresh_token: signer.sign_token(TokenKind::Refresh, session_id, generation, now)?,
        user,
    })
}

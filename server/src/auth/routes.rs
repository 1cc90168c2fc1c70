use actix_web::web::Data;
use actix_web::{HttpResponse, post};
use utoipa_actix_web::service_config::ServiceConfig;

use super::current_user::{CurrentUser, build_revoked_session_error};
use super::links::{LinkPurpose, create_link_mail};
use super::models::{RefreshRequest, Session, SignInRequest, SignUpRequest};
use super::password::{hash_password, verify_password};
use super::sessions::{self, issue_tokens, start_session};
use super::tokens::TokenKind;
use super::{link_pages, magic_links, queries};
use crate::http::{ApiError, ApiResult, Created, ErrorCode, Json};
use crate::rate_limits::{
    ClientIp, RateLimit, Subject, count_attempt, limit_failures, limit_requests,
};
use crate::state::AppState;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(sign_up)
        .service(sign_in)
        .service(refresh_session)
        .service(sign_out)
        .service(magic_links::request_magic_link)
        .service(magic_links::redeem_magic_link)
        .service(link_pages::get_magic_link_page)
        .service(link_pages::get_verification_page);
}

/// Creates an account, signs it in, and mails a link that verifies its address. A registered
/// address answers 409 `email_taken`; its owner can sign in by magic link.
///
/// Past 500 verification mails per IP address in 15 minutes, it succeeds and mails nothing.
/// `POST /account/email/resend` sends the link later. Past 2,000 attempts it answers 429
/// `rate_limited`.
#[utoipa::path(tag = "auth", security(), responses((status = CREATED, body = Session)))]
#[post("/auth/signup")]
async fn sign_up(
    state: Data<AppState>,
    client_ip: ClientIp,
    Json(request): Json<SignUpRequest>,
) -> ApiResult<Created<Session>> {
    let SignUpRequest { email, password, name } = request;
    let subject = Subject::Ip(client_ip);
    limit_requests(&state, RateLimit::SignUps, &[subject]).await?;
    let password_hash = hash_password(password).await?;
    let now = state.clock.now();

    let mut transaction = state.pool.begin().await?;
    let result = queries::insert_user(&mut transaction, &email, &name, &password_hash, now).await;
    let user_id = queries::require_unique_email(result, &email)?;
    let session = start_session(&mut transaction, &state, user_id, None).await?;
    let mail = match count_attempt(&mut transaction, RateLimit::VerificationMails, subject, now)
        .await
    {
        Ok(()) => Some(
            create_link_mail(&mut transaction, &state, LinkPurpose::VerifyEmail, &email).await?,
        ),
        Err(error) if error.code == ErrorCode::RateLimited => None,
        Err(error) => return Err(error),
    };
    transaction.commit().await?;

    if let Some(mail) = mail {
        state.mailer.send_mail_in_background(mail);
    }
    Ok(Created(session))
}

/// Signs in with a password. After 10 failures for one address in 15 minutes it answers 429
/// `rate_limited`, also to the correct password; a magic link still works.
#[utoipa::path(tag = "auth", security(), responses((status = OK, body = Session)))]
#[post("/auth/login")]
async fn sign_in(
    state: Data<AppState>,
    client_ip: ClientIp,
    Json(request): Json<SignInRequest>,
) -> ApiResult<Json<Session>> {
    let build_error =
        || ApiError::new(ErrorCode::InvalidCredentials, "email and password match no account");
    let subjects = [Subject::Email(&request.email), Subject::Ip(client_ip)];
    let attempt = verify_password(&state.pool, &request.email, request.password);
    let verified_hash = limit_failures(&state, RateLimit::FailedSignIns, &subjects, attempt)
        .await?
        .ok_or_else(build_error)?;

    let mut transaction = state.pool.begin().await?;
    // The password may have been replaced while it was being verified.
    let credentials = queries::lock_credentials(&mut transaction, &request.email)
        .await?
        .filter(|credentials| credentials.password_hash == Some(verified_hash))
        .ok_or_else(build_error)?;
    let session = start_session(&mut transaction, &state, credentials.user_id, None).await?;
    transaction.commit().await?;

    Ok(Json(session))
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
    let stored_generation = sessions::lock_session(&mut transaction, session_id)
        .await?
        .ok_or_else(build_revoked_session_error)?;
    if next_generation < stored_generation {
        sessions::delete_session(&mut transaction, session_id).await?;
        transaction.commit().await?;
        return Err(build_revoked_session_error());
    }
    sessions::update_refresh_generation(&mut transaction, session_id, next_generation, now).await?;
    let session = issue_tokens(&mut transaction, &state, session_id, next_generation).await?;
    transaction.commit().await?;

    Ok(Json(session))
}

/// Revokes the current session, and both of its tokens with it.
#[utoipa::path(tag = "auth", security(("accessToken" = [])), responses((status = NO_CONTENT)))]
#[post("/auth/logout")]
async fn sign_out(state: Data<AppState>, current: CurrentUser) -> ApiResult<HttpResponse> {
    let mut connection = state.pool.acquire().await?;
    sessions::delete_session(&mut connection, current.session_id).await?;
    Ok(HttpResponse::NoContent().finish())
}

//! Routes that sign in, or sign up, with a mailed link.

use actix_web::web::Data;
use actix_web::{HttpResponse, post};
use chrono::TimeDelta;

use super::links::{LinkPurpose, consume_token, create_link_mail, find_token_email};
use super::models::{LinkTokenRequest, MagicLinkRequest, Session};
use super::queries;
use super::sessions::{delete_user_sessions, start_session};
use crate::http::{ApiError, ApiResult, ErrorCode, Json};
use crate::rate_limits::{ClientIp, RateLimit, Subject, limit_requests};
use crate::state::AppState;

/// How long the new session can replace a forgotten password.
const PASSWORD_EXEMPTION_DURATION: TimeDelta = TimeDelta::hours(1);

/// Mails a sign-in link, which works once and for 15 minutes, whether or not `email` has an
/// account. The link opens `watchdesk://magic-link?token=…&server=…`. After 10 requests for one
/// address in 15 minutes it answers 429 `rate_limited`.
#[utoipa::path(tag = "auth", security(), responses((status = ACCEPTED)))]
#[post("/auth/magic")]
pub async fn request_magic_link(
    state: Data<AppState>,
    client_ip: ClientIp,
    Json(request): Json<MagicLinkRequest>,
) -> ApiResult<HttpResponse> {
    let subjects = [Subject::Email(&request.email), Subject::Ip(client_ip)];
    limit_requests(&state, RateLimit::MagicLinkRequests, &subjects).await?;

    let mut connection = state.pool.acquire().await?;
    let mail =
        create_link_mail(&mut connection, &state, LinkPurpose::SignIn, &request.email).await?;
    state.mailer.send_mail_in_background(mail);
    Ok(HttpResponse::Accepted().finish())
}

/// Signs in with the token of a magic link, which also verifies the address. An unknown, used or
/// expired token answers 401 `invalid_link`.
///
/// An address without an account gets one, with `user.nameRequired`. An account whose address was
/// unverified loses its password and its other sessions, and gets `user.newPasswordRequired`.
#[utoipa::path(tag = "auth", security(), responses((status = OK, body = Session)))]
#[post("/auth/magic/redeem")]
pub async fn redeem_magic_link(
    state: Data<AppState>,
    Json(request): Json<LinkTokenRequest>,
) -> ApiResult<Json<Session>> {
    let build_error = || ApiError::new(ErrorCode::InvalidLink, "token is unknown, used or expired");
    let now = state.clock.now();

    let mut transaction = state.pool.begin().await?;
    let email =
        find_token_email(&mut transaction, &request.token).await?.ok_or_else(build_error)?;
    if !consume_token(&mut transaction, LinkPurpose::SignIn, &email, &request.token, now).await? {
        return Err(build_error());
    }
    queries::insert_verified_user_if_absent(&mut transaction, &email, now).await?;
    let credentials =
        queries::lock_credentials(&mut transaction, &email).await?.ok_or_else(build_error)?;
    let user_id = credentials.user_id;
    if !credentials.email_verified {
        // Whoever chose the password may have registered another person's address.
        queries::verify_email_and_clear_password(&mut transaction, user_id).await?;
        delete_user_sessions(&mut transaction, user_id, None).await?;
    }
    let exempt_until = now + PASSWORD_EXEMPTION_DURATION;
    let session = start_session(&mut transaction, &state, user_id, Some(exempt_until)).await?;
    transaction.commit().await?;

    Ok(Json(session))
}

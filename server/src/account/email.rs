//! Routes that verify the account's address, or correct it before that.

use actix_web::web::Data;
use actix_web::{HttpResponse, post, put};

use super::confirmation::confirm_password;
use super::models::CorrectEmailRequest;
use super::queries;
use crate::auth::CurrentUser;
use crate::auth::links::{LinkPurpose, consume_token, create_link_mail};
use crate::auth::models::{LinkTokenRequest, User};
use crate::auth::queries::require_unique_email;
use crate::http::{ApiResult, FieldError, FieldErrorCode, Json};
use crate::rate_limits::{ClientIp, RateLimit, Subject, limit_requests};
use crate::state::AppState;

/// Replaces an unverified address and mails a verification link to the new one. A verified address
/// cannot be changed (field error on `email`). A registered one answers 409 `email_taken`.
#[utoipa::path(
    tag = "account",
    security(("accessToken" = [])),
    responses((status = OK, body = User))
)]
#[put("/account/email")]
pub async fn correct_email(
    state: Data<AppState>,
    current: CurrentUser,
    client_ip: ClientIp,
    Json(request): Json<CorrectEmailRequest>,
) -> ApiResult<Json<User>> {
    let CorrectEmailRequest { email, current_password } = request;
    confirm_password(&state, &current.user, current_password).await?;
    limit_verification_mails(&state, &current.user, client_ip).await?;

    let mut transaction = state.pool.begin().await?;
    let user = current.lock_user(&mut transaction, state.clock.now()).await?;
    if user.email_verified {
        let message = format!("cannot replace a verified address ({})", user.email);
        return Err(FieldError::new("email", FieldErrorCode::InvalidValue, message).into());
    }
    require_unique_email(queries::update_email(&mut transaction, user.id, &email).await, &email)?;
    let mail = create_link_mail(&mut transaction, &state, LinkPurpose::VerifyEmail, &email).await?;
    transaction.commit().await?;

    state.mailer.send_mail_in_background(mail);
    Ok(Json(User { email: email.into(), ..user }))
}

/// Mails a new verification link, unless the address is verified. The link lasts 24 hours and
/// opens `watchdesk://verify-email?token=…&server=…`.
#[utoipa::path(tag = "account", security(("accessToken" = [])), responses((status = ACCEPTED)))]
#[post("/account/email/resend")]
pub async fn resend_verification(
    state: Data<AppState>,
    current: CurrentUser,
    client_ip: ClientIp,
) -> ApiResult<HttpResponse> {
    let user = current.user;
    if !user.email_verified {
        limit_verification_mails(&state, &user, client_ip).await?;
        let mut connection = state.pool.acquire().await?;
        let purpose = LinkPurpose::VerifyEmail;
        let mail = create_link_mail(&mut connection, &state, purpose, &user.email).await?;
        state.mailer.send_mail_in_background(mail);
    }
    Ok(HttpResponse::Accepted().finish())
}

/// Verifies the address with the token of a verification link. A token that is unknown, used,
/// expired or for another address is a field error on `token`.
///
/// It needs the account's own session. Otherwise the owner of an address could, by opening the
/// mail, verify an account that another person registered with it and holds the password of.
#[utoipa::path(
    tag = "account",
    security(("accessToken" = [])),
    responses((status = OK, body = User))
)]
#[post("/account/email/verify")]
pub async fn verify_email(
    state: Data<AppState>,
    current: CurrentUser,
    Json(request): Json<LinkTokenRequest>,
) -> ApiResult<Json<User>> {
    let now = state.clock.now();
    let mut transaction = state.pool.begin().await?;
    let user = current.lock_user(&mut transaction, now).await?;
    let purpose = LinkPurpose::VerifyEmail;
    if !consume_token(&mut transaction, purpose, &user.email, &request.token, now).await? {
        let message = format!("is unknown, used, expired or was not mailed to {}", user.email);
        return Err(FieldError::new("token", FieldErrorCode::InvalidValue, message).into());
    }
    queries::mark_email_verified(&mut transaction, user.id).await?;
    transaction.commit().await?;

    Ok(Json(User { email_verified: true, ..user }))
}

async fn limit_verification_mails(
    state: &AppState,
    user: &User,
    client_ip: ClientIp,
) -> ApiResult<()> {
    let subjects = [Subject::User(user.id), Subject::Ip(client_ip)];
    limit_requests(state, RateLimit::VerificationMails, &subjects).await
}

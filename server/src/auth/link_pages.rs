//! The pages behind mailed links. Mail clients do not link a custom scheme, so each mail has an
//! HTTPS link to a page that hands the token to the app.

use actix_web::http::header::{CONTENT_SECURITY_POLICY, ContentType};
use actix_web::web::Data;
use actix_web::{HttpResponse, get};
use askama::Template;

use super::links::{LinkPurpose, generate_token, get_server_url};
use crate::http::{ApiError, ApiResult};
use crate::state::AppState;

#[derive(Template)]
#[template(path = "auth/link_page.html")]
struct LinkPage<'a> {
    purpose: LinkPurpose,
    server_url: &'a str,
    nonce: &'a str,
}

/// The page that a magic link opens in a browser. The token is in the URL fragment, so loading the
/// page consumes nothing.
#[utoipa::path(
    tag = "auth",
    security(),
    responses((status = OK, body = String, content_type = "text/html"))
)]
#[get("/links/magic-link")]
pub async fn get_magic_link_page(state: Data<AppState>) -> ApiResult<HttpResponse> {
    render_page(&state, LinkPurpose::SignIn)
}

/// The page that a verification link opens in a browser. Loading it verifies nothing.
#[utoipa::path(
    tag = "auth",
    security(),
    responses((status = OK, body = String, content_type = "text/html"))
)]
#[get("/links/verify-email")]
pub async fn get_verification_page(state: Data<AppState>) -> ApiResult<HttpResponse> {
    render_page(&state, LinkPurpose::VerifyEmail)
}

fn render_page(state: &AppState, purpose: LinkPurpose) -> ApiResult<HttpResponse> {
    let nonce = generate_token();
    let page = LinkPage { purpose, server_url: get_server_url(&state.config), nonce: &nonce };
    let policy = format!(
        "default-src 'none'; style-src 'nonce-{nonce}'; script-src 'nonce-{nonce}'; \
         base-uri 'none'; form-action 'none'; frame-ancestors 'none'"
    );
    Ok(HttpResponse::Ok()
        .insert_header(ContentType::html())
        .insert_header((CONTENT_SECURITY_POLICY, policy))
        .body(page.render().map_err(ApiError::internal)?))
}

//! The headers that every response carries, unless its handler sets them.

use actix_web::Error;
use actix_web::body::MessageBody;
use actix_web::dev::{ServiceRequest, ServiceResponse};
use actix_web::http::header::{self, HeaderMap, HeaderName, HeaderValue};
use actix_web::middleware::Next;

use crate::state::AppState;

static DEFAULT_HEADERS: [(HeaderName, &str); 5] = [
    // `no-store` keeps records out of the phone's HTTP cache, which is not encrypted.
    (header::CACHE_CONTROL, "no-store"),
    // The link pages and the printed pages have a policy of their own.
    (header::CONTENT_SECURITY_POLICY, "default-src 'none'; frame-ancestors 'none'"),
    (header::REFERRER_POLICY, "no-referrer"),
    (header::X_CONTENT_TYPE_OPTIONS, "nosniff"),
    (header::X_FRAME_OPTIONS, "DENY"),
];

/// One year. It omits `includeSubDomains`, which would affect the department's other hosts.
static HTTPS_HEADER: (HeaderName, &str) = (header::STRICT_TRANSPORT_SECURITY, "max-age=31536000");

/// Unlike Actix's `DefaultHeaders`, this also covers the errors that other middleware returns.
pub async fn add_security_headers(
    request: ServiceRequest,
    next: Next<impl MessageBody>,
) -> Result<ServiceResponse<impl MessageBody>, Error> {
    let is_https = AppState::from_request(request.request()).config.public_url.scheme() == "https";
    let mut result = next.call(request).await;
    match &mut result {
        Ok(response) => insert_missing_headers(response.headers_mut(), is_https),
        Err(error) => error.add_response_mapper(move |mut response| {
            insert_missing_headers(response.headers_mut(), is_https);
            response
        }),
    }
    result
}

fn insert_missing_headers(headers: &mut HeaderMap, is_https: bool) {
    for (name, value) in DEFAULT_HEADERS.iter().chain(is_https.then_some(&HTTPS_HEADER)) {
        if !headers.contains_key(name) {
            headers.insert(name.clone(), HeaderValue::from_static(value));
        }
    }
}

use actix_web::body::BoxBody;
use actix_web::http::header::{self, ContentType};
use actix_web::{HttpRequest, HttpResponse, Responder};
use askama::Template;

use crate::http::ApiError;

/// A printable page is self-contained: it runs no script and loads nothing.
const CONTENT_SECURITY_POLICY: &str = "default-src 'none'; img-src data:; \
     style-src 'unsafe-inline'; base-uri 'none'; form-action 'none'; frame-ancestors 'none'";

/// A template, rendered as an HTML response.
pub struct Html<T>(pub T);

impl<T: Template> Responder for Html<T> {
    type Body = BoxBody;

    fn respond_to(self, _: &HttpRequest) -> HttpResponse {
        match self.0.render() {
            Ok(body) => HttpResponse::Ok()
                .insert_header(ContentType::html())
                .insert_header((header::CONTENT_SECURITY_POLICY, CONTENT_SECURITY_POLICY))
                .body(body),
            Err(error) => HttpResponse::from_error(ApiError::internal(error)),
        }
    }
}

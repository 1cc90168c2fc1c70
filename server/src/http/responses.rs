use std::hash::{DefaultHasher, Hasher};

use actix_web::body::BoxBody;
use actix_web::http::header::{ContentType, ETag, EntityTag, IfNoneMatch};
use actix_web::{HttpMessage, HttpRequest, HttpResponse, Responder};
use serde::Serialize;

use super::{ApiError, Json};

/// A JSON body with status 201.
pub struct Created<T>(pub T);

/// A JSON body with an `ETag`, or status 304 when `If-None-Match` has that tag.
pub struct ETagJson<T>(pub T);

impl<T: Serialize> Responder for Json<T> {
    type Body = BoxBody;

    fn respond_to(self, _: &HttpRequest) -> HttpResponse {
        HttpResponse::Ok().json(self.0)
    }
}

impl<T: Serialize> Responder for Created<T> {
    type Body = BoxBody;

    fn respond_to(self, _: &HttpRequest) -> HttpResponse {
        HttpResponse::Created().json(self.0)
    }
}

impl<T: Serialize> Responder for ETagJson<T> {
    type Body = BoxBody;

    fn respond_to(self, request: &HttpRequest) -> HttpResponse {
        match serde_json::to_vec(&self.0) {
            Ok(body) => build_conditional_response(request, body),
            Err(error) => HttpResponse::from_error(ApiError::internal(error)),
        }
    }
}

fn build_conditional_response(request: &HttpRequest, body: Vec<u8>) -> HttpResponse {
    let mut hasher = DefaultHasher::new();
    hasher.write(&body);
    let tag = EntityTag::new_weak(format!("{:016x}", hasher.finish()));

    match request.get_header() {
        Some(IfNoneMatch::Items(tags)) if tags.iter().any(|other| other.weak_eq(&tag)) => {
            HttpResponse::NotModified().insert_header(ETag(tag)).finish()
        }
        _ => HttpResponse::Ok()
            .insert_header(ETag(tag))
            .insert_header(ContentType::json())
            .body(body),
    }
}

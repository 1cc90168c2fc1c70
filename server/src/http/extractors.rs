//! Replacements for Actix's `Json` and `Query`, whose errors are plain text that names no field.

use std::fmt::Display;
use std::future::{Ready, ready};

use actix_web::dev::Payload;
use actix_web::error::JsonPayloadError;
use actix_web::http::header::CONTENT_ENCODING;
use actix_web::web::JsonBody;
use actix_web::{FromRequest, HttpRequest};
use futures_util::future::LocalBoxFuture;
use serde::Deserializer;
use serde::de::DeserializeOwned;
use serde_json::{Map, Value};

use super::{ApiError, ApiResult, ErrorCode, FieldError, FieldErrorCode};

const MAX_JSON_BYTES: usize = 1024 * 1024;

/// A JSON request or response body.
pub struct Json<T>(pub T);

/// A query string.
pub struct Query<T>(pub T);

impl<T: DeserializeOwned> FromRequest for Json<T> {
    type Error = ApiError;
    type Future = LocalBoxFuture<'static, ApiResult<Self>>;

    fn from_request(request: &HttpRequest, payload: &mut Payload) -> Self::Future {
        // Bodies are not decompressed, so an encoded one would be reported as invalid JSON.
        if request.headers().contains_key(CONTENT_ENCODING) {
            let detail = "body must not have a Content-Encoding";
            return Box::pin(
                async move { Err(ApiError::new(ErrorCode::MalformedRequest, detail)) },
            );
        }
        let body = JsonBody::<Map<String, Value>>::new(request, payload, None, true);
        Box::pin(async move {
            let object = body.limit(MAX_JSON_BYTES).await.map_err(convert_payload_error)?;
            deserialize_fields(Value::Object(object)).map(Json)
        })
    }
}

impl<T: DeserializeOwned> FromRequest for Query<T> {
    type Error = ApiError;
    type Future = Ready<ApiResult<Self>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        let pairs = url::form_urlencoded::parse(request.query_string().as_bytes());
        ready(deserialize_fields(serde_urlencoded::Deserializer::new(pairs)).map(Query))
    }
}

fn convert_payload_error(error: JsonPayloadError) -> ApiError {
    match error {
        JsonPayloadError::Overflow { limit }
        | JsonPayloadError::OverflowKnownLength { limit, .. } => {
            ApiError::new(ErrorCode::PayloadTooLarge, format!("body must not exceed {limit} bytes"))
        }
        _ => ApiError::new(
            ErrorCode::MalformedRequest,
            format!("body must be a JSON object: {error}"),
        ),
    }
}

fn deserialize_fields<'de, T: DeserializeOwned>(input: impl Deserializer<'de>) -> ApiResult<T> {
    serde_path_to_error::deserialize(input).map_err(|error| convert_field_error(&error).into())
}

fn convert_field_error(error: &serde_path_to_error::Error<impl Display>) -> FieldError {
    let path = error.path().to_string();
    let message = error.inner().to_string();
    // Serde reports a missing field at its parent's path, which is "." at the top level.
    match message.strip_prefix("missing field ") {
        Some(quoted_name) => {
            let field = format!("{path}.{}", quoted_name.trim_matches('`'));
            FieldError::new(field.trim_start_matches('.'), FieldErrorCode::Required, "is required")
        }
        None => FieldError::new(
            &path,
            FieldErrorCode::InvalidValue,
            format!("is invalid: {message:.300}"),
        ),
    }
}

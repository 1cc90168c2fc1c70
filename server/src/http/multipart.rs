//! A replacement for Actix's `Multipart`, which reads a body of any size.

use std::future::{Ready, ready};
use std::io::{self, ErrorKind};

use actix_multipart::MultipartError;
use actix_web::dev::Payload;
use actix_web::error::PayloadError;
use actix_web::http::header::ContentLength;
use actix_web::{FromRequest, HttpMessage, HttpRequest};
use futures_util::StreamExt;

use super::{ApiError, ApiResult, ErrorCode};

/// The allowance for boundaries, part headers and the fields beside the file.
const MAX_OVERHEAD_BYTES: usize = 64 * 1024;

/// An unread `multipart/form-data` body that holds one file.
pub struct Multipart {
    request: HttpRequest,
    payload: Payload,
}

impl FromRequest for Multipart {
    type Error = ApiError;
    type Future = Ready<ApiResult<Self>>;

    fn from_request(request: &HttpRequest, payload: &mut Payload) -> Self::Future {
        ready(Ok(Self { request: request.clone(), payload: payload.take() }))
    }
}

impl Multipart {
    /// Limits the whole body, including the fields that a handler skips. It fails before reading
    /// any byte if `Content-Length` is over the limit.
    pub fn open_fields(self, max_file_bytes: usize) -> ApiResult<actix_multipart::Multipart> {
        let max_body_bytes = max_file_bytes + MAX_OVERHEAD_BYTES;
        if self.request.get_header().is_some_and(|ContentLength(length)| length > max_body_bytes) {
            return Err(build_file_size_error(max_file_bytes));
        }
        let mut byte_count = 0;
        let chunks = self.payload.map(move |chunk| {
            let chunk = chunk?;
            byte_count += chunk.len();
            if byte_count > max_body_bytes {
                let cause = build_file_size_error(max_file_bytes);
                return Err(PayloadError::Io(io::Error::new(ErrorKind::FileTooLarge, cause)));
            }
            Ok(chunk)
        });
        Ok(actix_multipart::Multipart::new(self.request.headers(), chunks))
    }
}

pub fn build_file_size_error(max_file_bytes: usize) -> ApiError {
    ApiError::new(
        ErrorCode::PayloadTooLarge,
        format!("file must not exceed {max_file_bytes} bytes"),
    )
}

pub fn convert_multipart_error(error: MultipartError) -> ApiError {
    match error {
        MultipartError::Payload(PayloadError::Io(cause))
            if cause.kind() == ErrorKind::FileTooLarge =>
        {
            ApiError::new(ErrorCode::PayloadTooLarge, cause.to_string())
        }
        _ => ApiError::new(
            ErrorCode::MalformedRequest,
            format!("body must be multipart/form-data: {error}"),
        ),
    }
}

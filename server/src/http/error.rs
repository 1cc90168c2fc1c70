use std::fmt::{self, Display};

use actix_web::http::{StatusCode, header};
use actix_web::{HttpResponse, ResponseError};
use serde::Serialize;
use sqlx::mysql::MySqlDatabaseError;
use utoipa::ToSchema;

use super::{ErrorCode, FieldErrorCode};

pub const PROBLEM_CONTENT_TYPE: &str = "application/problem+json";

const MYSQL_LOCK_WAIT_TIMEOUT: u16 = 1205;
const MYSQL_DEADLOCK: u16 = 1213;

pub type ApiResult<T> = Result<T, ApiError>;

/// A failed request. `detail` reaches the client, so it never holds a secret.
#[derive(Debug)]
pub struct ApiError {
    pub code: ErrorCode,
    detail: String,
    field_errors: Vec<FieldError>,
    retry_after_seconds: Option<i64>,
}

#[derive(Clone, Debug, Serialize, ToSchema)]
pub struct FieldError {
    /// The path of the field in the request, such as `personnelIds[2]`.
    pub field: String,
    pub code: FieldErrorCode,
    pub detail: String,
}

/// RFC 9457 problem details.
#[derive(Serialize, ToSchema)]
pub struct Problem {
    status: u16,
    code: ErrorCode,
    title: &'static str,
    detail: String,
    #[serde(skip_serializing_if = "Vec::is_empty")]
    errors: Vec<FieldError>,
}

impl FieldError {
    /// `message` continues a sentence whose subject is `field`: "must not be negative".
    pub fn new(field: &str, code: FieldErrorCode, message: impl Display) -> Self {
        Self { field: field.to_owned(), code, detail: format!("{field} {message}") }
    }
}

impl ApiError {
    pub fn new(code: ErrorCode, detail: impl Into<String>) -> Self {
        Self { code, detail: detail.into(), field_errors: Vec::new(), retry_after_seconds: None }
    }

    pub fn with_retry_after(self, seconds: i64) -> Self {
        Self { retry_after_seconds: Some(seconds), ..self }
    }

    pub fn not_found(record_type: &str, id: impl Display) -> Self {
        Self::new(
            ErrorCode::NotFound,
            format!("{record_type} {id} does not exist in this department"),
        )
    }

    /// Logs `cause` and hides it from the client.
    pub fn internal(cause: impl Display) -> Self {
        tracing::error!(%cause, "internal error");
        Self::new(ErrorCode::InternalError, "the server log has the cause")
    }
}

impl From<Vec<FieldError>> for ApiError {
    fn from(field_errors: Vec<FieldError>) -> Self {
        let details: Vec<&str> = field_errors.iter().map(|error| error.detail.as_str()).collect();
        let error = Self::new(ErrorCode::ValidationFailed, details.join("; "));
        Self { field_errors, ..error }
    }
}

impl From<FieldError> for ApiError {
    fn from(field_error: FieldError) -> Self {
        vec![field_error].into()
    }
}

impl From<sqlx::Error> for ApiError {
    fn from(error: sqlx::Error) -> Self {
        if !is_transient(&error) {
            return Self::internal(error);
        }
        tracing::warn!(%error, "transient database error");
        Self::new(ErrorCode::ServiceUnavailable, "the database is unavailable; retry the request")
    }
}

fn is_transient(error: &sqlx::Error) -> bool {
    match error {
        sqlx::Error::Io(_) | sqlx::Error::PoolTimedOut | sqlx::Error::PoolClosed => true,
        sqlx::Error::Database(error) => {
            error.try_downcast_ref::<MySqlDatabaseError>().is_some_and(|error| {
                matches!(error.number(), MYSQL_DEADLOCK | MYSQL_LOCK_WAIT_TIMEOUT)
            })
        }
        _ => false,
    }
}

impl Display for ApiError {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        formatter.write_str(&self.detail)
    }
}

impl std::error::Error for ApiError {}

impl ResponseError for ApiError {
    fn status_code(&self) -> StatusCode {
        self.code.get_status_and_title().0
    }

    fn error_response(&self) -> HttpResponse {
        let (status, title) = self.code.get_status_and_title();
        let mut response = HttpResponse::build(status);
        if let Some(seconds) = self.retry_after_seconds {
            response.insert_header((header::RETRY_AFTER, seconds));
        }
        response.content_type(PROBLEM_CONTENT_TYPE).json(Problem {
            status: status.as_u16(),
            code: self.code,
            title,
            detail: self.detail.clone(),
            errors: self.field_errors.clone(),
        })
    }
}

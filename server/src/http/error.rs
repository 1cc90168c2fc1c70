use std::fmt::{self, Display};
use std::panic::Location;

use actix_web::http::{StatusCode, header};
use actix_web::{HttpResponse, ResponseError};
use serde::Serialize;
use utoipa::ToSchema;

use super::{ErrorCode, FieldErrorCode};
use crate::database::get_error_number;
use crate::logging::redact_quoted_text;

pub const PROBLEM_CONTENT_TYPE: &str = "application/problem+json";

const MYSQL_DEADLOCK: u16 = 1213;

/// Errors that depend on the state of the database server, not on the request.
const MYSQL_TRANSIENT_ERRORS: &[u16] = &[
    1021, // ER_DISK_FULL
    1040, // ER_CON_COUNT_ERROR
    1053, // ER_SERVER_SHUTDOWN
    1114, // ER_RECORD_FILE_FULL
    1203, // ER_TOO_MANY_USER_CONNECTIONS
    1205, // ER_LOCK_WAIT_TIMEOUT
    1226, // ER_USER_LIMIT_REACHED
    1290, // ER_OPTION_PREVENTS_STATEMENT, as on a read-only server during a failover
    1317, // ER_QUERY_INTERRUPTED
    1836, // ER_READ_ONLY_MODE
    1927, // ER_CONNECTION_KILLED, on MariaDB
    4031, // ER_CLIENT_INTERACTION_TIMEOUT
    MYSQL_DEADLOCK,
];

pub type ApiResult<T> = Result<T, ApiError>;

/// A failed request. `detail` reaches the client, so it never holds a secret.
#[derive(Debug)]
pub struct ApiError {
    pub code: ErrorCode,
    detail: String,
    field_errors: Vec<FieldError>,
    retry_after_seconds: Option<i64>,
    /// MySQL rolled the transaction back to resolve a deadlock, so it can run again.
    pub is_deadlock: bool,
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
        Self {
            code,
            detail: detail.into(),
            field_errors: Vec::new(),
            retry_after_seconds: None,
            is_deadlock: false,
        }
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

    pub fn database_unavailable() -> Self {
        Self::new(ErrorCode::ServiceUnavailable, "the database is unavailable; retry the request")
    }

    /// Logs `cause`, without the values that it quotes, and hides it from the client.
    #[track_caller]
    pub fn internal(cause: impl Display) -> Self {
        let (cause, location) = (redact_quoted_text(cause), Location::caller());
        tracing::error!(cause, %location, "internal error");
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
    #[track_caller]
    fn from(error: sqlx::Error) -> Self {
        if !is_transient(&error) {
            return Self::internal(error);
        }
        tracing::warn!(%error, "transient database error");
        let is_deadlock = get_error_number(&error) == Some(MYSQL_DEADLOCK);
        Self { is_deadlock, ..Self::database_unavailable() }
    }
}

fn is_transient(error: &sqlx::Error) -> bool {
    match error {
        sqlx::Error::Io(_) | sqlx::Error::PoolTimedOut | sqlx::Error::PoolClosed => true,
        _ => get_error_number(error).is_some_and(|number| MYSQL_TRANSIENT_ERRORS.contains(&number)),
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

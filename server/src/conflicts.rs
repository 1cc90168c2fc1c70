//! Checks that a write does not conflict with a stored record.

use std::fmt::Debug;

use crate::database::is_duplicate_key;
use crate::http::{ApiError, ApiResult, ErrorCode, FieldError, FieldErrorCode};

/// Converts the `result` of a write, so that a duplicate key is the error `duplicate` on `field`.
pub fn require_unique<T>(
    result: sqlx::Result<T>,
    field: &str,
    value: impl Debug,
    record_type: &str,
) -> ApiResult<T> {
    if is_duplicate_key(&result) {
        let message = format!("({value:?}) belongs to another {record_type}");
        return Err(FieldError::new(field, FieldErrorCode::Duplicate, message).into());
    }
    Ok(result?)
}

/// Fails unless the `version` that the client edited is still the stored one.
pub fn require_version(version: u32, stored_version: u32) -> ApiResult<()> {
    if version != stored_version {
        let detail =
            format!("version ({version}) must equal the stored version ({stored_version})");
        return Err(ApiError::new(ErrorCode::VersionConflict, detail));
    }
    Ok(())
}

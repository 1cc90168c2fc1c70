//! Request parsing, response types and middleware that every domain shares.

pub mod error;
mod error_code;
mod extraction_task;
mod extractors;
pub mod middleware;
pub mod multipart;
mod pagination;
mod patch;
mod responses;
pub mod security_headers;

pub use error::{ApiError, ApiResult, FieldError};
pub use error_code::{ErrorCode, FieldErrorCode};
pub use extraction_task::spawn_extraction;
pub use extractors::{Json, Query};
pub use multipart::Multipart;
pub use pagination::{Page, PageQuery};
pub use patch::{apply_change, apply_nullable_change};
pub use responses::{Created, ETagJson};

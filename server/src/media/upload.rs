//! Parses the multipart body of an upload.

use std::path::Path;

use actix_multipart::Field;
use futures_util::TryStreamExt;
use tokio::io::{AsyncSeekExt, AsyncWriteExt};
use uuid::Uuid;

use super::models::MediaUpload;
use super::storage::{convert_storage_error, create_temporary_file};
use crate::http::multipart::{build_file_size_error, convert_multipart_error};
use crate::http::{ApiResult, FieldError, FieldErrorCode, Multipart};

const MAX_FILE_BYTES: usize = 15 * 1024 * 1024;

/// Buffers the file in `media_directory`, so that slow or waiting uploads hold no memory.
pub async fn receive_upload(
    multipart: Multipart,
    media_directory: &Path,
) -> ApiResult<MediaUpload> {
    let mut fields = multipart.open_fields(MAX_FILE_BYTES)?;
    let (mut file, mut key) = (None, None);
    while let Some(field) = fields.try_next().await.map_err(convert_multipart_error)? {
        match field.name() {
            Some("file") => {
                file = Some(receive_file(field, media_directory, MAX_FILE_BYTES).await?)
            }
            Some("key") => key = Some(receive_key(field).await?),
            _ => {}
        }
    }
    let file =
        file.ok_or_else(|| FieldError::new("file", FieldErrorCode::Required, "is required"))?;
    Ok(MediaUpload { file, key })
}

pub async fn receive_file(
    mut field: Field,
    media_directory: &Path,
    max_bytes: usize,
) -> ApiResult<std::fs::File> {
    let mut file = create_temporary_file(media_directory).await.map_err(convert_storage_error)?;
    let mut byte_count = 0;
    while let Some(chunk) = field.try_next().await.map_err(convert_multipart_error)? {
        byte_count += chunk.len();
        if byte_count > max_bytes {
            return Err(build_file_size_error(max_bytes));
        }
        file.write_all(&chunk).await.map_err(convert_storage_error)?;
    }
    file.flush().await.map_err(convert_storage_error)?;
    file.rewind().await.map_err(convert_storage_error)?;
    Ok(file.into_std().await)
}

async fn receive_key(mut field: Field) -> ApiResult<Uuid> {
    let build_error = || FieldError::new("key", FieldErrorCode::InvalidValue, "must be a UUID");
    let bytes = field
        .bytes(uuid::fmt::Hyphenated::LENGTH)
        .await
        .map_err(|_| build_error())?
        .map_err(convert_multipart_error)?;
    Ok(Uuid::try_parse_ascii(&bytes).map_err(|_| build_error())?)
}

//! Receives an uploaded file and stores it as a table.

use std::path::Path;

use actix_multipart::Field;
use actix_web::http::header::parse_extended_value;
use futures_util::TryStreamExt;
use serde_json::Value;
use uuid::Uuid;

use super::fields::ImportEntityType;
use super::models::{ImportUpload, UploadedFile};
use super::planning::PARSING_PERMITS;
use super::queries;
use super::reading::{MAX_FILE_BYTES, convert_upload};
use super::storage::ImportFiles;
use crate::cpu_tasks::run_cpu_task;
use crate::http::multipart::convert_multipart_error;
use crate::http::{ApiError, ApiResult, FieldError, FieldErrorCode, Multipart};
use crate::media::upload::receive_file;
use crate::members::CurrentMember;
use crate::state::AppState;

const MAX_ENTITY_TYPE_BYTES: usize = 100;

pub async fn receive_upload(
    multipart: Multipart,
    media_directory: &Path,
) -> ApiResult<ImportUpload> {
    let mut fields = multipart.open_fields(MAX_FILE_BYTES)?;
    let (mut entity_type, mut file) = (None, None);
    while let Some(field) = fields.try_next().await.map_err(convert_multipart_error)? {
        match field.name() {
            Some("entityType") => entity_type = Some(receive_entity_type(field).await?),
            Some("file") => {
                let name = field.content_disposition().and_then(|header| header.get_filename());
                let name = format!("{:.200}", decode_file_name(name.unwrap_or_default()));
                let content = receive_file(field, media_directory, MAX_FILE_BYTES).await?;
                file = Some(UploadedFile { name, content });
            }
            _ => {}
        }
    }
    let build_error = |field| FieldError::new(field, FieldErrorCode::Required, "is required");
    Ok(ImportUpload {
        entity_type: entity_type.ok_or_else(|| build_error("entityType"))?,
        file: file.ok_or_else(|| build_error("file"))?,
    })
}

/// React Native percent-encodes the name. One that does not decode to UTF-8 is kept as it is.
fn decode_file_name(name: &str) -> String {
    let decoded = parse_extended_value(&format!("UTF-8''{name}")).ok();
    let decoded = decoded.and_then(|decoded| String::from_utf8(decoded.value).ok());
    decoded.unwrap_or_else(|| name.to_owned())
}

async fn receive_entity_type(mut field: Field) -> ApiResult<ImportEntityType> {
    let build_error = |cause: String| {
        FieldError::new("entityType", FieldErrorCode::InvalidValue, format!("is invalid: {cause}"))
    };
    let bytes = field
        .bytes(MAX_ENTITY_TYPE_BYTES)
        .await
        .map_err(|error| build_error(error.to_string()))?
        .map_err(convert_multipart_error)?;
    let name = Value::from(String::from_utf8_lossy(&bytes));
    Ok(serde_json::from_value(name).map_err(|error| build_error(error.to_string()))?)
}

/// Creates the import and returns its id.
pub async fn store_upload(
    state: &AppState,
    member: &CurrentMember,
    upload: ImportUpload,
) -> ApiResult<Uuid> {
    let id = Uuid::now_v7();
    // The row comes first, so that the deletion job finds the files even after a crash.
    queries::insert_import(state, member, id, &upload).await?;

    let _permit = PARSING_PERMITS.acquire().await.map_err(ApiError::internal)?;
    let files = ImportFiles::new(&state.config.media_directory, member.department_id, id);
    let target = files.clone();
    let result =
        run_cpu_task(move || convert_upload(upload.file.content, target.create_table()?)).await;
    if result.is_err() {
        files.delete_files().await?;
    }
    queries::set_unread_sheet_count(state, member.department_id, id, result?).await?;
    Ok(id)
}

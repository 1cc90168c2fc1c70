use actix_web::http::header::{self, ContentType};
use actix_web::web::{Data, Path};
use actix_web::{HttpResponse, get, post};
use sqlx::Connection;
use tokio::sync::Semaphore;
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use super::access::require_media_reader;
use super::cleanups::{delete_cleanup, schedule_cleanup};
use super::models::{EncodedImage, MediaQuery, MediaUpload, StoredMedia};
use super::processing::process_image;
use super::queries;
use super::storage::MediaFiles;
use super::upload::receive_upload;
use crate::cpu_tasks::run_cpu_task;
use crate::database::{is_duplicate_key, retry_on_deadlock};
use crate::http::{ApiError, ApiResult, Created, FieldError, FieldErrorCode, Multipart, Query};
use crate::members::CurrentMember;
use crate::members::current_member::DEPARTMENT_HEADER;
use crate::state::AppState;

/// Decoding takes a core and up to a few hundred MiB, and writing holds a database connection.
/// The limit keeps a burst of uploads, or a stalled disk, from delaying other requests.
static PROCESSING_PERMITS: Semaphore = Semaphore::const_new(2);

pub fn configure_routes(config: &mut ServiceConfig) {
    config.service(upload_media).service(get_media);
}

/// Stores an image as an upright JPEG without metadata, with a long edge of at most 1600 px.
///
/// Only the uploader may attach the key to a record, and an image that stays unattached for 30
/// days is deleted. A repeated `key` keeps the stored image. Errors: 422 on `file` with
/// `invalid_image` or `image_too_large`; 413 `payload_too_large` or `media_quota_exceeded`;
/// 507 `storage_full`.
#[utoipa::path(
    tag = "media",
    request_body(content = MediaUpload, content_type = "multipart/form-data"),
    responses((status = CREATED, body = StoredMedia))
)]
#[post("/media")]
async fn upload_media(
    state: Data<AppState>,
    member: CurrentMember,
    multipart: Multipart,
) -> ApiResult<Created<StoredMedia>> {
    let upload = receive_upload(multipart, &state.config.media_directory).await?;
    let key = upload.key.unwrap_or_else(Uuid::now_v7);

    let _permit = PROCESSING_PERMITS.acquire().await.map_err(ApiError::internal)?;
    let image = run_cpu_task(|| process_image(upload.file)).await?;
    retry_on_deadlock(async || store_image(&state, &member, key, &image).await).await?;
    Ok(Created(StoredMedia { key }))
}

async fn store_image(
    state: &AppState,
    member: &CurrentMember,
    key: Uuid,
    image: &EncodedImage,
) -> ApiResult<()> {
    let (department_id, byte_count) = (member.department_id, image.byte_count());
    let now = state.clock.now();
    let mut connection = state.pool.acquire().await?;
    schedule_cleanup(&mut connection, department_id, key, now).await?;

    let mut transaction = connection.begin().await?;
    delete_cleanup(&mut transaction, department_id, key).await?;
    let result = queries::insert_media(&mut transaction, member, key, byte_count, now).await;
    if is_duplicate_key(&result) {
        if queries::get_uploader_id(&mut transaction, department_id, key).await? == member.id {
            return Ok(());
        }
        let message = format!("({key}) belongs to another member's upload");
        return Err(FieldError::new("key", FieldErrorCode::Duplicate, message).into());
    }
    result?;

    let quota_bytes = state.config.media_quota_bytes;
    queries::reserve_quota(&mut transaction, department_id, byte_count, quota_bytes).await?;
    MediaFiles::new(&state.config.media_directory, department_id, key).write_image(image).await?;
    Ok(transaction.commit().await?)
}

/// Returns an image to a member who may read a record that references it, or to its uploader
/// while no record does. The image of a key never changes.
#[utoipa::path(
    tag = "media",
    params(MediaQuery),
    responses((status = OK, content_type = "image/jpeg"))
)]
#[get("/media/{key}")]
async fn get_media(
    state: Data<AppState>,
    member: CurrentMember,
    key: Path<Uuid>,
    Query(query): Query<MediaQuery>,
) -> ApiResult<HttpResponse> {
    require_media_reader(&mut *state.pool.acquire().await?, &member, *key).await?;
    let bytes = MediaFiles::new(&state.config.media_directory, member.department_id, *key)
        .read_image(query.size.unwrap_or_default())
        .await?
        .ok_or_else(|| ApiError::not_found("media", *key))?;

    // `Vary` keeps a cached image from the next user of the same device.
    Ok(HttpResponse::Ok()
        .insert_header(ContentType::jpeg())
        .insert_header((header::CACHE_CONTROL, "private, max-age=86400, immutable"))
        .insert_header((header::VARY, format!("Authorization, {DEPARTMENT_HEADER}")))
        .body(bytes))
}

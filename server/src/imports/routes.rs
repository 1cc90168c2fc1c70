use actix_multipart::Multipart;
use actix_web::web::Path;
use actix_web::{HttpResponse, get, post};
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use super::models::{
    Import, ImportInviteCounts, ImportPreview, ImportSettingsRequest, ImportUpload,
};
use crate::http::{
    ApiError, ApiResult, Created, ETagJson, ErrorCode, Json, Page, PageQuery, Query,
};
use crate::members::{CurrentMember, Permission};

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(create_import)
        .service(list_imports)
        .service(get_import)
        .service(preview_import)
        .service(commit_import)
        .service(get_rejected_rows)
        .service(undo_import)
        .service(invite_imported_members);
}

/// Uploads a spreadsheet and previews it with a proposed mapping. No record is written.
///
/// The file is kept for 7 days. Errors: 413 `payload_too_large`; 422 on `file` with `empty_file`,
/// `unsupported_file` (not CSV, TSV or XLSX), `unsupported_encoding` (save it as "CSV UTF-8" or
/// XLSX), `invalid_value` (an unclosed quotation mark) or `too_many` (over 1,000,000 rows or 1,000
/// columns).
#[utoipa::path(
    tag = "imports",
    request_body(content = ImportUpload, content_type = "multipart/form-data"),
    responses((status = CREATED, body = ImportPreview))
)]
#[post("/imports")]
async fn create_import(
    member: CurrentMember,
    _multipart: Multipart,
) -> ApiResult<Created<ImportPreview>> {
    member.require_permission(Permission::ManageDepartment)?;
    Err(ApiError::new(ErrorCode::ServiceUnavailable, "imports are not available"))
}

/// Lists the imports that were committed, newest first.
#[utoipa::path(tag = "imports", params(PageQuery), responses((status = OK, body = Page<Import>)))]
#[get("/imports")]
async fn list_imports(
    member: CurrentMember,
    Query(_page): Query<PageQuery>,
) -> ApiResult<ETagJson<Page<Import>>> {
    member.require_permission(Permission::ManageDepartment)?;
    Err(ApiError::new(ErrorCode::ServiceUnavailable, "imports are not available"))
}

/// Returns an import's status and counts. Poll it while the status is `running` or `undoing`.
#[utoipa::path(tag = "imports", responses((status = OK, body = Import)))]
#[get("/imports/{id}")]
async fn get_import(member: CurrentMember, _id: Path<Uuid>) -> ApiResult<ETagJson<Import>> {
    member.require_permission(Permission::ManageDepartment)?;
    Err(ApiError::new(ErrorCode::ServiceUnavailable, "imports are not available"))
}

/// Saves changed settings and previews the file with them. `{}` repeats the latest preview.
///
/// Errors: 409 `import_running`, or `import_expired` once the file is deleted.
#[utoipa::path(tag = "imports", responses((status = OK, body = ImportPreview)))]
#[post("/imports/{id}/preview")]
async fn preview_import(
    member: CurrentMember,
    _id: Path<Uuid>,
    Json(_request): Json<ImportSettingsRequest>,
) -> ApiResult<Json<ImportPreview>> {
    member.require_permission(Permission::ManageDepartment)?;
    Err(ApiError::new(ErrorCode::ServiceUnavailable, "imports are not available"))
}

/// Starts the import in the background. `{}` accepts the latest preview.
///
/// Existing records are skipped and never changed, so repeating the request finishes a `failed`
/// import. Errors: 409 `import_running` while another import or an undo runs in the department;
/// 409 `import_expired`; 422 `required` on `mapping` while `missingFields` is not empty.
#[utoipa::path(tag = "imports", responses((status = OK, body = Import)))]
#[post("/imports/{id}/commit")]
async fn commit_import(
    member: CurrentMember,
    _id: Path<Uuid>,
    Json(_request): Json<ImportSettingsRequest>,
) -> ApiResult<Json<Import>> {
    member.require_permission(Permission::ManageDepartment)?;
    Err(ApiError::new(ErrorCode::ServiceUnavailable, "imports are not available"))
}

/// Downloads the rejected rows of the latest preview or run as CSV, each with its row number and
/// its errors. The corrected file can be imported. Fails with 409 `import_expired` after 7 days.
#[utoipa::path(tag = "imports", responses((status = OK, body = String, content_type = "text/csv")))]
#[get("/imports/{id}/rejected-rows")]
async fn get_rejected_rows(member: CurrentMember, _id: Path<Uuid>) -> ApiResult<HttpResponse> {
    member.require_permission(Permission::ManageDepartment)?;
    Err(ApiError::new(ErrorCode::ServiceUnavailable, "imports are not available"))
}

/// Starts deleting, in the background, the imported records that nobody has changed or referenced.
///
/// Once the status is `undone`, `createdCount - deletedCount` records were kept. Fails with 409
/// `import_running` while an import or another undo runs in the department.
#[utoipa::path(tag = "imports", responses((status = OK, body = Import)))]
#[post("/imports/{id}/undo")]
async fn undo_import(member: CurrentMember, _id: Path<Uuid>) -> ApiResult<Json<Import>> {
    member.require_permission(Permission::ManageDepartment)?;
    Err(ApiError::new(ErrorCode::ServiceUnavailable, "imports are not available"))
}

/// Invites each active member that this import created and who has an email address, no account
/// and no valid invite. Repeating the request mails nobody twice.
#[utoipa::path(tag = "imports", responses((status = OK, body = ImportInviteCounts)))]
#[post("/imports/{id}/invites")]
async fn invite_imported_members(
    member: CurrentMember,
    _id: Path<Uuid>,
) -> ApiResult<Json<ImportInviteCounts>> {
    member.require_permission(Permission::ManageDepartment)?;
    Err(ApiError::new(ErrorCode::ServiceUnavailable, "imports are not available"))
}

use actix_web::http::header::ContentDisposition;
use actix_web::web::{Data, Path};
use actix_web::{HttpResponse, get, post};
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use super::models::{
    Import, ImportInviteCounts, ImportPreview, ImportSettingsRequest, ImportUpload,
};
use super::storage::ImportFiles;
use super::{commit, invitations, preview, queries, undo, upload};
use crate::http::{ApiResult, Created, ETagJson, Json, Multipart, Page, PageQuery, Query};
use crate::members::{CurrentMember, Permission};
use crate::state::AppState;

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
/// The file is kept for 7 days. Errors: 413 `payload_too_large` (over 250 MiB, a row over 1 MiB, or
/// a workbook that expands past a limit that `detail` names); 422 on `file` with `empty_file`,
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
    state: Data<AppState>,
    member: CurrentMember,
    multipart: Multipart,
) -> ApiResult<Created<ImportPreview>> {
    member.require_permission(Permission::ManageDepartment)?;
    let upload = upload::receive_upload(multipart, &state.config.media_directory).await?;
    let id = upload::store_upload(&state, &member, upload).await?;
    let request = ImportSettingsRequest::default();
    Ok(Created(preview::build_preview(&state, &member, id, request).await?))
}

/// Lists the imports that were committed, newest first.
#[utoipa::path(tag = "imports", params(PageQuery), responses((status = OK, body = Page<Import>)))]
#[get("/imports")]
async fn list_imports(
    state: Data<AppState>,
    member: CurrentMember,
    Query(page): Query<PageQuery>,
) -> ApiResult<ETagJson<Page<Import>>> {
    member.require_permission(Permission::ManageDepartment)?;
    let mut connection = state.pool.acquire().await?;
    let now = state.clock.now();
    Ok(ETagJson(queries::list_imports(&mut connection, member.department_id, &page, now).await?))
}

/// Returns an import's status and counts. Poll it while the status is `running` or `undoing`.
#[utoipa::path(tag = "imports", responses((status = OK, body = Import)))]
#[get("/imports/{id}")]
async fn get_import(
    state: Data<AppState>,
    member: CurrentMember,
    id: Path<Uuid>,
) -> ApiResult<ETagJson<Import>> {
    member.require_permission(Permission::ManageDepartment)?;
    Ok(ETagJson(queries::get_import(&state, member.department_id, *id).await?))
}

/// Saves changed settings and previews the file with them. `{}` repeats the latest preview.
///
/// Errors: 409 `import_running`, or `import_expired` once the file is deleted.
#[utoipa::path(tag = "imports", responses((status = OK, body = ImportPreview)))]
#[post("/imports/{id}/preview")]
async fn preview_import(
    state: Data<AppState>,
    member: CurrentMember,
    id: Path<Uuid>,
    Json(request): Json<ImportSettingsRequest>,
) -> ApiResult<Json<ImportPreview>> {
    member.require_permission(Permission::ManageDepartment)?;
    Ok(Json(preview::build_preview(&state, &member, *id, request).await?))
}

/// Starts the import in the background. `{}` accepts the latest preview.
///
/// Existing records are skipped and never changed, so repeating the request finishes a `failed`
/// import. Errors: 409 `import_running` while another import or an undo runs in the department;
/// 409 `import_expired`; 422 `required` on `mapping` while `missingFields` is not empty.
#[utoipa::path(tag = "imports", responses((status = OK, body = Import)))]
#[post("/imports/{id}/commit")]
async fn commit_import(
    state: Data<AppState>,
    member: CurrentMember,
    id: Path<Uuid>,
    Json(request): Json<ImportSettingsRequest>,
) -> ApiResult<Json<Import>> {
    member.require_permission(Permission::ManageDepartment)?;
    commit::start_import(&state, &member, *id, request).await?;
    Ok(Json(queries::get_import(&state, member.department_id, *id).await?))
}

/// Downloads the rejected rows of the latest preview or run as CSV, each with its row number and
/// its errors. The corrected file can be imported. Fails with 409 `import_expired` after 7 days.
#[utoipa::path(tag = "imports", responses((status = OK, body = String, content_type = "text/csv")))]
#[get("/imports/{id}/rejected-rows")]
async fn get_rejected_rows(
    state: Data<AppState>,
    member: CurrentMember,
    id: Path<Uuid>,
) -> ApiResult<HttpResponse> {
    member.require_permission(Permission::ManageDepartment)?;
    let import = queries::get_import(&state, member.department_id, *id).await?;
    let files = ImportFiles::new(&state.config.media_directory, member.department_id, import.id);
    Ok(HttpResponse::Ok()
        .content_type("text/csv; charset=utf-8")
        .insert_header(ContentDisposition::attachment("rejected-rows.csv"))
        .streaming(files.stream_rejected_rows().await?))
}

/// Starts deleting, in the background, the imported records that nobody has changed or referenced.
///
/// Once the status is `undone`, `createdCount - deletedCount` records were kept. Fails with 409
/// `import_running` while an import or another undo runs in the department.
#[utoipa::path(tag = "imports", responses((status = OK, body = Import)))]
#[post("/imports/{id}/undo")]
async fn undo_import(
    state: Data<AppState>,
    member: CurrentMember,
    id: Path<Uuid>,
) -> ApiResult<Json<Import>> {
    member.require_permission(Permission::ManageDepartment)?;
    undo::start_undo(&state, &member, *id).await?;
    Ok(Json(queries::get_import(&state, member.department_id, *id).await?))
}

/// Invites each active member that this import created and who has an email address, no account
/// and no valid invite. Repeating the request mails nobody twice.
#[utoipa::path(tag = "imports", responses((status = OK, body = ImportInviteCounts)))]
#[post("/imports/{id}/invites")]
async fn invite_imported_members(
    state: Data<AppState>,
    member: CurrentMember,
    id: Path<Uuid>,
) -> ApiResult<Json<ImportInviteCounts>> {
    member.require_permission(Permission::ManageDepartment)?;
    let import = queries::get_import(&state, member.department_id, *id).await?;
    Ok(Json(invitations::invite_members(&state, &member, import.id).await?))
}

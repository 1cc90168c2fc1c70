use actix_web::body::SizedStream;
use actix_web::http::header::ContentDisposition;
use actix_web::web::{Data, Path};
use actix_web::{HttpResponse, get};
use tokio_util::io::ReaderStream;
use uuid::Uuid;

use super::archive::{build_payload_file_name, write_archive};
use super::reader::{ExportEntry, ExportReader};
use crate::activity::{ActivityAction, NewActivity, record_activity};
use crate::exports::context::ExportContext;
use crate::http::{ApiError, ApiResult, ErrorCode, Json, Query};
use crate::media::storage::convert_storage_error;
use crate::members::{CurrentMember, Permission};
use crate::neris::models::NerisExportPreview;
use crate::neris::payload::build_payload;
use crate::neris::settings::require_settings;
use crate::reports::models::ReportStatus;
use crate::reports::queries::get_readable_report;
use crate::state::AppState;
use crate::values::DateRangeQuery;

/// Bounds the duration of an export, and its ZIP directory, which is held in memory.
const MAX_DAY_COUNT: i64 = 366;
const MAX_PREVIEW_OMISSIONS: usize = 100;

/// Returns an approved report in the NERIS incident format, as the file `neris-<number>.json`, to
/// any of its readers. It answers 409 `neris_disabled`, `report_not_approved`, or
/// `neris_incomplete` while `nerisChecklist` has items. Nothing is sent to NERIS.
#[utoipa::path(tag = "neris", responses((status = OK, body = Object)))]
#[get("/reports/{id}/neris")]
pub async fn export_neris_report(
    state: Data<AppState>,
    member: CurrentMember,
    id: Path<Uuid>,
) -> ApiResult<HttpResponse> {
    let mut connection = state.pool.acquire().await?;
    let report = get_readable_report(&mut connection, &member, *id).await?;
    let settings = require_settings(&mut connection, member.department_id).await?;
    report.require_status(ReportStatus::Approved, ErrorCode::ReportNotApproved)?;
    let payload = build_payload(&report, &settings).map_err(|checklist| {
        let detail = format!("nerisChecklist must be empty, has {} items", checklist.len());
        ApiError::new(ErrorCode::NerisIncomplete, detail)
    })?;

    let number = &report.incident.number;
    let activity = NewActivity::new(ActivityAction::ReportExported, *id, number);
    record_activity(&mut connection, member.as_actor(), activity, state.clock.now()).await?;
    let disposition = ContentDisposition::attachment(build_payload_file_name(number));
    Ok(HttpResponse::Ok().insert_header(disposition).json(payload))
}

/// Returns a ZIP file for the incidents opened from `from` to `to`: one JSON file for each approved
/// report with a complete section, and `left-out.csv`, which says why each other incident is left
/// out. Imported incidents without a report are ignored. Both dates are needed, and a range over
/// 366 days is `invalid_value` on `to`. Needs `manage_department`, and answers 409 `neris_disabled`.
#[utoipa::path(
    tag = "neris",
    params(DateRangeQuery),
    responses((status = OK, content_type = "application/zip"))
)]
#[get("/neris/export")]
pub async fn export_neris_archive(
    state: Data<AppState>,
    member: CurrentMember,
    Query(dates): Query<DateRangeQuery>,
) -> ApiResult<HttpResponse> {
    let context = ExportContext::authorize_member(state, member)?;
    let (from, to) = dates.resolve_limited_bounds(MAX_DAY_COUNT)?;
    let reader = ExportReader::open(&context.state.pool, &context.member, (from, to)).await?;
    let file = write_archive(reader, context.member.time_zone.clone(), context.now).await?;
    let byte_count = file.metadata().await.map_err(convert_storage_error)?.len();
    context.record_export(&format!("NERIS, {from} to {to}")).await?;

    Ok(HttpResponse::Ok()
        .content_type("application/zip")
        .insert_header(ContentDisposition::attachment(format!("neris-{from}-to-{to}.zip")))
        .body(SizedStream::new(byte_count, ReaderStream::new(file))))
}

/// Returns what `GET /neris/export` would hold, with the same parameters, permission and errors.
#[utoipa::path(
    tag = "neris",
    params(DateRangeQuery),
    responses((status = OK, body = NerisExportPreview))
)]
#[get("/neris/export-preview")]
pub async fn preview_neris_export(
    state: Data<AppState>,
    member: CurrentMember,
    Query(dates): Query<DateRangeQuery>,
) -> ApiResult<Json<NerisExportPreview>> {
    member.require_permission(Permission::ManageDepartment)?;
    let mut reader =
        ExportReader::open(&state.pool, &member, dates.resolve_limited_bounds(MAX_DAY_COUNT)?)
            .await?;
    let mut preview = NerisExportPreview::default();
    while let Some(entries) = reader.read_batch().await? {
        for entry in entries {
            match entry {
                ExportEntry::Payload { .. } => preview.exported_count += 1,
                ExportEntry::Omission(omission) => {
                    preview.omitted_count += 1;
                    preview.omissions.push(omission);
                }
            }
        }
        preview.omissions.truncate(MAX_PREVIEW_OMISSIONS);
    }
    Ok(Json(preview))
}

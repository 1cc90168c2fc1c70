use actix_web::web::Data;
use actix_web::{HttpResponse, get};
use utoipa_actix_web::service_config::ServiceConfig;

use super::archive::write_archive;
use super::context::ExportContext;
use super::csv_pages::{CsvPages, ExportList, SPREADSHEET_TIME_PATTERN};
use super::lists;
use super::streaming::stream_attachment;
use crate::http::ApiResult;
use crate::members::CurrentMember;
use crate::state::AppState;

const ARCHIVE_NAME: &str = "archive";

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(export_archive)
        .service(lists::activity::export_activity)
        .service(lists::apparatus::export_apparatus)
        .service(lists::apparatus_records::export_equipment)
        .service(lists::apparatus_records::export_maintenance)
        .service(lists::apparatus_records::export_checks)
        .service(lists::apparatus_records::export_defects)
        .service(lists::certifications::export_certifications)
        .service(lists::incidents::export_incidents)
        .service(lists::inspections::export_inspections)
        .service(lists::inspections::export_follow_ups)
        .service(lists::invites::export_invites)
        .service(lists::members::export_members)
        .service(lists::occupancies::export_occupancies)
        .service(lists::occupancy_incidents::export_occupancy_incidents)
        .service(lists::reports::export_draft_reports)
        .service(lists::reports::export_other_drafts)
        .service(lists::reports::export_submitted_reports)
        .service(lists::reports::export_unreported_incidents)
        .service(lists::responses::export_responses)
        .service(lists::stations::export_stations)
        .service(lists::training::export_training)
        .service(lists::training_hours::export_training_hours);
}

/// Returns the whole department as the ZIP attachment `archive-<date>.zip`: every record, every
/// photo, five CSV files that import with no manual mapping, and a `README.txt` on the format.
///
/// Every export needs `manage_department` and writes a `records_exported` activity entry, whose
/// `subjectLabel` is the last segment of the path. Its body is streamed without `Content-Length`.
/// A failure after the headers aborts the connection, and the client must discard the partial file.
#[utoipa::path(
    tag = "exports",
    responses((status = OK, content_type = "application/zip"))
)]
#[get("/exports/archive")]
async fn export_archive(state: Data<AppState>, member: CurrentMember) -> ApiResult<HttpResponse> {
    let context = ExportContext::authorize_member(state, member)?;
    context.record_export(ARCHIVE_NAME).await?;
    let file_name = context.build_file_name(ARCHIVE_NAME, "zip");
    Ok(stream_attachment(file_name, "application/zip", async move |sender| {
        context.state.database_monitor.cancel_on_outage(write_archive(&context, sender)).await
    }))
}

pub(super) async fn export_list<List: ExportList>(
    state: Data<AppState>,
    member: CurrentMember,
    list: List,
) -> ApiResult<HttpResponse> {
    let context = ExportContext::authorize_member(state, member)?;
    let mut pages = CsvPages::new(list, SPREADSHEET_TIME_PATTERN);
    // The list's query validates the filters, so its first page is read before the status is sent.
    let mut next_chunk = pages.read_chunk(&context).await?;
    context.record_export(List::NAME).await?;
    let file_name = context.build_file_name(List::NAME, "csv");
    Ok(stream_attachment(file_name, "text/csv; charset=utf-8", async move |sender| {
        let monitor = &context.state.database_monitor;
        while let Some(chunk) = next_chunk {
            sender.send_chunk(chunk).await?;
            next_chunk = monitor.cancel_on_outage(pages.read_chunk(&context)).await?;
        }
        Ok(())
    }))
}

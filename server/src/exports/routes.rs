use actix_web::web::Data;
use actix_web::{HttpResponse, get};
use utoipa_actix_web::service_config::ServiceConfig;

use super::archive::write_archive;
use super::context::ExportContext;
use super::csv_pages::{CsvPages, ExportList, SPREADSHEET_TIME_PATTERN};
use super::lists::{
    ActivityList, ApparatusList, CertificationList, IncidentLayout, IncidentList, InspectionList,
    MemberList, OccupancyList, TrainingList,
};
use super::streaming::stream_attachment;
use crate::activity::models::ActivityFilter;
use crate::apparatus::models::ApparatusFilter;
use crate::certifications::models::{CertificationFilter, ExpiryQuery};
use crate::http::{ApiResult, Query};
use crate::inspections::models::InspectionFilter;
use crate::members::CurrentMember;
use crate::members::models::MemberFilter;
use crate::occupancies::models::{OccupancyFilter, StationFilter};
use crate::search::criteria::IncidentFilter;
use crate::state::AppState;
use crate::training::models::TrainingSessionFilter;
use crate::values::DateRangeQuery;

const ARCHIVE_NAME: &str = "archive";

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(export_archive)
        .service(export_incidents)
        .service(export_members)
        .service(export_apparatus)
        .service(export_training)
        .service(export_certifications)
        .service(export_occupancies)
        .service(export_inspections)
        .service(export_activity);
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
        write_archive(&context, sender).await
    }))
}

/// Streams every item of `GET /incidents` as CSV, one row each. `unitNumber` lists the units, and
/// the four times after it are those that the statistics use. Times are in the department's time
/// zone.
#[utoipa::path(
    tag = "exports",
    params(DateRangeQuery, IncidentFilter),
    responses((status = OK, body = String, content_type = "text/csv"))
)]
#[get("/exports/incidents")]
async fn export_incidents(
    state: Data<AppState>,
    member: CurrentMember,
    Query(dates): Query<DateRangeQuery>,
    Query(filter): Query<IncidentFilter>,
) -> ApiResult<HttpResponse> {
    let context = ExportContext::authorize_member(state, member)?;
    export_list(context, IncidentList { dates, filter, layout: IncidentLayout::RowPerIncident })
        .await
}

/// Streams every item of `GET /members` as CSV. Times are in the department's time zone.
#[utoipa::path(
    tag = "exports",
    params(MemberFilter),
    responses((status = OK, body = String, content_type = "text/csv"))
)]
#[get("/exports/members")]
async fn export_members(
    state: Data<AppState>,
    member: CurrentMember,
    Query(filter): Query<MemberFilter>,
) -> ApiResult<HttpResponse> {
    let context = ExportContext::authorize_member(state, member)?;
    export_list(context, MemberList { filter }).await
}

/// Streams every item of `GET /apparatus` as CSV. Times are in the department's time zone.
#[utoipa::path(
    tag = "exports",
    params(ApparatusFilter),
    responses((status = OK, body = String, content_type = "text/csv"))
)]
#[get("/exports/apparatus")]
async fn export_apparatus(
    state: Data<AppState>,
    member: CurrentMember,
    Query(filter): Query<ApparatusFilter>,
) -> ApiResult<HttpResponse> {
    let context = ExportContext::authorize_member(state, member)?;
    export_list(context, ApparatusList { filter }).await
}

/// Streams every item of `GET /training` as CSV, with the names of the attendees.
#[utoipa::path(
    tag = "exports",
    params(DateRangeQuery, TrainingSessionFilter),
    responses((status = OK, body = String, content_type = "text/csv"))
)]
#[get("/exports/training")]
async fn export_training(
    state: Data<AppState>,
    member: CurrentMember,
    Query(dates): Query<DateRangeQuery>,
    Query(filter): Query<TrainingSessionFilter>,
) -> ApiResult<HttpResponse> {
    let context = ExportContext::authorize_member(state, member)?;
    export_list(context, TrainingList { dates, filter }).await
}

/// Streams every item of `GET /certifications` as CSV.
#[utoipa::path(
    tag = "exports",
    params(ExpiryQuery, CertificationFilter),
    responses((status = OK, body = String, content_type = "text/csv"))
)]
#[get("/exports/certifications")]
async fn export_certifications(
    state: Data<AppState>,
    member: CurrentMember,
    Query(query): Query<ExpiryQuery>,
    Query(filter): Query<CertificationFilter>,
) -> ApiResult<HttpResponse> {
    let context = ExportContext::authorize_member(state, member)?;
    export_list(context, CertificationList { filter, expiry: query.expiry }).await
}

/// Streams every item of `GET /occupancies` as CSV.
#[utoipa::path(
    tag = "exports",
    params(OccupancyFilter, StationFilter),
    responses((status = OK, body = String, content_type = "text/csv"))
)]
#[get("/exports/occupancies")]
async fn export_occupancies(
    state: Data<AppState>,
    member: CurrentMember,
    Query(filter): Query<OccupancyFilter>,
    Query(station): Query<StationFilter>,
) -> ApiResult<HttpResponse> {
    let context = ExportContext::authorize_member(state, member)?;
    export_list(context, OccupancyList { filter, station }).await
}

/// Streams every item of `GET /inspections` as CSV.
#[utoipa::path(
    tag = "exports",
    params(DateRangeQuery, InspectionFilter),
    responses((status = OK, body = String, content_type = "text/csv"))
)]
#[get("/exports/inspections")]
async fn export_inspections(
    state: Data<AppState>,
    member: CurrentMember,
    Query(dates): Query<DateRangeQuery>,
    Query(filter): Query<InspectionFilter>,
) -> ApiResult<HttpResponse> {
    let context = ExportContext::authorize_member(state, member)?;
    export_list(context, InspectionList { dates, filter }).await
}

/// Streams every item of `GET /activity` as CSV. Times are in the department's time zone.
#[utoipa::path(
    tag = "exports",
    params(DateRangeQuery, ActivityFilter),
    responses((status = OK, body = String, content_type = "text/csv"))
)]
#[get("/exports/activity")]
async fn export_activity(
    state: Data<AppState>,
    member: CurrentMember,
    Query(dates): Query<DateRangeQuery>,
    Query(filter): Query<ActivityFilter>,
) -> ApiResult<HttpResponse> {
    let context = ExportContext::authorize_member(state, member)?;
    export_list(context, ActivityList { dates, filter }).await
}

async fn export_list<List: ExportList>(
    context: ExportContext,
    list: List,
) -> ApiResult<HttpResponse> {
    let mut pages = CsvPages::new(list, SPREADSHEET_TIME_PATTERN);
    // The list's query validates the filters, so its first page is read before the status is sent.
    let mut next_chunk = pages.read_chunk(&context).await?;
    context.record_export(List::NAME).await?;
    let file_name = context.build_file_name(List::NAME, "csv");
    Ok(stream_attachment(file_name, "text/csv; charset=utf-8", async move |sender| {
        while let Some(chunk) = next_chunk {
            sender.send_chunk(chunk).await?;
            next_chunk = pages.read_chunk(&context).await?;
        }
        Ok(())
    }))
}

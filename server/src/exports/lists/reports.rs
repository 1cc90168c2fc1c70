use actix_web::web::Data;
use actix_web::{HttpResponse, get};
use sqlx::MySqlConnection;

use crate::csv_output::Cell;
use crate::exports::context::ExportContext;
use crate::exports::csv_pages::{Column, ExportList, format_variant};
use crate::exports::routes::export_list;
use crate::http::{ApiResult, Page, PageQuery};
use crate::incidents::models::Incident;
use crate::members::CurrentMember;
use crate::reports::list_routes::{
    load_draft_page, load_other_draft_page, load_submitted_page, load_unreported_page,
};
use crate::reports::models::ReportListItem;
use crate::state::AppState;

struct DraftReportList;

impl ExportList for DraftReportList {
    type Row = ReportListItem;
    const NAME: &str = "draft-reports";
    const COLUMNS: &[Column<Self::Row>] = &[
        (&"number", |row, _| Cell::text(&row.incident_number)),
        (&"type", |row, _| Cell::text(format_variant(row.incident_type))),
        (&"address", |row, _| Cell::text(&row.incident_address)),
        (&"openedAt", |row, format| format.build_cell(row.incident_opened_at)),
        (&"author", |row, _| Cell::text(&row.author_name)),
        (&"status", |row, _| Cell::text(format_variant(row.status))),
        (&"isAmendment", |row, _| Cell::text(row.is_amendment)),
        (&"submittedAt", |row, format| format.build_cell(row.submitted_at)),
        (&"updatedAt", |row, format| format.build_cell(row.updated_at)),
    ];

    async fn load_page(
        &self,
        connection: &mut MySqlConnection,
        context: &ExportContext,
        page: &PageQuery,
    ) -> ApiResult<Page<Self::Row>> {
        load_draft_page(connection, &context.member, page).await
    }
}

struct OtherDraftList;

impl ExportList for OtherDraftList {
    type Row = ReportListItem;
    const NAME: &str = "other-drafts";
    const COLUMNS: &[Column<Self::Row>] = DraftReportList::COLUMNS;

    async fn load_page(
        &self,
        connection: &mut MySqlConnection,
        context: &ExportContext,
        page: &PageQuery,
    ) -> ApiResult<Page<Self::Row>> {
        load_other_draft_page(connection, &context.member, page).await
    }
}

struct SubmittedReportList;

impl ExportList for SubmittedReportList {
    type Row = ReportListItem;
    const NAME: &str = "submitted-reports";
    const COLUMNS: &[Column<Self::Row>] = DraftReportList::COLUMNS;

    async fn load_page(
        &self,
        connection: &mut MySqlConnection,
        context: &ExportContext,
        page: &PageQuery,
    ) -> ApiResult<Page<Self::Row>> {
        load_submitted_page(connection, &context.member, page).await
    }
}

struct UnreportedIncidentList;

impl ExportList for UnreportedIncidentList {
    type Row = Incident;
    const NAME: &str = "unreported-incidents";
    const COLUMNS: &[Column<Self::Row>] = &[
        (&"number", |row, _| Cell::text(&row.number)),
        (&"type", |row, _| Cell::text(format_variant(row.r#type))),
        (&"address", |row, _| Cell::text(&row.address)),
        (&"station", |row, _| Cell::optional_text(row.station_name.as_ref())),
        (&"openedAt", |row, format| format.build_cell(row.opened_at)),
        (&"closedAt", |row, format| format.build_cell(row.closed_at)),
    ];

    async fn load_page(
        &self,
        connection: &mut MySqlConnection,
        context: &ExportContext,
        page: &PageQuery,
    ) -> ApiResult<Page<Self::Row>> {
        load_unreported_page(connection, &context.member, page).await
    }
}

/// Streams every item of `GET /reports/drafts` as CSV.
#[utoipa::path(
    tag = "exports",
    responses((status = OK, body = String, content_type = "text/csv"))
)]
#[get("/exports/draft-reports")]
pub async fn export_draft_reports(
    state: Data<AppState>,
    member: CurrentMember,
) -> ApiResult<HttpResponse> {
    export_list(state, member, DraftReportList).await
}

/// Streams every item of `GET /reports/other-drafts` as CSV.
#[utoipa::path(
    tag = "exports",
    responses((status = OK, body = String, content_type = "text/csv"))
)]
#[get("/exports/other-drafts")]
pub async fn export_other_drafts(
    state: Data<AppState>,
    member: CurrentMember,
) -> ApiResult<HttpResponse> {
    export_list(state, member, OtherDraftList).await
}

/// Streams every item of `GET /reports/awaiting-review` as CSV.
#[utoipa::path(
    tag = "exports",
    responses((status = OK, body = String, content_type = "text/csv"))
)]
#[get("/exports/submitted-reports")]
pub async fn export_submitted_reports(
    state: Data<AppState>,
    member: CurrentMember,
) -> ApiResult<HttpResponse> {
    export_list(state, member, SubmittedReportList).await
}

/// Streams every item of `GET /reports/unreported-incidents` as CSV.
#[utoipa::path(
    tag = "exports",
    responses((status = OK, body = String, content_type = "text/csv"))
)]
#[get("/exports/unreported-incidents")]
pub async fn export_unreported_incidents(
    state: Data<AppState>,
    member: CurrentMember,
) -> ApiResult<HttpResponse> {
    export_list(state, member, UnreportedIncidentList).await
}

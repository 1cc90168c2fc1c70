use actix_web::web::Data;
use actix_web::{HttpResponse, get};
use sqlx::MySqlConnection;

use crate::csv_output::Cell;
use crate::exports::context::ExportContext;
use crate::exports::csv_pages::{Column, ExportList, format_variant};
use crate::exports::routes::export_list;
use crate::http::{ApiResult, Page, PageQuery, Query};
use crate::inspections::follow_up_list::{FollowUpFilter, load_follow_up_page};
use crate::inspections::models::{Inspection, InspectionFilter};
use crate::inspections::routes::load_inspection_page;
use crate::members::CurrentMember;
use crate::occupancies::models::StationFilter;
use crate::state::AppState;
use crate::values::DateRangeQuery;

struct InspectionList {
    dates: DateRangeQuery,
    filter: InspectionFilter,
}

impl ExportList for InspectionList {
    type Row = Inspection;
    const NAME: &str = "inspections";
    const COLUMNS: &[Column<Self::Row>] = &[
        (&"date", |row, _| Cell::text(row.content.date)),
        (&"occupancy", |row, _| Cell::text(&row.occupancy_name)),
        (&"address", |row, _| Cell::text(&row.occupancy_address)),
        (&"inspector", |row, _| Cell::text(&row.inspector_name)),
        (&"result", |row, _| Cell::text(format_variant(row.content.result))),
        (&"violations", |row, _| Cell::text(&row.content.violations)),
        (&"followUpDate", |row, _| Cell::optional_text(row.content.follow_up_date)),
        (&"followUpStatus", |row, _| Cell::optional_text(row.follow_up_status.map(format_variant))),
        (&"photoCount", |row, _| Cell::number(row.content.photo_keys.len())),
    ];

    async fn load_page(
        &self,
        connection: &mut MySqlConnection,
        context: &ExportContext,
        page: &PageQuery,
    ) -> ApiResult<Page<Self::Row>> {
        let ExportContext { member, now, .. } = context;
        load_inspection_page(connection, member, &self.dates, &self.filter, page, *now).await
    }
}

struct FollowUpList {
    filter: FollowUpFilter,
    station: StationFilter,
}

impl ExportList for FollowUpList {
    type Row = Inspection;
    const NAME: &str = "follow-ups";
    const COLUMNS: &[Column<Self::Row>] = InspectionList::COLUMNS;

    async fn load_page(
        &self,
        connection: &mut MySqlConnection,
        context: &ExportContext,
        page: &PageQuery,
    ) -> ApiResult<Page<Self::Row>> {
        let ExportContext { member, now, .. } = context;
        load_follow_up_page(connection, member, &self.filter, &self.station, page, *now).await
    }
}

/// Streams every item of `GET /inspections` as CSV.
#[utoipa::path(
    tag = "exports",
    params(DateRangeQuery, InspectionFilter),
    responses((status = OK, body = String, content_type = "text/csv"))
)]
#[get("/exports/inspections")]
pub async fn export_inspections(
    state: Data<AppState>,
    member: CurrentMember,
    Query(dates): Query<DateRangeQuery>,
    Query(filter): Query<InspectionFilter>,
) -> ApiResult<HttpResponse> {
    export_list(state, member, InspectionList { dates, filter }).await
}

/// Streams every item of `GET /inspections/follow-ups` as CSV.
#[utoipa::path(
    tag = "exports",
    params(FollowUpFilter, StationFilter),
    responses((status = OK, body = String, content_type = "text/csv"))
)]
#[get("/exports/follow-ups")]
pub async fn export_follow_ups(
    state: Data<AppState>,
    member: CurrentMember,
    Query(filter): Query<FollowUpFilter>,
    Query(station): Query<StationFilter>,
) -> ApiResult<HttpResponse> {
    export_list(state, member, FollowUpList { filter, station }).await
}

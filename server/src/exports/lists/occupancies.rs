use actix_web::web::Data;
use actix_web::{HttpResponse, get};
use sqlx::MySqlConnection;

use crate::csv_output::Cell;
use crate::exports::context::ExportContext;
use crate::exports::csv_pages::{Column, ExportList, format_variant};
use crate::exports::routes::export_list;
use crate::http::{ApiResult, Page, PageQuery, Query};
use crate::imports::fields::ImportField as Field;
use crate::members::CurrentMember;
use crate::occupancies::models::{Occupancy, OccupancyFilter, StationFilter};
use crate::occupancies::routes::load_occupancy_page;
use crate::state::AppState;

pub struct OccupancyList {
    pub filter: OccupancyFilter,
    pub station: StationFilter,
}

impl ExportList for OccupancyList {
    type Row = Occupancy;
    const NAME: &str = "occupancies";
    const COLUMNS: &[Column<Self::Row>] = &[
        (&Field::Name, |row, _| Cell::text(&row.content.name)),
        (&Field::Address, |row, _| Cell::text(&row.content.address)),
        (&Field::Lat, |row, _| Cell::optional_number(row.content.lat)),
        (&Field::Lng, |row, _| Cell::optional_number(row.content.lng)),
        (&Field::Station, |row, _| Cell::optional_text(row.station_name.as_ref())),
        (&"hasPrePlan", |row, _| Cell::text(row.has_pre_plan)),
        (&"lastInspectionDate", |row, _| Cell::optional_text(row.last_inspection_date)),
        (&"lastInspectionResult", |row, _| {
            Cell::optional_text(row.last_inspection_result.map(format_variant))
        }),
        (&"followUpDate", |row, _| Cell::optional_text(row.follow_up_date)),
    ];

    async fn load_page(
        &self,
        connection: &mut MySqlConnection,
        context: &ExportContext,
        page: &PageQuery,
    ) -> ApiResult<Page<Self::Row>> {
        let (department_id, today) = (context.member.department_id, context.get_local_date());
        load_occupancy_page(connection, department_id, &self.station, &self.filter, page, today)
            .await
    }
}

/// Streams every item of `GET /occupancies` as CSV.
#[utoipa::path(
    tag = "exports",
    params(OccupancyFilter, StationFilter),
    responses((status = OK, body = String, content_type = "text/csv"))
)]
#[get("/exports/occupancies")]
pub async fn export_occupancies(
    state: Data<AppState>,
    member: CurrentMember,
    Query(filter): Query<OccupancyFilter>,
    Query(station): Query<StationFilter>,
) -> ApiResult<HttpResponse> {
    export_list(state, member, OccupancyList { filter, station }).await
}

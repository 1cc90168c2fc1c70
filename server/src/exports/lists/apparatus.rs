use actix_web::web::Data;
use actix_web::{HttpResponse, get};
use sqlx::MySqlConnection;

use crate::apparatus::list_queries::list_apparatus;
use crate::apparatus::models::{Apparatus, ApparatusFilter};
use crate::csv_output::Cell;
use crate::exports::context::ExportContext;
use crate::exports::csv_pages::{Column, ExportList, format_variant};
use crate::exports::routes::export_list;
use crate::http::{ApiResult, Page, PageQuery, Query};
use crate::imports::fields::ImportField as Field;
use crate::members::CurrentMember;
use crate::state::AppState;

pub struct ApparatusList {
    pub filter: ApparatusFilter,
}

impl ExportList for ApparatusList {
    type Row = Apparatus;
    const NAME: &str = "apparatus";
    const COLUMNS: &[Column<Self::Row>] = &[
        (&Field::UnitNumber, |row, _| Cell::text(&row.unit_number)),
        (&Field::Kind, |row, _| Cell::text(&row.kind)),
        (&Field::Status, |row, _| Cell::text(format_variant(row.status))),
        (&Field::Vin, |row, _| Cell::optional_text(row.vin.as_ref())),
        (&Field::Station, |row, _| Cell::optional_text(row.station_name.as_ref())),
        (&"lastCheckedAt", |row, format| format.build_cell(row.last_checked_at)),
        (&"isCheckDue", |row, _| Cell::text(row.is_check_due)),
        (&"openDefectCount", |row, _| Cell::number(row.open_defect_count)),
    ];

    async fn load_page(
        &self,
        connection: &mut MySqlConnection,
        context: &ExportContext,
        page: &PageQuery,
    ) -> ApiResult<Page<Self::Row>> {
        list_apparatus(connection, &context.member, &self.filter, page, context.now).await
    }
}

/// Streams every item of `GET /apparatus` as CSV. Times are in the department's time zone.
#[utoipa::path(
    tag = "exports",
    params(ApparatusFilter),
    responses((status = OK, body = String, content_type = "text/csv"))
)]
#[get("/exports/apparatus")]
pub async fn export_apparatus(
    state: Data<AppState>,
    member: CurrentMember,
    Query(filter): Query<ApparatusFilter>,
) -> ApiResult<HttpResponse> {
    export_list(state, member, ApparatusList { filter }).await
}

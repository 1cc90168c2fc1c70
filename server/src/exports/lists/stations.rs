use actix_web::web::Data;
use actix_web::{HttpResponse, get};
use sqlx::MySqlConnection;

use crate::csv_output::Cell;
use crate::exports::context::ExportContext;
use crate::exports::csv_pages::{Column, ExportList};
use crate::exports::routes::export_list;
use crate::http::{ApiResult, Page, PageQuery};
use crate::members::CurrentMember;
use crate::state::AppState;
use crate::stations::models::Station;
use crate::stations::queries::list_stations;

struct StationList;

impl ExportList for StationList {
    type Row = Station;
    const NAME: &str = "stations";
    const COLUMNS: &[Column<Self::Row>] = &[
        (&"name", |row, _| Cell::text(&row.name)),
        (&"memberCount", |row, _| Cell::number(row.member_count)),
    ];

    async fn load_page(
        &self,
        connection: &mut MySqlConnection,
        context: &ExportContext,
        page: &PageQuery,
    ) -> ApiResult<Page<Self::Row>> {
        list_stations(connection, context.member.department_id, page).await
    }
}

/// Streams every item of `GET /stations` as CSV.
#[utoipa::path(
    tag = "exports",
    responses((status = OK, body = String, content_type = "text/csv"))
)]
#[get("/exports/stations")]
pub async fn export_stations(
    state: Data<AppState>,
    member: CurrentMember,
) -> ApiResult<HttpResponse> {
    export_list(state, member, StationList).await
}

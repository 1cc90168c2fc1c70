use actix_web::web::Data;
use actix_web::{HttpResponse, get};
use serde::Deserialize;
use sqlx::MySqlConnection;
use utoipa::IntoParams;
use uuid::Uuid;

use super::incidents::{IncidentLayout, IncidentList, IncidentRow, load_incident_rows};
use crate::exports::context::ExportContext;
use crate::exports::csv_pages::{Column, ExportList};
use crate::exports::routes::export_list;
use crate::http::{ApiResult, Page, PageQuery, Query};
use crate::members::CurrentMember;
use crate::occupancies::incident_history::load_history_page;
use crate::state::AppState;

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
struct OccupancyIncidentList {
    occupancy_id: Uuid,
}

impl ExportList for OccupancyIncidentList {
    type Row = IncidentRow;
    const NAME: &str = "occupancy-incidents";
    const COLUMNS: &[Column<Self::Row>] = IncidentList::COLUMNS;

    async fn load_page(
        &self,
        connection: &mut MySqlConnection,
        context: &ExportContext,
        page: &PageQuery,
    ) -> ApiResult<Page<Self::Row>> {
        let incidents =
            load_history_page(connection, &context.member, self.occupancy_id, page).await?;
        load_incident_rows(connection, context, incidents, IncidentLayout::RowPerIncident).await
    }
}

/// Streams every item of `GET /occupancies/{id}/incidents` as CSV, with the columns of
/// `GET /exports/incidents`.
#[utoipa::path(
    tag = "exports",
    params(OccupancyIncidentList),
    responses((status = OK, body = String, content_type = "text/csv"))
)]
#[get("/exports/occupancy-incidents")]
pub async fn export_occupancy_incidents(
    state: Data<AppState>,
    member: CurrentMember,
    Query(list): Query<OccupancyIncidentList>,
) -> ApiResult<HttpResponse> {
    export_list(state, member, list).await
}

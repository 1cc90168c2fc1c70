//! The lists that belong to one unit.

use actix_web::web::Data;
use actix_web::{HttpResponse, get};
use serde::Deserialize;
use sqlx::MySqlConnection;
use utoipa::IntoParams;
use uuid::Uuid;

use crate::apparatus::maintenance::models::MaintenanceEntry;
use crate::apparatus::maintenance::queries::list_entries;
use crate::apparatus::models::ApparatusKey;
use crate::apparatus::queries::get_apparatus_key;
use crate::csv_output::Cell;
use crate::equipment::checks::models::EquipmentCheck;
use crate::equipment::checks::queries::list_checks;
use crate::equipment::defects::models::{DefectFilter, EquipmentDefect};
use crate::equipment::defects::queries::list_defects;
use crate::equipment::items::models::EquipmentItem;
use crate::equipment::items::queries::list_items;
use crate::exports::context::ExportContext;
use crate::exports::csv_pages::{Column, ExportList, format_variant};
use crate::exports::routes::export_list;
use crate::http::{ApiResult, Page, PageQuery, Query};
use crate::members::CurrentMember;
use crate::state::AppState;

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
struct ApparatusQuery {
    apparatus_id: Uuid,
}

impl ApparatusQuery {
    async fn get_key(
        &self,
        connection: &mut MySqlConnection,
        context: &ExportContext,
    ) -> ApiResult<ApparatusKey> {
        get_apparatus_key(connection, context.member.department_id, self.apparatus_id).await
    }
}

struct EquipmentList {
    apparatus: ApparatusQuery,
}

impl ExportList for EquipmentList {
    type Row = EquipmentItem;
    const NAME: &str = "equipment";
    const COLUMNS: &[Column<Self::Row>] = &[
        (&"name", |row, _| Cell::text(&row.name)),
        (&"serial", |row, _| Cell::optional_text(row.serial.as_ref())),
        (&"lastCheckedAt", |row, format| format.build_cell(row.last_checked_at)),
    ];

    async fn load_page(
        &self,
        connection: &mut MySqlConnection,
        context: &ExportContext,
        page: &PageQuery,
    ) -> ApiResult<Page<Self::Row>> {
        let apparatus = self.apparatus.get_key(connection, context).await?;
        list_items(connection, apparatus, page).await
    }
}

struct MaintenanceList {
    apparatus: ApparatusQuery,
}

impl ExportList for MaintenanceList {
    type Row = MaintenanceEntry;
    const NAME: &str = "maintenance";
    const COLUMNS: &[Column<Self::Row>] = &[
        (&"date", |row, _| Cell::text(row.date)),
        (&"description", |row, _| Cell::text(&row.description)),
        (&"cost", |row, _| Cell::optional_number(row.cost)),
    ];

    async fn load_page(
        &self,
        connection: &mut MySqlConnection,
        context: &ExportContext,
        page: &PageQuery,
    ) -> ApiResult<Page<Self::Row>> {
        let apparatus = self.apparatus.get_key(connection, context).await?;
        list_entries(connection, apparatus, page).await
    }
}

struct CheckList {
    apparatus: ApparatusQuery,
}

impl ExportList for CheckList {
    type Row = EquipmentCheck;
    const NAME: &str = "checks";
    const COLUMNS: &[Column<Self::Row>] = &[
        (&"checkedAt", |row, format| format.build_cell(row.checked_at)),
        (&"checkedBy", |row, _| Cell::text(&row.checked_by_name)),
        (&"odometer", |row, _| Cell::optional_number(row.odometer)),
        (&"okCount", |row, _| Cell::number(row.ok_count)),
        (&"missingCount", |row, _| Cell::number(row.missing_count)),
        (&"defectiveCount", |row, _| Cell::number(row.defective_count)),
        (&"notes", |row, _| Cell::text(&row.notes)),
    ];

    async fn load_page(
        &self,
        connection: &mut MySqlConnection,
        context: &ExportContext,
        page: &PageQuery,
    ) -> ApiResult<Page<Self::Row>> {
        let apparatus = self.apparatus.get_key(connection, context).await?;
        list_checks(connection, apparatus, page).await
    }
}

struct DefectList {
    apparatus: ApparatusQuery,
    filter: DefectFilter,
}

impl ExportList for DefectList {
    type Row = EquipmentDefect;
    const NAME: &str = "defects";
    const COLUMNS: &[Column<Self::Row>] = &[
        (&"item", |row, _| Cell::text(&row.item_name)),
        (&"serial", |row, _| Cell::optional_text(row.item_serial.as_ref())),
        (&"result", |row, _| Cell::text(format_variant(row.result))),
        (&"note", |row, _| Cell::text(&row.note)),
        (&"reportedAt", |row, format| format.build_cell(row.reported_at)),
        (&"reportedBy", |row, _| Cell::text(&row.reported_by_name)),
        (&"resolvedAt", |row, format| format.build_cell(row.resolved_at)),
        (&"resolvedBy", |row, _| Cell::optional_text(row.resolved_by_name.as_ref())),
    ];

    async fn load_page(
        &self,
        connection: &mut MySqlConnection,
        context: &ExportContext,
        page: &PageQuery,
    ) -> ApiResult<Page<Self::Row>> {
        let apparatus = self.apparatus.get_key(connection, context).await?;
        list_defects(connection, apparatus, &self.filter, page).await
    }
}

/// Streams every item of `GET /apparatus/{id}/equipment` as CSV.
#[utoipa::path(
    tag = "exports",
    params(ApparatusQuery),
    responses((status = OK, body = String, content_type = "text/csv"))
)]
#[get("/exports/equipment")]
pub async fn export_equipment(
    state: Data<AppState>,
    member: CurrentMember,
    Query(apparatus): Query<ApparatusQuery>,
) -> ApiResult<HttpResponse> {
    export_list(state, member, EquipmentList { apparatus }).await
}

/// Streams every item of `GET /apparatus/{id}/maintenance` as CSV.
#[utoipa::path(
    tag = "exports",
    params(ApparatusQuery),
    responses((status = OK, body = String, content_type = "text/csv"))
)]
#[get("/exports/maintenance")]
pub async fn export_maintenance(
    state: Data<AppState>,
    member: CurrentMember,
    Query(apparatus): Query<ApparatusQuery>,
) -> ApiResult<HttpResponse> {
    export_list(state, member, MaintenanceList { apparatus }).await
}

/// Streams every item of `GET /apparatus/{id}/checks` as CSV.
#[utoipa::path(
    tag = "exports",
    params(ApparatusQuery),
    responses((status = OK, body = String, content_type = "text/csv"))
)]
#[get("/exports/checks")]
pub async fn export_checks(
    state: Data<AppState>,
    member: CurrentMember,
    Query(apparatus): Query<ApparatusQuery>,
) -> ApiResult<HttpResponse> {
    export_list(state, member, CheckList { apparatus }).await
}

/// Streams every item of `GET /apparatus/{id}/defects` as CSV.
#[utoipa::path(
    tag = "exports",
    params(ApparatusQuery, DefectFilter),
    responses((status = OK, body = String, content_type = "text/csv"))
)]
#[get("/exports/defects")]
pub async fn export_defects(
    state: Data<AppState>,
    member: CurrentMember,
    Query(apparatus): Query<ApparatusQuery>,
    Query(filter): Query<DefectFilter>,
) -> ApiResult<HttpResponse> {
    export_list(state, member, DefectList { apparatus, filter }).await
}

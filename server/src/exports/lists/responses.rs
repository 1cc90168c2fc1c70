use actix_web::web::Data;
use actix_web::{HttpResponse, get};
use serde::Deserialize;
use sqlx::MySqlConnection;
use utoipa::IntoParams;
use uuid::Uuid;

use crate::csv_output::Cell;
use crate::exports::context::ExportContext;
use crate::exports::csv_pages::{Column, ExportList, format_variant};
use crate::exports::routes::export_list;
use crate::http::{ApiResult, Page, PageQuery, Query};
use crate::members::CurrentMember;
use crate::members::models::MemberResponse;
use crate::members::queries::get_member;
use crate::members::responses::list_responses;
use crate::state::AppState;

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
struct ResponseList {
    member_id: Uuid,
}

impl ExportList for ResponseList {
    type Row = MemberResponse;
    const NAME: &str = "responses";
    const COLUMNS: &[Column<Self::Row>] = &[
        (&"respondedAt", |row, format| format.build_cell(row.responded_at)),
        (&"number", |row, _| Cell::text(&row.incident.number)),
        (&"type", |row, _| Cell::text(format_variant(row.incident.r#type))),
        (&"address", |row, _| Cell::text(&row.incident.address)),
        (&"status", |row, _| Cell::text(format_variant(row.incident.status))),
    ];

    async fn load_page(
        &self,
        connection: &mut MySqlConnection,
        context: &ExportContext,
        page: &PageQuery,
    ) -> ApiResult<Page<Self::Row>> {
        let subject = get_member(connection, context.member.department_id, self.member_id).await?;
        list_responses(connection, &context.member, subject.id, page).await
    }
}

/// Streams every item of `GET /members/{id}/responses` as CSV.
#[utoipa::path(
    tag = "exports",
    params(ResponseList),
    responses((status = OK, body = String, content_type = "text/csv"))
)]
#[get("/exports/responses")]
pub async fn export_responses(
    state: Data<AppState>,
    member: CurrentMember,
    Query(list): Query<ResponseList>,
) -> ApiResult<HttpResponse> {
    export_list(state, member, list).await
}

use actix_web::web::Data;
use actix_web::{HttpResponse, get};
use sqlx::MySqlConnection;

use crate::csv_output::Cell;
use crate::exports::context::ExportContext;
use crate::exports::csv_pages::{Column, ExportList};
use crate::exports::routes::export_list;
use crate::http::{ApiResult, Page, PageQuery, Query};
use crate::imports::fields::ImportField as Field;
use crate::members::CurrentMember;
use crate::members::models::{Member, MemberFilter};
use crate::members::queries::list_members;
use crate::state::AppState;

pub struct MemberList {
    pub filter: MemberFilter,
}

impl ExportList for MemberList {
    type Row = Member;
    const NAME: &str = "members";
    const COLUMNS: &[Column<Self::Row>] = &[
        (&Field::Name, |row, _| Cell::text(&row.name)),
        (&Field::Role, |row, _| Cell::text(row.role)),
        (&Field::Rank, |row, _| Cell::text(&row.rank)),
        (&Field::Email, |row, _| Cell::optional_text(row.email.as_ref())),
        (&Field::Phone, |row, _| Cell::optional_text(row.phone.as_ref())),
        (&Field::Station, |row, _| Cell::optional_text(row.station_name.as_ref())),
        (&Field::Active, |row, _| Cell::text(row.active)),
        (&Field::JoinedAt, |row, format| format.build_cell(row.joined_at)),
    ];

    async fn load_page(
        &self,
        connection: &mut MySqlConnection,
        context: &ExportContext,
        page: &PageQuery,
    ) -> ApiResult<Page<Self::Row>> {
        list_members(connection, context.member.department_id, &self.filter, page).await
    }
}

/// Streams every item of `GET /members` as CSV. Times are in the department's time zone.
#[utoipa::path(
    tag = "exports",
    params(MemberFilter),
    responses((status = OK, body = String, content_type = "text/csv"))
)]
#[get("/exports/members")]
pub async fn export_members(
    state: Data<AppState>,
    member: CurrentMember,
    Query(filter): Query<MemberFilter>,
) -> ApiResult<HttpResponse> {
    export_list(state, member, MemberList { filter }).await
}

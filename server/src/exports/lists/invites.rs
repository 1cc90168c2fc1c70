use actix_web::web::Data;
use actix_web::{HttpResponse, get};
use sqlx::MySqlConnection;

use crate::csv_output::Cell;
use crate::exports::context::ExportContext;
use crate::exports::csv_pages::{Column, ExportList};
use crate::exports::routes::export_list;
use crate::http::{ApiResult, Page, PageQuery};
use crate::invites::models::Invite;
use crate::invites::queries::list_pending_invites;
use crate::members::CurrentMember;
use crate::state::AppState;

/// It has no column for the code, which is a credential.
struct InviteList;

impl ExportList for InviteList {
    type Row = Invite;
    const NAME: &str = "invites";
    const COLUMNS: &[Column<Self::Row>] = &[
        (&"email", |row, _| Cell::text(&row.email)),
        (&"role", |row, _| Cell::text(row.role)),
        (&"memberName", |row, _| Cell::optional_text(row.member_name.as_ref())),
        (&"createdAt", |row, format| format.build_cell(row.created_at)),
        (&"expiresAt", |row, format| format.build_cell(row.expires_at)),
    ];

    async fn load_page(
        &self,
        connection: &mut MySqlConnection,
        context: &ExportContext,
        page: &PageQuery,
    ) -> ApiResult<Page<Self::Row>> {
        list_pending_invites(connection, context.member.department_id, page).await
    }
}

/// Streams every item of `GET /invites` as CSV, without its code.
#[utoipa::path(
    tag = "exports",
    responses((status = OK, body = String, content_type = "text/csv"))
)]
#[get("/exports/invites")]
pub async fn export_invites(
    state: Data<AppState>,
    member: CurrentMember,
) -> ApiResult<HttpResponse> {
    export_list(state, member, InviteList).await
}

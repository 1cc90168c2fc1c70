use actix_web::web::Data;
use actix_web::{HttpResponse, get};
use sqlx::MySqlConnection;

use crate::activity::models::{ActivityEntry, ActivityFilter};
use crate::activity::routes::load_activity_page;
use crate::csv_output::Cell;
use crate::exports::context::ExportContext;
use crate::exports::csv_pages::{Column, ExportList, format_variant};
use crate::exports::routes::export_list;
use crate::http::{ApiResult, Page, PageQuery, Query};
use crate::members::CurrentMember;
use crate::state::AppState;
use crate::values::DateRangeQuery;

struct ActivityList {
    dates: DateRangeQuery,
    filter: ActivityFilter,
}

impl ExportList for ActivityList {
    type Row = ActivityEntry;
    const NAME: &str = "activity";
    const COLUMNS: &[Column<Self::Row>] = &[
        (&"at", |row, format| format.build_cell(row.at)),
        (&"member", |row, _| Cell::text(&row.actor_name)),
        (&"action", |row, _| Cell::text(format_variant(row.action))),
        (&"recordType", |row, _| Cell::text(format_variant(row.entity_type))),
        (&"record", |row, _| Cell::text(&row.entity_label)),
        (&"subject", |row, _| Cell::optional_text(row.subject_label.as_ref())),
        (&"note", |row, _| Cell::optional_text(row.note.as_ref())),
    ];

    async fn load_page(
        &self,
        connection: &mut MySqlConnection,
        context: &ExportContext,
        page: &PageQuery,
    ) -> ApiResult<Page<Self::Row>> {
        load_activity_page(connection, &context.member, &self.dates, &self.filter, page).await
    }
}

/// Streams every item of `GET /activity` as CSV. Times are in the department's time zone.
#[utoipa::path(
    tag = "exports",
    params(DateRangeQuery, ActivityFilter),
    responses((status = OK, body = String, content_type = "text/csv"))
)]
#[get("/exports/activity")]
pub async fn export_activity(
    state: Data<AppState>,
    member: CurrentMember,
    Query(dates): Query<DateRangeQuery>,
    Query(filter): Query<ActivityFilter>,
) -> ApiResult<HttpResponse> {
    export_list(state, member, ActivityList { dates, filter }).await
}

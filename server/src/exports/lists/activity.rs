use sqlx::MySqlConnection;

use crate::activity::models::{ActivityEntry, ActivityFilter};
use crate::activity::routes::load_activity_page;
use crate::csv_output::Cell;
use crate::exports::context::ExportContext;
use crate::exports::csv_pages::{Column, ExportList, format_variant};
use crate::http::{ApiResult, Page, PageQuery};
use crate::values::DateRangeQuery;

pub struct ActivityList {
    pub dates: DateRangeQuery,
    pub filter: ActivityFilter,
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

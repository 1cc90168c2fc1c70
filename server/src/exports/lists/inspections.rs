use sqlx::MySqlConnection;

use crate::csv_output::Cell;
use crate::exports::context::ExportContext;
use crate::exports::csv_pages::{Column, ExportList, format_variant};
use crate::http::{ApiResult, Page, PageQuery};
use crate::inspections::models::{Inspection, InspectionFilter};
use crate::inspections::routes::load_inspection_page;
use crate::values::DateRangeQuery;

pub struct InspectionList {
    pub dates: DateRangeQuery,
    pub filter: InspectionFilter,
}

impl ExportList for InspectionList {
    type Row = Inspection;
    const NAME: &str = "inspections";
    const COLUMNS: &[Column<Self::Row>] = &[
        (&"date", |row, _| Cell::text(row.content.date)),
        (&"occupancy", |row, _| Cell::text(&row.occupancy_name)),
        (&"address", |row, _| Cell::text(&row.occupancy_address)),
        (&"inspector", |row, _| Cell::text(&row.inspector_name)),
        (&"result", |row, _| Cell::text(format_variant(row.content.result))),
        (&"violations", |row, _| Cell::text(&row.content.violations)),
        (&"followUpDate", |row, _| Cell::optional_text(row.content.follow_up_date)),
        (&"followUpStatus", |row, _| Cell::optional_text(row.follow_up_status.map(format_variant))),
        (&"photoCount", |row, _| Cell::number(row.content.photo_keys.len())),
    ];

    async fn load_page(
        &self,
        connection: &mut MySqlConnection,
        context: &ExportContext,
        page: &PageQuery,
    ) -> ApiResult<Page<Self::Row>> {
        let ExportContext { member, now, .. } = context;
        load_inspection_page(connection, member, &self.dates, &self.filter, page, *now).await
    }
}

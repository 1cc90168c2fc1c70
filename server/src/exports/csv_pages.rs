//! Encodes a list as CSV, one page at a time.

use std::fmt::{self, Display};
use std::io;

use chrono::{DateTime, Utc};
use serde::Serialize;
use sqlx::MySqlConnection;

use super::context::ExportContext;
use crate::csv_output::{Cell, CsvWriter};
use crate::http::{ApiError, ApiResult, Page, PageQuery};
use crate::time_zone::TimeZone;

/// Spreadsheets read this pattern as a date and time, and one with an offset as text.
pub const SPREADSHEET_TIME_PATTERN: &str = "%Y-%m-%d %H:%M:%S";
pub const RFC_3339_TIME_PATTERN: &str = "%+";

/// A header, and the function that builds a row's cell under it.
pub type Column<Row> = (&'static dyn Display, fn(&Row, &TimeFormat) -> Cell);

/// A list, with the values of its filters.
pub trait ExportList: 'static {
    type Row;
    /// The file's name and the subject of the activity entry.
    const NAME: &str;
    const COLUMNS: &[Column<Self::Row>];

    async fn load_page(
        &self,
        connection: &mut MySqlConnection,
        context: &ExportContext,
        page: &PageQuery,
    ) -> ApiResult<Page<Self::Row>>;
}

pub struct TimeFormat<'a> {
    time_zone: &'a TimeZone,
    pattern: &'static str,
}

impl TimeFormat<'_> {
    pub fn build_cell(&self, instant: impl Into<Option<DateTime<Utc>>>) -> Cell {
        let local_time = instant.into().map(|instant| self.time_zone.to_local_time(instant));
        Cell::optional_text(local_time.map(|time| time.format(self.pattern)))
    }
}

/// Returns the name that an enum's `variant` has in the API.
pub fn format_variant(variant: impl Serialize) -> impl Display {
    fmt::from_fn(move |formatter| variant.serialize(formatter))
}

pub struct CsvPages<List> {
    list: List,
    time_pattern: &'static str,
    next_page: Option<PageQuery>,
    is_first_page: bool,
}

impl<List: ExportList> CsvPages<List> {
    pub fn new(list: List, time_pattern: &'static str) -> Self {
        let next_page = Some(PageQuery::from_cursor(None));
        Self { list, time_pattern, next_page, is_first_page: true }
    }

    /// Returns the next part of the file. No database connection is held between calls.
    pub async fn read_chunk(&mut self, context: &ExportContext) -> ApiResult<Option<Vec<u8>>> {
        let Some(page_query) = &self.next_page else { return Ok(None) };
        let mut connection = context.state.pool.acquire().await?;
        let page = self.list.load_page(&mut connection, context, page_query).await?;
        let chunk = self.encode_rows(&page.items, &context.member.time_zone);
        self.next_page = page.next_cursor.map(|cursor| PageQuery::from_cursor(Some(cursor)));
        self.is_first_page = false;
        chunk.map(Some).map_err(ApiError::internal)
    }

    fn encode_rows(&self, rows: &[List::Row], time_zone: &TimeZone) -> io::Result<Vec<u8>> {
        let mut writer = if self.is_first_page {
            let mut writer = CsvWriter::new(Vec::new())?;
            writer.write_row(List::COLUMNS.iter().map(|(header, _)| Cell::text(header)))?;
            writer
        } else {
            CsvWriter::without_byte_order_mark(Vec::new())
        };
        let format = TimeFormat { time_zone, pattern: self.time_pattern };
        for row in rows {
            writer
                .write_row(List::COLUMNS.iter().map(|(_, build_cell)| build_cell(row, &format)))?;
        }
        writer.finish()
    }
}

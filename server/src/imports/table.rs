//! The stored form of any upload: UTF-8 CSV whose first column is the row number. Cells are
//! trimmed, and rows without a letter or a digit, such as separator lines, are omitted.

use std::fs::File;
use std::io;
use std::path::Path;

use csv::StringRecord;

use super::storage::convert_file_error;
use crate::http::{ApiResult, FieldError, FieldErrorCode};

/// Bounds the memory of a plan, which holds every record of the file.
const MAX_ROW_COUNT: usize = 1_000_000;
const MAX_COLUMN_COUNT: usize = 1000;

#[derive(Clone)]
pub struct Row {
    pub number: u32,
    record: StringRecord,
}

impl Row {
    pub fn get_cell(&self, column_index: usize) -> &str {
        self.record.get(column_index + 1).unwrap_or_default()
    }

    /// Ends at the last cell that is not empty.
    pub fn iter_cells(&self) -> impl Iterator<Item = &str> {
        self.record.iter().skip(1)
    }

    pub fn cell_count(&self) -> usize {
        self.record.len() - 1
    }
}

pub fn read_rows(path: &Path) -> ApiResult<impl Iterator<Item = ApiResult<Row>> + use<>> {
    let file = File::open(path).map_err(convert_file_error)?;
    let reader = csv::ReaderBuilder::new().has_headers(false).flexible(true).from_reader(file);
    Ok(reader.into_records().map(|record| parse_row(record).map_err(convert_file_error)))
}

fn parse_row(record: csv::Result<StringRecord>) -> io::Result<Row> {
    let record = record?;
    Ok(Row { number: record[0].parse().map_err(io::Error::other)?, record })
}

pub struct TableWriter {
    writer: csv::Writer<File>,
    row_count: usize,
}

impl TableWriter {
    pub fn new(file: File) -> Self {
        Self { writer: csv::WriterBuilder::new().flexible(true).from_writer(file), row_count: 0 }
    }

    pub fn row_count(&self) -> usize {
        self.row_count
    }

    pub fn write_row<'a>(
        &mut self,
        number: u32,
        cells: impl Iterator<Item = &'a str>,
    ) -> ApiResult<()> {
        let mut cells: Vec<&str> = cells.map(clean_cell).collect();
        while cells.pop_if(|cell| cell.is_empty()).is_some() {}
        if !cells.iter().any(|cell| cell.contains(char::is_alphanumeric)) {
            return Ok(());
        }
        self.row_count += 1;
        validate_count(self.row_count, MAX_ROW_COUNT, "rows")?;
        validate_column_count(cells.len())?;
        self.writer.write_field(number.to_string()).map_err(convert_file_error)?;
        self.writer.write_record(cells).map_err(convert_file_error)
    }

    pub fn finish_table(mut self) -> ApiResult<()> {
        if self.row_count == 0 {
            return Err(FieldError::new("file", FieldErrorCode::EmptyFile, "has no rows").into());
        }
        self.writer.flush().map_err(convert_file_error)
    }
}

/// Unwraps `="007"`, the formula with which exports keep leading zeros, and removes the apostrophe
/// with which they keep text from running as a formula.
fn clean_cell(cell: &str) -> &str {
    // Files that were concatenated have a byte order mark before each header.
    let cell = cell.trim_start_matches('\u{feff}').trim();
    let literal = cell.strip_prefix("=\"").and_then(|rest| rest.strip_suffix('"'));
    let guarded = cell.strip_prefix('\'').filter(|rest| rest.starts_with(['=', '+', '-', '@']));
    literal.or(guarded).unwrap_or(cell)
}

pub fn validate_column_count(count: usize) -> Result<(), FieldError> {
    validate_count(count, MAX_COLUMN_COUNT, "columns")
}

fn validate_count(count: usize, max_count: usize, noun: &str) -> Result<(), FieldError> {
    if count > max_count {
        let message = format!("must not have more than {max_count} {noun}");
        return Err(FieldError::new("file", FieldErrorCode::TooMany, message));
    }
    Ok(())
}

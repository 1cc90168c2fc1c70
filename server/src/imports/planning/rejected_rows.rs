//! Writes the rejected rows as a CSV file that an admin can correct and import.

use tempfile::NamedTempFile;

use super::digit_times::DigitTime;
use super::profile::TableProfile;
use super::row_reader::CellError;
use crate::csv_output::{Cell, CsvWriter};
use crate::http::ApiResult;
use crate::imports::added_columns::{ADDED_COLUMN_NAMES, count_added_columns};
use crate::imports::models::{ImportErrorCode, ImportRowError};
use crate::imports::settings::Source;
use crate::imports::storage::convert_file_error;
use crate::imports::table::Row;

const MAX_LISTED_ERRORS: usize = 100;

/// Replaces the import's file of rejected rows, and returns the first errors with their values.
/// `errors_by_row` must be in row order.
pub fn write_rejected_rows(
    source: &Source,
    profile: &TableProfile,
    errors_by_row: &[&[CellError]],
) -> ApiResult<Vec<ImportRowError>> {
    let file = NamedTempFile::new_in(&source.files.directory);
    let mut writer = file.and_then(CsvWriter::new).map_err(convert_file_error)?;
    // The columns that an earlier import added describe that import's errors, so they are replaced.
    let added_count = count_added_columns(source.header.as_ref());
    let column_names =
        (added_count..source.column_count).map(|index| source.get_column_name(index));
    write_record(&mut writer, ADDED_COLUMN_NAMES.map(String::from), column_names)?;

    let mut listed_errors = Vec::new();
    let mut remaining_errors = errors_by_row.iter().peekable();
    for row in source.read_data_rows()? {
        if remaining_errors.peek().is_none() {
            break;
        }
        let row = row?;
        if let Some(errors) = remaining_errors.next_if(|errors| errors[0].row_number == row.number)
        {
            let errors: Vec<_> =
                errors.iter().map(|error| describe_error(source, &row, error)).collect();
            let messages: Vec<String> = errors.iter().map(format_message).collect();
            // In a row with extra cells, a time column can hold another column's value.
            let is_shifted = errors.iter().any(|error| error.code == ImportErrorCode::ExtraCells);
            let cells = row.iter_cells().enumerate().skip(added_count).map(|(index, cell)| {
                if is_shifted { cell.to_owned() } else { format_cell(profile, index, cell) }
            });
            write_record(&mut writer, [row.number.to_string(), messages.join(" ")], cells)?;
            listed_errors.extend(errors.into_iter().take(MAX_LISTED_ERRORS - listed_errors.len()));
        }
    }

    let file = writer.finish().map_err(convert_file_error)?;
    file.persist(source.files.rejected_rows_path())
        .map_err(|error| convert_file_error(error.error))?;
    Ok(listed_errors)
}

/// Gives a time its colons, because the rejected rows alone may not show its column's format.
fn format_cell(profile: &TableProfile, column_index: usize, cell: &str) -> String {
    match profile.digit_times.resolve_time(column_index, cell) {
        Some(DigitTime::Resolved(time)) => time,
        _ => cell.to_owned(),
    }
}

/// The added cells come first, because rejected rows can have any number of cells.
fn write_record(
    writer: &mut CsvWriter<NamedTempFile>,
    added_cells: [String; 2],
    cells: impl Iterator<Item = String>,
) -> ApiResult<()> {
    writer
        .write_row(added_cells.into_iter().chain(cells).map(Cell::text))
        .map_err(convert_file_error)
}

fn describe_error(source: &Source, row: &Row, error: &CellError) -> ImportRowError {
    ImportRowError {
        row: row.number,
        column: source.get_column_name(error.column_index),
        value: format!("{:.100}", row.get_cell(error.column_index)),
        code: error.code,
    }
}

fn format_message(error: &ImportRowError) -> String {
    use ImportErrorCode::*;
    let message = match error.code {
        Required => "fill this in",
        TooLong => "shorten this text",
        InvalidDate => "not a real date or time; write it like 2024-03-31 14:05",
        MissingDate => "this time needs a date",
        MissingTime => "this date needs a time",
        AmbiguousTime => "this time may have lost its leading zeros; write it like 00:15:00",
        NonexistentTime => "the clocks skipped this time for daylight saving",
        InFuture => "this is in the future",
        OutOfOrder => "this is earlier than the date or time that should come before it",
        InvalidCoordinates => "not a latitude and longitude in degrees",
        InvalidEmail => "not an email address",
        InvalidChoice => "not one of the choices in Watchdesk",
        UnknownMember => "no member matches; import or add the member first",
        AmbiguousMember => "several members match; add a column with the email address",
        ExtraCells => "this row has more cells than the header; look for a stray comma",
        SummaryRow => "this looks like a total or a remark, not a record",
        RelatedRowRejected => "another row of this incident needs fixing",
    };
    format!("{}: {message}.", error.column)
}

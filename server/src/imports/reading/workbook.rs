use std::fs::File;
use std::io::BufReader;

use calamine::{DataRef, ExcelDateTime, Reader, SheetType, SheetVisible, Xlsx};

use super::workbook_limits::validate_workbook;
use super::{MAX_FILE_BYTES, build_format_error, validate_row_size, validate_size};
use crate::http::ApiResult;
use crate::imports::table::{TableWriter, validate_column_count};

/// Copies the first visible sheet that has a value, and returns the number of later such sheets.
pub fn copy_rows(mut upload: BufReader<File>, table: &mut TableWriter) -> ApiResult<u32> {
    validate_workbook(&mut upload)?;
    let mut workbook = Xlsx::new(upload).map_err(build_format_error)?;
    let mut sheets = workbook.sheets_metadata().to_vec();
    sheets.retain(|sheet| {
        sheet.typ == SheetType::WorkSheet && sheet.visible == SheetVisible::Visible
    });

    let (mut unread_sheet_count, mut table_bytes) = (0, 0);
    for sheet in sheets {
        let is_unread = table.row_count() > 0;
        let mut reader =
            workbook.worksheet_cells_reader(&sheet.name).map_err(build_format_error)?;
        let (mut row_number, mut row_bytes, mut cells) = (0, 0, Vec::<String>::new());
        while let Some(cell) = reader.next_cell().map_err(build_format_error)? {
            let Some(text) = format_cell(cell.get_value()) else { continue };
            if is_unread {
                unread_sheet_count += 1;
                break;
            }
            let (row_index, column_index) = cell.get_position();
            if row_index.saturating_add(1) != row_number {
                table.write_row(row_number, cells.iter().map(String::as_str))?;
                cells.clear();
                (row_number, row_bytes) = (row_index.saturating_add(1), 0);
            }
            let column_index = column_index as usize;
            validate_column_count(column_index + 1)?;

            // The size as CSV, which exceeds the workbook's when cells repeat a shared string.
            let added_cell_count = (column_index + 1).saturating_sub(cells.len());
            row_bytes += text.len() + added_cell_count;
            table_bytes += text.len() + added_cell_count;
            validate_row_size(row_bytes, row_number)?;
            validate_size(table_bytes, MAX_FILE_BYTES, "bytes of cell text")?;

            cells.resize(cells.len() + added_cell_count, String::new());
            cells[column_index] = text;
        }
        table.write_row(row_number, cells.iter().map(String::as_str))?;
    }
    Ok(unread_sheet_count)
}

fn format_cell(value: &DataRef) -> Option<String> {
    Some(match value {
        DataRef::Empty => return None,
        DataRef::Int(number) => number.to_string(),
        DataRef::Float(number) => number.to_string(),
        DataRef::Bool(boolean) => boolean.to_string(),
        DataRef::Error(error) => error.to_string(),
        DataRef::SharedString(text) => (*text).to_owned(),
        DataRef::String(text) | DataRef::DateTimeIso(text) | DataRef::DurationIso(text) => {
            text.clone()
        }
        DataRef::DateTime(value) => format_date_time(value),
    })
}

fn format_date_time(value: &ExcelDateTime) -> String {
    let (year, month, day, hour, minute, second, _) = value.to_ymd_hms_milli();
    let time = format!("{hour:02}:{minute:02}:{second:02}");
    if value.is_duration() || value.as_f64() < 1.0 {
        return time;
    }
    format!("{year}-{month:02}-{day:02} {time}")
}

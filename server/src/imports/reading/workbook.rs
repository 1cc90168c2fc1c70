use std::fs::File;
use std::io::{self, BufReader, Read};

use calamine::{DataRef, ExcelDateTime, Reader, SheetType, SheetVisible, Xlsx};
use zip::ZipArchive;

use super::build_format_error;
use crate::http::{ApiError, ApiResult, ErrorCode};
use crate::imports::table::{TableWriter, validate_column_count};

/// The workbook reader holds the shared strings in memory.
const MAX_UNCOMPRESSED_BYTES: u64 = 1024 * 1024 * 1024;

/// Copies the first visible sheet that has a value, and returns the number of later such sheets.
pub fn copy_rows(mut upload: BufReader<File>, table: &mut TableWriter) -> ApiResult<u32> {
    validate_uncompressed_size(&mut upload)?;
    let mut workbook = Xlsx::new(upload).map_err(build_format_error)?;
    let mut sheets = workbook.sheets_metadata().to_vec();
    sheets.retain(|sheet| {
        sheet.typ == SheetType::WorkSheet && sheet.visible == SheetVisible::Visible
    });

    let mut unread_sheet_count = 0;
    for sheet in sheets {
        let is_unread = table.row_count() > 0;
        let mut reader =
            workbook.worksheet_cells_reader(&sheet.name).map_err(build_format_error)?;
        let (mut row_number, mut cells) = (0, Vec::<String>::new());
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
                row_number = row_index.saturating_add(1);
            }
            let column_index = column_index as usize;
            validate_column_count(column_index + 1)?;
            cells.resize(cells.len().max(column_index + 1), String::new());
            cells[column_index] = text;
        }
        table.write_row(row_number, cells.iter().map(String::as_str))?;
    }
    Ok(unread_sheet_count)
}

/// Counts the bytes by decompressing them, because an archive can declare any size.
fn validate_uncompressed_size(upload: &mut BufReader<File>) -> ApiResult<()> {
    let mut archive = ZipArchive::new(upload).map_err(build_format_error)?;
    let mut remaining_bytes = MAX_UNCOMPRESSED_BYTES;
    for index in 0..archive.len() {
        let mut entry = archive.by_index(index).map_err(build_format_error)?.take(remaining_bytes);
        remaining_bytes -= io::copy(&mut entry, &mut io::sink()).map_err(build_format_error)?;
        if remaining_bytes == 0 {
            let detail =
                format!("file must not exceed {MAX_UNCOMPRESSED_BYTES} bytes uncompressed");
            return Err(ApiError::new(ErrorCode::PayloadTooLarge, detail));
        }
    }
    Ok(())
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

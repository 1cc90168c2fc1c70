//! Converts an uploaded file to a stored table.

mod delimited;
mod text_window;
mod workbook;
mod workbook_limits;

use std::fmt::Display;
use std::fs::File;
use std::io::{BufRead, BufReader};

use super::storage::convert_file_error;
use super::table::TableWriter;
use crate::http::{ApiError, ApiResult, ErrorCode, FieldError, FieldErrorCode};

pub const MAX_FILE_BYTES: usize = 250 * 1024 * 1024;
/// Each later pass holds whole rows in memory, and a preview holds a hundred.
const MAX_ROW_BYTES: usize = 1024 * 1024;

const ZIP_SIGNATURE: &[u8] = b"PK\x03\x04";
const UNSUPPORTED_SIGNATURES: [(&[u8], &str); 3] = [
    (b"\xD0\xCF\x11\xE0", "it is an XLS or a password-protected workbook"),
    (b"%PDF", "it is a PDF"),
    (b"\x1F\x8B", "it is compressed with gzip"),
];

/// Returns the number of sheets with values that were not read.
pub fn convert_upload(upload: File, mut table: TableWriter) -> ApiResult<u32> {
    let mut upload = BufReader::new(upload);
    let prefix = upload.fill_buf().map_err(convert_file_error)?;
    if let Some((_, cause)) =
        UNSUPPORTED_SIGNATURES.iter().find(|(signature, _)| prefix.starts_with(signature))
    {
        return Err(build_format_error(cause));
    }
    let mut unread_sheet_count = 0;
    if prefix.starts_with(ZIP_SIGNATURE) {
        unread_sheet_count = workbook::copy_rows(upload, &mut table)?;
    } else {
        delimited::copy_rows(upload, &mut table)?;
    }
    table.finish_table()?;
    Ok(unread_sheet_count)
}

/// `unit` continues the message "file must not exceed 1000".
pub fn validate_size(size: usize, max_size: usize, unit: impl Display) -> ApiResult<()> {
    if size > max_size {
        let detail = format!("file must not exceed {max_size} {unit}");
        return Err(ApiError::new(ErrorCode::PayloadTooLarge, detail));
    }
    Ok(())
}

fn validate_row_size(byte_count: usize, row_number: u32) -> ApiResult<()> {
    validate_size(byte_count, MAX_ROW_BYTES, format_args!("bytes in row {row_number}"))
}

fn build_format_error(cause: impl Display) -> ApiError {
    let message = format!("must be saved as CSV, TSV or XLSX: {cause}");
    FieldError::new("file", FieldErrorCode::UnsupportedFile, message).into()
}

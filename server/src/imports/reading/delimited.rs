use csv::StringRecord;
use csv_nose::{Quote, Sniffer};

use super::build_format_error;
use crate::http::{ApiResult, FieldError, FieldErrorCode};
use crate::imports::table::TableWriter;

const SNIFFED_BYTE_COUNT: usize = 16 * 1024;
/// The sniffer also proposes spaces and slashes, which split a single column of names or dates.
const DELIMITERS: &[u8] = b",;\t|^~";

pub fn copy_rows(bytes: &[u8], table: &mut TableWriter) -> ApiResult<()> {
    let (text, encoding, has_errors) = encoding_rs::UTF_8.decode(bytes);
    if has_errors || text.contains('\0') {
        let message = format!("is not {} text: save it as \"CSV UTF-8\" or XLSX", encoding.name());
        return Err(FieldError::new("file", FieldErrorCode::UnsupportedEncoding, message).into());
    }

    let mut reader = csv::ReaderBuilder::new()
        .has_headers(false)
        .flexible(true)
        .delimiter(detect_delimiter(&text))
        .from_reader(text.as_bytes());
    let (mut record, mut row_number, mut start) = (StringRecord::new(), 0, 0);
    while reader.read_record(&mut record).map_err(build_format_error)? {
        row_number += 1 + count_empty_lines(&text, start);
        let end = reader.position().byte() as usize;
        if end == text.len() {
            validate_last_record(&record, &text[start..], row_number)?;
        }
        table.write_row(row_number, record.iter())?;
        start = end;
    }
    Ok(())
}

fn detect_delimiter(text: &str) -> u8 {
    let sample = &text[..text.floor_char_boundary(SNIFFED_BYTE_COUNT)];
    let metadata = Sniffer::new().quote(Quote::Some(b'"')).sniff_bytes(sample.as_bytes());
    let delimiter = metadata.ok().map(|metadata| metadata.dialect.delimiter);
    delimiter
        .filter(|delimiter| DELIMITERS.contains(delimiter) && sample.as_bytes().contains(delimiter))
        .unwrap_or(b',')
}

/// Counts the lines at `offset` that the CSV reader skips and a spreadsheet shows as rows.
fn count_empty_lines(text: &str, offset: usize) -> u32 {
    let line_breaks = text[offset..].bytes().take_while(|byte| matches!(byte, b'\r' | b'\n'));
    let completes_crlf = |byte, index| byte == b'\n' && text[..index].ends_with('\r');
    line_breaks.zip(offset..).filter(|&(byte, index)| !completes_crlf(byte, index)).count() as u32
}

/// After an unclosed quotation mark, the CSV reader returns the remaining rows as one cell.
fn validate_last_record(
    record: &StringRecord,
    source: &str,
    row_number: u32,
) -> Result<(), FieldError> {
    let last_cell = record.iter().next_back().unwrap_or_default();
    if last_cell.trim().contains(['\r', '\n']) && source.matches('"').count() % 2 == 1 {
        let message = format!("has an unclosed quotation mark in row {row_number}");
        return Err(FieldError::new("file", FieldErrorCode::InvalidValue, message));
    }
    Ok(())
}

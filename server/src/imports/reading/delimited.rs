use std::io::Read;

use csv::{ByteRecord, StringRecord};
use csv_nose::{Quote, Sniffer};

use super::{MAX_ROW_BYTES, build_format_error, validate_row_size};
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
        .from_reader(text.as_bytes().take(0));
    let (mut record, mut row_number, mut start) = (ByteRecord::new(), 0, 0);
    loop {
        // The reader meets the end of its input soon after a row exceeds the limit.
        let line_breaks = get_line_breaks(&text, start);
        reader.get_mut().set_limit((line_breaks.len() + MAX_ROW_BYTES + 1) as u64);
        if !reader.read_byte_record(&mut record).map_err(build_format_error)? {
            return Ok(());
        }
        row_number += 1 + count_empty_lines(&text, start);
        let end = reader.position().byte() as usize;
        let source = &text.as_bytes()[start + line_breaks.len()..end];
        if end == text.len() || source.len() > MAX_ROW_BYTES {
            validate_last_record(&record, source, row_number)?;
        }
        validate_row_size(source.len(), row_number)?;
        let cells = StringRecord::from_byte_record(record).map_err(build_format_error)?;
        table.write_row(row_number, cells.iter())?;
        (record, start) = (cells.into_byte_record(), end);
    }
}

fn detect_delimiter(text: &str) -> u8 {
    let sample = &text[..text.floor_char_boundary(SNIFFED_BYTE_COUNT)];
    let metadata = Sniffer::new().quote(Quote::Some(b'"')).sniff_bytes(sample.as_bytes());
    let delimiter = metadata.ok().map(|metadata| metadata.dialect.delimiter);
    delimiter
        .filter(|delimiter| DELIMITERS.contains(delimiter) && sample.as_bytes().contains(delimiter))
        .unwrap_or(b',')
}

fn get_line_breaks(text: &str, offset: usize) -> &[u8] {
    let bytes = &text.as_bytes()[offset..];
    &bytes[..bytes.iter().take_while(|byte| matches!(byte, b'\r' | b'\n')).count()]
}

/// Counts the lines at `offset` that the CSV reader skips and a spreadsheet shows as rows.
fn count_empty_lines(text: &str, offset: usize) -> u32 {
    let line_breaks = get_line_breaks(text, offset).iter().copied();
    let completes_crlf = |byte, index| byte == b'\n' && text[..index].ends_with('\r');
    line_breaks.zip(offset..).filter(|&(byte, index)| !completes_crlf(byte, index)).count() as u32
}

/// After an unclosed quotation mark, the CSV reader returns the remaining rows as one cell.
fn validate_last_record(
    record: &ByteRecord,
    source: &[u8],
    row_number: u32,
) -> Result<(), FieldError> {
    let last_cell = String::from_utf8_lossy(record.iter().next_back().unwrap_or_default());
    let quote_count = source.iter().filter(|&&byte| byte == b'"').count();
    if last_cell.trim().contains(['\r', '\n']) && quote_count % 2 == 1 {
        let message = format!("has an unclosed quotation mark in row {row_number}");
        return Err(FieldError::new("file", FieldErrorCode::InvalidValue, message));
    }
    Ok(())
}

use std::fs::File;
use std::io::{BufRead, BufReader, Read};

use csv::{ByteRecord, StringRecord};
use csv_nose::{Quote, Sniffer};

use super::{MAX_FILE_BYTES, MAX_ROW_BYTES, build_format_error, validate_row_size, validate_size};
use crate::http::{ApiResult, FieldError, FieldErrorCode};
use crate::imports::storage::convert_file_error;
use crate::imports::table::TableWriter;

const SNIFFED_BYTE_COUNT: usize = 16 * 1024;
/// The sniffer also proposes spaces and slashes, which split a single column of names or dates.
const DELIMITERS: &[u8] = b",;\t|^~";

pub fn copy_rows(upload: BufReader<File>, table: &mut TableWriter) -> ApiResult<()> {
    let text = read_text(upload)?;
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

/// Decodes UTF-8, or UTF-16 after a byte order mark, without holding the undecoded file in memory.
fn read_text(mut upload: BufReader<File>) -> ApiResult<String> {
    let mut decoder = encoding_rs::UTF_8.new_decoder();
    // Growing `text` would copy it. UTF-16 takes up to half as many bytes again in UTF-8.
    let file_bytes = upload.get_ref().metadata().map_err(convert_file_error)?.len() as usize;
    let mut text = String::with_capacity(MAX_FILE_BYTES.min(file_bytes * 3 / 2));
    loop {
        let bytes = upload.fill_buf().map_err(convert_file_error)?;
        let is_last = bytes.is_empty();
        let capacity = decoder.max_utf8_buffer_length(bytes.len()).expect("a buffer is small");
        let mut chunk = String::with_capacity(capacity);
        let (_, byte_count, has_errors) = decoder.decode_to_string(bytes, &mut chunk, is_last);
        if has_errors || chunk.contains('\0') {
            let encoding = decoder.encoding().name();
            let message = format!("is not {encoding} text: save it as \"CSV UTF-8\" or XLSX");
            return Err(
                FieldError::new("file", FieldErrorCode::UnsupportedEncoding, message).into()
            );
        }
        upload.consume(byte_count);
        validate_size(text.len() + chunk.len(), MAX_FILE_BYTES, "bytes as UTF-8")?;
        text.push_str(&chunk);
        if is_last {
            return Ok(text);
        }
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

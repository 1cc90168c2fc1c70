use std::io::{BufRead, Read};

use csv::{ByteRecord, StringRecord};
use csv_nose::{Quote, Sniffer};

use super::text_window::TextWindow;
use super::{MAX_ROW_BYTES, build_format_error, validate_row_size};
use crate::http::{ApiResult, FieldError, FieldErrorCode};
use crate::imports::table::TableWriter;

const SNIFFED_BYTE_COUNT: usize = 16 * 1024;
/// The sniffer also proposes spaces and slashes, which split a single column of names or dates.
const DELIMITERS: &[u8] = b",;\t|^~";

pub fn copy_rows(upload: impl BufRead, table: &mut TableWriter) -> ApiResult<()> {
    let mut window = TextWindow::new(upload);
    window.refill_after(0)?;
    let mut builder = csv::ReaderBuilder::new();
    builder.has_headers(false).flexible(true).delimiter(detect_delimiter(&window.text));

    let (mut row_number, mut start) = (0, 0);
    loop {
        let end = copy_complete_rows(&window, start, &builder, &mut row_number, table)?;
        if window.is_last {
            return Ok(());
        }
        // The last line break stays in the window, because it can be the first half of a CRLF.
        window.refill_after(end - 1)?;
        start = 1;
    }
}

/// Copies the rows from `offset` that cannot extend past `window`, and returns the next row's offset.
fn copy_complete_rows(
    TextWindow { text, is_last, .. }: &TextWindow<impl BufRead>,
    offset: usize,
    builder: &csv::ReaderBuilder,
    row_number: &mut u32,
    table: &mut TableWriter,
) -> ApiResult<usize> {
    let mut reader = builder.from_reader(text.as_bytes()[offset..].take(0));
    let (mut record, mut start) = (ByteRecord::new(), offset);
    loop {
        *row_number += count_empty_lines(text, start);
        let row_start = start + get_line_breaks(text, start).len();
        let row_limit = row_start + MAX_ROW_BYTES + 1;
        // The reader gets EOF as soon as a row exceeds `MAX_ROW_BYTES`.
        reader.get_mut().set_limit((row_limit - start) as u64);
        let needs_refill = !is_last && row_limit >= text.len();
        if needs_refill || !reader.read_byte_record(&mut record).map_err(build_format_error)? {
            return Ok(row_start);
        }
        *row_number += 1;
        let end = offset + reader.position().byte() as usize;
        let source = &text.as_bytes()[row_start..end];
        if end == text.len() || source.len() > MAX_ROW_BYTES {
            validate_last_record(&record, source, *row_number)?;
        }
        validate_row_size(source.len(), *row_number)?;
        let cells = StringRecord::from_byte_record(record).map_err(build_format_error)?;
        table.write_row(*row_number, cells.iter())?;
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

#[cfg(test)]
mod tests {
    use super::*;
    use crate::imports::table::read_rows;

    fn list_rows(text: &str) -> Vec<(u32, String)> {
        let file = tempfile::NamedTempFile::new().unwrap();
        let mut table = TableWriter::new(file.reopen().unwrap());
        copy_rows(std::io::BufReader::new(text.as_bytes()), &mut table).unwrap();
        table.finish_table().unwrap();
        let rows = read_rows(file.path()).unwrap().map(Result::unwrap);
        rows.map(|row| (row.number, row.get_cell(1).to_owned())).collect()
    }

    #[test]
    fn multiline_cells_are_complete_across_windows() {
        let cell = format!("é\r\n{}", "火".repeat(500));

        let rows = list_rows(&format!("a,\"{cell}\"\r\n").repeat(3000));

        assert_eq!(rows, Vec::from_iter((1..=3000).map(|number| (number, cell.clone()))));
    }

    #[test]
    fn crlf_across_windows_is_one_empty_line() {
        let rows = list_rows(&format!("a,b{}c,d", "\r\n".repeat(1_200_000)));

        assert_eq!(rows, [(1, "b".to_owned()), (1_200_001, "d".to_owned())]);
    }
}

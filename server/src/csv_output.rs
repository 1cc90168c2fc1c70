//! CSV files for download.

use std::fmt::Display;
use std::io::{self, Write};
use std::ops::Add;

use actix_web::body::BoxBody;
use actix_web::http::header::ContentDisposition;
use actix_web::{HttpRequest, HttpResponse, Responder};

/// Without a byte order mark, Excel reads a CSV file in the system's legacy encoding.
const BYTE_ORDER_MARK: &str = "\u{feff}";
const FORMULA_PREFIXES: [char; 4] = ['=', '+', '-', '@'];

/// A value that a spreadsheet does not evaluate. The default is an empty cell.
#[derive(Clone, Default)]
pub struct Cell(String);

impl Cell {
    /// Prefixes an apostrophe where a spreadsheet would read `value` as a formula.
    pub fn text(value: impl Display) -> Self {
        let text = value.to_string();
        let is_formula =
            text.starts_with(['\t', '\r']) || text.trim_start().starts_with(FORMULA_PREFIXES);
        Self(if is_formula { format!("'{text}") } else { text })
    }

    pub fn optional_text(value: Option<impl Display>) -> Self {
        value.map(Self::text).unwrap_or_default()
    }

    /// Keeps a leading minus sign. The `Add` bound excludes text types.
    pub fn number(value: impl Display + Add) -> Self {
        Self(value.to_string())
    }

    pub fn optional_number(value: Option<impl Display + Add>) -> Self {
        value.map(Self::number).unwrap_or_default()
    }
}

/// Writes UTF-8 with a byte order mark and CRLF line ends. Rows may differ in length.
pub struct CsvWriter<W: Write>(csv::Writer<W>);

impl<W: Write> CsvWriter<W> {
    pub fn new(mut output: W) -> io::Result<Self> {
        output.write_all(BYTE_ORDER_MARK.as_bytes())?;
        Ok(Self::without_byte_order_mark(output))
    }

    /// Continues a file that another writer started.
    pub fn without_byte_order_mark(output: W) -> Self {
        let mut builder = csv::WriterBuilder::new();
        Self(builder.flexible(true).terminator(csv::Terminator::CRLF).from_writer(output))
    }

    pub fn write_row(&mut self, cells: impl IntoIterator<Item = Cell>) -> io::Result<()> {
        Ok(self.0.write_record(cells.into_iter().map(|cell| cell.0))?)
    }

    /// Flushes the buffered rows and returns the output.
    pub fn finish(self) -> io::Result<W> {
        self.0.into_inner().map_err(csv::IntoInnerError::into_error)
    }
}

/// The output of a `CsvWriter`, as a file to download.
pub struct CsvAttachment {
    pub file_name: String,
    pub body: Vec<u8>,
}

impl Responder for CsvAttachment {
    type Body = BoxBody;

    fn respond_to(self, _: &HttpRequest) -> HttpResponse {
        HttpResponse::Ok()
            .content_type("text/csv; charset=utf-8")
            .insert_header(ContentDisposition::attachment(self.file_name))
            .body(self.body)
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn output_has_a_byte_order_mark_and_quotes_separators() {
        let mut writer = CsvWriter::new(Vec::new()).unwrap();

        writer.write_row([Cell::text("Peña, \"Al\""), Cell::default(), Cell::number(3)]).unwrap();

        let output = String::from_utf8(writer.finish().unwrap()).unwrap();
        assert_eq!(output, "\u{feff}\"Peña, \"\"Al\"\"\",,3\r\n");
    }

    #[test]
    fn formula_text_gets_a_leading_apostrophe() {
        for text in ["=1+1", "+1", "-1", "@SUM(A1)", " =1", "\t1", "\r1"] {
            assert_eq!(Cell::text(text).0, format!("'{text}"));
        }
    }

    #[test]
    fn negative_number_is_unchanged() {
        assert_eq!(Cell::number(-122.5).0, "-122.5");
    }
}

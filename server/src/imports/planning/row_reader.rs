//! Reads the fields of one row. A method returns `None` for an absent value and for an invalid one,
//! and records an error for the latter, so that one pass finds all the errors of a row.

use std::sync::Arc;

use super::profile::TableProfile;
use crate::imports::added_columns::count_added_columns;
use crate::imports::fields::ImportField;
use crate::imports::models::ImportErrorCode;
use crate::imports::parsing::coordinates::{parse_degrees, parse_point};
use crate::imports::parsing::text::{
    is_digits, is_placeholder, is_scientific_notation, split_words,
};
use crate::imports::records::references::{Reference, References};
use crate::imports::settings::Source;
use crate::imports::table::Row;
use crate::values::{EmailAddress, Latitude, Longitude, ShortText};

const SUMMARY_KEYWORDS: [&str; 6] = ["total", "totals", "subtotal", "count", "rows", "records"];
const SUMMARY_QUALIFIERS: [&str; 8] =
    ["grand", "of", "incidents", "calls", "members", "units", "certifications", "occupancies"];

pub struct CellError {
    pub row_number: u32,
    pub column_index: usize,
    pub code: ImportErrorCode,
}

pub struct RowReader<'a> {
    pub source: &'a Source,
    pub profile: &'a TableProfile,
    pub references: &'a mut References,
    pub row: &'a Row,
    pub errors: Vec<CellError>,
}

impl<'a> RowReader<'a> {
    pub fn new(
        source: &'a Source,
        profile: &'a TableProfile,
        references: &'a mut References,
        row: &'a Row,
    ) -> Self {
        Self { source, profile, references, row, errors: Vec::new() }
    }

    /// Rejects a row whose cells may have shifted, and a total or a comment.
    pub fn validate_shape(&mut self) -> Option<()> {
        if self.source.header.is_some() && self.row.cell_count() > self.source.column_count {
            return self.reject_column(self.row.cell_count() - 1, ImportErrorCode::ExtraCells);
        }
        let added_count = count_added_columns(self.source.header.as_ref());
        let cells = self.row.iter_cells().skip(added_count);
        let column_index = added_count + cells.take_while(|cell| cell.is_empty()).count();
        let first_cell = self.row.get_cell(column_index);
        if is_summary_label(first_cell)
            || (self.row.cell_count() == added_count + 1 && first_cell.starts_with("# "))
        {
            return self.reject_column(column_index, ImportErrorCode::SummaryRow);
        }
        Some(())
    }

    /// Keeps only the first error of a cell.
    fn reject_column<T>(&mut self, column_index: usize, code: ImportErrorCode) -> Option<T> {
        if self.errors.iter().all(|error| error.column_index != column_index) {
            self.errors.push(CellError { row_number: self.row.number, column_index, code });
        }
        None
    }

    /// Records an error on the first of `fields` that is mapped.
    pub fn reject_field<T>(&mut self, fields: &[ImportField], code: ImportErrorCode) -> Option<T> {
        let column_index = fields.iter().find_map(|&field| self.source.find_column(field));
        self.reject_column(column_index.unwrap_or_default(), code)
    }

    /// Requires `value`, which was read from any of `fields`.
    pub fn require_value<T>(&mut self, fields: &[ImportField], value: Option<T>) -> Option<T> {
        let mut columns = fields.iter().filter_map(|&field| self.source.find_column(field));
        if value.is_some()
            || columns.any(|index| self.errors.iter().any(|error| error.column_index == index))
        {
            return value;
        }
        self.reject_field(fields, ImportErrorCode::Required)
    }

    pub fn find_cell(&self, field: ImportField) -> Option<&'a str> {
        use ImportField::{ExternalNumber, FirstName, LastName, Number};
        let cell = self.row.get_cell(self.source.find_column(field)?);
        match (field, cell) {
            (FirstName | LastName, "Na" | "Nan" | "Nil" | "Null") => Some(cell),
            // The rounding has made the numbers of different incidents equal.
            (Number | ExternalNumber, _) if is_scientific_notation(cell) => None,
            _ => (!is_placeholder(cell)).then_some(cell),
        }
    }

    pub fn parse_cell<T>(
        &mut self,
        field: ImportField,
        code: ImportErrorCode,
        parse: impl FnOnce(&str) -> Option<T>,
    ) -> Option<T> {
        parse(self.find_cell(field)?).or_else(|| self.reject_field(&[field], code))
    }

    /// Joins the cells of `fields` into one line.
    pub fn read_text(&mut self, fields: &[ImportField]) -> Option<String> {
        let cells = fields.iter().filter_map(|&field| self.find_cell(field));
        let words: Vec<&str> = cells.flat_map(str::split_whitespace).collect();
        match ShortText::try_from(words.join(" ")) {
            Ok(text) => (!text.is_empty()).then(|| text.into()),
            Err(_) => self.reject_field(fields, ImportErrorCode::TooLong),
        }
    }

    pub fn read_required_text(&mut self, field: ImportField) -> Option<String> {
        let text = self.read_text(&[field]);
        self.require_value(&[field], text)
    }

    /// Reads `full_name_field` or, without it, the first and last names. Beside only one of those
    /// two, a column called "Name" holds the other.
    pub fn read_person_name(&mut self, full_name_field: ImportField) -> Option<String> {
        use ImportField::{FirstName, LastName};
        let Some(full_name) = self.find_cell(full_name_field) else {
            return self.read_text(&[FirstName, LastName]);
        };
        let part = self.find_cell(FirstName).xor(self.find_cell(LastName));
        if part.is_some_and(|part| !full_name.to_lowercase().contains(&part.to_lowercase())) {
            return self.read_text(&[FirstName, full_name_field, LastName]);
        }
        self.read_text(&[full_name_field])
    }

    pub fn read_address(&mut self) -> Option<String> {
        use ImportField::{Address, HouseNumber};
        let first_word = self.find_cell(Address)?.split_whitespace().next();
        let has_house_number = first_word == self.find_cell(HouseNumber);
        self.read_text(if has_house_number { &[Address] } else { &[HouseNumber, Address] })
    }

    pub fn read_email(&mut self, field: ImportField) -> Option<String> {
        let parse = |text: &str| EmailAddress::try_from(text.to_owned()).ok().map(String::from);
        self.parse_cell(field, ImportErrorCode::InvalidEmail, parse)
    }

    pub fn read_station(&mut self) -> Option<Arc<Reference>> {
        let name = self.read_text(&[ImportField::Station])?;
        Some(self.references.stations.resolve_name(&name))
    }

    /// Returns `(lat, lng)`. Dispatch systems write 0, 0 for an unknown position.
    pub fn read_coordinates(&mut self) -> Option<(f64, f64)> {
        use ImportField::{Coordinates, Lat, Lng};
        let code = ImportErrorCode::InvalidCoordinates;
        let (fields, (lat, lng)) = if self.find_cell(Lat).or(self.find_cell(Lng)).is_some() {
            let [lat, lng] = [Lat, Lng].map(|field| {
                let degrees = self.parse_cell(field, code, parse_degrees);
                self.require_value(&[field, Lat, Lng], degrees)
            });
            ([Lat, Lng], lat.zip(lng)?)
        } else {
            ([Coordinates; 2], self.parse_cell(Coordinates, code, parse_point)?)
        };
        if Latitude::try_from(lat).is_err() {
            return self.reject_field(&[fields[0]], code);
        }
        if Longitude::try_from(lng).is_err() {
            return self.reject_field(&[fields[1]], code);
        }
        (lat != 0.0 || lng != 0.0).then_some((lat, lng))
    }
}

/// Holds for "Total: 25" and "25 records", and not for "Total Wine".
fn is_summary_label(text: &str) -> bool {
    let mut words = split_words(text);
    words.retain(|word| !is_digits(word) && !SUMMARY_QUALIFIERS.contains(&word.as_str()));
    !words.is_empty() && words.iter().all(|word| SUMMARY_KEYWORDS.contains(&word.as_str()))
}

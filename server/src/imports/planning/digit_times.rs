//! Times without separators, whose leading zeros a spreadsheet drops: `1500` is 15:00 in a column
//! of `HHMM` times, and 00:15:00 in a column of `HHMMSS` times.

use crate::imports::added_columns::count_added_columns;
use crate::imports::fields::ImportField::*;
use crate::imports::parsing::text::is_digits;
use crate::imports::parsing::time::parse_time;
use crate::imports::settings::Source;
use crate::imports::table::Row;

/// Only one hour of the day gives an `HHMMSS` time fewer than five digits, so a column with this
/// many more short times than six-digit ones holds `HHMM` times.
const MIN_SHORT_TIME_SURPLUS: usize = 10;

pub enum DigitTime {
    /// The time with colons.
    Resolved(String),
    Ambiguous,
}

/// What the time columns of a table show about their format.
pub struct DigitTimeEvidence {
    columns: Vec<ColumnEvidence>,
    /// A file of rejected rows has colons in every time that was resolved.
    is_rejected_rows_file: bool,
    /// Whether any of the columns has a value of five or six digits.
    has_long_time: bool,
}

#[derive(Default)]
struct ColumnEvidence {
    index: usize,
    /// The values of three or four digits.
    short_count: usize,
    six_digit_count: usize,
    has_leading_zero: bool,
}

impl DigitTimeEvidence {
    pub fn new(source: &Source) -> Self {
        // Without a date column, the opening column holds dates, and five digits are a serial date.
        let opening_field = source.find_column(Date).map(|_| OpenedAt);
        let fields = [DispatchedAt, EnRouteAt, OnSceneAt, ClearedAt, ClosedAt];
        let indexes =
            fields.into_iter().chain(opening_field).filter_map(|field| source.find_column(field));
        Self {
            columns: indexes.map(|index| ColumnEvidence { index, ..Default::default() }).collect(),
            is_rejected_rows_file: count_added_columns(source.header.as_ref()) > 0,
            has_long_time: false,
        }
    }

    pub fn add_row(&mut self, row: &Row) {
        for column in &mut self.columns {
            let text = row.get_cell(column.index);
            if (3..=6).contains(&text.len()) && is_digits(text) {
                column.short_count += usize::from(text.len() <= 4);
                column.six_digit_count += usize::from(text.len() == 6);
                column.has_leading_zero |= text.starts_with('0');
                self.has_long_time |= text.len() >= 5;
            }
        }
    }

    /// Returns `None` unless the column holds times and `text` is a valid time of digits only.
    pub fn resolve_time(&self, column_index: usize, text: &str) -> Option<DigitTime> {
        if text.len() > 6 || !is_digits(text) {
            return None;
        }
        let column = self.columns.iter().find(|column| column.index == column_index)?;
        let has_lost_zeros = !self.is_rejected_rows_file
            && !column.has_leading_zero
            && column.six_digit_count > column.short_count;
        let is_short_format = text.starts_with('0')
            || (!self.is_rejected_rows_file
                && (!self.has_long_time
                    || column.has_leading_zero
                    || column.short_count >= column.six_digit_count + MIN_SHORT_TIME_SURPLUS));

        match text.len() {
            6 => insert_colons(text).map(DigitTime::Resolved),
            3..=5 if has_lost_zeros => {
                insert_colons(&format!("{text:0>6}")).map(DigitTime::Resolved)
            }
            3..=4 if is_short_format => {
                insert_colons(&format!("{text:0>4}")).map(DigitTime::Resolved)
            }
            _ => insert_colons(&format!("{text:0>6}")).map(|_| DigitTime::Ambiguous),
        }
    }
}

/// `digits` is `HHMM` or `HHMMSS`. Returns `None` if it is not a valid time.
fn insert_colons(digits: &str) -> Option<String> {
    let pairs: Vec<&str> =
        (0..digits.len()).step_by(2).map(|start| &digits[start..][..2]).collect();
    Some(pairs.join(":")).filter(|time| parse_time(time).is_some())
}

//! The columns that a file of rejected rows has before those of the original file.

use super::table::Row;

pub const ADDED_COLUMN_NAMES: [&str; 2] = ["Original row", "What to fix"];

/// Counts the leading columns of `header` that earlier imports added.
pub fn count_added_columns(header: Option<&Row>) -> usize {
    let names = header.into_iter().flat_map(Row::iter_cells);
    names.take_while(|name| ADDED_COLUMN_NAMES.contains(name)).count()
}

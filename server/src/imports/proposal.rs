//! Proposes a header row and a mapping from a table's leading rows.

use std::cmp::Reverse;
use std::collections::HashSet;

use super::added_columns::count_added_columns;
use super::aliases::list_aliases;
use super::fields::{ImportEntityType, ImportField};
use super::parsing::choices::parse_role;
use super::parsing::coordinates::{parse_degrees, parse_point};
use super::parsing::date_order::DATE_ORDERS;
use super::parsing::date_time::parse_date_time;
use super::parsing::text::{is_placeholder, split_words};
use super::settings::Mapping;
use super::table::Row;

/// Returns the first row with the most column names. A single name counts only in the first row of
/// full width, because a value such as "Truck" is also a name.
pub fn find_header_row(entity_type: ImportEntityType, rows: &[Row]) -> Option<u32> {
    // A file of rejected rows always has a header, even if the original file had none.
    if let Some(header) = rows.first().filter(|row| count_added_columns(Some(row)) > 0) {
        return Some(header.number);
    }

    let fields = entity_type.list_fields().into_iter();
    let aliases: HashSet<String> =
        fields.flat_map(|field| list_aliases(entity_type, field)).collect();
    let count_names = |row: &Row| {
        let names: HashSet<String> = row.iter_cells().map(normalize_column_name).collect();
        names.intersection(&aliases).count()
    };
    let candidates = rows.iter().map(|row| (row.number, count_names(row)));
    let (number, name_count) = candidates.min_by_key(|&(_, name_count)| Reverse(name_count))?;
    let widest_row = rows.iter().min_by_key(|row| Reverse(row.cell_count()))?;
    let has_digit = widest_row.iter_cells().any(|cell| cell.contains(char::is_numeric));
    let min_name_count = if number == widest_row.number && !has_digit { 1 } else { 2 };
    (name_count >= min_name_count).then_some(number)
}

/// Gives each field, in order, the unused column with its most specific name.
pub fn propose_mapping(
    entity_type: ImportEntityType,
    header: Option<&Row>,
    rows: &[Row],
) -> Mapping {
    let names: Vec<String> =
        header.into_iter().flat_map(Row::iter_cells).map(normalize_column_name).collect();
    let mut mapping = Mapping::new();
    for field in entity_type.list_fields() {
        let index = list_aliases(entity_type, field).iter().find_map(|alias| {
            (0..names.len()).find(|index| {
                names[*index] == *alias
                    && !mapping.values().any(|used_index| used_index == index)
                    && accepts_values(field, alias, &list_sample_values(rows, *index))
            })
        });
        mapping.extend(index.map(|index| (field, index)));
    }
    mapping
}

/// Returns the distinct values of a column, in row order.
pub fn list_sample_values(rows: &[Row], column_index: usize) -> Vec<&str> {
    let mut seen_values = HashSet::new();
    let values = rows.iter().map(|row| row.get_cell(column_index));
    values.filter(|value| !is_placeholder(value) && seen_values.insert(*value)).collect()
}

/// Reads "Incident # (CAD)" as `incidentnumber`.
fn normalize_column_name(name: &str) -> String {
    let name = name.split(['(', '[']).next().unwrap_or_default().trim_end();
    let name =
        name.strip_suffix('#').map_or_else(|| name.to_owned(), |rest| format!("{rest} number"));
    let mut words = split_words(&name);
    words.retain(|word| !matches!(word.as_str(), "utc" | "gmt" | "local"));
    words.concat()
}

/// Decides by content for the names that have several meanings, such as "Location" and "Role".
/// Any other column is mapped whatever it holds, so that its invalid values are reported.
fn accepts_values(field: ImportField, name: &str, values: &[&str]) -> bool {
    use ImportField::*;
    let is_point = |value: &str| value.contains(['.', ',']) && parse_point(value).is_some();
    let is_date = |value: &str| {
        let mut readings = DATE_ORDERS.iter().filter_map(|&order| parse_date_time(value, order));
        readings.any(|reading| reading.date.is_some() && !reading.has_time_of_day())
    };
    let accepts_value = |value: &str| match (field, name) {
        (Address, _) => !is_point(value),
        (Coordinates, "location" | "position" | "geometry" | "geom" | "thegeom") => is_point(value),
        (Lat | Lng, "x" | "y") => {
            parse_degrees(value).is_some_and(|degrees| degrees.abs() <= 180.0)
        }
        (Role, _) => parse_role(value).is_some(),
        (UnitNumber, "units") => value.parse::<u8>().is_err(),
        (OpenedAt | DispatchedAt | EnRouteAt | OnSceneAt | ClearedAt | ClosedAt, _) => {
            !name.contains("date") || name.contains("time") || !is_date(value)
        }
        _ => true,
    };
    2 * values.iter().filter(|value| accepts_value(value)).count() >= values.len()
}

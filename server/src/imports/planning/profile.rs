//! The first pass over a table, for what depends on whole columns.

use std::cmp::Reverse;
use std::collections::{HashMap, HashSet};

use crate::http::ApiResult;
use crate::imports::fields::ImportField::{self, *};
use crate::imports::models::{DateOrder, ImportTypeValue};
use crate::imports::parsing::date_order::DateOrderEvidence;
use crate::imports::parsing::incident_type::classify_incident_type;
use crate::imports::parsing::text::{is_digits, is_placeholder, split_words};
use crate::imports::settings::Source;
use crate::incidents::models::IncidentType;

const MAX_LISTED_TYPE_VALUES: usize = 500;
const MAX_TYPE_VALUE_BYTES: usize = 200;
const DATE_FIELDS: [ImportField; 11] = [
    Date,
    EndDate,
    OpenedAt,
    DispatchedAt,
    EnRouteAt,
    OnSceneAt,
    ClearedAt,
    ClosedAt,
    JoinedAt,
    IssuedOn,
    ExpiresOn,
];
const TIME_FIELDS: [ImportField; 6] =
    [OpenedAt, DispatchedAt, EnRouteAt, OnSceneAt, ClearedAt, ClosedAt];

pub struct TableProfile {
    pub row_count: u32,
    pub date_order: DateOrder,
    pub is_date_order_ambiguous: bool,
    /// Every opening time is the midnight that workbooks and databases append to a plain date.
    pub is_opening_date_only: bool,
    /// The fields whose column name says that its times are in UTC.
    pub utc_fields: Vec<ImportField>,
    /// The fields whose column has more `HHMMSS` times than `HHMM` times.
    pub six_digit_time_fields: Vec<ImportField>,
    /// The type and the row count of each value of the type column.
    type_values: HashMap<String, (IncidentType, u32)>,
}

/// Counts the values of a column that consist only of digits.
#[derive(Default)]
struct DigitTimeCounts {
    four_digit_count: usize,
    six_digit_count: usize,
}

impl DigitTimeCounts {
    fn add_value(&mut self, text: &str) {
        match text.len() {
            4 if is_digits(text) => self.four_digit_count += 1,
            6 if is_digits(text) => self.six_digit_count += 1,
            _ => {}
        }
    }
}

pub fn build_profile(source: &Source) -> ApiResult<TableProfile> {
    let date_columns: HashSet<usize> =
        DATE_FIELDS.iter().filter_map(|&field| source.find_column(field)).collect();
    let mut evidence = DateOrderEvidence::default();
    let mut type_values = HashMap::new();
    let (mut has_midnight_opening, mut has_other_opening) = (false, false);
    let mut time_columns =
        Vec::from_iter(TIME_FIELDS.into_iter().filter_map(|field| {
            Some((field, source.find_column(field)?, DigitTimeCounts::default()))
        }));
    let mut row_count = 0;
    for row in source.read_data_rows()? {
        let row = row?;
        row_count += 1;
        date_columns.iter().for_each(|&index| evidence.add_value(row.get_cell(index)));
        for (_, index, counts) in &mut time_columns {
            counts.add_value(row.get_cell(*index));
        }

        let opening = source.find_column(OpenedAt).map_or("", |index| row.get_cell(index));
        if opening.ends_with(" 00:00:00") {
            has_midnight_opening = true;
        } else if opening.contains(':') {
            has_other_opening = true;
        }

        let value = source.find_column(Type).map(|index| truncate_type_value(row.get_cell(index)));
        if let Some(value) = value.filter(|value| !is_placeholder(value)) {
            let (_, count) = type_values.entry(value.to_owned()).or_insert_with(|| {
                let chosen_type = source.settings.type_mapping.get(value).copied();
                (chosen_type.unwrap_or_else(|| classify_incident_type(value)), 0)
            });
            *count += 1;
        }
    }

    time_columns.retain(|(_, _, counts)| counts.six_digit_count > counts.four_digit_count);
    let (inferred_order, is_date_order_ambiguous) = evidence.infer_order(source.time_zone.name());
    Ok(TableProfile {
        row_count,
        date_order: source.settings.date_order.unwrap_or(inferred_order),
        is_date_order_ambiguous,
        is_opening_date_only: has_midnight_opening && !has_other_opening,
        utc_fields: DATE_FIELDS.into_iter().filter(|&field| is_utc_field(source, field)).collect(),
        six_digit_time_fields: time_columns.into_iter().map(|(field, ..)| field).collect(),
        type_values,
    })
}

fn truncate_type_value(value: &str) -> &str {
    &value[..value.floor_char_boundary(MAX_TYPE_VALUE_BYTES)]
}

fn is_utc_field(source: &Source, field: ImportField) -> bool {
    source.find_column(field).is_some_and(|index| {
        let words = split_words(&source.get_column_name(index));
        words.last().is_some_and(|word| word == "utc" || word == "gmt")
    })
}

impl TableProfile {
    pub fn find_incident_type(&self, value: &str) -> Option<IncidentType> {
        self.type_values.get(truncate_type_value(value)).map(|&(incident_type, _)| incident_type)
    }

    pub fn list_type_values(&self) -> Vec<ImportTypeValue> {
        let mut entries = Vec::from_iter(&self.type_values);
        entries.sort_unstable_by_key(|&(value, &(_, row_count))| (Reverse(row_count), value));
        entries.truncate(MAX_LISTED_TYPE_VALUES);
        let entries = entries.into_iter();
        entries
            .map(|(value, &(r#type, row_count))| ImportTypeValue {
                value: value.clone(),
                r#type,
                row_count,
            })
            .collect()
    }
}

//! The first pass over a table, for what depends on whole columns.

use std::cmp::Reverse;
use std::collections::{HashMap, HashSet};

use super::digit_times::DigitTimeEvidence;
use crate::http::ApiResult;
use crate::imports::fields::ImportField::{self, *};
use crate::imports::models::{DateOrder, ImportTypeValue};
use crate::imports::parsing::date_order::DateOrderEvidence;
use crate::imports::parsing::incident_type::classify_incident_type;
use crate::imports::parsing::text::{is_placeholder, split_words};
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

pub struct TableProfile {
    pub row_count: u32,
    pub date_order: DateOrder,
    pub is_date_order_ambiguous: bool,
    /// Every opening time is the midnight that workbooks and databases append to a plain date.
    pub is_opening_date_only: bool,
    /// The fields whose column name says that its times are in UTC.
    pub utc_fields: Vec<ImportField>,
    pub digit_times: DigitTimeEvidence,
    /// The type and the row count of each value of the type column.
    type_values: HashMap<String, (IncidentType, u32)>,
}

pub fn build_profile(source: &Source) -> ApiResult<TableProfile> {
    let date_columns: HashSet<usize> =
        DATE_FIELDS.iter().filter_map(|&field| source.find_column(field)).collect();
    let mut evidence = DateOrderEvidence::default();
    let mut type_values = HashMap::new();
    let (mut has_midnight_opening, mut has_other_opening) = (false, false);
    let mut digit_times = DigitTimeEvidence::new(source);
    let mut row_count = 0;
    for row in source.read_data_rows()? {
        let row = row?;
        row_count += 1;
        date_columns.iter().for_each(|&index| evidence.add_value(row.get_cell(index)));
        digit_times.add_row(&row);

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

    let (inferred_order, is_date_order_ambiguous) = evidence.infer_order(source.time_zone.name());
    Ok(TableProfile {
        row_count,
        date_order: source.settings.date_order.unwrap_or(inferred_order),
        is_date_order_ambiguous,
        is_opening_date_only: has_midnight_opening && !has_other_opening,
        utc_fields: DATE_FIELDS.into_iter().filter(|&field| is_utc_field(source, field)).collect(),
        digit_times,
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

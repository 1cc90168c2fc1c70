//! Incidents, from one row each or from one row for each unit.

mod grouping;
mod insertion;
mod keys;
mod times;

use std::sync::Arc;

use chrono::{DateTime, NaiveDate, Utc};
use serde_json::json;
use sqlx::MySqlConnection;
use uuid::Uuid;

use self::times::{UNIT_TIME_FIELDS, UnitTimes, read_times};
use super::references::Reference;
use super::{Record, build_sample_record, format_sample_values};
use crate::imports::fields::ImportField as Field;
use crate::imports::models::{ImportErrorCode, ImportSampleRecord};
use crate::imports::parsing::text::normalize_text;
use crate::imports::planning::ParsedRows;
use crate::imports::planning::duplicates::{DuplicateKey, DuplicateMatcher};
use crate::imports::planning::row_reader::RowReader;
use crate::imports::run::Run;
use crate::imports::settings::Source;
use crate::incidents::models::IncidentType;
use crate::values::LongText;

const UNKNOWN_ADDRESS: &str = "Address not recorded";
/// Holds the times of a row that names no unit, or several.
const UNKNOWN_UNIT: &str = "Unit not recorded";

pub struct IncidentRecord {
    id: Uuid,
    row_number: u32,
    has_unit: bool,
    /// Equal for the rows that can belong to one incident.
    group_key: DuplicateKey,
    external_number: Option<String>,
    incident_type: Option<IncidentType>,
    address: Option<String>,
    coordinates: Option<(f64, f64)>,
    notes: String,
    station: Option<Arc<Reference>>,
    opened_at: DateTime<Utc>,
    /// The date of `opened_at` in the department's time zone.
    opened_on: NaiveDate,
    closed_at: Option<DateTime<Utc>>,
    assignments: Vec<Assignment>,
}

struct Assignment {
    unit: Arc<Reference>,
    times: UnitTimes,
}

impl IncidentRecord {
    fn incident_type(&self) -> IncidentType {
        self.incident_type.unwrap_or(IncidentType::Other)
    }

    fn address(&self) -> &str {
        self.address.as_deref().unwrap_or(UNKNOWN_ADDRESS)
    }

    /// Defaults to the incident's latest time.
    fn derive_closed_at(&self) -> DateTime<Utc> {
        let times = self.assignments.iter().flat_map(|assignment| assignment.times).flatten();
        self.closed_at.unwrap_or_else(|| times.fold(self.opened_at, Ord::max))
    }
}

fn build_group_key(number: &str) -> DuplicateKey {
    DuplicateKey::from_parts([normalize_text(number).as_str()])
}

/// Reads one unit, or a list such as "E1, L2". The times of a list belong to no single unit.
fn read_assignments(reader: &mut RowReader, times: UnitTimes) -> Vec<Assignment> {
    let text = reader.read_text(&[Field::UnitNumber]).unwrap_or_default();
    let is_known_unit = reader.references.units.contains_name(&text);
    let separators: &[char] = if is_known_unit { &[] } else { &[',', ';'] };
    let names = text.split(separators).map(str::trim).filter(|name| !name.is_empty());
    let mut units: Vec<_> = names.map(|name| (name, UnitTimes::default())).collect();
    match &mut units[..] {
        [(_, unit_times)] => *unit_times = times,
        _ if times.iter().any(Option::is_some) => units.push((UNKNOWN_UNIT, times)),
        _ => {}
    }
    // The exact capacity, because a plan holds one of these vectors for each row.
    let mut assignments = Vec::with_capacity(units.len());
    for (name, times) in units {
        assignments.push(Assignment { unit: reader.references.units.resolve_name(name), times });
    }
    assignments
}

impl Record for IncidentRecord {
    fn parse_row(reader: &mut RowReader) -> Option<Self> {
        let number = reader.read_text(&[Field::Number]);
        let external_number = reader.read_text(&[Field::ExternalNumber]).or_else(|| number.clone());
        let type_value = reader.find_cell(Field::Type);
        let address = reader.read_address();
        let coordinates = reader.read_coordinates();
        let parse_notes = |text: &str| LongText::try_from(text.replace("\r\n", "\n")).ok();
        let notes = reader.parse_cell(Field::Notes, ImportErrorCode::TooLong, parse_notes);
        let station = reader.read_station();
        let times = read_times(reader)?;

        let group_key = match number.as_ref().or(external_number.as_ref()) {
            Some(number) => build_group_key(number),
            None if times.has_time_of_day => DuplicateKey::from_parts([
                times.opened_at.to_rfc3339().as_str(),
                &normalize_text(address.as_deref().or(type_value).unwrap_or_default()),
            ]),
            // Two calls on one day can be equal in every cell.
            None => DuplicateKey::from_parts(["row", &reader.row.number.to_string()]),
        };
        Some(Self {
            id: Uuid::nil(),
            row_number: reader.row.number,
            has_unit: reader.find_cell(Field::UnitNumber).is_some(),
            group_key,
            external_number,
            incident_type: type_value.and_then(|value| reader.profile.find_incident_type(value)),
            address: address.filter(|address| address != UNKNOWN_ADDRESS),
            coordinates,
            notes: notes.unwrap_or_default().into(),
            station,
            opened_at: times.opened_at,
            opened_on: reader.source.time_zone.to_local_date(times.opened_at),
            closed_at: times.closed_at,
            assignments: read_assignments(reader, times.unit_times),
        })
    }

    fn id(&self) -> Uuid {
        self.id
    }

    fn build_key(&self) -> DuplicateKey {
        keys::build_primary_key(self)
    }

    fn build_alternate_key(&self) -> Option<DuplicateKey> {
        keys::build_alternate_key(self)
    }

    fn read_group_key(reader: &RowReader) -> Option<DuplicateKey> {
        let is_summary =
            reader.errors.iter().any(|error| error.code == ImportErrorCode::SummaryRow);
        let is_unit_row = !is_summary && reader.find_cell(Field::UnitNumber).is_some();
        let number = reader.find_cell(Field::Number).or(reader.find_cell(Field::ExternalNumber));
        number.filter(|_| is_unit_row).map(build_group_key)
    }

    fn merge_rows(source: &Source, rows: &mut ParsedRows<Self>) {
        grouping::merge_rows(source, rows);
    }

    /// Numbers follow this order. So do the ids, which lets each batch append to the primary keys.
    fn sort_records(records: &mut [Self]) {
        records.sort_unstable_by_key(|record| (record.opened_at, record.row_number));
        for record in records {
            record.id = Uuid::now_v7();
        }
    }

    fn list_references(&self) -> impl Iterator<Item = &Reference> {
        let units = self.assignments.iter().map(|assignment| &*assignment.unit);
        units.chain(self.station.as_deref())
    }

    fn build_sample(&self) -> ImportSampleRecord {
        let (lat, lng) = self.coordinates.unzip();
        let units = self.assignments.iter().map(|Assignment { unit, times }| {
            let times = UNIT_TIME_FIELDS.into_iter().zip(times.map(|time| json!(time)));
            format_sample_values(times.chain([(Field::UnitNumber, json!(unit.name))]))
        });
        let sample = build_sample_record([
            (Field::ExternalNumber, json!(self.external_number)),
            (Field::Type, json!(self.incident_type())),
            (Field::Address, json!(self.address())),
            (Field::Lat, json!(lat)),
            (Field::Lng, json!(lng)),
            (Field::Station, json!(self.station.as_ref().map(|station| &station.name))),
            (Field::OpenedAt, json!(self.opened_at)),
            (Field::ClosedAt, json!(self.derive_closed_at())),
            (Field::Notes, json!(self.notes)),
        ]);
        ImportSampleRecord { units: units.collect(), ..sample }
    }

    async fn match_stored_records(
        connection: &mut MySqlConnection,
        source: &Source,
        records: &[Self],
        matcher: &mut DuplicateMatcher,
    ) -> sqlx::Result<()> {
        keys::match_stored_incidents(connection, source, records, matcher).await
    }

    async fn insert_records(
        connection: &mut MySqlConnection,
        run: &Run,
        records: &[Self],
    ) -> sqlx::Result<()> {
        insertion::insert_batch(connection, run, records).await
    }
}

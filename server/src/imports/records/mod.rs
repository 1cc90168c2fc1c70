//! What differs between the record types: parsing, duplicate keys and insertion.

pub mod apparatus;
pub mod certifications;
pub mod incidents;
pub mod members;
pub mod occupancies;
pub mod references;
mod roster;

use std::collections::{BTreeMap, HashSet};

use serde_json::Value;
use sqlx::MySqlConnection;
use uuid::Uuid;

use self::references::Reference;
use super::fields::ImportField;
use super::models::ImportSampleRecord;
use super::planning::ParsedRows;
use super::planning::duplicates::{DuplicateKey, DuplicateMatcher};
use super::planning::row_reader::RowReader;
use super::run::Run;
use super::settings::Source;

/// The text of a required field that a file may lack.
const UNKNOWN_VALUE: &str = "Unknown";

/// A record of a file that is not stored yet.
pub trait Record: Sized + Send + 'static {
    /// Returns `None` only after recording an error on `reader`.
    fn parse_row(reader: &mut RowReader) -> Option<Self>;

    fn id(&self) -> Uuid;

    /// Identifies the record. The key is stored, so it still matches after the record is edited.
    fn build_key(&self) -> DuplicateKey;

    /// Returns a second key, under which a member may have entered the same record.
    fn build_alternate_key(&self) -> Option<DuplicateKey> {
        None
    }

    /// Identifies the rows of one file that repeat each other.
    fn build_row_key(&self) -> DuplicateKey {
        self.build_key()
    }

    /// Identifies the other rows of the same record, for a row that `parse_row` cannot read.
    fn read_group_key(_: &RowReader) -> Option<DuplicateKey> {
        None
    }

    /// Combines the rows that describe one record.
    fn merge_rows(_: &Source, rows: &mut ParsedRows<Self>) {
        let (row_count, mut seen_keys) = (rows.records.len(), HashSet::new());
        rows.records.retain(|record| seen_keys.insert(record.build_row_key()));
        rows.repeated_row_count = row_count - rows.records.len();
    }

    /// Orders the records for insertion. By default they keep the file's order.
    fn sort_records(_: &mut [Self]) {}

    /// Returns the stations and units that must exist before the record is inserted.
    fn list_references(&self) -> impl Iterator<Item = &Reference>;

    fn build_sample(&self) -> ImportSampleRecord;

    /// Gives `matcher` the keys of each stored record that could be one of `records`.
    async fn match_stored_records(
        connection: &mut MySqlConnection,
        source: &Source,
        records: &[Self],
        matcher: &mut DuplicateMatcher,
    ) -> sqlx::Result<()>;

    async fn insert_records(
        connection: &mut MySqlConnection,
        run: &Run,
        records: &[Self],
    ) -> sqlx::Result<()>;
}

/// Awaits a function that is generic over `Record`, with the type for an `ImportEntityType`.
macro_rules! call_for_entity_type {
    ($entity_type:expr, $function:ident $arguments:tt) => {{
        use $crate::imports::fields::ImportEntityType::*;
        use $crate::imports::records::*;
        match $entity_type {
            Incident => $function::<incidents::IncidentRecord> $arguments.await,
            Member => $function::<members::MemberRecord> $arguments.await,
            Apparatus => $function::<apparatus::ApparatusRecord> $arguments.await,
            Certification => $function::<certifications::CertificationRecord> $arguments.await,
            Occupancy => $function::<occupancies::OccupancyRecord> $arguments.await,
        }
    }};
}
pub(super) use call_for_entity_type;

/// Formats `values` as the API does, without those that are null or empty.
fn format_sample_values(
    values: impl IntoIterator<Item = (ImportField, Value)>,
) -> BTreeMap<ImportField, String> {
    let format_value = |value| match value {
        Value::Null => String::new(),
        Value::String(text) => text,
        other => other.to_string(),
    };
    let values = values.into_iter().map(|(field, value)| (field, format_value(value)));
    values.filter(|(_, text)| !text.is_empty()).collect()
}

fn build_sample_record(
    values: impl IntoIterator<Item = (ImportField, Value)>,
) -> ImportSampleRecord {
    ImportSampleRecord { values: format_sample_values(values), units: Vec::new() }
}

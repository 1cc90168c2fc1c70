//! `imported_records`: which import created a record, and the duplicate key that it had then.

use sqlx::{MySqlConnection, QueryBuilder};
use uuid::Uuid;

use super::fields::ImportEntityType;
use super::planning::duplicates::DuplicateKey;
use super::run::Run;

/// A table into which imports insert.
#[derive(Clone, Copy, PartialEq)]
pub enum RecordTable {
    Incidents,
    Members,
    Apparatus,
    Certifications,
    Occupancies,
    Stations,
}

impl RecordTable {
    pub fn name(self) -> &'static str {
        match self {
            Self::Incidents => "incidents",
            Self::Members => "members",
            Self::Apparatus => "apparatus",
            Self::Certifications => "certifications",
            Self::Occupancies => "occupancies",
            Self::Stations => "stations",
        }
    }
}

impl From<ImportEntityType> for RecordTable {
    fn from(entity_type: ImportEntityType) -> Self {
        match entity_type {
            ImportEntityType::Incident => Self::Incidents,
            ImportEntityType::Member => Self::Members,
            ImportEntityType::Apparatus => Self::Apparatus,
            ImportEntityType::Certification => Self::Certifications,
            ImportEntityType::Occupancy => Self::Occupancies,
        }
    }
}

pub async fn insert_provenance(
    connection: &mut MySqlConnection,
    run: &Run,
    table: RecordTable,
    records: Vec<(Uuid, Option<DuplicateKey>)>,
) -> sqlx::Result<()> {
    QueryBuilder::new(
        "INSERT INTO imported_records (department_id, record_id, import_id, record_table,
                                       duplicate_key) ",
    )
    .push_values(records, |mut values, (id, key)| {
        values.push_bind(run.actor.department_id).push_bind(id).push_bind(run.import_id);
        values.push_bind(table.name()).push_bind(key);
    })
    .build()
    .execute(connection)
    .await?;
    Ok(())
}

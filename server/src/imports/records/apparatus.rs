use std::sync::Arc;

use chrono::{DateTime, Utc};
use serde_json::json;
use sqlx::{MySqlConnection, QueryBuilder};
use uuid::Uuid;

use super::references::Reference;
use super::{Record, UNKNOWN_VALUE, build_sample_record};
use crate::apparatus::models::ApparatusStatus;
use crate::imports::fields::ImportField as Field;
use crate::imports::models::{ImportErrorCode, ImportSampleRecord};
use crate::imports::parsing::choices::parse_apparatus_status;
use crate::imports::parsing::text::{fold_collated_letters, normalize_text};
use crate::imports::planning::duplicates::{DuplicateKey, DuplicateMatcher};
use crate::imports::planning::row_reader::RowReader;
use crate::imports::run::Run;
use crate::imports::settings::Source;

pub struct ApparatusRecord {
    id: Uuid,
    unit_number: String,
    kind: String,
    status: ApparatusStatus,
    vin: Option<String>,
    station: Option<Arc<Reference>>,
}

impl ApparatusRecord {
    /// Returns a unit of which only the number is known.
    pub fn from_reference(unit: &Reference) -> Self {
        Self {
            id: unit.id,
            unit_number: unit.name.clone(),
            kind: UNKNOWN_VALUE.to_owned(),
            status: ApparatusStatus::Retired,
            vin: None,
            station: None,
        }
    }
}

/// Equal for the unit numbers that the table's unique key equates.
fn build_collated_key(unit_number: &str) -> DuplicateKey {
    DuplicateKey::from_parts([fold_collated_letters(&normalize_text(unit_number)).as_str()])
}

impl Record for ApparatusRecord {
    fn parse_row(reader: &mut RowReader) -> Option<Self> {
        let code = ImportErrorCode::InvalidChoice;
        Some(Self {
            id: Uuid::now_v7(),
            kind: reader.read_text(&[Field::Kind]).unwrap_or_else(|| UNKNOWN_VALUE.to_owned()),
            status: reader
                .parse_cell(Field::Status, code, parse_apparatus_status)
                .unwrap_or_default(),
            vin: reader.read_text(&[Field::Vin]),
            station: reader.read_station(),
            unit_number: reader.read_required_text(Field::UnitNumber)?,
        })
    }

    fn id(&self) -> Uuid {
        self.id
    }

    fn build_key(&self) -> DuplicateKey {
        DuplicateKey::from_parts([normalize_text(&self.unit_number).as_str()])
    }

    fn build_alternate_key(&self) -> Option<DuplicateKey> {
        Some(build_collated_key(&self.unit_number))
    }

    fn build_row_key(&self) -> DuplicateKey {
        build_collated_key(&self.unit_number)
    }

    fn list_references(&self) -> impl Iterator<Item = &Reference> {
        self.station.as_deref().into_iter()
    }

    fn build_sample(&self) -> ImportSampleRecord {
        build_sample_record([
            (Field::UnitNumber, json!(self.unit_number)),
            (Field::Kind, json!(self.kind)),
            (Field::Status, json!(self.status)),
            (Field::Vin, json!(self.vin)),
            (Field::Station, json!(self.station.as_ref().map(|station| &station.name))),
        ])
    }

    async fn match_stored_records(
        connection: &mut MySqlConnection,
        source: &Source,
        _: &[Self],
        matcher: &mut DuplicateMatcher,
    ) -> sqlx::Result<()> {
        let units = sqlx::query!(
            "SELECT unit_number, duplicate_key AS `imported_key?: DuplicateKey`
             FROM apparatus
             LEFT JOIN imported_records
               ON imported_records.department_id = apparatus.department_id AND record_id = id
             WHERE apparatus.department_id = ? AND removed_at IS NULL",
            source.department_id,
        )
        .fetch_all(connection)
        .await?;
        for unit in units {
            // A renamed unit matches under both numbers, because its current one must stay unique.
            matcher.match_record(unit.imported_key).await;
            matcher.match_record([build_collated_key(&unit.unit_number)]).await;
        }
        Ok(())
    }

    async fn insert_records(
        connection: &mut MySqlConnection,
        run: &Run,
        records: &[Self],
    ) -> sqlx::Result<()> {
        insert_units(connection, run.actor.department_id, records, None).await
    }
}

pub async fn insert_units(
    connection: &mut MySqlConnection,
    department_id: Uuid,
    units: &[ApparatusRecord],
    removed_at: Option<DateTime<Utc>>,
) -> sqlx::Result<()> {
    QueryBuilder::new(
        "INSERT INTO apparatus (department_id, id, unit_number, kind, status, vin, station_id,
                                removed_at) ",
    )
    .push_values(units, |mut values, unit| {
        values.push_bind(department_id).push_bind(unit.id).push_bind(&unit.unit_number);
        values.push_bind(&unit.kind).push_bind(unit.status).push_bind(&unit.vin);
        values.push_bind(unit.station.as_ref().map(|station| station.id)).push_bind(removed_at);
    })
    .build()
    .execute(connection)
    .await?;
    Ok(())
}

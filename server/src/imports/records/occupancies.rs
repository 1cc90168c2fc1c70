use std::sync::Arc;

use futures_util::TryStreamExt;
use serde_json::json;
use sqlx::MySqlConnection;
use uuid::Uuid;

use super::references::Reference;
use super::{Record, build_sample_record};
use crate::imports::fields::ImportField as Field;
use crate::imports::models::ImportSampleRecord;
use crate::imports::parsing::text::normalize_text;
use crate::imports::planning::duplicates::{DuplicateKey, DuplicateMatcher};
use crate::imports::planning::row_reader::RowReader;
use crate::imports::run::Run;
use crate::imports::settings::Source;
use crate::occupancies::matching::AddressKey;
use crate::occupancies::models::OccupancyContent;
use crate::occupancies::queries::insert_occupancies;

pub struct OccupancyRecord {
    id: Uuid,
    content: OccupancyContent,
    station: Option<Arc<Reference>>,
}

fn build_occupancy_key(name: &str, address: &str) -> DuplicateKey {
    let address = AddressKey::from_address(address);
    DuplicateKey::from_parts([normalize_text(name).as_str(), &address.building, &address.unit])
}

impl Record for OccupancyRecord {
    fn parse_row(reader: &mut RowReader) -> Option<Self> {
        let name = reader.read_text(&[Field::Name]);
        let (lat, lng) = reader.read_coordinates().unzip();
        let station = reader.read_station();
        let station_id = station.as_ref().map(|station| station.id);
        let address = reader.read_address();
        let address = reader.require_value(&[Field::Address, Field::HouseNumber], address)?;
        let name = name.unwrap_or_else(|| address.clone());
        let content = OccupancyContent { name, address, lat, lng, station_id };
        Some(Self { id: Uuid::now_v7(), content, station })
    }

    fn id(&self) -> Uuid {
        self.id
    }

    fn build_key(&self) -> DuplicateKey {
        build_occupancy_key(&self.content.name, &self.content.address)
    }

    fn list_references(&self) -> impl Iterator<Item = &Reference> {
        self.station.as_deref().into_iter()
    }

    fn build_sample(&self) -> ImportSampleRecord {
        build_sample_record([
            (Field::Name, json!(self.content.name)),
            (Field::Address, json!(self.content.address)),
            (Field::Lat, json!(self.content.lat)),
            (Field::Lng, json!(self.content.lng)),
            (Field::Station, json!(self.station.as_ref().map(|station| &station.name))),
        ])
    }

    async fn match_stored_records(
        connection: &mut MySqlConnection,
        source: &Source,
        _: &[Self],
        matcher: &mut DuplicateMatcher,
    ) -> sqlx::Result<()> {
        let mut rows = sqlx::query!(
            "SELECT name, address, duplicate_key AS `imported_key?: DuplicateKey`
             FROM occupancies
             LEFT JOIN imported_records
               ON imported_records.department_id = occupancies.department_id AND record_id = id
             WHERE occupancies.department_id = ? AND removed_at IS NULL",
            source.department_id,
        )
        .fetch(connection);
        while let Some(row) = rows.try_next().await? {
            let key = build_occupancy_key(&row.name, &row.address);
            matcher.match_record(row.imported_key.into_iter().chain([key])).await;
        }
        Ok(())
    }

    async fn insert_records(
        connection: &mut MySqlConnection,
        run: &Run,
        records: &[Self],
    ) -> sqlx::Result<()> {
        let occupancies = records.iter().map(|record| (record.id, &record.content));
        insert_occupancies(connection, run.actor.department_id, occupancies).await
    }
}

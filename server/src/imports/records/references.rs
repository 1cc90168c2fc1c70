//! The stations, units and members that rows name.

use std::collections::HashMap;
use std::sync::Arc;

use sqlx::{MySqlConnection, QueryBuilder};
use uuid::Uuid;

use super::apparatus::{ApparatusRecord, insert_units};
use super::roster::{Roster, list_stored_members};
use crate::imports::fields::ImportEntityType;
use crate::imports::parsing::text::{fold_collated_letters, normalize_text};
use crate::imports::provenance::{RecordTable, insert_provenance};
use crate::imports::run::{BATCH_SIZE, Run};
use crate::imports::settings::Source;

const STATION_PREFIXES: [&str; 4] = ["fire station ", "station ", "sta ", "stn "];

/// A station or a unit.
pub struct Reference {
    pub table: RecordTable,
    pub id: Uuid,
    pub name: String,
    /// The department has none with this name, so the import creates it.
    pub is_new: bool,
}

pub struct ReferenceIndex {
    table: RecordTable,
    references_by_key: HashMap<String, Arc<Reference>>,
    stored_count: usize,
}

pub struct References {
    pub stations: ReferenceIndex,
    pub units: ReferenceIndex,
    pub roster: Roster,
}

struct StoredName {
    id: Uuid,
    name: String,
}

/// Returns text that is equal for "Station 2" and "02".
pub fn normalize_station_name(name: &str) -> String {
    let name = normalize_text(name);
    STATION_PREFIXES.iter().find_map(|prefix| name.strip_prefix(prefix)).unwrap_or(&name).to_owned()
}

impl ReferenceIndex {
    /// Of several `stored_names` with one key, keeps the last.
    fn new(table: RecordTable, stored_names: Vec<StoredName>) -> Self {
        let mut index = Self { table, references_by_key: HashMap::new(), stored_count: 0 };
        for StoredName { id, name } in stored_names {
            let key = index.build_key(&name);
            index
                .references_by_key
                .insert(key, Arc::new(Reference { table, id, name, is_new: false }));
        }
        Self { stored_count: index.references_by_key.len(), ..index }
    }

    pub fn count_new_references(&self) -> usize {
        self.references_by_key.len() - self.stored_count
    }

    fn build_key(&self, name: &str) -> String {
        fold_collated_letters(&match self.table {
            RecordTable::Stations => normalize_station_name(name),
            _ => normalize_text(name),
        })
    }

    pub fn contains_name(&self, name: &str) -> bool {
        self.references_by_key.contains_key(&self.build_key(name))
    }

    pub fn resolve_name(&mut self, name: &str) -> Arc<Reference> {
        let (table, key) = (self.table, self.build_key(name));
        Arc::clone(self.references_by_key.entry(key).or_insert_with(|| {
            Arc::new(Reference { table, id: Uuid::now_v7(), name: name.to_owned(), is_new: true })
        }))
    }
}

impl References {
    pub async fn load(connection: &mut MySqlConnection, source: &Source) -> sqlx::Result<Self> {
        let stations = sqlx::query_as!(
            StoredName,
            "SELECT id, name FROM stations WHERE department_id = ? AND removed_at IS NULL",
            source.department_id,
        )
        .fetch_all(&mut *connection)
        .await?;
        // A current unit takes precedence over a removed one with its number.
        let units = sqlx::query_as!(
            StoredName,
            "SELECT id, unit_number AS name FROM apparatus WHERE department_id = ?
             ORDER BY removed_at IS NULL, removed_at",
            source.department_id,
        )
        .fetch_all(&mut *connection)
        .await?;
        let members = match source.entity_type {
            ImportEntityType::Certification => {
                list_stored_members(connection, source.department_id).await?
            }
            _ => Vec::new(),
        };
        Ok(Self {
            stations: ReferenceIndex::new(RecordTable::Stations, stations),
            units: ReferenceIndex::new(RecordTable::Apparatus, units),
            roster: Roster::new(members),
        })
    }
}

/// Units are created as removed, which keeps them on their incidents and out of the fleet's list.
pub async fn insert_new_references(
    connection: &mut MySqlConnection,
    run: &Run,
    references: &[&Reference],
) -> sqlx::Result<()> {
    let (stations, units): (Vec<&Reference>, _) =
        references.iter().partition(|reference| reference.table == RecordTable::Stations);
    for batch in stations.chunks(BATCH_SIZE).chain(units.chunks(BATCH_SIZE)) {
        let table = batch[0].table;
        if table == RecordTable::Stations {
            insert_stations(connection, run.actor.department_id, batch).await?;
        } else {
            let units: Vec<_> =
                batch.iter().map(|unit| ApparatusRecord::from_reference(unit)).collect();
            let removed_at = Some(run.state.clock.now());
            insert_units(connection, run.actor.department_id, &units, removed_at).await?;
        }
        let records = batch.iter().map(|reference| (reference.id, None)).collect();
        insert_provenance(connection, run, table, records).await?;
    }
    Ok(())
}

async fn insert_stations(
    connection: &mut MySqlConnection,
    department_id: Uuid,
    stations: &[&Reference],
) -> sqlx::Result<()> {
    QueryBuilder::new("INSERT INTO stations (department_id, id, name) ")
        .push_values(stations, |mut values, station| {
            values.push_bind(department_id).push_bind(station.id).push_bind(&station.name);
        })
        .build()
        .execute(connection)
        .await?;
    Ok(())
}

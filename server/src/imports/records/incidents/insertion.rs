use chrono::Datelike;
use sqlx::{MySqlConnection, QueryBuilder};
use uuid::Uuid;

use super::{Assignment, IncidentRecord};
use crate::apparatus::assignments::models::ApparatusTimes;
use crate::imports::run::Run;
use crate::incidents::models::IncidentStatus;
use crate::incidents::numbering::{IncidentNumber, allocate_incident_numbers};
use crate::occupancies::matching::{AddressKey, find_unique_occupancy_ids};
use crate::statistics::summaries::{SummarySource, upsert_summaries};

/// Each row count is a statement of its own, and only this one stays prepared.
const ASSIGNMENTS_PER_STATEMENT: usize = 100;

/// `records` must be in the order of `opened_at`.
pub async fn insert_batch(
    connection: &mut MySqlConnection,
    run: &Run,
    records: &[IncidentRecord],
) -> sqlx::Result<()> {
    let department_id = run.actor.department_id;
    for records in records.chunk_by(|left, right| left.opened_on.year() == right.opened_on.year()) {
        insert_incidents(connection, run, records).await?;
    }
    let assignments: Vec<_> = records
        .iter()
        .flat_map(|record| record.assignments.iter().map(move |assignment| (record, assignment)))
        .collect();
    for assignments in assignments.chunks(ASSIGNMENTS_PER_STATEMENT) {
        insert_assignments(connection, department_id, assignments).await?;
    }
    Ok(())
}

/// Inserts the incidents and their summaries. `records` must be of one year.
async fn insert_incidents(
    connection: &mut MySqlConnection,
    run: &Run,
    records: &[IncidentRecord],
) -> sqlx::Result<()> {
    let (department_id, now) = (run.actor.department_id, run.state.clock.now());
    let addresses = records.iter().map(|record| record.address.as_deref().unwrap_or_default());
    let address_keys: Vec<AddressKey> = addresses.map(AddressKey::from_address).collect();
    let occupancy_ids = find_unique_occupancy_ids(connection, department_id, &address_keys).await?;
    let (year, count) = (records[0].opened_on.year(), records.len() as u32);
    let first_number = allocate_incident_numbers(connection, department_id, year, count).await?;

    QueryBuilder::new(
        "INSERT INTO incidents (department_id, id, number_year, number_sequence, external_number,
                                type, address, building_key, lat, lng, notes, station_id,
                                occupancy_id, status, opened_at, closed_at, created_at, created_by,
                                is_imported) ",
    )
    .push_values(records.iter().enumerate(), |mut values, (index, record)| {
        let (lat, lng) = record.coordinates.unzip();
        values
            .push_bind(department_id)
            .push_bind(record.id)
            .push_bind(year)
            .push_bind(first_number.sequence + index as u32)
            .push_bind(&record.external_number)
            .push_bind(record.incident_type())
            .push_bind(record.address())
            .push_bind(&address_keys[index].building)
            .push_bind(lat)
            .push_bind(lng)
            .push_bind(&record.notes)
            .push_bind(record.station.as_ref().map(|station| station.id))
            .push_bind(occupancy_ids[index])
            .push_bind(IncidentStatus::Closed)
            .push_bind(record.opened_at.naive_utc())
            .push_bind(record.derive_closed_at().naive_utc())
            .push_bind(now)
            .push_bind(run.actor.member_id)
            .push_bind(true);
    })
    .build()
    .execute(&mut *connection)
    .await?;

    let numbers = (first_number.sequence..).map(|sequence| IncidentNumber { year, sequence });
    let sources = numbers.zip(records).map(|(number, record)| build_summary_source(record, number));
    upsert_summaries(connection, department_id, &Vec::from_iter(sources)).await
}

fn build_summary_source(record: &IncidentRecord, number: IncidentNumber) -> SummarySource {
    let assignments = record.assignments.iter().map(|assignment| {
        let [dispatched_at, en_route_at, on_scene_at, cleared_at] = assignment.times;
        (assignment.unit.id, ApparatusTimes { dispatched_at, en_route_at, on_scene_at, cleared_at })
    });
    SummarySource {
        id: record.id,
        number,
        opened_at: record.opened_at,
        r#type: record.incident_type(),
        status: IncidentStatus::Closed,
        station_id: record.station.as_ref().map(|station| station.id),
        is_voided: false,
        is_imported: true,
        assignments: assignments.collect(),
        timeline: Vec::new(),
        report: None,
    }
}

async fn insert_assignments(
    connection: &mut MySqlConnection,
    department_id: Uuid,
    assignments: &[(&IncidentRecord, &Assignment)],
) -> sqlx::Result<()> {
    QueryBuilder::new(
        "INSERT INTO incident_apparatus (department_id, incident_id, apparatus_id,
                                         incident_opened_at, assigned_at, dispatched_at,
                                         en_route_at, on_scene_at, cleared_at) ",
    )
    .push_values(assignments, |mut values, (incident, Assignment { unit, times })| {
        let [dispatched_at, ..] = times;
        values
            .push_bind(department_id)
            .push_bind(incident.id)
            .push_bind(unit.id)
            .push_bind(incident.opened_at.naive_utc())
            .push_bind(dispatched_at.unwrap_or(incident.opened_at).naive_utc());
        for time in times {
            values.push_bind(time.map(|time| time.naive_utc()));
        }
    })
    .build()
    .persistent(assignments.len() == ASSIGNMENTS_PER_STATEMENT)
    .execute(connection)
    .await?;
    Ok(())
}

use std::ops::RangeInclusive;

use chrono::{DateTime, Utc};
use sqlx::{MySql, MySqlConnection, QueryBuilder};
use uuid::Uuid;

use super::provenance::RecordTable;
use super::run::{BATCH_SIZE, Run};
use crate::certifications::history::unlink_certifications;
use crate::database::encode_id_list;

pub async fn list_record_ids(
    run: &Run,
    table: RecordTable,
    after_id: Uuid,
) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        "SELECT record_id FROM imported_records FORCE INDEX (imported_records_by_import)
         WHERE department_id = ? AND import_id = ? AND record_table = ? AND record_id > ?
         ORDER BY record_id LIMIT ?",
        run.actor.department_id,
        run.import_id,
        table.name(),
        after_id,
        BATCH_SIZE as u32,
    )
    .fetch_all(&run.state.pool)
    .await
}

/// Returns the range of `opened_at` among the import's incidents, if it has any.
pub async fn find_incident_time_range(
    run: &Run,
) -> sqlx::Result<Option<RangeInclusive<DateTime<Utc>>>> {
    let row = sqlx::query!(
        "SELECT MIN(opened_at) AS earliest, MAX(opened_at) AS latest
         FROM imported_records AS record FORCE INDEX (imported_records_by_import)
         STRAIGHT_JOIN incidents FORCE INDEX (PRIMARY)
           ON incidents.department_id = record.department_id AND id = record_id
         WHERE record.department_id = ? AND import_id = ? AND record_table = 'incidents'",
        run.actor.department_id,
        run.import_id,
    )
    .fetch_one(&run.state.pool)
    .await?;
    Ok(row.earliest.zip(row.latest).map(|(earliest, latest)| earliest..=latest))
}

/// Deletes those of `ids` that are unchanged and unreferenced. Returns how many of `ids` no longer
/// exist, which includes any that a member had already deleted.
pub async fn delete_unused_records(
    connection: &mut MySqlConnection,
    department_id: Uuid,
    table: RecordTable,
    ids: &[Uuid],
) -> sqlx::Result<usize> {
    let select_ids = format!("SELECT id FROM {} FORCE INDEX (PRIMARY) WHERE id", table.name());
    let mut lock = build_statement(&select_ids, department_id, ids);
    lock.push(" FOR UPDATE").build().execute(&mut *connection).await?;

    let unchanged_ids = list_unchanged_ids(connection, department_id, ids).await?;
    if table == RecordTable::Incidents {
        let delete_units = "DELETE FROM incident_apparatus WHERE incident_id";
        execute_statement(connection, delete_units, department_id, &unchanged_ids).await?;
    } else if table == RecordTable::Certifications {
        unlink_certifications(connection, department_id, &unchanged_ids).await?;
    }
    // IGNORE skips each row that a foreign key references, whichever table that key is in.
    let delete_records = format!("DELETE IGNORE FROM {} WHERE id", table.name());
    execute_statement(connection, &delete_records, department_id, &unchanged_ids).await?;

    let mut select = build_statement(&select_ids, department_id, ids);
    let kept_ids: Vec<Uuid> = select.build_query_scalar().fetch_all(&mut *connection).await?;
    let deleted_ids: Vec<Uuid> = ids.iter().copied().filter(|id| !kept_ids.contains(id)).collect();
    let delete_provenance = "DELETE FROM imported_records WHERE record_id";
    execute_statement(connection, delete_provenance, department_id, &deleted_ids).await?;
    Ok(deleted_ids.len())
}

/// A change writes an activity entry for its record, except that a report's entries name the
/// report and a renewal's entry names the new certification. A renewal that precedes the import
/// renewed another record.
async fn list_unchanged_ids(
    connection: &mut MySqlConnection,
    department_id: Uuid,
    ids: &[Uuid],
) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        "SELECT record_id
         FROM JSON_TABLE(?, '$[*]' COLUMNS (id CHAR(32) PATH '$')) AS ids
         STRAIGHT_JOIN imported_records AS record FORCE INDEX (PRIMARY)
           ON record.department_id = ? AND record_id = UNHEX(ids.id)
         STRAIGHT_JOIN imports
           ON imports.department_id = record.department_id AND imports.id = record.import_id
         LEFT JOIN reports FORCE INDEX (reports_by_incident)
           ON reports.department_id = record.department_id AND reports.incident_id = record_id
         LEFT JOIN certifications FORCE INDEX (PRIMARY)
           ON certifications.department_id = record.department_id AND certifications.id = record_id
         LEFT JOIN activity_entries AS entry FORCE INDEX (activity_by_entity)
           ON entry.department_id = record.department_id AND entry.entity_id = record_id
         LEFT JOIN activity_entries AS renewal FORCE INDEX (activity_by_entity)
           ON renewal.department_id = record.department_id AND renewal.entity_id = superseded_by_id
             AND renewal.action = 'certification_renewed' AND renewal.at >= imports.created_at
         WHERE reports.id IS NULL AND entry.id IS NULL AND renewal.id IS NULL",
        encode_id_list(ids),
        department_id,
    )
    .fetch_all(connection)
    .await
}

/// Completes `prefix`, which ends with a column name, with a condition on `ids`.
fn build_statement(prefix: &str, department_id: Uuid, ids: &[Uuid]) -> QueryBuilder<MySql> {
    let mut statement = QueryBuilder::new(prefix);
    let mut list = statement.push(" IN (").separated(", ");
    for &id in ids {
        list.push_bind(id);
    }
    statement.push(") AND department_id = ").push_bind(department_id);
    statement
}

async fn execute_statement(
    connection: &mut MySqlConnection,
    prefix: &str,
    department_id: Uuid,
    ids: &[Uuid],
) -> sqlx::Result<()> {
    if !ids.is_empty() {
        let mut statement = build_statement(prefix, department_id, ids);
        statement.build().persistent(false).execute(connection).await?;
    }
    Ok(())
}

/// Resets each year's sequence to its highest remaining number, so that an undo leaves no gap
/// unless an incident was opened after the import.
pub async fn release_incident_numbers(
    connection: &mut MySqlConnection,
    department_id: Uuid,
) -> sqlx::Result<()> {
    let years = sqlx::query_scalar!(
        "SELECT number_year FROM incident_number_sequences WHERE department_id = ? FOR UPDATE",
        department_id,
    )
    .fetch_all(&mut *connection)
    .await?;

    for year in years {
        sqlx::query!(
            "UPDATE incident_number_sequences
             SET last_sequence = (SELECT COALESCE(MAX(number_sequence), 0) FROM incidents
                                  WHERE department_id = ? AND number_year = ?)
             WHERE department_id = ? AND number_year = ?",
            department_id,
            year,
            department_id,
            year,
        )
        .execute(&mut *connection)
        .await?;
    }
    Ok(())
}

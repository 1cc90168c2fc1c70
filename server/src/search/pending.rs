//! Reads and clears the mark on the incidents that changed after they were indexed.

use std::collections::HashMap;

use chrono::{DateTime, Utc};
use sqlx::MySqlConnection;
use uuid::Uuid;

use super::documents::Document;
use super::sort_key::{SortKey, encode_key_list};
use crate::incidents::list_queries::IncidentKey;

pub async fn list_pending_department_ids(
    connection: &mut MySqlConnection,
) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        "SELECT DISTINCT department_id
         FROM incident_summaries FORCE INDEX (incident_summaries_by_pending)
         WHERE is_pending = TRUE",
    )
    .fetch_all(connection)
    .await
}

/// Returns the key of the oldest pending incident that does not precede `start`.
pub async fn find_next_pending_key(
    connection: &mut MySqlConnection,
    department_id: Uuid,
    start: SortKey,
) -> sqlx::Result<Option<SortKey>> {
    sqlx::query!(
        "SELECT opened_at, number_sequence
         FROM incident_summaries FORCE INDEX (incident_summaries_by_pending)
         WHERE is_pending = TRUE AND department_id = ?
           AND (opened_at > ? OR opened_at = ? AND number_sequence >= ?)
         ORDER BY opened_at, number_sequence LIMIT 1",
        department_id,
        start.opened_at.naive_utc(),
        start.opened_at.naive_utc(),
        start.sequence,
    )
    .map(|row| SortKey::new(row.opened_at, row.number_sequence))
    .fetch_optional(connection)
    .await
}

/// Returns the incidents among `keys` that still exist and are unchanged since they were indexed.
pub async fn list_unchanged_incidents(
    connection: &mut MySqlConnection,
    department_id: Uuid,
    keys: &[SortKey],
) -> sqlx::Result<Vec<IncidentKey>> {
    sqlx::query_as!(
        IncidentKey,
        "SELECT incident_id AS id, opened_at, number_sequence
         FROM JSON_TABLE(?, '$[*]' COLUMNS (
           key_time DATETIME(6) PATH '$[0]', key_sequence INT UNSIGNED PATH '$[1]')) AS input
         STRAIGHT_JOIN incident_summaries FORCE INDEX (PRIMARY)
           ON department_id = ? AND opened_at = key_time AND number_sequence = key_sequence
         WHERE NOT is_pending",
        encode_key_list(keys),
        department_id,
    )
    .fetch_all(connection)
    .await
}

/// The pending documents that a new segment has read, with their `unindexed_change_count`.
#[derive(Default)]
pub struct IndexedChanges {
    time_bounds: Option<(DateTime<Utc>, DateTime<Utc>)>,
    count_by_incident: HashMap<Uuid, u32>,
}

impl IndexedChanges {
    /// Documents must be added oldest first.
    pub fn add_document(&mut self, document: &Document) {
        if document.unindexed_change_count > 0 {
            let first = self.time_bounds.map_or(document.opened_at, |(first, _)| first);
            self.time_bounds = Some((first, document.opened_at));
            self.count_by_incident.insert(document.incident_id, document.unindexed_change_count);
        }
    }

    /// Sets `unindexed_change_count` to 0 where it still has the value that the segment read. An
    /// incident that has changed again, or that another transaction has locked, keeps its whole
    /// count and stays pending. Never waiting for a lock keeps indexing out of every deadlock.
    pub async fn clear_pending_marks(
        &self,
        connection: &mut MySqlConnection,
        department_id: Uuid,
    ) -> sqlx::Result<()> {
        let Some((first, last)) = self.time_bounds else { return Ok(()) };
        let locked_rows = sqlx::query!(
            "SELECT incident_id, opened_at, number_sequence, unindexed_change_count
             FROM incident_summaries FORCE INDEX (PRIMARY)
             WHERE department_id = ? AND opened_at BETWEEN ? AND ? AND is_pending
             FOR UPDATE SKIP LOCKED",
            department_id,
            first.naive_utc(),
            last.naive_utc(),
        )
        .fetch_all(&mut *connection)
        .await?;
        let unchanged_keys: Vec<_> = locked_rows
            .iter()
            .filter(|row| {
                self.count_by_incident.get(&row.incident_id) == Some(&row.unindexed_change_count)
            })
            .map(|row| SortKey::new(row.opened_at, row.number_sequence))
            .collect();

        sqlx::query!(
            "UPDATE JSON_TABLE(?, '$[*]' COLUMNS (
               key_time DATETIME(6) PATH '$[0]', key_sequence INT UNSIGNED PATH '$[1]')) AS input
             STRAIGHT_JOIN incident_summaries FORCE INDEX (PRIMARY)
               ON department_id = ? AND opened_at = key_time AND number_sequence = key_sequence
             SET unindexed_change_count = 0",
            encode_key_list(&unchanged_keys),
            department_id,
        )
        .execute(connection)
        .await?;
        Ok(())
    }
}

//! Reads the columns of `incident_summaries` that the statistics sum.

use std::ops::Range;

use futures_util::TryStreamExt;
use serde::{Deserialize, Serialize};
use sqlx::MySqlConnection;
use tokio::task::coop::consume_budget;
use uuid::Uuid;

use crate::incidents::models::IncidentType;
use crate::search::sort_key::SortKey;

/// `summary_packs` stores these fields by position, and `type` by its variant's index. A change to
/// either needs a migration that empties that table.
#[derive(Serialize, Deserialize)]
pub struct Summary {
    /// SQLx decodes a DATETIME several times slower than an integer.
    opened_at_microseconds: i64,
    number_sequence: u32,
    pub station_id: Option<Uuid>,
    pub r#type: IncidentType,
    pub turnout_seconds: Option<i64>,
    pub travel_seconds: Option<i64>,
    pub response_seconds: Option<i64>,
    pub property_loss_cents: Option<i64>,
    pub injuries: Option<i32>,
    pub attendee_ids: Option<Vec<u8>>,
    pub apparatus_records: Vec<u8>,
}

impl Summary {
    pub fn sort_key(&self) -> SortKey {
        SortKey::from_microseconds(self.opened_at_microseconds, self.number_sequence)
    }
}

/// Omits voided incidents.
pub async fn list_summaries(
    connection: &mut MySqlConnection,
    department_id: Uuid,
    range: &Range<SortKey>,
) -> sqlx::Result<Vec<Summary>> {
    let (start_time, end_time) =
        (range.start.opened_at.naive_utc(), range.end.opened_at.naive_utc());
    let mut rows = sqlx::query_as!(
        Summary,
        "SELECT TIMESTAMPDIFF(MICROSECOND, DATE '1970-01-01', opened_at)
                  AS `opened_at_microseconds!`,
                number_sequence, station_id, type AS `type: IncidentType`, turnout_seconds,
                travel_seconds, response_seconds,
                CAST(property_loss * 100 AS SIGNED) AS property_loss_cents, injuries, attendee_ids,
                apparatus_records
         FROM incident_summaries FORCE INDEX (PRIMARY)
         WHERE department_id = ? AND NOT is_voided
           AND (opened_at > ? OR opened_at = ? AND number_sequence >= ?)
           AND (opened_at < ? OR opened_at = ? AND number_sequence < ?)",
        department_id,
        start_time,
        start_time,
        range.start.sequence,
        end_time,
        end_time,
        range.end.sequence,
    )
    .fetch(connection);

    let mut summaries = Vec::new();
    while let Some(summary) = rows.try_next().await? {
        summaries.push(summary);
        // While rows keep arriving, the stream never yields to the worker's other requests.
        consume_budget().await;
    }
    Ok(summaries)
}

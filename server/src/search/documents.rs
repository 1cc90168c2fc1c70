//! A document is the searchable state of an incident: its text and its summary.

use std::ops::Range;

use chrono::{DateTime, Utc};
use futures_util::stream::BoxStream;
use sqlx::MySqlConnection;
use uuid::Uuid;

use super::sort_key::SortKey;
use super::terms::{FilterTerm, extract_text_terms, format_number_terms};
use crate::incidents::models::{IncidentStatus, IncidentType};
use crate::incidents::numbering::IncidentNumber;
use crate::statistics::summary_columns::{decode_apparatus_records, decode_ids};

pub struct Document {
    pub incident_id: Uuid,
    pub opened_at: DateTime<Utc>,
    pub number_sequence: u32,
    pub unindexed_change_count: u32,
    pub is_voided: bool,
    number_year: i16,
    external_number: Option<String>,
    address: String,
    notes: String,
    r#type: IncidentType,
    status: IncidentStatus,
    station_id: Option<Uuid>,
    is_imported: bool,
    response_seconds: Option<i64>,
    attendee_ids: Option<Vec<u8>>,
    apparatus_records: Vec<u8>,
}

impl Document {
    pub fn sort_key(&self) -> SortKey {
        SortKey::new(self.opened_at, self.number_sequence)
    }

    /// Returns the distinct terms, each with a trailing space.
    pub fn list_terms(&self) -> Vec<String> {
        let external_number = self.external_number.as_deref().unwrap_or_default();
        let mut terms =
            extract_text_terms(&[external_number, &self.address, &self.notes].join(" "));
        let number = IncidentNumber::new(self.number_year, self.number_sequence);
        terms.extend(format_number_terms(number));
        terms.extend(self.list_filter_terms().map(|term| term.to_string()));
        terms.into_iter().map(|term| term + " ").collect()
    }

    fn list_filter_terms(&self) -> impl Iterator<Item = FilterTerm> {
        let attendee_ids = decode_ids(self.attendee_ids.as_deref().unwrap_or_default());
        let apparatus_ids = decode_apparatus_records(&self.apparatus_records).map(|(id, _)| id);
        [
            FilterTerm::Type(self.r#type),
            FilterTerm::Status(self.status),
            FilterTerm::Imported(self.is_imported),
            FilterTerm::ResponseSeconds(self.response_seconds),
        ]
        .into_iter()
        .chain(self.station_id.map(FilterTerm::Station))
        .chain(attendee_ids.map(FilterTerm::Member))
        .chain(apparatus_ids.map(FilterTerm::Apparatus))
    }
}

/// Counts the documents in `range`, up to `row_limit`.
pub async fn count_documents(
    connection: &mut MySqlConnection,
    department_id: Uuid,
    range: &Range<SortKey>,
    row_limit: usize,
) -> sqlx::Result<usize> {
    let (start_time, end_time) =
        (range.start.opened_at.naive_utc(), range.end.opened_at.naive_utc());
    let count = sqlx::query_scalar!(
        "SELECT COUNT(*) FROM (
           SELECT 1 FROM incident_summaries FORCE INDEX (PRIMARY)
           WHERE department_id = ?
             AND (opened_at > ? OR opened_at = ? AND number_sequence >= ?)
             AND (opened_at < ? OR opened_at = ? AND number_sequence < ?)
           LIMIT ?
         ) AS documents",
        department_id,
        start_time,
        start_time,
        range.start.sequence,
        end_time,
        end_time,
        range.end.sequence,
        row_limit as u64,
    )
    .fetch_one(connection)
    .await?;
    Ok(count as usize)
}

/// Streams the documents in `range`, oldest first.
pub fn stream_documents<'a>(
    connection: &'a mut MySqlConnection,
    department_id: Uuid,
    range: &Range<SortKey>,
    row_limit: usize,
) -> BoxStream<'a, sqlx::Result<Document>> {
    let (start_time, end_time) =
        (range.start.opened_at.naive_utc(), range.end.opened_at.naive_utc());
    sqlx::query_as!(
        Document,
        "SELECT incident_id, summary.opened_at, summary.number_sequence, unindexed_change_count,
                is_voided, summary.number_year, external_number, address, notes,
                summary.type AS `type: IncidentType`, summary.status AS `status: IncidentStatus`,
                summary.station_id, is_imported, response_seconds, attendee_ids, apparatus_records
         FROM incident_summaries AS summary FORCE INDEX (PRIMARY)
         STRAIGHT_JOIN incidents FORCE INDEX (PRIMARY)
           ON incidents.department_id = summary.department_id AND incidents.id = incident_id
         WHERE summary.department_id = ?
           AND (summary.opened_at > ? OR summary.opened_at = ? AND summary.number_sequence >= ?)
           AND (summary.opened_at < ? OR summary.opened_at = ? AND summary.number_sequence < ?)
         ORDER BY summary.opened_at, summary.number_sequence LIMIT ?",
        department_id,
        start_time,
        start_time,
        range.start.sequence,
        end_time,
        end_time,
        range.end.sequence,
        row_limit as u64,
    )
    .fetch(connection)
}

/// Streams the pending documents in `range` that are not voided, newest first.
pub fn stream_pending_documents<'a>(
    connection: &'a mut MySqlConnection,
    department_id: Uuid,
    range: &Range<SortKey>,
    row_limit: usize,
) -> BoxStream<'a, sqlx::Result<Document>> {
    let (start_time, end_time) =
        (range.start.opened_at.naive_utc(), range.end.opened_at.naive_utc());
    sqlx::query_as!(
        Document,
        "SELECT incident_id, summary.opened_at, summary.number_sequence, unindexed_change_count,
                is_voided, summary.number_year, external_number, address, notes,
                summary.type AS `type: IncidentType`, summary.status AS `status: IncidentStatus`,
                summary.station_id, is_imported, response_seconds, attendee_ids, apparatus_records
         FROM incident_summaries AS summary FORCE INDEX (incident_summaries_by_pending)
         STRAIGHT_JOIN incidents FORCE INDEX (PRIMARY)
           ON incidents.department_id = summary.department_id AND incidents.id = incident_id
         WHERE is_pending = TRUE AND summary.department_id = ? AND NOT is_voided
           AND (summary.opened_at > ? OR summary.opened_at = ? AND summary.number_sequence >= ?)
           AND (summary.opened_at < ? OR summary.opened_at = ? AND summary.number_sequence < ?)
         ORDER BY summary.opened_at DESC, summary.number_sequence DESC LIMIT ?",
        department_id,
        start_time,
        start_time,
        range.start.sequence,
        end_time,
        end_time,
        range.end.sequence,
        row_limit as u64,
    )
    .fetch(connection)
}

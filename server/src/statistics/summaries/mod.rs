//! Maintains `incident_summaries`, which the statistics and the incident list read.

mod calculation;
pub mod packs;
pub mod rows;
mod sources;

use chrono::{DateTime, Utc};
use sqlx::{MySqlConnection, QueryBuilder};
use uuid::Uuid;

pub use self::sources::SummarySource;
use self::sources::{build_source, list_sources};
use crate::incidents::lock::LockedIncident;
use crate::incidents::models::IncidentDetail;
use crate::incidents::numbering::IncidentNumber;

/// A statement has at most 65,535 parameters.
const MAX_SUMMARIES_PER_STATEMENT: usize = 500;

/// Recomputes the summaries of `incident_ids`. A transaction calls it after it writes an incident,
/// its timeline, its units or a filed report, while it holds the incident's row lock. A summary
/// ignores drafts, so creating, saving or discarding one needs no call.
pub async fn update_incident_summaries(
    connection: &mut MySqlConnection,
    department_id: Uuid,
    incident_ids: &[Uuid],
) -> sqlx::Result<()> {
    for ids in incident_ids.chunks(MAX_SUMMARIES_PER_STATEMENT) {
        let sources = list_sources(connection, department_id, ids).await?;
        upsert_summaries(connection, department_id, &sources).await?;
    }
    Ok(())
}

/// As `update_incident_summaries`, for a caller that has read `detail` after its last write.
pub async fn update_summary_from_detail(
    connection: &mut MySqlConnection,
    number: IncidentNumber,
    detail: &IncidentDetail,
) -> sqlx::Result<()> {
    let source = build_source(connection, number, detail).await?;
    upsert_summaries(connection, detail.incident.department_id, &[source]).await
}

/// Takes at most `MAX_SUMMARIES_PER_STATEMENT` `sources`.
pub async fn upsert_summaries(
    connection: &mut MySqlConnection,
    department_id: Uuid,
    sources: &[SummarySource],
) -> sqlx::Result<()> {
    if sources.is_empty() {
        return Ok(());
    }
    let mut query = QueryBuilder::new(
        "INSERT INTO incident_summaries (
           department_id, opened_at, number_sequence, number_year, incident_id, type, status,
           station_id, is_voided, dispatched_at, en_route_at, on_scene_at, cleared_at,
           property_loss, injuries, attendee_ids, apparatus_records) ",
    );
    query.push_values(sources, |mut values, source| {
        let times = source.calculate_times();
        values
            .push_bind(department_id)
            .push_bind(source.opened_at.naive_utc())
            .push_bind(source.number.sequence)
            .push_bind(source.number.year)
            .push_bind(source.id)
            .push_bind(source.r#type)
            .push_bind(source.status)
            .push_bind(source.station_id)
            .push_bind(source.is_voided);
        for time in [times.dispatched_at, times.en_route_at, times.on_scene_at, times.cleared_at] {
            values.push_bind(time.map(|time| time.naive_utc()));
        }
        values
            .push_bind(source.report.as_ref().and_then(|report| report.property_loss))
            .push_bind(source.report.as_ref().map(|report| report.injuries))
            .push_bind(source.encode_attendee_ids())
            .push_bind(source.encode_apparatus_records());
    });
    query.push(
        " ON DUPLICATE KEY UPDATE
           type = VALUES(type), status = VALUES(status),
           station_id = VALUES(station_id), is_voided = VALUES(is_voided),
           dispatched_at = VALUES(dispatched_at), en_route_at = VALUES(en_route_at),
           on_scene_at = VALUES(on_scene_at), cleared_at = VALUES(cleared_at),
           property_loss = VALUES(property_loss), injuries = VALUES(injuries),
           attendee_ids = VALUES(attendee_ids), apparatus_records = VALUES(apparatus_records),
           unindexed_change_count = unindexed_change_count + 1",
    );
    // Each row count is a statement of its own, and only these two recur.
    let is_reused = matches!(sources.len(), 1 | MAX_SUMMARIES_PER_STATEMENT);
    query.build().persistent(is_reused).execute(connection).await?;
    Ok(())
}

/// Copies an edited `opened_at` to the incident's summary. It must precede
/// `update_incident_summaries`, which finds the row to update by that time.
pub async fn update_summary_key(
    connection: &mut MySqlConnection,
    incident: &LockedIncident,
    opened_at: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE incident_summaries FORCE INDEX (incident_summaries_by_incident) SET opened_at = ?
         WHERE department_id = ? AND incident_id = ?",
        opened_at.naive_utc(),
        incident.department_id,
        incident.id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

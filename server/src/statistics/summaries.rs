//! Maintains `incident_summaries`, which the statistics and the incident list read.

use chrono::{DateTime, Utc};
use sqlx::MySqlConnection;
use uuid::Uuid;

use crate::database::encode_id_list;
use crate::incidents::lock::LockedIncident;

/// Recomputes the summaries of `incident_ids`. A transaction calls it after it writes an incident,
/// its timeline, its units or its report's status, while it holds the incident's row lock.
///
/// - Each time is the submitted or approved report's, where given. Otherwise it is the earliest
///   among the units and responders, or the latest for `cleared_at`. `dispatched_at` falls back
///   to `opened_at`.
/// - The attendees are that report's personnel. Without such a report, they are the members who
///   have an entry other than `cleared`.
/// - The units are those assigned, committed from dispatch until they cleared, and those that only
///   that report lists.
pub async fn update_incident_summaries(
    connection: &mut MySqlConnection,
    department_id: Uuid,
    incident_ids: &[Uuid],
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO incident_summaries (
           department_id, opened_at, number_sequence, number_year, incident_id, type, status,
           station_id, is_voided, dispatched_at, en_route_at, on_scene_at, cleared_at,
           property_loss, injuries, attendee_ids, apparatus_records)
         SELECT
           incident.department_id, incident.opened_at, incident.number_sequence,
           incident.number_year, incident.id, incident.type, incident.status, incident.station_id,
           incident.voided_at IS NOT NULL,
           COALESCE(report.dispatched_at, unit_dispatched, incident.opened_at),
           COALESCE(report.en_route_at, LEAST(unit_en_route, member_en_route),
                    unit_en_route, member_en_route),
           COALESCE(report.on_scene_at, LEAST(unit_on_scene, member_on_scene),
                    unit_on_scene, member_on_scene),
           COALESCE(report.cleared_at, GREATEST(unit_cleared, member_cleared),
                    unit_cleared, member_cleared),
           report.property_loss, report.injuries,
           CASE
             WHEN incident.is_imported THEN NULL
             WHEN report.id IS NOT NULL THEN
               (SELECT COALESCE(GROUP_CONCAT(member_id SEPARATOR ''), '')
                FROM report_personnel AS listed FORCE INDEX (PRIMARY)
                WHERE listed.department_id = incident.department_id AND report_id = report.id)
             ELSE
               (SELECT COALESCE(GROUP_CONCAT(DISTINCT member_id SEPARATOR ''), '')
                FROM responder_statuses AS entry FORCE INDEX (PRIMARY)
                WHERE entry.department_id = incident.department_id
                  AND entry.incident_id = incident.id AND state <> 'cleared')
           END,
           CONCAT_WS('',
             (SELECT GROUP_CONCAT(apparatus_id, UNHEX(LPAD(HEX(GREATEST(0, COALESCE(TIMESTAMPDIFF(
                       SECOND, COALESCE(unit.dispatched_at, incident_opened_at), unit.cleared_at
                     ), 0))), 8, '0')) SEPARATOR '')
              FROM incident_apparatus AS unit FORCE INDEX (PRIMARY)
              WHERE unit.department_id = incident.department_id AND unit.incident_id = incident.id),
             (SELECT GROUP_CONCAT(listed.apparatus_id, X'00000000' SEPARATOR '')
              FROM report_apparatus AS listed FORCE INDEX (PRIMARY)
              WHERE listed.department_id = incident.department_id AND report_id = report.id
                AND NOT EXISTS (
                  SELECT 1 FROM incident_apparatus AS unit FORCE INDEX (PRIMARY)
                  WHERE unit.department_id = listed.department_id
                    AND unit.incident_id = incident.id AND unit.apparatus_id = listed.apparatus_id)))
         FROM (
           SELECT UNHEX(ids.id) AS id,
                  MIN(unit.dispatched_at) AS unit_dispatched, MIN(unit.en_route_at) AS unit_en_route,
                  MIN(unit.on_scene_at) AS unit_on_scene, MAX(unit.cleared_at) AS unit_cleared,
                  MIN(IF(state = 'responding', occurred_at, NULL)) AS member_en_route,
                  MIN(IF(state = 'on_scene', occurred_at, NULL)) AS member_on_scene,
                  MAX(IF(state = 'cleared', occurred_at, NULL)) AS member_cleared
           FROM JSON_TABLE(?, '$[*]' COLUMNS (id CHAR(32) PATH '$')) AS ids
           LEFT JOIN incident_apparatus AS unit FORCE INDEX (PRIMARY)
             ON unit.department_id = ? AND unit.incident_id = UNHEX(ids.id)
           LEFT JOIN responder_statuses AS entry FORCE INDEX (PRIMARY)
             ON entry.department_id = ? AND entry.incident_id = UNHEX(ids.id)
           GROUP BY ids.id
         ) AS times
         STRAIGHT_JOIN incidents AS incident FORCE INDEX (PRIMARY)
           ON incident.department_id = ? AND incident.id = times.id
         LEFT JOIN reports AS report FORCE INDEX (reports_by_incident)
           ON report.department_id = incident.department_id AND report.incident_id = incident.id
          AND incident.report_status IN ('submitted', 'approved')
         ON DUPLICATE KEY UPDATE
           type = VALUES(type), status = VALUES(status),
           station_id = VALUES(station_id), is_voided = VALUES(is_voided),
           dispatched_at = VALUES(dispatched_at), en_route_at = VALUES(en_route_at),
           on_scene_at = VALUES(on_scene_at), cleared_at = VALUES(cleared_at),
           property_loss = VALUES(property_loss), injuries = VALUES(injuries),
           attendee_ids = VALUES(attendee_ids), apparatus_records = VALUES(apparatus_records),
           unindexed_change_count = unindexed_change_count + 1",
        encode_id_list(incident_ids),
        department_id,
        department_id,
        department_id,
    )
    .execute(connection)
    .await?;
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

use chrono::{DateTime, Utc};
use sqlx::MySqlConnection;
use uuid::Uuid;

use super::models::{LocationPing, ResponderLocation};
use crate::responders::models::ResponderState;

/// The timeline entry that sets a member's current state.
pub struct CurrentEntry {
    pub timeline_index: u32,
    pub state: ResponderState,
    pub occurred_at: DateTime<Utc>,
    pub incident_opened_at: DateTime<Utc>,
}

pub async fn find_current_entry(
    connection: &mut MySqlConnection,
    department_id: Uuid,
    incident_id: Uuid,
    member_id: Uuid,
) -> sqlx::Result<Option<CurrentEntry>> {
    sqlx::query_as!(
        CurrentEntry,
        "SELECT timeline_index, state AS `state: ResponderState`, occurred_at,
                incidents.opened_at AS incident_opened_at
         FROM incidents
         STRAIGHT_JOIN responder_statuses AS entry FORCE INDEX (PRIMARY)
           ON entry.department_id = incidents.department_id AND entry.incident_id = incidents.id
         WHERE incidents.department_id = ? AND incidents.id = ?
           AND entry.member_id = ? AND NOT is_historical
         ORDER BY timeline_index DESC LIMIT 1",
        department_id,
        incident_id,
        member_id,
    )
    .fetch_optional(connection)
    .await
}

/// Stores `ping` unless the member has a newer one on the incident.
pub async fn upsert_ping(
    connection: &mut MySqlConnection,
    department_id: Uuid,
    timeline_index: u32,
    ping: &LocationPing,
) -> sqlx::Result<()> {
    // Each assignment sees the ones before it, so `at` comes last.
    sqlx::query!(
        "INSERT INTO location_pings (department_id, incident_id, member_id, id, timeline_index,
                                     lat, lng, accuracy_m, heading, at)
         VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?)
         ON DUPLICATE KEY UPDATE
           timeline_index = GREATEST(timeline_index, VALUES(timeline_index)),
           id = IF(VALUES(at) < at, id, VALUES(id)),
           lat = IF(VALUES(at) < at, lat, VALUES(lat)),
           lng = IF(VALUES(at) < at, lng, VALUES(lng)),
           accuracy_m = IF(VALUES(at) < at, accuracy_m, VALUES(accuracy_m)),
           heading = IF(VALUES(at) < at, heading, VALUES(heading)),
           at = GREATEST(at, VALUES(at))",
        department_id,
        ping.incident_id,
        ping.member_id,
        ping.id,
        timeline_index,
        ping.lat,
        ping.lng,
        ping.accuracy_m,
        ping.heading,
        ping.at.naive_utc(),
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Returns the pings of active members whose state has not changed since, on `incident_id` or,
/// without one, on every incident in progress.
pub async fn list_responder_locations(
    connection: &mut MySqlConnection,
    department_id: Uuid,
    incident_id: Option<Uuid>,
) -> sqlx::Result<Vec<ResponderLocation>> {
    sqlx::query!(
        "SELECT ping.id, ping.incident_id, ping.member_id, ping.lat, ping.lng, accuracy_m, heading,
                at, members.name, members.rank_title
         FROM incidents FORCE INDEX (incidents_by_status)
         STRAIGHT_JOIN location_pings AS ping FORCE INDEX (PRIMARY)
           ON ping.department_id = incidents.department_id AND ping.incident_id = incidents.id
         STRAIGHT_JOIN members
           ON members.department_id = ping.department_id AND members.id = ping.member_id
         WHERE incidents.department_id = ? AND incidents.status = 'active'
           AND (? IS NULL OR incidents.id = ?) AND members.active
           AND NOT EXISTS (
             SELECT 1 FROM responder_statuses AS entry FORCE INDEX (PRIMARY)
             WHERE entry.department_id = ping.department_id AND entry.incident_id = ping.incident_id
               AND entry.timeline_index > ping.timeline_index
               AND entry.member_id = ping.member_id AND NOT entry.is_historical)
         ORDER BY members.name, ping.member_id, ping.incident_id",
        department_id,
        incident_id,
        incident_id,
    )
    .map(|row| ResponderLocation {
        ping: LocationPing {
            id: row.id,
            incident_id: row.incident_id,
            member_id: row.member_id,
            lat: row.lat,
            lng: row.lng,
            accuracy_m: row.accuracy_m,
            heading: row.heading,
            at: row.at,
        },
        member_name: row.name,
        member_rank: row.rank_title,
    })
    .fetch_all(connection)
    .await
}

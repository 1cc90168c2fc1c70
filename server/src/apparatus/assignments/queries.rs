use std::collections::HashMap;

use chrono::{DateTime, Utc};
use sqlx::MySqlConnection;
use uuid::Uuid;

use super::models::{ApparatusTimes, AssignedApparatus};
use crate::apparatus::models::CurrentIncident;
use crate::database::encode_id_list;
use crate::incidents::lock::LockedIncident;
use crate::incidents::numbering::IncidentNumber;

pub async fn find_assignment_times(
    connection: &mut MySqlConnection,
    incident: &LockedIncident,
    apparatus_id: Uuid,
) -> sqlx::Result<Option<ApparatusTimes>> {
    sqlx::query_as!(
        ApparatusTimes,
        "SELECT dispatched_at, en_route_at, on_scene_at, cleared_at FROM incident_apparatus
         WHERE department_id = ? AND incident_id = ? AND apparatus_id = ?",
        incident.department_id,
        incident.id,
        apparatus_id,
    )
    .fetch_optional(connection)
    .await
}

pub async fn upsert_assignment(
    connection: &mut MySqlConnection,
    incident: &LockedIncident,
    apparatus_id: Uuid,
    times: ApparatusTimes,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO incident_apparatus (department_id, incident_id, apparatus_id,
                                         incident_opened_at, assigned_at,
                                         dispatched_at, en_route_at, on_scene_at, cleared_at)
         VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)
         ON DUPLICATE KEY UPDATE
           dispatched_at = VALUES(dispatched_at), en_route_at = VALUES(en_route_at),
           on_scene_at = VALUES(on_scene_at), cleared_at = VALUES(cleared_at)",
        incident.department_id,
        incident.id,
        apparatus_id,
        incident.opened_at.naive_utc(),
        now,
        times.dispatched_at.map(|time| time.naive_utc()),
        times.en_route_at.map(|time| time.naive_utc()),
        times.on_scene_at.map(|time| time.naive_utc()),
        times.cleared_at.map(|time| time.naive_utc()),
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Returns whether the assignment existed.
pub async fn delete_assignment(
    connection: &mut MySqlConnection,
    incident: &LockedIncident,
    apparatus_id: Uuid,
) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "DELETE FROM incident_apparatus
         WHERE department_id = ? AND incident_id = ? AND apparatus_id = ?",
        incident.department_id,
        incident.id,
        apparatus_id,
    )
    .execute(connection)
    .await?;
    Ok(result.rows_affected() > 0)
}

/// Copies an edited `opened_at` to the incident's assignments and to its report's units.
pub async fn copy_opened_at(
    connection: &mut MySqlConnection,
    incident: &LockedIncident,
    opened_at: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE incident_apparatus SET incident_opened_at = ?
         WHERE department_id = ? AND incident_id = ?",
        opened_at.naive_utc(),
        incident.department_id,
        incident.id,
    )
    .execute(&mut *connection)
    .await?;
    sqlx::query!(
        "UPDATE reports FORCE INDEX (reports_by_incident)
         STRAIGHT_JOIN report_apparatus AS listed FORCE INDEX (PRIMARY)
           ON listed.department_id = reports.department_id AND report_id = reports.id
         SET incident_opened_at = ?
         WHERE reports.department_id = ? AND reports.incident_id = ?",
        opened_at.naive_utc(),
        incident.department_id,
        incident.id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

struct AssignmentRow {
    incident_id: Uuid,
    apparatus_id: Uuid,
    unit_number: String,
    kind: String,
    removed_at: Option<DateTime<Utc>>,
    assigned_at: DateTime<Utc>,
    dispatched_at: Option<DateTime<Utc>>,
    en_route_at: Option<DateTime<Utc>>,
    on_scene_at: Option<DateTime<Utc>>,
    cleared_at: Option<DateTime<Utc>>,
}

/// Sorts here, because MySQL would allocate a sort buffer for these few rows.
fn group_assignment_rows(mut rows: Vec<AssignmentRow>) -> HashMap<Uuid, Vec<AssignedApparatus>> {
    rows.sort_by_key(|row| (row.assigned_at, row.apparatus_id));
    let mut groups: HashMap<_, Vec<_>> = HashMap::new();
    for row in rows {
        groups.entry(row.incident_id).or_default().push(AssignedApparatus {
            id: row.apparatus_id,
            unit_number: row.unit_number,
            kind: row.kind,
            removed_at: row.removed_at,
            assigned_at: row.assigned_at,
            times: ApparatusTimes {
                dispatched_at: row.dispatched_at,
                en_route_at: row.en_route_at,
                on_scene_at: row.on_scene_at,
                cleared_at: row.cleared_at,
            },
        });
    }
    groups
}

/// Returns the units of one incident, in order of assignment.
pub async fn list_assigned_apparatus(
    connection: &mut MySqlConnection,
    department_id: Uuid,
    incident_id: Uuid,
) -> sqlx::Result<Vec<AssignedApparatus>> {
    let rows = sqlx::query_as!(
        AssignmentRow,
        "SELECT incident_id, apparatus_id, unit_number, kind, removed_at, assigned_at,
                dispatched_at, en_route_at, on_scene_at, cleared_at
         FROM incident_apparatus AS assignment FORCE INDEX (PRIMARY)
         STRAIGHT_JOIN apparatus FORCE INDEX (PRIMARY)
           ON apparatus.department_id = assignment.department_id AND apparatus.id = apparatus_id
         WHERE assignment.department_id = ? AND incident_id = ?",
        department_id,
        incident_id,
    )
    .fetch_all(connection)
    .await?;
    Ok(group_assignment_rows(rows).remove(&incident_id).unwrap_or_default())
}

/// As `list_assigned_apparatus`, for each of `incident_ids` that has a unit.
pub async fn group_assigned_apparatus(
    connection: &mut MySqlConnection,
    department_id: Uuid,
    incident_ids: &[Uuid],
) -> sqlx::Result<HashMap<Uuid, Vec<AssignedApparatus>>> {
    let rows = sqlx::query_as!(
        AssignmentRow,
        "SELECT incident_id, apparatus_id, unit_number, kind, removed_at, assigned_at,
                dispatched_at, en_route_at, on_scene_at, cleared_at
         FROM JSON_TABLE(?, '$[*]' COLUMNS (id CHAR(32) PATH '$')) AS ids
         STRAIGHT_JOIN incident_apparatus AS assignment FORCE INDEX (PRIMARY)
           ON assignment.department_id = ? AND assignment.incident_id = UNHEX(ids.id)
         STRAIGHT_JOIN apparatus FORCE INDEX (PRIMARY)
           ON apparatus.department_id = assignment.department_id AND apparatus.id = apparatus_id",
        encode_id_list(incident_ids),
        department_id,
    )
    .fetch_all(connection)
    .await?;
    Ok(group_assignment_rows(rows))
}

/// Returns, by apparatus id, the incidents in progress that each unit has not cleared.
pub async fn group_current_incidents(
    connection: &mut MySqlConnection,
    department_id: Uuid,
) -> sqlx::Result<HashMap<Uuid, Vec<CurrentIncident>>> {
    let rows = sqlx::query!(
        "SELECT apparatus_id, incidents.id, number_year, number_sequence, address
         FROM incidents FORCE INDEX (incidents_by_status)
         STRAIGHT_JOIN incident_apparatus AS assignment FORCE INDEX (PRIMARY)
           ON assignment.department_id = incidents.department_id AND incident_id = incidents.id
         WHERE incidents.department_id = ? AND status IN ('open', 'active')
           AND assignment.cleared_at IS NULL
         ORDER BY opened_at, number_sequence",
        department_id,
    )
    .fetch_all(connection)
    .await?;

    let mut groups: HashMap<_, Vec<_>> = HashMap::new();
    for row in rows {
        groups.entry(row.apparatus_id).or_default().push(CurrentIncident {
            id: row.id,
            number: IncidentNumber::new(row.number_year, row.number_sequence).to_string(),
            address: row.address,
        });
    }
    Ok(groups)
}

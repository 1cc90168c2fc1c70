use chrono::{DateTime, Utc};
use sqlx::MySqlConnection;
use uuid::Uuid;

use super::lock::LockedIncident;
use super::models::{
    CreateIncidentRequest, Incident, IncidentDetail, IncidentStatus, IncidentType,
};
use super::numbering::IncidentNumber;
use crate::database::encode_id_list;
use crate::http::{ApiError, ApiResult};
use crate::members::CurrentMember;
use crate::reports::models::ReportStatus;
use crate::reports::queries::find_report_summary;
use crate::responders::models::ResponderState;
use crate::responders::queries::list_timeline;

pub struct NewIncident<'a> {
    pub id: Uuid,
    pub number: IncidentNumber,
    pub opened_at: DateTime<Utc>,
    pub request: &'a CreateIncidentRequest,
}

pub async fn insert_incident(
    connection: &mut MySqlConnection,
    creator: &CurrentMember,
    incident: NewIncident<'_>,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    let request = incident.request;
    sqlx::query!(
        "INSERT INTO incidents (department_id, id, number_year, number_sequence, external_number,
                                type, address, lat, lng, notes, opened_at, created_at, created_by)
         VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)",
        creator.department_id,
        incident.id,
        incident.number.year,
        incident.number.sequence,
        request.external_number,
        request.r#type,
        request.address,
        request.lat,
        request.lng,
        request.notes.clone().unwrap_or_default(),
        incident.opened_at,
        now,
        creator.id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn update_incident(
    connection: &mut MySqlConnection,
    incident: &Incident,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE incidents
         SET external_number = ?, type = ?, address = ?, lat = ?, lng = ?, notes = ?, opened_at = ?
         WHERE department_id = ? AND id = ?",
        incident.external_number,
        incident.r#type,
        incident.address,
        incident.lat,
        incident.lng,
        incident.notes,
        incident.opened_at,
        incident.department_id,
        incident.id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Stores `closed_at` and `voided_at`, and the status and counts that follow from the timeline.
pub async fn update_incident_state(
    connection: &mut MySqlConnection,
    incident: &LockedIncident,
) -> sqlx::Result<()> {
    let timeline = list_timeline(connection, incident.department_id, incident.id).await?;
    let counts = timeline.count_responders();
    let status = match incident.closed_at {
        Some(_) => IncidentStatus::Closed,
        None if counts.total > 0 => IncidentStatus::Active,
        None => IncidentStatus::Open,
    };
    sqlx::query!(
        "UPDATE incidents
         SET status = ?, closed_at = ?, voided_at = ?,
             responding_count = ?, on_scene_count = ?, total_responded = ?
         WHERE department_id = ? AND id = ?",
        status,
        incident.closed_at,
        incident.voided_at,
        counts.responding,
        counts.on_scene,
        counts.total,
        incident.department_id,
        incident.id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Returns the incidents with `ids`, in that order, as `viewer` sees them.
pub async fn list_incidents_by_id(
    connection: &mut MySqlConnection,
    viewer: &CurrentMember,
    ids: &[Uuid],
) -> sqlx::Result<Vec<Incident>> {
    // `own_state` applies the rule of `Timeline::get_current_states` to one member.
    sqlx::query!(
        "SELECT incidents.id, number_year, number_sequence, external_number,
                type AS `type: IncidentType`, address, lat, lng, notes,
                status AS `status: IncidentStatus`, report_status AS `report_status: ReportStatus`,
                responding_count, on_scene_count, total_responded,
                opened_at, closed_at, voided_at, created_at, created_by,
                (SELECT IF(is_historical, 'cleared', state)
                 FROM responder_statuses AS own FORCE INDEX (PRIMARY)
                 WHERE own.department_id = incidents.department_id
                   AND own.incident_id = incidents.id AND own.member_id = ?
                 ORDER BY is_historical, timeline_index DESC
                 LIMIT 1) AS `own_state?: ResponderState`
         FROM JSON_TABLE(?, '$[*]' COLUMNS (list_index FOR ORDINALITY, id CHAR(32) PATH '$')) AS ids
         STRAIGHT_JOIN incidents ON incidents.department_id = ? AND incidents.id = UNHEX(ids.id)
         ORDER BY ids.list_index",
        viewer.id,
        encode_id_list(ids),
        viewer.department_id,
    )
    .map(|row| Incident {
        id: row.id,
        department_id: viewer.department_id,
        number: IncidentNumber::new(row.number_year, row.number_sequence).to_string(),
        external_number: row.external_number,
        r#type: row.r#type,
        address: row.address,
        lat: row.lat,
        lng: row.lng,
        notes: row.notes,
        status: row.status,
        report_status: row.report_status,
        responder_count: row.responding_count + row.on_scene_count,
        on_scene_count: row.on_scene_count,
        total_responded: row.total_responded,
        own_state: row.own_state,
        opened_at: row.opened_at,
        closed_at: row.closed_at,
        voided_at: row.voided_at,
        created_at: row.created_at,
        created_by: row.created_by,
    })
    .fetch_all(connection)
    .await
}

pub async fn get_incident(
    connection: &mut MySqlConnection,
    viewer: &CurrentMember,
    id: Uuid,
) -> ApiResult<Incident> {
    let mut incidents = list_incidents_by_id(connection, viewer, &[id]).await?;
    incidents.pop().ok_or_else(|| ApiError::not_found("incident", id))
}

pub async fn get_incident_detail(
    connection: &mut MySqlConnection,
    viewer: &CurrentMember,
    id: Uuid,
) -> ApiResult<IncidentDetail> {
    let incident = get_incident(connection, viewer, id).await?;
    let timeline = list_timeline(connection, viewer.department_id, id).await?.entries;
    let report = match incident.report_status {
        ReportStatus::None => None,
        _ => find_report_summary(connection, viewer, id).await?,
    };
    Ok(IncidentDetail { incident, timeline, report })
}

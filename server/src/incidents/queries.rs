use chrono::{DateTime, Utc};
use sqlx::MySqlConnection;
use uuid::Uuid;

use super::lock::LockedIncident;
use super::models::{
    CreateIncidentRequest, Incident, IncidentDetail, IncidentStatus, IncidentType,
};
use super::numbering::IncidentNumber;
use crate::apparatus::assignments::queries::group_assigned_apparatus;
use crate::database::encode_id_list;
use crate::http::{ApiError, ApiResult};
use crate::members::CurrentMember;
use crate::occupancies::matching::{derive_building_key, list_pre_plan_summaries};
use crate::reports::models::ReportStatus;
use crate::reports::queries::find_report_summary;
use crate::responders::models::ResponderState;
use crate::responders::queries::list_timeline;
use crate::responders::timeline::Timeline;
use crate::statistics::summaries::update_incident_summaries;

pub struct NewIncident<'a> {
    pub id: Uuid,
    pub number: IncidentNumber,
    pub opened_at: DateTime<Utc>,
    pub occupancy_id: Option<Uuid>,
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
                                type, address, building_key, lat, lng, notes, station_id,
                                occupancy_id, opened_at, created_at, created_by)
         VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)",
        creator.department_id,
        incident.id,
        incident.number.year,
        incident.number.sequence,
        request.external_number,
        request.r#type,
        request.address,
        derive_building_key(&request.address),
        request.lat,
        request.lng,
        request.notes.clone().unwrap_or_default(),
        request.station_id,
        incident.occupancy_id,
        incident.opened_at.naive_utc(),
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
         SET external_number = ?, type = ?, address = ?, building_key = ?, lat = ?, lng = ?,
             notes = ?, station_id = ?, occupancy_id = ?, opened_at = ?
         WHERE department_id = ? AND id = ?",
        incident.external_number,
        incident.r#type,
        incident.address,
        derive_building_key(&incident.address),
        incident.lat,
        incident.lng,
        incident.notes,
        incident.station_id,
        incident.occupancy_id,
        incident.opened_at.naive_utc(),
        incident.department_id,
        incident.id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Stores `closed_at` and `voided_at`, and the status, counts and summary that follow from the
/// timeline. Returns that timeline.
pub async fn update_incident_state(
    connection: &mut MySqlConnection,
    incident: &LockedIncident,
) -> sqlx::Result<Timeline> {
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
    .execute(&mut *connection)
    .await?;
    update_incident_summaries(connection, incident.department_id, &[incident.id]).await?;
    Ok(timeline)
}

/// Returns the incidents with `ids`, in that order, as `viewer` sees them.
pub async fn list_incidents_by_id(
    connection: &mut MySqlConnection,
    viewer: &CurrentMember,
    ids: &[Uuid],
) -> sqlx::Result<Vec<Incident>> {
    if ids.is_empty() {
        return Ok(Vec::new());
    }
    let mut apparatus = group_assigned_apparatus(connection, viewer.department_id, ids).await?;
    // `own_state` applies the rule of `Timeline::get_current_states` to one member.
    sqlx::query!(
        "SELECT incidents.id, number_year, number_sequence, external_number,
                type AS `type: IncidentType`, incidents.address, incidents.lat, incidents.lng,
                building_key, notes, station_id, stations.name AS `station_name?`, occupancy_id,
                status AS `status: IncidentStatus`, report_status AS `report_status: ReportStatus`,
                responding_count, on_scene_count, total_responded,
                opened_at, closed_at, voided_at, created_at, created_by, is_imported,
                (SELECT IF(is_historical, 'cleared', state)
                 FROM responder_statuses AS own FORCE INDEX (PRIMARY)
                 WHERE own.department_id = incidents.department_id
                   AND own.incident_id = incidents.id AND own.member_id = ?
                 ORDER BY is_historical, timeline_index DESC
                 LIMIT 1) AS `own_state?: ResponderState`
         FROM JSON_TABLE(?, '$[*]' COLUMNS (list_index FOR ORDINALITY, id CHAR(32) PATH '$')) AS ids
         STRAIGHT_JOIN incidents ON incidents.department_id = ? AND incidents.id = UNHEX(ids.id)
         LEFT JOIN stations
           ON stations.department_id = incidents.department_id AND stations.id = station_id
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
        building_key: row.building_key,
        lat: row.lat,
        lng: row.lng,
        notes: row.notes,
        station_id: row.station_id,
        station_name: row.station_name,
        occupancy_id: row.occupancy_id,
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
        is_imported: row.is_imported,
        apparatus: apparatus.remove(&row.id).unwrap_or_default(),
    })
    .fetch_all(connection)
    .await
}

pub async fn require_incident_exists(
    connection: &mut MySqlConnection,
    department_id: Uuid,
    id: Uuid,
) -> ApiResult<()> {
    sqlx::query!("SELECT id FROM incidents WHERE department_id = ? AND id = ?", department_id, id)
        .fetch_optional(connection)
        .await?
        .ok_or_else(|| ApiError::not_found("incident", id))?;
    Ok(())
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
    let timeline = list_timeline(connection, viewer.department_id, id).await?;
    get_detail_with_timeline(connection, viewer, id, timeline).await
}

/// As `get_incident_detail`, for a caller that has already read the current `timeline`.
pub async fn get_detail_with_timeline(
    connection: &mut MySqlConnection,
    viewer: &CurrentMember,
    id: Uuid,
    timeline: Timeline,
) -> ApiResult<IncidentDetail> {
    let incident = get_incident(connection, viewer, id).await?;
    let report = match incident.report_status {
        ReportStatus::None => None,
        _ => find_report_summary(connection, viewer, id).await?,
    };
    let occupancies = list_pre_plan_summaries(
        connection,
        viewer.department_id,
        incident.occupancy_id,
        &incident.address,
    )
    .await?;
    Ok(IncidentDetail { incident, timeline: timeline.entries, report, occupancies })
}

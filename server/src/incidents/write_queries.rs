use chrono::{DateTime, Utc};
use sqlx::MySqlConnection;
use uuid::Uuid;

use super::lock::LockedIncident;
use super::models::{CreateIncidentRequest, Incident, IncidentStatus};
use super::numbering::IncidentNumber;
use crate::members::CurrentMember;
use crate::occupancies::matching::derive_building_key;
use crate::responders::timeline::Timeline;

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

/// Stores `closed_at` and `voided_at`, and the status and counts that follow from `timeline`.
pub async fn update_incident_state(
    connection: &mut MySqlConnection,
    incident: &LockedIncident,
    timeline: &Timeline,
) -> sqlx::Result<()> {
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
        incident.closed_at.map(|time| time.naive_utc()),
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

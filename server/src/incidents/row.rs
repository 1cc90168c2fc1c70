use chrono::{DateTime, Utc};
use uuid::Uuid;

use super::models::{Incident, IncidentStatus, IncidentType};
use super::numbering::IncidentNumber;
use crate::apparatus::assignments::models::AssignedApparatus;
use crate::reports::models::ReportStatus;
use crate::responders::models::ResponderState;

/// The columns from which a list and a detail build an `Incident`.
pub(super) struct IncidentRow {
    pub id: Uuid,
    pub number_year: i16,
    pub number_sequence: u32,
    pub external_number: Option<String>,
    pub r#type: IncidentType,
    pub address: String,
    pub lat: Option<f64>,
    pub lng: Option<f64>,
    pub building_key: String,
    pub notes: String,
    pub station_id: Option<Uuid>,
    pub station_name: Option<String>,
    pub occupancy_id: Option<Uuid>,
    pub status: IncidentStatus,
    pub report_status: ReportStatus,
    pub responding_count: u32,
    pub on_scene_count: u32,
    pub total_responded: u32,
    pub opened_at: DateTime<Utc>,
    pub closed_at: Option<DateTime<Utc>>,
    pub voided_at: Option<DateTime<Utc>>,
    pub created_at: DateTime<Utc>,
    pub created_by: Uuid,
    pub is_imported: bool,
    pub own_state: Option<ResponderState>,
}

impl IncidentRow {
    pub fn into_incident(self, department_id: Uuid, apparatus: Vec<AssignedApparatus>) -> Incident {
        Incident {
            department_id,
            apparatus,
            number: IncidentNumber::new(self.number_year, self.number_sequence).to_string(),
            responder_count: self.responding_count + self.on_scene_count,
            id: self.id,
            external_number: self.external_number,
            r#type: self.r#type,
            address: self.address,
            lat: self.lat,
            lng: self.lng,
            building_key: self.building_key,
            notes: self.notes,
            station_id: self.station_id,
            station_name: self.station_name,
            occupancy_id: self.occupancy_id,
            status: self.status,
            report_status: self.report_status,
            on_scene_count: self.on_scene_count,
            total_responded: self.total_responded,
            opened_at: self.opened_at,
            closed_at: self.closed_at,
            voided_at: self.voided_at,
            created_at: self.created_at,
            created_by: self.created_by,
            is_imported: self.is_imported,
            own_state: self.own_state,
        }
    }
}

use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use serde_with::rust::double_option;
use sqlx::{Decode, Encode};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::apparatus::assignments::models::AssignedApparatus;
use crate::database::impl_text_column;
use crate::occupancies::matching::PrePlanSummary;
use crate::reports::models::{ReportStatus, ReportSummary};
use crate::responders::models::{ResponderState, ResponderStatus};
use crate::values::{Latitude, LongText, Longitude, RequiredShortText, Timestamp};

#[derive(
    Clone, Copy, Debug, PartialEq, Eq, Hash, Serialize, Deserialize, ToSchema, Encode, Decode,
)]
#[serde(rename_all = "snake_case")]
#[sqlx(rename_all = "snake_case")]
pub enum IncidentType {
    Fire,
    Ems,
    Rescue,
    Hazmat,
    Service,
    Other,
}
impl_text_column!(IncidentType);

impl IncidentType {
    pub const ALL: [Self; 6] =
        [Self::Fire, Self::Ems, Self::Rescue, Self::Hazmat, Self::Service, Self::Other];

    pub fn label(self) -> &'static str {
        match self {
            Self::Fire => "Fire",
            Self::Ems => "EMS",
            Self::Rescue => "Rescue",
            Self::Hazmat => "Hazmat",
            Self::Service => "Service",
            Self::Other => "Other",
        }
    }
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, Encode, Decode)]
#[serde(rename_all = "snake_case")]
#[sqlx(rename_all = "snake_case")]
pub enum IncidentStatus {
    Open,
    Active,
    Closed,
}
impl_text_column!(IncidentStatus);

#[derive(Clone, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Incident {
    pub id: Uuid,
    pub department_id: Uuid,
    /// `YYYY-NNNN`, sequential per department and year.
    pub number: String,
    /// The number that a dispatch centre or an earlier system gave the incident.
    #[schema(required)]
    pub external_number: Option<String>,
    pub r#type: IncidentType,
    pub address: String,
    /// Equal for all addresses in one building.
    pub building_key: String,
    #[schema(required)]
    pub lat: Option<f64>,
    #[schema(required)]
    pub lng: Option<f64>,
    pub notes: String,
    #[schema(required)]
    pub station_id: Option<Uuid>,
    #[schema(required)]
    pub station_name: Option<String>,
    #[schema(required)]
    pub occupancy_id: Option<Uuid>,
    pub status: IncidentStatus,
    pub report_status: ReportStatus,
    /// Members whose current state is `responding` or `on_scene`.
    pub responder_count: u32,
    pub on_scene_count: u32,
    /// Members with any entry in the timeline.
    pub total_responded: u32,
    /// The requesting member's current state on the incident.
    #[schema(required)]
    pub own_state: Option<ResponderState>,
    pub opened_at: DateTime<Utc>,
    #[schema(required)]
    pub closed_at: Option<DateTime<Utc>>,
    #[schema(required)]
    pub voided_at: Option<DateTime<Utc>>,
    pub created_at: DateTime<Utc>,
    pub created_by: Uuid,
    /// An import created the incident, so it does not count toward attendance.
    pub is_imported: bool,
    /// The assigned units, in order of assignment.
    pub apparatus: Vec<AssignedApparatus>,
}

#[derive(Serialize, ToSchema)]
pub struct IncidentDetail {
    #[serde(flatten)]
    pub incident: Incident,
    /// In the order that the server received the entries, oldest first.
    pub timeline: Vec<ResponderStatus>,
    #[schema(required)]
    pub report: Option<ReportSummary>,
    /// The linked occupancy, then the others in its building. Without a link, every occupancy in
    /// the building at `address`.
    pub occupancies: Vec<PrePlanSummary>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CreateIncidentRequest {
    /// A client-generated id, which makes the request safe to repeat.
    pub id: Option<Uuid>,
    pub r#type: IncidentType,
    pub address: RequiredShortText,
    pub lat: Option<Latitude>,
    pub lng: Option<Longitude>,
    pub notes: Option<LongText>,
    pub external_number: Option<RequiredShortText>,
    pub station_id: Option<Uuid>,
    /// Defaults to the only occupancy with `address`, if there is one.
    pub occupancy_id: Option<Uuid>,
    /// Defaults to the current time.
    pub opened_at: Option<Timestamp>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct UpdateIncidentRequest {
    pub r#type: Option<IncidentType>,
    pub address: Option<RequiredShortText>,
    #[serde(default, with = "double_option")]
    pub lat: Option<Option<Latitude>>,
    #[serde(default, with = "double_option")]
    pub lng: Option<Option<Longitude>>,
    #[serde(default, with = "double_option")]
    pub notes: Option<Option<LongText>>,
    #[serde(default, with = "double_option")]
    pub external_number: Option<Option<RequiredShortText>>,
    #[serde(default, with = "double_option")]
    pub station_id: Option<Option<Uuid>>,
    /// When this is omitted and `address` changes, the link follows the new address.
    #[serde(default, with = "double_option")]
    pub occupancy_id: Option<Option<Uuid>>,
    pub opened_at: Option<Timestamp>,
}

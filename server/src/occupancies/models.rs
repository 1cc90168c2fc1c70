use chrono::{DateTime, NaiveDate, Utc};
use serde::{Deserialize, Serialize};
use serde_with::rust::double_option;
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use crate::inspections::follow_ups::FollowUpStatus;
use crate::inspections::models::InspectionResult;
use crate::pre_plans::models::PrePlan;
use crate::values::{Latitude, Longitude, RequiredShortText, ShortText};

/// The fields of an occupancy that a member edits.
#[derive(Clone, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct OccupancyContent {
    pub name: String,
    pub address: String,
    #[schema(required)]
    pub lat: Option<f64>,
    #[schema(required)]
    pub lng: Option<f64>,
    #[schema(required)]
    pub station_id: Option<Uuid>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Occupancy {
    pub id: Uuid,
    pub department_id: Uuid,
    #[serde(flatten)]
    pub content: OccupancyContent,
    #[schema(required)]
    pub station_name: Option<String>,
    pub has_pre_plan: bool,
    #[schema(required)]
    pub last_inspection_date: Option<NaiveDate>,
    #[schema(required)]
    pub last_inspection_result: Option<InspectionResult>,
    /// The earliest date among the follow-ups that are still open.
    #[schema(required)]
    pub follow_up_date: Option<NaiveDate>,
    /// The status of that follow-up, which is never `closed`.
    #[schema(required)]
    pub follow_up_status: Option<FollowUpStatus>,
    #[schema(required)]
    pub removed_at: Option<DateTime<Utc>>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct OccupancyDetail {
    #[serde(flatten)]
    pub occupancy: Occupancy,
    #[schema(required)]
    pub pre_plan: Option<PrePlan>,
}

/// How many occupancies each filter of the list returns.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct OccupancyCounts {
    pub total_count: i64,
    pub follow_up_due_count: i64,
    pub no_pre_plan_count: i64,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CreateOccupancyRequest {
    /// A client-generated id, which makes the request safe to repeat.
    pub id: Option<Uuid>,
    pub name: RequiredShortText,
    pub address: RequiredShortText,
    pub lat: Option<Latitude>,
    pub lng: Option<Longitude>,
    pub station_id: Option<Uuid>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct UpdateOccupancyRequest {
    pub name: Option<RequiredShortText>,
    pub address: Option<RequiredShortText>,
    #[serde(default, with = "double_option")]
    pub lat: Option<Option<Latitude>>,
    #[serde(default, with = "double_option")]
    pub lng: Option<Option<Longitude>>,
    #[serde(default, with = "double_option")]
    pub station_id: Option<Option<Uuid>>,
}

#[derive(Default, Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
pub struct OccupancyFilter {
    /// Words in any order, each of which must start a word of the name or the address. Case,
    /// accents, punctuation and abbreviations are ignored, so partly typed addresses match.
    #[param(value_type = Option<String>, max_length = 200)]
    pub search: Option<ShortText>,
    /// A whole address, unit included, in any spelling. A result means that a new occupancy at
    /// this address would be a second one.
    #[param(value_type = Option<String>, max_length = 200)]
    pub address: Option<RequiredShortText>,
    /// Only occupancies with a follow-up that is due today or overdue.
    #[serde(default)]
    pub follow_up_due: bool,
    /// Only occupancies without a pre-plan.
    #[serde(default)]
    pub no_pre_plan: bool,
    /// Removed occupancies instead of current ones.
    #[serde(default)]
    pub removed: bool,
}

#[derive(Default, Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
pub struct StationFilter {
    /// Only the occupancies of this station.
    pub station_id: Option<Uuid>,
}

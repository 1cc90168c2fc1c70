use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use serde_with::rust::double_option;
use sqlx::{Decode, Encode};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use crate::database::impl_text_column;
use crate::values::{RequiredShortText, ShortText};

#[derive(
    Clone, Copy, Debug, Default, PartialEq, Eq, Serialize, Deserialize, ToSchema, Encode, Decode,
)]
#[serde(rename_all = "snake_case")]
#[sqlx(rename_all = "snake_case")]
pub enum ApparatusStatus {
    #[default]
    InService,
    OutOfService,
    Retired,
}
impl_text_column!(ApparatusStatus);

/// The primary key of a unit, which is also the key prefix of every row under it.
#[derive(Clone, Copy)]
pub struct ApparatusKey {
    pub department_id: Uuid,
    pub id: Uuid,
}

#[derive(Clone, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Apparatus {
    pub id: Uuid,
    pub department_id: Uuid,
    pub unit_number: String,
    pub kind: String,
    pub status: ApparatusStatus,
    #[schema(required)]
    pub vin: Option<String>,
    #[schema(required)]
    pub station_id: Option<Uuid>,
    #[schema(required)]
    pub station_name: Option<String>,
    #[schema(required)]
    pub last_checked_at: Option<DateTime<Utc>>,
    /// The unit is neither retired nor removed, and has no check today or on the six days before.
    pub is_check_due: bool,
    pub open_defect_count: i64,
    /// The incidents in progress that the unit is assigned to and has not cleared, oldest first.
    pub current_incidents: Vec<CurrentIncident>,
    #[schema(required)]
    pub removed_at: Option<DateTime<Utc>>,
}

#[derive(Clone, PartialEq, Serialize, ToSchema)]
pub struct CurrentIncident {
    pub id: Uuid,
    pub number: String,
    pub address: String,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CreateApparatusRequest {
    /// A client-generated id, which makes the request safe to repeat.
    pub id: Option<Uuid>,
    pub unit_number: RequiredShortText,
    /// Free text, such as "Engine" or "Tanker".
    pub kind: RequiredShortText,
    /// Defaults to `in_service`.
    pub status: Option<ApparatusStatus>,
    pub vin: Option<RequiredShortText>,
    pub station_id: Option<Uuid>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct UpdateApparatusRequest {
    pub unit_number: Option<RequiredShortText>,
    pub kind: Option<RequiredShortText>,
    pub status: Option<ApparatusStatus>,
    #[serde(default, with = "double_option")]
    pub vin: Option<Option<RequiredShortText>>,
    #[serde(default, with = "double_option")]
    pub station_id: Option<Option<Uuid>>,
}

#[derive(Default, Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
pub struct ApparatusFilter {
    /// Words in any order. Each must be part of the unit number, kind, VIN or station name.
    #[param(value_type = Option<String>)]
    pub search: Option<ShortText>,
    pub status: Option<ApparatusStatus>,
    pub station_id: Option<Uuid>,
    /// Keeps the units whose `isCheckDue` has this value.
    pub is_check_due: Option<bool>,
}

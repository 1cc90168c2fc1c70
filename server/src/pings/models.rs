use chrono::{DateTime, Utc};
use derive_more::Into;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::values::{EventAge, Latitude, Longitude};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct LocationPing {
    pub id: Uuid,
    pub incident_id: Uuid,
    pub member_id: Uuid,
    pub lat: f64,
    pub lng: f64,
    pub accuracy_m: f64,
    #[schema(required)]
    pub heading: Option<f64>,
    /// When the position was measured, on the server's clock. It is derived from `ageMs`.
    pub at: DateTime<Utc>,
}

/// A responding member's latest ping.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ResponderLocation {
    #[serde(flatten)]
    pub ping: LocationPing,
    pub member_name: String,
    pub member_rank: String,
}

#[derive(Serialize, ToSchema)]
pub struct ResponderLocations {
    pub items: Vec<ResponderLocation>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CreatePingRequest {
    pub lat: Latitude,
    pub lng: Longitude,
    pub accuracy_m: AccuracyRadius,
    /// Omitted when unknown.
    pub heading: Option<Heading>,
    pub age_ms: Option<EventAge>,
}

/// A position's radius of uncertainty in metres, 0 or more.
#[derive(Clone, Copy, Into, Deserialize, ToSchema)]
#[serde(try_from = "f64")]
pub struct AccuracyRadius(f64);

/// Degrees clockwise from north, from 0 to 360.
#[derive(Clone, Copy, Into, Deserialize, ToSchema)]
#[serde(try_from = "f64")]
pub struct Heading(f64);

impl TryFrom<f64> for AccuracyRadius {
    type Error = String;

    fn try_from(metres: f64) -> Result<Self, String> {
        if metres < 0.0 {
            return Err(format!("must be at least 0, received {metres}"));
        }
        Ok(Self(metres))
    }
}

impl TryFrom<f64> for Heading {
    type Error = String;

    fn try_from(degrees: f64) -> Result<Self, String> {
        if !(0.0..=360.0).contains(&degrees) {
            return Err(format!("must be between 0 and 360, received {degrees}"));
        }
        Ok(Self(degrees))
    }
}

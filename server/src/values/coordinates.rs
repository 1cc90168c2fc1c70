use derive_more::Into;
use serde::Deserialize;
use utoipa::ToSchema;

use crate::http::{FieldError, FieldErrorCode};

/// Degrees north, from -90 to 90.
#[derive(Clone, Copy, Debug, Into, Deserialize, ToSchema, sqlx::Type)]
#[serde(try_from = "f64")]
#[sqlx(transparent)]
pub struct Latitude(f64);

/// Degrees east, from -180 to 180.
#[derive(Clone, Copy, Debug, Into, Deserialize, ToSchema, sqlx::Type)]
#[serde(try_from = "f64")]
#[sqlx(transparent)]
pub struct Longitude(f64);

impl TryFrom<f64> for Latitude {
    type Error = String;

    fn try_from(degrees: f64) -> Result<Self, String> {
        parse_degrees(degrees, 90.0).map(Self)
    }
}

impl TryFrom<f64> for Longitude {
    type Error = String;

    fn try_from(degrees: f64) -> Result<Self, String> {
        parse_degrees(degrees, 180.0).map(Self)
    }
}

fn parse_degrees(degrees: f64, limit: f64) -> Result<f64, String> {
    if !(-limit..=limit).contains(&degrees) {
        return Err(format!("must be between -{limit} and {limit}, received {degrees}"));
    }
    Ok(degrees)
}

/// Requires `lat` and `lng` to be both present or both absent.
pub fn validate_coordinate_pair<A, B>(lat: Option<A>, lng: Option<B>) -> Result<(), FieldError> {
    match (lat, lng) {
        (Some(_), None) => {
            Err(FieldError::new("lng", FieldErrorCode::Required, "is required with lat"))
        }
        (None, Some(_)) => {
            Err(FieldError::new("lat", FieldErrorCode::Required, "is required with lng"))
        }
        _ => Ok(()),
    }
}

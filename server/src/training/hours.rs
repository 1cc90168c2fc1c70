//! Durations in hours that are validated as they are parsed.

use std::ops::RangeInclusive;

use derive_more::Into;
use rust_decimal::Decimal;
use serde::Deserialize;
use utoipa::ToSchema;

use crate::values::{MAX_DECIMAL_PLACES, validate_decimal_places};

const HOURS_PER_DAY: u32 = 24;
const HOURS_PER_YEAR: u32 = 365 * HOURS_PER_DAY;

/// A session's duration, from 0.01 to 24 hours, with at most two decimal places.
#[derive(Clone, Copy, Debug, Into, Deserialize, ToSchema)]
#[serde(try_from = "Decimal")]
pub struct SessionHours(Decimal);

/// A yearly target, from 0 to 8,760 hours, with at most two decimal places. 0 means no target.
#[derive(Clone, Copy, Debug, Deserialize, ToSchema, sqlx::Type)]
#[serde(try_from = "Decimal")]
#[sqlx(transparent)]
pub struct TargetHours(Decimal);

impl TryFrom<Decimal> for SessionHours {
    type Error = String;

    fn try_from(hours: Decimal) -> Result<Self, String> {
        parse_hours(hours, Decimal::new(1, MAX_DECIMAL_PLACES)..=HOURS_PER_DAY.into()).map(Self)
    }
}

impl TryFrom<Decimal> for TargetHours {
    type Error = String;

    fn try_from(hours: Decimal) -> Result<Self, String> {
        parse_hours(hours, Decimal::ZERO..=HOURS_PER_YEAR.into()).map(Self)
    }
}

fn parse_hours(hours: Decimal, range: RangeInclusive<Decimal>) -> Result<Decimal, String> {
    if !range.contains(&hours) {
        let (min, max) = range.into_inner();
        return Err(format!("must be between {min} and {max}, received {hours}"));
    }
    validate_decimal_places(hours)?;
    Ok(hours)
}

#[cfg(test)]
mod tests {
    use super::*;

    fn parse_session_hours(text: &str) -> Result<SessionHours, String> {
        text.parse::<Decimal>().unwrap().try_into()
    }

    #[test]
    fn session_hours_include_both_limits() {
        assert!(parse_session_hours("0.01").is_ok());
        assert!(parse_session_hours("24.000").is_ok());
    }

    #[test]
    fn error_names_the_limits_and_the_value() {
        let error = parse_session_hours("24.01").unwrap_err();

        assert_eq!(error, "must be between 0.01 and 24, received 24.01");
    }
}

//! When a certification warns and expires. `today` is always the department's date.

use std::ops::RangeInclusive;

use chrono::{Days, NaiveDate};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::http::{FieldError, FieldErrorCode};

pub const WARNING_PERIOD: Days = Days::new(60);

/// MySQL's `DATE` range. Its end is the `expiry_sort_date` of a certification without expiry.
pub const ALL_SORT_DATES: RangeInclusive<NaiveDate> =
    NaiveDate::from_ymd_opt(1000, 1, 1).unwrap()..=NaiveDate::from_ymd_opt(9999, 12, 31).unwrap();

/// By the department's date: `expired` from the day after `expiresOn`, `expiring` on that date and
/// the 60 days before it, and otherwise `valid`. A renewed certification is always `superseded`.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ExpiryState {
    Valid,
    Expiring,
    Expired,
    Superseded,
}

#[derive(Clone, Copy, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ExpiryFilter {
    Expiring,
    Expired,
}

impl ExpiryFilter {
    pub fn to_date_range(self, today: NaiveDate) -> RangeInclusive<NaiveDate> {
        match self {
            Self::Expiring => today..=today + WARNING_PERIOD,
            Self::Expired => *ALL_SORT_DATES.start()..=today - Days::new(1),
        }
    }
}

/// Returns the state of a certification that has not been renewed.
pub fn get_expiry_state(expires_on: Option<NaiveDate>, today: NaiveDate) -> ExpiryState {
    let matches_filter = |filter: ExpiryFilter| {
        expires_on.is_some_and(|date| filter.to_date_range(today).contains(&date))
    };
    if matches_filter(ExpiryFilter::Expired) {
        ExpiryState::Expired
    } else if matches_filter(ExpiryFilter::Expiring) {
        ExpiryState::Expiring
    } else {
        ExpiryState::Valid
    }
}

pub fn validate_expiry_date(
    issued_on: NaiveDate,
    expires_on: Option<NaiveDate>,
) -> Result<(), FieldError> {
    if let Some(expires_on) = expires_on
        && expires_on < issued_on
    {
        let message = format!("({expires_on}) must not precede issuedOn ({issued_on})");
        return Err(FieldError::new("expiresOn", FieldErrorCode::OutOfOrder, message));
    }
    Ok(())
}

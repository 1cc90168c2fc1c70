use std::ops::RangeInclusive;

use chrono::{DateTime, Datelike, NaiveDate, NaiveDateTime, SubsecRound, Timelike, Utc};
use derive_more::{Deref, Into};
use serde::Deserialize;
use sqlx::encode::IsNull;
use sqlx::error::BoxDynError;
use sqlx::mysql::MySqlTypeInfo;
use sqlx::{Encode, MySql, Type};
use utoipa::{IntoParams, ToSchema};

use crate::http::{FieldError, FieldErrorCode};

/// Well inside what MySQL, chrono and jiff can each represent, in any time zone.
const SUPPORTED_YEARS: RangeInclusive<i32> = 1900..=2999;
const MIN_DATE: NaiveDate = NaiveDate::from_ymd_opt(*SUPPORTED_YEARS.start(), 1, 1).unwrap();
const MAX_DATE: NaiveDate = NaiveDate::from_ymd_opt(*SUPPORTED_YEARS.end(), 12, 31).unwrap();

/// An RFC 3339 instant in the years 1900 to 2999. It is truncated to microseconds.
#[derive(Clone, Copy, Debug, Deref, Into, Deserialize, ToSchema)]
#[serde(try_from = "DateTime<Utc>")]
pub struct Timestamp(DateTime<Utc>);

/// A `YYYY-MM-DD` date in the years 1900 to 2999.
#[derive(Clone, Copy, Debug, Deref, Into, Deserialize, ToSchema, Type)]
#[serde(try_from = "NaiveDate")]
#[sqlx(transparent)]
pub struct CalendarDate(NaiveDate);

#[derive(Default, Deserialize, IntoParams)]
pub struct DateRangeQuery {
    /// The first date, in the department's time zone.
    #[param(value_type = Option<NaiveDate>)]
    from: Option<CalendarDate>,
    /// The last date, inclusive.
    #[param(value_type = Option<NaiveDate>)]
    to: Option<CalendarDate>,
}

impl TryFrom<DateTime<Utc>> for Timestamp {
    type Error = String;

    fn try_from(instant: DateTime<Utc>) -> Result<Self, String> {
        validate_year(instant.year())?;
        // Chrono reads second 60 as second 59 with a fraction of 1 or more, which MySQL rejects.
        let end_of_second = instant.with_nanosecond(999_999_999).unwrap_or(instant);
        Ok(Self(instant.min(end_of_second).trunc_subsecs(6)))
    }
}

/// Binds as `DATETIME`. MariaDB reads the `TIMESTAMP` of a `DateTime<Utc>` as NULL outside the years
/// 1970 to 2038.
impl Type<MySql> for Timestamp {
    fn type_info() -> MySqlTypeInfo {
        <NaiveDateTime as Type<MySql>>::type_info()
    }
}

impl Encode<'_, MySql> for Timestamp {
    fn encode_by_ref(&self, buffer: &mut Vec<u8>) -> Result<IsNull, BoxDynError> {
        <NaiveDateTime as Encode<MySql>>::encode(self.naive_utc(), buffer)
    }
}

impl TryFrom<NaiveDate> for CalendarDate {
    type Error = String;

    fn try_from(date: NaiveDate) -> Result<Self, String> {
        validate_year(date.year())?;
        Ok(Self(date))
    }
}

impl CalendarDate {
    pub fn validate_not_future(self, field: &str, today: NaiveDate) -> Result<(), FieldError> {
        if self.0 > today {
            let message = format!("({}) must not follow the current date ({today})", self.0);
            return Err(FieldError::new(field, FieldErrorCode::InFuture, message));
        }
        Ok(())
    }
}

impl DateRangeQuery {
    /// Returns `from` and `to`. An omitted one becomes the earliest or latest supported date.
    pub fn resolve_bounds(&self) -> Result<(NaiveDate, NaiveDate), FieldError> {
        let from = self.from.map_or(MIN_DATE, NaiveDate::from);
        let to = self.to.map_or(MAX_DATE, NaiveDate::from);
        if to < from {
            let message = format!("({to}) must not precede from ({from})");
            return Err(FieldError::new("to", FieldErrorCode::OutOfOrder, message));
        }
        Ok((from, to))
    }

    /// As `resolve_bounds`, for a range that must have at most `max_day_count` dates.
    pub fn resolve_limited_bounds(
        &self,
        max_day_count: i64,
    ) -> Result<(NaiveDate, NaiveDate), FieldError> {
        let (from, to) = self.resolve_bounds()?;
        if (to - from).num_days() >= max_day_count {
            let message =
                format!("({to}) must be less than {max_day_count} days after from ({from})");
            return Err(FieldError::new("to", FieldErrorCode::InvalidValue, message));
        }
        Ok((from, to))
    }
}

fn validate_year(year: i32) -> Result<(), String> {
    if !SUPPORTED_YEARS.contains(&year) {
        return Err(format!("year must be in {SUPPORTED_YEARS:?}, received {year}"));
    }
    Ok(())
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn leap_second_becomes_the_last_microsecond_of_its_minute() {
        let instant: DateTime<Utc> = "2016-12-31T23:59:60Z".parse().unwrap();

        let timestamp = Timestamp::try_from(instant).unwrap();

        assert_eq!(timestamp.to_rfc3339(), "2016-12-31T23:59:59.999999+00:00");
    }
}

//! Conversions between UTC instants and a department's calendar. This is the only module that uses
//! jiff, whose bundled zone rules are newer than chrono-tz's; SQLx needs chrono everywhere else.

use std::ops::Range;

use chrono::{DateTime, Datelike, Days, FixedOffset, NaiveDate, NaiveDateTime, TimeDelta, Utc};
use jiff::Timestamp;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

/// The years 2015 to 2044, in seconds since the epoch. No supported phone has older zone rules.
const OFFSET_PERIOD_SECONDS: Range<i64> = 1_420_070_400..2_366_841_600;

/// A half-open range of instants in which a time zone has one offset from UTC.
#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct UtcOffsetPeriod {
    pub starts_at: DateTime<Utc>,
    pub ends_at: DateTime<Utc>,
    pub offset_seconds: i32,
}

/// An IANA time zone name, such as `America/Chicago`.
#[derive(Clone, Debug, Deserialize, ToSchema)]
#[serde(try_from = "String")]
#[schema(value_type = String)]
pub struct TimeZone(jiff::tz::TimeZone);

impl TryFrom<String> for TimeZone {
    type Error = String;

    fn try_from(name: String) -> Result<Self, String> {
        match jiff::tz::TimeZone::get(name.trim()) {
            Ok(zone) if zone.iana_name().is_some() => Ok(Self(zone)),
            _ => Err(format!("must be an IANA time zone name, received {name:?}")),
        }
    }
}

impl TimeZone {
    pub fn name(&self) -> &str {
        self.0.iana_name().expect("try_from accepts only zones with an IANA name")
    }

    pub fn to_local_time(&self, instant: DateTime<Utc>) -> DateTime<FixedOffset> {
        let offset = FixedOffset::east_opt(self.0.to_offset(convert_instant(instant)).seconds())
            .expect("a zone offset is shorter than 24 hours");
        instant.with_timezone(&offset)
    }

    /// Returns the abbreviation in effect at `instant`, such as `CST`.
    pub fn get_abbreviation(&self, instant: DateTime<Utc>) -> String {
        self.0.to_offset_info(convert_instant(instant)).abbreviation().to_owned()
    }

    pub fn to_local_date(&self, instant: DateTime<Utc>) -> NaiveDate {
        self.to_local_time(instant).date_naive()
    }

    /// Returns the first instant of `date`, which is 01:00 where a clock change skips midnight.
    pub fn get_start_of_day(&self, date: NaiveDate) -> DateTime<Utc> {
        let start = jiff::civil::date(date.year() as i16, date.month() as i8, date.day() as i8)
            .to_zoned_datetime(self.0.clone())
            .expect("date is within SUPPORTED_YEARS");
        convert_seconds(start.timestamp().as_second())
    }

    /// Returns the instants at which clocks show `local_time`, in order: none in the hour that a
    /// clock change skips, and two in the hour that it repeats.
    pub fn list_instants(&self, local_time: NaiveDateTime) -> Vec<DateTime<Utc>> {
        let get_offset =
            |days| *self.to_local_time(local_time.and_utc() + TimeDelta::days(days)).offset();
        let mut instants = Vec::from([-1, 1].map(|days| (local_time - get_offset(days)).and_utc()));
        instants.dedup();
        instants.retain(|&instant| self.to_local_time(instant).naive_local() == local_time);
        instants
    }

    /// Returns the zone's rules within `OFFSET_PERIOD_SECONDS`, as consecutive periods.
    pub fn list_offset_periods(&self) -> Vec<UtcOffsetPeriod> {
        let Range { start, end } = OFFSET_PERIOD_SECONDS;
        let transitions = self
            .0
            .following(convert_instant(convert_seconds(start)))
            .map(|transition| transition.timestamp().as_second())
            .take_while(|&seconds| seconds < end);
        let bounds: Vec<_> =
            [start].into_iter().chain(transitions).chain([end]).map(convert_seconds).collect();
        bounds
            .windows(2)
            .map(|pair| UtcOffsetPeriod {
                starts_at: pair[0],
                ends_at: pair[1],
                offset_seconds: self.0.to_offset(convert_instant(pair[0])).seconds(),
            })
            .collect()
    }

    /// Returns the half-open range of instants that covers the dates `from` to `to`, inclusive.
    pub fn to_instant_range(&self, from: NaiveDate, to: NaiveDate) -> Range<DateTime<Utc>> {
        self.get_start_of_day(from)..self.get_start_of_day(to + Days::new(1))
    }
}

fn convert_seconds(epoch_seconds: i64) -> DateTime<Utc> {
    DateTime::from_timestamp(epoch_seconds, 0).expect("chrono's range contains jiff's")
}

fn convert_instant(instant: DateTime<Utc>) -> Timestamp {
    Timestamp::from_second(instant.timestamp()).expect("instant is within SUPPORTED_YEARS")
}

#[cfg(test)]
mod tests {
    use super::*;

    fn parse_zone(name: &str) -> TimeZone {
        name.to_owned().try_into().unwrap()
    }

    #[test]
    fn vancouver_stays_on_utc_minus_7_in_january_2027() {
        let instant = "2027-01-09T07:30:00Z".parse().unwrap();

        let date = parse_zone("America/Vancouver").to_local_date(instant);

        assert_eq!(date.to_string(), "2027-01-09");
    }

    #[test]
    fn day_that_ends_daylight_saving_time_has_25_hours() {
        let date = "2026-11-01".parse().unwrap();

        let range = parse_zone("America/New_York").to_instant_range(date, date);

        assert_eq!(range.end - range.start, TimeDelta::hours(25));
    }

    #[test]
    fn day_without_midnight_starts_at_0100() {
        let zone = parse_zone("America/Santiago");

        let start = zone.get_start_of_day("2025-09-07".parse().unwrap());

        assert_eq!(zone.to_local_time(start).to_rfc3339(), "2025-09-07T01:00:00-03:00");
    }

    #[test]
    fn offset_period_runs_from_one_clock_change_to_the_next() {
        let periods = parse_zone("America/Chicago").list_offset_periods();

        let summer = periods.iter().find(|period| period.starts_at.year() == 2027).unwrap();

        assert_eq!(summer.starts_at.to_rfc3339(), "2027-03-14T08:00:00+00:00");
        assert_eq!(summer.ends_at.to_rfc3339(), "2027-11-07T07:00:00+00:00");
        assert_eq!(summer.offset_seconds, -5 * 3600);
    }

    #[test]
    fn last_offset_period_of_vancouver_starts_in_2026() {
        let last = parse_zone("America/Vancouver").list_offset_periods().pop().unwrap();

        assert_eq!((last.starts_at.year(), last.offset_seconds), (2026, -7 * 3600));
    }

    #[test]
    fn placeholder_zone_is_rejected() {
        assert!(TimeZone::try_from("Etc/Unknown".to_owned()).is_err());
    }
}

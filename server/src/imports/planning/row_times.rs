//! Reads the dates and instants of one row.

use chrono::{DateTime, Days, NaiveDate, NaiveTime, Offset, TimeDelta, Utc};

use super::digit_times::DigitTime;
use super::row_reader::RowReader;
use crate::imports::fields::ImportField;
use crate::imports::models::ImportErrorCode;
use crate::imports::parsing::date_time::{DateTimeParts, TimeOfDay, parse_date_time};

/// A time without a date that precedes the previous time is on the next day, up to this gap. Past
/// it, as for 14:30 after 14:34, the times are out of order.
const MAX_GAP_ACROSS_MIDNIGHT: TimeDelta = TimeDelta::hours(18);
/// SQL Server stores this date for an empty value, and for a time without a date.
const DEFAULT_DATE: NaiveDate = NaiveDate::from_ymd_opt(1900, 1, 1).unwrap();
const DATE_PLACEHOLDERS: [&str; 10] = [
    "never",
    "no expiration",
    "no expiry",
    "lifetime",
    "permanent",
    "unknown",
    "tbd",
    "nat",
    "0000-00-00",
    "0000-00-00 00:00:00",
];

impl RowReader<'_> {
    pub fn read_date_time(&mut self, field: ImportField) -> Option<DateTimeParts> {
        let cell = self.find_cell(field)?;
        if DATE_PLACEHOLDERS.iter().any(|placeholder| cell.eq_ignore_ascii_case(placeholder)) {
            return None;
        }
        let column_index = self.source.find_column(field)?;
        let order = self.profile.date_order;
        let parts = match self.profile.digit_times.resolve_time(column_index, cell) {
            Some(DigitTime::Resolved(time)) => parse_date_time(&time, order),
            Some(DigitTime::Ambiguous) => {
                return self.reject_field(&[field], ImportErrorCode::AmbiguousTime);
            }
            None => parse_date_time(cell, order),
        };
        let mut parts =
            parts.or_else(|| self.reject_field(&[field], ImportErrorCode::InvalidDate))?;
        if parts.date.take_if(|date| *date == DEFAULT_DATE).is_some() && !parts.has_time_of_day() {
            return None;
        }
        if let Some(time) = parts.time.as_mut().filter(|_| self.profile.utc_fields.contains(&field))
        {
            time.offset.get_or_insert(Utc.fix());
        }
        Some(parts)
    }

    /// Returns the date as it is written, whatever time follows it.
    pub fn read_date(&mut self, field: ImportField) -> Option<NaiveDate> {
        let date = self.read_date_time(field)?.date;
        date.or_else(|| self.reject_field(&[field], ImportErrorCode::InvalidDate))
    }

    /// Reads a date with an optional time, which defaults to the start of the day.
    pub fn read_instant(&mut self, field: ImportField) -> Option<DateTime<Utc>> {
        let date = self.read_date(field)?;
        match self.read_date_time(field)?.time {
            Some(time) => self.resolve_instant(field, date, time, None),
            None => Some(self.source.time_zone.get_start_of_day(date)),
        }
    }

    fn list_instants(&self, date: NaiveDate, time: TimeOfDay) -> Vec<DateTime<Utc>> {
        let local_time = date.and_time(NaiveTime::MIN) + time.since_midnight;
        match time.offset {
            Some(offset) => vec![(local_time - offset).and_utc()],
            None => self.source.time_zone.list_instants(local_time),
        }
    }

    /// In the hour that a clock change repeats, returns the first instant not before `previous`.
    pub fn resolve_instant(
        &mut self,
        field: ImportField,
        date: NaiveDate,
        time: TimeOfDay,
        previous: Option<DateTime<Utc>>,
    ) -> Option<DateTime<Utc>> {
        let instants = self.list_instants(date, time);
        let instant = instants.iter().find(|&&instant| Some(instant) >= previous);
        let instant = instant.or(instants.first()).copied();
        instant.or_else(|| self.reject_field(&[field], ImportErrorCode::NonexistentTime))
    }

    /// Returns the first instant from `previous` on at which clocks show `time`.
    pub fn resolve_next_instant(
        &mut self,
        field: ImportField,
        time: TimeOfDay,
        previous: DateTime<Utc>,
    ) -> Option<DateTime<Utc>> {
        let date = match time.offset {
            Some(offset) => previous.with_timezone(&offset).date_naive(),
            None => self.source.time_zone.to_local_date(previous),
        };
        let mut same_day_instants = self.list_instants(date, time).into_iter();
        if let Some(instant) = same_day_instants.find(|&instant| instant >= previous) {
            return Some(instant);
        }
        let instant = self.resolve_instant(field, date + Days::new(1), time, Some(previous))?;
        if instant - previous > MAX_GAP_ACROSS_MIDNIGHT {
            return self.reject_field(&[field], ImportErrorCode::OutOfOrder);
        }
        Some(instant)
    }
}

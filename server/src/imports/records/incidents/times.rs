//! Reads the times of an incident's row, where a time without a date follows the time before it.

use chrono::{DateTime, NaiveDate, Utc};

use crate::imports::fields::ImportField::{self, *};
use crate::imports::models::ImportErrorCode;
use crate::imports::parsing::date_time::DateTimeParts;
use crate::imports::planning::row_reader::RowReader;

pub const UNIT_TIME_FIELDS: [ImportField; 4] = [DispatchedAt, EnRouteAt, OnSceneAt, ClearedAt];
const OPENING_FIELDS: [ImportField; 3] = [Date, OpenedAt, DispatchedAt];

/// The values of `UNIT_TIME_FIELDS`.
pub type UnitTimes = [Option<DateTime<Utc>>; 4];

pub struct RowTimes {
    pub opened_at: DateTime<Utc>,
    /// False when `opened_at` is only the start of the row's date.
    pub has_time_of_day: bool,
    pub unit_times: UnitTimes,
    pub closed_at: Option<DateTime<Utc>>,
}

pub fn read_times(reader: &mut RowReader) -> Option<RowTimes> {
    let date_parts = reader.read_date_time(Date);
    let opening_parts = reader.read_date_time(OpenedAt);
    let start_date = [opening_parts, date_parts].into_iter().find_map(|parts| parts?.date);
    let end_date = reader.read_date(EndDate);

    let has_opening_time = |parts: &DateTimeParts| {
        parts.has_time_of_day() || (parts.time.is_some() && !reader.profile.is_opening_date_only)
    };
    let opening = opening_parts.filter(has_opening_time).map(|parts| (OpenedAt, parts));
    let opening =
        opening.or(date_parts.filter(DateTimeParts::has_time_of_day).map(|parts| (Date, parts)));
    let given_opened_at =
        opening.and_then(|(field, parts)| resolve_parts(reader, field, parts, start_date, None));

    let mut latest_unit_time = None;
    let unit_times = UNIT_TIME_FIELDS.map(|field| {
        let end_date = end_date.filter(|_| field == ClearedAt);
        let previous = latest_unit_time.or(given_opened_at);
        let time = Some(read_later_time(reader, field, start_date, end_date, previous)?);
        if time < latest_unit_time {
            return reader.reject_field(&[field], ImportErrorCode::OutOfOrder);
        }
        latest_unit_time = time;
        time
    });

    let first_time = given_opened_at.or(unit_times.into_iter().flatten().next());
    let opened_at =
        first_time.or_else(|| Some(reader.source.time_zone.get_start_of_day(start_date?)));
    let opened_at = reader.require_value(&OPENING_FIELDS, opened_at)?;
    if opened_at > reader.source.now {
        let has_own_date = opening_parts.is_some_and(|parts| parts.date.is_some());
        let fields: &[_] = if has_own_date { &[OpenedAt] } else { &OPENING_FIELDS };
        return reader.reject_field(fields, ImportErrorCode::InFuture);
    }

    let closed_at = read_closed_at(reader, end_date, opened_at);
    Some(RowTimes { opened_at, has_time_of_day: first_time.is_some(), unit_times, closed_at })
}

/// Compares only with `opened_at`, because a unit can clear after its incident is closed.
fn read_closed_at(
    reader: &mut RowReader,
    end_date: Option<NaiveDate>,
    opened_at: DateTime<Utc>,
) -> Option<DateTime<Utc>> {
    let closed_at = read_later_time(reader, ClosedAt, None, end_date, Some(opened_at))?;
    if closed_at < opened_at {
        return reader.reject_field(&[ClosedAt], ImportErrorCode::OutOfOrder);
    }
    Some(closed_at)
}

/// Reads a unit time or the closing time. `end_date` is the date of a cell that has none.
fn read_later_time(
    reader: &mut RowReader,
    field: ImportField,
    start_date: Option<NaiveDate>,
    end_date: Option<NaiveDate>,
    previous: Option<DateTime<Utc>>,
) -> Option<DateTime<Utc>> {
    let mut parts = reader.read_date_time(field)?;
    let date_field = if parts.date.is_none() && end_date.is_some() { EndDate } else { field };
    parts.date = parts.date.or(end_date);
    let time = resolve_parts(reader, field, parts, start_date, previous)?;
    // An opening time in the future is one error, which `read_times` records.
    let now = reader.source.now;
    if time > now && previous.is_some_and(|previous| previous <= now) {
        return reader.reject_field(&[date_field], ImportErrorCode::InFuture);
    }
    Some(time)
}

fn resolve_parts(
    reader: &mut RowReader,
    field: ImportField,
    parts: DateTimeParts,
    start_date: Option<NaiveDate>,
    previous: Option<DateTime<Utc>>,
) -> Option<DateTime<Utc>> {
    let Some(time) = parts.time else {
        return reader.reject_field(&[field], ImportErrorCode::MissingTime);
    };
    match (parts.date, previous, start_date) {
        (Some(date), _, _) | (None, None, Some(date)) => {
            reader.resolve_instant(field, date, time, previous)
        }
        (None, Some(previous), _) => reader.resolve_next_instant(field, time, previous),
        (None, None, None) if reader.source.find_column(Date).is_some() => {
            reader.require_value(&[Date], None)
        }
        // One error on the opening time explains all the times that depend on its date.
        (None, None, None) => reader.reject_field(&OPENING_FIELDS, ImportErrorCode::MissingDate),
    }
}

use std::ops::Range;

use chrono::{DateTime, Days, NaiveDate, NaiveTime, Offset, TimeDelta, Utc};

use super::date::parse_date;
use super::text::is_digits;
pub use super::time::TimeOfDay;
use super::time::parse_time;
use crate::imports::models::DateOrder;

const SERIAL_DATE_EPOCH: NaiveDate = NaiveDate::from_ymd_opt(1899, 12, 30).unwrap();
/// 1954 to 2064.
const SERIAL_DATES: Range<f64> = 20_000.0..60_000.0;

/// A cell that holds a date, a time, or both.
#[derive(Clone, Copy, Debug, PartialEq)]
pub struct DateTimeParts {
    pub date: Option<NaiveDate>,
    pub time: Option<TimeOfDay>,
}

impl DateTimeParts {
    /// Midnight does not count, because databases and workbooks append it to a plain date.
    pub fn has_time_of_day(&self) -> bool {
        self.time.is_some_and(|time| !time.since_midnight.is_zero())
    }
}

pub fn parse_date_time(text: &str, order: DateOrder) -> Option<DateTimeParts> {
    let parse_parts = |(date, time): (&str, &str)| {
        let time = parse_time(time)?;
        let date = if date.is_empty() { None } else { Some(parse_date(date, order)?) };
        // Without a date, "09:00-10:00" is a period and not a time with an offset.
        (date.is_some() || !text.contains('-')).then_some(DateTimeParts { date, time: Some(time) })
    };
    if let Some(parts) = split_before_clock_time(text) {
        return parse_parts(parts);
    }
    if matches!(text.len(), 12 | 14) && is_digits(text) {
        return parse_parts(text.split_at(8));
    }
    if let Some(date) = parse_date(text, order) {
        return Some(DateTimeParts { date: Some(date), time: None });
    }
    // "13.05.24" is a date in another order, although it also reads as a time.
    if text.matches('.').count() == 2 && text.split('.').all(is_digits) {
        return None;
    }
    parse_serial_date(text).or_else(|| parse_unix_time(text)).or_else(|| {
        let time_offsets = text.match_indices([' ', 'T']).map(|(index, _)| index + 1);
        [0].into_iter().chain(time_offsets).find_map(|index| parse_parts(text.split_at(index)))
    })
}

/// Splits "3/1/26 14:30" into "3/1/26 " and "14:30". Returns `None` for text without a colon.
pub fn split_before_clock_time(text: &str) -> Option<(&str, &str)> {
    let (prefix, _) = text.split_once(':')?;
    let date = prefix.trim_end_matches(|character: char| character.is_ascii_digit());
    Some(text.split_at(date.len()))
}

/// Parses a spreadsheet's count of days, which a cell shows once it loses its date format.
fn parse_serial_date(text: &str) -> Option<DateTimeParts> {
    let days: f64 = text.replace(',', ".").parse().ok()?;
    // "031500" is a time.
    if !SERIAL_DATES.contains(&days) || text.starts_with('0') {
        return None;
    }
    let since_midnight = TimeDelta::seconds((days.fract() * 86_400.0).round() as i64);
    let time = text.contains(['.', ',']).then_some(TimeOfDay { since_midnight, offset: None });
    Some(DateTimeParts { date: Some(SERIAL_DATE_EPOCH + Days::new(days as u64)), time })
}

/// Parses seconds or milliseconds since 1970, for the years 2001 to 2033.
fn parse_unix_time(text: &str) -> Option<DateTimeParts> {
    let count: i64 = text.parse().ok().filter(|_| text.starts_with('1'))?;
    let instant = match text.len() {
        10 => DateTime::from_timestamp(count, 0)?,
        13 => DateTime::from_timestamp_millis(count)?,
        _ => return None,
    };
    let time =
        TimeOfDay { since_midnight: instant.time() - NaiveTime::MIN, offset: Some(Utc.fix()) };
    Some(DateTimeParts { date: Some(instant.date_naive()), time: Some(time) })
}

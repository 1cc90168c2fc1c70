use chrono::{DateTime, NaiveDate, NaiveDateTime, NaiveTime, TimeDelta, Utc};
use sqlx::types::Json;

use crate::incidents::list_queries::IncidentKey;

/// An incident's position in the list, oldest first.
#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord)]
pub struct SortKey {
    pub opened_at: DateTime<Utc>,
    pub sequence: u32,
}

impl SortKey {
    pub const MIN: Self = Self::from_start_of_year(1000);
    pub const MAX: Self = Self::from_start_of_year(9999);
    pub const ENCODED_LENGTH: usize = 12;

    pub const fn new(opened_at: DateTime<Utc>, sequence: u32) -> Self {
        Self { opened_at, sequence }
    }

    /// Sequences start at 1, so the result precedes every incident opened at `instant`.
    pub const fn from_instant(instant: DateTime<Utc>) -> Self {
        Self::new(instant, 0)
    }

    /// `microseconds` is `opened_at` as an offset from the Unix epoch.
    pub fn from_microseconds(microseconds: i64, sequence: u32) -> Self {
        Self::new(DateTime::UNIX_EPOCH + TimeDelta::microseconds(microseconds), sequence)
    }

    const fn from_start_of_year(year: i32) -> Self {
        let date = NaiveDate::from_ymd_opt(year, 1, 1).expect("year is within chrono's range");
        Self::from_instant(date.and_time(NaiveTime::MIN).and_utc())
    }

    pub fn to_bytes(self) -> impl Iterator<Item = u8> {
        let microseconds = self.opened_at.timestamp_micros();
        microseconds.to_be_bytes().into_iter().chain(self.sequence.to_be_bytes())
    }

    pub fn from_bytes([microseconds @ .., a, b, c, d]: [u8; Self::ENCODED_LENGTH]) -> Self {
        Self::from_microseconds(i64::from_be_bytes(microseconds), u32::from_be_bytes([a, b, c, d]))
    }
}

impl From<&IncidentKey> for SortKey {
    fn from(key: &IncidentKey) -> Self {
        Self::new(key.opened_at, key.number_sequence)
    }
}

/// Encodes `keys` as one parameter, which a query reads with `JSON_TABLE`.
pub fn encode_key_list(keys: &[SortKey]) -> Json<Vec<(NaiveDateTime, u32)>> {
    Json(keys.iter().map(|key| (key.opened_at.naive_utc(), key.sequence)).collect())
}

//! An incident with a number is a duplicate of a stored one with that `externalNumber`, opened in
//! the same year and within a day. Where either has no number, the two are duplicates if they were
//! opened in the same second at the same address or, without an address, with the same type.

use chrono::{DateTime, Datelike, Days, NaiveDate, TimeDelta, Utc};
use futures_util::TryStreamExt;
use sqlx::MySqlConnection;

use super::{IncidentRecord, UNKNOWN_ADDRESS};
use crate::imports::parsing::text::normalize_text;
use crate::imports::planning::duplicates::{DuplicateKey, DuplicateMatcher};
use crate::imports::settings::Source;
use crate::incidents::models::IncidentType;
use crate::statistics::periods::DateRange;

struct StoredIncident {
    external_number: Option<String>,
    incident_type: IncidentType,
    address: String,
    opened_at: DateTime<Utc>,
    imported_key: Option<DuplicateKey>,
}

fn build_number_key(number: &str, opened_on: NaiveDate) -> DuplicateKey {
    DuplicateKey::from_parts([normalize_text(number).as_str(), &opened_on.to_string()])
}

/// `has_number` describes the file's incident.
fn build_time_key(
    has_number: bool,
    opened_at: DateTime<Utc>,
    address: &str,
    incident_type: IncidentType,
) -> DuplicateKey {
    let detail = if address == UNKNOWN_ADDRESS { incident_type.label() } else { address };
    let parts = [has_number.to_string(), opened_at.timestamp().to_string(), normalize_text(detail)];
    DuplicateKey::from_parts(parts.iter().map(String::as_str))
}

pub fn build_primary_key(record: &IncidentRecord) -> DuplicateKey {
    match &record.external_number {
        Some(number) => build_number_key(number, record.opened_on),
        None => build_time_key(false, record.opened_at, record.address(), record.incident_type()),
    }
}

pub fn build_alternate_key(record: &IncidentRecord) -> Option<DuplicateKey> {
    let build_key =
        || build_time_key(true, record.opened_at, record.address(), record.incident_type());
    record.external_number.is_some().then(build_key)
}

/// Hashes lazily, because the first key usually matches when a file is imported again.
fn iter_stored_keys(
    stored: &StoredIncident,
    opened_on: NaiveDate,
) -> impl Iterator<Item = DuplicateKey> {
    let number_keys = [0, -1, 1]
        .into_iter()
        .map(move |days| opened_on + TimeDelta::days(days))
        .filter(move |date| date.year() == opened_on.year())
        .filter_map(|date| Some(build_number_key(stored.external_number.as_ref()?, date)));
    let time_keys = [false, true]
        .into_iter()
        .filter(|&has_number| !has_number || stored.external_number.is_none())
        .map(|has_number| {
            build_time_key(has_number, stored.opened_at, &stored.address, stored.incident_type)
        });
    stored.imported_key.into_iter().chain(number_keys).chain(time_keys)
}

/// `records` must be in the order of `opened_at`.
pub async fn match_stored_incidents(
    connection: &mut MySqlConnection,
    source: &Source,
    records: &[IncidentRecord],
    matcher: &mut DuplicateMatcher,
) -> sqlx::Result<()> {
    // An edit can move an opening time within its year, so whole years are queried. Only adjacent
    // years share a range, so that one stray date does not cause a scan of the years between.
    let is_same_range = |left: &IncidentRecord, right: &IncidentRecord| {
        right.opened_on.year() - left.opened_on.year() <= 1
    };
    for records in records.chunk_by(is_same_range) {
        let from = DateRange::from_year_of(records[0].opened_on).from;
        let to = DateRange::from_year_of(records[records.len() - 1].opened_on).to;
        let range = source.time_zone.to_instant_range(from - Days::new(1), to + Days::new(1));
        let mut incidents = sqlx::query_as!(
            StoredIncident,
            "SELECT external_number, type AS `incident_type: IncidentType`, address, opened_at,
                    duplicate_key AS `imported_key?: DuplicateKey`
             FROM incidents FORCE INDEX (incidents_by_time)
             LEFT JOIN imported_records FORCE INDEX (PRIMARY)
               ON imported_records.department_id = incidents.department_id AND record_id = id
             WHERE incidents.department_id = ? AND opened_at >= ? AND opened_at < ?",
            source.department_id,
            range.start.naive_utc(),
            range.end.naive_utc(),
        )
        .fetch(&mut *connection);
        while let Some(stored) = incidents.try_next().await? {
            let opened_on = source.time_zone.to_local_date(stored.opened_at);
            matcher.match_record(iter_stored_keys(&stored, opened_on)).await;
        }
    }
    Ok(())
}

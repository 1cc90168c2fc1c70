//! Accumulates every incident figure in one pass over `incident_summaries`.

use std::collections::BTreeMap;
use std::ops::Range;

use chrono::{DateTime, Datelike, NaiveDate, NaiveDateTime, TimeDelta, Timelike};
use foldhash::HashMap;
use futures_util::StreamExt;
use futures_util::stream::{BoxStream, select};
use rust_decimal::Decimal;
use sqlx::MySqlPool;
use tokio::task::coop::consume_budget;
use uuid::Uuid;

use super::distribution::DurationHistogram;
use super::models::LossStatistics;
use super::periods::DateRange;
use super::scope::Scope;
use super::summary_columns::{decode_apparatus_records, decode_attendee_ids};
use crate::incidents::models::IncidentType;
use crate::time_zone::TimeZone;

#[derive(Default)]
pub struct IncidentTotals {
    pub incident_count: u32,
    pub imported_count: u32,
    by_date: BTreeMap<NaiveDate, u32>,
    pub by_type: HashMap<IncidentType, u32>,
    pub by_weekday_and_hour: [[u32; 24]; 7],
    pub by_member: HashMap<Uuid, u32>,
    pub by_apparatus: HashMap<Uuid, ApparatusTotals>,
    pub turnout: DurationHistogram,
    pub travel: DurationHistogram,
    pub response: DurationHistogram,
    pub losses: LossStatistics,
}

#[derive(Clone, Copy, Default)]
pub struct ApparatusTotals {
    pub incident_count: u32,
    pub committed_seconds: u64,
}

struct Summary {
    /// Seconds since the epoch. SQLx decodes a DATETIME several times slower than an integer.
    opened_at_seconds: i64,
    r#type: IncidentType,
    turnout_seconds: Option<i64>,
    travel_seconds: Option<i64>,
    response_seconds: Option<i64>,
    property_loss: Option<Decimal>,
    injuries: Option<i32>,
    attendee_ids: Option<Vec<u8>>,
    apparatus_records: Vec<u8>,
}

pub async fn sum_incidents(pool: &MySqlPool, scope: Scope<'_>) -> sqlx::Result<IncidentTotals> {
    // One MySQL thread sends rows more slowly than they are summed, so two send half each.
    let Range { start, end } = scope.to_utc_range();
    let middle = start + TimeDelta::seconds((end - start).num_seconds() / 2);
    let mut summaries = select(
        stream_summaries(pool, scope, start..middle),
        stream_summaries(pool, scope, middle..end),
    );

    // Both streams are read to their end after an error, because the driver is not cancel-safe.
    let mut result = Ok(IncidentTotals::default());
    while let Some(summary) = summaries.next().await {
        match (&mut result, summary) {
            (Ok(totals), Ok(summary)) => totals.add_summary(&summary, &scope.viewer.time_zone),
            (_, Err(error)) => result = Err(error),
            (Err(_), Ok(_)) => {}
        }
        // While rows keep arriving, the stream never yields to the worker's other requests.
        consume_budget().await;
    }
    result
}

fn stream_summaries<'a>(
    pool: &'a MySqlPool,
    scope: Scope<'_>,
    range: Range<NaiveDateTime>,
) -> BoxStream<'a, sqlx::Result<Summary>> {
    sqlx::query_as!(
        Summary,
        "SELECT TIMESTAMPDIFF(SECOND, DATE '1970-01-01', opened_at) AS `opened_at_seconds!`,
                type AS `type: IncidentType`, turnout_seconds, travel_seconds,
                response_seconds, property_loss, injuries, attendee_ids, apparatus_records
         FROM incident_summaries FORCE INDEX (PRIMARY)
         WHERE department_id = ? AND opened_at >= ? AND opened_at < ? AND NOT is_voided
           AND (? IS NULL OR station_id = ?)",
        scope.viewer.department_id,
        range.start,
        range.end,
        scope.station_id,
        scope.station_id,
    )
    .fetch(pool)
}

impl IncidentTotals {
    pub fn count_incidents(&self, dates: DateRange) -> u32 {
        self.by_date.range(dates.from..=dates.to).map(|(_, count)| count).sum()
    }

    fn add_summary(&mut self, summary: &Summary, time_zone: &TimeZone) {
        let opened_at = DateTime::UNIX_EPOCH + TimeDelta::seconds(summary.opened_at_seconds);
        let time = time_zone.to_local_time(opened_at).naive_local();
        let weekday_index = time.weekday().num_days_from_sunday() as usize;
        self.incident_count += 1;
        *self.by_date.entry(time.date()).or_default() += 1;
        *self.by_type.entry(summary.r#type).or_default() += 1;
        self.by_weekday_and_hour[weekday_index][time.hour() as usize] += 1;

        self.turnout.add_incidents(summary.turnout_seconds, 1);
        self.travel.add_incidents(summary.travel_seconds, 1);
        self.response.add_incidents(summary.response_seconds, 1);

        match &summary.attendee_ids {
            Some(ids) => self.add_attendees(ids),
            None => self.imported_count += 1,
        }
        self.add_apparatus(&summary.apparatus_records);

        if let Some(injuries) = summary.injuries {
            self.losses.report_count += 1;
            self.losses.injuries += i64::from(injuries);
            match summary.property_loss {
                Some(amount) => self.losses.property_loss += amount,
                None => self.losses.unknown_loss_count += 1,
            }
        }
    }

    fn add_attendees(&mut self, ids: &[u8]) {
        for id in decode_attendee_ids(ids) {
            *self.by_member.entry(id).or_default() += 1;
        }
    }

    fn add_apparatus(&mut self, records: &[u8]) {
        for (id, committed_seconds) in decode_apparatus_records(records) {
            let totals = self.by_apparatus.entry(id).or_default();
            totals.incident_count += 1;
            totals.committed_seconds += u64::from(committed_seconds);
        }
    }
}

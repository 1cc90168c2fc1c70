//! Accumulates every incident figure from summaries.

use std::collections::BTreeMap;

use chrono::{Datelike, NaiveDate, Timelike};
use foldhash::HashMap;
use rust_decimal::Decimal;
use uuid::Uuid;

use super::distribution::DurationHistogram;
use super::models::LossStatistics;
use super::periods::DateRange;
use super::summaries::rows::Summary;
use super::summary_columns::{decode_apparatus_records, decode_ids};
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

impl IncidentTotals {
    pub fn count_incidents(&self, dates: DateRange) -> u32 {
        self.by_date.range(dates.from..=dates.to).map(|(_, count)| count).sum()
    }

    pub fn add_summary(&mut self, summary: &Summary, time_zone: &TimeZone) {
        let time = time_zone.to_local_time(summary.sort_key().opened_at).naive_local();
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
            match summary.property_loss_cents {
                Some(cents) => self.losses.property_loss += Decimal::new(cents, 2),
                None => self.losses.unknown_loss_count += 1,
            }
        }
    }

    fn add_attendees(&mut self, ids: &[u8]) {
        for id in decode_ids(ids) {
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

//! Derives an incident's summary from its units, its timeline and its report.

use std::collections::{BTreeMap, BTreeSet};

use chrono::{DateTime, Utc};
use uuid::Uuid;

use super::sources::SummarySource;
use crate::apparatus::assignments::models::ApparatusTimes;
use crate::responders::models::ResponderState::{self, Cleared, OnScene, Responding};

type GetTime = fn(&ApparatusTimes) -> Option<DateTime<Utc>>;

impl SummarySource {
    /// Each time is the report's, where given. Otherwise it is the earliest among the units and
    /// responders, or the latest for `cleared_at`. `dispatched_at` falls back to `opened_at`.
    pub(super) fn calculate_times(&self) -> ApparatusTimes {
        let reported = self.report.as_ref().map(|report| report.times).unwrap_or_default();
        let dispatched_at = self.assignments.values().filter_map(|times| times.dispatched_at).min();
        let en_route_at = self.list_times(|times| times.en_route_at, Responding).min();
        let on_scene_at = self.list_times(|times| times.on_scene_at, OnScene).min();
        let cleared_at = self.list_times(|times| times.cleared_at, Cleared).max();
        ApparatusTimes {
            dispatched_at: reported.dispatched_at.or(dispatched_at).or(Some(self.opened_at)),
            en_route_at: reported.en_route_at.or(en_route_at),
            on_scene_at: reported.on_scene_at.or(on_scene_at),
            cleared_at: reported.cleared_at.or(cleared_at),
        }
    }

    fn list_times(
        &self,
        get_unit_time: GetTime,
        state: ResponderState,
    ) -> impl Iterator<Item = DateTime<Utc>> {
        let entries = self.timeline.iter().filter(move |entry| entry.state == state);
        let unit_times = self.assignments.values().filter_map(get_unit_time);
        entries.map(|entry| entry.occurred_at).chain(unit_times)
    }

    /// The attendees are the report's personnel. Without a report, they are the members who have
    /// an entry other than `cleared`. An imported incident has no attendance.
    pub(super) fn encode_attendee_ids(&self) -> Option<Vec<u8>> {
        let ids: BTreeSet<Uuid> = match &self.report {
            _ if self.is_imported => return None,
            Some(report) => report.personnel_ids.iter().copied().collect(),
            None => {
                let entries = self.timeline.iter().filter(|entry| entry.state != Cleared);
                entries.map(|entry| entry.member_id).collect()
            }
        };
        Some(ids.into_iter().flat_map(Uuid::into_bytes).collect())
    }

    /// The units are those assigned, committed from dispatch until they cleared, and those that
    /// only the report lists.
    ///
    /// Each unit has one 20-byte record, in ascending order of id: the id's 16 bytes, then the
    /// committed seconds as a big-endian `u32`. The seconds start at `opened_at` for a unit without
    /// a dispatch time. They are 0 if the unit has not cleared, cleared before that start, or is
    /// only listed.
    pub(super) fn encode_apparatus_records(&self) -> Vec<u8> {
        let listed_ids = self.report.iter().flat_map(|report| &report.apparatus_ids);
        let mut seconds_by_id: BTreeMap<Uuid, u32> = listed_ids.map(|&id| (id, 0)).collect();
        for (&id, times) in &self.assignments {
            let start_time = times.dispatched_at.unwrap_or(self.opened_at);
            let seconds = times.cleared_at.map_or(0, |time| (time - start_time).num_seconds());
            seconds_by_id.insert(id, seconds.clamp(0, u32::MAX.into()) as u32);
        }

        let mut records = Vec::new();
        for (id, seconds) in seconds_by_id {
            records.extend(id.as_bytes());
            records.extend(seconds.to_be_bytes());
        }
        records
    }
}

use std::collections::BTreeMap;

use chrono::{DateTime, Utc};
use uuid::Uuid;

use super::models::{ResponderState, ResponderStatus};

/// An incident's entries in the order that the server received them.
#[derive(Default)]
pub struct Timeline {
    pub entries: Vec<ResponderStatus>,
}

pub struct ResponderCounts {
    pub responding: u32,
    pub on_scene: u32,
    pub total: u32,
}

/// Returns the latest state of each key. One that has only historical entries is cleared. `entries`
/// are `(key, state, is_historical)`, in timeline order.
pub fn collect_current_states<Key: Ord>(
    entries: impl Iterator<Item = (Key, ResponderState, bool)>,
) -> BTreeMap<Key, ResponderState> {
    let mut states = BTreeMap::new();
    for (key, state, is_historical) in entries {
        let current_state = states.entry(key).or_insert(ResponderState::Cleared);
        if !is_historical {
            *current_state = state;
        }
    }
    states
}

impl Timeline {
    /// Returns the states by member id.
    pub fn get_current_states(&self) -> BTreeMap<Uuid, ResponderState> {
        let entries = self.entries.iter();
        collect_current_states(
            entries.map(|entry| (entry.member_id, entry.state, entry.is_historical)),
        )
    }

    /// Returns the state that the member's phone showed at `instant`. It omits what other members
    /// recorded after that, which an offline phone could not know.
    pub fn get_state_known_at(
        &self,
        member_id: Uuid,
        instant: DateTime<Utc>,
    ) -> Option<ResponderState> {
        self.entries
            .iter()
            .filter(|entry| entry.member_id == member_id)
            .rfind(|entry| {
                let is_own_change = entry.recorded_by == member_id && !entry.is_forced;
                is_own_change || entry.occurred_at <= instant
            })
            .map(|entry| entry.state)
    }

    /// Returns whether the server stored an entry for the member after `instant`.
    pub fn has_entry_after(&self, member_id: Uuid, instant: DateTime<Utc>) -> bool {
        self.entries.iter().any(|entry| entry.member_id == member_id && entry.changed_at > instant)
    }

    pub fn was_cleared_after(&self, member_id: Uuid, instant: DateTime<Utc>) -> bool {
        self.entries.iter().any(|entry| {
            entry.member_id == member_id
                && entry.state == ResponderState::Cleared
                && entry.occurred_at > instant
        })
    }

    pub fn count_responders(&self) -> ResponderCounts {
        let states = self.get_current_states();
        let count_state =
            |expected| states.values().filter(|state| **state == expected).count() as u32;
        ResponderCounts {
            responding: count_state(ResponderState::Responding),
            on_scene: count_state(ResponderState::OnScene),
            total: states.len() as u32,
        }
    }

    pub fn list_uncleared_member_ids(&self) -> Vec<Uuid> {
        let mut states = self.get_current_states();
        states.retain(|_, state| *state != ResponderState::Cleared);
        states.into_keys().collect()
    }
}

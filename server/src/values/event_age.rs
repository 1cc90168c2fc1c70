use chrono::{DateTime, TimeDelta, Utc};
use serde::Deserialize;
use utoipa::ToSchema;

/// Milliseconds since the event happened. Unlike a timestamp, it holds on a phone whose clock is
/// wrong.
#[derive(Clone, Copy, Debug, Default, Deserialize, ToSchema)]
pub struct EventAge(u64);

impl EventAge {
    /// Returns when the event happened, clamped between `earliest` and `now`.
    pub fn to_instant(self, earliest: DateTime<Utc>, now: DateTime<Utc>) -> DateTime<Utc> {
        let age = TimeDelta::milliseconds(self.0.try_into().unwrap_or(i64::MAX));
        now - age.min(now - earliest)
    }
}

#[cfg(test)]
mod tests {
    use proptest::prelude::*;

    use super::*;

    proptest! {
        #[test]
        fn instant_is_between_earliest_and_now(age_ms: u64, elapsed_ms in 0..i64::from(u32::MAX)) {
            let earliest = DateTime::UNIX_EPOCH;
            let now = earliest + TimeDelta::milliseconds(elapsed_ms);

            let instant = EventAge(age_ms).to_instant(earliest, now);

            prop_assert!((earliest..=now).contains(&instant));
        }
    }
}

use std::sync::Mutex;

use chrono::{DateTime, TimeDelta, Utc};
use watchdesk_server::clock::Clock;

/// A clock that moves only when the test moves it. It starts at noon in Chicago.
pub struct FakeClock(Mutex<DateTime<Utc>>);

impl Default for FakeClock {
    fn default() -> Self {
        Self(Mutex::new("2027-01-09T18:00:00Z".parse().unwrap()))
    }
}

impl FakeClock {
    pub fn advance_by(&self, duration: TimeDelta) {
        *self.0.lock().unwrap() += duration;
    }

    /// `time` is an RFC 3339 instant.
    pub fn set_time(&self, time: &str) {
        *self.0.lock().unwrap() = time.parse().unwrap();
    }

    pub fn advance_minutes(&self, minutes: i64) {
        self.advance_by(TimeDelta::minutes(minutes));
    }
}

impl Clock for FakeClock {
    fn now(&self) -> DateTime<Utc> {
        *self.0.lock().unwrap()
    }
}

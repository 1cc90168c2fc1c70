use chrono::{DateTime, SubsecRound, Utc};

/// The only source of the current time, so that tests can control it.
pub trait Clock: Send + Sync {
    fn now(&self) -> DateTime<Utc>;
}

pub struct SystemClock;

impl Clock for SystemClock {
    /// Has millisecond precision, which survives a round trip through MySQL and JavaScript.
    fn now(&self) -> DateTime<Utc> {
        Utc::now().trunc_subsecs(3)
    }
}

//! Rules for an `openedAt` that the client chooses.

use chrono::{DateTime, Datelike, TimeDelta, Utc};

use super::lock::LockedIncident;
use crate::http::{FieldError, FieldErrorCode};
use crate::responders::models::ResponderStatus;
use crate::time_zone::TimeZone;

/// How far a phone's clock may run ahead of the server's.
const CLOCK_SKEW_TOLERANCE: TimeDelta = TimeDelta::minutes(5);

/// Rejects a future time, and clamps one within `CLOCK_SKEW_TOLERANCE` to `now`.
pub fn clamp_opened_at(
    opened_at: DateTime<Utc>,
    now: DateTime<Utc>,
) -> Result<DateTime<Utc>, FieldError> {
    if opened_at > now + CLOCK_SKEW_TOLERANCE {
        let message = format!("({opened_at:?}) must not follow the current time ({now:?})");
        return Err(FieldError::new("openedAt", FieldErrorCode::InFuture, message));
    }
    Ok(opened_at.min(now))
}

/// Requires an edited time to stay in the year of the number, and before the incident's events.
pub fn validate_edited_opened_at(
    opened_at: DateTime<Utc>,
    incident: &LockedIncident,
    timeline: &[ResponderStatus],
    time_zone: &TimeZone,
) -> Result<(), FieldError> {
    if time_zone.to_local_date(opened_at).year() != incident.number.year {
        let message =
            format!("({opened_at:?}) must be in the year of number ({})", incident.number);
        return Err(FieldError::new("openedAt", FieldErrorCode::YearMismatch, message));
    }

    let event_times = timeline.iter().map(|entry| entry.occurred_at).chain(incident.closed_at);
    if let Some(first_event_at) = event_times.min()
        && opened_at > first_event_at
    {
        let message =
            format!("({opened_at:?}) must not follow the first event ({first_event_at:?})");
        return Err(FieldError::new("openedAt", FieldErrorCode::OutOfOrder, message));
    }
    Ok(())
}

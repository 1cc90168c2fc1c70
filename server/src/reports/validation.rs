//! The rules that a report must meet to be submitted.

use chrono::{DateTime, TimeDelta, Utc};

use super::models::ReportContent;
use crate::http::{FieldError, FieldErrorCode};
use crate::values::find_time_order_errors;

const MIN_NARRATIVE_LENGTH: usize = 20;
/// Allows for an estimated time and an inexact clock, and catches a wrong day.
const MAX_FUTURE_OFFSET: TimeDelta = TimeDelta::hours(1);

pub fn validate_for_submission(
    content: &ReportContent,
    now: DateTime<Utc>,
) -> Result<(), Vec<FieldError>> {
    let mut errors = Vec::new();

    let narrative_length = content.narrative.chars().count();
    if narrative_length < MIN_NARRATIVE_LENGTH {
        let message = format!(
            "must have at least {MIN_NARRATIVE_LENGTH} characters, received {narrative_length}"
        );
        errors.push(FieldError::new("narrative", FieldErrorCode::TooShort, message));
    }
    let times = [
        ("dispatchedAt", content.dispatched_at),
        ("enRouteAt", content.en_route_at),
        ("onSceneAt", content.on_scene_at),
        ("clearedAt", content.cleared_at),
    ];
    errors.extend(find_time_order_errors(&times));
    let latest_time = now + MAX_FUTURE_OFFSET;
    for (field, time) in times {
        if let Some(time) = time.filter(|time| *time > latest_time) {
            let message = format!("({time:?}) must not follow {latest_time:?}");
            errors.push(FieldError::new(field, FieldErrorCode::InFuture, message));
        }
    }
    if content.injuries < 0 {
        let message = format!("must be at least 0, received {}", content.injuries);
        errors.push(FieldError::new("injuries", FieldErrorCode::Negative, message));
    }

    if errors.is_empty() { Ok(()) } else { Err(errors) }
}

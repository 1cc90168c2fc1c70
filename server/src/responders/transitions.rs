use chrono::{DateTime, TimeDelta, Utc};

use super::models::{EntryKind, ResponderState, StatusChange};
use super::timeline::Timeline;
use crate::http::{ApiError, ApiResult, ErrorCode};

/// `occurredAt` is late by the request's time in transit, so closer times may be in either order.
const MAX_TRANSIT_TIME: TimeDelta = TimeDelta::minutes(1);

fn is_transition_allowed(from: ResponderState, to: ResponderState) -> bool {
    use ResponderState::{Cleared, OnScene, Responding};
    matches!(
        (from, to),
        (Responding, OnScene) | (Responding | OnScene, Cleared) | (Cleared, Responding)
    )
}

/// Decides how to store `change`. `None` means that it repeats what is already stored.
///
/// A queued change can arrive after the close, or after a dispatcher's later entry for the same
/// member. If it was valid when it happened, it is stored as historical.
pub fn classify_status_change(
    timeline: &Timeline,
    closed_at: Option<DateTime<Utc>>,
    change: StatusChange,
) -> ApiResult<Option<EntryKind>> {
    if timeline.entries.iter().any(|entry| entry.id == change.id) {
        return Ok(None);
    }

    let current_state = timeline.get_current_states().get(&change.member_id).copied();
    let known_state = timeline.get_state_known_at(change.member_id, change.occurred_at);
    let as_current = classify_transition(current_state, change.state, EntryKind::Current);
    let as_historical = classify_transition(known_state, change.state, EntryKind::Historical);

    match closed_at {
        Some(closed_at) if change.occurred_at < closed_at => as_historical,
        Some(closed_at) if current_state != Some(change.state) => {
            let occurred_at = change.occurred_at;
            let detail =
                format!("occurredAt ({occurred_at:?}) must precede closedAt ({closed_at:?})");
            Err(ApiError::new(ErrorCode::IncidentClosed, detail))
        }
        // A response that had ended before it arrived must not put the member back on the incident.
        _ if change.state == ResponderState::Responding
            && timeline
                .was_cleared_after(change.member_id, change.occurred_at + MAX_TRANSIT_TIME) =>
        {
            Ok(Some(EntryKind::Historical))
        }
        _ if timeline.has_entry_after(change.member_id, change.occurred_at) => {
            as_current.or(as_historical)
        }
        _ => as_current,
    }
}

fn classify_transition(
    from: Option<ResponderState>,
    to: ResponderState,
    kind: EntryKind,
) -> ApiResult<Option<EntryKind>> {
    match from {
        Some(from) if from == to => Ok(None),
        Some(from) if !is_transition_allowed(from, to) => {
            let detail = format!("state cannot change from {from:?} to {to:?}");
            Err(ApiError::new(ErrorCode::InvalidTransition, detail))
        }
        _ => Ok(Some(kind)),
    }
}

#[cfg(test)]
mod tests {
    use super::ResponderState::{Cleared, OnScene, Responding};
    use super::*;

    #[test]
    fn any_state_can_be_the_first() {
        for state in [Responding, OnScene, Cleared] {
            let kind = classify_transition(None, state, EntryKind::Current).unwrap();

            assert_eq!(kind, Some(EntryKind::Current), "{state:?}");
        }
    }

    #[test]
    fn only_four_transitions_between_states_are_allowed() {
        let states = [Responding, OnScene, Cleared];

        let allowed: Vec<_> = states
            .into_iter()
            .flat_map(|from| states.map(|to| (from, to)))
            .filter(|(from, to)| is_transition_allowed(*from, *to))
            .collect();

        assert_eq!(
            allowed,
            [
                (Responding, OnScene),
                (Responding, Cleared),
                (OnScene, Cleared),
                (Cleared, Responding)
            ]
        );
    }
}

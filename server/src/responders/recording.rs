//! Writes timeline entries with their activity entries. The caller then runs
//! `update_incident_state`, which recomputes the incident's counts.

use chrono::{DateTime, Utc};
use sqlx::MySqlConnection;
use uuid::Uuid;

use super::models::{EntryKind, ResponderState, StatusChange};
use super::queries::insert_responder_status;
use crate::activity::{ActivityAction, Actor, record_activity};
use crate::http::ApiResult;
use crate::incidents::lock::LockedIncident;
use crate::members::queries::get_member;

pub async fn record_status_change(
    connection: &mut MySqlConnection,
    actor: Actor,
    incident: &LockedIncident,
    change: StatusChange,
    kind: EntryKind,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    insert_responder_status(connection, actor, incident, change, kind, now).await?;

    let mut activity = incident.build_activity(match change.state {
        ResponderState::Responding => ActivityAction::ResponderResponding,
        ResponderState::OnScene => ActivityAction::ResponderOnScene,
        ResponderState::Cleared if kind == EntryKind::Forced => {
            ActivityAction::ResponderForceCleared
        }
        ResponderState::Cleared => ActivityAction::ResponderCleared,
    });
    if change.member_id != actor.member_id || kind == EntryKind::Forced {
        let subject = get_member(connection, actor.department_id, change.member_id).await?;
        activity = activity.with_subject(subject.name);
    }
    Ok(record_activity(connection, actor, activity, now).await?)
}

pub async fn force_clear_members(
    connection: &mut MySqlConnection,
    actor: Actor,
    incident: &LockedIncident,
    member_ids: &[Uuid],
    now: DateTime<Utc>,
) -> ApiResult<()> {
    for &member_id in member_ids {
        let change = StatusChange {
            id: Uuid::now_v7(),
            member_id,
            state: ResponderState::Cleared,
            occurred_at: now,
        };
        record_status_change(connection, actor, incident, change, EntryKind::Forced, now).await?;
    }
    Ok(())
}

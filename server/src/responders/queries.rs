use chrono::{DateTime, Utc};
use sqlx::MySqlConnection;
use uuid::Uuid;

use super::models::{EntryKind, ResponderState, ResponderStatus, StatusChange};
use super::timeline::Timeline;
use crate::activity::Actor;
use crate::incidents::lock::LockedIncident;

pub async fn list_timeline(
    connection: &mut MySqlConnection,
    department_id: Uuid,
    incident_id: Uuid,
) -> sqlx::Result<Timeline> {
    let entries = sqlx::query_as!(
        ResponderStatus,
        "SELECT entry.id, incident_id, member_id, responder.name AS member_name,
                responder.rank_title AS member_rank, state AS `state: ResponderState`,
                changed_at, occurred_at, recorded_by, recorder.name AS recorded_by_name,
                is_forced, is_historical
         FROM responder_statuses AS entry
         STRAIGHT_JOIN members AS responder
           ON responder.department_id = entry.department_id AND responder.id = entry.member_id
         STRAIGHT_JOIN members AS recorder
           ON recorder.department_id = entry.department_id AND recorder.id = entry.recorded_by
         WHERE entry.department_id = ? AND incident_id = ?
         ORDER BY timeline_index",
        department_id,
        incident_id,
    )
    .fetch_all(connection)
    .await?;
    Ok(Timeline { entries })
}

/// The shared lock delays a concurrent deactivation until the transaction ends, so that the
/// deactivation finds, and clears, the entry that the transaction stores.
pub async fn is_member_active(
    connection: &mut MySqlConnection,
    department_id: Uuid,
    member_id: Uuid,
) -> sqlx::Result<bool> {
    sqlx::query_scalar!(
        "SELECT active FROM members WHERE department_id = ? AND id = ? LOCK IN SHARE MODE",
        department_id,
        member_id,
    )
    .fetch_one(connection)
    .await
}

pub async fn insert_responder_status(
    connection: &mut MySqlConnection,
    actor: Actor,
    incident: &LockedIncident,
    change: StatusChange,
    kind: EntryKind,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO responder_statuses (department_id, incident_id, timeline_index, id, member_id,
                                         state, changed_at, occurred_at, recorded_by,
                                         is_forced, is_historical)
         SELECT ?, ?, COUNT(*), ?, ?, ?, ?, ?, ?, ?, ?
         FROM responder_statuses FORCE INDEX (PRIMARY) WHERE department_id = ? AND incident_id = ?",
        incident.department_id,
        incident.id,
        change.id,
        change.member_id,
        change.state,
        now,
        change.occurred_at,
        actor.member_id,
        kind == EntryKind::Forced,
        kind == EntryKind::Historical,
        incident.department_id,
        incident.id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

use sqlx::MySqlConnection;
use uuid::Uuid;

use super::models::{ResponderState, ResponderStatus};
use super::timeline::Timeline;

pub struct Responder {
    pub name: String,
    pub rank_title: String,
    pub active: bool,
}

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
         FROM responder_statuses AS entry FORCE INDEX (PRIMARY)
         STRAIGHT_JOIN members AS responder FORCE INDEX (PRIMARY)
           ON responder.department_id = entry.department_id AND responder.id = entry.member_id
         STRAIGHT_JOIN members AS recorder FORCE INDEX (PRIMARY)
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
pub async fn lock_responder(
    connection: &mut MySqlConnection,
    department_id: Uuid,
    member_id: Uuid,
) -> sqlx::Result<Responder> {
    sqlx::query_as!(
        Responder,
        "SELECT name, rank_title, active FROM members WHERE department_id = ? AND id = ?
         LOCK IN SHARE MODE",
        department_id,
        member_id,
    )
    .fetch_one(connection)
    .await
}

pub async fn insert_responder_status(
    connection: &mut MySqlConnection,
    department_id: Uuid,
    timeline_index: usize,
    entry: &ResponderStatus,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO responder_statuses (department_id, incident_id, timeline_index, id, member_id,
                                         state, changed_at, occurred_at, recorded_by,
                                         is_forced, is_historical)
         VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)",
        department_id,
        entry.incident_id,
        timeline_index as u32,
        entry.id,
        entry.member_id,
        entry.state,
        entry.changed_at.naive_utc(),
        entry.occurred_at.naive_utc(),
        entry.recorded_by,
        entry.is_forced,
        entry.is_historical,
    )
    .execute(connection)
    .await?;
    Ok(())
}

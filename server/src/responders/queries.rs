use std::collections::BTreeMap;

use sqlx::MySqlConnection;
use uuid::Uuid;

use super::models::{ResponderState, ResponderStatus};
use super::timeline::{Timeline, collect_current_states};
use crate::database::encode_id_list;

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

/// Returns the states of `member_ids` on `incident_ids`, by incident id and member id.
pub async fn list_member_states(
    connection: &mut MySqlConnection,
    department_id: Uuid,
    incident_ids: &[Uuid],
    member_ids: &[Uuid],
) -> sqlx::Result<BTreeMap<(Uuid, Uuid), ResponderState>> {
    if incident_ids.is_empty() || member_ids.is_empty() {
        return Ok(BTreeMap::new());
    }
    // `INSTR` needs no temporary table. A match across two ids would only add an unused state.
    let mut rows = sqlx::query!(
        "SELECT incident_id, timeline_index, member_id, state AS `state: ResponderState`,
                is_historical
         FROM JSON_TABLE(?, '$[*]' COLUMNS (id CHAR(32) PATH '$')) AS ids
         STRAIGHT_JOIN responder_statuses FORCE INDEX (PRIMARY)
           ON department_id = ? AND incident_id = UNHEX(ids.id)
         WHERE INSTR(UNHEX(?), member_id)",
        encode_id_list(incident_ids),
        department_id,
        String::from_iter(member_ids.iter().map(|id| id.simple().to_string())),
    )
    .fetch_all(connection)
    .await?;
    rows.sort_by_key(|row| row.timeline_index);
    let entries =
        rows.iter().map(|row| ((row.incident_id, row.member_id), row.state, row.is_historical));
    Ok(collect_current_states(entries))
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

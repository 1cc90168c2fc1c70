//! The incidents that a member responded to.

use sqlx::MySqlConnection;
use uuid::Uuid;

use super::CurrentMember;
use super::models::MemberResponse;
use crate::activity::Actor;
use crate::http::{ApiResult, Page, PageQuery};
use crate::incidents::lock::lock_incident;
use crate::incidents::queries::list_incidents_by_id;
use crate::incidents::state::save_incident_state;
use crate::responders::queries::list_timeline;
use crate::responders::recording::Recorder;
use crate::state::AppState;
use crate::values::Timestamp;

pub async fn list_responses(
    connection: &mut MySqlConnection,
    viewer: &CurrentMember,
    member_id: Uuid,
    page: &PageQuery,
) -> ApiResult<Page<MemberResponse>> {
    let (before_time, before_id) = page.decode_cursor::<(Timestamp, Uuid)>()?.unzip();
    // The subquery keeps one entry per incident: the member's first that is not `cleared`.
    let rows = sqlx::query!(
        "SELECT entry.incident_id, entry.occurred_at
         FROM responder_statuses AS entry FORCE INDEX (responder_statuses_by_member)
         STRAIGHT_JOIN incidents
           ON incidents.department_id = entry.department_id AND incidents.id = entry.incident_id
         WHERE entry.department_id = ? AND entry.member_id = ? AND incidents.voided_at IS NULL
           AND (? IS NULL OR entry.occurred_at < ?
                OR (entry.occurred_at = ? AND entry.incident_id < ?))
           AND entry.timeline_index =
             (SELECT MIN(other.timeline_index)
              FROM responder_statuses AS other FORCE INDEX (PRIMARY)
              WHERE other.department_id = entry.department_id
                AND other.incident_id = entry.incident_id
                AND other.member_id = entry.member_id AND other.state <> 'cleared')
         ORDER BY entry.occurred_at DESC, entry.incident_id DESC LIMIT ?",
        viewer.department_id,
        member_id,
        before_time,
        before_time,
        before_time,
        before_id,
        page.row_limit(),
    )
    .fetch_all(&mut *connection)
    .await?;
    let keys = page.build_page(rows, |row| (row.occurred_at, row.incident_id));

    let ids: Vec<Uuid> = keys.items.iter().map(|key| key.incident_id).collect();
    let incidents = list_incidents_by_id(connection, viewer, &ids).await?;
    let items = std::iter::zip(keys.items, incidents)
        .map(|(key, incident)| MemberResponse { responded_at: key.occurred_at, incident })
        .collect();
    Ok(Page { items, next_cursor: keys.next_cursor })
}

/// Force-clears a deactivated member from every incident in progress.
///
/// Call it after the deactivation has committed. A status change locks its incident and then the
/// member's row, so a transaction that held the member's row here would deadlock with it.
pub async fn clear_from_active_incidents(
    state: &AppState,
    actor: Actor,
    member_id: Uuid,
) -> ApiResult<()> {
    let incident_ids = sqlx::query_scalar!(
        "SELECT DISTINCT incidents.id FROM incidents
         STRAIGHT_JOIN responder_statuses AS entry FORCE INDEX (PRIMARY)
           ON entry.department_id = incidents.department_id AND entry.incident_id = incidents.id
         WHERE incidents.department_id = ? AND incidents.status = 'active' AND entry.member_id = ?",
        actor.department_id,
        member_id,
    )
    .fetch_all(&state.pool)
    .await?;

    for id in incident_ids {
        let mut transaction = state.pool.begin().await?;
        let incident = lock_incident(&mut transaction, actor.department_id, id).await?;
        let mut timeline = list_timeline(&mut transaction, actor.department_id, id).await?;
        if timeline.list_uncleared_member_ids().contains(&member_id) {
            let recorder = Recorder { actor, incident: &incident, now: state.clock.now() };
            recorder.force_clear_members(&mut transaction, &mut timeline, &[member_id]).await?;
            save_incident_state(&mut transaction, &incident, &timeline).await?;
        }
        transaction.commit().await?;
    }
    Ok(())
}

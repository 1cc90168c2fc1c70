//! Removes deactivated members from the incidents in progress.

use uuid::Uuid;

use crate::activity::Actor;
use crate::http::ApiResult;
use crate::incidents::lock::lock_incident;
use crate::incidents::state::save_incident_state;
use crate::responders::queries::{list_timeline, lock_responder};
use crate::responders::recording::Recorder;
use crate::state::AppState;

/// A scheduled job. It finishes the deactivations whose instance stopped after their commit.
pub async fn clear_deactivated_members(state: &AppState) -> ApiResult<()> {
    let actors = sqlx::query_as!(
        Actor,
        "SELECT DISTINCT entry.department_id, entry.member_id
         FROM departments
         STRAIGHT_JOIN incidents FORCE INDEX (incidents_by_status)
           ON incidents.department_id = departments.id AND incidents.status = 'active'
         STRAIGHT_JOIN responder_statuses AS entry FORCE INDEX (PRIMARY)
           ON entry.department_id = incidents.department_id AND entry.incident_id = incidents.id
         STRAIGHT_JOIN members
           ON members.department_id = entry.department_id AND members.id = entry.member_id
         WHERE NOT members.active",
    )
    .fetch_all(&state.pool)
    .await?;

    for actor in actors {
        clear_from_active_incidents(state, actor, actor.member_id).await?;
    }
    Ok(())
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
        // The member can have been reactivated since the caller read the row.
        let member = lock_responder(&mut transaction, actor.department_id, member_id).await?;
        if !member.active && timeline.list_uncleared_member_ids().contains(&member_id) {
            let recorder = Recorder { actor, incident: &incident, now: state.clock.now() };
            recorder.force_clear_members(&mut transaction, &mut timeline, &[member_id]).await?;
            save_incident_state(&mut transaction, &incident, &timeline).await?;
        }
        transaction.commit().await?;
    }
    Ok(())
}

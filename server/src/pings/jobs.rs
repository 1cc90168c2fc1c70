use chrono::TimeDelta;

use crate::http::ApiResult;
use crate::state::AppState;

const RETENTION_AFTER_CLOSE: TimeDelta = TimeDelta::hours(24);

/// Applies to the pings of an incident that nobody closes.
const MAX_RETENTION: TimeDelta = TimeDelta::days(7);

pub async fn delete_expired_pings(state: &AppState) -> ApiResult<()> {
    let now = state.clock.now();
    // A `DELETE` that joined `incidents` would lock the two tables in the opposite order to a
    // request, and could deadlock with one.
    let expired_pings = sqlx::query!(
        "SELECT ping.department_id, ping.incident_id, ping.member_id, ping.id
         FROM location_pings AS ping
         STRAIGHT_JOIN incidents
           ON incidents.department_id = ping.department_id AND incidents.id = ping.incident_id
         WHERE incidents.closed_at <= ? OR ping.at <= ?",
        now - RETENTION_AFTER_CLOSE,
        now - MAX_RETENTION,
    )
    .fetch_all(&state.pool)
    .await?;

    for ping in expired_pings {
        sqlx::query!(
            "DELETE FROM location_pings
             WHERE department_id = ? AND incident_id = ? AND member_id = ? AND id = ?",
            ping.department_id,
            ping.incident_id,
            ping.member_id,
            ping.id,
        )
        .execute(&state.pool)
        .await?;
    }
    Ok(())
}

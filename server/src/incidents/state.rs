//! The last step of a transaction that changes an incident's timeline, `closed_at` or `voided_at`.

use sqlx::MySqlConnection;

use super::lock::LockedIncident;
use super::models::IncidentDetail;
use super::queries::get_detail_with_timeline;
use super::write_queries::update_incident_state;
use crate::http::ApiResult;
use crate::members::CurrentMember;
use crate::responders::timeline::Timeline;
use crate::statistics::summaries::{update_incident_summaries, update_summary_from_detail};

/// Stores the incident's status, counts and summary.
pub async fn save_incident_state(
    connection: &mut MySqlConnection,
    incident: &LockedIncident,
    timeline: &Timeline,
) -> sqlx::Result<()> {
    update_incident_state(connection, incident, timeline).await?;
    update_incident_summaries(connection, incident.department_id, &[incident.id]).await
}

/// As `save_incident_state`. The summary and the returned detail share their queries.
pub async fn save_state_and_get_detail(
    connection: &mut MySqlConnection,
    viewer: &CurrentMember,
    incident: &LockedIncident,
    timeline: Timeline,
) -> ApiResult<IncidentDetail> {
    update_incident_state(connection, incident, &timeline).await?;
    let detail = get_detail_with_timeline(connection, viewer, incident.id, timeline).await?;
    update_summary_from_detail(connection, incident.number, &detail).await?;
    Ok(detail)
}

//! The start and the end of a transaction that changes a report.

use chrono::{DateTime, Utc};
use sqlx::{MySqlConnection, MySqlTransaction};
use uuid::Uuid;

use super::models::{Report, ReportStatus};
use super::queries::{find_incident_id, get_current_report, get_readable_report};
use super::revisions::insert_revision;
use super::write_queries::update_report;
use crate::activity::{NewActivity, record_activity};
use crate::http::{ApiError, ApiResult};
use crate::incidents::lock::{LockedIncident, lock_incident};
use crate::members::CurrentMember;
use crate::statistics::summaries::update_incident_summaries;

/// Locks the report's incident, whose lock guards the report, and then reads the report.
pub async fn lock_report(
    connection: &mut MySqlConnection,
    member: &CurrentMember,
    id: Uuid,
) -> ApiResult<(LockedIncident, Report)> {
    let incident_id = find_incident_id(connection, member.department_id, id)
        .await?
        .ok_or_else(|| ApiError::not_found("report", id))?;
    let incident = lock_incident(connection, member.department_id, incident_id).await?;
    Ok((incident, get_readable_report(connection, member, id).await?))
}

/// Stores `report` with `activity`, and a revision if it is approved. Returns the new version.
pub async fn commit_report_change(
    mut transaction: MySqlTransaction<'_>,
    member: &CurrentMember,
    incident: &LockedIncident,
    report: &Report,
    activity: NewActivity,
    now: DateTime<Utc>,
) -> ApiResult<Report> {
    update_report(&mut transaction, incident, report, now).await?;
    update_incident_summaries(&mut transaction, member.department_id, &[incident.id]).await?;
    let stored = get_current_report(&mut transaction, member.department_id, report.id).await?;
    if stored.status == ReportStatus::Approved {
        insert_revision(&mut transaction, member.department_id, &stored, now).await?;
    }
    record_activity(&mut transaction, member.as_actor(), activity, now).await?;
    transaction.commit().await?;
    Ok(stored)
}

use chrono::{DateTime, Utc};
use sqlx::MySqlConnection;
use uuid::Uuid;

use super::access::can_read_report;
use super::models::{Report, ReportContent, ReportStatus, ReportSummary};
use crate::database::encode_id_list;
use crate::http::{ApiError, ApiResult};
use crate::incidents::lock::{LockedIncident, lock_incident};
use crate::members::CurrentMember;

pub async fn insert_report(
    connection: &mut MySqlConnection,
    incident: &LockedIncident,
    id: Uuid,
    author_id: Uuid,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO reports (department_id, id, incident_id, author_id, narrative, actions_taken,
                              updated_at)
         VALUES (?, ?, ?, ?, '', '', ?)",
        incident.department_id,
        id,
        incident.id,
        author_id,
        now,
    )
    .execute(&mut *connection)
    .await?;
    update_report_status(connection, incident, ReportStatus::Draft).await
}

pub async fn get_report(
    connection: &mut MySqlConnection,
    department_id: Uuid,
    id: Uuid,
) -> ApiResult<Report> {
    let row = sqlx::query!(
        "SELECT incident_id, author_id, report_status AS `status: ReportStatus`, version,
                narrative, actions_taken, dispatched_at, en_route_at, on_scene_at, cleared_at,
                property_loss, injuries, submitted_at, updated_at
         FROM reports
         JOIN incidents
           ON incidents.department_id = reports.department_id AND incidents.id = incident_id
         WHERE reports.department_id = ? AND reports.id = ?",
        department_id,
        id,
    )
    .fetch_optional(&mut *connection)
    .await?
    .ok_or_else(|| ApiError::not_found("report", id))?;

    let personnel_ids = sqlx::query_scalar!(
        "SELECT member_id FROM report_personnel WHERE department_id = ? AND report_id = ?",
        department_id,
        id,
    )
    .fetch_all(connection)
    .await?;

    Ok(Report {
        id,
        incident_id: row.incident_id,
        author_id: row.author_id,
        status: row.status,
        version: row.version,
        content: ReportContent {
            narrative: row.narrative,
            actions_taken: row.actions_taken,
            dispatched_at: row.dispatched_at,
            en_route_at: row.en_route_at,
            on_scene_at: row.on_scene_at,
            cleared_at: row.cleared_at,
            personnel_ids: personnel_ids.into_iter().collect(),
            property_loss: row.property_loss,
            injuries: row.injuries,
        },
        submitted_at: row.submitted_at,
        updated_at: row.updated_at,
    })
}

/// Locks the report's incident, whose lock guards the report, and then reads the report.
pub async fn lock_report(
    connection: &mut MySqlConnection,
    department_id: Uuid,
    id: Uuid,
) -> ApiResult<(LockedIncident, Report)> {
    let incident_id = sqlx::query_scalar!(
        "SELECT incident_id FROM reports WHERE department_id = ? AND id = ?",
        department_id,
        id
    )
    .fetch_optional(&mut *connection)
    .await?
    .ok_or_else(|| ApiError::not_found("report", id))?;

    let incident = lock_incident(connection, department_id, incident_id).await?;
    Ok((incident, get_report(connection, department_id, id).await?))
}

pub async fn find_report_summary(
    connection: &mut MySqlConnection,
    viewer: &CurrentMember,
    incident_id: Uuid,
) -> sqlx::Result<Option<ReportSummary>> {
    sqlx::query!(
        "SELECT reports.id, author_id, author.name AS author_name, listed.member_id AS `listed_id?`
         FROM reports
         JOIN members AS author
           ON author.department_id = reports.department_id AND author.id = author_id
         LEFT JOIN report_personnel AS listed
           ON listed.department_id = reports.department_id AND listed.report_id = reports.id
          AND listed.member_id = ?
         WHERE reports.department_id = ? AND incident_id = ?",
        viewer.id,
        viewer.department_id,
        incident_id,
    )
    .map(|row| ReportSummary {
        id: row.id,
        author_id: row.author_id,
        author_name: row.author_name,
        is_readable: can_read_report(viewer, row.author_id, row.listed_id.is_some()),
    })
    .fetch_optional(connection)
    .await
}

/// Stores `content` and increments the version.
pub async fn update_report_content(
    connection: &mut MySqlConnection,
    department_id: Uuid,
    id: Uuid,
    content: &ReportContent,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE reports
         SET narrative = ?, actions_taken = ?, dispatched_at = ?, en_route_at = ?, on_scene_at = ?,
             cleared_at = ?, property_loss = ?, injuries = ?, updated_at = ?, version = version + 1
         WHERE department_id = ? AND id = ?",
        content.narrative,
        content.actions_taken,
        content.dispatched_at,
        content.en_route_at,
        content.on_scene_at,
        content.cleared_at,
        content.property_loss,
        content.injuries,
        now,
        department_id,
        id,
    )
    .execute(&mut *connection)
    .await?;

    sqlx::query!(
        "DELETE FROM report_personnel WHERE department_id = ? AND report_id = ?",
        department_id,
        id
    )
    .execute(&mut *connection)
    .await?;
    sqlx::query!(
        "INSERT INTO report_personnel (department_id, report_id, member_id)
         SELECT ?, ?, UNHEX(ids.id) FROM JSON_TABLE(?, '$[*]' COLUMNS (id CHAR(32) PATH '$')) AS ids",
        department_id, id, encode_id_list(&content.personnel_ids),
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn mark_report_submitted(
    connection: &mut MySqlConnection,
    incident: &LockedIncident,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE reports SET submitted_at = ?, updated_at = ?, version = version + 1
         WHERE department_id = ? AND incident_id = ?",
        now,
        now,
        incident.department_id,
        incident.id,
    )
    .execute(&mut *connection)
    .await?;
    update_report_status(connection, incident, ReportStatus::Submitted).await
}

async fn update_report_status(
    connection: &mut MySqlConnection,
    incident: &LockedIncident,
    status: ReportStatus,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE incidents SET report_status = ? WHERE department_id = ? AND id = ?",
        status,
        incident.department_id,
        incident.id
    )
    .execute(connection)
    .await?;
    Ok(())
}

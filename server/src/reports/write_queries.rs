//! Queries that change a report. Each needs the lock on the report's incident.

use std::collections::BTreeSet;

use chrono::{DateTime, Utc};
use sqlx::MySqlConnection;
use sqlx::types::Json;
use uuid::Uuid;

use super::models::{Report, ReportStatus};
use crate::database::encode_id_list;
use crate::incidents::lock::LockedIncident;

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

/// Stores `report`, except its personnel, apparatus and photos, and increments the version.
pub async fn update_report(
    connection: &mut MySqlConnection,
    incident: &LockedIncident,
    report: &Report,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    let Report { content, review, .. } = report;
    sqlx::query!(
        "UPDATE reports
         SET author_id = ?, narrative = ?, actions_taken = ?, dispatched_at = ?, en_route_at = ?,
             on_scene_at = ?, cleared_at = ?, property_loss = ?, injuries = ?, submitted_at = ?,
             review_comment = ?, returned_by = ?, returned_at = ?, approved_by = ?, approved_at = ?,
             amendment_reason = ?, revision_count = ?, neris = ?, updated_at = ?,
             version = version + 1
         WHERE department_id = ? AND id = ?",
        report.author_id,
        content.narrative,
        content.actions_taken,
        content.dispatched_at.map(|time| time.naive_utc()),
        content.en_route_at.map(|time| time.naive_utc()),
        content.on_scene_at.map(|time| time.naive_utc()),
        content.cleared_at.map(|time| time.naive_utc()),
        content.property_loss,
        content.injuries,
        report.submitted_at,
        review.review_comment,
        review.returned_by,
        review.returned_at,
        review.approved_by,
        review.approved_at,
        report.amendment_reason,
        report.revision_count,
        content.neris.as_ref().map(Json),
        now,
        incident.department_id,
        report.id,
    )
    .execute(&mut *connection)
    .await?;
    update_report_status(connection, incident, report.status).await
}

pub async fn replace_report_personnel(
    connection: &mut MySqlConnection,
    department_id: Uuid,
    report_id: Uuid,
    member_ids: &BTreeSet<Uuid>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM report_personnel WHERE department_id = ? AND report_id = ?",
        department_id,
        report_id,
    )
    .execute(&mut *connection)
    .await?;
    sqlx::query!(
        "INSERT INTO report_personnel (department_id, report_id, member_id)
         SELECT ?, ?, UNHEX(ids.id)
         FROM JSON_TABLE(?, '$[*]' COLUMNS (id CHAR(32) PATH '$')) AS ids",
        department_id,
        report_id,
        encode_id_list(member_ids),
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn replace_report_apparatus(
    connection: &mut MySqlConnection,
    department_id: Uuid,
    report_id: Uuid,
    apparatus_ids: &BTreeSet<Uuid>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM report_apparatus WHERE department_id = ? AND report_id = ?",
        department_id,
        report_id,
    )
    .execute(&mut *connection)
    .await?;
    sqlx::query!(
        "INSERT INTO report_apparatus
           (department_id, report_id, apparatus_id, incident_id, incident_opened_at)
         SELECT reports.department_id, reports.id, UNHEX(ids.id), incidents.id, opened_at
         FROM reports
         JOIN incidents
           ON incidents.department_id = reports.department_id AND incidents.id = reports.incident_id
         CROSS JOIN JSON_TABLE(?, '$[*]' COLUMNS (id CHAR(32) PATH '$')) AS ids
         WHERE reports.department_id = ? AND reports.id = ?",
        encode_id_list(apparatus_ids),
        department_id,
        report_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn delete_report(
    connection: &mut MySqlConnection,
    incident: &LockedIncident,
) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM reports WHERE department_id = ? AND incident_id = ?",
        incident.department_id,
        incident.id,
    )
    .execute(&mut *connection)
    .await?;
    update_report_status(connection, incident, ReportStatus::None).await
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

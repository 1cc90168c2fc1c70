//! The immutable copy of a report that each approval stores.

use chrono::{DateTime, Utc};
use sqlx::MySqlConnection;
use sqlx::types::Json;
use uuid::Uuid;

use super::models::{Report, ReportRevision};
use crate::http::{ApiError, ApiResult, ErrorCode, Page, PageQuery};
use crate::incidents::lock::LockedIncident;
use crate::media::references::{MediaOwner, MediaOwnerType, copy_media_references};
use crate::neris::record::apply_neris_settings;

pub(super) async fn insert_revision(
    connection: &mut MySqlConnection,
    department_id: Uuid,
    report: &Report,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    let id = Uuid::now_v7();
    sqlx::query!(
        "INSERT INTO report_revisions (department_id, id, report_id, revision_number, snapshot)
         VALUES (?, ?, ?, ?, ?)",
        department_id,
        id,
        report.id,
        report.revision_count,
        Json(report),
    )
    .execute(&mut *connection)
    .await?;

    let source = MediaOwner::new(MediaOwnerType::Report, report.id);
    let target = MediaOwner::new(MediaOwnerType::ReportRevision, id);
    copy_media_references(connection, department_id, source, target, now).await
}

pub(super) async fn get_revision(
    connection: &mut MySqlConnection,
    department_id: Uuid,
    report_id: Uuid,
    number: u32,
) -> ApiResult<Report> {
    let Json(report) = sqlx::query_scalar!(
        "SELECT snapshot AS `snapshot: Json<Report>` FROM report_revisions
         WHERE department_id = ? AND report_id = ? AND revision_number = ?",
        department_id,
        report_id,
        number,
    )
    .fetch_optional(&mut *connection)
    .await?
    .ok_or_else(|| ApiError::not_found("revision", format!("{number} of report {report_id}")))?;
    Ok(apply_neris_settings(connection, department_id, report).await?)
}

pub(super) async fn list_revisions(
    connection: &mut MySqlConnection,
    department_id: Uuid,
    report_id: Uuid,
    page: &PageQuery,
) -> ApiResult<Page<ReportRevision>> {
    let before_number = page.decode_cursor()?.unwrap_or(u32::MAX);
    let rows = sqlx::query_scalar!(
        "SELECT snapshot AS `snapshot: Json<ReportRevision>` FROM report_revisions
         WHERE department_id = ? AND report_id = ? AND revision_number < ?
         ORDER BY revision_number DESC LIMIT ?",
        department_id,
        report_id,
        before_number,
        page.row_limit(),
    )
    .fetch_all(connection)
    .await?;
    let revisions = rows.into_iter().map(|Json(revision)| revision).collect();
    Ok(page.build_page(revisions, |revision| revision.number))
}

pub async fn get_report_id(
    connection: &mut MySqlConnection,
    department_id: Uuid,
    revision_id: Uuid,
) -> sqlx::Result<Uuid> {
    sqlx::query_scalar!(
        "SELECT report_id FROM report_revisions WHERE department_id = ? AND id = ?",
        department_id,
        revision_id,
    )
    .fetch_one(connection)
    .await
}

/// Fails if the incident's report has ever been approved, also while it is being amended.
pub async fn require_no_revisions(
    connection: &mut MySqlConnection,
    incident: &LockedIncident,
) -> ApiResult<()> {
    let revision_count = sqlx::query_scalar!(
        "SELECT revision_count FROM reports WHERE department_id = ? AND incident_id = ?",
        incident.department_id,
        incident.id,
    )
    .fetch_optional(connection)
    .await?;

    if revision_count.is_some_and(|count| count > 0) {
        let detail = format!("incident {} has an approved report", incident.number);
        return Err(ApiError::new(ErrorCode::ReportApproved, detail));
    }
    Ok(())
}

//! Queries for the lists of unfinished work. Each reads keys from an index range that holds no
//! finished report, and omits voided incidents.

use chrono::{DateTime, Utc};
use sqlx::MySqlConnection;
use uuid::Uuid;

use super::models::{ReportListItem, ReportStatus};
use crate::database::encode_id_list;
use crate::incidents::list_queries::IncidentKey;
use crate::incidents::models::IncidentType;
use crate::incidents::numbering::IncidentNumber;
use crate::members::CurrentMember;
use crate::values::Timestamp;

pub struct ReportKey {
    pub id: Uuid,
    pub sort_time: DateTime<Utc>,
}

pub async fn list_draft_keys(
    connection: &mut MySqlConnection,
    author: &CurrentMember,
    cursor: Option<(Timestamp, Uuid)>,
    row_limit: u32,
) -> sqlx::Result<Vec<ReportKey>> {
    let (before_time, before_id) = cursor.unzip();
    sqlx::query_as!(
        ReportKey,
        "SELECT reports.id, reports.updated_at AS sort_time
         FROM reports FORCE INDEX (reports_by_author)
         STRAIGHT_JOIN incidents FORCE INDEX (PRIMARY)
           ON incidents.department_id = reports.department_id AND incidents.id = incident_id
         WHERE reports.department_id = ? AND author_id = ? AND submitted_at IS NULL
           AND voided_at IS NULL
           AND (? IS NULL OR reports.updated_at < ? OR (reports.updated_at = ? AND reports.id < ?))
         ORDER BY reports.updated_at DESC, reports.id DESC LIMIT ?",
        author.department_id,
        author.id,
        before_time,
        before_time,
        before_time,
        before_id,
        row_limit,
    )
    .fetch_all(connection)
    .await
}

/// Returns the keys of the drafts and returned reports whose author is not `reviewer`.
pub async fn list_other_draft_keys(
    connection: &mut MySqlConnection,
    reviewer: &CurrentMember,
    cursor: Option<(Timestamp, Uuid)>,
    row_limit: u32,
) -> sqlx::Result<Vec<ReportKey>> {
    let (after_time, after_id) = cursor.unzip();
    sqlx::query_as!(
        ReportKey,
        "SELECT reports.id, reports.updated_at AS sort_time
         FROM reports FORCE INDEX (reports_by_last_change)
         STRAIGHT_JOIN incidents FORCE INDEX (PRIMARY)
           ON incidents.department_id = reports.department_id AND incidents.id = incident_id
         WHERE reports.department_id = ? AND submitted_at IS NULL
           AND author_id <> ? AND voided_at IS NULL
           AND (? IS NULL OR reports.updated_at > ? OR (reports.updated_at = ? AND reports.id > ?))
         ORDER BY reports.updated_at, reports.id LIMIT ?",
        reviewer.department_id,
        reviewer.id,
        after_time,
        after_time,
        after_time,
        after_id,
        row_limit,
    )
    .fetch_all(connection)
    .await
}

pub async fn list_submitted_keys(
    connection: &mut MySqlConnection,
    department_id: Uuid,
    cursor: Option<(Timestamp, Uuid)>,
    row_limit: u32,
) -> sqlx::Result<Vec<ReportKey>> {
    let (after_time, after_id) = cursor.unzip();
    sqlx::query_as!(
        ReportKey,
        "SELECT reports.id, submitted_at AS `sort_time!`
         FROM reports FORCE INDEX (reports_by_approval)
         STRAIGHT_JOIN incidents FORCE INDEX (PRIMARY)
           ON incidents.department_id = reports.department_id AND incidents.id = incident_id
         WHERE reports.department_id = ? AND approved_at IS NULL AND submitted_at IS NOT NULL
           AND voided_at IS NULL
           AND (? IS NULL OR submitted_at > ? OR (submitted_at = ? AND reports.id > ?))
         ORDER BY submitted_at, reports.id LIMIT ?",
        department_id,
        after_time,
        after_time,
        after_time,
        after_id,
        row_limit,
    )
    .fetch_all(connection)
    .await
}

pub async fn list_unreported_keys(
    connection: &mut MySqlConnection,
    department_id: Uuid,
    cursor: Option<(Timestamp, u32)>,
    row_limit: u32,
) -> sqlx::Result<Vec<IncidentKey>> {
    let (before_time, before_sequence) = cursor.unzip();
    sqlx::query_as!(
        IncidentKey,
        "SELECT id, opened_at, number_sequence
         FROM incidents FORCE INDEX (incidents_by_report_status)
         WHERE department_id = ? AND report_status = 'none' AND status = 'closed'
           AND voided_at IS NULL AND is_imported = FALSE
           AND (? IS NULL OR opened_at < ? OR (opened_at = ? AND number_sequence < ?))
         ORDER BY opened_at DESC, number_sequence DESC LIMIT ?",
        department_id,
        before_time,
        before_time,
        before_time,
        before_sequence,
        row_limit,
    )
    .fetch_all(connection)
    .await
}

/// Returns the reports of `keys`, in that order.
pub async fn list_reports_by_key(
    connection: &mut MySqlConnection,
    department_id: Uuid,
    keys: &[ReportKey],
) -> sqlx::Result<Vec<ReportListItem>> {
    sqlx::query!(
        "SELECT reports.id, incident_id, number_year, number_sequence, type AS `type: IncidentType`,
                address, opened_at, author_id, author.name AS author_name,
                report_status AS `status: ReportStatus`,
                LEFT(review_comment, 200) AS review_comment, revision_count, submitted_at,
                reports.updated_at
         FROM JSON_TABLE(?, '$[*]' COLUMNS (list_index FOR ORDINALITY, id CHAR(32) PATH '$')) AS ids
         STRAIGHT_JOIN reports ON reports.department_id = ? AND reports.id = UNHEX(ids.id)
         STRAIGHT_JOIN incidents
           ON incidents.department_id = reports.department_id AND incidents.id = incident_id
         STRAIGHT_JOIN members AS author
           ON author.department_id = reports.department_id AND author.id = author_id
         ORDER BY ids.list_index",
        encode_id_list(keys.iter().map(|key| &key.id)),
        department_id,
    )
    .map(|row| ReportListItem {
        id: row.id,
        incident_id: row.incident_id,
        incident_number: IncidentNumber::new(row.number_year, row.number_sequence).to_string(),
        incident_type: row.r#type,
        incident_address: row.address,
        incident_opened_at: row.opened_at,
        author_id: row.author_id,
        author_name: row.author_name,
        status: row.status,
        review_comment: row.review_comment,
        is_amendment: row.revision_count > 0,
        submitted_at: row.submitted_at,
        updated_at: row.updated_at,
    })
    .fetch_all(connection)
    .await
}

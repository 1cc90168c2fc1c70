//! Queries that select the keys of the entries that a member may read, newest first.
//!
//! An entry follows the permission of its record. A member without that permission reads only the
//! entries of their own records: the reports that they wrote or are listed on, the training
//! sessions that they attended, and their certifications.

use std::ops::Range;

use chrono::{DateTime, NaiveDateTime, Utc};
use sqlx::{AssertSqlSafe, MySqlConnection};
use uuid::Uuid;

use super::EntityType;
use super::models::{ActivityFilter, EntryKey};
use crate::http::{ApiResult, Page, PageQuery};
use crate::members::{CurrentMember, Permission};
use crate::values::Timestamp;

/// The newest `row_limit` entries from `start_time` up to, and excluding, `(end_time, end_id)`.
///
/// The times are naive UTC, which SQLx binds as DATETIME. It binds `DateTime<Utc>` as TIMESTAMP,
/// with which MariaDB matches no row for a range that has no `from` and `to`.
struct KeyRange {
    start_time: NaiveDateTime,
    end_time: NaiveDateTime,
    end_id: Uuid,
    row_limit: u32,
}

pub async fn list_entry_keys(
    connection: &mut MySqlConnection,
    viewer: &CurrentMember,
    times: Range<DateTime<Utc>>,
    filter: &ActivityFilter,
    page: &PageQuery,
) -> ApiResult<Page<EntryKey>> {
    let (end_time, end_id) = match page.decode_cursor::<(Timestamp, Uuid)>()? {
        Some((at, id)) => (at.naive_utc(), id),
        None => (times.end.naive_utc(), Uuid::nil()),
    };
    let start_time = times.start.naive_utc();
    let range = KeyRange { start_time, end_time, end_id, row_limit: page.row_limit() };

    let keys = if filter.entity_type.is_none_or(|entity_type| can_read_all(viewer, entity_type)) {
        list_keys_by_time(connection, viewer, filter, range).await?
    } else {
        list_keys_by_own_record(connection, viewer, filter, range).await?
    };
    Ok(page.build_page(keys, |key| (key.at, key.id)))
}

fn can_read_all(viewer: &CurrentMember, entity_type: EntityType) -> bool {
    use EntityType::*;
    match entity_type {
        Invite => viewer.has_permission(Permission::ManageMembers),
        Report => viewer.has_permission(Permission::ReviewReports),
        TrainingSession | Certification => viewer.has_permission(Permission::ManageTraining),
        Department | Station | Member | Incident | Apparatus | Occupancy | Inspection | Note => {
            true
        }
    }
}

/// Scans the log backwards and skips the entries that `viewer` may not read.
async fn list_keys_by_time(
    connection: &mut MySqlConnection,
    viewer: &CurrentMember,
    filter: &ActivityFilter,
    range: KeyRange,
) -> sqlx::Result<Vec<EntryKey>> {
    // Given a choice, the optimizer can sort all of a member's entries.
    let index_name = match (filter.member_id, filter.entity_type) {
        (None, None) => "PRIMARY",
        (Some(_), None) => "activity_by_actor",
        (None, Some(_)) => "activity_by_entity_type",
        (Some(_), Some(_)) => "activity_by_actor_and_entity_type",
    };
    sqlx::query_as(AssertSqlSafe(format!(
        "SELECT entry.at, entry.id FROM activity_entries AS entry FORCE INDEX ({index_name})
         WHERE entry.department_id = ?
           AND (? IS NULL OR entry.actor_id = ?) AND (? IS NULL OR entry.entity_type = ?)
           AND entry.at BETWEEN ? AND ? AND (entry.at < ? OR entry.id < ?)
           AND CASE entry.entity_type
             WHEN 'department' THEN ?
               OR entry.action NOT IN ('records_imported', 'import_undone', 'records_exported')
             WHEN 'invite' THEN ?
             WHEN 'report' THEN ?
               OR EXISTS (SELECT 1 FROM reports
                          WHERE department_id = entry.department_id
                            AND id = entry.entity_id AND author_id = ?)
               OR EXISTS (SELECT 1 FROM report_personnel
                          WHERE department_id = entry.department_id
                            AND report_id = entry.entity_id AND member_id = ?)
             WHEN 'training_session' THEN ?
               OR EXISTS (SELECT 1 FROM training_attendees
                          WHERE department_id = entry.department_id
                            AND session_id = entry.entity_id AND member_id = ?)
             WHEN 'certification' THEN ?
               OR EXISTS (SELECT 1 FROM certifications
                          WHERE department_id = entry.department_id
                            AND id = entry.entity_id AND member_id = ?)
             ELSE TRUE
           END
         ORDER BY entry.at DESC, entry.id DESC LIMIT ?"
    )))
    .bind(viewer.department_id)
    .bind(filter.member_id)
    .bind(filter.member_id)
    .bind(filter.entity_type)
    .bind(filter.entity_type)
    .bind(range.start_time)
    .bind(range.end_time)
    .bind(range.end_time)
    .bind(range.end_id)
    .bind(viewer.has_permission(Permission::ManageDepartment))
    .bind(can_read_all(viewer, EntityType::Invite))
    .bind(can_read_all(viewer, EntityType::Report))
    .bind(viewer.id)
    .bind(viewer.id)
    .bind(can_read_all(viewer, EntityType::TrainingSession))
    .bind(viewer.id)
    .bind(can_read_all(viewer, EntityType::Certification))
    .bind(viewer.id)
    .bind(range.row_limit)
    .fetch_all(connection)
    .await
}

/// Starts from the records of `viewer`. For a type of which they may read few or no entries, a
/// scan by time would read its whole history.
async fn list_keys_by_own_record(
    connection: &mut MySqlConnection,
    viewer: &CurrentMember,
    filter: &ActivityFilter,
    range: KeyRange,
) -> sqlx::Result<Vec<EntryKey>> {
    sqlx::query_as!(
        EntryKey,
        "SELECT entry.at, entry.id
         FROM (SELECT id, 'report' AS entity_type
               FROM reports WHERE department_id = ? AND author_id = ?
               UNION SELECT report_id, 'report'
               FROM report_personnel WHERE department_id = ? AND member_id = ?
               UNION SELECT session_id, 'training_session'
               FROM training_attendees WHERE department_id = ? AND member_id = ?
               UNION SELECT id, 'certification'
               FROM certifications WHERE department_id = ? AND member_id = ?) AS own
         STRAIGHT_JOIN activity_entries AS entry FORCE INDEX (activity_by_entity)
           ON entry.department_id = ? AND entry.entity_id = own.id
         WHERE own.entity_type = ? AND entry.entity_type = ? AND (? IS NULL OR entry.actor_id = ?)
           AND entry.at BETWEEN ? AND ? AND (entry.at < ? OR entry.id < ?)
         ORDER BY entry.at DESC, entry.id DESC LIMIT ?",
        viewer.department_id,
        viewer.id,
        viewer.department_id,
        viewer.id,
        viewer.department_id,
        viewer.id,
        viewer.department_id,
        viewer.id,
        viewer.department_id,
        filter.entity_type,
        filter.entity_type,
        filter.member_id,
        filter.member_id,
        range.start_time,
        range.end_time,
        range.end_time,
        range.end_id,
        range.row_limit,
    )
    .fetch_all(connection)
    .await
}

use chrono::NaiveDate;
use rust_decimal::Decimal;
use sqlx::{MySqlConnection, MySqlPool};
use uuid::Uuid;

use super::models::{InspectionStatistics, TrainingCategoryStatistics, TrainingStatistics};
use super::scope::Scope;
use crate::apparatus::models::ApparatusStatus;
use crate::http::{ApiResult, FieldError, FieldErrorCode};
use crate::training::models::TrainingCategory;

pub struct MemberRow {
    pub id: Uuid,
    pub name: String,
    pub rank_title: String,
    pub active: bool,
    pub station_id: Option<Uuid>,
    pub training_hours: Option<Decimal>,
}

pub struct ApparatusRow {
    pub id: Uuid,
    pub unit_number: String,
    pub kind: String,
    pub status: ApparatusStatus,
    pub station_id: Option<Uuid>,
    pub is_removed: bool,
}

/// Accepts a removed station, which keeps its incidents.
pub async fn get_station_name(
    connection: &mut MySqlConnection,
    scope: Scope<'_>,
) -> ApiResult<Option<String>> {
    let Some(id) = scope.station_id else { return Ok(None) };
    let name = sqlx::query_scalar!(
        "SELECT name FROM stations WHERE department_id = ? AND id = ?",
        scope.viewer.department_id,
        id,
    )
    .fetch_optional(connection)
    .await?;
    if name.is_none() {
        let message = format!("({id}) is not a station of this department");
        return Err(FieldError::new("stationId", FieldErrorCode::UnknownReference, message).into());
    }
    Ok(name)
}

/// Returns every member of the department, by name, with their training hours up to `today`.
pub async fn list_members(
    pool: &MySqlPool,
    scope: Scope<'_>,
    today: NaiveDate,
) -> sqlx::Result<Vec<MemberRow>> {
    sqlx::query_as!(
        MemberRow,
        "SELECT id, name, rank_title, active, station_id, training_hours
         FROM members
         LEFT JOIN (
           SELECT member_id, SUM(hours) AS training_hours
           FROM training_sessions AS session
           STRAIGHT_JOIN training_attendees AS attendee FORCE INDEX (PRIMARY)
             ON attendee.department_id = session.department_id AND session_id = session.id
           WHERE session.department_id = ? AND date BETWEEN ? AND ?
           GROUP BY member_id
         ) AS training ON member_id = id
         WHERE department_id = ?
         ORDER BY name, id",
        scope.viewer.department_id,
        scope.dates.from,
        scope.dates.to.min(today),
        scope.viewer.department_id,
    )
    .fetch_all(pool)
    .await
}

/// Returns every unit of the department, by unit number.
pub async fn list_apparatus(
    connection: &mut MySqlConnection,
    department_id: Uuid,
) -> sqlx::Result<Vec<ApparatusRow>> {
    sqlx::query_as!(
        ApparatusRow,
        "SELECT id, unit_number, kind, status AS `status: ApparatusStatus`, station_id,
                removed_at IS NOT NULL AS `is_removed: bool`
         FROM apparatus WHERE department_id = ? ORDER BY sort_key, id",
        department_id,
    )
    .fetch_all(connection)
    .await
}

impl ApparatusRow {
    pub fn is_current(&self) -> bool {
        !self.is_removed && self.status != ApparatusStatus::Retired
    }
}

/// Omits the sessions after `today`.
pub async fn sum_training(
    connection: &mut MySqlConnection,
    scope: Scope<'_>,
    today: NaiveDate,
) -> sqlx::Result<TrainingStatistics> {
    let by_category = sqlx::query!(
        "SELECT category AS `category!: TrainingCategory`, COUNT(*) AS session_count,
                SUM(hours) AS `session_hours!`, SUM(hours * attendee_count) AS `member_hours!`
         FROM (
           SELECT category, hours,
                  (SELECT COUNT(*) FROM training_attendees AS attendee FORCE INDEX (PRIMARY)
                   WHERE attendee.department_id = session.department_id AND session_id = session.id
                     AND (? IS NULL OR ? = (
                       SELECT station_id FROM members
                       WHERE members.department_id = attendee.department_id
                         AND members.id = member_id))) AS attendee_count
           FROM training_sessions AS session WHERE department_id = ? AND date BETWEEN ? AND ?
         ) AS sessions
         WHERE ? IS NULL OR attendee_count > 0
         GROUP BY category ORDER BY category",
        scope.station_id,
        scope.station_id,
        scope.viewer.department_id,
        scope.dates.from,
        scope.dates.to.min(today),
        scope.station_id,
    )
    .map(|row| TrainingCategoryStatistics {
        category: row.category,
        session_count: row.session_count as u32,
        session_hours: row.session_hours,
        member_hours: row.member_hours,
    })
    .fetch_all(connection)
    .await?;
    Ok(TrainingStatistics {
        session_count: by_category.iter().map(|totals| totals.session_count).sum(),
        session_hours: by_category.iter().map(|totals| totals.session_hours).sum(),
        member_hours: by_category.iter().map(|totals| totals.member_hours).sum(),
        by_category,
    })
}

pub async fn count_inspections(
    connection: &mut MySqlConnection,
    scope: Scope<'_>,
) -> sqlx::Result<InspectionStatistics> {
    sqlx::query!(
        "SELECT COUNT(*) AS inspection_count, COUNT(IF(result = 'pass', 1, NULL)) AS pass_count,
                COUNT(IF(result = 'fail', 1, NULL)) AS fail_count,
                COUNT(IF(result = 'reinspect', 1, NULL)) AS reinspect_count
         FROM inspections FORCE INDEX (inspections_by_date)
         WHERE department_id = ? AND date BETWEEN ? AND ?
           AND (? IS NULL OR EXISTS (
             SELECT 1 FROM occupancies
             WHERE occupancies.department_id = inspections.department_id
               AND occupancies.id = occupancy_id AND station_id = ?))",
        scope.viewer.department_id,
        scope.dates.from,
        scope.dates.to,
        scope.station_id,
        scope.station_id,
    )
    .map(|row| InspectionStatistics {
        inspection_count: row.inspection_count as u32,
        pass_count: row.pass_count as u32,
        fail_count: row.fail_count as u32,
        reinspect_count: row.reinspect_count as u32,
    })
    .fetch_one(connection)
    .await
}

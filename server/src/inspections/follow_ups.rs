//! A follow-up is open from the inspection that sets its date until another inspection names that
//! one as its predecessor, or the occupancy is removed.

use std::collections::HashSet;

use chrono::NaiveDate;
use serde::Serialize;
use sqlx::MySqlConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::occupancies::lock::LockedOccupancy;

/// An open follow-up is `scheduled`, `due` on its date in the department's time zone, then
/// `overdue`. It is `closed` by a follow-up inspection or the occupancy's removal.
#[derive(Clone, Copy, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum FollowUpStatus {
    Scheduled,
    Due,
    Overdue,
    Closed,
}

impl FollowUpStatus {
    pub fn from_open_date(date: NaiveDate, today: NaiveDate) -> Self {
        match (date - today).num_days() {
            ..0 => Self::Overdue,
            0 => Self::Due,
            1.. => Self::Scheduled,
        }
    }
}

/// Recomputes `open_follow_up_date` for the occupancy's inspections.
pub async fn update_open_follow_ups(
    connection: &mut MySqlConnection,
    occupancy: &LockedOccupancy,
) -> sqlx::Result<()> {
    let rows = sqlx::query!(
        "SELECT id, previous_inspection_id, follow_up_date, open_follow_up_date
         FROM inspections FORCE INDEX (inspections_by_occupancy)
         WHERE department_id = ? AND occupancy_id = ?",
        occupancy.department_id,
        occupancy.id,
    )
    .fetch_all(&mut *connection)
    .await?;

    let followed_ids: HashSet<Uuid> =
        rows.iter().filter_map(|row| row.previous_inspection_id).collect();
    for row in rows {
        let is_open = occupancy.removed_at.is_none() && !followed_ids.contains(&row.id);
        let open_date = row.follow_up_date.filter(|_| is_open);
        if open_date != row.open_follow_up_date {
            sqlx::query!(
                "UPDATE inspections SET open_follow_up_date = ? WHERE department_id = ? AND id = ?",
                open_date,
                occupancy.department_id,
                row.id,
            )
            .execute(&mut *connection)
            .await?;
        }
    }
    Ok(())
}

use chrono::{DateTime, Utc};
use sqlx::MySqlConnection;
use uuid::Uuid;

use super::matching::validate_occupancy_id;
use crate::activity::{ActivityAction, NewActivity};
use crate::http::{ApiError, ApiResult, ErrorCode};

/// An occupancy whose row the current transaction has locked.
pub struct LockedOccupancy {
    pub department_id: Uuid,
    pub id: Uuid,
    pub name: String,
    pub has_pre_plan: bool,
    pub removed_at: Option<DateTime<Utc>>,
}

/// Locks the occupancy. Every transaction that writes it, its pre-plan or one of its inspections
/// starts here.
pub async fn lock_occupancy(
    connection: &mut MySqlConnection,
    department_id: Uuid,
    id: Uuid,
) -> ApiResult<LockedOccupancy> {
    sqlx::query_as!(
        LockedOccupancy,
        "SELECT department_id, id, name, has_pre_plan, removed_at FROM occupancies
         WHERE department_id = ? AND id = ? FOR UPDATE",
        department_id,
        id,
    )
    .fetch_optional(connection)
    .await?
    .ok_or_else(|| ApiError::not_found("occupancy", id))
}

/// Locks the occupancy that a request body names, where an unknown `id` is a field error.
pub async fn lock_referenced_occupancy(
    connection: &mut MySqlConnection,
    department_id: Uuid,
    id: Uuid,
) -> ApiResult<LockedOccupancy> {
    validate_occupancy_id(connection, department_id, Some(id)).await?;
    lock_occupancy(connection, department_id, id).await
}

impl LockedOccupancy {
    pub fn build_activity(&self, action: ActivityAction) -> NewActivity {
        NewActivity::new(action, self.id, &self.name)
    }

    pub fn require_not_removed(&self) -> ApiResult<()> {
        if let Some(removed_at) = self.removed_at {
            let detail = format!("occupancy {} was removed at {removed_at:?}", self.id);
            return Err(ApiError::new(ErrorCode::OccupancyRemoved, detail));
        }
        Ok(())
    }
}

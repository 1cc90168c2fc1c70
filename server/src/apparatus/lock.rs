use chrono::{DateTime, Utc};
use sqlx::MySqlConnection;
use uuid::Uuid;

use super::models::ApparatusKey;
use crate::activity::{ActivityAction, NewActivity};
use crate::http::{ApiError, ApiResult, ErrorCode};

/// A unit whose row the current transaction has locked.
pub struct LockedApparatus {
    pub key: ApparatusKey,
    pub unit_number: String,
    pub removed_at: Option<DateTime<Utc>>,
}

/// Locks the unit. Every transaction that writes it or a row under it starts here, except that one
/// which also locks an incident locks the incident first.
pub async fn lock_apparatus(
    connection: &mut MySqlConnection,
    department_id: Uuid,
    id: Uuid,
) -> ApiResult<LockedApparatus> {
    sqlx::query!(
        "SELECT unit_number, removed_at FROM apparatus
         WHERE department_id = ? AND id = ? FOR UPDATE",
        department_id,
        id,
    )
    .map(|row| LockedApparatus {
        key: ApparatusKey { department_id, id },
        unit_number: row.unit_number,
        removed_at: row.removed_at,
    })
    .fetch_optional(connection)
    .await?
    .ok_or_else(|| ApiError::not_found("apparatus", id))
}

impl LockedApparatus {
    pub fn build_activity(&self, action: ActivityAction) -> NewActivity {
        NewActivity::new(action, self.key.id, &self.unit_number)
    }

    pub fn require_not_removed(&self) -> ApiResult<()> {
        if let Some(removed_at) = self.removed_at {
            let detail = format!("apparatus {} was removed at {removed_at:?}", self.key.id);
            return Err(ApiError::new(ErrorCode::ApparatusRemoved, detail));
        }
        Ok(())
    }
}

use chrono::{DateTime, Utc};
use sqlx::MySqlConnection;
use uuid::Uuid;

use super::numbering::IncidentNumber;
use crate::activity::{ActivityAction, NewActivity};
use crate::http::{ApiError, ApiResult, ErrorCode};

/// An incident whose row the current transaction has locked.
pub struct LockedIncident {
    pub department_id: Uuid,
    pub id: Uuid,
    pub number: IncidentNumber,
    pub opened_at: DateTime<Utc>,
    pub closed_at: Option<DateTime<Utc>>,
    pub voided_at: Option<DateTime<Utc>>,
}

/// Locks the incident. Every transaction that writes it or a row under it starts here: inserting
/// a child row first takes a shared lock on the parent, and two such transactions deadlock.
/// Pings are the exception: each is written or deleted by a single statement.
pub async fn lock_incident(
    connection: &mut MySqlConnection,
    department_id: Uuid,
    id: Uuid,
) -> ApiResult<LockedIncident> {
    sqlx::query!(
        "SELECT number_year, number_sequence, opened_at, closed_at, voided_at
         FROM incidents WHERE department_id = ? AND id = ? FOR UPDATE",
        department_id,
        id,
    )
    .map(|row| LockedIncident {
        department_id,
        id,
        number: IncidentNumber::new(row.number_year, row.number_sequence),
        opened_at: row.opened_at,
        closed_at: row.closed_at,
        voided_at: row.voided_at,
    })
    .fetch_optional(connection)
    .await?
    .ok_or_else(|| ApiError::not_found("incident", id))
}

impl LockedIncident {
    pub fn build_activity(&self, action: ActivityAction) -> NewActivity {
        NewActivity::new(action, self.id, self.number)
    }

    pub fn require_not_voided(&self) -> ApiResult<()> {
        if let Some(voided_at) = self.voided_at {
            let detail = format!("incident {} was voided at {voided_at:?}", self.number);
            return Err(ApiError::new(ErrorCode::IncidentVoided, detail));
        }
        Ok(())
    }
}

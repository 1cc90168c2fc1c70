use chrono::{DateTime, Utc};
use sqlx::MySqlConnection;
use uuid::Uuid;

use super::models::CreateMaintenanceEntryRequest;
use super::queries::insert_entry;
use crate::activity::{ActivityAction, Actor, record_activity};
use crate::apparatus::lock::LockedApparatus;
use crate::database::is_duplicate_key;

/// Stores an entry with its activity entry, and returns its id. A repeated id writes nothing.
pub async fn record_maintenance(
    connection: &mut MySqlConnection,
    actor: Actor,
    apparatus: &LockedApparatus,
    request: &CreateMaintenanceEntryRequest,
    now: DateTime<Utc>,
) -> sqlx::Result<Uuid> {
    let id = request.id.unwrap_or_else(Uuid::now_v7);
    let result = insert_entry(connection, apparatus.key, id, request).await;
    if !is_duplicate_key(&result) {
        result?;
        let activity = apparatus.build_activity(ActivityAction::MaintenanceRecorded);
        record_activity(connection, actor, activity, now).await?;
    }
    Ok(id)
}

use chrono::{DateTime, TimeDelta, Utc};
use sqlx::MySqlConnection;
use uuid::Uuid;

use super::ActivityAction;

const THROTTLE_INTERVAL: TimeDelta = TimeDelta::minutes(10);

/// The member who makes a change.
#[derive(Clone, Copy)]
pub struct Actor {
    pub department_id: Uuid,
    pub member_id: Uuid,
}

/// An entry to append. Its labels are names or numbers, never narrative text or coordinates.
pub struct NewActivity {
    action: ActivityAction,
    entity_id: Uuid,
    entity_label: String,
    subject_label: Option<String>,
}

impl NewActivity {
    pub fn new(action: ActivityAction, entity_id: Uuid, entity_label: impl ToString) -> Self {
        Self { action, entity_id, entity_label: entity_label.to_string(), subject_label: None }
    }

    /// Names a second record that the action involves, such as another member.
    pub fn with_subject(self, subject_label: impl ToString) -> Self {
        Self { subject_label: Some(subject_label.to_string()), ..self }
    }
}

/// Appends an entry. `connection` must be the transaction that makes the change.
pub async fn record_activity(
    connection: &mut MySqlConnection,
    actor: Actor,
    activity: NewActivity,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO activity_entries (department_id, at, id, actor_id, action, entity_type,
                                       entity_id, entity_label, subject_label)
         VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)",
        actor.department_id,
        now,
        Uuid::now_v7(),
        actor.member_id,
        activity.action,
        activity.action.entity_type(),
        activity.entity_id,
        activity.entity_label,
        activity.subject_label,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Appends an entry unless `actor` has an equal one within `THROTTLE_INTERVAL`.
pub async fn record_throttled_activity(
    connection: &mut MySqlConnection,
    actor: Actor,
    activity: NewActivity,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    let recent_entry_id = sqlx::query_scalar!(
        "SELECT id FROM activity_entries
         WHERE department_id = ? AND actor_id = ? AND at > ? AND action = ? AND entity_id = ?
         LIMIT 1",
        actor.department_id,
        actor.member_id,
        now - THROTTLE_INTERVAL,
        activity.action,
        activity.entity_id,
    )
    .fetch_optional(&mut *connection)
    .await?;

    match recent_entry_id {
        Some(_) => Ok(()),
        None => record_activity(connection, actor, activity, now).await,
    }
}

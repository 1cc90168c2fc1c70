use chrono::{DateTime, Utc};
use sqlx::MySqlConnection;
use sqlx::types::Json;
use uuid::Uuid;

use super::models::{ActivityEntry, EntryKey};
use super::{ActivityAction, EntityType};

/// Returns the entries with `keys`, in that order. It checks no permission.
pub async fn list_entries_by_key(
    connection: &mut MySqlConnection,
    department_id: Uuid,
    keys: &[EntryKey],
) -> sqlx::Result<Vec<ActivityEntry>> {
    let encoded_keys: Vec<_> =
        keys.iter().map(|key| (key.at.naive_utc().to_string(), key.id.simple())).collect();
    sqlx::query_as!(
        ActivityEntry,
        "SELECT entry.id, entry.department_id, entry.actor_id, actor.name AS actor_name,
                entry.action AS `action: ActivityAction`,
                entry.entity_type AS `entity_type: EntityType`, entry.entity_id,
                entry.entity_label, entry.subject_label,
                IF(entry.entity_type = 'incident', entry.entity_id, reports.incident_id)
                  AS `incident_id?: Uuid`,
                notes.note AS `note?`, entry.at
         FROM JSON_TABLE(?, '$[*]' COLUMNS (list_index FOR ORDINALITY, at DATETIME(6) PATH '$[0]',
                                            id CHAR(32) PATH '$[1]')) AS entry_keys
         STRAIGHT_JOIN activity_entries AS entry FORCE INDEX (PRIMARY)
           ON entry.department_id = ? AND entry.at = entry_keys.at
             AND entry.id = UNHEX(entry_keys.id)
         STRAIGHT_JOIN members AS actor
           ON actor.department_id = entry.department_id AND actor.id = entry.actor_id
         LEFT JOIN reports ON entry.entity_type = 'report'
           AND reports.department_id = entry.department_id AND reports.id = entry.entity_id
         LEFT JOIN activity_notes AS notes ON entry.entity_type = 'note'
           AND notes.department_id = entry.department_id AND notes.id = entry.entity_id
         ORDER BY entry_keys.list_index",
        Json(encoded_keys),
        department_id,
    )
    .fetch_all(connection)
    .await
}

pub async fn insert_note(
    connection: &mut MySqlConnection,
    department_id: Uuid,
    id: Uuid,
    note: &str,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO activity_notes (department_id, id, note, created_at) VALUES (?, ?, ?, ?)",
        department_id,
        id,
        note,
        now,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn get_note_entry(
    connection: &mut MySqlConnection,
    department_id: Uuid,
    note_id: Uuid,
) -> sqlx::Result<ActivityEntry> {
    let key = sqlx::query_as!(
        EntryKey,
        "SELECT at, id FROM activity_entries
         WHERE department_id = ? AND entity_id = ? AND entity_type = 'note'",
        department_id,
        note_id,
    )
    .fetch_one(&mut *connection)
    .await?;
    let mut entries = list_entries_by_key(connection, department_id, &[key]).await?;
    entries.pop().ok_or(sqlx::Error::RowNotFound)
}

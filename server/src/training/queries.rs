use std::collections::{BTreeSet, HashMap};

use sqlx::MySqlConnection;
use uuid::Uuid;

use super::access::get_member_restriction;
use super::models::{
    TrainingAttendee, TrainingCategory, TrainingSession, TrainingSessionDetail,
    TrainingSessionSummary,
};
use crate::database::encode_id_list;
use crate::http::{ApiError, ApiResult};
use crate::members::CurrentMember;
use crate::members::queries::validate_member_ids;

pub async fn insert_session(
    connection: &mut MySqlConnection,
    session: &TrainingSession,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO training_sessions (department_id, id, topic, date, hours, instructor, category)
         VALUES (?, ?, ?, ?, ?, ?, ?)",
        session.department_id,
        session.id,
        session.topic,
        session.date,
        session.hours,
        session.instructor,
        session.category,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn update_session(
    connection: &mut MySqlConnection,
    session: &TrainingSession,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE training_sessions SET topic = ?, date = ?, hours = ?, instructor = ?, category = ?
         WHERE department_id = ? AND id = ?",
        session.topic,
        session.date,
        session.hours,
        session.instructor,
        session.category,
        session.department_id,
        session.id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn delete_session(
    connection: &mut MySqlConnection,
    session: &TrainingSession,
) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM training_sessions WHERE department_id = ? AND id = ?",
        session.department_id,
        session.id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn replace_attendees(
    connection: &mut MySqlConnection,
    session: &TrainingSession,
    member_ids: &BTreeSet<Uuid>,
) -> ApiResult<()> {
    validate_member_ids(connection, session.department_id, "attendeeIds", member_ids).await?;
    sqlx::query!(
        "DELETE FROM training_attendees WHERE department_id = ? AND session_id = ?",
        session.department_id,
        session.id,
    )
    .execute(&mut *connection)
    .await?;
    sqlx::query!(
        "INSERT INTO training_attendees (department_id, session_id, session_date, member_id)
         SELECT ?, ?, ?, UNHEX(ids.id)
         FROM JSON_TABLE(?, '$[*]' COLUMNS (id CHAR(32) PATH '$')) AS ids",
        session.department_id,
        session.id,
        session.date,
        encode_id_list(member_ids),
    )
    .execute(connection)
    .await?;
    Ok(())
}

async fn get_session(
    connection: &mut MySqlConnection,
    department_id: Uuid,
    id: Uuid,
) -> ApiResult<TrainingSession> {
    sqlx::query_as!(
        TrainingSession,
        "SELECT id, department_id, topic, date, hours, instructor,
                category AS `category: TrainingCategory`
         FROM training_sessions WHERE department_id = ? AND id = ?",
        department_id,
        id,
    )
    .fetch_optional(connection)
    .await?
    .ok_or_else(|| ApiError::not_found("training session", id))
}

/// Locks the session, whose lock also guards its attendees, and then reads it.
pub async fn lock_session(
    connection: &mut MySqlConnection,
    department_id: Uuid,
    id: Uuid,
) -> ApiResult<TrainingSession> {
    sqlx::query!(
        "SELECT id FROM training_sessions WHERE department_id = ? AND id = ? FOR UPDATE",
        department_id,
        id,
    )
    .fetch_optional(&mut *connection)
    .await?;
    get_session(connection, department_id, id).await
}

/// Returns the session with those of its attendees whom `viewer` may see.
pub async fn get_session_detail(
    connection: &mut MySqlConnection,
    viewer: &CurrentMember,
    id: Uuid,
) -> ApiResult<TrainingSessionDetail> {
    let session = get_session(connection, viewer.department_id, id).await?;
    let mut attendees_by_session = list_visible_attendees(connection, viewer, &[id]).await?;
    let attendees = attendees_by_session.remove(&id).unwrap_or_default();
    Ok(TrainingSessionDetail {
        summary: TrainingSessionSummary::new(session, &attendees),
        attendees,
    })
}

/// Returns the attendees whom `viewer` may see, keyed by session id and sorted by name.
pub async fn list_visible_attendees(
    connection: &mut MySqlConnection,
    viewer: &CurrentMember,
    session_ids: &[Uuid],
) -> sqlx::Result<HashMap<Uuid, Vec<TrainingAttendee>>> {
    let member_id = get_member_restriction(viewer);
    let rows = sqlx::query!(
        "SELECT session_id, member_id, name, rank_title, active
         FROM JSON_TABLE(?, '$[*]' COLUMNS (id CHAR(32) PATH '$')) AS ids
         STRAIGHT_JOIN training_attendees AS attendees FORCE INDEX (PRIMARY)
           ON attendees.department_id = ? AND session_id = UNHEX(ids.id)
         STRAIGHT_JOIN members
           ON members.department_id = attendees.department_id AND members.id = member_id
         WHERE ? IS NULL OR member_id = ?
         ORDER BY name, member_id",
        encode_id_list(session_ids),
        viewer.department_id,
        member_id,
        member_id,
    )
    .fetch_all(connection)
    .await?;

    let mut attendees_by_session: HashMap<Uuid, Vec<_>> = HashMap::new();
    for row in rows {
        attendees_by_session.entry(row.session_id).or_default().push(TrainingAttendee {
            member_id: row.member_id,
            name: row.name,
            rank: row.rank_title,
            active: row.active,
        });
    }
    Ok(attendees_by_session)
}

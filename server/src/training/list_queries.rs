use chrono::NaiveDate;
use sqlx::MySqlConnection;
use uuid::Uuid;

use super::access::resolve_member_filter;
use super::models::{
    TrainingCategory, TrainingSession, TrainingSessionFilter, TrainingSessionSummary,
};
use super::queries::list_visible_attendees;
use crate::database::build_substring_pattern;
use crate::http::{ApiResult, Page, PageQuery};
use crate::members::CurrentMember;
use crate::values::{CalendarDate, DateRangeQuery};

/// The conditions of one page. Its rows sort before the key (`before_date`, `before_id`).
struct PageCriteria {
    department_id: Uuid,
    from: NaiveDate,
    before_date: NaiveDate,
    before_id: Uuid,
    category: Option<TrainingCategory>,
    search_pattern: String,
    row_limit: u32,
}

/// Lists the sessions that `viewer` may see, newest first.
pub async fn list_sessions(
    connection: &mut MySqlConnection,
    viewer: &CurrentMember,
    dates: &DateRangeQuery,
    filter: TrainingSessionFilter,
    page: &PageQuery,
) -> ApiResult<Page<TrainingSessionSummary>> {
    let (from, to) = dates.resolve_bounds()?;
    let cursor = page.decode_cursor::<(CalendarDate, Uuid)>()?;
    let (before_date, before_id) = cursor.map_or((to, Uuid::max()), |(date, id)| (*date, id));
    let criteria = PageCriteria {
        department_id: viewer.department_id,
        from,
        before_date,
        before_id,
        category: filter.category,
        search_pattern: build_substring_pattern(&filter.search.unwrap_or_default()),
        row_limit: page.row_limit(),
    };
    let rows = match resolve_member_filter(viewer, filter.member_id)? {
        Some(member_id) => select_member_sessions(connection, member_id, &criteria).await?,
        None => select_department_sessions(connection, &criteria).await?,
    };
    let sessions = page.build_page(rows, |session| (session.date, session.id));

    let ids: Vec<Uuid> = sessions.items.iter().map(|session| session.id).collect();
    let mut attendees_by_session = list_visible_attendees(connection, viewer, &ids).await?;
    let items = sessions.items.into_iter().map(|session| {
        let attendees = attendees_by_session.remove(&session.id).unwrap_or_default();
        TrainingSessionSummary::new(session, &attendees)
    });
    Ok(Page { items: items.collect(), next_cursor: sessions.next_cursor })
}

async fn select_department_sessions(
    connection: &mut MySqlConnection,
    criteria: &PageCriteria,
) -> sqlx::Result<Vec<TrainingSession>> {
    sqlx::query_as!(
        TrainingSession,
        "SELECT id, department_id, topic, date, hours, instructor,
                category AS `category: TrainingCategory`
         FROM training_sessions FORCE INDEX (training_sessions_for_list)
         WHERE department_id = ? AND date BETWEEN ? AND ? AND (date < ? OR id < ?)
           AND (? IS NULL OR category = ?) AND (topic LIKE ? OR instructor LIKE ?)
         ORDER BY date DESC, id DESC LIMIT ?",
        criteria.department_id,
        criteria.from,
        criteria.before_date,
        criteria.before_date,
        criteria.before_id,
        criteria.category,
        criteria.category,
        criteria.search_pattern,
        criteria.search_pattern,
        criteria.row_limit,
    )
    .fetch_all(connection)
    .await
}

async fn select_member_sessions(
    connection: &mut MySqlConnection,
    member_id: Uuid,
    criteria: &PageCriteria,
) -> sqlx::Result<Vec<TrainingSession>> {
    sqlx::query_as!(
        TrainingSession,
        "SELECT id, training_sessions.department_id, topic, date, hours, instructor,
                category AS `category: TrainingCategory`
         FROM training_attendees AS attendees FORCE INDEX (training_attendees_by_member)
         STRAIGHT_JOIN training_sessions
           ON training_sessions.department_id = attendees.department_id AND id = session_id
         WHERE attendees.department_id = ? AND member_id = ?
           AND session_date BETWEEN ? AND ? AND (session_date < ? OR session_id < ?)
           AND (? IS NULL OR category = ?) AND (topic LIKE ? OR instructor LIKE ?)
         ORDER BY session_date DESC, session_id DESC LIMIT ?",
        criteria.department_id,
        member_id,
        criteria.from,
        criteria.before_date,
        criteria.before_date,
        criteria.before_id,
        criteria.category,
        criteria.category,
        criteria.search_pattern,
        criteria.search_pattern,
        criteria.row_limit,
    )
    .fetch_all(connection)
    .await
}

/// Returns the member's sessions in `year`, or in every year, up to `today`, newest first.
pub async fn list_attended_sessions(
    connection: &mut MySqlConnection,
    department_id: Uuid,
    member_id: Uuid,
    year: Option<i32>,
    today: NaiveDate,
) -> sqlx::Result<Vec<TrainingSession>> {
    sqlx::query_as!(
        TrainingSession,
        "SELECT id, training_sessions.department_id, topic, date, hours, instructor,
                category AS `category: TrainingCategory`
         FROM training_attendees AS attendees FORCE INDEX (training_attendees_by_member)
         STRAIGHT_JOIN training_sessions
           ON training_sessions.department_id = attendees.department_id AND id = session_id
         WHERE attendees.department_id = ? AND member_id = ?
           AND (? IS NULL OR YEAR(session_date) = ?) AND session_date <= ?
         ORDER BY session_date DESC, session_id DESC",
        department_id,
        member_id,
        year,
        year,
        today,
    )
    .fetch_all(connection)
    .await
}

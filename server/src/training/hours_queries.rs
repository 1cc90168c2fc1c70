use std::collections::HashMap;

use chrono::NaiveDate;
use rust_decimal::Decimal;
use sqlx::{MySqlConnection, QueryBuilder};
use uuid::Uuid;

use super::access::get_member_restriction;
use super::designations::TrainingDesignations;
use super::models::{TraineeFilter, TrainingCategory};
use super::progress::HoursByCategory;
use crate::database::build_substring_pattern;
use crate::http::{ApiError, ApiResult, Page, PageQuery};
use crate::members::CurrentMember;

/// A member with the designations that decide which targets apply.
pub struct Trainee {
    pub id: Uuid,
    pub name: String,
    pub rank: String,
    pub is_officer: bool,
    pub is_driver: bool,
}

impl Trainee {
    pub fn get_designations(&self) -> TrainingDesignations {
        TrainingDesignations { is_officer: self.is_officer, is_driver: self.is_driver }
    }
}

/// Lists the active members whose hours `viewer` may read, by name.
pub async fn list_trainees(
    connection: &mut MySqlConnection,
    viewer: &CurrentMember,
    filter: TraineeFilter,
    page: &PageQuery,
) -> ApiResult<Page<Trainee>> {
    let (after_name, after_id): (String, Uuid) = page.decode_cursor()?.unwrap_or_default();
    let member_id = get_member_restriction(viewer);
    let rows = sqlx::query_as!(
        Trainee,
        "SELECT id, name, rank_title AS `rank`, is_officer IS TRUE AS `is_officer: bool`,
                is_driver IS TRUE AS `is_driver: bool`
         FROM members FORCE INDEX (members_by_name)
         LEFT JOIN training_designations AS designations FORCE INDEX (PRIMARY)
           ON designations.department_id = members.department_id AND member_id = id
         WHERE members.department_id = ? AND active AND name LIKE ?
           AND (? IS NULL OR id = ?)
           AND (? IS NULL OR station_id =
             (SELECT id FROM stations WHERE department_id = ? AND id = ? AND removed_at IS NULL))
           AND (name > ? OR (name = ? AND id > ?))
         ORDER BY name, id LIMIT ?",
        viewer.department_id,
        build_substring_pattern(&filter.search.unwrap_or_default()),
        member_id,
        member_id,
        filter.station_id,
        viewer.department_id,
        filter.station_id,
        after_name,
        after_name,
        after_id,
        page.row_limit(),
    )
    .fetch_all(connection)
    .await?;
    Ok(page.build_page(rows, |trainee| (trainee.name.clone(), trainee.id)))
}

pub async fn get_trainee(
    connection: &mut MySqlConnection,
    department_id: Uuid,
    id: Uuid,
) -> ApiResult<Trainee> {
    sqlx::query_as!(
        Trainee,
        "SELECT id, name, rank_title AS `rank`, is_officer IS TRUE AS `is_officer: bool`,
                is_driver IS TRUE AS `is_driver: bool`
         FROM members
         LEFT JOIN training_designations AS designations
           ON designations.department_id = members.department_id AND member_id = id
         WHERE members.department_id = ? AND id = ?",
        department_id,
        id,
    )
    .fetch_optional(connection)
    .await?
    .ok_or_else(|| ApiError::not_found("member", id))
}

/// Returns the hours of `trainees` in `year`, up to and including `today`, keyed by member id.
pub async fn sum_hours(
    connection: &mut MySqlConnection,
    department_id: Uuid,
    trainees: &[Trainee],
    year: i32,
    today: NaiveDate,
) -> sqlx::Result<HashMap<Uuid, HoursByCategory>> {
    if trainees.is_empty() {
        return Ok(HashMap::new());
    }
    // With the ids in a list, MySQL reads each member's year. A join would read all their years.
    let mut query = QueryBuilder::new(
        "SELECT member_id, category, SUM(hours)
         FROM training_attendees AS attendees FORCE INDEX (training_attendees_by_member)
         STRAIGHT_JOIN training_sessions
           ON training_sessions.department_id = attendees.department_id
          AND training_sessions.id = session_id
         WHERE member_id IN (",
    );
    let mut id_list = query.separated(", ");
    for trainee in trainees {
        id_list.push_bind(trainee.id);
    }
    query.push(") AND attendees.department_id = ").push_bind(department_id);
    query.push(" AND session_date >= ").push_bind(NaiveDate::from_yo_opt(year, 1));
    query.push(" AND session_date < ").push_bind(NaiveDate::from_yo_opt(year + 1, 1));
    query.push(" AND session_date <= ").push_bind(today).push(" GROUP BY member_id, category");
    let rows: Vec<(Uuid, TrainingCategory, Decimal)> =
        query.build_query_as().fetch_all(connection).await?;

    let mut hours_by_member: HashMap<Uuid, HoursByCategory> = HashMap::new();
    for (member_id, category, hours) in rows {
        hours_by_member.entry(member_id).or_default().insert(category, hours);
    }
    Ok(hours_by_member)
}

use actix_web::get;
use actix_web::web::{Data, Path};
use chrono::{Datelike, NaiveDate};
use serde::Serialize;
use sqlx::MySqlConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::access::require_record_access;
use super::designations::TrainingDesignations;
use super::hours_queries::{self, Trainee};
use super::models::TraineeFilter;
use super::progress::{TrainingProgress, calculate_progress};
use super::targets::get_targets;
use super::year::{CalendarYear, YearQuery};
use crate::http::{ApiResult, ETagJson, Page, PageQuery, Query};
use crate::members::CurrentMember;
use crate::state::AppState;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MemberTrainingHours {
    member_id: Uuid,
    pub member_name: String,
    pub rank: String,
    pub year: i32,
    #[serde(flatten)]
    designations: TrainingDesignations,
    #[serde(flatten)]
    pub progress: TrainingProgress,
}

/// Lists active members by name, with their training hours in a year and the targets that apply.
///
/// `year` defaults to the department's current year, and sessions after its current date do not
/// count yet. Without the `manage_training` permission, lists only the requesting member.
#[utoipa::path(
    tag = "training",
    params(YearQuery, TraineeFilter, PageQuery),
    responses((status = OK, body = Page<MemberTrainingHours>))
)]
#[get("/training/hours")]
pub async fn list_training_hours(
    state: Data<AppState>,
    member: CurrentMember,
    Query(query): Query<YearQuery>,
    Query(filter): Query<TraineeFilter>,
    Query(page): Query<PageQuery>,
) -> ApiResult<ETagJson<Page<MemberTrainingHours>>> {
    let today = member.time_zone.to_local_date(state.clock.now());

    let mut connection = state.pool.acquire().await?;
    Ok(ETagJson(load_hours_page(&mut connection, &member, query.year, filter, &page, today).await?))
}

pub async fn load_hours_page(
    connection: &mut MySqlConnection,
    viewer: &CurrentMember,
    year: Option<CalendarYear>,
    filter: TraineeFilter,
    page: &PageQuery,
    today: NaiveDate,
) -> ApiResult<Page<MemberTrainingHours>> {
    let Page { items: trainees, next_cursor } =
        hours_queries::list_trainees(connection, viewer, filter, page).await?;
    let items = summarize_hours(connection, viewer.department_id, trainees, year, today).await?;
    Ok(Page { items, next_cursor })
}

/// Returns one member's training hours in a year and the targets that apply, active or not.
///
/// `year` defaults to the department's current year. Another member's hours need the
/// `manage_training` permission.
#[utoipa::path(
    tag = "training",
    params(YearQuery),
    responses((status = OK, body = MemberTrainingHours))
)]
#[get("/members/{id}/training-hours")]
pub async fn get_member_training_hours(
    state: Data<AppState>,
    member: CurrentMember,
    id: Path<Uuid>,
    Query(query): Query<YearQuery>,
) -> ApiResult<ETagJson<MemberTrainingHours>> {
    let today = member.time_zone.to_local_date(state.clock.now());

    let mut connection = state.pool.acquire().await?;
    let trainee = hours_queries::get_trainee(&mut connection, member.department_id, *id).await?;
    require_record_access(&member, trainee.id)?;
    let trainees = vec![trainee];
    let mut items =
        summarize_hours(&mut connection, member.department_id, trainees, query.year, today).await?;
    Ok(ETagJson(items.remove(0)))
}

/// Returns one summary for each of `trainees`, in that order.
async fn summarize_hours(
    connection: &mut MySqlConnection,
    department_id: Uuid,
    trainees: Vec<Trainee>,
    year: Option<CalendarYear>,
    today: NaiveDate,
) -> sqlx::Result<Vec<MemberTrainingHours>> {
    let year = year.map_or(today.year(), i32::from);
    let targets = get_targets(connection, department_id).await?;
    let mut hours_by_member =
        hours_queries::sum_hours(connection, department_id, &trainees, year, today).await?;

    let summaries = trainees.into_iter().map(|trainee| {
        let designations = trainee.get_designations();
        let hours = hours_by_member.remove(&trainee.id).unwrap_or_default();
        let progress = calculate_progress(&hours, &targets, designations);
        MemberTrainingHours {
            member_id: trainee.id,
            member_name: trainee.name,
            rank: trainee.rank,
            year,
            designations,
            progress,
        }
    });
    Ok(summaries.collect())
}

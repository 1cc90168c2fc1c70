use actix_web::web::{Data, Path};
use actix_web::{HttpResponse, delete, get, patch, post};
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use super::list_queries::list_sessions;
use super::models::{
    CreateTrainingSessionRequest, TrainingCategory, TrainingSession, TrainingSessionDetail,
    TrainingSessionFilter, TrainingSessionSummary, UpdateTrainingSessionRequest,
};
use super::{designations, hours_routes, queries, targets, transcript};
use crate::activity::{ActivityAction, NewActivity, record_activity};
use crate::database::is_duplicate_key;
use crate::http::{ApiResult, Created, ETagJson, Json, Page, PageQuery, Query, apply_change};
use crate::members::{CurrentMember, Permission};
use crate::state::AppState;
use crate::values::DateRangeQuery;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(create_training_session)
        .service(list_training_sessions)
        // These three precede the routes whose `{id}` would match "hours" and "targets".
        .service(hours_routes::list_training_hours)
        .service(targets::get_training_targets)
        .service(targets::update_training_targets)
        .service(get_training_session)
        .service(update_training_session)
        .service(delete_training_session)
        .service(hours_routes::get_member_training_hours)
        .service(designations::update_training_designations)
        .service(transcript::print_transcript);
}

/// Records a training session. A repeated `id` returns the stored session.
///
/// A session with a future `date` counts toward members' hours from that date on.
#[utoipa::path(tag = "training", responses((status = CREATED, body = TrainingSessionDetail)))]
#[post("/training")]
async fn create_training_session(
    state: Data<AppState>,
    member: CurrentMember,
    Json(request): Json<CreateTrainingSessionRequest>,
) -> ApiResult<Created<TrainingSessionDetail>> {
    member.require_permission(Permission::ManageTraining)?;
    let attendee_ids = request.attendee_ids.unwrap_or_default();
    let session = TrainingSession {
        id: request.id.unwrap_or_else(Uuid::now_v7),
        department_id: member.department_id,
        topic: request.topic.into(),
        date: request.date.into(),
        hours: request.hours.into(),
        instructor: request.instructor.into(),
        category: request.category.unwrap_or(TrainingCategory::Other),
    };

    let mut transaction = state.pool.begin().await?;
    let result = queries::insert_session(&mut transaction, &session).await;
    if !is_duplicate_key(&result) {
        result?;
        queries::replace_attendees(&mut transaction, &session, &attendee_ids).await?;
        let activity =
            NewActivity::new(ActivityAction::TrainingRecorded, session.id, &session.topic);
        record_activity(&mut transaction, member.as_actor(), activity, state.clock.now()).await?;
    }
    let detail = queries::get_session_detail(&mut transaction, &member, session.id).await?;
    transaction.commit().await?;

    Ok(Created(detail))
}

/// Lists training sessions, newest first.
///
/// Without the `manage_training` permission, lists only those that the requesting member attended.
#[utoipa::path(
    tag = "training",
    params(DateRangeQuery, TrainingSessionFilter, PageQuery),
    responses((status = OK, body = Page<TrainingSessionSummary>))
)]
#[get("/training")]
async fn list_training_sessions(
    state: Data<AppState>,
    member: CurrentMember,
    Query(dates): Query<DateRangeQuery>,
    Query(filter): Query<TrainingSessionFilter>,
    Query(page): Query<PageQuery>,
) -> ApiResult<ETagJson<Page<TrainingSessionSummary>>> {
    let mut connection = state.pool.acquire().await?;
    Ok(ETagJson(list_sessions(&mut connection, &member, &dates, filter, &page).await?))
}

/// Returns a training session with its attendees' names.
///
/// Without the `manage_training` permission, only an attendee may read it, and sees no other one.
#[utoipa::path(tag = "training", responses((status = OK, body = TrainingSessionDetail)))]
#[get("/training/{id}")]
async fn get_training_session(
    state: Data<AppState>,
    member: CurrentMember,
    id: Path<Uuid>,
) -> ApiResult<ETagJson<TrainingSessionDetail>> {
    let mut connection = state.pool.acquire().await?;
    let detail = queries::get_session_detail(&mut connection, &member, *id).await?;
    if !detail.summary.attendee_ids.contains(&member.id) {
        member.require_permission(Permission::ManageTraining)?;
    }
    Ok(ETagJson(detail))
}

/// Changes the fields that the request has.
#[utoipa::path(tag = "training", responses((status = OK, body = TrainingSessionDetail)))]
#[patch("/training/{id}")]
async fn update_training_session(
    state: Data<AppState>,
    member: CurrentMember,
    id: Path<Uuid>,
    Json(request): Json<UpdateTrainingSessionRequest>,
) -> ApiResult<Json<TrainingSessionDetail>> {
    member.require_permission(Permission::ManageTraining)?;

    let mut transaction = state.pool.begin().await?;
    let mut session = queries::lock_session(&mut transaction, member.department_id, *id).await?;
    let stored = queries::get_session_detail(&mut transaction, &member, *id).await?;
    apply_change(&mut session.topic, request.topic);
    apply_change(&mut session.date, request.date);
    apply_change(&mut session.hours, request.hours);
    apply_change(&mut session.instructor, request.instructor);
    apply_change(&mut session.category, request.category);

    let stored_ids = stored.summary.attendee_ids.iter().copied().collect();
    let changed_attendee_ids = request.attendee_ids.filter(|ids| *ids != stored_ids);
    if session == stored.summary.session && changed_attendee_ids.is_none() {
        return Ok(Json(stored));
    }

    queries::update_session(&mut transaction, &session).await?;
    if let Some(attendee_ids) = &changed_attendee_ids {
        queries::replace_attendees(&mut transaction, &session, attendee_ids).await?;
    }
    let activity = NewActivity::new(ActivityAction::TrainingUpdated, session.id, &session.topic);
    record_activity(&mut transaction, member.as_actor(), activity, state.clock.now()).await?;
    let detail = queries::get_session_detail(&mut transaction, &member, session.id).await?;
    transaction.commit().await?;

    Ok(Json(detail))
}

/// Deletes a training session. Its attendees lose its hours.
#[utoipa::path(tag = "training", responses((status = NO_CONTENT)))]
#[delete("/training/{id}")]
async fn delete_training_session(
    state: Data<AppState>,
    member: CurrentMember,
    id: Path<Uuid>,
) -> ApiResult<HttpResponse> {
    member.require_permission(Permission::ManageTraining)?;

    let mut transaction = state.pool.begin().await?;
    let session = queries::lock_session(&mut transaction, member.department_id, *id).await?;
    queries::delete_session(&mut transaction, &session).await?;
    let activity = NewActivity::new(ActivityAction::TrainingDeleted, session.id, &session.topic);
    record_activity(&mut transaction, member.as_actor(), activity, state.clock.now()).await?;
    transaction.commit().await?;

    Ok(HttpResponse::NoContent().finish())
}

use actix_web::web::{Data, Path};
use actix_web::{HttpResponse, get, post, put};
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use super::lock::{commit_report_change, lock_report};
use super::models::{Report, ReportContent};
use super::requests::{
    CreateReportRequest, DiscardReportRequest, ReassignReportRequest, SaveReportRequest,
};
use super::revisions::require_no_revisions;
use super::write_queries::{
    delete_report, insert_report, replace_report_apparatus, replace_report_personnel, update_report,
};
use super::{list_routes, print, queries, review_routes, revision_routes};
use crate::activity::{ActivityAction, NewActivity, record_activity, record_throttled_activity};
use crate::apparatus::queries::validate_apparatus_ids;
use crate::conflicts::{require_unique, require_version};
use crate::http::{
    ApiError, ApiResult, Created, ETagJson, ErrorCode, FieldError, FieldErrorCode, Json,
};
use crate::incidents::lock::lock_incident;
use crate::media::references::{
    MediaOwner, MediaOwnerType, delete_media_references, replace_media_references,
};
use crate::members::CurrentMember;
use crate::members::queries::{get_member, validate_member_ids};
use crate::state::AppState;

pub fn configure_routes(config: &mut ServiceConfig) {
    // The lists come first, because `/reports/{id}` also matches their paths.
    config
        .service(list_routes::list_draft_reports)
        .service(list_routes::list_other_draft_reports)
        .service(list_routes::list_reports_awaiting_review)
        .service(list_routes::list_unreported_incidents)
        .service(list_routes::get_report_counts)
        .service(create_report)
        .service(get_report)
        .service(save_report)
        .service(reassign_report)
        .service(discard_report)
        .service(review_routes::submit_report)
        .service(review_routes::approve_report)
        .service(review_routes::return_report)
        .service(review_routes::amend_report)
        .service(revision_routes::list_report_revisions)
        .service(revision_routes::get_report_revision)
        .service(print::print_report);
}

/// Starts an incident's report, with the current member as its author. A repeated `id` returns
/// the stored report.
#[utoipa::path(tag = "reports", responses((status = CREATED, body = Report)))]
#[post("/reports")]
async fn create_report(
    state: Data<AppState>,
    member: CurrentMember,
    Json(request): Json<CreateReportRequest>,
) -> ApiResult<Created<Report>> {
    let id = request.id.unwrap_or_else(Uuid::now_v7);
    let now = state.clock.now();
    let mut transaction = state.pool.begin().await?;
    let incident =
        lock_incident(&mut transaction, member.department_id, request.incident_id).await?;

    match queries::find_report_summary(&mut transaction, &member, incident.id).await? {
        Some(stored) if stored.id == id && stored.is_readable => {}
        Some(stored) => {
            let detail = format!("incident {} already has report {}", incident.number, stored.id);
            return Err(ApiError::new(ErrorCode::ReportAlreadyExists, detail));
        }
        None => {
            incident.require_not_voided()?;
            let result = insert_report(&mut transaction, &incident, id, member.id, now).await;
            require_unique(result, "id", id, "report")?;
            let activity = NewActivity::new(ActivityAction::ReportStarted, id, incident.number);
            record_activity(&mut transaction, member.as_actor(), activity, now).await?;
        }
    }

    let report = queries::get_readable_report(&mut transaction, &member, id).await?;
    transaction.commit().await?;
    Ok(Created(report))
}

/// Returns a report to an admin, its author or its listed personnel. An approved report has the
/// names, ranks, unit numbers and incident details of the time of its approval.
#[utoipa::path(tag = "reports", responses((status = OK, body = Report)))]
#[get("/reports/{id}")]
async fn get_report(
    state: Data<AppState>,
    member: CurrentMember,
    id: Path<Uuid>,
) -> ApiResult<ETagJson<Report>> {
    let mut connection = state.pool.acquire().await?;
    Ok(ETagJson(queries::get_readable_report(&mut connection, &member, *id).await?))
}

/// Saves a draft. A save that changes nothing succeeds at any version, so a lost response can be
/// retried.
#[utoipa::path(tag = "reports", responses((status = OK, body = Report)))]
#[put("/reports/{id}")]
async fn save_report(
    state: Data<AppState>,
    member: CurrentMember,
    id: Path<Uuid>,
    Json(request): Json<SaveReportRequest>,
) -> ApiResult<Json<Report>> {
    let department_id = member.department_id;
    let mut transaction = state.pool.begin().await?;
    let (incident, mut report) = lock_report(&mut transaction, &member, *id).await?;
    report.require_editor(&member)?;

    let version = request.version;
    let content = request.apply_to_content(report.content.clone());
    if content == report.content {
        return Ok(Json(report));
    }
    report.require_editable()?;
    require_version(version, report.version)?;

    let now = state.clock.now();
    let ReportContent { personnel_ids, apparatus_ids, photo_keys, .. } = &content;
    validate_member_ids(&mut transaction, department_id, "personnelIds", personnel_ids).await?;
    replace_report_personnel(&mut transaction, department_id, *id, personnel_ids).await?;
    validate_apparatus_ids(&mut transaction, department_id, "apparatusIds", apparatus_ids).await?;
    replace_report_apparatus(&mut transaction, department_id, *id, apparatus_ids).await?;
    let owner = MediaOwner::new(MediaOwnerType::Report, *id);
    replace_media_references(&mut transaction, &member, owner, "photoKeys", photo_keys, now)
        .await?;
    report.content = content;
    update_report(&mut transaction, &incident, &report, now).await?;

    let activity = NewActivity::new(ActivityAction::ReportSaved, *id, incident.number);
    record_throttled_activity(&mut transaction, member.as_actor(), activity, now).await?;
    let saved = queries::get_current_report(&mut transaction, department_id, *id).await?;
    transaction.commit().await?;
    Ok(Json(saved))
}

/// Makes another member the author of a draft or returned report. The author or an admin may.
#[utoipa::path(tag = "reports", responses((status = OK, body = Report)))]
#[post("/reports/{id}/reassign")]
async fn reassign_report(
    state: Data<AppState>,
    member: CurrentMember,
    id: Path<Uuid>,
    Json(request): Json<ReassignReportRequest>,
) -> ApiResult<Json<Report>> {
    let (department_id, author_id) = (member.department_id, request.author_id);
    let mut transaction = state.pool.begin().await?;
    let (incident, mut report) = lock_report(&mut transaction, &member, *id).await?;
    report.require_editor(&member)?;
    if report.author_id == author_id {
        return Ok(Json(report));
    }
    report.require_editable()?;
    require_version(request.version, report.version)?;

    validate_member_ids(&mut transaction, department_id, "authorId", &[author_id].into()).await?;
    let author = get_member(&mut transaction, department_id, author_id).await?;
    if !author.active || author.user_id.is_none() {
        let message = format!("({author_id}) must be an active member with an account");
        return Err(FieldError::new("authorId", FieldErrorCode::InvalidValue, message).into());
    }

    report.author_id = author_id;
    let now = state.clock.now();
    let activity = NewActivity::new(ActivityAction::ReportReassigned, *id, incident.number)
        .with_subject(author.name);
    Ok(Json(commit_report_change(transaction, &member, &incident, &report, activity, now).await?))
}

/// Deletes a draft or returned report, so that the incident has none. The author or an admin may.
/// A report that has ever been approved answers 409 `report_approved`.
#[utoipa::path(tag = "reports", responses((status = NO_CONTENT)))]
#[post("/reports/{id}/discard")]
async fn discard_report(
    state: Data<AppState>,
    member: CurrentMember,
    id: Path<Uuid>,
    Json(request): Json<DiscardReportRequest>,
) -> ApiResult<HttpResponse> {
    let mut transaction = state.pool.begin().await?;
    let (incident, report) = lock_report(&mut transaction, &member, *id).await?;
    report.require_editor(&member)?;
    require_no_revisions(&mut transaction, &incident).await?;
    report.require_editable()?;
    require_version(request.version, report.version)?;

    let now = state.clock.now();
    let owner = MediaOwner::new(MediaOwnerType::Report, *id);
    delete_media_references(&mut transaction, member.department_id, owner, now).await?;
    delete_report(&mut transaction, &incident).await?;
    let activity = NewActivity::new(ActivityAction::ReportDiscarded, *id, incident.number);
    record_activity(&mut transaction, member.as_actor(), activity, now).await?;
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}

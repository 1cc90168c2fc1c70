use actix_web::web::{Data, Path};
use actix_web::{get, post, put};
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use super::models::{CreateReportRequest, Report, SaveReportRequest, SubmitReportRequest};
use super::queries;
use super::validation::validate_for_submission;
use crate::activity::{ActivityAction, NewActivity, record_activity, record_throttled_activity};
use crate::database::is_duplicate_key;
use crate::http::{
    ApiError, ApiResult, Created, ETagJson, ErrorCode, FieldError, FieldErrorCode, Json,
};
use crate::incidents::lock::lock_incident;
use crate::members::CurrentMember;
use crate::members::queries::validate_member_ids;
use crate::state::AppState;

pub fn configure_routes(config: &mut ServiceConfig) {
    config.service(create_report).service(get_report).service(save_report).service(submit_report);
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
            let result =
                queries::insert_report(&mut transaction, &incident, id, member.id, now).await;
            if is_duplicate_key(&result) {
                let message = format!("({id}) belongs to another incident's report");
                return Err(FieldError::new("id", FieldErrorCode::Duplicate, message).into());
            }
            result?;
            let activity = NewActivity::new(ActivityAction::ReportStarted, id, incident.number);
            record_activity(&mut transaction, member.as_actor(), activity, now).await?;
        }
    }

    let report = queries::get_report(&mut transaction, member.department_id, id).await?;
    transaction.commit().await?;
    Ok(Created(report))
}

/// Returns a report to an admin, its author or its listed personnel.
#[utoipa::path(tag = "reports", responses((status = OK, body = Report)))]
#[get("/reports/{id}")]
async fn get_report(
    state: Data<AppState>,
    member: CurrentMember,
    id: Path<Uuid>,
) -> ApiResult<ETagJson<Report>> {
    let mut connection = state.pool.acquire().await?;
    let report = queries::get_report(&mut connection, member.department_id, *id).await?;
    report.require_reader(&member)?;
    Ok(ETagJson(report))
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
    let (incident, report) = queries::lock_report(&mut transaction, department_id, *id).await?;
    report.require_editor(&member)?;

    let version = request.version;
    let content = request.apply_to(report.content.clone());
    if content == report.content {
        return Ok(Json(report));
    }
    report.require_editable()?;
    report.require_version(version)?;
    validate_member_ids(&mut transaction, department_id, "personnelIds", &content.personnel_ids)
        .await?;

    let now = state.clock.now();
    queries::update_report_content(&mut transaction, department_id, *id, &content, now).await?;
    let activity = NewActivity::new(ActivityAction::ReportSaved, *id, incident.number);
    record_throttled_activity(&mut transaction, member.as_actor(), activity, now).await?;
    let saved = queries::get_report(&mut transaction, department_id, *id).await?;
    transaction.commit().await?;
    Ok(Json(saved))
}

/// Validates the saved draft and makes it read-only. Repeating the request changes nothing.
#[utoipa::path(tag = "reports", responses((status = OK, body = Report)))]
#[post("/reports/{id}/submit")]
async fn submit_report(
    state: Data<AppState>,
    member: CurrentMember,
    id: Path<Uuid>,
    Json(request): Json<SubmitReportRequest>,
) -> ApiResult<Json<Report>> {
    let mut transaction = state.pool.begin().await?;
    let (incident, report) =
        queries::lock_report(&mut transaction, member.department_id, *id).await?;
    report.require_editor(&member)?;

    // Submitting increments the version, so a repeated request is at most one version behind.
    let is_repeat = (report.version - 1..=report.version).contains(&request.version);
    if !report.is_editable() && is_repeat {
        return Ok(Json(report));
    }
    report.require_version(request.version)?;
    incident.require_not_voided()?;
    validate_for_submission(&report.content)?;

    let now = state.clock.now();
    queries::mark_report_submitted(&mut transaction, &incident, now).await?;
    let activity = NewActivity::new(ActivityAction::ReportSubmitted, *id, incident.number);
    record_activity(&mut transaction, member.as_actor(), activity, now).await?;
    let submitted = queries::get_report(&mut transaction, member.department_id, *id).await?;
    transaction.commit().await?;
    Ok(Json(submitted))
}

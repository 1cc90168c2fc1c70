//! Routes that change a report's status. Repeating one succeeds and changes nothing.

use actix_web::post;
use actix_web::web::{Data, Path};
use uuid::Uuid;

use super::lock::{commit_report_change, lock_report};
use super::models::{Report, ReportReview, ReportStatus};
use super::requests::{
    AmendReportRequest, ApproveReportRequest, ReturnReportRequest, SubmitReportRequest,
};
use super::validation::validate_for_submission;
use crate::activity::{ActivityAction, NewActivity};
use crate::conflicts::require_version;
use crate::http::{ApiError, ApiResult, ErrorCode, Json};
use crate::members::{CurrentMember, Permission};
use crate::state::AppState;

/// Validates the saved draft and makes it read-only. Repeating the request changes nothing.
#[utoipa::path(tag = "reports", responses((status = OK, body = Report)))]
#[post("/reports/{id}/submit")]
pub async fn submit_report(
    state: Data<AppState>,
    member: CurrentMember,
    id: Path<Uuid>,
    Json(request): Json<SubmitReportRequest>,
) -> ApiResult<Json<Report>> {
    let mut transaction = state.pool.begin().await?;
    let (incident, mut report) = lock_report(&mut transaction, &member, *id).await?;
    report.require_editor(&member)?;
    // An admin can approve the report before a queued request is repeated.
    if report.is_repeated_transition(ReportStatus::Submitted, request.version)
        || report.is_repeated_transition(ReportStatus::Approved, request.version.saturating_add(1))
    {
        return Ok(Json(report));
    }
    require_version(request.version, report.version)?;
    report.require_editable()?;
    incident.require_not_voided()?;
    let now = state.clock.now();
    validate_for_submission(&report.content, now)?;

    report.status = ReportStatus::Submitted;
    report.submitted_at = Some(now);
    let activity = NewActivity::new(ActivityAction::ReportSubmitted, *id, incident.number);
    Ok(Json(commit_report_change(transaction, &member, &incident, &report, activity, now).await?))
}

/// Approves a submitted report and keeps it as a revision. While the incident is not closed, it
/// answers 409 `incident_not_closed`.
#[utoipa::path(tag = "reports", responses((status = OK, body = Report)))]
#[post("/reports/{id}/approve")]
pub async fn approve_report(
    state: Data<AppState>,
    member: CurrentMember,
    id: Path<Uuid>,
    Json(request): Json<ApproveReportRequest>,
) -> ApiResult<Json<Report>> {
    member.require_permission(Permission::ReviewReports)?;
    let mut transaction = state.pool.begin().await?;
    let (incident, mut report) = lock_report(&mut transaction, &member, *id).await?;
    if report.is_repeated_transition(ReportStatus::Approved, request.version) {
        return Ok(Json(report));
    }
    require_version(request.version, report.version)?;
    report.require_status(ReportStatus::Submitted, ErrorCode::ReportNotSubmitted)?;
    incident.require_not_voided()?;
    if incident.closed_at.is_none() {
        let detail = format!("incident {} must be closed before approval", incident.number);
        return Err(ApiError::new(ErrorCode::IncidentNotClosed, detail));
    }

    let now = state.clock.now();
    report.status = ReportStatus::Approved;
    report.revision_count += 1;
    report.review = ReportReview {
        review_comment: request.comment.filter(|comment| !comment.is_empty()).map(String::from),
        approved_by: Some(member.id),
        approved_at: Some(now),
        ..ReportReview::default()
    };
    let activity = NewActivity::new(ActivityAction::ReportApproved, *id, incident.number);
    Ok(Json(commit_report_change(transaction, &member, &incident, &report, activity, now).await?))
}

/// Returns a submitted report to its author for editing, with `comment` as its `reviewComment`.
#[utoipa::path(tag = "reports", responses((status = OK, body = Report)))]
#[post("/reports/{id}/return")]
pub async fn return_report(
    state: Data<AppState>,
    member: CurrentMember,
    id: Path<Uuid>,
    Json(request): Json<ReturnReportRequest>,
) -> ApiResult<Json<Report>> {
    member.require_permission(Permission::ReviewReports)?;
    let mut transaction = state.pool.begin().await?;
    let (incident, mut report) = lock_report(&mut transaction, &member, *id).await?;
    let review_comment = Some(request.comment.into());
    if report.is_repeated_transition(ReportStatus::Returned, request.version)
        && report.review.review_comment == review_comment
    {
        return Ok(Json(report));
    }
    require_version(request.version, report.version)?;
    report.require_status(ReportStatus::Submitted, ErrorCode::ReportNotSubmitted)?;

    let now = state.clock.now();
    report.status = ReportStatus::Returned;
    report.submitted_at = None;
    report.review = ReportReview {
        review_comment,
        returned_by: Some(member.id),
        returned_at: Some(now),
        ..ReportReview::default()
    };
    let activity = NewActivity::new(ActivityAction::ReportReturned, *id, incident.number);
    Ok(Json(commit_report_change(transaction, &member, &incident, &report, activity, now).await?))
}

/// Makes an approved report a draft again, with `comment` as its `amendmentReason`. Only an admin
/// may. The approved revision is kept, and the draft is submitted and approved as the next one.
#[utoipa::path(tag = "reports", responses((status = OK, body = Report)))]
#[post("/reports/{id}/amend")]
pub async fn amend_report(
    state: Data<AppState>,
    member: CurrentMember,
    id: Path<Uuid>,
    Json(request): Json<AmendReportRequest>,
) -> ApiResult<Json<Report>> {
    member.require_permission(Permission::ReviewReports)?;
    let mut transaction = state.pool.begin().await?;
    let (incident, mut report) = lock_report(&mut transaction, &member, *id).await?;
    let amendment_reason = Some(request.comment.into());
    if report.is_repeated_transition(ReportStatus::Draft, request.version)
        && report.amendment_reason == amendment_reason
    {
        return Ok(Json(report));
    }
    require_version(request.version, report.version)?;
    report.require_status(ReportStatus::Approved, ErrorCode::ReportNotApproved)?;

    let now = state.clock.now();
    report.status = ReportStatus::Draft;
    report.submitted_at = None;
    report.review = ReportReview::default();
    report.amendment_reason = amendment_reason;
    let activity = NewActivity::new(ActivityAction::ReportAmended, *id, incident.number);
    Ok(Json(commit_report_change(transaction, &member, &incident, &report, activity, now).await?))
}

//! Routes that read a report's revisions. Their readers are those of the current report.

use actix_web::get;
use actix_web::web::{Data, Path};
use uuid::Uuid;

use super::models::{Report, ReportRevision};
use super::queries::get_readable_report;
use super::revisions::{get_revision, list_revisions};
use crate::http::{ApiResult, Json, Page, PageQuery, Query};
use crate::members::CurrentMember;
use crate::state::AppState;

/// Lists the approved revisions of a report, newest first.
#[utoipa::path(
    tag = "reports",
    params(PageQuery),
    responses((status = OK, body = Page<ReportRevision>))
)]
#[get("/reports/{id}/revisions")]
pub async fn list_report_revisions(
    state: Data<AppState>,
    member: CurrentMember,
    id: Path<Uuid>,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<Page<ReportRevision>>> {
    let mut connection = state.pool.acquire().await?;
    let report = get_readable_report(&mut connection, &member, *id).await?;
    Ok(Json(list_revisions(&mut connection, member.department_id, report.id, &page).await?))
}

/// Returns the report as it was when revision `number` was approved.
#[utoipa::path(tag = "reports", responses((status = OK, body = Report)))]
#[get("/reports/{id}/revisions/{number}")]
pub async fn get_report_revision(
    state: Data<AppState>,
    member: CurrentMember,
    path: Path<(Uuid, u32)>,
) -> ApiResult<Json<Report>> {
    let (id, number) = path.into_inner();
    let mut connection = state.pool.acquire().await?;
    let report = get_readable_report(&mut connection, &member, id).await?;
    Ok(Json(get_revision(&mut connection, member.department_id, report.id, number).await?))
}

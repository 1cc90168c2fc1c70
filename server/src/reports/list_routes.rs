//! Routes that list unfinished work: reports to write, to finish and to review.

use actix_web::get;
use actix_web::web::Data;
use sqlx::MySqlConnection;
use uuid::Uuid;

use super::list_queries::{
    ReportKey, list_draft_keys, list_other_draft_keys, list_reports_by_key, list_submitted_keys,
    list_unreported_keys,
};
use super::models::{ReportCounts, ReportListItem};
use crate::http::{ApiResult, ETagJson, Page, PageQuery, Query};
use crate::incidents::models::Incident;
use crate::incidents::queries::load_incident_page;
use crate::members::{CurrentMember, Permission};
use crate::state::AppState;

/// Bounds the cost of a count.
const MAX_COUNT: u32 = 100;

/// Lists the current member's drafts and returned reports, most recently changed first.
#[utoipa::path(
    tag = "reports",
    params(PageQuery),
    responses((status = OK, body = Page<ReportListItem>))
)]
#[get("/reports/drafts")]
pub async fn list_draft_reports(
    state: Data<AppState>,
    member: CurrentMember,
    Query(page): Query<PageQuery>,
) -> ApiResult<ETagJson<Page<ReportListItem>>> {
    let mut connection = state.pool.acquire().await?;
    Ok(ETagJson(load_draft_page(&mut connection, &member, &page).await?))
}

pub async fn load_draft_page(
    connection: &mut MySqlConnection,
    member: &CurrentMember,
    page: &PageQuery,
) -> ApiResult<Page<ReportListItem>> {
    let keys = list_draft_keys(connection, member, page.decode_cursor()?, page.row_limit()).await?;
    Ok(load_report_page(connection, member.department_id, page, keys).await?)
}

/// Lists the other members' drafts and returned reports for an admin, least recently changed first.
#[utoipa::path(
    tag = "reports",
    params(PageQuery),
    responses((status = OK, body = Page<ReportListItem>))
)]
#[get("/reports/other-drafts")]
pub async fn list_other_draft_reports(
    state: Data<AppState>,
    member: CurrentMember,
    Query(page): Query<PageQuery>,
) -> ApiResult<ETagJson<Page<ReportListItem>>> {
    member.require_permission(Permission::ReviewReports)?;
    let mut connection = state.pool.acquire().await?;
    Ok(ETagJson(load_other_draft_page(&mut connection, &member, &page).await?))
}

pub async fn load_other_draft_page(
    connection: &mut MySqlConnection,
    member: &CurrentMember,
    page: &PageQuery,
) -> ApiResult<Page<ReportListItem>> {
    let cursor = page.decode_cursor()?;
    let keys = list_other_draft_keys(connection, member, cursor, page.row_limit()).await?;
    Ok(load_report_page(connection, member.department_id, page, keys).await?)
}

/// Lists the submitted reports for an admin, earliest submission first.
#[utoipa::path(
    tag = "reports",
    params(PageQuery),
    responses((status = OK, body = Page<ReportListItem>))
)]
#[get("/reports/awaiting-review")]
pub async fn list_reports_awaiting_review(
    state: Data<AppState>,
    member: CurrentMember,
    Query(page): Query<PageQuery>,
) -> ApiResult<ETagJson<Page<ReportListItem>>> {
    member.require_permission(Permission::ReviewReports)?;
    let mut connection = state.pool.acquire().await?;
    Ok(ETagJson(load_submitted_page(&mut connection, &member, &page).await?))
}

pub async fn load_submitted_page(
    connection: &mut MySqlConnection,
    member: &CurrentMember,
    page: &PageQuery,
) -> ApiResult<Page<ReportListItem>> {
    let (department_id, cursor) = (member.department_id, page.decode_cursor()?);
    let keys = list_submitted_keys(connection, department_id, cursor, page.row_limit()).await?;
    Ok(load_report_page(connection, department_id, page, keys).await?)
}

/// Lists the closed incidents that have no report, newest first. Imported incidents are omitted.
#[utoipa::path(tag = "reports", params(PageQuery), responses((status = OK, body = Page<Incident>)))]
#[get("/reports/unreported-incidents")]
pub async fn list_unreported_incidents(
    state: Data<AppState>,
    member: CurrentMember,
    Query(page): Query<PageQuery>,
) -> ApiResult<ETagJson<Page<Incident>>> {
    let mut connection = state.pool.acquire().await?;
    Ok(ETagJson(load_unreported_page(&mut connection, &member, &page).await?))
}

pub async fn load_unreported_page(
    connection: &mut MySqlConnection,
    member: &CurrentMember,
    page: &PageQuery,
) -> ApiResult<Page<Incident>> {
    let (department_id, cursor) = (member.department_id, page.decode_cursor()?);
    let keys = list_unreported_keys(connection, department_id, cursor, page.row_limit()).await?;
    load_incident_page(connection, member, keys, page).await
}

/// Returns the length of each report list. It is cheap enough to poll.
#[utoipa::path(tag = "reports", responses((status = OK, body = ReportCounts)))]
#[get("/reports/counts")]
pub async fn get_report_counts(
    state: Data<AppState>,
    member: CurrentMember,
) -> ApiResult<ETagJson<ReportCounts>> {
    let department_id = member.department_id;
    let mut connection = state.pool.acquire().await?;
    let drafts = list_draft_keys(&mut connection, &member, None, MAX_COUNT).await?;
    let unreported = list_unreported_keys(&mut connection, department_id, None, MAX_COUNT).await?;
    let (submitted, other_drafts) = if member.has_permission(Permission::ReviewReports) {
        (
            list_submitted_keys(&mut connection, department_id, None, MAX_COUNT).await?,
            list_other_draft_keys(&mut connection, &member, None, MAX_COUNT).await?,
        )
    } else {
        (Vec::new(), Vec::new())
    };
    Ok(ETagJson(ReportCounts {
        draft_count: drafts.len(),
        other_draft_count: other_drafts.len(),
        awaiting_review_count: submitted.len(),
        unreported_incident_count: unreported.len(),
    }))
}

async fn load_report_page(
    connection: &mut MySqlConnection,
    department_id: Uuid,
    page: &PageQuery,
    keys: Vec<ReportKey>,
) -> sqlx::Result<Page<ReportListItem>> {
    let keys = page.build_page(keys, |key| (key.sort_time, key.id));
    let items = list_reports_by_key(connection, department_id, &keys.items).await?;
    Ok(Page { items, next_cursor: keys.next_cursor })
}

use chrono::{DateTime, NaiveDate, Utc};
use sqlx::{AssertSqlSafe, MySqlConnection};
use uuid::Uuid;

use super::expiry::{ALL_SORT_DATES, ExpiryFilter};
use super::models::{Certification, CertificationCounts, CertificationFilter};
use super::queries::list_certifications_by_id;
use crate::database::build_substring_pattern;
use crate::http::{ApiResult, Page, PageQuery};
use crate::members::CurrentMember;
use crate::training::access::resolve_member_filter;
use crate::values::CalendarDate;

/// Lists the certifications that `viewer` may see, by expiry date. Those without one are last.
pub async fn list_certifications(
    connection: &mut MySqlConnection,
    viewer: &CurrentMember,
    filter: CertificationFilter,
    expiry: Option<ExpiryFilter>,
    page: &PageQuery,
    now: DateTime<Utc>,
) -> ApiResult<Page<Certification>> {
    let member_id = resolve_member_filter(viewer, filter.member_id)?;
    let pattern = build_substring_pattern(&filter.search.unwrap_or_default());
    let today = viewer.time_zone.to_local_date(now);
    let dates = expiry.map_or(ALL_SORT_DATES, |expiry| expiry.to_date_range(today));
    let (after_date, after_id) = match page.decode_cursor::<(Option<CalendarDate>, Uuid)>()? {
        Some((expires_on, id)) => (expires_on.map_or(*ALL_SORT_DATES.end(), Into::into), id),
        None => (*ALL_SORT_DATES.start(), Uuid::nil()),
    };

    let includes_superseded = filter.include_history && expiry.is_none();
    // Given a choice, the optimizer can sort the department's whole history for each page.
    let index_name = match (member_id, includes_superseded) {
        (Some(_), _) => "certifications_by_member",
        (None, true) => "certifications_with_history",
        (None, false) => "certifications_by_expiry",
    };
    let rows: Vec<(Option<NaiveDate>, Uuid)> = sqlx::query_as(AssertSqlSafe(format!(
        "SELECT expires_on, certifications.id
         FROM certifications FORCE INDEX ({index_name})
         STRAIGHT_JOIN members
           ON members.department_id = certifications.department_id AND members.id = member_id
         WHERE certifications.department_id = ? AND (? IS NULL OR member_id = ?)
           AND (? OR active) AND (? OR superseded_by_id IS NULL)
           AND (certifications.name LIKE ? OR issuer LIKE ? OR members.name LIKE ?)
           AND expiry_sort_date BETWEEN ? AND ?
           AND (expiry_sort_date > ? OR (expiry_sort_date = ? AND certifications.id > ?))
         ORDER BY expiry_sort_date, certifications.id LIMIT ?"
    )))
    .bind(viewer.department_id)
    .bind(member_id)
    .bind(member_id)
    .bind(filter.include_history || member_id.is_some())
    .bind(includes_superseded)
    .bind(&pattern)
    .bind(&pattern)
    .bind(&pattern)
    .bind(dates.start())
    .bind(dates.end())
    .bind(after_date)
    .bind(after_date)
    .bind(after_id)
    .bind(page.row_limit())
    .fetch_all(&mut *connection)
    .await?;

    let keys = page.build_page(rows, Clone::clone);
    let ids: Vec<Uuid> = keys.items.iter().map(|&(_, id)| id).collect();
    let items = list_certifications_by_id(connection, viewer, &ids, now).await?;
    Ok(Page { items, next_cursor: keys.next_cursor })
}

/// Counts the rows of [`list_certifications`] for each value of its `expiry`.
pub async fn count_certifications(
    connection: &mut MySqlConnection,
    viewer: &CurrentMember,
    filter: CertificationFilter,
    today: NaiveDate,
) -> ApiResult<CertificationCounts> {
    let member_id = resolve_member_filter(viewer, filter.member_id)?;
    let pattern = build_substring_pattern(&filter.search.unwrap_or_default());
    let expiring_dates = ExpiryFilter::Expiring.to_date_range(today);
    let expired_dates = ExpiryFilter::Expired.to_date_range(today);
    let counts = sqlx::query_as!(
        CertificationCounts,
        "SELECT COUNT(*) AS total_count,
                COUNT(IF(superseded_by_id IS NULL AND expiry_sort_date BETWEEN ? AND ?, 1, NULL))
                  AS expiring_count,
                COUNT(IF(superseded_by_id IS NULL AND expiry_sort_date <= ?, 1, NULL))
                  AS expired_count
         FROM certifications
         STRAIGHT_JOIN members
           ON members.department_id = certifications.department_id AND members.id = member_id
         WHERE certifications.department_id = ? AND (? IS NULL OR member_id = ?)
           AND (? OR active) AND (? OR superseded_by_id IS NULL)
           AND (certifications.name LIKE ? OR issuer LIKE ? OR members.name LIKE ?)",
        expiring_dates.start(),
        expiring_dates.end(),
        expired_dates.end(),
        viewer.department_id,
        member_id,
        member_id,
        filter.include_history || member_id.is_some(),
        filter.include_history,
        pattern,
        pattern,
        pattern,
    )
    .fetch_one(connection)
    .await?;
    Ok(counts)
}

/// Returns every certification of a member, superseded or not, by name and then newest first.
pub async fn list_member_certifications(
    connection: &mut MySqlConnection,
    viewer: &CurrentMember,
    member_id: Uuid,
    now: DateTime<Utc>,
) -> sqlx::Result<Vec<Certification>> {
    let ids = sqlx::query_scalar!(
        "SELECT id FROM certifications FORCE INDEX (certifications_by_member)
         WHERE department_id = ? AND member_id = ? ORDER BY name, issued_on DESC, id",
        viewer.department_id,
        member_id,
    )
    .fetch_all(&mut *connection)
    .await?;
    list_certifications_by_id(connection, viewer, &ids, now).await
}

//! The incidents that a unit was assigned to or whose report lists it.

use std::collections::BTreeSet;

use actix_web::get;
use actix_web::web::{Data, Path};
use chrono::{DateTime, Utc};
use sqlx::MySqlConnection;
use uuid::Uuid;

use super::models::ApparatusKey;
use super::queries::get_apparatus_key;
use crate::http::{ApiResult, ETagJson, Page, PageQuery, Query};
use crate::incidents::models::Incident;
use crate::incidents::queries::list_incidents_by_id;
use crate::members::CurrentMember;
use crate::state::AppState;
use crate::values::Timestamp;

/// An incident's `opened_at` and `id`.
type SortKey = (DateTime<Utc>, Uuid);

/// Lists the incidents that the unit is assigned to or whose report lists it, newest first. Where
/// it is assigned, the incident's `apparatus` has its times. Voided incidents are omitted.
#[utoipa::path(
    tag = "apparatus",
    params(PageQuery),
    responses((status = OK, body = Page<Incident>))
)]
#[get("/apparatus/{id}/incidents")]
pub async fn list_apparatus_incidents(
    state: Data<AppState>,
    member: CurrentMember,
    id: Path<Uuid>,
    Query(page): Query<PageQuery>,
) -> ApiResult<ETagJson<Page<Incident>>> {
    let mut connection = state.pool.acquire().await?;
    let apparatus = get_apparatus_key(&mut connection, member.department_id, *id).await?;

    let assigned = list_assigned_keys(&mut connection, apparatus, &page).await?;
    let reported = list_reported_keys(&mut connection, apparatus, &page).await?;

    let keys: BTreeSet<SortKey> = assigned.into_iter().chain(reported).collect();
    let keys = page.build_page(keys.into_iter().rev().collect(), |&key| key);
    let ids: Vec<Uuid> = keys.items.iter().map(|&(_, id)| id).collect();
    let items = list_incidents_by_id(&mut connection, &member, &ids).await?;
    Ok(ETagJson(Page { items, next_cursor: keys.next_cursor }))
}

async fn list_assigned_keys(
    connection: &mut MySqlConnection,
    apparatus: ApparatusKey,
    page: &PageQuery,
) -> ApiResult<Vec<SortKey>> {
    let (before_time, before_id) = page.decode_cursor::<(Timestamp, Uuid)>()?.unzip();
    let before_time = before_time.map(|time| time.naive_utc());
    let keys = sqlx::query!(
        "SELECT incident_opened_at, incident_id
         FROM incident_apparatus AS assignment FORCE INDEX (incident_apparatus_by_unit)
         STRAIGHT_JOIN incidents
           ON incidents.department_id = assignment.department_id AND incidents.id = incident_id
         WHERE assignment.department_id = ? AND apparatus_id = ? AND voided_at IS NULL
           AND (? IS NULL OR incident_opened_at < ? OR (incident_opened_at = ? AND incident_id < ?))
         ORDER BY incident_opened_at DESC, incident_id DESC LIMIT ?",
        apparatus.department_id,
        apparatus.id,
        before_id,
        before_time,
        before_time,
        before_id,
        page.row_limit(),
    )
    .map(|row| (row.incident_opened_at, row.incident_id))
    .fetch_all(connection)
    .await?;
    Ok(keys)
}

async fn list_reported_keys(
    connection: &mut MySqlConnection,
    apparatus: ApparatusKey,
    page: &PageQuery,
) -> ApiResult<Vec<SortKey>> {
    let (before_time, before_id) = page.decode_cursor::<(Timestamp, Uuid)>()?.unzip();
    let before_time = before_time.map(|time| time.naive_utc());
    let keys = sqlx::query!(
        "SELECT incident_opened_at, incident_id
         FROM report_apparatus AS listed FORCE INDEX (report_apparatus_by_unit)
         STRAIGHT_JOIN incidents
           ON incidents.department_id = listed.department_id AND incidents.id = incident_id
         WHERE listed.department_id = ? AND apparatus_id = ? AND voided_at IS NULL
           AND (? IS NULL OR incident_opened_at < ? OR (incident_opened_at = ? AND incident_id < ?))
         ORDER BY incident_opened_at DESC, incident_id DESC LIMIT ?",
        apparatus.department_id,
        apparatus.id,
        before_id,
        before_time,
        before_time,
        before_id,
        page.row_limit(),
    )
    .map(|row| (row.incident_opened_at, row.incident_id))
    .fetch_all(connection)
    .await?;
    Ok(keys)
}

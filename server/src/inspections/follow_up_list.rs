use actix_web::get;
use actix_web::web::Data;
use chrono::{DateTime, Utc};
use serde::Deserialize;
use sqlx::MySqlConnection;
use utoipa::IntoParams;
use uuid::Uuid;

use super::models::Inspection;
use super::queries::list_inspections_by_id;
use crate::http::{ApiResult, ETagJson, Page, PageQuery, Query};
use crate::members::CurrentMember;
use crate::occupancies::models::StationFilter;
use crate::state::AppState;
use crate::values::CalendarDate;

#[derive(Deserialize, IntoParams)]
pub struct FollowUpFilter {
    /// Only follow-ups that are `due` or `overdue`.
    #[serde(default)]
    due: bool,
}

/// Lists the inspections whose follow-up is open, earliest `followUpDate` first.
#[utoipa::path(
    tag = "inspections",
    params(FollowUpFilter, StationFilter, PageQuery),
    responses((status = OK, body = Page<Inspection>))
)]
#[get("/inspections/follow-ups")]
pub async fn list_follow_ups(
    state: Data<AppState>,
    member: CurrentMember,
    Query(filter): Query<FollowUpFilter>,
    Query(station): Query<StationFilter>,
    Query(page): Query<PageQuery>,
) -> ApiResult<ETagJson<Page<Inspection>>> {
    let now = state.clock.now();
    let mut connection = state.pool.acquire().await?;
    Ok(ETagJson(
        load_follow_up_page(&mut connection, &member, &filter, &station, &page, now).await?,
    ))
}

pub async fn load_follow_up_page(
    connection: &mut MySqlConnection,
    member: &CurrentMember,
    filter: &FollowUpFilter,
    station: &StationFilter,
    page: &PageQuery,
    now: DateTime<Utc>,
) -> ApiResult<Page<Inspection>> {
    let (after_date, after_id) = page.decode_cursor::<(CalendarDate, Uuid)>()?.unzip();
    let rows = sqlx::query!(
        "SELECT inspections.id, open_follow_up_date
         FROM inspections FORCE INDEX (inspections_by_open_follow_up)
         STRAIGHT_JOIN occupancies
           ON occupancies.department_id = inspections.department_id AND occupancies.id = occupancy_id
         WHERE inspections.department_id = ? AND open_follow_up_date IS NOT NULL
           AND (NOT ? OR open_follow_up_date <= ?)
           AND (? IS NULL OR station_id =
             (SELECT id FROM stations WHERE department_id = ? AND id = ? AND removed_at IS NULL))
           AND (? IS NULL OR open_follow_up_date > ?
                OR (open_follow_up_date = ? AND inspections.id > ?))
         ORDER BY open_follow_up_date, inspections.id LIMIT ?",
        member.department_id,
        filter.due,
        member.time_zone.to_local_date(now),
        station.station_id,
        member.department_id,
        station.station_id,
        after_id,
        after_date,
        after_date,
        after_id,
        page.row_limit(),
    )
    .fetch_all(&mut *connection)
    .await?;

    let keys = page.build_page(rows, |row| (row.open_follow_up_date, row.id));
    let ids: Vec<Uuid> = keys.items.iter().map(|key| key.id).collect();
    let items = list_inspections_by_id(connection, member, &ids, now).await?;
    Ok(Page { items, next_cursor: keys.next_cursor })
}

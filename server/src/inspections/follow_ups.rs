//! A follow-up is open from the inspection that sets its date until another inspection names that
//! one as its predecessor, or the occupancy is removed.

use std::collections::HashSet;

use actix_web::get;
use actix_web::web::Data;
use chrono::{DateTime, NaiveDate, Utc};
use serde::{Deserialize, Serialize};
use sqlx::MySqlConnection;
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::models::Inspection;
use super::queries::list_inspections_by_id;
use crate::http::{ApiResult, ETagJson, Page, PageQuery, Query};
use crate::members::CurrentMember;
use crate::occupancies::lock::LockedOccupancy;
use crate::occupancies::models::StationFilter;
use crate::state::AppState;
use crate::values::CalendarDate;

/// An open follow-up is `scheduled`, `due` on its date in the department's time zone, then
/// `overdue`. It is `closed` by a follow-up inspection or the occupancy's removal.
#[derive(Clone, Copy, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum FollowUpStatus {
    Scheduled,
    Due,
    Overdue,
    Closed,
}

#[derive(Deserialize, IntoParams)]
pub struct FollowUpFilter {
    /// Only follow-ups that are `due` or `overdue`.
    #[serde(default)]
    due: bool,
}

impl FollowUpStatus {
    pub fn from_open_date(date: NaiveDate, today: NaiveDate) -> Self {
        match (date - today).num_days() {
            ..0 => Self::Overdue,
            0 => Self::Due,
            1.. => Self::Scheduled,
        }
    }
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
           AND (NOT ? OR open_follow_up_date <= ?) AND (? IS NULL OR station_id = ?)
           AND (? IS NULL OR open_follow_up_date > ?
                OR (open_follow_up_date = ? AND inspections.id > ?))
         ORDER BY open_follow_up_date, inspections.id LIMIT ?",
        member.department_id,
        filter.due,
        member.time_zone.to_local_date(now),
        station.station_id,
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

/// Recomputes `open_follow_up_date` for the occupancy's inspections.
pub async fn update_open_follow_ups(
    connection: &mut MySqlConnection,
    occupancy: &LockedOccupancy,
) -> sqlx::Result<()> {
    let rows = sqlx::query!(
        "SELECT id, previous_inspection_id, follow_up_date, open_follow_up_date
         FROM inspections FORCE INDEX (inspections_by_occupancy)
         WHERE department_id = ? AND occupancy_id = ?",
        occupancy.department_id,
        occupancy.id,
    )
    .fetch_all(&mut *connection)
    .await?;

    let followed_ids: HashSet<Uuid> =
        rows.iter().filter_map(|row| row.previous_inspection_id).collect();
    for row in rows {
        let is_open = occupancy.removed_at.is_none() && !followed_ids.contains(&row.id);
        let open_date = row.follow_up_date.filter(|_| is_open);
        if open_date != row.open_follow_up_date {
            sqlx::query!(
                "UPDATE inspections SET open_follow_up_date = ? WHERE department_id = ? AND id = ?",
                open_date,
                occupancy.department_id,
                row.id,
            )
            .execute(&mut *connection)
            .await?;
        }
    }
    Ok(())
}

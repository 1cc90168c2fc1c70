use actix_web::get;
use actix_web::web::Data;
use chrono::Datelike;
use serde::Serialize;
use sqlx::MySqlConnection;
use utoipa::ToSchema;

use super::distribution::DurationHistogram;
use super::models::DurationStatistics;
use super::periods::DateRange;
use super::queries::{ApparatusRow, list_apparatus};
use super::scope::Scope;
use crate::apparatus::models::ApparatusStatus;
use crate::http::{ApiResult, ETagJson};
use crate::members::CurrentMember;
use crate::state::AppState;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct StatisticsOverview {
    /// The current year in the department's time zone.
    year: i32,
    incident_count: u32,
    response_time: DurationStatistics,
    /// Units that are neither retired nor removed.
    apparatus_count: usize,
    in_service_apparatus_count: usize,
}

/// Returns the current year's incident count and response time, and the units in service. It costs
/// a fraction of `GET /statistics`.
#[utoipa::path(tag = "statistics", responses((status = OK, body = StatisticsOverview)))]
#[get("/statistics/overview")]
pub async fn get_statistics_overview(
    state: Data<AppState>,
    member: CurrentMember,
) -> ApiResult<ETagJson<StatisticsOverview>> {
    let today = member.time_zone.to_local_date(state.clock.now());
    let scope = Scope { viewer: &member, dates: DateRange::from_year_of(today), station_id: None };

    let mut connection = state.pool.acquire().await?;
    let response_time = get_response_time(&mut connection, scope).await?;
    let mut units = list_apparatus(&mut connection, member.department_id).await?;
    units.retain(ApparatusRow::is_current);
    let in_service_units = units.iter().filter(|unit| unit.status == ApparatusStatus::InService);
    Ok(ETagJson(StatisticsOverview {
        year: today.year(),
        incident_count: response_time.count + response_time.missing_count,
        response_time,
        apparatus_count: units.len(),
        in_service_apparatus_count: in_service_units.count(),
    }))
}

async fn get_response_time(
    connection: &mut MySqlConnection,
    scope: Scope<'_>,
) -> sqlx::Result<DurationStatistics> {
    let range = scope.to_utc_range();
    let rows = sqlx::query!(
        "SELECT response_seconds, COUNT(*) AS incident_count
         FROM incident_summaries FORCE INDEX (PRIMARY)
         WHERE department_id = ? AND opened_at >= ? AND opened_at < ? AND NOT is_voided
         GROUP BY response_seconds",
        scope.viewer.department_id,
        range.start,
        range.end,
    )
    .fetch_all(connection)
    .await?;

    let mut histogram = DurationHistogram::default();
    for row in rows {
        histogram.add_incidents(row.response_seconds, row.incident_count as u32);
    }
    Ok(histogram.to_statistics())
}

use actix_web::get;
use actix_web::web::Data;
use utoipa_actix_web::service_config::ServiceConfig;

use super::calculation::calculate_statistics;
use super::models::Statistics;
use super::scope::{Scope, StatisticsFilter};
use super::{csv_export, overview, print, response_goal};
use crate::http::{ApiResult, ETagJson, Query};
use crate::members::CurrentMember;
use crate::state::AppState;
use crate::values::DateRangeQuery;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(get_statistics)
        .service(overview::get_statistics_overview)
        .service(print::print_statistics)
        .service(csv_export::export_statistics)
        .service(response_goal::get_response_goal)
        .service(response_goal::save_response_goal);
}

/// Returns the figures for the incidents opened on the dates `from` to `to`, except voided ones,
/// and for the training and inspections of those dates.
///
/// `GET /incidents` lists the incidents behind a count: pass the same `from`, `to` and `stationId`,
/// with `type`, `weekday`, `hour`, `responseTime`, `memberId`, `apparatusId` or `isImported`.
#[utoipa::path(
    tag = "statistics",
    params(DateRangeQuery, StatisticsFilter),
    responses((status = OK, body = Statistics))
)]
#[get("/statistics")]
async fn get_statistics(
    state: Data<AppState>,
    member: CurrentMember,
    Query(dates): Query<DateRangeQuery>,
    Query(filter): Query<StatisticsFilter>,
) -> ApiResult<ETagJson<Statistics>> {
    let scope = Scope::from_query(&member, &dates, &filter)?;
    Ok(ETagJson(calculate_statistics(&state, scope).await?))
}

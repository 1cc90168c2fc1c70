use actix_web::get;
use actix_web::web::Data;
use askama::Template;

use super::calculation::calculate_statistics;
use super::charts;
use super::models::Statistics;
use super::scope::{Scope, StatisticsFilter};
use super::table_value::{TableValue, format_count};
use super::tables::{TableName, format_date_range};
use crate::http::{ApiResult, Query};
use crate::members::CurrentMember;
use crate::printing::{Html, PrintContext};
use crate::state::AppState;
use crate::training::access::get_member_restriction;
use crate::values::DateRangeQuery;

#[derive(Template)]
#[template(path = "statistics/board_report.html")]
pub struct BoardReport {
    context: PrintContext,
    period_label: String,
    statistics: Statistics,
    is_attendance_restricted: bool,
}

impl BoardReport {
    fn list_key_figures(&self) -> [(&'static str, TableValue); 4] {
        let Statistics { incident_count, response_time, response_goal, .. } = &self.statistics;
        let goal_label = match response_goal.is_met {
            Some(true) => "In time (goal met)",
            Some(false) => "In time (below goal)",
            None => "In time",
        };
        [
            ("Calls", TableValue::from(*incident_count)),
            ("Median arrival (min:sec)", TableValue::from_seconds(response_time.median_seconds)),
            ("90th percentile (min:sec)", TableValue::from_seconds(response_time.p90_seconds)),
            (goal_label, TableValue::from_percent(response_goal.percent)),
        ]
    }

    fn format_comparison(&self) -> Option<String> {
        let previous = self.statistics.previous_year.as_ref()?;
        let change = match self.statistics.change_percent? {
            percent if percent > 0.0 => format!("up {percent:.1}%"),
            percent if percent < 0.0 => format!("down {:.1}%", -percent),
            _ => "unchanged".to_owned(),
        };
        let count = format_count(previous.incident_count.into());
        let dates = format_date_range(previous.dates);
        Some(format!("Calls are {change} from {count} a year earlier ({dates})."))
    }

    fn format_attendance_note(&self) -> String {
        let attendance = &self.statistics.attendance;
        let note = format!("Calls counted: {}.", format_count(attendance.incident_count.into()));
        match attendance.imported_count {
            0 => note,
            count => format!("{note} Imported calls left out: {}.", format_count(count.into())),
        }
    }
}

/// Returns the figures of `GET /statistics` as a board report: a self-contained printable page.
#[utoipa::path(
    tag = "statistics",
    params(DateRangeQuery, StatisticsFilter),
    responses((status = OK, body = String, content_type = "text/html"))
)]
#[get("/statistics/print")]
pub async fn print_statistics(
    state: Data<AppState>,
    member: CurrentMember,
    Query(dates): Query<DateRangeQuery>,
    Query(filter): Query<StatisticsFilter>,
) -> ApiResult<Html<BoardReport>> {
    let scope = Scope::from_query(&member, &dates, &filter)?;
    let statistics = calculate_statistics(&state, scope).await?;
    let mut connection = state.pool.acquire().await?;
    Ok(Html(BoardReport {
        context: PrintContext::load(&mut connection, &member, state.clock.now()).await?,
        period_label: format_date_range(scope.dates),
        statistics,
        is_attendance_restricted: get_member_restriction(&member).is_some(),
    }))
}

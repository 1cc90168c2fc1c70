//! Combines the incident totals with the department's other records.

use std::cmp::Reverse;

use chrono::{Days, NaiveDate};
use sqlx::{MySqlConnection, MySqlPool};

use super::distribution::calculate_percent;
use super::models::{
    ApparatusStatistics, AttendanceStatistics, DateRangeCount, IncidentTypeCount,
    InspectionStatistics, MemberStatistics, PeriodCount, Statistics, TrainingStatistics,
};
use super::periods::{DateRange, PeriodInterval};
use super::queries::{self, ApparatusRow, MemberRow};
use super::response_goal::{ResponseGoal, get_goal};
use super::scan::sum_incidents;
use super::scope::Scope;
use super::totals::IncidentTotals;
use crate::http::ApiResult;
use crate::incidents::list_queries::{count_incidents, find_opening_time_bounds};
use crate::incidents::models::IncidentType;
use crate::state::AppState;
use crate::training::access::get_member_restriction;

/// What the statistics need besides the incidents in their own range.
struct RelatedRecords {
    station_name: Option<String>,
    goal: ResponseGoal,
    apparatus: Vec<ApparatusRow>,
    training: TrainingStatistics,
    inspections: InspectionStatistics,
}

/// The incident counts of a year earlier.
struct PreviousCounts {
    /// For the dates of the range that have begun.
    year_to_date: Option<DateRangeCount>,
    periods: Vec<(DateRange, Option<DateRangeCount>)>,
}

pub async fn calculate_statistics(state: &AppState, scope: Scope<'_>) -> ApiResult<Statistics> {
    let today = scope.viewer.time_zone.to_local_date(state.clock.now());
    // Not `try_join!`: it would cancel the other queries, and the MySQL driver is not cancel-safe.
    let (totals, previous_counts, related, members) = tokio::join!(
        sum_incidents(&state.pool, scope),
        load_previous_counts(&state.pool, scope, today),
        load_related_records(&state.pool, scope, today),
        queries::list_members(&state.pool, scope, today),
    );
    let (totals, related) = (totals?, related?);
    let PreviousCounts { year_to_date: previous_year, periods } = previous_counts?;

    let previous_count = previous_year.as_ref().map_or(0, |year| year.incident_count);
    let change = f64::from(totals.incident_count) - f64::from(previous_count);
    let periods = periods.into_iter().map(|(dates, previous_year)| PeriodCount {
        dates,
        incident_count: totals.count_incidents(dates),
        previous_year,
    });
    Ok(Statistics {
        from: scope.dates.from,
        to: scope.dates.to,
        station_name: related.station_name,
        incident_count: totals.incident_count,
        previous_year,
        change_percent: calculate_percent(change, previous_count),
        interval: scope.dates.choose_interval(),
        periods: periods.collect(),
        by_type: build_type_counts(&totals),
        by_weekday_and_hour: totals.by_weekday_and_hour,
        turnout_time: totals.turnout.to_statistics(),
        travel_time: totals.travel.to_statistics(),
        response_time: totals.response.to_statistics(),
        response_goal: related.goal.evaluate_times(&totals.response),
        attendance: build_attendance(members?, &totals, scope),
        apparatus: build_apparatus_use(related.apparatus, &totals, scope),
        training: related.training,
        inspections: related.inspections,
        losses: totals.losses,
    })
}

async fn load_previous_counts(
    pool: &MySqlPool,
    scope: Scope<'_>,
    today: NaiveDate,
) -> sqlx::Result<PreviousCounts> {
    let connection = &mut *pool.acquire().await?;
    let mut periods = Vec::new();
    for dates in list_periods(connection, scope).await? {
        periods.push((dates, count_previous_year(connection, Scope { dates, ..scope }, []).await?));
    }

    let known_counts = periods.iter().filter_map(|(_, count)| count.as_ref());
    let year_to_date = match scope.dates.truncate_after(today) {
        Some(dates) => {
            count_previous_year(connection, Scope { dates, ..scope }, known_counts).await?
        }
        None => None,
    };
    Ok(PreviousCounts { year_to_date, periods })
}

async fn load_related_records(
    pool: &MySqlPool,
    scope: Scope<'_>,
    today: NaiveDate,
) -> ApiResult<RelatedRecords> {
    let connection = &mut *pool.acquire().await?;
    let station_name = queries::get_station_name(connection, scope).await?;
    Ok(RelatedRecords {
        station_name,
        goal: get_goal(connection, scope.viewer.department_id).await?,
        apparatus: queries::list_apparatus(connection, scope.viewer.department_id).await?,
        training: queries::sum_training(connection, scope, today).await?,
        inspections: queries::count_inspections(connection, scope).await?,
    })
}

async fn list_periods(
    connection: &mut MySqlConnection,
    Scope { viewer, dates, .. }: Scope<'_>,
) -> sqlx::Result<Vec<DateRange>> {
    let interval = dates.choose_interval();
    let mut periods = dates.split_into_periods(interval);
    // A range without `from` or `to` spans centuries.
    if interval == PeriodInterval::Year {
        let range = viewer.time_zone.to_instant_range(dates.from, dates.to);
        let bounds = find_opening_time_bounds(connection, viewer.department_id, &range).await?;
        periods.retain(|period| {
            bounds.is_some_and(|(earliest, latest)| {
                period.to >= viewer.time_zone.to_local_date(earliest)
                    && period.from <= viewer.time_zone.to_local_date(latest)
            })
        });
    }
    Ok(periods)
}

/// Queries only the dates that follow those of `known_counts`, which must be in order.
async fn count_previous_year(
    connection: &mut MySqlConnection,
    scope: Scope<'_>,
    known_counts: impl IntoIterator<Item = &DateRangeCount>,
) -> sqlx::Result<Option<DateRangeCount>> {
    let Some(dates) = scope.dates.to_previous_year() else { return Ok(None) };
    let (mut next_date, mut incident_count) = (dates.from, 0);
    for known in known_counts {
        if known.dates.from == next_date && known.dates.to <= dates.to {
            incident_count += known.incident_count;
            next_date = known.dates.to + Days::new(1);
        }
    }
    let Scope { viewer, station_id, .. } = scope;
    let range = viewer.time_zone.to_instant_range(next_date, dates.to);
    incident_count += count_incidents(connection, viewer.department_id, station_id, &range).await?;
    Ok(Some(DateRangeCount { dates, incident_count }))
}

fn build_type_counts(totals: &IncidentTotals) -> Vec<IncidentTypeCount> {
    let mut counts = Vec::from(IncidentType::ALL.map(|r#type| {
        let incident_count = totals.by_type.get(&r#type).copied().unwrap_or_default();
        let percent = calculate_percent(incident_count, totals.incident_count);
        IncidentTypeCount { r#type, incident_count, percent }
    }));
    counts.sort_by_key(|count| Reverse(count.incident_count));
    counts
}

fn build_attendance(
    rows: Vec<MemberRow>,
    totals: &IncidentTotals,
    scope: Scope,
) -> AttendanceStatistics {
    let eligible_count = totals.incident_count - totals.imported_count;
    let mut members = Vec::from_iter(rows.into_iter().filter_map(|row| {
        let incident_count = totals.by_member.get(&row.id).copied().unwrap_or_default();
        let has_record = row.active || row.training_hours.is_some();
        let is_listed = match get_member_restriction(scope.viewer) {
            Some(own_id) => row.id == own_id,
            None => incident_count > 0 || (has_record && scope.includes_station(row.station_id)),
        };
        is_listed.then(|| MemberStatistics {
            member_id: row.id,
            name: row.name,
            rank: row.rank_title,
            active: row.active,
            incident_count,
            percent: calculate_percent(incident_count, eligible_count),
            training_hours: row.training_hours.unwrap_or_default(),
        })
    }));
    members.sort_by_key(|member| Reverse(member.incident_count));
    AttendanceStatistics {
        incident_count: eligible_count,
        imported_count: totals.imported_count,
        members,
    }
}

fn build_apparatus_use(
    rows: Vec<ApparatusRow>,
    totals: &IncidentTotals,
    scope: Scope,
) -> Vec<ApparatusStatistics> {
    let mut units = Vec::from_iter(rows.into_iter().filter_map(|row| {
        let usage = totals.by_apparatus.get(&row.id).copied().unwrap_or_default();
        let is_listed = usage.incident_count > 0
            || (row.is_current() && scope.includes_station(row.station_id));
        is_listed.then(|| ApparatusStatistics {
            apparatus_id: row.id,
            unit_number: row.unit_number,
            kind: row.kind,
            is_removed: row.is_removed,
            incident_count: usage.incident_count,
            percent: calculate_percent(usage.incident_count, totals.incident_count),
            committed_seconds: usage.committed_seconds,
        })
    }));
    units.sort_by_key(|unit| Reverse(unit.incident_count));
    units
}

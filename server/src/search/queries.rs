//! The list's statements. They are built at run time, because their tables and the number of
//! their conditions vary. Every value is a bound parameter.

use std::ops::RangeInclusive;

use chrono::{DateTime, Utc};
use sqlx::{MySql, MySqlConnection, QueryBuilder};
use uuid::Uuid;

use super::criteria::{Criteria, ResponseTimeFilter};
use super::patterns::Pattern;
use crate::incidents::list_queries::IncidentKey;
use crate::incidents::models::IncidentStatus;

const JOIN_ON_KEY: &str =
    " FORCE INDEX (PRIMARY) USING (department_id, opened_at, number_sequence, number_year)";

/// Counting more postings than this would cost more than a better choice of pattern saves.
const MAX_COUNTED_POSTINGS: u32 = 2000;

/// An incident's `opened_at` and `number_sequence`.
pub type SortKey = (DateTime<Utc>, u32);

/// The index that supplies the candidates. Given a choice, the optimizer can scan all of history.
pub enum Source<'a> {
    Summaries,
    Statuses(&'a [IncidentStatus]),
    Station(Uuid),
    Postings { pattern: &'a Pattern, time_buckets: RangeInclusive<i64> },
}

/// Returns the newest matches in `source` that precede `before`, ignoring `weekday` and `hour`.
/// An incident is repeated once for each of its postings in `source`.
pub async fn list_candidates(
    connection: &mut MySqlConnection,
    criteria: &Criteria,
    source: &Source<'_>,
    (before_time, before_sequence): SortKey,
    row_limit: usize,
) -> sqlx::Result<Vec<IncidentKey>> {
    let mut query = QueryBuilder::new(
        "SELECT STRAIGHT_JOIN summary.incident_id AS id, opened_at, number_sequence FROM ",
    );
    query.push(match source {
        Source::Summaries => "incident_summaries AS summary FORCE INDEX (PRIMARY)",
        Source::Statuses(_) => "incidents FORCE INDEX (incidents_by_status)",
        Source::Station(_) => "incidents FORCE INDEX (incidents_by_station)",
        Source::Postings { .. } => "search_postings FORCE INDEX (PRIMARY)",
    });
    if !criteria.patterns.is_empty() {
        query.push(" JOIN search_documents").push(JOIN_ON_KEY);
    }
    if !matches!(source, Source::Summaries) {
        query.push(" JOIN incident_summaries AS summary").push(JOIN_ON_KEY);
    }

    push_source_conditions(&mut query, criteria.department_id, source);
    query.push(" AND opened_at BETWEEN ").push_bind(criteria.range.start.naive_utc());
    query.push(" AND ").push_bind(before_time.naive_utc());
    query.push(" AND (opened_at < ").push_bind(before_time.naive_utc());
    query.push(" OR number_sequence < ").push_bind(before_sequence).push(")");
    for pattern in &criteria.patterns {
        push_pattern_condition(&mut query, "terms", "% ", pattern);
    }
    push_summary_conditions(&mut query, criteria);
    query.push(" ORDER BY opened_at DESC, number_sequence DESC LIMIT ").push_bind(row_limit as u64);
    query.build_query_as().fetch_all(connection).await
}

/// Counts the postings of `pattern` in `time_buckets`, up to `MAX_COUNTED_POSTINGS`.
pub async fn count_postings(
    connection: &mut MySqlConnection,
    department_id: Uuid,
    pattern: &Pattern,
    time_buckets: RangeInclusive<i64>,
) -> sqlx::Result<i64> {
    let mut query = QueryBuilder::new(
        "SELECT COUNT(*) FROM (SELECT 1 FROM search_postings FORCE INDEX (PRIMARY)",
    );
    push_source_conditions(&mut query, department_id, &Source::Postings { pattern, time_buckets });
    query.push(" LIMIT ").push_bind(MAX_COUNTED_POSTINGS).push(") AS postings");
    query.build_query_scalar().fetch_one(connection).await
}

fn push_source_conditions(query: &mut QueryBuilder<MySql>, department_id: Uuid, source: &Source) {
    query.push(" WHERE department_id = ").push_bind(department_id);
    match source {
        Source::Summaries => {}
        Source::Statuses(statuses) => push_in_condition(query, "incidents.status", *statuses),
        Source::Station(station_id) => {
            query.push(" AND incidents.station_id = ").push_bind(station_id);
        }
        Source::Postings { pattern, time_buckets } => {
            // With `BETWEEN`, the index would not narrow each bucket to the term.
            push_in_condition(query, "time_bucket", time_buckets.clone());
            push_pattern_condition(query, "term", "", pattern);
        }
    }
}

fn push_summary_conditions(query: &mut QueryBuilder<MySql>, criteria: &Criteria) {
    let filter = &criteria.filter;
    query.push(" AND NOT is_voided");
    if let Some(statuses) = &filter.status {
        push_in_condition(query, "summary.status", &statuses.0);
    }
    if let Some(r#type) = filter.r#type {
        query.push(" AND summary.type = ").push_bind(r#type);
    }
    if let Some(station_id) = filter.station_id {
        query.push(" AND summary.station_id = ").push_bind(station_id);
    }
    if let Some(member_id) = filter.member_id {
        query.push(" AND INSTR(attendee_ids, ").push_bind(member_id).push(")");
    }
    if let Some(apparatus_id) = filter.apparatus_id {
        query.push(" AND INSTR(apparatus_records, ").push_bind(apparatus_id).push(")");
    }
    if let Some(is_imported) = filter.is_imported {
        query.push(" AND (attendee_ids IS NULL) = ").push_bind(is_imported);
    }
    if let Some((comparison, goal_seconds)) = criteria.response_time {
        query.push(" AND response_seconds");
        match comparison {
            ResponseTimeFilter::WithinGoal => query.push(" <= ").push_bind(goal_seconds),
            ResponseTimeFilter::OverGoal => query.push(" > ").push_bind(goal_seconds),
            ResponseTimeFilter::Missing => query.push(" IS NULL"),
        };
    }
}

fn push_in_condition<'a>(
    query: &mut QueryBuilder<MySql>,
    column: &'static str,
    values: impl IntoIterator<Item: sqlx::Encode<'a, MySql> + sqlx::Type<MySql>>,
) {
    let mut list = query.push(format_args!(" AND {column} IN (")).separated(", ");
    for value in values {
        list.push_bind(value);
    }
    query.push(")");
}

fn push_pattern_condition(
    query: &mut QueryBuilder<MySql>,
    column: &'static str,
    leading_wildcard: &str,
    pattern: &Pattern,
) {
    let mut alternatives = query.push(" AND (").separated(" OR ");
    for prefix in &pattern.prefixes {
        alternatives.push(format_args!("{column} LIKE "));
        alternatives.push_bind_unseparated(format!("{leading_wildcard}{prefix}%").into_bytes());
    }
    query.push(")");
}

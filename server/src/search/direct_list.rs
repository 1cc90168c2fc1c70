//! Lists incidents by date, status and station, for which `incidents` has indexes of its own.

use sqlx::{MySqlConnection, QueryBuilder};

use super::criteria::{Criteria, IncidentFilter, StatusList};
use crate::incidents::list_queries::IncidentKey;
use crate::incidents::models::IncidentStatus;

/// Returns the newest `row_count` incidents, newest first. Other filters are ignored.
pub async fn list_keys_directly(
    connection: &mut MySqlConnection,
    Criteria { department_id, range, filter, .. }: &Criteria,
    row_count: usize,
) -> sqlx::Result<Vec<IncidentKey>> {
    let mut query = QueryBuilder::new("SELECT id, opened_at, number_sequence FROM incidents");
    query.push(format_args!(" FORCE INDEX ({})", choose_index(filter)));
    query.push(" WHERE voided_at IS NULL AND department_id = ").push_bind(department_id);
    query.push(" AND opened_at BETWEEN ").push_bind(range.start.opened_at.naive_utc());
    query.push(" AND ").push_bind(range.end.opened_at.naive_utc());
    query.push(" AND (opened_at < ").push_bind(range.end.opened_at.naive_utc());
    query.push(" OR number_sequence < ").push_bind(range.end.sequence).push(")");
    if let Some(StatusList(statuses)) = &filter.status {
        let mut list = query.push(" AND status IN (").separated(", ");
        for status in statuses {
            list.push_bind(status);
        }
        query.push(")");
    }
    if let Some(station_id) = filter.station_id {
        query.push(" AND station_id = ").push_bind(station_id);
    }
    query.push(" ORDER BY opened_at DESC, number_sequence DESC LIMIT ").push_bind(row_count as u64);
    query.build_query_as().fetch_all(connection).await
}

/// Given a choice, the optimizer can scan all of history.
fn choose_index(filter: &IncidentFilter) -> &'static str {
    match &filter.status {
        Some(StatusList(statuses)) if !statuses.contains(&IncidentStatus::Closed) => {
            "incidents_by_status"
        }
        _ if filter.station_id.is_some() => "incidents_by_station",
        _ => "incidents_by_time",
    }
}

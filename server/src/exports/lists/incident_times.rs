//! The times of an incident as a whole, which come from its report, its units and its responders.

use std::collections::HashMap;

use chrono::{DateTime, Utc};
use sqlx::MySqlConnection;
use uuid::Uuid;

use crate::database::encode_id_list;
use crate::incidents::models::Incident;

pub const DISPATCHED_INDEX: usize = 0;
pub const EN_ROUTE_INDEX: usize = 1;
pub const ON_SCENE_INDEX: usize = 2;
pub const CLEARED_INDEX: usize = 3;

pub type ResponseTimes = [Option<DateTime<Utc>>; 4];

/// Returns the times that the statistics use, by incident id.
pub async fn load_incident_times(
    connection: &mut MySqlConnection,
    department_id: Uuid,
    incidents: &[Incident],
) -> sqlx::Result<HashMap<Uuid, ResponseTimes>> {
    sqlx::query!(
        "SELECT incident_id, dispatched_at, en_route_at, on_scene_at, cleared_at
         FROM JSON_TABLE(?, '$[*]' COLUMNS (id CHAR(32) PATH '$')) AS ids
         STRAIGHT_JOIN incident_summaries FORCE INDEX (incident_summaries_by_incident)
           ON department_id = ? AND incident_id = UNHEX(ids.id)",
        encode_id_list(incidents.iter().map(|incident| &incident.id)),
        department_id,
    )
    .map(|row| {
        let times = [Some(row.dispatched_at), row.en_route_at, row.on_scene_at, row.cleared_at];
        (row.incident_id, times)
    })
    .fetch_all(connection)
    .await
    .map(HashMap::from_iter)
}

/// Returns the `incident_times` that an import cannot derive from `opened_at` and `unit_times`.
///
/// Times from different sources can be out of order, which an import rejects. The two that define
/// the response time then take precedence.
pub fn select_additional_times(
    mut incident_times: ResponseTimes,
    opened_at: DateTime<Utc>,
    unit_times: &[ResponseTimes],
) -> ResponseTimes {
    if unit_times.iter().all(|times| times[DISPATCHED_INDEX].is_none()) {
        incident_times[DISPATCHED_INDEX].take_if(|time| *time == opened_at);
    }
    let mut selected_times = ResponseTimes::default();
    for index in [ON_SCENE_INDEX, DISPATCHED_INDEX, EN_ROUTE_INDEX, CLEARED_INDEX] {
        selected_times[index] = incident_times[index];
        let is_unit_time = unit_times.iter().any(|times| times[index] == incident_times[index]);
        if is_unit_time || !selected_times.iter().flatten().is_sorted() {
            selected_times[index] = None;
        }
    }
    selected_times
}

#[cfg(test)]
mod tests {
    use super::*;

    const OPENED_AT: DateTime<Utc> = DateTime::UNIX_EPOCH;

    fn build_times(seconds: [Option<i64>; 4]) -> ResponseTimes {
        seconds.map(|second| DateTime::from_timestamp(second?, 0))
    }

    #[test]
    fn derivable_times_are_omitted() {
        let incident_times = build_times([0, 10, 20, 30].map(Some));
        let unit_times = build_times([None, Some(10), Some(25), Some(30)]);

        let selected_times = select_additional_times(incident_times, OPENED_AT, &[unit_times]);

        assert_eq!(selected_times, build_times([None, None, Some(20), None]));
    }

    #[test]
    fn en_route_time_after_the_on_scene_time_is_omitted() {
        let incident_times = build_times([5, 25, 20, 30].map(Some));

        let selected_times = select_additional_times(incident_times, OPENED_AT, &[]);

        assert_eq!(selected_times, build_times([Some(5), None, Some(20), Some(30)]));
    }
}

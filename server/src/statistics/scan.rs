//! Reads the summaries of a range one segment at a time, from its pack or else from its rows.

use std::ops::Range;

use sqlx::{MySqlConnection, MySqlPool};
use uuid::Uuid;

use super::scope::Scope;
use super::summaries::packs::find_packed_summaries;
use super::summaries::rows::{Summary, list_summaries};
use super::totals::IncidentTotals;
use crate::database::BEGIN_SNAPSHOT;
use crate::search::segments::{Segment, list_segments};
use crate::search::sort_key::SortKey;

pub async fn sum_incidents(pool: &MySqlPool, scope: Scope<'_>) -> sqlx::Result<IncidentTotals> {
    let Scope { viewer, dates, .. } = scope;
    let instants = viewer.time_zone.to_instant_range(dates.from, dates.to);
    let [start, mut end] = [instants.start, instants.end].map(SortKey::from_instant);

    let mut totals = IncidentTotals::default();
    let mut snapshot = pool.begin_with(BEGIN_SNAPSHOT).await?;
    let segments = list_segments(&mut snapshot, viewer.department_id).await?;
    // The segments are newest first, and `None` is the time before the oldest.
    for segment in segments.iter().map(Some).chain([None]) {
        let range = segment.map_or(start, |segment| start.max(segment.range.start))..end;
        if range.is_empty() {
            continue;
        }
        for summary in read_summaries(&mut snapshot, viewer.department_id, segment, &range).await? {
            if scope.includes_station(summary.station_id) {
                totals.add_summary(&summary, &viewer.time_zone);
            }
        }
        end = range.start;
    }
    snapshot.commit().await?;
    Ok(totals)
}

async fn read_summaries(
    snapshot: &mut MySqlConnection,
    department_id: Uuid,
    segment: Option<&Segment>,
    range: &Range<SortKey>,
) -> sqlx::Result<Vec<Summary>> {
    if let Some(Segment { id, .. }) = segment
        && let Some(summaries) = find_packed_summaries(snapshot, department_id, *id, range).await?
    {
        return Ok(summaries);
    }
    list_summaries(snapshot, department_id, range).await
}

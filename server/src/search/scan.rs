//! Chooses the index with the fewest candidates, and reads it until a page is full.

use std::ops::RangeInclusive;

use sqlx::MySqlConnection;

use super::criteria::{Criteria, StatusList};
use super::indexing::get_time_bucket;
use super::patterns::Pattern;
use super::queries::{SortKey, Source, count_postings, list_candidates};
use crate::incidents::list_queries::{IncidentKey, find_opening_time_bounds};
use crate::incidents::models::IncidentStatus;

const BATCH_GROWTH_FACTOR: usize = 4;
const MAX_BATCH_SIZE: usize = 4096;

/// The time buckets per statement. The newest bucket can be nearly empty, so 1 comes twice.
const INITIAL_WINDOW_SIZES: [i64; 5] = [1, 1, 4, 16, 64];
const MAX_WINDOW_SIZE: i64 = 256;

/// Returns the newest matches that precede `before`: at least `row_count`, or all that exist.
pub async fn list_matching_keys(
    connection: &mut MySqlConnection,
    criteria: &Criteria,
    mut before: SortKey,
    row_count: usize,
) -> sqlx::Result<Vec<IncidentKey>> {
    let mut keys = Vec::new();
    // The surplus allows for incidents that have several terms with one prefix.
    let mut batch_size = if criteria.patterns.is_empty() { row_count } else { 3 * row_count };
    for source in choose_sources(connection, criteria, before).await? {
        loop {
            let mut batch =
                list_candidates(connection, criteria, &source, before, batch_size).await?;
            let is_last_batch = batch.len() < batch_size;
            before = batch.last().map_or(before, |key| (key.opened_at, key.number_sequence));
            batch.dedup_by_key(|key| key.id);
            keys.extend(batch.into_iter().filter(|key| criteria.matches_local_time(key.opened_at)));
            if keys.len() >= row_count {
                return Ok(keys);
            }
            if is_last_batch {
                break;
            }
            batch_size = MAX_BATCH_SIZE.min(batch_size * BATCH_GROWTH_FACTOR);
        }
    }
    Ok(keys)
}

/// Returns sources that together have every match, newest first.
async fn choose_sources<'a>(
    connection: &mut MySqlConnection,
    criteria: &'a Criteria,
    (before_time, _): SortKey,
) -> sqlx::Result<Vec<Source<'a>>> {
    if let Some(StatusList(statuses)) = &criteria.filter.status
        && !statuses.contains(&IncidentStatus::Closed)
    {
        return Ok(vec![Source::Statuses(statuses)]);
    }
    if criteria.patterns.is_empty() {
        return Ok(vec![criteria.filter.station_id.map_or(Source::Summaries, Source::Station)]);
    }

    let bounds =
        find_opening_time_bounds(connection, criteria.department_id, &criteria.range).await?;
    let Some((oldest_time, newest_time)) = bounds else { return Ok(Vec::new()) };
    let newest_bucket = get_time_bucket(newest_time.min(before_time));
    let pattern = find_rarest_pattern(connection, criteria, newest_bucket).await?;
    let windows = split_into_windows(get_time_bucket(oldest_time)..=newest_bucket);
    Ok(windows.into_iter().map(|time_buckets| Source::Postings { pattern, time_buckets }).collect())
}

/// Samples two buckets, because `newest_bucket` may have only just begun.
async fn find_rarest_pattern<'a>(
    connection: &mut MySqlConnection,
    criteria: &'a Criteria,
    newest_bucket: i64,
) -> sqlx::Result<&'a Pattern> {
    let (mut rarest, mut min_count) = (&criteria.patterns[0], i64::MAX);
    if criteria.patterns.len() == 1 {
        return Ok(rarest);
    }
    for pattern in &criteria.patterns {
        let sample = newest_bucket - 1..=newest_bucket;
        let count = count_postings(connection, criteria.department_id, pattern, sample).await?;
        if count < min_count {
            (rarest, min_count) = (pattern, count);
        }
    }
    Ok(rarest)
}

/// Covers `time_buckets`, newest first. The last window keeps its full size, so that the
/// statements have few distinct texts and stay prepared.
fn split_into_windows(time_buckets: RangeInclusive<i64>) -> Vec<RangeInclusive<i64>> {
    let mut windows = Vec::new();
    let mut end = *time_buckets.end();
    while time_buckets.contains(&end) {
        let size = INITIAL_WINDOW_SIZES.get(windows.len()).copied().unwrap_or(MAX_WINDOW_SIZE);
        windows.push(end - size + 1..=end);
        end -= size;
    }
    windows
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn windows_cover_every_bucket_once() {
        assert_eq!(split_into_windows(-3..=3), [3..=3, 2..=2, -2..=1, -18..=-3]);
    }
}

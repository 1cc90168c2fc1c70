//! Finds the incidents that match every pattern, among the pending incidents and in the segments.

use std::cmp::Reverse;

use futures_util::TryStreamExt;
use sqlx::{Connection, MySqlConnection};

use super::blocks::list_postings;
use super::criteria::Criteria;
use super::documents::{Document, stream_pending_documents};
use super::pending::list_unchanged_incidents;
use super::segments::{Segment, get_encoded_sort_keys, list_segments, read_blocks};
use super::sort_key::SortKey;
use crate::database::BEGIN_SNAPSHOT;
use crate::incidents::list_queries::IncidentKey;

const PENDING_DOCUMENTS_PER_STATEMENT: usize = 256;

/// A common word fills a page from the newest segment, and a rare word needs all of them.
const BATCH_GROWTH_FACTOR: usize = 4;
const MAX_SEGMENTS_PER_BATCH: usize = 64;

/// Returns the newest `row_count` matches, newest first.
pub async fn list_matching_keys(
    connection: &mut MySqlConnection,
    criteria: &Criteria,
    row_count: usize,
) -> sqlx::Result<Vec<IncidentKey>> {
    // Without one snapshot, an incident that is indexed between two reads is missed or repeated.
    let mut snapshot = connection.begin_with(BEGIN_SNAPSHOT).await?;
    let mut keys = list_pending_matches(&mut snapshot, criteria, row_count).await?;
    keys.extend(list_indexed_matches(&mut snapshot, criteria, row_count).await?);
    snapshot.commit().await?;

    keys.sort_unstable_by_key(|key| Reverse(SortKey::from(key)));
    keys.truncate(row_count);
    Ok(keys)
}

async fn list_pending_matches(
    connection: &mut MySqlConnection,
    criteria: &Criteria,
    row_count: usize,
) -> sqlx::Result<Vec<IncidentKey>> {
    let (mut keys, mut range) = (Vec::new(), criteria.range.clone());
    loop {
        let row_limit = PENDING_DOCUMENTS_PER_STATEMENT;
        let mut documents =
            stream_pending_documents(connection, criteria.department_id, &range, row_limit);
        let mut read_count = 0;
        while let Some(document) = documents.try_next().await? {
            read_count += 1;
            range.end = document.sort_key();
            if keys.len() < row_count && criteria.matches_document(&document) {
                let Document { incident_id: id, opened_at, number_sequence, .. } = document;
                keys.push(IncidentKey { id, opened_at, number_sequence });
            }
        }
        if keys.len() == row_count || read_count < row_limit {
            return Ok(keys);
        }
    }
}

async fn list_indexed_matches(
    connection: &mut MySqlConnection,
    criteria: &Criteria,
    row_count: usize,
) -> sqlx::Result<Vec<IncidentKey>> {
    let Criteria { department_id, range, .. } = criteria;
    let mut segments = list_segments(connection, *department_id).await?;
    segments.retain(|segment| segment.range.start < range.end && range.start < segment.range.end);

    let (mut keys, mut remaining, mut batch_size) = (Vec::new(), segments.iter(), 1);
    while remaining.len() > 0 {
        let batch = remaining.by_ref().take(batch_size).collect();
        let mut matches = intersect_patterns(connection, criteria, batch).await?.into_iter();
        let mut candidates = Vec::new();
        loop {
            // One statement verifies the candidates of several segments.
            while candidates.len() < row_count
                && let Some((segment, is_match)) = matches.next()
            {
                candidates.extend(list_candidates(connection, criteria, segment, &is_match).await?);
            }
            if candidates.is_empty() {
                break;
            }
            let chunk = Vec::from_iter(candidates.drain(..row_count.min(candidates.len())));
            keys.extend(list_unchanged_incidents(connection, *department_id, &chunk).await?);
            if keys.len() >= row_count {
                return Ok(keys);
            }
        }
        batch_size = MAX_SEGMENTS_PER_BATCH.min(batch_size * BATCH_GROWTH_FACTOR);
    }
    Ok(keys)
}

/// Returns those of `segments` that have a match of every pattern, with a flag for each document.
async fn intersect_patterns<'a>(
    connection: &mut MySqlConnection,
    criteria: &Criteria,
    mut segments: Vec<&'a Segment>,
) -> sqlx::Result<Vec<(&'a Segment, Vec<bool>)>> {
    let create_flags = |segments: &[&Segment], value| -> Vec<_> {
        segments.iter().map(|segment| vec![value; segment.document_count]).collect()
    };
    // A pattern with few blocks can rule a segment out before one with many is read.
    let mut patterns = Vec::from_iter(&criteria.patterns);
    patterns.sort_by_cached_key(|pattern| segments[0].list_block_indexes(pattern).len());

    let mut flags = create_flags(&segments, true);
    for pattern in patterns {
        let mut next_flags = create_flags(&segments, false);
        read_blocks(connection, criteria.department_id, &segments, pattern, |index, content| {
            let (was_match, is_match) = (&flags[index], &mut next_flags[index]);
            let postings = list_postings(content, pattern).map(usize::from);
            postings.for_each(|posting| is_match[posting] = was_match[posting]);
        })
        .await?;
        let matches = segments.into_iter().zip(next_flags);
        (segments, flags) = matches.filter(|(_, is_match)| is_match.contains(&true)).unzip();
        if segments.is_empty() {
            break;
        }
    }
    Ok(segments.into_iter().zip(flags).collect())
}

/// Returns the keys of the flagged documents that match the criteria's times, newest first.
async fn list_candidates(
    connection: &mut MySqlConnection,
    criteria: &Criteria,
    segment: &Segment,
    is_match: &[bool],
) -> sqlx::Result<Vec<SortKey>> {
    let start = is_match.iter().position(|&flag| flag).unwrap_or(0);
    let end = is_match.iter().rposition(|&flag| flag).map_or(0, |index| index + 1);
    let encoded_keys =
        get_encoded_sort_keys(connection, criteria.department_id, segment.id, start..end).await?;
    let documents = encoded_keys.as_chunks().0.iter().zip(&is_match[start..end]).rev();
    Ok(documents
        .filter(|&(_, &is_match)| is_match)
        .map(|(&bytes, _)| SortKey::from_bytes(bytes))
        .filter(|key| segment.range.contains(key) && criteria.range.contains(key))
        .filter(|key| criteria.matches_local_time(key.opened_at))
        .collect())
}

//! Rebuilds segments from the current documents. Each new segment is one transaction, so the
//! connection must not be in one. It is safe to run on several instances at once.

use std::ops::{Range, RangeInclusive};

use chrono::{DateTime, Utc};
use futures_util::TryStreamExt;
use sqlx::{Connection, MySqlConnection};
use tokio::task::coop::consume_budget;
use uuid::Uuid;

use super::blocks::{Posting, PostingLists};
use super::documents::{count_documents, stream_documents};
use super::pending::{IndexedChanges, find_next_pending_key};
use super::segments::{
    Segment, delete_segment, insert_segment, list_segments, lock_index, update_segment_start,
};
use super::sort_key::SortKey;
use crate::statistics::summaries::packs::insert_pack;

/// A search reads about one block per word and segment, and one change rebuilds a whole segment.
const SEGMENT_DOCUMENT_COUNT: usize = 8192;
/// A segment is split only past this size, so that a split leaves no tiny remainder.
const MAX_SEGMENT_DOCUMENT_COUNT: usize = SEGMENT_DOCUMENT_COUNT * 3 / 2;
/// Bounds the memory and the statement size for incidents with long notes.
const MAX_SEGMENT_BYTES: usize = 4 * 1024 * 1024;

struct NewSegment {
    range: Range<SortKey>,
    sort_keys: Vec<SortKey>,
    posting_lists: PostingLists,
    changes: IndexedChanges,
    /// The key of the first document that did not fit.
    split_key: Option<SortKey>,
}

/// Rebuilds each segment that has a pending incident.
pub async fn index_pending_incidents(
    connection: &mut MySqlConnection,
    department_id: Uuid,
) -> sqlx::Result<()> {
    let mut start = SortKey::MIN;
    while let Some(key) = find_next_pending_key(connection, department_id, start).await? {
        start = rebuild_segment(connection, department_id, key).await?;
    }
    Ok(())
}

/// Rebuilds each segment that overlaps `range`. The postings of deleted incidents never match, but
/// slow a search until this removes them.
pub async fn reindex_time_range(
    connection: &mut MySqlConnection,
    department_id: Uuid,
    range: RangeInclusive<DateTime<Utc>>,
) -> sqlx::Result<()> {
    let mut key = SortKey::from_instant(*range.start());
    while range.contains(&key.opened_at) {
        key = rebuild_segment(connection, department_id, key).await?;
    }
    Ok(())
}

/// Replaces the segment that covers `key` with one or more new ones, and returns the end of their
/// range. The oldest segment is extended to cover a `key` that precedes it.
async fn rebuild_segment(
    connection: &mut MySqlConnection,
    department_id: Uuid,
    mut key: SortKey,
) -> sqlx::Result<SortKey> {
    loop {
        let mut transaction = connection.begin().await?;
        lock_index(&mut transaction, department_id).await?;
        let segments = list_segments(&mut transaction, department_id).await?;
        let old = segments.iter().find(|segment| segment.range.contains(&key)).or(segments.last());
        let range = old.map_or(key..SortKey::MAX, |old| key.min(old.range.start)..old.range.end);
        let new = build_segment(&mut transaction, department_id, &range).await?;
        let split_key = new.split_key;
        replace_segment(&mut transaction, department_id, old, new).await?;
        transaction.commit().await?;

        match split_key {
            Some(split_key) => key = split_key,
            None => return Ok(range.end),
        }
    }
}

/// After a split, `old` still serves the rest of its range until the next transaction replaces it.
async fn replace_segment(
    connection: &mut MySqlConnection,
    department_id: Uuid,
    old: Option<&Segment>,
    NewSegment { range, sort_keys, posting_lists, changes, split_key }: NewSegment,
) -> sqlx::Result<()> {
    if !sort_keys.is_empty() {
        let (id, blocks) = (Uuid::now_v7(), posting_lists.into_blocks());
        insert_segment(connection, department_id, id, range.start, &sort_keys, &blocks).await?;
        insert_pack(connection, department_id, id, &range).await?;
    }
    if let Some(old) = old {
        match split_key {
            Some(key) => update_segment_start(connection, department_id, old.id, key).await?,
            None => delete_segment(connection, department_id, old.id).await?,
        }
    }
    changes.clear_pending_marks(connection, department_id).await
}

/// Indexes the oldest documents in `range`, as many as fit one segment.
async fn build_segment(
    connection: &mut MySqlConnection,
    department_id: Uuid,
    range: &Range<SortKey>,
) -> sqlx::Result<NewSegment> {
    let count =
        count_documents(connection, department_id, range, MAX_SEGMENT_DOCUMENT_COUNT + 1).await?;
    let capacity = match count {
        ..=MAX_SEGMENT_DOCUMENT_COUNT => MAX_SEGMENT_DOCUMENT_COUNT,
        _ => SEGMENT_DOCUMENT_COUNT,
    };

    let mut segment = NewSegment {
        range: range.clone(),
        sort_keys: Vec::new(),
        posting_lists: PostingLists::default(),
        changes: IndexedChanges::default(),
        split_key: None,
    };
    let mut documents = stream_documents(connection, department_id, range, capacity + 1);
    let mut read_count = 0;
    while let Some(document) = documents.try_next().await? {
        if read_count == capacity || segment.posting_lists.encoded_length() > MAX_SEGMENT_BYTES {
            segment.range.end = document.sort_key();
            segment.split_key = Some(document.sort_key());
            break;
        }
        read_count += 1;
        segment.changes.add_document(&document);
        if !document.is_voided {
            let posting = segment.sort_keys.len() as Posting;
            segment.posting_lists.add_document(posting, document.list_terms());
            segment.sort_keys.push(document.sort_key());
        }
        // While rows keep arriving, the stream never yields to the worker's other requests.
        consume_budget().await;
    }
    Ok(segment)
}

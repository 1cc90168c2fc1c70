//! Reads and writes `search_segments` and `search_blocks`.

use std::ops::Range;

use futures_util::TryStreamExt;
use sqlx::types::Json;
use sqlx::{MySqlConnection, QueryBuilder};
use uuid::Uuid;

use super::blocks::{Block, list_block_indexes};
use super::patterns::Pattern;
use super::sort_key::SortKey;

pub struct Segment {
    pub id: Uuid,
    /// While a segment is being split, it also has documents that precede this range.
    pub range: Range<SortKey>,
    pub document_count: usize,
    last_terms: Vec<u8>,
}

impl Segment {
    pub fn list_block_indexes(&self, pattern: &Pattern) -> Vec<usize> {
        list_block_indexes(&self.last_terms, pattern)
    }
}

pub async fn lock_index(connection: &mut MySqlConnection, department_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO search_indexes (department_id) VALUES (?)
         ON DUPLICATE KEY UPDATE department_id = department_id",
        department_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Returns the department's segments, newest first.
pub async fn list_segments(
    connection: &mut MySqlConnection,
    department_id: Uuid,
) -> sqlx::Result<Vec<Segment>> {
    let mut segments = sqlx::query!(
        "SELECT id, start_opened_at, start_sequence, document_count, last_terms
         FROM search_segments WHERE department_id = ?",
        department_id,
    )
    .map(|row| Segment {
        id: row.id,
        range: SortKey::new(row.start_opened_at, row.start_sequence)..SortKey::MAX,
        document_count: row.document_count.into(),
        last_terms: row.last_terms,
    })
    .fetch_all(connection)
    .await?;

    // `ORDER BY` would copy each `last_terms` through MySQL's small sort buffer.
    segments.sort_unstable_by_key(|segment| std::cmp::Reverse(segment.range.start));
    for index in 1..segments.len() {
        segments[index].range.end = segments[index - 1].range.start;
    }
    Ok(segments)
}

/// Calls `visit_block` with an index into `segments` and the content of a block of that segment,
/// for each block that can have a match of `pattern`.
pub async fn read_blocks(
    connection: &mut MySqlConnection,
    department_id: Uuid,
    segments: &[&Segment],
    pattern: &Pattern,
    mut visit_block: impl FnMut(usize, &[u8]),
) -> sqlx::Result<()> {
    let block_keys = segments.iter().enumerate().flat_map(|(segment_index, segment)| {
        let block_indexes = segment.list_block_indexes(pattern).into_iter();
        block_indexes.map(move |block_index| (segment_index, segment.id.simple(), block_index))
    });
    let mut rows = sqlx::query!(
        "SELECT segment_index AS `segment_index!`, content
         FROM JSON_TABLE(?, '$[*]' COLUMNS (
           segment_index INT PATH '$[0]',
           segment_id CHAR(32) PATH '$[1]',
           block_index INT UNSIGNED PATH '$[2]')) AS input
         STRAIGHT_JOIN search_blocks AS block FORCE INDEX (PRIMARY)
           ON department_id = ? AND block.segment_id = UNHEX(input.segment_id)
          AND block.block_index = input.block_index",
        Json(Vec::from_iter(block_keys)),
        department_id,
    )
    .fetch(connection);
    while let Some(row) = rows.try_next().await? {
        visit_block(row.segment_index as usize, &row.content);
    }
    Ok(())
}

pub async fn get_encoded_sort_keys(
    connection: &mut MySqlConnection,
    department_id: Uuid,
    segment_id: Uuid,
    postings: Range<usize>,
) -> sqlx::Result<Vec<u8>> {
    sqlx::query_scalar!(
        "SELECT SUBSTRING(sort_keys, ? + 1, ?) AS `sort_keys!: Vec<u8>`
         FROM search_segments WHERE department_id = ? AND id = ?",
        (postings.start * SortKey::ENCODED_LENGTH) as u32,
        (postings.len() * SortKey::ENCODED_LENGTH) as u32,
        department_id,
        segment_id,
    )
    .fetch_one(connection)
    .await
}

pub async fn insert_segment(
    connection: &mut MySqlConnection,
    department_id: Uuid,
    id: Uuid,
    start: SortKey,
    sort_keys: &[SortKey],
    blocks: &[Block],
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO search_segments (department_id, id, start_opened_at, start_sequence,
                                      document_count, last_terms, sort_keys)
         VALUES (?, ?, ?, ?, ?, ?, ?)",
        department_id,
        id,
        start.opened_at.naive_utc(),
        start.sequence,
        sort_keys.len() as u64,
        Vec::from_iter(blocks.iter().flat_map(|block| block.last_term.bytes())),
        Vec::from_iter(sort_keys.iter().flat_map(|key| key.to_bytes())),
    )
    .execute(&mut *connection)
    .await?;

    QueryBuilder::new(
        "INSERT INTO search_blocks (department_id, segment_id, block_index, content) ",
    )
    .push_values(blocks.iter().enumerate(), |mut values, (index, block)| {
        values.push_bind(department_id).push_bind(id);
        values.push_bind(index as u64).push_bind(&block.content);
    })
    .build()
    .persistent(false)
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn update_segment_start(
    connection: &mut MySqlConnection,
    department_id: Uuid,
    id: Uuid,
    start: SortKey,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE search_segments SET start_opened_at = ?, start_sequence = ?
         WHERE department_id = ? AND id = ?",
        start.opened_at.naive_utc(),
        start.sequence,
        department_id,
        id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn delete_segment(
    connection: &mut MySqlConnection,
    department_id: Uuid,
    id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM search_segments WHERE department_id = ? AND id = ?",
        department_id,
        id
    )
    .execute(connection)
    .await?;
    Ok(())
}

//! A pack is a copy of the summaries in one search segment. It is several times cheaper to read
//! than their rows.
//!
//! It is written with its segment, and checked on every read. An incident that was added or changed
//! since is pending, and one that was deleted or moved to another segment lowers the count.

use std::ops::Range;

use sqlx::MySqlConnection;
use uuid::Uuid;

use super::rows::{Summary, list_summaries};
use crate::search::pending::find_next_pending_key;
use crate::search::sort_key::SortKey;

/// Half of MariaDB's default `max_allowed_packet`. A larger pack is not stored.
const MAX_PACK_BYTES: usize = 8 * 1024 * 1024;

/// Call it after reading the segment's documents, so that the pack has every change whose pending
/// mark the transaction clears.
pub async fn insert_pack(
    connection: &mut MySqlConnection,
    department_id: Uuid,
    segment_id: Uuid,
    range: &Range<SortKey>,
) -> sqlx::Result<()> {
    let summaries = list_summaries(connection, department_id, range).await?;
    let content =
        postcard::to_stdvec(&summaries).map_err(|error| sqlx::Error::Encode(error.into()))?;
    if content.len() <= MAX_PACK_BYTES {
        sqlx::query!(
            "INSERT INTO summary_packs (department_id, segment_id, content) VALUES (?, ?, ?)",
            department_id,
            segment_id,
            content,
        )
        .execute(connection)
        .await?;
    }
    Ok(())
}

/// Returns the summaries in `range`, which must lie within the segment, unless its pack is stale.
/// `snapshot` must be the transaction that listed the segment.
pub async fn find_packed_summaries(
    snapshot: &mut MySqlConnection,
    department_id: Uuid,
    segment_id: Uuid,
    range: &Range<SortKey>,
) -> sqlx::Result<Option<Vec<Summary>>> {
    let pending_key = find_next_pending_key(snapshot, department_id, range.start).await?;
    if pending_key.is_some_and(|key| range.contains(&key)) {
        return Ok(None);
    }
    let content = sqlx::query_scalar!(
        "SELECT content FROM summary_packs WHERE department_id = ? AND segment_id = ?",
        department_id,
        segment_id,
    )
    .fetch_optional(&mut *snapshot)
    .await?;
    let Some(content) = content else { return Ok(None) };

    // The pack is decoded while MySQL counts.
    let (incident_count, decoded) = tokio::join!(
        biased;
        count_incidents(snapshot, department_id, range),
        async { postcard::from_bytes::<Vec<Summary>>(&content) },
    );
    let mut summaries = decoded.map_err(|error| sqlx::Error::Decode(error.into()))?;
    summaries.retain(|summary| range.contains(&summary.sort_key()));
    Ok((summaries.len() == incident_count?).then_some(summaries))
}

async fn count_incidents(
    connection: &mut MySqlConnection,
    department_id: Uuid,
    range: &Range<SortKey>,
) -> sqlx::Result<usize> {
    let (start_time, end_time) =
        (range.start.opened_at.naive_utc(), range.end.opened_at.naive_utc());
    let count = sqlx::query_scalar!(
        "SELECT COUNT(*) FROM incidents FORCE INDEX (incidents_by_time)
         WHERE department_id = ? AND voided_at IS NULL
           AND (opened_at > ? OR opened_at = ? AND number_sequence >= ?)
           AND (opened_at < ? OR opened_at = ? AND number_sequence < ?)",
        department_id,
        start_time,
        start_time,
        range.start.sequence,
        end_time,
        end_time,
        range.end.sequence,
    )
    .fetch_one(connection)
    .await?;
    Ok(count as usize)
}

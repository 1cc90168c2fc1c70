//! Decodes the packed columns of `incident_summaries`.

use uuid::Uuid;

pub fn decode_ids(column: &[u8]) -> impl Iterator<Item = Uuid> {
    column.as_chunks().0.iter().copied().map(Uuid::from_bytes)
}

/// Returns each unit's id and committed seconds.
pub fn decode_apparatus_records(column: &[u8]) -> impl Iterator<Item = (Uuid, u32)> {
    let records = column.as_chunks::<20>().0.iter();
    records.map(|&[id @ .., a, b, c, d]| (Uuid::from_bytes(id), u32::from_be_bytes([a, b, c, d])))
}

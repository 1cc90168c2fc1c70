use std::fmt;

use sqlx::MySqlConnection;
use uuid::Uuid;

#[derive(Clone, Copy)]
pub struct IncidentNumber {
    pub year: i32,
    pub sequence: u32,
}

impl IncidentNumber {
    pub fn new(year: impl Into<i32>, sequence: u32) -> Self {
        Self { year: year.into(), sequence }
    }
}

impl fmt::Display for IncidentNumber {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        write!(formatter, "{}-{:04}", self.year, self.sequence)
    }
}

/// Takes the next number of `year`. The counter stays locked until the transaction ends, and a
/// rollback returns the number, so numbers have no duplicates and no gaps.
pub async fn allocate_incident_number(
    connection: &mut MySqlConnection,
    department_id: Uuid,
    year: i32,
) -> sqlx::Result<IncidentNumber> {
    allocate_incident_numbers(connection, department_id, year, 1).await
}

/// Takes the next `count` numbers of `year`, and returns the first.
pub async fn allocate_incident_numbers(
    connection: &mut MySqlConnection,
    department_id: Uuid,
    year: i32,
    count: u32,
) -> sqlx::Result<IncidentNumber> {
    // `LAST_INSERT_ID(value)` returns `value` to the client, which saves reading the row.
    let result = sqlx::query!(
        "INSERT INTO incident_number_sequences (department_id, number_year, last_sequence)
         VALUES (?, ?, LAST_INSERT_ID(?))
         ON DUPLICATE KEY UPDATE last_sequence = LAST_INSERT_ID(last_sequence + ?)",
        department_id,
        year,
        count,
        count,
    )
    .execute(connection)
    .await?;
    let last_sequence = result.last_insert_id() as u32;
    Ok(IncidentNumber { year, sequence: last_sequence + 1 - count })
}

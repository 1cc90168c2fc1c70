//! Maintains `search_documents` and `search_postings`, under the incidents' row locks.

use chrono::{DateTime, NaiveDateTime, TimeDelta, Utc};
use serde::Serialize;
use sqlx::MySqlConnection;
use sqlx::types::Json;
use uuid::Uuid;
use uuid::fmt::Simple;

use super::terms::{
    extract_text_terms, format_number_terms, format_station_term, format_type_term,
};
use crate::database::encode_id_list;
use crate::incidents::models::IncidentType;
use crate::incidents::numbering::IncidentNumber;

/// A rare term costs one index lookup per bucket, and a common term a sort of one bucket's
/// postings. Changing the duration invalidates the stored postings.
const TIME_BUCKET_DURATION: TimeDelta = TimeDelta::days(14);

/// With its JSON encoding, a statement stays under MariaDB's 16 MiB packet limit.
const MAX_TEXT_BYTES_PER_STATEMENT: usize = 2 * 1024 * 1024;

#[derive(Serialize)]
struct Document {
    incident_id: Simple,
    time_bucket: i64,
    opened_at: NaiveDateTime,
    number_sequence: u32,
    number_year: i32,
    text: String,
    terms: Vec<String>,
}

impl Document {
    fn new(id: Uuid, opened_at: DateTime<Utc>, number: IncidentNumber, text: String) -> Self {
        Self {
            incident_id: id.simple(),
            time_bucket: get_time_bucket(opened_at),
            opened_at: opened_at.naive_utc(),
            number_sequence: number.sequence,
            number_year: number.year,
            terms: text.trim_start().split_inclusive(' ').map(str::to_owned).collect(),
            text,
        }
    }
}

pub fn get_time_bucket(opened_at: DateTime<Utc>) -> i64 {
    opened_at.timestamp().div_euclid(TIME_BUCKET_DURATION.num_seconds())
}

/// Indexes the current state of `incident_ids`, replacing what the index had for them.
pub async fn index_incidents(
    connection: &mut MySqlConnection,
    department_id: Uuid,
    incident_ids: &[Uuid],
) -> sqlx::Result<()> {
    unindex_incidents(connection, department_id, incident_ids).await?;
    let documents = build_documents(connection, department_id, incident_ids).await?;
    for chunk in split_into_statements(&documents) {
        insert_documents(connection, department_id, chunk).await?;
    }
    Ok(())
}

/// Removes `incident_ids` from the index. It must precede the deletion of their rows.
pub async fn unindex_incidents(
    connection: &mut MySqlConnection,
    department_id: Uuid,
    incident_ids: &[Uuid],
) -> sqlx::Result<()> {
    let documents = sqlx::query!(
        "SELECT incident_id, opened_at, number_year, number_sequence, terms
         FROM JSON_TABLE(?, '$[*]' COLUMNS (id CHAR(32) PATH '$')) AS ids
         STRAIGHT_JOIN search_documents FORCE INDEX (search_documents_by_incident)
           ON department_id = ? AND incident_id = UNHEX(ids.id)",
        encode_id_list(incident_ids),
        department_id,
    )
    .map(|row| {
        let number = IncidentNumber::new(row.number_year, row.number_sequence);
        let text = String::from_utf8_lossy(&row.terms).into_owned();
        Document::new(row.incident_id, row.opened_at, number, text)
    })
    .fetch_all(&mut *connection)
    .await?;
    for chunk in split_into_statements(&documents) {
        delete_documents(connection, department_id, chunk).await?;
    }
    Ok(())
}

fn split_into_statements(documents: &[Document]) -> impl Iterator<Item = &[Document]> {
    let max_text_bytes = documents.iter().map(|document| document.text.len()).max().unwrap_or(1);
    documents.chunks(MAX_TEXT_BYTES_PER_STATEMENT.div_ceil(max_text_bytes))
}

async fn build_documents(
    connection: &mut MySqlConnection,
    department_id: Uuid,
    incident_ids: &[Uuid],
) -> sqlx::Result<Vec<Document>> {
    sqlx::query!(
        "SELECT incidents.id, opened_at, number_year, number_sequence, external_number, address,
                notes, type AS `type: IncidentType`, station_id
         FROM JSON_TABLE(?, '$[*]' COLUMNS (id CHAR(32) PATH '$')) AS ids
         STRAIGHT_JOIN incidents FORCE INDEX (PRIMARY)
           ON department_id = ? AND incidents.id = UNHEX(ids.id)",
        encode_id_list(incident_ids),
        department_id,
    )
    .map(|row| {
        let number = IncidentNumber::new(row.number_year, row.number_sequence);
        let fields = [row.external_number.unwrap_or_default(), row.address, row.notes];
        let mut terms = extract_text_terms(&fields.join(" "));
        terms.extend(format_number_terms(number));
        terms.insert(format_type_term(row.r#type));
        terms.extend(row.station_id.map(format_station_term));
        Document::new(
            row.id,
            row.opened_at,
            number,
            format!(" {} ", Vec::from_iter(terms).join(" ")),
        )
    })
    .fetch_all(connection)
    .await
}

async fn insert_documents(
    connection: &mut MySqlConnection,
    department_id: Uuid,
    documents: &[Document],
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO search_documents
           (department_id, opened_at, number_sequence, number_year, incident_id, terms)
         SELECT ?, opened_at, number_sequence, number_year, UNHEX(incident_id), terms
         FROM JSON_TABLE(?, '$[*]' COLUMNS (
           opened_at DATETIME(6) PATH '$.opened_at',
           number_sequence INT UNSIGNED PATH '$.number_sequence',
           number_year SMALLINT PATH '$.number_year',
           incident_id CHAR(32) PATH '$.incident_id',
           terms MEDIUMTEXT CHARACTER SET utf8mb4 PATH '$.text')) AS input",
        department_id,
        Json(documents),
    )
    .execute(&mut *connection)
    .await?;
    sqlx::query!(
        "INSERT INTO search_postings
           (department_id, time_bucket, term, opened_at, number_sequence, number_year)
         SELECT ?, time_bucket, term, opened_at, number_sequence, number_year
         FROM JSON_TABLE(?, '$[*]' COLUMNS (
           time_bucket SMALLINT PATH '$.time_bucket',
           opened_at DATETIME(6) PATH '$.opened_at',
           number_sequence INT UNSIGNED PATH '$.number_sequence',
           number_year SMALLINT PATH '$.number_year',
           NESTED PATH '$.terms[*]' COLUMNS (term VARCHAR(100) CHARACTER SET utf8mb4 PATH '$')
         )) AS input",
        department_id,
        Json(documents),
    )
    .execute(connection)
    .await?;
    Ok(())
}

async fn delete_documents(
    connection: &mut MySqlConnection,
    department_id: Uuid,
    documents: &[Document],
) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE document, posting
         FROM JSON_TABLE(?, '$[*]' COLUMNS (
           incident_id CHAR(32) PATH '$.incident_id',
           time_bucket SMALLINT PATH '$.time_bucket',
           NESTED PATH '$.terms[*]' COLUMNS (term VARCHAR(100) CHARACTER SET utf8mb4 PATH '$')
         )) AS input
         STRAIGHT_JOIN search_documents AS document FORCE INDEX (search_documents_by_incident)
           ON document.department_id = ? AND document.incident_id = UNHEX(input.incident_id)
         STRAIGHT_JOIN search_postings AS posting FORCE INDEX (PRIMARY)
           ON posting.department_id = document.department_id
          AND posting.time_bucket = input.time_bucket AND posting.term = CAST(input.term AS BINARY)
          AND posting.opened_at = document.opened_at
          AND posting.number_sequence = document.number_sequence
          AND posting.number_year = document.number_year",
        Json(documents),
        department_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

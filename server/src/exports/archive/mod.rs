//! The archive of a department. `templates/exports/archive-readme.txt` describes its format.

mod table_reader;
mod tables;
mod zip_stream;

use chrono::{DateTime, Utc};
use serde::Serialize;
use uuid::Uuid;
use zip::CompressionMethod::{Deflated, Stored};

use self::table_reader::{PAGE_ROW_COUNT, TableReader};
use self::tables::{TABLES, Table};
use self::zip_stream::ZipStream;
use super::context::ExportContext;
use super::csv_pages::{CsvPages, ExportList, RFC_3339_TIME_PATTERN};
use super::lists::apparatus::ApparatusList;
use super::lists::certifications::CertificationList;
use super::lists::incidents::{IncidentLayout, IncidentList};
use super::lists::members::MemberList;
use super::lists::occupancies::OccupancyList;
use super::streaming::ChunkSender;
use crate::certifications::models::CertificationFilter;
use crate::http::{ApiError, ApiResult};
use crate::media::storage::read_full_image;

const FORMAT_VERSION: u32 = 1;
const README: &[u8] = include_bytes!("../../../templates/exports/archive-readme.txt");

#[derive(Serialize)]
#[serde(rename_all = "camelCase")]
struct Manifest {
    format_version: u32,
    started_at: DateTime<Utc>,
    tables: Vec<TableSummary>,
    missing_media_keys: Vec<Uuid>,
}

#[derive(Serialize)]
#[serde(rename_all = "camelCase")]
struct TableSummary {
    name: &'static str,
    row_count: usize,
    key_columns: Vec<&'static str>,
    columns: Vec<&'static str>,
}

pub async fn write_archive(context: &ExportContext, sender: ChunkSender) -> ApiResult<()> {
    let local_time = context.member.time_zone.to_local_time(context.now);
    let mut zip = ZipStream::new(sender, local_time.naive_local());
    zip.start_file("README.txt", Deflated)?;
    zip.write_bytes(README).await?;

    write_importable_lists(&mut zip, context).await?;
    let mut tables = Vec::new();
    for table in TABLES {
        tables.push(write_table(&mut zip, context, table).await?);
    }
    let missing_media_keys = write_media(&mut zip, context).await?;

    let manifest = Manifest {
        format_version: FORMAT_VERSION,
        started_at: context.now,
        tables,
        missing_media_keys,
    };
    zip.start_file("manifest.json", Deflated)?;
    zip.write_bytes(&serde_json::to_vec_pretty(&manifest).map_err(ApiError::internal)?).await?;
    zip.finish_archive().await
}

async fn write_importable_lists(zip: &mut ZipStream, context: &ExportContext) -> ApiResult<()> {
    write_list(zip, context, MemberList { filter: Default::default() }).await?;
    write_list(zip, context, ApparatusList { filter: Default::default() }).await?;

    let (filter, station) = Default::default();
    write_list(zip, context, OccupancyList { filter, station }).await?;

    let filter = CertificationFilter { include_history: true, ..Default::default() };
    write_list(zip, context, CertificationList { filter, expiry: None }).await?;

    let (dates, filter) = Default::default();
    write_list(zip, context, IncidentList { dates, filter, layout: IncidentLayout::RowPerUnit })
        .await
}

async fn write_list<List: ExportList>(
    zip: &mut ZipStream,
    context: &ExportContext,
    list: List,
) -> ApiResult<()> {
    zip.start_file(&format!("spreadsheets/{}.csv", List::NAME), Deflated)?;
    let mut pages = CsvPages::new(list, RFC_3339_TIME_PATTERN);
    while let Some(chunk) = pages.read_chunk(context).await? {
        zip.write_bytes(&chunk).await?;
    }
    Ok(())
}

async fn write_table(
    zip: &mut ZipStream,
    context: &ExportContext,
    table: &'static Table,
) -> ApiResult<TableSummary> {
    zip.start_file(&format!("records/{}.jsonl", table.name), Deflated)?;
    let mut reader = TableReader::new(table, context.member.department_id);
    let mut row_count = 0;
    loop {
        let records = reader.read_page(&context.state.pool).await?;
        let lines: String = records.iter().map(|record| record.to_string() + "\n").collect();
        zip.write_bytes(lines.as_bytes()).await?;
        row_count += records.len();
        if records.len() < PAGE_ROW_COUNT {
            break;
        }
    }
    Ok(TableSummary {
        name: table.name,
        row_count,
        key_columns: table.iter_key_columns().collect(),
        columns: table.iter_columns().collect(),
    })
}

/// Returns the keys whose file is missing from `MEDIA_DIRECTORY`.
async fn write_media(zip: &mut ZipStream, context: &ExportContext) -> ApiResult<Vec<Uuid>> {
    let (state, department_id) = (&context.state, context.member.department_id);
    let mut missing_keys = Vec::new();
    let mut after_key: Option<Uuid> = None;
    loop {
        let keys = sqlx::query_scalar!(
            "SELECT media_key FROM media FORCE INDEX (PRIMARY)
             WHERE department_id = ? AND (? IS NULL OR media_key > ?) ORDER BY media_key LIMIT ?",
            department_id,
            after_key,
            after_key,
            PAGE_ROW_COUNT as u64,
        )
        .fetch_all(&state.pool)
        .await?;
        if keys.is_empty() {
            return Ok(missing_keys);
        }
        for key in keys {
            match read_full_image(&state.config.media_directory, department_id, key).await? {
                Some(bytes) => {
                    zip.start_file(&format!("media/{key}.jpg"), Stored)?;
                    zip.write_bytes(&bytes).await?;
                }
                None => missing_keys.push(key),
            }
            after_key = Some(key);
        }
    }
}

//! Writes the ZIP file of a date range to disk, so that the response needs no database connection.

use std::fs::File;
use std::io::{self, BufWriter, Seek, Write};

use chrono::{DateTime, Utc};
use tempfile::tempfile;
use zip::ZipWriter;
use zip::write::SimpleFileOptions;

use super::reader::{ExportEntry, ExportReader};
use crate::csv_output::{Cell, CsvWriter};
use crate::exports::zip_options::build_zip_options;
use crate::http::{ApiError, ApiResult};
use crate::media::storage::convert_storage_error;
use crate::neris::models::{NerisChecklistItem, NerisOmission, NerisOmissionReason};
use crate::time_zone::TimeZone;

const OMISSIONS_FILE_NAME: &str = "left-out.csv";

struct ArchiveWriter {
    zip: ZipWriter<BufWriter<File>>,
    options: SimpleFileOptions,
    omissions: CsvWriter<File>,
    time_zone: TimeZone,
}

/// Returns an unnamed file, positioned at its start. It is in the system's temporary directory, so
/// that the export works while the media disk is full.
pub async fn write_archive(
    mut reader: ExportReader<'_>,
    time_zone: TimeZone,
    now: DateTime<Utc>,
) -> ApiResult<tokio::fs::File> {
    let mut writer = run_blocking_io(move || ArchiveWriter::create(time_zone, now)).await?;
    while let Some(entries) = reader.read_batch().await? {
        writer = run_blocking_io(|| writer.write_entries(entries)).await?;
    }
    Ok(run_blocking_io(|| writer.finish()).await?.into())
}

async fn run_blocking_io<T: Send + 'static>(
    operation: impl FnOnce() -> io::Result<T> + Send + 'static,
) -> ApiResult<T> {
    let result = tokio::task::spawn_blocking(operation).await.map_err(ApiError::internal)?;
    result.map_err(convert_storage_error)
}

impl ArchiveWriter {
    fn create(time_zone: TimeZone, now: DateTime<Utc>) -> io::Result<Self> {
        let zip_file = tempfile()?;
        let mut omissions = CsvWriter::new(tempfile()?)?;
        omissions
            .write_row(["Incident", "Date", "Address", "Why it was left out"].map(Cell::text))?;
        let options = build_zip_options(time_zone.to_local_time(now).naive_local());
        Ok(Self { zip: ZipWriter::new(BufWriter::new(zip_file)), options, omissions, time_zone })
    }

    fn write_entries(mut self, entries: Vec<ExportEntry>) -> io::Result<Self> {
        for entry in entries {
            match entry {
                ExportEntry::Payload { incident_number, payload } => {
                    let file_name = build_payload_file_name(&incident_number);
                    self.zip.start_file(file_name, self.options)?;
                    self.zip.write_all(&serde_json::to_vec_pretty(&payload)?)?;
                }
                ExportEntry::Omission(omission) => self.omissions.write_row([
                    Cell::text(&omission.incident_number),
                    Cell::text(self.time_zone.to_local_date(omission.incident_opened_at)),
                    Cell::text(&omission.incident_address),
                    Cell::text(describe_omission(&omission)),
                ])?,
            }
        }
        Ok(self)
    }

    fn finish(mut self) -> io::Result<File> {
        let mut csv_file = self.omissions.finish()?;
        csv_file.rewind()?;
        self.zip.start_file(OMISSIONS_FILE_NAME, self.options)?;
        io::copy(&mut csv_file, &mut self.zip)?;
        let mut zip_file = self.zip.finish()?.into_inner()?;
        zip_file.rewind()?;
        Ok(zip_file)
    }
}

pub fn build_payload_file_name(incident_number: &str) -> String {
    format!("neris-{incident_number}.json")
}

fn describe_omission(omission: &NerisOmission) -> String {
    match omission.reason {
        NerisOmissionReason::Voided => "The incident was voided".into(),
        NerisOmissionReason::NoReport => "No report has been started".into(),
        NerisOmissionReason::NotApproved => "The report is not approved".into(),
        NerisOmissionReason::Incomplete => {
            let mut headings: Vec<&str> = omission.checklist.iter().map(get_heading).collect();
            headings.dedup();
            format!("The NERIS section is incomplete: {}", headings.join(", "))
        }
    }
}

fn get_heading(item: &NerisChecklistItem) -> &str {
    match item.field.split(['.', '[']).next().unwrap_or_default() {
        "incidentTypes" => "incident type",
        "callReceivedAt" | "callAnsweredAt" | "callCreatedAt" => "call times",
        "location" => "address",
        "locationUse" => "location use",
        "actions" | "noActionReason" => "actions taken",
        "aids" | "otherAgencies" => "aid",
        "fire" | "structureFire" | "outsideFire" => "fire details",
        "alarms" | "cookingSuppression" => "alarms and suppression",
        "hazard" => "hazard details",
        field => field,
    }
}

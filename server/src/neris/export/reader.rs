//! Reads the incidents of a date range in batches, and converts each to a payload or an omission.

use chrono::{DateTime, NaiveDate, NaiveDateTime, Utc};
use serde_json::Value;
use sqlx::MySqlPool;
use sqlx::types::Json;
use uuid::Uuid;

use crate::http::ApiResult;
use crate::incidents::numbering::IncidentNumber;
use crate::members::CurrentMember;
use crate::neris::models::{NerisOmission, NerisOmissionReason as Reason, NerisSettings};
use crate::neris::payload::build_payload;
use crate::neris::settings::require_settings;
use crate::reports::models::Report;

const BATCH_SIZE: u32 = 100;

pub enum ExportEntry {
    Payload { incident_number: String, payload: Value },
    Omission(NerisOmission),
}

struct IncidentRow {
    id: Uuid,
    number_year: i16,
    number_sequence: u32,
    address: String,
    opened_at: DateTime<Utc>,
    voided_at: Option<DateTime<Utc>>,
    report_id: Option<Uuid>,
    /// The newest revision, while the report is approved.
    snapshot: Option<Json<Report>>,
}

pub struct ExportReader<'a> {
    pool: &'a MySqlPool,
    department_id: Uuid,
    settings: NerisSettings,
    /// The `opened_at` and `number_sequence` of the last incident that was read.
    cursor: (NaiveDateTime, u32),
    end_time: NaiveDateTime,
}

impl<'a> ExportReader<'a> {
    pub async fn open(
        pool: &'a MySqlPool,
        member: &CurrentMember,
        (from, to): (NaiveDate, NaiveDate),
    ) -> ApiResult<Self> {
        let range = member.time_zone.to_instant_range(from, to);
        Ok(Self {
            pool,
            department_id: member.department_id,
            settings: require_settings(&mut *pool.acquire().await?, member.department_id).await?,
            cursor: (range.start.naive_utc(), 0),
            end_time: range.end.naive_utc(),
        })
    }

    /// Returns the next entries, oldest first. An imported incident without a report has none.
    pub async fn read_batch(&mut self) -> sqlx::Result<Option<Vec<ExportEntry>>> {
        let (after_time, after_sequence) = self.cursor;
        let rows = sqlx::query_as!(
            IncidentRow,
            "SELECT incidents.id, number_year, number_sequence, address, opened_at, voided_at,
                    reports.id AS `report_id?`, snapshot AS `snapshot?: Json<Report>`
             FROM incidents FORCE INDEX (incidents_by_time)
             LEFT JOIN reports FORCE INDEX (reports_by_incident)
               ON reports.department_id = incidents.department_id AND incident_id = incidents.id
             LEFT JOIN report_revisions AS revision FORCE INDEX (report_revisions_by_number)
               ON revision.department_id = reports.department_id AND report_id = reports.id
              AND revision_number = revision_count AND report_status = 'approved'
             WHERE incidents.department_id = ? AND opened_at < ?
               AND (opened_at > ? OR (opened_at = ? AND number_sequence > ?))
               AND (is_imported = FALSE OR report_status <> 'none')
             ORDER BY opened_at, number_sequence LIMIT ?",
            self.department_id,
            self.end_time,
            after_time,
            after_time,
            after_sequence,
            BATCH_SIZE,
        )
        .fetch_all(self.pool)
        .await?;
        let Some(last_row) = rows.last() else { return Ok(None) };
        self.cursor = (last_row.opened_at.naive_utc(), last_row.number_sequence);

        Ok(Some(rows.into_iter().map(|row| build_entry(row, &self.settings)).collect()))
    }
}

fn build_entry(row: IncidentRow, settings: &NerisSettings) -> ExportEntry {
    let incident_number = IncidentNumber::new(row.number_year, row.number_sequence).to_string();
    let result = row.snapshot.map(|report| build_payload(&report, settings));
    let (reason, checklist) = match result {
        Some(Ok(payload)) => return ExportEntry::Payload { incident_number, payload },
        Some(Err(checklist)) => (Reason::Incomplete, checklist),
        None if row.voided_at.is_some() => (Reason::Voided, Vec::new()),
        None if row.report_id.is_some() => (Reason::NotApproved, Vec::new()),
        None => (Reason::NoReport, Vec::new()),
    };
    ExportEntry::Omission(NerisOmission {
        incident_id: row.id,
        incident_number,
        incident_address: row.address,
        incident_opened_at: row.opened_at,
        report_id: row.report_id,
        reason,
        checklist,
    })
}

//! Combines a report with its department's NERIS settings.

use std::collections::BTreeSet;
use std::sync::LazyLock;

use chrono::{DateTime, Utc};
use sqlx::MySqlConnection;
use uuid::Uuid;

use super::address::parse_address;
use super::catalog::{NerisPart, list_needed_parts};
use super::checklist::build_checklist;
use super::models::{NerisPrefill, NerisSettings};
use super::section::{NerisLocation, NerisSection};
use crate::departments::queries::get_department;
use crate::reports::models::Report;

static EMPTY_SECTION: LazyLock<NerisSection> = LazyLock::new(NerisSection::default);

/// The values that both the checklist and the payload read, so that the two cannot disagree.
pub struct NerisRecord<'a> {
    pub report: &'a Report,
    pub section: &'a NerisSection,
    pub neris_id: &'a str,
    pub location: NerisLocation,
    pub call_created_at: DateTime<Utc>,
    pub parts: BTreeSet<NerisPart>,
}

impl<'a> NerisRecord<'a> {
    pub fn new(report: &'a Report, settings: &'a NerisSettings) -> Self {
        let section = report.content.neris.as_ref().unwrap_or(&EMPTY_SECTION);
        let location = section.location.clone();
        Self {
            report,
            section,
            neris_id: &settings.neris_id,
            location: location.unwrap_or_else(|| resolve_prefill(report, settings).location),
            call_created_at: section.call_created_at.unwrap_or(report.incident.opened_at),
            parts: list_needed_parts(section),
        }
    }
}

/// Sets the prefill and the checklist of `report`, or clears them while NERIS is disabled.
pub async fn apply_neris_settings(
    connection: &mut MySqlConnection,
    department_id: Uuid,
    mut report: Report,
) -> sqlx::Result<Report> {
    let department = get_department(connection, department_id).await?;
    let settings = department.neris.as_ref();
    report.neris_prefill = settings.map(|settings| resolve_prefill(&report, settings));
    report.neris_checklist =
        settings.map(|settings| build_checklist(&NerisRecord::new(&report, settings)));
    Ok(report)
}

/// A revision keeps the prefill that it was approved with, so a new default city cannot move it.
fn resolve_prefill(report: &Report, settings: &NerisSettings) -> NerisPrefill {
    report.neris_prefill.clone().unwrap_or_else(|| {
        let unit_times = report.apparatus.iter().filter_map(|unit| unit.dispatched_at);
        let dispatch_times = unit_times.chain(report.content.dispatched_at);
        NerisPrefill {
            location: parse_address(&report.incident.address, settings),
            proposed_call_time: dispatch_times.fold(report.incident.opened_at, DateTime::min),
        }
    })
}

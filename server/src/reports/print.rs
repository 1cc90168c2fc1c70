//! The printable form of a report.

use actix_web::get;
use actix_web::web::{Data, Path};
use askama::Template;
use chrono::{DateTime, Utc};
use serde::Deserialize;
use utoipa::IntoParams;
use uuid::Uuid;

use super::models::{Report, ReportStatus};
use super::queries::get_readable_report;
use super::revisions::get_revision;
use crate::activity::{ActivityAction, NewActivity, record_activity};
use crate::http::{ApiResult, Query};
use crate::incidents::models::IncidentType;
use crate::media::storage::read_data_urls;
use crate::members::CurrentMember;
use crate::printing::{Html, PrintContext};
use crate::state::AppState;

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
pub struct ReportPrintOptions {
    /// Includes the free text: the narrative, the actions taken and the amendment reason. The
    /// default is false for an EMS incident and true for any other.
    include_narrative: Option<bool>,
    /// The default is false for an EMS incident and true for any other.
    include_photos: Option<bool>,
    /// The number of a revision to print instead of the current report.
    revision: Option<u32>,
}

/// Why a printed copy is not the record in force.
enum Watermark {
    Draft,
    Superseded,
    Void,
}

#[derive(Template)]
#[template(path = "reports/report.html")]
pub struct ReportPage {
    context: PrintContext,
    report: Report,
    watermark: Option<Watermark>,
    includes_narrative: bool,
    photos: Vec<Option<String>>,
}

/// Returns the report as a self-contained HTML page, and records the release in the activity log.
/// A report that is not approved is marked as a draft on every page.
#[utoipa::path(
    tag = "reports",
    params(ReportPrintOptions),
    responses((status = OK, body = String, content_type = "text/html"))
)]
#[get("/reports/{id}/print")]
pub async fn print_report(
    state: Data<AppState>,
    member: CurrentMember,
    id: Path<Uuid>,
    Query(options): Query<ReportPrintOptions>,
) -> ApiResult<Html<ReportPage>> {
    let (department_id, now) = (member.department_id, state.clock.now());
    let mut connection = state.pool.acquire().await?;
    let mut report = get_readable_report(&mut connection, &member, *id).await?;
    let newest_revision = report.revision_count;
    if let Some(number) = options.revision {
        report = get_revision(&mut connection, department_id, *id, number).await?;
    }
    let context = PrintContext::load(&mut connection, &member, now).await?;
    // A stalled disk must not hold a database connection.
    drop(connection);

    let is_ems = report.incident.r#type == IncidentType::Ems;
    let includes_narrative = options.include_narrative.unwrap_or(!is_ems);
    let includes_photos = options.include_photos.unwrap_or(!is_ems);
    let photo_keys = if includes_photos { report.content.photo_keys.as_slice() } else { &[] };
    let photos = read_data_urls(&state.config.media_directory, department_id, photo_keys).await?;

    let activity = NewActivity::new(ActivityAction::ReportPrinted, *id, &report.incident.number);
    record_activity(&mut *state.pool.acquire().await?, member.as_actor(), activity, now).await?;
    let watermark = select_watermark(&report, newest_revision);
    Ok(Html(ReportPage { context, report, watermark, includes_narrative, photos }))
}

fn select_watermark(report: &Report, newest_revision: u32) -> Option<Watermark> {
    if report.incident.voided_at.is_some() {
        Some(Watermark::Void)
    } else if report.status != ReportStatus::Approved {
        Some(Watermark::Draft)
    } else {
        (report.revision_count < newest_revision).then_some(Watermark::Superseded)
    }
}

impl Watermark {
    fn label(&self) -> &'static str {
        match self {
            Self::Draft => "DRAFT",
            Self::Superseded => "SUPERSEDED",
            Self::Void => "VOID",
        }
    }
}

impl ReportPage {
    /// Adds the date only where it differs from the day that the incident opened.
    fn format_apparatus_time(&self, instant: &Option<DateTime<Utc>>) -> String {
        let Some(instant) = instant else { return "—".to_owned() };
        let time_zone = &self.context.time_zone;
        let time = time_zone.to_local_time(*instant);
        let opening_date = time_zone.to_local_date(self.report.incident.opened_at);
        let pattern = if time.date_naive() == opening_date { "%H:%M" } else { "%H:%M (%b %-d)" };
        time.format(pattern).to_string()
    }
}

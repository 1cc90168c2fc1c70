use actix_web::get;
use actix_web::web::{Data, Path};
use askama::Template;
use chrono::Datelike;
use rust_decimal::Decimal;
use uuid::Uuid;

use super::access::require_record_access;
use super::list_queries::list_attended_sessions;
use super::models::{TrainingCategory, TrainingSession};
use super::year::YearQuery;
use crate::certifications::expiry::ExpiryState;
use crate::certifications::list_queries::list_member_certifications;
use crate::certifications::models::Certification;
use crate::http::{ApiResult, Query};
use crate::members::CurrentMember;
use crate::members::models::Member;
use crate::members::queries::get_member;
use crate::printing::{Html, PrintContext};
use crate::state::AppState;

#[derive(Template)]
#[template(path = "training/transcript.html")]
struct Transcript {
    context: PrintContext,
    member: Member,
    year: Option<i32>,
    certifications: Vec<Certification>,
    /// Newest first.
    sessions: Vec<TrainingSession>,
}

struct YearTotals {
    year: i32,
    /// In the order of `TrainingCategory::ALL`.
    category_hours: Vec<Decimal>,
    total_hours: Decimal,
}

impl Transcript {
    fn sum_hours(&self) -> Decimal {
        self.sessions.iter().map(|session| session.hours).sum()
    }

    fn sum_hours_by_year(&self) -> Vec<YearTotals> {
        let years = self.sessions.chunk_by(|first, second| first.date.year() == second.date.year());
        years.map(YearTotals::from_sessions).collect()
    }
}

impl YearTotals {
    /// `sessions` must be of one year, and not empty.
    fn from_sessions(sessions: &[TrainingSession]) -> Self {
        let category_hours = TrainingCategory::ALL.map(|category| {
            let matches = sessions.iter().filter(|session| session.category == category);
            matches.map(|session| session.hours).sum::<Decimal>()
        });
        Self {
            year: sessions[0].date.year(),
            total_hours: category_hours.iter().sum(),
            category_hours: category_hours.into(),
        }
    }
}

/// Returns a member's training transcript as a self-contained HTML page for printing.
///
/// It has every certification, and the sessions and hours of `year`, or of all years without it.
/// Another member's transcript needs the `manage_training` permission.
#[utoipa::path(
    tag = "training",
    params(YearQuery),
    responses((status = OK, body = String, content_type = "text/html"))
)]
#[get("/members/{id}/transcript")]
pub async fn print_transcript(
    state: Data<AppState>,
    member: CurrentMember,
    id: Path<Uuid>,
    Query(query): Query<YearQuery>,
) -> ApiResult<Html<Transcript>> {
    let now = state.clock.now();
    let today = member.time_zone.to_local_date(now);
    let year = query.year.map(i32::from);

    let mut connection = state.pool.acquire().await?;
    let trainee = get_member(&mut connection, member.department_id, *id).await?;
    require_record_access(&member, trainee.id)?;
    let context = PrintContext::load(&mut connection, &member, now).await?;
    let certifications = list_member_certifications(&mut connection, &member, *id, now).await?;
    let sessions =
        list_attended_sessions(&mut connection, member.department_id, *id, year, today).await?;
    Ok(Html(Transcript { context, member: trainee, year, certifications, sessions }))
}

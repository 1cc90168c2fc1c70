use actix_web::web::Data;
use actix_web::{HttpResponse, get};
use sqlx::MySqlConnection;

use crate::csv_output::Cell;
use crate::exports::context::ExportContext;
use crate::exports::csv_pages::{Column, ExportList, format_variant};
use crate::exports::routes::export_list;
use crate::http::{ApiResult, Page, PageQuery, Query};
use crate::members::CurrentMember;
use crate::state::AppState;
use crate::training::list_queries::list_sessions;
use crate::training::models::{TrainingSession, TrainingSessionFilter};
use crate::training::queries::list_visible_attendees;
use crate::values::DateRangeQuery;

struct TrainingList {
    dates: DateRangeQuery,
    filter: TrainingSessionFilter,
}

struct TrainingRow {
    session: TrainingSession,
    attendee_names: Vec<String>,
}

impl ExportList for TrainingList {
    type Row = TrainingRow;
    const NAME: &str = "training";
    const COLUMNS: &[Column<Self::Row>] = &[
        (&"date", |row, _| Cell::text(row.session.date)),
        (&"topic", |row, _| Cell::text(&row.session.topic)),
        (&"category", |row, _| Cell::text(format_variant(row.session.category))),
        (&"hours", |row, _| Cell::number(row.session.hours.normalize())),
        (&"instructor", |row, _| Cell::text(&row.session.instructor)),
        (&"attendeeCount", |row, _| Cell::number(row.attendee_names.len())),
        (&"attendees", |row, _| Cell::text(row.attendee_names.join("; "))),
    ];

    async fn load_page(
        &self,
        connection: &mut MySqlConnection,
        context: &ExportContext,
        page: &PageQuery,
    ) -> ApiResult<Page<Self::Row>> {
        let Page { items, next_cursor } =
            list_sessions(connection, &context.member, &self.dates, self.filter.clone(), page)
                .await?;
        let ids: Vec<_> = items.iter().map(|summary| summary.session.id).collect();
        let mut attendees_by_session =
            list_visible_attendees(connection, &context.member, &ids).await?;
        let rows = items.into_iter().map(|summary| {
            let attendees = attendees_by_session.remove(&summary.session.id).unwrap_or_default();
            let attendee_names = attendees.into_iter().map(|attendee| attendee.name).collect();
            TrainingRow { session: summary.session, attendee_names }
        });
        Ok(Page { items: rows.collect(), next_cursor })
    }
}

/// Streams every item of `GET /training` as CSV, with the names of the attendees.
#[utoipa::path(
    tag = "exports",
    params(DateRangeQuery, TrainingSessionFilter),
    responses((status = OK, body = String, content_type = "text/csv"))
)]
#[get("/exports/training")]
pub async fn export_training(
    state: Data<AppState>,
    member: CurrentMember,
    Query(dates): Query<DateRangeQuery>,
    Query(filter): Query<TrainingSessionFilter>,
) -> ApiResult<HttpResponse> {
    export_list(state, member, TrainingList { dates, filter }).await
}

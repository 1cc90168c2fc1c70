use actix_web::web::Data;
use actix_web::{HttpResponse, get};
use sqlx::MySqlConnection;

use crate::csv_output::Cell;
use crate::exports::context::ExportContext;
use crate::exports::csv_pages::{Column, ExportList};
use crate::exports::routes::export_list;
use crate::http::{ApiResult, Page, PageQuery, Query};
use crate::members::CurrentMember;
use crate::state::AppState;
use crate::training::hours_routes::{MemberTrainingHours, load_hours_page};
use crate::training::models::{TraineeFilter, TrainingCategory};
use crate::training::year::{CalendarYear, YearQuery};

struct TrainingHoursList {
    year: Option<CalendarYear>,
    filter: TraineeFilter,
}

impl ExportList for TrainingHoursList {
    type Row = MemberTrainingHours;
    const NAME: &str = "training-hours";
    const COLUMNS: &[Column<Self::Row>] = &[
        (&"memberName", |row, _| Cell::text(&row.member_name)),
        (&"rank", |row, _| Cell::text(&row.rank)),
        (&"year", |row, _| Cell::number(row.year)),
        (&"totalHours", |row, _| Cell::number(row.progress.total_hours.normalize())),
        (&"creditedHours", |row, _| Cell::number(row.progress.credited_hours.normalize())),
        (&"targetHours", |row, _| Cell::number(row.progress.target_hours.normalize())),
        (&"companyHours", |row, _| build_hours_cell(row, TrainingCategory::Company)),
        (&"facilityHours", |row, _| build_hours_cell(row, TrainingCategory::Facility)),
        (&"officerHours", |row, _| build_hours_cell(row, TrainingCategory::Officer)),
        (&"driverHours", |row, _| build_hours_cell(row, TrainingCategory::Driver)),
        (&"hazmatHours", |row, _| build_hours_cell(row, TrainingCategory::Hazmat)),
        (&"emsHours", |row, _| build_hours_cell(row, TrainingCategory::Ems)),
        (&"otherHours", |row, _| build_hours_cell(row, TrainingCategory::Other)),
    ];

    async fn load_page(
        &self,
        connection: &mut MySqlConnection,
        context: &ExportContext,
        page: &PageQuery,
    ) -> ApiResult<Page<Self::Row>> {
        let (filter, today) = (self.filter.clone(), context.get_local_date());
        load_hours_page(connection, &context.member, self.year, filter, page, today).await
    }
}

fn build_hours_cell(row: &MemberTrainingHours, category: TrainingCategory) -> Cell {
    let progress = row.progress.categories.iter().find(|progress| progress.category == category);
    Cell::optional_number(progress.map(|progress| progress.hours.normalize()))
}

/// Streams every item of `GET /training/hours` as CSV.
#[utoipa::path(
    tag = "exports",
    params(YearQuery, TraineeFilter),
    responses((status = OK, body = String, content_type = "text/csv"))
)]
#[get("/exports/training-hours")]
pub async fn export_training_hours(
    state: Data<AppState>,
    member: CurrentMember,
    Query(query): Query<YearQuery>,
    Query(filter): Query<TraineeFilter>,
) -> ApiResult<HttpResponse> {
    export_list(state, member, TrainingHoursList { year: query.year, filter }).await
}

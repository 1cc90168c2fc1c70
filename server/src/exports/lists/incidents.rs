use std::rc::Rc;

use actix_web::web::Data;
use actix_web::{HttpResponse, get};
use sqlx::MySqlConnection;

use super::incident_times::{
    CLEARED_INDEX, DISPATCHED_INDEX, EN_ROUTE_INDEX, ON_SCENE_INDEX, ResponseTimes,
    load_incident_times, select_additional_times,
};
use crate::apparatus::assignments::models::AssignedApparatus;
use crate::csv_output::Cell;
use crate::exports::context::ExportContext;
use crate::exports::csv_pages::{Column, ExportList, format_variant};
use crate::exports::routes::export_list;
use crate::http::{ApiResult, Page, PageQuery, Query};
use crate::imports::fields::ImportField as Field;
use crate::incidents::models::Incident;
use crate::members::CurrentMember;
use crate::search::criteria::IncidentFilter;
use crate::search::routes::search_incidents;
use crate::state::AppState;
use crate::values::DateRangeQuery;

pub struct IncidentList {
    pub dates: DateRangeQuery,
    pub filter: IncidentFilter,
    pub layout: IncidentLayout,
}

#[derive(Clone, Copy)]
pub enum IncidentLayout {
    /// The row lists every unit, and has the times that the statistics use.
    RowPerIncident,
    /// Each row has its unit's times. Times that belong to no unit are in one more row.
    RowPerUnit,
}

pub struct IncidentRow {
    incident: Rc<Incident>,
    unit_numbers: String,
    times: ResponseTimes,
}

impl ExportList for IncidentList {
    type Row = IncidentRow;
    const NAME: &str = "incidents";
    const COLUMNS: &[Column<Self::Row>] = &[
        (&Field::Number, |row, _| Cell::text(&row.incident.number)),
        (&Field::ExternalNumber, |row, _| {
            Cell::optional_text(row.incident.external_number.as_ref())
        }),
        (&Field::Type, |row, _| Cell::text(format_variant(row.incident.r#type))),
        (&Field::Address, |row, _| Cell::text(&row.incident.address)),
        (&Field::Lat, |row, _| Cell::optional_number(row.incident.lat)),
        (&Field::Lng, |row, _| Cell::optional_number(row.incident.lng)),
        (&Field::Station, |row, _| Cell::optional_text(row.incident.station_name.as_ref())),
        (&Field::OpenedAt, |row, format| format.build_cell(row.incident.opened_at)),
        (&Field::ClosedAt, |row, format| format.build_cell(row.incident.closed_at)),
        (&Field::Notes, |row, _| Cell::text(&row.incident.notes)),
        (&Field::UnitNumber, |row, _| Cell::text(&row.unit_numbers)),
        (&Field::DispatchedAt, |row, format| format.build_cell(row.times[DISPATCHED_INDEX])),
        (&Field::EnRouteAt, |row, format| format.build_cell(row.times[EN_ROUTE_INDEX])),
        (&Field::OnSceneAt, |row, format| format.build_cell(row.times[ON_SCENE_INDEX])),
        (&Field::ClearedAt, |row, format| format.build_cell(row.times[CLEARED_INDEX])),
        (&"status", |row, _| Cell::text(format_variant(row.incident.status))),
        (&"reportStatus", |row, _| Cell::text(format_variant(row.incident.report_status))),
        (&"totalResponded", |row, _| Cell::number(row.incident.total_responded)),
    ];

    async fn load_page(
        &self,
        connection: &mut MySqlConnection,
        context: &ExportContext,
        page: &PageQuery,
    ) -> ApiResult<Page<Self::Row>> {
        let (member, filter) = (&context.member, self.filter.clone());
        let incidents = search_incidents(connection, member, &self.dates, filter, page).await?;
        load_incident_rows(connection, context, incidents, self.layout).await
    }
}

pub(super) async fn load_incident_rows(
    connection: &mut MySqlConnection,
    context: &ExportContext,
    Page { items, next_cursor }: Page<Incident>,
    layout: IncidentLayout,
) -> ApiResult<Page<IncidentRow>> {
    let times_by_id = load_incident_times(connection, context.member.department_id, &items).await?;
    let rows = items.into_iter().flat_map(|incident| {
        let times = times_by_id.get(&incident.id).copied().unwrap_or_default();
        build_rows(&Rc::new(incident), times, layout)
    });
    Ok(Page { items: rows.collect(), next_cursor })
}

fn build_rows(
    incident: &Rc<Incident>,
    incident_times: ResponseTimes,
    layout: IncidentLayout,
) -> Vec<IncidentRow> {
    let build_row =
        |(unit_numbers, times)| IncidentRow { incident: incident.clone(), unit_numbers, times };
    let unit_numbers: Vec<_> =
        incident.apparatus.iter().map(|unit| unit.unit_number.clone()).collect();
    match layout {
        IncidentLayout::RowPerIncident => {
            vec![build_row((unit_numbers.join(", "), incident_times))]
        }
        IncidentLayout::RowPerUnit => {
            let unit_times: Vec<_> = incident.apparatus.iter().map(get_unit_times).collect();
            let additional_times =
                select_additional_times(incident_times, incident.opened_at, &unit_times);
            let mut rows: Vec<_> =
                unit_numbers.into_iter().zip(unit_times).map(build_row).collect();
            if rows.is_empty() || additional_times.iter().any(Option::is_some) {
                rows.push(build_row((String::new(), additional_times)));
            }
            rows
        }
    }
}

fn get_unit_times(AssignedApparatus { times, .. }: &AssignedApparatus) -> ResponseTimes {
    [times.dispatched_at, times.en_route_at, times.on_scene_at, times.cleared_at]
}

/// Streams every item of `GET /incidents` as CSV, one row each. `unitNumber` lists the units, and
/// the four times after it are those that the statistics use. Times are in the department's time
/// zone.
#[utoipa::path(
    tag = "exports",
    params(DateRangeQuery, IncidentFilter),
    responses((status = OK, body = String, content_type = "text/csv"))
)]
#[get("/exports/incidents")]
pub async fn export_incidents(
    state: Data<AppState>,
    member: CurrentMember,
    Query(dates): Query<DateRangeQuery>,
    Query(filter): Query<IncidentFilter>,
) -> ApiResult<HttpResponse> {
    export_list(
        state,
        member,
        IncidentList { dates, filter, layout: IncidentLayout::RowPerIncident },
    )
    .await
}

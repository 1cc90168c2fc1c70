use std::collections::BTreeMap;

use actix_web::get;
use actix_web::web::Data;
use chrono::NaiveDate;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::list_queries::{CalendarKey, has_incidents, list_calendar_keys};
use super::models::Incident;
use super::queries::list_incidents_by_id;
use crate::http::{ApiResult, ETagJson, Query};
use crate::members::CurrentMember;
use crate::state::AppState;
use crate::values::DateRangeQuery;

const MAX_CALENDAR_DAYS: i64 = 366;
const INCIDENTS_PER_DAY: u32 = 4;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Calendar {
    /// The dates that have incidents, in ascending order.
    days: Vec<CalendarDay>,
    /// Whether the department has an incident on any date, inside the range or not.
    has_incidents: bool,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CalendarDay {
    date: NaiveDate,
    incident_count: u32,
    /// The newest four, newest first.
    incidents: Vec<Incident>,
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
pub struct CalendarFilter {
    station_id: Option<Uuid>,
}

/// Groups incidents by date in the department's time zone. `from` and `to` span at most 366 days.
#[utoipa::path(
    tag = "incidents",
    params(DateRangeQuery, CalendarFilter),
    responses((status = OK, body = Calendar))
)]
#[get("/incidents/calendar")]
pub async fn get_calendar(
    state: Data<AppState>,
    member: CurrentMember,
    Query(dates): Query<DateRangeQuery>,
    Query(filter): Query<CalendarFilter>,
) -> ApiResult<ETagJson<Calendar>> {
    let (from, to) = dates.resolve_limited_bounds(MAX_CALENDAR_DAYS)?;

    let mut connection = state.pool.acquire().await?;
    let dates = from.iter_days().take_while(|date| *date <= to);
    let ranges = dates.map(|date| member.time_zone.to_instant_range(date, date));
    let keys = list_calendar_keys(
        &mut connection,
        member.department_id,
        filter.station_id,
        ranges,
        INCIDENTS_PER_DAY,
    )
    .await?;
    let mut days = BTreeMap::new();
    for &CalendarKey { opened_at, incident_count, .. } in &keys {
        let date = member.time_zone.to_local_date(opened_at);
        days.insert(date, CalendarDay { date, incident_count, incidents: Vec::new() });
    }
    let newest_ids: Vec<Uuid> = keys.iter().map(|key| key.id).collect();
    for incident in list_incidents_by_id(&mut connection, &member, &newest_ids).await? {
        let date = member.time_zone.to_local_date(incident.opened_at);
        days.entry(date).and_modify(|day| day.incidents.push(incident));
    }

    let has_incidents =
        !days.is_empty() || has_incidents(&mut connection, member.department_id).await?;
    Ok(ETagJson(Calendar { days: days.into_values().collect(), has_incidents }))
}

use actix_web::get;
use actix_web::web::Data;
use sqlx::MySqlConnection;
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use super::criteria::{Criteria, IncidentFilter};
use super::patterns::{Pattern, parse_search_text};
use super::scan::list_matching_keys;
use super::terms::{format_station_term, format_type_term};
use crate::http::{ApiResult, ETagJson, Page, PageQuery, Query};
use crate::incidents::models::Incident;
use crate::incidents::queries::list_incidents_by_id;
use crate::members::CurrentMember;
use crate::state::AppState;
use crate::statistics::response_goal::get_goal;
use crate::training::access::require_record_access;
use crate::values::{DateRangeQuery, Timestamp};

pub fn configure_routes(config: &mut ServiceConfig) {
    config.service(list_incidents);
}

/// Lists the incidents that match every given filter, newest first. Voided incidents are omitted.
/// A blank `search` is no filter, and one that has only punctuation matches nothing.
#[utoipa::path(
    tag = "incidents",
    params(DateRangeQuery, IncidentFilter, PageQuery),
    responses((status = OK, body = Page<Incident>))
)]
#[get("/incidents")]
async fn list_incidents(
    state: Data<AppState>,
    member: CurrentMember,
    Query(dates): Query<DateRangeQuery>,
    Query(filter): Query<IncidentFilter>,
    Query(page): Query<PageQuery>,
) -> ApiResult<ETagJson<Page<Incident>>> {
    let mut connection = state.pool.acquire().await?;
    Ok(ETagJson(load_incident_page(&mut connection, &member, &dates, filter, &page).await?))
}

pub async fn load_incident_page(
    connection: &mut MySqlConnection,
    member: &CurrentMember,
    dates: &DateRangeQuery,
    filter: IncidentFilter,
    page: &PageQuery,
) -> ApiResult<Page<Incident>> {
    if let Some(member_id) = filter.member_id {
        require_record_access(member, member_id)?;
    }
    let (from, to) = dates.resolve_bounds()?;
    let range = member.time_zone.to_instant_range(from, to);
    // Sequences start at 1, so the key (range.end, 0) excludes `range.end` itself.
    let before = match page.decode_cursor::<(Timestamp, u32)>()? {
        Some((opened_at, sequence)) => (*opened_at, sequence).min((range.end, 0)),
        None => (range.end, 0),
    };
    let Some(patterns) = build_patterns(&filter) else {
        return Ok(Page { items: Vec::new(), next_cursor: None });
    };

    let department_id = member.department_id;
    let response_time = match filter.response_time {
        Some(comparison) => {
            Some((comparison, get_goal(connection, department_id).await?.response_seconds))
        }
        None => None,
    };
    let time_zone = member.time_zone.clone();
    let criteria = Criteria { department_id, time_zone, range, filter, patterns, response_time };
    let keys = list_matching_keys(connection, &criteria, before, page.row_limit() as usize).await?;
    let keys = page.build_page(keys, |key| (key.opened_at, key.number_sequence));
    let ids: Vec<Uuid> = keys.items.iter().map(|key| key.id).collect();
    let items = list_incidents_by_id(connection, member, &ids).await?;
    Ok(Page { items, next_cursor: keys.next_cursor })
}

/// Returns `None` when `filter.search` is not blank but has no word, so that nothing can match.
fn build_patterns(filter: &IncidentFilter) -> Option<Vec<Pattern>> {
    let Some(text) = filter.search.as_ref().filter(|text| !text.is_empty()) else {
        return Some(Vec::new());
    };
    let mut patterns = parse_search_text(text);
    if patterns.is_empty() {
        return None;
    }
    // As patterns, a type or a station that is rarer than the words can supply the candidates.
    let terms = [filter.r#type.map(format_type_term), filter.station_id.map(format_station_term)];
    patterns.extend(terms.iter().flatten().map(|term| Pattern::from_term(term)));
    Some(patterns)
}

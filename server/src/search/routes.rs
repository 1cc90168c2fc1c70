use actix_web::web::Data;
use actix_web::{HttpRequest, get};
use sqlx::MySqlConnection;
use utoipa_actix_web::service_config::ServiceConfig;

use super::criteria::{Criteria, IncidentFilter};
use super::direct_list::list_keys_directly;
use super::matching::list_matching_keys;
use super::patterns::{build_filter_patterns, build_response_time_pattern};
use super::shared_page::SharedPage;
use super::sort_key::SortKey;
use crate::http::{ApiResult, ETagJson, Page, PageQuery, Query};
use crate::incidents::models::Incident;
use crate::incidents::queries::load_incident_page;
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
    request: HttpRequest,
    Query(dates): Query<DateRangeQuery>,
    Query(filter): Query<IncidentFilter>,
    Query(page): Query<PageQuery>,
) -> ApiResult<ETagJson<Page<Incident>>> {
    if let Some(member_id) = filter.member_id {
        require_record_access(&member, member_id)?;
    }
    // Every phone of a department polls the same query.
    let key = (member.department_id, request.query_string().to_owned());
    let read_page = async |member_ids| -> ApiResult<SharedPage> {
        let connection = &mut *state.pool.acquire().await?;
        let page = search_incidents(connection, &member, &dates, filter, &page).await?;
        Ok(SharedPage::load_states(connection, page, &member, member_ids).await?)
    };
    let shared_page = state.page_batcher.read_in_batch(key, member.id, read_page).await?;
    Ok(ETagJson(shared_page.to_member_page(member.id)))
}

/// The caller must have checked the permission for `filter.member_id`.
pub async fn search_incidents(
    connection: &mut MySqlConnection,
    member: &CurrentMember,
    dates: &DateRangeQuery,
    filter: IncidentFilter,
    page: &PageQuery,
) -> ApiResult<Page<Incident>> {
    let (from, to) = dates.resolve_bounds()?;
    let instants = member.time_zone.to_instant_range(from, to);
    let mut range = SortKey::from_instant(instants.start)..SortKey::from_instant(instants.end);
    if let Some((opened_at, sequence)) = page.decode_cursor::<(Timestamp, u32)>()? {
        range.end = range.end.min(SortKey::new(*opened_at, sequence));
    }

    let (department_id, time_zone) = (member.department_id, member.time_zone.clone());
    let mut patterns = build_filter_patterns(&filter);
    if let Some(response_time) = filter.response_time {
        let goal = get_goal(connection, department_id).await?;
        patterns.push(build_response_time_pattern(response_time, goal.response_seconds));
    }
    let criteria = Criteria { department_id, time_zone, range, filter, patterns };

    let row_count = page.row_limit() as usize;
    let keys = if criteria.filter.has_only_status_and_station() {
        list_keys_directly(connection, &criteria, row_count).await?
    } else {
        list_matching_keys(connection, &criteria, row_count).await?
    };
    load_incident_page(connection, member, keys, page).await
}

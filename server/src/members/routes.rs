use actix_web::get;
use actix_web::web::Data;
use utoipa_actix_web::service_config::ServiceConfig;

use super::models::Member;
use super::{CurrentMember, queries};
use crate::http::{ApiResult, ETagJson, Page, PageQuery, Query};
use crate::state::AppState;

pub fn configure_routes(config: &mut ServiceConfig) {
    config.service(list_members);
}

/// Lists the department's members by name.
#[utoipa::path(tag = "members", params(PageQuery), responses((status = OK, body = Page<Member>)))]
#[get("/members")]
async fn list_members(
    state: Data<AppState>,
    member: CurrentMember,
    Query(page): Query<PageQuery>,
) -> ApiResult<ETagJson<Page<Member>>> {
    let mut connection = state.pool.acquire().await?;
    Ok(ETagJson(queries::list_members(&mut connection, member.department_id, &page).await?))
}

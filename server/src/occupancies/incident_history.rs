use actix_web::get;
use actix_web::web::{Data, Path};
use sqlx::MySqlConnection;
use uuid::Uuid;

use crate::http::{ApiError, ApiResult, ETagJson, Page, PageQuery, Query};
use crate::incidents::list_queries::IncidentKey;
use crate::incidents::models::Incident;
use crate::incidents::queries::load_incident_page;
use crate::members::CurrentMember;
use crate::state::AppState;
use crate::values::Timestamp;

/// Lists the incidents linked to an occupancy, and unlinked ones in its building, such as those
/// that precede its record. Newest first. Voided incidents are omitted.
#[utoipa::path(
    tag = "occupancies",
    params(PageQuery),
    responses((status = OK, body = Page<Incident>))
)]
#[get("/occupancies/{id}/incidents")]
pub async fn list_occupancy_incidents(
    state: Data<AppState>,
    member: CurrentMember,
    id: Path<Uuid>,
    Query(page): Query<PageQuery>,
) -> ApiResult<ETagJson<Page<Incident>>> {
    let mut connection = state.pool.acquire().await?;
    Ok(ETagJson(load_history_page(&mut connection, &member, *id, &page).await?))
}

pub async fn load_history_page(
    connection: &mut MySqlConnection,
    member: &CurrentMember,
    id: Uuid,
    page: &PageQuery,
) -> ApiResult<Page<Incident>> {
    let (before_time, before_sequence) = page.decode_cursor::<(Timestamp, u32)>()?.unzip();
    let before_time = before_time.map(|time| time.naive_utc());
    let building_key = sqlx::query_scalar!(
        "SELECT NULLIF(building_key, '') FROM occupancies WHERE department_id = ? AND id = ?",
        member.department_id,
        id,
    )
    .fetch_optional(&mut *connection)
    .await?
    .ok_or_else(|| ApiError::not_found("occupancy", id))?;

    let keys = sqlx::query_as!(
        IncidentKey,
        "(SELECT id, opened_at, number_sequence FROM incidents FORCE INDEX (incidents_by_occupancy)
          WHERE department_id = ? AND occupancy_id = ? AND voided_at IS NULL
            AND (? IS NULL OR opened_at < ? OR (opened_at = ? AND number_sequence < ?))
          ORDER BY opened_at DESC, number_sequence DESC LIMIT ?)
         UNION ALL
         (SELECT id, opened_at, number_sequence FROM incidents FORCE INDEX (incidents_by_building)
          WHERE department_id = ? AND building_key = ? AND occupancy_id IS NULL AND voided_at IS NULL
            AND (? IS NULL OR opened_at < ? OR (opened_at = ? AND number_sequence < ?))
          ORDER BY opened_at DESC, number_sequence DESC LIMIT ?)
         ORDER BY opened_at DESC, number_sequence DESC LIMIT ?",
        member.department_id,
        id,
        before_sequence,
        before_time,
        before_time,
        before_sequence,
        page.row_limit(),
        member.department_id,
        building_key,
        before_sequence,
        before_time,
        before_time,
        before_sequence,
        page.row_limit(),
        page.row_limit(),
    )
    .fetch_all(&mut *connection)
    .await?;

    load_incident_page(connection, member, keys, page).await
}

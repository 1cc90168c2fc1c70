use actix_web::web::Data;
use actix_web::{get, post};
use sqlx::MySqlConnection;
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use super::list_queries::list_entry_keys;
use super::models::{ActivityEntry, ActivityFilter, CreateNoteRequest};
use super::{ActivityAction, NewActivity, queries, record_activity};
use crate::database::is_duplicate_key;
use crate::http::{ApiResult, Created, ETagJson, Json, Page, PageQuery, Query};
use crate::members::CurrentMember;
use crate::state::AppState;
use crate::values::DateRangeQuery;

pub fn configure_routes(config: &mut ServiceConfig) {
    config.service(list_activity).service(create_note);
}

/// Lists the entries that the member may read, newest first.
///
/// Invite entries need `manage_members`. Report entries need `review_reports`, or being the author
/// or listed personnel. Training and certification entries need `manage_training`, or being an
/// attendee or the holder. Import and export entries need `manage_department`.
#[utoipa::path(
    tag = "activity",
    params(DateRangeQuery, ActivityFilter, PageQuery),
    responses((status = OK, body = Page<ActivityEntry>))
)]
#[get("/activity")]
async fn list_activity(
    state: Data<AppState>,
    member: CurrentMember,
    Query(dates): Query<DateRangeQuery>,
    Query(filter): Query<ActivityFilter>,
    Query(page): Query<PageQuery>,
) -> ApiResult<ETagJson<Page<ActivityEntry>>> {
    let mut connection = state.pool.acquire().await?;
    Ok(ETagJson(load_activity_page(&mut connection, &member, &dates, &filter, &page).await?))
}

pub async fn load_activity_page(
    connection: &mut MySqlConnection,
    member: &CurrentMember,
    dates: &DateRangeQuery,
    filter: &ActivityFilter,
    page: &PageQuery,
) -> ApiResult<Page<ActivityEntry>> {
    let (from, to) = dates.resolve_bounds()?;
    let range = member.time_zone.to_instant_range(from, to);

    let keys = list_entry_keys(connection, member, range, filter, page).await?;
    let items = queries::list_entries_by_key(connection, member.department_id, &keys.items).await?;
    Ok(Page { items, next_cursor: keys.next_cursor })
}

/// Adds a station log note, which every member can read and nobody can edit or delete. A repeated
/// `id` returns the stored entry.
#[utoipa::path(tag = "activity", responses((status = CREATED, body = ActivityEntry)))]
#[post("/activity")]
async fn create_note(
    state: Data<AppState>,
    member: CurrentMember,
    Json(request): Json<CreateNoteRequest>,
) -> ApiResult<Created<ActivityEntry>> {
    let (department_id, id) = (member.department_id, request.id.unwrap_or_else(Uuid::now_v7));
    let now = state.clock.now();

    let mut transaction = state.pool.begin().await?;
    let result =
        queries::insert_note(&mut transaction, department_id, id, &request.note, now).await;
    if !is_duplicate_key(&result) {
        result?;
        let activity = NewActivity::new(ActivityAction::NoteAdded, id, "");
        record_activity(&mut transaction, member.as_actor(), activity, now).await?;
    }
    let entry = queries::get_note_entry(&mut transaction, department_id, id).await?;
    transaction.commit().await?;

    Ok(Created(entry))
}

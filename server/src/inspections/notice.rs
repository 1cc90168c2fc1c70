use actix_web::get;
use actix_web::web::{Data, Path};
use askama::Template;
use uuid::Uuid;

use super::models::{Inspection, InspectionResult};
use super::queries::get_inspection;
use crate::http::ApiResult;
use crate::media::storage::read_data_urls;
use crate::members::CurrentMember;
use crate::printing::{Html, PrintContext};
use crate::state::AppState;

#[derive(Template)]
#[template(path = "inspections/notice.html")]
pub struct InspectionNotice {
    context: PrintContext,
    inspection: Inspection,
    previous: Option<Inspection>,
    photos: Vec<Option<String>>,
}

/// Returns the notice for the owner or occupant, as a self-contained printable page.
#[utoipa::path(
    tag = "inspections",
    responses((status = OK, body = String, content_type = "text/html"))
)]
#[get("/inspections/{id}/print")]
pub async fn print_inspection(
    state: Data<AppState>,
    member: CurrentMember,
    id: Path<Uuid>,
) -> ApiResult<Html<InspectionNotice>> {
    let now = state.clock.now();
    let mut connection = state.pool.acquire().await?;
    let inspection = get_inspection(&mut connection, &member, *id, now).await?;
    let previous = match inspection.links.previous_inspection_id {
        Some(id) => Some(get_inspection(&mut connection, &member, id, now).await?),
        None => None,
    };
    let context = PrintContext::load(&mut connection, &member, now).await?;
    drop(connection);

    let keys = &inspection.content.photo_keys;
    let photos = read_data_urls(&state.config.media_directory, member.department_id, keys).await?;
    Ok(Html(InspectionNotice { context, inspection, previous, photos }))
}

use actix_web::get;
use actix_web::web::Data;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};

use crate::database::build_substring_pattern;
use crate::http::{ApiResult, ETagJson, Query};
use crate::members::{CurrentMember, Permission};
use crate::state::AppState;
use crate::values::ShortText;

const MAX_SUGGESTIONS: u32 = 200;

#[derive(Serialize, ToSchema)]
struct CertificationSuggestions {
    names: Vec<String>,
    issuers: Vec<String>,
}

#[derive(Deserialize, IntoParams)]
struct SuggestionQuery {
    /// Text that each suggestion contains, in any letter case.
    #[param(value_type = Option<String>, max_length = 200)]
    search: Option<ShortText>,
}

/// Returns the names and issuers of current certifications, most used first, up to 200 of each.
///
/// Needs the `manage_training` permission.
#[utoipa::path(
    tag = "certifications",
    params(SuggestionQuery),
    responses((status = OK, body = CertificationSuggestions))
)]
#[get("/certifications/suggestions")]
pub async fn get_certification_suggestions(
    state: Data<AppState>,
    member: CurrentMember,
    Query(query): Query<SuggestionQuery>,
) -> ApiResult<ETagJson<CertificationSuggestions>> {
    member.require_permission(Permission::ManageTraining)?;
    let pattern = build_substring_pattern(&query.search.unwrap_or_default());

    let mut connection = state.pool.acquire().await?;
    let names = sqlx::query_scalar!(
        "SELECT name FROM certifications FORCE INDEX (certifications_by_expiry)
         WHERE department_id = ? AND superseded_by_id IS NULL AND name LIKE ?
         GROUP BY name ORDER BY COUNT(*) DESC, name LIMIT ?",
        member.department_id,
        pattern,
        MAX_SUGGESTIONS,
    )
    .fetch_all(&mut *connection)
    .await?;
    let issuers = sqlx::query_scalar!(
        "SELECT issuer FROM certifications FORCE INDEX (certifications_by_expiry)
         WHERE department_id = ? AND superseded_by_id IS NULL AND issuer LIKE ?
         GROUP BY issuer ORDER BY COUNT(*) DESC, issuer LIMIT ?",
        member.department_id,
        pattern,
        MAX_SUGGESTIONS,
    )
    .fetch_all(&mut *connection)
    .await?;
    Ok(ETagJson(CertificationSuggestions { names, issuers }))
}

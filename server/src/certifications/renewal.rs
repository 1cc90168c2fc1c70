use actix_web::post;
use actix_web::web::{Data, Path};
use uuid::Uuid;

use super::expiry::validate_expiry_date;
use super::models::{Certification, RenewCertificationRequest};
use super::queries::{self, NewCertification};
use crate::activity::{ActivityAction, record_activity};
use crate::conflicts::require_unique;
use crate::http::{ApiError, ApiResult, Created, ErrorCode, Json};
use crate::members::{CurrentMember, Permission};
use crate::state::AppState;

/// Adds a certification that supersedes this one, and returns the new one.
///
/// The previous certification leaves the expiry filters and gets no further reminders. Renewing it
/// again fails with `already_renewed`, unless the request repeats the first renewal's `id`.
#[utoipa::path(tag = "certifications", responses((status = CREATED, body = Certification)))]
#[post("/certifications/{id}/renew")]
pub async fn renew_certification(
    state: Data<AppState>,
    member: CurrentMember,
    id: Path<Uuid>,
    Json(request): Json<RenewCertificationRequest>,
) -> ApiResult<Created<Certification>> {
    member.require_permission(Permission::ManageTraining)?;
    let now = state.clock.now();
    let photo_key = request.photo_key;

    let mut transaction = state.pool.begin().await?;
    let mut previous = queries::lock_certification(&mut transaction, &member, *id, now).await?;
    let renewal = build_renewal(&previous, request);
    if let Some(successor_id) = previous.superseded_by_id {
        if successor_id != renewal.id {
            let detail = format!("certification {id} is already superseded by {successor_id}");
            return Err(ApiError::new(ErrorCode::AlreadyRenewed, detail));
        }
        let stored = queries::get_certification(&mut transaction, &member, renewal.id, now).await?;
        transaction.rollback().await?;
        return Ok(Created(stored));
    }
    validate_expiry_date(renewal.issued_on, renewal.expires_on)?;

    let result =
        queries::insert_certifications(&mut transaction, member.department_id, [&renewal]).await;
    require_unique(result, "id", renewal.id, "certification")?;
    queries::replace_photo(&mut transaction, &member, renewal.id, photo_key, now).await?;
    previous.superseded_by_id = Some(renewal.id);
    queries::update_certification(&mut transaction, member.department_id, &previous).await?;
    let stored = queries::get_certification(&mut transaction, &member, renewal.id, now).await?;
    let activity = stored.build_activity(ActivityAction::CertificationRenewed);
    record_activity(&mut transaction, member.as_actor(), activity, now).await?;
    transaction.commit().await?;

    Ok(Created(stored))
}

fn build_renewal(previous: &Certification, request: RenewCertificationRequest) -> NewCertification {
    NewCertification {
        id: request.id.unwrap_or_else(Uuid::now_v7),
        member_id: previous.member_id,
        name: request.name.map_or_else(|| previous.name.clone(), Into::into),
        issuer: request.issuer.map_or_else(|| previous.issuer.clone(), Into::into),
        issued_on: request.issued_on.into(),
        expires_on: request.expires_on.map(Into::into),
    }
}

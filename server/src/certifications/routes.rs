use actix_web::web::{Data, Path};
use actix_web::{HttpResponse, delete, get, patch, post};
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use super::expiry::validate_expiry_date;
use super::models::{
    Certification, CertificationCounts, CertificationFilter, CreateCertificationRequest,
    ExpiryQuery, UpdateCertificationRequest,
};
use super::queries::{self, NewCertification};
use super::{list_queries, renewal, suggestions};
use crate::activity::{ActivityAction, record_activity};
use crate::database::is_duplicate_key;
use crate::http::{
    ApiResult, Created, ETagJson, Json, Page, PageQuery, Query, apply_change, apply_nullable_change,
};
use crate::members::queries::validate_member_ids;
use crate::members::{CurrentMember, Permission};
use crate::state::AppState;
use crate::training::access::require_record_access;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(create_certification)
        .service(list_certifications)
        // These two precede `get_certification`, whose `{id}` would match their paths.
        .service(count_certifications)
        .service(suggestions::get_certification_suggestions)
        .service(get_certification)
        .service(update_certification)
        .service(delete_certification)
        .service(renewal::renew_certification);
}

/// Adds a certification to a member. A repeated `id` returns the stored certification.
#[utoipa::path(tag = "certifications", responses((status = CREATED, body = Certification)))]
#[post("/certifications")]
async fn create_certification(
    state: Data<AppState>,
    member: CurrentMember,
    Json(request): Json<CreateCertificationRequest>,
) -> ApiResult<Created<Certification>> {
    member.require_permission(Permission::ManageTraining)?;
    let now = state.clock.now();
    let id = request.id.unwrap_or_else(Uuid::now_v7);
    let certification = NewCertification {
        id,
        member_id: request.member_id,
        name: request.name.into(),
        issuer: request.issuer.into(),
        issued_on: request.issued_on.into(),
        expires_on: request.expires_on.map(Into::into),
    };
    validate_expiry_date(certification.issued_on, certification.expires_on)?;

    let mut transaction = state.pool.begin().await?;
    let holder_ids = [request.member_id].into();
    validate_member_ids(&mut transaction, member.department_id, "memberId", &holder_ids).await?;
    let result =
        queries::insert_certifications(&mut transaction, member.department_id, [&certification])
            .await;
    if is_duplicate_key(&result) {
        let stored = queries::get_certification(&mut transaction, &member, id, now).await?;
        transaction.rollback().await?;
        return Ok(Created(stored));
    }
    result?;
    queries::replace_photo(&mut transaction, &member, id, request.photo_key, now).await?;
    let stored = queries::get_certification(&mut transaction, &member, id, now).await?;
    let activity = stored.build_activity(ActivityAction::CertificationAdded);
    record_activity(&mut transaction, member.as_actor(), activity, now).await?;
    transaction.commit().await?;

    Ok(Created(stored))
}

/// Lists certifications by expiry date, earliest first. Those that never expire are last.
///
/// Superseded certifications and those of deactivated members are omitted by default. Without the
/// `manage_training` permission, lists only the requesting member's.
#[utoipa::path(
    tag = "certifications",
    params(ExpiryQuery, CertificationFilter, PageQuery),
    responses((status = OK, body = Page<Certification>))
)]
#[get("/certifications")]
async fn list_certifications(
    state: Data<AppState>,
    member: CurrentMember,
    Query(query): Query<ExpiryQuery>,
    Query(filter): Query<CertificationFilter>,
    Query(page): Query<PageQuery>,
) -> ApiResult<ETagJson<Page<Certification>>> {
    let now = state.clock.now();
    let mut connection = state.pool.acquire().await?;
    list_queries::list_certifications(&mut connection, &member, filter, query.expiry, &page, now)
        .await
        .map(ETagJson)
}

/// Counts the certifications that `GET /certifications` lists with the same parameters.
#[utoipa::path(
    tag = "certifications",
    params(CertificationFilter),
    responses((status = OK, body = CertificationCounts))
)]
#[get("/certifications/counts")]
async fn count_certifications(
    state: Data<AppState>,
    member: CurrentMember,
    Query(filter): Query<CertificationFilter>,
) -> ApiResult<ETagJson<CertificationCounts>> {
    let today = member.time_zone.to_local_date(state.clock.now());
    let mut connection = state.pool.acquire().await?;
    list_queries::count_certifications(&mut connection, &member, filter, today).await.map(ETagJson)
}

/// Returns a certification. Another member's needs the `manage_training` permission.
#[utoipa::path(tag = "certifications", responses((status = OK, body = Certification)))]
#[get("/certifications/{id}")]
async fn get_certification(
    state: Data<AppState>,
    member: CurrentMember,
    id: Path<Uuid>,
) -> ApiResult<ETagJson<Certification>> {
    let now = state.clock.now();
    let mut connection = state.pool.acquire().await?;
    let certification = queries::get_certification(&mut connection, &member, *id, now).await?;
    require_record_access(&member, certification.member_id)?;
    Ok(ETagJson(certification))
}

/// Changes the fields that the request has. The holder never changes.
#[utoipa::path(tag = "certifications", responses((status = OK, body = Certification)))]
#[patch("/certifications/{id}")]
async fn update_certification(
    state: Data<AppState>,
    member: CurrentMember,
    id: Path<Uuid>,
    Json(request): Json<UpdateCertificationRequest>,
) -> ApiResult<Json<Certification>> {
    member.require_permission(Permission::ManageTraining)?;
    let now = state.clock.now();

    let mut transaction = state.pool.begin().await?;
    let stored = queries::lock_certification(&mut transaction, &member, *id, now).await?;
    let mut certification = stored.clone();
    apply_change(&mut certification.name, request.name);
    apply_change(&mut certification.issuer, request.issuer);
    apply_change(&mut certification.issued_on, request.issued_on);
    apply_nullable_change(&mut certification.expires_on, request.expires_on);
    apply_nullable_change(&mut certification.photo_key, request.photo_key);
    if certification == stored {
        return Ok(Json(stored));
    }
    validate_expiry_date(certification.issued_on, certification.expires_on)?;

    queries::update_certification(&mut transaction, member.department_id, &certification).await?;
    queries::replace_photo(&mut transaction, &member, *id, certification.photo_key, now).await?;
    let saved = queries::get_certification(&mut transaction, &member, *id, now).await?;
    let activity = saved.build_activity(ActivityAction::CertificationUpdated);
    record_activity(&mut transaction, member.as_actor(), activity, now).await?;
    transaction.commit().await?;

    Ok(Json(saved))
}

/// Deletes a certification. Deleting the latest renewal makes the previous one current again.
#[utoipa::path(tag = "certifications", responses((status = NO_CONTENT)))]
#[delete("/certifications/{id}")]
async fn delete_certification(
    state: Data<AppState>,
    member: CurrentMember,
    id: Path<Uuid>,
) -> ApiResult<HttpResponse> {
    member.require_permission(Permission::ManageTraining)?;
    let now = state.clock.now();

    let mut transaction = state.pool.begin().await?;
    let stored = queries::lock_certification(&mut transaction, &member, *id, now).await?;
    queries::delete_certification(&mut transaction, member.department_id, &stored, now).await?;
    let activity = stored.build_activity(ActivityAction::CertificationDeleted);
    record_activity(&mut transaction, member.as_actor(), activity, now).await?;
    transaction.commit().await?;

    Ok(HttpResponse::NoContent().finish())
}

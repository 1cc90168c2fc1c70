use actix_web::web::{Data, Path};
use actix_web::{get, patch, post};
use sha2::{Digest, Sha256};
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::{Builder, Uuid};

use super::models::{CreateDepartmentRequest, Department, Membership, UpdateDepartmentRequest};
use super::queries;
use crate::activity::{ActivityAction, NewActivity, record_activity};
use crate::auth::CurrentUser;
use crate::auth::models::User;
use crate::config::Config;
use crate::database::is_duplicate_key;
use crate::http::{
    ApiError, ApiResult, Created, ETagJson, ErrorCode, Json, Page, PageQuery, Query, apply_change,
};
use crate::members::models::{Member, Role};
use crate::members::queries::insert_member;
use crate::members::{CurrentMember, Permission};
use crate::state::AppState;

pub fn configure_routes(config: &mut ServiceConfig) {
    config.service(create_department).service(update_department).service(list_memberships);
}

/// Creates a department with the current user as its admin. A server that sets
/// `DEPARTMENT_CREATOR_EMAILS` answers 403 `department_creation_restricted` unless the user's
/// address is listed there and verified.
#[utoipa::path(
    tag = "departments",
    security(("accessToken" = [])),
    responses((status = CREATED, body = Department))
)]
#[post("/departments")]
async fn create_department(
    state: Data<AppState>,
    current: CurrentUser,
    Json(request): Json<CreateDepartmentRequest>,
) -> ApiResult<Created<Department>> {
    let now = state.clock.now();
    let department = Department {
        id: request.id.map_or_else(Uuid::now_v7, |id| derive_department_id(current.user.id, id)),
        name: request.name.into(),
        r#type: request.r#type,
        time_zone: request.time_zone.name().to_owned(),
        neris: None,
        created_at: now,
    };

    let mut transaction = state.pool.begin().await?;
    let user = current.lock_user(&mut transaction, now).await?;
    require_department_creator(&state.config, &user)?;
    let result = queries::insert_department(&mut transaction, &department).await;
    if is_duplicate_key(&result) {
        return Ok(Created(queries::get_department(&mut transaction, department.id).await?));
    }
    result?;
    let admin = Member::new(department.id, Some(user.id), user.name, Role::Admin, now);
    insert_member(&mut transaction, &admin).await?;
    let activity =
        NewActivity::new(ActivityAction::DepartmentCreated, department.id, &department.name);
    record_activity(&mut transaction, admin.as_actor(), activity, now).await?;
    transaction.commit().await?;

    Ok(Created(department))
}

/// Changes the profile fields that the request has. `id` must equal `X-Department-Id`. A new time
/// zone changes how times are shown and grouped into days; instants and incident numbers stay.
#[utoipa::path(tag = "departments", responses((status = OK, body = Department)))]
#[patch("/departments/{id}")]
async fn update_department(
    state: Data<AppState>,
    member: CurrentMember,
    id: Path<Uuid>,
    Json(request): Json<UpdateDepartmentRequest>,
) -> ApiResult<Json<Department>> {
    member.require_permission(Permission::ManageDepartment)?;
    if *id != member.department_id {
        return Err(ApiError::not_found("department profile", id));
    }

    let mut transaction = state.pool.begin().await?;
    let stored = queries::lock_department(&mut transaction, *id).await?;
    let mut edited = stored.clone();
    apply_change(&mut edited.name, request.name);
    apply_change(&mut edited.r#type, request.r#type);
    apply_change(&mut edited.time_zone, request.time_zone.as_ref().map(|zone| zone.name()));
    if edited != stored {
        queries::update_department(&mut transaction, &edited).await?;
        let activity = NewActivity::new(ActivityAction::DepartmentUpdated, *id, &edited.name);
        record_activity(&mut transaction, member.as_actor(), activity, state.clock.now()).await?;
    }
    transaction.commit().await?;

    Ok(Json(edited))
}

/// Lists the current user's memberships, deactivated ones included.
#[utoipa::path(
    tag = "departments",
    security(("accessToken" = [])),
    params(PageQuery),
    responses((status = OK, body = Page<Membership>))
)]
#[get("/memberships")]
async fn list_memberships(
    state: Data<AppState>,
    current: CurrentUser,
    Query(page): Query<PageQuery>,
) -> ApiResult<ETagJson<Page<Membership>>> {
    let mut connection = state.pool.acquire().await?;
    Ok(ETagJson(queries::list_memberships(&mut connection, current.user.id, &page).await?))
}

/// Department ids are global, so storing `client_id` itself would reveal which ones exist.
fn derive_department_id(user_id: Uuid, client_id: Uuid) -> Uuid {
    let digest = Sha256::new().chain_update(user_id).chain_update(client_id).finalize();
    Builder::from_custom_bytes(std::array::from_fn(|index| digest[index])).into_uuid()
}

fn require_department_creator(config: &Config, user: &User) -> ApiResult<()> {
    let creator_emails = &config.department_creator_emails;
    let is_listed = creator_emails.iter().any(|email| **email == user.email);
    if creator_emails.is_empty() || (is_listed && user.email_verified) {
        return Ok(());
    }
    let detail =
        format!("email ({}) must be verified and in DEPARTMENT_CREATOR_EMAILS", user.email);
    Err(ApiError::new(ErrorCode::DepartmentCreationRestricted, detail))
}

use actix_web::web::Data;
use actix_web::{get, post};
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use super::models::{CreateDepartmentRequest, Department, Membership};
use super::queries;
use crate::activity::{ActivityAction, Actor, NewActivity, record_activity};
use crate::auth::CurrentUser;
use crate::http::{
    ApiError, ApiResult, Created, ETagJson, ErrorCode, Json, Page, PageQuery, Query,
};
use crate::members::models::Role;
use crate::members::queries::insert_member;
use crate::state::AppState;

pub fn configure_routes(config: &mut ServiceConfig) {
    config.service(create_department).service(list_memberships);
}

/// Creates a department with the current user as its admin.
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
    let user = current.user;
    let creator_emails = &state.config.department_creator_emails;
    if !creator_emails.is_empty() && !creator_emails.iter().any(|email| **email == user.email) {
        let detail = format!("email ({}) is not in DEPARTMENT_CREATOR_EMAILS", user.email);
        return Err(ApiError::new(ErrorCode::DepartmentCreationRestricted, detail));
    }

    let now = state.clock.now();
    let department = Department {
        id: Uuid::now_v7(),
        name: request.name.into(),
        r#type: request.r#type,
        time_zone: request.time_zone.name().to_owned(),
        created_at: now,
    };

    let mut transaction = state.pool.begin().await?;
    queries::insert_department(&mut transaction, &department).await?;
    let member_id = insert_member(&mut transaction, department.id, &user, Role::Admin, now).await?;
    let actor = Actor { department_id: department.id, member_id };
    let activity =
        NewActivity::new(ActivityAction::DepartmentCreated, department.id, &department.name);
    record_activity(&mut transaction, actor, activity, now).await?;
    transaction.commit().await?;

    Ok(Created(department))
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

//! Routes that enable and disable NERIS for a department.

use actix_web::web::Data;
use actix_web::{delete, put};
use serde::Deserialize;
use sqlx::MySqlConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::catalog::{CATALOG, find_option};
use super::formats::is_department_id;
use super::models::NerisSettings;
use crate::activity::{ActivityAction, NewActivity, record_activity};
use crate::departments::models::Department;
use crate::departments::queries::{get_department, lock_department, update_department};
use crate::http::{ApiError, ApiResult, ErrorCode, FieldError, FieldErrorCode, Json};
use crate::members::{CurrentMember, Permission};
use crate::state::AppState;
use crate::values::RequiredShortText;

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct SaveNerisSettingsRequest {
    /// `FD` and eight digits, in either case.
    neris_id: RequiredShortText,
    default_city: RequiredShortText,
    /// A code of the list `states`.
    default_state: RequiredShortText,
}

impl TryFrom<SaveNerisSettingsRequest> for NerisSettings {
    type Error = Vec<FieldError>;

    fn try_from(request: SaveNerisSettingsRequest) -> Result<Self, Self::Error> {
        let neris_id = request.neris_id.to_ascii_uppercase();
        let default_state = String::from(request.default_state);
        let mut errors = Vec::new();
        if !is_department_id(&neris_id) {
            let message = format!("must be FD and 8 digits, received {neris_id:?}");
            errors.push(FieldError::new("nerisId", FieldErrorCode::InvalidValue, message));
        }
        if find_option(&CATALOG.lists.states, &default_state).is_none() {
            let message = format!("must be a code of states, received {default_state:?}");
            errors.push(FieldError::new("defaultState", FieldErrorCode::InvalidValue, message));
        }
        let settings = Self { neris_id, default_city: request.default_city.into(), default_state };
        if errors.is_empty() { Ok(settings) } else { Err(errors) }
    }
}

/// Enables NERIS for the department, or changes its settings. Needs `manage_department`.
#[utoipa::path(tag = "neris", responses((status = OK, body = Department)))]
#[put("/neris/settings")]
pub async fn save_neris_settings(
    state: Data<AppState>,
    member: CurrentMember,
    Json(request): Json<SaveNerisSettingsRequest>,
) -> ApiResult<Json<Department>> {
    member.require_permission(Permission::ManageDepartment)?;
    Ok(Json(replace_settings(&state, &member, Some(request.try_into()?)).await?))
}

/// Disables NERIS for the department. Reports keep their sections. Needs `manage_department`.
#[utoipa::path(tag = "neris", responses((status = OK, body = Department)))]
#[delete("/neris/settings")]
pub async fn delete_neris_settings(
    state: Data<AppState>,
    member: CurrentMember,
) -> ApiResult<Json<Department>> {
    member.require_permission(Permission::ManageDepartment)?;
    Ok(Json(replace_settings(&state, &member, None).await?))
}

async fn replace_settings(
    state: &AppState,
    member: &CurrentMember,
    settings: Option<NerisSettings>,
) -> ApiResult<Department> {
    let mut transaction = state.pool.begin().await?;
    let mut department = lock_department(&mut transaction, member.department_id).await?;
    if department.neris != settings {
        department.neris = settings;
        update_department(&mut transaction, &department).await?;
        let activity =
            NewActivity::new(ActivityAction::NerisSettingsUpdated, department.id, &department.name);
        record_activity(&mut transaction, member.as_actor(), activity, state.clock.now()).await?;
    }
    transaction.commit().await?;
    Ok(department)
}

pub async fn require_settings(
    connection: &mut MySqlConnection,
    department_id: Uuid,
) -> ApiResult<NerisSettings> {
    get_department(connection, department_id).await?.neris.ok_or_else(|| {
        let detail = format!("department {department_id} has no NERIS settings");
        ApiError::new(ErrorCode::NerisDisabled, detail)
    })
}

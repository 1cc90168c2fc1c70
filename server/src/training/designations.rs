use actix_web::patch;
use actix_web::web::{Data, Path};
use serde::{Deserialize, Serialize};
use sqlx::MySqlConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::hours_queries::get_trainee;
use crate::activity::{ActivityAction, NewActivity, record_activity};
use crate::departments::queries::lock_department;
use crate::http::{ApiResult, Json};
use crate::members::{CurrentMember, Permission};
use crate::state::AppState;

#[derive(Clone, Copy, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TrainingDesignations {
    /// Whether the `officer` target applies to the member.
    pub is_officer: bool,
    /// Whether the `driver` target applies to the member.
    pub is_driver: bool,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct UpdateTrainingDesignationsRequest {
    is_officer: Option<bool>,
    is_driver: Option<bool>,
}

/// Marks a member as an officer or a driver, which decides whether those targets apply.
///
/// Changes the fields that the request has. The training hours routes return the current values.
#[utoipa::path(tag = "training", responses((status = OK, body = TrainingDesignations)))]
#[patch("/members/{id}/training-designations")]
pub async fn update_training_designations(
    state: Data<AppState>,
    member: CurrentMember,
    id: Path<Uuid>,
    Json(request): Json<UpdateTrainingDesignationsRequest>,
) -> ApiResult<Json<TrainingDesignations>> {
    member.require_permission(Permission::ManageTraining)?;

    let mut transaction = state.pool.begin().await?;
    lock_department(&mut transaction, member.department_id).await?;
    let trainee = get_trainee(&mut transaction, member.department_id, *id).await?;
    let designations =
        upsert_designations(&mut transaction, member.department_id, trainee.id, &request).await?;
    if designations != trainee.get_designations() {
        let activity = NewActivity::new(ActivityAction::MemberUpdated, trainee.id, trainee.name);
        record_activity(&mut transaction, member.as_actor(), activity, state.clock.now()).await?;
    }
    transaction.commit().await?;

    Ok(Json(designations))
}

async fn upsert_designations(
    connection: &mut MySqlConnection,
    department_id: Uuid,
    member_id: Uuid,
    request: &UpdateTrainingDesignationsRequest,
) -> sqlx::Result<TrainingDesignations> {
    sqlx::query!(
        "INSERT INTO training_designations (department_id, member_id, is_officer, is_driver)
         VALUES (?, ?, ?, ?)
         ON DUPLICATE KEY UPDATE is_officer = COALESCE(?, is_officer),
                                 is_driver = COALESCE(?, is_driver)",
        department_id,
        member_id,
        request.is_officer.unwrap_or_default(),
        request.is_driver.unwrap_or_default(),
        request.is_officer,
        request.is_driver,
    )
    .execute(&mut *connection)
    .await?;

    sqlx::query_as!(
        TrainingDesignations,
        "SELECT is_officer, is_driver FROM training_designations
         WHERE department_id = ? AND member_id = ?",
        department_id,
        member_id,
    )
    .fetch_one(connection)
    .await
}

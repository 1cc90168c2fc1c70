use actix_web::web::Data;
use actix_web::{get, put};
use serde::{Deserialize, Serialize};
use sqlx::MySqlConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::distribution::{DurationHistogram, calculate_percent};
use super::models::ResponseGoalResult;
use crate::activity::{ActivityAction, NewActivity, record_activity};
use crate::departments::queries::lock_department;
use crate::http::{ApiResult, ETagJson, Json};
use crate::members::{CurrentMember, Permission};
use crate::state::AppState;
use crate::values::BoundedInteger;

const DEFAULT_GOAL: ResponseGoal = ResponseGoal { response_seconds: 600, target_percent: 80 };

/// On scene within `responseSeconds` of dispatch, on `targetPercent` of incidents.
#[derive(Clone, Copy, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ResponseGoal {
    pub response_seconds: u32,
    pub target_percent: u32,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct SaveResponseGoalRequest {
    #[schema(value_type = u32, minimum = 1, maximum = 7200)]
    response_seconds: BoundedInteger<1, 7200>,
    #[schema(value_type = u32, minimum = 1, maximum = 100)]
    target_percent: BoundedInteger<1, 100>,
}

impl ResponseGoal {
    pub(super) fn evaluate_times(self, response_times: &DurationHistogram) -> ResponseGoalResult {
        let count = response_times.to_statistics().count;
        let within_goal_count = response_times.count_within(self.response_seconds.into());
        let required_count = (u64::from(count) * u64::from(self.target_percent)).div_ceil(100);
        ResponseGoalResult {
            goal: self,
            within_goal_count,
            percent: calculate_percent(within_goal_count, count),
            is_met: (count > 0).then_some(u64::from(within_goal_count) >= required_count),
        }
    }
}

/// Returns the department's response goal. Until edited, it is 10 minutes on 80% of incidents.
#[utoipa::path(tag = "statistics", responses((status = OK, body = ResponseGoal)))]
#[get("/statistics/response-goal")]
pub async fn get_response_goal(
    state: Data<AppState>,
    member: CurrentMember,
) -> ApiResult<ETagJson<ResponseGoal>> {
    let mut connection = state.pool.acquire().await?;
    Ok(ETagJson(get_goal(&mut connection, member.department_id).await?))
}

/// Replaces the response goal, for past dates too. It needs the `manage_department` permission.
#[utoipa::path(tag = "statistics", responses((status = OK, body = ResponseGoal)))]
#[put("/statistics/response-goal")]
pub async fn save_response_goal(
    state: Data<AppState>,
    member: CurrentMember,
    Json(request): Json<SaveResponseGoalRequest>,
) -> ApiResult<Json<ResponseGoal>> {
    member.require_permission(Permission::ManageDepartment)?;
    let goal = ResponseGoal {
        response_seconds: *request.response_seconds,
        target_percent: *request.target_percent,
    };

    let mut transaction = state.pool.begin().await?;
    let department = lock_department(&mut transaction, member.department_id).await?;
    if goal != get_goal(&mut transaction, department.id).await? {
        upsert_goal(&mut transaction, department.id, goal).await?;
        let activity =
            NewActivity::new(ActivityAction::ResponseGoalUpdated, department.id, department.name);
        record_activity(&mut transaction, member.as_actor(), activity, state.clock.now()).await?;
    }
    transaction.commit().await?;
    Ok(Json(goal))
}

pub async fn get_goal(
    connection: &mut MySqlConnection,
    department_id: Uuid,
) -> sqlx::Result<ResponseGoal> {
    let goal = sqlx::query_as!(
        ResponseGoal,
        "SELECT response_seconds, target_percent FROM response_goals WHERE department_id = ?",
        department_id,
    )
    .fetch_optional(connection)
    .await?;
    Ok(goal.unwrap_or(DEFAULT_GOAL))
}

async fn upsert_goal(
    connection: &mut MySqlConnection,
    department_id: Uuid,
    goal: ResponseGoal,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO response_goals (department_id, response_seconds, target_percent)
         VALUES (?, ?, ?)
         ON DUPLICATE KEY UPDATE
           response_seconds = VALUES(response_seconds), target_percent = VALUES(target_percent)",
        department_id,
        goal.response_seconds,
        goal.target_percent,
    )
    .execute(connection)
    .await?;
    Ok(())
}

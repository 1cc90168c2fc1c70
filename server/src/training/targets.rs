use std::collections::HashMap;

use actix_web::web::Data;
use actix_web::{get, patch};
use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use sqlx::MySqlConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::hours::TargetHours;
use super::models::TrainingCategory;
use crate::activity::{ActivityAction, NewActivity, record_activity};
use crate::departments::queries::lock_department;
use crate::http::{ApiResult, ETagJson, Json};
use crate::members::{CurrentMember, Permission};
use crate::state::AppState;

/// The hours that a member should train in a year, by category. 0 means no target.
#[derive(PartialEq, Serialize, ToSchema)]
pub struct TrainingTargets {
    pub company: Decimal,
    pub facility: Decimal,
    /// Applies only to members with `isOfficer`.
    pub officer: Decimal,
    /// Applies only to members with `isDriver`.
    pub driver: Decimal,
    pub hazmat: Decimal,
    pub ems: Decimal,
    pub other: Decimal,
}

#[derive(Deserialize, ToSchema)]
struct UpdateTrainingTargetsRequest {
    company: Option<TargetHours>,
    facility: Option<TargetHours>,
    officer: Option<TargetHours>,
    driver: Option<TargetHours>,
    hazmat: Option<TargetHours>,
    ems: Option<TargetHours>,
    other: Option<TargetHours>,
}

impl TrainingTargets {
    /// A category that `overrides` lacks gets the hours that earn full credit in the ISO Fire
    /// Suppression Rating Schedule.
    pub fn from_overrides(overrides: &HashMap<TrainingCategory, Decimal>) -> Self {
        let get_hours =
            |category, default: u32| overrides.get(&category).copied().unwrap_or(default.into());
        Self {
            company: get_hours(TrainingCategory::Company, 192),
            facility: get_hours(TrainingCategory::Facility, 18),
            officer: get_hours(TrainingCategory::Officer, 12),
            driver: get_hours(TrainingCategory::Driver, 12),
            hazmat: get_hours(TrainingCategory::Hazmat, 6),
            ems: get_hours(TrainingCategory::Ems, 0),
            other: get_hours(TrainingCategory::Other, 0),
        }
    }
}

impl UpdateTrainingTargetsRequest {
    fn into_changes(self) -> impl Iterator<Item = (TrainingCategory, TargetHours)> {
        let fields = [
            (TrainingCategory::Company, self.company),
            (TrainingCategory::Facility, self.facility),
            (TrainingCategory::Officer, self.officer),
            (TrainingCategory::Driver, self.driver),
            (TrainingCategory::Hazmat, self.hazmat),
            (TrainingCategory::Ems, self.ems),
            (TrainingCategory::Other, self.other),
        ];
        fields.into_iter().filter_map(|(category, hours)| Some((category, hours?)))
    }
}

/// Returns the department's yearly training targets.
///
/// Until edited they are the ISO Fire Suppression Rating Schedule's figures for full credit:
/// company 192, facility 18, officer 12, driver 12 and hazmat 6.
#[utoipa::path(tag = "training", responses((status = OK, body = TrainingTargets)))]
#[get("/training/targets")]
pub async fn get_training_targets(
    state: Data<AppState>,
    member: CurrentMember,
) -> ApiResult<ETagJson<TrainingTargets>> {
    let mut connection = state.pool.acquire().await?;
    Ok(ETagJson(get_targets(&mut connection, member.department_id).await?))
}

/// Changes the targets that the request has. They apply to past years too.
#[utoipa::path(tag = "training", responses((status = OK, body = TrainingTargets)))]
#[patch("/training/targets")]
pub async fn update_training_targets(
    state: Data<AppState>,
    member: CurrentMember,
    Json(request): Json<UpdateTrainingTargetsRequest>,
) -> ApiResult<Json<TrainingTargets>> {
    member.require_permission(Permission::ManageTraining)?;

    let mut transaction = state.pool.begin().await?;
    let department = lock_department(&mut transaction, member.department_id).await?;
    let stored = get_targets(&mut transaction, department.id).await?;
    for (category, hours) in request.into_changes() {
        upsert_target(&mut transaction, department.id, category, hours).await?;
    }
    let targets = get_targets(&mut transaction, department.id).await?;
    if targets != stored {
        let action = ActivityAction::TrainingTargetsUpdated;
        let activity = NewActivity::new(action, department.id, department.name);
        record_activity(&mut transaction, member.as_actor(), activity, state.clock.now()).await?;
    }
    transaction.commit().await?;

    Ok(Json(targets))
}

pub async fn get_targets(
    connection: &mut MySqlConnection,
    department_id: Uuid,
) -> sqlx::Result<TrainingTargets> {
    let overrides = sqlx::query!(
        "SELECT category AS `category: TrainingCategory`, hours
         FROM training_targets WHERE department_id = ?",
        department_id,
    )
    .map(|row| (row.category, row.hours))
    .fetch_all(connection)
    .await?;
    Ok(TrainingTargets::from_overrides(&HashMap::from_iter(overrides)))
}

async fn upsert_target(
    connection: &mut MySqlConnection,
    department_id: Uuid,
    category: TrainingCategory,
    hours: TargetHours,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO training_targets (department_id, category, hours) VALUES (?, ?, ?)
         ON DUPLICATE KEY UPDATE hours = ?",
        department_id,
        category,
        hours,
        hours,
    )
    .execute(connection)
    .await?;
    Ok(())
}

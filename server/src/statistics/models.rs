//! Every percentage has one decimal place, and is `null` when its base is 0.

use chrono::NaiveDate;
use rust_decimal::Decimal;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::periods::{DateRange, PeriodInterval};
use super::response_goal::ResponseGoal;
use crate::incidents::models::IncidentType;
use crate::training::models::TrainingCategory;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Statistics {
    pub from: NaiveDate,
    pub to: NaiveDate,
    #[schema(required)]
    pub station_name: Option<String>,
    pub incident_count: u32,
    /// The same dates a year earlier. While the range has not ended, they stop a year before
    /// today. `null` when the range is only 29 February or has not begun.
    #[schema(required)]
    pub previous_year: Option<DateRangeCount>,
    /// The change from `previousYear`, negative for a decrease. `null` when that has no incidents.
    #[schema(required)]
    pub change_percent: Option<f64>,
    pub interval: PeriodInterval,
    /// Consecutive, oldest first. Years before the first incident and after the last are omitted.
    pub periods: Vec<PeriodCount>,
    /// Every type, most incidents first.
    pub by_type: Vec<IncidentTypeCount>,
    /// Incident counts as `[weekday][hour]`: 7 rows from Sunday, each with 24 hours.
    #[schema(value_type = Vec<Vec<u32>>)]
    pub by_weekday_and_hour: [[u32; 24]; 7],
    /// From dispatched to en route.
    pub turnout_time: DurationStatistics,
    /// From en route to on scene.
    pub travel_time: DurationStatistics,
    /// From dispatched to on scene.
    pub response_time: DurationStatistics,
    pub response_goal: ResponseGoalResult,
    pub attendance: AttendanceStatistics,
    /// The units that were used, and the others that are neither retired nor removed (with
    /// `stationId`, those of that station). Most incidents first.
    pub apparatus: Vec<ApparatusStatistics>,
    pub training: TrainingStatistics,
    pub inspections: InspectionStatistics,
    pub losses: LossStatistics,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DateRangeCount {
    #[serde(flatten)]
    pub dates: DateRange,
    pub incident_count: u32,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PeriodCount {
    #[serde(flatten)]
    pub dates: DateRange,
    pub incident_count: u32,
    /// The whole period a year earlier. `null` when the period is only 29 February.
    #[schema(required)]
    pub previous_year: Option<DateRangeCount>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct IncidentTypeCount {
    pub r#type: IncidentType,
    pub incident_count: u32,
    #[schema(required)]
    pub percent: Option<f64>,
}

/// Nearest-rank percentiles, in whole seconds. They are `null` when `count` is 0.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DurationStatistics {
    pub count: u32,
    /// Incidents that lack one of the two times, or have them out of order.
    pub missing_count: u32,
    #[schema(required)]
    pub median_seconds: Option<i64>,
    #[schema(required)]
    pub p90_seconds: Option<i64>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ResponseGoalResult {
    #[serde(flatten)]
    pub goal: ResponseGoal,
    /// Incidents whose response time is at most `responseSeconds`.
    pub within_goal_count: u32,
    /// `withinGoalCount` out of `responseTime.count`, from 0 to 100.
    #[schema(required)]
    pub percent: Option<f64>,
    /// Compares the unrounded share with `targetPercent`. `null` without any response time.
    #[schema(required)]
    pub is_met: Option<bool>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AttendanceStatistics {
    /// The base of each member's `percent`: the incidents that were not imported.
    pub incident_count: u32,
    pub imported_count: u32,
    /// Members who attended, and the others who are active or trained (with `stationId`, those of
    /// that station). Most incidents first. Without the `manage_training` permission, only the
    /// requesting member.
    pub members: Vec<MemberStatistics>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MemberStatistics {
    pub member_id: Uuid,
    pub name: String,
    pub rank: String,
    pub active: bool,
    pub incident_count: u32,
    /// From 0 to 100.
    #[schema(required)]
    pub percent: Option<f64>,
    pub training_hours: Decimal,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ApparatusStatistics {
    pub apparatus_id: Uuid,
    pub unit_number: String,
    pub kind: String,
    pub is_removed: bool,
    /// Incidents that the unit is assigned to, or whose submitted or approved report lists it.
    pub incident_count: u32,
    /// From 0 to 100.
    #[schema(required)]
    pub percent: Option<f64>,
    /// The total from dispatched to cleared, over the assignments that have a cleared time.
    pub committed_seconds: u64,
}

/// With `stationId`, the training of that station's members.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TrainingStatistics {
    pub session_count: u32,
    pub session_hours: Decimal,
    /// Each session's hours, multiplied by its attendees.
    pub member_hours: Decimal,
    /// The categories that have sessions.
    pub by_category: Vec<TrainingCategoryStatistics>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TrainingCategoryStatistics {
    pub category: TrainingCategory,
    pub session_count: u32,
    pub session_hours: Decimal,
    pub member_hours: Decimal,
}

/// With `stationId`, the inspections of that station's occupancies.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct InspectionStatistics {
    pub inspection_count: u32,
    pub pass_count: u32,
    pub fail_count: u32,
    pub reinspect_count: u32,
}

/// Totals of the submitted and approved reports.
#[derive(Default, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct LossStatistics {
    pub report_count: u32,
    pub property_loss: Decimal,
    /// Reports whose property loss is blank.
    pub unknown_loss_count: u32,
    pub injuries: i64,
}

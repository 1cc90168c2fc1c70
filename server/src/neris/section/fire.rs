use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::parsing::parse_list;

/// The `presence` of a system whose other fields apply.
pub const PRESENT: &str = "PRESENT";

#[derive(Clone, Debug, Default, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NerisFire {
    /// From `waterSupplies`. Required.
    pub water_supply: Option<String>,
    /// From `suppressionAppliances`.
    #[serde(default, deserialize_with = "parse_list")]
    pub appliances: Vec<String>,
    /// From `investigationNeeds`. Required.
    pub investigation_need: Option<String>,
    /// From `investigators`.
    #[serde(default, deserialize_with = "parse_list")]
    pub investigators: Vec<String>,
}

#[derive(Clone, Debug, Default, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NerisStructureFire {
    /// From `arrivalConditions`. Required.
    pub arrival_condition: Option<String>,
    /// From `damageLevels`. Required.
    pub damage: Option<String>,
    /// Negative below ground. Required.
    pub floor_of_origin: Option<i32>,
    /// From `rooms`. Required.
    pub room_of_origin: Option<String>,
    /// From `structureFireCauses`. Required.
    pub cause: Option<String>,
}

#[derive(Clone, Debug, Default, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NerisOutsideFire {
    /// From `outsideFireCauses`. Required.
    pub cause: Option<String>,
    pub acres_burned: Option<f64>,
}

/// The alarms and the suppression system of a building.
#[derive(Clone, Debug, Default, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NerisAlarms {
    #[serde(default)]
    pub smoke_alarm: NerisSmokeAlarm,
    #[serde(default)]
    pub fire_alarm: NerisFireAlarm,
    #[serde(default)]
    pub other_alarm: NerisOtherAlarm,
    #[serde(default)]
    pub fire_suppression: NerisFireSuppression,
}

#[derive(Clone, Debug, Default, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NerisSmokeAlarm {
    /// From `presences`. Required. The other fields apply when it is `PRESENT`.
    pub presence: Option<String>,
    /// From `smokeAlarmTypes`.
    #[serde(default, deserialize_with = "parse_list")]
    pub types: Vec<String>,
    pub was_working: Option<bool>,
    /// From `alarmOperations`.
    pub operation: Option<String>,
}

/// A building's fire alarm system.
#[derive(Clone, Debug, Default, PartialEq, Serialize, Deserialize, ToSchema)]
pub struct NerisFireAlarm {
    /// From `presences`. Required. The other fields apply when it is `PRESENT`.
    pub presence: Option<String>,
    /// From `fireAlarmTypes`.
    #[serde(default, deserialize_with = "parse_list")]
    pub types: Vec<String>,
    /// From `alarmOperations`.
    pub operation: Option<String>,
}

/// A carbon monoxide, gas, heat or chemical detector.
#[derive(Clone, Debug, Default, PartialEq, Serialize, Deserialize, ToSchema)]
pub struct NerisOtherAlarm {
    /// From `presences`. Required. `types` applies when it is `PRESENT`.
    pub presence: Option<String>,
    /// From `otherAlarmTypes`.
    #[serde(default, deserialize_with = "parse_list")]
    pub types: Vec<String>,
}

/// Sprinklers or another fixed suppression system.
#[derive(Clone, Debug, Default, PartialEq, Serialize, Deserialize, ToSchema)]
pub struct NerisFireSuppression {
    /// From `presences`. Required. The other fields apply when it is `PRESENT`.
    pub presence: Option<String>,
    /// From `fireSuppressionTypes`.
    #[serde(default, deserialize_with = "parse_list")]
    pub types: Vec<String>,
    /// From `suppressionOperations`.
    pub operation: Option<String>,
}

#[derive(Clone, Debug, Default, PartialEq, Serialize, Deserialize, ToSchema)]
pub struct NerisCookingSuppression {
    /// From `presences`. Required. The other fields apply when it is `PRESENT`.
    pub presence: Option<String>,
    /// From `cookingSuppressionTypes`.
    #[serde(default, deserialize_with = "parse_list")]
    pub types: Vec<String>,
    /// From `suppressionOperations`.
    pub operation: Option<String>,
}

//! The NERIS section of a report. Revisions store these types as JSON, so a new field must
//! deserialize when it is absent.

mod fire;
mod parsing;
mod people;

use chrono::{DateTime, Utc};
pub use fire::{
    NerisAlarms, NerisCookingSuppression, NerisFire, NerisFireAlarm, NerisFireSuppression,
    NerisOtherAlarm, NerisOutsideFire, NerisSmokeAlarm, NerisStructureFire, PRESENT,
};
use parsing::{parse_list, parse_text, parse_time};
pub use people::{NerisCasualty, NerisFirefighter, NerisPatient};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

/// What NERIS needs beyond the rest of the report, in any state of completion.
///
/// "From `x`" names the list in `NerisCodeLists` that a field's codes come from. "Part `x`" marks a
/// field to show only when the incident needs that `NerisPart`. An answer that does not apply is
/// stored, but is neither checked nor exported, so a client need not clear what it hides. Text has
/// at most 200 characters, and a list at most 200 items.
#[derive(Clone, Debug, Default, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NerisSection {
    /// One to three from `incidentTypes`. The first is the primary type.
    #[serde(default, deserialize_with = "parse_list")]
    pub incident_types: Vec<String>,
    /// When the call reached dispatch. Required; set it only when the author confirms it.
    #[serde(default, deserialize_with = "parse_time")]
    pub call_received_at: Option<DateTime<Utc>>,
    /// When dispatch answered the call. Required; set it only when the author confirms it.
    #[serde(default, deserialize_with = "parse_time")]
    pub call_answered_at: Option<DateTime<Utc>>,
    /// When dispatch created the incident. Null means the incident's `openedAt`.
    #[serde(default, deserialize_with = "parse_time")]
    pub call_created_at: Option<DateTime<Utc>>,
    /// Null means `nerisPrefill.location`. To edit the address, copy that object and change it.
    pub location: Option<NerisLocation>,
    /// From `locationUses`. Required unless there is a `noActionReason`.
    pub location_use: Option<String>,
    /// From `actions`. Exactly one of `actions` and `noActionReason` is required.
    #[serde(default, deserialize_with = "parse_list")]
    pub actions: Vec<String>,
    /// From `noActionReasons`.
    pub no_action_reason: Option<String>,
    /// Aid given to or received from other fire departments.
    #[serde(default, deserialize_with = "parse_list")]
    pub aids: Vec<NerisAid>,
    /// From `otherAgencies`: the agencies that helped and are not fire departments.
    #[serde(default, deserialize_with = "parse_list")]
    pub other_agencies: Vec<String>,
    /// The people who were injured or rescued. Any incident can have them.
    #[serde(default, deserialize_with = "parse_list")]
    pub casualties: Vec<NerisCasualty>,
    /// Part `fire`.
    #[serde(default)]
    pub fire: NerisFire,
    /// Part `structureFire`.
    #[serde(default)]
    pub structure_fire: NerisStructureFire,
    /// Part `outsideFire`.
    #[serde(default)]
    pub outside_fire: NerisOutsideFire,
    /// Part `alarms`.
    #[serde(default)]
    pub alarms: NerisAlarms,
    /// Part `cookingSuppression`.
    #[serde(default)]
    pub cooking_suppression: NerisCookingSuppression,
    /// Part `hazard`.
    #[serde(default)]
    pub hazard: NerisHazard,
    /// Part `patients`. At least one is required unless there is a `noActionReason`.
    #[serde(default, deserialize_with = "parse_list")]
    pub patients: Vec<NerisPatient>,
}

#[derive(Clone, Debug, Default, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NerisLocation {
    /// The house number, such as `418` or `12B`.
    #[serde(default, deserialize_with = "parse_text")]
    pub number: Option<String>,
    /// Required. A street such as `N Alder St`, an intersection or a landmark.
    #[serde(default, deserialize_with = "parse_text")]
    pub street: Option<String>,
    /// The apartment or suite, such as `4B`.
    #[serde(default, deserialize_with = "parse_text")]
    pub unit: Option<String>,
    /// Required.
    #[serde(default, deserialize_with = "parse_text")]
    pub city: Option<String>,
    /// From `states`. Required.
    pub state: Option<String>,
    /// `12345` or `12345-6789`.
    #[serde(default, deserialize_with = "parse_text")]
    pub postal_code: Option<String>,
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NerisAid {
    /// From `aidDirections`. Required.
    pub direction: Option<String>,
    /// From `aidTypes`. Required.
    pub r#type: Option<String>,
    /// The other department's NERIS ID: `FD` or `FM`, then eight digits. Required.
    #[serde(default, deserialize_with = "parse_text")]
    pub neris_id: Option<String>,
}

#[derive(Clone, Debug, Default, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NerisHazard {
    /// From `hazardDispositions`. Required.
    pub disposition: Option<String>,
    /// The number evacuated, which can be 0. Required.
    pub evacuated_count: Option<i32>,
    #[serde(default, deserialize_with = "parse_list")]
    pub chemicals: Vec<NerisChemical>,
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NerisChemical {
    /// Required.
    #[serde(default, deserialize_with = "parse_text")]
    pub name: Option<String>,
    /// From `hazardClasses`. Required.
    pub hazard_class: Option<String>,
    /// Required.
    pub was_released: Option<bool>,
}

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::parsing::{parse_list, parse_text};
use crate::neris::catalog::CATALOG;

/// A person who was injured or rescued. It holds nothing that names the person.
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NerisCasualty {
    /// From `personTypes`. Required.
    pub person_type: Option<String>,
    /// From `injuries`. Required.
    pub injury: Option<String>,
    /// From `injuryCauses`. It applies unless `injury` is `UNINJURED`.
    pub injury_cause: Option<String>,
    /// From `rescues`. Required after a mayday.
    pub rescue: Option<String>,
    /// From `rescueMethods`. It applies, and is required, when `rescue` is one of
    /// `NerisRules.firefighterRescues`.
    pub rescue_method: Option<String>,
    /// It applies when `personType` is `FF`.
    #[serde(default)]
    pub firefighter: NerisFirefighter,
}

/// `jobClassification`, `duty`, `activity` and `protectiveEquipment` describe an injury, so they
/// apply unless the casualty's `injury` is `UNINJURED`.
#[derive(Clone, Debug, Default, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NerisFirefighter {
    #[serde(default, deserialize_with = "parse_text")]
    pub rank: Option<String>,
    pub years_of_service: Option<f64>,
    pub declared_mayday: Option<bool>,
    /// From `jobClassifications`.
    pub job_classification: Option<String>,
    /// From `duties`.
    pub duty: Option<String>,
    /// From `injuryActivities`.
    pub activity: Option<String>,
    /// From `protectiveEquipment`.
    #[serde(default, deserialize_with = "parse_list")]
    pub protective_equipment: Vec<String>,
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NerisPatient {
    /// From `patientCare`. Required.
    pub care: Option<String>,
    /// From `patientStatuses`.
    pub status: Option<String>,
    /// From `patientTransports`.
    pub transport: Option<String>,
    /// The number of the patient care report in another system.
    #[serde(default, deserialize_with = "parse_text")]
    pub care_report_number: Option<String>,
}

impl NerisCasualty {
    pub fn is_injured(&self) -> bool {
        self.injury.as_deref() != Some("UNINJURED")
    }

    pub fn is_rescued_by_firefighter(&self) -> bool {
        self.rescue.as_ref().is_some_and(|code| CATALOG.rules.firefighter_rescues.contains(code))
    }

    /// Returns `firefighter` if the person is one.
    pub fn as_firefighter(&self) -> Option<&NerisFirefighter> {
        (self.person_type.as_deref() == Some("FF")).then_some(&self.firefighter)
    }

    pub fn has_mayday(&self) -> bool {
        self.as_firefighter().is_some_and(|firefighter| firefighter.declared_mayday == Some(true))
    }
}

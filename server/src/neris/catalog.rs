//! The NERIS codes with this project's labels, and the rules that a client needs while offline.

use std::collections::BTreeSet;
use std::sync::LazyLock;

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::section::{NerisAid, NerisSection};
use crate::incidents::models::IncidentType;

pub static CATALOG: LazyLock<NerisCatalog> = LazyLock::new(|| {
    serde_json::from_str(include_str!("catalog.json")).expect("catalog.json is a NerisCatalog")
});

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NerisCatalog {
    /// The version of the NERIS incident format, such as `1.5`.
    pub schema_version: String,
    /// A sentence that credits NERIS for the codes, to show with them.
    pub credit: String,
    pub rules: NerisRules,
    pub lists: NerisCodeLists,
}

/// A field of `NerisSection` that only some incidents need. To find the parts of an incident:
///
/// 1. Take the union of the `parts` of its incident types.
/// 2. Remove the `part` of each of `partReplacements` whose `replacedBy` is in that union.
/// 3. Remove the `parts` of `aidWaiver` if the waiver applies.
#[derive(Clone, Copy, PartialEq, Eq, PartialOrd, Ord, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum NerisPart {
    Fire,
    StructureFire,
    OutsideFire,
    Alarms,
    CookingSuppression,
    Hazard,
    Patients,
}

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NerisRules {
    pub max_incident_types: usize,
    pub part_replacements: Vec<NerisPartReplacement>,
    pub aid_waiver: NerisAidWaiver,
    /// A list that has one of these codes must have no other.
    pub exclusive_codes: Vec<String>,
    /// The codes of `rescues` that need a `rescueMethod`.
    pub firefighter_rescues: Vec<String>,
}

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NerisPartReplacement {
    part: NerisPart,
    replaced_by: NerisPart,
}

/// It applies when `aids` is not empty and every entry has this `direction` and this `type`.
#[derive(Serialize, Deserialize, ToSchema)]
pub struct NerisAidWaiver {
    direction: String,
    r#type: String,
    parts: Vec<NerisPart>,
}

#[derive(Serialize, Deserialize, ToSchema)]
pub struct NerisOption {
    /// The value to store. It is not for display.
    pub code: String,
    /// Unique in its list, and clear without `group`.
    pub label: String,
    /// A heading, in the long lists only. The options of one group are adjacent.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    group: Option<String>,
}

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NerisIncidentType {
    #[serde(flatten)]
    option: NerisOption,
    /// The nearest incident `type`, so that a client can list the likely options first.
    category: IncidentType,
    parts: Vec<NerisPart>,
    /// Codes of `actions` to offer as one-tap choices. None is selected until the author taps it.
    suggested_actions: Vec<String>,
}

/// Each list is in display order, with the commonest options first.
#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NerisCodeLists {
    pub incident_types: Vec<NerisIncidentType>,
    pub states: Vec<NerisOption>,
    pub location_uses: Vec<NerisOption>,
    pub actions: Vec<NerisOption>,
    pub no_action_reasons: Vec<NerisOption>,
    pub aid_directions: Vec<NerisOption>,
    pub aid_types: Vec<NerisOption>,
    pub other_agencies: Vec<NerisOption>,
    pub person_types: Vec<NerisOption>,
    pub injuries: Vec<NerisOption>,
    pub injury_causes: Vec<NerisOption>,
    pub rescues: Vec<NerisOption>,
    pub rescue_methods: Vec<NerisOption>,
    pub job_classifications: Vec<NerisOption>,
    pub duties: Vec<NerisOption>,
    pub injury_activities: Vec<NerisOption>,
    pub protective_equipment: Vec<NerisOption>,
    pub water_supplies: Vec<NerisOption>,
    pub suppression_appliances: Vec<NerisOption>,
    pub investigation_needs: Vec<NerisOption>,
    pub investigators: Vec<NerisOption>,
    pub arrival_conditions: Vec<NerisOption>,
    pub damage_levels: Vec<NerisOption>,
    pub rooms: Vec<NerisOption>,
    pub structure_fire_causes: Vec<NerisOption>,
    pub outside_fire_causes: Vec<NerisOption>,
    pub presences: Vec<NerisOption>,
    pub smoke_alarm_types: Vec<NerisOption>,
    pub fire_alarm_types: Vec<NerisOption>,
    pub other_alarm_types: Vec<NerisOption>,
    pub alarm_operations: Vec<NerisOption>,
    pub fire_suppression_types: Vec<NerisOption>,
    pub cooking_suppression_types: Vec<NerisOption>,
    pub suppression_operations: Vec<NerisOption>,
    pub hazard_dispositions: Vec<NerisOption>,
    pub hazard_classes: Vec<NerisOption>,
    pub patient_care: Vec<NerisOption>,
    pub patient_statuses: Vec<NerisOption>,
    pub patient_transports: Vec<NerisOption>,
}

impl AsRef<NerisOption> for NerisOption {
    fn as_ref(&self) -> &NerisOption {
        self
    }
}

impl AsRef<NerisOption> for NerisIncidentType {
    fn as_ref(&self) -> &NerisOption {
        &self.option
    }
}

pub fn find_option<'a, T: AsRef<NerisOption>>(options: &'a [T], code: &str) -> Option<&'a T> {
    options.iter().find(|option| option.as_ref().code == code)
}

/// Returns the parts that the incident of `section` needs, by the steps on `NerisPart`.
pub fn list_needed_parts(section: &NerisSection) -> BTreeSet<NerisPart> {
    let NerisCatalog { rules, lists, .. } = &*CATALOG;
    let types = section.incident_types.iter();
    let mut parts: BTreeSet<NerisPart> = types
        .filter_map(|code| find_option(&lists.incident_types, code))
        .flat_map(|incident_type| incident_type.parts.iter().copied())
        .collect();
    for replacement in &rules.part_replacements {
        if parts.contains(&replacement.replaced_by) {
            parts.remove(&replacement.part);
        }
    }
    if rules.aid_waiver.applies_to_aids(&section.aids) {
        parts.retain(|part| !rules.aid_waiver.parts.contains(part));
    }
    parts
}

impl NerisAidWaiver {
    fn applies_to_aids(&self, aids: &[NerisAid]) -> bool {
        !aids.is_empty()
            && aids.iter().all(|aid| {
                aid.direction.as_ref() == Some(&self.direction)
                    && aid.r#type.as_ref() == Some(&self.r#type)
            })
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn codes_and_labels_are_unique_in_each_list() {
        let lists = serde_json::to_value(&CATALOG.lists).unwrap();

        for (name, options) in lists.as_object().unwrap() {
            let options = options.as_array().unwrap();
            for field in ["code", "label"] {
                let values: BTreeSet<_> =
                    options.iter().map(|option| option[field].as_str()).collect();
                assert_eq!(values.len(), options.len(), "{name} repeats a {field}");
            }
        }
    }

    #[test]
    fn suggested_actions_are_in_the_action_list() {
        let NerisCodeLists { incident_types, actions, .. } = &CATALOG.lists;

        for code in incident_types.iter().flat_map(|option| &option.suggested_actions) {
            assert!(find_option(actions, code).is_some(), "{code}");
        }
    }
}

//! The rules that a section must meet to be exported.

mod checker;
mod fire;
mod people;

use checker::Checker;

use super::catalog::{CATALOG, NerisPart};
use super::formats::{is_aid_department_id, is_postal_code};
use super::models::{NerisChecklistCode as Code, NerisChecklistItem};
use super::record::NerisRecord;
use super::section::{NerisHazard, NerisLocation, NerisSection};
use crate::values::find_time_order_errors;

/// Returns the missing and inconsistent answers of `record`, at most one for each field.
pub fn build_checklist(record: &NerisRecord) -> Vec<NerisChecklistItem> {
    let section = record.section;
    let mut items = Vec::new();
    let checker = &mut Checker::new(&mut items);
    check_incident_types(checker, &section.incident_types);
    check_call_times(checker, record);
    check_location(checker, &record.location);
    if section.no_action_reason.is_none() {
        checker.require_value("locationUse", &section.location_use);
    }
    checker.check_code("locationUse", &section.location_use, &CATALOG.lists.location_uses);
    check_actions(checker, section);
    check_aids(checker, record);
    people::check_casualties(checker, record);
    for part in &record.parts {
        match part {
            NerisPart::Fire => fire::check_fire(checker, &section.fire),
            NerisPart::StructureFire => {
                fire::check_structure_fire(checker, &section.structure_fire)
            }
            NerisPart::OutsideFire => fire::check_outside_fire(checker, &section.outside_fire),
            NerisPart::Alarms => fire::check_alarms(checker, &section.alarms),
            NerisPart::CookingSuppression => {
                fire::check_cooking_suppression(checker, &section.cooking_suppression);
            }
            NerisPart::Hazard => check_hazard(checker, &section.hazard),
            NerisPart::Patients => people::check_patients(checker, section),
        }
    }
    items
}

fn check_incident_types(checker: &mut Checker, codes: &[String]) {
    if codes.is_empty() {
        checker.add_item("incidentTypes", Code::Required);
    } else if codes.len() > CATALOG.rules.max_incident_types {
        checker.add_item("incidentTypes", Code::TooMany);
    } else {
        checker.check_codes("incidentTypes", codes, &CATALOG.lists.incident_types);
    }
}

fn check_call_times(checker: &mut Checker, record: &NerisRecord) {
    let times = [
        ("callReceivedAt", record.section.call_received_at),
        ("callAnsweredAt", record.section.call_answered_at),
        ("callCreatedAt", Some(record.call_created_at)),
    ];
    for (field, time) in &times {
        checker.require_value(field, time);
    }
    for error in find_time_order_errors(&times) {
        checker.add_item(&error.field, Code::OutOfOrder);
    }
}

fn check_location(checker: &mut Checker, location: &NerisLocation) {
    let mut checker = checker.enter_object("location");
    checker.require_value("street", &location.street);
    checker.require_value("city", &location.city);
    checker.require_code("state", &location.state, &CATALOG.lists.states);
    if location.postal_code.as_deref().is_some_and(|code| !is_postal_code(code)) {
        checker.add_item("postalCode", Code::InvalidFormat);
    }
}

fn check_actions(checker: &mut Checker, section: &NerisSection) {
    let (lists, reason) = (&CATALOG.lists, &section.no_action_reason);
    checker.check_codes("actions", &section.actions, &lists.actions);
    match (section.actions.as_slice(), reason) {
        ([], None) => checker.add_item("actions", Code::Required),
        ([], Some(_)) => checker.check_code("noActionReason", reason, &lists.no_action_reasons),
        (_, Some(_)) => checker.add_item("noActionReason", Code::ConflictsWithActions),
        (_, None) => {}
    }
}

fn check_aids(checker: &mut Checker, record: &NerisRecord) {
    let (lists, aids) = (&CATALOG.lists, &record.section.aids);
    for (index, aid) in aids.iter().enumerate() {
        let mut checker = checker.enter_element("aids", index);
        checker.require_code("direction", &aid.direction, &lists.aid_directions);
        checker.require_code("type", &aid.r#type, &lists.aid_types);
        let is_repeated = aids[..index].iter().any(|other| other.neris_id == aid.neris_id);
        let code = match aid.neris_id.as_deref() {
            None => Code::Required,
            Some(id) if !is_aid_department_id(id) => Code::InvalidFormat,
            Some(id) if id == record.neris_id => Code::OwnDepartment,
            Some(_) if is_repeated => Code::Duplicate,
            Some(_) => continue,
        };
        checker.add_item("nerisId", code);
    }
    checker.check_codes("otherAgencies", &record.section.other_agencies, &lists.other_agencies);
}

fn check_hazard(checker: &mut Checker, hazard: &NerisHazard) {
    let mut checker = checker.enter_object("hazard");
    checker.require_code("disposition", &hazard.disposition, &CATALOG.lists.hazard_dispositions);
    checker.require_value("evacuatedCount", &hazard.evacuated_count);
    checker.check_not_negative("evacuatedCount", hazard.evacuated_count);
    for (index, chemical) in hazard.chemicals.iter().enumerate() {
        let mut checker = checker.enter_element("chemicals", index);
        checker.require_value("name", &chemical.name);
        checker.require_code("hazardClass", &chemical.hazard_class, &CATALOG.lists.hazard_classes);
        checker.require_value("wasReleased", &chemical.was_released);
    }
}

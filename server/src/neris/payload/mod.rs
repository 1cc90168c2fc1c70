//! Converts a report to the NERIS incident format. An unknown value is omitted, never estimated.

mod fire;
mod location;
mod people;

use serde_json::{Value, json};

use super::catalog::NerisPart;
use super::checklist::build_checklist;
use super::formats::is_incident_number;
use super::models::{NerisChecklistItem, NerisSettings};
use super::record::NerisRecord;
use super::section::{NerisAid, NerisHazard, NerisSection};
use crate::reports::models::{Report, ReportApparatus};

/// Fails with the checklist if the report's section is incomplete.
pub fn build_payload(
    report: &Report,
    settings: &NerisSettings,
) -> Result<Value, Vec<NerisChecklistItem>> {
    let record = NerisRecord::new(report, settings);
    let checklist = build_checklist(&record);
    if !checklist.is_empty() {
        return Err(checklist);
    }

    let section = record.section;
    let is_needed = |part| record.parts.contains(&part);
    let alarms = is_needed(NerisPart::Alarms).then_some(&section.alarms);
    let mut payload = json!({
        "base": build_base(&record),
        "incident_types": build_incident_types(&section.incident_types),
        "dispatch": build_dispatch(&record),
        "unit_responses": build_list(&report.apparatus, build_unit_response),
        "actions_tactics": {"action_noaction": build_actions(section)},
        "aids": build_list(&section.aids, build_aid),
        "nonfd_aids": build_code_list(&section.other_agencies),
        "casualty_rescues": build_list(&section.casualties, people::build_casualty),
        "fire_detail": is_needed(NerisPart::Fire).then(|| fire::build_fire_detail(&record)),
        "smoke_alarm": alarms.map(|alarms| fire::build_smoke_alarm(&alarms.smoke_alarm)),
        "fire_alarm": alarms.map(|alarms| fire::build_fire_alarm(&alarms.fire_alarm)),
        "other_alarm": alarms.map(|alarms| fire::build_other_alarm(&alarms.other_alarm)),
        "fire_suppression": alarms.map(|alarms| fire::build_suppression(&alarms.fire_suppression)),
        "cooking_fire_suppression": is_needed(NerisPart::CookingSuppression)
            .then(|| fire::build_cooking_suppression(&section.cooking_suppression)),
        "hazsit_detail": is_needed(NerisPart::Hazard).then(|| build_hazard(&section.hazard)),
        "medical_details": is_needed(NerisPart::Patients)
            .then(|| build_list(&section.patients, people::build_patient)),
    });
    remove_null_fields(&mut payload);
    Ok(payload)
}

fn build_base(record: &NerisRecord) -> Value {
    let Report { incident, content, .. } = record.report;
    json!({
        "department_neris_id": record.neris_id,
        "incident_number": incident.number,
        "location": location::build_location(&record.location),
        "point": location::build_point(incident),
        "location_use": record.section.location_use.as_ref().map(|code| json!({"use_type": code})),
        "outcome_narrative": content.narrative,
    })
}

fn build_incident_types(codes: &[String]) -> Value {
    let types = codes.iter().enumerate();
    types.map(|(index, code)| json!({"type": code, "primary": index == 0})).collect()
}

fn build_dispatch(record: &NerisRecord) -> Value {
    let Report { incident, content, apparatus, .. } = record.report;
    let external_number = incident.external_number.as_ref().filter(|text| is_incident_number(text));
    json!({
        "incident_number": external_number.unwrap_or(&incident.number),
        "call_arrival": record.section.call_received_at,
        "call_answered": record.section.call_answered_at,
        "call_create": record.call_created_at,
        "incident_clear": content.cleared_at,
        "location": location::build_location(&record.location),
        "point": location::build_point(incident),
        "unit_responses": apparatus.iter().map(build_unit_response).collect::<Value>(),
    })
}

fn build_unit_response(unit: &ReportApparatus) -> Value {
    json!({
        "reported_unit_id": unit.unit_number,
        "dispatch": unit.dispatched_at,
        "enroute_to_scene": unit.en_route_at,
        "on_scene": unit.on_scene_at,
        "unit_clear": unit.cleared_at,
    })
}

fn build_actions(section: &NerisSection) -> Value {
    match &section.no_action_reason {
        Some(reason) => json!({"type": "NOACTION", "noaction_type": reason}),
        None => json!({"type": "ACTION", "actions": section.actions}),
    }
}

fn build_aid(aid: &NerisAid) -> Value {
    json!({
        "department_neris_id": aid.neris_id,
        "aid_type": aid.r#type,
        "aid_direction": aid.direction,
    })
}

fn build_hazard(hazard: &NerisHazard) -> Value {
    json!({
        "disposition": hazard.disposition,
        "evacuated": hazard.evacuated_count,
        "chemicals": build_list(&hazard.chemicals, |chemical| json!({
            "name": chemical.name,
            "dot_class": chemical.hazard_class,
            "release_occurred": chemical.was_released,
        })),
    })
}

/// Returns `None` if `items` is empty.
fn build_list<T>(items: &[T], build_item: impl Fn(&T) -> Value) -> Option<Value> {
    (!items.is_empty()).then(|| items.iter().map(build_item).collect())
}

fn build_code_list(codes: &[String]) -> Option<Value> {
    build_list(codes, |code| json!(code))
}

fn remove_null_fields(value: &mut Value) {
    match value {
        Value::Object(fields) => {
            fields.retain(|_, field| !field.is_null());
            fields.values_mut().for_each(remove_null_fields);
        }
        Value::Array(elements) => elements.iter_mut().for_each(remove_null_fields),
        _ => {}
    }
}

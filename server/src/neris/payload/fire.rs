use serde_json::{Value, json};

use super::{build_code_list, build_list};
use crate::neris::catalog::NerisPart;
use crate::neris::record::NerisRecord;
use crate::neris::section::{
    NerisCookingSuppression, NerisFireAlarm, NerisFireSuppression, NerisOtherAlarm, NerisSection,
    NerisSmokeAlarm, PRESENT,
};

pub fn build_fire_detail(record: &NerisRecord) -> Value {
    let NerisSection { fire, structure_fire, outside_fire, .. } = record.section;
    let location_detail = if record.parts.contains(&NerisPart::StructureFire) {
        json!({
            "type": "STRUCTURE",
            "arrival_condition": structure_fire.arrival_condition,
            "damage_type": structure_fire.damage,
            "floor_of_origin": structure_fire.floor_of_origin,
            "room_of_origin_type": structure_fire.room_of_origin,
            "cause": structure_fire.cause,
        })
    } else {
        json!({
            "type": "OUTSIDE",
            "cause": outside_fire.cause,
            "acres_burned": outside_fire.acres_burned,
        })
    };
    json!({
        "location_detail": location_detail,
        "water_supply": fire.water_supply,
        "suppression_appliances": build_code_list(&fire.appliances),
        "investigation_needed": fire.investigation_need,
        "investigation_types": fire.investigators,
    })
}

pub fn build_smoke_alarm(alarm: &NerisSmokeAlarm) -> Value {
    let operation = alarm.operation.as_ref();
    let details = json!({
        "alarm_types": build_code_list(&alarm.types),
        "working": alarm.was_working,
        "operation": operation.map(|code| json!({"alerted_failed_other": {"type": code}})),
    });
    build_system(&alarm.presence, details)
}

pub fn build_fire_alarm(alarm: &NerisFireAlarm) -> Value {
    let details = json!({
        "alarm_types": build_code_list(&alarm.types),
        "operation_type": alarm.operation,
    });
    build_system(&alarm.presence, details)
}

pub fn build_other_alarm(alarm: &NerisOtherAlarm) -> Value {
    build_system(&alarm.presence, json!({"alarm_types": build_code_list(&alarm.types)}))
}

pub fn build_suppression(system: &NerisFireSuppression) -> Value {
    let operation = system.operation.as_ref();
    let details = json!({
        "suppression_types": build_list(&system.types, |code| json!({"type": code})),
        "operation_type": operation.map(|code| json!({"effectiveness": {"type": code}})),
    });
    build_system(&system.presence, details)
}

pub fn build_cooking_suppression(system: &NerisCookingSuppression) -> Value {
    let details = json!({
        "suppression_types": build_code_list(&system.types),
        "operation_type": system.operation,
    });
    build_system(&system.presence, details)
}

/// NERIS accepts `details` only for a system that is present.
fn build_system(presence: &Option<String>, details: Value) -> Value {
    let mut system = if presence.as_deref() == Some(PRESENT) { details } else { json!({}) };
    system["type"] = json!(presence);
    json!({"presence": system})
}

//! Complete NERIS sections, one for each payload in `tests/fixtures/neris`.

use crate::support::*;

pub const ROOM_FIRE: &str = "FIRE||STRUCTURE_FIRE||ROOM_AND_CONTENTS_FIRE";
pub const CAR_FIRE: &str = "FIRE||TRANSPORTATION_FIRE||VEHICLE_FIRE_PASSENGER";
pub const CHEST_PAIN: &str = "MEDICAL||ILLNESS||CHEST_PAIN_NON_TRAUMA";
pub const GAS_LEAK: &str = "HAZSIT||HAZARDOUS_MATERIALS||GAS_LEAK_ODOR";
pub const LIFT_ASSIST: &str = "PUBSERV||CITIZEN_ASSIST||LIFT_ASSIST";

/// Returns the answers that every incident needs, with `overrides`.
pub fn build_section(incident_type: &str, overrides: Value) -> Value {
    let defaults = json!({
        "incidentTypes": [incident_type],
        "callReceivedAt": "2027-01-05T14:00:00-06:00",
        "callAnsweredAt": "2027-01-05T14:00:05-06:00",
        "locationUse": "RESIDENTIAL||DETACHED_SINGLE_FAMILY_DWELLING",
        "actions": ["INVESTIGATION"],
    });
    merge_json(defaults, overrides)
}

pub fn build_aid(direction: &str, aid_type: &str, neris_id: &str) -> Value {
    json!({"direction": direction, "type": aid_type, "nerisId": neris_id})
}

pub fn build_medical_call() -> Value {
    let answers = json!({
        "actions": ["EMERGENCY_MEDICAL_CARE||PROVIDE_BASIC_LIFE_SUPPORT"],
        "otherAgencies": ["EMS"],
        "patients": [{
            "care": "PATIENT_EVALUATED_CARE_PROVIDED",
            "status": "IMPROVED",
            "transport": "OTHER_AGENCY_TRANSPORT",
            "careReportNumber": "PCR-1042",
        }],
    });
    build_section(CHEST_PAIN, answers)
}

pub fn build_injured_firefighter() -> Value {
    json!({
        "personType": "FF",
        "injury": "INJURED_NONFATAL",
        "injuryCause": "COLLAPSE",
        "rescue": "RESCUED_BY_FF_RIT",
        "rescueMethod": "REMOVAL_FROM_STRUCTURE",
        "firefighter": {
            "rank": "Lieutenant",
            "yearsOfService": 7.5,
            "declaredMayday": true,
            "jobClassification": "VOLUNTEER",
            "duty": "WORKING_AT_SCENE_OF_FIRE_INCIDENT",
            "activity": "SEARCH_RESCUE",
            "protectiveEquipment": ["HELMET", "SCBA"],
        },
    })
}

pub fn build_structure_fire() -> Value {
    let answers = json!({
        "actions": ["SUPPRESSION||STRUCTURAL_FIRE_SUPPRESSION||INTERIOR", "SALVAGE_AND_OVERHAUL"],
        "aids": [build_aid("RECEIVED", "SUPPORT_AID", "FD00000002")],
        "casualties": [build_injured_firefighter()],
        "fire": {
            "waterSupply": "HYDRANT_GREATER_500",
            "appliances": ["SMALL_DIAMETER_FIRE_HOSE"],
            "investigationNeed": "YES",
            "investigators": ["INVESTIGATED_BY_STATE_FIRE_MARSHAL"],
        },
        "structureFire": {
            "arrivalCondition": "SMOKE_FIRE_SHOWING",
            "damage": "MODERATE_DAMAGE",
            "floorOfOrigin": 2,
            "roomOfOrigin": "BEDROOM",
            "cause": "ELECTRICAL",
        },
        "alarms": {
            "smokeAlarm": {
                "presence": "PRESENT",
                "types": ["HARDWIRED"],
                "wasWorking": true,
                "operation": "OPERATED_ALERTED_OCCUPANT",
            },
            "fireAlarm": {
                "presence": "PRESENT",
                "types": ["AUTOMATIC"],
                "operation": "FAILED_TO_OPERATE",
            },
            "otherAlarm": {"presence": "PRESENT", "types": ["CARBON_MONOXIDE"]},
            "fireSuppression": {
                "presence": "PRESENT",
                "types": ["WET_PIPE_SPRINKLER_SYSTEM"],
                "operation": "OPERATED_NOT_EFFECTIVE",
            },
        },
    });
    build_section(ROOM_FIRE, answers)
}

pub fn build_cooking_fire() -> Value {
    let answers = json!({
        "fire": {"waterSupply": "NONE", "investigationNeed": "NO", "investigators": ["NONE"]},
        "structureFire": {
            "arrivalCondition": "FIRE_OUT_UPON_ARRIVAL",
            "damage": "NO_DAMAGE",
            "floorOfOrigin": 1,
            "roomOfOrigin": "KITCHEN",
            "cause": "COOKING",
        },
        "alarms": {
            "smokeAlarm": {"presence": "PRESENT"},
            "fireAlarm": {"presence": "NOT_APPLICABLE"},
            "otherAlarm": {"presence": "NOT_PRESENT"},
            "fireSuppression": {"presence": "NOT_PRESENT"},
        },
        "cookingSuppression": {
            "presence": "PRESENT",
            "types": ["RESIDENTIAL_HOOD_MOUNTED"],
            "operation": "OPERATED_EFFECTIVE",
        },
    });
    build_section("FIRE||STRUCTURE_FIRE||CONFINED_COOKING_APPLIANCE_FIRE", answers)
}

pub fn build_outside_fire() -> Value {
    let answers = json!({
        "locationUse": "OUTDOOR||GROUND_VACANT_LAND",
        "actions": ["SUPPRESSION||OUTSIDE_FIRE_SUPPRESSION||FIRE_CONTROL_EXTINGUISHMENT"],
        "fire": {"waterSupply": "TANK_WATER", "investigationNeed": "NO_CAUSE_OBVIOUS"},
        "outsideFire": {"cause": "DEBRIS_OPEN_BURNING", "acresBurned": 1.5},
    });
    build_section("FIRE||OUTSIDE_FIRE||VEGETATION_GRASS_FIRE", answers)
}

pub fn build_vehicle_fire() -> Value {
    let answers = json!({
        "incidentTypes": [CAR_FIRE],
        "locationUse": "ROADWAY_ACCESS||STREET",
        "outsideFire": {"cause": "EQUIPMENT_VEHICLE_USE"},
    });
    merge_json(build_outside_fire(), answers)
}

pub fn build_hazmat_call() -> Value {
    let answers = json!({
        "actions": ["HAZARDOUS_SITUATION_MITIGATION||LEAK_STOP"],
        "hazard": {
            "disposition": "RELEASED_TO_PRIVATE_AGENCY",
            "evacuatedCount": 0,
            "chemicals": [{"name": "Propane", "hazardClass": "GASES", "wasReleased": true}],
        },
    });
    build_section(GAS_LEAK, answers)
}

pub fn build_rescue() -> Value {
    let answers = json!({
        "incidentTypes": [
            "RESCUE||TRANSPORTATION||MOTOR_VEHICLE_EXTRICATION_ENTRAPPED",
            "MEDICAL||INJURY||MOTOR_VEHICLE_COLLISION",
        ],
        "locationUse": "ROADWAY_ACCESS||STREET",
        "casualties": [{
            "personType": "NONFF",
            "injury": "INJURED_NONFATAL",
            "injuryCause": "VEHICLE_COLLISION",
            "rescue": "RESCUED_BY_FIREFIGHTER",
            "rescueMethod": "EXTRICATION",
        }],
    });
    merge_json(build_medical_call(), answers)
}

pub fn build_service_call() -> Value {
    build_section(LIFT_ASSIST, json!({"actions": ["PROVIDE_SERVICES||ASSIST_UNINJURED_PERSON"]}))
}

pub fn build_false_alarm() -> Value {
    build_section("NOEMERG||FALSE_ALARM||MALFUNCTIONING_ALARM", json!({}))
}

pub fn build_cancelled_call() -> Value {
    let answers = json!({"locationUse": null, "actions": [], "noActionReason": "CANCELLED"});
    build_section("NOEMERG||CANCELLED", answers)
}

pub fn build_aid_given() -> Value {
    let answers = json!({
        "callCreatedAt": "2027-01-05T20:00:10Z",
        "location": {
            "number": "12B",
            "street": "N Oak Ave",
            "unit": "4",
            "city": "Gary",
            "state": "IN",
            "postalCode": "46402-1234",
        },
        "aids": [build_aid("GIVEN", "SUPPORT_AID", "FD00000002")],
        "casualties": [],
        "alarms": {},
    });
    merge_json(build_structure_fire(), answers)
}

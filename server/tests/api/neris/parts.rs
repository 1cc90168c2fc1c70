//! Which answers an incident needs, and which stored answers its payload omits.

use super::sections::*;
use super::support::{NerisDepartment, check_section, start_draft};
use crate::support::*;

const MISSING_SYSTEMS: [&str; 5] = [
    "alarms.smokeAlarm.presence required",
    "alarms.fireAlarm.presence required",
    "alarms.otherAlarm.presence required",
    "alarms.fireSuppression.presence required",
    "cookingSuppression.presence required",
];

#[tokio::test]
async fn structure_fire_needs_alarms_and_suppression() {
    let draft = start_draft().await;
    let section = merge_json(build_structure_fire(), json!({"alarms": {}}));

    assert_eq!(check_section(&draft, section).await, MISSING_SYSTEMS[..4]);
}

#[tokio::test]
async fn cooking_fire_also_needs_cooking_suppression() {
    let draft = start_draft().await;
    let section = merge_json(build_cooking_fire(), json!({"alarms": {}, "cookingSuppression": {}}));

    assert_eq!(check_section(&draft, section).await, MISSING_SYSTEMS);
}

#[tokio::test]
async fn systems_are_waived_only_if_every_aid_entry_is_support_given() {
    let draft = start_draft().await;
    let first_aid = build_aid("GIVEN", "SUPPORT_AID", "FD00000002");

    for (direction, aid_type, expected) in [
        ("RECEIVED", "SUPPORT_AID", MISSING_SYSTEMS.as_slice()),
        ("GIVEN", "IN_LIEU_AID", &MISSING_SYSTEMS),
        ("GIVEN", "SUPPORT_AID", &[]),
    ] {
        let aids = json!([first_aid, build_aid(direction, aid_type, "FM00000003")]);
        let overrides = json!({"aids": aids, "alarms": {}, "cookingSuppression": {}});

        let checklist = check_section(&draft, merge_json(build_cooking_fire(), overrides)).await;

        assert_eq!(checklist, expected, "{direction} {aid_type}");
    }
}

#[tokio::test]
async fn incident_type_needs_its_details() {
    let draft = start_draft().await;

    for (incident_type, fields) in [
        (CAR_FIRE, ["fire.waterSupply", "fire.investigationNeed", "outsideFire.cause"].as_slice()),
        (GAS_LEAK, &["hazard.disposition", "hazard.evacuatedCount"]),
        (CHEST_PAIN, &["patients"]),
    ] {
        let checklist = check_section(&draft, build_section(incident_type, json!({}))).await;

        let expected: Vec<_> = fields.iter().map(|field| format!("{field} required")).collect();
        assert_eq!(checklist, expected);
    }
}

#[tokio::test]
async fn medical_call_without_action_needs_no_patient() {
    let department = NerisDepartment::start().await;
    let answers = json!({"actions": [], "noActionReason": "STAGED_STANDBY"});

    let payload = department.export_section(build_section(CHEST_PAIN, answers)).await;

    assert_eq!(payload.get("medical_details"), None);
}

#[tokio::test]
async fn structure_fire_details_replace_outside_fire_details() {
    let department = NerisDepartment::start().await;
    let types = json!({"incidentTypes": [CAR_FIRE, ROOM_FIRE]});

    let payload = department.export_section(merge_json(build_structure_fire(), types)).await;

    assert_eq!(payload["fire_detail"]["location_detail"]["type"], "STRUCTURE");
}

#[tokio::test]
async fn details_are_exported_only_with_a_matching_incident_type() {
    let department = NerisDepartment::start().await;

    for (section, keys) in [
        (build_medical_call(), ["medical_details"].as_slice()),
        (build_hazmat_call(), &["hazsit_detail"]),
        (build_cooking_fire(), &["fire_detail", "smoke_alarm", "cooking_fire_suppression"]),
    ] {
        let section = merge_json(section, json!({"incidentTypes": [LIFT_ASSIST]}));

        let payload = department.export_section(section).await;

        assert!(keys.iter().all(|key| payload.get(key).is_none()), "{payload}");
    }
}

#[tokio::test]
async fn absent_system_is_exported_without_details() {
    let department = NerisDepartment::start().await;
    let mut section = build_structure_fire();
    section["alarms"]["smokeAlarm"]["presence"] = json!("NOT_PRESENT");

    let payload = department.export_section(section).await;

    assert_eq!(payload["smoke_alarm"], json!({"presence": {"type": "NOT_PRESENT"}}));
}

#[tokio::test]
async fn civilian_is_exported_without_firefighter_details() {
    let department = NerisDepartment::start().await;
    let overrides = json!({"personType": "NONFF", "rescue": "SELF_EVACUATION"});
    let answers = json!({"casualties": [merge_json(build_injured_firefighter(), overrides)]});

    let payload = department.export_section(build_section(LIFT_ASSIST, answers)).await;

    let expected = json!({
        "type": "NONFF",
        "casualty": {"injury_or_noninjury": {"type": "INJURED_NONFATAL", "cause": "COLLAPSE"}},
        "rescue": {"ffrescue_or_nonffrescue": {"type": "SELF_EVACUATION"}},
    });
    assert_eq!(payload["casualty_rescues"][0], expected);
}

#[tokio::test]
async fn uninjured_firefighter_is_exported_without_injury_details() {
    let department = NerisDepartment::start().await;
    let mut section = build_structure_fire();
    section["casualties"][0]["injury"] = json!("UNINJURED");

    let payload = department.export_section(section).await;

    let expected = json!({"injury_or_noninjury": {"type": "UNINJURED"}});
    assert_eq!(payload["casualty_rescues"][0]["casualty"], expected);
}

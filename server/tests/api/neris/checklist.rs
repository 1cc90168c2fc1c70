use super::sections::*;
use super::support::{NERIS_ID, check_section, format_checklist, start_draft};
use crate::reports::support::Draft;
use crate::support::*;

/// Sets `field` of the complete `section` to `value`, and expects one item, on that field.
async fn assert_item(draft: &Draft, mut section: Value, field: &str, value: Value, code: &str) {
    let pointer = format!("/{}", field.replace(['.', '['], "/").replace(']', ""));
    *section.pointer_mut(&pointer).unwrap() = value;

    assert_eq!(check_section(draft, section).await, [format!("{field} {code}")]);
}

#[tokio::test]
async fn new_report_needs_only_what_the_incident_does_not_record() {
    let report = start_draft().await.get_report().await;

    let fields = ["incidentTypes", "callReceivedAt", "callAnsweredAt", "locationUse", "actions"];
    let expected = fields.map(|field| format!("{field} required"));
    assert_eq!(format_checklist(&report["nerisChecklist"]), expected);
}

#[tokio::test]
async fn missing_answer_is_listed_by_its_path() {
    let draft = start_draft().await;

    for (section, field) in [
        (build_aid_given(), "location.street"),
        (build_aid_given(), "location.city"),
        (build_aid_given(), "location.state"),
        (build_structure_fire(), "aids[0].direction"),
        (build_structure_fire(), "aids[0].type"),
        (build_structure_fire(), "aids[0].nerisId"),
        (build_rescue(), "casualties[0].personType"),
        (build_rescue(), "casualties[0].injury"),
        (build_rescue(), "casualties[0].rescueMethod"),
        (build_structure_fire(), "casualties[0].rescue"),
        (build_structure_fire(), "structureFire.arrivalCondition"),
        (build_structure_fire(), "structureFire.damage"),
        (build_structure_fire(), "structureFire.floorOfOrigin"),
        (build_structure_fire(), "structureFire.roomOfOrigin"),
        (build_structure_fire(), "structureFire.cause"),
        (build_hazmat_call(), "hazard.chemicals[0].hazardClass"),
        (build_hazmat_call(), "hazard.chemicals[0].wasReleased"),
        (build_medical_call(), "patients[0].care"),
    ] {
        assert_item(&draft, section, field, Value::Null, "required").await;
    }
}

#[tokio::test]
async fn blank_text_is_a_missing_answer() {
    let draft = start_draft().await;

    assert_item(&draft, build_hazmat_call(), "hazard.chemicals[0].name", json!(" "), "required")
        .await;
}

#[tokio::test]
async fn incident_types_are_one_to_three_unique_codes() {
    let draft = start_draft().await;

    for (types, code) in [
        (json!([]), "required"),
        (json!([LIFT_ASSIST, LIFT_ASSIST]), "duplicate"),
        (json!([CHEST_PAIN, LIFT_ASSIST, "LAWENFORCE", "NOEMERG||CANCELLED"]), "too_many"),
    ] {
        assert_item(&draft, build_medical_call(), "incidentTypes", types, code).await;
    }
}

#[tokio::test]
async fn unlisted_and_deprecated_codes_are_unknown() {
    let draft = start_draft().await;

    for (field, value) in [
        ("incidentTypes", json!(["HAZSIT||HAZARD_NONCHEM||ELEC_POWER_LINE_DOWN_ARCHING_MALFUNC"])),
        ("locationUse", json!("RESIDENTIAL||DETATCHED_SINGLE_FAMILY_DWELLING")),
        ("locationUse", json!("RESIDENTIAL||DETATCHED_GARAGE")),
        ("structureFire.cause", json!("DEBRIS_OPEN_BURNING")),
        ("alarms.smokeAlarm.operation", json!("")),
    ] {
        assert_item(&draft, build_structure_fire(), field, value, "unknown_code").await;
    }
}

#[tokio::test]
async fn call_times_must_be_in_order() {
    let draft = start_draft().await;

    for (times, expected) in [
        (json!({"callAnsweredAt": "2027-01-05T19:59:59Z"}), "callAnsweredAt out_of_order"),
        (json!({"callCreatedAt": "2027-01-05T20:00:04Z"}), "callCreatedAt out_of_order"),
        (json!({"callAnsweredAt": "2027-01-09T18:00:01Z"}), "callCreatedAt out_of_order"),
    ] {
        assert_eq!(check_section(&draft, build_section(LIFT_ASSIST, times)).await, [expected]);
    }
}

#[tokio::test]
async fn aid_departments_are_unique_and_exclude_the_reporting_department() {
    let draft = start_draft().await;
    let aids = ["FD00000002", "FD00000003"].map(|id| build_aid("RECEIVED", "SUPPORT_AID", id));
    let section = build_section(LIFT_ASSIST, json!({"aids": aids}));

    for (id, code) in [("FD00000002", "duplicate"), (NERIS_ID, "own_department")] {
        assert_item(&draft, section.clone(), "aids[1].nerisId", json!(id), code).await;
    }
}

#[tokio::test]
async fn malformed_identifiers_have_an_invalid_format() {
    let draft = start_draft().await;

    for (field, text) in [("aids[0].nerisId", "FD123"), ("location.postalCode", "46402-")] {
        assert_item(&draft, build_aid_given(), field, json!(text), "invalid_format").await;
    }
}

#[tokio::test]
async fn none_excludes_other_codes_in_a_list() {
    let draft = start_draft().await;

    for (field, other_code) in [
        ("fire.appliances", "FIRE_EXTINGUISHER"),
        ("fire.investigators", "INVESTIGATED_BY_INSURANCE"),
        ("casualties[0].firefighter.protectiveEquipment", "HELMET"),
    ] {
        let codes = json!([other_code, "NONE"]);

        assert_item(&draft, build_structure_fire(), field, codes, "exclusive_code").await;
    }
}

#[tokio::test]
async fn quantities_must_not_be_negative() {
    let draft = start_draft().await;

    for (section, field) in [
        (build_outside_fire(), "outsideFire.acresBurned"),
        (build_hazmat_call(), "hazard.evacuatedCount"),
        (build_structure_fire(), "casualties[0].firefighter.yearsOfService"),
    ] {
        assert_item(&draft, section, field, json!(-1), "negative").await;
    }
}

#[tokio::test]
async fn no_action_reason_conflicts_with_actions() {
    let draft = start_draft().await;
    let section = build_section(LIFT_ASSIST, json!({"noActionReason": "CANCELLED"}));

    assert_eq!(check_section(&draft, section).await, ["noActionReason conflicts_with_actions"]);
}

#[tokio::test]
async fn only_a_fire_needs_a_casualty_for_each_injury() {
    let draft = start_draft().await;
    draft.save_content(json!({"injuries": 1})).await.expect_success();

    for (section, expected) in [
        (build_cooking_fire(), ["casualties fewer_than_injuries"].as_slice()),
        (build_structure_fire(), &[]),
        (build_medical_call(), &[]),
    ] {
        assert_eq!(check_section(&draft, section).await, expected);
    }
}

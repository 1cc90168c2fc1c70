use super::sections::*;
use super::support::{NerisDepartment, get_payload, put_settings, start_draft};
use crate::support::*;

#[tokio::test]
async fn payloads_equal_their_fixtures() {
    let department = NerisDepartment::start().await;

    for (name, section) in [
        ("medical-call", build_medical_call()),
        ("structure-fire", build_structure_fire()),
        ("cooking-fire", build_cooking_fire()),
        ("outside-fire", build_outside_fire()),
        ("vehicle-fire", build_vehicle_fire()),
        ("hazmat-call", build_hazmat_call()),
        ("rescue", build_rescue()),
        ("service-call", build_service_call()),
        ("false-alarm", build_false_alarm()),
        ("cancelled-call", build_cancelled_call()),
        ("aid-given", build_aid_given()),
    ] {
        let payload = department.export_section(section).await;

        let fixture = std::fs::read(format!("tests/fixtures/neris/{name}.json")).unwrap();
        assert_eq!(payload, serde_json::from_slice::<Value>(&fixture).unwrap(), "{name}");
    }
}

#[tokio::test]
async fn only_the_first_incident_type_is_primary() {
    let department = NerisDepartment::start().await;
    let types = json!({"incidentTypes": [LIFT_ASSIST, "LAWENFORCE", "PUBSERV||OTHER||STANDBY"]});

    let payload = department.export_section(merge_json(build_service_call(), types)).await;

    assert_eq!(collect_field(&payload["incident_types"], "primary"), [true, false, false]);
}

#[tokio::test]
async fn unassigned_unit_has_an_id_and_no_times() {
    let draft = start_draft().await;
    let content = json!({
        "apparatusIds": [create_apparatus(&draft.admin, "T2").await],
        "onSceneAt": "2027-01-09T18:00:00Z",
        "neris": build_false_alarm(),
    });
    draft.approve_content(content).await;

    let payload = get_payload(&draft).await.expect_success();

    assert_eq!(payload["dispatch"]["unit_responses"], json!([{"reported_unit_id": "T2"}]));
}

#[tokio::test]
async fn dispatch_number_is_the_external_number_if_its_format_is_valid() {
    let department = NerisDepartment::start().await;

    for (number, expected) in [("CAD-27:114", "CAD-27:114"), ("run #114", "2027-0002")] {
        let incident = json!({"externalNumber": number});

        let payload = department.export_incident(incident, build_false_alarm()).await;

        assert_eq!(payload["dispatch"]["incident_number"], expected);
    }
}

#[tokio::test]
async fn new_settings_change_the_id_but_not_the_location_of_an_approved_report() {
    let draft = start_draft().await;
    draft.approve_content(json!({"neris": build_false_alarm()})).await;
    let settings = json!({"nerisId": "FD00000009", "defaultCity": "Newark"});
    put_settings(&draft.admin, settings).await.expect_success();

    let payload = get_payload(&draft).await.expect_success();

    assert_eq!(payload["base"]["department_neris_id"], "FD00000009");
    assert_eq!(payload["base"]["location"]["incorporated_municipality"], "Millbrook");
}

#[tokio::test]
async fn incomplete_section_blocks_only_the_export() {
    let draft = start_draft().await;

    draft.approve_content(json!({"neris": {"incidentTypes": [ROOM_FIRE]}})).await;

    get_payload(&draft).await.assert_problem(409, "neris_incomplete");
}

#[tokio::test]
async fn export_returns_409_while_the_report_is_being_amended() {
    let draft = start_draft().await;
    draft.approve_content(json!({"neris": build_false_alarm()})).await;

    draft.apply_admin_action("amend").await;

    get_payload(&draft).await.assert_problem(409, "report_not_approved");
}

#[tokio::test]
async fn export_is_limited_to_the_readers_of_the_report() {
    let draft = start_draft().await;
    draft.approve_content(json!({"neris": build_false_alarm()})).await;
    let responder = draft.app.create_member(&draft.admin, "responder").await;
    let other_admin = draft.app.create_admin().await;
    let path = format!("{}/neris", draft.path());

    responder.get(&path).await.assert_problem(403, "permission_denied");
    other_admin.get(&path).await.assert_problem(404, "not_found");
}

#[tokio::test]
async fn export_records_an_activity_entry() {
    let draft = start_draft().await;
    draft.approve_content(json!({"neris": build_false_alarm()})).await;

    get_payload(&draft).await.expect_success();

    assert_eq!(draft.app.list_activity_actions(&draft.id).await.last().unwrap(), "report_exported");
}

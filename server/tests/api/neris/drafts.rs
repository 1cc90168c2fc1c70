use super::sections::*;
use super::support::{get_payload, start_draft};
use crate::support::*;

#[tokio::test]
async fn save_keeps_an_omitted_section_and_clears_a_null_one() {
    let draft = start_draft().await;
    draft.save_content(json!({"neris": {"incidentTypes": [ROOM_FIRE]}})).await.expect_success();

    let kept = draft.save_content(json!({"version": 2, "injuries": 1})).await.expect_success();
    let cleared = draft.save_content(json!({"version": 3, "neris": null})).await.expect_success();

    assert_eq!(kept["neris"]["incidentTypes"], json!([ROOM_FIRE]));
    assert_eq!(cleared["neris"], Value::Null);
}

#[tokio::test]
async fn repeated_save_of_a_section_changes_nothing() {
    let draft = start_draft().await;
    let content = json!({"neris": build_structure_fire()});
    let saved = draft.save_content(content.clone()).await.expect_success();

    assert_eq!(draft.save_content(content).await.expect_success(), saved);
}

#[tokio::test]
async fn save_rejects_values_past_their_limits() {
    let draft = start_draft().await;

    for (section, field) in [
        (json!({"patients": vec![json!({}); 201]}), "neris.patients"),
        (json!({"location": {"city": "a".repeat(201)}}), "neris.location.city"),
        (json!({"callReceivedAt": "0001-01-01T00:00:00Z"}), "neris.callReceivedAt"),
    ] {
        let response = draft.save_content(json!({"neris": section})).await;

        response.assert_field_error(field, "invalid_value");
    }
}

#[tokio::test]
async fn prefill_follows_a_corrected_address() {
    let draft = start_draft().await;

    draft.update_incident(json!({"address": "9 Oak Rd Apt 2"})).await;

    let expected = json!({
        "number": "9",
        "street": "Oak Rd",
        "unit": "2",
        "city": "Millbrook",
        "state": "IL",
        "postalCode": null,
    });
    assert_eq!(draft.get_report().await["nerisPrefill"]["location"], expected);
}

#[tokio::test]
async fn proposed_call_time_is_the_earlier_of_opening_and_dispatch() {
    let draft = start_draft().await;

    for (version, dispatched_at, expected) in [
        (1, "2027-01-09T18:01:00Z", "2027-01-09T18:00:00Z"),
        (2, "2027-01-09T17:55:00Z", "2027-01-09T17:55:00Z"),
    ] {
        let content = json!({"version": version, "dispatchedAt": dispatched_at});

        let report = draft.save_content(content).await.expect_success();

        assert_eq!(report["nerisPrefill"]["proposedCallTime"], expected);
    }
}

#[tokio::test]
async fn amendment_changes_the_export_but_not_the_earlier_revision() {
    let draft = start_draft().await;
    let first = draft.approve_content(json!({"neris": build_false_alarm()})).await;
    draft.apply_admin_action("amend").await;
    draft.submit_content(json!({"neris": build_service_call()})).await.expect_success();
    draft.apply_admin_action("approve").await;

    let payload = get_payload(&draft).await.expect_success();
    let revision = draft.admin.get(&format!("{}/revisions/1", draft.path())).await.expect_success();

    assert_eq!(payload["incident_types"][0]["type"], LIFT_ASSIST);
    assert_eq!(revision, first);
}

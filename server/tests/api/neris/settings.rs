use super::sections::build_false_alarm;
use super::support::{NERIS_ID, put_settings, start_draft};
use crate::http::get_if_changed;
use crate::reports::support::Draft;
use crate::support::*;

#[tokio::test]
async fn membership_has_the_normalized_settings() {
    let (app, admin) = TestApp::start_with_admin().await;
    let responder = app.create_member(&admin, "responder").await;

    put_settings(&admin, json!({"nerisId": " fd00000001 "})).await.expect_success();

    let memberships = responder.get("/memberships").await.expect_success();
    let expected = json!({"nerisId": NERIS_ID, "defaultCity": "Millbrook", "defaultState": "IL"});
    assert_eq!(memberships["items"][0]["department"]["neris"], expected);
}

#[tokio::test]
async fn invalid_settings_are_rejected() {
    let (_app, admin) = TestApp::start_with_admin().await;

    for (field, value) in [
        ("nerisId", "FD1234567"),
        ("nerisId", "FM12345678"),
        ("nerisId", "FD1234567X"),
        ("defaultCity", " "),
        ("defaultState", "Illinois"),
    ] {
        put_settings(&admin, json!({field: value}))
            .await
            .assert_field_error(field, "invalid_value");
    }
}

#[tokio::test]
async fn repeated_settings_record_one_activity_entry() {
    let (app, admin) = TestApp::start_with_admin().await;

    put_settings(&admin, json!({})).await.expect_success();
    put_settings(&admin, json!({})).await.expect_success();

    let actions = app.list_activity_actions(&admin.department_id).await;
    assert_eq!(actions, ["department_created", "neris_settings_updated"]);
}

#[tokio::test]
async fn disabling_removes_the_checklist_and_keeps_the_section() {
    let draft = start_draft().await;
    let approved = draft.approve_content(json!({"neris": build_false_alarm()})).await;

    draft.admin.delete("/neris/settings").await.expect_success();

    let expected = merge_json(approved, json!({"nerisChecklist": null, "nerisPrefill": null}));
    assert_eq!(draft.get_report().await, expected);
}

#[tokio::test]
async fn enabling_adds_a_checklist_to_an_approved_report() {
    let draft = Draft::start().await;
    draft.approve_content(json!({})).await;

    put_settings(&draft.admin, json!({})).await.expect_success();

    assert_eq!(draft.get_report().await["nerisChecklist"][0]["field"], "incidentTypes");
}

#[tokio::test]
async fn exports_return_409_while_disabled() {
    let draft = Draft::start().await;
    draft.approve_content(json!({"neris": build_false_alarm()})).await;

    for path in [
        &format!("{}/neris", draft.path()),
        "/neris/export?from=2027-01-01&to=2027-01-31",
        "/neris/export-preview?from=2027-01-01&to=2027-01-31",
    ] {
        draft.admin.get(path).await.assert_problem(409, "neris_disabled");
    }
}

#[tokio::test]
async fn catalog_returns_304_for_its_etag() {
    let (_app, admin) = TestApp::start_with_admin().await;
    let response = admin.get("/neris/catalog").await;

    assert_eq!(response.body["lists"]["states"][0], json!({"code": "AL", "label": "Alabama"}));
    assert_eq!(get_if_changed(&admin, "/neris/catalog", &response).await.status, 304);
}

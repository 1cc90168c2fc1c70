use reqwest::Method;

use super::sections::build_false_alarm;
use super::support::{NERIS_ID, put_settings, start_draft};
use crate::reports::support::Draft;
use crate::support::*;

#[sqlx::test]
async fn membership_has_the_normalized_settings(pool: MySqlPool) {
    let (app, admin) = TestApp::start_with_admin(pool).await;
    let responder = app.create_member(&admin, "responder").await;

    put_settings(&admin, json!({"nerisId": " fd00000001 "})).await.expect_success();

    let memberships = responder.get("/memberships").await.expect_success();
    let expected = json!({"nerisId": NERIS_ID, "defaultCity": "Millbrook", "defaultState": "IL"});
    assert_eq!(memberships["items"][0]["department"]["neris"], expected);
}

#[sqlx::test]
async fn invalid_settings_are_rejected(pool: MySqlPool) {
    let (_app, admin) = TestApp::start_with_admin(pool).await;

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

#[sqlx::test]
async fn repeated_settings_record_one_activity_entry(pool: MySqlPool) {
    let (app, admin) = TestApp::start_with_admin(pool).await;

    put_settings(&admin, json!({})).await.expect_success();
    put_settings(&admin, json!({})).await.expect_success();

    let actions = app.list_activity_actions(&admin.department_id).await;
    assert_eq!(actions, ["department_created", "neris_settings_updated"]);
}

#[sqlx::test]
async fn disabling_removes_the_checklist_and_keeps_the_section(pool: MySqlPool) {
    let draft = start_draft(pool).await;
    let approved = draft.approve_content(json!({"neris": build_false_alarm()})).await;

    draft.admin.delete("/neris/settings").await.expect_success();

    let expected = merge_json(approved, json!({"nerisChecklist": null, "nerisPrefill": null}));
    assert_eq!(draft.get_report().await, expected);
}

#[sqlx::test]
async fn enabling_adds_a_checklist_to_an_approved_report(pool: MySqlPool) {
    let draft = Draft::start(pool).await;
    draft.approve_content(json!({})).await;

    put_settings(&draft.admin, json!({})).await.expect_success();

    assert_eq!(draft.get_report().await["nerisChecklist"][0]["field"], "incidentTypes");
}

#[sqlx::test]
async fn exports_return_409_while_disabled(pool: MySqlPool) {
    let draft = Draft::start(pool).await;
    draft.approve_content(json!({"neris": build_false_alarm()})).await;

    for path in [
        &format!("{}/neris", draft.path()),
        "/neris/export?from=2027-01-01&to=2027-01-31",
        "/neris/export-preview?from=2027-01-01&to=2027-01-31",
    ] {
        draft.admin.get(path).await.assert_problem(409, "neris_disabled");
    }
}

#[sqlx::test]
async fn catalog_returns_304_for_its_etag(pool: MySqlPool) {
    let (_app, admin) = TestApp::start_with_admin(pool).await;
    let response = admin.get("/neris/catalog").await;

    let request = admin
        .build_request(Method::GET, "/neris/catalog")
        .header("If-None-Match", &response.headers["etag"]);

    assert_eq!(response.body["lists"]["states"][0], json!({"code": "AL", "label": "Alabama"}));
    assert_eq!(TestResponse::receive(request).await.status, 304);
}

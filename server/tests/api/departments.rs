use uuid::Uuid;

use crate::account::verify_email;
use crate::support::*;

async fn post_department(user: &Client, overrides: Value) -> TestResponse {
    let defaults = json!({"name": "Test Fire", "type": "career", "timeZone": "America/Chicago"});
    user.post("/departments", merge_json(defaults, overrides)).await
}

async fn get_department(member: &Client) -> Value {
    member.get("/memberships").await.expect_success()["items"][0]["department"].take()
}

async fn patch_department(admin: &Client, department_id: &str, body: Value) -> TestResponse {
    admin.patch(&format!("/departments/{department_id}"), body).await
}

#[tokio::test]
async fn creator_becomes_admin() {
    let (_app, admin) = TestApp::start_with_admin().await;

    let memberships = admin.get("/memberships").await.expect_success();

    assert_eq!(memberships["items"][0]["member"]["role"], "admin");
}

#[tokio::test]
async fn membership_lists_the_utc_offsets_of_the_time_zone() {
    let (_app, admin) = TestApp::start_with_admin().await;
    let body = json!({ "timeZone": "Asia/Kolkata" });
    patch_department(&admin, &admin.department_id, body).await.expect_success();

    let memberships = admin.get("/memberships").await.expect_success();

    let expected = json!([{
        "startsAt": "2015-01-01T00:00:00Z",
        "endsAt": "2045-01-01T00:00:00Z",
        "offsetSeconds": 19_800,
    }]);
    assert_eq!(memberships["items"][0]["utcOffsets"], expected);
}

#[tokio::test]
async fn create_department_records_an_activity_entry() {
    let (app, admin) = TestApp::start_with_admin().await;

    assert_eq!(app.list_activity_actions(&admin.department_id).await, ["department_created"]);
}

#[tokio::test]
async fn repeated_create_returns_the_stored_department() {
    let app = TestApp::start().await;
    let user = app.create_user("Test User").await;
    let id = Uuid::now_v7();
    let first = post_department(&user, json!({"id": id})).await.expect_success();

    let second = post_department(&user, json!({"id": id, "name": "Other"})).await.expect_success();

    assert_eq!(second, first);
    assert_eq!(user.list_all_items("/memberships?limit=2").await.as_array().unwrap().len(), 1);
}

#[tokio::test]
async fn create_with_the_client_id_of_another_user_creates_a_department() {
    let (app, admin) = TestApp::start_with_admin().await;
    let user = app.create_user("Test User").await;
    let id = Uuid::now_v7();
    post_department(&admin, json!({"id": id})).await.expect_success();

    let created = post_department(&user, json!({"id": id, "name": "Own"})).await.expect_success();

    assert_eq!(created["name"], "Own");
}

#[tokio::test]
async fn create_department_rejects_an_unknown_time_zone() {
    let (_app, admin) = TestApp::start_with_admin().await;

    let response = post_department(&admin, json!({"timeZone": "America/Gotham"})).await;

    response.assert_field_error("timeZone", "invalid_value");
}

#[tokio::test]
async fn create_department_rejects_a_user_outside_the_creator_list() {
    let variables = [("DEPARTMENT_CREATOR_EMAILS", "chief@example.org")];
    let app = TestApp::start_with_variables(&variables).await;
    let user = app.create_user("Test User").await;

    let response = post_department(&user, json!({})).await;

    response.assert_problem(403, "department_creation_restricted");
}

#[tokio::test]
async fn memberships_list_only_the_departments_of_the_user() {
    let (app, admin) = TestApp::start_with_admin().await;
    let second = post_department(&admin, json!({})).await.expect_success();
    app.create_admin().await;

    let memberships = admin.list_all_items("/memberships?limit=1").await;

    let ids: Vec<_> = collect_field(&memberships, "department").iter().map(get_id).collect();
    assert_eq!(ids, [admin.department_id, get_id(&second)]);
}

#[tokio::test]
async fn department_route_rejects_a_user_who_is_not_a_member() {
    let (app, admin) = TestApp::start_with_admin().await;
    let mut other_admin = app.create_admin().await;
    other_admin.department_id = admin.department_id;

    other_admin.get("/incidents").await.assert_problem(403, "not_member");
}

#[tokio::test]
async fn listed_creator_must_verify_the_address_first() {
    let variables = [("DEPARTMENT_CREATOR_EMAILS", "chief@example.org")];
    let app = TestApp::start_with_variables(&variables).await;
    let body = json!({"email": "chief@example.org", "password": TEST_PASSWORD, "name": "Chief"});
    let session = app.create_anonymous_client().post("/auth/signup", body).await.expect_success();
    let user = app.create_session_client(&session);
    post_department(&user, json!({})).await.assert_problem(403, "department_creation_restricted");

    verify_email(&app, &user).await;

    assert_eq!(post_department(&user, json!({})).await.status, 201);
}

#[tokio::test]
async fn patch_changes_only_the_given_profile_fields() {
    let (_app, admin) = TestApp::start_with_admin().await;

    for changes in [json!({"name": "Alder Fire"}), json!({"type": "career", "timeZone": "UTC"})] {
        let stored = get_department(&admin).await;

        patch_department(&admin, &admin.department_id, changes.clone()).await.expect_success();

        assert_eq!(get_department(&admin).await, merge_json(stored, changes));
    }
}

#[tokio::test]
async fn repeated_patch_records_one_activity_entry() {
    let (app, admin) = TestApp::start_with_admin().await;
    let id = &admin.department_id;

    for _ in 0..2 {
        patch_department(&admin, id, json!({"name": "Alder Fire"})).await.expect_success();
    }

    assert_eq!(app.list_activity_actions(id).await, ["department_created", "department_updated"]);
}

#[tokio::test]
async fn patch_of_another_department_is_not_found() {
    let (app, admin) = TestApp::start_with_admin().await;
    let other_id = app.create_admin().await.department_id;

    let response = patch_department(&admin, &other_id, json!({"name": "Alder Fire"})).await;

    response.assert_problem(404, "not_found");
}

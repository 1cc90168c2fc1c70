use crate::support::*;

async fn post_department(user: &Client, overrides: Value) -> TestResponse {
    let defaults = json!({"name": "Test Fire", "type": "career", "timeZone": "America/Chicago"});
    user.post("/departments", merge_json(defaults, overrides)).await
}

#[sqlx::test]
async fn creator_becomes_admin(pool: MySqlPool) {
    let (_app, admin) = TestApp::start_with_admin(pool).await;

    let memberships = admin.get("/memberships").await.expect_success();

    assert_eq!(memberships["items"][0]["member"]["role"], "admin");
}

#[sqlx::test]
async fn create_department_records_an_activity_entry(pool: MySqlPool) {
    let (app, admin) = TestApp::start_with_admin(pool).await;

    assert_eq!(app.list_activity_actions(&admin.department_id).await, ["department_created"]);
}

#[sqlx::test]
async fn create_department_rejects_an_unknown_time_zone(pool: MySqlPool) {
    let (_app, admin) = TestApp::start_with_admin(pool).await;

    let response = post_department(&admin, json!({"timeZone": "America/Gotham"})).await;

    response.assert_field_error("timeZone", "invalid_value");
}

#[sqlx::test]
async fn create_department_rejects_a_user_outside_the_creator_list(pool: MySqlPool) {
    let variables = [("DEPARTMENT_CREATOR_EMAILS", "chief@example.org")];
    let app = TestApp::start_with_variables(pool, &variables).await;
    let user = app.create_user("Test User").await;

    let response = post_department(&user, json!({})).await;

    response.assert_problem(403, "department_creation_restricted");
}

#[sqlx::test]
async fn memberships_list_only_the_departments_of_the_user(pool: MySqlPool) {
    let (app, admin) = TestApp::start_with_admin(pool).await;
    let second = post_department(&admin, json!({})).await.expect_success();
    app.create_admin().await;

    let memberships = admin.list_all_items("/memberships?limit=1").await;

    let ids: Vec<_> = collect_field(&memberships, "department").iter().map(get_id).collect();
    assert_eq!(ids, [admin.department_id, get_id(&second)]);
}

#[sqlx::test]
async fn department_route_rejects_a_user_who_is_not_a_member(pool: MySqlPool) {
    let (app, admin) = TestApp::start_with_admin(pool).await;
    let mut other_admin = app.create_admin().await;
    other_admin.department_id = admin.department_id;

    other_admin.get("/incidents").await.assert_problem(403, "not_member");
}

use chrono::TimeDelta;

use crate::support::*;

async fn post_invite(client: &Client) -> TestResponse {
    client.post("/invites", json!({"email": "new@example.org", "role": "dispatcher"})).await
}

async fn create_invite_code(admin: &Client) -> String {
    post_invite(admin).await.expect_success()["code"].as_str().unwrap().to_owned()
}

async fn redeem_code(user: &Client, code: &str) -> TestResponse {
    user.post("/invites/redeem", json!({"code": code})).await
}

#[sqlx::test]
async fn redeem_invite_grants_the_invited_role(pool: MySqlPool) {
    let (app, admin) = TestApp::start_with_admin(pool).await;
    let code = create_invite_code(&admin).await;
    let user = app.create_user("New Member").await;

    let member = redeem_code(&user, &code).await.expect_success();

    assert_eq!(member["departmentId"], admin.department_id);
    assert_eq!(member["role"], "dispatcher");
}

#[sqlx::test]
async fn redeem_invite_accepts_lower_case_and_a_hyphen(pool: MySqlPool) {
    let (app, admin) = TestApp::start_with_admin(pool).await;
    let code = create_invite_code(&admin).await;
    let user = app.create_user("New Member").await;
    let typed_code = format!("{}-{}", &code[..4], &code[4..]).to_lowercase();

    assert_eq!(redeem_code(&user, &typed_code).await.status, 200);
}

#[sqlx::test]
async fn second_redemption_fails_with_invite_already_used(pool: MySqlPool) {
    let (app, admin) = TestApp::start_with_admin(pool).await;
    let code = create_invite_code(&admin).await;
    let user = app.create_user("New Member").await;
    redeem_code(&user, &code).await.expect_success();

    let response = redeem_code(&user, &code).await;

    response.assert_problem(409, "invite_already_used");
    assert_eq!(response.body["title"], "Invite already used");
}

#[sqlx::test]
async fn invite_expires_after_7_days(pool: MySqlPool) {
    let (app, admin) = TestApp::start_with_admin(pool).await;
    let code = create_invite_code(&admin).await;
    let user = app.create_user("New Member").await;

    app.clock.advance_by(TimeDelta::days(7));

    redeem_code(&user, &code).await.assert_problem(409, "invite_expired");
}

#[sqlx::test]
async fn redemption_by_an_existing_member_leaves_the_code_valid(pool: MySqlPool) {
    let (app, admin) = TestApp::start_with_admin(pool).await;
    let code = create_invite_code(&admin).await;
    let user = app.create_user("New Member").await;

    redeem_code(&admin, &code).await.assert_problem(409, "already_member");

    assert_eq!(redeem_code(&user, &code).await.status, 200);
}

#[sqlx::test]
async fn redeem_invite_rejects_an_unknown_code(pool: MySqlPool) {
    let (_app, admin) = TestApp::start_with_admin(pool).await;

    redeem_code(&admin, "AAAA2222").await.assert_problem(404, "invite_not_found");
}

#[sqlx::test]
async fn dispatcher_cannot_create_an_invite(pool: MySqlPool) {
    let (app, admin) = TestApp::start_with_admin(pool).await;
    let dispatcher = app.create_member(&admin, "dispatcher").await;

    post_invite(&dispatcher).await.assert_problem(403, "permission_denied");
}

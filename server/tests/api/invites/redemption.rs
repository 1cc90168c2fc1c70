use chrono::TimeDelta;
use futures_util::future::join_all;

use super::{create_invite_code, redeem_code};
use crate::members::list_member_names;
use crate::support::*;

#[tokio::test]
async fn redeem_invite_grants_the_invited_role() {
    let (app, admin) = TestApp::start_with_admin().await;
    let code = create_invite_code(&admin).await;
    let user = app.create_user("New Member").await;

    let member = redeem_code(&user, &code).await.expect_success();

    assert_eq!(member["departmentId"], admin.department_id);
    assert_eq!(member["role"], "dispatcher");
}

#[tokio::test]
async fn redeem_invite_accepts_lower_case_and_a_hyphen() {
    let (app, admin) = TestApp::start_with_admin().await;
    let code = create_invite_code(&admin).await;
    let user = app.create_user("New Member").await;
    let typed_code = format!("{}-{}", &code[..4], &code[4..]).to_lowercase();

    assert_eq!(redeem_code(&user, &typed_code).await.status, 200);
}

#[tokio::test]
async fn second_redemption_fails_with_invite_already_used() {
    let (app, admin) = TestApp::start_with_admin().await;
    let code = create_invite_code(&admin).await;
    let user = app.create_user("New Member").await;
    redeem_code(&user, &code).await.expect_success();

    let response = redeem_code(&user, &code).await;

    response.assert_problem(409, "invite_already_used");
    assert_eq!(response.body["title"], "Invite already used");
}

#[tokio::test]
async fn invite_expires_after_7_days() {
    let (app, admin) = TestApp::start_with_admin().await;
    let code = create_invite_code(&admin).await;
    let user = app.create_user("New Member").await;

    app.clock.advance_by(TimeDelta::days(7));

    redeem_code(&user, &code).await.assert_problem(409, "invite_expired");
}

#[tokio::test]
async fn redemption_by_an_existing_member_leaves_the_code_valid() {
    let (app, admin) = TestApp::start_with_admin().await;
    let code = create_invite_code(&admin).await;
    let user = app.create_user("New Member").await;

    redeem_code(&admin, &code).await.assert_problem(409, "already_member");

    assert_eq!(redeem_code(&user, &code).await.status, 200);
}

#[tokio::test]
async fn redeem_invite_rejects_an_unknown_code() {
    let (_app, admin) = TestApp::start_with_admin().await;

    redeem_code(&admin, "AAAA2222").await.assert_problem(404, "invite_not_found");
}

#[tokio::test]
async fn twenty_concurrent_redemptions_add_one_member() {
    let (app, admin) = TestApp::start_with_admin().await;
    let code = create_invite_code(&admin).await;
    let users = join_all((0..20).map(|_| app.create_user("New Member"))).await;

    let mut responses = join_all(users.iter().map(|user| redeem_code(user, &code))).await;

    responses.sort_by_key(|response| response.status);
    responses[1..].iter().for_each(|response| response.assert_problem(409, "invite_already_used"));
    assert_eq!(list_member_names(&admin, "").await, ["New Member", "Test Admin"]);
}

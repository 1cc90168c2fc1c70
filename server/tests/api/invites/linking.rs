use super::*;
use crate::members::{add_member, deactivate_member, get_member, patch_member};

/// A member without an account, an invite code for that member, and a user to redeem it.
struct Fixture {
    app: TestApp,
    admin: Client,
    member_id: String,
    code: String,
    user: Client,
}

async fn create_fixture() -> Fixture {
    let (app, admin) = TestApp::start_with_admin().await;
    let member_id = add_member(&admin, json!({"rank": "Captain", "email": INVITEE_EMAIL})).await;
    let code = get_code(&create_invite(&admin, json!({"memberId": member_id})).await).to_owned();
    let user = app.create_user("Test User").await;
    Fixture { app, admin, member_id, code, user }
}

#[tokio::test]
async fn redemption_links_the_account_to_the_existing_member() {
    let Fixture { admin, member_id, code, user, .. } = &create_fixture().await;
    let stored = get_member(admin, member_id).await;

    let linked = redeem_code(user, code).await.expect_success();

    let user_id = get_id(&user.get("/account").await.expect_success());
    let changes = json!({"userId": user_id, "email": user.email, "role": "dispatcher"});
    assert_eq!(linked, merge_json(stored, changes));
}

#[tokio::test]
async fn existing_member_cannot_link_a_second_record() {
    let Fixture { admin, code, .. } = &create_fixture().await;

    redeem_code(admin, code).await.assert_problem(409, "already_member");
}

#[tokio::test]
async fn new_invite_for_the_member_revokes_the_previous_one() {
    let Fixture { admin, member_id, code, user, .. } = &create_fixture().await;

    create_invite(admin, json!({"memberId": member_id})).await;

    redeem_code(user, code).await.assert_problem(404, "invite_not_found");
}

#[tokio::test]
async fn deactivation_revokes_the_invite_for_the_member() {
    let Fixture { admin, member_id, code, user, .. } = &create_fixture().await;

    deactivate_member(admin, member_id).await;

    redeem_code(user, code).await.assert_problem(404, "invite_not_found");
}

#[tokio::test]
async fn redemption_keeps_a_role_that_was_changed_after_the_invite() {
    let Fixture { admin, member_id, code, user, .. } = &create_fixture().await;

    patch_member(admin, member_id, json!({"role": "training_officer"})).await.expect_success();

    assert_eq!(redeem_code(user, code).await.expect_success()["role"], "training_officer");
}

#[tokio::test]
async fn invite_rejects_a_member_who_has_an_account() {
    let (_app, admin) = TestApp::start_with_admin().await;

    let response = post_invite(&admin, json!({"memberId": admin.member_id})).await;

    response.assert_problem(409, "already_member");
}

#[tokio::test]
async fn invite_rejects_a_member_of_another_department() {
    let Fixture { app, member_id, .. } = &create_fixture().await;

    let response = post_invite(&app.create_admin().await, json!({"memberId": member_id})).await;

    response.assert_field_error("memberId", "unknown_reference");
}

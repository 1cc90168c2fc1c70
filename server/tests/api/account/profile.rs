use crate::auth::sign_in_by_magic_link;
use crate::invites::join_department;
use crate::members::{deactivate_member, get_member};
use crate::support::*;

async fn rename_user(user: &Client) -> Value {
    user.patch("/account", json!({"name": "Dana Reyes"})).await.expect_success()
}

#[tokio::test]
async fn setting_a_name_clears_name_required() {
    let app = TestApp::start().await;
    let user = sign_in_by_magic_link(&app, "new@example.org").await;

    let account = rename_user(&user).await;

    assert_eq!(account["name"], "Dana Reyes");
    assert_eq!(account["nameRequired"], false);
}

#[tokio::test]
async fn rename_applies_to_active_memberships_only() {
    let (app, admin) = TestApp::start_with_admin().await;
    let other_admin = app.create_admin().await;
    let deactivated = join_department(&other_admin, &admin).await;
    deactivate_member(&other_admin, &deactivated.member_id).await;

    rename_user(&admin).await;

    assert_eq!(get_member(&admin, &admin.member_id).await["name"], "Dana Reyes");
    assert_eq!(get_member(&other_admin, &deactivated.member_id).await["name"], "Test Admin");
}

#[tokio::test]
async fn member_can_change_only_the_phone_of_their_own_membership() {
    let (app, admin) = TestApp::start_with_admin().await;
    let responder = app.create_member(&admin, "responder").await;
    let stored = get_member(&admin, &responder.member_id).await;

    let body = json!({"phone": "555-0100", "role": "admin", "rank": "Chief"});
    responder.patch("/account/membership", body).await.expect_success();

    let expected = merge_json(stored, json!({"phone": "555-0100"}));
    assert_eq!(get_member(&admin, &responder.member_id).await, expected);
}

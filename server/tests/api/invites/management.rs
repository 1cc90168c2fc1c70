use chrono::TimeDelta;
use uuid::Uuid;

use super::*;

async fn resend_invite(admin: &Client, invite: &Value) -> TestResponse {
    admin.post(&format!("/invites/{}/resend", get_id(invite)), json!({})).await
}

async fn revoke_invite(admin: &Client, invite: &Value) -> TestResponse {
    admin.delete(&format!("/invites/{}", get_id(invite))).await
}

async fn start_with_invite() -> (TestApp, Client, Value) {
    let (app, admin) = TestApp::start_with_admin().await;
    let invite = create_invite(&admin, json!({"id": Uuid::now_v7()})).await;
    (app, admin, invite)
}

#[tokio::test]
async fn invite_mail_has_the_code_and_the_local_expiry() {
    let (app, _, invite) = start_with_invite().await;

    let mails = app.smtp_server.wait_for_mails(INVITEE_EMAIL, "join Test Fire", 1).await;

    for expected in [get_code(&invite), "January 16, 2027 at 12:00 CST", "as a dispatcher"] {
        assert!(mails[0].body.contains(expected), "{}", mails[0].body);
    }
}

#[tokio::test]
async fn repeated_id_returns_the_stored_invite() {
    let (_app, admin, invite) = start_with_invite().await;

    assert_eq!(create_invite(&admin, json!({"id": invite["id"]})).await, invite);
}

#[tokio::test]
async fn repeated_id_does_not_restore_a_revoked_invite() {
    let (_app, admin, invite) = start_with_invite().await;
    revoke_invite(&admin, &invite).await.expect_success();

    post_invite(&admin, json!({"id": invite["id"]})).await.assert_field_error("id", "duplicate");
}

#[tokio::test]
async fn list_has_unused_unrevoked_invites_newest_first() {
    let (app, admin, expired) = start_with_invite().await;
    app.clock.advance_by(TimeDelta::days(8));
    app.create_member(&admin, "responder").await;
    revoke_invite(&admin, &create_invite(&admin, json!({})).await).await.expect_success();
    create_invite(&app.create_admin().await, json!({})).await;
    let older = create_invite(&admin, json!({})).await;
    let newer = create_invite(&admin, json!({})).await;

    assert_eq!(admin.list_all_items("/invites?limit=1").await, json!([newer, older, expired]));
}

#[tokio::test]
async fn resend_mails_and_renews_an_expired_code() {
    let (app, admin, invite) = start_with_invite().await;
    app.clock.advance_by(TimeDelta::days(8));

    resend_invite(&admin, &invite).await.expect_success();

    let mails = app.smtp_server.wait_for_mails(INVITEE_EMAIL, "join Test Fire", 2).await;
    assert!(mails[1].body.contains(get_code(&invite)));
    let user = app.create_user("New Member").await;
    assert_eq!(redeem_code(&user, get_code(&invite)).await.status, 200);
}

#[tokio::test]
async fn revoked_code_is_unknown() {
    let (app, admin, invite) = start_with_invite().await;
    let user = app.create_user("New Member").await;

    revoke_invite(&admin, &invite).await.expect_success();

    redeem_code(&user, get_code(&invite)).await.assert_problem(404, "invite_not_found");
}

#[tokio::test]
async fn used_invite_cannot_be_resent_or_revoked() {
    let (app, admin, invite) = start_with_invite().await;
    redeem_code(&app.create_user("New Member").await, get_code(&invite)).await.expect_success();

    resend_invite(&admin, &invite).await.assert_problem(409, "invite_already_used");
    revoke_invite(&admin, &invite).await.assert_problem(409, "invite_already_used");
}

#[tokio::test]
async fn invite_of_another_department_is_not_found() {
    let (app, _, invite) = start_with_invite().await;
    let other_admin = app.create_admin().await;

    resend_invite(&other_admin, &invite).await.assert_problem(404, "not_found");
    revoke_invite(&other_admin, &invite).await.assert_problem(404, "not_found");
}

#[tokio::test]
async fn each_invite_change_records_an_activity_entry() {
    let (app, admin, invite) = start_with_invite().await;

    resend_invite(&admin, &invite).await.expect_success();
    revoke_invite(&admin, &invite).await.expect_success();

    let actions = app.list_activity_actions(&get_id(&invite)).await;
    assert_eq!(actions, ["invite_created", "invite_resent", "invite_revoked"]);
}

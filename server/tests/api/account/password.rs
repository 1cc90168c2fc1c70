use super::*;
use crate::auth::{sign_in, sign_in_by_magic_link};

const NEW_PASSWORD: &str = "a different password";

async fn set_password(user: &Client, current_password: Option<&str>) -> TestResponse {
    let body = json!({"currentPassword": current_password, "newPassword": NEW_PASSWORD});
    user.put("/account/password", body).await
}

/// Returns a magic-link session of a verified account that has a password.
async fn start_with_magic_session() -> (TestApp, Client) {
    let (app, user) = start_with_user().await;
    verify_email(&app, &user).await;
    let client = sign_in_by_magic_link(&app, &user.email).await;
    (app, client)
}

#[tokio::test]
async fn new_password_replaces_the_previous_one() {
    let (app, user) = start_with_user().await;

    set_password(&user, Some(TEST_PASSWORD)).await.expect_success();

    assert_eq!(sign_in(&app, &user.email, TEST_PASSWORD).await.status, 401);
    assert_eq!(sign_in(&app, &user.email, NEW_PASSWORD).await.status, 200);
}

#[tokio::test]
async fn password_change_revokes_only_the_other_sessions() {
    let (app, user) = start_with_user().await;
    let other_session = sign_in(&app, &user.email, TEST_PASSWORD).await.expect_success();

    set_password(&user, Some(TEST_PASSWORD)).await.expect_success();

    assert_eq!(app.create_session_client(&other_session).get("/account").await.status, 401);
    assert_eq!(user.get("/account").await.status, 200);
}

#[tokio::test]
async fn password_change_requires_the_correct_current_password() {
    let (_app, user) = start_with_user().await;

    for (password, code) in [(None, "required"), (Some(NEW_PASSWORD), "incorrect_password")] {
        set_password(&user, password).await.assert_field_error("currentPassword", code);
    }
}

#[tokio::test]
async fn magic_link_session_can_replace_a_forgotten_password() {
    let (app, user) = start_with_magic_session().await;

    set_password(&user, None).await.expect_success();

    assert_eq!(sign_in(&app, &user.email, NEW_PASSWORD).await.status, 200);
}

#[tokio::test]
async fn magic_link_session_requires_the_current_password_after_an_hour() {
    let (app, user) = start_with_magic_session().await;

    app.clock.advance_minutes(60);

    set_password(&user, None).await.assert_field_error("currentPassword", "required");
}

#[tokio::test]
async fn new_password_is_required_until_it_is_set() {
    let (app, registrant) = start_with_user().await;
    let user = sign_in_by_magic_link(&app, &registrant.email).await;
    app.clock.advance_minutes(120);
    assert_eq!(get_account(&user).await["newPasswordRequired"], true);

    let account = set_password(&user, None).await.expect_success();

    assert_eq!(account["newPasswordRequired"], false);
}

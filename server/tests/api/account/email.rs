use chrono::TimeDelta;

use super::*;
use crate::auth::{create_magic_token, redeem_magic_token};

const CORRECTED_EMAIL: &str = "corrected@example.org";

async fn correct_email(user: &Client, email: &str) -> TestResponse {
    user.put("/account/email", json!({"email": email, "currentPassword": TEST_PASSWORD})).await
}

async fn start_with_token() -> (TestApp, Client, String) {
    let (app, user) = start_with_user().await;
    let token = wait_for_token(&app, &user.email, VERIFICATION_SUBJECT, 0).await;
    (app, user, token)
}

#[tokio::test]
async fn link_from_sign_up_verifies_the_address() {
    let (_app, user, token) = start_with_token().await;

    post_verification(&user, &token).await.expect_success();

    assert_eq!(get_account(&user).await["emailVerified"], true);
}

#[tokio::test]
async fn verification_requires_the_session_of_the_account() {
    let (app, user, token) = start_with_token().await;
    let other_user = app.create_user("Other User").await;

    assert_eq!(post_verification(&app.create_anonymous_client(), &token).await.status, 401);
    post_verification(&other_user, &token).await.assert_field_error("token", "invalid_value");

    assert_eq!(get_account(&user).await["emailVerified"], false);
}

#[tokio::test]
async fn verification_token_does_not_sign_in() {
    let (app, _, token) = start_with_token().await;

    redeem_magic_token(&app, &token).await.assert_problem(401, "invalid_link");
}

#[tokio::test]
async fn verification_token_expires_after_24_hours() {
    let (app, user, token) = start_with_token().await;

    app.clock.advance_by(TimeDelta::hours(24));

    post_verification(&user, &token).await.assert_field_error("token", "invalid_value");
}

#[tokio::test]
async fn resend_mails_a_valid_token() {
    let (app, user, _) = start_with_token().await;
    app.clock.advance_by(TimeDelta::days(2));

    user.post("/account/email/resend", json!({})).await.expect_success();

    let token = wait_for_token(&app, &user.email, VERIFICATION_SUBJECT, 1).await;
    assert_eq!(post_verification(&user, &token).await.status, 200);
}

#[tokio::test]
async fn corrected_address_receives_a_valid_token() {
    let (app, user) = start_with_user().await;

    correct_email(&user, CORRECTED_EMAIL).await.expect_success();

    let token = wait_for_token(&app, CORRECTED_EMAIL, VERIFICATION_SUBJECT, 0).await;
    assert_eq!(post_verification(&user, &token).await.expect_success()["email"], CORRECTED_EMAIL);
}

#[tokio::test]
async fn tokens_for_the_previous_address_do_not_verify_the_corrected_one() {
    let (app, user, token) = start_with_token().await;
    let magic_token = create_magic_token(&app, &user.email).await;
    correct_email(&user, CORRECTED_EMAIL).await.expect_success();

    post_verification(&user, &token).await.assert_field_error("token", "invalid_value");
    redeem_magic_token(&app, &magic_token).await.expect_success();

    assert_eq!(get_account(&user).await["emailVerified"], false);
}

#[tokio::test]
async fn correction_rejects_a_registered_address() {
    let (app, user) = start_with_user().await;
    let other_user = app.create_user("Other User").await;

    correct_email(&user, &other_user.email).await.assert_problem(409, "email_taken");
}

#[tokio::test]
async fn correction_requires_the_current_password() {
    let (_app, user) = start_with_user().await;

    let response = user.put("/account/email", json!({"email": CORRECTED_EMAIL})).await;

    response.assert_field_error("currentPassword", "required");
}

#[tokio::test]
async fn verified_address_cannot_be_replaced() {
    let (app, user) = start_with_user().await;
    verify_email(&app, &user).await;

    correct_email(&user, CORRECTED_EMAIL).await.assert_field_error("email", "invalid_value");
}

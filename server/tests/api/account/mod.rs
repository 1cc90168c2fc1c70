mod deletion;
mod email;
mod password;
mod profile;

use crate::auth::{VERIFICATION_SUBJECT, wait_for_token};
use crate::support::*;

pub async fn get_account(user: &Client) -> Value {
    user.get("/account").await.expect_success()
}

/// Verifies the address of `user` with the first verification mail that it received.
pub async fn verify_email(app: &TestApp, user: &Client) {
    let token = wait_for_token(app, &user.email, VERIFICATION_SUBJECT, 0).await;
    post_verification(user, &token).await.expect_success();
}

async fn post_verification(user: &Client, token: &str) -> TestResponse {
    user.post("/account/email/verify", json!({"token": token})).await
}

async fn start_with_user() -> (TestApp, Client) {
    let app = TestApp::start().await;
    let user = app.create_user("Test User").await;
    (app, user)
}

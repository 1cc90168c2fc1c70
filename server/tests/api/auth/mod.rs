mod magic_links;
mod sessions;

use crate::support::*;

pub const MAGIC_LINK_SUBJECT: &str = "Sign in";
pub const VERIFICATION_SUBJECT: &str = "Verify";

pub async fn sign_in(app: &TestApp, email: &str, password: &str) -> TestResponse {
    let body = json!({"email": email, "password": password});
    app.create_anonymous_client().post("/auth/login", body).await
}

/// Waits for the mail at `index` among those to `email` with `subject`, and returns its token.
pub async fn wait_for_token(app: &TestApp, email: &str, subject: &str, index: usize) -> String {
    let mails = app.smtp_server.wait_for_mails(email, subject, index + 1).await;
    let (_, remainder) = mails[index].body.split_once("#token=").unwrap();
    remainder.lines().next().unwrap().to_owned()
}

pub async fn request_magic_link(app: &TestApp, email: &str) -> TestResponse {
    app.create_anonymous_client().post("/auth/magic", json!({"email": email})).await
}

/// Requests the first magic link for `email` and returns its token.
pub async fn create_magic_token(app: &TestApp, email: &str) -> String {
    request_magic_link(app, email).await.expect_success();
    wait_for_token(app, email, MAGIC_LINK_SUBJECT, 0).await
}

pub async fn redeem_magic_token(app: &TestApp, token: &str) -> TestResponse {
    app.create_anonymous_client().post("/auth/magic/redeem", json!({"token": token})).await
}

pub async fn sign_in_by_magic_link(app: &TestApp, email: &str) -> Client {
    let token = create_magic_token(app, email).await;
    app.create_session_client(&redeem_magic_token(app, &token).await.expect_success())
}

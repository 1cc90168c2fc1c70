use chrono::TimeDelta;
use reqwest::Method;
use watchdesk_server::delete_expired_sessions;

use super::sign_in;
use crate::support::*;

async fn sign_up(app: &TestApp, overrides: Value) -> TestResponse {
    let defaults =
        json!({"email": "chief@example.org", "password": TEST_PASSWORD, "name": "Chief"});
    app.create_anonymous_client().post("/auth/signup", merge_json(defaults, overrides)).await
}

async fn refresh_session(app: &TestApp, session: &Value) -> TestResponse {
    let body = json!({"refreshToken": session["refreshToken"]});
    app.create_anonymous_client().post("/auth/refresh", body).await
}

async fn send_with_token(app: &TestApp, token: &Value) -> TestResponse {
    let request = app.create_anonymous_client().build_request(Method::GET, "/memberships");
    TestResponse::receive(request.bearer_auth(token.as_str().unwrap())).await
}

async fn start_with_session() -> (TestApp, Value) {
    let app = TestApp::start().await;
    let session = sign_up(&app, json!({})).await.expect_success();
    (app, session)
}

#[tokio::test]
async fn sign_up_returns_a_valid_access_token() {
    let (app, session) = start_with_session().await;

    assert_eq!(send_with_token(&app, &session["accessToken"]).await.status, 200);
}

#[tokio::test]
async fn sign_up_rejects_a_registered_email_in_another_case() {
    let (app, _) = start_with_session().await;

    let response = sign_up(&app, json!({"email": " Chief@Example.org"})).await;

    response.assert_problem(409, "email_taken");
}

#[tokio::test]
async fn sign_up_treats_an_accented_domain_as_another_email() {
    let (app, _) = start_with_session().await;

    let response = sign_up(&app, json!({"email": "chief@exämple.org"})).await;

    assert_eq!(response.status, 201);
}

#[tokio::test]
async fn sign_up_rejects_a_password_of_7_characters() {
    let (app, _) = start_with_session().await;

    let response = sign_up(&app, json!({"email": "new@example.org", "password": "1234567"})).await;

    response.assert_field_error("password", "invalid_value");
}

#[tokio::test]
async fn sign_in_returns_the_registered_user() {
    let (app, session) = start_with_session().await;

    let signed_in = sign_in(&app, "CHIEF@example.org", TEST_PASSWORD).await.expect_success();

    assert_eq!(signed_in["user"], session["user"]);
}

#[tokio::test]
async fn sign_in_rejects_an_incorrect_password() {
    let (app, _) = start_with_session().await;

    let response = sign_in(&app, "chief@example.org", "incorrect password").await;

    response.assert_problem(401, "invalid_credentials");
}

#[tokio::test]
async fn sign_in_answers_an_unknown_email_like_an_incorrect_password() {
    let (app, _) = start_with_session().await;

    let unknown = sign_in(&app, "unknown@example.org", TEST_PASSWORD).await;
    let incorrect = sign_in(&app, "chief@example.org", "incorrect password").await;

    assert_eq!(unknown.body, incorrect.body);
}

#[tokio::test]
async fn access_token_expires_after_15_minutes() {
    let (app, session) = start_with_session().await;

    app.clock.advance_minutes(15);

    send_with_token(&app, &session["accessToken"]).await.assert_problem(401, "unauthenticated");
}

#[tokio::test]
async fn refresh_token_is_not_an_access_token() {
    let (app, session) = start_with_session().await;

    send_with_token(&app, &session["refreshToken"]).await.assert_problem(401, "unauthenticated");
}

#[tokio::test]
async fn refresh_replaces_an_expired_access_token() {
    let (app, session) = start_with_session().await;
    app.clock.advance_by(TimeDelta::days(90));

    let refreshed = refresh_session(&app, &session).await.expect_success();

    assert_eq!(send_with_token(&app, &refreshed["accessToken"]).await.status, 200);
}

#[tokio::test]
async fn refresh_can_be_retried_after_a_lost_response() {
    let (app, session) = start_with_session().await;
    refresh_session(&app, &session).await.expect_success();

    let retried = refresh_session(&app, &session).await.expect_success();

    assert_eq!(refresh_session(&app, &retried).await.status, 200);
}

#[tokio::test]
async fn refresh_with_a_superseded_token_revokes_the_session() {
    let (app, session) = start_with_session().await;
    let second = refresh_session(&app, &session).await.expect_success();
    let third = refresh_session(&app, &second).await.expect_success();

    refresh_session(&app, &session).await.assert_problem(401, "unauthenticated");

    refresh_session(&app, &third).await.assert_problem(401, "unauthenticated");
}

#[tokio::test]
async fn sign_out_revokes_both_tokens() {
    let (app, session) = start_with_session().await;

    app.create_session_client(&session).post("/auth/logout", json!({})).await.expect_success();

    assert_eq!(send_with_token(&app, &session["accessToken"]).await.status, 401);
    assert_eq!(refresh_session(&app, &session).await.status, 401);
}

#[tokio::test]
async fn cleanup_job_deletes_only_expired_sessions() {
    let app = TestApp::start().await;
    let expired_user = app.create_user("Expired User").await;
    app.clock.advance_by(TimeDelta::days(2));
    let current_user = app.create_user("Current User").await;
    app.clock.advance_by(TimeDelta::days(179));

    delete_expired_sessions(&app.state).await.unwrap();

    assert_eq!(expired_user.get("/account").await.status, 401);
    assert_eq!(current_user.get("/account").await.status, 200);
}

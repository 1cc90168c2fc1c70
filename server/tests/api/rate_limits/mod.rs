use chrono::TimeDelta;
use futures_util::future::join_all;
use reqwest::Method;
use watchdesk_server::delete_expired_counters;

use crate::auth::{request_magic_link, sign_in};
use crate::invites::{create_invite, create_invite_code, post_invite, redeem_code};
use crate::support::*;

const EMAIL: &str = "chief@example.org";

/// Sends 10 requests that each answer `expected_status`, and returns the response to the 11th.
async fn exceed_account_limit(
    expected_status: u16,
    send_request: impl AsyncFn() -> TestResponse,
) -> TestResponse {
    for _ in 0..10 {
        assert_eq!(send_request().await.status, expected_status);
    }
    send_request().await
}

/// Sets every stored counter, in place of hundreds of requests.
async fn set_attempt_counts(app: &TestApp, attempt_count: u32) {
    let query = sqlx::query("UPDATE rate_limit_counters SET attempt_count = ?");
    query.bind(attempt_count).execute(&app.state.pool).await.unwrap();
}

/// Requests a magic link for a new email address, and returns the status.
async fn send_forwarded_request(app: &TestApp, forwarded_for: &str) -> u16 {
    let body = json!({"email": format!("{}@example.org", uuid::Uuid::now_v7())});
    let request = app.create_anonymous_client().build_request(Method::POST, "/auth/magic");
    TestResponse::receive(request.header("X-Forwarded-For", forwarded_for).json(&body)).await.status
}

#[tokio::test]
async fn ten_failed_sign_ins_block_the_correct_password_for_15_minutes() {
    let app = TestApp::start().await;
    let email = app.create_user("Test User").await.email;
    let response = exceed_account_limit(401, async || sign_in(&app, &email, "incorrect").await);
    response.await.assert_problem(429, "rate_limited");

    for (elapsed_minutes, expected_status) in [(14, 429), (1, 200)] {
        app.clock.advance_minutes(elapsed_minutes);

        assert_eq!(sign_in(&app, &email, TEST_PASSWORD).await.status, expected_status);
    }
}

#[tokio::test]
async fn concurrent_sign_ins_on_two_instances_share_one_limit() {
    let app = TestApp::start().await;
    let apps = [app.start_second_instance(&[]).await, app];

    let attempts = apps.iter().cycle().take(24).map(|app| sign_in(app, EMAIL, "incorrect"));
    let responses = join_all(attempts).await;

    let count_status = |status| responses.iter().filter(|other| other.status == status).count();
    assert_eq!((count_status(401), count_status(429)), (10, 14));
}

#[tokio::test]
async fn successful_sign_ins_are_not_counted() {
    let app = TestApp::start().await;
    let email = app.create_user("Test User").await.email;

    let responses = join_all((0..12).map(|_| sign_in(&app, &email, TEST_PASSWORD))).await;

    assert!(responses.iter().all(|response| response.status == 200));
}

#[tokio::test]
async fn rejection_names_the_limit_and_the_remaining_time() {
    let app = TestApp::start().await;

    let response = exceed_account_limit(202, async || {
        app.clock.advance_minutes(1);
        request_magic_link(&app, EMAIL).await
    })
    .await;

    assert_eq!(
        response.body["detail"],
        "the limit is 10 magic-link requests per 15 minutes per account; retry in 300 seconds"
    );
    assert_eq!(response.headers["Retry-After"], "300");
}

#[tokio::test]
async fn full_counter_leaves_other_accounts_and_limits_available() {
    let app = TestApp::start().await;
    let response = exceed_account_limit(202, async || request_magic_link(&app, EMAIL).await).await;
    response.assert_problem(429, "rate_limited");

    assert_eq!(request_magic_link(&app, "other@example.org").await.status, 202);
    assert_eq!(sign_in(&app, EMAIL, "incorrect").await.status, 401);
}

#[tokio::test]
async fn ten_unknown_invite_codes_block_a_valid_one() {
    let (app, admin) = TestApp::start_with_admin().await;
    let user = app.create_user("Test User").await;
    let response = exceed_account_limit(404, async || redeem_code(&user, "AAAA2222").await).await;
    response.assert_problem(429, "rate_limited");

    redeem_code(&user, &create_invite_code(&admin).await).await.assert_problem(429, "rate_limited");
}

#[tokio::test]
async fn incorrect_current_passwords_are_limited() {
    let app = TestApp::start().await;
    let user = app.create_user("Test User").await;
    let send_request = async || user.post("/account/delete", json!({"currentPassword": "x"})).await;

    exceed_account_limit(422, send_request).await.assert_problem(429, "rate_limited");
}

#[tokio::test]
async fn verification_mails_are_limited() {
    let app = TestApp::start().await;
    let user = app.create_user("Test User").await;
    let send_request = async || user.post("/account/email/resend", json!({})).await;

    exceed_account_limit(202, send_request).await.assert_problem(429, "rate_limited");
}

#[tokio::test]
async fn sign_up_past_the_ip_limit_succeeds_without_a_verification_link() {
    let app = TestApp::start().await;
    let first_user = app.create_user("First User").await;
    set_attempt_counts(&app, 500).await;

    app.create_user("Second User").await;

    let query = sqlx::query_scalar::<_, Vec<u8>>("SELECT email FROM link_tokens");
    assert_eq!(query.fetch_all(&app.state.pool).await.unwrap(), [first_user.email.as_bytes()]);
}

#[tokio::test]
async fn ip_address_can_attempt_2000_sign_ups_including_taken_addresses() {
    let app = TestApp::start().await;
    let email = app.create_user("Test User").await.email;
    set_attempt_counts(&app, 1999).await;
    let body = json!({"email": email, "password": TEST_PASSWORD, "name": "Ann"});

    for (status, code) in [(409, "email_taken"), (429, "rate_limited")] {
        let response = app.create_anonymous_client().post("/auth/signup", body.clone()).await;

        response.assert_problem(status, code);
    }
}

#[tokio::test]
async fn ip_limit_applies_to_each_client_of_a_trusted_proxy() {
    let app = TestApp::start_with_variables(&[("TRUSTED_PROXIES", "127.0.0.1")]).await;
    send_forwarded_request(&app, "192.0.2.1").await;
    set_attempt_counts(&app, 499).await;

    for (client_ip, expected) in [("192.0.2.1", 202), ("192.0.2.1", 429), ("192.0.2.2", 202)] {
        assert_eq!(send_forwarded_request(&app, client_ip).await, expected);
    }
}

#[tokio::test]
async fn ip_limit_ignores_the_forwarded_header_without_trusted_proxies() {
    let app = TestApp::start().await;
    send_forwarded_request(&app, "192.0.2.1").await;
    set_attempt_counts(&app, 500).await;

    assert_eq!(send_forwarded_request(&app, "192.0.2.2").await, 429);
}

#[tokio::test]
async fn department_can_send_2000_invites_a_day() {
    let (app, admin) = TestApp::start_with_admin().await;
    let resend_path =
        format!("/invites/{}/resend", get_id(&create_invite(&admin, json!({})).await));
    set_attempt_counts(&app, 1999).await;
    admin.post(&resend_path, json!({})).await.expect_success();

    for (elapsed_hours, expected_status) in [(23, 429), (1, 201)] {
        app.clock.advance_by(TimeDelta::hours(elapsed_hours));

        assert_eq!(post_invite(&admin, json!({})).await.status, expected_status);
    }
}

#[tokio::test]
async fn cleanup_job_deletes_only_expired_counters() {
    let (app, admin) = TestApp::start_with_admin().await;
    request_magic_link(&app, EMAIL).await.expect_success();
    for _ in 0..2 {
        create_invite_code(&admin).await;
    }
    app.clock.advance_minutes(15);

    delete_expired_counters(&app.state).await.unwrap();

    let query = sqlx::query_scalar::<_, u32>("SELECT attempt_count FROM rate_limit_counters");
    assert_eq!(query.fetch_all(&app.state.pool).await.unwrap(), [2]);
}

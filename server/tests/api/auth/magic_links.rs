use futures_util::future::join_all;
use watchdesk_server::delete_expired_link_tokens;

use super::*;
use crate::account::{get_account, verify_email};

const NEW_EMAIL: &str = "new.member@example.org";

#[tokio::test]
async fn request_answers_known_and_unknown_addresses_alike() {
    let app = TestApp::start().await;
    let user = app.create_user("Test User").await;

    for email in [&user.email, NEW_EMAIL] {
        let response = request_magic_link(&app, email).await;

        assert_eq!((response.status, response.body), (202, json!("")));
    }
}

#[tokio::test]
async fn magic_link_signs_in_to_the_existing_account() {
    let app = TestApp::start().await;
    let user = app.create_user("Test User").await;
    let expected_id = get_id(&get_account(&user).await);

    let client = sign_in_by_magic_link(&app, &user.email).await;

    assert_eq!(get_account(&client).await["id"], expected_id);
}

#[tokio::test]
async fn magic_link_creates_a_verified_account_that_requires_a_name() {
    let app = TestApp::start().await;

    let account = get_account(&sign_in_by_magic_link(&app, NEW_EMAIL).await).await;

    let expected = json!({
        "id": account["id"],
        "email": NEW_EMAIL,
        "name": "new.member",
        "emailVerified": true,
        "hasPassword": false,
        "nameRequired": true,
        "newPasswordRequired": false,
        "currentPasswordRequired": false,
    });
    assert_eq!(account, expected);
}

#[tokio::test]
async fn concurrent_redemptions_of_one_token_start_one_session() {
    let app = TestApp::start().await;
    let token = create_magic_token(&app, NEW_EMAIL).await;

    let mut responses = join_all((0..10).map(|_| redeem_magic_token(&app, &token))).await;

    responses.sort_by_key(|response| response.status);
    assert_eq!(responses[0].status, 200);
    responses[1..].iter().for_each(|response| response.assert_problem(401, "invalid_link"));
}

#[tokio::test]
async fn magic_link_expires_after_15_minutes() {
    let app = TestApp::start().await;
    let token = create_magic_token(&app, NEW_EMAIL).await;

    app.clock.advance_minutes(15);

    redeem_magic_token(&app, &token).await.assert_problem(401, "invalid_link");
}

#[tokio::test]
async fn token_is_stored_as_its_hash() {
    let app = TestApp::start().await;
    let token = create_magic_token(&app, NEW_EMAIL).await;

    let query = sqlx::query_scalar("SELECT token_hash = UNHEX(SHA2(?, 256)) FROM link_tokens");
    let is_hashed: bool = query.bind(token).fetch_one(&app.state.pool).await.unwrap();

    assert!(is_hashed);
}

#[tokio::test]
async fn loading_the_mailed_link_leaves_the_token_valid() {
    let variables = [("PUBLIC_URL", "https://example.org/records/")];
    let app = TestApp::start_with_variables(&variables).await;
    let token = create_magic_token(&app, NEW_EMAIL).await;
    let mails = app.smtp_server.wait_for_mails(NEW_EMAIL, MAGIC_LINK_SUBJECT, 1).await;
    let mut lines = mails[0].body.lines();
    let path = lines.find_map(|line| line.strip_prefix("https://example.org/records")).unwrap();

    for _ in 0..2 {
        app.create_anonymous_client().get(path).await.expect_success();
    }

    assert_eq!(redeem_magic_token(&app, &token).await.status, 200);
}

#[tokio::test]
async fn link_pages_name_their_app_route_and_the_server() {
    let app = TestApp::start().await;

    for route in ["magic-link", "verify-email"] {
        let page = app.create_anonymous_client().get(&format!("/links/{route}")).await;

        let expected = format!(r#"data-route="{route}" data-server="https://records.example.org""#);
        assert!(page.expect_success().as_str().unwrap().contains(&expected));
    }
}

#[tokio::test]
async fn magic_link_revokes_the_sessions_of_an_unverified_account() {
    let app = TestApp::start().await;
    let registrant = app.create_user("Test User").await;

    sign_in_by_magic_link(&app, &registrant.email).await;

    registrant.get("/account").await.assert_problem(401, "unauthenticated");
}

#[tokio::test]
async fn magic_link_removes_the_password_of_an_unverified_account() {
    let app = TestApp::start().await;
    let email = app.create_user("Test User").await.email;

    let owner = sign_in_by_magic_link(&app, &email).await;

    sign_in(&app, &email, TEST_PASSWORD).await.assert_problem(401, "invalid_credentials");
    assert_eq!(get_account(&owner).await["newPasswordRequired"], true);
}

#[tokio::test]
async fn password_requests_in_progress_leave_no_credential_after_a_magic_link() {
    let app = TestApp::start().await;
    let registrant = app.create_user("Test User").await;
    let email = &registrant.email;
    let token = create_magic_token(&app, email).await;
    let body = json!({"currentPassword": TEST_PASSWORD, "newPassword": "another password"});

    let (_, _, redemption) = tokio::join!(
        registrant.put("/account/password", body),
        join_all((0..6).map(|_| sign_in(&app, email, TEST_PASSWORD))),
        redeem_magic_token(&app, &token),
    );

    let owner = app.create_session_client(&redemption.expect_success());
    assert_eq!(get_account(&owner).await["hasPassword"], false);
    let query = sqlx::query_scalar::<_, i64>("SELECT COUNT(*) FROM sessions");
    assert_eq!(query.fetch_one(&app.state.pool).await.unwrap(), 1);
}

#[tokio::test]
async fn magic_link_keeps_the_password_and_sessions_of_a_verified_account() {
    let app = TestApp::start().await;
    let user = app.create_user("Test User").await;
    verify_email(&app, &user).await;

    sign_in_by_magic_link(&app, &user.email).await;

    assert_eq!(get_account(&user).await["newPasswordRequired"], false);
    assert_eq!(sign_in(&app, &user.email, TEST_PASSWORD).await.status, 200);
}

#[tokio::test]
async fn cleanup_job_deletes_only_expired_tokens() {
    let app = TestApp::start().await;
    for email in ["expired@example.org", NEW_EMAIL] {
        request_magic_link(&app, email).await.expect_success();
        app.clock.advance_minutes(14);
    }

    delete_expired_link_tokens(&app.state).await.unwrap();

    let query = sqlx::query_scalar::<_, String>("SELECT email FROM link_tokens");
    assert_eq!(query.fetch_all(&app.state.pool).await.unwrap(), [NEW_EMAIL]);
}

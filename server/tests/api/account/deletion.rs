use crate::auth::sign_in;
use crate::invites::{create_invite, join_department, redeem_code};
use crate::members::{add_member, deactivate_member, get_member};
use crate::support::*;

async fn delete_account(user: &Client) -> TestResponse {
    user.post("/account/delete", json!({"currentPassword": TEST_PASSWORD})).await
}

async fn start_with_responder() -> (TestApp, Client, Client) {
    let (app, admin) = TestApp::start_with_admin().await;
    let responder = app.create_member(&admin, "responder").await;
    (app, admin, responder)
}

#[tokio::test]
async fn deleted_account_has_no_session_and_no_password() {
    let (app, _, responder) = start_with_responder().await;

    delete_account(&responder).await.expect_success();

    responder.get("/members").await.assert_problem(401, "unauthenticated");
    sign_in(&app, &responder.email, TEST_PASSWORD).await.assert_problem(401, "invalid_credentials");
}

#[tokio::test]
async fn deletion_leaves_a_named_member_without_contact_details() {
    let (_app, admin, responder) = start_with_responder().await;
    let stored = responder.patch("/account/membership", json!({"phone": "555-0100"})).await;

    delete_account(&responder).await.expect_success();

    let changes = json!({"userId": null, "email": null, "phone": null, "active": false});
    let expected = merge_json(stored.expect_success(), changes);
    assert_eq!(get_member(&admin, &responder.member_id).await, expected);
}

#[tokio::test]
async fn deletion_erases_the_address_from_every_table() {
    let (app, admin, responder) = start_with_responder().await;
    create_invite(&admin, json!({"email": responder.email})).await;

    delete_account(&responder).await.expect_success();

    let addresses: Vec<String> = sqlx::query_scalar(
        "SELECT email FROM users UNION SELECT email FROM link_tokens
         UNION SELECT email FROM invites UNION SELECT email FROM members WHERE email IS NOT NULL
         UNION SELECT entity_label COLLATE utf8mb4_bin FROM activity_entries",
    )
    .fetch_all(&app.state.pool)
    .await
    .unwrap();
    assert!(addresses.contains(&admin.email));
    assert!(!addresses.contains(&responder.email));
}

#[tokio::test]
async fn deletion_labels_an_invite_to_a_shared_address_with_its_own_member() {
    let (app, admin, responder) = start_with_responder().await;
    let member_id = add_member(&admin, json!({"name": "Bob Roy"})).await;
    let invite =
        create_invite(&admin, json!({"email": responder.email, "memberId": member_id})).await;

    delete_account(&responder).await.expect_success();

    let query = sqlx::query_scalar::<_, String>(
        "SELECT entity_label FROM activity_entries WHERE entity_id = ?",
    );
    let invite_id = uuid::Uuid::parse_str(&get_id(&invite)).unwrap();
    assert_eq!(query.bind(invite_id).fetch_one(&app.state.pool).await.unwrap(), "Bob Roy");
}

#[tokio::test]
async fn deletion_clears_the_member_from_an_active_incident() {
    let (_app, admin, responder) = start_with_responder().await;
    let incident_id = admin.open_incident().await;
    responder.set_status(&incident_id, "responding").await;

    delete_account(&responder).await.expect_success();

    let timeline = &admin.get_incident(&incident_id).await["timeline"];
    assert_eq!(collect_field(timeline, "state"), ["responding", "cleared"]);
    assert_eq!(collect_field(timeline, "memberName"), ["Test responder"; 2]);
}

#[tokio::test]
async fn deletion_erases_the_pings_of_that_member_only() {
    let (app, admin, responder) = start_with_responder().await;
    let incident_id = admin.open_incident().await;
    for (member, lat) in [(&admin, 41.0), (&responder, 42.0)] {
        member.set_status(&incident_id, "responding").await;
        let ping = json!({"lat": lat, "lng": -87.6, "accuracyM": 10});
        member.post(&format!("/incidents/{incident_id}/pings"), ping).await.expect_success();
    }

    delete_account(&responder).await.expect_success();

    let query = sqlx::query_scalar::<_, f64>("SELECT lat FROM location_pings");
    assert_eq!(query.fetch_all(&app.state.pool).await.unwrap(), [41.0]);
}

#[tokio::test]
async fn deletion_requires_the_current_password() {
    let (_app, _, responder) = start_with_responder().await;

    let response = responder.post("/account/delete", json!({})).await;

    response.assert_field_error("currentPassword", "required");
}

#[tokio::test]
async fn deletion_by_a_last_admin_changes_no_membership() {
    let (app, other_admin) = TestApp::start_with_admin().await;
    let admin = app.create_admin().await;
    app.create_member(&admin, "responder").await;
    let other_membership = join_department(&other_admin, &admin).await;

    delete_account(&admin).await.assert_problem(409, "last_admin");

    assert_eq!(other_membership.get("/members").await.status, 200);
}

#[tokio::test]
async fn concurrent_deletions_by_two_admins_leave_one() {
    let (app, first) = TestApp::start_with_admin().await;
    let second = app.create_member(&first, "admin").await;
    app.create_member(&first, "responder").await;

    let responses = tokio::join!(delete_account(&first), delete_account(&second));

    let mut statuses = [responses.0.status, responses.1.status];
    statuses.sort();
    assert_eq!(statuses, [204, 409]);
}

#[tokio::test]
async fn last_admin_can_delete_the_account_when_no_other_active_member_has_one() {
    let (_app, admin, responder) = start_with_responder().await;
    deactivate_member(&admin, &responder.member_id).await;
    admin.post("/members", json!({"name": "No Account"})).await.expect_success();

    assert_eq!(delete_account(&admin).await.status, 204);
}

#[tokio::test]
async fn deletion_by_the_only_member_keeps_only_the_invites_for_an_admin() {
    let (app, admin) = TestApp::start_with_admin().await;
    let mut invites = Vec::new();
    for (role, expected_status) in [("responder", 404), ("admin", 200)] {
        invites.push((create_invite(&admin, json!({"role": role})).await, expected_status));
    }

    delete_account(&admin).await.expect_success();

    let user = app.create_user("Successor").await;
    for (invite, expected_status) in invites {
        assert_eq!(
            redeem_code(&user, invite["code"].as_str().unwrap()).await.status,
            expected_status
        );
    }
}

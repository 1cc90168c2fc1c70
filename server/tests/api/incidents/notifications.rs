use crate::members::{deactivate_member, patch_member};
use crate::support::*;

const PREFERENCES_PATH: &str = "/notification-preferences";

async fn set_preference(client: &Client, is_enabled: bool) {
    client.put(PREFERENCES_PATH, json!({"emailOnNewIncident": is_enabled})).await.expect_success();
}

async fn set_email_verified(app: &TestApp, client: &Client, is_verified: bool) {
    let query = sqlx::query("UPDATE users SET email_verified = ? WHERE email = ?");
    query.bind(is_verified).bind(&client.email).execute(&app.state.pool).await.unwrap();
}

/// Returns the application, its admin and a responder who opted in with a verified address.
async fn start_with_subscriber() -> (TestApp, Client, Client) {
    let (app, admin) = TestApp::start_with_admin().await;
    let subscriber = app.create_member(&admin, "responder").await;
    set_email_verified(&app, &subscriber, true).await;
    set_preference(&subscriber, true).await;
    (app, admin, subscriber)
}

/// Counts the incident mails so far. It first waits for the mail of one more incident, which is
/// queued after them.
async fn count_mails(app: &TestApp, admin: &Client, subscriber: &Client) -> usize {
    admin.post_incident(json!({"address": "Sentinel"})).await.expect_success();
    app.smtp_server.wait_for_mails(&subscriber.email, "Sentinel", 1).await;
    app.smtp_server.wait_for_mails(&subscriber.email, "Alder Street", 0).await.len()
}

#[tokio::test]
async fn preference_is_per_member_and_off_by_default() {
    let (_app, admin, subscriber) = start_with_subscriber().await;

    assert_eq!(subscriber.get(PREFERENCES_PATH).await.expect_success()["emailOnNewIncident"], true);
    assert_eq!(admin.get(PREFERENCES_PATH).await.expect_success()["emailOnNewIncident"], false);
}

#[tokio::test]
async fn mail_has_the_number_type_local_time_and_address_but_no_notes() {
    let (app, admin, subscriber) = start_with_subscriber().await;
    app.clock.advance_minutes(11 * 60 + 30);

    admin.post_incident(json!({"type": "ems", "notes": "Chest pain"})).await.expect_success();

    let mail = &app.smtp_server.wait_for_mails(&subscriber.email, "New call", 1).await[0];
    assert_eq!(mail.subject, "New call 2027-0001: EMS at 418 Alder Street");
    assert!(mail.body.contains("23:30, Sat Jan 9, 2027"), "{}", mail.body);
    assert!(!mail.body.contains("Chest pain"), "{}", mail.body);
}

#[tokio::test]
async fn repeated_create_sends_one_mail() {
    let (app, admin, subscriber) = start_with_subscriber().await;
    let id = admin.open_incident().await;
    app.smtp_server.wait_for_mails(&subscriber.email, "New call", 1).await;

    admin.post_incident(json!({"id": id})).await.expect_success();

    assert_eq!(count_mails(&app, &admin, &subscriber).await, 1);
}

#[tokio::test]
async fn only_an_incident_opened_within_the_hour_sends_mail() {
    let (app, admin, subscriber) = start_with_subscriber().await;

    for opened_at in ["2027-01-09T16:59:59Z", "2027-01-09T17:00:00Z"] {
        admin.post_incident(json!({"openedAt": opened_at})).await.expect_success();
    }

    app.smtp_server.wait_for_mails(&subscriber.email, "2027-0002", 1).await;
    assert_eq!(count_mails(&app, &admin, &subscriber).await, 1);
}

#[tokio::test]
async fn member_who_opted_out_gets_no_mail() {
    let (app, admin, subscriber) = start_with_subscriber().await;
    set_preference(&subscriber, false).await;

    admin.open_incident().await;

    set_preference(&subscriber, true).await;
    assert_eq!(count_mails(&app, &admin, &subscriber).await, 0);
}

#[tokio::test]
async fn unverified_address_gets_no_mail() {
    let (app, admin, subscriber) = start_with_subscriber().await;
    set_email_verified(&app, &subscriber, false).await;

    admin.open_incident().await;

    set_email_verified(&app, &subscriber, true).await;
    assert_eq!(count_mails(&app, &admin, &subscriber).await, 0);
}

#[tokio::test]
async fn deactivated_member_gets_no_mail() {
    let (app, admin, subscriber) = start_with_subscriber().await;
    deactivate_member(&admin, &subscriber.member_id).await;

    admin.open_incident().await;

    patch_member(&admin, &subscriber.member_id, json!({"active": true})).await.expect_success();
    assert_eq!(count_mails(&app, &admin, &subscriber).await, 0);
}

#[tokio::test]
async fn incident_of_another_department_sends_no_mail() {
    let (app, admin, subscriber) = start_with_subscriber().await;

    app.create_admin().await.open_incident().await;

    assert_eq!(count_mails(&app, &admin, &subscriber).await, 0);
}

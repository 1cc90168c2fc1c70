use chrono::TimeDelta;
use futures_util::future::join_all;
use tokio::io::AsyncWriteExt;
use tokio::net::TcpListener;
use watchdesk_server::send_expiry_reminders;

use super::support::*;
use crate::account::verify_email;
use crate::members::deactivate_member;
use crate::support::*;

async fn request_and_verify_email(app: &TestApp, member: &Client) {
    member.post("/account/email/resend", json!({})).await.expect_success();
    verify_email(app, member).await;
}

async fn create_verified_member(app: &TestApp, admin: &Client, role: &str) -> Client {
    let member = app.create_member(admin, role).await;
    request_and_verify_email(app, &member).await;
    member
}

/// Returns the bodies of the digests received so far. The job awaits each delivery.
async fn list_digests(app: &TestApp, recipient: &Client) -> Vec<String> {
    let mails = app.smtp_server.wait_for_mails(&recipient.email, "renewal", 0).await;
    mails.into_iter().map(|mail| mail.body.replace("\r\n", "\n").trim().to_owned()).collect()
}

async fn run_job(app: &TestApp) {
    send_expiry_reminders(&app.state).await.unwrap();
}

/// Starts an SMTP server that refuses every session, and returns its URL.
async fn start_unavailable_smtp_server() -> String {
    let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
    let url = format!("smtp://{}", listener.local_addr().unwrap());
    tokio::spawn(async move {
        while let Ok((mut stream, _)) = listener.accept().await {
            stream.write_all(b"421 Service not available\r\n").await.unwrap();
        }
    });
    url
}

#[tokio::test]
async fn reminders_are_sent_once_at_60_days_and_once_on_the_expiry_date() {
    let (app, admin) = TestApp::start_with_admin().await;
    let holder = create_verified_member(&app, &admin, "responder").await;
    create_certification(&admin, &holder, json!({"expiresOn": "2027-03-11"})).await;
    // Chicago's date changes at 06:00Z.
    let steps = [
        ("2027-01-10T05:59:00Z", 0),
        ("2027-01-10T06:00:00Z", 1),
        ("2027-01-10T06:00:00Z", 1),
        ("2027-03-11T05:59:00Z", 1),
        ("2027-03-11T06:00:00Z", 2),
        ("2027-03-12T06:00:00Z", 2),
    ];

    for (time, expected_count) in steps {
        app.clock.set_time(time);
        run_job(&app).await;

        assert_eq!(list_digests(&app, &holder).await.len(), expected_count, "{time}");
    }
}

#[tokio::test]
async fn holder_digest_has_their_own_and_training_officer_digest_has_all() {
    let (app, admin) = TestApp::start_with_admin().await;
    let holder = create_verified_member(&app, &admin, "responder").await;
    let officer = create_verified_member(&app, &admin, "training_officer").await;
    create_certification(&admin, &holder, json!({})).await;
    create_certification(&admin, &officer, json!({"name": "Instructor I"})).await;
    create_certification(&admin, &admin, json!({"name": "CPR", "expiresOn": "2027-01-08"})).await;

    run_job(&app).await;

    let holder_digest = "1 certification needs renewal at Test Fire.\n\n\
        Yours:\n- EMT-Basic expires in 30 days, on Feb 8, 2027\n\n\
        Once you have renewed, show the new card to your training officer.";
    assert_eq!(list_digests(&app, &holder).await, [holder_digest]);
    let officer_digest = "3 certifications need renewal at Test Fire.\n\n\
        Yours:\n- Instructor I expires in 30 days, on Feb 8, 2027\n\n\
        Other members:\n- Test Admin: CPR expired on Jan 8, 2027\n\
        - Test responder: EMT-Basic expires in 30 days, on Feb 8, 2027\n\n\
        To record a renewal, open Training in Watchdesk and choose Certifications.";
    assert_eq!(list_digests(&app, &officer).await, [officer_digest]);
}

#[tokio::test]
async fn concurrent_runs_on_two_instances_mail_once() {
    let (first_app, admin) = TestApp::start_with_admin().await;
    let variables = [("SMTP_URL", first_app.smtp_server.url.as_str())];
    let second_app = first_app.start_second_instance(&variables).await;
    let holder = create_verified_member(&first_app, &admin, "responder").await;
    let officer = create_verified_member(&first_app, &admin, "training_officer").await;
    create_certification(&admin, &holder, json!({})).await;

    join_all([&first_app, &second_app, &first_app, &second_app].map(run_job)).await;

    assert_eq!(list_digests(&first_app, &holder).await.len(), 1);
    assert_eq!(list_digests(&first_app, &officer).await.len(), 1);
}

#[tokio::test]
async fn failed_delivery_is_retried_by_a_later_run() {
    let (app, admin) = TestApp::start_with_admin().await;
    let holder = create_verified_member(&app, &admin, "responder").await;
    create_certification(&admin, &holder, json!({"expiresOn": "2027-01-09"})).await;
    let smtp_url = start_unavailable_smtp_server().await;
    let failing_app = app.start_second_instance(&[("SMTP_URL", &smtp_url)]).await;

    run_job(&failing_app).await;
    app.clock.advance_by(TimeDelta::days(2));
    run_job(&app).await;

    assert_eq!(list_digests(&app, &holder).await.len(), 1);
}

#[tokio::test]
async fn failure_for_one_recipient_neither_blocks_nor_repeats_another() {
    let (app, admin) = TestApp::start_with_admin().await;
    let holder = create_verified_member(&app, &admin, "responder").await;
    let officer = create_verified_member(&app, &admin, "training_officer").await;
    create_certification(&admin, &holder, json!({})).await;
    sqlx::query("UPDATE users SET email = 'undeliverable' WHERE email = ?")
        .bind(&holder.email)
        .execute(&app.state.pool)
        .await
        .unwrap();

    run_job(&app).await;
    run_job(&app).await;

    assert_eq!(list_digests(&app, &officer).await.len(), 1);
}

#[tokio::test]
async fn unverified_deactivated_and_unrelated_members_get_no_digest() {
    let (app, admin) = TestApp::start_with_admin().await;
    request_and_verify_email(&app, &admin).await;
    let unverified_holder = app.create_member(&admin, "responder").await;
    let deactivated_officer = create_verified_member(&app, &admin, "training_officer").await;
    deactivate_member(&admin, &deactivated_officer.member_id).await;
    let other_admin = app.create_admin().await;
    let other_officer = create_verified_member(&app, &other_admin, "training_officer").await;
    create_certification(&admin, &unverified_holder, json!({})).await;

    run_job(&app).await;

    for member in [&admin, &unverified_holder, &deactivated_officer, &other_officer] {
        assert_eq!(list_digests(&app, member).await, Vec::<String>::new());
    }
}

#[tokio::test]
async fn digest_omits_certifications_that_need_no_renewal() {
    let (app, admin) = TestApp::start_with_admin().await;
    let officer = create_verified_member(&app, &admin, "training_officer").await;
    let deactivated_holder = create_verified_member(&app, &admin, "responder").await;
    create_certification(&admin, &deactivated_holder, json!({})).await;
    deactivate_member(&admin, &deactivated_holder.member_id).await;
    renew_certification(&admin, &create_certification(&admin, &admin, json!({})).await).await;
    create_certification(&admin, &admin, json!({"expiresOn": null})).await;

    run_job(&app).await;

    assert_eq!(list_digests(&app, &officer).await, Vec::<String>::new());
}

#[tokio::test]
async fn expiry_reminder_stays_due_for_60_days() {
    let (app, admin) = TestApp::start_with_admin().await;
    let holder = create_verified_member(&app, &admin, "responder").await;

    for (expires_on, expected_count) in [("2026-11-09", 0), ("2026-11-10", 1)] {
        create_certification(&admin, &holder, json!({"expiresOn": expires_on})).await;
        run_job(&app).await;

        assert_eq!(list_digests(&app, &holder).await.len(), expected_count, "{expires_on}");
    }
}

#[tokio::test]
async fn edit_repeats_a_reminder_only_if_the_expiry_date_changes() {
    let (app, admin) = TestApp::start_with_admin().await;
    let holder = create_verified_member(&app, &admin, "responder").await;
    let path = create_certification(&admin, &holder, json!({})).await;
    run_job(&app).await;

    for (change, expected_count) in
        [(json!({"name": "AEMT"}), 1), (json!({"expiresOn": "2027-01-20"}), 2)]
    {
        admin.patch(&path, change).await.expect_success();
        run_job(&app).await;

        assert_eq!(list_digests(&app, &holder).await.len(), expected_count);
    }
}

#[tokio::test]
async fn certification_with_a_sent_reminder_can_be_deleted() {
    let (app, admin) = TestApp::start_with_admin().await;
    let holder = create_verified_member(&app, &admin, "responder").await;
    let path = create_certification(&admin, &holder, json!({})).await;
    run_job(&app).await;

    admin.delete(&path).await.expect_success();

    admin.get(&path).await.assert_problem(404, "not_found");
}

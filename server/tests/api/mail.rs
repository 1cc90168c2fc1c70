use watchdesk_server::mail::Mail;

use crate::support::*;

#[tokio::test]
async fn line_break_in_a_subject_cannot_add_a_header() {
    let app = TestApp::start().await;
    let mail = Mail {
        recipient: "chief@example.org".to_owned(),
        subject: "Fire\r\nTo: other@example.org\r\n\r\nInjected".to_owned(),
        body: "418 Alder Street".to_owned(),
    };

    app.state.mailer.send_mail_in_background(mail);

    let mails = app.smtp_server.wait_for_mails("chief@example.org", "Fire", 1).await;
    assert_eq!(mails[0].body.trim(), "418 Alder Street");
}

#[tokio::test]
async fn control_characters_and_encoded_words_arrive_as_plain_text() {
    let app = TestApp::start().await;
    let mail = Mail {
        recipient: "chief@example.org".to_owned(),
        subject: "Fire\nat =?utf-8?q?Mill?=".to_owned(),
        body: "418\r.\rAlder\0Street\nUnit 2".to_owned(),
    };

    app.state.mailer.send_mail_in_background(mail);

    let mails = app.smtp_server.wait_for_mails("chief@example.org", "Fire", 1).await;
    assert_eq!(mails[0].subject, "Fire at = ?utf-8?q?Mill?=");
    assert_eq!(mails[0].body.trim(), "418 . Alder Street\nUnit 2");
}

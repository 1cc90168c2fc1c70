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

use anyhow::Context;
use lettre::message::Mailbox;
use lettre::message::header::ContentType;
use lettre::{AsyncSmtpTransport, AsyncTransport, Message, Tokio1Executor};

use crate::config::Config;

/// A plain-text message to one address.
pub struct Mail {
    pub recipient: String,
    pub subject: String,
    pub body: String,
}

#[derive(Clone)]
pub struct Mailer {
    transport: AsyncSmtpTransport<Tokio1Executor>,
    sender: Mailbox,
}

impl Mailer {
    /// Opens no connection, so an unreachable mail server cannot stop start-up.
    pub fn new(config: &Config) -> anyhow::Result<Self> {
        let builder = AsyncSmtpTransport::<Tokio1Executor>::from_url(config.smtp_url.as_str())
            .context("SMTP_URL is invalid")?;
        Ok(Self { transport: builder.build(), sender: config.mail_from.clone() })
    }

    /// Resolves once the mail server has accepted `mail`.
    pub async fn send_mail(&self, mail: Mail) -> anyhow::Result<()> {
        let message = Message::builder()
            .from(self.sender.clone())
            .to(Mailbox::new(None, mail.recipient.parse()?))
            .subject(mail.subject)
            .message_id(None)
            .header(ContentType::TEXT_PLAIN)
            .body(mail.body)?;
        self.transport.send(message).await?;
        Ok(())
    }

    /// Sends `mail` from its own task and logs a failure, so SMTP never delays or fails a request.
    pub fn send_mail_in_background(&self, mail: Mail) {
        let mailer = self.clone();
        tokio::spawn(async move {
            if let Err(error) = mailer.send_mail(mail).await {
                tracing::error!(error = format!("{error:#}"), "mail delivery failed");
            }
        });
    }
}

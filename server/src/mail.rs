use anyhow::Context;
use futures_util::{StreamExt, stream};
use lettre::message::Mailbox;
use lettre::message::header::ContentType;
use lettre::{AsyncSmtpTransport, AsyncTransport, Message, Tokio1Executor};
use tokio::sync::mpsc::unbounded_channel;

use crate::config::Config;

/// Each concurrent mail opens a connection, and mail servers limit those per client.
const MAX_CONCURRENT_MAILS: usize = 4;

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

    pub fn send_mail_in_background(&self, mail: Mail) {
        self.start_queue()(mail);
    }

    /// Returns a function that enqueues a mail. A task sends the mails and logs each failure, so
    /// SMTP never delays or fails a request.
    pub fn start_queue(&self) -> impl Fn(Mail) {
        let (sender, mut receiver) = unbounded_channel();
        let mailer = self.clone();
        tokio::spawn(async move {
            let mut results = stream::poll_fn(|context| receiver.poll_recv(context))
                .map(|mail| mailer.send_mail(mail))
                .buffer_unordered(MAX_CONCURRENT_MAILS);
            while let Some(result) = results.next().await {
                if let Err(error) = result {
                    tracing::error!(error = format!("{error:#}"), "mail delivery failed");
                }
            }
        });
        // The receiver is dropped only at shutdown.
        move |mail| drop(sender.send(mail))
    }
}

use std::fmt::{self, Display};
use std::sync::Arc;
use std::time::Duration;

use anyhow::Context;
use lettre::message::Mailbox;
use lettre::message::header::ContentType;
use lettre::transport::smtp;
use lettre::{AsyncSmtpTransport, AsyncTransport, Message, Tokio1Executor};
use tokio::runtime::Handle;
use tokio::sync::{Semaphore, watch};
use tokio::time::error::Elapsed;
use tokio::time::timeout;

use crate::config::Config;

/// Each concurrent mail opens a connection, and mail servers limit those per client.
const MAX_CONCURRENT_MAILS: usize = 10;
const MAX_CONCURRENT_MAILS_PER_QUEUE: usize = 4;

/// Lettre's own timeout covers only the TCP handshake, not a mail server that stops answering.
const SEND_TIMEOUT: Duration = Duration::from_secs(45);

/// How long a queued mail is kept while the mail server is unavailable.
const DELIVERY_TIMEOUT: Duration = Duration::from_hours(1);
const MIN_RETRY_DELAY: Duration = Duration::from_millis(250);
const MAX_RETRY_DELAY: Duration = Duration::from_mins(2);

/// How long queued mail can delay the exit of the process.
const SHUTDOWN_TIMEOUT: Duration = Duration::from_secs(10);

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
    permits: Arc<Semaphore>,
    /// Runs the queued mails, because a worker drops its own tasks when the HTTP server stops.
    runtime: Handle,
    /// Becomes true in `shut_down`. Each queued mail holds one receiver.
    shutdown_sender: watch::Sender<bool>,
}

impl Mailer {
    /// Opens no connection, so an unreachable mail server cannot stop start-up.
    pub fn new(config: &Config) -> anyhow::Result<Self> {
        let builder = AsyncSmtpTransport::<Tokio1Executor>::from_url(config.smtp_url.as_str())
            .context("SMTP_URL is invalid")?;
        Ok(Self {
            transport: builder.build(),
            sender: config.mail_from.clone(),
            permits: Arc::new(Semaphore::new(MAX_CONCURRENT_MAILS)),
            runtime: Handle::current(),
            shutdown_sender: watch::Sender::new(false),
        })
    }

    /// Makes one attempt, and resolves once the mail server has accepted `mail`.
    pub async fn send_mail(&self, mail: Mail) -> anyhow::Result<()> {
        self.send_message(self.build_message(mail)?).await
    }

    pub fn send_mail_in_background(&self, mail: Mail) {
        self.start_queue()(mail);
    }

    /// Returns a function that enqueues a mail. A task sends it and logs a failure, so SMTP never
    /// delays or fails a request. A long queue leaves connections free for the other queues.
    pub fn start_queue(&self) -> impl Fn(Mail) {
        let queue_permits = Arc::new(Semaphore::new(MAX_CONCURRENT_MAILS_PER_QUEUE));
        move |mail| {
            let (mailer, queue_permits) = (self.clone(), Arc::clone(&queue_permits));
            let shutdown_receiver = self.shutdown_sender.subscribe();
            self.runtime.spawn(async move {
                let delivery = mailer.send_with_retries(mail, &queue_permits, shutdown_receiver);
                let result = timeout(DELIVERY_TIMEOUT, delivery).await.map_err(anyhow::Error::from);
                if let Err(error) = result.flatten() {
                    tracing::error!(error = format!("{error:#}"), "mail delivery failed");
                }
            });
        }
    }

    /// Gives each queued mail one last attempt, and waits up to `SHUTDOWN_TIMEOUT` for them.
    pub async fn shut_down(&self) {
        let sender = &self.shutdown_sender;
        tracing::info!(mail_count = sender.receiver_count(), "sending queued mail");
        sender.send_replace(true);
        if timeout(SHUTDOWN_TIMEOUT, sender.closed()).await.is_err() {
            tracing::error!(mail_count = sender.receiver_count(), "discarding queued mail");
        }
    }

    async fn send_with_retries(
        &self,
        mail: Mail,
        queue_permits: &Semaphore,
        mut shutdown_receiver: watch::Receiver<bool>,
    ) -> anyhow::Result<()> {
        let message = self.build_message(mail)?;
        let mut delay = MIN_RETRY_DELAY;
        loop {
            let permits = (queue_permits.acquire().await?, self.permits.acquire().await?);
            let is_last_attempt = *shutdown_receiver.borrow();
            // Boxed, so that a waiting mail does not hold the memory of an SMTP session.
            match Box::pin(self.send_message(message.clone())).await {
                Err(error) if !is_last_attempt && is_transient(&error) => {
                    tracing::warn!(error = format!("{error:#}"), "mail delivery will be retried");
                }
                result => return result,
            }
            drop(permits);
            // A shutdown ends the delay early.
            let _ = timeout(delay, shutdown_receiver.changed()).await;
            delay = MAX_RETRY_DELAY.min(delay * 2);
        }
    }

    fn build_message(&self, mail: Mail) -> anyhow::Result<Message> {
        // A mail client would decode `=?…?=` as an RFC 2047 word, and some mail servers take a
        // bare carriage return for the end of a line.
        let subject = mail.subject.replace(char::is_control, " ").replace("=?", "= ?");
        let body =
            mail.body.replace(|character: char| character.is_control() && character != '\n', " ");
        Ok(Message::builder()
            .from(self.sender.clone())
            .to(Mailbox::new(None, mail.recipient.parse()?))
            .subject(subject)
            .message_id(None)
            .header(ContentType::TEXT_PLAIN)
            .body(body)?)
    }

    async fn send_message(&self, message: Message) -> anyhow::Result<()> {
        timeout(SEND_TIMEOUT, self.transport.send(message)).await?.map_err(SmtpError)?;
        Ok(())
    }
}

/// Omits the text of the mail server's reply, which can quote the recipient or a sign-in link.
#[derive(Debug)]
struct SmtpError(smtp::Error);

impl Display for SmtpError {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        match self.0.status() {
            Some(status) => write!(formatter, "the mail server replied with status {status}"),
            None if self.0.is_response() => {
                formatter.write_str("the mail server's reply is malformed")
            }
            None => self.0.fmt(formatter),
        }
    }
}

impl std::error::Error for SmtpError {}

/// Only a 5xx reply, or a message that the server cannot carry, fails the same way each time.
fn is_transient(error: &anyhow::Error) -> bool {
    match error.downcast_ref::<SmtpError>() {
        Some(SmtpError(error)) => !error.is_permanent() && !error.is_client(),
        None => error.is::<Elapsed>(),
    }
}

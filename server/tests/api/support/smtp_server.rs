use std::time::Duration;

use mail_parser::MessageParser;
use tokio::io::{AsyncBufReadExt, AsyncWriteExt, BufReader};
use tokio::net::{TcpListener, TcpStream};
use tokio::sync::watch;

const DELIVERY_TIMEOUT: Duration = Duration::from_secs(20);

#[derive(Clone, Debug)]
pub struct ReceivedMail {
    pub recipient: String,
    pub subject: String,
    pub body: String,
}

/// An SMTP server on a loopback port that records every message.
pub struct SmtpServer {
    pub url: String,
    mails: watch::Sender<Vec<ReceivedMail>>,
}

impl SmtpServer {
    pub async fn start() -> Self {
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let url = format!("smtp://{}", listener.local_addr().unwrap());
        let server = Self { url, mails: watch::Sender::default() };
        let mails = server.mails.clone();
        tokio::spawn(async move {
            while let Ok((stream, _)) = listener.accept().await {
                tokio::spawn(serve_connection(stream, mails.clone()));
            }
        });
        server
    }

    /// Waits for `count` mails to `recipient` whose subject contains `subject`, and returns all such.
    pub async fn wait_for_mails(
        &self,
        recipient: &str,
        subject: &str,
        count: usize,
    ) -> Vec<ReceivedMail> {
        let is_match =
            |mail: &&ReceivedMail| mail.recipient == recipient && mail.subject.contains(subject);
        let mut receiver = self.mails.subscribe();
        let delivery = receiver.wait_for(|mails| mails.iter().filter(is_match).count() >= count);
        let Ok(mails) = tokio::time::timeout(DELIVERY_TIMEOUT, delivery).await else {
            panic!("expected {count} mails to {recipient} with subject {subject:?}");
        };
        mails.unwrap().iter().filter(is_match).cloned().collect()
    }
}

async fn serve_connection(
    stream: TcpStream,
    mails: watch::Sender<Vec<ReceivedMail>>,
) -> std::io::Result<()> {
    let (reader, mut writer) = stream.into_split();
    let mut lines = BufReader::new(reader).lines();
    writer.write_all(b"220 localhost\r\n").await?;

    while let Some(command) = lines.next_line().await? {
        if command == "DATA" {
            writer.write_all(b"354 Start mail input\r\n").await?;
            let mut source = String::new();
            while let Some(line) = lines.next_line().await?.filter(|line| line != ".") {
                source += line.strip_prefix('.').unwrap_or(&line);
                source += "\n";
            }
            mails.send_modify(|mails| mails.push(parse_mail(&source)));
        }
        writer.write_all(b"250 OK\r\n").await?;
    }
    Ok(())
}

fn parse_mail(source: &str) -> ReceivedMail {
    let message = MessageParser::default().parse(source).unwrap();
    ReceivedMail {
        recipient: message.to().unwrap().first().unwrap().address().unwrap().to_owned(),
        subject: message.subject().unwrap().to_owned(),
        body: message.body_text(0).unwrap().into_owned(),
    }
}

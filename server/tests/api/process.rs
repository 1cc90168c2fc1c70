//! Tests of the compiled binary: settings, migrations, logs and shutdown.

use std::io::{BufRead, BufReader, Lines, Read, Write};
use std::net::{TcpListener, TcpStream};
use std::process::{Child, ChildStdout, Command, Stdio};

use tempfile::TempDir;

use crate::support::*;

/// Port 0 is never connectable.
const UNREACHABLE_SMTP_URL: &str = "smtp://127.0.0.1:0";

fn build_command(database: &TestDatabase, media_directory: &TempDir) -> Command {
    let mut command = Command::new(env!("CARGO_BIN_EXE_watchdesk-server"));
    command.env_clear().envs(build_variables(database, media_directory, UNREACHABLE_SMTP_URL));
    command
}

struct ServerProcess {
    child: Child,
    log_lines: Lines<BufReader<ChildStdout>>,
    _media_directory: TempDir,
}

impl ServerProcess {
    /// Starts the binary and returns it with its address.
    fn spawn(database: &TestDatabase) -> (Self, String) {
        Self::spawn_with_smtp_url(database, UNREACHABLE_SMTP_URL)
    }

    fn spawn_with_smtp_url(database: &TestDatabase, smtp_url: &str) -> (Self, String) {
        let media_directory = TempDir::new().unwrap();
        let mut command = build_command(database, &media_directory);
        let mut child = command.env("SMTP_URL", smtp_url).stdout(Stdio::piped()).spawn().unwrap();
        let log_lines = BufReader::new(child.stdout.take().unwrap()).lines();
        let mut process = Self { child, log_lines, _media_directory: media_directory };
        let address = process.read_log_event("listening")["fields"]["address"].take();
        (process, address.as_str().unwrap().to_owned())
    }

    #[cfg(unix)]
    fn send_sigterm(&self) {
        Command::new("kill").arg(self.child.id().to_string()).status().unwrap();
    }

    fn read_log_event(&mut self, message_prefix: &str) -> Value {
        let mut events =
            self.log_lines.by_ref().map(|line| line.unwrap().parse::<Value>().unwrap());
        events
            .find(|event| event["fields"]["message"].as_str().unwrap().starts_with(message_prefix))
            .unwrap()
    }
}

impl Drop for ServerProcess {
    fn drop(&mut self) {
        self.child.kill().unwrap();
        self.child.wait().unwrap();
    }
}

#[tokio::test]
async fn invalid_setting_stops_the_server_with_one_line_that_names_it() {
    let database = TestDatabase::acquire().await;
    let media_directory = TempDir::new().unwrap();
    let cases = [
        ("DATABASE_URL", ""),
        ("DATABASE_URL", "postgres://127.0.0.1/watchdesk"),
        ("DATABASE_URL", "mysql://root@127.0.0.1:0/watchdesk"),
        ("JWT_SECRET", "too short"),
        ("MEDIA_DIRECTORY", ""),
        ("SMTP_URL", "mail.example.org"),
        ("MAIL_FROM", "Watchdesk"),
        ("PUBLIC_URL", "records.example.org"),
        ("BIND_ADDRESS", "8080"),
        ("DEPARTMENT_CREATOR_EMAILS", "chief"),
        ("CORS_ALLOWED_ORIGINS", "*"),
        ("TRUSTED_PROXIES", "proxy"),
    ];

    for (name, value) in cases {
        let output = build_command(&database, &media_directory).env(name, value).output().unwrap();

        let stderr = String::from_utf8(output.stderr).unwrap();
        assert_eq!(output.status.code(), Some(1), "{name}={value}");
        assert!(stderr.contains(name) && stderr.lines().count() == 1, "{name}={value}: {stderr}");
    }
}

#[cfg(unix)]
#[tokio::test]
async fn setting_that_is_not_utf_8_is_named_without_its_value() {
    use std::os::unix::ffi::OsStrExt;

    let database = TestDatabase::acquire().await;
    let media_directory = TempDir::new().unwrap();
    let mut command = build_command(&database, &media_directory);

    let output =
        command.env("JWT_SECRET", std::ffi::OsStr::from_bytes(b"secret\xff")).output().unwrap();

    let stderr = String::from_utf8(output.stderr).unwrap();
    assert_eq!(stderr, "watchdesk-server: JWT_SECRET is not UTF-8 text\n");
}

#[tokio::test]
async fn server_migrates_an_empty_database() {
    let database = TestDatabase::acquire_unmigrated().await;
    let (_process, address) = ServerProcess::spawn(&database);
    let body = json!({"email": "chief@example.org", "password": TEST_PASSWORD, "name": "Chief"});

    let request = reqwest::Client::new().post(format!("http://{address}/auth/signup")).json(&body);

    assert_eq!(TestResponse::receive(request).await.status, 201);
}

#[tokio::test]
async fn request_log_names_the_route_without_the_query_string() {
    let database = TestDatabase::acquire().await;
    let (mut process, address) = ServerProcess::spawn(&database);

    reqwest::get(format!("http://{address}/health?token=secret")).await.unwrap();

    let event = process.read_log_event("request completed");
    assert_eq!(event["fields"]["route"], "/health");
    assert!(!event.to_string().contains("secret"));
}

#[cfg(unix)]
#[tokio::test]
async fn sigterm_lets_a_request_in_progress_finish() {
    let database = TestDatabase::acquire().await;
    let (mut process, address) = ServerProcess::spawn(&database);
    let body = json!({"email": "chief@example.org", "password": TEST_PASSWORD, "name": "Chief"})
        .to_string();
    let mut stream = TcpStream::connect(&address).unwrap();
    write!(stream, "POST /auth/signup HTTP/1.1\r\nHost: {address}\r\nExpect: 100-continue\r\n")
        .unwrap();
    write!(stream, "Content-Type: application/json\r\nContent-Length: {}\r\n\r\n", body.len())
        .unwrap();
    // The interim response shows that the server has started the request.
    stream.peek(&mut [0]).unwrap();

    process.send_sigterm();
    process.read_log_event("SIGTERM");
    stream.write_all(body.as_bytes()).unwrap();

    let mut response = String::new();
    stream.read_to_string(&mut response).unwrap();
    assert!(response.contains("201 Created"), "{response}");
    assert!(process.child.wait().unwrap().success());
}

/// Blocks the test's runtime, so an `SmtpServer` on it answers nothing until the next `await`.
#[cfg(unix)]
fn request_magic_link_blocking(address: &str, email: &str) {
    let body = json!({"email": email}).to_string();
    let mut stream = TcpStream::connect(address).unwrap();
    write!(stream, "POST /auth/magic HTTP/1.1\r\nHost: {address}\r\nConnection: close\r\n")
        .unwrap();
    write!(stream, "Content-Type: application/json\r\nContent-Length: {}\r\n\r\n", body.len())
        .unwrap();
    stream.write_all(body.as_bytes()).unwrap();

    let mut response = String::new();
    stream.read_to_string(&mut response).unwrap();
    assert!(response.contains("202 Accepted"), "{response}");
}

#[cfg(unix)]
#[tokio::test]
async fn sigterm_sends_queued_mail() {
    let database = TestDatabase::acquire().await;
    let smtp_server = SmtpServer::start().await;
    let (mut process, address) = ServerProcess::spawn_with_smtp_url(&database, &smtp_server.url);
    request_magic_link_blocking(&address, "chief@example.org");

    process.send_sigterm();

    assert_eq!(process.read_log_event("sending queued mail")["fields"]["mail_count"], 1);
    smtp_server.wait_for_mails("chief@example.org", "Sign in", 1).await;
}

#[cfg(unix)]
#[tokio::test]
async fn sigterm_stops_the_server_when_the_mail_server_never_answers() {
    let database = TestDatabase::acquire().await;
    let smtp_listener = TcpListener::bind("127.0.0.1:0").unwrap();
    let smtp_url = format!("smtp://{}", smtp_listener.local_addr().unwrap());
    let (mut process, address) = ServerProcess::spawn_with_smtp_url(&database, &smtp_url);
    request_magic_link_blocking(&address, "chief@example.org");

    process.send_sigterm();

    assert_eq!(process.read_log_event("discarding queued mail")["fields"]["mail_count"], 1);
    assert!(process.child.wait().unwrap().success());
}

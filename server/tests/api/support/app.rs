use std::collections::HashMap;
use std::net::SocketAddr;
use std::sync::{Arc, LazyLock};

use actix_web::web::Data;
use argon2::{Argon2, PasswordHasher};
use serde_json::{Value, json};
use sqlx::{Executor, MySqlPool};
use tempfile::TempDir;
use uuid::Uuid;
use watchdesk_server::TokenKind;
use watchdesk_server::application::Application;
use watchdesk_server::config::Config;
use watchdesk_server::mail::Mailer;
use watchdesk_server::state::AppState;

use super::SmtpServer;
use super::client::{Client, get_id};
use super::clock::FakeClock;
use super::database::TestDatabase;

pub const TEST_PASSWORD: &str = "correct horse battery";

static TEST_PASSWORD_HASH: LazyLock<String> = LazyLock::new(|| {
    Argon2::default().hash_password(TEST_PASSWORD.as_bytes()).unwrap().to_string()
});

pub struct TestApp {
    pub address: SocketAddr,
    pub state: Data<AppState>,
    pub clock: Arc<FakeClock>,
    pub smtp_server: SmtpServer,
    database: Arc<TestDatabase>,
    _media_directory: TempDir,
}

/// Closes the application's pool before it releases the database, so that a background task
/// cannot write to the database of a later test.
struct DatabaseGuard {
    pool: MySqlPool,
    _database: Arc<TestDatabase>,
}

impl Drop for DatabaseGuard {
    fn drop(&mut self) {
        // The pool refuses new work at once. The future only waits for its connections.
        drop(self.pool.close());
    }
}

/// Returns valid settings for a server on `database`.
pub fn build_variables(
    database: &TestDatabase,
    media_directory: &TempDir,
    smtp_url: &str,
) -> HashMap<String, String> {
    let variables = [
        ("DATABASE_URL", database.url.as_str()),
        ("JWT_SECRET", "0123456789abcdef0123456789abcdef"),
        ("MEDIA_DIRECTORY", media_directory.path().to_str().unwrap()),
        ("SMTP_URL", smtp_url),
        ("MAIL_FROM", "Watchdesk <watchdesk@example.org>"),
        ("PUBLIC_URL", "https://records.example.org"),
        ("BIND_ADDRESS", "127.0.0.1:0"),
    ];
    variables.map(|(name, value)| (name.to_owned(), value.to_owned())).into()
}

impl TestApp {
    pub async fn start() -> Self {
        Self::start_with_variables(&[]).await
    }

    /// Starts the application and creates a department in `America/Chicago` with its admin.
    pub async fn start_with_admin() -> (Self, Client) {
        let app = Self::start().await;
        let admin = app.create_admin().await;
        (app, admin)
    }

    pub async fn start_with_variables(overrides: &[(&str, &str)]) -> Self {
        Self::start_on_database(Arc::new(TestDatabase::acquire().await), overrides).await
    }

    /// Starts another application on the database of this one.
    pub async fn start_second_instance(&self, overrides: &[(&str, &str)]) -> Self {
        Self::start_on_database(self.database.clone(), overrides).await
    }

    async fn start_on_database(database: Arc<TestDatabase>, overrides: &[(&str, &str)]) -> Self {
        // Shows the cause of a 500 in a failed test's output. Only the first call has an effect.
        let _ = tracing_subscriber::fmt().with_env_filter("warn").with_test_writer().try_init();

        let smtp_server = SmtpServer::start().await;
        let media_directory = TempDir::new().unwrap();
        let mut variables = build_variables(&database, &media_directory, &smtp_server.url);
        variables.extend(overrides.iter().map(|&(name, value)| (name.into(), value.into())));

        let config = Config::from_variables(&variables).unwrap();
        let clock = Arc::new(FakeClock::default());
        let mailer = Mailer::new(&config).unwrap();
        let state = Data::new(AppState::new(config, clock.clone(), mailer));
        // Each worker builds every route, which takes longer than most tests do.
        let application = Application::bind(state.clone(), 1).unwrap();
        let address = application.address;
        let guard = DatabaseGuard { pool: state.pool.clone(), _database: database.clone() };
        // The test's runtime drops this task, and so the guard, when the test ends.
        tokio::spawn(async move {
            let _guard = guard;
            application.run_until_stopped().await
        });
        Self { address, state, clock, smtp_server, database, _media_directory: media_directory }
    }

    pub fn create_anonymous_client(&self) -> Client {
        Client {
            // A request on a pooled connection can race the server's keep-alive timeout.
            http: reqwest::Client::builder().pool_max_idle_per_host(0).build().unwrap(),
            base_url: format!("http://{}", self.address),
            state: self.state.clone(),
            session_id: None,
            email: String::new(),
            department_id: String::new(),
            member_id: String::new(),
        }
    }

    /// Returns a client for `session`, the body of a sign-up or sign-in response.
    pub fn create_session_client(&self, session: &Value) -> Client {
        let token = session["accessToken"].as_str().unwrap();
        let claims =
            self.state.token_signer.verify_token(TokenKind::Access, token, self.state.clock.now());
        Client {
            session_id: Some(claims.unwrap().session_id),
            email: session["user"]["email"].as_str().unwrap().to_owned(),
            ..self.create_anonymous_client()
        }
    }

    /// Signs up, which also sends a verification mail.
    pub async fn create_user(&self, name: &str) -> Client {
        let email = format!("{}@example.org", Uuid::now_v7());
        let body = json!({"email": email, "password": TEST_PASSWORD, "name": name});
        let response = self.create_anonymous_client().post("/auth/signup", body).await;
        self.create_session_client(&response.expect_success())
    }

    /// Stores a user and a session directly, because a sign-up spends most of its time hashing.
    async fn insert_user(&self, name: &str) -> Client {
        let (user_id, session_id, now) = (Uuid::now_v7(), Uuid::now_v7(), self.state.clock.now());
        let email = format!("{user_id}@example.org");
        let insert_user = sqlx::query(
            "INSERT INTO users (id, email, name, password_hash, created_at) VALUES (?, ?, ?, ?, ?)",
        );
        let insert_session = sqlx::query(
            "INSERT INTO sessions (id, user_id, refresh_generation, created_at, refreshed_at)
             VALUES (?, ?, 0, ?, ?)",
        );
        for query in [
            insert_user.bind(user_id).bind(&email).bind(name).bind(&*TEST_PASSWORD_HASH).bind(now),
            insert_session.bind(session_id).bind(user_id).bind(now).bind(now),
        ] {
            query.execute(&self.state.pool).await.unwrap();
        }
        Client { session_id: Some(session_id), email, ..self.create_anonymous_client() }
    }

    pub async fn create_admin(&self) -> Client {
        self.create_admin_in_zone("America/Chicago").await
    }

    /// Creates a department and returns its admin.
    pub async fn create_admin_in_zone(&self, time_zone: &str) -> Client {
        let user = self.insert_user("Test Admin").await;
        let body = json!({"name": "Test Fire", "type": "volunteer", "timeZone": time_zone});
        let department = user.post("/departments", body).await.expect_success();
        let memberships = user.get("/memberships").await.expect_success();
        let member_id = get_id(&memberships["items"][0]["member"]);
        Client { department_id: get_id(&department), member_id, ..user }
    }

    pub async fn create_member(&self, admin: &Client, role: &str) -> Client {
        self.create_named_member(admin, role, &format!("Test {role}")).await
    }

    pub async fn create_named_member(&self, admin: &Client, role: &str, name: &str) -> Client {
        let user = self.insert_user(name).await;
        let invite = admin
            .post("/invites", json!({"email": user.email, "role": role}))
            .await
            .expect_success();
        let member =
            user.post("/invites/redeem", json!({"code": invite["code"]})).await.expect_success();
        Client { department_id: admin.department_id.clone(), member_id: get_id(&member), ..user }
    }

    /// Runs a statement that changes the schema, and makes the next test recreate the database.
    pub async fn execute_ddl(&self, statement: &'static str) {
        self.state.pool.execute("DELETE FROM _sqlx_migrations").await.unwrap();
        self.state.pool.execute(statement).await.unwrap();
    }

    /// Returns the actions of the activity entries for `entity_id`, oldest first.
    pub async fn list_activity_actions(&self, entity_id: &str) -> Vec<String> {
        sqlx::query_scalar(
            "SELECT action FROM activity_entries WHERE entity_id = ? ORDER BY at, id",
        )
        .bind(Uuid::parse_str(entity_id).unwrap())
        .fetch_all(&self.state.pool)
        .await
        .unwrap()
    }
}

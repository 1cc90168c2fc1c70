use futures_util::future::try_join_all;
use sqlx::Connection;
use tokio::task::JoinHandle;
use watchdesk_server::database::MAX_CONNECTIONS;

use super::proxy::{Proxy, ProxyMode};
use crate::support::*;

/// An application whose database has just become unreachable, with a full pool of idle connections.
struct Outage {
    app: TestApp,
    admin: Client,
    proxy: Proxy,
    monitor_task: JoinHandle<()>,
    _database: TestDatabase,
}

impl Outage {
    async fn begin(mode: ProxyMode) -> Self {
        let database = TestDatabase::acquire().await;
        let proxy = Proxy::start(&database.url).await;
        let app = TestApp::start_with_variables(&[("DATABASE_URL", proxy.url.as_str())]).await;
        let admin = app.create_admin().await;
        ping_whole_pool(&app).await.unwrap();
        wait_until(async || app.state.pool.num_idle() == MAX_CONNECTIONS as usize).await;

        let monitor = app.state.database_monitor.clone();
        let monitor_task = tokio::spawn(monitor.run_probes(app.state.config.database.clone()));
        proxy.set_mode(mode);
        Self { app, admin, proxy, monitor_task, _database: database }
    }

    async fn end(&self) {
        wait_until(async || !self.app.state.database_monitor.is_available()).await;
        self.proxy.set_mode(ProxyMode::Forward);
        wait_until(async || self.app.state.database_monitor.is_available()).await;
        // On a slow machine, the monitor could take a late ping for another outage.
        self.monitor_task.abort();
    }
}

async fn ping_whole_pool(app: &TestApp) -> sqlx::Result<()> {
    for mut connection in
        try_join_all((0..MAX_CONNECTIONS).map(|_| app.state.pool.acquire())).await?
    {
        connection.ping().await?;
    }
    Ok(())
}

#[tokio::test]
async fn request_returns_503_while_the_database_is_down() {
    let outage = Outage::begin(ProxyMode::Close).await;
    wait_until(async || !outage.app.state.database_monitor.is_available()).await;

    outage.admin.post_incident(json!({})).await.assert_problem(503, "service_unavailable");
}

#[tokio::test]
async fn pool_has_no_closed_connection_after_a_database_restart() {
    let outage = Outage::begin(ProxyMode::Close).await;

    outage.end().await;

    assert_eq!(outage.admin.post_incident(json!({})).await.status, 201);
    ping_whole_pool(&outage.app).await.unwrap();
}

#[tokio::test]
async fn request_to_an_unresponsive_database_returns_503_and_frees_its_connection() {
    let outage = Outage::begin(ProxyMode::Freeze).await;

    outage.admin.post_incident(json!({})).await.assert_problem(503, "service_unavailable");

    outage.end().await;
    ping_whole_pool(&outage.app).await.unwrap();
}

#[tokio::test]
async fn sign_up_during_an_smtp_outage_succeeds_and_is_mailed_afterwards() {
    let smtp_server = SmtpServer::start().await;
    let proxy = Proxy::start(&smtp_server.url.parse().unwrap()).await;
    proxy.set_mode(ProxyMode::Close);
    let app = TestApp::start_with_variables(&[("SMTP_URL", proxy.url.as_str())]).await;

    let user = app.create_user("Chief").await;
    proxy.wait_for_closed_connection().await;
    proxy.set_mode(ProxyMode::Forward);

    assert_eq!(smtp_server.wait_for_mails(&user.email, "", 1).await.len(), 1);
}

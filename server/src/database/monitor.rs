//! Detects database outages on a connection of its own.
//!
//! The pool cannot tell an outage from load: it retries a refused connection until its acquire
//! timeout, and a query to an unresponsive server has no timeout at all.

use std::convert::Infallible;
use std::time::{Duration, Instant};

use sqlx::mysql::MySqlConnectOptions;
use sqlx::{ConnectOptions, Connection};
use tokio::sync::watch;
use tokio::time::{sleep, timeout};

use crate::http::ApiError;

const PROBE_INTERVAL: Duration = Duration::from_millis(250);
const PING_TIMEOUT: Duration = Duration::from_secs(2);
const CONNECT_TIMEOUT: Duration = Duration::from_secs(10);

#[derive(Clone)]
pub struct DatabaseMonitor {
    /// `None` during an outage.
    available_since: watch::Sender<Option<Instant>>,
}

impl Default for DatabaseMonitor {
    fn default() -> Self {
        Self { available_since: watch::Sender::new(Some(Instant::now())) }
    }
}

impl DatabaseMonitor {
    pub fn is_available(&self) -> bool {
        self.available_since.borrow().is_some()
    }

    /// Returns the time since start-up or the end of the last outage, or `None` during an outage.
    pub fn get_uptime(&self) -> Option<Duration> {
        self.available_since.borrow().map(|start_time| start_time.elapsed())
    }

    /// Runs `work`, but drops it and fails with 503 once the database is unavailable.
    ///
    /// This is the only safe way to cancel a query: the pool closes every connection that was open
    /// when an outage began.
    pub async fn cancel_on_outage<T, E: From<ApiError>>(
        &self,
        work: impl Future<Output = Result<T, E>>,
    ) -> Result<T, E> {
        let mut receiver = self.available_since.subscribe();
        let initial = *receiver.borrow();
        // The comparison also finds an outage that ended before this task was polled again.
        let outage = receiver.wait_for(|current| current.is_none() || *current != initial);
        tokio::select! {
            biased;
            result = work => result,
            _ = outage => Err(ApiError::database_unavailable().into()),
        }
    }

    /// Probes the database until its task is aborted.
    pub async fn run_probes(self, options: MySqlConnectOptions) {
        loop {
            let Err(error) = self.ping_until_failure(&options).await;
            if self.is_available() {
                tracing::error!(%error, "database is unavailable");
                self.available_since.send_replace(None);
            }
            sleep(PROBE_INTERVAL).await;
        }
    }

    async fn ping_until_failure(
        &self,
        options: &MySqlConnectOptions,
    ) -> anyhow::Result<Infallible> {
        let mut connection = timeout(CONNECT_TIMEOUT, options.connect()).await??;
        if !self.is_available() {
            tracing::info!("database is available again");
            self.available_since.send_replace(Some(Instant::now()));
        }
        loop {
            sleep(PROBE_INTERVAL).await;
            timeout(PING_TIMEOUT, connection.ping()).await??;
        }
    }
}

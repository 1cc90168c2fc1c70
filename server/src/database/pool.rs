use std::future::ready;
use std::time::Duration;

use sqlx::mysql::{MySqlConnectOptions, MySqlPoolOptions};
use sqlx::pool::PoolConnectionMetadata;
use sqlx::{ConnectOptions, Executor, MySqlConnection, MySqlPool};

use super::DatabaseMonitor;

/// The size of one worker's pool.
pub const MAX_CONNECTIONS: u32 = 10;

/// Short, so that an overload yields 503 before the app's own request timeout.
const ACQUIRE_TIMEOUT: Duration = Duration::from_secs(5);

/// Less than the session's `wait_timeout`, after which MySQL closes the connection.
const MAX_IDLE_DURATION: Duration = Duration::from_secs(50);

pub fn create_pool(options: MySqlConnectOptions, monitor: &DatabaseMonitor) -> MySqlPool {
    let (acquire_monitor, release_monitor) = (monitor.clone(), monitor.clone());
    MySqlPoolOptions::new()
        .max_connections(MAX_CONNECTIONS)
        .acquire_timeout(ACQUIRE_TIMEOUT)
        // `is_reusable` finds the closed connections without a round trip.
        .test_before_acquire(false)
        .before_acquire(move |_, metadata| {
            Box::pin(ready(Ok(is_reusable(&acquire_monitor, &metadata))))
        })
        .after_release(move |_, metadata| {
            Box::pin(ready(Ok(is_reusable(&release_monitor, &metadata))))
        })
        .after_connect(|connection, _| Box::pin(configure_session(connection)))
        .connect_lazy_with(options)
}

/// Opens a connection that belongs to no pool.
pub async fn open_connection(options: &MySqlConnectOptions) -> sqlx::Result<MySqlConnection> {
    let mut connection = options.connect().await?;
    configure_session(&mut connection).await?;
    Ok(connection)
}

/// A connection from before an outage is closed, unresponsive, or inside a cancelled query.
fn is_reusable(monitor: &DatabaseMonitor, connection: &PoolConnectionMetadata) -> bool {
    connection.idle_for < MAX_IDLE_DURATION
        && monitor.get_uptime().is_some_and(|uptime| connection.age < uptime)
}

async fn configure_session(connection: &mut MySqlConnection) -> sqlx::Result<()> {
    // Under REPEATABLE READ, a read before `FOR UPDATE` would fix a snapshot that hides the rows
    // committed while the transaction waited for that lock.
    connection.execute("SET SESSION TRANSACTION ISOLATION LEVEL READ COMMITTED").await?;
    let statement = concat!(
        // The default of 1,024 bytes holds only 64 concatenated ids.
        "SET SESSION group_concat_max_len = 1048576,",
        // The app stops waiting after 10 s. By default, its request would hold a connection for 50.
        " SESSION innodb_lock_wait_timeout = 10,",
        // An instance that freezes or loses power closes no socket. By default, MySQL would keep
        // the locks of its transactions for hours.
        " SESSION wait_timeout = 60",
    );
    connection.execute(statement).await?;
    Ok(())
}

use std::time::Duration;

use tokio::time::{sleep, timeout};

const POLL_INTERVAL: Duration = Duration::from_millis(10);
const POLL_TIMEOUT: Duration = Duration::from_mins(2);

/// Panics if `predicate` is still false after `POLL_TIMEOUT`.
pub async fn wait_until(mut predicate: impl AsyncFnMut() -> bool) {
    let polling = async {
        while !predicate().await {
            sleep(POLL_INTERVAL).await;
        }
    };
    timeout(POLL_TIMEOUT, polling).await.expect("predicate did not become true");
}

//! Lock order prevents most deadlocks, but not those on the gap locks of a unique key. MySQL rolls
//! back one of the transactions and expects its client to run it again.

use std::time::Duration;

use crate::http::ApiResult;

const MAX_RETRY_COUNT: u32 = 20;
const MAX_DELAY_PER_RETRY: Duration = Duration::from_millis(10);

#[derive(Default)]
pub struct DeadlockBackoff {
    retry_count: u32,
}

impl DeadlockBackoff {
    /// Waits for a random, growing delay. Returns `false` at once when no retry remains.
    pub async fn wait_for_retry(&mut self) -> bool {
        if self.retry_count == MAX_RETRY_COUNT {
            return false;
        }
        self.retry_count += 1;
        tokio::time::sleep((MAX_DELAY_PER_RETRY * self.retry_count).mul_f64(rand::random())).await;
        true
    }
}

/// Repeats `run_transaction` after a deadlock. It is for what `replay_on_deadlock` cannot repeat:
/// uploads, background work, and the steps that follow an account's deletion.
pub async fn retry_on_deadlock<T>(
    mut run_transaction: impl AsyncFnMut() -> ApiResult<T>,
) -> ApiResult<T> {
    let mut backoff = DeadlockBackoff::default();
    loop {
        let result = run_transaction().await;
        let is_deadlock = result.as_ref().is_err_and(|error| error.is_deadlock);
        if !is_deadlock || !backoff.wait_for_retry().await {
            return result;
        }
    }
}

//! Runs long computations, such as hashing and parsing, without delaying other requests.

use std::thread;

use thread_priority::{ThreadBuilderExt, ThreadPriority};
use tokio::sync::oneshot;

use crate::http::{ApiError, ApiResult};

/// On a scale of 0 to 99. On Linux it is nice 7, which gets a sixth of a contended core.
const THREAD_PRIORITY: u8 = 30;

/// Each task has a new thread, because an unprivileged process cannot raise a priority again.
pub async fn run_cpu_task<T: Send + 'static>(
    task: impl FnOnce() -> ApiResult<T> + Send + 'static,
) -> ApiResult<T> {
    let priority = THREAD_PRIORITY.try_into().expect("THREAD_PRIORITY is at most 99");
    let (sender, receiver) = oneshot::channel();
    // Setting the priority fails if the process already has a lower one, which is harmless.
    thread::Builder::new()
        .spawn_with_priority(ThreadPriority::Crossplatform(priority), |_| drop(sender.send(task())))
        .map_err(ApiError::internal)?;
    receiver.await.map_err(ApiError::internal)?
}

//! Runs long computations, such as hashing and parsing, without delaying other requests.

use std::sync::LazyLock;

use thread_priority::ThreadPriority;
use tokio::runtime::{Builder, Runtime};

use crate::http::{ApiError, ApiResult};

/// On a scale of 0 to 99. On Linux it is nice 7, which gets a sixth of a contended core.
const THREAD_PRIORITY: u8 = 30;

/// Only its blocking threads are used.
static LOW_PRIORITY_RUNTIME: LazyLock<Runtime> = LazyLock::new(|| {
    Builder::new_current_thread()
        .on_thread_start(lower_thread_priority)
        .build()
        .expect("a runtime without drivers needs no resources")
});

fn lower_thread_priority() {
    let priority = THREAD_PRIORITY.try_into().expect("THREAD_PRIORITY is at most 99");
    // It fails if the process already has a lower priority.
    let _ = ThreadPriority::Crossplatform(priority).set_for_current();
}

pub async fn run_cpu_task<T: Send + 'static>(
    task: impl FnOnce() -> ApiResult<T> + Send + 'static,
) -> ApiResult<T> {
    LOW_PRIORITY_RUNTIME.spawn_blocking(task).await.map_err(ApiError::internal)?
}

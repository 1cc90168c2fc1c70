//! Scheduled jobs. Each is a function that runs once and is safe to run on several instances.

use std::time::Duration;

use actix_web::web::Data;
use tokio::time::MissedTickBehavior;

use crate::http::ApiResult;
use crate::state::AppState;

const HOURLY: Duration = Duration::from_hours(1);

pub fn start_jobs(state: &Data<AppState>) {
    schedule_job(state, HOURLY, crate::auth::jobs::delete_expired_sessions);
}

/// Runs `job` at once and then every `period`. A failed run is logged, and the next one retries.
fn schedule_job<Job>(state: &Data<AppState>, period: Duration, job: Job)
where
    Job: AsyncFn(&AppState) -> ApiResult<()> + 'static,
{
    let state = state.clone();
    actix_web::rt::spawn(async move {
        let mut interval = tokio::time::interval(period);
        interval.set_missed_tick_behavior(MissedTickBehavior::Delay);
        loop {
            interval.tick().await;
            if let Err(error) = job(&state).await {
                tracing::error!(job = std::any::type_name::<Job>(), %error, "job failed");
            }
        }
    });
}

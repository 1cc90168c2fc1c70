//! Scheduled jobs. Each is a function that runs once and is safe to run on several instances.

use std::time::Duration;

use actix_web::web::Data;

use crate::http::ApiResult;
use crate::state::AppState;

const JOB_INTERVAL: Duration = Duration::from_mins(15);

/// Runs every job at once and then after each `JOB_INTERVAL`, until its task is aborted.
pub async fn run_jobs_periodically(state: Data<AppState>) {
    // A slow mail server must not delay the cleanups.
    tokio::join!(run_cleanup_jobs(&state), run_mail_jobs(&state), run_search_jobs(&state));
}

async fn run_mail_jobs(state: &AppState) {
    loop {
        run_job(state, crate::certifications::jobs::send_expiry_reminders).await;
        tokio::time::sleep(JOB_INTERVAL).await;
    }
}

async fn run_search_jobs(state: &AppState) {
    loop {
        run_job(state, crate::search::jobs::update_search_indexes).await;
        tokio::time::sleep(JOB_INTERVAL).await;
    }
}

async fn run_cleanup_jobs(state: &AppState) {
    loop {
        run_job(state, crate::auth::jobs::delete_expired_sessions).await;
        run_job(state, crate::auth::jobs::delete_expired_link_tokens).await;
        run_job(state, crate::imports::jobs::delete_expired_import_files).await;
        run_job(state, crate::media::jobs::delete_unreferenced_media).await;
        run_job(state, crate::members::deactivation::clear_deactivated_members).await;
        run_job(state, crate::pings::jobs::delete_expired_pings).await;
        run_job(state, crate::rate_limits::jobs::delete_expired_counters).await;
        tokio::time::sleep(JOB_INTERVAL).await;
    }
}

/// Logs a failure, which the next run retries.
async fn run_job<Job: AsyncFn(&AppState) -> ApiResult<()>>(state: &AppState, job: Job) {
    if let Err(error) = state.database_monitor.cancel_on_outage(job(state)).await {
        tracing::error!(job = std::any::type_name::<Job>(), %error, "job failed");
    }
}

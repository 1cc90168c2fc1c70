mod replay;

use std::time::Instant;

use actix_web::Error;
use actix_web::body::{BoxBody, MessageBody};
use actix_web::dev::{ServiceRequest, ServiceResponse};
use actix_web::middleware::Next;
use tracing::Instrument;
use uuid::Uuid;

pub use self::replay::replay_on_deadlock;
use super::ApiError;
use crate::state::AppState;

/// Runs the request in its own task, so that a client disconnect cannot cancel it.
///
/// SQLx's MySQL driver is not cancel-safe: a cancelled handler can return a connection to the pool
/// inside a transaction, where later writes are acknowledged and never committed.
pub async fn run_to_completion(
    request: ServiceRequest,
    next: Next<impl MessageBody + 'static>,
) -> Result<ServiceResponse<impl MessageBody>, Error> {
    actix_web::rt::spawn(next.call(request)).await.map_err(ApiError::internal)?
}

/// Answers 503 during a database outage, also to the requests that were waiting when it began.
pub async fn reject_during_outage(
    request: ServiceRequest,
    next: Next<BoxBody>,
) -> Result<ServiceResponse, Error> {
    let monitor = AppState::from_request(request.request()).database_monitor.clone();
    if !monitor.is_available() {
        return Ok(request.error_response(ApiError::database_unavailable()));
    }
    monitor.cancel_on_outage(next.call(request)).await
}

/// Logs one event per request. It names the route pattern, because paths and query strings can
/// hold tokens and search text.
pub async fn log_request(
    request: ServiceRequest,
    next: Next<impl MessageBody>,
) -> Result<ServiceResponse<impl MessageBody>, Error> {
    let start_time = Instant::now();
    let span = tracing::info_span!("request", id = %Uuid::now_v7());
    let method = request.method().clone();
    let result = next.call(request).instrument(span.clone()).await;
    let (route, status) = match &result {
        Ok(response) => (response.request().match_pattern(), response.status()),
        // The request was cancelled, and its route was dropped with it.
        Err(error) => (None, error.as_response_error().status_code()),
    };
    tracing::info!(
        parent: &span,
        %method,
        route,
        status = status.as_u16(),
        duration_ms = start_time.elapsed().as_secs_f64() * 1000.0,
        "request completed"
    );
    result
}

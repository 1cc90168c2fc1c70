use std::time::Instant;

use actix_web::Error;
use actix_web::body::MessageBody;
use actix_web::dev::{ServiceRequest, ServiceResponse};
use actix_web::middleware::Next;
use tracing::Instrument;
use uuid::Uuid;

use super::ApiError;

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

/// Logs one event per request. It names the route pattern, because paths and query strings can
/// hold tokens and search text.
pub async fn log_request(
    request: ServiceRequest,
    next: Next<impl MessageBody>,
) -> Result<ServiceResponse<impl MessageBody>, Error> {
    let start_time = Instant::now();
    let span = tracing::info_span!("request", id = %Uuid::now_v7());
    let response = next.call(request).instrument(span.clone()).await?;
    tracing::info!(
        parent: &span,
        method = %response.request().method(),
        route = response.request().match_pattern(),
        status = response.status().as_u16(),
        duration_ms = start_time.elapsed().as_secs_f64() * 1000.0,
        "request completed"
    );
    Ok(response)
}

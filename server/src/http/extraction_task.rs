use actix_web::HttpRequest;
use futures_util::future::LocalBoxFuture;
use tracing::Instrument;

use super::{ApiError, ApiResult};
use crate::state::AppState;

/// Runs an extractor that queries the database in its own task.
///
/// Actix drops a handler's other extractors as soon as one fails, such as on an invalid path or
/// body. A cancelled query would leave its response unread on a pooled connection.
pub fn spawn_extraction<T: 'static>(
    request: &HttpRequest,
    extraction: impl Future<Output = ApiResult<T>> + 'static,
) -> LocalBoxFuture<'static, ApiResult<T>> {
    let monitor = AppState::from_request(request).database_monitor.clone();
    let work = async move { monitor.cancel_on_outage(extraction).await };
    let task = actix_web::rt::spawn(work.in_current_span());
    Box::pin(async { task.await.map_err(ApiError::internal)? })
}

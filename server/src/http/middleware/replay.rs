//! Runs a request again when MySQL rolled its transaction back to resolve a deadlock.

use std::cell::RefCell;
use std::rc::Rc;

use actix_web::body::BoxBody;
use actix_web::dev::{Payload, ServiceRequest, ServiceResponse};
use actix_web::middleware::Next;
use actix_web::{Error, HttpMessage};
use futures_util::{StreamExt, TryStreamExt};

use crate::database::DeadlockBackoff;
use crate::http::ApiError;

/// Repeats the whole handler, so one that commits more than once must be safe to repeat after each
/// commit. An upload is too large to keep in memory, so its handler uses `retry_on_deadlock`.
pub async fn replay_on_deadlock(
    mut request: ServiceRequest,
    next: Next<BoxBody>,
) -> Result<ServiceResponse, Error> {
    if is_upload(&request) {
        return next.call(request).await;
    }
    let body = record_body(&mut request);
    let mut backoff = DeadlockBackoff::default();
    loop {
        let response = next.call(request).await?;
        if !is_deadlock(&response) || !backoff.wait_for_retry().await {
            return Ok(response);
        }
        let (http_request, _) = response.into_parts();
        request = ServiceRequest::from_parts(http_request, body.borrow().clone().into());
        // The router consumes the path as it matches it.
        request.match_info_mut().reset();
    }
}

fn is_upload(request: &ServiceRequest) -> bool {
    let parts = request.content_type().split_once('/');
    parts.is_some_and(|(media_type, _)| media_type.eq_ignore_ascii_case("multipart"))
}

/// Copies what the handler reads, so its extractor's size limit also applies here.
fn record_body(request: &mut ServiceRequest) -> Rc<RefCell<Vec<u8>>> {
    let body = Rc::new(RefCell::new(Vec::new()));
    let shared_body = Rc::clone(&body);
    let stream = request
        .take_payload()
        .inspect_ok(move |chunk| shared_body.borrow_mut().extend_from_slice(chunk));
    request.set_payload(Payload::from(stream.boxed_local()));
    body
}

fn is_deadlock(response: &ServiceResponse) -> bool {
    let error = response.response().error().and_then(Error::as_error::<ApiError>);
    error.is_some_and(|error| error.is_deadlock)
}

//! Response bodies that a separate task produces. Actix drops a body when its client disconnects,
//! and SQLx's MySQL driver is not cancel-safe, so no query may run inside the body itself.

use std::time::Duration;

use actix_web::HttpResponse;
use actix_web::http::header::ContentDisposition;
use actix_web::web::Bytes;
use futures_util::stream;
use tokio::sync::mpsc;
use tracing::Instrument;

use crate::http::{ApiError, ApiResult, ErrorCode};

const MAX_QUEUED_CHUNKS: usize = 2;
const SEND_TIMEOUT: Duration = Duration::from_secs(300);

pub struct ChunkSender(mpsc::Sender<Bytes>);

impl ChunkSender {
    /// Waits while the client is not reading, so the caller must hold no database connection.
    pub async fn send_chunk(&self, chunk: Vec<u8>) -> ApiResult<()> {
        self.0.send_timeout(chunk.into(), SEND_TIMEOUT).await.map_err(|error| {
            tracing::info!(%error, "client stopped reading the export");
            ApiError::new(ErrorCode::ServiceUnavailable, "client stopped reading the export")
        })
    }
}

/// Responds with the chunks that `produce_chunks` sends. If it fails or panics, the connection
/// closes without the terminating chunk, which HTTP clients report as an error.
pub fn stream_attachment(
    file_name: String,
    content_type: &str,
    produce_chunks: impl AsyncFnOnce(ChunkSender) -> ApiResult<()> + 'static,
) -> HttpResponse {
    let (sender, receiver) = mpsc::channel(MAX_QUEUED_CHUNKS);
    let task = actix_web::rt::spawn(produce_chunks(ChunkSender(sender)).in_current_span());
    let body = stream::try_unfold((receiver, task), |(mut receiver, task)| async move {
        match receiver.recv().await {
            Some(chunk) => Ok(Some((chunk, (receiver, task)))),
            None => task.await.map_err(ApiError::internal)?.map(|()| None),
        }
    });
    HttpResponse::Ok()
        .content_type(content_type)
        .insert_header(ContentDisposition::attachment(file_name))
        .streaming(body)
}

#[cfg(test)]
mod tests {
    use actix_web::body::to_bytes;
    use tokio::sync::oneshot;

    use super::*;

    #[actix_web::test]
    async fn producer_panic_fails_the_body() {
        let response = stream_attachment("a.csv".into(), "text/csv", async |sender| {
            sender.send_chunk(b"name\r\n".into()).await?;
            panic!("simulated failure");
        });

        assert!(to_bytes(response.into_body()).await.is_err());
    }

    #[actix_web::test]
    async fn producer_waits_for_an_unread_body_and_stops_when_it_is_dropped() {
        let (count_sender, count_receiver) = oneshot::channel();
        let response = stream_attachment("a.csv".into(), "text/csv", async move |sender| {
            let mut sent_count = 0;
            while sent_count < 100 && sender.send_chunk(vec![0]).await.is_ok() {
                sent_count += 1;
            }
            count_sender.send(sent_count).map_err(ApiError::internal)
        });
        tokio::task::yield_now().await;

        drop(response);

        assert_eq!(count_receiver.await.unwrap(), MAX_QUEUED_CHUNKS);
    }
}

use std::net::SocketAddr;
use std::sync::Arc;
use std::sync::atomic::{AtomicUsize, Ordering};
use std::time::Duration;

use actix_cors::Cors;
use actix_web::dev::Server;
use actix_web::http::header;
use actix_web::middleware::{DefaultHeaders, from_fn};
use actix_web::web::{self, Data, PathConfig};
use actix_web::{App, HttpRequest, HttpResponse, HttpServer};
use anyhow::Context;
use utoipa_actix_web::AppExt;

use crate::http::middleware::{
    log_request, reject_during_outage, replay_on_deadlock, run_to_completion,
};
use crate::http::security_headers::add_security_headers;
use crate::http::{ApiError, ApiResult, ErrorCode};
use crate::routes::configure_routes;
use crate::state::AppState;

const SHUTDOWN_TIMEOUT_SECONDS: u64 = 20;
const KEEP_ALIVE_SECONDS: u64 = 5;
/// A connection that finds the queue full waits a second or more for its SYN to be sent again.
const LISTEN_BACKLOG: u32 = 4096;
const CORS_MAX_AGE_SECONDS: usize = 3600;

/// The HTTP server, bound to its socket.
pub struct Application {
    pub address: SocketAddr,
    server: Server,
}

impl Application {
    /// The first worker uses the pool of `state`, and each other worker creates its own.
    pub fn bind(state: Data<AppState>, worker_count: usize) -> anyhow::Result<Self> {
        let bind_address = state.config.bind_address;
        let next_worker_index = Arc::new(AtomicUsize::new(0));
        let server = HttpServer::new(move || {
            let worker_state = match next_worker_index.fetch_add(1, Ordering::Relaxed) {
                0 => state.clone(),
                _ => Data::new(state.clone_with_new_pool()),
            };
            App::new()
                .app_data(worker_state)
                .app_data(
                    PathConfig::default()
                        .error_handler(|_, request| build_route_error(request).into()),
                )
                .into_utoipa_app()
                .configure(configure_routes)
                .into_app()
                .default_service(web::to(reject_unknown_route))
                .wrap(from_fn(replay_on_deadlock))
                .wrap(from_fn(reject_during_outage))
                .wrap(build_cors(&state.config.cors_allowed_origins))
                .wrap(build_keep_alive_header())
                .wrap(from_fn(log_request))
                .wrap(from_fn(run_to_completion))
                .wrap(from_fn(add_security_headers))
        })
        .workers(worker_count)
        .keep_alive(Duration::from_secs(KEEP_ALIVE_SECONDS))
        .shutdown_timeout(SHUTDOWN_TIMEOUT_SECONDS)
        .backlog(LISTEN_BACKLOG)
        .bind(bind_address)
        .with_context(|| format!("cannot listen on BIND_ADDRESS ({bind_address})"))?;

        Ok(Self { address: server.addrs()[0], server: server.run() })
    }

    /// Serves until a termination signal. After SIGTERM, requests in progress finish first.
    pub async fn run_until_stopped(self) -> std::io::Result<()> {
        self.server.await
    }
}

fn build_route_error(request: &HttpRequest) -> ApiError {
    let detail = format!("no resource matches {} {}", request.method(), request.path());
    ApiError::new(ErrorCode::NotFound, detail)
}

async fn reject_unknown_route(request: HttpRequest) -> ApiResult<HttpResponse> {
    Err(build_route_error(&request))
}

/// Asks clients to close an idle connection well before the server does. A request that crosses the
/// server's close gets no response.
fn build_keep_alive_header() -> DefaultHeaders {
    DefaultHeaders::new().add(("Keep-Alive", format!("timeout={}", KEEP_ALIVE_SECONDS - 2)))
}

fn build_cors(allowed_origins: &[String]) -> Cors {
    let cors = Cors::default()
        .allow_any_method()
        .allow_any_header()
        .expose_headers([header::ETAG, header::RETRY_AFTER, header::DATE])
        .max_age(CORS_MAX_AGE_SECONDS);
    allowed_origins.iter().fold(cors, |cors, origin| cors.allowed_origin(origin))
}

use std::sync::Arc;

use actix_web::HttpRequest;
use actix_web::web::Data;
use sqlx::MySqlPool;

use crate::auth::tokens::TokenSigner;
use crate::clock::Clock;
use crate::config::Config;
use crate::database::{DatabaseMonitor, create_pool};
use crate::mail::Mailer;
use crate::search::shared_page::PageBatcher;

/// The dependencies of handlers and jobs. It holds no records, so instances can share a database.
#[derive(Clone)]
pub struct AppState {
    pub config: Arc<Config>,
    pub pool: MySqlPool,
    pub database_monitor: DatabaseMonitor,
    pub clock: Arc<dyn Clock>,
    pub mailer: Mailer,
    pub token_signer: Arc<TokenSigner>,
    pub(crate) page_batcher: Arc<PageBatcher>,
}

impl AppState {
    pub fn new(config: Config, clock: Arc<dyn Clock>, mailer: Mailer) -> Self {
        let database_monitor = DatabaseMonitor::default();
        let pool = create_pool(config.database.clone(), &database_monitor);
        let token_signer = Arc::new(TokenSigner::new(&config.jwt_secret));
        Self {
            config: Arc::new(config),
            pool,
            database_monitor,
            clock,
            mailer,
            token_signer,
            page_batcher: Arc::default(),
        }
    }

    /// Returns the state for another thread. A socket belongs to the runtime that opened it: using
    /// it from another costs a thread wake-up per query, and fails once that runtime has stopped.
    pub fn clone_with_new_pool(&self) -> Self {
        let pool = create_pool(self.config.database.clone(), &self.database_monitor);
        Self { pool, ..self.clone() }
    }

    pub fn from_request(request: &HttpRequest) -> &Self {
        request.app_data::<Data<Self>>().expect("Application::bind registers AppState")
    }
}

use std::sync::Arc;

use actix_web::HttpRequest;
use actix_web::web::Data;
use sqlx::MySqlPool;

use crate::auth::tokens::TokenSigner;
use crate::clock::Clock;
use crate::config::Config;
use crate::database;
use crate::mail::Mailer;

/// The dependencies of handlers and jobs. It holds no records, so instances can share a database.
pub struct AppState {
    pub config: Config,
    pub pool: MySqlPool,
    pub clock: Arc<dyn Clock>,
    pub mailer: Mailer,
    pub token_signer: TokenSigner,
}

impl AppState {
    pub fn new(config: Config, clock: Arc<dyn Clock>, mailer: Mailer) -> Self {
        let pool = database::create_pool(config.database.clone());
        let token_signer = TokenSigner::new(&config.jwt_secret);
        Self { config, pool, clock, mailer, token_signer }
    }

    pub fn from_request(request: &HttpRequest) -> &Self {
        request.app_data::<Data<Self>>().expect("Application::bind registers AppState")
    }
}

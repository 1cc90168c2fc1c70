use actix_web::get;
use actix_web::web::Data;
use serde::Serialize;
use sqlx::Connection;
use utoipa::ToSchema;
use utoipa_actix_web::service_config::ServiceConfig;

use crate::http::{ApiResult, Json};
use crate::state::AppState;

#[derive(Serialize, ToSchema)]
struct Health {
    /// The server's version.
    version: &'static str,
}

pub fn configure_routes(config: &mut ServiceConfig) {
    config.service(check_health);
}

/// Answers 200 when the database answers.
#[utoipa::path(tag = "health", security(), responses((status = OK, body = Health)))]
#[get("/health")]
async fn check_health(state: Data<AppState>) -> ApiResult<Json<Health>> {
    state.pool.acquire().await?.ping().await?;
    Ok(Json(Health { version: env!("CARGO_PKG_VERSION") }))
}

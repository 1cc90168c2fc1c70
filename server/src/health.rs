use actix_web::web::Data;
use actix_web::{HttpResponse, get};
use sqlx::Connection;
use utoipa_actix_web::service_config::ServiceConfig;

use crate::http::ApiResult;
use crate::state::AppState;

pub fn configure_routes(config: &mut ServiceConfig) {
    config.service(check_health);
}

/// Answers 200 when the database answers.
#[utoipa::path(tag = "health", security(), responses((status = OK)))]
#[get("/health")]
async fn check_health(state: Data<AppState>) -> ApiResult<HttpResponse> {
    state.pool.acquire().await?.ping().await?;
    Ok(HttpResponse::Ok().finish())
}

use utoipa_actix_web::service_config::ServiceConfig;

use super::{checks, defects, items};

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .configure(items::routes::configure_routes)
        .configure(checks::routes::configure_routes)
        .configure(defects::routes::configure_routes);
}

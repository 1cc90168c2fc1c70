use utoipa_actix_web::service_config::ServiceConfig;

/// Registers every handler, for the server and for the OpenAPI document alike.
pub fn configure_routes(config: &mut ServiceConfig) {
    config
        // Actix tries the routes in order, so the most requested come first.
        .configure(crate::search::routes::configure_routes)
        .configure(crate::incidents::routes::configure_routes)
        .configure(crate::responders::routes::configure_routes)
        .configure(crate::pings::routes::configure_routes)
        .configure(crate::health::configure_routes)
        .configure(crate::auth::routes::configure_routes)
        .configure(crate::departments::routes::configure_routes)
        .configure(crate::invites::routes::configure_routes)
        .configure(crate::members::routes::configure_routes)
        .configure(crate::activity::routes::configure_routes)
        .configure(crate::account::routes::configure_routes)
        .configure(crate::stations::routes::configure_routes)
        .configure(crate::apparatus::routes::configure_routes)
        .configure(crate::equipment::routes::configure_routes)
        .configure(crate::media::routes::configure_routes)
        .configure(crate::training::routes::configure_routes)
        .configure(crate::certifications::routes::configure_routes)
        .configure(crate::occupancies::routes::configure_routes)
        .configure(crate::inspections::routes::configure_routes)
        .configure(crate::pre_plans::routes::configure_routes)
        .configure(crate::statistics::routes::configure_routes)
        .configure(crate::imports::routes::configure_routes)
        .configure(crate::exports::routes::configure_routes)
        .configure(crate::neris::routes::configure_routes)
        .configure(crate::reports::routes::configure_routes);
}

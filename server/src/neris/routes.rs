use actix_web::get;
use utoipa_actix_web::service_config::ServiceConfig;

use super::catalog::{CATALOG, NerisCatalog};
use super::{export, settings};
use crate::http::ETagJson;
use crate::members::CurrentMember;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(get_neris_catalog)
        .service(settings::save_neris_settings)
        .service(settings::delete_neris_settings)
        .service(export::routes::export_neris_report)
        .service(export::routes::export_neris_archive)
        .service(export::routes::preview_neris_export);
}

/// Returns the code lists, and the rules for which fields to show, to any member, also while NERIS
/// is disabled. They change only with the server's version, so a client keeps them for offline use.
#[utoipa::path(tag = "neris", responses((status = OK, body = NerisCatalog)))]
#[get("/neris/catalog")]
async fn get_neris_catalog(_member: CurrentMember) -> ETagJson<&'static NerisCatalog> {
    ETagJson(&CATALOG)
}

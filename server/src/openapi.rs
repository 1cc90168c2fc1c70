use actix_web::App;
use utoipa::OpenApi;
use utoipa::openapi::security::{ApiKey, ApiKeyValue, Http, HttpAuthScheme, SecurityScheme};
use utoipa::openapi::{self, Content, Ref, ResponseBuilder};
use utoipa_actix_web::AppExt;

use crate::http::error::{PROBLEM_CONTENT_TYPE, Problem};
use crate::members::current_member::DEPARTMENT_HEADER;
use crate::routes::configure_routes;

#[derive(OpenApi)]
#[openapi(
    info(title = "Watchdesk"),
    components(schemas(Problem)),
    security(("accessToken" = [], "departmentId" = []))
)]
struct BaseDocument;

/// Builds the OpenAPI document from the registered handlers.
pub fn build_document() -> openapi::OpenApi {
    let app = App::new().into_utoipa_app().openapi(BaseDocument::openapi());
    let (_, mut document) = app.configure(configure_routes).split_for_parts();
    document.info.license = None;
    add_security_schemes(&mut document);
    add_problem_responses(&mut document);
    document
}

fn add_security_schemes(document: &mut openapi::OpenApi) {
    let bearer = SecurityScheme::Http(Http::new(HttpAuthScheme::Bearer));
    let header = SecurityScheme::ApiKey(ApiKey::Header(ApiKeyValue::new(DEPARTMENT_HEADER)));
    let components = document.components.get_or_insert_default();
    components.add_security_scheme("accessToken", bearer);
    components.add_security_scheme("departmentId", header);
}

fn add_problem_responses(document: &mut openapi::OpenApi) {
    let response = ResponseBuilder::new()
        .description("Problem details")
        .content(PROBLEM_CONTENT_TYPE, Content::new(Some(Ref::from_schema_name("Problem"))))
        .build();
    for path in document.paths.paths.values_mut() {
        let operations =
            [&mut path.get, &mut path.post, &mut path.put, &mut path.patch, &mut path.delete];
        for operation in operations.into_iter().flatten() {
            operation.responses.responses.insert("default".to_owned(), response.clone().into());
        }
    }
}

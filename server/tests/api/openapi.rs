use watchdesk_server::openapi::build_document;

#[test]
fn openapi_file_matches_the_handlers() {
    let generated = build_document().to_pretty_json().unwrap();

    assert!(
        include_str!("../../openapi.json").lines().eq(generated.lines()),
        "server/openapi.json is stale: run `npm run generate:api`"
    );
}

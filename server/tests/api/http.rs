use reqwest::Method;

use crate::support::*;

pub async fn get_if_changed(client: &Client, path: &str, previous: &TestResponse) -> TestResponse {
    let request = client.build_request(Method::GET, path);
    TestResponse::receive(request.header("If-None-Match", &previous.headers["etag"])).await
}

#[tokio::test]
async fn health_returns_200_when_the_database_answers() {
    let app = TestApp::start().await;

    assert_eq!(app.create_anonymous_client().get("/health").await.status, 200);
}

#[tokio::test]
async fn health_returns_503_without_a_database_connection() {
    let app = TestApp::start().await;

    app.state.pool.close().await;

    app.create_anonymous_client().get("/health").await.assert_problem(503, "service_unavailable");
}

#[tokio::test]
async fn unknown_route_returns_problem_details() {
    let app = TestApp::start().await;

    let response = app.create_anonymous_client().delete("/unknown").await;

    response.assert_problem(404, "not_found");
    assert_eq!(response.headers["content-type"], "application/problem+json");
}

#[tokio::test]
async fn malformed_path_id_returns_404() {
    let (_app, admin) = TestApp::start_with_admin().await;

    admin.get("/incidents/42").await.assert_problem(404, "not_found");
}

#[tokio::test]
async fn malformed_json_returns_400() {
    let (_app, admin) = TestApp::start_with_admin().await;
    let request =
        admin.build_request(Method::POST, "/incidents").header("Content-Type", "application/json");

    TestResponse::receive(request.body("{")).await.assert_problem(400, "malformed_request");
}

#[tokio::test]
async fn missing_field_is_named() {
    let (_app, admin) = TestApp::start_with_admin().await;

    admin
        .post("/incidents", json!({"type": "fire"}))
        .await
        .assert_field_error("address", "required");
}

#[tokio::test]
async fn field_of_the_wrong_type_is_named_in_camel_case() {
    let (_app, admin) = TestApp::start_with_admin().await;

    admin
        .post_incident(json!({"openedAt": 5}))
        .await
        .assert_field_error("openedAt", "invalid_value");
}

#[tokio::test]
async fn body_over_1_mib_returns_413() {
    let (_app, admin) = TestApp::start_with_admin().await;

    let response = admin.post_incident(json!({"notes": "a".repeat(1024 * 1024)})).await;

    response.assert_problem(413, "payload_too_large");
}

#[tokio::test]
async fn page_size_over_200_is_rejected() {
    let (_app, admin) = TestApp::start_with_admin().await;

    admin.get("/incidents?limit=201").await.assert_field_error("limit", "invalid_value");
}

#[tokio::test]
async fn malformed_cursor_is_rejected() {
    let (_app, admin) = TestApp::start_with_admin().await;

    admin.get("/incidents?cursor=abc").await.assert_field_error("cursor", "invalid_value");
}

#[tokio::test]
async fn unchanged_resource_returns_304() {
    let (_app, admin) = TestApp::start_with_admin().await;
    let previous = admin.get("/incidents").await;

    assert_eq!(get_if_changed(&admin, "/incidents", &previous).await.status, 304);
}

#[tokio::test]
async fn changed_resource_returns_200() {
    let (_app, admin) = TestApp::start_with_admin().await;
    let previous = admin.get("/incidents").await;

    admin.open_incident().await;

    assert_eq!(get_if_changed(&admin, "/incidents", &previous).await.status, 200);
}

#[tokio::test]
async fn compressed_json_body_is_rejected() {
    let (_app, admin) = TestApp::start_with_admin().await;
    let request = admin.build_request(Method::POST, "/activity").header("Content-Encoding", "gzip");

    let response = TestResponse::receive(request.json(&json!({}))).await;

    assert_eq!(response.body["detail"], "body must not have a Content-Encoding");
}

#[tokio::test]
async fn successes_errors_and_pages_have_the_security_headers() {
    let (_app, admin) = TestApp::start_with_admin().await;

    for path in [
        "/incidents",
        "/unknown",
        "/links/magic-link",
        "/statistics/print?from=2027-01-01&to=2027-01-31",
    ] {
        let headers = admin.get(path).await.headers;

        let policy = headers["Content-Security-Policy"].to_str().unwrap();
        assert!(
            policy.starts_with("default-src 'none'") && policy.ends_with("frame-ancestors 'none'")
        );
        assert_eq!(headers["Cache-Control"], "no-store");
        assert_eq!(headers["Referrer-Policy"], "no-referrer");
        assert_eq!(headers["Strict-Transport-Security"], "max-age=31536000");
        assert_eq!(headers["X-Content-Type-Options"], "nosniff");
        assert_eq!(headers["X-Frame-Options"], "DENY");
    }
}

#[tokio::test]
async fn plain_http_server_sends_no_strict_transport_security() {
    let app = TestApp::start_with_variables(&[("PUBLIC_URL", "http://localhost:8080")]).await;

    let response = app.create_anonymous_client().get("/health").await;

    assert!(!response.headers.contains_key("Strict-Transport-Security"));
}

#[tokio::test]
async fn oversized_upload_is_refused_before_its_body_is_sent() {
    let (_app, admin) = TestApp::start_with_admin().await;

    for path in ["/media", "/imports"] {
        let request = admin.build_request(Method::POST, path).header("Content-Length", u32::MAX);

        TestResponse::receive(request).await.assert_problem(413, "payload_too_large");
    }
}

#[tokio::test]
async fn invalid_path_does_not_break_the_connection_that_reads_the_session() {
    let (app, admin) = TestApp::start_with_admin().await;
    let list_connection_ids = async || {
        let query = "SELECT CAST(CONNECTION_ID() AS SIGNED)";
        let mut connections = Vec::new();
        let mut ids = Vec::<i64>::new();
        for _ in 0..app.state.pool.options().get_max_connections() {
            let mut connection = app.state.pool.acquire().await.unwrap();
            ids.push(sqlx::query_scalar(query).fetch_one(&mut *connection).await.unwrap());
            connections.push(connection);
        }
        ids.sort();
        ids
    };
    let expected_ids = list_connection_ids().await;

    for _ in &expected_ids {
        admin.get("/incidents/42").await.assert_problem(404, "not_found");
    }

    assert_eq!(list_connection_ids().await, expected_ids);
}

use actix_web::web::Data;
use reqwest::header::HeaderMap;
use reqwest::{Method, RequestBuilder};
use serde_json::{Value, json};
use uuid::Uuid;
use watchdesk_server::TokenKind;
use watchdesk_server::state::AppState;

use super::merge_json;

/// An HTTP client for one user. It signs a new access token for each request, so that a test can
/// advance the clock past the token lifetime.
#[derive(Clone)]
pub struct Client {
    pub(super) http: reqwest::Client,
    pub(super) base_url: String,
    pub(super) state: Data<AppState>,
    pub(super) session_id: Option<Uuid>,
    pub email: String,
    pub department_id: String,
    pub member_id: String,
}

#[derive(Debug)]
#[must_use]
pub struct TestResponse {
    pub status: u16,
    pub headers: HeaderMap,
    /// The parsed JSON, or a string for any other body.
    pub body: Value,
}

impl Client {
    pub fn sign_access_token(&self) -> Option<String> {
        let now = self.state.clock.now();
        self.state.token_signer.sign_token(TokenKind::Access, self.session_id?, 0, now).ok()
    }

    pub fn build_request(&self, method: Method, path: &str) -> RequestBuilder {
        let request = self
            .http
            .request(method, format!("{}{path}", self.base_url))
            .header("X-Department-Id", &self.department_id);
        match self.sign_access_token() {
            Some(token) => request.bearer_auth(token),
            None => request,
        }
    }

    pub async fn get(&self, path: &str) -> TestResponse {
        TestResponse::receive(self.build_request(Method::GET, path)).await
    }

    pub async fn post(&self, path: &str, body: Value) -> TestResponse {
        TestResponse::receive(self.build_request(Method::POST, path).json(&body)).await
    }

    pub async fn put(&self, path: &str, body: Value) -> TestResponse {
        TestResponse::receive(self.build_request(Method::PUT, path).json(&body)).await
    }

    pub async fn patch(&self, path: &str, body: Value) -> TestResponse {
        TestResponse::receive(self.build_request(Method::PATCH, path).json(&body)).await
    }

    pub async fn delete(&self, path: &str) -> TestResponse {
        TestResponse::receive(self.build_request(Method::DELETE, path)).await
    }

    /// Returns the body of a successful response that is not JSON.
    pub async fn get_text(&self, path: &str) -> String {
        self.get(path).await.expect_success().as_str().unwrap().to_owned()
    }

    /// Follows `nextCursor` from `path`, which must have a query string, and returns every item.
    pub async fn list_all_items(&self, path: &str) -> Value {
        let mut page = self.get(path).await.expect_success();
        let mut items = page["items"].as_array().unwrap().clone();
        while let Some(cursor) = page["nextCursor"].as_str() {
            page = self.get(&format!("{path}&cursor={cursor}")).await.expect_success();
            items.extend_from_slice(page["items"].as_array().unwrap());
        }
        items.into()
    }

    pub async fn post_incident(&self, overrides: Value) -> TestResponse {
        let defaults = json!({"type": "fire", "address": "418 Alder Street"});
        self.post("/incidents", merge_json(defaults, overrides)).await
    }

    /// Opens an incident and returns its id.
    pub async fn open_incident(&self) -> String {
        get_id(&self.post_incident(json!({})).await.expect_success())
    }

    pub async fn get_incident(&self, incident_id: &str) -> Value {
        self.get(&format!("/incidents/{incident_id}")).await.expect_success()
    }

    pub async fn post_status(&self, incident_id: &str, body: Value) -> TestResponse {
        self.post(&format!("/incidents/{incident_id}/status"), body).await
    }

    pub async fn set_status(&self, incident_id: &str, state: &str) -> Value {
        self.post_status(incident_id, json!({"state": state})).await.expect_success()
    }

    pub async fn force_close_incident(&self, incident_id: &str) -> Value {
        let path = format!("/incidents/{incident_id}/close");
        self.post(&path, json!({"forceClear": true})).await.expect_success()
    }
}

impl TestResponse {
    pub async fn receive(request: RequestBuilder) -> Self {
        let response = request.send().await.unwrap();
        let (status, headers) = (response.status().as_u16(), response.headers().clone());
        let text = response.text().await.unwrap();
        Self { status, headers, body: serde_json::from_str(&text).unwrap_or(Value::String(text)) }
    }

    #[track_caller]
    pub fn expect_success(self) -> Value {
        assert!((200..300).contains(&self.status), "status {}: {}", self.status, self.body);
        self.body
    }

    #[track_caller]
    pub fn assert_problem(&self, status: u16, code: &str) {
        assert_eq!((self.status, &self.body["code"]), (status, &json!(code)), "{}", self.body);
    }

    /// Asserts status 422 with exactly one field error.
    #[track_caller]
    pub fn assert_field_error(&self, field: &str, code: &str) {
        self.assert_problem(422, "validation_failed");
        assert_eq!(collect_field(&self.body["errors"], "field"), [field], "{}", self.body);
        assert_eq!(self.body["errors"][0]["code"], code, "{}", self.body);
    }
}

#[track_caller]
pub fn get_id(record: &Value) -> String {
    record["id"].as_str().unwrap().to_owned()
}

/// Returns the value of `field` in each element of the array `records`.
#[track_caller]
pub fn collect_field(records: &Value, field: &str) -> Vec<Value> {
    records.as_array().unwrap().iter().map(|record| record[field].clone()).collect()
}

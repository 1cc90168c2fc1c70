//! Records that the tests of several domains refer to. Each function returns the new id.

use super::{Client, get_id, json};

pub async fn create_station(admin: &Client, name: &str) -> String {
    get_id(&admin.post("/stations", json!({"name": name})).await.expect_success())
}

pub async fn create_apparatus(admin: &Client, unit_number: &str) -> String {
    let body = json!({"unitNumber": unit_number, "kind": "Engine"});
    get_id(&admin.post("/apparatus", body).await.expect_success())
}

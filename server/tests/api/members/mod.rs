mod access;
mod responses;
mod roster;

use crate::support::*;

async fn post_member(admin: &Client, overrides: Value) -> TestResponse {
    admin.post("/members", merge_json(json!({"name": "Dana Reyes"}), overrides)).await
}

/// Adds a member without an account and returns its id.
pub async fn add_member(admin: &Client, overrides: Value) -> String {
    get_id(&post_member(admin, overrides).await.expect_success())
}

pub async fn get_member(client: &Client, member_id: &str) -> Value {
    client.get(&format!("/members/{member_id}")).await.expect_success()
}

pub async fn patch_member(admin: &Client, member_id: &str, body: Value) -> TestResponse {
    admin.patch(&format!("/members/{member_id}"), body).await
}

pub async fn deactivate_member(admin: &Client, member_id: &str) {
    patch_member(admin, member_id, json!({"active": false})).await.expect_success();
}

pub async fn list_member_names(client: &Client, query: &str) -> Vec<Value> {
    collect_field(&client.list_all_items(&format!("/members?limit=1&{query}")).await, "name")
}

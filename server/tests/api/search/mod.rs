mod filters;
mod index_updates;
mod matching;

use crate::support::*;

async fn create_incident(admin: &Client, address: &str, overrides: Value) -> String {
    let body = merge_json(json!({"address": address}), overrides);
    get_id(&admin.post_incident(body).await.expect_success())
}

/// Returns the addresses of every match of `query`, from pages of two.
async fn list_addresses(client: &Client, query: &str) -> Vec<Value> {
    collect_field(&client.list_all_items(&format!("/incidents?limit=2&{query}")).await, "address")
}

async fn search_addresses(client: &Client, text: &str) -> Vec<Value> {
    let encoded_text: String = url::form_urlencoded::byte_serialize(text.as_bytes()).collect();
    list_addresses(client, &format!("search={encoded_text}")).await
}

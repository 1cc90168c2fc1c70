mod feed;
mod updates;
mod visibility;

use crate::support::*;

async fn list_entries(client: &Client, query: &str) -> Value {
    client.list_all_items(&format!("/activity?limit=2&{query}")).await
}

/// Starts a report on a new incident and returns it.
async fn start_report(admin: &Client, author: &Client) -> Value {
    let body = json!({"incidentId": admin.open_incident().await});
    author.post("/reports", body).await.expect_success()
}

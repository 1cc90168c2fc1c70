mod checks;
mod defects;
mod items;

use crate::apparatus::support::*;
use crate::support::*;

/// Adds an item to the unit `apparatus_id` and returns the item's id.
pub async fn create_item(client: &Client, apparatus_id: &str, name: &str) -> String {
    let path = format!("/apparatus/{apparatus_id}/equipment");
    get_id(&client.post(&path, json!({"name": name, "serial": "SN-1"})).await.expect_success())
}

async fn post_check(client: &Client, apparatus_id: &str, body: Value) -> TestResponse {
    client.post(&format!("/apparatus/{apparatus_id}/checks"), body).await
}

/// Records a check whose only result is `item`.
pub async fn report_item(client: &Client, apparatus_id: &str, item: Value) -> Value {
    post_check(client, apparatus_id, json!({"items": [item]})).await.expect_success()
}

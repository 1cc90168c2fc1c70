use crate::reports::support::save_report;
use crate::support::*;

pub async fn post_apparatus(client: &Client, overrides: Value) -> TestResponse {
    let defaults = json!({"unitNumber": "E1", "kind": "Engine"});
    client.post("/apparatus", merge_json(defaults, overrides)).await
}

/// Returns the application, its admin and the id of the unit E1.
pub async fn start_with_apparatus() -> (TestApp, Client, String) {
    let (app, admin) = TestApp::start_with_admin().await;
    let id = create_apparatus(&admin, "E1").await;
    (app, admin, id)
}

pub async fn get_apparatus(client: &Client, id: &str) -> Value {
    client.get(&format!("/apparatus/{id}")).await.expect_success()
}

pub async fn list_unit_numbers(client: &Client, query: &str) -> Vec<Value> {
    let units = client.list_all_items(&format!("/apparatus?limit=2&{query}")).await;
    collect_field(&units, "unitNumber")
}

/// Returns every record of a unit's `collection`, such as "checks", from pages of two.
pub async fn list_unit_records(client: &Client, id: &str, collection: &str) -> Value {
    client.list_all_items(&format!("/apparatus/{id}/{collection}?limit=2")).await
}

pub async fn put_assignment(
    client: &Client,
    incident_id: &str,
    id: &str,
    times: Value,
) -> TestResponse {
    client.put(&format!("/incidents/{incident_id}/apparatus/{id}"), times).await
}

/// Opens an incident, assigns the unit `id` and returns the incident's id.
pub async fn assign_to_new_incident(client: &Client, id: &str) -> String {
    let incident_id = client.open_incident().await;
    put_assignment(client, &incident_id, id, json!({})).await.expect_success();
    incident_id
}

pub async fn add_to_report(client: &Client, incident_id: &str, id: &str) {
    save_report(client, incident_id, json!({"apparatusIds": [id]})).await;
}

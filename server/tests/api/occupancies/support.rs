use crate::support::*;

pub async fn post_occupancy(client: &Client, overrides: Value) -> TestResponse {
    let defaults = json!({"name": "Alder Hardware", "address": "418 Alder Street"});
    client.post("/occupancies", merge_json(defaults, overrides)).await
}

/// Creates an occupancy and returns its id.
pub async fn create_occupancy(client: &Client, overrides: Value) -> String {
    get_id(&post_occupancy(client, overrides).await.expect_success())
}

pub async fn get_occupancy(client: &Client, id: &str) -> Value {
    client.get(&format!("/occupancies/{id}")).await.expect_success()
}

pub async fn remove_occupancy(client: &Client, id: &str) {
    client.delete(&format!("/occupancies/{id}")).await.expect_success();
}

pub async fn restore_occupancy(client: &Client, id: &str) {
    client.post(&format!("/occupancies/{id}/restore"), json!({})).await.expect_success();
}

pub async fn post_pre_plan(client: &Client, occupancy_id: &str, overrides: Value) -> TestResponse {
    let defaults = json!({"occupancyId": occupancy_id, "hazards": "Propane on side C"});
    client.post("/pre-plans", merge_json(defaults, overrides)).await
}

/// Creates a pre-plan and returns its id.
pub async fn create_pre_plan(client: &Client, occupancy_id: &str, overrides: Value) -> String {
    get_id(&post_pre_plan(client, occupancy_id, overrides).await.expect_success())
}

pub async fn post_inspection(
    client: &Client,
    occupancy_id: &str,
    overrides: Value,
) -> TestResponse {
    let defaults = json!({
        "occupancyId": occupancy_id,
        "date": "2027-01-04",
        "result": "fail",
        "violations": "Rear exit blocked",
    });
    client.post("/inspections", merge_json(defaults, overrides)).await
}

/// Records an inspection and returns its id.
pub async fn create_inspection(client: &Client, occupancy_id: &str, overrides: Value) -> String {
    get_id(&post_inspection(client, occupancy_id, overrides).await.expect_success())
}

/// Returns `field` of every item at `path`, which must have a query string, one item a page.
pub async fn list_field(client: &Client, path: &str, field: &str) -> Vec<Value> {
    collect_field(&client.list_all_items(&format!("{path}&limit=1")).await, field)
}

mod retention;
mod sharing;

use crate::support::*;

async fn post_ping(client: &Client, incident_id: &str, overrides: Value) -> TestResponse {
    let defaults = json!({"lat": 41.5, "lng": -87.25, "accuracyM": 12.5});
    client.post(&format!("/incidents/{incident_id}/pings"), merge_json(defaults, overrides)).await
}

async fn list_pings(client: &Client, incident_id: &str) -> Value {
    client.get(&format!("/incidents/{incident_id}/pings")).await.expect_success()["items"].take()
}

async fn start_sharing(client: &Client, incident_id: &str) {
    client.set_status(incident_id, "responding").await;
    post_ping(client, incident_id, json!({})).await.expect_success();
}

/// Returns the application, its admin and an incident on which the admin has sent one ping.
async fn start_with_ping() -> (TestApp, Client, String) {
    let (app, admin) = TestApp::start_with_admin().await;
    let incident_id = admin.open_incident().await;
    start_sharing(&admin, &incident_id).await;
    (app, admin, incident_id)
}

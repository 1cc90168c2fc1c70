mod attendance;
mod figures;
mod fixture;
mod output;
mod packs;
mod ranges;
mod response_goal;
mod summary_times;

use crate::imports::support::select_fields;
use crate::support::*;

const JANUARY: &str = "from=2027-01-01&to=2027-01-31";

async fn get_statistics(client: &Client, query: &str) -> Value {
    client.get(&format!("/statistics?{query}")).await.expect_success()
}

async fn save_report(admin: &Client, incident_id: &str, content: Value) -> Value {
    let report = admin.post("/reports", json!({"incidentId": incident_id})).await.expect_success();
    let defaults = json!({"version": 1, "narrative": "Extinguished with one hand line."});
    let path = format!("/reports/{}", get_id(&report));
    admin.put(&path, merge_json(defaults, content)).await.expect_success()
}

async fn apply_report_action(admin: &Client, report: &Value, action: &str) -> Value {
    let body = json!({"version": report["version"], "comment": "Check the times."});
    admin.post(&format!("/reports/{}/{action}", get_id(report)), body).await.expect_success()
}

async fn submit_report(admin: &Client, incident_id: &str, content: Value) -> Value {
    apply_report_action(admin, &save_report(admin, incident_id, content).await, "submit").await
}

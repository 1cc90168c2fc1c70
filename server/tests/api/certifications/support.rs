use crate::support::*;

/// By default, the certification expires 30 days after the fake clock's initial date.
pub async fn post_certification(
    client: &Client,
    holder: &Client,
    overrides: Value,
) -> TestResponse {
    let defaults = json!({
        "memberId": holder.member_id,
        "name": "EMT-Basic",
        "issuer": "State EMS Office",
        "issuedOn": "2025-02-08",
        "expiresOn": "2027-02-08",
    });
    client.post("/certifications", merge_json(defaults, overrides)).await
}

/// Adds a certification and returns its path.
pub async fn create_certification(client: &Client, holder: &Client, overrides: Value) -> String {
    build_path(&post_certification(client, holder, overrides).await.expect_success())
}

pub async fn post_renewal(client: &Client, path: &str, overrides: Value) -> TestResponse {
    let defaults = json!({"issuedOn": "2027-01-09", "expiresOn": "2029-01-09"});
    client.post(&format!("{path}/renew"), merge_json(defaults, overrides)).await
}

/// Renews the certification at `path` for two years, and returns the renewal's path.
pub async fn renew_certification(client: &Client, path: &str) -> String {
    build_path(&post_renewal(client, path, json!({})).await.expect_success())
}

pub async fn list_field(client: &Client, query: &str, field: &str) -> Vec<Value> {
    collect_field(&client.list_all_items(&format!("/certifications?{query}")).await, field)
}

/// Returns the total, expiring and expired counts.
pub async fn get_counts(client: &Client, query: &str) -> [u64; 3] {
    let counts = client.get(&format!("/certifications/counts?{query}")).await.expect_success();
    ["totalCount", "expiringCount", "expiredCount"].map(|field| counts[field].as_u64().unwrap())
}

fn build_path(certification: &Value) -> String {
    format!("/certifications/{}", get_id(certification))
}

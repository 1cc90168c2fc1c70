use crate::support::*;

pub async fn post_session(client: &Client, overrides: Value) -> TestResponse {
    let defaults = json!({
        "topic": "Ground ladders",
        "date": "2027-01-05",
        "hours": 2,
        "instructor": "Dana Whitlock",
        "category": "company",
    });
    client.post("/training", merge_json(defaults, overrides)).await
}

/// Records a session and returns its path.
pub async fn create_session(client: &Client, overrides: Value) -> String {
    format!("/training/{}", get_id(&post_session(client, overrides).await.expect_success()))
}

/// Records a session with `attendee` as its only attendee, and returns its path.
pub async fn create_attended_session(
    admin: &Client,
    attendee: &Client,
    overrides: Value,
) -> String {
    create_session(admin, merge_json(json!({"attendeeIds": [attendee.member_id]}), overrides)).await
}

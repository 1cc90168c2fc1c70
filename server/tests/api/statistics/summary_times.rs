use chrono::{DateTime, Utc};

use super::{JANUARY, apply_report_action, get_statistics, save_report};
use crate::apparatus::support::{put_assignment, start_with_apparatus};
use crate::support::*;

async fn get_response_seconds(client: &Client) -> Value {
    get_statistics(client, JANUARY).await["responseTime"]["medianSeconds"].clone()
}

/// Opens an incident at 18:00 UTC, where `admin` is on scene five minutes later.
async fn open_attended_incident(app: &TestApp, admin: &Client) -> String {
    let id = admin.open_incident().await;
    app.clock.advance_minutes(5);
    admin.set_status(&id, "on_scene").await;
    id
}

#[tokio::test]
async fn report_counts_only_while_submitted_or_approved() {
    let (app, admin) = TestApp::start_with_admin().await;
    let id = open_attended_incident(&app, &admin).await;
    admin.force_close_incident(&id).await;
    let mut report = save_report(&admin, &id, json!({"onSceneAt": "2027-01-09T18:02:00Z"})).await;

    for (action, expected_seconds) in
        [("submit", 120), ("return", 300), ("submit", 120), ("approve", 120), ("amend", 300)]
    {
        report = apply_report_action(&admin, &report, action).await;

        assert_eq!(get_response_seconds(&admin).await, expected_seconds, "{action}");
    }
}

#[tokio::test]
async fn unit_times_count_until_the_unit_is_unassigned() {
    let (app, admin, apparatus_id) = start_with_apparatus().await;
    let id = open_attended_incident(&app, &admin).await;

    let times = json!({"onSceneAt": "2027-01-09T18:03:00Z"});
    put_assignment(&admin, &id, &apparatus_id, times).await.expect_success();
    assert_eq!(get_response_seconds(&admin).await, 180);

    admin.delete(&format!("/incidents/{id}/apparatus/{apparatus_id}")).await.expect_success();
    assert_eq!(get_response_seconds(&admin).await, 300);
}

#[tokio::test]
async fn edited_opening_time_changes_the_response_time() {
    let (app, admin) = TestApp::start_with_admin().await;
    let path = format!("/incidents/{}", open_attended_incident(&app, &admin).await);

    admin.patch(&path, json!({"openedAt": "2027-01-09T17:58:00Z"})).await.expect_success();

    assert_eq!(get_response_seconds(&admin).await, 420);
}

#[tokio::test]
async fn arrival_before_dispatch_counts_as_missing() {
    let (app, admin, apparatus_id) = start_with_apparatus().await;
    let id = open_attended_incident(&app, &admin).await;

    let times = json!({"dispatchedAt": "2027-01-09T18:06:00Z"});
    put_assignment(&admin, &id, &apparatus_id, times).await.expect_success();

    assert_eq!(
        get_statistics(&admin, JANUARY).await["responseTime"],
        json!({"count": 0, "missingCount": 1, "medianSeconds": null, "p90Seconds": null})
    );
}

#[tokio::test]
async fn cleared_time_is_the_latest_among_units_and_responders() {
    let (app, admin, apparatus_id) = start_with_apparatus().await;
    let id = open_attended_incident(&app, &admin).await;
    admin.set_status(&id, "cleared").await;

    for (unit_time, expected_time) in [("18:04:00", "18:05:00"), ("18:09:00", "18:09:00")] {
        let times = json!({"clearedAt": format!("2027-01-09T{unit_time}Z")});
        put_assignment(&admin, &id, &apparatus_id, times).await.expect_success();

        let query = sqlx::query_scalar("SELECT cleared_at FROM incident_summaries");
        let cleared_at: DateTime<Utc> = query.fetch_one(&app.state.pool).await.unwrap();
        assert_eq!(cleared_at.time().to_string(), expected_time);
    }
}

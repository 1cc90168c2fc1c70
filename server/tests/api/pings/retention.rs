use chrono::TimeDelta;
use watchdesk_server::delete_expired_pings;

use super::*;

/// Advances the clock by `duration`, runs the job and returns the number of stored pings.
async fn count_pings_after(app: &TestApp, duration: TimeDelta) -> i64 {
    app.clock.advance_by(duration);
    delete_expired_pings(&app.state).await.unwrap();
    let query = sqlx::query_scalar("SELECT COUNT(*) FROM location_pings");
    query.fetch_one(&app.state.pool).await.unwrap()
}

#[tokio::test]
async fn pings_are_deleted_24_hours_after_the_close() {
    let (app, admin, incident_id) = start_with_ping().await;
    app.clock.advance_by(TimeDelta::hours(5));
    let closed = admin.force_close_incident(&incident_id).await;

    assert_eq!(count_pings_after(&app, TimeDelta::hours(23)).await, 1);
    assert_eq!(count_pings_after(&app, TimeDelta::hours(1)).await, 0);
    assert_eq!(admin.get_incident(&incident_id).await, closed);
}

#[tokio::test]
async fn pings_of_an_unclosed_incident_are_deleted_after_7_days() {
    let (app, _admin, _incident_id) = start_with_ping().await;

    assert_eq!(count_pings_after(&app, TimeDelta::days(7) - TimeDelta::hours(1)).await, 1);
    assert_eq!(count_pings_after(&app, TimeDelta::hours(1)).await, 0);
}

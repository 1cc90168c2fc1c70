use crate::support::*;

async fn open_incident_at(admin: &Client, opened_at: &str) {
    admin.post_incident(json!({"openedAt": opened_at})).await.expect_success();
}

async fn get_calendar(client: &Client) -> Value {
    client.get("/incidents/calendar?from=2026-12-27&to=2027-02-06").await.expect_success()
}

#[tokio::test]
async fn evening_incident_is_grouped_by_its_local_date() {
    let (_app, admin) = TestApp::start_with_admin().await;

    open_incident_at(&admin, "2027-01-05T23:30:00-06:00").await;

    assert_eq!(collect_field(&get_calendar(&admin).await["days"], "date"), ["2027-01-05"]);
}

#[tokio::test]
async fn vancouver_incident_uses_the_current_zone_rules() {
    let app = TestApp::start().await;
    let admin = app.create_admin_in_zone("America/Vancouver").await;

    open_incident_at(&admin, "2027-01-09T07:30:00Z").await;

    assert_eq!(collect_field(&get_calendar(&admin).await["days"], "date"), ["2027-01-09"]);
}

#[tokio::test]
async fn fractional_second_is_not_rounded_into_the_next_year() {
    let (_app, admin) = TestApp::start_with_admin().await;

    open_incident_at(&admin, "2026-12-31T23:59:59.9999999-06:00").await;

    assert_eq!(collect_field(&get_calendar(&admin).await["days"], "date"), ["2026-12-31"]);
}

#[tokio::test]
async fn day_counts_every_incident_and_lists_the_newest_four() {
    let (_app, admin) = TestApp::start_with_admin().await;
    for _ in 0..6 {
        admin.open_incident().await;
    }

    let day = &get_calendar(&admin).await["days"][0];

    assert_eq!(day["incidentCount"], 6);
    assert_eq!(
        collect_field(&day["incidents"], "number"),
        ["2027-0006", "2027-0005", "2027-0004", "2027-0003"]
    );
}

#[tokio::test]
async fn has_incidents_is_false_for_a_new_department() {
    let (_app, admin) = TestApp::start_with_admin().await;

    assert_eq!(get_calendar(&admin).await["hasIncidents"], false);
}

#[tokio::test]
async fn has_incidents_is_true_for_an_incident_outside_the_range() {
    let (_app, admin) = TestApp::start_with_admin().await;

    open_incident_at(&admin, "2020-04-07T12:00:00Z").await;

    assert_eq!(get_calendar(&admin).await, json!({"days": [], "hasIncidents": true}));
}

#[tokio::test]
async fn reversed_range_is_rejected() {
    let (_app, admin) = TestApp::start_with_admin().await;

    let response = admin.get("/incidents/calendar?from=2027-01-09&to=2027-01-08").await;

    response.assert_field_error("to", "out_of_order");
}

#[tokio::test]
async fn range_over_366_days_is_rejected() {
    let (_app, admin) = TestApp::start_with_admin().await;

    let response = admin.get("/incidents/calendar?from=2026-01-01&to=2027-01-02").await;

    response.assert_field_error("to", "invalid_value");
}

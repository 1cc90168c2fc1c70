use super::{assert_lists, create_incident};
use crate::support::*;

#[tokio::test]
async fn filters_narrow_a_search() {
    let (app, admin) = TestApp::start_with_admin().await;
    let station_id = create_station(&admin, "North").await;
    // 23:30 on Thursday 31 December in Chicago.
    let id = create_incident(&admin, "1 Oak", json!({"openedAt": "2027-01-01T05:30:00Z"})).await;
    admin.force_close_incident(&id).await;
    create_incident(&admin, "2 Oak", json!({"type": "ems"})).await;
    create_incident(&admin, "3 Oak", json!({"stationId": station_id})).await;
    create_incident(&admin, "4 Elm", json!({"type": "ems", "stationId": station_id})).await;

    let cases: [(_, &[_]); 7] = [
        ("to=2026-12-31", &["1 Oak"]),
        ("from=2027-01-01", &["3 Oak", "2 Oak"]),
        ("weekday=4&hour=23", &["1 Oak"]),
        ("status=closed", &["1 Oak"]),
        ("status=open,active", &["3 Oak", "2 Oak"]),
        ("type=ems", &["2 Oak"]),
        (&format!("stationId={station_id}"), &["3 Oak"]),
    ];
    assert_lists(
        &app,
        &admin,
        &cases.map(|(filter, expected)| (format!("search=oak&{filter}"), expected)),
    )
    .await;
}

#[tokio::test]
async fn value_past_its_limit_gets_a_field_error() {
    let (_app, admin) = TestApp::start_with_admin().await;

    for (field, value) in [("weekday", "7"), ("hour", "24"), ("search", &"a".repeat(201))] {
        let response = admin.get(&format!("/incidents?{field}={value}")).await;

        response.assert_field_error(field, "invalid_value");
    }
}

#[tokio::test]
async fn dispatcher_lists_only_their_own_attendance() {
    let (app, admin) = TestApp::start_with_admin().await;
    let dispatcher = app.create_member(&admin, "dispatcher").await;

    for (member_id, expected_status) in [(&dispatcher.member_id, 200), (&admin.member_id, 403)] {
        let response = dispatcher.get(&format!("/incidents?memberId={member_id}")).await;

        assert_eq!(response.status, expected_status);
    }
}

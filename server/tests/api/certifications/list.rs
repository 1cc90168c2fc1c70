use chrono::{NaiveDate, TimeDelta};

use super::support::*;
use crate::members::deactivate_member;
use crate::support::*;

#[tokio::test]
async fn expiry_boundaries_follow_the_department_date() {
    let app = TestApp::start().await;
    // 2027-01-10T10:30Z, when one zone's date is ahead of the UTC date and the other's is behind.
    app.clock.advance_minutes(16 * 60 + 30);

    for (time_zone, today) in
        [("Pacific/Kiritimati", "2027-01-11"), ("Pacific/Pago_Pago", "2027-01-09")]
    {
        let admin = app.create_admin_in_zone(time_zone).await;
        let today: NaiveDate = today.parse().unwrap();
        for day_offset in [None, Some(61), Some(0), Some(-1), Some(60)] {
            let expires_on = day_offset.map(|days| today + TimeDelta::days(days));
            create_certification(&admin, &admin, json!({"expiresOn": expires_on})).await;
        }

        let day_counts = list_field(&admin, "", "daysUntilExpiry").await;
        assert_eq!(json!(day_counts), json!([-1, 0, 60, 61, null]));
        let expected_states = ["expired", "expiring", "expiring", "valid", "valid"];
        assert_eq!(list_field(&admin, "", "expiryState").await, expected_states);
        assert_eq!(list_field(&admin, "expiry=expiring", "daysUntilExpiry").await, [0, 60]);
        assert_eq!(list_field(&admin, "expiry=expired", "daysUntilExpiry").await, [-1]);
        assert_eq!(get_counts(&admin, "").await, [5, 2, 1]);
    }
}

#[tokio::test]
async fn pages_continue_across_equal_and_missing_expiry_dates() {
    let (_app, admin) = TestApp::start_with_admin().await;
    let (early, late) = (Some("2027-06-01"), Some("2028-06-01"));
    for (name, expires_on) in [("A", None), ("B", late), ("C", None), ("D", late), ("E", early)] {
        create_certification(&admin, &admin, json!({"name": name, "expiresOn": expires_on})).await;
    }

    assert_eq!(list_field(&admin, "limit=1", "name").await, ["E", "B", "D", "A", "C"]);
}

#[tokio::test]
async fn filters_limit_the_list_and_the_counts() {
    let (app, admin) = TestApp::start_with_admin().await;
    let ana = app.create_named_member(&admin, "responder", "Ana Ruiz").await;
    create_certification(&admin, &admin, json!({})).await;
    create_certification(&admin, &ana, json!({"name": "CPR", "issuer": "100% Heart"})).await;
    let member_query = format!("memberId={}", ana.member_id);

    for query in ["search=cpr", "search=ruiz", "search=%25", &member_query] {
        assert_eq!(list_field(&admin, query, "name").await, ["CPR"], "{query}");
        assert_eq!(get_counts(&admin, query).await, [1, 1, 0], "{query}");
    }
}

#[tokio::test]
async fn deactivated_holder_is_listed_only_on_request() {
    let (app, admin) = TestApp::start_with_admin().await;
    let responder = app.create_member(&admin, "responder").await;
    create_certification(&admin, &responder, json!({})).await;
    deactivate_member(&admin, &responder.member_id).await;
    let member_query = format!("memberId={}", responder.member_id);

    for (query, count) in [("", 0), ("includeHistory=true", 1), (&member_query, 1)] {
        assert_eq!(list_field(&admin, query, "id").await.len() as u64, count, "{query}");
        assert_eq!(get_counts(&admin, query).await, [count, count, 0], "{query}");
    }
}

#[tokio::test]
async fn suggestions_are_distinct_matches_with_the_most_used_first() {
    let (_app, admin) = TestApp::start_with_admin().await;
    let firefighter = ("Firefighter I", "State Fire Academy");
    for (name, issuer) in [("CPR", "Red Cross"), firefighter, firefighter] {
        create_certification(&admin, &admin, json!({"name": name, "issuer": issuer})).await;
    }

    let all = admin.get("/certifications/suggestions").await.expect_success();
    let matches = admin.get("/certifications/suggestions?search=fire").await.expect_success();

    assert_eq!(all["names"], json!(["Firefighter I", "CPR"]));
    assert_eq!(all["issuers"], json!(["State Fire Academy", "Red Cross"]));
    assert_eq!(matches, json!({"names": ["Firefighter I"], "issuers": ["State Fire Academy"]}));
}

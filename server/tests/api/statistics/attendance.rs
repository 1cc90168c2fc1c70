use super::{JANUARY, get_statistics, select_fields, submit_report};
use crate::members::{add_member, deactivate_member};
use crate::support::*;
use crate::training::support::create_attended_session;

#[tokio::test]
async fn other_members_appear_only_with_the_training_permission() {
    let (app, admin) = TestApp::start_with_admin().await;
    admin.set_status(&admin.open_incident().await, "responding").await;

    for (role, is_visible) in
        [("training_officer", true), ("dispatcher", false), ("responder", false)]
    {
        let viewer = app.create_member(&admin, role).await;
        for path in ["/statistics", "/statistics/print", "/statistics/csv"] {
            let body = viewer.get(&format!("{path}?{JANUARY}")).await.expect_success().to_string();

            assert_eq!(body.contains("Test Admin"), is_visible, "{role} {path}");
            assert!(body.contains(&format!("Test {role}")), "{role} {path}");
        }
    }
}

#[tokio::test]
async fn deactivated_member_is_listed_only_with_a_record_in_the_range() {
    let (_app, admin) = TestApp::start_with_admin().await;
    let attendee_id = add_member(&admin, json!({"name": "Ana"})).await;
    submit_report(&admin, &admin.open_incident().await, json!({"personnelIds": [attendee_id]}))
        .await;
    deactivate_member(&admin, &attendee_id).await;
    deactivate_member(&admin, &add_member(&admin, json!({"name": "Ben"})).await).await;

    let statistics = get_statistics(&admin, JANUARY).await;

    let members = select_fields(&statistics["attendance"]["members"], &["name", "active"]);
    assert_eq!(members, json!([["Ana", false], ["Test Admin", true]]));
}

#[tokio::test]
async fn all_of_70_attendees_are_counted() {
    let (_app, admin) = TestApp::start_with_admin().await;
    let mut member_ids = vec![admin.member_id.clone()];
    for index in 1..70 {
        member_ids.push(add_member(&admin, json!({"name": format!("Member {index}")})).await);
    }
    submit_report(&admin, &admin.open_incident().await, json!({"personnelIds": member_ids})).await;

    let statistics = get_statistics(&admin, JANUARY).await;

    assert_eq!(collect_field(&statistics["attendance"]["members"], "incidentCount"), [1; 70]);
}

#[tokio::test]
async fn training_session_counts_from_its_date() {
    let (_app, admin) = TestApp::start_with_admin().await;
    for (date, hours) in [("2027-01-09", 1.5), ("2027-01-10", 8.0)] {
        create_attended_session(&admin, &admin, json!({"date": date, "hours": hours})).await;
    }

    let statistics = get_statistics(&admin, JANUARY).await;

    assert_eq!(statistics["training"]["memberHours"], 1.5);
    assert_eq!(statistics["attendance"]["members"][0]["trainingHours"], 1.5);
}

use futures_util::future::join_all;
use uuid::Uuid;

use super::support::*;
use crate::support::*;

#[tokio::test]
async fn session_is_stored_with_distinct_attendees_sorted_by_name() {
    let (app, admin) = TestApp::start_with_admin().await;
    let zoe = app.create_named_member(&admin, "training_officer", "Zoe Park").await;
    let ana = app.create_named_member(&admin, "responder", "Ana Ruiz").await;
    let attendee_ids = [&zoe.member_id, &ana.member_id, &zoe.member_id];

    let path = create_session(&zoe, json!({"hours": 1.35, "attendeeIds": attendee_ids})).await;

    let session = zoe.get(&path).await.expect_success();
    let expected = json!({
        "id": session["id"],
        "departmentId": admin.department_id,
        "topic": "Ground ladders",
        "date": "2027-01-05",
        "hours": 1.35,
        "instructor": "Dana Whitlock",
        "category": "company",
        "attendeeIds": [ana.member_id, zoe.member_id],
        "attendees": [
            {"memberId": ana.member_id, "name": "Ana Ruiz", "rank": "", "active": true},
            {"memberId": zoe.member_id, "name": "Zoe Park", "rank": "", "active": true},
        ],
    });
    assert_eq!(session, expected);
}

#[tokio::test]
async fn category_defaults_to_other() {
    let (_app, admin) = TestApp::start_with_admin().await;

    let session = post_session(&admin, json!({"category": null})).await.expect_success();

    assert_eq!(session["category"], "other");
}

#[tokio::test]
async fn invalid_value_is_a_field_error_on_create_and_update() {
    let (_app, admin) = TestApp::start_with_admin().await;
    let path = create_session(&admin, json!({"hours": 24})).await;
    let cases = [
        ("hours", json!(0)),
        ("hours", json!(-1)),
        ("hours", json!(24.01)),
        ("hours", json!(1.005)),
        ("hours", json!(1e300)),
        ("topic", json!("  ")),
        ("instructor", json!("")),
        ("date", json!("2027-02-30")),
        ("category", json!("rescue")),
    ];

    for (field, value) in cases {
        let body = json!({field: value});
        post_session(&admin, body.clone()).await.assert_field_error(field, "invalid_value");
        admin.patch(&path, body).await.assert_field_error(field, "invalid_value");
    }
}

#[tokio::test]
async fn attendee_from_another_department_is_rejected_and_nothing_is_stored() {
    let (app, admin) = TestApp::start_with_admin().await;
    let other_admin = app.create_admin().await;
    let path = create_session(&admin, json!({})).await;
    let expected = admin.get("/training").await.expect_success();
    let body =
        json!({"topic": "Drafting", "attendeeIds": [admin.member_id, other_admin.member_id]});

    post_session(&admin, body.clone()).await.assert_field_error("attendeeIds", "unknown_reference");
    admin.patch(&path, body).await.assert_field_error("attendeeIds", "unknown_reference");

    assert_eq!(admin.get("/training").await.expect_success(), expected);
}

#[tokio::test]
async fn create_sent_three_times_stores_one_session() {
    let (app, admin) = TestApp::start_with_admin().await;
    let id = Uuid::now_v7().to_string();
    let body = json!({"id": id, "attendeeIds": [admin.member_id]});

    let responses = join_all((0..3).map(|_| post_session(&admin, body.clone()))).await;

    for response in responses {
        assert_eq!(response.expect_success()["attendeeIds"], body["attendeeIds"]);
    }
    assert_eq!(app.list_activity_actions(&id).await, ["training_recorded"]);
}

#[tokio::test]
async fn update_changes_only_the_field_sent() {
    let (app, admin) = TestApp::start_with_admin().await;
    let responder = app.create_member(&admin, "responder").await;
    let path = create_attended_session(&admin, &responder, json!({})).await;
    let mut expected = admin.get(&path).await.expect_success();
    let changes = [
        json!({"topic": "Drafting"}),
        json!({"date": "2027-01-06"}),
        json!({"hours": 0.5}),
        json!({"instructor": "Lee Okafor"}),
        json!({"category": "driver"}),
    ];

    for change in changes {
        expected = merge_json(expected, change.clone());
        assert_eq!(admin.patch(&path, change).await.expect_success(), expected);
    }
}

#[tokio::test]
async fn concurrent_attendee_updates_each_replace_the_list() {
    let (app, admin) = TestApp::start_with_admin().await;
    let responder = app.create_member(&admin, "responder").await;
    let path = create_attended_session(&admin, &admin, json!({})).await;
    let lists = [json!([responder.member_id]), json!([]), json!([admin.member_id])];

    let updates = lists.iter().map(|ids| admin.patch(&path, json!({"attendeeIds": ids})));

    for (response, expected) in join_all(updates).await.into_iter().zip(&lists) {
        assert_eq!(&response.expect_success()["attendeeIds"], expected);
    }
}

#[tokio::test]
async fn deleted_session_is_not_found() {
    let (_app, admin) = TestApp::start_with_admin().await;
    let path = create_attended_session(&admin, &admin, json!({})).await;

    admin.delete(&path).await.expect_success();

    admin.get(&path).await.assert_problem(404, "not_found");
}

#[tokio::test]
async fn each_change_writes_an_activity_entry() {
    let (app, admin) = TestApp::start_with_admin().await;
    let id = Uuid::now_v7().to_string();

    let path = create_session(&admin, json!({"id": id})).await;
    admin.patch(&path, json!({"hours": 3})).await.expect_success();
    admin.delete(&path).await.expect_success();

    let expected = ["training_recorded", "training_updated", "training_deleted"];
    assert_eq!(app.list_activity_actions(&id).await, expected);
}

#[tokio::test]
async fn attendee_without_permission_sees_no_other_attendee() {
    let (app, admin) = TestApp::start_with_admin().await;
    let responder = app.create_member(&admin, "responder").await;
    let attendee_ids = [&admin.member_id, &responder.member_id];
    let path = create_session(&admin, json!({"attendeeIds": attendee_ids})).await;

    let detail = responder.get(&path).await.expect_success();
    let page = responder.get("/training").await.expect_success();

    assert_eq!(collect_field(&detail["attendees"], "name"), ["Test responder"]);
    assert_eq!(detail["attendeeIds"], json!([responder.member_id]));
    assert_eq!(page["items"][0]["attendeeIds"], json!([responder.member_id]));
}

#[tokio::test]
async fn responder_cannot_read_a_session_that_they_did_not_attend() {
    let (app, admin) = TestApp::start_with_admin().await;
    let responder = app.create_member(&admin, "responder").await;
    let path = create_attended_session(&admin, &admin, json!({})).await;

    responder.get(&path).await.assert_problem(403, "permission_denied");
}

#[tokio::test]
async fn session_of_another_department_is_not_found() {
    let (app, admin) = TestApp::start_with_admin().await;
    let other_admin = app.create_admin().await;
    let path = create_attended_session(&other_admin, &other_admin, json!({})).await;

    admin.get(&path).await.assert_problem(404, "not_found");
    admin.patch(&path, json!({"hours": 1})).await.assert_problem(404, "not_found");
    admin.delete(&path).await.assert_problem(404, "not_found");
    for query in [String::new(), format!("memberId={}", other_admin.member_id)] {
        assert_eq!(admin.list_all_items(&format!("/training?{query}")).await, json!([]));
    }
}

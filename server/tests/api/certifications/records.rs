use futures_util::future::join_all;
use uuid::Uuid;

use super::support::*;
use crate::support::*;

#[tokio::test]
async fn certification_expiring_in_30_days_warns_and_is_in_the_expiring_filter() {
    let (app, admin) = TestApp::start_with_admin().await;
    let officer = app.create_member(&admin, "training_officer").await;

    let certification = post_certification(&officer, &admin, json!({})).await.expect_success();

    let expected = json!({
        "id": certification["id"],
        "memberId": admin.member_id,
        "memberName": "Test Admin",
        "name": "EMT-Basic",
        "issuer": "State EMS Office",
        "issuedOn": "2025-02-08",
        "expiresOn": "2027-02-08",
        "expiryState": "expiring",
        "daysUntilExpiry": 30,
        "photoKey": null,
        "supersededById": null,
    });
    assert_eq!(certification, expected);
    assert_eq!(officer.list_all_items("/certifications?expiry=expiring").await, json!([expected]));
}

#[tokio::test]
async fn expiry_before_the_issue_date_is_a_field_error_on_every_write() {
    let (_app, admin) = TestApp::start_with_admin().await;
    let path = create_certification(&admin, &admin, json!({})).await;
    let early_expiry = json!({"expiresOn": "2025-02-07"});

    let responses = [
        post_certification(&admin, &admin, early_expiry.clone()).await,
        post_renewal(&admin, &path, early_expiry.clone()).await,
        admin.patch(&path, early_expiry).await,
        admin.patch(&path, json!({"issuedOn": "2027-02-09"})).await,
    ];

    for response in responses {
        response.assert_field_error("expiresOn", "out_of_order");
    }
}

#[tokio::test]
async fn expiry_on_the_issue_date_is_accepted() {
    let (_app, admin) = TestApp::start_with_admin().await;

    let response = post_certification(&admin, &admin, json!({"expiresOn": "2025-02-08"})).await;

    assert_eq!(response.status, 201);
}

#[tokio::test]
async fn holder_from_another_department_is_a_field_error() {
    let (app, admin) = TestApp::start_with_admin().await;
    let other_admin = app.create_admin().await;

    let response = post_certification(&admin, &other_admin, json!({})).await;

    response.assert_field_error("memberId", "unknown_reference");
}

#[tokio::test]
async fn create_sent_three_times_stores_one_certification() {
    let (app, admin) = TestApp::start_with_admin().await;
    let id = Uuid::now_v7().to_string();

    join_all((0..3).map(|_| create_certification(&admin, &admin, json!({"id": id})))).await;

    assert_eq!(list_field(&admin, "", "id").await, [id.as_str()]);
    assert_eq!(app.list_activity_actions(&id).await, ["certification_added"]);
}

#[tokio::test]
async fn update_changes_only_the_field_sent() {
    let (_app, admin) = TestApp::start_with_admin().await;
    let path = create_certification(&admin, &admin, json!({})).await;
    let mut expected = admin.get(&path).await.expect_success();
    let changes =
        [json!({"name": "AEMT"}), json!({"issuer": "NREMT"}), json!({"issuedOn": "2025-03-01"})];

    for change in changes {
        expected = merge_json(expected, change.clone());
        assert_eq!(admin.patch(&path, change).await.expect_success(), expected);
    }
}

#[tokio::test]
async fn null_clears_the_expiry_date() {
    let (_app, admin) = TestApp::start_with_admin().await;
    let path = create_certification(&admin, &admin, json!({})).await;

    let certification = admin.patch(&path, json!({"expiresOn": null})).await.expect_success();

    assert_eq!(certification["expiresOn"], Value::Null);
    assert_eq!(certification["expiryState"], "valid");
}

#[tokio::test]
async fn each_change_writes_an_activity_entry() {
    let (app, admin) = TestApp::start_with_admin().await;
    let id = Uuid::now_v7().to_string();

    let path = create_certification(&admin, &admin, json!({"id": id})).await;
    admin.patch(&path, json!({"name": "AEMT"})).await.expect_success();
    admin.delete(&path).await.expect_success();

    let expected = ["certification_added", "certification_updated", "certification_deleted"];
    assert_eq!(app.list_activity_actions(&id).await, expected);
}

#[tokio::test]
async fn member_without_permission_reads_only_their_own_certifications() {
    let (app, admin) = TestApp::start_with_admin().await;
    let other_path = create_certification(&admin, &admin, json!({})).await;

    for role in ["responder", "dispatcher"] {
        let member = app.create_member(&admin, role).await;
        let own_path = create_certification(&admin, &member, json!({"name": role})).await;

        member.get(&own_path).await.expect_success();
        member.get(&other_path).await.assert_problem(403, "permission_denied");
        assert_eq!(list_field(&member, "includeHistory=true", "name").await, [role]);
        assert_eq!(get_counts(&member, "includeHistory=true").await, [1, 1, 0]);
    }
}

#[tokio::test]
async fn certification_of_another_department_is_not_found() {
    let (app, admin) = TestApp::start_with_admin().await;
    let other_admin = app.create_admin().await;
    let path = create_certification(&other_admin, &other_admin, json!({})).await;

    admin.get(&path).await.assert_problem(404, "not_found");
    admin.patch(&path, json!({"name": "AEMT"})).await.assert_problem(404, "not_found");
    admin.delete(&path).await.assert_problem(404, "not_found");
    post_renewal(&admin, &path, json!({})).await.assert_problem(404, "not_found");
}

#[tokio::test]
async fn certification_of_another_department_is_not_listed_counted_or_suggested() {
    let (app, admin) = TestApp::start_with_admin().await;
    let other_admin = app.create_admin().await;
    create_certification(&other_admin, &other_admin, json!({})).await;

    assert!(list_field(&admin, "", "id").await.is_empty());
    assert_eq!(get_counts(&admin, "").await, [0, 0, 0]);
    let suggestions = admin.get("/certifications/suggestions").await.expect_success();
    assert_eq!(suggestions, json!({"names": [], "issuers": []}));
}

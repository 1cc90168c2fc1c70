use futures_util::future::join_all;
use uuid::Uuid;

use super::support::*;
use crate::support::*;

#[tokio::test]
async fn renewal_supersedes_the_previous_certification_of_the_holder() {
    let (app, admin) = TestApp::start_with_admin().await;
    let responder = app.create_member(&admin, "responder").await;
    let path = create_certification(&admin, &responder, json!({})).await;

    let renewal = post_renewal(&admin, &path, json!({"issuer": "NREMT"})).await.expect_success();

    assert_eq!(renewal["memberId"], responder.member_id);
    assert_eq!(renewal["name"], "EMT-Basic");
    assert_eq!(renewal["issuer"], "NREMT");
    let previous = admin.get(&path).await.expect_success();
    assert_eq!(previous["supersededById"], renewal["id"]);
    assert_eq!(previous["expiresOn"], "2027-02-08");
}

#[tokio::test]
async fn superseded_certification_leaves_the_expiry_filters() {
    let (_app, admin) = TestApp::start_with_admin().await;
    for expires_on in ["2027-01-01", "2027-02-01"] {
        let path = create_certification(&admin, &admin, json!({"expiresOn": expires_on})).await;
        renew_certification(&admin, &path).await;
    }

    let cases: [(&str, &[&str]); 5] = [
        ("", &["valid", "valid"]),
        ("expiry=expiring", &[]),
        ("expiry=expired", &[]),
        ("includeHistory=true", &["superseded", "superseded", "valid", "valid"]),
        ("includeHistory=true&expiry=expired", &[]),
    ];
    for (query, expected) in cases {
        assert_eq!(list_field(&admin, query, "expiryState").await, expected, "{query}");
    }
    assert_eq!(get_counts(&admin, "").await, [2, 0, 0]);
    assert_eq!(get_counts(&admin, "includeHistory=true").await, [4, 0, 0]);
}

#[tokio::test]
async fn renewal_sent_three_times_stores_one_certification() {
    let (app, admin) = TestApp::start_with_admin().await;
    let path = create_certification(&admin, &admin, json!({})).await;
    let id = Uuid::now_v7().to_string();

    let responses = join_all((0..3).map(|_| post_renewal(&admin, &path, json!({"id": id})))).await;

    for response in responses {
        assert_eq!(response.expect_success()["id"], id);
    }
    assert_eq!(app.list_activity_actions(&id).await, ["certification_renewed"]);
}

#[tokio::test]
async fn one_of_two_concurrent_renewals_is_a_conflict() {
    let (_app, admin) = TestApp::start_with_admin().await;
    let path = create_certification(&admin, &admin, json!({})).await;

    let mut responses = join_all((0..2).map(|_| post_renewal(&admin, &path, json!({})))).await;

    responses.sort_by_key(|response| response.status);
    responses[1].assert_problem(409, "already_renewed");
    assert_eq!(list_field(&admin, "", "id").await, [get_id(&responses[0].body)]);
}

#[tokio::test]
async fn renewal_cannot_reuse_an_existing_id() {
    let (_app, admin) = TestApp::start_with_admin().await;
    let body = json!({"id": Uuid::now_v7()});
    let path = create_certification(&admin, &admin, body.clone()).await;

    post_renewal(&admin, &path, body).await.assert_field_error("id", "duplicate");
}

#[tokio::test]
async fn deleting_the_latest_renewal_restores_the_previous_certification() {
    let (_app, admin) = TestApp::start_with_admin().await;
    let path = create_certification(&admin, &admin, json!({})).await;
    let renewal_path = renew_certification(&admin, &path).await;

    admin.delete(&renewal_path).await.expect_success();

    assert_eq!(list_field(&admin, "", "expiryState").await, ["expiring"]);
}

#[tokio::test]
async fn deleting_an_intermediate_renewal_keeps_the_first_superseded() {
    let (_app, admin) = TestApp::start_with_admin().await;
    let first_path = create_certification(&admin, &admin, json!({})).await;
    let second_path = renew_certification(&admin, &first_path).await;
    let third = post_renewal(&admin, &second_path, json!({})).await.expect_success();

    admin.delete(&second_path).await.expect_success();

    assert_eq!(admin.get(&first_path).await.expect_success()["supersededById"], third["id"]);
}

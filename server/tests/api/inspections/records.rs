use futures_util::future::join_all;
use uuid::Uuid;

use crate::media::{get_media_status, upload_image};
use crate::occupancies::support::*;
use crate::support::*;

#[tokio::test]
async fn inspector_defaults_to_the_requesting_member() {
    let (app, admin) = TestApp::start_with_admin().await;
    let responder = app.create_named_member(&admin, "responder", "R. Tanaka").await;
    let occupancy_id = create_occupancy(&admin, json!({})).await;

    let inspection = post_inspection(&responder, &occupancy_id, json!({})).await.expect_success();

    assert_eq!(inspection["inspectorId"], responder.member_id);
    assert_eq!(inspection["inspectorName"], "R. Tanaka");
}

#[tokio::test]
async fn invalid_fields_are_rejected_on_create_and_update() {
    let (app, admin) = TestApp::start_with_admin().await;
    let other = app.create_admin().await;
    let occupancy_id = create_occupancy(&admin, json!({})).await;
    let path =
        format!("/inspections/{}", create_inspection(&admin, &occupancy_id, json!({})).await);
    let excess_keys: Vec<Uuid> = (0..21).map(|_| Uuid::now_v7()).collect();

    for (body, field, code) in [
        (json!({"date": "2027-01-10"}), "date", "in_future"),
        (json!({"violations": " "}), "violations", "required"),
        (json!({"violations": null}), "violations", "required"),
        (json!({"followUpDate": "2027-01-03"}), "followUpDate", "out_of_order"),
        (json!({"result": "pass", "followUpDate": "2027-02-01"}), "followUpDate", "invalid_value"),
        (json!({"inspectorId": other.member_id}), "inspectorId", "unknown_reference"),
        (json!({"photoKeys": [upload_image(&other).await]}), "photoKeys", "unknown_reference"),
        (json!({"photoKeys": excess_keys}), "photoKeys", "too_many"),
    ] {
        post_inspection(&admin, &occupancy_id, body.clone()).await.assert_field_error(field, code);
        admin.patch(&path, body).await.assert_field_error(field, code);
    }
}

#[tokio::test]
async fn current_date_in_a_zone_ahead_of_utc_is_accepted() {
    let app = TestApp::start().await;
    let admin = app.create_admin_in_zone("Asia/Tokyo").await;
    let occupancy_id = create_occupancy(&admin, json!({})).await;

    let response = post_inspection(&admin, &occupancy_id, json!({"date": "2027-01-10"})).await;

    assert_eq!(response.status, 201);
}

#[tokio::test]
async fn repeated_writes_are_logged_once() {
    let (app, admin) = TestApp::start_with_admin().await;
    let occupancy_id = create_occupancy(&admin, json!({})).await;
    let id = Uuid::now_v7().to_string();
    let path = format!("/inspections/{id}");

    join_all((0..4).map(|_| create_inspection(&admin, &occupancy_id, json!({"id": id})))).await;
    for _ in 0..2 {
        admin.patch(&path, json!({"violations": "Exit sign unlit"})).await.expect_success();
    }
    admin.delete(&path).await.expect_success();

    let actions = app.list_activity_actions(&id).await;
    assert_eq!(actions, ["inspection_recorded", "inspection_updated", "inspection_deleted"]);
}

#[tokio::test]
async fn id_of_an_inspection_at_another_occupancy_is_rejected() {
    let (_app, admin) = TestApp::start_with_admin().await;
    let id = create_inspection(&admin, &create_occupancy(&admin, json!({})).await, json!({})).await;
    let other_id = create_occupancy(&admin, json!({})).await;

    post_inspection(&admin, &other_id, json!({"id": id}))
        .await
        .assert_field_error("id", "duplicate");
}

#[tokio::test]
async fn queued_inspection_of_a_removed_occupancy_is_stored() {
    let (_app, admin) = TestApp::start_with_admin().await;
    let occupancy_id = create_occupancy(&admin, json!({})).await;
    remove_occupancy(&admin, &occupancy_id).await;

    let response =
        post_inspection(&admin, &occupancy_id, json!({"followUpDate": "2027-01-08"})).await;

    assert_eq!(response.expect_success()["followUpStatus"], "closed");
}

#[tokio::test]
async fn only_the_inspector_the_creator_and_an_admin_can_edit() {
    let (app, admin) = TestApp::start_with_admin().await;
    let inspector = app.create_member(&admin, "responder").await;
    let creator = app.create_member(&admin, "responder").await;
    let other = app.create_member(&admin, "dispatcher").await;
    let occupancy_id = create_occupancy(&admin, json!({})).await;
    let body = json!({"inspectorId": inspector.member_id});
    let path = format!("/inspections/{}", create_inspection(&creator, &occupancy_id, body).await);

    for editor in [&inspector, &creator, &admin] {
        editor.patch(&path, json!({"violations": editor.member_id})).await.expect_success();
    }
    assert_eq!(other.get(&path).await.expect_success()["canEdit"], false);
    other.patch(&path, json!({"result": "pass"})).await.assert_problem(403, "permission_denied");
    other.delete(&path).await.assert_problem(403, "permission_denied");
}

#[tokio::test]
async fn update_changes_only_the_fields_sent() {
    let (_app, admin) = TestApp::start_with_admin().await;
    let occupancy_id = create_occupancy(&admin, json!({})).await;
    let key = upload_image(&admin).await;
    let fields = json!({"photoKeys": [key], "followUpDate": "2027-02-01"});
    let created = post_inspection(&admin, &occupancy_id, fields).await.expect_success();
    let changes = json!({"result": "reinspect", "photoKeys": [upload_image(&admin).await, key]});

    let updated = admin.patch(&format!("/inspections/{}", get_id(&created)), changes.clone()).await;

    assert_eq!(updated.expect_success(), merge_json(created, changes));
}

#[tokio::test]
async fn photo_is_readable_by_members_while_its_inspection_exists() {
    let (app, admin) = TestApp::start_with_admin().await;
    let responder = app.create_member(&admin, "responder").await;
    let key = upload_image(&admin).await;
    let occupancy_id = create_occupancy(&admin, json!({})).await;

    let id = create_inspection(&admin, &occupancy_id, json!({"photoKeys": [key]})).await;
    assert_eq!(get_media_status(&responder, &key).await, 200);

    admin.delete(&format!("/inspections/{id}")).await.expect_success();
    assert_eq!(get_media_status(&responder, &key).await, 403);
}

#[tokio::test]
async fn list_is_newest_first_under_each_filter() {
    let (_app, admin) = TestApp::start_with_admin().await;
    let first_id = create_occupancy(&admin, json!({})).await;
    let second_id = create_occupancy(&admin, json!({})).await;
    for (occupancy_id, date, violations) in [
        (&first_id, "2027-01-05", "C"),
        (&first_id, "2027-01-05", "B"),
        (&first_id, "2027-01-04", "D"),
        (&second_id, "2027-01-06", "A"),
    ] {
        create_inspection(&admin, occupancy_id, json!({"date": date, "violations": violations}))
            .await;
    }

    for (query, expected) in [
        ("", &["A", "B", "C", "D"][..]),
        (&format!("occupancyId={first_id}"), &["B", "C", "D"]),
        ("from=2027-01-05&to=2027-01-05", &["B", "C"]),
    ] {
        let violations = list_field(&admin, &format!("/inspections?{query}"), "violations").await;

        assert_eq!(violations, expected, "{query}");
    }
}

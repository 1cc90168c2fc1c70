use futures_util::future::join_all;

use crate::media::{get_media_status, upload_image};
use crate::occupancies::support::*;
use crate::support::*;

/// Asserts that one response succeeded and the others conflicted, and returns the saved pre-plan.
#[track_caller]
fn expect_one_success(responses: Vec<TestResponse>) -> Value {
    let (mut successes, conflicts): (Vec<_>, Vec<_>) =
        responses.into_iter().partition(|response| response.status < 300);
    conflicts.iter().for_each(|response| response.assert_problem(409, "version_conflict"));
    assert_eq!(successes.len(), 1);
    successes.remove(0).body
}

#[tokio::test]
async fn pre_plan_stores_every_field() {
    let (_app, admin) = TestApp::start_with_admin().await;
    let occupancy_id = create_occupancy(&admin, json!({})).await;
    let fields = json!({
        "hazards": "Propane 🔥\nTruss roof",
        "hydrantNote": "On 4th",
        "accessNotes": "Key box on side A",
        "contactRole": "Manager",
        "contactPhone": "(555) 010-0142 x3",
        "nfpaRating": {
            "health": 2, "flammability": 4, "instability": 0,
            "specialHazards": ["water_reactive", "oxidizer"],
        },
        "floorPlanKey": upload_image(&admin).await,
    });

    let id = create_pre_plan(&admin, &occupancy_id, fields.clone()).await;

    let stored = admin.get(&format!("/pre-plans/{id}")).await.expect_success();
    assert_eq!(stored, merge_json(stored.clone(), fields));
}

#[tokio::test]
async fn update_changes_the_fields_sent_and_records_the_editor() {
    let (app, admin) = TestApp::start_with_admin().await;
    let editor = app.create_named_member(&admin, "admin", "R. Tanaka").await;
    let occupancy_id = create_occupancy(&admin, json!({})).await;
    let rating = json!({"health": 1, "flammability": 1, "instability": 1});
    let fields = json!({"nfpaRating": rating, "floorPlanKey": upload_image(&admin).await});
    let created = post_pre_plan(&admin, &occupancy_id, fields).await.expect_success();
    app.clock.advance_minutes(5);

    let body = json!({"version": 1, "hydrantNote": "On 5th", "nfpaRating": null});
    let updated = editor.patch(&format!("/pre-plans/{}", get_id(&created)), body).await;

    let changes = json!({
        "version": 2,
        "hydrantNote": "On 5th",
        "nfpaRating": null,
        "updatedAt": "2027-01-09T18:05:00Z",
        "updatedByName": "R. Tanaka",
    });
    assert_eq!(updated.expect_success(), merge_json(created, changes));
}

#[tokio::test]
async fn invalid_fields_are_rejected() {
    let (app, admin) = TestApp::start_with_admin().await;
    let foreign_key = upload_image(&app.create_admin().await).await;
    let used_id =
        create_pre_plan(&admin, &create_occupancy(&admin, json!({})).await, json!({})).await;
    let occupancy_id = create_occupancy(&admin, json!({})).await;

    for (body, field, code) in [
        (json!({"nfpaRating": {"health": 5}}), "nfpaRating.health", "invalid_value"),
        (json!({"nfpaRating": {"health": 4}}), "nfpaRating.flammability", "required"),
        (json!({"floorPlanKey": foreign_key}), "floorPlanKey", "unknown_reference"),
        (json!({"id": used_id}), "id", "duplicate"),
    ] {
        post_pre_plan(&admin, &occupancy_id, body).await.assert_field_error(field, code);
    }
}

#[tokio::test]
async fn only_one_concurrent_creator_succeeds() {
    let (_app, admin) = TestApp::start_with_admin().await;
    let occupancy_id = create_occupancy(&admin, json!({})).await;

    let requests = ["Propane", "Chlorine", "Ammonia"]
        .map(|hazards| post_pre_plan(&admin, &occupancy_id, json!({"hazards": hazards})));
    let saved = expect_one_success(join_all(requests).await);

    assert_eq!(get_occupancy(&admin, &occupancy_id).await["prePlan"], saved);
}

#[tokio::test]
async fn only_one_concurrent_editor_succeeds() {
    let (_app, admin) = TestApp::start_with_admin().await;
    let occupancy_id = create_occupancy(&admin, json!({})).await;
    let path = format!("/pre-plans/{}", create_pre_plan(&admin, &occupancy_id, json!({})).await);

    let requests = ["Propane", "Chlorine", "Ammonia"]
        .map(|hazards| admin.patch(&path, json!({"version": 1, "hazards": hazards})));
    let saved = expect_one_success(join_all(requests).await);

    assert_eq!(admin.get(&path).await.expect_success(), saved);
}

#[tokio::test]
async fn repeated_saves_succeed_and_are_logged_once() {
    let (app, admin) = TestApp::start_with_admin().await;
    let occupancy_id = create_occupancy(&admin, json!({})).await;

    create_pre_plan(&admin, &occupancy_id, json!({})).await;
    let path = format!("/pre-plans/{}", create_pre_plan(&admin, &occupancy_id, json!({})).await);
    for _ in 0..2 {
        admin.patch(&path, json!({"version": 1, "hazards": "Chlorine"})).await.expect_success();
    }

    let actions = app.list_activity_actions(&occupancy_id).await;
    assert_eq!(actions, ["occupancy_created", "pre_plan_saved", "pre_plan_saved"]);
}

#[tokio::test]
async fn deletion_requires_the_current_version() {
    let (_app, admin) = TestApp::start_with_admin().await;
    let occupancy_id = create_occupancy(&admin, json!({})).await;
    let path = format!("/pre-plans/{}", create_pre_plan(&admin, &occupancy_id, json!({})).await);
    admin.patch(&path, json!({"version": 1, "hazards": "Chlorine"})).await.expect_success();

    admin.delete(&format!("{path}?version=1")).await.assert_problem(409, "version_conflict");
    admin.delete(&format!("{path}?version=2")).await.expect_success();

    assert_eq!(get_occupancy(&admin, &occupancy_id).await["hasPrePlan"], false);
}

#[tokio::test]
async fn floor_plan_is_readable_by_members_while_its_pre_plan_exists() {
    let (app, admin) = TestApp::start_with_admin().await;
    let responder = app.create_member(&admin, "responder").await;
    let key = upload_image(&admin).await;
    let occupancy_id = create_occupancy(&admin, json!({})).await;

    let id = create_pre_plan(&admin, &occupancy_id, json!({"floorPlanKey": key})).await;
    assert_eq!(get_media_status(&responder, &key).await, 200);

    admin.delete(&format!("/pre-plans/{id}?version=1")).await.expect_success();
    assert_eq!(get_media_status(&responder, &key).await, 403);
}

#[tokio::test]
async fn list_selects_by_occupancy_and_omits_removed_ones() {
    let (_app, admin) = TestApp::start_with_admin().await;
    let mut ids = Vec::new();
    for _ in 0..3 {
        let id = create_occupancy(&admin, json!({})).await;
        create_pre_plan(&admin, &id, json!({})).await;
        ids.push(id);
    }
    remove_occupancy(&admin, &ids[2]).await;

    assert_eq!(list_field(&admin, "/pre-plans?", "occupancyId").await, ids[..2]);
    let path = format!("/pre-plans?occupancyId={}", ids[1]);
    assert_eq!(list_field(&admin, &path, "occupancyId").await, ids[1..2]);
}

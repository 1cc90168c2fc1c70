use futures_util::future::join_all;
use uuid::Uuid;

use super::support::Draft;
use crate::members::deactivate_member;
use crate::support::*;

#[tokio::test]
async fn incident_shows_the_draft_and_its_author() {
    let draft = Draft::start().await;

    let incident = draft.admin.get_incident(&draft.incident_id).await;

    assert_eq!(incident["reportStatus"], "draft");
    assert_eq!(incident["report"]["authorId"], draft.author.member_id);
}

#[tokio::test]
async fn repeated_create_returns_the_stored_report() {
    let draft = Draft::start().await;
    let saved = draft.save_content(json!({})).await.expect_success();
    let body = json!({"id": draft.id, "incidentId": draft.incident_id});

    assert_eq!(draft.author.post("/reports", body).await.body, saved);
}

#[tokio::test]
async fn second_report_for_an_incident_is_rejected() {
    let draft = Draft::start().await;
    let body = json!({"id": Uuid::now_v7(), "incidentId": draft.incident_id});

    draft.admin.post("/reports", body).await.assert_problem(409, "report_already_exists");
}

#[tokio::test]
async fn repeated_create_does_not_reveal_the_report_to_another_member() {
    let draft = Draft::start().await;
    let other = draft.app.create_member(&draft.admin, "responder").await;
    let body = json!({"id": draft.id, "incidentId": draft.incident_id});

    other.post("/reports", body).await.assert_problem(409, "report_already_exists");
}

#[tokio::test]
async fn draft_keeps_times_outside_1970_to_2038() {
    let draft = Draft::start().await;
    let times = json!({
        "dispatchedAt": "1965-06-01T14:30:00Z",
        "enRouteAt": "1965-06-01T14:34:00Z",
        "onSceneAt": "2040-06-01T14:40:00Z",
        "clearedAt": "2040-06-01T16:00:00Z",
    });

    let saved = draft.save_content(times.clone()).await.expect_success();

    assert_eq!(merge_json(saved.clone(), times), saved);
}

#[tokio::test]
async fn draft_saves_content_that_submit_would_reject() {
    let draft = Draft::start().await;
    let content = json!({"narrative": "Fire", "enRouteAt": "2027-01-09T14:34:00Z", "onSceneAt": "2027-01-09T14:30:00Z"});

    assert_eq!(draft.save_content(content).await.expect_success()["version"], 2);
}

#[tokio::test]
async fn save_keeps_omitted_fields() {
    let draft = Draft::start().await;
    draft.save_content(json!({"actionsTaken": "One line"})).await.expect_success();

    let saved = draft.save_content(json!({"version": 2, "injuries": 1})).await.expect_success();

    assert_eq!(saved["actionsTaken"], "One line");
}

#[tokio::test]
async fn property_loss_is_stored_exactly() {
    let draft = Draft::start().await;

    let saved = draft.save_content(json!({"propertyLoss": 999_999_999_999.99})).await;

    assert_eq!(saved.body["propertyLoss"], 999_999_999_999.99);
}

#[tokio::test]
async fn save_rejects_a_negative_or_sub_cent_property_loss() {
    let draft = Draft::start().await;

    for amount in [-1.0, 10.005] {
        let response = draft.save_content(json!({"propertyLoss": amount})).await;
        response.assert_field_error("propertyLoss", "invalid_value");
    }
}

#[tokio::test]
async fn save_at_a_stale_version_returns_409() {
    let draft = Draft::start().await;
    draft.save_content(json!({})).await.expect_success();

    let response = draft.save_content(json!({"narrative": "Other text"})).await;

    response.assert_problem(409, "version_conflict");
    assert_eq!(response.body["title"], "Updated elsewhere — reload");
}

#[tokio::test]
async fn repeated_save_succeeds_without_a_new_version() {
    let draft = Draft::start().await;
    let content = json!({"propertyLoss": 1500.1, "onSceneAt": "2027-01-09T14:30:00.123456789Z"});
    let first = draft.save_content(content.clone()).await.expect_success();

    assert_eq!(draft.save_content(content).await.body, first);
}

#[tokio::test]
async fn saves_record_one_activity_entry_per_10_minutes() {
    let draft = Draft::start().await;

    for version in 1..=4 {
        draft.save_content(json!({"version": version, "injuries": version})).await.expect_success();
        draft.app.clock.advance_minutes(4);
    }

    assert_eq!(
        draft.app.list_activity_actions(&draft.id).await,
        ["report_started", "report_saved", "report_saved"]
    );
}

#[tokio::test]
async fn save_rejects_personnel_of_another_department() {
    let draft = Draft::start().await;
    let other_admin = draft.app.create_admin().await;

    let response = draft.save_content(json!({"personnelIds": [other_admin.member_id]})).await;

    response.assert_field_error("personnelIds", "unknown_reference");
}

#[tokio::test]
async fn save_rejects_apparatus_of_another_department() {
    let draft = Draft::start().await;
    let apparatus_id = create_apparatus(&draft.app.create_admin().await, "E1").await;

    let response = draft.save_content(json!({"apparatusIds": [apparatus_id]})).await;

    response.assert_field_error("apparatusIds", "unknown_reference");
}

#[tokio::test]
async fn report_names_its_incident_author_personnel_and_apparatus() {
    let draft = Draft::start().await;
    let apparatus_ids =
        [create_apparatus(&draft.admin, "L2").await, create_apparatus(&draft.admin, "E1").await];
    let personnel_ids = [&draft.author.member_id, &draft.admin.member_id];
    let content = json!({"apparatusIds": apparatus_ids, "personnelIds": personnel_ids});

    let report = draft.save_content(content).await.expect_success();

    assert_eq!(report["incident"]["number"], "2027-0001");
    assert_eq!(report["author"]["name"], "Test responder");
    assert_eq!(collect_field(&report["personnel"], "name"), ["Test Admin", "Test responder"]);
    assert_eq!(collect_field(&report["apparatus"], "unitNumber"), ["E1", "L2"]);
}

#[tokio::test]
async fn exactly_one_of_20_concurrent_saves_at_one_version_succeeds() {
    let draft = Draft::start().await;

    let saves = (0..20).map(|injuries| draft.save_content(json!({"injuries": injuries})));
    let mut responses = join_all(saves).await;

    responses.sort_by_key(|response| response.status);
    assert_eq!(responses[0].body, draft.get_report().await);
    for response in &responses[1..] {
        response.assert_problem(409, "version_conflict");
    }
}

#[tokio::test]
async fn discard_lets_another_report_be_started() {
    let draft = Draft::start().await;
    draft.save_content(json!({"personnelIds": [draft.admin.member_id]})).await.expect_success();

    draft.post_action(&draft.author, "discard", json!({})).await.expect_success();

    assert_eq!(draft.admin.get_incident(&draft.incident_id).await["reportStatus"], "none");
    draft.admin.post("/reports", json!({"incidentId": draft.incident_id})).await.expect_success();
}

#[tokio::test]
async fn reassign_moves_access_to_the_new_author() {
    let draft = Draft::start().await;
    let other = draft.app.create_member(&draft.admin, "responder").await;

    let body = json!({"authorId": other.member_id});
    draft.post_action(&draft.author, "reassign", body).await.expect_success();

    other.put(&draft.path(), json!({"version": 2, "injuries": 1})).await.expect_success();
    draft.author.get(&draft.path()).await.assert_problem(403, "permission_denied");
}

#[tokio::test]
async fn reassign_rejects_a_member_of_another_department() {
    let draft = Draft::start().await;
    let body = json!({"authorId": draft.app.create_admin().await.member_id});

    let response = draft.post_action(&draft.admin, "reassign", body).await;

    response.assert_field_error("authorId", "unknown_reference");
}

#[tokio::test]
async fn reassign_rejects_a_deactivated_member() {
    let draft = Draft::start().await;
    let member_id = draft.app.create_member(&draft.admin, "responder").await.member_id;
    deactivate_member(&draft.admin, &member_id).await;

    let response =
        draft.post_action(&draft.admin, "reassign", json!({"authorId": member_id})).await;

    response.assert_field_error("authorId", "invalid_value");
}

#[tokio::test]
async fn units_are_in_the_numeric_order_of_their_unit_numbers() {
    let draft = Draft::start().await;
    let ids =
        [create_apparatus(&draft.admin, "E10").await, create_apparatus(&draft.admin, "E2").await];

    let saved = draft.save_content(json!({"apparatusIds": ids})).await.expect_success();

    assert_eq!(collect_field(&saved["apparatus"], "unitNumber"), ["E2", "E10"]);
}

use uuid::Uuid;

use crate::support::*;

const NARRATIVE: &str = "Mattress fire in the rear bedroom.";

/// An empty report at version 1 whose author is a responder.
struct Draft {
    app: TestApp,
    admin: Client,
    author: Client,
    incident_id: String,
    id: String,
}

impl Draft {
    async fn start(pool: MySqlPool) -> Self {
        let (app, admin) = TestApp::start_with_admin(pool).await;
        let author = app.create_member(&admin, "responder").await;
        let incident_id = admin.open_incident().await;
        let report =
            author.post("/reports", json!({"incidentId": incident_id})).await.expect_success();
        Self { app, admin, author, incident_id, id: get_id(&report) }
    }

    fn path(&self) -> String {
        format!("/reports/{}", self.id)
    }

    async fn save_content(&self, overrides: Value) -> TestResponse {
        let defaults = json!({"version": 1, "narrative": NARRATIVE});
        self.author.put(&self.path(), merge_json(defaults, overrides)).await
    }

    async fn submit_version(&self, version: u32) -> TestResponse {
        self.author.post(&format!("{}/submit", self.path()), json!({"version": version})).await
    }

    async fn submit_content(&self, overrides: Value) -> TestResponse {
        self.save_content(overrides).await.expect_success();
        self.submit_version(2).await
    }
}

#[sqlx::test]
async fn incident_shows_the_draft_and_its_author(pool: MySqlPool) {
    let draft = Draft::start(pool).await;

    let incident = draft.admin.get_incident(&draft.incident_id).await;

    assert_eq!(incident["reportStatus"], "draft");
    assert_eq!(incident["report"]["authorId"], draft.author.member_id);
}

#[sqlx::test]
async fn repeated_create_returns_the_stored_report(pool: MySqlPool) {
    let draft = Draft::start(pool).await;
    let saved = draft.save_content(json!({})).await.expect_success();
    let body = json!({"id": draft.id, "incidentId": draft.incident_id});

    assert_eq!(draft.author.post("/reports", body).await.body, saved);
}

#[sqlx::test]
async fn second_report_for_an_incident_is_rejected(pool: MySqlPool) {
    let draft = Draft::start(pool).await;
    let body = json!({"id": Uuid::now_v7(), "incidentId": draft.incident_id});

    draft.admin.post("/reports", body).await.assert_problem(409, "report_already_exists");
}

#[sqlx::test]
async fn repeated_create_does_not_reveal_the_report_to_another_member(pool: MySqlPool) {
    let draft = Draft::start(pool).await;
    let other = draft.app.create_member(&draft.admin, "responder").await;
    let body = json!({"id": draft.id, "incidentId": draft.incident_id});

    other.post("/reports", body).await.assert_problem(409, "report_already_exists");
}

#[sqlx::test]
async fn draft_saves_content_that_submit_would_reject(pool: MySqlPool) {
    let draft = Draft::start(pool).await;
    let content = json!({"narrative": "Fire", "enRouteAt": "2027-01-09T14:34:00Z", "onSceneAt": "2027-01-09T14:30:00Z"});

    assert_eq!(draft.save_content(content).await.expect_success()["version"], 2);
}

#[sqlx::test]
async fn save_keeps_omitted_fields(pool: MySqlPool) {
    let draft = Draft::start(pool).await;
    draft.save_content(json!({"actionsTaken": "One line"})).await.expect_success();

    let saved = draft.save_content(json!({"version": 2, "injuries": 1})).await.expect_success();

    assert_eq!(saved["actionsTaken"], "One line");
}

#[sqlx::test]
async fn property_loss_is_stored_exactly(pool: MySqlPool) {
    let draft = Draft::start(pool).await;

    let saved = draft.save_content(json!({"propertyLoss": 999_999_999_999.99})).await;

    assert_eq!(saved.body["propertyLoss"], 999_999_999_999.99);
}

#[sqlx::test]
async fn save_rejects_a_negative_or_sub_cent_property_loss(pool: MySqlPool) {
    let draft = Draft::start(pool).await;

    for amount in [-1.0, 10.005] {
        let response = draft.save_content(json!({"propertyLoss": amount})).await;
        response.assert_field_error("propertyLoss", "invalid_value");
    }
}

#[sqlx::test]
async fn save_at_a_stale_version_returns_409(pool: MySqlPool) {
    let draft = Draft::start(pool).await;
    draft.save_content(json!({})).await.expect_success();

    let response = draft.save_content(json!({"narrative": "Other text"})).await;

    response.assert_problem(409, "version_conflict");
    assert_eq!(response.body["title"], "Updated elsewhere — reload");
}

#[sqlx::test]
async fn repeated_save_succeeds_without_a_new_version(pool: MySqlPool) {
    let draft = Draft::start(pool).await;
    let content = json!({"propertyLoss": 1500.1, "onSceneAt": "2027-01-09T14:30:00.123456789Z"});
    let first = draft.save_content(content.clone()).await.expect_success();

    assert_eq!(draft.save_content(content).await.body, first);
}

#[sqlx::test]
async fn saves_record_one_activity_entry_per_10_minutes(pool: MySqlPool) {
    let draft = Draft::start(pool).await;

    for version in 1..=4 {
        draft.save_content(json!({"version": version, "injuries": version})).await.expect_success();
        draft.app.clock.advance_minutes(4);
    }

    assert_eq!(
        draft.app.list_activity_actions(&draft.id).await,
        ["report_started", "report_saved", "report_saved"]
    );
}

#[sqlx::test]
async fn save_rejects_personnel_of_another_department(pool: MySqlPool) {
    let draft = Draft::start(pool).await;
    let other_admin = draft.app.create_admin().await;

    let response = draft.save_content(json!({"personnelIds": [other_admin.member_id]})).await;

    response.assert_field_error("personnelIds", "unknown_reference");
}

#[sqlx::test]
async fn submit_sets_the_report_status_of_the_incident(pool: MySqlPool) {
    let draft = Draft::start(pool).await;

    draft.submit_content(json!({})).await.expect_success();

    assert_eq!(draft.admin.get_incident(&draft.incident_id).await["reportStatus"], "submitted");
}

#[sqlx::test]
async fn repeated_submit_changes_nothing(pool: MySqlPool) {
    let draft = Draft::start(pool).await;
    let first = draft.submit_content(json!({})).await.expect_success();

    assert_eq!(draft.submit_version(2).await.body, first);
}

#[sqlx::test]
async fn submit_at_a_stale_version_returns_409(pool: MySqlPool) {
    let draft = Draft::start(pool).await;
    draft.save_content(json!({})).await.expect_success();

    draft.submit_version(1).await.assert_problem(409, "version_conflict");
}

#[sqlx::test]
async fn submit_counts_the_trimmed_narrative_in_characters(pool: MySqlPool) {
    let draft = Draft::start(pool).await;

    let response =
        draft.submit_content(json!({"narrative": format!("  {}  ", "é".repeat(19))})).await;

    response.assert_field_error("narrative", "too_short");
}

#[sqlx::test]
async fn submit_rejects_on_scene_before_en_route(pool: MySqlPool) {
    let draft = Draft::start(pool).await;
    let times = json!({"enRouteAt": "2027-01-09T14:34:00Z", "onSceneAt": "2027-01-09T14:30:00Z"});

    draft.submit_content(times).await.assert_field_error("onSceneAt", "out_of_order");
}

#[sqlx::test]
async fn submit_accepts_times_across_the_end_of_daylight_saving_time(pool: MySqlPool) {
    let draft = Draft::start(pool).await;
    let times =
        json!({"enRouteAt": "2026-11-01T01:55:00-04:00", "onSceneAt": "2026-11-01T01:05:00-05:00"});

    assert_eq!(draft.submit_content(times).await.status, 200);
}

#[sqlx::test]
async fn submit_rejects_negative_injuries(pool: MySqlPool) {
    let draft = Draft::start(pool).await;

    draft.submit_content(json!({"injuries": -1})).await.assert_field_error("injuries", "negative");
}

#[sqlx::test]
async fn submitted_report_is_read_only_for_an_admin(pool: MySqlPool) {
    let draft = Draft::start(pool).await;
    draft.submit_content(json!({})).await.expect_success();

    let response = draft.admin.put(&draft.path(), json!({"version": 3, "injuries": 1})).await;

    response.assert_problem(409, "report_read_only");
}

#[sqlx::test]
async fn admin_can_edit_the_draft_of_another_member(pool: MySqlPool) {
    let draft = Draft::start(pool).await;

    let response = draft.admin.put(&draft.path(), json!({"version": 1, "injuries": 1})).await;

    assert_eq!(response.body["injuries"], 1);
}

#[sqlx::test]
async fn listed_personnel_have_read_only_access(pool: MySqlPool) {
    let draft = Draft::start(pool).await;
    let listed = draft.app.create_member(&draft.admin, "responder").await;
    draft.save_content(json!({"personnelIds": [listed.member_id]})).await.expect_success();

    let read = listed.get(&draft.path()).await;
    let write = listed.put(&draft.path(), json!({"version": 2, "injuries": 1})).await;

    assert_eq!(read.body["narrative"], NARRATIVE);
    write.assert_problem(403, "permission_denied");
}

#[sqlx::test]
async fn unlisted_member_cannot_read_the_report(pool: MySqlPool) {
    let draft = Draft::start(pool).await;
    let dispatcher = draft.app.create_member(&draft.admin, "dispatcher").await;

    dispatcher.get(&draft.path()).await.assert_problem(403, "permission_denied");
}

#[sqlx::test]
async fn report_of_another_department_returns_404(pool: MySqlPool) {
    let draft = Draft::start(pool).await;
    let other_admin = draft.app.create_admin().await;
    let body = json!({"version": 1, "incidentId": draft.incident_id});

    let responses = [
        other_admin.get(&draft.path()).await,
        other_admin.put(&draft.path(), body.clone()).await,
        other_admin.post(&format!("{}/submit", draft.path()), body.clone()).await,
        other_admin.post("/reports", body).await,
    ];

    assert_eq!(responses.map(|response| response.status), [404; 4]);
}

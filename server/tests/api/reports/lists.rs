use super::support::{COMMENT, Draft, apply_report_action, save_report, void_incident};
use crate::members::deactivate_member;
use crate::support::*;

/// Opens an incident and returns a report on it that is ready to submit.
async fn create_report(admin: &Client) -> Value {
    save_report(admin, &admin.open_incident().await, json!({})).await
}

async fn create_closed_incident(admin: &Client) -> String {
    get_id(&admin.force_close_incident(&admin.open_incident().await).await)
}

async fn list_ids(client: &Client, list_name: &str) -> Vec<Value> {
    collect_field(&client.list_all_items(&format!("/reports/{list_name}?limit=1")).await, "id")
}

async fn get_counts(client: &Client) -> [Value; 3] {
    let counts = client.get("/reports/counts").await.expect_success();
    ["draftCount", "awaitingReviewCount", "unreportedIncidentCount"]
        .map(|name| counts[name].clone())
}

#[tokio::test]
async fn drafts_are_the_members_own_most_recently_changed_first() {
    let Draft { app, admin, .. } = Draft::start().await;
    let first = get_id(&create_report(&admin).await);
    let second = get_id(&create_report(&admin).await);
    let third = get_id(&create_report(&admin).await);
    app.clock.advance_minutes(1);
    let content = json!({"version": 2, "injuries": 1});
    admin.put(&format!("/reports/{first}"), content).await.expect_success();

    assert_eq!(list_ids(&admin, "drafts").await, [first, third, second]);
}

#[tokio::test]
async fn returned_report_is_listed_with_its_incident_and_comment() {
    let draft = Draft::start().await;
    draft.submit_content(json!({})).await.expect_success();
    draft.apply_admin_action("return").await;

    let item = &draft.author.get("/reports/drafts").await.expect_success()["items"][0];

    assert_eq!(item["status"], "returned");
    assert_eq!(item["incidentNumber"], "2027-0001");
    assert_eq!(item["reviewComment"], COMMENT);
}

#[tokio::test]
async fn other_drafts_include_a_deactivated_author_and_omit_the_reviewer() {
    let Draft { app: _app, admin, author, id, .. } = Draft::start().await;
    create_report(&admin).await;
    deactivate_member(&admin, &author.member_id).await;

    assert_eq!(list_ids(&admin, "other-drafts").await, [id]);
    assert_eq!(admin.get("/reports/counts").await.expect_success()["otherDraftCount"], 1);
}

#[tokio::test]
async fn other_drafts_omit_a_submitted_report_until_it_is_returned() {
    let draft = Draft::start().await;
    draft.submit_content(json!({})).await.expect_success();
    assert!(list_ids(&draft.admin, "other-drafts").await.is_empty());

    draft.apply_admin_action("return").await;

    assert_eq!(list_ids(&draft.admin, "other-drafts").await, [draft.id.as_str()]);
}

#[tokio::test]
async fn review_queue_is_ordered_by_submission_time() {
    let (app, admin) = TestApp::start_with_admin().await;
    let first = create_report(&admin).await;
    let second = create_report(&admin).await;
    let third = create_report(&admin).await;
    apply_report_action(&admin, &second, "submit").await;
    apply_report_action(&admin, &third, "submit").await;
    app.clock.advance_minutes(1);
    apply_report_action(&admin, &first, "submit").await;

    assert_eq!(list_ids(&admin, "awaiting-review").await, [&second, &third, &first].map(get_id));
}

#[tokio::test]
async fn unreported_incidents_are_closed_and_have_no_report() {
    let Draft { app, admin, author, incident_id, .. } = Draft::start().await;
    admin.force_close_incident(&incident_id).await;
    admin.open_incident().await;
    let first = create_closed_incident(&admin).await;
    let second = create_closed_incident(&admin).await;
    app.clock.advance_minutes(1);
    let third = create_closed_incident(&admin).await;

    assert_eq!(list_ids(&author, "unreported-incidents").await, [third, second, first]);
}

#[tokio::test]
async fn counts_follow_the_status_of_a_report() {
    let draft = Draft::start().await;
    draft.admin.force_close_incident(&draft.incident_id).await;
    draft.save_content(json!({})).await.expect_success();

    let steps = [
        ("reassign", [1, 0, 0]),
        ("submit", [0, 1, 0]),
        ("return", [1, 0, 0]),
        ("submit", [0, 1, 0]),
        ("approve", [0, 0, 0]),
        ("amend", [1, 0, 0]),
        ("submit", [0, 1, 0]),
    ];
    for (action, expected) in steps {
        draft.apply_admin_action(action).await;
        assert_eq!(get_counts(&draft.admin).await, expected, "{action}");
    }
}

#[tokio::test]
async fn counts_cover_only_the_lists_of_the_requesting_member() {
    let draft = Draft::start().await;
    draft.submit_content(json!({})).await.expect_success();
    create_closed_incident(&draft.admin).await;

    assert_eq!(get_counts(&draft.admin).await, [0, 1, 1]);
    assert_eq!(get_counts(&draft.author).await, [0, 0, 1]);
    assert_eq!(get_counts(&draft.app.create_admin().await).await, [0, 0, 0]);
}

#[tokio::test]
async fn voided_incidents_are_omitted() {
    let (_app, admin) = TestApp::start_with_admin().await;
    let reports = [create_report(&admin).await, create_report(&admin).await];
    apply_report_action(&admin, &reports[0], "submit").await;

    void_incident(&admin, &admin.open_incident().await).await;
    for report in reports {
        void_incident(&admin, report["incidentId"].as_str().unwrap()).await;
    }

    assert_eq!(get_counts(&admin).await, [0, 0, 0]);
}

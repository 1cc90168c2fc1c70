use super::support::{Draft, NARRATIVE};
use crate::support::*;

const READ_PATH_SUFFIXES: [&str; 4] = ["", "/revisions", "/revisions/1", "/print"];

#[tokio::test]
async fn admin_can_edit_the_draft_of_another_member() {
    let draft = Draft::start().await;

    let response = draft.admin.put(&draft.path(), json!({"version": 1, "injuries": 1})).await;

    assert_eq!(response.body["injuries"], 1);
}

#[tokio::test]
async fn listed_personnel_have_read_only_access() {
    let draft = Draft::start().await;
    let listed = draft.app.create_member(&draft.admin, "responder").await;
    draft.save_content(json!({"personnelIds": [listed.member_id]})).await.expect_success();

    let read = listed.get(&draft.path()).await;
    let write = listed.put(&draft.path(), json!({"version": 2, "injuries": 1})).await;

    assert_eq!(read.body["narrative"], NARRATIVE);
    write.assert_problem(403, "permission_denied");
}

#[tokio::test]
async fn listed_personnel_cannot_submit_reassign_or_discard() {
    let draft = Draft::start().await;
    let listed = draft.app.create_member(&draft.admin, "responder").await;
    draft.save_content(json!({"personnelIds": [listed.member_id]})).await.expect_success();

    for action in ["submit", "reassign", "discard"] {
        let response = draft.post_action(&listed, action, json!({})).await;
        response.assert_problem(403, "permission_denied");
    }
}

#[tokio::test]
async fn author_cannot_review_their_own_report() {
    let draft = Draft::start().await;
    draft.submit_content(json!({})).await.expect_success();

    for action in ["approve", "return", "amend"] {
        let response = draft.post_action(&draft.author, action, json!({})).await;
        response.assert_problem(403, "permission_denied");
    }
}

#[tokio::test]
async fn unlisted_member_cannot_read_the_report() {
    let draft = Draft::start().await;
    let dispatcher = draft.app.create_member(&draft.admin, "dispatcher").await;
    draft.approve_content(json!({})).await;

    for suffix in READ_PATH_SUFFIXES {
        let response = dispatcher.get(&(draft.path() + suffix)).await;
        response.assert_problem(403, "permission_denied");
    }
}

#[tokio::test]
async fn report_of_another_department_returns_404() {
    let draft = Draft::start().await;
    let other_admin = draft.app.create_admin().await;
    draft.approve_content(json!({})).await;
    let body = json!({"version": 1, "incidentId": draft.incident_id});

    other_admin.put(&draft.path(), body.clone()).await.assert_problem(404, "not_found");
    other_admin.post("/reports", body).await.assert_problem(404, "not_found");
    for suffix in READ_PATH_SUFFIXES {
        other_admin.get(&(draft.path() + suffix)).await.assert_problem(404, "not_found");
    }
    for action in ["submit", "approve", "return", "amend", "reassign", "discard"] {
        draft.post_action(&other_admin, action, json!({})).await.assert_problem(404, "not_found");
    }
}

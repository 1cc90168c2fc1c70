use super::support::{COMMENT, Draft, void_incident};
use crate::support::*;

async fn start_submitted_report() -> Draft {
    let draft = Draft::start().await;
    draft.admin.force_close_incident(&draft.incident_id).await;
    draft.submit_content(json!({})).await.expect_success();
    draft
}

#[tokio::test]
async fn approve_records_the_approver_and_marks_the_incident() {
    let draft = start_submitted_report().await;

    let report = draft.apply_admin_action("approve").await;

    assert_eq!(report["approvedBy"], draft.admin.member_id);
    assert_eq!(report["reviewer"]["name"], "Test Admin");
    assert_eq!(draft.admin.get_incident(&draft.incident_id).await["reportStatus"], "approved");
}

#[tokio::test]
async fn approve_requires_a_closed_incident() {
    let draft = Draft::start().await;
    draft.submit_content(json!({})).await.expect_success();

    let response = draft.post_action(&draft.admin, "approve", json!({})).await;

    response.assert_problem(409, "incident_not_closed");
}

#[tokio::test]
async fn approve_rejects_a_voided_incident() {
    let draft = start_submitted_report().await;
    void_incident(&draft.admin, &draft.incident_id).await;

    let response = draft.post_action(&draft.admin, "approve", json!({})).await;

    response.assert_problem(409, "incident_voided");
}

#[tokio::test]
async fn author_sees_the_comment_of_a_returned_report() {
    let draft = start_submitted_report().await;
    draft.apply_admin_action("return").await;

    let report = draft.author.get(&draft.path()).await.expect_success();

    assert_eq!(report["status"], "returned");
    assert_eq!(report["reviewComment"], COMMENT);
    assert_eq!(report["reviewer"]["name"], "Test Admin");
}

#[tokio::test]
async fn approval_of_a_corrected_report_clears_the_return() {
    let draft = start_submitted_report().await;
    draft.apply_admin_action("return").await;

    let report = draft.approve_content(json!({"propertyLoss": 1500})).await;

    assert_eq!([&report["reviewComment"], &report["returnedBy"]], [&Value::Null; 2]);
}

#[tokio::test]
async fn return_and_amend_reject_a_blank_comment() {
    let draft = start_submitted_report().await;

    for action in ["return", "amend"] {
        let response = draft.post_action(&draft.admin, action, json!({"comment": " "})).await;
        response.assert_field_error("comment", "invalid_value");
    }
}

#[tokio::test]
async fn each_status_rejects_the_actions_that_do_not_apply_to_it() {
    let draft = start_submitted_report().await;
    let assert_rejected = async |action, code| {
        draft.post_action(&draft.admin, action, json!({})).await.assert_problem(409, code);
    };

    assert_rejected("amend", "report_not_approved").await;
    assert_rejected("reassign", "report_read_only").await;
    assert_rejected("discard", "report_read_only").await;

    draft.apply_admin_action("approve").await;
    assert_rejected("return", "report_not_submitted").await;
    assert_rejected("reassign", "report_read_only").await;
    assert_rejected("discard", "report_approved").await;

    draft.apply_admin_action("amend").await;
    assert_rejected("approve", "report_not_submitted").await;
    assert_rejected("return", "report_not_submitted").await;
    assert_rejected("discard", "report_approved").await;
}

#[tokio::test]
async fn approve_rejects_a_version_that_was_since_returned_and_changed() {
    let draft = start_submitted_report().await;
    let body = json!({"version": draft.get_report().await["version"]});
    draft.apply_admin_action("return").await;
    draft.submit_content(json!({"injuries": 2})).await.expect_success();

    draft.post_action(&draft.admin, "approve", body).await.assert_problem(409, "version_conflict");
}

#[tokio::test]
async fn action_at_a_stale_version_returns_409() {
    let draft = Draft::start().await;
    draft.save_content(json!({})).await.expect_success();

    for action in ["return", "amend", "reassign", "discard"] {
        let response = draft.post_action(&draft.admin, action, json!({"version": 1})).await;
        response.assert_problem(409, "version_conflict");
    }
}

#[tokio::test]
async fn second_return_with_a_different_comment_returns_409() {
    let draft = start_submitted_report().await;
    let body = json!({"version": draft.get_report().await["version"], "comment": "Other text"});
    draft.apply_admin_action("return").await;

    draft.post_action(&draft.admin, "return", body).await.assert_problem(409, "version_conflict");
}

#[tokio::test]
async fn repeated_action_changes_nothing() {
    let draft = start_submitted_report().await;

    for action in ["return", "submit", "approve", "amend", "reassign"] {
        let body = json!({"version": draft.get_report().await["version"]});
        let first = draft.apply_admin_action(action).await;
        assert_eq!(draft.post_action(&draft.admin, action, body).await.body, first, "{action}");
    }
}

#[tokio::test]
async fn each_action_records_an_activity_entry() {
    let draft = start_submitted_report().await;

    for action in ["return", "submit", "approve", "amend", "reassign"] {
        draft.apply_admin_action(action).await;
    }

    let expected = ["returned", "submitted", "approved", "amended", "reassigned"];
    let actions = draft.app.list_activity_actions(&draft.id).await;
    assert_eq!(actions[3..], expected.map(|suffix| format!("report_{suffix}")));
}

use super::support::{COMMENT, Draft};
use crate::support::*;

#[tokio::test]
async fn approved_report_rejects_a_save() {
    let draft = Draft::start().await;
    let approved = draft.approve_content(json!({})).await;

    let response = draft.save_content(json!({"version": approved["version"], "injuries": 1})).await;

    response.assert_problem(409, "report_read_only");
}

#[tokio::test]
async fn approved_report_keeps_names_ranks_and_unit_numbers() {
    let draft = Draft::start().await;
    let (admin, member_id) = (&draft.admin, &draft.author.member_id);
    let unit_id = create_apparatus(admin, "E1").await;
    let content = json!({"apparatusIds": [unit_id], "personnelIds": [member_id]});
    let approved = draft.approve_content(content).await;

    let member = json!({"name": "Dana Okafor", "rank": "Captain"});
    admin.patch(&format!("/members/{member_id}"), member).await.expect_success();
    let unit = json!({"unitNumber": "R9"});
    admin.patch(&format!("/apparatus/{unit_id}"), unit).await.expect_success();

    assert_eq!(draft.get_report().await, approved);
}

#[tokio::test]
async fn amend_withdraws_the_approval_and_records_the_reason() {
    let draft = Draft::start().await;
    draft.approve_content(json!({})).await;

    let report = draft.apply_admin_action("amend").await;

    assert_eq!(report["status"], "draft");
    assert_eq!(report["approvedBy"], Value::Null);
    assert_eq!(report["amendmentReason"], COMMENT);
}

#[tokio::test]
async fn each_revision_is_the_report_as_it_was_approved() {
    let draft = Draft::start().await;
    let content = json!({"propertyLoss": 999_999_999_999.99, "actionsTaken": "2½\" line 🚒"});
    let first = draft.approve_content(content).await;
    draft.apply_admin_action("amend").await;
    let second = draft.approve_content(json!({"propertyLoss": 0.07})).await;

    for (number, expected) in [(1, first), (2, second)] {
        let path = format!("{}/revisions/{number}", draft.path());
        assert_eq!(draft.author.get(&path).await.body, expected);
    }
}

#[tokio::test]
async fn revisions_are_listed_newest_first_with_their_reasons() {
    let draft = Draft::start().await;
    draft.approve_content(json!({})).await;
    draft.apply_admin_action("amend").await;
    draft.approve_content(json!({"injuries": 1})).await;

    let items = draft.author.list_all_items(&format!("{}/revisions?limit=1", draft.path())).await;

    assert_eq!(collect_field(&items, "number"), [2, 1]);
    assert_eq!(collect_field(&items, "amendmentReason"), [json!(COMMENT), Value::Null]);
}

#[tokio::test]
async fn incident_cannot_be_reopened_or_voided_during_an_amendment() {
    let draft = Draft::start().await;
    draft.approve_content(json!({})).await;
    draft.apply_admin_action("amend").await;

    for action in ["reopen", "void"] {
        let path = format!("/incidents/{}/{action}", draft.incident_id);
        draft.admin.post(&path, json!({})).await.assert_problem(409, "report_approved");
    }
}

use super::support::{create_record, export_rows};
use crate::reports::support::Draft;
use crate::support::*;

#[tokio::test]
async fn each_list_has_the_incidents_in_its_report_status() {
    let draft = Draft::start().await;
    let admin = &draft.admin;
    draft.submit_content(json!({})).await.expect_success();
    create_record(admin, "/reports", json!({"incidentId": admin.open_incident().await})).await;
    admin.force_close_incident(&admin.open_incident().await).await;
    let body = json!({"incidentId": admin.open_incident().await});
    create_record(&draft.author, "/reports", body).await;
    let now = "2027-01-09 12:00:00";

    for (list, fields) in [
        (
            "submitted-reports",
            json!({
                "number": "2027-0001", "author": "Test responder", "status": "submitted",
                "isAmendment": "false", "submittedAt": now, "updatedAt": now,
            }),
        ),
        (
            "draft-reports",
            json!({
                "number": "2027-0002", "author": "Test Admin", "status": "draft",
                "isAmendment": "false", "submittedAt": "", "updatedAt": now,
            }),
        ),
        (
            "other-drafts",
            json!({
                "number": "2027-0004", "author": "Test responder", "status": "draft",
                "isAmendment": "false", "submittedAt": "", "updatedAt": now,
            }),
        ),
        ("unreported-incidents", json!({"number": "2027-0003", "station": "", "closedAt": now})),
    ] {
        let incident = json!({"type": "fire", "address": "418 Alder Street", "openedAt": now});

        assert_eq!(export_rows(admin, list).await, json!([merge_json(incident, fields)]), "{list}");
    }
}

use super::support::*;
use crate::equipment::{create_item, report_item};
use crate::support::*;

async fn remove_apparatus(client: &Client, id: &str) {
    client.delete(&format!("/apparatus/{id}")).await.expect_success();
}

async fn get_preview(client: &Client, id: &str) -> Value {
    client.get(&format!("/apparatus/{id}/removal-preview")).await.expect_success()
}

#[tokio::test]
async fn used_unit_leaves_the_list_and_stays_on_its_incident() {
    let (_app, admin, id) = start_with_apparatus().await;
    let incident_id = assign_to_new_incident(&admin, &id).await;

    remove_apparatus(&admin, &id).await;

    assert!(list_unit_numbers(&admin, "").await.is_empty());
    let unit = &admin.get_incident(&incident_id).await["apparatus"][0];
    assert_eq!(unit["unitNumber"], "E1");
    assert_eq!(unit["removedAt"], "2027-01-09T18:00:00Z");
}

#[tokio::test]
async fn number_of_a_removed_unit_can_be_reused() {
    let (_app, admin, old_id) = start_with_apparatus().await;
    let incident_id = assign_to_new_incident(&admin, &old_id).await;
    remove_apparatus(&admin, &old_id).await;

    let new_id = create_apparatus(&admin, "E1").await;

    assert_eq!(collect_field(&admin.list_all_items("/apparatus?").await, "id"), [new_id]);
    assert_eq!(collect_field(&admin.get_incident(&incident_id).await["apparatus"], "id"), [old_id]);
}

#[tokio::test]
async fn unit_listed_only_on_a_report_counts_as_used() {
    let (_app, admin, id) = start_with_apparatus().await;
    add_to_report(&admin, &admin.open_incident().await, &id).await;
    assert_eq!(get_preview(&admin, &id).await["isUsed"], true);

    remove_apparatus(&admin, &id).await;

    assert_eq!(get_apparatus(&admin, &id).await["removedAt"], "2027-01-09T18:00:00Z");
}

#[tokio::test]
async fn unused_unit_is_deleted_with_the_logs_that_its_preview_counts() {
    let (_app, admin, id) = start_with_apparatus().await;
    let item_id = create_item(&admin, &id, "Axe").await;
    for result in ["ok", "missing"] {
        report_item(&admin, &id, json!({"itemId": item_id, "result": result})).await;
    }
    for description in ["Oil", "Tires", "Pump test"] {
        let entry = json!({"date": "2027-01-01", "description": description});
        admin.post(&format!("/apparatus/{id}/maintenance"), entry).await.expect_success();
    }
    let expected = json!({"isUsed": false, "equipmentItemCount": 1, "equipmentCheckCount": 2,
                          "maintenanceEntryCount": 3});
    assert_eq!(get_preview(&admin, &id).await, expected);

    remove_apparatus(&admin, &id).await;

    admin.get(&format!("/apparatus/{id}")).await.assert_problem(404, "not_found");
}

#[tokio::test]
async fn repeated_removal_of_a_used_unit_writes_one_activity_entry() {
    let (app, admin, id) = start_with_apparatus().await;
    assign_to_new_incident(&admin, &id).await;

    remove_apparatus(&admin, &id).await;
    remove_apparatus(&admin, &id).await;

    assert_eq!(app.list_activity_actions(&id).await, ["apparatus_created", "apparatus_removed"]);
}

#[tokio::test]
async fn removed_unit_refuses_edits_and_new_assignments() {
    let (_app, admin, id) = start_with_apparatus().await;
    assign_to_new_incident(&admin, &id).await;
    remove_apparatus(&admin, &id).await;

    for response in [
        admin.patch(&format!("/apparatus/{id}"), json!({"unitNumber": "E9"})).await,
        admin.post(&format!("/apparatus/{id}/equipment"), json!({"name": "Axe"})).await,
        put_assignment(&admin, &admin.open_incident().await, &id, json!({})).await,
    ] {
        response.assert_problem(409, "apparatus_removed");
    }
}

#[tokio::test]
async fn times_of_a_removed_unit_can_be_corrected_after_the_close() {
    let (_app, admin, id) = start_with_apparatus().await;
    let incident_id = assign_to_new_incident(&admin, &id).await;
    admin.force_close_incident(&incident_id).await;
    remove_apparatus(&admin, &id).await;

    let times = json!({"clearedAt": "2027-01-09T18:00:00Z"});
    let incident = put_assignment(&admin, &incident_id, &id, times).await.expect_success();

    assert_eq!(incident["apparatus"][0]["clearedAt"], "2027-01-09T18:00:00Z");
}

#[tokio::test]
async fn removal_that_races_an_assignment_loses_no_history() {
    let (_app, admin) = TestApp::start_with_admin().await;
    let incident_id = admin.open_incident().await;
    let mut assigned_ids = Vec::new();

    for _ in 0..20 {
        let id = create_apparatus(&admin, "E1").await;
        let assignment = put_assignment(&admin, &incident_id, &id, json!({}));
        let (response, ()) = tokio::join!(assignment, remove_apparatus(&admin, &id));
        match response.status {
            200 => assigned_ids.push(id),
            _ => response.assert_problem(404, "not_found"),
        }
    }

    let incident = admin.get_incident(&incident_id).await;
    assert_eq!(collect_field(&incident["apparatus"], "id"), assigned_ids);
}

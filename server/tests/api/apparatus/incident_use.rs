use super::support::*;
use crate::reports::support::void_incident;
use crate::support::*;

async fn list_incident_ids(client: &Client, id: &str) -> Vec<Value> {
    collect_field(&list_unit_records(client, id, "incidents").await, "id")
}

#[tokio::test]
async fn list_merges_assignments_and_reports_newest_first() {
    let (app, admin, id) = start_with_apparatus().await;
    let mut expected_ids = Vec::new();
    for index in 0..10 {
        app.clock.advance_minutes(1);
        let incident_id = admin.open_incident().await;
        let (is_assigned, is_reported) = (index % 2 == 0, index % 3 == 0);
        if is_assigned {
            put_assignment(&admin, &incident_id, &id, json!({})).await.expect_success();
        }
        if is_reported {
            add_to_report(&admin, &incident_id, &id).await;
        }
        if is_assigned || is_reported {
            expected_ids.insert(0, incident_id);
        }
    }

    assert_eq!(list_incident_ids(&admin, &id).await, expected_ids);
}

#[tokio::test]
async fn order_follows_an_edited_opening_time() {
    let (_app, admin, id) = start_with_apparatus().await;
    let first_id = assign_to_new_incident(&admin, &id).await;
    let second_id = assign_to_new_incident(&admin, &id).await;

    let change = json!({"openedAt": "2027-01-08T18:00:00Z"});
    admin.patch(&format!("/incidents/{second_id}"), change).await.expect_success();

    assert_eq!(list_incident_ids(&admin, &id).await, [first_id, second_id]);
}

#[tokio::test]
async fn voided_incident_is_omitted() {
    let (_app, admin, id) = start_with_apparatus().await;
    let incident_id = assign_to_new_incident(&admin, &id).await;
    add_to_report(&admin, &incident_id, &id).await;

    void_incident(&admin, &incident_id).await;

    assert!(list_incident_ids(&admin, &id).await.is_empty());
}

#[tokio::test]
async fn pages_continue_through_incidents_before_1970() {
    let (_app, admin, id) = start_with_apparatus().await;
    for day in 1..=4 {
        let body = json!({"openedAt": format!("1965-05-0{day}T12:00:00Z")});
        let incident = admin.post_incident(body).await.expect_success();
        put_assignment(&admin, &get_id(&incident), &id, json!({})).await.expect_success();
    }

    assert_eq!(list_incident_ids(&admin, &id).await.len(), 4);
}

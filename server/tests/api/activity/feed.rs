use uuid::Uuid;

use super::*;
use crate::members::{add_member, patch_member};

async fn add_note(member: &Client, note: &str) -> Value {
    member.post("/activity", json!({"note": note})).await.expect_success()
}

async fn list_notes(client: &Client, query: &str) -> Vec<Value> {
    collect_field(&list_entries(client, &format!("entityType=note&{query}")).await, "note")
}

#[tokio::test]
async fn entry_names_its_actor_and_its_record() {
    let (_app, admin) = TestApp::start_with_admin().await;
    let incident_id = admin.open_incident().await;

    let entry = &list_entries(&admin, "").await[0];

    let expected = json!({
        "id": entry["id"],
        "departmentId": admin.department_id,
        "actorId": admin.member_id,
        "actorName": "Test Admin",
        "action": "incident_opened",
        "entityType": "incident",
        "entityId": incident_id,
        "entityLabel": "2027-0001",
        "subjectLabel": null,
        "incidentId": incident_id,
        "note": null,
        "at": "2027-01-09T18:00:00Z",
    });
    assert_eq!(entry, &expected);
}

#[tokio::test]
async fn report_entry_has_the_id_of_its_incident() {
    let (_app, admin) = TestApp::start_with_admin().await;
    let report = start_report(&admin, &admin).await;

    let entries = list_entries(&admin, "entityType=report").await;

    assert_eq!(entries[0]["incidentId"].as_str().unwrap(), report["incidentId"]);
}

#[tokio::test]
async fn member_entries_have_the_new_role_and_the_previous_name() {
    let (_app, admin) = TestApp::start_with_admin().await;
    let member_id = add_member(&admin, json!({"name": "Dana Reyes"})).await;
    let changes = json!({"name": "Dana Park", "role": "training_officer"});
    patch_member(&admin, &member_id, changes).await.expect_success();

    let entries = list_entries(&admin, "entityType=member").await;

    assert_eq!(collect_field(&entries, "subjectLabel")[..2], ["training_officer", "Dana Reyes"]);
}

#[tokio::test]
async fn entries_are_paged_newest_first_across_equal_times() {
    let (app, admin) = TestApp::start_with_admin().await;
    for (note, elapsed_ms) in [("1", 0), ("2", 1), ("3", 0), ("4", 0), ("5", 1)] {
        app.clock.advance_by(chrono::TimeDelta::milliseconds(elapsed_ms));
        add_note(&admin, note).await;
    }

    assert_eq!(list_notes(&admin, "").await, ["5", "4", "3", "2", "1"]);
}

#[tokio::test]
async fn member_filter_selects_the_entries_of_that_actor() {
    let (app, admin) = TestApp::start_with_admin().await;
    let responder = app.create_member(&admin, "responder").await;
    add_note(&responder, "Washed Engine 1").await;

    let entries = list_entries(&admin, &format!("memberId={}", responder.member_id)).await;

    assert_eq!(collect_field(&entries, "action"), ["note_added", "member_joined"]);
}

#[tokio::test]
async fn date_filter_uses_the_time_zone_of_the_department() {
    let (app, admin) = TestApp::start_with_admin().await;
    for (local_time, elapsed_minutes) in
        [("01-09 23:59", 719), ("01-10 00:00", 1), ("01-10 23:59", 1439), ("01-11 00:00", 1)]
    {
        app.clock.advance_minutes(elapsed_minutes);
        add_note(&admin, local_time).await;
    }

    let notes = list_notes(&admin, "from=2027-01-10&to=2027-01-10").await;

    assert_eq!(notes, ["01-10 23:59", "01-10 00:00"]);
}

#[tokio::test]
async fn entries_of_another_department_are_omitted() {
    let (app, admin) = TestApp::start_with_admin().await;
    let other_admin = app.create_admin().await;
    add_note(&other_admin, "Washed Engine 1").await;

    for query in [String::new(), format!("memberId={}", other_admin.member_id)] {
        assert!(list_notes(&admin, &query).await.is_empty());
    }
}

#[tokio::test]
async fn repeated_note_id_returns_the_stored_entry() {
    let (app, admin) = TestApp::start_with_admin().await;
    let body = json!({"id": Uuid::now_v7(), "note": "Bay door 2 sticks 🚒"});
    let entry = admin.post("/activity", body.clone()).await.expect_success();
    app.clock.advance_minutes(1);

    assert_eq!(admin.post("/activity", body).await.expect_success(), entry);

    assert_eq!(list_notes(&admin, "").await, ["Bay door 2 sticks 🚒"]);
}

#[tokio::test]
async fn blank_or_oversized_note_is_rejected() {
    let (_app, admin) = TestApp::start_with_admin().await;

    for note in [" ".to_owned(), "a".repeat(50_001)] {
        let response = admin.post("/activity", json!({"note": note})).await;

        response.assert_field_error("note", "invalid_value");
    }
}

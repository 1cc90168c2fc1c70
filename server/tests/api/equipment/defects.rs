use uuid::Uuid;

use super::*;

/// Returns the application, its admin, a unit's id and the unit's one open defect.
async fn start_with_defect() -> (TestApp, Client, String, Value) {
    let (app, admin, id) = start_with_apparatus().await;
    let item_id = create_item(&admin, &id, "Saw").await;
    let item = json!({"itemId": item_id, "result": "defective", "note": "Will not start"});
    report_item(&admin, &id, item).await;
    let defect = list_unit_records(&admin, &id, "defects").await[0].take();
    (app, admin, id, defect)
}

async fn resolve_defect(client: &Client, id: &str, defect: &Value, body: Value) -> TestResponse {
    client.post(&format!("/apparatus/{id}/defects/{}/resolve", get_id(defect)), body).await
}

#[tokio::test]
async fn defective_result_opens_a_defect_on_the_unit() {
    let (_app, admin, id, defect) = start_with_defect().await;

    assert_eq!(defect["itemName"], "Saw");
    assert_eq!(defect["note"], "Will not start");
    assert_eq!(defect["reportedByName"], "Test Admin");
    assert_eq!(get_apparatus(&admin, &id).await["openDefectCount"], 1);
}

#[tokio::test]
async fn repeated_and_ok_results_leave_the_open_defect_unchanged() {
    let (_app, admin, id, defect) = start_with_defect().await;

    for (result, note) in [("defective", "Will not start"), ("defective", ""), ("ok", "Runs")] {
        let item = json!({"itemId": defect["itemId"], "result": result, "note": note});
        report_item(&admin, &id, item).await;
    }

    assert_eq!(list_unit_records(&admin, &id, "defects").await, json!([defect]));
}

#[tokio::test]
async fn different_result_or_note_opens_another_defect() {
    let (_app, admin, id, defect) = start_with_defect().await;

    for (result, note) in [("defective", "Chain is cracked"), ("missing", "")] {
        let item = json!({"itemId": defect["itemId"], "result": result, "note": note});
        report_item(&admin, &id, item).await;
    }

    let defects = list_unit_records(&admin, &id, "defects").await;
    assert_eq!(collect_field(&defects, "note"), ["", "Chain is cracked", "Will not start"]);
}

#[tokio::test]
async fn resolved_defect_moves_to_the_resolved_list() {
    let (_app, admin, id, defect) = start_with_defect().await;

    let resolved = resolve_defect(&admin, &id, &defect, json!({})).await.expect_success();

    assert_eq!(resolved["resolvedByName"], "Test Admin");
    assert_eq!(get_apparatus(&admin, &id).await["openDefectCount"], 0);
    assert_eq!(list_unit_records(&admin, &id, "defects").await, json!([]));
    let path = format!("/apparatus/{id}/defects?isResolved=true");
    assert_eq!(admin.list_all_items(&path).await, json!([resolved]));
}

#[tokio::test]
async fn only_a_check_made_after_the_resolution_reopens_a_defect() {
    let (app, admin, id, defect) = start_with_defect().await;
    app.clock.advance_minutes(10);
    resolve_defect(&admin, &id, &defect, json!({})).await.expect_success();
    let items = json!([{"itemId": defect["itemId"], "result": "defective"}]);

    for (age_ms, expected_count) in [(60_000, 0), (0, 1)] {
        post_check(&admin, &id, json!({"ageMs": age_ms, "items": items})).await.expect_success();

        assert_eq!(get_apparatus(&admin, &id).await["openDefectCount"], expected_count);
    }
}

#[tokio::test]
async fn repeated_resolution_stores_one_maintenance_entry() {
    let (app, admin, id, defect) = start_with_defect().await;
    let body = json!({"maintenance": {"date": "2027-01-09", "description": "Plug", "cost": 8.5}});

    for _ in 0..2 {
        resolve_defect(&admin, &id, &defect, body.clone()).await.expect_success();
    }

    assert_eq!(collect_field(&list_unit_records(&admin, &id, "maintenance").await, "cost"), [8.5]);
    let actions = app.list_activity_actions(&id).await;
    assert_eq!(actions[3..], ["defect_resolved", "maintenance_recorded"]);
}

#[tokio::test]
async fn maintenance_entry_with_a_new_id_is_stored_for_a_resolved_defect() {
    let (_app, admin, id, defect) = start_with_defect().await;
    resolve_defect(&admin, &id, &defect, json!({})).await.expect_success();
    let entry = json!({"id": Uuid::now_v7(), "date": "2027-01-09", "description": "Plug"});

    resolve_defect(&admin, &id, &defect, json!({"maintenance": entry})).await.expect_success();

    assert_eq!(list_unit_records(&admin, &id, "maintenance").await[0]["id"], entry["id"]);
}

#[tokio::test]
async fn invalid_maintenance_entry_leaves_the_defect_open() {
    let (_app, admin, id, defect) = start_with_defect().await;
    let body = json!({"maintenance": {"date": "2027-01-10", "description": "Plug"}});

    let response = resolve_defect(&admin, &id, &defect, body).await;

    response.assert_field_error("maintenance.date", "in_future");
    assert_eq!(get_apparatus(&admin, &id).await["openDefectCount"], 1);
}

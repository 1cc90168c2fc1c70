use chrono::TimeDelta;
use futures_util::future::join_all;
use uuid::Uuid;

use super::*;

#[tokio::test]
async fn history_has_the_member_the_odometer_and_the_counts() {
    let (app, admin, id) = start_with_apparatus().await;
    let responder = app.create_named_member(&admin, "responder", "Ana Ruiz").await;
    let mut items = Vec::new();
    for result in ["ok", "defective", "ok"] {
        items.push(json!({"itemId": create_item(&admin, &id, "Radio").await, "result": result}));
    }

    let body = json!({"items": items, "odometer": 48_210, "notes": "Fuel at half"});
    post_check(&responder, &id, body).await.expect_success();

    let check = list_unit_records(&admin, &id, "checks").await[0].take();
    let expected = json!({"checkedByName": "Ana Ruiz", "odometer": 48_210, "notes": "Fuel at half",
                          "okCount": 2, "missingCount": 0, "defectiveCount": 1});
    assert_eq!(merge_json(check.clone(), expected), check);
}

#[tokio::test]
async fn queued_check_dates_the_unit_and_only_the_checked_items() {
    let (_app, admin, id) = start_with_apparatus().await;
    let item_id = create_item(&admin, &id, "Axe").await;
    create_item(&admin, &id, "Saw").await;

    let body = json!({"ageMs": 3_600_000, "items": [{"itemId": item_id, "result": "ok"}]});
    post_check(&admin, &id, body).await.expect_success();

    let expected = json!("2027-01-09T17:00:00Z");
    let items = list_unit_records(&admin, &id, "equipment").await;
    assert_eq!(get_apparatus(&admin, &id).await["lastCheckedAt"], expected);
    assert_eq!(collect_field(&items, "lastCheckedAt"), [expected, Value::Null]);
}

#[tokio::test]
async fn older_check_does_not_replace_a_later_check_time() {
    let (_app, admin, id) = start_with_apparatus().await;
    let items = json!([{"itemId": create_item(&admin, &id, "Axe").await, "result": "ok"}]);

    for age_ms in [0, u64::MAX] {
        post_check(&admin, &id, json!({"ageMs": age_ms, "items": items})).await.expect_success();
    }

    let expected = "2027-01-09T18:00:00Z";
    assert_eq!(get_apparatus(&admin, &id).await["lastCheckedAt"], expected);
    assert_eq!(list_unit_records(&admin, &id, "equipment").await[0]["lastCheckedAt"], expected);
}

#[tokio::test]
async fn history_is_sorted_by_check_time_newest_first() {
    let (_app, admin, id) = start_with_apparatus().await;
    for (age_ms, odometer) in [(2000, 20), (1000, 30), (3000, 10)] {
        let body = json!({"ageMs": age_ms, "odometer": odometer, "items": []});
        post_check(&admin, &id, body).await.expect_success();
    }

    let checks = list_unit_records(&admin, &id, "checks").await;

    assert_eq!(collect_field(&checks, "odometer"), [30, 20, 10]);
}

#[tokio::test]
async fn concurrent_requests_with_one_id_store_one_check() {
    let (app, admin, id) = start_with_apparatus().await;
    let item_id = create_item(&admin, &id, "Axe").await;
    let body = json!({"id": Uuid::now_v7(), "items": [{"itemId": item_id, "result": "missing"}]});

    for response in join_all((0..3).map(|_| post_check(&admin, &id, body.clone()))).await {
        assert_eq!(response.expect_success()["items"][0]["result"], "missing");
    }

    assert_eq!(app.list_activity_actions(&id).await[2..], ["equipment_checked"]);
}

#[tokio::test]
async fn queued_check_is_stored_whole_after_its_item_and_unit_were_removed() {
    let (_app, admin, id) = start_with_apparatus().await;
    let axe_id = create_item(&admin, &id, "Axe").await;
    let saw_id = create_item(&admin, &id, "Saw").await;
    assign_to_new_incident(&admin, &id).await;
    admin.delete(&format!("/apparatus/{id}/equipment/{saw_id}")).await.expect_success();
    admin.delete(&format!("/apparatus/{id}")).await.expect_success();

    let items = [saw_id, axe_id].map(|item_id| json!({"itemId": item_id, "result": "defective"}));
    let check = post_check(&admin, &id, json!({"items": items})).await.expect_success();

    assert_eq!(collect_field(&check["items"], "name"), ["Saw", "Axe"]);
}

#[tokio::test]
async fn stored_check_keeps_the_name_of_a_renamed_item() {
    let (_app, admin, id) = start_with_apparatus().await;
    let item_id = create_item(&admin, &id, "Axe").await;
    let check = report_item(&admin, &id, json!({"itemId": item_id, "result": "ok"})).await;

    let path = format!("/apparatus/{id}/equipment/{item_id}");
    admin.patch(&path, json!({"name": "Saw"})).await.expect_success();

    let stored = admin.get(&format!("/apparatus/{id}/checks/{}", get_id(&check))).await;
    assert_eq!(stored.expect_success()["items"][0]["name"], "Axe");
}

#[tokio::test]
async fn repeated_or_unknown_item_rejects_the_whole_check() {
    let (app, admin, id) = start_with_apparatus().await;
    let other = app.create_admin().await;
    let item_id = create_item(&admin, &id, "Axe").await;
    let other_unit_id = create_apparatus(&admin, "E2").await;
    let other_department_unit_id = create_apparatus(&other, "E1").await;

    for (second_id, code) in [
        (item_id.clone(), "duplicate"),
        (create_item(&admin, &other_unit_id, "Saw").await, "unknown_reference"),
        (create_item(&other, &other_department_unit_id, "Saw").await, "unknown_reference"),
    ] {
        let items = [&item_id, &second_id].map(|id| json!({"itemId": id, "result": "ok"}));
        let response = post_check(&admin, &id, json!({"items": items})).await;

        response.assert_field_error("items[1].itemId", code);
    }
    assert_eq!(list_unit_records(&admin, &id, "checks").await, json!([]));
}

#[tokio::test]
async fn next_check_is_due_at_local_midnight_a_week_later() {
    let (app, admin, id) = start_with_apparatus().await;
    post_check(&admin, &id, json!({"items": []})).await.expect_success();

    app.clock.advance_by(TimeDelta::days(6) + TimeDelta::hours(11));
    assert!(list_unit_numbers(&admin, "isCheckDue=true").await.is_empty());
    assert_eq!(get_apparatus(&admin, &id).await["isCheckDue"], false);

    app.clock.advance_by(TimeDelta::hours(1));
    assert_eq!(list_unit_numbers(&admin, "isCheckDue=true").await, ["E1"]);
    assert_eq!(get_apparatus(&admin, &id).await["isCheckDue"], true);
}

use uuid::Uuid;

use super::support::*;
use crate::support::*;

async fn post_entry(client: &Client, id: &str, overrides: Value) -> TestResponse {
    let defaults = json!({"date": "2027-01-09", "description": "Pump test", "cost": 450.5});
    client.post(&format!("/apparatus/{id}/maintenance"), merge_json(defaults, overrides)).await
}

/// Creates an entry and returns its path.
async fn create_entry(client: &Client, id: &str) -> String {
    let entry = post_entry(client, id, json!({})).await.expect_success();
    format!("/apparatus/{id}/maintenance/{}", get_id(&entry))
}

#[tokio::test]
async fn log_is_sorted_by_date_newest_first() {
    let (_app, admin, id) = start_with_apparatus().await;
    for date in ["2026-05-01", "2027-01-02", "2025-03-04", "2026-05-01"] {
        post_entry(&admin, &id, json!({"date": date})).await.expect_success();
    }

    let dates = collect_field(&list_unit_records(&admin, &id, "maintenance").await, "date");

    assert_eq!(dates, ["2027-01-02", "2026-05-01", "2026-05-01", "2025-03-04"]);
}

#[tokio::test]
async fn yearly_totals_are_exact_and_cover_every_page() {
    let (_app, admin, id) = start_with_apparatus().await;
    create_entry(&admin, &create_apparatus(&admin, "E2").await).await;
    for (date, cost) in [("2026-01-01", Some(0.1)), ("2026-12-31", Some(0.2)), ("2027-01-01", None)]
    {
        post_entry(&admin, &id, json!({"date": date, "cost": cost})).await.expect_success();
    }

    let log = admin.get(&format!("/apparatus/{id}/maintenance?limit=1")).await.expect_success();

    let expected = json!([
        {"year": 2027, "entryCount": 1, "totalCost": 0.0},
        {"year": 2026, "entryCount": 2, "totalCost": 0.3},
    ]);
    assert_eq!(log["yearlyTotals"], expected);
}

#[tokio::test]
async fn invalid_values_get_a_field_error() {
    let (_app, admin, id) = start_with_apparatus().await;
    let path = create_entry(&admin, &id).await;

    for (field, value, code) in [
        ("cost", json!(-1), "invalid_value"),
        ("description", json!(" "), "invalid_value"),
        ("date", json!("2027-01-10"), "in_future"),
    ] {
        post_entry(&admin, &id, json!({field: value})).await.assert_field_error(field, code);
        admin.patch(&path, json!({field: value})).await.assert_field_error(field, code);
    }
}

#[tokio::test]
async fn repeated_id_returns_the_stored_entry() {
    let (app, admin, id) = start_with_apparatus().await;
    let entry = post_entry(&admin, &id, json!({"id": Uuid::now_v7()})).await.expect_success();

    let repeated = post_entry(&admin, &id, json!({"id": entry["id"], "cost": 1})).await;

    assert_eq!(repeated.expect_success(), entry);
    assert_eq!(app.list_activity_actions(&id).await[1..], ["maintenance_recorded"]);
}

#[tokio::test]
async fn patch_changes_only_the_given_fields() {
    let (_app, admin, id) = start_with_apparatus().await;
    let path = create_entry(&admin, &id).await;
    let entry = list_unit_records(&admin, &id, "maintenance").await[0].take();
    let changes = json!({"date": "2027-01-02", "cost": null});

    admin.patch(&path, changes.clone()).await.expect_success();

    assert_eq!(list_unit_records(&admin, &id, "maintenance").await[0], merge_json(entry, changes));
}

#[tokio::test]
async fn deleted_entry_leaves_the_log() {
    let (_app, admin, id) = start_with_apparatus().await;

    admin.delete(&create_entry(&admin, &id).await).await.expect_success();

    assert_eq!(list_unit_records(&admin, &id, "maintenance").await, json!([]));
}

#[tokio::test]
async fn entry_of_another_department_returns_404() {
    let (app, admin, id) = start_with_apparatus().await;
    let other = app.create_admin().await;
    let path = create_entry(&admin, &id).await;

    for path in [path.replace(&id, &create_apparatus(&other, "E1").await), path] {
        other.patch(&path, json!({})).await.assert_problem(404, "not_found");
        other.delete(&path).await.assert_problem(404, "not_found");
    }
}

use super::support::{create_record, export_rows};
use crate::apparatus::support::start_with_apparatus;
use crate::equipment::{create_item, report_item};
use crate::support::*;

#[tokio::test]
async fn each_list_has_the_records_of_only_its_unit() {
    let (_app, admin, id) = start_with_apparatus().await;
    let other_id = create_apparatus(&admin, "Tanker 9").await;
    let item_id = create_item(&admin, &id, "Axe").await;
    report_item(&admin, &id, json!({"itemId": item_id, "result": "missing", "note": "Lent"})).await;
    let entry = json!({"date": "2027-01-05", "description": "Oil change", "cost": 89.95});
    create_record(&admin, &format!("/apparatus/{id}/maintenance"), entry).await;
    let now = "2027-01-09 12:00:00";

    for (list, expected_row) in [
        ("equipment", json!({"name": "Axe", "serial": "SN-1", "lastCheckedAt": now})),
        (
            "maintenance",
            json!({"date": "2027-01-05", "description": "Oil change", "cost": "89.95"}),
        ),
        (
            "checks",
            json!({
                "checkedAt": now, "checkedBy": "Test Admin", "odometer": "", "okCount": "0",
                "missingCount": "1", "defectiveCount": "0", "notes": "",
            }),
        ),
        (
            "defects",
            json!({
                "item": "Axe", "serial": "SN-1", "result": "missing", "note": "Lent", "reportedAt": now,
                "reportedBy": "Test Admin", "resolvedAt": "", "resolvedBy": "",
            }),
        ),
    ] {
        let rows = export_rows(&admin, &format!("{list}?apparatusId={id}")).await;
        let other_rows = export_rows(&admin, &format!("{list}?apparatusId={other_id}")).await;

        assert_eq!((rows, other_rows), (json!([expected_row]), json!([])), "{list}");
    }
}

#[tokio::test]
async fn unit_of_another_department_returns_404() {
    let (app, _admin, id) = start_with_apparatus().await;
    let other_admin = app.create_admin().await;

    for list in ["equipment", "maintenance", "checks", "defects"] {
        let response = other_admin.get(&format!("/exports/{list}?apparatusId={id}")).await;

        response.assert_problem(404, "not_found");
    }
}

use super::support::*;
use crate::reports::support::void_incident;
use crate::support::*;

const EARLIER: &str = "2027-01-09T18:01:00Z";
const LATER: &str = "2027-01-09T18:05:00Z";

#[tokio::test]
async fn list_rows_have_their_own_units_in_order_of_assignment() {
    let (app, admin, engine_id) = start_with_apparatus().await;
    let incident_id = assign_to_new_incident(&admin, &create_apparatus(&admin, "L2").await).await;
    app.clock.advance_minutes(1);
    put_assignment(&admin, &incident_id, &engine_id, json!({})).await.expect_success();
    admin.open_incident().await;

    let incidents = admin.list_all_items("/incidents?status=open,active").await;

    assert_eq!(incidents[0]["apparatus"], json!([]));
    assert_eq!(collect_field(&incidents[1]["apparatus"], "unitNumber"), ["L2", "E1"]);
}

#[tokio::test]
async fn omitted_time_is_kept_and_null_clears_one() {
    let (_app, admin, id) = start_with_apparatus().await;
    let incident_id = admin.open_incident().await;
    let times = json!({"dispatchedAt": EARLIER, "enRouteAt": EARLIER});
    put_assignment(&admin, &incident_id, &id, times).await.expect_success();

    let changes = json!({"enRouteAt": null, "onSceneAt": LATER});
    let incident = put_assignment(&admin, &incident_id, &id, changes).await.expect_success();

    let unit = &incident["apparatus"][0];
    assert_eq!(unit["dispatchedAt"], EARLIER);
    assert_eq!(unit["enRouteAt"], Value::Null);
    assert_eq!(unit["onSceneAt"], LATER);
}

#[tokio::test]
async fn time_before_a_stored_one_gets_a_field_error() {
    let (_app, admin, id) = start_with_apparatus().await;
    let incident_id = admin.open_incident().await;
    let times = json!({"dispatchedAt": LATER});
    put_assignment(&admin, &incident_id, &id, times).await.expect_success();

    for field in ["enRouteAt", "onSceneAt", "clearedAt"] {
        let response = put_assignment(&admin, &incident_id, &id, json!({field: EARLIER})).await;

        response.assert_field_error(field, "out_of_order");
    }
}

#[tokio::test]
async fn repeated_requests_write_one_activity_entry_each() {
    let (app, admin, id) = start_with_apparatus().await;
    let incident_id = admin.open_incident().await;

    for times in [json!({}), json!({}), json!({"onSceneAt": LATER}), json!({"onSceneAt": LATER})] {
        put_assignment(&admin, &incident_id, &id, times).await.expect_success();
    }
    for _ in 0..2 {
        let response = admin.delete(&format!("/incidents/{incident_id}/apparatus/{id}")).await;
        assert_eq!(response.expect_success()["apparatus"], json!([]));
    }

    assert_eq!(
        app.list_activity_actions(&incident_id).await[1..],
        ["apparatus_assigned", "apparatus_times_updated", "apparatus_unassigned"]
    );
}

#[tokio::test]
async fn assigning_an_unavailable_unit_leaves_its_other_incident_unchanged() {
    let (_app, admin, id) = start_with_apparatus().await;
    let first_id = assign_to_new_incident(&admin, &id).await;
    let expected = admin.get_incident(&first_id).await;
    let change = json!({"status": "out_of_service"});
    admin.patch(&format!("/apparatus/{id}"), change).await.expect_success();

    assign_to_new_incident(&admin, &id).await;

    assert_eq!(admin.get_incident(&first_id).await, expected);
}

#[tokio::test]
async fn current_incidents_omit_the_closed_and_the_cleared() {
    let (_app, admin, id) = start_with_apparatus().await;
    admin.force_close_incident(&assign_to_new_incident(&admin, &id).await).await;
    let cleared_id = admin.open_incident().await;
    put_assignment(&admin, &cleared_id, &id, json!({"clearedAt": LATER})).await.expect_success();
    assign_to_new_incident(&admin, &id).await;

    let units = admin.list_all_items("/apparatus?").await;

    assert_eq!(collect_field(&units[0]["currentIncidents"], "number"), ["2027-0003"]);
}

#[tokio::test]
async fn units_of_a_voided_incident_cannot_change() {
    let (_app, admin, id) = start_with_apparatus().await;
    let incident_id = assign_to_new_incident(&admin, &id).await;
    void_incident(&admin, &incident_id).await;
    let path = format!("/incidents/{incident_id}/apparatus/{id}");

    admin.put(&path, json!({"clearedAt": LATER})).await.assert_problem(409, "incident_voided");
    admin.delete(&path).await.assert_problem(409, "incident_voided");
}

use super::support::*;
use crate::reports::support::void_incident;
use crate::support::*;

async fn open_incident_at(client: &Client, address: &str) -> Value {
    client.post_incident(json!({"address": address})).await.expect_success()
}

fn list_summary_ids(incident: &Value) -> Vec<Value> {
    collect_field(&incident["occupancies"], "occupancyId")
}

#[tokio::test]
async fn incident_at_another_spelling_is_linked_and_shows_the_pre_plan() {
    let (_app, admin) = TestApp::start_with_admin().await;
    let id = create_occupancy(&admin, json!({})).await;
    let rating = json!({"health": 2, "flammability": 4, "instability": 0, "specialHazards": []});
    create_pre_plan(&admin, &id, json!({"hydrantNote": "On 4th", "nfpaRating": rating})).await;

    let incident = open_incident_at(&admin, "418 alder st.").await;

    assert_eq!(incident["occupancyId"], id);
    let expected = json!([{
        "occupancyId": id,
        "name": "Alder Hardware",
        "address": "418 Alder Street",
        "hasPrePlan": true,
        "hazards": "Propane on side C",
        "hydrantNote": "On 4th",
        "nfpaRating": rating,
    }]);
    assert_eq!(incident["occupancies"], expected);
}

#[tokio::test]
async fn incident_at_another_building_is_not_linked() {
    let (_app, admin) = TestApp::start_with_admin().await;
    for address in ["418 Alder Street", "12-14 Oak St", "?"] {
        create_occupancy(&admin, json!({"address": address})).await;
    }

    for address in ["419 Alder St", "418 N Alder St", "1214 Oak St", "-"] {
        let incident = open_incident_at(&admin, address).await;

        assert_eq!(incident["occupancyId"], Value::Null, "{address}");
        assert_eq!(incident["occupancies"], json!([]), "{address}");
    }
}

#[tokio::test]
async fn shared_address_is_not_linked_and_shows_every_occupancy() {
    let (_app, admin) = TestApp::start_with_admin().await;
    let unplanned_id = create_occupancy(&admin, json!({})).await;
    let planned_id = create_occupancy(&admin, json!({"name": "Pool Supply"})).await;
    create_pre_plan(&admin, &planned_id, json!({})).await;

    let incident = open_incident_at(&admin, "418 Alder St").await;

    assert_eq!(incident["occupancyId"], Value::Null);
    assert_eq!(list_summary_ids(&incident), [planned_id, unplanned_id]);
}

#[tokio::test]
async fn unit_links_only_on_equality_and_shows_the_whole_building() {
    let (_app, admin) = TestApp::start_with_admin().await;
    let first = json!(create_occupancy(&admin, json!({"address": "5 Oak Rd Suite 1"})).await);
    let second = json!(create_occupancy(&admin, json!({"address": "5 Oak Rd Suite 2"})).await);

    for (address, linked_id, summary_ids) in [
        ("5 Oak Road #2", &second, [&second, &first]),
        ("5 Oak Road #3", &Value::Null, [&first, &second]),
        ("5 Oak Road", &Value::Null, [&first, &second]),
    ] {
        let incident = open_incident_at(&admin, address).await;

        assert_eq!(&incident["occupancyId"], linked_id, "{address}");
        assert_eq!(list_summary_ids(&incident), summary_ids.map(Value::clone), "{address}");
    }
}

#[tokio::test]
async fn changed_link_shows_the_chosen_occupancy() {
    let (_app, admin) = TestApp::start_with_admin().await;
    create_occupancy(&admin, json!({})).await;
    let chosen_id = create_occupancy(&admin, json!({"address": "5 Oak Rd"})).await;
    let path = format!("/incidents/{}", admin.open_incident().await);

    let incident = admin.patch(&path, json!({"occupancyId": chosen_id})).await.expect_success();

    assert_eq!(list_summary_ids(&incident), [chosen_id]);
}

#[tokio::test]
async fn removed_occupancy_shows_only_on_incidents_already_linked() {
    let (_app, admin) = TestApp::start_with_admin().await;
    let id = create_occupancy(&admin, json!({})).await;
    let earlier_id = admin.open_incident().await;

    remove_occupancy(&admin, &id).await;

    let later = open_incident_at(&admin, "418 Alder Street").await;
    assert_eq!((&later["occupancyId"], &later["occupancies"]), (&Value::Null, &json!([])));
    assert_eq!(list_summary_ids(&admin.get_incident(&earlier_id).await), [id]);
}

#[tokio::test]
async fn history_has_linked_incidents_and_unlinked_ones_in_the_building() {
    let (_app, admin) = TestApp::start_with_admin().await;
    let earlier_id = get_id(&open_incident_at(&admin, "418 alder st.").await);
    let id = create_occupancy(&admin, json!({})).await;
    let other_id = create_occupancy(&admin, json!({"address": "5 Oak Rd"})).await;
    let linked = json!({"address": "Behind the hardware store", "occupancyId": id});
    let linked_id = get_id(&admin.post_incident(linked).await.expect_success());
    admin.post_incident(json!({"occupancyId": other_id})).await.expect_success();
    open_incident_at(&admin, "419 Alder St").await;
    void_incident(&admin, &admin.open_incident().await).await;

    let ids = list_field(&admin, &format!("/occupancies/{id}/incidents?"), "id").await;

    assert_eq!(ids, [linked_id, earlier_id]);
}

use super::support::*;
use crate::support::*;

async fn list_names(client: &Client, query: &str) -> Vec<Value> {
    list_field(client, &format!("/occupancies?{query}"), "name").await
}

async fn create_occupancies(admin: &Client, occupancies: &[(&str, &str)]) {
    for (name, address) in occupancies {
        create_occupancy(admin, json!({"name": name, "address": address})).await;
    }
}

/// Creates one occupancy for each filter, named after it, and returns the id of the station.
async fn create_filter_cases(admin: &Client) -> String {
    let station_id = create_station(admin, "Station 2").await;
    let due_id = create_occupancy(admin, json!({"name": "Due", "address": "1 Oak St"})).await;
    create_inspection(admin, &due_id, json!({"followUpDate": "2027-01-09"})).await;
    create_inspection(admin, &due_id, json!({"followUpDate": "2027-01-09"})).await;
    let planned = json!({"name": "Planned", "address": "2 Oak St", "stationId": station_id});
    let planned_id = create_occupancy(admin, planned).await;
    create_pre_plan(admin, &planned_id, json!({})).await;
    create_inspection(admin, &planned_id, json!({"followUpDate": "2027-01-10"})).await;
    let unplanned = json!({"name": "Unplanned", "address": "3 Oak St", "stationId": station_id});
    create_occupancy(admin, unplanned).await;
    let removed_id = create_occupancy(admin, json!({"name": "Removed"})).await;
    create_pre_plan(admin, &removed_id, json!({})).await;
    remove_occupancy(admin, &removed_id).await;
    station_id
}

#[tokio::test]
async fn pages_are_ordered_by_street_then_house_number() {
    let (_app, admin) = TestApp::start_with_admin().await;
    let occupancies = [
        ("D", "1 Birch Rd"),
        ("B", "418 Alder St"),
        ("C", "418 Alder Street"),
        ("A", "72 Alder St"),
    ];
    create_occupancies(&admin, &occupancies).await;

    assert_eq!(list_names(&admin, "").await, ["A", "B", "C", "D"]);
}

#[tokio::test]
async fn search_matches_word_prefixes_of_name_and_address() {
    let (_app, admin) = TestApp::start_with_admin().await;
    let occupancies = [("Hardware", "418 N Alder St"), ("Café O'Neil", "12-14 Oak Street")];
    create_occupancies(&admin, &occupancies).await;

    for (search, expected) in [
        ("418 north alder stre", &["Hardware"][..]),
        ("ALD hard", &["Hardware"]),
        ("cafe oneil", &["Café O'Neil"]),
        ("14 oak st.", &["Café O'Neil"]),
        ("street", &["Hardware", "Café O'Neil"]),
        ("", &["Hardware", "Café O'Neil"]),
        ("18 alder", &[]),
        ("alder oak", &[]),
        ("h_rdware", &[]),
    ] {
        assert_eq!(list_names(&admin, &format!("search={search}")).await, expected, "{search}");
    }
}

#[tokio::test]
async fn search_and_address_lookup_follow_an_edit() {
    let (_app, admin) = TestApp::start_with_admin().await;
    let id = create_occupancy(&admin, json!({})).await;

    let body = json!({"name": "Bakery", "address": "5 Oak Road"});
    admin.patch(&format!("/occupancies/{id}"), body).await.expect_success();

    assert_eq!(list_names(&admin, "search=bakery oak&address=5 oak rd").await, ["Bakery"]);
    assert!(list_names(&admin, "search=alder").await.is_empty());
}

#[tokio::test]
async fn address_filter_finds_only_the_same_address() {
    let (_app, admin) = TestApp::start_with_admin().await;
    let occupancies = [
        ("First", "418 Alder Street"),
        ("Second", "418 ALDER ST"),
        ("Unit", "418 Alder St Suite 2"),
        ("North", "418 N Alder St"),
    ];
    create_occupancies(&admin, &occupancies).await;

    assert_eq!(list_names(&admin, "address=418 alder st.").await, ["First", "Second"]);
}

#[tokio::test]
async fn filters_select_and_combine() {
    let (_app, admin) = TestApp::start_with_admin().await;
    let station = format!("stationId={}", create_filter_cases(&admin).await);

    for (query, expected) in [
        ("", &["Due", "Planned", "Unplanned"][..]),
        ("followUpDue=true", &["Due"]),
        ("noPrePlan=true", &["Due", "Unplanned"]),
        ("removed=true", &["Removed"]),
        (&station, &["Planned", "Unplanned"]),
        (&format!("{station}&noPrePlan=true&search=oak"), &["Unplanned"]),
    ] {
        assert_eq!(list_names(&admin, query).await, expected, "{query}");
    }
}

#[tokio::test]
async fn counts_equal_the_sizes_of_the_filtered_lists() {
    let (_app, admin) = TestApp::start_with_admin().await;
    let station = format!("stationId={}", create_filter_cases(&admin).await);

    for (query, expected) in [
        ("", json!({"totalCount": 3, "followUpDueCount": 1, "noPrePlanCount": 2})),
        (&station, json!({"totalCount": 2, "followUpDueCount": 0, "noPrePlanCount": 1})),
    ] {
        let counts = admin.get(&format!("/occupancies/counts?{query}")).await.expect_success();

        assert_eq!(counts, expected);
    }
}

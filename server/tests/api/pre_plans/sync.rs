use futures_util::future::join_all;
use watchdesk_server::lock_occupancy;
use watchdesk_server::record_pre_plan_change;

use crate::media::upload_image;
use crate::occupancies::support::*;
use crate::support::*;

/// Reads the change feed and keeps its cursor, as a phone does.
struct FeedReader<'a> {
    client: &'a Client,
    cursor: u64,
}

impl<'a> FeedReader<'a> {
    fn new(client: &'a Client) -> Self {
        Self { client, cursor: 0 }
    }

    async fn read_changes(&mut self) -> Value {
        let path = format!("/pre-plans/changes?cursor={}", self.cursor);
        let changes = self.client.get(&path).await.expect_success();
        self.cursor = changes["cursor"].as_u64().unwrap();
        changes
    }

    async fn read_changed_ids(&mut self) -> Value {
        let changes = self.read_changes().await;
        let stored_ids = collect_field(&changes["items"], "occupancyId");
        json!({"stored": stored_ids, "removed": changes["removedOccupancyIds"]})
    }
}

/// Returns the occupancy's id and the pre-plan's path.
async fn create_planned_occupancy(admin: &Client) -> (String, String) {
    let occupancy_id = create_occupancy(admin, json!({})).await;
    let pre_plan_id = create_pre_plan(admin, &occupancy_id, json!({})).await;
    (occupancy_id, format!("/pre-plans/{pre_plan_id}"))
}

#[tokio::test]
async fn feed_has_only_changes_after_the_cursor() {
    let (_app, admin) = TestApp::start_with_admin().await;
    let (_, path) = create_planned_occupancy(&admin).await;
    create_planned_occupancy(&admin).await;
    let mut reader = FeedReader::new(&admin);
    reader.read_changes().await;
    let key = upload_image(&admin).await;

    admin.patch(&path, json!({"version": 1, "floorPlanKey": key})).await.expect_success();

    assert_eq!(collect_field(&reader.read_changes().await["items"], "floorPlanKey"), [key]);
    assert_eq!(reader.read_changed_ids().await, json!({"stored": [], "removed": []}));
}

#[tokio::test]
async fn occupancy_edit_is_a_change_only_with_a_pre_plan() {
    let (_app, admin) = TestApp::start_with_admin().await;
    let (planned_id, _) = create_planned_occupancy(&admin).await;
    let station_id = create_station(&admin, "Station 2").await;
    let mut reader = FeedReader::new(&admin);
    reader.read_changes().await;

    for id in [planned_id, create_occupancy(&admin, json!({})).await] {
        let body = json!({"stationId": station_id});
        admin.patch(&format!("/occupancies/{id}"), body).await.expect_success();
    }

    let changes = reader.read_changes().await;
    assert_eq!(changes["items"][0]["occupancy"]["stationId"], station_id);
    assert_eq!(changes["removedOccupancyIds"], json!([]));
}

#[tokio::test]
async fn removal_restoration_and_deletion_are_changes() {
    let (_app, admin) = TestApp::start_with_admin().await;
    let (id, path) = create_planned_occupancy(&admin).await;
    let mut reader = FeedReader::new(&admin);
    reader.read_changes().await;

    remove_occupancy(&admin, &id).await;
    assert_eq!(reader.read_changed_ids().await, json!({"stored": [], "removed": [id]}));

    restore_occupancy(&admin, &id).await;
    assert_eq!(reader.read_changed_ids().await, json!({"stored": [id], "removed": []}));

    admin.delete(&format!("{path}?version=1")).await.expect_success();
    assert_eq!(reader.read_changed_ids().await, json!({"stored": [], "removed": [id]}));
}

#[tokio::test]
async fn concurrent_changes_each_arrive_once_across_pages() {
    let (_app, admin) = TestApp::start_with_admin().await;
    for _ in 0..41 {
        join_all((0..5).map(|_| create_planned_occupancy(&admin))).await;
    }
    let mut reader = FeedReader::new(&admin);

    for (item_count, has_more) in [(200, true), (5, false)] {
        let changes = reader.read_changes().await;

        assert_eq!(changes["items"].as_array().unwrap().len(), item_count);
        assert_eq!(changes["hasMore"], has_more);
    }
}

#[tokio::test]
async fn change_that_commits_after_a_read_is_not_skipped() {
    let (app, admin) = TestApp::start_with_admin().await;
    let (first_id, _) = create_planned_occupancy(&admin).await;
    let (second_id, second_path) = create_planned_occupancy(&admin).await;
    let mut transaction = app.state.pool.begin().await.unwrap();
    let department_id = admin.department_id.parse().unwrap();
    let occupancy =
        lock_occupancy(&mut transaction, department_id, first_id.parse().unwrap()).await;
    record_pre_plan_change(&mut transaction, &occupancy.unwrap()).await.unwrap();
    let mut reader = FeedReader::new(&admin);

    let later_write = admin.patch(&second_path, json!({"version": 1, "hazards": "Chlorine"}));
    let (response, ()) = tokio::join!(later_write, async {
        reader.read_changes().await;
        transaction.commit().await.unwrap();
    });

    response.expect_success();
    assert_eq!(reader.read_changed_ids().await["stored"], json!([first_id, second_id]));
}

#[tokio::test]
async fn cursor_beyond_the_last_change_is_rejected() {
    let (_app, admin) = TestApp::start_with_admin().await;
    create_planned_occupancy(&admin).await;

    admin.get("/pre-plans/changes?cursor=2").await.assert_field_error("cursor", "invalid_value");
}

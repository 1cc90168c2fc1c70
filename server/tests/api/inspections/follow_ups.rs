use futures_util::future::join_all;

use crate::occupancies::support::*;
use crate::support::*;

/// An inspection failed on 4 January whose follow-up was due on 8 January.
struct FailedInspection {
    id: String,
    occupancy_id: String,
    path: String,
}

impl FailedInspection {
    async fn create(admin: &Client) -> Self {
        let occupancy_id = create_occupancy(admin, json!({})).await;
        let id =
            create_inspection(admin, &occupancy_id, json!({"followUpDate": "2027-01-08"})).await;
        Self { path: format!("/inspections/{id}"), id, occupancy_id }
    }

    async fn post_follow_up(&self, client: &Client, overrides: Value) -> TestResponse {
        let defaults = json!({
            "previousInspectionId": self.id, "date": "2027-01-07", "result": "pass", "violations": "",
        });
        post_inspection(client, &self.occupancy_id, merge_json(defaults, overrides)).await
    }

    async fn create_follow_up(&self, client: &Client, overrides: Value) -> String {
        get_id(&self.post_follow_up(client, overrides).await.expect_success())
    }
}

async fn list_open_ids(client: &Client) -> Vec<Value> {
    list_field(client, "/inspections/follow-ups?", "id").await
}

#[tokio::test]
async fn follow_up_inspection_closes_the_follow_up() {
    let (_app, admin) = TestApp::start_with_admin().await;
    let failed = FailedInspection::create(&admin).await;

    let follow_up_id = failed.create_follow_up(&admin, json!({})).await;

    let stored = admin.get(&failed.path).await.expect_success();
    assert_eq!(stored["followUpStatus"], "closed");
    assert_eq!(stored["nextInspectionId"], follow_up_id);
    assert!(list_open_ids(&admin).await.is_empty());
}

#[tokio::test]
async fn failed_follow_up_opens_the_next_one() {
    let (_app, admin) = TestApp::start_with_admin().await;
    let failed = FailedInspection::create(&admin).await;

    let body = json!({"result": "reinspect", "followUpDate": "2027-02-01"});
    let follow_up_id = failed.create_follow_up(&admin, body).await;

    assert_eq!(list_open_ids(&admin).await, [follow_up_id]);
}

#[tokio::test]
async fn unrelated_inspection_leaves_the_follow_up_open() {
    let (_app, admin) = TestApp::start_with_admin().await;
    let failed = FailedInspection::create(&admin).await;

    create_inspection(&admin, &failed.occupancy_id, json!({"result": "pass"})).await;

    assert_eq!(list_open_ids(&admin).await, [failed.id]);
}

#[tokio::test]
async fn follow_up_reopens_when_its_last_follow_up_inspection_is_deleted() {
    let (_app, admin) = TestApp::start_with_admin().await;
    let failed = FailedInspection::create(&admin).await;
    let ids = join_all((0..2).map(|_| failed.create_follow_up(&admin, json!({})))).await;

    admin.delete(&format!("/inspections/{}", ids[0])).await.expect_success();
    assert!(list_open_ids(&admin).await.is_empty());

    admin.delete(&format!("/inspections/{}", ids[1])).await.expect_success();
    assert_eq!(list_open_ids(&admin).await, [failed.id]);
}

#[tokio::test]
async fn followed_up_inspection_cannot_be_deleted() {
    let (_app, admin) = TestApp::start_with_admin().await;
    let failed = FailedInspection::create(&admin).await;
    failed.create_follow_up(&admin, json!({})).await;

    admin.delete(&failed.path).await.assert_problem(409, "record_in_use");
}

#[tokio::test]
async fn correction_to_pass_clears_the_follow_up() {
    let (_app, admin) = TestApp::start_with_admin().await;
    let failed = FailedInspection::create(&admin).await;

    admin.patch(&failed.path, json!({"result": "pass"})).await.expect_success();

    assert!(list_open_ids(&admin).await.is_empty());
}

#[tokio::test]
async fn follow_up_is_closed_while_the_occupancy_is_removed() {
    let (_app, admin) = TestApp::start_with_admin().await;
    let failed = FailedInspection::create(&admin).await;

    remove_occupancy(&admin, &failed.occupancy_id).await;
    assert!(list_open_ids(&admin).await.is_empty());

    restore_occupancy(&admin, &failed.occupancy_id).await;
    assert_eq!(list_open_ids(&admin).await, [failed.id]);
}

#[tokio::test]
async fn previous_inspection_must_belong_to_the_occupancy() {
    let (_app, admin) = TestApp::start_with_admin().await;
    let failed = FailedInspection::create(&admin).await;
    let other_id = create_occupancy(&admin, json!({})).await;

    let response = failed.post_follow_up(&admin, json!({"occupancyId": other_id})).await;

    response.assert_field_error("previousInspectionId", "unknown_reference");
}

#[tokio::test]
async fn chain_of_inspections_stays_in_date_order() {
    let (_app, admin) = TestApp::start_with_admin().await;
    let failed = FailedInspection::create(&admin).await;
    let follow_up_path =
        format!("/inspections/{}", failed.create_follow_up(&admin, json!({})).await);

    for response in [
        failed.post_follow_up(&admin, json!({"date": "2027-01-03"})).await,
        admin.patch(&follow_up_path, json!({"date": "2027-01-03"})).await,
        admin.patch(&failed.path, json!({"date": "2027-01-08"})).await,
    ] {
        response.assert_field_error("date", "out_of_order");
    }
}

#[tokio::test]
async fn open_follow_ups_are_listed_by_the_department_date() {
    let (app, admin) = TestApp::start_with_admin().await;
    let station_id = create_station(&admin, "Station 2").await;
    let first_id = create_occupancy(&admin, json!({"stationId": station_id})).await;
    let second_id = create_occupancy(&admin, json!({})).await;
    for (id, date) in
        [(&first_id, "2027-01-10"), (&second_id, "2027-01-08"), (&first_id, "2027-01-09")]
    {
        create_inspection(&admin, id, json!({"followUpDate": date})).await;
    }
    // 23:30 on 9 January in Chicago, which is 10 January in UTC.
    app.clock.advance_minutes(11 * 60 + 30);

    for (query, expected) in [
        ("", &["overdue", "due", "scheduled"][..]),
        ("due=true", &["overdue", "due"]),
        (&format!("stationId={station_id}"), &["due", "scheduled"]),
    ] {
        let path = format!("/inspections/follow-ups?{query}");

        assert_eq!(list_field(&admin, &path, "followUpStatus").await, expected, "{query}");
    }
}

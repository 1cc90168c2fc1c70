use super::support::*;
use crate::support::*;

#[tokio::test]
async fn unattached_image_is_served_only_to_its_uploader() {
    let (app, admin) = TestApp::start_with_admin().await;
    let uploader = app.create_member(&admin, "responder").await;

    let key = upload_image(&uploader).await;

    assert_eq!(get_media_status(&uploader, &key).await, 200);
    assert_eq!(get_media_status(&admin, &key).await, 403);
    assert_eq!(get_media_status(&app.create_admin().await, &key).await, 404);
}

#[tokio::test]
async fn image_is_cached_only_for_the_same_credentials() {
    let (_app, admin) = TestApp::start_with_admin().await;
    let key = upload_image(&admin).await;

    let headers = admin.get(&format!("/media/{key}")).await.headers;

    assert_eq!(headers["cache-control"], "private, max-age=86400, immutable");
    assert!(headers["vary"].to_str().unwrap().contains("Authorization"));
}

#[tokio::test]
async fn certification_photo_is_served_to_its_holder_and_training_managers() {
    let (app, admin) = TestApp::start_with_admin().await;
    let holder = app.create_member(&admin, "responder").await;
    let officer = app.create_member(&admin, "training_officer").await;
    let dispatcher = app.create_member(&admin, "dispatcher").await;
    let key = upload_image(&admin).await;
    let certification = json!({
        "memberId": holder.member_id,
        "name": "EMT",
        "issuer": "State",
        "issuedOn": "2026-01-01",
        "photoKey": key,
    });
    admin.post("/certifications", certification).await.expect_success();

    for (client, expected) in [(holder, 200), (officer, 200), (dispatcher, 403)] {
        assert_eq!(get_media_status(&client, &key).await, expected);
    }
}

#[tokio::test]
async fn inspection_photo_and_floor_plan_are_served_to_every_member() {
    let (app, admin) = TestApp::start_with_admin().await;
    let responder = app.create_member(&admin, "responder").await;
    let occupancy = json!({"name": "Feed Mill", "address": "12 Depot Road"});
    let occupancy_id = get_id(&admin.post("/occupancies", occupancy).await.expect_success());
    let keys = [upload_image(&admin).await, upload_image(&admin).await];
    let inspection = json!({
        "occupancyId": occupancy_id,
        "date": "2027-01-08",
        "result": "pass",
        "photoKeys": [keys[0]],
    });
    admin.post("/inspections", inspection).await.expect_success();
    let pre_plan = json!({"occupancyId": occupancy_id, "floorPlanKey": keys[1]});
    admin.post("/pre-plans", pre_plan).await.expect_success();

    for key in keys {
        assert_eq!(get_media_status(&responder, &key).await, 200);
    }
}

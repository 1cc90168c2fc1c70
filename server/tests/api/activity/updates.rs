use reqwest::Method;

use super::*;
use crate::certifications::create_certification;
use crate::exports::support::create_record;
use crate::imports::support::build_incident_file;
use crate::media::upload_image;
use crate::training::support::create_session;

/// Creates a record of each type, and returns requests that each change one of them.
async fn build_updates(admin: &Client) -> Vec<(Method, String, Value)> {
    let member_id = &admin.member_id;
    let incident = format!("/incidents/{}", admin.open_incident().await);
    let unit = format!("/apparatus/{}", create_apparatus(admin, "E1").await);
    let create_path = async |collection: &str, body| {
        format!("{collection}/{}", create_record(admin, collection, body).await)
    };
    let item = create_path(&format!("{unit}/equipment"), json!({"name": "Axe"})).await;
    let body = json!({"date": "2027-01-05", "description": "Oil"});
    let maintenance = create_path(&format!("{unit}/maintenance"), body).await;
    let session = create_session(admin, json!({})).await;
    let certification = create_certification(admin, admin, json!({})).await;
    let designations = format!("/members/{member_id}/training-designations");
    let goal = json!({"responseSeconds": 540, "targetPercent": 90});

    vec![
        (Method::PATCH, incident, json!({"notes": "Smoke", "lat": 41.25, "lng": -87.1})),
        (Method::PATCH, unit, json!({"vin": "1FD"})),
        (Method::PATCH, item, json!({"serial": "A-1"})),
        (Method::PATCH, maintenance, json!({"cost": 10.5})),
        (Method::PATCH, session.clone(), json!({"hours": 1.5})),
        (Method::PATCH, session, json!({"attendeeIds": [member_id]})),
        (Method::PATCH, certification.clone(), json!({"expiresOn": "2028-01-05"})),
        (Method::PATCH, certification, json!({"photoKey": upload_image(admin).await})),
        (Method::PATCH, designations, json!({"isDriver": true})),
        (Method::PATCH, "/training/targets".to_owned(), json!({"ems": 2.5})),
        (Method::PUT, "/statistics/response-goal".to_owned(), goal),
    ]
}

async fn count_entries(client: &Client) -> usize {
    client.list_all_items("/activity?limit=200").await.as_array().unwrap().len()
}

#[tokio::test]
async fn repeated_update_records_one_entry() {
    let (_app, admin) = TestApp::start_with_admin().await;

    for (method, path, body) in build_updates(&admin).await {
        let expected_count = count_entries(&admin).await + 1;
        for attempt in 1..=2 {
            let request = admin.build_request(method.clone(), &path).json(&body);
            TestResponse::receive(request).await.expect_success();

            let entry_count = count_entries(&admin).await;
            assert_eq!(entry_count, expected_count, "{path} {body}, attempt {attempt}");
        }
    }
}

#[tokio::test]
async fn update_without_a_change_does_not_exclude_a_record_from_an_import_undo() {
    let (_app, admin) = TestApp::start_with_admin().await;
    let import = admin.import_file("incident", build_incident_file(71..=71)).await;
    let path = format!("/incidents/{}", get_id(&admin.get_newest_incident().await));
    admin.patch(&path, json!({"address": "71 Elm St"})).await.expect_success();

    let import = admin.run_import_action(&import, "undo").await;

    assert_eq!(import["deletedCount"], 1);
}

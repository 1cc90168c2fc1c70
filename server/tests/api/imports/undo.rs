use super::support::*;
use crate::support::*;

/// Returns the id of the only record in the list at `path`.
async fn find_id(admin: &Client, path: &str) -> String {
    let page = admin.get(path).await.expect_success();
    assert_eq!(page["items"].as_array().unwrap().len(), 1, "{path}");
    get_id(&page["items"][0])
}

#[tokio::test]
async fn undo_leaves_no_row_of_any_record_type() {
    let (app, admin) = TestApp::start_with_admin().await;
    for (entity_type, file) in [
        ("incident", "Date,Unit,Station\n2026-03-01,E1,North\n2026-03-02,E1,North"),
        ("member", "Name,Station\nAl Roy,North\nJo Kim,"),
        ("apparatus", "Unit,Station\nE1,North\nE2,"),
        (
            "certification",
            "Name,Course,Issued\nTest Admin,CPR,2024-01-05\nTest Admin,CPR,2026-01-05",
        ),
        ("occupancy", "Address,Station\n9 Elm St,North\n4 Oak Rd,"),
    ] {
        let import = admin.import_file(entity_type, file).await;

        let import = admin.run_import_action(&import, "undo").await;

        assert_eq!((&import["status"], &import["deletedCount"]), (&json!("undone"), &json!(2)));
    }
    let ids: Vec<uuid::Uuid> = sqlx::query_scalar(
        "SELECT id FROM incidents UNION SELECT id FROM members UNION SELECT id FROM apparatus
         UNION SELECT id FROM certifications UNION SELECT id FROM occupancies
         UNION SELECT id FROM stations UNION SELECT record_id FROM imported_records
         UNION SELECT id FROM search_segments",
    )
    .fetch_all(&app.state.pool)
    .await
    .unwrap();
    assert_eq!(json!(ids), json!([admin.member_id]));
}

#[tokio::test]
async fn undo_keeps_edited_and_reported_incidents_with_their_units() {
    let (_app, admin) = TestApp::start_with_admin().await;
    let import = admin.import_file("incident", build_incident_file(71..=73)).await;
    let edited_id = find_id(&admin, "/incidents?search=71").await;
    admin
        .patch(&format!("/incidents/{edited_id}"), json!({"notes": "Seen"}))
        .await
        .expect_success();
    let reported_id = find_id(&admin, "/incidents?search=72").await;
    admin.post("/reports", json!({"incidentId": reported_id})).await.expect_success();

    let import = admin.run_import_action(&import, "undo").await;

    assert_eq!(import["deletedCount"], 1);
    let numbers = admin.list_fields("/incidents?search=elm", &["externalNumber"]).await;
    assert_eq!(numbers, json!([["72"], ["71"]]));
    assert_eq!(admin.get_incident(&reported_id).await["apparatus"][0]["unitNumber"], "E1");
}

#[tokio::test]
async fn undo_keeps_members_that_another_record_references() {
    let (_app, admin) = TestApp::start_with_admin().await;
    let roster = "Name,Email\nAl Roy,\nBo Roy,bo@example.org\nCy Roy,";
    let import = admin.import_file("member", roster).await;
    admin.import_file("certification", "Name,Course,Issued\nAl Roy,CPR,2026-01-05").await;
    admin.post_import_action(&import, "invites", json!({})).await.expect_success();

    admin.run_import_action(&import, "undo").await;

    let names = admin.list_fields("/members?search=Roy", &["name"]).await;
    assert_eq!(names, json!([["Al Roy"], ["Bo Roy"]]));
}

#[tokio::test]
async fn undo_keeps_a_unit_with_a_maintenance_log() {
    let (_app, admin) = TestApp::start_with_admin().await;
    let import = admin.import_file("apparatus", "Unit\nE1\nE2").await;
    let path = format!("/apparatus/{}/maintenance", find_id(&admin, "/apparatus?search=E1").await);
    admin.post(&path, json!({"date": "2027-01-05", "description": "Oil"})).await.expect_success();

    admin.run_import_action(&import, "undo").await;

    assert_eq!(admin.list_fields("/apparatus", &["unitNumber"]).await, json!([["E1"]]));
}

#[tokio::test]
async fn undo_keeps_a_renewed_certification() {
    let (_app, admin) = TestApp::start_with_admin().await;
    let file = "Name,Course,Issued\nTest Admin,CPR,2024-01-05";
    let import = admin.import_file("certification", file).await;
    let path = format!("/certifications/{}/renew", find_id(&admin, "/certifications").await);
    admin.post(&path, json!({"issuedOn": "2026-01-05"})).await.expect_success();

    let import = admin.run_import_action(&import, "undo").await;

    assert_eq!(import["deletedCount"], 0);
}

async fn import_certifications(admin: &Client, years: &[u32]) -> Value {
    let rows: String = years.iter().map(|year| format!("\nTest Admin,CPR,{year}-01-05")).collect();
    admin.import_file("certification", format!("Name,Course,Issued{rows}")).await
}

#[tokio::test]
async fn undo_makes_a_superseded_certification_current_again() {
    let (_app, admin) = TestApp::start_with_admin().await;
    import_certifications(&admin, &[2020]).await;
    let import = import_certifications(&admin, &[2022, 2024]).await;

    admin.run_import_action(&import, "undo").await;

    assert_eq!(admin.list_fields("/certifications", &["issuedOn"]).await, json!([["2020-01-05"]]));
}

#[tokio::test]
async fn undo_links_a_certification_to_its_next_remaining_successor() {
    let (_app, admin) = TestApp::start_with_admin().await;
    import_certifications(&admin, &[2024]).await;
    let import = import_certifications(&admin, &[2020, 2022]).await;
    import_certifications(&admin, &[2018]).await;

    admin.run_import_action(&import, "undo").await;

    assert_eq!(admin.list_fields("/certifications", &["issuedOn"]).await, json!([["2024-01-05"]]));
}

#[tokio::test]
async fn undo_deletes_a_certification_whose_successor_renewed_another() {
    let (app, admin) = TestApp::start_with_admin().await;
    import_certifications(&admin, &[2020]).await;
    let path = format!("/certifications/{}/renew", find_id(&admin, "/certifications").await);
    admin.post(&path, json!({"issuedOn": "2024-01-05"})).await.expect_success();
    app.clock.advance_minutes(1);
    let import = import_certifications(&admin, &[2022]).await;

    let import = admin.run_import_action(&import, "undo").await;

    assert_eq!(import["deletedCount"], 1);
}

#[tokio::test]
async fn import_after_an_undo_reuses_the_numbers() {
    let (_app, admin) = TestApp::start_with_admin().await;
    let import = admin.import_file("incident", build_incident_file(1..=3)).await;
    admin.run_import_action(&import, "undo").await;

    let import = admin.run_import_action(&import, "commit").await;

    assert_eq!(get_counts(&import), [3, 0, 0]);
    assert_eq!(admin.get_newest_incident().await["number"], "2026-0003");
}

use watchdesk_server::ImportEntityType;

use super::support::*;
use crate::imports::support::{get_counts, select_fields};
use crate::members::deactivate_member;
use crate::support::*;

/// In the order that the archive's README gives.
const IMPORTABLE_LISTS: [(&str, ImportEntityType); 5] = [
    ("members", ImportEntityType::Member),
    ("apparatus", ImportEntityType::Apparatus),
    ("occupancies", ImportEntityType::Occupancy),
    ("certifications", ImportEntityType::Certification),
    ("incidents", ImportEntityType::Incident),
];

/// Imports the archive of `admin` into a new department, and returns that department's admin.
async fn copy_department(app: &TestApp, admin: &Client) -> Client {
    let archive = Archive::download(admin).await;
    let new_admin = app.create_admin().await;
    for (list_name, entity_type) in IMPORTABLE_LISTS {
        let file = archive.get_spreadsheet(list_name);
        let preview = new_admin.preview_file(&entity_type.to_string(), file).await;
        assert_eq!(preview["errors"], json!([]), "{list_name}");
        let import = new_admin.run_import_action(&preview, "commit").await;
        assert_eq!(get_counts(&import)[1..], [0, 0], "{list_name}");
    }
    new_admin
}

#[tokio::test]
async fn spreadsheets_have_every_canonical_column() {
    let (_app, admin) = TestApp::start_with_admin().await;

    let archive = Archive::download(&admin).await;

    for (list_name, entity_type) in IMPORTABLE_LISTS {
        let mut reader = csv::Reader::from_reader(archive.get_spreadsheet(list_name));
        let headers = Vec::from_iter(reader.headers().unwrap());
        for column in entity_type.list_canonical_columns() {
            assert!(headers.contains(&column.to_string().as_str()), "{list_name}: {column}");
        }
    }
}

#[tokio::test]
async fn import_of_the_spreadsheets_restores_their_records() {
    let draft = start_with_records().await;
    let admin = &draft.admin;
    let certification = &admin.get("/certifications").await.expect_success()["items"][0];
    let renewal = json!({"issuedOn": "2027-01-09", "expiresOn": "2029-01-09"});
    create_record(admin, &format!("/certifications/{}/renew", get_id(certification)), renewal)
        .await;
    let same_name_member_id = create_record(admin, "/members", json!({"name": "Ana Peña"})).await;
    deactivate_member(admin, &same_name_member_id).await;
    create_record(
        admin,
        "/apparatus",
        json!({"unitNumber": "007", "kind": "Tanker", "status": "retired"}),
    )
    .await;

    let new_admin = copy_department(&draft.app, admin).await;

    let member_fields = "name role rank email phone stationName active joinedAt";
    for (path, fields) in [
        ("/members?role=training_officer", member_fields),
        ("/members?role=responder", member_fields),
        ("/apparatus?status=in_service", "unitNumber kind vin stationName"),
        ("/apparatus?search=Tanker", "unitNumber status"),
        ("/occupancies", "name address lat lng stationName"),
        ("/certifications?includeHistory=true", "memberName name issuer issuedOn expiresOn"),
        ("/certifications", "issuedOn"),
        ("/incidents", "type address lat lng stationName openedAt closedAt notes"),
    ] {
        let fields = Vec::from_iter(fields.split(' '));
        let expected_records = admin.list_fields(path, &fields).await;
        assert_ne!(expected_records, json!([]), "{path}");
        assert_eq!(new_admin.list_fields(path, &fields).await, expected_records, "{path}");
    }
    assert_eq!(new_admin.get_newest_incident().await["externalNumber"], "2027-0001");
}

#[tokio::test]
async fn import_restores_the_times_of_an_incident_and_of_each_unit() {
    let draft = start_with_records().await;
    let admin = &draft.admin;
    let unit_id = create_apparatus(admin, "Ladder 2").await;
    let times =
        json!({"dispatchedAt": "2027-01-09T18:02:00Z", "enRouteAt": "2027-01-09T18:08:00Z"});
    admin
        .put(&format!("/incidents/{}/apparatus/{unit_id}", draft.incident_id), times)
        .await
        .expect_success();

    let new_admin = copy_department(&draft.app, admin).await;

    let fields = ["unitNumber", "dispatchedAt", "enRouteAt", "onSceneAt", "clearedAt"];
    let expected_times = select_fields(&export_rows(admin, "incidents").await, &fields[1..]);
    assert_eq!(
        select_fields(&export_rows(&new_admin, "incidents").await, &fields[1..]),
        expected_times
    );
    let expected_units = select_fields(&admin.get_newest_incident().await["apparatus"], &fields);
    let mut units = select_fields(&new_admin.get_newest_incident().await["apparatus"], &fields);
    units.as_array_mut().unwrap().retain(|unit| unit[0] != "Unit not recorded");
    assert_eq!(units, expected_units);
}

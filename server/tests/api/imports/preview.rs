use watchdesk_server::ImportEntityType::*;

use super::support::*;
use crate::support::*;

const ROSTER_WITH_INVALID_EMAIL: &str = "Name,Email\nAl Roy,\n=Jo Kim,jo.example.org";

#[tokio::test]
async fn preview_names_an_impossible_date_before_anything_is_written() {
    let (_app, admin) = TestApp::start_with_admin().await;
    let file = build_incident_file(2..=101).replace("\n57,2026-03-01", "\n57,2026-02-30");

    let preview = admin.preview_file("incident", file).await;

    let error = json!({"row": 57, "column": "Alarm Time", "value": "2026-02-30 10:00", "code": "invalid_date"});
    assert_eq!(preview["errors"], json!([error]));
    assert_eq!([&preview["rowCount"], &preview["plannedCount"]], [100, 99]);
    assert_eq!(admin.list_fields("/incidents", &["id"]).await, json!([]));
}

#[tokio::test]
async fn file_without_a_header_is_imported_once_it_is_mapped() {
    let (_app, admin) = TestApp::start_with_admin().await;
    let preview = admin.preview_file("apparatus", "Truck,T1\nEngine,E1").await;
    assert_eq!(preview["columns"][1], json!({"name": "B", "sampleValues": ["T1", "E1"]}));
    assert_eq!(preview["missingFields"], json!(["unitNumber"]));
    let response = admin.post_import_action(&preview, "commit", json!({})).await;
    response.assert_field_error("mapping", "required");

    let settings = json!({"mapping": {"kind": 0, "unitNumber": 1}});
    admin.post_import_action(&preview, "preview", settings).await.expect_success();
    admin.run_import_action(&preview, "commit").await;

    let units = admin.list_fields("/apparatus", &["unitNumber", "kind"]).await;
    assert_eq!(units, json!([["E1", "Engine"], ["T1", "Truck"]]));
}

#[tokio::test]
async fn chosen_header_row_is_not_a_record() {
    let (_app, admin) = TestApp::start_with_admin().await;
    let preview = admin.preview_file("member", "Nom,Grade\nAl Roy,Chef").await;

    let settings = json!({"headerRow": 1, "mapping": {"name": 0}});
    let preview = admin.post_import_action(&preview, "preview", settings).await.expect_success();

    assert_eq!(collect_field(&preview["columns"], "name"), ["Nom", "Grade"]);
    assert_eq!(preview["plannedCount"], 1);
}

#[tokio::test]
async fn chosen_date_order_and_types_apply_to_the_import() {
    let (_app, admin) = TestApp::start_with_admin().await;
    let preview = admin.preview_file("incident", "Date,Type\n03/04/2026,Signal 9").await;
    assert_eq!(preview["isDateOrderAmbiguous"], true);
    assert_eq!(
        preview["typeValues"],
        json!([{"value": "Signal 9", "type": "other", "rowCount": 1}])
    );

    for settings in [json!({"dateOrder": "day_first"}), json!({"typeMapping": {"Signal 9": "ems"}})]
    {
        admin.post_import_action(&preview, "preview", settings).await.expect_success();
    }
    admin.run_import_action(&preview, "commit").await;

    let incidents = admin.list_fields("/incidents", &["openedAt", "type"]).await;
    assert_eq!(incidents, json!([["2026-04-03T05:00:00Z", "ems"]]));
}

#[tokio::test]
async fn last_row_can_decide_the_date_order() {
    let (_app, admin) = TestApp::start_with_admin().await;

    let file = format!("Date,Type\n{}13/04/2026,EMS", "03/04/2026,EMS\n".repeat(300));
    let preview = admin.preview_file("incident", file).await;

    assert_eq!(preview["dateOrder"], "day_first");
    assert_eq!(preview["isDateOrderAmbiguous"], false);
}

#[tokio::test]
async fn invalid_settings_are_refused() {
    let (_app, admin) = TestApp::start_with_admin().await;
    let preview = admin.preview_file("member", "Name\nAl Roy").await;
    for (settings, field) in [
        (json!({"mapping": {"name": 1}}), "mapping.name"),
        (json!({"mapping": {"vin": 0}}), "mapping.vin"),
        (json!({"headerRow": 3}), "headerRow"),
    ] {
        let response = admin.post_import_action(&preview, "preview", settings).await;

        response.assert_field_error(field, "invalid_value");
    }
}

#[tokio::test]
async fn rejected_row_has_its_number_its_cause_and_no_formula() {
    let (_app, admin) = TestApp::start_with_admin().await;
    let import = admin.import_file("member", ROSTER_WITH_INVALID_EMAIL).await;

    let file = admin.get_rejected_rows(&import).await;

    let rows = Vec::from_iter(file.lines().skip(1));
    assert_eq!(rows, ["3,Email: not an email address.,'=Jo Kim,jo.example.org"]);
}

#[tokio::test]
async fn corrected_rejected_row_has_its_original_values() {
    let (_app, admin) = TestApp::start_with_admin().await;
    let import = admin.import_file("member", ROSTER_WITH_INVALID_EMAIL).await;
    let file = admin.get_rejected_rows(&import).await;

    let preview = admin.preview_file("member", file.replace("jo.", "jo@")).await;

    assert_eq!(preview["sampleRecords"][0]["values"]["name"], "=Jo Kim");
}

#[tokio::test]
async fn canonical_columns_map_to_their_own_fields() {
    let (_app, admin) = TestApp::start_with_admin().await;
    for entity_type in [Incident, Member, Apparatus, Certification, Occupancy] {
        let names: Vec<String> =
            entity_type.list_canonical_columns().iter().map(ToString::to_string).collect();

        let preview = admin.preview_file(&entity_type.to_string(), names.join(",")).await;

        assert_eq!(preview["mapping"], Value::from_iter(names.into_iter().zip(0..)));
    }
}

#[tokio::test]
async fn total_row_is_rejected_again_in_the_file_of_rejected_rows() {
    let (_app, admin) = TestApp::start_with_admin().await;
    let import = admin.import_file("member", "Name,Rank\nAl Roy,Chief\nTotal: 1").await;

    let preview = admin.preview_file("member", admin.get_rejected_rows(&import).await).await;

    assert_eq!(list_errors(&preview), json!([[2, "Name", "summary_row"]]));
}

#[tokio::test]
async fn row_with_extra_cells_is_rejected_again_in_the_file_of_rejected_rows() {
    let (_app, admin) = TestApp::start_with_admin().await;
    let import = admin.import_file("member", "Name,Rank\nRoy, Al,Chief\nJo Kim,Captain").await;

    let preview = admin.preview_file("member", admin.get_rejected_rows(&import).await).await;

    assert_eq!(list_errors(&preview), json!([[2, "E", "extra_cells"]]));
}

#[tokio::test]
async fn header_of_the_rejected_rows_is_found_without_a_known_column_name() {
    let (_app, admin) = TestApp::start_with_admin().await;

    let file = "Original row,What to fix,A,B\n3,B: not an email address.,Jo Kim,jo@example.org";
    let preview = admin.preview_file("member", file).await;

    assert_eq!(preview["headerRow"], 1);
}

#[tokio::test]
async fn repeated_member_in_the_file_of_rejected_rows_is_created_once() {
    let (_app, admin) = TestApp::start_with_admin().await;
    let import = admin.import_file("member", "Name,Active\nAl Roy,yse\nAl Roy,yse").await;
    let file = admin.get_rejected_rows(&import).await;

    let preview = admin.preview_file("member", file.replace("yse", "yes")).await;

    assert_eq!(preview["plannedCount"], 1);
}

#[tokio::test]
async fn second_file_of_rejected_rows_lists_only_the_remaining_errors() {
    let (_app, admin) = TestApp::start_with_admin().await;
    let file = "Original row,What to fix,Name,Email\n7,Name: fill this in.,Al Roy,al";
    let preview = admin.preview_file("member", file).await;

    let rejected_rows = admin.get_rejected_rows(&preview).await;

    assert_eq!(
        rejected_rows.trim_start_matches('\u{feff}').lines().collect::<Vec<_>>(),
        ["Original row,What to fix,Name,Email", "2,Email: not an email address.,Al Roy,al"]
    );
}

#[tokio::test]
async fn number_sign_before_a_parenthesis_is_part_of_the_column_name() {
    let (_app, admin) = TestApp::start_with_admin().await;

    let file = "CAD # (county),Date,Type\nF7,2026-03-01,EMS";
    let preview = admin.preview_file("incident", file).await;

    assert_eq!(preview["mapping"]["number"], 0);
}

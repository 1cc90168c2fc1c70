use super::support::*;
use crate::support::*;

#[tokio::test]
async fn units_are_stored_with_their_new_station() {
    let (_app, admin) = TestApp::start_with_admin().await;

    let file = "Unit #,Type,Status,VIN,Station\nE1,Engine,OOS,1FD,North\nT2,,,,north";
    admin.import_file("apparatus", file).await;

    assert_eq!(
        admin
            .list_fields("/apparatus", &["unitNumber", "kind", "status", "vin", "stationName"])
            .await,
        json!([
            ["E1", "Engine", "out_of_service", "1FD", "North"],
            ["T2", "Unknown", "in_service", null, "North"]
        ])
    );
}

#[tokio::test]
async fn spellings_that_the_collation_equates_name_one_station() {
    let (_app, admin) = TestApp::start_with_admin().await;

    let file = "Unit,Station\nE1,Tromsø\nE2,Tromso\nE3,Łódź\nE4,Lodz";
    admin.import_file("apparatus", file).await;

    assert_eq!(
        admin.list_fields("/apparatus", &["stationName"]).await,
        json!([["Tromsø"], ["Tromsø"], ["Łódź"], ["Łódź"]])
    );
}

#[tokio::test]
async fn spellings_that_the_collation_equates_name_one_unit() {
    let (_app, admin) = TestApp::start_with_admin().await;
    admin.post("/apparatus", json!({"unitNumber": "So 1", "kind": "Boat"})).await.expect_success();

    let import = admin.import_file("apparatus", "Unit\nSø 1\nŁódź 2\nLodz 2").await;

    assert_eq!(get_counts(&import), [1, 2, 0]);
}

#[tokio::test]
async fn occupancies_with_decimal_commas_are_stored_and_searchable() {
    let (_app, admin) = TestApp::start_with_admin().await;

    let file = "Business Name;Street No;Street;Latitude;Longitude\nMill;9;Elm Street;41,5;-87,25";
    admin.import_file("occupancy", file).await;

    assert_eq!(
        admin.list_fields("/occupancies?search=elm+st", &["name", "address", "lat", "lng"]).await,
        json!([["Mill", "9 Elm Street", 41.5, -87.25]])
    );
}

#[tokio::test]
async fn later_certification_supersedes_an_earlier_one() {
    let (_app, admin) = TestApp::start_with_admin().await;

    let file = "Member,Certification,Issue Date,Expires\n\
                \"Admin, Test\",EMT,2022-05-01,2024-05-01\nTest Admin,EMT,2024-04-20,Never";
    admin.import_file("certification", file).await;

    let current =
        admin.list_fields("/certifications", &["memberId", "issuedOn", "expiresOn"]).await;
    assert_eq!(current, json!([[admin.member_id, "2024-04-20", null]]));
}

#[tokio::test]
async fn imported_certification_supersedes_a_stored_earlier_one() {
    let (_app, admin) = TestApp::start_with_admin().await;
    admin.import_file("certification", "Name,Course,Issued\nTest Admin,EMT,2022-05-01").await;

    admin.import_file("certification", "Name,Course,Issued\nTest Admin,EMT,2024-04-20").await;

    assert_eq!(admin.list_fields("/certifications", &["issuedOn"]).await, json!([["2024-04-20"]]));
}

#[tokio::test]
async fn certification_needs_exactly_one_holder() {
    let (_app, admin) = TestApp::start_with_admin().await;
    admin.import_file("member", "Name,Email\nAl Roy,al@example.org\nAl Roy,").await;

    let file = "Name,Email,Course,Issued\nAl Roy,al@example.org,CPR,2026-01-05\n\
                Al Roy,,CPR,2026-01-05\nJo Kim,,CPR,2026-01-05";
    let preview = admin.preview_file("certification", file).await;

    assert_eq!(
        list_errors(&preview),
        json!([[3, "Name", "ambiguous_member"], [4, "Name", "unknown_member"]])
    );
}

#[tokio::test]
async fn invalid_cell_is_an_error_on_its_column() {
    let (_app, admin) = TestApp::start_with_admin().await;
    let long_name = format!("Name,Rank\n{},Chief", "a".repeat(201));
    for (entity_type, file, column, code) in [
        ("member", "Name,Email\nAl Roy,al at home", "Email", "invalid_email"),
        ("member", "Name,Rank\n,Chief", "Name", "required"),
        ("member", &long_name, "Name", "too_long"),
        ("member", "Name,Rank\nTotal: 25", "Name", "summary_row"),
        ("member", "Name,Rank\nRoy, Al,Chief\nJo Kim,Captain", "C", "extra_cells"),
        ("apparatus", "Unit,Status\nE1,Purple", "Status", "invalid_choice"),
        ("occupancy", "Address,Lat,Lng\n9 Elm St,-122.3,47.6", "Lat", "invalid_coordinates"),
        ("occupancy", "Address,Lat,Lng\n9 Elm St,47.6,", "Lng", "required"),
        (
            "certification",
            "Name,Course,Issued,Expires\nTest Admin,CPR,2026-01-05,2025-01-05",
            "Expires",
            "out_of_order",
        ),
    ] {
        let preview = admin.preview_file(entity_type, file).await;

        assert_eq!(list_errors(&preview), json!([[2, column, code]]), "{file}");
    }
}

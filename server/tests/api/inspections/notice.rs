use crate::media::upload_image;
use crate::occupancies::support::*;
use crate::support::*;

async fn print_notice(client: &Client, inspection_id: &str) -> String {
    client.get_text(&format!("/inspections/{inspection_id}/print")).await
}

#[tokio::test]
async fn notice_has_the_findings_the_follow_up_date_and_the_photos() {
    let (_app, admin) = TestApp::start_with_admin().await;
    let occupancy_id = create_occupancy(&admin, json!({})).await;
    let fields = json!({"followUpDate": "2027-02-01", "photoKeys": [upload_image(&admin).await]});
    let id = create_inspection(&admin, &occupancy_id, fields).await;

    let html = print_notice(&admin, &id).await;

    for expected in [
        "418 Alder Street",
        "Result: Fail",
        "Rear exit blocked",
        "Feb 1, 2027",
        "data:image/jpeg;base64,",
    ] {
        assert!(html.contains(expected), "{expected}");
    }
}

#[tokio::test]
async fn notice_of_a_follow_up_has_the_earlier_violations() {
    let (_app, admin) = TestApp::start_with_admin().await;
    let occupancy_id = create_occupancy(&admin, json!({})).await;
    let previous_id = create_inspection(&admin, &occupancy_id, json!({})).await;
    let fields = json!({"previousInspectionId": previous_id, "result": "pass", "violations": ""});
    let id = create_inspection(&admin, &occupancy_id, fields).await;

    assert!(print_notice(&admin, &id).await.contains("Rear exit blocked"));
}

#[tokio::test]
async fn notice_escapes_markup() {
    let (_app, admin) = TestApp::start_with_admin().await;
    let text = "Aisle <b>3</b>";
    let occupancy_id = create_occupancy(&admin, json!({"name": text, "address": text})).await;
    let id = create_inspection(&admin, &occupancy_id, json!({"violations": text})).await;

    let html = print_notice(&admin, &id).await;

    assert!(html.contains("Aisle") && !html.contains("<b>"));
}

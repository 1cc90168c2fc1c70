use super::support::{COMMENT, Draft, NARRATIVE, void_incident};
use crate::media::{build_media_path, upload_image};
use crate::support::*;

const EMBEDDED_PHOTO: &str = r#"<img src="data:image/jpeg;base64,/9j/"#;

async fn print_report(draft: &Draft, query: &str) -> String {
    let response = draft.author.get(&format!("{}/print?{query}", draft.path())).await;
    assert_eq!(response.headers["content-type"], "text/html; charset=utf-8", "{}", response.body);
    response.body.as_str().unwrap().to_owned()
}

#[tokio::test]
async fn page_shows_every_part_of_the_report() {
    let draft = Draft::start().await;
    let listed = draft.app.create_named_member(&draft.admin, "responder", "Dana Okafor").await;
    let content = json!({
        "actionsTaken": "Ventilated",
        "apparatusIds": [create_apparatus(&draft.admin, "Engine 41").await],
        "personnelIds": [listed.member_id],
        "propertyLoss": 12500.5,
        "photoKeys": [upload_image(&draft.author).await],
    });
    draft.approve_content(content).await;

    let html = print_report(&draft, "").await;

    let expected_texts = [
        "Test Fire",
        "2027-0001",
        "418 Alder Street",
        "Engine 41",
        "Dana Okafor",
        NARRATIVE,
        "Ventilated",
        "$12,500.50",
        EMBEDDED_PHOTO,
        "Test Admin",
    ];
    for expected in expected_texts {
        assert!(html.contains(expected), "{expected}");
    }
}

#[tokio::test]
async fn times_are_in_the_department_time_zone() {
    let draft = Draft::start().await;
    let times = json!({
        "dispatchedAt": "2026-11-01T04:30:00Z",
        "enRouteAt": "2026-11-01T06:55:00Z",
        "onSceneAt": "2026-11-01T07:05:00Z",
    });
    draft.save_content(times).await.expect_success();

    let html = print_report(&draft, "").await;

    for expected in ["Oct 31, 2026 23:30 CDT", "Nov 1, 2026 01:55 CDT", "Nov 1, 2026 01:05 CST"] {
        assert!(html.contains(expected), "{expected}");
    }
}

#[tokio::test]
async fn page_omits_the_iana_time_zone_name() {
    let draft = Draft::start().await;

    let html = print_report(&draft, "").await;

    assert!(!html.contains("America/Chicago"));
}

#[tokio::test]
async fn unit_time_has_a_date_only_after_the_opening_day() {
    let draft = Draft::start().await;
    let unit_id = create_apparatus(&draft.admin, "E1").await;
    draft.app.clock.advance_minutes(24 * 60);
    let path = format!("/incidents/{}/apparatus/{unit_id}", draft.incident_id);
    let times =
        json!({"dispatchedAt": "2027-01-10T05:58:00Z", "clearedAt": "2027-01-10T06:20:00Z"});
    draft.admin.put(&path, times).await.expect_success();
    draft.save_content(json!({"apparatusIds": [unit_id]})).await.expect_success();

    let html = print_report(&draft, "").await;

    assert!(html.contains("<td>23:58</td>"));
    assert!(html.contains("<td>00:20 (Jan 10)</td>"));
}

#[tokio::test]
async fn user_text_is_escaped() {
    let markup = "</style><script>alert(1)</script>";
    let draft = Draft::start().await;
    let listed = draft.app.create_named_member(&draft.admin, "responder", markup).await;
    draft.update_incident(json!({"address": markup, "externalNumber": markup})).await;
    let content = json!({
        "narrative": markup,
        "actionsTaken": markup,
        "apparatusIds": [create_apparatus(&draft.admin, markup).await],
        "personnelIds": [listed.member_id],
    });
    draft.save_content(content).await.expect_success();

    let html = print_report(&draft, "").await;

    assert_eq!(html.matches("alert(1)").count(), 6);
    assert!(!html.contains("<script"));
}

#[tokio::test]
async fn every_status_but_approved_is_marked_as_a_draft() {
    let draft = Draft::start().await;
    draft.admin.force_close_incident(&draft.incident_id).await;
    draft.save_content(json!({})).await.expect_success();

    for action in ["submit", "return", "submit", "approve", "amend"] {
        draft.apply_admin_action(action).await;
        let is_marked = print_report(&draft, "").await.contains("DRAFT");
        assert_eq!(is_marked, action != "approve", "{action}");
    }
}

#[tokio::test]
async fn only_an_earlier_revision_is_marked_as_superseded() {
    let draft = Draft::start().await;
    draft.approve_content(json!({})).await;
    draft.apply_admin_action("amend").await;
    draft.approve_content(json!({"injuries": 1})).await;

    assert!(print_report(&draft, "revision=1").await.contains("SUPERSEDED"));
    assert!(!print_report(&draft, "revision=2").await.contains("SUPERSEDED"));
}

#[tokio::test]
async fn report_of_a_voided_incident_is_marked_as_void() {
    let draft = Draft::start().await;
    void_incident(&draft.admin, &draft.incident_id).await;

    assert!(print_report(&draft, "").await.contains("VOID"));
}

#[tokio::test]
async fn options_override_the_defaults_of_the_incident_type() {
    let draft = Draft::start().await;
    let key = upload_image(&draft.author).await;
    draft.approve_content(json!({"actionsTaken": "Gave oxygen", "photoKeys": [key]})).await;
    draft.apply_admin_action("amend").await;

    let cases = [
        ("fire", "", true, true),
        ("fire", "includeNarrative=false", false, true),
        ("fire", "includePhotos=false", true, false),
        ("ems", "", false, false),
        ("ems", "includeNarrative=true", true, false),
        ("ems", "includePhotos=true", false, true),
    ];
    for (incident_type, query, has_text, has_photo) in cases {
        draft.update_incident(json!({"type": incident_type})).await;
        let html = print_report(&draft, query).await;

        for text in [NARRATIVE, "Gave oxygen", COMMENT] {
            assert_eq!(html.contains(text), has_text, "{incident_type} {query}: {text}");
        }
        assert_eq!(html.contains(EMBEDDED_PHOTO), has_photo, "{incident_type} {query}");
    }
}

#[tokio::test]
async fn missing_photo_file_is_shown_as_unavailable() {
    let draft = Draft::start().await;
    let key = upload_image(&draft.author).await;
    draft.save_content(json!({"photoKeys": [key]})).await.expect_success();
    std::fs::remove_file(build_media_path(&draft.app, &draft.author, &key)).unwrap();

    assert!(print_report(&draft, "").await.contains("This photo is unavailable."));
}

#[tokio::test]
async fn every_print_records_an_activity_entry() {
    let draft = Draft::start().await;

    print_report(&draft, "").await;
    print_report(&draft, "").await;

    let actions = draft.app.list_activity_actions(&draft.id).await;
    assert_eq!(actions, ["report_started", "report_printed", "report_printed"]);
}

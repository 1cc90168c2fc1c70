use super::support::*;
use crate::certifications::{create_certification, renew_certification};
use crate::support::*;

async fn get_transcript(client: &Client, query: &str) -> String {
    let path = format!("/members/{}/transcript?{query}", client.member_id);
    client.get_text(&path).await
}

/// Returns the text nodes of `html`, separated by single spaces.
fn extract_text(html: &str) -> String {
    let nodes = html.split('<').filter_map(|fragment| Some(fragment.split_once('>')?.1));
    nodes.flat_map(str::split_whitespace).collect::<Vec<_>>().join(" ")
}

#[track_caller]
fn assert_contains(text: &str, expected: &str) {
    assert!(text.contains(expected), "expected {expected:?} in {text:?}");
}

#[tokio::test]
async fn transcript_has_sessions_and_hours_by_year() {
    let (_app, admin) = TestApp::start_with_admin().await;
    let sessions = [
        json!({"hours": 1.25}),
        json!({"hours": 2, "category": "ems"}),
        json!({"hours": 6, "category": "hazmat", "date": "2026-11-02"}),
    ];
    for overrides in sessions {
        create_attended_session(&admin, &admin, overrides).await;
    }

    let text = extract_text(&get_transcript(&admin, "").await);

    assert_contains(&text, "Training period All years Total hours 9.25");
    assert_contains(&text, "2027 1.25 — — — — 2.00 — 3.25 2026 — — — — 6.00 — — 6.00");
    assert_contains(&text, "Jan 5, 2027 Ground ladders Company Dana Whitlock 1.25");
}

#[tokio::test]
async fn transcript_has_current_and_renewed_certifications() {
    let (_app, admin) = TestApp::start_with_admin().await;
    let path = create_certification(&admin, &admin, json!({})).await;
    renew_certification(&admin, &path).await;

    let text = extract_text(&get_transcript(&admin, "").await);

    assert_contains(&text, "EMT-Basic State EMS Office Jan 9, 2027 Jan 9, 2029 Current");
    assert_contains(&text, "EMT-Basic State EMS Office Feb 8, 2025 Feb 8, 2027 Renewed");
}

#[tokio::test]
async fn transcript_omits_other_members_other_years_and_future_sessions() {
    let (app, admin) = TestApp::start_with_admin().await;
    let responder = app.create_member(&admin, "responder").await;
    create_certification(&admin, &admin, json!({})).await;
    create_attended_session(&admin, &admin, json!({})).await;
    for date in ["2026-12-31", "2027-01-09", "2027-01-10"] {
        create_attended_session(&admin, &responder, json!({"date": date})).await;
    }

    let text = extract_text(&get_transcript(&responder, "year=2027").await);

    assert_contains(&text, "Training period 2027 Total hours 2.00");
    assert_contains(&text, "No certifications on record.");
}

#[tokio::test]
async fn transcript_escapes_user_text() {
    let (app, admin) = TestApp::start_with_admin().await;
    let markup = "<b>Pump</b>";
    let responder = app.create_named_member(&admin, "responder", markup).await;
    create_certification(&admin, &responder, json!({"name": markup, "issuer": markup})).await;
    create_attended_session(&admin, &responder, json!({"topic": markup, "instructor": markup}))
        .await;

    let html = get_transcript(&responder, "").await;

    assert_contains(&html, "&#60;b&#62;Pump");
    assert!(!html.contains("<b>"), "{html}");
}

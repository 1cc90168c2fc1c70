use super::{assert_searches, create_incident};
use crate::support::*;

#[tokio::test]
async fn every_word_must_begin_a_word_of_the_address_or_notes() {
    let (app, admin) = TestApp::start_with_admin().await;
    create_incident(&admin, "12 Oak Street", json!({"notes": "Smoke in the café 𠮷田"})).await;
    create_incident(&admin, "312 Oak St.", json!({})).await;
    create_incident(&admin, "12 Peña Way", json!({})).await;

    let cases: &[(_, &[_])] = &[
        ("12 oak", &["12 Oak Street"]),
        ("OAK, 12", &["12 Oak Street"]),
        ("oak street", &["312 Oak St.", "12 Oak Street"]),
        ("smo oa cafe", &["12 Oak Street"]),
        ("𠮷", &["12 Oak Street"]),
        ("pena", &["12 Peña Way"]),
        ("oak pena", &[]),
        ("ak", &[]),
        ("20 oak", &[]),
    ];
    assert_searches(&app, &admin, cases).await;
}

#[tokio::test]
async fn number_finds_only_its_incident() {
    let (app, admin) = TestApp::start_with_admin().await;
    create_incident(&admin, "2027 Elm", json!({"openedAt": "2026-06-01T12:00:00Z"})).await;
    create_incident(&admin, "2026 Ash", json!({})).await;
    create_incident(&admin, "5 Fir", json!({"externalNumber": "CAD-27-001234"})).await;

    let cases: &[(_, &[_])] = &[
        ("2026-0001", &["2027 Elm"]),
        ("#2027-0001", &["2026 Ash"]),
        ("2027-2", &["5 Fir"]),
        ("2027-00", &["5 Fir", "2026 Ash"]),
        ("0001", &["2026 Ash", "2027 Elm"]),
        ("cad-27-001234", &["5 Fir"]),
        ("001234", &["5 Fir"]),
    ];
    assert_searches(&app, &admin, cases).await;
}

#[tokio::test]
async fn quotes_wildcards_and_operators_are_plain_text() {
    let (app, admin) = TestApp::start_with_admin().await;
    create_incident(&admin, "7 O'Neil Road", json!({"notes": "Tank \"B\" 50% full"})).await;
    create_incident(&admin, "9 Elm Road", json!({})).await;

    let cases: &[(_, &[_])] = &[
        ("o'neil \"b\" 50%", &["7 O'Neil Road"]),
        ("+road -elm*", &["9 Elm Road"]),
        ("elm OR tank", &[]),
        ("r%d", &[]),
        ("e_m", &[]),
        ("%", &[]),
        ("\\\"'\0", &[]),
        ("@Fire", &[]),
        (" ", &["9 Elm Road", "7 O'Neil Road"]),
    ];
    assert_searches(&app, &admin, cases).await;
}

#[tokio::test]
async fn pages_list_each_match_once_newest_first() {
    let (app, admin) = TestApp::start_with_admin().await;
    let notes = String::from_iter((0..12).map(|index| format!("oak{index} ")));
    let dates =
        ["2026-12-20", "1965-03-01", "2027-01-08", "2027-01-08", "2027-01-08", "2019-07-04"];
    for (index, date) in dates.into_iter().enumerate() {
        let fields = json!({"openedAt": format!("{date}T12:00:00.123456Z"), "notes": notes});
        create_incident(&admin, &index.to_string(), fields).await;
    }

    assert_searches(&app, &admin, &[("oak", &["4", "3", "2", "0", "5", "1"])]).await;
}

#[tokio::test]
async fn notes_of_the_maximum_length_are_searchable() {
    let (app, admin) = TestApp::start_with_admin().await;
    let long_word = "𠮷".repeat(200);
    let words = String::from_iter((0..8300).map(|index| format!("w{index:04} ")));
    create_incident(&admin, "1 Elm", json!({"notes": words + &long_word})).await;

    assert_searches(&app, &admin, &[("w0000 w8299", &["1 Elm"]), (&long_word, &["1 Elm"])]).await;
}

#[tokio::test]
async fn incidents_of_another_department_do_not_match() {
    let (app, admin) = TestApp::start_with_admin().await;
    create_incident(&admin, "1 Elm", json!({})).await;
    create_incident(&app.create_admin().await, "1 Oak", json!({})).await;

    assert_searches(&app, &admin, &[("1", &["1 Elm"]), ("oak", &[])]).await;
}

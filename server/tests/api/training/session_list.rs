use super::support::*;
use crate::support::*;

async fn list_topics(client: &Client, query: &str) -> Vec<Value> {
    collect_field(&client.list_all_items(&format!("/training?{query}")).await, "topic")
}

/// Asserts the department's list and the list of `admin` as an attendee, which use separate SQL.
async fn assert_topics(admin: &Client, query: &str, expected: &[&str]) {
    assert_eq!(list_topics(admin, query).await, expected, "{query}");
    let member_query = format!("{query}&memberId={}", admin.member_id);
    assert_eq!(list_topics(admin, &member_query).await, expected, "{member_query}");
}

#[tokio::test]
async fn pages_are_newest_first_across_equal_dates() {
    let (_app, admin) = TestApp::start_with_admin().await;
    for (topic, day) in [("A", 5), ("B", 7), ("C", 5), ("D", 5), ("E", 2)] {
        let overrides = json!({"topic": topic, "date": format!("2027-01-0{day}")});
        create_attended_session(&admin, &admin, overrides).await;
    }

    assert_topics(&admin, "limit=2", &["B", "D", "C", "A", "E"]).await;
}

#[tokio::test]
async fn filters_select_the_matching_sessions() {
    let (_app, admin) = TestApp::start_with_admin().await;
    let sessions = [
        json!({"topic": "Ground ladders", "date": "2027-01-02"}),
        json!({"topic": "3% foam", "date": "2027-01-03", "category": "hazmat"}),
        json!({"topic": "Drafting", "date": "2027-01-04", "instructor": "José Núñez"}),
    ];
    for overrides in sessions {
        create_attended_session(&admin, &admin, overrides).await;
    }

    assert_topics(&admin, "search=LADDER", &["Ground ladders"]).await;
    assert_topics(&admin, "search=nunez", &["Drafting"]).await;
    assert_topics(&admin, "search=%25", &["3% foam"]).await;
    assert_topics(&admin, "search=_", &[]).await;
    assert_topics(&admin, "category=hazmat", &["3% foam"]).await;
    assert_topics(&admin, "from=2027-01-03&to=2027-01-03", &["3% foam"]).await;
}

#[tokio::test]
async fn list_is_limited_to_a_member_by_filter_or_by_role() {
    let (app, admin) = TestApp::start_with_admin().await;
    create_attended_session(&admin, &admin, json!({})).await;

    for role in ["responder", "dispatcher"] {
        let member = app.create_member(&admin, role).await;
        create_attended_session(&admin, &member, json!({"topic": role})).await;

        assert_eq!(list_topics(&member, "").await, [role]);
        assert_eq!(list_topics(&admin, &format!("memberId={}", member.member_id)).await, [role]);
    }
}

mod filters;
mod index_updates;
mod matching;
mod segments;

use watchdesk_server::update_search_indexes;

use crate::support::*;

async fn create_incident(admin: &Client, address: &str, overrides: Value) -> String {
    let body = merge_json(json!({"address": address}), overrides);
    get_id(&admin.post_incident(body).await.expect_success())
}

/// Compares the addresses that each query lists, in pages of two, before and after indexing.
async fn assert_lists(app: &TestApp, client: &Client, cases: &[(impl AsRef<str>, &[&str])]) {
    for stage in ["before indexing", "after indexing"] {
        for (query, expected) in cases {
            let path = format!("/incidents?limit=2&{}", query.as_ref());
            let items = client.list_all_items(&path).await;

            assert_eq!(collect_field(&items, "address"), *expected, "{stage}: {path}");
        }
        update_search_indexes(&app.state).await.unwrap();
    }
}

async fn assert_searches(app: &TestApp, client: &Client, cases: &[(&str, &[&str])]) {
    let cases = cases.iter().map(|&(text, expected)| {
        let encoded_text: String = url::form_urlencoded::byte_serialize(text.as_bytes()).collect();
        (format!("search={encoded_text}"), expected)
    });
    assert_lists(app, client, &Vec::from_iter(cases)).await;
}

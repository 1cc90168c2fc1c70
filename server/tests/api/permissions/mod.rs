//! Sends each row of `operations.txt` as each caller. An allowed caller must get a 2xx, which shows
//! that the request is valid, so every refusal of the same request is due to the caller.

mod callers;
mod foreign_ids;
mod id_fields;
mod table;
mod variables;

use reqwest::Method;
use reqwest::multipart::{Form, Part};
use watchdesk_server::openapi::build_document;

use crate::media::{build_form, build_jpeg};
use crate::neris::support::enable_neris;
use crate::support::*;
use callers::{Caller, create_callers, get_expected_outcome};
use table::{Access, Row, format_operation, parse_rows};
use variables::{MARKER, MEMBER_CSV, Variables};

#[test]
fn table_has_one_row_per_operation() {
    let mut rows: Vec<_> =
        parse_rows().map(|row| format_operation(row.method.as_str(), row.path)).collect();

    for (path, path_item) in json!(build_document())["paths"].as_object().unwrap() {
        for method in path_item.as_object().unwrap().keys() {
            let operation = format_operation(method, path);
            let index = rows.iter().position(|row| *row == operation);
            rows.remove(
                index.unwrap_or_else(|| panic!("operations.txt needs a row for {operation}")),
            );
        }
    }

    assert!(rows.is_empty(), "operations.txt has repeated or unknown operations: {rows:?}");
}

#[tokio::test]
async fn department_operations_allow_only_the_listed_members() {
    let (app, founder) = TestApp::start_with_admin().await;
    enable_neris(&founder).await;
    let callers = create_callers(&app, &founder).await;
    let mut variables = Variables::new(&app, &founder, &callers, MARKER);
    let rows: Vec<Row> = parse_rows().filter(Row::requires_membership).collect();
    // A list can leak only records that exist, so one of each kind precedes the first request.
    for row in &rows {
        variables.expand_template(row.path, &founder).await;
    }
    variables.clear_cache();

    let mut failures = Vec::new();
    for row in &rows {
        failures.extend(run_row(row, &callers, &mut variables).await);
    }

    assert!(failures.is_empty(), "{}", failures.join("\n"));
}

#[tokio::test]
async fn other_operations_do_not_depend_on_membership() {
    let (app, founder) = TestApp::start_with_admin().await;
    let mut callers = create_callers(&app, &founder).await;

    let mut failures = Vec::new();
    for row in parse_rows().filter(|row| !row.requires_membership()) {
        let mut variables = Variables::new(&app, &founder, &callers, MARKER);
        failures.extend(run_row(&row, &callers, &mut variables).await);
        // A user's write can revoke their session, change their password or delete their account.
        if matches!(row.access, Access::User) && row.method != Method::GET {
            callers = create_callers(&app, &founder).await;
        }
    }

    assert!(failures.is_empty(), "{}", failures.join("\n"));
}

/// Returns a message for each caller whose response is not the expected one.
async fn run_row(
    row: &Row,
    callers: &[(Caller, Client)],
    variables: &mut Variables<'_>,
) -> Vec<String> {
    let mut failures = Vec::new();
    for (caller, client) in callers {
        let response = send_request(row, client, variables).await;
        let expected = get_expected_outcome(row, *caller);
        if !expected.matches_response(&response) {
            failures.push(format!(
                "{} {} as {caller:?}: expected {expected:?}, received {} {:.300}",
                row.method,
                row.path,
                response.status,
                response.body.to_string(),
            ));
        }
        if row.method != Method::GET && response.status < 300 {
            variables.clear_cache();
        }
    }
    failures
}

async fn send_request(row: &Row, client: &Client, variables: &mut Variables<'_>) -> TestResponse {
    let path = variables.expand_template(row.path, client).await;
    let request = client.build_request(row.method.clone(), &path);
    let request = match variables.expand_template(row.body, client).await.as_str() {
        "" => request,
        "image_form" => request.multipart(build_form(build_jpeg(32, 24))),
        "spreadsheet_form" => {
            let file = Part::text(MEMBER_CSV).file_name("members.csv");
            request.multipart(Form::new().text("entityType", "member").part("file", file))
        }
        body => request.json(&body.parse::<Value>().unwrap()),
    };
    TestResponse::receive(request).await
}

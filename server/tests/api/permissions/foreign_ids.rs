//! Sends each id of each request with the value of another department's record.

use reqwest::Method;
use sqlx::AssertSqlSafe;
use uuid::Uuid;
use watchdesk_server::openapi::build_document;

use super::callers::Caller;
use super::id_fields::{IdField, Location, list_id_fields};
use super::table::{Row, parse_rows};
use super::variables::{MARKER, Variables};
use crate::media::{build_form, build_jpeg};
use crate::neris::support::enable_neris;
use crate::support::*;

#[tokio::test]
async fn id_of_another_department_is_treated_as_an_unknown_id() {
    let app = TestApp::start().await;
    let (admin, callers) = create_department(&app, "Own").await;
    let (foreign_admin, foreign_callers) = create_department(&app, MARKER).await;
    let mut variables = Variables::new(&app, &admin, &callers, "Own");
    let mut foreign_variables = Variables::new(&app, &foreign_admin, &foreign_callers, MARKER);
    let cases = list_cases();
    foreign_variables.link_records().await;
    let mut foreign_ids = Vec::new();
    for (_, field) in &cases {
        if field.is_new_record_id() {
            foreign_variables.clear_cache();
        }
        foreign_ids.push(foreign_variables.get_value(field.get_variable_name()).await);
    }
    let foreign_rows = read_department_rows(&app, &foreign_admin).await;

    let mut failures = Vec::new();
    for ((row, field), foreign_id) in cases.iter().zip(&foreign_ids) {
        if let Err(failure) = check_field(row, field, foreign_id, &admin, &mut variables).await {
            failures.push(format!("{} of {}: {failure:.400}", field.name, field.operation_id));
        }
    }

    println!("{} id fields were checked", cases.len());
    assert!(failures.is_empty(), "{}", failures.join("\n"));
    assert!(foreign_rows.contains(MARKER));
    assert!(foreign_rows == read_department_rows(&app, &foreign_admin).await);
    assert!(!read_department_rows(&app, &admin).await.contains(MARKER));
    // Both departments now have records with equal ids, which a join on the id alone would mix.
    for row in parse_rows().filter(|row| row.method == Method::GET && !row.path.contains('$')) {
        assert!(!admin.get(row.path).await.body.to_string().contains(MARKER), "{}", row.path);
    }
}

async fn create_department(app: &TestApp, marker: &str) -> (Client, Vec<(Caller, Client)>) {
    let admin = app.create_admin().await;
    enable_neris(&admin).await;
    let owner = app.create_named_member(&admin, "responder", marker).await;
    (admin, vec![(Caller::Member('O'), owner)])
}

/// The ids of new records come last, because each then also names a record of the own department.
fn list_cases() -> Vec<(Row, IdField)> {
    let document = json!(build_document());
    let pair_with_fields = |row: Row| {
        list_id_fields(&document, &row).into_iter().map(move |field| (row.clone(), field))
    };
    let mut cases = Vec::from_iter(parse_rows().flat_map(pair_with_fields));
    cases.sort_by_key(|(_, field)| field.is_new_record_id());
    cases
}

async fn check_field(
    row: &Row,
    field: &IdField,
    foreign_id: &str,
    admin: &Client,
    variables: &mut Variables<'_>,
) -> Result<(), String> {
    let foreign = send_with_id(row, field, foreign_id, admin, variables).await;
    if foreign.body.to_string().contains(MARKER) {
        return Err(format!("the response holds the other department's text: {}", foreign.body));
    }
    // Ids are unique within a department, so a refusal would reveal that the other one exists.
    if field.is_new_record_id() {
        return require_success(&foreign);
    }

    let unknown_id = Uuid::now_v7().to_string();
    let unknown = send_with_id(row, field, &unknown_id, admin, variables).await;
    if foreign.body.to_string().replace(foreign_id, "")
        != unknown.body.to_string().replace(&unknown_id, "")
    {
        return Err(format!("{} differs from the answer to an unknown id", foreign.body));
    }
    if !matches!((&field.location, foreign.status), (_, 404 | 422) | (Location::Query, 200)) {
        return Err(format!("expected a refusal, received {} {}", foreign.status, foreign.body));
    }

    // This shows that the id, and nothing else in the request, caused the refusal.
    let own_id = variables.get_value(field.get_variable_name()).await;
    require_success(&send_with_id(row, field, &own_id, admin, variables).await)
}

fn require_success(TestResponse { status, body, .. }: &TestResponse) -> Result<(), String> {
    if *status < 300 { Ok(()) } else { Err(format!("expected success, received {status} {body}")) }
}

async fn send_with_id(
    row: &Row,
    field: &IdField,
    id: &str,
    admin: &Client,
    variables: &mut Variables<'_>,
) -> TestResponse {
    if row.body == "image_form" {
        let form = build_form(build_jpeg(32, 24)).text(field.name.clone(), id.to_owned());
        let request = admin.build_request(Method::POST, row.path).multipart(form);
        return TestResponse::receive(request).await;
    }
    let mut path = variables.expand_template(row.path, admin).await;
    let mut body = variables.expand_template(row.body, admin).await.parse().unwrap_or(Value::Null);
    match &field.location {
        Location::Path(index) => {
            let mut segments = Vec::from_iter(path.split('/'));
            segments[*index] = id;
            path = segments.join("/");
        }
        Location::Query => {
            let prefix = format!("{}=", field.name);
            let (route, query) = path.split_once('?').unwrap_or((&path, ""));
            let pairs = Vec::from_iter(query.split('&').filter(|pair| !pair.starts_with(&prefix)));
            path = format!("{route}?{prefix}{id}&{}", pairs.join("&"));
        }
        Location::Body(keys) => set_nested_value(&mut body, keys, id),
    }

    let request = admin.build_request(row.method.clone(), &path);
    let response =
        TestResponse::receive(if body.is_null() { request } else { request.json(&body) }).await;
    if row.method != Method::GET && response.status < 300 {
        variables.clear_cache();
    }
    response
}

fn set_nested_value(target: &mut Value, keys: &[Option<String>], id: &str) {
    match keys {
        [] => *target = json!(id),
        [Some(name), remaining_keys @ ..] => {
            set_nested_value(&mut target[name], remaining_keys, id)
        }
        [None, remaining_keys @ ..] => {
            *target = json!([target.get(0)]);
            set_nested_value(&mut target[0], remaining_keys, id);
        }
    }
}

/// Returns the text of every row of the department of `member`, in every table.
async fn read_department_rows(app: &TestApp, member: &Client) -> String {
    let table_query = "SELECT CAST(table_name AS CHAR) FROM information_schema.columns
                       WHERE table_schema = DATABASE() AND column_name = 'department_id'";
    let table_names: Vec<String> =
        sqlx::query_scalar(table_query).fetch_all(&app.state.pool).await.unwrap();

    let mut lines = Vec::new();
    for table_name in table_names {
        let query = sqlx::query(AssertSqlSafe(format!(
            "SELECT * FROM {table_name} WHERE department_id = ?"
        )));
        let query = query.bind(Uuid::parse_str(&member.department_id).unwrap());
        let rows = query.fetch_all(&app.state.pool).await.unwrap();
        lines.extend(rows.iter().map(|row| format!("{table_name} {row:?}")));
    }
    lines.sort();
    lines.join("\n")
}

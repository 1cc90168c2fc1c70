use super::support::*;
use crate::support::*;

const ROSTER: &str = "\
Name,Email,Status
Ana Ruiz,ana@example.org,Active
Bo Lund,,Active
Cy Park,cy@example.org,Retired
";

#[tokio::test]
async fn roster_with_missing_emails_imported_twice_has_each_member_once() {
    let (_app, admin) = TestApp::start_with_admin().await;
    let rows = (1..=25).map(|index| match index {
        1..=5 => format!("Pat Doe,,555-010{index}\n"),
        _ => format!("Pat Doe,pat{index}@example.org,\n"),
    });
    let file = format!("Name,E-mail,Phone\n{}", rows.collect::<String>());

    admin.import_file("member", &file).await;
    admin.import_file("member", &file).await;

    let user_ids = admin.list_fields("/members?search=Doe", &["userId"]).await;
    assert_eq!(user_ids, json!(vec![[Value::Null]; 25]));
}

#[tokio::test]
async fn member_is_stored_with_every_mapped_field() {
    let (_app, admin) = TestApp::start_with_admin().await;
    admin.post("/stations", json!({"name": "Station 2"})).await.expect_success();
    let file = "LAST NAME,FIRST NAME,TITLE,ROLE,EMAIL,CELL,STATION,ACTIVE,HIRE DATE\n\
                Na,Min,Captain,Training Officer,MIN@example.org,'+1 555 0100,02,no,3 Feb 1968";

    admin.import_file("member", file).await;

    let member = &admin.get("/members?search=Min+Na").await.expect_success()["items"][0];
    let expected = json!({
        "name": "Min Na", "rank": "Captain", "role": "training_officer", "email": "min@example.org",
        "phone": "+1 555 0100", "stationName": "Station 2", "active": false,
        "joinedAt": "1968-02-03T06:00:00Z",
    });
    assert_eq!(&merge_json(member.clone(), expected), member);
}

#[tokio::test]
async fn role_column_of_ranks_grants_no_permission() {
    let (_app, admin) = TestApp::start_with_admin().await;

    let preview = admin.preview_file("member", "Name,Role\nAl Roy,Chief").await;

    assert_eq!(preview["mapping"], json!({"name": 0, "rank": 1}));
}

#[tokio::test]
async fn shared_email_is_a_duplicate_only_of_a_member_with_an_account() {
    let (_app, admin) = TestApp::start_with_admin().await;

    let file = format!(
        "Name,Email\nT. Admin,{}\nAl Roy,roy@example.org\nJo Roy,roy@example.org",
        admin.email
    );
    let import = admin.import_file("member", file).await;

    assert_eq!(get_counts(&import), [2, 1, 0]);
}

#[tokio::test]
async fn invite_links_an_imported_member_to_an_account() {
    let (app, admin) = TestApp::start_with_admin().await;
    let import = admin.import_file("member", ROSTER).await;

    admin.post_import_action(&import, "invites", json!({})).await.expect_success();

    let mails = app.smtp_server.wait_for_mails("ana@example.org", "invited", 1).await;
    let invite = &admin.get("/invites").await.expect_success()["items"][0];
    assert!(mails[0].body.contains(invite["code"].as_str().unwrap()));
    let user = app.create_user("Ana").await;
    let member = user.post("/invites/redeem", json!({"code": invite["code"]})).await;
    assert_eq!(member.expect_success()["name"], "Ana Ruiz");
}

#[tokio::test]
async fn only_active_members_with_an_email_are_invited_and_only_once() {
    let (_app, admin) = TestApp::start_with_admin().await;
    let import = admin.import_file("member", ROSTER).await;

    for invited_count in [1, 0] {
        let counts = admin.post_import_action(&import, "invites", json!({})).await.expect_success();

        assert_eq!(counts, json!({"invitedCount": invited_count, "remainingCount": 0}));
    }
}

#[tokio::test]
async fn members_past_the_daily_invite_limit_are_counted() {
    let (app, admin) = TestApp::start_with_admin().await;
    let invite = json!({"email": "first@example.org", "role": "responder"});
    admin.post("/invites", invite).await.expect_success();
    let statement = sqlx::query("UPDATE rate_limit_counters SET attempt_count = 1999");
    statement.execute(&app.state.pool).await.unwrap();
    let import = admin.import_file("member", ROSTER.replace("Retired", "Active")).await;

    let counts = admin.post_import_action(&import, "invites", json!({})).await.expect_success();

    assert_eq!(counts, json!({"invitedCount": 1, "remainingCount": 1}));
}

#[tokio::test]
async fn exported_member_of_a_removed_station_is_a_duplicate() {
    let (_app, admin) = TestApp::start_with_admin().await;
    let station_id = create_station(&admin, "North").await;
    let member = json!({"name": "Bo Lund", "stationId": station_id});
    admin.post("/members", member).await.expect_success();
    admin.delete(&format!("/stations/{station_id}")).await.expect_success();
    let file = admin.get_text("/exports/members").await;

    let import = admin.import_file("member", file).await;

    assert_eq!(get_counts(&import), [0, 2, 0]);
}

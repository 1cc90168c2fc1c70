use uuid::Uuid;

use super::*;

#[tokio::test]
async fn members_are_paged_by_name_across_equal_names() {
    let (app, admin) = TestApp::start_with_admin().await;
    for name in ["Zoe Park", "ana Silva", "ana Silva"] {
        app.create_named_member(&admin, "responder", name).await;
    }

    let members = admin.list_all_items("/members?limit=1").await;

    assert_eq!(
        collect_field(&members, "name"),
        ["ana Silva", "ana Silva", "Test Admin", "Zoe Park"]
    );
}

#[tokio::test]
async fn members_of_another_department_are_omitted() {
    let (app, admin) = TestApp::start_with_admin().await;
    app.create_admin().await;

    let page = admin.get("/members").await.expect_success();

    assert_eq!(collect_field(&page["items"], "id"), [admin.member_id]);
}

#[tokio::test]
async fn search_matches_part_of_a_name_rank_or_email_literally() {
    let (_app, admin) = TestApp::start_with_admin().await;
    add_member(&admin, json!({"name": "José Ortiz", "rank": "Captain"})).await;
    add_member(&admin, json!({"name": "Zoe O'Neil", "email": "z_oneil@example.net"})).await;

    for (search, expected) in [
        ("jose", &["José Ortiz"][..]),
        ("CAPT", &["José Ortiz"]),
        ("o'n", &["Zoe O'Neil"]),
        ("Example.NET", &["Zoe O'Neil"]),
        (&admin.email, &["Test Admin"]),
        ("_", &["Zoe O'Neil"]),
        ("%25", &[]),
    ] {
        assert_eq!(list_member_names(&admin, &format!("search={search}")).await, expected);
    }
}

#[tokio::test]
async fn members_are_filtered_by_role_station_and_active() {
    let (_app, admin) = TestApp::start_with_admin().await;
    let station_id = create_station(&admin, "Station 1").await;
    add_member(&admin, json!({"name": "Ana", "role": "dispatcher", "stationId": station_id})).await;
    let member_id = add_member(&admin, json!({"name": "Ben", "stationId": station_id})).await;
    deactivate_member(&admin, &member_id).await;

    for (query, expected) in [
        ("role=dispatcher", &["Ana"][..]),
        ("active=false", &["Ben"]),
        (&format!("stationId={station_id}"), &["Ana", "Ben"]),
        (&format!("stationId={station_id}&active=true"), &["Ana"]),
    ] {
        assert_eq!(list_member_names(&admin, query).await, expected, "{query}");
    }
}

#[tokio::test]
async fn added_member_has_the_given_fields_and_no_account() {
    let (_app, admin) = TestApp::start_with_admin().await;
    let body = json!({
        "id": Uuid::now_v7(),
        "name": "Dana Reyes",
        "rank": "Captain",
        "email": "dana@example.org",
        "phone": "555-0100",
        "stationId": create_station(&admin, "Station 1").await,
    });

    let member = post_member(&admin, body.clone()).await.expect_success();

    let derived_fields = json!({
        "departmentId": admin.department_id,
        "userId": null,
        "role": "responder",
        "stationName": "Station 1",
        "active": true,
        "joinedAt": "2027-01-09T18:00:00Z",
    });
    assert_eq!(member, merge_json(body, derived_fields));
}

#[tokio::test]
async fn repeated_id_adds_one_member() {
    let (app, admin) = TestApp::start_with_admin().await;
    let member_id = add_member(&admin, json!({})).await;

    assert_eq!(add_member(&admin, json!({"id": member_id})).await, member_id);

    assert_eq!(app.list_activity_actions(&member_id).await, ["member_added"]);
}

#[tokio::test]
async fn patch_changes_only_the_given_fields() {
    let (_app, admin) = TestApp::start_with_admin().await;
    let station_id = create_station(&admin, "Station 1").await;
    let member_id = add_member(&admin, json!({"phone": "555-0100"})).await;

    for changes in [
        json!({"stationId": station_id, "stationName": "Station 1"}),
        json!({"rank": "Lieutenant", "email": "dana@example.org"}),
        json!({"name": "Dana Park", "role": "dispatcher"}),
        json!({"phone": null, "stationId": null, "stationName": null}),
    ] {
        let stored = get_member(&admin, &member_id).await;

        let saved = patch_member(&admin, &member_id, changes.clone()).await.expect_success();

        assert_eq!(saved, merge_json(stored, changes));
    }
}

#[tokio::test]
async fn patch_ignores_the_email_of_a_member_with_an_account() {
    let (_app, admin) = TestApp::start_with_admin().await;

    let response = patch_member(&admin, &admin.member_id, json!({"email": "a@example.org"})).await;

    assert_eq!(response.expect_success()["email"], admin.email);
}

#[tokio::test]
async fn patch_records_each_kind_of_change_once() {
    let (app, admin) = TestApp::start_with_admin().await;
    let member_id = add_member(&admin, json!({})).await;
    let changes = json!({"rank": "Captain", "role": "dispatcher", "active": false});

    for body in [changes.clone(), changes, json!({"active": true})] {
        patch_member(&admin, &member_id, body).await.expect_success();
    }

    assert_eq!(
        app.list_activity_actions(&member_id).await[1..],
        ["member_updated", "member_role_changed", "member_deactivated", "member_reactivated"]
    );
}

#[tokio::test]
async fn station_of_another_department_is_an_unknown_reference() {
    let (app, admin) = TestApp::start_with_admin().await;
    let body = json!({"stationId": create_station(&app.create_admin().await, "Station 1").await});

    for response in [
        post_member(&admin, body.clone()).await,
        patch_member(&admin, &admin.member_id, body).await,
    ] {
        response.assert_field_error("stationId", "unknown_reference");
    }
}

#[tokio::test]
async fn member_of_another_department_is_not_found() {
    let (app, admin) = TestApp::start_with_admin().await;
    let path = format!("/members/{}", app.create_admin().await.member_id);

    for response in [
        admin.get(&path).await,
        admin.get(&format!("{path}/responses")).await,
        admin.patch(&path, json!({"rank": "Chief"})).await,
    ] {
        response.assert_problem(404, "not_found");
    }
}

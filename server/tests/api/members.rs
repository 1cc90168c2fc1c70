use crate::support::*;

#[sqlx::test]
async fn members_are_paged_by_name_across_equal_names(pool: MySqlPool) {
    let (app, admin) = TestApp::start_with_admin(pool).await;
    for name in ["Zoe Park", "ana Silva", "ana Silva"] {
        app.create_named_member(&admin, "responder", name).await;
    }

    let members = admin.list_all_items("/members?limit=1").await;

    assert_eq!(
        collect_field(&members, "name"),
        ["ana Silva", "ana Silva", "Test Admin", "Zoe Park"]
    );
}

#[sqlx::test]
async fn members_of_another_department_are_omitted(pool: MySqlPool) {
    let (app, admin) = TestApp::start_with_admin(pool).await;
    app.create_admin().await;

    let page = admin.get("/members").await.expect_success();

    assert_eq!(collect_field(&page["items"], "id"), [admin.member_id]);
}

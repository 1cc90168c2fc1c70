use super::*;

#[tokio::test]
async fn items_are_listed_in_order_of_creation() {
    let (_app, admin, id) = start_with_apparatus().await;
    create_item(&admin, &create_apparatus(&admin, "E2").await, "Ladder").await;
    let names = ["Saw", "Axe", "Nozzle"];
    for name in names {
        create_item(&admin, &id, name).await;
    }

    assert_eq!(collect_field(&list_unit_records(&admin, &id, "equipment").await, "name"), names);
}

#[tokio::test]
async fn repeated_id_returns_the_stored_item() {
    let (app, admin, id) = start_with_apparatus().await;
    let body = json!({"id": create_item(&admin, &id, "Axe").await, "name": "Saw"});

    let item = admin.post(&format!("/apparatus/{id}/equipment"), body).await.expect_success();

    assert_eq!(item["name"], "Axe");
    assert_eq!(app.list_activity_actions(&id).await[1..], ["equipment_added"]);
}

#[tokio::test]
async fn patch_changes_only_the_given_fields() {
    let (_app, admin, id) = start_with_apparatus().await;
    let path = format!("/apparatus/{id}/equipment/{}", create_item(&admin, &id, "Axe").await);

    admin.patch(&path, json!({"serial": null})).await.expect_success();

    let items = list_unit_records(&admin, &id, "equipment").await;
    assert_eq!(items[0]["name"], "Axe");
    assert_eq!(items[0]["serial"], Value::Null);
}

#[tokio::test]
async fn removed_item_leaves_the_list() {
    let (_app, admin, id) = start_with_apparatus().await;
    let item_id = create_item(&admin, &id, "Axe").await;

    admin.delete(&format!("/apparatus/{id}/equipment/{item_id}")).await.expect_success();

    assert_eq!(list_unit_records(&admin, &id, "equipment").await, json!([]));
}

#[tokio::test]
async fn item_check_and_defect_of_another_department_return_404() {
    let (app, admin, id) = start_with_apparatus().await;
    let item_id = create_item(&admin, &id, "Axe").await;
    let check = report_item(&admin, &id, json!({"itemId": item_id, "result": "missing"})).await;
    let defect_id = get_id(&list_unit_records(&admin, &id, "defects").await[0]);
    let other = app.create_admin().await;

    for id in [id, create_apparatus(&other, "E1").await] {
        for response in [
            other.patch(&format!("/apparatus/{id}/equipment/{item_id}"), json!({})).await,
            other.delete(&format!("/apparatus/{id}/equipment/{item_id}")).await,
            other.get(&format!("/apparatus/{id}/checks/{}", get_id(&check))).await,
            other.post(&format!("/apparatus/{id}/defects/{defect_id}/resolve"), json!({})).await,
        ] {
            response.assert_problem(404, "not_found");
        }
    }
}

use super::*;
use crate::certifications::post_certification;
use crate::training::support::post_session;

/// Returns the distinct `entityId` values that `viewer` reads for `entity_type`, newest first. It
/// asserts that the filtered and the unfiltered list agree, because they use different queries.
async fn list_visible_ids(viewer: &Client, entity_type: &str) -> Vec<Value> {
    let mut entries = list_entries(viewer, "").await;
    entries.as_array_mut().unwrap().retain(|entry| entry["entityType"] == entity_type);
    assert_eq!(list_entries(viewer, &format!("entityType={entity_type}")).await, entries);
    let mut ids = collect_field(&entries, "entityId");
    ids.dedup();
    ids
}

async fn record_training(admin: &Client, attendee: &Client) -> String {
    get_id(
        &post_session(admin, json!({"attendeeIds": [attendee.member_id]})).await.expect_success(),
    )
}

async fn add_certification(admin: &Client, holder: &Client) -> String {
    get_id(&post_certification(admin, holder, json!({})).await.expect_success())
}

#[tokio::test]
async fn invite_entries_are_visible_to_admins_only() {
    let (app, admin) = TestApp::start_with_admin().await;
    let dispatcher = app.create_member(&admin, "dispatcher").await;

    assert_eq!(list_visible_ids(&admin, "invite").await.len(), 1);
    assert_eq!(list_visible_ids(&dispatcher, "invite").await.len(), 0);
}

#[tokio::test]
async fn import_and_export_entries_are_visible_to_admins_only() {
    let (app, admin) = TestApp::start_with_admin().await;
    let dispatcher = app.create_member(&admin, "dispatcher").await;
    let import = admin.import_file("member", "Name,Rank\nBea Cole,Captain\n").await;
    admin.run_import_action(&import, "undo").await;
    admin.get("/exports/members").await.expect_success();

    let list_actions = async |viewer| {
        collect_field(&list_entries(viewer, "entityType=department").await, "action")
    };

    assert_eq!(list_actions(&admin).await.len(), 4);
    assert_eq!(list_actions(&dispatcher).await, ["department_created"]);
}

#[tokio::test]
async fn report_entries_are_visible_to_admins_the_author_and_listed_personnel() {
    let (app, admin) = TestApp::start_with_admin().await;
    let member = app.create_member(&admin, "dispatcher").await;
    let unrelated_id = &*get_id(&start_report(&admin, &admin).await);
    let authored_id = &*get_id(&start_report(&admin, &member).await);
    let listing_id = &*get_id(&start_report(&admin, &admin).await);
    let draft = json!({"version": 1, "personnelIds": [member.member_id]});
    admin.put(&format!("/reports/{listing_id}"), draft).await.expect_success();

    assert_eq!(list_visible_ids(&admin, "report").await, [listing_id, authored_id, unrelated_id]);
    assert_eq!(list_visible_ids(&member, "report").await, [listing_id, authored_id]);
}

#[tokio::test]
async fn training_entries_are_visible_to_training_officers_and_attendees() {
    let (app, admin) = TestApp::start_with_admin().await;
    let officer = app.create_member(&admin, "training_officer").await;
    let responder = app.create_member(&admin, "responder").await;
    let other_id = &*record_training(&admin, &admin).await;
    let own_id = &*record_training(&admin, &responder).await;

    assert_eq!(list_visible_ids(&officer, "training_session").await, [own_id, other_id]);
    assert_eq!(list_visible_ids(&responder, "training_session").await, [own_id]);
}

#[tokio::test]
async fn certification_entries_are_visible_to_training_officers_and_the_holder() {
    let (app, admin) = TestApp::start_with_admin().await;
    let officer = app.create_member(&admin, "training_officer").await;
    let responder = app.create_member(&admin, "responder").await;
    let other_id = &*add_certification(&admin, &admin).await;
    let own_id = &*add_certification(&admin, &responder).await;

    assert_eq!(list_visible_ids(&officer, "certification").await, [own_id, other_id]);
    assert_eq!(list_visible_ids(&responder, "certification").await, [own_id]);
}

use futures_util::future::join_all;

use super::*;
use crate::invites::join_department;

#[tokio::test]
async fn role_change_applies_to_the_next_request() {
    let (app, admin) = TestApp::start_with_admin().await;
    let member = app.create_member(&admin, "dispatcher").await;

    patch_member(&admin, &member.member_id, json!({"role": "responder"})).await.expect_success();

    member.post_incident(json!({})).await.assert_problem(403, "permission_denied");
}

#[tokio::test]
async fn deactivation_denies_access_to_that_department_only() {
    let (app, admin) = TestApp::start_with_admin().await;
    let other_admin = app.create_admin().await;
    let member = join_department(&admin, &other_admin).await;

    deactivate_member(&admin, &member.member_id).await;

    member.get("/incidents").await.assert_problem(403, "member_deactivated");
    assert_eq!(other_admin.get("/incidents").await.status, 200);
}

#[tokio::test]
async fn reactivation_restores_access() {
    let (app, admin) = TestApp::start_with_admin().await;
    let member = app.create_member(&admin, "responder").await;
    deactivate_member(&admin, &member.member_id).await;

    patch_member(&admin, &member.member_id, json!({"active": true})).await.expect_success();

    assert_eq!(member.get("/incidents").await.status, 200);
}

#[tokio::test]
async fn deactivation_clears_only_that_member_from_each_incident() {
    let (app, admin) = TestApp::start_with_admin().await;
    let member = app.create_member(&admin, "responder").await;
    let mut cases = Vec::new();
    for (state, expected_forced) in [("responding", true), ("on_scene", true), ("cleared", false)] {
        let incident_id = admin.open_incident().await;
        admin.set_status(&incident_id, "responding").await;
        member.set_status(&incident_id, state).await;
        cases.push((incident_id, expected_forced));
    }

    deactivate_member(&admin, &member.member_id).await;

    for (incident_id, expected_forced) in cases {
        let incident = admin.get_incident(&incident_id).await;
        let last_entry = incident["timeline"].as_array().unwrap().last().unwrap();
        assert_eq!(last_entry["isForced"], expected_forced);
        assert_eq!(incident["responderCount"], 1);
    }
}

#[tokio::test]
async fn job_clears_a_member_whose_deactivation_was_interrupted() {
    let (app, admin) = TestApp::start_with_admin().await;
    let member = app.create_member(&admin, "responder").await;
    let incident_id = admin.open_incident().await;
    admin.set_status(&incident_id, "responding").await;
    member.set_status(&incident_id, "responding").await;
    let deactivation = sqlx::query("UPDATE members SET active = FALSE WHERE role = 'responder'");
    deactivation.execute(&app.state.pool).await.unwrap();

    watchdesk_server::clear_deactivated_members(&app.state).await.unwrap();

    let incident = admin.get_incident(&incident_id).await;
    assert_eq!(incident["responderCount"], 1);
    assert_eq!(incident["ownState"], "responding");
}

#[tokio::test]
async fn status_changes_concurrent_with_deactivation_leave_the_member_cleared() {
    let (app, admin) = TestApp::start_with_admin().await;
    let member = app.create_member(&admin, "responder").await;
    let incident_ids = join_all((0..8).map(|_| admin.open_incident())).await;

    for _ in 0..5 {
        let status_changes =
            incident_ids.iter().map(|id| member.post_status(id, json!({"state": "responding"})));
        let ((), responses) =
            tokio::join!(deactivate_member(&admin, &member.member_id), join_all(status_changes));

        for (incident_id, response) in incident_ids.iter().zip(responses) {
            assert!(matches!(response.status, 200 | 403), "{}", response.body);
            assert_eq!(admin.get_incident(incident_id).await["responderCount"], 0);
        }
        patch_member(&admin, &member.member_id, json!({"active": true})).await.expect_success();
    }
}

#[tokio::test]
async fn last_admin_who_can_sign_in_cannot_be_demoted_or_deactivated() {
    let (app, admin) = TestApp::start_with_admin().await;
    add_member(&admin, json!({"role": "admin"})).await;
    deactivate_member(&admin, &app.create_member(&admin, "admin").await.member_id).await;

    for body in [json!({"role": "dispatcher"}), json!({"active": false})] {
        patch_member(&admin, &admin.member_id, body).await.assert_problem(409, "last_admin");
    }
}

#[tokio::test]
async fn two_admins_who_demote_or_deactivate_each_other_leave_one_admin() {
    let app = TestApp::start().await;

    for body in [json!({"role": "responder"}), json!({"active": false})].iter().cycle().take(6) {
        let first = app.create_admin().await;
        let second = app.create_member(&first, "admin").await;

        let responses = tokio::join!(
            patch_member(&first, &second.member_id, body.clone()),
            patch_member(&second, &first.member_id, body.clone()),
        );

        // The later request answers 403 if the earlier one committed before it authenticated.
        let remaining_admin = match (responses.0.status, responses.1.status) {
            (200, 403 | 409) => first,
            (403 | 409, 200) => second,
            statuses => panic!("unexpected statuses {statuses:?}"),
        };
        assert_eq!(list_member_names(&remaining_admin, "role=admin&active=true").await.len(), 1);
    }
}

use crate::support::*;

#[tokio::test]
async fn responder_reads_their_own_record_and_no_other() {
    let (app, admin) = TestApp::start_with_admin().await;
    let responder = app.create_member(&admin, "responder").await;
    let patterns = [
        "/training?memberId={id}",
        "/certifications?memberId={id}",
        "/certifications/counts?memberId={id}",
        "/members/{id}/training-hours",
        "/members/{id}/transcript",
    ];

    for pattern in patterns {
        responder.get(&pattern.replace("{id}", &responder.member_id)).await.expect_success();
        let response = responder.get(&pattern.replace("{id}", &admin.member_id)).await;
        response.assert_problem(403, "permission_denied");
    }
}

#[tokio::test]
async fn member_of_another_department_is_not_found() {
    let (app, admin) = TestApp::start_with_admin().await;
    let member_path = format!("/members/{}", app.create_admin().await.member_id);

    let responses = [
        admin.get(&format!("{member_path}/training-hours")).await,
        admin.get(&format!("{member_path}/transcript")).await,
        admin.patch(&format!("{member_path}/training-designations"), json!({})).await,
    ];

    for response in responses {
        response.assert_problem(404, "not_found");
    }
}

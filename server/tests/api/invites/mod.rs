mod linking;
mod management;
mod redemption;

use crate::support::*;

const INVITEE_EMAIL: &str = "new@example.org";

pub async fn post_invite(admin: &Client, overrides: Value) -> TestResponse {
    let defaults = json!({"email": INVITEE_EMAIL, "role": "dispatcher"});
    admin.post("/invites", merge_json(defaults, overrides)).await
}

pub async fn create_invite(admin: &Client, overrides: Value) -> Value {
    post_invite(admin, overrides).await.expect_success()
}

pub async fn create_invite_code(admin: &Client) -> String {
    get_code(&create_invite(admin, json!({})).await).to_owned()
}

pub async fn redeem_code(user: &Client, code: &str) -> TestResponse {
    user.post("/invites/redeem", json!({"code": code})).await
}

/// Adds `user` to the department of `admin`, and returns a client for that membership.
pub async fn join_department(admin: &Client, user: &Client) -> Client {
    let member = redeem_code(user, &create_invite_code(admin).await).await.expect_success();
    let mut client = user.clone();
    client.department_id = admin.department_id.clone();
    client.member_id = get_id(&member);
    client
}

fn get_code(invite: &Value) -> &str {
    invite["code"].as_str().unwrap()
}

use crate::support::*;

pub const NARRATIVE: &str = "Mattress fire in the rear bedroom.";
pub const COMMENT: &str = "Add the loss estimate.";

/// An empty report at version 1 whose author is a responder.
pub struct Draft {
    pub app: TestApp,
    pub admin: Client,
    pub author: Client,
    pub incident_id: String,
    pub id: String,
}

impl Draft {
    pub async fn start() -> Self {
        let (app, admin) = TestApp::start_with_admin().await;
        let author = app.create_member(&admin, "responder").await;
        let incident_id = admin.open_incident().await;
        let report =
            author.post("/reports", json!({"incidentId": incident_id})).await.expect_success();
        Self { app, admin, author, incident_id, id: get_id(&report) }
    }

    pub fn path(&self) -> String {
        format!("/reports/{}", self.id)
    }

    pub async fn get_report(&self) -> Value {
        self.admin.get(&self.path()).await.expect_success()
    }

    pub async fn save_content(&self, overrides: Value) -> TestResponse {
        let defaults = json!({"version": 1, "narrative": NARRATIVE});
        self.author.put(&self.path(), merge_json(defaults, overrides)).await
    }

    /// Posts a body that is valid for every `action`, at the report's current version.
    pub async fn post_action(
        &self,
        client: &Client,
        action: &str,
        overrides: Value,
    ) -> TestResponse {
        let defaults = json!({
            "version": self.get_report().await["version"],
            "comment": COMMENT,
            "authorId": self.admin.member_id,
        });
        client.post(&format!("{}/{action}", self.path()), merge_json(defaults, overrides)).await
    }

    pub async fn apply_admin_action(&self, action: &str) -> Value {
        self.post_action(&self.admin, action, json!({})).await.expect_success()
    }

    pub async fn submit_version(&self, version: u32) -> TestResponse {
        self.post_action(&self.author, "submit", json!({"version": version})).await
    }

    pub async fn submit_content(&self, overrides: Value) -> TestResponse {
        let defaults = json!({"version": self.get_report().await["version"]});
        self.save_content(merge_json(defaults, overrides)).await.expect_success();
        self.post_action(&self.author, "submit", json!({})).await
    }

    /// Saves and submits the report, closes the incident, and returns the approved report.
    pub async fn approve_content(&self, overrides: Value) -> Value {
        self.submit_content(overrides).await.expect_success();
        self.admin.force_close_incident(&self.incident_id).await;
        self.post_action(&self.admin, "approve", json!({"comment": null})).await.expect_success()
    }

    pub async fn update_incident(&self, body: Value) {
        self.admin.patch(&format!("/incidents/{}", self.incident_id), body).await.expect_success();
    }
}

pub async fn void_incident(admin: &Client, incident_id: &str) {
    admin.post(&format!("/incidents/{incident_id}/void"), json!({})).await.expect_success();
}

pub async fn save_report(admin: &Client, incident_id: &str, content: Value) -> Value {
    let report = admin.post("/reports", json!({"incidentId": incident_id})).await.expect_success();
    let defaults = json!({"version": 1, "narrative": NARRATIVE});
    let path = format!("/reports/{}", get_id(&report));
    admin.put(&path, merge_json(defaults, content)).await.expect_success()
}

pub async fn apply_report_action(admin: &Client, report: &Value, action: &str) -> Value {
    let body = json!({"version": report["version"], "comment": COMMENT});
    admin.post(&format!("/reports/{}/{action}", get_id(report)), body).await.expect_success()
}

pub async fn submit_report(admin: &Client, incident_id: &str, content: Value) -> Value {
    apply_report_action(admin, &save_report(admin, incident_id, content).await, "submit").await
}

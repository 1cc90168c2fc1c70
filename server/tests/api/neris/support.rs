use crate::reports::support::Draft;
use crate::support::*;

pub const NERIS_ID: &str = "FD00000001";

pub async fn put_settings(admin: &Client, overrides: Value) -> TestResponse {
    let defaults = json!({"nerisId": NERIS_ID, "defaultCity": "Millbrook", "defaultState": "IL"});
    admin.put("/neris/settings", merge_json(defaults, overrides)).await
}

pub async fn enable_neris(admin: &Client) {
    put_settings(admin, json!({})).await.expect_success();
}

/// Starts a draft in a department that has NERIS enabled.
pub async fn start_draft() -> Draft {
    let draft = Draft::start().await;
    enable_neris(&draft.admin).await;
    draft
}

/// Saves `section`, and returns each checklist item as `<field> <code>`.
pub async fn check_section(draft: &Draft, section: Value) -> Vec<String> {
    let content = json!({"version": draft.get_report().await["version"], "neris": section});
    format_checklist(&draft.save_content(content).await.expect_success()["nerisChecklist"])
}

pub fn format_checklist(checklist: &Value) -> Vec<String> {
    let format_item = |item: &Value| {
        format!("{} {}", item["field"].as_str().unwrap(), item["code"].as_str().unwrap())
    };
    checklist.as_array().unwrap().iter().map(format_item).collect()
}

pub async fn get_payload(draft: &Draft) -> TestResponse {
    draft.author.get(&format!("{}/neris", draft.path())).await
}

/// A department that has NERIS enabled and one unit.
pub struct NerisDepartment {
    pub app: TestApp,
    pub admin: Client,
    apparatus_id: String,
}

impl NerisDepartment {
    pub async fn start() -> Self {
        let (app, admin) = TestApp::start_with_admin().await;
        enable_neris(&admin).await;
        let apparatus_id = create_apparatus(&admin, "E1").await;
        Self { app, admin, apparatus_id }
    }

    /// Records an incident that the unit attended, and returns its approved report.
    pub async fn approve_report(&self, incident_overrides: Value, section: Value) -> Value {
        let Self { admin, apparatus_id, .. } = self;
        let incident = json!({"openedAt": "2027-01-05T20:00:20Z", "lat": 41.6, "lng": -88.55});
        let response = admin.post_incident(merge_json(incident, incident_overrides)).await;
        let incident_id = get_id(&response.expect_success());
        let times = json!({
            "dispatchedAt": "2027-01-05T20:01:00Z",
            "enRouteAt": "2027-01-05T20:02:10Z",
            "onSceneAt": "2027-01-05T20:05:50Z",
            "clearedAt": "2027-01-05T20:45:00Z",
        });
        let assignment_path = format!("/incidents/{incident_id}/apparatus/{apparatus_id}");
        admin.put(&assignment_path, times.clone()).await.expect_success();
        admin.force_close_incident(&incident_id).await;

        let report = admin.post("/reports", json!({"incidentId": incident_id})).await;
        let path = format!("/reports/{}", get_id(&report.expect_success()));
        let content = json!({
            "version": 1,
            "narrative": "Engine 1 responded and returned to service.",
            "apparatusIds": [apparatus_id],
            "neris": section,
        });
        admin.put(&path, merge_json(content, times)).await.expect_success();
        admin.post(&format!("{path}/submit"), json!({"version": 2})).await.expect_success();
        admin.post(&format!("{path}/approve"), json!({"version": 3})).await.expect_success()
    }

    pub async fn export_incident(&self, incident_overrides: Value, section: Value) -> Value {
        let report = self.approve_report(incident_overrides, section).await;
        assert_eq!(report["nerisChecklist"], json!([]));
        self.admin.get(&format!("/reports/{}/neris", get_id(&report))).await.expect_success()
    }

    pub async fn export_section(&self, section: Value) -> Value {
        self.export_incident(json!({}), section).await
    }
}

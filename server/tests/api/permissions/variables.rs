//! The values of the table's `$name` variables. Each record is created through the API on first use.

use std::collections::HashMap;

use uuid::Uuid;

use super::callers::Caller;
use crate::auth::{VERIFICATION_SUBJECT, create_magic_token, sign_in, wait_for_token};
use crate::media::upload_image;
use crate::support::*;

/// Text that the department's records contain, and no response to another department may.
pub const MARKER: &str = "Confidential";

/// The second row is rejected for its email address.
pub const MEMBER_CSV: &str = "Name,Email\nBea Cole,bea@example.org\nCal Dunn,invalid\n";

pub struct Variables<'a> {
    app: &'a TestApp,
    /// The admin who creates the records, and is not a caller.
    founder: &'a Client,
    callers: &'a [(Caller, Client)],
    /// Text that each created record contains.
    marker: &'a str,
    cache: HashMap<String, String>,
}

impl<'a> Variables<'a> {
    pub fn new(
        app: &'a TestApp,
        founder: &'a Client,
        callers: &'a [(Caller, Client)],
        marker: &'a str,
    ) -> Self {
        Self { app, founder, callers, marker, cache: HashMap::new() }
    }

    /// Makes later requests use new records, because a write may have changed the current ones.
    pub fn clear_cache(&mut self) {
        self.cache.clear();
    }

    /// Replaces each `$name` in `template` with its value for a request by `client`.
    pub async fn expand_template(&mut self, template: &str, client: &Client) -> String {
        let mut parts = template.split('$');
        let mut text = parts.next().unwrap().to_owned();
        for part in parts {
            let name_length = part.find(['/', '?', '"']).unwrap_or(part.len());
            let (name, suffix) = part.split_at(name_length);
            text += &match name {
                "email" => client.email.clone(),
                "verification_token" => create_verification_token(self.app, client).await,
                _ => self.get_value(name).await,
            };
            text += suffix;
        }
        text
    }

    pub async fn get_value(&mut self, name: &str) -> String {
        if !self.cache.contains_key(name) {
            let value = Box::pin(self.create_value(name)).await;
            self.cache.insert(name.to_owned(), value);
        }
        self.cache[name].clone()
    }

    /// Makes the cached records refer to each other, so that each filter by id matches some.
    pub async fn link_records(&mut self) {
        let body = json!({"stationId": self.get_value("station").await});
        for path in [
            "/members/$member",
            "/incidents/$incident",
            "/apparatus/$apparatus",
            "/occupancies/$occupancy",
        ] {
            let path = self.expand_template(path, self.founder).await;
            self.founder.patch(&path, body.clone()).await.expect_success();
        }
        let path =
            self.expand_template("/incidents/$incident/apparatus/$apparatus", self.founder).await;
        self.founder.put(&path, json!({})).await.expect_success();
    }

    fn get_owner(&self) -> &'a Client {
        &self.callers.iter().find(|(caller, _)| *caller == Caller::Member('O')).unwrap().1
    }

    async fn create_value(&mut self, name: &str) -> String {
        let (app, founder, owner) = (self.app, self.founder, self.get_owner());
        match name {
            "password" => TEST_PASSWORD.to_owned(),
            "revision" => "1".to_owned(),
            "department" => founder.department_id.clone(),
            "founder" => founder.member_id.clone(),
            "member" => owner.member_id.clone(),
            "unused_name" => Uuid::now_v7().to_string(),
            "unused_email" => format!("{}@example.org", Uuid::now_v7()),
            "magic_token" => create_magic_token(app, &self.get_value("unused_email").await).await,
            "refresh_token" => {
                read_text(sign_in(app, &founder.email, TEST_PASSWORD).await, "/refreshToken")
            }
            "third_department_code" => {
                let body = json!({"email": "ann@example.org", "role": "responder"});
                read_text(app.create_admin().await.post("/invites", body).await, "/code")
            }
            "active_incident" => self.create_active_incident().await,
            "closed_incident" => self.create_closed_incident().await,
            "draft_report" => self.create_report(&[]).await,
            "submitted_report" => self.create_report(&["submit"]).await,
            "approved_report" => self.create_report(&["submit", "approve"]).await,
            "image" => upload_image(founder).await,
            "status_change" => {
                let incident_id = self.get_value("incident").await;
                get_id(&owner.set_status(&incident_id, "on_scene").await["timeline"][0])
            }
            "report_photo" => {
                let path = format!("/reports/{}", self.create_report(&[]).await);
                let body = json!({"version": 2, "photoKeys": [upload_image(owner).await]});
                read_text(owner.put(&path, body).await, "/photoKeys/0")
            }
            "defect" => {
                self.get_value("check").await;
                let path = format!("/apparatus/{}/defects", self.get_value("apparatus").await);
                read_text(founder.get(&path).await, "/items/0/id")
            }
            "import" => get_id(&founder.preview_file("member", MEMBER_CSV).await),
            "completed_import" => {
                wait_for_imports(founder).await;
                get_id(&founder.import_file("member", MEMBER_CSV).await)
            }
            _ => self.create_record(name).await,
        }
    }

    async fn create_record(&mut self, name: &str) -> String {
        let (path, body) = build_creation_request(name, self.marker);
        let path = self.expand_template(path, self.founder).await;
        let body = self.expand_template(&body.to_string(), self.founder).await;
        read_text(self.founder.post(&path, body.parse().unwrap()).await, "/id")
    }

    /// Every active member responds to it and shares a location.
    async fn create_active_incident(&mut self) -> String {
        let id = self.create_record("incident").await;
        for (caller, client) in self.callers {
            if matches!(caller, Caller::Member(_)) {
                client.set_status(&id, "responding").await;
                let ping = json!({"lat": 41.6, "lng": -88.5, "accuracyM": 5});
                client.post(&format!("/incidents/{id}/pings"), ping).await.expect_success();
            }
        }
        id
    }

    async fn create_closed_incident(&mut self) -> String {
        let id = self.create_record("incident").await;
        let path = format!("/incidents/{id}/apparatus/{}", self.get_value("apparatus").await);
        self.founder.put(&path, build_response_times()).await.expect_success();
        get_id(&self.founder.force_close_incident(&id).await)
    }

    /// Saves a complete report by the owner as version 2, and applies `transitions` to it.
    async fn create_report(&mut self, transitions: &[&str]) -> String {
        let body = json!({"incidentId": self.create_closed_incident().await});
        let id = read_text(self.get_owner().post("/reports", body).await, "/id");
        let content = json!({
            "version": 1,
            "narrative": format!("{} narrative of the incident", self.marker),
            "apparatusIds": [self.get_value("apparatus").await],
            "neris": {
                "incidentTypes": ["NOEMERG||CANCELLED"],
                "noActionReason": "CANCELLED",
                "callReceivedAt": "2027-01-05T19:59:00Z",
                "callAnsweredAt": "2027-01-05T19:59:05Z",
            },
        });
        let content = merge_json(content, build_response_times());
        self.founder.put(&format!("/reports/{id}"), content).await.expect_success();
        for (version, transition) in (2..).zip(transitions) {
            let path = format!("/reports/{id}/{transition}");
            self.founder.post(&path, json!({"version": version})).await.expect_success();
        }
        id
    }
}

/// Returns the path and the body of the request that creates the record `name`.
fn build_creation_request(name: &str, marker: &str) -> (&'static str, Value) {
    let (date, unique_name) = ("2027-01-04", format!("{marker} {}", Uuid::now_v7()));
    match name {
        "station" => ("/stations", json!({"name": unique_name})),
        "note" => ("/activity", json!({"note": marker})),
        "unlinked_member" => ("/members", json!({"name": marker})),
        "invite" => (
            "/invites",
            json!({"email": "ann@example.org", "role": "responder", "memberId": "$unlinked_member"}),
        ),
        "incident" => (
            "/incidents",
            json!({
                "type": "service",
                "address": format!("418 {marker} Street"),
                "openedAt": "2027-01-05T20:00:00Z",
            }),
        ),
        "apparatus" => ("/apparatus", json!({"unitNumber": unique_name, "kind": "Engine"})),
        "item" => ("/apparatus/$apparatus/equipment", json!({"name": marker})),
        "check" => (
            "/apparatus/$apparatus/checks",
            json!({"items": [{"itemId": "$item", "result": "missing"}]}),
        ),
        "maintenance" => {
            ("/apparatus/$apparatus/maintenance", json!({"date": date, "description": marker}))
        }
        "training_session" => (
            "/training",
            json!({
                "topic": marker,
                "date": date,
                "hours": 2,
                "instructor": marker,
                "attendeeIds": ["$member"],
            }),
        ),
        "certification" => (
            "/certifications",
            json!({"memberId": "$member", "name": marker, "issuer": marker, "issuedOn": date}),
        ),
        "occupancy" => ("/occupancies", json!({"name": marker, "address": "7 Oak Street"})),
        "pre_plan" => ("/pre-plans", json!({"occupancyId": "$occupancy", "hazards": marker})),
        "inspection" => (
            "/inspections",
            json!({
                "occupancyId": "$occupancy",
                "inspectorId": "$member",
                "date": date,
                "result": "fail",
                "violations": marker,
                "followUpDate": date,
            }),
        ),
        _ => panic!("variable ${name} is not defined"),
    }
}

fn build_response_times() -> Value {
    json!({
        "dispatchedAt": "2027-01-05T20:01:00Z",
        "enRouteAt": "2027-01-05T20:02:00Z",
        "onSceneAt": "2027-01-05T20:06:00Z",
        "clearedAt": "2027-01-05T20:45:00Z",
    })
}

/// A department runs one import at a time, and an earlier row may have started one.
async fn wait_for_imports(admin: &Client) {
    let is_running = |status: &Value| status == "running" || status == "undoing";
    wait_until(async || {
        let imports = admin.list_all_items("/imports?limit=200").await;
        !collect_field(&imports, "status").iter().any(is_running)
    })
    .await;
}

#[track_caller]
fn read_text(response: TestResponse, json_pointer: &str) -> String {
    response.expect_success().pointer(json_pointer).unwrap().as_str().unwrap().to_owned()
}

/// A client without a session cannot request a token, and gets one that no account has.
async fn create_verification_token(app: &TestApp, client: &Client) -> String {
    if client.sign_access_token().is_none() {
        return "unknown".to_owned();
    }
    client.post("/account/email/resend", json!({})).await.expect_success();
    wait_for_token(app, &client.email, VERIFICATION_SUBJECT, 0).await
}

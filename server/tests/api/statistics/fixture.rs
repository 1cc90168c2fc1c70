//! A New York department's fourth quarter of 2026, recorded through the API.
//!
//! | Incident | Opened, local         | Type    | Turnout | Travel | Response | Attendees | Units  |
//! |----------|-----------------------|---------|---------|--------|----------|-----------|--------|
//! | A        | Thu 1 Oct 00:00       | fire    | 60      | 240    | 300      | Ana, Ben  | E1     |
//! | B        | Sun 1 Nov 01:53 EDT   | ems     | 120     | 600    | 720      | Ana       |        |
//! | C        | Sun 1 Nov 01:30 EST   | ems     | 180     |        |          | Ben       |        |
//! | D        | Tue 10 Nov 14:00      | fire    | 30      | 570    | 600      | Ana, Cy   | E1, T2 |
//! | E        | Sat 5 Dec 09:00       | service |         |        |          |           |        |
//! | F        | Sat 12 Dec 09:59      | ems     |         |        | 420      | imported  | E1     |
//! | G        | Thu 31 Dec 23:58      | rescue  | 240     | 240    | 480      | Ana       |        |
//!
//! A and D belong to the station North. Outside the quarter are one incident a second before it,
//! one at its end, and four in the same quarter of 2025. Each quarter also has a voided one.

use super::{apply_report_action, save_report, submit_report};
use crate::apparatus::support::put_assignment;
use crate::members::add_member;
use crate::occupancies::support::{create_occupancy, post_inspection};
use crate::reports::support::void_incident;
use crate::support::*;
use crate::training::support::create_session;

pub const QUARTER: &str = "from=2026-10-01&to=2026-12-31";

pub struct Fixture {
    pub app: TestApp,
    pub admin: Client,
    ana: Client,
    ben: Client,
    cy_id: String,
    pub station_id: String,
    engine_id: String,
    pub tanker_id: String,
}

impl Fixture {
    pub async fn create() -> Self {
        let app = TestApp::start().await;
        let admin = app.create_admin_in_zone("America/New_York").await;
        let station_id = create_station(&admin, "North").await;
        let fixture = Self {
            ana: app.create_named_member(&admin, "responder", "Ana").await,
            ben: app.create_named_member(&admin, "responder", "Ben").await,
            cy_id: add_member(&admin, json!({"name": "Cy", "stationId": station_id})).await,
            engine_id: create_apparatus(&admin, "E1").await,
            tanker_id: create_apparatus(&admin, "T2").await,
            app,
            admin,
            station_id,
        };
        fixture.record_uncounted_incidents().await;
        fixture.record_midnight_incident().await;
        fixture.record_daylight_saving_incidents().await;
        fixture.record_reported_incident().await;
        fixture.record_unattended_incidents().await;
        fixture.record_new_year_incident().await;
        fixture.app.clock.set_time("2027-01-09T12:00:00-05:00");
        fixture.record_training().await;
        fixture.record_inspections().await;
        fixture
    }

    async fn open_incident(&self, time: &str, fields: Value) -> String {
        self.app.clock.set_time(time);
        get_id(&self.admin.post_incident(fields).await.expect_success())
    }

    async fn set_status(&self, member: &Client, incident_id: &str, state: &str, time: &str) {
        self.app.clock.set_time(time);
        member.set_status(incident_id, state).await;
    }

    async fn assign_engine(&self, incident_id: &str, times: Value) {
        put_assignment(&self.admin, incident_id, &self.engine_id, times).await.expect_success();
    }

    async fn record_uncounted_incidents(&self) {
        self.open_incident("2025-10-01T00:00:00-04:00", json!({"stationId": self.station_id}))
            .await;
        for time in [
            "2025-10-31T23:59:59-04:00",
            "2025-12-01T00:00:00-05:00",
            "2025-12-31T23:59:59-05:00",
            "2026-09-30T23:59:59-04:00",
            "2027-01-01T00:00:00-05:00",
        ] {
            self.open_incident(time, json!({})).await;
        }
        for time in ["2025-11-20T10:00:00-05:00", "2026-11-20T10:00:00-05:00"] {
            let id = self.open_incident(time, json!({})).await;
            self.ben.set_status(&id, "on_scene").await;
            void_incident(&self.admin, &id).await;
        }
    }

    /// A: a member is first en route, and the unit is first on scene.
    async fn record_midnight_incident(&self) {
        let fields = json!({"stationId": self.station_id});
        let id = self.open_incident("2026-10-01T00:00:00-04:00", fields).await;
        self.set_status(&self.ana, &id, "responding", "2026-10-01T00:02:00-04:00").await;
        self.set_status(&self.ben, &id, "on_scene", "2026-10-01T00:08:00-04:00").await;
        self.set_status(&self.ana, &id, "cleared", "2026-10-01T00:20:00-04:00").await;
        self.set_status(&self.ana, &id, "responding", "2026-10-01T00:40:00-04:00").await;
        let times = json!({
            "dispatchedAt": "2026-10-01T00:01:00-04:00",
            "enRouteAt": "2026-10-01T00:03:00-04:00",
            "onSceneAt": "2026-10-01T00:06:00-04:00",
            "clearedAt": "2026-10-01T00:31:00-04:00",
        });
        self.assign_engine(&id, times).await;
    }

    /// B: the clocks go back during travel. C: Ben is force-cleared, and Ana only clears.
    async fn record_daylight_saving_incidents(&self) {
        let id = self.open_incident("2026-11-01T01:53:00-04:00", json!({"type": "ems"})).await;
        self.set_status(&self.ana, &id, "responding", "2026-11-01T01:55:00-04:00").await;
        self.set_status(&self.ana, &id, "on_scene", "2026-11-01T01:05:00-05:00").await;

        let id = self.open_incident("2026-11-01T01:30:00-05:00", json!({"type": "ems"})).await;
        self.set_status(&self.ben, &id, "responding", "2026-11-01T01:33:00-05:00").await;
        self.set_status(&self.ana, &id, "cleared", "2026-11-01T01:40:00-05:00").await;
        self.admin.force_close_incident(&id).await;
    }

    /// D: an approved report replaces Ben's arrival and attendance, and has no en-route time.
    async fn record_reported_incident(&self) {
        let fields = json!({"stationId": self.station_id});
        let id = self.open_incident("2026-11-10T14:00:00-05:00", fields).await;
        self.set_status(&self.ben, &id, "responding", "2026-11-10T14:01:00-05:00").await;
        self.set_status(&self.ben, &id, "on_scene", "2026-11-10T14:04:00-05:00").await;
        self.assign_engine(&id, json!({"clearedAt": "2026-11-10T15:00:00-05:00"})).await;
        self.admin.force_close_incident(&id).await;
        let content = json!({
            "dispatchedAt": "2026-11-10T14:00:30-05:00",
            "onSceneAt": "2026-11-10T14:10:30-05:00",
            "personnelIds": [self.ana.member_id, self.cy_id],
            "apparatusIds": [self.engine_id, self.tanker_id],
            "propertyLoss": 12500.75,
            "injuries": 2,
        });
        let report = submit_report(&self.admin, &id, content).await;
        apply_report_action(&self.admin, &report, "approve").await;
    }

    /// E: only a draft report. F: imported.
    async fn record_unattended_incidents(&self) {
        let id = self.open_incident("2026-12-05T09:00:00-05:00", json!({"type": "service"})).await;
        let content = json!({
            "onSceneAt": "2026-12-05T09:01:00-05:00",
            "personnelIds": [self.cy_id],
            "apparatusIds": [self.tanker_id],
            "propertyLoss": 900,
            "injuries": 9,
        });
        save_report(&self.admin, &id, content).await;

        let fields = json!({"type": "ems", "address": "F"});
        let id = self.open_incident("2026-12-12T09:59:00-05:00", fields).await;
        let query = sqlx::query("UPDATE incidents SET is_imported = TRUE WHERE address = 'F'");
        query.execute(&self.app.state.pool).await.unwrap();
        self.assign_engine(&id, json!({"onSceneAt": "2026-12-12T10:06:00-05:00"})).await;
    }

    /// G: Ana's arrival at 00:06 syncs an hour late, after the close.
    async fn record_new_year_incident(&self) {
        let id = self.open_incident("2026-12-31T23:58:00-05:00", json!({"type": "rescue"})).await;
        self.set_status(&self.ana, &id, "responding", "2027-01-01T00:02:00-05:00").await;
        self.app.clock.set_time("2027-01-01T00:20:00-05:00");
        self.admin.force_close_incident(&id).await;
        self.app.clock.set_time("2027-01-01T01:06:00-05:00");
        let change = json!({"state": "on_scene", "ageMs": 3_600_000});
        self.ana.post_status(&id, change).await.expect_success();
        let content = json!({"personnelIds": [self.ana.member_id], "injuries": 1});
        submit_report(&self.admin, &id, content).await;
    }

    async fn record_training(&self) {
        let (ana_id, cy_id) = (&self.ana.member_id, &self.cy_id);
        for (date, category, hours, attendee_ids) in [
            ("2026-10-01", "company", 2.5, vec![ana_id, cy_id]),
            ("2026-11-15", "company", 1.0, vec![ana_id]),
            ("2026-12-31", "hazmat", 0.75, vec![ana_id]),
            ("2027-01-01", "company", 8.0, vec![ana_id, cy_id]),
        ] {
            let fields = json!({
                "date": date, "category": category, "hours": hours, "attendeeIds": attendee_ids,
            });
            create_session(&self.admin, fields).await;
        }
    }

    async fn record_inspections(&self) {
        let north_id = create_occupancy(&self.admin, json!({"stationId": self.station_id})).await;
        let other_id = create_occupancy(&self.admin, json!({"address": "9 Elm Road"})).await;
        for (occupancy_id, date, result) in [
            (&north_id, "2026-09-30", "reinspect"),
            (&north_id, "2026-10-01", "fail"),
            (&other_id, "2026-11-01", "pass"),
            (&other_id, "2026-12-31", "pass"),
        ] {
            let fields = json!({"date": date, "result": result});
            post_inspection(&self.admin, occupancy_id, fields).await.expect_success();
        }
    }
}

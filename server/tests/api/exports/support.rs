use std::collections::BTreeMap;
use std::io::{Cursor, Read};

use reqwest::{Method, Response};
use zip::ZipArchive;

use crate::media::upload_image;
use crate::occupancies::support::*;
use crate::reports::support::Draft;
use crate::support::*;

/// Returns the response before its body is read.
pub async fn start_download(client: &Client, path: &str) -> Response {
    client.build_request(Method::GET, path).send().await.unwrap().error_for_status().unwrap()
}

/// `path` is relative to `/exports/`.
pub async fn start_export(client: &Client, path: &str) -> Response {
    start_download(client, &format!("/exports/{path}")).await
}

pub async fn export_rows(client: &Client, path: &str) -> Value {
    parse_csv(&start_export(client, path).await.bytes().await.unwrap())
}

/// Returns an array with one object for each row, keyed by header.
pub fn parse_csv(bytes: &[u8]) -> Value {
    let rows = csv::Reader::from_reader(bytes).into_deserialize::<BTreeMap<String, String>>();
    rows.map(|row| json!(row.unwrap())).collect()
}

pub struct Archive {
    pub files: BTreeMap<String, Vec<u8>>,
}

impl Archive {
    pub async fn download(client: &Client) -> Self {
        Self::download_from(client, "/exports/archive").await
    }

    pub async fn download_from(client: &Client, path: &str) -> Self {
        let response = start_download(client, path).await;
        let mut zip = ZipArchive::new(Cursor::new(response.bytes().await.unwrap())).unwrap();
        let files = (0..zip.len()).map(|index| {
            let (mut file, mut bytes) = (zip.by_index(index).unwrap(), Vec::new());
            file.read_to_end(&mut bytes).unwrap();
            (file.enclosed_name().unwrap().display().to_string(), bytes)
        });
        Self { files: files.collect() }
    }

    pub fn parse_manifest(&self) -> Value {
        serde_json::from_slice(&self.files["manifest.json"]).unwrap()
    }

    pub fn parse_records(&self, table_name: &str) -> Value {
        let text = str::from_utf8(&self.files[&format!("records/{table_name}.jsonl")]).unwrap();
        text.lines().map(|line| line.parse::<Value>().unwrap()).collect()
    }

    pub fn get_spreadsheet(&self, list_name: &str) -> &[u8] {
        &self.files[&format!("spreadsheets/{list_name}.csv")]
    }

    pub fn contains_text(&self, text: &str) -> bool {
        self.files.values().any(|bytes| String::from_utf8_lossy(bytes).contains(text))
    }
}

pub async fn create_record(client: &Client, path: &str, body: Value) -> String {
    get_id(&client.post(path, body).await.expect_success())
}

/// Starts a department with a record in every list, an approved report and a photo.
pub async fn start_with_records() -> Draft {
    let draft = Draft::start().await;
    let Draft { app, admin, author, incident_id, .. } = &draft;
    let station_id = create_station(admin, "Station 2").await;

    let member = json!({
        "name": "Ana Peña", "rank": "Captain", "role": "training_officer",
        "email": "ana@example.org", "phone": "+1 555 0100", "stationId": station_id,
    });
    let member_id = create_record(admin, "/members", member).await;
    let session = json!({
        "topic": "Ladders", "date": "2027-01-05", "hours": 1.5, "instructor": "Dana Whitlock",
        "category": "company", "attendeeIds": [member_id, admin.member_id],
    });
    create_record(admin, "/training", session).await;
    let certification = json!({
        "memberId": member_id, "name": "EMT", "issuer": "State EMS Office",
        "issuedOn": "2025-02-08", "expiresOn": "2027-01-08",
    });
    create_record(admin, "/certifications", certification).await;

    let location = json!({"lat": 41.25, "lng": -87.125, "stationId": station_id});
    let occupancy_id = create_occupancy(admin, location.clone()).await;
    create_inspection(admin, &occupancy_id, json!({"photoKeys": [upload_image(admin).await]}))
        .await;

    let unit =
        json!({"unitNumber": "Engine 1", "kind": "Engine", "vin": "1FD", "stationId": station_id});
    let unit_id = create_record(admin, "/apparatus", unit).await;
    app.clock.advance_minutes(4);
    author.set_status(incident_id, "on_scene").await;
    app.clock.advance_minutes(26);
    let times =
        json!({"dispatchedAt": "2027-01-09T18:01:00Z", "onSceneAt": "2027-01-09T18:06:00.25Z"});
    admin
        .put(&format!("/incidents/{incident_id}/apparatus/{unit_id}"), times)
        .await
        .expect_success();
    draft
        .update_incident(merge_json(location, json!({"notes": "=Smoke, \"heavy\"\nSide C"})))
        .await;
    draft.approve_content(json!({"propertyLoss": 1250.5})).await;
    draft
}

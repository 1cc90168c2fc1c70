use reqwest::Method;
use reqwest::multipart::{Form, Part};

use crate::support::*;

impl Client {
    pub async fn post_import(&self, entity_type: &str, content: impl AsRef<[u8]>) -> TestResponse {
        let file = Part::bytes(content.as_ref().to_vec()).file_name("Call%20log.csv");
        let form = Form::new().text("entityType", entity_type.to_owned()).part("file", file);
        TestResponse::receive(self.build_request(Method::POST, "/imports").multipart(form)).await
    }

    pub async fn preview_file(&self, entity_type: &str, content: impl AsRef<[u8]>) -> Value {
        self.post_import(entity_type, content).await.expect_success()
    }

    pub async fn post_import_action(
        &self,
        import: &Value,
        action: &str,
        body: Value,
    ) -> TestResponse {
        self.post(&format!("/imports/{}/{action}", get_id(import)), body).await
    }

    /// Requests `commit` or `undo`, and returns the import once its task has ended.
    pub async fn run_import_action(&self, import: &Value, action: &str) -> Value {
        self.post_import_action(import, action, json!({})).await.expect_success();
        let import = self.wait_for_import(import).await;
        assert_ne!(import["status"], "failed");
        import
    }

    pub async fn wait_for_import(&self, import: &Value) -> Value {
        let mut import = import.clone();
        wait_until(async || {
            import = self.get(&format!("/imports/{}", get_id(&import))).await.expect_success();
            import["status"] != "running" && import["status"] != "undoing"
        })
        .await;
        import
    }

    /// Imports `content` on the proposed mapping.
    pub async fn import_file(&self, entity_type: &str, content: impl AsRef<[u8]>) -> Value {
        self.run_import_action(&self.preview_file(entity_type, content).await, "commit").await
    }

    pub async fn get_rejected_rows(&self, import: &Value) -> String {
        self.get_text(&format!("/imports/{}/rejected-rows", get_id(import))).await
    }

    /// Returns `fields` of each record of the list at `path`.
    pub async fn list_fields(&self, path: &str, fields: &[&str]) -> Value {
        select_fields(&self.get(path).await.expect_success()["items"], fields)
    }

    pub async fn get_newest_incident(&self) -> Value {
        let page = self.get("/incidents").await.expect_success();
        self.get_incident(&get_id(&page["items"][0])).await
    }
}

/// Returns an array with the values of `fields` for each of `records`.
pub fn select_fields(records: &Value, fields: &[&str]) -> Value {
    let select =
        |record: &Value| Value::from_iter(fields.iter().map(|field| record[field].clone()));
    records.as_array().unwrap().iter().map(select).collect()
}

/// Returns the created, skipped and error counts.
pub fn get_counts(import: &Value) -> [u64; 3] {
    ["createdCount", "skippedCount", "errorCount"].map(|field| import[field].as_u64().unwrap())
}

pub fn list_errors(preview: &Value) -> Value {
    select_fields(&preview["errors"], &["row", "column", "code"])
}

/// Returns a file with one incident of 2026 for each of `numbers`.
pub fn build_incident_file(numbers: impl Iterator<Item = u32>) -> String {
    let rows = numbers.map(|number| format!("{number},2026-03-01 10:00,{number} Elm St,E1\n"));
    format!("Run #,Alarm Time,Address,Unit\n{}", rows.collect::<String>())
}

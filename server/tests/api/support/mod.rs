mod app;
mod client;
mod clock;
mod database;
mod polling;
mod records;
mod smtp_server;

pub use app::{TEST_PASSWORD, TestApp, build_variables};
pub use client::{Client, TestResponse, collect_field, get_id};
pub use database::TestDatabase;
pub use polling::wait_until;
pub use records::{create_apparatus, create_station};
pub use serde_json::{Value, json};
pub use smtp_server::SmtpServer;

/// Returns `defaults` with the fields of `overrides` added or replaced.
pub fn merge_json(mut defaults: Value, overrides: Value) -> Value {
    defaults.as_object_mut().unwrap().extend(overrides.as_object().unwrap().clone());
    defaults
}

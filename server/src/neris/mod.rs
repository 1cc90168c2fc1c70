//! Reports in the format of the National Emergency Response Information System.

mod address;
mod catalog;
mod checklist;
pub mod formats;
pub mod models;
pub mod record;
pub mod routes;
pub mod section;
pub mod settings;

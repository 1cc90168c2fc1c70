//! Reports in the format of the National Emergency Response Information System.

mod address;
mod catalog;
mod checklist;
mod export;
mod formats;
pub mod models;
mod payload;
pub mod record;
pub mod routes;
pub mod section;
mod settings;

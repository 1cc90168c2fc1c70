//! Members' certifications and their expiry.

mod digest;
pub mod expiry;
pub mod history;
pub mod jobs;
pub mod list_queries;
pub mod models;
pub mod queries;
mod reminder_queries;
mod renewal;
pub mod routes;
mod suggestions;

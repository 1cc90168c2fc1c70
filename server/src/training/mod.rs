//! Training sessions, and members' hours toward the department's yearly targets.

pub mod access;
mod designations;
mod hours;
mod hours_queries;
pub mod hours_routes;
pub mod list_queries;
pub mod models;
mod progress;
pub mod queries;
pub mod routes;
mod targets;
mod transcript;
pub mod year;

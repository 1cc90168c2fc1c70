//! The one report of each incident.

mod access;
pub mod models;
pub mod queries;
pub mod routes;
mod validation;

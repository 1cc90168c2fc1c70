//! Members' status changes on an incident.

pub mod models;
pub mod queries;
pub mod recording;
pub mod routes;
pub mod timeline;
mod transitions;

//! The live locations of members who are responding to an incident.

pub mod jobs;
mod models;
mod queries;
pub mod routes;

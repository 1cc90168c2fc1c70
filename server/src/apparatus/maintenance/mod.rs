//! A unit's maintenance log.

pub mod models;
mod queries;
pub mod recording;
pub mod routes;

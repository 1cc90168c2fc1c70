//! A unit's maintenance log.

pub mod models;
pub mod queries;
pub mod recording;
pub mod routes;

//! Checks of the items on a unit. A stored check never changes.

pub mod models;
pub mod queries;
mod recording;
pub mod routes;

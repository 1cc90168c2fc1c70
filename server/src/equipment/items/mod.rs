//! The items that a unit carries.

pub mod models;
pub mod queries;
pub mod routes;

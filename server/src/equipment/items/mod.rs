//! The items that a unit carries.

mod models;
mod queries;
pub mod routes;

//! Departments, and the ones that a user belongs to.

pub mod models;
pub mod queries;
pub mod routes;

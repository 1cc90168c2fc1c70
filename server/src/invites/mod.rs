//! Single-use codes that admit a user to a department.

mod code;
pub mod models;
mod queries;
pub mod routes;

//! Missing and defective items. A defect stays open until an admin resolves it.

mod models;
mod queries;
pub mod recording;
pub mod routes;

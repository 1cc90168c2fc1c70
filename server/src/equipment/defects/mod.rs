//! Missing and defective items. A defect stays open until an admin resolves it.

pub mod models;
pub mod queries;
pub mod recording;
pub mod routes;

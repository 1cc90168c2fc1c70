//! The one report of each incident: drafting, review, revisions and printing.

pub mod access;
mod list_queries;
pub mod list_routes;
mod lock;
pub mod models;
mod print;
pub mod queries;
mod requests;
mod review_routes;
mod revision_routes;
pub mod revisions;
pub mod routes;
mod validation;
mod write_queries;

//! Units, their maintenance log and their assignments to incidents.

pub mod assignments;
mod incident_use;
pub mod list_queries;
pub mod lock;
pub mod maintenance;
pub mod models;
pub mod queries;
mod removal;
pub mod routes;

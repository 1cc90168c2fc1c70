//! Units, their maintenance log and their assignments to incidents.

pub mod queries;
pub mod routes;

//! Inspections of occupancies.

pub mod follow_up_list;
pub mod follow_ups;
mod list_queries;
pub mod models;
mod notice;
mod queries;
pub mod routes;
mod validation;

//! Incidents: their numbers, lists, calendar and lifecycle.

mod calendar;
mod lifecycle;
pub mod list_queries;
pub mod lock;
pub mod models;
mod notifications;
pub mod numbering;
mod opening_time;
pub mod queries;
pub mod routes;
mod row;
pub mod state;
mod write_queries;

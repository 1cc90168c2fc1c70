//! The units on an incident, and their times.

pub mod models;
pub mod queries;
pub mod routes;

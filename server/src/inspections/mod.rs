//! Inspections of occupancies.

pub mod routes;

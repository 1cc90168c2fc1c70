//! Training sessions and hours.

pub mod routes;

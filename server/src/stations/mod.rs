//! A department's stations.

pub mod models;
pub mod queries;
pub mod routes;

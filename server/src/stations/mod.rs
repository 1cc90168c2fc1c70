//! A department's stations.

pub mod queries;
pub mod routes;

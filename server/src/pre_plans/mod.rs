//! What a crew must know about an occupancy before arriving.

pub mod models;
pub mod nfpa;
pub mod queries;
pub mod routes;
pub mod sync;

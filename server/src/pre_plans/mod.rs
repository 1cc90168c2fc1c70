//! What a crew must know about an occupancy before arriving.

pub mod nfpa;
pub mod routes;

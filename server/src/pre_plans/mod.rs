//! What a crew must know about an occupancy before arriving.

pub mod routes;

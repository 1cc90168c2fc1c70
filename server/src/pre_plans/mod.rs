//! The hazards, water supply, access notes and floor plan of each occupancy.

pub mod models;
pub mod nfpa;
pub mod queries;
pub mod routes;
pub mod sync;

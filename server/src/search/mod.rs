//! The word index over incidents.

pub mod indexing;
pub mod routes;
mod terms;

//! The word index over incidents, and the filtered list of incidents that reads it.

pub mod criteria;
pub mod indexing;
mod patterns;
mod queries;
pub mod routes;
mod scan;
mod terms;

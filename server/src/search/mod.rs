//! The word index over incidents.

pub mod routes;

//! Uploaded images.

pub mod routes;

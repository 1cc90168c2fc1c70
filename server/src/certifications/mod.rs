//! Members' certifications and their expiry.

pub mod routes;

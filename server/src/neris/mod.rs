//! Reports in the format of the National Emergency Response Information System.

pub mod routes;

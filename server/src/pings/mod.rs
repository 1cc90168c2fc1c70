//! Live positions of responding members.

pub mod routes;

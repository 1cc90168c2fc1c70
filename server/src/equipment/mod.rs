//! The equipment on each unit, its checks and its defects.

pub mod routes;

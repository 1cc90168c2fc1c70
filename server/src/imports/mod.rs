//! Records read from a spreadsheet.

pub mod fields;
pub mod formula_guard;
pub mod models;
pub mod routes;

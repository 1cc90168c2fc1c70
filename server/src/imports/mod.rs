//! Records read from a spreadsheet.

pub mod routes;

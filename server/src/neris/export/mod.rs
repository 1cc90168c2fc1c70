//! Exports one report, or the reports of a date range.

mod archive;
mod reader;
pub mod routes;

//! Lists as CSV, and the whole department as a ZIP archive.

pub mod routes;

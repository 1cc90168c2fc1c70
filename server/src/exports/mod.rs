//! Lists as CSV, and the whole department as a ZIP archive.

mod archive;
pub mod context;
mod csv_pages;
mod lists;
pub mod routes;
mod streaming;
pub mod zip_options;

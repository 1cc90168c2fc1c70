mod apparatus_records;
mod archive;
mod lists;
mod report_lists;
mod round_trip;
mod schema;
mod streaming;
pub mod support;

mod archive;
mod lists;
mod round_trip;
mod schema;
mod streaming;
mod support;

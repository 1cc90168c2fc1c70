//! Records read from a spreadsheet.
//!
//! An upload is converted once (`reading`) to a stored `table`. A preview and a run both apply the
//! `settings` to that table and get a plan (`planning`), whose `records` a run inserts in batches.

mod added_columns;
mod aliases;
mod commit;
pub mod fields;
mod invitations;
pub mod jobs;
pub mod models;
mod parsing;
mod planning;
mod preview;
mod proposal;
mod provenance;
mod queries;
mod reading;
mod records;
pub mod routes;
mod run;
mod settings;
mod storage;
mod table;
mod undo;
mod undo_queries;
mod upload;

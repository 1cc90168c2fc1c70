//! Figures for a range of dates, as JSON, as a printable board report and as CSV.

mod calculation;
mod charts;
mod csv_export;
mod distribution;
mod models;
mod overview;
pub mod periods;
mod print;
mod queries;
pub mod response_goal;
pub mod routes;
mod scan;
mod scope;
pub mod summaries;
pub mod summary_columns;
mod table_value;
mod tables;
mod totals;

//! Figures for a range of dates.

pub mod routes;
pub mod summaries;

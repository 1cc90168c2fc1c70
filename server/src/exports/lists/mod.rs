//! The route and the columns of each list. Its rows come from the query of the list's own route.

pub mod activity;
pub mod apparatus;
pub mod apparatus_records;
pub mod certifications;
mod incident_times;
pub mod incidents;
pub mod inspections;
pub mod invites;
pub mod members;
pub mod occupancies;
pub mod occupancy_incidents;
pub mod reports;
pub mod responses;
pub mod stations;
pub mod training;
pub mod training_hours;

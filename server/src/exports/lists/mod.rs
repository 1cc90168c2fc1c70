//! The columns of each list. Its rows come from the query of the list's own route.

mod activity;
mod apparatus;
mod certifications;
mod incident_times;
mod incidents;
mod inspections;
mod members;
mod occupancies;
mod training;

pub use activity::ActivityList;
pub use apparatus::ApparatusList;
pub use certifications::CertificationList;
pub use incidents::{IncidentLayout, IncidentList};
pub use inspections::InspectionList;
pub use members::MemberList;
pub use occupancies::OccupancyList;
pub use training::TrainingList;

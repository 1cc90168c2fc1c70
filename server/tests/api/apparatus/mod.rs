mod assignments;
pub mod helpers;
mod incident_use;
mod maintenance;
mod records;
mod removal;

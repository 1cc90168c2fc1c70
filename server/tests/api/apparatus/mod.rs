mod assignments;
mod incident_use;
mod maintenance;
mod records;
mod removal;
pub mod support;

mod incident_links;
mod list;
mod records;
pub mod support;

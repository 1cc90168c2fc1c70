//! The equipment on a unit, its checks and the defects that they report.

mod checks;
mod defects;
mod items;
pub mod routes;

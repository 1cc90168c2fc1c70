//! The equipment on a unit, its checks and the defects that they report.

pub mod checks;
pub mod defects;
pub mod items;
pub mod routes;

//! Single-use codes that admit a user to a department.

mod code;
mod mail;
pub mod member_invites;
pub mod models;
mod queries;
mod redemption;
pub mod routes;

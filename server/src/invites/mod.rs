//! Single-use codes that admit a user to a department.

mod code;
pub mod creation;
pub mod mail;
pub mod member_invites;
pub mod models;
pub mod queries;
mod redemption;
pub mod routes;

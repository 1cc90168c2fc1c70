//! Accounts, sessions and bearer tokens.

pub mod current_user;
pub mod jobs;
pub mod models;
mod password;
mod queries;
pub mod routes;
pub mod tokens;

pub use current_user::CurrentUser;

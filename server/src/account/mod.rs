//! The signed-in user's own account.

mod confirmation;
mod deletion;
mod email;
mod models;
mod queries;
pub mod routes;

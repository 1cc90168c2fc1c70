//! Accounts, sessions, bearer tokens and mailed links.

pub mod current_user;
pub mod jobs;
mod link_pages;
pub mod links;
mod magic_links;
pub mod models;
pub mod password;
pub mod queries;
pub mod routes;
pub mod sessions;
pub mod tokens;

pub use current_user::CurrentUser;

//! Buildings that the department inspects and plans for.

mod address;
pub mod address_words;
pub mod incident_history;
mod list_keys;
mod list_queries;
pub mod lock;
pub mod matching;
pub mod models;
pub mod queries;
pub mod routes;

//! The append-only log of what members did.

mod actions;
mod list_queries;
pub mod models;
mod queries;
mod record;
pub mod routes;

pub use actions::{ActivityAction, EntityType};
pub use record::{Actor, NewActivity, record_activity, record_throttled_activity};

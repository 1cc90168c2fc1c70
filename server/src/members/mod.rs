//! The department's roster, and what each role may do.

pub mod changes;
pub mod current_member;
pub mod deactivation;
pub mod models;
pub mod permissions;
pub mod queries;
pub mod responses;
pub mod routes;

pub use current_member::CurrentMember;
pub use permissions::Permission;

//! The mail that a member can opt in to for each new incident.

pub mod mail;
pub mod preferences;

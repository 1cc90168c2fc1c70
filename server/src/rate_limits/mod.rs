//! Limits on attempts, shared by every server instance.

mod client_ip;
mod counting;
pub mod jobs;
mod limits;

pub use client_ip::ClientIp;
pub use counting::{count_attempt, limit_failures, limit_requests};
pub use limits::{RateLimit, Subject};

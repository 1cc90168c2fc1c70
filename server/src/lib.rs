//! The Watchdesk HTTP API. Each domain module holds its routes, queries, models and rules.

#![cfg_attr(not(test), warn(unused_crate_dependencies))]

// Only `main.rs` uses these crates.
use clap as _;
use mimalloc as _;

pub mod application;
pub mod clock;
pub mod config;
pub mod database;
pub mod jobs;
pub mod logging;
pub mod mail;
pub mod openapi;
pub mod state;

// rustc reports dead code only in private modules.
mod account;
mod activity;
mod apparatus;
mod auth;
mod batching;
mod certifications;
mod conflicts;
mod cpu_tasks;
mod csv_output;
mod departments;
mod equipment;
mod exports;
mod health;
mod http;
mod imports;
mod incidents;
mod inspections;
mod invites;
mod media;
mod members;
mod neris;
mod occupancies;
mod pings;
mod pre_plans;
mod printing;
mod rate_limits;
mod reports;
mod responders;
mod routes;
mod search;
mod stations;
mod statistics;
mod time_zone;
mod training;
mod values;

// The API tests use these directly.
pub use auth::jobs::{delete_expired_link_tokens, delete_expired_sessions};
pub use auth::tokens::TokenKind;
pub use certifications::jobs::send_expiry_reminders;
pub use imports::fields::ImportEntityType;
pub use imports::jobs::delete_expired_import_files;
pub use media::jobs::delete_unreferenced_media;
pub use members::deactivation::clear_deactivated_members;
pub use occupancies::lock::lock_occupancy;
pub use pings::jobs::delete_expired_pings;
pub use pre_plans::sync::record_pre_plan_change;
pub use rate_limits::jobs::delete_expired_counters;
pub use search::jobs::update_search_indexes;
pub use search::reindex::reindex_departments;

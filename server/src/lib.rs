//! The Watchdesk HTTP API. Each domain module holds its routes, queries, models and rules.

pub mod activity;
pub mod application;
pub mod auth;
pub mod clock;
pub mod config;
pub mod database;
pub mod departments;
pub mod health;
pub mod http;
pub mod incidents;
pub mod invites;
pub mod mail;
pub mod members;
pub mod openapi;
pub mod reports;
pub mod responders;
pub mod routes;
pub mod state;
pub mod time_zone;
pub mod values;

//! Each test starts the production application on its own database and calls it over HTTP.

mod support;

mod auth;
mod connection_resets;
mod departments;
mod http;
mod incident_calendar;
mod incident_lifecycle;
mod incidents;
mod invites;
mod mail;
mod members;
mod openapi;
mod process;
mod reports;
mod status_changes;

//! Each test starts the production application on its own database and calls it over HTTP.

mod support;

mod account;
mod activity;
mod apparatus;
mod auth;
mod certifications;
mod departments;
mod equipment;
mod exports;
mod faults;
mod http;
mod imports;
mod incidents;
mod inspections;
mod invites;
mod mail;
mod media;
mod members;
mod neris;
mod occupancies;
mod openapi;
mod permissions;
mod pings;
mod pre_plans;
mod process;
mod rate_limits;
mod reports;
mod search;
mod stations;
mod statistics;
mod training;

//! Uploaded images, and the records that reference them.

mod access;
mod cleanups;
pub mod jobs;
mod models;
mod processing;
mod queries;
pub mod references;
pub mod routes;
pub mod storage;
pub mod upload;

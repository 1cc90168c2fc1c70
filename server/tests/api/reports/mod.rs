mod access;
mod drafts;
mod lists;
mod photos;
mod printing;
mod review;
mod revisions;
mod submission;
pub mod support;

mod list;
mod photos;
mod records;
mod reminders;
mod renewal;
mod support;

pub use support::{create_certification, post_certification, renew_certification};

mod access;
mod hours;
mod session_list;
mod sessions;
pub mod support;
mod transcript;

mod access;
mod hours;
mod session_list;
mod sessions;
mod support;
mod transcript;

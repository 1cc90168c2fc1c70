mod access;
mod processing;
mod retention;
mod support;
mod uploads;

pub use support::{build_form, build_jpeg, build_media_path, get_media_status, upload_image};

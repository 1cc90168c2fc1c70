mod support;

pub use support::{get_media_status, upload_image};

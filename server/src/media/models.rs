use std::fs::File;

use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

#[derive(Clone, Copy, Default, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum MediaSize {
    #[default]
    Full,
    Thumbnail,
}

#[derive(Deserialize, IntoParams)]
pub struct MediaQuery {
    /// `full`, the default, has a long edge of at most 1600 px, and `thumbnail` of at most 400 px.
    #[param(inline)]
    pub size: Option<MediaSize>,
}

#[derive(ToSchema)]
pub struct MediaUpload {
    /// A JPEG, PNG or WebP image of at most 15 MiB and 25 megapixels.
    #[schema(value_type = String, format = Binary)]
    pub file: File,
    /// A client-generated key, which makes the request safe to repeat.
    pub key: Option<Uuid>,
}

#[derive(Serialize, ToSchema)]
pub struct StoredMedia {
    pub key: Uuid,
}

/// The JPEG data of one image in each size.
pub struct EncodedImage {
    pub full: Vec<u8>,
    pub thumbnail: Vec<u8>,
}

impl EncodedImage {
    pub fn byte_count(&self) -> u64 {
        (self.full.len() + self.thumbnail.len()) as u64
    }
}

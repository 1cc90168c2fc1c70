//! Converts an upload to upright, size-limited JPEG data. Only its pixels are copied, so its
//! metadata, such as the camera's position, is never stored.

use std::fmt::Display;
use std::fs::File;
use std::io::{Cursor, Read};

use image::codecs::jpeg::JpegEncoder;
use image::imageops::{FilterType, overlay};
use image::{
    DynamicImage, ImageDecoder, ImageError, ImageFormat, ImageReader, Limits, Rgba, RgbaImage,
};

use super::models::EncodedImage;
use crate::http::{ApiError, ApiResult, FieldError, FieldErrorCode};

const MAX_PIXEL_COUNT: u64 = 25_000_000;
/// The limit of JPEG. Resizing allocates 16 bytes for each pixel of the width, in each row.
const MAX_EDGE_PIXELS: u32 = 65_535;
/// Bounds what a decoder allocates beside the pixels, such as a PNG's compressed color profile.
const MAX_METADATA_BYTES: u64 = 32 * 1024 * 1024;
const FULL_EDGE_PIXELS: u32 = 1600;
const THUMBNAIL_EDGE_PIXELS: u32 = 400;
const JPEG_QUALITY: u8 = 82;

const JPEG_START_OF_IMAGE: u8 = 0xD8;
const JPEG_END_OF_IMAGE: u8 = 0xD9;
const JPEG_START_OF_SCAN: u8 = 0xDA;

/// Blocks the calling thread.
pub fn process_image(mut file: File) -> ApiResult<EncodedImage> {
    let mut bytes = Vec::new();
    file.read_to_end(&mut bytes).map_err(ApiError::internal)?;

    let mut decoder = create_decoder(&bytes)?;
    let orientation = decoder.orientation().map_err(build_invalid_image_error)?;
    let image = DynamicImage::from_decoder(decoder).map_err(build_invalid_image_error)?;
    let mut image = remove_transparency(limit_long_edge(image, FULL_EDGE_PIXELS));
    image.apply_orientation(orientation);

    let full = encode_jpeg(&image)?;
    let thumbnail = encode_jpeg(&limit_long_edge(image, THUMBNAIL_EDGE_PIXELS))?;
    Ok(EncodedImage { full, thumbnail })
}

/// Validates the header, before any memory is allocated for pixels.
fn create_decoder(bytes: &[u8]) -> Result<impl ImageDecoder, FieldError> {
    let format = image::guess_format(bytes).map_err(build_invalid_image_error)?;
    let mut limits = Limits::default();
    limits.max_alloc = Some(MAX_METADATA_BYTES);
    let mut reader = ImageReader::with_format(Cursor::new(bytes), format);
    reader.limits(limits);
    let decoder = reader.into_decoder().map_err(|error| match error {
        // One row of pixels exceeds `max_alloc`.
        ImageError::Limits(cause) => build_size_error(cause),
        _ => build_invalid_image_error(error),
    })?;

    let (width, height) = decoder.dimensions();
    if u64::from(width) * u64::from(height) > MAX_PIXEL_COUNT || width.max(height) > MAX_EDGE_PIXELS
    {
        return Err(build_size_error(format!("received {width} x {height}")));
    }
    if format == ImageFormat::Jpeg && is_truncated_jpeg(bytes) {
        return Err(build_invalid_image_error("the end-of-image marker is missing"));
    }
    Ok(decoder)
}

/// The JPEG decoder fills in missing rows without an error. Header segments are skipped by their
/// length, because an EXIF thumbnail has an end-of-image marker of its own.
fn is_truncated_jpeg(mut bytes: &[u8]) -> bool {
    loop {
        let skip_count = match bytes {
            [] => return true,
            [0xFF, JPEG_START_OF_SCAN, scan @ ..] => {
                return !scan.windows(2).any(|pair| pair == [0xFF, JPEG_END_OF_IMAGE]);
            }
            [0xFF, JPEG_START_OF_IMAGE, ..] => 2,
            [0xFF, 0xC0..=0xFE, high, low, ..] => {
                2 + usize::from(u16::from_be_bytes([*high, *low]))
            }
            _ => 1,
        };
        bytes = bytes.get(skip_count..).unwrap_or_default();
    }
}

fn limit_long_edge(image: DynamicImage, max_pixels: u32) -> DynamicImage {
    if image.width().max(image.height()) <= max_pixels {
        return image;
    }
    image.resize(max_pixels, max_pixels, FilterType::CatmullRom)
}

/// JPEG has no alpha channel, and dropping it would turn a transparent floor plan black.
fn remove_transparency(image: DynamicImage) -> DynamicImage {
    if !image.color().has_alpha() {
        return image.into_rgb8().into();
    }
    let mut background = RgbaImage::from_pixel(image.width(), image.height(), Rgba([u8::MAX; 4]));
    overlay(&mut background, &image.into_rgba8(), 0, 0);
    DynamicImage::from(background).into_rgb8().into()
}

fn encode_jpeg(image: &DynamicImage) -> ApiResult<Vec<u8>> {
    let mut bytes = Vec::new();
    let encoder = JpegEncoder::new_with_quality(&mut bytes, JPEG_QUALITY);
    image.write_with_encoder(encoder).map_err(ApiError::internal)?;
    Ok(bytes)
}

fn build_size_error(cause: impl Display) -> FieldError {
    let message = format!(
        "must not exceed {MAX_PIXEL_COUNT} pixels, or {MAX_EDGE_PIXELS} on one edge: {cause}"
    );
    FieldError::new("file", FieldErrorCode::ImageTooLarge, message)
}

fn build_invalid_image_error(cause: impl Display) -> FieldError {
    let message = format!("must be a complete JPEG, PNG or WebP image: {cause}");
    FieldError::new("file", FieldErrorCode::InvalidImage, message)
}

use image::codecs::jpeg::JpegEncoder;
use image::{DynamicImage, GenericImageView, ImageEncoder, ImageFormat};

use super::support::*;
use crate::support::*;

const FORMATS: [ImageFormat; 3] = [ImageFormat::Jpeg, ImageFormat::Png, ImageFormat::WebP];

/// A big-endian TIFF structure whose one entry is Orientation 6: rotate 90 degrees clockwise.
const ROTATED_EXIF: &[u8] = b"MM\0\x2a\0\0\0\x08\0\x01\x01\x12\0\x03\0\0\0\x01\0\x06\0\0\0\0\0\0";

/// Returns a 64 x 32 image whose EXIF segment is `ROTATED_EXIF` followed by `payload`.
fn build_jpeg_with_exif(payload: &[u8]) -> Vec<u8> {
    let mut bytes = Vec::new();
    let mut encoder = JpegEncoder::new(&mut bytes);
    encoder.set_exif_metadata([ROTATED_EXIF, payload].concat()).unwrap();
    build_image(64, 32).write_with_encoder(encoder).unwrap();
    bytes
}

async fn download_image(client: &Client, key: &str, size: &str) -> DynamicImage {
    let bytes = download_file(client, key, size).await;
    image::load_from_memory_with_format(&bytes, ImageFormat::Jpeg).unwrap()
}

#[tokio::test]
async fn small_image_of_each_format_is_stored_as_a_jpeg_of_its_size() {
    let (_app, admin) = TestApp::start_with_admin().await;

    for format in FORMATS {
        let key = upload_file(&admin, encode_image(&build_image(40, 30), format)).await;
        assert_eq!(download_image(&admin, &key, "full").await.dimensions(), (40, 30));
    }
}

#[tokio::test]
async fn long_edge_is_limited_to_1600_pixels_and_400_in_the_thumbnail() {
    let (_app, admin) = TestApp::start_with_admin().await;

    let cases = [
        ((2000, 100), (1600, 80), (400, 20)),
        ((100, 2000), (80, 1600), (20, 400)),
        ((9000, 1), (1600, 1), (400, 1)),
    ];
    for ((width, height), full, thumbnail) in cases {
        let key = upload_file(&admin, build_jpeg(width, height)).await;
        assert_eq!(download_image(&admin, &key, "full").await.dimensions(), full);
        assert_eq!(download_image(&admin, &key, "thumbnail").await.dimensions(), thumbnail);
    }
}

#[tokio::test]
async fn exif_orientation_is_applied() {
    let (_app, admin) = TestApp::start_with_admin().await;

    let key = upload_file(&admin, build_jpeg_with_exif(b"")).await;

    assert_eq!(download_image(&admin, &key, "full").await.dimensions(), (32, 64));
}

#[tokio::test]
async fn metadata_and_trailing_data_are_removed() {
    let (_app, admin) = TestApp::start_with_admin().await;
    let position = "41.8781N 87.6298W";
    let bytes = [build_jpeg_with_exif(position.as_bytes()), position.into()].concat();

    let key = upload_file(&admin, bytes).await;

    let stored = download_file(&admin, &key, "full").await;
    assert!(!String::from_utf8_lossy(&stored).contains(position));
}

#[tokio::test]
async fn transparent_pixels_become_white() {
    let (_app, admin) = TestApp::start_with_admin().await;
    let bytes = encode_image(&DynamicImage::new_rgba8(8, 8), ImageFormat::Png);

    let key = upload_file(&admin, bytes).await;

    assert_eq!(download_image(&admin, &key, "full").await.get_pixel(0, 0).0, [255; 4]);
}

#[tokio::test]
async fn file_that_is_not_a_supported_image_is_rejected() {
    let (_app, admin) = TestApp::start_with_admin().await;

    for text in ["", "plain text", "<svg onload='alert(1)'/>", "GIF89a\x01\0\x01\0\0\0\0;"] {
        let response = post_media(&admin, build_form(text.into())).await;
        response.assert_field_error("file", "invalid_image");
    }
}

#[tokio::test]
async fn truncated_image_of_each_format_is_rejected() {
    let (_app, admin) = TestApp::start_with_admin().await;

    for format in FORMATS {
        let mut bytes = encode_image(&build_image(128, 128), format);
        bytes.truncate(bytes.len() * 3 / 4);
        post_media(&admin, build_form(bytes)).await.assert_field_error("file", "invalid_image");
    }
}

#[tokio::test]
async fn truncated_jpeg_with_a_complete_exif_thumbnail_is_rejected() {
    let (_app, admin) = TestApp::start_with_admin().await;
    let mut bytes = build_jpeg_with_exif(&build_jpeg(8, 8));
    bytes.truncate(bytes.len() - 50);

    post_media(&admin, build_form(bytes)).await.assert_field_error("file", "invalid_image");
}

#[tokio::test]
async fn small_file_that_declares_over_25_megapixels_is_rejected() {
    let (_app, admin) = TestApp::start_with_admin().await;

    for edge_pixels in [5001_u16, 65000] {
        let mut bytes = build_jpeg(8, 8);
        let frame_index = bytes.windows(2).position(|pair| pair == [0xFF, 0xC0]).unwrap();
        // The height and the width follow the frame header's marker, length and precision.
        bytes[frame_index + 5..][..4].copy_from_slice(&edge_pixels.to_be_bytes().repeat(2));
        post_media(&admin, build_form(bytes)).await.assert_field_error("file", "image_too_large");
    }
}

#[tokio::test]
async fn image_with_an_edge_over_65535_pixels_is_rejected() {
    let (_app, admin) = TestApp::start_with_admin().await;
    let bytes = encode_image(&build_image(65_536, 1), ImageFormat::Png);

    post_media(&admin, build_form(bytes)).await.assert_field_error("file", "image_too_large");
}

use std::io::Cursor;
use std::path::PathBuf;

use image::{DynamicImage, ImageFormat, Rgb, RgbImage};
use reqwest::Method;
use reqwest::multipart::{Form, Part};

use crate::exports::support::start_download;
use crate::support::*;

pub fn build_image(width: u32, height: u32) -> DynamicImage {
    RgbImage::from_fn(width, height, |x, y| Rgb([x as u8, y as u8, (x * y) as u8])).into()
}

pub fn encode_image(image: &DynamicImage, format: ImageFormat) -> Vec<u8> {
    let mut bytes = Cursor::new(Vec::new());
    image.write_to(&mut bytes, format).unwrap();
    bytes.into_inner()
}

pub fn build_jpeg(width: u32, height: u32) -> Vec<u8> {
    encode_image(&build_image(width, height), ImageFormat::Jpeg)
}

pub fn build_form(bytes: Vec<u8>) -> Form {
    Form::new().part("file", Part::bytes(bytes).file_name("photo.jpg"))
}

pub async fn post_media(client: &Client, form: Form) -> TestResponse {
    TestResponse::receive(client.build_request(Method::POST, "/media").multipart(form)).await
}

pub async fn post_with_key(client: &Client, key: &str) -> TestResponse {
    post_media(client, build_form(build_jpeg(32, 24)).text("key", key.to_owned())).await
}

/// Uploads `bytes` and returns the key.
pub async fn upload_file(client: &Client, bytes: Vec<u8>) -> String {
    let media = post_media(client, build_form(bytes)).await.expect_success();
    media["key"].as_str().unwrap().to_owned()
}

/// Uploads a small image and returns its key.
pub async fn upload_image(client: &Client) -> String {
    upload_file(client, build_jpeg(32, 24)).await
}

pub async fn get_media_status(client: &Client, key: &str) -> u16 {
    client.get(&format!("/media/{key}")).await.status
}

pub async fn download_file(client: &Client, key: &str, size: &str) -> Vec<u8> {
    let response = start_download(client, &format!("/media/{key}?size={size}")).await;
    response.bytes().await.unwrap().into()
}

/// Returns the path of the full-size file of `key`.
pub fn build_media_path(app: &TestApp, client: &Client, key: &str) -> PathBuf {
    let last_byte = &key[key.len() - 2..];
    app.state.config.media_directory.join(format!("{}/{last_byte}/{key}.jpg", client.department_id))
}

/// Counts the files in the directory that holds those of `key`.
pub fn count_files(app: &TestApp, client: &Client, key: &str) -> usize {
    build_media_path(app, client, key).parent().unwrap().read_dir().unwrap().count()
}

/// Starts an application whose quota holds one image of `upload_image`, but not two.
pub async fn start_with_small_quota() -> (TestApp, Client) {
    let app = TestApp::start_with_variables(&[("MEDIA_QUOTA_BYTES", "3000")]).await;
    let admin = app.create_admin().await;
    (app, admin)
}

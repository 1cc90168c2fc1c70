use std::fs;
use std::io::Cursor;

use watchdesk_server::database::MAX_CONNECTIONS;
use zip::ZipArchive;

use super::support::*;
use crate::media::{build_media_path, upload_image};
use crate::support::*;

const PHOTO_COUNT: usize = 12;
const PHOTO_BYTE_COUNT: usize = 4 << 20;

/// Stores more bytes than the socket buffers hold, so that an unread archive cannot complete.
async fn store_large_photos(app: &TestApp, admin: &Client) {
    for _ in 0..PHOTO_COUNT {
        let path = build_media_path(app, admin, &upload_image(admin).await);
        fs::write(path, vec![0; PHOTO_BYTE_COUNT]).unwrap();
    }
}

/// Returns an archive response that is read up to the first photo.
async fn start_stalled_download(admin: &Client) -> reqwest::Response {
    let mut response = start_export(admin, "archive").await;
    let mut byte_count = 0;
    while byte_count < PHOTO_BYTE_COUNT {
        byte_count += response.chunk().await.unwrap().unwrap().len();
    }
    response
}

async fn assert_all_connections_available(app: &TestApp) {
    let mut connections = Vec::new();
    for _ in 0..MAX_CONNECTIONS {
        connections.push(app.state.pool.acquire().await.unwrap());
    }
}

#[tokio::test]
async fn stalled_download_holds_no_connection_and_can_continue() {
    let (app, admin) = TestApp::start_with_admin().await;
    store_large_photos(&app, &admin).await;

    let response = start_stalled_download(&admin).await;

    assert_all_connections_available(&app).await;
    response.bytes().await.unwrap();
}

#[tokio::test]
async fn disconnected_download_holds_no_connection() {
    let (app, admin) = TestApp::start_with_admin().await;
    store_large_photos(&app, &admin).await;

    drop(start_stalled_download(&admin).await);

    assert_all_connections_available(&app).await;
}

#[tokio::test]
async fn database_failure_aborts_the_download_and_leaves_an_invalid_zip() {
    let (app, admin) = TestApp::start_with_admin().await;
    store_large_photos(&app, &admin).await;
    let mut response = start_export(&admin, "archive").await;

    app.state.pool.close().await;

    let mut bytes = Vec::new();
    while let Ok(chunk) = response.chunk().await {
        bytes.extend_from_slice(&chunk.expect("the body must end with an error"));
    }
    assert!(ZipArchive::new(Cursor::new(bytes)).is_err());
}

//! Image files under `MEDIA_DIRECTORY`. They are written under the lock on their `media` row and
//! read only once that row is committed, so no reader sees a partial file.

use std::io::{self, ErrorKind};
use std::path::{Path, PathBuf};

use base64::prelude::{BASE64_STANDARD, Engine};
use tokio::fs::{self, File};
use tokio::io::AsyncWriteExt;
use uuid::Uuid;

use super::models::{EncodedImage, MediaSize};
use crate::http::{ApiError, ApiResult, ErrorCode};

/// More than a file system stores inside an inode.
const PROBE_BYTES: usize = 4096;

/// The files of one key: `<department id>/<last byte of the key>/<key>[-thumbnail].jpg`.
pub(super) struct MediaFiles<'a> {
    media_directory: &'a Path,
    directory: PathBuf,
    key: Uuid,
}

impl<'a> MediaFiles<'a> {
    pub fn new(media_directory: &'a Path, department_id: Uuid, key: Uuid) -> Self {
        let [.., last_byte] = key.into_bytes();
        let directory = media_directory.join(format!("{department_id}/{last_byte:02x}"));
        Self { media_directory, directory, key }
    }

    fn build_path(&self, size: MediaSize) -> PathBuf {
        let suffix = match size {
            MediaSize::Full => "",
            MediaSize::Thumbnail => "-thumbnail",
        };
        self.directory.join(format!("{}{suffix}.jpg", self.key))
    }

    /// Returns once the files would survive a power failure. An error leaves no file behind.
    pub async fn write_image(&self, image: &EncodedImage) -> ApiResult<()> {
        let result = self.write_and_sync_files(image).await.map_err(convert_storage_error);
        if result.is_err() {
            self.delete_image().await?;
        }
        result
    }

    async fn write_and_sync_files(&self, image: &EncodedImage) -> io::Result<()> {
        fs::create_dir_all(&self.directory).await?;
        write_and_sync_file(&self.build_path(MediaSize::Full), &image.full).await?;
        write_and_sync_file(&self.build_path(MediaSize::Thumbnail), &image.thumbnail).await?;
        // A new file or directory is durable only once its parent directory is synced.
        let ancestors = self.directory.ancestors();
        for directory in ancestors.take_while(|path| path.starts_with(self.media_directory)) {
            File::open(directory).await?.sync_all().await?;
        }
        Ok(())
    }

    /// Returns `None` for a missing file, such as after a restore of the database alone.
    pub async fn read_image(&self, size: MediaSize) -> ApiResult<Option<Vec<u8>>> {
        let path = self.build_path(size);
        match fs::read(&path).await {
            Ok(bytes) => Ok(Some(bytes)),
            Err(error) if error.kind() == ErrorKind::NotFound => {
                tracing::error!(path = %path.display(), "media file is missing");
                Ok(None)
            }
            Err(error) => Err(convert_storage_error(error)),
        }
    }

    pub async fn delete_image(&self) -> ApiResult<()> {
        for size in [MediaSize::Full, MediaSize::Thumbnail] {
            if let Err(error) = fs::remove_file(self.build_path(size)).await
                && error.kind() != ErrorKind::NotFound
            {
                return Err(convert_storage_error(error));
            }
        }
        Ok(())
    }
}

async fn write_and_sync_file(path: &Path, bytes: &[u8]) -> io::Result<()> {
    let mut file = File::create(path).await?;
    file.write_all(bytes).await?;
    // Tokio writes in the background, and `sync_all` does not return that write's error.
    file.flush().await?;
    file.sync_all().await
}

/// Creates an unnamed file, which the operating system deletes when it is closed.
pub(super) async fn create_temporary_file(media_directory: &Path) -> io::Result<File> {
    fs::create_dir_all(media_directory).await?;
    let directory = media_directory.to_owned();
    tokio::task::spawn_blocking(|| tempfile::tempfile_in(directory)).await?.map(File::from_std)
}

/// Fails with 507 if the disk is full. Call it before background work, whose errors reach no client.
pub async fn require_free_space(media_directory: &Path) -> ApiResult<()> {
    let mut file = create_temporary_file(media_directory).await.map_err(convert_storage_error)?;
    file.write_all(&[0; PROBE_BYTES]).await.map_err(convert_storage_error)?;
    file.flush().await.map_err(convert_storage_error)
}

/// Returns the full-size image of `key`, or `None` where its file is missing.
pub async fn read_full_image(
    media_directory: &Path,
    department_id: Uuid,
    key: Uuid,
) -> ApiResult<Option<Vec<u8>>> {
    MediaFiles::new(media_directory, department_id, key).read_image(MediaSize::Full).await
}

/// Returns the image of each of `keys` as a `data:` URL, or `None` where its file is missing.
pub async fn read_data_urls(
    media_directory: &Path,
    department_id: Uuid,
    keys: &[Uuid],
) -> ApiResult<Vec<Option<String>>> {
    let build_url = |bytes| format!("data:image/jpeg;base64,{}", BASE64_STANDARD.encode(bytes));
    let mut urls = Vec::new();
    for &key in keys {
        urls.push(read_full_image(media_directory, department_id, key).await?.map(build_url));
    }
    Ok(urls)
}

pub fn convert_storage_error(error: io::Error) -> ApiError {
    if matches!(error.kind(), ErrorKind::StorageFull | ErrorKind::QuotaExceeded) {
        tracing::error!(%error, "MEDIA_DIRECTORY or TMPDIR has no free space");
        return ApiError::new(ErrorCode::StorageFull, "the server's disk has no free space");
    }
    ApiError::internal(format!("cannot access MEDIA_DIRECTORY or TMPDIR: {error}"))
}

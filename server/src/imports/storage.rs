//! The files of one import: `MEDIA_DIRECTORY/imports/<department id>/<import id>/`.

use std::fs;
use std::io::ErrorKind;
use std::path::{Path, PathBuf};

use tokio_util::io::ReaderStream;
use uuid::Uuid;

use super::table::TableWriter;
use crate::http::{ApiError, ApiResult, ErrorCode};
use crate::media::storage::convert_storage_error;

const CHUNK_BYTES: usize = 64 * 1024;

#[derive(Clone)]
pub struct ImportFiles {
    pub directory: PathBuf,
}

impl ImportFiles {
    pub fn new(media_directory: &Path, department_id: Uuid, id: Uuid) -> Self {
        Self { directory: media_directory.join(format!("imports/{department_id}/{id}")) }
    }

    pub fn table_path(&self) -> PathBuf {
        self.directory.join("table.csv")
    }

    pub fn rejected_rows_path(&self) -> PathBuf {
        self.directory.join("rejected-rows.csv")
    }

    pub fn create_table(&self) -> ApiResult<TableWriter> {
        fs::create_dir_all(&self.directory).map_err(convert_storage_error)?;
        fs::File::create(self.table_path()).map(TableWriter::new).map_err(convert_storage_error)
    }

    pub async fn stream_rejected_rows(&self) -> ApiResult<ReaderStream<tokio::fs::File>> {
        let path = self.rejected_rows_path();
        let file = tokio::fs::File::open(path).await.map_err(convert_file_error)?;
        Ok(ReaderStream::with_capacity(file, CHUNK_BYTES))
    }

    pub async fn delete_files(&self) -> ApiResult<()> {
        match tokio::fs::remove_dir_all(&self.directory).await {
            Err(error) if error.kind() != ErrorKind::NotFound => Err(convert_storage_error(error)),
            _ => Ok(()),
        }
    }
}

pub fn build_expiry_error() -> ApiError {
    ApiError::new(ErrorCode::ImportExpired, "the import's file was deleted; upload it again")
}

/// Converts an I/O or CSV error on an import's own files.
pub fn convert_file_error(error: impl Into<csv::Error>) -> ApiError {
    match error.into().into_kind() {
        csv::ErrorKind::Io(error) if error.kind() == ErrorKind::NotFound => build_expiry_error(),
        csv::ErrorKind::Io(error) => convert_storage_error(error),
        kind => ApiError::internal(format!("a stored import file is corrupt: {kind:?}")),
    }
}

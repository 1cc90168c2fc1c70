use std::cell::RefCell;
use std::io::{self, Write};
use std::rc::Rc;

use chrono::NaiveDateTime;
use zip::write::{SimpleFileOptions, StreamWriter};
use zip::{CompressionMethod, ZipWriter};

use crate::exports::streaming::ChunkSender;
use crate::exports::zip_options::build_zip_options;
use crate::http::{ApiError, ApiResult};

/// Sends a ZIP file as it is written.
///
/// A dropped `ZipWriter` completes its archive. Here that output stays in `buffer`, so the bytes
/// sent before a failure have no central directory and do not open as an archive.
pub struct ZipStream {
    writer: ZipWriter<StreamWriter<SharedBuffer>>,
    buffer: SharedBuffer,
    sender: ChunkSender,
    options: SimpleFileOptions,
}

#[derive(Clone, Default)]
struct SharedBuffer(Rc<RefCell<Vec<u8>>>);

impl Write for SharedBuffer {
    fn write(&mut self, bytes: &[u8]) -> io::Result<usize> {
        self.0.borrow_mut().write(bytes)
    }

    fn flush(&mut self) -> io::Result<()> {
        Ok(())
    }
}

impl ZipStream {
    pub fn new(sender: ChunkSender, modified_at: NaiveDateTime) -> Self {
        let buffer = SharedBuffer::default();
        let options = build_zip_options(modified_at);
        Self { writer: ZipWriter::new_stream(buffer.clone()), buffer, sender, options }
    }

    pub fn start_file(&mut self, path: &str, method: CompressionMethod) -> ApiResult<()> {
        // Images are stored and small. A city's table can exceed 4 GiB, which needs ZIP64.
        let is_large = method != CompressionMethod::Stored;
        let options = self.options.compression_method(method).large_file(is_large);
        self.writer.start_file(path, options).map_err(ApiError::internal)
    }

    pub async fn write_bytes(&mut self, bytes: &[u8]) -> ApiResult<()> {
        self.writer.write_all(bytes).map_err(ApiError::internal)?;
        self.sender.send_chunk(self.buffer.0.take()).await
    }

    pub async fn finish_archive(self) -> ApiResult<()> {
        self.writer.finish().map_err(ApiError::internal)?;
        self.sender.send_chunk(self.buffer.0.take()).await
    }
}

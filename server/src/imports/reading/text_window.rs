//! Decodes UTF-8, or UTF-16 after a byte order mark, a few MiB at a time.

use std::io::BufRead;

use super::{MAX_FILE_BYTES, MAX_ROW_BYTES, validate_size};
use crate::http::{ApiResult, FieldError, FieldErrorCode};
use crate::imports::storage::convert_file_error;

const WINDOW_BYTES: usize = 2 * MAX_ROW_BYTES;

pub struct TextWindow<Reader> {
    /// At least `WINDOW_BYTES`, unless `is_last`.
    pub text: String,
    pub is_last: bool,
    upload: Reader,
    decoder: encoding_rs::Decoder,
    decoded_byte_count: usize,
}

impl<Reader: BufRead> TextWindow<Reader> {
    pub fn new(upload: Reader) -> Self {
        let decoder = encoding_rs::UTF_8.new_decoder();
        Self { text: String::new(), is_last: false, upload, decoder, decoded_byte_count: 0 }
    }

    /// Drops the text before `offset`, and decodes until the window is full.
    pub fn refill_after(&mut self, offset: usize) -> ApiResult<()> {
        self.text.drain(..offset);
        while !self.is_last && self.text.len() < WINDOW_BYTES {
            self.decode_chunk()?;
        }
        Ok(())
    }

    fn decode_chunk(&mut self) -> ApiResult<()> {
        let bytes = self.upload.fill_buf().map_err(convert_file_error)?;
        self.is_last = bytes.is_empty();
        let capacity = self.decoder.max_utf8_buffer_length(bytes.len()).expect("a buffer is small");
        let mut chunk = String::with_capacity(capacity);
        let (_, byte_count, has_errors) =
            self.decoder.decode_to_string(bytes, &mut chunk, self.is_last);
        if has_errors || chunk.contains('\0') {
            let encoding = self.decoder.encoding().name();
            let message = format!("is not {encoding} text: save it as \"CSV UTF-8\" or XLSX");
            return Err(
                FieldError::new("file", FieldErrorCode::UnsupportedEncoding, message).into()
            );
        }
        self.upload.consume(byte_count);
        self.text.push_str(&chunk);
        self.decoded_byte_count += chunk.len();
        validate_size(self.decoded_byte_count, MAX_FILE_BYTES, "bytes as UTF-8")
    }
}

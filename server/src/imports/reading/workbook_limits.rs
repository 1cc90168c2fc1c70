//! Rejects a workbook that would exhaust memory, before the workbook reader opens it.
//!
//! A few megabytes of compressed XML can expand a thousandfold, and the reader allocates many times
//! more for some elements. This pass decompresses every part in constant memory and counts them.

use std::io::{self, BufRead, BufReader, Read, Seek};

use quick_xml::Reader;
use quick_xml::events::Event;
use quick_xml::name::QName;
use zip::ZipArchive;

use super::{MAX_ROW_BYTES, build_format_error, validate_size};
use crate::http::ApiResult;
use crate::imports::storage::convert_file_error;

const KIB: usize = 1024;
const MIB: usize = 1024 * KIB;

const MAX_PART_COUNT: usize = u16::MAX as usize;
const MAX_UNCOMPRESSED_BYTES: usize = 1024 * MIB;
/// The limit on one tag or run of text. It also applies to embedded images, because every part is
/// parsed as XML up to its first error.
const MAX_TOKEN_BYTES: usize = 16 * MIB;
/// The limit on the names of the elements that are open at one time, and so on their depth.
const MAX_OPEN_NAME_BYTES: usize = 256 * KIB;
/// The limit on all the elements that have a `max_count`.
const MAX_RETAINED_BYTES: usize = 256 * MIB;

const ZIP64_END_SIGNATURE: &[u8] = b"PK\x06\x06";

struct ElementLimit {
    /// The end of the lower-case path of the parts in which the limit applies.
    path_suffix: &'static str,
    local_names: &'static [&'static str],
    noun: &'static str,
    /// `None` for an element that the reader drops before it reads the next.
    max_count: Option<usize>,
    max_bytes: usize,
}

const ELEMENT_LIMITS: [ElementLimit; 6] = [
    ElementLimit {
        path_suffix: "",
        local_names: &["c"],
        noun: "cell",
        max_count: None,
        max_bytes: MAX_ROW_BYTES,
    },
    ElementLimit {
        path_suffix: "sharedstrings.xml",
        local_names: &["si"],
        noun: "shared string",
        max_count: Some(4_000_000),
        max_bytes: MAX_ROW_BYTES,
    },
    // The reader copies a font and a number format into each `xf` that refers to them.
    ElementLimit {
        path_suffix: "styles.xml",
        local_names: &["xf", "numFmt", "font", "fill", "border"],
        noun: "style",
        max_count: Some(200_000),
        max_bytes: KIB,
    },
    // The reader copies the target of a relationship into each sheet that refers to it.
    ElementLimit {
        path_suffix: "",
        local_names: &["sheet"],
        noun: "sheet",
        max_count: Some(1000),
        max_bytes: 16 * KIB,
    },
    ElementLimit {
        path_suffix: ".rels",
        local_names: &["Relationship"],
        noun: "relationship",
        max_count: Some(200_000),
        max_bytes: 16 * KIB,
    },
    ElementLimit {
        path_suffix: "",
        local_names: &["definedName"],
        noun: "defined name",
        max_count: Some(200_000),
        max_bytes: MIB,
    },
];

pub fn validate_workbook(upload: &mut (impl Read + Seek)) -> ApiResult<()> {
    validate_part_count(upload)?;
    let mut archive = ZipArchive::new(upload).map_err(build_format_error)?;
    let validate_total =
        |byte_count| validate_size(byte_count, MAX_UNCOMPRESSED_BYTES, "bytes uncompressed");
    let declared_bytes = archive.decompressed_size().unwrap_or_default();
    validate_total(declared_bytes.try_into().unwrap_or(usize::MAX))?;

    // An archive can declare any size, so the bytes are also counted.
    let (mut byte_count, mut totals) = (0, ElementTotals::default());
    for index in 0..archive.len() {
        let entry = archive.by_index(index).map_err(build_format_error)?;
        let path = String::from_utf8_lossy(entry.name_raw()).to_lowercase();
        let read_limit = (MAX_UNCOMPRESSED_BYTES + 1 - byte_count) as u64;
        let mut part = BufReader::new(entry.take(read_limit));
        validate_part(&path, &mut part, &mut totals)?;
        io::copy(&mut part, &mut io::sink()).map_err(build_format_error)?;
        byte_count += (read_limit - part.get_ref().limit()) as usize;
        validate_total(byte_count)?;
    }
    Ok(())
}

/// The ZIP reader allocates for the declared number of entries before it reads one. Only a ZIP64
/// end record can declare more than `MAX_PART_COUNT`, and the reader finds one at any offset.
fn validate_part_count(upload: &mut impl Read) -> ApiResult<()> {
    let mut bytes = Vec::new();
    upload.read_to_end(&mut bytes).map_err(convert_file_error)?;
    for record in bytes.windows(40).filter(|record| record.starts_with(ZIP64_END_SIGNATURE)) {
        let [record_size, disk_entry_count, entry_count] = [4, 24, 32].map(|offset| {
            u64::from_le_bytes(std::array::from_fn(|index| record[offset + index])) as usize
        });
        // Compressed data can contain the signature by chance.
        if record_size < bytes.len() {
            validate_size(entry_count.max(disk_entry_count), MAX_PART_COUNT, "parts")?;
        }
    }
    Ok(())
}

/// Reads `part` up to its end or its first XML error, where the workbook reader also stops. Any
/// part can be XML, because a relationship can name any path.
fn validate_part(path: &str, part: impl BufRead, totals: &mut ElementTotals) -> ApiResult<()> {
    let mut reader = Reader::from_reader(part.take(0));
    reader.config_mut().check_end_names = false;
    reader.config_mut().expand_empty_elements = true;

    let (mut buffer, mut open_elements) = (Vec::new(), OpenElements::default());
    loop {
        buffer.clear();
        reader.get_mut().set_limit(MAX_TOKEN_BYTES as u64 + 1);
        let event = reader.read_event_into(&mut buffer);
        let byte_count = MAX_TOKEN_BYTES + 1 - reader.get_ref().limit() as usize;
        if let Ok(Event::Start(tag)) = &event {
            let limit_index = find_limit_index(path, tag.name());
            limit_index.map(|index| totals.count_element(index)).transpose()?;
            open_elements.push_element(tag.name(), limit_index)?;
        }
        open_elements.count_bytes(byte_count, totals)?;
        validate_size(byte_count, MAX_TOKEN_BYTES, "bytes in one XML token")?;
        match event {
            Ok(Event::End(tag)) => open_elements.pop_element(tag.name()),
            Ok(Event::Eof) | Err(_) => return Ok(()),
            Ok(_) => {}
        }
    }
}

fn find_limit_index(path: &str, name: QName) -> Option<usize> {
    let local_name = name.local_name();
    ELEMENT_LIMITS.iter().position(|limit| {
        limit.local_names.contains(&local_name.as_ref()) && path.ends_with(limit.path_suffix)
    })
}

/// The elements of all parts so far that the workbook reader would retain.
#[derive(Default)]
struct ElementTotals {
    counts: [usize; ELEMENT_LIMITS.len()],
    byte_count: usize,
}

impl ElementTotals {
    fn count_element(&mut self, limit_index: usize) -> ApiResult<()> {
        let ElementLimit { noun, max_count, .. } = ELEMENT_LIMITS[limit_index];
        self.counts[limit_index] += 1;
        let max_count = max_count.unwrap_or(usize::MAX);
        validate_size(self.counts[limit_index], max_count, format_args!("{noun}s"))
    }

    fn count_bytes(&mut self, byte_count: usize) -> ApiResult<()> {
        self.byte_count += byte_count;
        validate_size(self.byte_count, MAX_RETAINED_BYTES, "bytes of shared strings and styles")
    }
}

/// The elements that enclose the reader's position.
#[derive(Default)]
struct OpenElements {
    /// Each name follows a space, outermost first.
    names: String,
    /// For each of `ELEMENT_LIMITS`, its outermost open element.
    limited_elements: [Option<LimitedElement>; ELEMENT_LIMITS.len()],
}

struct LimitedElement {
    name_offset: usize,
    byte_count: usize,
}

impl OpenElements {
    fn push_element(&mut self, name: QName, limit_index: Option<usize>) -> ApiResult<()> {
        if let Some(index) = limit_index {
            let element = LimitedElement { name_offset: self.names.len(), byte_count: 0 };
            self.limited_elements[index].get_or_insert(element);
        }
        self.names.extend([" ", name.as_ref()]);
        validate_size(self.names.len(), MAX_OPEN_NAME_BYTES, "bytes of nested element names")
    }

    /// Ignores an end tag that does not match, so that it cannot end a limited element early.
    fn pop_element(&mut self, name: QName) {
        let parent_names = self.names.strip_suffix(name.as_ref());
        let Some(offset) = parent_names.and_then(|names| names.strip_suffix(' ')).map(str::len)
        else {
            return;
        };
        self.names.truncate(offset);
        for element in &mut self.limited_elements {
            element.take_if(|element| element.name_offset == offset);
        }
    }

    fn count_bytes(&mut self, byte_count: usize, totals: &mut ElementTotals) -> ApiResult<()> {
        for (element, limit) in self.limited_elements.iter_mut().zip(&ELEMENT_LIMITS) {
            let Some(element) = element else { continue };
            element.byte_count += byte_count;
            let ElementLimit { noun, max_count, max_bytes, .. } = *limit;
            validate_size(element.byte_count, max_bytes, format_args!("bytes in one {noun}"))?;
            if max_count.is_some() {
                totals.count_bytes(byte_count)?;
            }
        }
        Ok(())
    }
}

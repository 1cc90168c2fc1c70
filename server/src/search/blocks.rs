//! The stored form of a segment's postings: sorted terms, split into blocks.
//!
//! A block is a sequence of entries. Each has a term with its trailing space, the number of
//! postings, and the postings. The numbers are big-endian `u16`.

use std::collections::HashMap;
use std::ops::Range;

use super::patterns::Pattern;

/// A block exceeds this only when it has a single term.
const MAX_BLOCK_BYTES: usize = 4096;

/// The index of a document in its segment.
pub type Posting = u16;

#[derive(Default)]
pub struct PostingLists {
    postings_by_term: HashMap<String, Vec<Posting>>,
    encoded_length: usize,
}

#[derive(Default)]
pub struct Block {
    pub last_term: String,
    pub content: Vec<u8>,
}

impl PostingLists {
    /// `terms` must be distinct.
    pub fn add_document(&mut self, posting: Posting, terms: Vec<String>) {
        for term in terms {
            let postings = self.postings_by_term.entry(term).or_insert_with_key(|term| {
                self.encoded_length += get_entry_length(term, 0);
                Vec::new()
            });
            postings.push(posting);
            self.encoded_length += size_of::<Posting>();
        }
    }

    pub fn encoded_length(&self) -> usize {
        self.encoded_length
    }

    pub fn into_blocks(self) -> Vec<Block> {
        let mut entries = Vec::from_iter(self.postings_by_term);
        entries.sort_unstable();
        let mut blocks: Vec<Block> = Vec::new();
        for (term, postings) in entries {
            let entry_length = get_entry_length(&term, postings.len());
            let has_space =
                |block: &mut Block| block.content.len() + entry_length <= MAX_BLOCK_BYTES;
            let mut content = blocks.pop_if(has_space).unwrap_or_default().content;
            content.extend(term.as_bytes());
            content.extend((postings.len() as u16).to_be_bytes());
            content.extend(postings.into_iter().flat_map(Posting::to_be_bytes));
            blocks.push(Block { last_term: term, content });
        }
        blocks
    }
}

fn get_entry_length(term: &str, posting_count: usize) -> usize {
    term.len() + size_of::<u16>() + posting_count * size_of::<Posting>()
}

/// Returns the indexes of the blocks that can have a term that matches `pattern`.
pub fn list_block_indexes(last_terms: &[u8], pattern: &Pattern) -> Vec<usize> {
    let last_terms: Vec<_> = last_terms.split_inclusive(|&byte| byte == b' ').collect();
    let ranges = pattern.prefixes.iter().map(|prefix| find_blocks(&last_terms, prefix.as_bytes()));
    let mut indexes: Vec<_> = ranges.flatten().collect();
    indexes.sort_unstable();
    indexes.dedup();
    indexes
}

fn find_blocks(last_terms: &[&[u8]], prefix: &[u8]) -> Range<usize> {
    let first_index = last_terms.partition_point(|&term| term < prefix);
    let last_index = last_terms.partition_point(|&term| term < prefix || term.starts_with(prefix));
    first_index..last_terms.len().min(last_index + 1)
}

/// Returns the postings of the terms in the block `content` that match `pattern`.
pub fn list_postings(mut content: &[u8], pattern: &Pattern) -> impl Iterator<Item = Posting> {
    let entries = std::iter::from_fn(move || {
        let term_length = content.iter().position(|&byte| byte == b' ')? + 1;
        let (term, rest) = content.split_at(term_length);
        let (&count, rest) = rest.split_first_chunk()?;
        let (postings, rest) =
            rest.split_at(usize::from(u16::from_be_bytes(count)) * size_of::<Posting>());
        content = rest;
        Some((term, postings))
    });
    entries
        .filter(|(term, _)| pattern.matches_term(term))
        .flat_map(|(_, postings)| postings.as_chunks().0)
        .map(|&bytes| Posting::from_be_bytes(bytes))
}

#[cfg(test)]
mod tests {
    use std::collections::BTreeSet;

    use super::*;

    #[test]
    fn prefix_finds_its_postings_across_block_boundaries() {
        let mut lists = PostingLists::default();
        for posting in 0..3000 {
            lists.add_document(posting, vec![format!("{posting} "), "oak ".to_owned()]);
        }
        let blocks = lists.into_blocks();
        let last_terms = String::from_iter(blocks.iter().map(|block| block.last_term.as_str()));
        let prefixes = ["0", "1", "12", "12 ", "299", "9", "3000", "#", "oa", "z"];
        assert!(blocks.len() > 5);

        for prefix in prefixes.into_iter().chain(last_terms.split_inclusive(' ')) {
            let pattern = Pattern { prefixes: vec![prefix.to_owned()] };
            let postings: BTreeSet<_> = list_block_indexes(last_terms.as_bytes(), &pattern)
                .into_iter()
                .flat_map(|index| list_postings(&blocks[index].content, &pattern))
                .collect();

            let expected = (0..3000).filter(|posting| {
                format!("{posting} ").starts_with(prefix) || "oak ".starts_with(prefix)
            });
            assert_eq!(postings, expected.collect(), "{prefix:?}");
        }
    }
}

//! Finds the records of a file that the department already has.

use std::collections::BTreeSet;

use sha2::{Digest, Sha256};
use tokio::task::coop::consume_budget;
use uuid::Uuid;

use crate::imports::records::Record;

/// A hash of the values that identify a record.
#[derive(Clone, Copy, PartialEq, Eq, PartialOrd, Ord, Hash, Debug, sqlx::Type)]
#[sqlx(transparent)]
pub struct DuplicateKey(Uuid);

impl DuplicateKey {
    pub fn from_parts<'a>(parts: impl IntoIterator<Item = &'a str>) -> Self {
        let mut hasher = Sha256::new();
        for part in parts {
            hasher.update(part);
            hasher.update([0]);
        }
        let digest = hasher.finalize();
        Self(Uuid::from_bytes(std::array::from_fn(|index| digest[index])))
    }
}

/// Pairs stored records with the file's, one to one. A file that has two records with one key, of
/// which one is stored, therefore still creates the other.
pub struct DuplicateMatcher {
    /// Each key of each record, with the record's index.
    entries: BTreeSet<(DuplicateKey, usize)>,
    is_matched: Vec<bool>,
}

impl DuplicateMatcher {
    pub fn new(records: &[impl Record]) -> Self {
        let entries = records.iter().enumerate().flat_map(|(index, record)| {
            let keys = [Some(record.build_key()), record.build_alternate_key()];
            keys.into_iter().flatten().map(move |key| (key, index))
        });
        Self { entries: entries.collect(), is_matched: vec![false; records.len()] }
    }

    /// Pairs one stored record with the first unmatched record that has one of `keys`.
    pub async fn match_record(&mut self, keys: impl IntoIterator<Item = DuplicateKey>) {
        // While stored rows keep arriving, their stream never yields to the worker's other requests.
        consume_budget().await;
        for key in keys {
            while let Some(&(_, index)) = self.entries.range((key, 0)..=(key, usize::MAX)).next() {
                self.entries.remove(&(key, index));
                if !std::mem::replace(&mut self.is_matched[index], true) {
                    return;
                }
            }
        }
    }

    /// Returns the number of records removed.
    pub fn remove_matched_records<R>(self, records: &mut Vec<R>) -> usize {
        let mut is_matched = self.is_matched.iter();
        records.retain(|_| is_matched.next() == Some(&false));
        self.is_matched.len() - records.len()
    }
}

//! Converts an incident to the terms that index it.
//!
//! A term is a word, or begins with a sign that no word has: `#` for a number, `@` for a filter.

use std::collections::BTreeSet;
use std::fmt;

use unicode_normalization::UnicodeNormalization;
use unicode_normalization::char::is_combining_mark;
use uuid::Uuid;

use super::letter_folding::fold_letter;
use crate::incidents::models::{IncidentStatus, IncidentType};
use crate::incidents::numbering::IncidentNumber;

/// Longer words are truncated, in documents and in search text alike.
const MAX_WORD_LENGTH: usize = 24;

/// Response times are zero-padded, so that a range of them is a few prefixes.
pub const RESPONSE_DIGIT_COUNT: usize = 4;
/// Exceeds every response goal.
const MAX_RESPONSE_SECONDS: i64 = 9999;

/// A value of one of the list's filters.
pub enum FilterTerm {
    Type(IncidentType),
    Status(IncidentStatus),
    Station(Uuid),
    Member(Uuid),
    Apparatus(Uuid),
    Imported(bool),
    ResponseSeconds(Option<i64>),
}

impl fmt::Display for FilterTerm {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        match *self {
            Self::Type(r#type) => write!(formatter, "@type:{type:?}"),
            Self::Status(status) => write!(formatter, "@status:{status:?}"),
            Self::Station(id) => write!(formatter, "@station:{}", id.simple()),
            Self::Member(id) => write!(formatter, "@member:{}", id.simple()),
            Self::Apparatus(id) => write!(formatter, "@apparatus:{}", id.simple()),
            Self::Imported(is_imported) => write!(formatter, "@imported:{is_imported}"),
            Self::ResponseSeconds(None) => write!(formatter, "@response:missing"),
            Self::ResponseSeconds(Some(seconds)) => {
                let seconds = seconds.min(MAX_RESPONSE_SECONDS);
                write!(formatter, "@response:{seconds:0RESPONSE_DIGIT_COUNT$}")
            }
        }
    }
}

/// Returns the terms of an address, notes or an external number.
pub fn extract_text_terms(text: &str) -> BTreeSet<String> {
    let mut terms = BTreeSet::new();
    for words in split_compounds(text) {
        terms.extend(list_number_pairs(&words).map(|[left, right]| format_pair_term(left, right)));
        terms.extend(words);
    }
    terms
}

/// The parts of `number` are not words: "20 oak" must not match every number of the year 2027.
pub fn format_number_terms(number: IncidentNumber) -> [String; 2] {
    [format!("#{number}"), format!("#{:04}", number.sequence)]
}

pub fn format_pair_term(left: &str, right: &str) -> String {
    format!("#{left}-{right}")
}

/// Splits `text` into groups of hyphenated words. A word without a hyphen is a group of one.
pub fn split_compounds(text: &str) -> Vec<Vec<String>> {
    let truncate_word = |word: &str| word.chars().take(MAX_WORD_LENGTH).collect();
    normalize_text(text)
        .split_whitespace()
        .map(|compound| compound.split('-').filter(|word| !word.is_empty()))
        .map(|words| words.map(truncate_word).collect())
        .collect()
}

/// Returns the adjacent numbers in a group of hyphenated `words`, such as those of "2027-0054".
pub fn list_number_pairs(words: &[String]) -> impl Iterator<Item = [&String; 2]> {
    let pairs = words.windows(2).map(|pair| [&pair[0], &pair[1]]);
    pairs.filter(|pair| pair.iter().all(|word| is_number(word)))
}

pub fn is_number(word: &str) -> bool {
    word.bytes().all(|byte| byte.is_ascii_digit())
}

/// Removes case, accents and apostrophes, and replaces punctuation other than hyphens with spaces.
fn normalize_text(text: &str) -> String {
    let mut output = String::with_capacity(text.len());
    for character in text.nfkd().flat_map(char::to_lowercase) {
        match character {
            '\'' | '’' | 'ʻ' => {}
            _ if is_combining_mark(character) => {}
            '-' | '‐' | '–' => output.push('-'),
            _ if character.is_alphanumeric() => match fold_letter(character) {
                Some(letters) => output.push_str(letters),
                None => output.push(character),
            },
            _ => output.push(' '),
        }
    }
    output
}

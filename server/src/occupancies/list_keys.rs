//! Derives the columns that order and search the list of occupancies.

use std::collections::HashSet;

use super::address::AddressKey;
use super::address_words::{list_spellings, split_words};

const SORT_KEY_LENGTH: usize = 100;
const SEARCH_TEXT_LENGTH: usize = 640;
const PADDED_NUMBER_LENGTH: usize = 6;

/// Orders by street, then house number, then unit. Numbers compare by value.
pub fn build_sort_key(address: &AddressKey) -> String {
    let mut words: Vec<&str> = address.building.split_whitespace().collect();
    if address.building.starts_with(char::is_numeric) {
        let has_fraction = words.get(1).is_some_and(|word| word.contains('/'));
        words.rotate_left(1 + usize::from(has_fraction));
    }
    words.extend(address.unit.split_whitespace());
    let padded_words: Vec<String> = words.into_iter().map(pad_leading_number).collect();
    padded_words.join(" ").chars().take(SORT_KEY_LENGTH).collect()
}

fn pad_leading_number(word: &str) -> String {
    match word.bytes().take_while(u8::is_ascii_digit).count() {
        0 => word.to_owned(),
        digit_count => "0".repeat(PADDED_NUMBER_LENGTH.saturating_sub(digit_count)) + word,
    }
}

/// Lists the words of `name` and `address`, then their other spellings, each after a space.
pub fn build_search_text(name: &str, address: &str) -> String {
    let words = split_words(&format!("{name} {address}"));
    let spellings = words.iter().flat_map(|word| list_spellings(word)).map(str::to_owned);
    let mut terms = extract_terms(words.iter().cloned().chain(spellings));
    terms.insert(0, String::new());
    terms.join(" ").chars().take(SEARCH_TEXT_LENGTH).collect()
}

/// Returns one `LIKE` pattern for each word of `search`, which matches the start of a stored word.
pub fn build_search_patterns(search: &str) -> Vec<String> {
    extract_terms(split_words(search)).iter().map(|term| format!("% {term}%")).collect()
}

/// Returns the distinct alphanumeric runs in `words`, which therefore hold no `LIKE` wildcard.
fn extract_terms(words: impl IntoIterator<Item = String>) -> Vec<String> {
    let text = Vec::from_iter(words).join(" ");
    let mut seen_terms = HashSet::new();
    text.split(|character: char| !character.is_alphanumeric())
        .filter(|term| !term.is_empty() && seen_terms.insert(*term))
        .map(str::to_owned)
        .collect()
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn addresses_sort_by_street_then_number_then_unit() {
        let addresses = [
            "900 Second Ave",
            "5 10th Ave",
            "9 Alder Street",
            "9 1/2 Alder St",
            "72 alder st",
            "72 Alder St #9",
            "72 Alder St Suite 10",
            "418 Alder St",
            "1 Birch Rd",
        ];

        let keys = addresses.map(|address| build_sort_key(&AddressKey::from_address(address)));

        assert!(keys.is_sorted(), "{keys:?}");
    }

    #[test]
    fn search_patterns_contain_no_wildcard_from_the_input() {
        assert_eq!(build_search_patterns(r"50% a_b\"), ["% 50%", "% a%", "% b%"]);
    }
}

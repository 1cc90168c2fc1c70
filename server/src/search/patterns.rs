//! Converts search text to the patterns that an incident's terms must match.

use super::terms::{format_pair_term, is_number, list_number_pairs, split_compounds};
use crate::occupancies::address_words::list_spellings;

/// Matches an incident that has a term with any of `prefixes`. Stored terms end with a space, so
/// a prefix that ends with one matches a whole term. No prefix has a `LIKE` wildcard.
pub struct Pattern {
    pub prefixes: Vec<String>,
}

impl Pattern {
    pub fn from_term(term: &str) -> Self {
        Self { prefixes: Vec::new() }.with_term(term)
    }

    fn from_prefix(prefix: &str) -> Self {
        Self { prefixes: vec![prefix.to_owned()] }
    }

    fn with_term(mut self, term: &str) -> Self {
        self.prefixes.push(format!("{term} "));
        self
    }
}

/// Returns one pattern per word or hyphenated number in `text`.
pub fn parse_search_text(text: &str) -> Vec<Pattern> {
    let compounds = split_compounds(text);
    if let [word] = compounds.concat().as_slice()
        && is_number(word)
    {
        // Alone, a number can also be the sequence of an incident number.
        return vec![Pattern::from_prefix(word).with_term(&format!("#{word}"))];
    }

    let mut patterns = Vec::new();
    for words in &compounds {
        let pairs: Vec<_> = list_number_pairs(words).collect();
        patterns.extend(pairs.iter().map(|[left, right]| build_pair_pattern(left, right)));
        for word in words.iter().filter(|word| !pairs.as_flattened().contains(word)) {
            patterns
                .push(list_spellings(word).fold(Pattern::from_prefix(word), Pattern::with_term));
        }
    }
    patterns
}

fn build_pair_pattern(left: &str, right: &str) -> Pattern {
    let term = format_pair_term(left, right);
    match (left.len(), right.len()) {
        // A complete incident number: 2027-1000 must not match 2027-10000.
        (4, 4..) => Pattern::from_term(&term),
        (4, _) => {
            Pattern::from_prefix(&term).with_term(&format_pair_term(left, &format!("{right:0>4}")))
        }
        _ => Pattern::from_prefix(&term),
    }
}

#[cfg(test)]
mod tests {
    use proptest::prelude::*;

    use super::*;
    use crate::search::terms::extract_text_terms;

    fn is_match(search: &str, text: &str) -> bool {
        let terms = extract_text_terms(text);
        let has_prefix = |prefix| terms.iter().any(|term| format!("{term} ").starts_with(prefix));
        parse_search_text(search).iter().all(|pattern| pattern.prefixes.iter().any(has_prefix))
    }

    #[test]
    fn case_accents_and_apostrophes_are_ignored() {
        for (left, right) in [
            ("PENA", "Peña"),
            ("pen\u{303}a", "Peña"),
            ("oneil", "O’Neil"),
            ("strasse", "Straße"),
            ("soren", "Søren"),
        ] {
            assert!(is_match(left, right) && is_match(right, left), "{left} {right}");
        }
    }

    #[test]
    fn abbreviation_matches_only_the_whole_word() {
        assert!(is_match("oak street", "Oak St."));
        assert!(is_match("mill rd", "Mill Road"));
        assert!(!is_match("street", "Stove fire"));
    }

    #[test]
    fn complete_number_does_not_match_a_longer_one() {
        assert!(is_match("2027-100", "2027-10000"));
        assert!(!is_match("2027-1000", "2027-10000"));
    }

    proptest! {
        #[test]
        fn text_matches_itself(text in "(\\PC|[0-9 -]){0,60}") {
            prop_assert!(is_match(&text, &text));
        }

        #[test]
        fn prefixes_have_no_wildcard_and_fit_the_term_column(text in "(\\PC|[%_\\\\]){0,60}") {
            for prefix in parse_search_text(&text).into_iter().flat_map(|pattern| pattern.prefixes) {
                prop_assert!(!prefix.contains(['%', '_', '\\']) && prefix.len() <= 100);
            }
        }
    }
}

//! Converts search text and filters to the patterns that an incident's terms must match.

use std::cmp::Ordering;
use std::fmt::Display;

use super::criteria::{IncidentFilter, ResponseTimeFilter, StatusList};
use super::terms::{
    FilterTerm, RESPONSE_DIGIT_COUNT, format_pair_term, is_number, list_number_pairs,
    split_compounds,
};
use crate::occupancies::address_words::list_spellings;

/// Matches an incident that has a term with any of `prefixes`. Stored terms end with a space, so
/// a prefix that ends with one matches a whole term.
#[derive(Default)]
pub struct Pattern {
    pub prefixes: Vec<String>,
}

impl Pattern {
    fn from_term(term: impl Display) -> Self {
        Self::default().with_term(term)
    }

    fn from_prefix(prefix: &str) -> Self {
        Self { prefixes: vec![prefix.to_owned()] }
    }

    fn with_term(mut self, term: impl Display) -> Self {
        self.prefixes.push(format!("{term} "));
        self
    }

    pub fn matches_term(&self, term: &[u8]) -> bool {
        self.prefixes.iter().any(|prefix| term.starts_with(prefix.as_bytes()))
    }

    pub fn matches_any_term(&self, terms: &[String]) -> bool {
        terms.iter().any(|term| self.matches_term(term.as_bytes()))
    }
}

/// Returns the patterns of every filter except `weekday`, `hour` and `response_time`.
pub fn build_filter_patterns(filter: &IncidentFilter) -> Vec<Pattern> {
    let mut patterns = filter.search_text().map(parse_search_text).unwrap_or_default();
    let terms = [
        filter.member_id.map(FilterTerm::Member),
        filter.apparatus_id.map(FilterTerm::Apparatus),
        filter.station_id.map(FilterTerm::Station),
        filter.r#type.map(FilterTerm::Type),
        filter.is_imported.map(FilterTerm::Imported),
    ];
    patterns.extend(terms.into_iter().flatten().map(Pattern::from_term));
    if let Some(StatusList(statuses)) = &filter.status {
        let terms = statuses.iter().copied().map(FilterTerm::Status);
        patterns.push(terms.fold(Pattern::default(), Pattern::with_term));
    }
    patterns
}

pub fn build_response_time_pattern(filter: ResponseTimeFilter, goal_seconds: u32) -> Pattern {
    let goal_term = FilterTerm::ResponseSeconds(Some(goal_seconds.into())).to_string();
    match filter {
        ResponseTimeFilter::WithinGoal => {
            build_comparison_pattern(&goal_term, Ordering::Less).with_term(goal_term)
        }
        ResponseTimeFilter::OverGoal => build_comparison_pattern(&goal_term, Ordering::Greater),
        ResponseTimeFilter::Missing => Pattern::from_term(FilterTerm::ResponseSeconds(None)),
    }
}

/// The first digit that differs decides: the times less than 0210 begin with 00, 01 or 020.
fn build_comparison_pattern(goal_term: &str, ordering: Ordering) -> Pattern {
    let goal_digits = goal_term.char_indices().rev().take(RESPONSE_DIGIT_COUNT);
    let prefixes = goal_digits.flat_map(|(index, goal_digit)| {
        let digits = ('0'..='9').filter(move |digit| digit.cmp(&goal_digit) == ordering);
        digits.map(move |digit| format!("{}{digit}", &goal_term[..index]))
    });
    Pattern { prefixes: prefixes.collect() }
}

/// Returns one pattern per word or hyphenated number in `text`.
fn parse_search_text(text: &str) -> Vec<Pattern> {
    let compounds = split_compounds(text);
    match compounds.concat().as_slice() {
        // Text that has only punctuation matches nothing.
        [] => return vec![Pattern::default()],
        // Alone, a number can also be the sequence of an incident number.
        [word] if is_number(word) => {
            return vec![Pattern::from_prefix(word).with_term(format!("#{word}"))];
        }
        _ => {}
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
        (4, 4..) => Pattern::from_term(term),
        (4, _) => {
            Pattern::from_prefix(&term).with_term(format_pair_term(left, &format!("{right:0>4}")))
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
        let terms = Vec::from_iter(extract_text_terms(text).into_iter().map(|term| term + " "));
        parse_search_text(search).iter().all(|pattern| pattern.matches_any_term(&terms))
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
        fn text_matches_itself(text in "(\\PC|[0-9 -]){0,60}[a-z0-9]") {
            prop_assert!(is_match(&text, &text));
        }

        #[test]
        fn response_time_is_either_within_or_over_the_goal(
            goal_seconds in 1..=7200u32,
            difference in prop_oneof![-2..=2i64, -7200..20_000i64],
        ) {
            let seconds = (i64::from(goal_seconds) + difference).max(0);
            let term = format!("{} ", FilterTerm::ResponseSeconds(Some(seconds)));

            let matches = [ResponseTimeFilter::WithinGoal, ResponseTimeFilter::OverGoal]
                .map(|filter| build_response_time_pattern(filter, goal_seconds))
                .map(|pattern| pattern.matches_term(term.as_bytes()));

            prop_assert_eq!(matches, [difference <= 0, difference > 0]);
        }
    }
}

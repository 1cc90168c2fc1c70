//! Splits an incident's one-line address into the parts of a `NerisLocation`.

use super::catalog::CATALOG;
use super::formats::is_postal_code;
use super::models::NerisSettings;
use super::section::NerisLocation;
use crate::occupancies::address_words::{
    NUMBER_SIGN, STREET_TYPES, abbreviate_word, contains_word,
};

const COUNTRY_NAMES: [&str; 3] = ["us", "usa", "united states"];

/// The default city and state are used only if nothing in `address` can name another locality.
/// Text that is not recognized stays in `street`.
pub fn parse_address(address: &str, settings: &NerisSettings) -> NerisLocation {
    let mut segments: Vec<Vec<&str>> = address
        .split(',')
        .map(|segment| segment.split_whitespace().collect::<Vec<_>>())
        .filter(|words| !words.is_empty())
        .collect();
    take_suffix(&mut segments, |text| COUNTRY_NAMES.contains(&text).then_some(()));
    let postal_code =
        take_suffix(&mut segments, |text| is_postal_code(text).then(|| text.to_owned()));
    let state = take_suffix(&mut segments, find_state_code);
    let unit = segments.iter_mut().find_map(take_unit);
    segments.retain(|words| !words.is_empty());

    let mut segments: Vec<String> = segments.iter().map(|words| words.join(" ")).collect();
    let is_default_state = state.as_ref().is_none_or(|state| *state == settings.default_state);
    let city = match segments.as_slice() {
        [] | [_] => is_default_state.then(|| settings.default_city.clone()),
        _ => segments
            .pop_if(|last| state.is_some() || last.eq_ignore_ascii_case(&settings.default_city)),
    };
    let line = segments.join(", ");
    let (number, street) = split_house_number(&line);
    NerisLocation {
        number: number.map(str::to_owned),
        street: Some(street.to_owned()).filter(|street| !street.is_empty()),
        unit,
        city,
        state: state.or_else(|| Some(settings.default_state.clone())),
        postal_code,
    }
}

/// Converts `text` to the form that the spelling tables use: lower case, without periods.
pub fn normalize_text(text: &str) -> String {
    text.to_lowercase().replace('.', "")
}

/// Removes the longest run of words that ends the last segment and that `parse_text` accepts. The
/// first segment is the street, where "Ct" and "NE" are not states, so it is never changed.
fn take_suffix<T>(
    segments: &mut Vec<Vec<&str>>,
    parse_text: impl Fn(&str) -> Option<T>,
) -> Option<T> {
    let [_, .., words] = segments.as_mut_slice() else { return None };
    let (index, value) = (0..words.len())
        .find_map(|index| Some((index, parse_text(&normalize_text(&words[index..].join(" ")))?)))?;
    words.truncate(index);
    segments.pop_if(|words| words.is_empty());
    Some(value)
}

fn find_state_code(text: &str) -> Option<String> {
    let mut states = CATALOG.lists.states.iter();
    let state = states.find(|state| {
        state.code.eq_ignore_ascii_case(text) || state.label.eq_ignore_ascii_case(text)
    })?;
    Some(state.code.clone())
}

/// Removes a final "Apt 4", "Suite #4" or "#4" from `words`, and returns the identifier.
fn take_unit(words: &mut Vec<&str>) -> Option<String> {
    let is_designator = |word: &str| abbreviate_word(&normalize_text(word)) == NUMBER_SIGN;
    let (last, others) = words.split_last()?;
    let identifier = last.trim_start_matches(NUMBER_SIGN).to_owned();
    let designator_count = others.iter().rev().take_while(|word| is_designator(word)).count();
    // In "Highway #7" the number is not a unit.
    let follows_street = others.last().is_none_or(|word| is_street_type(word));
    let is_marked = designator_count > 0 || (last.starts_with(NUMBER_SIGN) && follows_street);
    if !is_marked || !(identifier.len() == 1 || identifier.contains(char::is_numeric)) {
        return None;
    }
    words.truncate(others.len() - designator_count);
    Some(identifier)
}

fn split_house_number(line: &str) -> (Option<&str>, &str) {
    let Some((number, street)) = line.split_once(' ') else { return (None, line) };
    // "5th Avenue", "42 Street" and "9 & Main" start with the name of a street.
    let is_house_number = number.starts_with(|character: char| character.is_ascii_digit())
        && number.ends_with(char::is_alphanumeric)
        && number.matches(char::is_alphabetic).count() <= 1
        && !is_street_type(street)
        && !street.starts_with('&');
    match street.strip_prefix("1/2 ") {
        _ if !is_house_number => (None, line),
        Some(name) => (Some(line[..line.len() - name.len()].trim_end()), name),
        None => (Some(number), street),
    }
}

fn is_street_type(word: &str) -> bool {
    contains_word(STREET_TYPES, &normalize_text(word))
}

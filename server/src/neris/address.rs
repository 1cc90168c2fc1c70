//! Splits an incident's one-line address into the parts of a `NerisLocation`.

use super::catalog::CATALOG;
use super::formats::is_postal_code;
use super::models::NerisSettings;
use super::section::NerisLocation;
use crate::occupancies::address_words::{
    NUMBER_SIGN, STREET_TYPES, abbreviate_word, contains_word,
};
use crate::values::RequiredShortText;

const COUNTRY_NAMES: [&str; 3] = ["us", "usa", "united states"];

/// The default city is used only if no text after a comma can name another locality, and the
/// default state if no state is recognized. Text that is not recognized stays in `street`.
pub fn parse_address(address: &str, settings: &NerisSettings) -> NerisLocation {
    let mut segments: Vec<Vec<&str>> = address
        .split(',')
        .map(|segment| segment.split_whitespace().collect::<Vec<_>>())
        .filter(|words| !words.is_empty())
        .collect();
    take_suffix(&mut segments, |text| COUNTRY_NAMES.contains(&text).then_some(()));
    let postal_code =
        take_suffix(&mut segments, |text| is_postal_code(text).then(|| text.to_owned()));
    let is_state_position = can_end_with_state(&segments, postal_code.is_some())
        && !ends_with_default_city(&segments, settings)
        && !has_other_state_name_suffix(&segments, settings);
    let state =
        take_suffix(&mut segments, |text| find_state_code(text).filter(|_| is_state_position));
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
        // Joining the segments can add spaces and exceed the length limit.
        street: RequiredShortText::try_from(street.to_owned()).ok().map(String::from),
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

/// Distinguishes "…, Gary IN" and "…, Gary, Indiana" from "…, 5 Oak Ct" and "…, Port Washington".
fn can_end_with_state(segments: &[Vec<&str>], has_postal_code: bool) -> bool {
    let Some(words) = segments.last() else { return false };
    let text = words.join(" ");
    let has_code = CATALOG.lists.states.iter().any(|state| words.ends_with(&[&state.code]));
    ((has_code || has_postal_code) && !text.contains(char::is_numeric))
        || (segments.len() > 2 && find_state_code(&normalize_text(&text)).is_some())
}

/// A city can have a state's name, as "Delaware" in Ohio does. "New York" is read as the state if
/// that is the default one.
fn ends_with_default_city(segments: &[Vec<&str>], settings: &NerisSettings) -> bool {
    let text = segments.last().map(|words| words.join(" ")).unwrap_or_default();
    text.eq_ignore_ascii_case(&settings.default_city)
        && find_state_code(&text).is_none_or(|code| code != settings.default_state)
}

/// Holds for "Port Washington" outside Washington. With no comma before it, the name of a state
/// other than the default one can be the end of a city's name.
fn has_other_state_name_suffix(segments: &[Vec<&str>], settings: &NerisSettings) -> bool {
    let Some(words) = segments.last() else { return false };
    let longest_match = (0..words.len()).find_map(|index| {
        let text = normalize_text(&words[index..].join(" "));
        Some((index, find_state_code(&text)?, text))
    });
    longest_match.is_some_and(|(index, code, text)| {
        index > 0 && code != settings.default_state && !code.eq_ignore_ascii_case(&text)
    })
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
    let start_index =
        others.iter().rposition(|word| !is_designator(word)).map_or(0, |index| index + 1);
    let (street_words, designator) = (&words[..start_index], words[start_index]);
    // In "Highway #7" the number is not a unit.
    let is_unit = if designator.starts_with(NUMBER_SIGN) {
        street_words.last().is_none_or(|word| is_street_type(word))
    } else {
        is_designator(designator)
    };
    if !is_unit || !(identifier.len() == 1 || identifier.contains(char::is_numeric)) {
        return None;
    }
    words.truncate(start_index);
    Some(identifier)
}

fn split_house_number(line: &str) -> (Option<&str>, &str) {
    let Some((number, street)) = line.split_once(' ') else { return (None, line) };
    // "5th Avenue", "42 Street" and "9 & Main" start with the name of a street.
    let is_house_number = number.starts_with(|character: char| character.is_ascii_digit())
        && number.ends_with(char::is_alphanumeric)
        && number.matches(char::is_alphabetic).count() <= 1
        && !is_street_type(street)
        && !street.split(' ').any(|word| abbreviate_word(&normalize_text(word)) == "&");
    match street.strip_prefix("1/2 ") {
        _ if !is_house_number => (None, line),
        Some(name) => (Some(line[..line.len() - name.len()].trim_end()), name),
        None => (Some(number), street),
    }
}

fn is_street_type(word: &str) -> bool {
    contains_word(STREET_TYPES, &normalize_text(word))
}

#[cfg(test)]
mod tests {
    use proptest::prelude::*;

    use super::*;

    fn parse_local_address(address: &str) -> NerisLocation {
        let settings = NerisSettings {
            neris_id: "FD00000001".into(),
            default_city: "Millbrook".into(),
            default_state: "IL".into(),
        };
        parse_address(address, &settings)
    }

    #[test]
    fn street_line_splits_into_number_street_and_unit() {
        for (address, expected) in [
            ("418  N Alder St", ["418", "N Alder St", ""]),
            ("12B Oak Rd Apt. #4", ["12B", "Oak Rd", "4"]),
            ("12 1/2 Oak Rd #C", ["12 1/2", "Oak Rd", "C"]),
            ("Suite 200, 5 Oak Rd", ["5", "Oak Rd", "200"]),
            ("100 Highway #7", ["100", "Highway #7", ""]),
            ("100 Highway # 7", ["100", "Highway # 7", ""]),
            ("12 Rue Ste Marie", ["12", "Rue Ste Marie", ""]),
            ("5th Avenue", ["", "5th Avenue", ""]),
            ("42 Street", ["", "42 Street", ""]),
            ("9 & Main", ["", "9 & Main", ""]),
            ("42 St and Main", ["", "42 St and Main", ""]),
            ("Mile 12, County Road 4", ["", "Mile 12, County Road 4", ""]),
        ] {
            let NerisLocation { number, street, unit, .. } = parse_local_address(address);

            assert_eq!([number, street, unit].map(Option::unwrap_or_default), expected);
        }
    }

    #[test]
    fn default_city_applies_only_if_the_address_can_name_no_other_locality() {
        for (address, expected) in [
            ("5 Oak Ct", ["Millbrook", "IL", ""]),
            ("5 Oak Rd NE, Apt 4", ["Millbrook", "IL", ""]),
            ("5 Oak Rd, Millbrook 60536", ["Millbrook", "IL", "60536"]),
            ("5 Oak Rd, Gary, IN 46402-1234", ["Gary", "IN", "46402-1234"]),
            ("5 Oak Rd, Elkins, West Virginia 26241, United States", ["Elkins", "WV", "26241"]),
            ("5 Oak Rd, Newark", ["", "IL", ""]),
            ("5 Oak Rd, Port Washington", ["", "IL", ""]),
            ("5 Oak Rd, Port Washington 53074", ["", "IL", "53074"]),
            ("5 Oak Rd, Newark Illinois 60541", ["Newark", "IL", "60541"]),
            ("5 Oak Rd, Gary in 46402", ["Gary", "IN", "46402"]),
            ("Grange Hall, 5 Oak Ct", ["", "IL", ""]),
            ("Grange Hall, 5 Oak Ct 60536", ["", "IL", "60536"]),
            ("5 Oak Rd, WI", ["", "WI", ""]),
        ] {
            let NerisLocation { city, state, postal_code, .. } = parse_local_address(address);

            let parts = [city, state, postal_code].map(Option::unwrap_or_default);
            assert_eq!(parts, expected, "{address}");
        }
    }

    #[test]
    fn default_city_is_not_read_as_another_state() {
        for (address, default_city, default_state) in [
            ("5 Oak Rd, Port Washington 53074", "Port Washington", "WI"),
            ("5 Oak Rd, Apt 4, Delaware", "Delaware", "OH"),
            ("5 Oak Rd, New York, New York 10001", "New York", "NY"),
        ] {
            let settings = NerisSettings {
                neris_id: "FD00000001".into(),
                default_city: default_city.into(),
                default_state: default_state.into(),
            };

            let NerisLocation { street, city, state, .. } = parse_address(address, &settings);

            let parts = [street, city, state].map(Option::unwrap_or_default);
            assert_eq!(parts, ["Oak Rd", default_city, default_state]);
        }
    }

    proptest! {
        // A revision stores the location, and cannot be read if a part is over its length limit.
        #[test]
        fn location_survives_a_json_round_trip(address in r"(a,){100}|[#&é1/2a ,.-]{1,200}|\PC{1,200}") {
            let location = parse_local_address(&address);

            let json = serde_json::to_value(&location).unwrap();

            prop_assert_eq!(serde_json::from_value::<NerisLocation>(json).unwrap(), location);
        }
    }
}

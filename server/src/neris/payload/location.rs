use serde_json::{Value, json};

use crate::neris::address::normalize_text;
use crate::neris::section::NerisLocation;
use crate::occupancies::address_words::{DIRECTIONS, STREET_TYPES, abbreviate_word, contains_word};
use crate::reports::models::ReportIncident;

const MAX_HOUSE_NUMBER: u32 = 1_000_000;

#[derive(Default)]
struct StreetParts {
    prefix_direction: Option<String>,
    name: String,
    street_type: Option<String>,
    postfix_direction: Option<String>,
}

pub fn build_location(location: &NerisLocation) -> Value {
    let number_text = location.number.as_deref();
    let number = number_text.and_then(|text| text.parse().ok());
    let number = number.filter(|number: &u32| *number <= MAX_HOUSE_NUMBER);
    let street_text = location.street.clone().unwrap_or_default();
    // Without a house number, the text can be an intersection or a landmark.
    let street = match number_text {
        Some(_) => split_street(&street_text),
        None => StreetParts { name: street_text, ..StreetParts::default() },
    };
    let mut postal_code_parts = location.postal_code.iter().flat_map(|code| code.split('-'));
    json!({
        "number": number,
        "complete_number": number_text.filter(|_| number.is_none()),
        "street_prefix_direction": street.prefix_direction,
        "street": street.name,
        "street_postfix": street.street_type,
        "street_postfix_direction": street.postfix_direction,
        "unit_value": location.unit,
        "incorporated_municipality": location.city,
        "state": location.state,
        "postal_code": postal_code_parts.next(),
        "postal_code_extension": postal_code_parts.next(),
    })
}

pub fn build_point(incident: &ReportIncident) -> Option<Value> {
    Some(json!({"geometry": {"type": "Point", "coordinates": [incident.lng?, incident.lat?]}}))
}

/// At least one word remains as the name: "E" in "E St", and both words in "Avenue E".
fn split_street(text: &str) -> StreetParts {
    let all_words: Vec<&str> = text.split_whitespace().collect();
    let mut words = all_words.as_slice();
    let mut parts = StreetParts::default();
    if let [others @ .., last] = words
        && others.len() > 1
        && let Some(direction) = parse_direction(last)
    {
        (words, parts.postfix_direction) = (others, Some(direction));
    }
    if let [others @ .., last] = words
        && !others.is_empty()
        && let Some(street_type) = parse_street_type(last)
    {
        (words, parts.street_type) = (others, Some(street_type));
    }
    if let [first, others @ ..] = words
        && !others.is_empty()
        && let Some(direction) = parse_direction(first)
    {
        (words, parts.prefix_direction) = (others, Some(direction));
    }
    StreetParts { name: words.join(" "), ..parts }
}

fn parse_direction(word: &str) -> Option<String> {
    let word = normalize_text(word);
    contains_word(DIRECTIONS, &word).then(|| abbreviate_word(&word).to_uppercase())
}

/// The NERIS code of a street type is its longest spelling, in upper case.
fn parse_street_type(word: &str) -> Option<String> {
    let word = normalize_text(word);
    let spellings = STREET_TYPES.iter().find(|spellings| spellings.contains(&word.as_str()))?;
    Some(spellings.iter().max_by_key(|spelling| spelling.len())?.to_uppercase())
}

#[cfg(test)]
mod tests {
    use super::*;

    fn convert_location(location: Value) -> Value {
        build_location(&serde_json::from_value(location).unwrap())
    }

    #[test]
    fn street_splits_into_directions_name_and_type() {
        for (text, expected) in [
            ("Alder Street", ["", "Alder", "STREET", ""]),
            ("North St. Mary Ave. N.W.", ["N", "St. Mary", "AVENUE", "NW"]),
            ("E St", ["", "E", "STREET", ""]),
            ("Avenue E", ["", "Avenue E", "", ""]),
            ("W Broadway", ["W", "Broadway", "", ""]),
            ("Plaza", ["", "Plaza", "", ""]),
        ] {
            let StreetParts { prefix_direction, name, street_type, postfix_direction } =
                split_street(text);

            let parts = [prefix_direction, Some(name), street_type, postfix_direction];
            assert_eq!(parts.map(Option::unwrap_or_default), expected);
        }
    }

    #[test]
    fn intersection_is_not_split() {
        let location = convert_location(json!({"street": "N Oak St & Elm Ave"}));

        assert_eq!(location["street"], "N Oak St & Elm Ave");
    }

    #[test]
    fn house_number_outside_the_integer_range_is_exported_as_text() {
        for number in ["12B", "-4", "1000001"] {
            let location = convert_location(json!({"number": number, "street": "Oak Rd"}));

            assert_eq!(location["number"], Value::Null);
            assert_eq!(location["complete_number"], number);
        }
    }
}

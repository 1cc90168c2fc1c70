//! Reduces an address to keys that ignore case, punctuation and common abbreviations.

use super::address_words::{
    DIRECTIONS, NUMBER_SIGN, STREET_TYPES, UNIT_DESIGNATORS, abbreviate_word, contains_word,
    split_words,
};

#[derive(Debug, PartialEq)]
pub struct AddressKey {
    /// The address without its unit, such as `418 n alder st`.
    pub building: String,
    /// The suite, floor or room, such as `# 4b`. Empty for a whole building.
    pub unit: String,
}

impl AddressKey {
    pub fn from_address(address: &str) -> Self {
        let words = split_words(address);
        let mut words: Vec<&str> = words.iter().map(String::as_str).collect();
        // "Apt #4" has one designator.
        words.dedup_by(|word, previous| {
            *word == NUMBER_SIGN && contains_word(UNIT_DESIGNATORS, previous)
        });

        let (mut building, mut unit) = (Vec::new(), Vec::new());
        let mut words = words.into_iter().peekable();
        while let Some(word) = words.next() {
            // In "#418 Alder St" and "Highway #7" the number is not a unit.
            if word == NUMBER_SIGN && (building.is_empty() || ends_with_route_type(&building)) {
                continue;
            }
            let is_designator =
                contains_word(UNIT_DESIGNATORS, word) && !lacks_street_name(&building);
            match words.next_if(|next| is_designator && is_unit_identifier(next)) {
                Some(identifier) => unit.extend([abbreviate_word(word), identifier]),
                None => building.push(word),
            }
        }
        Self { building: abbreviate_building(&building), unit: unit.join(" ") }
    }
}

/// Distinguishes "Ste 4" and "Ste B" from "Ste Marie".
fn is_unit_identifier(word: &str) -> bool {
    word.chars().count() == 1 || word.contains(char::is_numeric)
}

/// Holds for the words before "FL" in "100 N FL 50", where "FL 50" is a road and not a floor.
fn lacks_street_name(words: &[&str]) -> bool {
    words.split_first().is_some_and(|(first, rest)| {
        first.starts_with(char::is_numeric)
            && rest.iter().all(|word| contains_word(DIRECTIONS, word))
    })
}

fn ends_with_route_type(words: &[&str]) -> bool {
    let mut words = words.iter().rev().map(|word| abbreviate_word(word));
    matches!(
        (words.next(), words.next()),
        (Some("cr" | "fm" | "hwy" | "interstate" | "rt" | "sr" | "us"), _)
            | (Some("rd"), Some("co" | "state" | "township"))
    )
}

fn abbreviate_building(words: &[&str]) -> String {
    let name_index = find_street_name_index(words);
    let words = words.iter().enumerate().map(|(index, &word)| {
        // "E Street" and "East Street" are different streets.
        let is_literal = name_index == Some(index) && contains_word(DIRECTIONS, word);
        if is_literal { word } else { abbreviate_word(word) }
    });
    words.collect::<Vec<_>>().join(" ")
}

/// Finds the word that names the street: `e` in both "100 N E St" and "100 Avenue E".
fn find_street_name_index(words: &[&str]) -> Option<usize> {
    let type_index = words.iter().rposition(|word| contains_word(STREET_TYPES, word))?;
    let name_index = type_index.checked_sub(1);
    let is_house_number = |index: usize| index == 0 && words[0].chars().all(char::is_numeric);
    Some(name_index.filter(|&index| !is_house_number(index)).unwrap_or(type_index + 1))
}

#[cfg(test)]
mod tests {
    use proptest::prelude::*;

    use super::*;

    #[test]
    fn spellings_of_one_address_have_equal_keys() {
        for addresses in [
            ["418 alder st.", "418 Alder Street"],
            [" 418,  ALDER   ST ", "418 Alder Street"],
            ["418 N. Alder Ave", "418 North Alder Avenue"],
            ["418 Alder St. N.W.", "418 Alder Street Northwest"],
            ["9 St. Mary's St", "9 Saint Marys Street"],
            ["9 E St.Mary St", "9 East Saint Mary Street"],
            ["100 N E St", "100 North E Street"],
            ["100 E Court St", "100 East Court Street"],
            ["100 E Hwy #50", "100 East Highway 50"],
            ["12–14 Oak Rd", "12-14 Oak Road"],
            ["12-B Oak Rd", "12b Oak Road"],
            ["7 Fifth Av", "7 5th Avenue"],
            ["5 Oak Rd, Apt. #4-B", "5 Oak Road Unit 4B"],
            ["Suite 4, 5 Oak Rd", "5 Oak Road #4"],
            ["Oak & Elm", "Oak and Elm"],
        ] {
            let [first, second] = addresses.map(AddressKey::from_address);

            assert_eq!(first, second, "{addresses:?}");
        }
    }

    #[test]
    fn different_buildings_have_different_building_keys() {
        for addresses in [
            ["418 Alder St", "419 Alder St"],
            ["418 Alder St", "418 Alder Ave"],
            ["418 Alder St", "418 Alder"],
            ["418 Alder St", "418 N Alder St"],
            ["418 N Alder St", "418 S Alder St"],
            ["418 N Alder St", "418 Alder St N"],
            ["12-14 Oak St", "1214 Oak St"],
            ["12-14 St", "12 14 St"],
            ["12 1/2 Oak St", "12 Oak St"],
            ["1 23rd St", "12 3rd St"],
            ["12-E Oak St", "12 E Oak St"],
            ["9 St Mary St", "9 Mary St"],
            ["100 E St NW", "100 East St NW"],
            ["100 N E St", "100 NE St"],
            ["100 Avenue N", "100 Avenue North"],
            ["12 Ste Marie Rd", "12 Ste Anne Rd"],
            ["5 Oak Rd Apt 1 Bldg 2", "5 Oak Rd Apt 1 Bldg 3"],
            ["Mile 12, County Road #4", "Mile 12, County Road #5"],
            ["Mile 1.5, Route 9", "Mile 15, Route 9"],
            ["100 N FL 50", "100 N FL 60"],
            ["100 US #1", "100 US #9"],
            ["#418 Alder St", "#419 Alder St"],
        ] {
            let [first, second] = addresses.map(AddressKey::from_address);

            assert_ne!(first.building, second.building, "{addresses:?}");
        }
    }

    #[test]
    fn units_of_one_building_differ_only_in_unit_key() {
        for addresses in [
            ["5 Oak Rd Suite 1", "5 Oak Rd Suite 2"],
            ["5 Oak Rd Apt B-2", "5 Oak Rd"],
            ["5 Oak Rd Floor 2", "5 Oak Rd Suite 2"],
        ] {
            let [first, second] = addresses.map(AddressKey::from_address);

            assert_eq!(first.building, second.building, "{addresses:?}");
            assert_ne!(first.unit, second.unit, "{addresses:?}");
        }
    }

    proptest! {
        #[test]
        fn keys_fit_their_columns(address in r"[#&İ1a .-]{200}|\PC{1,200}") {
            let key = AddressKey::from_address(&address);

            prop_assert!(key.building.chars().count() + key.unit.chars().count() <= 400);
        }
    }
}

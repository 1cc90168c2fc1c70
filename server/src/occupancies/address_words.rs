//! Splits text into words, and lists the spellings that denote one word in an address.

/// Each entry holds the spellings of one word. The first is canonical and is the shortest.
type SpellingTable = &'static [&'static [&'static str]];

pub const NUMBER_SIGN: &str = "#";

pub const DIRECTIONS: SpellingTable = &[
    &["n", "north"],
    &["s", "south"],
    &["e", "east"],
    &["w", "west"],
    &["ne", "northeast"],
    &["nw", "northwest"],
    &["se", "southeast"],
    &["sw", "southwest"],
];

pub const STREET_TYPES: SpellingTable = &[
    &["aly", "alley"],
    &["av", "ave", "avenue"],
    &["blvd", "boulevard"],
    &["cir", "circle"],
    &["cres", "crescent"],
    &["ct", "court"],
    &["cv", "cove"],
    &["dr", "drive"],
    &["expy", "expressway"],
    &["fwy", "freeway"],
    &["ln", "lane"],
    &["pkwy", "parkway"],
    &["pl", "place"],
    &["plz", "plaza"],
    &["rd", "road"],
    &["sq", "square"],
    &["st", "str", "street"],
    &["ter", "terr", "terrace"],
    &["tpke", "turnpike"],
    &["trl", "trail"],
    &["wy", "way"],
    &["xing", "crossing"],
];

pub const UNIT_DESIGNATORS: SpellingTable = &[
    &[NUMBER_SIGN, "apt", "apartment", "ste", "suite", "unit"],
    &["fl", "floor"],
    &["rm", "room"],
];

const OTHER_WORDS: SpellingTable = &[
    &["1st", "first"],
    &["2nd", "second"],
    &["3rd", "third"],
    &["4th", "fourth"],
    &["5th", "fifth"],
    &["6th", "sixth"],
    &["7th", "seventh"],
    &["8th", "eighth"],
    &["9th", "ninth"],
    &["10th", "tenth"],
    &["&", "and"],
    &["bldg", "building"],
    &["co", "county"],
    &["ctr", "center", "centre"],
    &["ft", "fort"],
    &["hts", "heights"],
    &["hwy", "highway"],
    &["mt", "mount"],
    &["rt", "rte", "route"],
    &["st", "saint"],
];

pub fn contains_word(table: SpellingTable, word: &str) -> bool {
    table.iter().any(|spellings| spellings.contains(&word))
}

/// Returns every spelling of `word`, canonical first, or nothing when no table has it.
pub fn list_spellings(word: &str) -> impl Iterator<Item = &'static str> {
    let entries = [DIRECTIONS, STREET_TYPES, UNIT_DESIGNATORS, OTHER_WORDS].into_iter().flatten();
    entries.filter(move |spellings| spellings.contains(&word)).copied().flatten().copied()
}

pub fn abbreviate_word(word: &str) -> &str {
    list_spellings(word).next().unwrap_or(word)
}

/// Splits `text` into lower-case words. Punctuation is dropped, except inside a number.
pub fn split_words(text: &str) -> Vec<String> {
    let characters: Vec<char> = text.to_lowercase().replace(['‐', '‑', '–'], "-").chars().collect();
    let mut output = String::new();
    for (index, &character) in characters.iter().enumerate() {
        let before = classify_run(characters[..index].iter().rev());
        let after = classify_run(characters[index + 1..].iter());
        match (before, character, after) {
            _ if character.is_alphanumeric() => output.push(character),
            // "12-14", "1/2" and "12.5".
            (Run::Digit, '-' | '/' | '.', Run::Digit) => output.push(character),
            // "O'Neil", "N.W.", "12-B" and "B-12".
            (_, '\'' | '’', _)
            | (Run::SingleLetter, '.', Run::SingleLetter)
            | (Run::Digit, '-', Run::SingleLetter)
            | (Run::SingleLetter, '-', Run::Digit) => {}
            (_, '#' | '&', _) => output.extend([' ', character, ' ']),
            _ => output.push(' '),
        }
    }
    output.split_whitespace().map(str::to_owned).collect()
}

/// The characters on one side of a punctuation mark.
enum Run {
    Digit,
    SingleLetter,
    Other,
}

fn classify_run<'a>(characters: impl Iterator<Item = &'a char>) -> Run {
    let mut run = characters.take_while(|character| character.is_alphanumeric());
    match (run.next(), run.next()) {
        (Some(nearest), _) if nearest.is_numeric() => Run::Digit,
        (Some(_), None) => Run::SingleLetter,
        _ => Run::Other,
    }
}

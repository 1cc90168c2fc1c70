use unicode_normalization::UnicodeNormalization;

use crate::search::letter_folding::fold_letter;

const PLACEHOLDERS: [&str; 11] =
    ["na", "n/a", "n.a.", "#n/a", "<na>", "null", "(null)", "nil", "none", "nan", "\\n"];
const NAME_SUFFIXES: [&str; 5] = ["jr", "sr", "ii", "iii", "iv"];

/// Holds for empty text and for the ways in which people and programs write "no value".
pub fn is_placeholder(text: &str) -> bool {
    text.chars().all(|character| matches!(character, '-' | '–' | '—' | '?' | '.'))
        || PLACEHOLDERS.iter().any(|placeholder| text.eq_ignore_ascii_case(placeholder))
}

/// Holds for `2.02603E+11`, as which a spreadsheet saves a number of 12 or more digits.
pub fn is_scientific_notation(text: &str) -> bool {
    text.split_once("E+").is_some_and(|(mantissa, exponent)| {
        mantissa.split(['.', ',']).all(is_digits) && is_digits(exponent)
    })
}

/// Returns the runs of letters and the runs of digits, in lower case and without accents.
pub fn split_words(text: &str) -> Vec<String> {
    split_runs(&fold_text(text)).into_iter().map(str::to_owned).collect()
}

/// Converts `text` to lower case, and removes its accents.
pub fn fold_text(text: &str) -> String {
    if text.is_ascii() {
        return text.to_ascii_lowercase();
    }
    let is_accent = |character: &char| ('\u{300}'..='\u{36f}').contains(character);
    let characters = text.nfkd().filter(|character| !is_accent(character));
    // Upper case first, which turns "ß" into "SS".
    characters.collect::<String>().to_uppercase().to_lowercase()
}

/// Folds the letters of `normalized_text` that the unique keys on station names and unit numbers
/// equate with others, such as "ø" with "o".
pub fn fold_collated_letters(normalized_text: &str) -> String {
    let mut output = String::with_capacity(normalized_text.len());
    for character in normalized_text.chars() {
        match (character, fold_letter(character)) {
            (_, Some(letters)) => output.push_str(letters),
            // The collation equates these too, but the stored search terms keep them.
            ('ð', None) => output.push('d'),
            ('ħ', None) => output.push('h'),
            (_, None) => output.push(character),
        }
    }
    output
}

/// Returns the runs of letters and the runs of digits.
pub fn split_runs(text: &str) -> Vec<&str> {
    let mut runs = Vec::new();
    for mut rest in text.split(|character: char| !character.is_alphanumeric()) {
        while !rest.is_empty() {
            let is_number = rest.starts_with(char::is_numeric);
            let end = rest.find(|character: char| character.is_numeric() != is_number);
            let (run, remainder) = rest.split_at(end.unwrap_or(rest.len()));
            runs.push(run);
            rest = remainder;
        }
    }
    runs
}

/// Returns text that is equal for `E-01` and `e1`, and different for `E1-1` and `E11`. The stored
/// duplicate keys are hashes of this text, so its result for a given input must not change.
pub fn normalize_text(text: &str) -> String {
    let folded_text = fold_text(text);
    let words = split_runs(&folded_text);
    if words.is_empty() {
        return text.to_owned();
    }
    words.iter().map(|word| word.trim_start_matches('0')).collect::<Vec<_>>().join(" ")
}

/// Returns text that is equal for "Ruiz, Ana" and "Ana Ruiz".
pub fn normalize_person_name(name: &str) -> String {
    match name.split_once(',') {
        Some((last_name, rest)) if !NAME_SUFFIXES.contains(&normalize_text(rest).as_str()) => {
            normalize_text(&format!("{rest} {last_name}"))
        }
        _ => normalize_text(name),
    }
}

/// Parses text that consists only of digits, unlike `str::parse`, which accepts a sign.
pub fn parse_digits(text: &str) -> Option<u32> {
    text.parse().ok().filter(|_| is_digits(text))
}

pub fn is_digits(text: &str) -> bool {
    !text.is_empty() && text.bytes().all(|byte| byte.is_ascii_digit())
}

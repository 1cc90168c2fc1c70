//! Letters that MySQL's collation equates with others, and that Unicode does not decompose. The
//! stored search terms depend on this table.

/// Returns the base letters of the lower-case `letter`, or `None` if it needs no replacement.
/// The dotless "ı" is included so that it matches the lower case of "I".
pub fn fold_letter(letter: char) -> Option<&'static str> {
    Some(match letter {
        'ß' => "ss",
        'æ' => "ae",
        'œ' => "oe",
        'đ' => "d",
        'ı' => "i",
        'ł' => "l",
        'ø' => "o",
        'ς' => "σ",
        _ => return None,
    })
}

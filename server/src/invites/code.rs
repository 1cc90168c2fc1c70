const CODE_LENGTH: usize = 8;

/// Omits the look-alike characters 0, O, 1, I and L.
const CODE_ALPHABET: &[u8] = b"23456789ABCDEFGHJKMNPQRSTUVWXYZ";

pub fn generate_code() -> String {
    (0..CODE_LENGTH)
        .map(|_| char::from(CODE_ALPHABET[rand::random_range(0..CODE_ALPHABET.len())]))
        .collect()
}

/// Converts a code as a person types it to the stored form: upper case, with no separators.
pub fn normalize_code(input: &str) -> String {
    input.to_uppercase().chars().filter(|character| character.is_alphanumeric()).collect()
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn normalize_code_ignores_case_spaces_and_hyphens() {
        assert_eq!(normalize_code(" ab2c-d3 ef "), "AB2CD3EF");
    }

    #[test]
    fn generated_codes_have_no_look_alike_characters() {
        let codes: String = (0..200).map(|_| generate_code()).collect();

        assert!(!codes.contains(['0', 'O', '1', 'I', 'L']));
    }
}

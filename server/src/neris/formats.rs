//! The text formats that NERIS requires.

pub fn is_department_id(text: &str) -> bool {
    text.strip_prefix("FD").is_some_and(|digits| has_digit_count(digits, 8))
}

/// An aid entry can also name an entity whose ID starts with `FM`.
pub fn is_aid_department_id(text: &str) -> bool {
    is_department_id(text)
        || text.strip_prefix("FM").is_some_and(|digits| has_digit_count(digits, 8))
}

pub fn is_postal_code(text: &str) -> bool {
    match text.split_once('-') {
        Some((code, extension)) => has_digit_count(code, 5) && has_digit_count(extension, 4),
        None => has_digit_count(text, 5),
    }
}

pub fn is_incident_number(text: &str) -> bool {
    !text.is_empty()
        && text.bytes().all(|byte| byte.is_ascii_alphanumeric() || b"_-:".contains(&byte))
}

fn has_digit_count(text: &str, digit_count: usize) -> bool {
    text.len() == digit_count && text.bytes().all(|byte| byte.is_ascii_digit())
}

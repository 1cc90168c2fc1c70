use derive_more::{Deref, Into};
use serde::Deserialize;
use utoipa::ToSchema;

macro_rules! define_text_type {
    ($(#[$attribute:meta])* $name:ident, $min_length:tt..=$max_length:tt) => {
        $(#[$attribute])*
        #[derive(Clone, Debug, Deref, Into, Deserialize, ToSchema, sqlx::Type)]
        #[serde(try_from = "String")]
        #[schema(min_length = $min_length, max_length = $max_length)]
        #[sqlx(transparent)]
        pub struct $name(String);

        impl TryFrom<String> for $name {
            type Error = String;

            fn try_from(text: String) -> Result<Self, String> {
                parse_text(&text, $min_length, $max_length).map(Self)
            }
        }
    };
}

define_text_type!(
    /// A name or an address. It is trimmed and must not be empty.
    RequiredShortText,
    1..=200
);
define_text_type!(
    /// One line that may be empty. It is trimmed.
    #[derive(Default)]
    ShortText,
    0..=200
);
define_text_type!(
    /// Paragraphs of text. They are trimmed and must not be empty.
    RequiredLongText,
    1..=50000
);
define_text_type!(
    /// Paragraphs of text that may be empty. They are trimmed.
    #[derive(Default)]
    LongText,
    0..=50000
);

fn parse_text(text: &str, min_length: usize, max_length: usize) -> Result<String, String> {
    let text = text.trim();
    let length = text.chars().count();
    if !(min_length..=max_length).contains(&length) {
        return Err(format!(
            "must have {min_length} to {max_length} characters, received {length}"
        ));
    }
    Ok(text.to_owned())
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn length_is_counted_in_characters() {
        assert!(RequiredShortText::try_from("🚒".repeat(200)).is_ok());
    }

    #[test]
    fn error_names_the_limit_and_the_length() {
        let error = RequiredShortText::try_from("a".repeat(201)).unwrap_err();

        assert_eq!(error, "must have 1 to 200 characters, received 201");
    }

    #[test]
    fn required_text_rejects_whitespace() {
        assert!(RequiredShortText::try_from(" \n ".to_owned()).is_err());
    }
}

//! The JSON log. It holds ids and route patterns, never the values of a request or a record.

use std::fmt::Display;

use tracing_subscriber::EnvFilter;
use tracing_subscriber::filter::LevelFilter;

const QUOTATION_MARKS: [char; 3] = ['\'', '"', '`'];

/// Writes the events that `RUST_LOG` selects, and every panic, to standard output.
pub fn initialize_logging() {
    let filter = EnvFilter::builder().with_default_directive(LevelFilter::INFO.into());
    // At the debug level, Actix's extractors log the path of a request that they reject.
    let directive = "actix_web::types=off".parse().expect("the directive is valid");
    let filter = filter.from_env_lossy().add_directive(directive);
    tracing_subscriber::fmt().json().with_env_filter(filter).init();

    std::panic::set_hook(Box::new(|panic| {
        tracing::error!(
            cause = redact_quoted_text(panic.payload_as_str().unwrap_or_default()),
            location = panic.location().map(ToString::to_string),
            "panic"
        );
    }));
}

/// Truncates `message` at its first opening quotation mark. MySQL, Serde and the standard library
/// quote the offending value in an error, and that value can hold quotation marks of its own.
pub fn redact_quoted_text(message: impl Display) -> String {
    let message = message.to_string();
    let mut prefixes = message.match_indices(QUOTATION_MARKS).map(|(index, _)| &message[..index]);
    match prefixes.find(|prefix| !prefix.ends_with(char::is_alphanumeric)) {
        Some(prefix) => format!("{prefix}[redacted]"),
        None => message,
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn quoted_value_is_removed() {
        let cases = [
            ("1062: Duplicate entry 'O'Hara' for key 'name'", "1062: Duplicate entry [redacted]"),
            ("invalid type: floating point `41.6`", "invalid type: floating point [redacted]"),
            ("Can't parse \"an unclosed value", "Can't parse [redacted]"),
        ];
        for (message, expected) in cases {
            assert_eq!(redact_quoted_text(message), expected);
        }
    }

    #[test]
    fn message_without_a_quoted_value_is_unchanged() {
        assert_eq!(redact_quoted_text("Can't connect (error 111)"), "Can't connect (error 111)");
    }
}

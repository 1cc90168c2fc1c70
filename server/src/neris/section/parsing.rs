//! The limits on a saved section. Every other rule is in the checklist, so that any draft saves.

use chrono::{DateTime, Utc};
use serde::de::Error;
use serde::{Deserialize, Deserializer};

use crate::values::{ShortText, Timestamp};

const MAX_LIST_LENGTH: usize = 200;

pub fn parse_list<'de, D: Deserializer<'de>, T: Deserialize<'de>>(
    deserializer: D,
) -> Result<Vec<T>, D::Error> {
    let items = Vec::deserialize(deserializer)?;
    if items.len() > MAX_LIST_LENGTH {
        let message =
            format!("must have at most {MAX_LIST_LENGTH} items, received {}", items.len());
        return Err(D::Error::custom(message));
    }
    Ok(items)
}

/// Blank text becomes `None`.
pub fn parse_text<'de, D: Deserializer<'de>>(deserializer: D) -> Result<Option<String>, D::Error> {
    let text = Option::<ShortText>::deserialize(deserializer)?;
    Ok(text.filter(|text| !text.is_empty()).map(String::from))
}

pub fn parse_time<'de, D: Deserializer<'de>>(
    deserializer: D,
) -> Result<Option<DateTime<Utc>>, D::Error> {
    Ok(Option::<Timestamp>::deserialize(deserializer)?.map(DateTime::from))
}

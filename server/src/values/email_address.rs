use derive_more::{Deref, Into};
use serde::Deserialize;
use utoipa::ToSchema;

const MAX_EMAIL_BYTES: usize = 254;

/// An email address. It is trimmed and converted to lower case.
#[derive(Clone, Debug, PartialEq, Deref, Into, Deserialize, ToSchema, sqlx::Type)]
#[serde(try_from = "String")]
#[schema(format = Email, max_length = 254)]
#[sqlx(transparent)]
pub struct EmailAddress(String);

impl TryFrom<String> for EmailAddress {
    type Error = String;

    fn try_from(text: String) -> Result<Self, String> {
        let address = text.trim().to_lowercase();
        if address.len() > MAX_EMAIL_BYTES {
            return Err(format!(
                "must not exceed {MAX_EMAIL_BYTES} bytes, received {}",
                address.len()
            ));
        }
        match address.parse::<lettre::Address>() {
            Ok(_) => Ok(Self(address)),
            Err(_) => Err(format!("must be an email address, received {address:?}")),
        }
    }
}

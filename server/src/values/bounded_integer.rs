use derive_more::Deref;
use serde::Deserialize;

/// A request integer from `MIN` to `MAX`, inclusive.
#[derive(Clone, Copy, Deref, Deserialize)]
#[serde(try_from = "u32")]
pub struct BoundedInteger<const MIN: u32, const MAX: u32>(u32);

impl<const MIN: u32, const MAX: u32> BoundedInteger<MIN, MAX> {
    pub const MAX: Self = Self(MAX);
}

impl<const MIN: u32, const MAX: u32> TryFrom<u32> for BoundedInteger<MIN, MAX> {
    type Error = String;

    fn try_from(value: u32) -> Result<Self, String> {
        if !(MIN..=MAX).contains(&value) {
            return Err(format!("must be between {MIN} and {MAX}, received {value}"));
        }
        Ok(Self(value))
    }
}

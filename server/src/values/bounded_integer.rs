use derive_more::Deref;
use serde::Deserialize;

/// A request integer from `MIN` to `MAX`, inclusive.
#[derive(Clone, Copy, Deref, Deserialize)]
#[serde(try_from = "f64")]
pub struct BoundedInteger<const MIN: u32, const MAX: u32>(u32);

impl<const MIN: u32, const MAX: u32> BoundedInteger<MIN, MAX> {
    pub const MAX: Self = Self(MAX);
}

/// Takes any number, so that the error for one outside `u32` also names the bounds.
impl<const MIN: u32, const MAX: u32> TryFrom<f64> for BoundedInteger<MIN, MAX> {
    type Error = String;

    fn try_from(value: f64) -> Result<Self, String> {
        let integer = value as u32;
        if f64::from(integer) != value || !(MIN..=MAX).contains(&integer) {
            return Err(format!("must be an integer between {MIN} and {MAX}, received {value}"));
        }
        Ok(Self(integer))
    }
}

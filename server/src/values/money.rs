use derive_more::Into;
use rust_decimal::Decimal;
use serde::Deserialize;
use utoipa::ToSchema;

use super::validate_decimal_places;

/// With two decimal places this allows 14 digits, which a JSON number carries exactly.
const MONEY_LIMIT: i64 = 1_000_000_000_000;

/// An amount from 0 to 999,999,999,999.99, with at most two decimal places.
#[derive(Clone, Copy, Debug, Into, Deserialize, ToSchema, sqlx::Type)]
#[serde(try_from = "Decimal")]
#[sqlx(transparent)]
pub struct Money(Decimal);

impl TryFrom<Decimal> for Money {
    type Error = String;

    fn try_from(amount: Decimal) -> Result<Self, String> {
        if !(Decimal::ZERO..Decimal::from(MONEY_LIMIT)).contains(&amount) {
            return Err(format!("must be at least 0 and below {MONEY_LIMIT}, received {amount}"));
        }
        validate_decimal_places(amount)?;
        Ok(Self(amount))
    }
}

use rust_decimal::Decimal;

/// The scale of the columns that store money and hours. MySQL would round a longer fraction.
pub const MAX_DECIMAL_PLACES: u32 = 2;

/// Trailing zeros do not count.
pub fn validate_decimal_places(value: Decimal) -> Result<(), String> {
    if value.normalize().scale() > MAX_DECIMAL_PLACES {
        return Err(format!(
            "must have at most {MAX_DECIMAL_PLACES} decimal places, received {value}"
        ));
    }
    Ok(())
}

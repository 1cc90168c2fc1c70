//! Parsers for cell values. Each returns `None` for text that it cannot read with certainty.

pub mod choices;
pub mod coordinates;
mod date;
pub mod date_order;
pub mod date_time;
pub mod incident_type;
#[cfg(test)]
mod tests;
pub mod text;
pub mod time;

//! Request values that are validated as they are parsed, so a handler never sees an invalid one.

mod bounded_integer;
mod coordinates;
mod decimal_places;
mod email_address;
mod event_age;
mod money;
mod text;
mod time;
mod time_order;

pub use bounded_integer::BoundedInteger;
pub use coordinates::{Latitude, Longitude, validate_coordinate_pair};
pub use decimal_places::{MAX_DECIMAL_PLACES, validate_decimal_places};
pub use email_address::EmailAddress;
pub use event_age::EventAge;
pub use money::Money;
pub use text::{LongText, RequiredLongText, RequiredShortText, ShortText};
pub use time::{CalendarDate, DateRangeQuery, Timestamp};
pub use time_order::find_time_order_errors;

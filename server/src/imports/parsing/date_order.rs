//! Infers the date order from all the dates of a file.

use std::cmp::Reverse;

use chrono::NaiveDate;

use super::date::parse_date;
use super::date_time::{parse_date_time, split_before_clock_time};
use crate::imports::models::DateOrder;

pub const DATE_ORDERS: [DateOrder; 3] =
    [DateOrder::MonthDayYear, DateOrder::DayMonthYear, DateOrder::YearMonthDay];

/// Prefixes of the IANA zones of the United States and its territories.
const US_TIME_ZONES: &str = "US/ America/New_York America/Chicago America/Denver \
    America/Los_Angeles America/Phoenix America/Detroit America/Boise America/Menominee \
    America/Indiana America/Fort_Wayne America/Knox_IN America/Kentucky America/Louisville \
    America/North_Dakota America/Shiprock America/Anchorage America/Juneau America/Sitka \
    America/Metlakatla America/Yakutat America/Nome America/Adak America/Atka America/Puerto_Rico \
    America/St_Thomas America/Virgin Pacific/Honolulu Pacific/Guam Pacific/Saipan \
    Pacific/Pago_Pago EST5EDT CST6CDT MST7MDT PST8PDT";

/// For each of `DATE_ORDERS`, counts over the values whose reading depends on the order.
#[derive(Default)]
pub struct DateOrderEvidence {
    valid_counts: [usize; 3],
    invalid_counts: [usize; 3],
    /// The times of one row usually share a date, which is then parsed only once.
    last_date_text: String,
    last_readings: [Option<NaiveDate>; 3],
}

impl DateOrderEvidence {
    pub fn add_value(&mut self, text: &str) {
        let readings = self.parse_in_each_order(text);
        let [month_first, day_first, year_first] = readings;
        if month_first == day_first && year_first.or(month_first) == month_first {
            return;
        }
        for (index, reading) in readings.iter().enumerate() {
            match reading {
                Some(_) => self.valid_counts[index] += 1,
                None => self.invalid_counts[index] += 1,
            }
        }
    }

    fn parse_in_each_order(&mut self, text: &str) -> [Option<NaiveDate>; 3] {
        let Some((date_text, _)) = split_before_clock_time(text) else {
            return DATE_ORDERS.map(|order| parse_date_time(text, order)?.date);
        };
        if date_text != self.last_date_text {
            self.last_readings = DATE_ORDERS.map(|order| parse_date(date_text, order));
            date_text.clone_into(&mut self.last_date_text);
        }
        self.last_readings
    }

    /// Returns the order that reads the most values, and whether it is ambiguous: another order
    /// reads as many, or reads a value that this one cannot.
    pub fn infer_order(&self, time_zone_name: &str) -> (DateOrder, bool) {
        let is_us_zone = US_TIME_ZONES.split(' ').any(|prefix| time_zone_name.starts_with(prefix));
        let mut indexes = if is_us_zone { [0, 1, 2] } else { [1, 0, 2] };
        indexes.sort_by_key(|&index| Reverse(self.valid_counts[index]));
        let [best_count, second_count, _] = indexes.map(|index| self.valid_counts[index]);
        let is_tied = best_count > 0 && best_count == second_count;
        (DATE_ORDERS[indexes[0]], is_tied || self.invalid_counts[indexes[0]] > 0)
    }
}

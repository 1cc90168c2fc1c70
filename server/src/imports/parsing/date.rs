use chrono::{Month, NaiveDate, Weekday};

use super::text::{fold_text, is_digits, parse_digits, split_runs};
use crate::imports::models::DateOrder;
use crate::values::CalendarDate;

/// Two-digit years from this one are in the 1900s.
const CENTURY_PIVOT: u32 = 50;

/// Parses a date. `order` applies only where the spelling leaves the order open.
pub fn parse_date(text: &str, order: DateOrder) -> Option<NaiveDate> {
    let text = fold_text(text);
    let mut words = split_runs(&text);
    words.retain(|word| is_digits(word) || !is_filler_word(word));
    let [first, second, third] = match words[..] {
        [digits] if digits.len() == 8 && is_digits(digits) => {
            if let Some(date) = build_date(&digits[..4], &digits[4..6], &digits[6..]) {
                return Some(date);
            }
            [&digits[..2], &digits[2..4], &digits[4..]]
        }
        [first, second, third] => [first, second, third],
        _ => return None,
    };

    match order {
        _ if !is_digits(first) => build_date(third, first, second),
        _ if first.len() == 4 => build_date(first, second, third),
        _ if !is_digits(second) => build_date(third, second, first),
        DateOrder::MonthDayYear => build_date(third, first, second),
        DateOrder::DayMonthYear => build_date(third, second, first),
        DateOrder::YearMonthDay => build_date(first, second, third),
    }
}

/// Holds for the words besides day, month and year in "Tuesday, the 2nd of May 2023 at".
fn is_filler_word(word: &str) -> bool {
    matches!(
        word,
        "st" | "nd" | "rd" | "th" | "the" | "of" | "at" | "t" | "tues" | "thur" | "thurs"
    ) || word.parse::<Weekday>().is_ok()
}

fn build_date(year: &str, month: &str, day: &str) -> Option<NaiveDate> {
    let year = match (year.len(), parse_digits(year)?) {
        (4, year) => year,
        (2, year @ CENTURY_PIVOT..) => 1900 + year,
        (2, year) => 2000 + year,
        _ => return None,
    };
    let month = parse_digits(month).or_else(|| parse_month_name(month))?;
    let date = NaiveDate::from_ymd_opt(year as i32, month, parse_digits(day)?)?;
    CalendarDate::try_from(date).ok().map(NaiveDate::from)
}

fn parse_month_name(name: &str) -> Option<u32> {
    let month = if name == "sept" { Month::September } else { name.parse().ok()? };
    Some(month.number_from_month())
}

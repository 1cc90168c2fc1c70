//! Calendar arithmetic for the chart of incidents over time.

use chrono::{Datelike, Days, Months, NaiveDate};
use serde::Serialize;
use utoipa::ToSchema;

const ONE_DAY: Days = Days::new(1);

/// Dates in the department's time zone, both inclusive.
#[derive(Clone, Copy, Debug, PartialEq, Serialize, ToSchema)]
pub struct DateRange {
    pub from: NaiveDate,
    pub to: NaiveDate,
}

/// Days for a range of up to 31 days, weeks (counted from its first date) up to 92 days, calendar
/// months up to two years, and calendar years beyond.
#[derive(Clone, Copy, Debug, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum PeriodInterval {
    Day,
    Week,
    Month,
    Year,
}

impl DateRange {
    pub fn from_year_of(date: NaiveDate) -> Self {
        let from = date - Days::new(date.ordinal0().into());
        Self { from, to: from + Months::new(12) - ONE_DAY }
    }

    pub fn from_month_of(date: NaiveDate) -> Self {
        let from = date - Days::new(date.day0().into());
        Self { from, to: from + Months::new(1) - ONE_DAY }
    }

    pub fn choose_interval(self) -> PeriodInterval {
        match (self.to - self.from).num_days() + 1 {
            ..=31 => PeriodInterval::Day,
            32..=92 => PeriodInterval::Week,
            93..=731 => PeriodInterval::Month,
            _ => PeriodInterval::Year,
        }
    }

    pub fn split_into_periods(self, interval: PeriodInterval) -> Vec<Self> {
        let mut periods = Vec::new();
        let mut from = self.from;
        while from <= self.to {
            let to = match interval {
                PeriodInterval::Day => from,
                PeriodInterval::Week => from + Days::new(6),
                PeriodInterval::Month => Self::from_month_of(from).to,
                PeriodInterval::Year => Self::from_year_of(from).to,
            };
            periods.push(Self { from, to: to.min(self.to) });
            from = to + ONE_DAY;
        }
        periods
    }

    /// Returns the dates up to `last_date`, if there are any.
    pub fn truncate_after(self, last_date: NaiveDate) -> Option<Self> {
        (self.from <= last_date).then(|| Self { from: self.from, to: self.to.min(last_date) })
    }

    /// Adjacent ranges stay adjacent, so a leap day is counted once. Alone, it has no counterpart.
    pub fn to_previous_year(self) -> Option<Self> {
        let subtract_year = |date: NaiveDate| {
            date.with_year(date.year() - 1).unwrap_or(date + ONE_DAY - Months::new(12))
        };
        let (from, to) = (subtract_year(self.from), subtract_year(self.to + ONE_DAY) - ONE_DAY);
        (from <= to).then_some(Self { from, to })
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    fn parse_range(from: &str, to: &str) -> DateRange {
        DateRange { from: from.parse().unwrap(), to: to.parse().unwrap() }
    }

    #[test]
    fn interval_follows_the_length_of_the_range() {
        for (to, expected) in [
            ("2027-07-31", PeriodInterval::Day),
            ("2027-09-30", PeriodInterval::Week),
            ("2029-06-30", PeriodInterval::Month),
            ("2029-07-01", PeriodInterval::Year),
        ] {
            assert_eq!(parse_range("2027-07-01", to).choose_interval(), expected);
        }
    }

    #[test]
    fn first_and_last_periods_end_with_the_range() {
        let periods =
            parse_range("2026-12-15", "2027-02-10").split_into_periods(PeriodInterval::Month);

        let expected = [
            parse_range("2026-12-15", "2026-12-31"),
            parse_range("2027-01-01", "2027-01-31"),
            parse_range("2027-02-01", "2027-02-10"),
        ];
        assert_eq!(periods, expected);
    }

    #[test]
    fn february_is_compared_with_all_of_february() {
        let leap_february = parse_range("2028-02-01", "2028-02-29");

        assert_eq!(parse_range("2029-02-01", "2029-02-28").to_previous_year(), Some(leap_february));
        assert_eq!(leap_february.to_previous_year(), Some(parse_range("2027-02-01", "2027-02-28")));
    }

    #[test]
    fn leap_day_has_no_previous_year() {
        assert_eq!(parse_range("2028-02-29", "2028-02-29").to_previous_year(), None);
    }
}

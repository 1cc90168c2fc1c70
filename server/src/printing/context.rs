use chrono::{DateTime, NaiveDate, Utc};
use rust_decimal::Decimal;
use sqlx::MySqlConnection;

use crate::departments::queries::get_department;
use crate::http::ApiResult;
use crate::members::CurrentMember;
use crate::members::queries::get_member;
use crate::time_zone::TimeZone;

/// The `context` field of every template that extends `printing/layout.html`. Its methods take
/// references, because that is how Askama passes arguments.
pub struct PrintContext {
    pub department_name: String,
    pub printed_by: String,
    pub printed_at: DateTime<Utc>,
    pub time_zone: TimeZone,
}

impl PrintContext {
    pub async fn load(
        connection: &mut MySqlConnection,
        member: &CurrentMember,
        now: DateTime<Utc>,
    ) -> ApiResult<Self> {
        Ok(Self {
            department_name: get_department(connection, member.department_id).await?.name,
            printed_by: get_member(connection, member.department_id, member.id).await?.name,
            printed_at: now,
            time_zone: member.time_zone.clone(),
        })
    }

    pub fn format_date(&self, date: &NaiveDate) -> String {
        date.format("%b %-d, %Y").to_string()
    }

    pub fn format_date_time(&self, instant: &DateTime<Utc>) -> String {
        let time = self.time_zone.to_local_time(*instant);
        let abbreviation = self.time_zone.get_abbreviation(*instant);
        format!("{} {} {abbreviation}", self.format_date(&time.date_naive()), time.format("%H:%M"))
    }

    /// `amount` must not be negative.
    pub fn format_money(&self, amount: &Decimal) -> String {
        let mut text = format!("{amount:.2}");
        let mut index = text.len() - ".00".len();
        while index > 3 {
            index -= 3;
            text.insert(index, ',');
        }
        format!("${text}")
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    fn build_context() -> PrintContext {
        PrintContext {
            department_name: String::new(),
            printed_by: String::new(),
            printed_at: DateTime::UNIX_EPOCH,
            time_zone: "America/Chicago".to_owned().try_into().unwrap(),
        }
    }

    #[test]
    fn date_time_is_24_hour_in_the_department_time_zone() {
        let instant = "2027-01-10T05:30:00Z".parse().unwrap();

        assert_eq!(build_context().format_date_time(&instant), "Jan 9, 2027 23:30 CST");
    }

    #[test]
    fn money_has_thousands_separators_and_two_decimal_places() {
        let cases = [
            ("0", "$0.00"),
            ("999.9", "$999.90"),
            ("1000", "$1,000.00"),
            ("999999999999.99", "$999,999,999,999.99"),
        ];
        for (amount, expected) in cases {
            assert_eq!(build_context().format_money(&amount.parse().unwrap()), expected);
        }
    }
}

use chrono::NaiveDate;
use derive_more::Into;
use serde::Deserialize;
use utoipa::IntoParams;

use crate::values::CalendarDate;

#[derive(Deserialize, IntoParams)]
pub struct YearQuery {
    #[param(value_type = Option<i32>, minimum = 1900, maximum = 2999)]
    pub year: Option<CalendarYear>,
}

/// A year that a `CalendarDate` can have.
#[derive(Clone, Copy, Into, Deserialize)]
#[serde(try_from = "i32")]
pub struct CalendarYear(i32);

impl TryFrom<i32> for CalendarYear {
    type Error = String;

    fn try_from(year: i32) -> Result<Self, String> {
        let first_day = NaiveDate::from_yo_opt(year, 1)
            .ok_or_else(|| format!("must be a calendar year, received {year}"))?;
        CalendarDate::try_from(first_day).map(|_| Self(year))
    }
}

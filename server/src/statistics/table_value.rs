use rust_decimal::Decimal;

use crate::csv_output::Cell;
use crate::printing::PrintContext;

/// One cell of a table, which the board report and the CSV file each format in their own way.
pub enum TableValue {
    Text(String),
    Count(i64),
    Seconds(i64),
    Percent(f64),
    Hours(Decimal),
    Money(Decimal),
    Missing,
}

impl From<&str> for TableValue {
    fn from(text: &str) -> Self {
        Self::Text(text.to_owned())
    }
}

impl From<u32> for TableValue {
    fn from(count: u32) -> Self {
        Self::Count(count.into())
    }
}

impl TableValue {
    pub fn from_seconds(seconds: Option<i64>) -> Self {
        seconds.map_or(Self::Missing, Self::Seconds)
    }

    pub fn from_percent(percent: Option<f64>) -> Self {
        percent.map_or(Self::Missing, Self::Percent)
    }

    pub fn is_numeric(&self) -> bool {
        !matches!(self, Self::Text(_))
    }

    pub fn to_printed_text(&self, context: &PrintContext) -> String {
        match self {
            Self::Text(text) => text.clone(),
            Self::Count(count) => format_count(*count),
            Self::Seconds(seconds) => format!("{}:{:02}", seconds / 60, seconds % 60),
            Self::Percent(percent) => format!("{percent:.1}%"),
            Self::Hours(hours) => format!("{hours:.2}"),
            Self::Money(amount) => context.format_money(amount),
            Self::Missing => "—".to_owned(),
        }
    }

    pub fn to_csv_cell(&self) -> Cell {
        match *self {
            Self::Text(ref text) => Cell::text(text),
            Self::Count(count) => Cell::number(count),
            // A spreadsheet reads "6:12" as hours and minutes.
            Self::Seconds(total) => {
                Cell::text(format!("{}:{:02}:{:02}", total / 3600, total / 60 % 60, total % 60))
            }
            Self::Percent(percent) => Cell::text(format!("{percent:.1}%")),
            Self::Hours(amount) | Self::Money(amount) => Cell::number(amount),
            Self::Missing => Cell::default(),
        }
    }
}

/// Adds thousands separators.
pub fn format_count(count: i64) -> String {
    match count {
        ..1000 => count.to_string(),
        _ => format!("{},{:03}", format_count(count / 1000), count % 1000),
    }
}
